package timeclock

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"growbench/server/internal/access"
	"growbench/server/internal/apperror"
	"growbench/server/internal/calendar"
	"growbench/server/internal/database"
	"growbench/server/internal/notification"
)

var correctedKind = notification.DefineKind("clock.corrected")

// ClockCorrectionInput is a supervisor's request to void and add events. Repeating it changes nothing.
type ClockCorrectionInput struct {
	Reason       string             `json:"reason" maxLength:"500"`
	VoidEventIDs database.UUIDArray `json:"voidEventIds" maxItems:"50"`
	AddEvents    []AddedClockEvent  `json:"addEvents" maxItems:"50"`
}

// AddedClockEvent is an event that a correction adds.
type AddedClockEvent struct {
	ClientID uuid.UUID `json:"clientId"`
	Kind     Kind      `json:"kind"`
	At       time.Time `json:"at"`
}

// ClockCorrection is the result of a correction.
type ClockCorrection struct {
	Events []ClockEvent `json:"events" doc:"The voided and the added events, in order."`
}

// CorrectEvents voids and adds events of another member, who is notified.
func (s *Service) CorrectEvents(ctx context.Context, actor *access.Principal, memberID uuid.UUID, input ClockCorrectionInput) (correction ClockCorrection, err error) {
	if memberID == actor.MemberID {
		return correction, ErrOwnTime
	}
	if input.Reason, err = apperror.TrimRequired("reason", input.Reason); err != nil {
		return correction, err
	}
	if len(input.VoidEventIDs)+len(input.AddEvents) == 0 {
		return correction, ErrEmptyCorrection
	}
	err = s.changeSupervisedMember(ctx, actor, memberID, func(ctx context.Context) error {
		query := s.db.Use(ctx)
		voidedEvents, err := findMemberEvents(query, memberID, input.VoidEventIDs)
		if err != nil {
			return err
		}
		addedEvents, err := buildAddedEvents(actor, memberID, input)
		if err != nil {
			return err
		}
		var instants []time.Time
		var eventIDs database.UUIDArray
		for _, event := range append(voidedEvents, addedEvents...) {
			instants, eventIDs = append(instants, event.At), append(eventIDs, event.ID)
		}
		workDates, err := s.rewriteHistory(ctx, actor, memberID, instants, func() error { return writeCorrection(query, actor, input, addedEvents) })
		if err != nil {
			return err
		}
		if correction.Events, err = findMemberEvents(query, memberID, eventIDs); err != nil {
			return err
		}
		return notifyCorrection(query, actor, memberID, workDates, input.Reason)
	})
	return correction, err
}

// ResolveFlags records that a supervisor accepts another member's flagged event as it is.
func (s *Service) ResolveFlags(ctx context.Context, actor *access.Principal, eventID uuid.UUID) (ClockEvent, error) {
	event, err := database.Find[ClockEvent](s.db.Use(ctx), actor.OrgID, eventID)
	if err != nil {
		return event, err
	}
	if event.MemberID == actor.MemberID {
		return event, ErrOwnTime
	}
	err = s.changeSupervisedMember(ctx, actor, event.MemberID, func(ctx context.Context) (err error) {
		query := s.db.Use(ctx)
		if event, err = database.Find[ClockEvent](query, actor.OrgID, eventID); err != nil || event.ResolvedAt != nil {
			return err
		}
		if event.HasFlag(FlagUnpaired) {
			return ErrUnpairedEvent
		}
		event.ResolvedAt, event.ResolvedBy = &actor.Now, &actor.MemberID
		return query.Select("resolved_at", "resolved_by").Updates(&event).Error
	})
	return event, err
}

// findMemberEvents returns ErrNotFound unless every id is an event of the member.
func findMemberEvents(query *gorm.DB, memberID uuid.UUID, eventIDs database.UUIDArray) (events []ClockEvent, err error) {
	err = query.Where("member_id = ? AND id = ANY(?)", memberID, eventIDs).Order("at, sequence").Find(&events).Error
	if err == nil && len(events) != len(eventIDs.Unique()) {
		return nil, apperror.ErrNotFound
	}
	return events, err
}

func buildAddedEvents(actor *access.Principal, memberID uuid.UUID, input ClockCorrectionInput) (events []ClockEvent, err error) {
	for _, added := range input.AddEvents {
		event := ClockEvent{
			ID: added.ClientID, OrgID: actor.OrgID, MemberID: memberID, Kind: added.Kind, At: added.At.UTC().Truncate(time.Microsecond),
			ReceivedAt: actor.Now, Manual: true, EnteredBy: &actor.MemberID, Reason: input.Reason,
		}
		if err := validateEvent(event, actor.Now); err != nil {
			return nil, err
		}
		events = append(events, event)
	}
	return events, nil
}

func writeCorrection(query *gorm.DB, actor *access.Principal, input ClockCorrectionInput, addedEvents []ClockEvent) error {
	err := query.Model(&ClockEvent{}).Where("id = ANY(?) AND voided_at IS NULL", input.VoidEventIDs).
		Updates(map[string]any{"voided_at": actor.Now, "voided_by": actor.MemberID, "void_reason": input.Reason}).Error
	if err != nil || len(addedEvents) == 0 {
		return err
	}
	return query.Clauses(clause.OnConflict{DoNothing: true}).Create(&addedEvents).Error
}

func notifyCorrection(query *gorm.DB, actor *access.Principal, memberID uuid.UUID, workDates []calendar.Date, reason string) error {
	if len(workDates) == 0 {
		return nil
	}
	return notification.Notify(query, actor, []uuid.UUID{memberID}, correctedKind, notification.Parameters{
		"actorName": actor.DisplayName, "reason": reason, "memberId": memberID, "date": workDates[0], "weekStart": workDates[0].StartOfWeek(actor.WeekStartsOn),
	})
}
