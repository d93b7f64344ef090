package sales

import (
	"context"
	"maps"

	"github.com/google/uuid"

	"growbench/server/internal/access"
	"growbench/server/internal/apperror"
	"growbench/server/internal/crop"
	"growbench/server/internal/database"
)

// lockedRecords holds commitments, their allocations and batches that no other transaction can change.
type lockedRecords struct {
	commitments         map[uuid.UUID]*Commitment
	allocatedQuantities map[allocationKey]int
	batches             map[uuid.UUID]crop.Batch
}

// lockRecords locks the commitments, then the batches that are allocated to them and extraBatchIDs.
func (s *Service) lockRecords(ctx context.Context, actor *access.Principal, commitmentIDs, extraBatchIDs database.UUIDArray) (lockedRecords, error) {
	locked := lockedRecords{commitments: map[uuid.UUID]*Commitment{}, batches: map[uuid.UUID]crop.Batch{}}
	query := s.db.Use(ctx)
	var commitments []*Commitment
	if err := query.Clauses(database.ForUpdate).Where("org_id = ? AND id = ANY(?)", actor.OrgID, commitmentIDs).Order("id").Find(&commitments).Error; err != nil {
		return locked, err
	}
	if len(commitments) != len(commitmentIDs.Unique()) {
		return locked, apperror.ErrNotFound
	}
	for _, commitment := range commitments {
		locked.commitments[commitment.ID] = commitment
	}
	// While this waits for a batch, a split may move an allocation to a child. So it reads again until all are locked.
	for unlockedIDs := extraBatchIDs; ; unlockedIDs = nil {
		var allocations []Allocation
		if err := query.Where("commitment_id = ANY(?)", commitmentIDs).Find(&allocations).Error; err != nil {
			return locked, err
		}
		locked.allocatedQuantities = map[allocationKey]int{}
		for _, allocation := range allocations {
			locked.allocatedQuantities[allocationKey{allocation.CommitmentID, allocation.BatchID}] = allocation.Qty
			if _, isLocked := locked.batches[allocation.BatchID]; !isLocked {
				unlockedIDs = append(unlockedIDs, allocation.BatchID)
			}
		}
		if len(unlockedIDs) == 0 {
			return locked, nil
		}
		batches, err := s.crop.LockBatches(ctx, actor.OrgID, unlockedIDs)
		if err != nil {
			return locked, err
		}
		maps.Copy(locked.batches, batches)
	}
}
