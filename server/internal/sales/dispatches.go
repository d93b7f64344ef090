package sales

import (
	"context"

	"github.com/google/uuid"

	"growbench/server/internal/access"
	"growbench/server/internal/apperror"
	"growbench/server/internal/database"
)

// CreateDispatchInput is the request to ship all or part of one delivery's allocations.
type CreateDispatchInput struct {
	ClientID uuid.UUID    `json:"clientId"`
	Lines    []Allocation `json:"lines" minItems:"1" maxItems:"2000"`
}

// CreateDispatch lowers the batches, the allocations and the open quantities in one transaction.
// A repeated clientId returns the stored dispatch.
func (s *Service) CreateDispatch(ctx context.Context, actor *access.Principal, input CreateDispatchInput) (dispatch Dispatch, err error) {
	err = s.db.Transact(ctx, func(ctx context.Context) error {
		locked, err := s.lockLines(ctx, actor, input.Lines)
		if err != nil {
			return err
		}
		var isCreated bool
		dispatch, isCreated, err = s.insertDispatch(ctx, actor, input.ClientID, *locked.commitments[input.Lines[0].CommitmentID])
		if err != nil || !isCreated {
			return err
		}
		changes := newChangeSet(actor)
		var lines []dispatchLine
		for _, line := range input.Lines {
			if err := validateDispatchLine(dispatch, line, locked); err != nil {
				return err
			}
			event, err := s.crop.RecordDispatch(ctx, actor, line.BatchID, line.Qty, dispatch.CustomerName)
			if err != nil {
				return err
			}
			lines = append(lines, dispatchLine{actor.OrgID, dispatch.ID, line, event.ID})
			applyDispatchedQty(line, line.Qty, locked, changes)
			changes.recordChange(line.CommitmentID, CommitmentChange{Kind: DispatchChange, Qty: line.Qty, BatchID: &line.BatchID})
		}
		if err := s.db.Use(ctx).Create(lines).Error; err != nil {
			return err
		}
		return s.saveDispatchedQuantities(ctx, locked, changes)
	})
	return dispatch, err
}

// ReverseDispatch restores the batches, the allocations and the open quantities. Repeating it changes nothing.
func (s *Service) ReverseDispatch(ctx context.Context, actor *access.Principal, dispatchID uuid.UUID, input SalesReasonInput) (dispatch Dispatch, err error) {
	reason, err := apperror.TrimRequired("reason", input.Reason)
	if err != nil {
		return dispatch, err
	}
	err = s.db.Transact(ctx, func(ctx context.Context) error {
		query := s.db.Use(ctx)
		if dispatch, err = database.Lock[Dispatch](query, actor.OrgID, dispatchID); err != nil || dispatch.ReversedAt != nil {
			return err
		}
		var lines []dispatchLine
		if err := query.Where("dispatch_id = ?", dispatchID).Find(&lines).Error; err != nil {
			return err
		}
		allocations := make([]Allocation, len(lines))
		for index, line := range lines {
			allocations[index] = line.Allocation
		}
		locked, err := s.lockLines(ctx, actor, allocations)
		if err != nil {
			return err
		}
		changes := newChangeSet(actor)
		if err := s.reverseLines(ctx, lines, reason, locked, changes); err != nil {
			return err
		}
		dispatch.ReversedAt, dispatch.ReversedBy, dispatch.ReversalReason = &actor.Now, &actor.MemberID, reason
		if err := query.Select("reversed_at", "reversed_by", "reversal_reason").Updates(&dispatch).Error; err != nil {
			return err
		}
		return s.saveDispatchedQuantities(ctx, locked, changes)
	})
	return dispatch, err
}

// reverseLines undoes each line, and releases the part of its allocation that exceeds a batch counted since.
func (s *Service) reverseLines(ctx context.Context, lines []dispatchLine, reason string, locked lockedRecords, changes *changeSet) error {
	// The allocations restored so far, by batch. They are not yet stored, so Batch.AllocatedQty omits them.
	restoredQuantities := map[uuid.UUID]int{}
	for _, line := range lines {
		if _, err := s.crop.ReverseDispatch(ctx, changes.actor, line.BatchEventID, reason); err != nil {
			return err
		}
		applyDispatchedQty(line.Allocation, -line.Qty, locked, changes)
		changes.recordChange(line.CommitmentID, CommitmentChange{Kind: ReversalChange, Qty: line.Qty, BatchID: &line.BatchID, Reason: reason})
		if locked.commitments[line.CommitmentID].Status == StatusCancelled {
			continue
		}
		batch, err := s.crop.GetBatch(ctx, changes.actor.OrgID, line.BatchID)
		if err != nil {
			return err
		}
		restoredQty := min(line.Qty, batch.Quantity-batch.AllocatedQty-restoredQuantities[batch.ID])
		restoredQuantities[batch.ID] += restoredQty
		key := allocationKey{line.CommitmentID, line.BatchID}
		unfittedQty := locked.allocatedQuantities[key]
		locked.allocatedQuantities[key] -= line.Qty - restoredQty
		changes.setAllocation(key, unfittedQty, locked.allocatedQuantities[key])
	}
	return nil
}

func (s *Service) lockLines(ctx context.Context, actor *access.Principal, lines []Allocation) (lockedRecords, error) {
	var commitmentIDs, batchIDs database.UUIDArray
	for _, line := range lines {
		commitmentIDs, batchIDs = append(commitmentIDs, line.CommitmentID), append(batchIDs, line.BatchID)
	}
	return s.lockRecords(ctx, actor, commitmentIDs, batchIDs)
}

// insertDispatch gives the dispatch the organization's next number. The advisory lock is the transaction's last lock.
func (s *Service) insertDispatch(ctx context.Context, actor *access.Principal, id uuid.UUID, commitment Commitment) (dispatch Dispatch, isCreated bool, err error) {
	query := s.db.Use(ctx)
	if err := query.Exec("SELECT pg_advisory_xact_lock(hashtextextended(?, 0))", "dispatch-number:"+actor.OrgID.String()).Error; err != nil {
		return dispatch, false, err
	}
	dispatch = Dispatch{
		ID: id, OrgID: actor.OrgID, CustomerName: commitment.CustomerName, Week: commitment.Week, Reference: commitment.Reference,
		MemberID: actor.MemberID, At: actor.Now,
	}
	if err := query.Raw("SELECT coalesce(max(number), 0) + 1 FROM dispatches WHERE org_id = ?", actor.OrgID).Row().Scan(&dispatch.Number); err != nil {
		return dispatch, false, err
	}
	isCreated, err = database.CreateOnce(query, actor.OrgID, id, &dispatch)
	return dispatch, isCreated, err
}

func validateDispatchLine(dispatch Dispatch, line Allocation, locked lockedRecords) error {
	commitment := locked.commitments[line.CommitmentID]
	allocatedQty := locked.allocatedQuantities[allocationKey{line.CommitmentID, line.BatchID}]
	switch {
	case commitment.CustomerName != dispatch.CustomerName || commitment.Week != dispatch.Week || commitment.Reference != dispatch.Reference:
		return ErrMixedDeliveries
	case commitment.Status != StatusOpen:
		return ErrClosed
	case line.Qty > allocatedQty:
		return ErrExceedsAllocation.WithParameters(apperror.Parameters{"batchCode": locked.batches[line.BatchID].Code, "allocatedQty": allocatedQty})
	}
	return nil
}

// applyDispatchedQty moves qty from a line's allocation to its commitment's dispatched quantity, or back when qty is
// negative. A commitment that has been cancelled since gets no allocation back.
func applyDispatchedQty(line Allocation, qty int, locked lockedRecords, changes *changeSet) {
	commitment := locked.commitments[line.CommitmentID]
	commitment.DispatchedQty += qty
	commitment.updateStatus()
	if commitment.Status != StatusCancelled {
		key := allocationKey{line.CommitmentID, line.BatchID}
		locked.allocatedQuantities[key] -= qty
		changes.allocatedQuantities[key] = locked.allocatedQuantities[key]
	}
	if commitment.Status == StatusFulfilled {
		changes.resolvedIDs = append(changes.resolvedIDs, commitment.ID)
	}
}

func (s *Service) saveDispatchedQuantities(ctx context.Context, locked lockedRecords, changes *changeSet) error {
	for _, commitment := range locked.commitments {
		if err := s.db.Use(ctx).Select("dispatched_qty", "status").Updates(commitment).Error; err != nil {
			return err
		}
	}
	return s.saveChanges(ctx, changes)
}
