package importer

import (
	"context"
	"regexp"

	"github.com/google/uuid"

	"growbench/server/internal/apperror"
	"growbench/server/internal/crop"
	"growbench/server/internal/sales"
)

// allocationPattern matches an item of the cell "B-1001 × 200, B-1002 × 50".
var allocationPattern = regexp.MustCompile(`^(.+) [×x] ([1-9]\d{0,8})$`)

// allocatableBatch is an active batch, with what neither a stored commitment nor an earlier row holds of it.
type allocatableBatch struct {
	ID, ProductID        uuid.UUID
	Code, NormalizedCode string
	FreeQty              int
}

func (p *plan) loadAllocatableBatches(ctx context.Context) (map[string]*allocatableBatch, error) {
	if !p.hasColumn("assignedBatches") {
		return map[string]*allocatableBatch{}, nil
	}
	var batches []*allocatableBatch
	err := p.db.Use(ctx).Raw(`SELECT id, product_id, code, normalized_code,
			quantity - coalesce((SELECT sum(qty) FROM allocations WHERE batch_id = batches.id), 0) AS free_qty
		FROM batches WHERE org_id = ? AND quantity > 0`, p.actor.OrgID).Scan(&batches).Error
	batchesByCode := make(map[string]*allocatableBatch, len(batches))
	for _, batch := range batches {
		batchesByCode[batch.NormalizedCode] = batch
	}
	return batchesByCode, err
}

// readAllocations returns the allocations of a new commitment, and holds their plants against later rows.
func (r *record) readAllocations(commitment sales.NewCommitment, batchesByCode map[string]*allocatableBatch) (allocations []sales.AllocationInput) {
	quantities, totalQty := map[*allocatableBatch]int{}, 0
	for _, item := range r.readList("assignedBatches") {
		parts := allocationPattern.FindStringSubmatch(item)
		if parts == nil {
			r.refuse("assignedBatches", errNotAnAllocation)
			return nil
		}
		batch, qty := batchesByCode[crop.NormalizeSearchText(parts[1])], parseDigits(parts[2])
		if batch == nil || batch.ProductID != commitment.ProductID {
			r.refuse("assignedBatches", errUnknownBatch.WithParameters(apperror.Parameters{"batchCode": parts[1]}))
			return nil
		}
		if quantities[batch] += qty; quantities[batch] > batch.FreeQty {
			r.refuse("assignedBatches", sales.ErrExceedsBatch.WithParameters(apperror.Parameters{"batchCode": batch.Code, "freeQty": batch.FreeQty}))
			return nil
		}
		allocations, totalQty = append(allocations, sales.AllocationInput{BatchID: batch.ID, Qty: qty}), totalQty+qty
	}
	if totalQty > commitment.Qty {
		r.refuse("assignedBatches", sales.ErrExceedsCommitment.WithParameters(apperror.Parameters{"openQty": commitment.Qty}))
		return nil
	}
	for batch, qty := range quantities {
		batch.FreeQty -= qty
	}
	return allocations
}
