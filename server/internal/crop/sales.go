package crop

import (
	"context"

	"github.com/google/uuid"

	"growbench/server/internal/access"
	"growbench/server/internal/apperror"
	"growbench/server/internal/calendar"
	"growbench/server/internal/database"
)

// StockChange describes a fall in a batch's quantity or a change of its ready week.
type StockChange struct {
	Before, After Batch
	// Target received the plants of a split, and may hold another product. When a split is reversed it is the parent.
	Target *Batch
	Kind   EventKind
}

// SalesReconciler keeps forecasts and allocations consistent with the stock.
// Its methods run inside the transaction of the change, after the batch rows are locked and written.
type SalesReconciler interface {
	// ConsumeForecast lowers a forecast by up to qty, and returns by how much.
	// It is called when a batch that was in the forecast is created or potted on.
	ConsumeForecast(ctx context.Context, actor *access.Principal, productID uuid.UUID, week calendar.Week, qty int) (consumedQty int, err error)
	// RestoreForecast gives back what ConsumeForecast took, when its event is reversed.
	RestoreForecast(ctx context.Context, actor *access.Principal, productID uuid.UUID, week calendar.Week, qty int) error
	// ReconcileStock is called for every StockChange but a dispatch.
	ReconcileStock(ctx context.Context, actor *access.Principal, change StockChange) error
}

// BatchForecast is the forecast that a new batch would reduce.
type BatchForecast struct {
	Qty int `json:"qty"`
}

// GetBatchForecast returns the forecast of a product for a week, or 0.
func (s *Service) GetBatchForecast(ctx context.Context, actor *access.Principal, productID uuid.UUID, week calendar.Week) (forecast BatchForecast, err error) {
	err = s.db.Use(ctx).Table("products").Select("coalesce(forecasts.qty, 0) AS qty").
		Joins("LEFT JOIN forecasts ON forecasts.product_id = products.id AND forecasts.week = ?", week).
		Where("products.org_id = ? AND products.id = ?", actor.OrgID, productID).Take(&forecast).Error
	return forecast, err
}

// LockBatches locks the batches in id order until the transaction in ctx ends. It leaves AllocatedQty at 0.
func (s *Service) LockBatches(ctx context.Context, orgID uuid.UUID, ids database.UUIDArray) (map[uuid.UUID]Batch, error) {
	ids = ids.Unique()
	var batches []Batch
	err := s.db.Use(ctx).Clauses(database.ForUpdate).Where("org_id = ? AND id = ANY(?)", orgID, ids).Order("id").Find(&batches).Error
	if err != nil {
		return nil, err
	}
	if len(batches) != len(ids) {
		return nil, apperror.ErrNotFound
	}
	batchesByID := make(map[uuid.UUID]Batch, len(batches))
	for _, batch := range batches {
		batchesByID[batch.ID] = batch
	}
	return batchesByID, nil
}

// MarkBatchesChanged makes the next sync resend locked batches whose allocations changed. It keeps updatedAt.
func (s *Service) MarkBatchesChanged(ctx context.Context, orgID uuid.UUID, ids database.UUIDArray) error {
	return s.db.Use(ctx).Exec("UPDATE batches SET change_xid = pg_current_xact_id() WHERE org_id = ? AND id = ANY(?)", orgID, ids).Error
}

// RecordDispatch takes qty plants from a batch, in the caller's transaction. The caller updates the allocations.
func (s *Service) RecordDispatch(ctx context.Context, actor *access.Principal, batchID uuid.UUID, qty int, note string) (BatchEvent, error) {
	batch, err := s.lockBatch(ctx, actor.OrgID, batchID)
	if err != nil {
		return BatchEvent{}, err
	}
	if err := requireQuantity(batch, qty); err != nil {
		return BatchEvent{}, err
	}
	event := newEvent(actor, uuid.New(), DispatchEvent)
	event.Delta, event.Note = new(-qty), note
	err = s.storeEvent(ctx, actor, &batch, &event)
	return event, err
}

// ReverseDispatch returns the plants of a dispatch event to its batch, in the caller's transaction.
// After a count the reversal's delta is 0, since the counted quantity already includes them.
func (s *Service) ReverseDispatch(ctx context.Context, actor *access.Principal, eventID uuid.UUID, reason string) (BatchEvent, error) {
	dispatch, err := database.Find[BatchEvent](s.db.Use(ctx).Where("kind = ?", DispatchEvent), actor.OrgID, eventID)
	if err != nil {
		return BatchEvent{}, err
	}
	batch, err := s.lockBatch(ctx, actor.OrgID, dispatch.BatchID)
	if err != nil {
		return BatchEvent{}, err
	}
	isCountedSince, err := s.hasLaterCount(ctx, dispatch)
	if err != nil {
		return BatchEvent{}, err
	}
	reversal := newReversal(actor, uuid.New(), dispatch, reason)
	if isCountedSince {
		reversal.Delta = new(0)
	}
	err = s.storeEvent(ctx, actor, &batch, &reversal)
	return reversal, err
}

func (s *Service) reconcileStock(ctx context.Context, actor *access.Principal, change StockChange) error {
	isRelevant := change.After.Quantity < change.Before.Quantity || !areEqual(change.Before.ReadyWeek, change.After.ReadyWeek)
	if s.sales == nil || !isRelevant {
		return nil
	}
	return s.sales.ReconcileStock(ctx, actor, change)
}

// consumeForecast reduces the forecast of a new batch's ready week, and records the amount on the batch's first event.
func (s *Service) consumeForecast(ctx context.Context, actor *access.Principal, batch Batch) error {
	if s.sales == nil || batch.ReadyWeek == nil {
		return nil
	}
	consumedQty, err := s.sales.ConsumeForecast(ctx, actor, batch.ProductID, *batch.ReadyWeek, batch.Quantity)
	if err != nil || consumedQty == 0 {
		return err
	}
	return s.db.Use(ctx).Model(&BatchEvent{}).Where("id = ?", batch.LastEventID).Update("forecast_qty", consumedQty).Error
}
