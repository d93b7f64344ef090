package timeclock

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"growbench/server/internal/access"
	"growbench/server/internal/apperror"
	"growbench/server/internal/calendar"
	"growbench/server/internal/database"
	"growbench/server/internal/organization"
	"growbench/server/internal/realtime"
)

const (
	// clockTolerance bounds uncorrected skew, how far ahead an event may be, and the age of a live event.
	clockTolerance = 2 * time.Minute
	lateThreshold  = 10 * time.Minute
	minEventYear   = 2000
)

// ClockTiming holds the fields that every clocking request has.
type ClockTiming struct {
	ClientID uuid.UUID `json:"clientId"`
	Kind     Kind      `json:"kind"`
	At       time.Time `json:"at"`
	SentAt   time.Time `json:"sentAt" doc:"The device's time at this attempt to send."`
	IsTyped  bool      `json:"isTyped,omitempty" doc:"A person typed the time, so it is not corrected for skew."`
}

// ClockEventInput is the request to clock oneself.
type ClockEventInput struct {
	ClockTiming
	Code string `json:"code,omitempty" maxLength:"200" doc:"The scanned site code. Without it the event is manual."`
}

// CrewClockEventInput is a supervisor's request to clock a member.
type CrewClockEventInput struct {
	ClockTiming
	BadgeID *uuid.UUID `json:"badgeId,omitempty" doc:"The scanned badge. Without it the event is manual."`
}

// RecordEvent stores the actor's own event.
func (s *Service) RecordEvent(ctx context.Context, actor *access.Principal, input ClockEventInput) (ClockEvent, error) {
	event := buildEvent(actor, actor.MemberID, input.ClockTiming)
	code, isSiteCode := organization.ParseSiteCode(input.Code)
	err := s.db.Transact(ctx, func(ctx context.Context) error {
		return s.storeEvent(ctx, actor, &event, code.SiteID, func(site organization.Site) error {
			switch {
			case input.Code == "":
				return nil
			case !isSiteCode:
				return ErrInvalidCode
			case code.OrgID != actor.OrgID:
				return ErrForeignCode
			}
			return applySiteCode(s.db.Use(ctx), &event, code, site)
		})
	})
	if err == nil {
		s.scheduleBoardChange(actor.OrgID)
	}
	return event, err
}

// RecordCrewEvent stores an event for a member whom the actor supervises.
func (s *Service) RecordCrewEvent(ctx context.Context, actor *access.Principal, memberID uuid.UUID, input CrewClockEventInput) (ClockEvent, error) {
	event := buildEvent(actor, memberID, input.ClockTiming)
	err := s.changeSupervisedMember(ctx, actor, memberID, func(ctx context.Context) error {
		return s.storeEvent(ctx, actor, &event, uuid.Nil, func(organization.Site) error {
			// One's own badge proves nothing about where one is.
			if input.BadgeID == nil || memberID == actor.MemberID {
				return nil
			}
			return applyBadge(s.db.Use(ctx), &event, *input.BadgeID)
		})
	})
	return event, err
}

// changeSupervisedMember runs change under the member's lock, and tells the member's phone and the boards.
func (s *Service) changeSupervisedMember(ctx context.Context, actor *access.Principal, memberID uuid.UUID, change func(context.Context) error) error {
	err := s.db.Transact(ctx, func(ctx context.Context) error {
		query := s.db.Use(ctx)
		if _, err := organization.FindSupervisedMember(query.Clauses(database.ForUpdate), actor, memberID); err != nil {
			return err
		}
		if err := change(ctx); err != nil {
			return err
		}
		return realtime.PublishChange(query, realtime.FormatRoom(realtime.MemberRoom, memberID), "Clock", "Timesheets")
	})
	if err == nil {
		s.scheduleBoardChange(actor.OrgID)
	}
	return err
}

// buildEvent returns a manual event whose time is corrected for the skew of the device's clock.
func buildEvent(actor *access.Principal, memberID uuid.UUID, timing ClockTiming) ClockEvent {
	event := ClockEvent{
		ID: timing.ClientID, OrgID: actor.OrgID, MemberID: memberID, Kind: timing.Kind,
		At: timing.At.UTC().Truncate(time.Microsecond), ReceivedAt: actor.Now, Manual: true,
	}
	if memberID != actor.MemberID {
		event.EnteredBy = &actor.MemberID
	} else if timing.IsTyped {
		event.Flags = append(event.Flags, FlagTypedTime)
	}
	if skew := timing.SentAt.Sub(actor.Now); skew.Abs() > clockTolerance && !timing.IsTyped {
		event.setAdjustedTime(event.At.Add(-skew).Truncate(time.Microsecond))
		event.Flags = append(event.Flags, FlagSkew)
	}
	if actor.Now.Sub(event.At) > lateThreshold {
		event.Flags = append(event.Flags, FlagLate)
	}
	return event
}

// storeEvent locks the member, and calls verifyScan with the site that siteID names.
// For a repeated clientId it loads the stored row into event instead.
func (s *Service) storeEvent(ctx context.Context, actor *access.Principal, event *ClockEvent, siteID uuid.UUID, verifyScan func(organization.Site) error) error {
	query := s.db.Use(ctx)
	state, err := lockClockState(query, *event, siteID)
	if err != nil {
		return err
	}
	if state.isDuplicate {
		*event, err = database.Find[ClockEvent](query, actor.OrgID, event.ID)
		return err
	}
	if err := validateEvent(*event, actor.Now); err != nil {
		return err
	}
	if err := verifyScan(state.site); err != nil {
		return err
	}
	if event.At.Before(state.latest.At) {
		if actor.Now.Sub(event.At) >= clockTolerance {
			return s.insertEarlierEvent(ctx, actor, event)
		}
		// A live event follows the latest one even when that came from a clock that runs slightly ahead.
		event.setAdjustedTime(state.latest.At)
	}
	return s.appendEvent(ctx, actor, event, state)
}

func (s *Service) appendEvent(ctx context.Context, actor *access.Principal, event *ClockEvent, state clockState) error {
	latest, shiftStart := state.latest, event.At
	switch {
	case event.Kind == KindIn && latest.Kind == KindIn:
		return ErrAlreadyClockedIn
	case event.Kind == KindOut && latest.Kind != KindIn:
		return ErrNotClockedIn
	case event.Kind == KindOut:
		shiftStart = latest.At
	}
	if err := insertEvent(s.db.Use(ctx), event); err != nil {
		return err
	}
	workDate := calendar.DateOf(shiftStart, actor.Zone)
	if state.unapprovedWeekStart != nil && *state.unapprovedWeekStart == workDate.StartOfWeek(actor.WeekStartsOn) {
		return nil
	}
	return s.notifyListener(ctx, actor, event.MemberID, workDate)
}

func (s *Service) insertEarlierEvent(ctx context.Context, actor *access.Principal, event *ClockEvent) error {
	query := s.db.Use(ctx)
	_, err := s.rewriteHistory(ctx, actor, event.MemberID, []time.Time{event.At}, func() error { return insertEvent(query, event) })
	if err != nil {
		return err
	}
	*event, err = database.Find[ClockEvent](query, actor.OrgID, event.ID)
	return err
}

// insertEvent stores an event that no correction has touched. Create, which binds every column, adds 8% to a request.
func insertEvent(query *gorm.DB, event *ClockEvent) error {
	return query.Exec(`INSERT INTO clock_events (id, org_id, member_id, kind, at, raw_at, received_at, site_id, manual, flags, entered_by, reason, void_reason)
		VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, '', '')`,
		event.ID, event.OrgID, event.MemberID, event.Kind, event.At, event.RawAt, event.ReceivedAt, event.SiteID, event.Manual, event.Flags, event.EnteredBy).Error
}

// clockState is what a new event is judged by.
type clockState struct {
	isDuplicate bool
	// latest has the kind and time of the member's latest event, or zero values.
	latest ClockEvent
	// unapprovedWeekStart is the week of the member's latest timesheet, or nil when that is approved or there is none.
	// An approval takes the same lock on the member, so it holds until the transaction ends.
	unapprovedWeekStart *calendar.Date
	// site has an empty secret when the organization has no such site.
	site organization.Site
}

func lockClockState(query *gorm.DB, event ClockEvent, siteID uuid.UUID) (state clockState, err error) {
	var latestAt *time.Time
	err = query.Raw(`SELECT is_duplicate, coalesce(latest_kind, ''), latest_at, unapproved_week_start, coalesce(qr_secret, ''), archived_at
		FROM lock_clock_state(?, ?) LEFT JOIN sites ON org_id = ? AND id = ?`, event.MemberID, event.ID, event.OrgID, siteID).
		Row().Scan(&state.isDuplicate, &state.latest.Kind, &latestAt, &state.unapprovedWeekStart, &state.site.QRSecret, &state.site.ArchivedAt)
	if latestAt != nil {
		state.latest.At = latestAt.UTC()
	}
	return state, err
}

func applySiteCode(query *gorm.DB, event *ClockEvent, code organization.SiteCode, site organization.Site) error {
	if site.QRSecret == "" || (site.ArchivedAt != nil && !event.At.Before(*site.ArchivedAt)) {
		return ErrInvalidCode
	}
	if !code.IsSignedWith(site.QRSecret) {
		wasValid, err := code.WasRetiredAfter(query, event.At)
		if err != nil {
			return err
		}
		if !wasValid {
			return ErrInvalidCode
		}
		event.Flags = append(event.Flags, FlagRetiredCode)
	}
	event.SiteID, event.Manual = &code.SiteID, event.HasFlag(FlagTypedTime)
	return nil
}

func validateEvent(event ClockEvent, now time.Time) error {
	switch {
	case event.ID == uuid.Nil:
		return apperror.ErrInvalid.WithField("clientId")
	case event.At.Year() < minEventYear:
		return apperror.ErrInvalid.WithField("at")
	case event.At.Sub(now) > clockTolerance:
		return ErrFutureTime.WithField("at")
	}
	return nil
}

func (e *ClockEvent) setAdjustedTime(at time.Time) {
	if e.RawAt == nil {
		e.RawAt = new(e.At)
	}
	e.At = at
}
