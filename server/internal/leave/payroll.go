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

// GetToilBalance returns a member's time off in lieu in minutes.
func (s *Service) GetToilBalance(ctx context.Context, orgID, memberID uuid.UUID) (minutes int, err error) {
	err = s.db.Use(ctx).Model(&LeaveBalance{}).Select("minutes").
		Where("member_id = ? AND leave_type_id = (SELECT id FROM leave_types WHERE org_id = ? AND is_toil)", memberID, orgID).Scan(&minutes).Error
	return minutes, err
}

// employedOnDate is false for days.date from the day after a deactivation until the reactivation and its start date.
// members.start_date belongs to the latest reactivation only.
const employedOnDate = `coalesce((
	SELECT changes.kind = 'reactivation' AND (changes.at < members.activated_at OR members.start_date <= days.date)
	FROM member_changes changes JOIN members ON members.id = changes.member_id JOIN organizations ON organizations.id = members.org_id
	WHERE changes.member_id = requests.member_id AND CASE changes.kind
		WHEN 'deactivation' THEN (changes.at AT TIME ZONE organizations.time_zone)::date < days.date
		WHEN 'reactivation' THEN (changes.at AT TIME ZONE organizations.time_zone)::date <= days.date
	END
	ORDER BY changes.id DESC LIMIT 1
), true)`

// ListApprovedLeave returns the approved minutes per member, date and type between two dates, inclusive.
// It leaves out the dates after a member's deactivation.
func (s *Service) ListApprovedLeave(ctx context.Context, orgID uuid.UUID, from, to calendar.Date) (days []MemberLeaveDay, err error) {
	err = s.db.Use(ctx).Table("leave_request_days days").Select("member_id, leave_type_id, date, sum(days.minutes) AS minutes").
		Joins("JOIN leave_requests requests ON requests.id = days.request_id").
		Where("days.org_id = ? AND date BETWEEN ? AND ? AND status = 'approved'", orgID, from, to).Where(employedOnDate).
		Group("member_id, date, leave_type_id").Order("member_id, date, leave_type_id").Scan(&days).Error
	return days, err
}

// ListPayouts returns the minutes paid out per member, date and type between two dates, inclusive.
func (s *Service) ListPayouts(ctx context.Context, orgID uuid.UUID, from, to calendar.Date) (payouts []MemberLeaveDay, err error) {
	err = s.db.Use(ctx).Model(&LeaveLedgerEntry{}).Select("member_id, leave_type_id, date, -sum(minutes) AS minutes").
		Where("org_id = ? AND date BETWEEN ? AND ? AND kind = 'payout'", orgID, from, to).
		Group("member_id, date, leave_type_id").Order("member_id, date, leave_type_id").Scan(&payouts).Error
	return payouts, err
}
