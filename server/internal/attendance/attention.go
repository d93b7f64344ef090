package attendance

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"growbench/server/internal/access"
	"growbench/server/internal/organization"
	"growbench/server/internal/timeclock"
	"growbench/server/internal/timesheet"
)

// maxAttentionItemCount limits each list. The next items appear as the first ones are dealt with.
const maxAttentionItemCount = 50

// BoardAttention holds what waits for the supervisor.
type BoardAttention struct {
	FlaggedEvents         []FlaggedClockEvent `json:"flaggedEvents" doc:"Other members' unresolved events, newest first."`
	PendingTimesheetCount int                 `json:"pendingTimesheetCount"`
	PendingLeaveCount     int                 `json:"pendingLeaveCount"`
	OverdueReviewLists    []OverdueReviewList `json:"overdueReviewLists"`
}

// FlaggedClockEvent is an event that needs a supervisor.
type FlaggedClockEvent struct {
	timeclock.ClockEvent
	ShiftStartAt time.Time `json:"shiftStartAt" doc:"The time of its shift's first event, which decides the timesheet that holds it."`
}

// shiftStartColumn relies on a paired "out" directly following its "in".
const shiftStartColumn = `CASE WHEN kind = 'in' OR 'unpaired' = ANY(flags) THEN at ELSE (
	SELECT earlier.at FROM clock_events earlier
	WHERE earlier.member_id = clock_events.member_id AND earlier.voided_at IS NULL AND (earlier.at, earlier.sequence) < (clock_events.at, clock_events.sequence)
	ORDER BY earlier.at DESC, earlier.sequence DESC LIMIT 1
) END AS shift_start_at`

// OverdueReviewList is an open review list whose due date has passed.
type OverdueReviewList struct {
	ID        uuid.UUID `json:"id"`
	Name      string    `json:"name"`
	ItemCount int       `json:"itemCount"`
	DoneCount int       `json:"doneCount"`
}

func (s *Service) loadAttention(ctx context.Context, actor *access.Principal) (attention BoardAttention, err error) {
	query := s.db.Use(ctx)
	supervisedIDs := query.Table("members").Select("id").Where("id <> ?", actor.MemberID)
	err = query.Table("clock_events").Select("*, "+shiftStartColumn).
		Where("org_id = ? AND member_id IN (?)", actor.OrgID, organization.SupervisedBy(actor)(supervisedIDs)).
		Where(timeclock.UnresolvedCondition).Order("at DESC").Limit(maxAttentionItemCount).Find(&attention.FlaggedEvents).Error
	if err != nil {
		return attention, err
	}
	if attention.PendingTimesheetCount, err = timesheet.CountPending(query, actor); err != nil {
		return attention, err
	}
	if attention.PendingLeaveCount, err = s.leave.CountPendingRequests(ctx, actor); err != nil {
		return attention, err
	}
	if actor.Can(access.ManageCrop) {
		attention.OverdueReviewLists, err = listOverdueReviewLists(query, actor)
	}
	return attention, err
}

func listOverdueReviewLists(query *gorm.DB, actor *access.Principal) (lists []OverdueReviewList, err error) {
	// The expression is that of review_lists_open_index.
	const dueOn = "coalesce(due_on, '9999-12-31')"
	query = query.Table("review_lists").Select("id, name, item_count, done_count").
		Where("org_id = ? AND status = 'open' AND "+dueOn+" < ?", actor.OrgID, actor.Today())
	if !actor.HasRole(access.Admin) {
		query = query.Where("area_ids && ? OR created_by = ?", actor.AreaIDs, actor.MemberID)
	}
	err = query.Order(dueOn + ", id").Limit(maxAttentionItemCount).Scan(&lists).Error
	return lists, err
}
