package sales

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm/clause"

	"growbench/server/internal/access"
	"growbench/server/internal/database"
)

type allocationKey struct{ commitmentID, batchID uuid.UUID }

// changeSet collects one transaction's writes to allocations and history, so that they take a fixed number of statements.
type changeSet struct {
	actor *access.Principal
	// allocatedQuantities holds the new quantity of each changed allocation. 0 removes it.
	allocatedQuantities map[allocationKey]int
	history             []CommitmentChange
	// resolvedIDs holds the commitments whose shortage alerts end.
	resolvedIDs database.UUIDArray
}

func newChangeSet(actor *access.Principal) *changeSet {
	return &changeSet{actor: actor, allocatedQuantities: map[allocationKey]int{}}
}

func (c *changeSet) recordChange(commitmentID uuid.UUID, change CommitmentChange) {
	change.OrgID, change.CommitmentID, change.MemberID, change.At = c.actor.OrgID, commitmentID, c.actor.MemberID, c.actor.Now
	c.history = append(c.history, change)
}

// setAllocation changes an allocation, and records the difference as an assignment or a release.
func (c *changeSet) setAllocation(key allocationKey, previousQty, qty int) {
	if qty == previousQty {
		return
	}
	c.allocatedQuantities[key] = qty
	change := CommitmentChange{Kind: AssignChange, Qty: qty - previousQty, BatchID: &key.batchID}
	if qty < previousQty {
		change.Kind, change.Qty = ReleaseChange, previousQty-qty
	}
	c.recordChange(key.commitmentID, change)
}

// saveChanges writes the change set. The batches of its allocations must be locked.
func (s *Service) saveChanges(ctx context.Context, changes *changeSet) error {
	if err := s.saveAllocations(ctx, changes); err != nil {
		return err
	}
	query := s.db.Use(ctx)
	if len(changes.resolvedIDs) > 0 {
		err := query.Model(&CommitmentChange{}).Where("org_id = ? AND commitment_id = ANY(?) AND is_unresolved", changes.actor.OrgID, changes.resolvedIDs).
			Update("is_unresolved", false).Error
		if err != nil {
			return err
		}
	}
	if len(changes.history) > 0 {
		if err := query.Create(changes.history).Error; err != nil {
			return err
		}
	}
	if len(changes.allocatedQuantities) > 0 {
		return s.publishChange(ctx, changes.actor, batchesTag)
	}
	return s.publishChange(ctx, changes.actor)
}

func (s *Service) saveAllocations(ctx context.Context, changes *changeSet) error {
	if len(changes.allocatedQuantities) == 0 {
		return nil
	}
	var rows []map[string]any
	var batchIDs, removedCommitmentIDs, removedBatchIDs database.UUIDArray
	for key, qty := range changes.allocatedQuantities {
		batchIDs = append(batchIDs, key.batchID)
		if qty > 0 {
			rows = append(rows, map[string]any{"org_id": changes.actor.OrgID, "commitment_id": key.commitmentID, "batch_id": key.batchID, "qty": qty})
		} else {
			removedCommitmentIDs, removedBatchIDs = append(removedCommitmentIDs, key.commitmentID), append(removedBatchIDs, key.batchID)
		}
	}
	query := s.db.Use(ctx)
	if len(removedBatchIDs) > 0 {
		err := query.Exec("DELETE FROM allocations WHERE (commitment_id, batch_id) IN (SELECT * FROM unnest(?::uuid[], ?::uuid[]))", removedCommitmentIDs, removedBatchIDs).Error
		if err != nil {
			return err
		}
	}
	if len(rows) > 0 {
		upsert := clause.OnConflict{Columns: []clause.Column{{Name: "commitment_id"}, {Name: "batch_id"}}, DoUpdates: clause.AssignmentColumns([]string{"qty"})}
		if err := query.Table("allocations").Clauses(upsert).Create(&rows).Error; err != nil {
			return err
		}
	}
	return s.crop.MarkBatchesChanged(ctx, changes.actor.OrgID, batchIDs)
}
