package crop

import (
	"context"

	"github.com/google/uuid"

	"growbench/server/internal/access"
	"growbench/server/internal/calendar"
	"growbench/server/internal/database"
)

// SalesReconciler keeps forecasts and allocations consistent with the stock.
// Its methods run inside the transaction of the change, after the batch rows are locked and written.
// The lock order is products and locations, then batches by id, then the sales tables.
type SalesReconciler interface {
	// ConsumeForecast lowers a forecast by up to qty, and returns by how much.
	// It is called when a batch that was in the forecast is created or potted on.
	ConsumeForecast(ctx context.Context, actor *access.Principal, productID uuid.UUID, week calendar.Week, qty int) (consumedQty int, err error)
	// RestoreForecast gives back what ConsumeForecast took, when its event is reversed.
	RestoreForecast(ctx context.Context, actor *access.Principal, productID uuid.UUID, week calendar.Week, qty int) error
	// ReconcileSplit is called after plants went from source to target, which may hold another product.
	// Reversing a split calls it with the child as source. It is skipped while source's allocations fit.
	ReconcileSplit(ctx context.Context, actor *access.Principal, source, target Batch) error
	// ReconcileDecrease is called when a loss, count or reversal leaves fewer plants than are allocated.
	ReconcileDecrease(ctx context.Context, actor *access.Principal, batch Batch) error
	// ReconcileReadyWeek is called after the ready week of a batch with allocations changed.
	ReconcileReadyWeek(ctx context.Context, actor *access.Principal, batch Batch) error
}

// Service implements the crop use cases.
type Service struct {
	db    *database.DB
	sales SalesReconciler
}

// NewService creates the service.
func NewService(db *database.DB) *Service { return &Service{db: db} }

// SetSalesReconciler registers the reconciler. Call it before serving.
func (s *Service) SetSalesReconciler(reconciler SalesReconciler) { s.sales = reconciler }
