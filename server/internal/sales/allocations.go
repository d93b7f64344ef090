package sales

import (
	"context"

	"github.com/google/uuid"

	"growbench/server/internal/access"
	"growbench/server/internal/apperror"
	"growbench/server/internal/calendar"
	"growbench/server/internal/database"
)

// StockBatch is an active batch as sales sees it.
type StockBatch struct {
	ID           uuid.UUID      `json:"id"`
	Code         string         `json:"code"`
	LocationID   uuid.UUID      `json:"-"`
	LocationName string         `json:"locationName"`
	ReadyWeek    *calendar.Week `json:"readyWeek,omitempty"`
	Quantity     int            `json:"quantity"`
	FreeQty      int            `json:"freeQty" doc:"What is not allocated to any commitment."`
}

// AllocationInput is the quantity to take from one batch.
type AllocationInput struct {
	BatchID uuid.UUID `json:"batchId"`
	Qty     int       `json:"qty" minimum:"1" maximum:"100000000"`
}

// AllocationsInput is the request to replace all of a commitment's allocations, so repeating it changes nothing.
type AllocationsInput struct {
	Allocations []AllocationInput `json:"allocations" maxItems:"2000"`
}

// loadStockBatches returns a product's active batches, oldest first.
func (s *Service) loadStockBatches(ctx context.Context, actor *access.Principal, productID uuid.UUID) (batches []StockBatch, err error) {
	err = s.db.Use(ctx).Raw(`SELECT batches.id, batches.code, location_id, locations.name AS location_name, ready_week, quantity,
			quantity - coalesce((SELECT sum(qty) FROM allocations WHERE batch_id = batches.id), 0) AS free_qty
		FROM batches JOIN locations ON locations.id = batches.location_id
		WHERE batches.org_id = ? AND product_id = ? AND quantity > 0 ORDER BY ready_week, sown_on, normalized_code`, actor.OrgID, productID).Scan(&batches).Error
	return batches, err
}

// SetAllocations replaces a commitment's allocations. Each needs the same product and must fit its batch.
func (s *Service) SetAllocations(ctx context.Context, actor *access.Principal, commitmentID uuid.UUID, input AllocationsInput) (SavedCommitments, error) {
	var batchIDs database.UUIDArray
	requestedQuantities := map[uuid.UUID]int{}
	totalQty := 0
	for _, allocation := range input.Allocations {
		batchIDs = append(batchIDs, allocation.BatchID)
		requestedQuantities[allocation.BatchID] += allocation.Qty
		totalQty += allocation.Qty
	}
	return s.editCommitment(ctx, actor, commitmentID, batchIDs, func(ctx context.Context, commitment *Commitment, locked lockedRecords, changes *changeSet) error {
		if commitment.Status != StatusOpen {
			return ErrClosed
		}
		if totalQty > commitment.GetOpenQty() {
			return ErrExceedsCommitment.WithParameters(apperror.Parameters{"openQty": commitment.GetOpenQty()})
		}
		summary, err := s.loadSummary(ctx, actor, commitmentID)
		if err != nil {
			return err
		}
		stock, err := s.loadStockBatches(ctx, actor, commitment.ProductID)
		if err != nil {
			return err
		}
		freeQuantities := map[uuid.UUID]int{}
		for _, batch := range stock {
			freeQuantities[batch.ID] = batch.FreeQty
		}
		timelyQty, dueWeek := 0, commitment.getDueWeek(actor.Today().Week())
		for batchID, batch := range locked.batches {
			key := allocationKey{commitmentID, batchID}
			qty, previousQty := requestedQuantities[batchID], locked.allocatedQuantities[key]
			if batch.ProductID != commitment.ProductID {
				return ErrWrongProduct.WithParameters(apperror.Parameters{"batchCode": batch.Code})
			}
			if freeQty := freeQuantities[batchID] + previousQty; qty > freeQty {
				return ErrExceedsBatch.WithParameters(apperror.Parameters{"batchCode": batch.Code, "freeQty": freeQty})
			}
			if isReadyBy(batch.ReadyWeek, dueWeek) {
				timelyQty += qty
			}
			changes.setAllocation(key, previousQty, qty)
		}
		isResolved, err := s.isShortageResolved(ctx, actor, summary, timelyQty)
		if isResolved {
			changes.resolvedIDs = append(changes.resolvedIDs, commitmentID)
		}
		return err
	})
}

// isShortageResolved reports whether timelyQty allocated plants end a commitment's alert. Replacing the lost quantity
// is enough only while the week has stock for the unallocated rest.
func (s *Service) isShortageResolved(ctx context.Context, actor *access.Principal, summary CommitmentSummary, timelyQty int) (bool, error) {
	if summary.ShortQty == 0 || timelyQty == summary.GetOpenQty() {
		return true, nil
	}
	if timelyQty < summary.AllocatedQty-summary.LateQty+summary.ShortQty {
		return false, nil
	}
	position, err := s.loadPosition(ctx, actor, summary.ProductID)
	if err != nil {
		return false, err
	}
	currentWeek := actor.Today().Week()
	return CalculateAvailability(position, currentWeek, []calendar.Week{summary.getDueWeek(currentWeek)})[0].Available >= 0, nil
}
