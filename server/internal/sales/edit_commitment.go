package sales

import (
	"cmp"
	"context"
	"maps"
	"slices"
	"strconv"
	"strings"

	"github.com/google/uuid"

	"growbench/server/internal/access"
	"growbench/server/internal/apperror"
	"growbench/server/internal/calendar"
	"growbench/server/internal/database"
)

// UpdateCommitmentInput is the request to edit an open commitment. Its product cannot change.
type UpdateCommitmentInput struct {
	CommitmentTerms
	Qty int `json:"qty" minimum:"1" maximum:"100000000"`
}

// SalesReasonInput is the request to cancel a commitment or reverse a dispatch.
type SalesReasonInput struct {
	Reason string `json:"reason" maxLength:"500"`
}

// commitmentEdit changes one locked commitment in place, and adds its other writes to changes.
type commitmentEdit func(ctx context.Context, commitment *Commitment, locked lockedRecords, changes *changeSet) error

// editCommitment runs edit in a transaction, and compares the product's availability before and after it.
func (s *Service) editCommitment(ctx context.Context, actor *access.Principal, commitmentID uuid.UUID, extraBatchIDs database.UUIDArray, edit commitmentEdit) (saved SavedCommitments, err error) {
	err = s.db.Transact(ctx, func(ctx context.Context) error {
		locked, err := s.lockRecords(ctx, actor, database.UUIDArray{commitmentID}, extraBatchIDs)
		if err != nil {
			return err
		}
		commitment := locked.commitments[commitmentID]
		before, err := s.loadPosition(ctx, actor, commitment.ProductID)
		if err != nil {
			return err
		}
		changes := newChangeSet(actor)
		if err := edit(ctx, commitment, locked, changes); err != nil {
			return err
		}
		if commitment.Status != StatusOpen {
			changes.resolvedIDs = append(changes.resolvedIDs, commitmentID)
		}
		if err := s.db.Use(ctx).Select("*").Omit("id", "org_id", "product_id").Updates(commitment).Error; err != nil {
			return err
		}
		if err := s.saveChanges(ctx, changes); err != nil {
			return err
		}
		after, err := s.loadPosition(ctx, actor, commitment.ProductID)
		saved = SavedCommitments{[]Commitment{*commitment}, listWarnings(commitment.ProductID, before, after, actor.Today().Week())}
		return err
	})
	return saved, err
}

// UpdateCommitment edits a commitment. A lower quantity releases the allocations that no longer fit.
func (s *Service) UpdateCommitment(ctx context.Context, actor *access.Principal, commitmentID uuid.UUID, input UpdateCommitmentInput) (SavedCommitments, error) {
	return s.editCommitment(ctx, actor, commitmentID, nil, func(ctx context.Context, commitment *Commitment, locked lockedRecords, changes *changeSet) error {
		if commitment.Status != StatusOpen {
			return ErrClosed
		}
		if input.Qty < commitment.DispatchedQty {
			return ErrBelowDispatched.WithField("qty").WithParameters(apperror.Parameters{"dispatchedQty": commitment.DispatchedQty})
		}
		customerNames, err := s.resolveCustomers(ctx, actor, input.CustomerName)
		if err != nil {
			return err
		}
		previous := *commitment
		commitment.CustomerName, commitment.Reference = customerNames[0], strings.TrimSpace(input.Reference)
		commitment.Week, commitment.Type, commitment.Qty = input.Week, input.Type, input.Qty
		commitment.updateStatus()
		for _, change := range []CommitmentChange{
			{Kind: CustomerChange, PreviousValue: previous.CustomerName, Value: commitment.CustomerName},
			{Kind: ReferenceChange, PreviousValue: previous.Reference, Value: commitment.Reference},
			{Kind: WeekChange, PreviousValue: string(previous.Week), Value: string(commitment.Week)},
			{Kind: TypeChange, PreviousValue: string(previous.Type), Value: string(commitment.Type)},
			{Kind: QuantityChange, PreviousValue: strconv.Itoa(previous.Qty), Value: strconv.Itoa(commitment.Qty)},
		} {
			if change.Value != change.PreviousValue {
				changes.recordChange(commitmentID, change)
			}
		}
		releaseExcess(commitment, locked, changes)
		return nil
	})
}

// CancelCommitment cancels what is still open, and releases its allocations. Repeating it changes nothing.
func (s *Service) CancelCommitment(ctx context.Context, actor *access.Principal, commitmentID uuid.UUID, input SalesReasonInput) (SavedCommitments, error) {
	reason, err := apperror.TrimRequired("reason", input.Reason)
	if err != nil {
		return SavedCommitments{}, err
	}
	return s.editCommitment(ctx, actor, commitmentID, nil, func(_ context.Context, commitment *Commitment, locked lockedRecords, changes *changeSet) error {
		switch commitment.Status {
		case StatusCancelled:
			return nil
		case StatusFulfilled:
			return ErrClosed
		}
		commitment.Status = StatusCancelled
		releaseExcess(commitment, locked, changes)
		changes.recordChange(commitmentID, CommitmentChange{Kind: CancelChange, Reason: reason})
		return nil
	})
}

// DismissShortage ends a commitment's shortage alert without assigning anything.
func (s *Service) DismissShortage(ctx context.Context, actor *access.Principal, commitmentID uuid.UUID) (SavedCommitments, error) {
	return s.editCommitment(ctx, actor, commitmentID, nil, func(_ context.Context, _ *Commitment, _ lockedRecords, changes *changeSet) error {
		changes.resolvedIDs = append(changes.resolvedIDs, commitmentID)
		return nil
	})
}

// releaseExcess keeps the allocations from the earliest batches, up to the open quantity, and releases the rest.
func releaseExcess(commitment *Commitment, locked lockedRecords, changes *changeSet) {
	const afterEveryWeek calendar.Week = "9999-W99"
	getReadyWeek := func(key allocationKey) calendar.Week {
		return *cmp.Or(locked.batches[key.batchID].ReadyWeek, new(afterEveryWeek))
	}
	keys := slices.SortedFunc(maps.Keys(locked.allocatedQuantities), func(left, right allocationKey) int {
		return cmp.Or(cmp.Compare(getReadyWeek(left), getReadyWeek(right)), cmp.Compare(locked.batches[left.batchID].Code, locked.batches[right.batchID].Code))
	})
	remainingQty := commitment.GetOpenQty()
	for _, key := range keys {
		keptQty := min(remainingQty, locked.allocatedQuantities[key])
		changes.setAllocation(key, locked.allocatedQuantities[key], keptQty)
		remainingQty -= keptQty
	}
}
