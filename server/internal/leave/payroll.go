package leave

import (
	"context"

	"github.com/google/uuid"

	"growbench/server/internal/access"
	"growbench/server/internal/calendar"
)

// ToilChange is the difference that approving a week makes to a member's time off in lieu.
type ToilChange struct {
	MemberID  uuid.UUID
	WeekStart calendar.Date
	// Minutes may be negative, and may take the balance below 0.
	Minutes int
}

// MemberLeaveDay is an amount of one leave type for one member and date. Minutes is positive.
type MemberLeaveDay struct {
	MemberID    uuid.UUID
	LeaveTypeID uuid.UUID
	Date        calendar.Date
	Minutes     int
}

// PostToil adds the changes to the time-off-in-lieu ledger, in the transaction that ctx carries.
// It locks the members' rows in id order, and skips changes of 0 minutes.
func (s *Service) PostToil(ctx context.Context, actor *access.Principal, changes ...ToilChange) error {
	var entries []LeaveLedgerEntry
	for _, change := range changes {
		if change.Minutes != 0 {
			entries = append(entries, LeaveLedgerEntry{MemberID: change.MemberID, Kind: ToilEntry, Minutes: change.Minutes, Date: change.WeekStart})
		}
	}
	if len(entries) == 0 {
		return nil
	}
	return s.db.Transact(ctx, func(ctx context.Context) error {
		query := s.db.Use(ctx)
		if _, err := lockMembers(query, actor.OrgID, listMemberIDs(entries)); err != nil {
			return err
		}
		var toilType LeaveType
		if err := query.Where("org_id = ? AND is_toil", actor.OrgID).Take(&toilType).Error; err != nil {
			return err
		}
		return postEntries(query, actor, toilType.ID, entries)
	})
}

// ListApprovedLeave returns the approved minutes per member, date and type between two dates, inclusive.
func (s *Service) ListApprovedLeave(ctx context.Context, orgID uuid.UUID, from, to calendar.Date) (days []MemberLeaveDay, err error) {
	err = s.db.Use(ctx).Table("leave_request_days days").Select("member_id, leave_type_id, date, sum(days.minutes) AS minutes").
		Joins("JOIN leave_requests requests ON requests.id = days.request_id").
		Where("days.org_id = ? AND date BETWEEN ? AND ? AND status = 'approved'", orgID, from, to).
		Group("member_id, date, leave_type_id").Order("member_id, date, leave_type_id").Scan(&days).Error
	return days, err
}

// ListPayouts returns the minutes paid out per member, date and type between two dates, inclusive, without reversed payouts.
func (s *Service) ListPayouts(ctx context.Context, orgID uuid.UUID, from, to calendar.Date) (payouts []MemberLeaveDay, err error) {
	err = s.db.Use(ctx).Model(&LeaveLedgerEntry{}).Select("member_id, leave_type_id, date, -sum(minutes) AS minutes").
		Where("org_id = ? AND date BETWEEN ? AND ? AND kind = 'payout'", orgID, from, to).Not(isReversedCondition).
		Group("member_id, date, leave_type_id").Order("member_id, date, leave_type_id").Scan(&payouts).Error
	return payouts, err
}
