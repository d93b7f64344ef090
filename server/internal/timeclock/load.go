package timeclock

import (
	"context"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"growbench/server/internal/access"
	"growbench/server/internal/calendar"
	"growbench/server/internal/database"
)

// ShiftFilter selects the work dates From to To, both included, of some members.
type ShiftFilter struct {
	MemberIDs     database.UUIDArray
	From, To      calendar.Date
	IncludeVoided bool
}

// MemberShifts holds one member's records, each in order of time.
type MemberShifts struct {
	Shifts []ClockShift
	// VoidedEvents is filled only with ShiftFilter.IncludeVoided. They are selected by their own local date.
	VoidedEvents []ClockEvent
}

// ClockState is what a phone needs to show a member's state and this week's total, offline too.
type ClockState struct {
	Events []ClockEvent `json:"events" doc:"This week's events and the one before them, in order."`
}

// LoadShifts returns the shifts by member id, in one statement. A member without events has no entry.
func LoadShifts(query *gorm.DB, actor *access.Principal, filter ShiftFilter) (map[uuid.UUID]MemberShifts, error) {
	events, err := loadEvents(query, actor.OrgID, filter.MemberIDs, filter.From.StartIn(actor.Zone), filter.To.AddDays(1).StartIn(actor.Zone), filter.IncludeVoided)
	if err != nil {
		return nil, err
	}
	activeEvents, voidedEvents := map[uuid.UUID][]ClockEvent{}, map[uuid.UUID][]ClockEvent{}
	for _, event := range events {
		if event.VoidedAt == nil {
			activeEvents[event.MemberID] = append(activeEvents[event.MemberID], event)
		} else {
			voidedEvents[event.MemberID] = append(voidedEvents[event.MemberID], event)
		}
	}
	shiftsByMember := map[uuid.UUID]MemberShifts{}
	for _, memberID := range filter.MemberIDs {
		shifts := slices.DeleteFunc(PairShifts(activeEvents[memberID], actor.Zone), func(shift ClockShift) bool {
			return shift.WorkDate < filter.From || shift.WorkDate > filter.To
		})
		if len(shifts) > 0 || len(voidedEvents[memberID]) > 0 {
			shiftsByMember[memberID] = MemberShifts{Shifts: shifts, VoidedEvents: voidedEvents[memberID]}
		}
	}
	return shiftsByMember, nil
}

// GetClockState returns the actor's own state.
func (s *Service) GetClockState(ctx context.Context, actor *access.Principal) (ClockState, error) {
	weekStart := actor.Today().StartOfWeek(actor.WeekStartsOn)
	events, err := loadEvents(s.db.Use(ctx), actor.OrgID, database.UUIDArray{actor.MemberID}, weekStart.StartIn(actor.Zone), weekStart.AddDays(7).StartIn(actor.Zone), false)
	return ClockState{Events: events}, err
}

func loadEvents(query *gorm.DB, orgID uuid.UUID, memberIDs database.UUIDArray, start, end time.Time, includeVoided bool) (events []ClockEvent, err error) {
	err = query.Table("(?) events", selectEvents(query, orgID, memberIDs, start, end, includeVoided)).Order("at, sequence").Scan(&events).Error
	return events, err
}

// selectEvents selects each member's events in [start, end), and the nearest one on either side, which pairing needs.
func selectEvents(query *gorm.DB, orgID uuid.UUID, memberIDs database.UUIDArray, start, end time.Time, includeVoided bool) *gorm.DB {
	return query.Raw(`SELECT events.* FROM members CROSS JOIN LATERAL (
			(SELECT * FROM clock_events WHERE member_id = members.id AND at < @start AND voided_at IS NULL ORDER BY at DESC, sequence DESC LIMIT 1)
			UNION ALL
			(SELECT * FROM clock_events WHERE member_id = members.id AND at >= @start AND at < @end AND (voided_at IS NULL OR @includeVoided))
			UNION ALL
			(SELECT * FROM clock_events WHERE member_id = members.id AND at >= @end AND voided_at IS NULL ORDER BY at, sequence LIMIT 1)
		) events
		WHERE members.org_id = @orgID AND members.id = ANY(@memberIDs)`,
		map[string]any{"orgID": orgID, "memberIDs": memberIDs, "start": start, "end": end, "includeVoided": includeVoided})
}
