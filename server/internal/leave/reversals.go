package leave

import (
	"context"
	"slices"

	"growbench/server/internal/access"
	"growbench/server/internal/apperror"
	"growbench/server/internal/database"
)

// LeaveReversalInput is the request to undo one member's adjustment.
type LeaveReversalInput struct {
	Reason string `json:"reason" maxLength:"500"`
}

// isAdjustment reports whether an admin posted the entry with AdjustBalances.
func (e LeaveLedgerEntry) isAdjustment() bool {
	return slices.Contains([]EntryKind{GrantEntry, CorrectionEntry, ExpiryEntry, PayoutEntry}, e.Kind)
}

// ReverseAdjustment posts the opposite of an adjustment, which takes a payout out of payroll. Repeating the call changes nothing.
func (s *Service) ReverseAdjustment(ctx context.Context, actor *access.Principal, entryID int64, input LeaveReversalInput) error {
	reason, err := apperror.TrimRequired("reason", input.Reason)
	if err != nil {
		return err
	}
	return s.db.Transact(ctx, func(ctx context.Context) error {
		query := s.db.Use(ctx)
		var entry LeaveLedgerEntry
		if err := query.Where("org_id = ? AND id = ?", actor.OrgID, entryID).Take(&entry).Error; err != nil {
			return err
		}
		if !entry.isAdjustment() {
			return errNotReversible
		}
		if _, err := lockMembers(query, actor.OrgID, database.UUIDArray{entry.MemberID}); err != nil {
			return err
		}
		if stored := query.Where("reversed_id = ?", entry.ID).Find(&LeaveLedgerEntry{}); stored.Error != nil || stored.RowsAffected > 0 {
			return stored.Error
		}
		reversal := LeaveLedgerEntry{MemberID: entry.MemberID, Kind: ReversalEntry, Minutes: -entry.Minutes, Date: entry.Date, Note: reason, ReversedID: &entry.ID}
		if entry.Kind == GrantEntry {
			reversal.grantedChangeMin = -entry.Minutes
		}
		return postEntries(query, actor, entry.LeaveTypeID, []LeaveLedgerEntry{reversal})
	})
}
