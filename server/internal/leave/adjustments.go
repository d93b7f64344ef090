package leave

import (
	"context"
	"strings"

	"github.com/google/uuid"

	"growbench/server/internal/access"
	"growbench/server/internal/apperror"
	"growbench/server/internal/database"
	"growbench/server/internal/organization"
)

// LeaveAdjustmentInput is the request to change the balance of one or more members.
type LeaveAdjustmentInput struct {
	ClientID     uuid.UUID          `json:"clientId"`
	LeaveTypeID  uuid.UUID          `json:"leaveTypeId"`
	MemberIDs    database.UUIDArray `json:"memberIds" minItems:"1" maxItems:"5000"`
	Kind         EntryKind          `json:"kind" enum:"grant,correction,expiry,payout"`
	Minutes      int                `json:"minutes,omitempty" minimum:"-240000" maximum:"240000" doc:"The amount per member. Only a correction may be negative."`
	RemainingMin *int               `json:"remainingMin,omitempty" minimum:"0" maximum:"240000" doc:"For an expiry or payout, instead of minutes: deducts whatever each balance has above this."`
	Note         string             `json:"note,omitempty" maxLength:"500" doc:"Required for a correction."`
}

// LeaveAdjustmentResult summarizes the ledger entries of one adjustment.
type LeaveAdjustmentResult struct {
	MemberCount int `json:"memberCount"`
	TotalMin    int `json:"totalMin" doc:"Negative for a deduction."`
}

func (input LeaveAdjustmentInput) isDeduction() bool {
	return input.Kind == ExpiryEntry || input.Kind == PayoutEntry
}

func (input LeaveAdjustmentInput) validate() error {
	switch {
	case input.ClientID == uuid.Nil:
		return apperror.ErrInvalid.WithField("clientId")
	case input.RemainingMin != nil && (!input.isDeduction() || input.Minutes != 0):
		return apperror.ErrInvalid.WithField("remainingMin")
	case input.RemainingMin == nil && input.Minutes == 0:
		return apperror.ErrRequired.WithField("minutes")
	case input.Minutes < 0 && input.Kind != CorrectionEntry:
		return apperror.ErrInvalid.WithField("minutes")
	case input.Kind == CorrectionEntry && strings.TrimSpace(input.Note) == "":
		return apperror.ErrRequired.WithField("note")
	}
	return nil
}

// calculateChange returns the signed change to one member's balance, or 0 when there is nothing to deduct.
func (input LeaveAdjustmentInput) calculateChange(member organization.Member, balanceMin int) (int, error) {
	switch {
	case !input.isDeduction():
		return input.Minutes, nil
	case input.RemainingMin != nil:
		return min(0, *input.RemainingMin-balanceMin), nil
	case input.Minutes > balanceMin:
		return 0, errDeductionOverBalance.WithField("minutes").WithParameters(apperror.Parameters{"memberName": member.DisplayName, "balanceMin": balanceMin})
	}
	return -input.Minutes, nil
}

// AdjustBalances posts a grant, correction, expiry or payout for every member, or for none.
func (s *Service) AdjustBalances(ctx context.Context, actor *access.Principal, input LeaveAdjustmentInput) (result LeaveAdjustmentResult, err error) {
	if err := input.validate(); err != nil {
		return result, err
	}
	err = s.db.Transact(ctx, func(ctx context.Context) error {
		query := s.db.Use(ctx)
		members, err := lockMembers(query, actor.OrgID, input.MemberIDs)
		if err != nil {
			return err
		}
		err = query.Model(&LeaveLedgerEntry{}).Select("count(*) AS member_count, coalesce(sum(minutes), 0) AS total_min").
			Where("org_id = ? AND client_id = ?", actor.OrgID, input.ClientID).Scan(&result).Error
		if err != nil || result.MemberCount > 0 {
			return err
		}
		entries, err := s.buildAdjustmentEntries(ctx, actor, members, input)
		if err != nil {
			return err
		}
		for _, entry := range entries {
			result.MemberCount++
			result.TotalMin += entry.Minutes
		}
		return postEntries(query, actor, input.LeaveTypeID, entries)
	})
	return result, err
}

func (s *Service) buildAdjustmentEntries(ctx context.Context, actor *access.Principal, members []organization.Member, input LeaveAdjustmentInput) (entries []LeaveLedgerEntry, err error) {
	leaveType, err := database.Find[LeaveType](s.db.Use(ctx), actor.OrgID, input.LeaveTypeID)
	if err != nil {
		return nil, err
	}
	if leaveType.IsUnpaid {
		return nil, errTypeHasNoBalance.WithField("leaveTypeId")
	}
	balances, err := loadBalances(s.db.Use(ctx), leaveType.ID, input.MemberIDs)
	if err != nil {
		return nil, err
	}
	for _, member := range members {
		changeMin, err := input.calculateChange(member, balances[member.ID].Minutes)
		if err != nil {
			return nil, err
		}
		if changeMin != 0 {
			entries = append(entries, LeaveLedgerEntry{
				MemberID: member.ID, Kind: input.Kind, Minutes: changeMin, Date: actor.Today(), Note: strings.TrimSpace(input.Note), ClientID: &input.ClientID,
			})
		}
	}
	if len(entries) == 0 {
		return nil, errNothingToDeduct.WithField("minutes")
	}
	return entries, nil
}
