package leave

import (
	"context"
	"maps"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"growbench/server/internal/access"
	"growbench/server/internal/database"
)

// LeaveBalanceSummary is a balance with the cost of the pending requests against it.
type LeaveBalanceSummary struct {
	LeaveBalance
	PendingMin int       `json:"pendingMin"`
	LeaveType  LeaveType `json:"leaveType" gorm:"embedded;embeddedPrefix:type_"`
}

// LeaveLedgerItem is a ledger entry with the values needed to show it.
type LeaveLedgerItem struct {
	LeaveLedgerEntry
	ActorName  string `json:"actorName"`
	IsReversed bool   `json:"isReversed"`
	CanReverse bool   `json:"canReverse" gorm:"-"`
}

// isReversedCondition holds for a row of leave_ledger_entries that has a reversal.
const isReversedCondition = "EXISTS (SELECT FROM leave_ledger_entries reversals WHERE reversals.reversed_id = leave_ledger_entries.id)"

// ListBalances returns a member's balance of each type that has one. An archived type is left out once its balance is 0.
func (s *Service) ListBalances(ctx context.Context, actor *access.Principal, memberID uuid.UUID) ([]LeaveBalanceSummary, error) {
	member, err := findAccessibleMember(s.db.Use(ctx), actor, memberID)
	if err != nil {
		return nil, err
	}
	var balances []LeaveBalanceSummary
	err = selectBalances(s.db.Use(ctx), actor.OrgID, member.ID).Where("types.archived_at IS NULL OR balances.minutes <> 0").Order("types.sort_order").Scan(&balances).Error
	return balances, err
}

// ListMemberBalances returns the stored balances of one type. A member without a ledger entry has none.
func (s *Service) ListMemberBalances(ctx context.Context, actor *access.Principal, leaveTypeID uuid.UUID) (balances []LeaveBalance, err error) {
	query := s.db.Use(ctx)
	if _, err := database.Find[LeaveType](query, actor.OrgID, leaveTypeID); err != nil {
		return nil, err
	}
	err = query.Where("leave_type_id = ? AND member_id IN (SELECT id FROM members WHERE org_id = ?)", leaveTypeID, actor.OrgID).Find(&balances).Error
	return balances, err
}

// ListLedger returns the entries behind one balance, newest first.
func (s *Service) ListLedger(ctx context.Context, actor *access.Principal, memberID, leaveTypeID uuid.UUID, page database.PageRequest) (result database.Page[LeaveLedgerItem], err error) {
	query := s.db.Use(ctx)
	member, err := findAccessibleMember(query, actor, memberID)
	if err != nil {
		return result, err
	}
	if _, err := database.Find[LeaveType](query, actor.OrgID, leaveTypeID); err != nil {
		return result, err
	}
	var lastID int64
	hasCursor, err := page.DecodeCursor(&lastID)
	if err != nil {
		return result, err
	}
	if hasCursor {
		query = query.Where("leave_ledger_entries.id < ?", lastID)
	}
	var items []LeaveLedgerItem
	err = query.Model(&LeaveLedgerEntry{}).Select("leave_ledger_entries.*, actors.display_name AS actor_name, "+isReversedCondition+" AS is_reversed").
		Joins("JOIN members actors ON actors.id = actor_id").
		Where("member_id = ? AND leave_type_id = ?", member.ID, leaveTypeID).Order("leave_ledger_entries.id DESC").Limit(page.Limit + 1).Scan(&items).Error
	if err != nil {
		return result, err
	}
	for index, item := range items {
		items[index].CanReverse = actor.Can(access.AdministerLeave) && item.isAdjustment() && !item.IsReversed
	}
	return database.NewPage(page, items, func(item LeaveLedgerItem) int64 { return item.ID })
}

func selectBalances(query *gorm.DB, orgID, memberID uuid.UUID) *gorm.DB {
	return query.Table("leave_types types").
		Select(`?::uuid AS member_id, types.id AS leave_type_id, coalesce(balances.minutes, 0) AS minutes, coalesce(balances.granted_min, 0) AS granted_min,
			(SELECT coalesce(sum(minutes), 0) FROM leave_requests WHERE member_id = ? AND leave_type_id = types.id AND status = 'pending') AS pending_min,
			types.id AS type_id, types.name AS type_name, types.icon_name AS type_icon_name, types.is_toil AS type_is_toil, types.archived_at AS type_archived_at`,
			memberID, memberID).
		Joins("LEFT JOIN leave_balances balances ON balances.leave_type_id = types.id AND balances.member_id = ?", memberID).
		Where("types.org_id = ? AND NOT types.is_unpaid", orgID)
}

func getBalance(query *gorm.DB, leaveType LeaveType, memberID uuid.UUID) (balance LeaveBalanceSummary, err error) {
	err = selectBalances(query, leaveType.OrgID, memberID).Where("types.id = ?", leaveType.ID).Scan(&balance).Error
	return balance, err
}

// loadBalances returns the stored balances of one type by member id.
func loadBalances(query *gorm.DB, leaveTypeID uuid.UUID, memberIDs database.UUIDArray) (map[uuid.UUID]LeaveBalance, error) {
	var rows []LeaveBalance
	err := query.Where("leave_type_id = ? AND member_id = ANY(?)", leaveTypeID, memberIDs).Find(&rows).Error
	balances := make(map[uuid.UUID]LeaveBalance, len(rows))
	for _, balance := range rows {
		balances[balance.MemberID] = balance
	}
	return balances, err
}

// postEntries appends entries to the ledger of one type and updates the balances. It is the only writer of both tables.
// The caller holds the lock of each entry's member.
func postEntries(query *gorm.DB, actor *access.Principal, leaveTypeID uuid.UUID, entries []LeaveLedgerEntry) error {
	memberIDs := listMemberIDs(entries)
	balances, err := loadBalances(query, leaveTypeID, memberIDs)
	if err != nil {
		return err
	}
	for index := range entries {
		entry := &entries[index]
		balance := balances[entry.MemberID]
		balance.OrgID, balance.MemberID, balance.LeaveTypeID = actor.OrgID, entry.MemberID, leaveTypeID
		balance.Minutes += entry.Minutes
		balance.GrantedMin = max(0, balance.GrantedMin+entry.grantedChangeMin)
		if entry.Kind == GrantEntry {
			balance.GrantedMin = balance.Minutes
		}
		balances[entry.MemberID] = balance
		entry.OrgID, entry.LeaveTypeID, entry.BalanceMin, entry.ActorID, entry.At = actor.OrgID, leaveTypeID, balance.Minutes, actor.MemberID, actor.Now
	}
	if err := query.Create(&entries).Error; err != nil {
		return err
	}
	if err := query.Clauses(clause.OnConflict{UpdateAll: true}).Create(slices.Collect(maps.Values(balances))).Error; err != nil {
		return err
	}
	return publishChange(query, memberIDs, "Leave")
}

func listMemberIDs(entries []LeaveLedgerEntry) (memberIDs database.UUIDArray) {
	for _, entry := range entries {
		memberIDs = append(memberIDs, entry.MemberID)
	}
	return memberIDs.Unique()
}
