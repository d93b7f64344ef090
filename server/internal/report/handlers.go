package report

import (
	"context"

	"github.com/google/uuid"

	"growbench/server/internal/access"
	"growbench/server/internal/calendar"
	"growbench/server/internal/endpoint"
)

type dateQuery struct {
	Date calendar.Date `query:"date" required:"true"`
}

// RegisterRoutes adds the reports. Each needs the module whose records it reads.
func (s *Service) RegisterRoutes(router *endpoint.Router) {
	cropTags, labourTags := []string{"Reports", "Batches"}, []string{"Reports", "Activities", "Batches"}
	endpoint.Register(router, endpoint.Operation{ID: "getStockChangeReport", Route: "GET /reports/stock-changes", Permission: access.ManageCrop, Tags: cropTags},
		func(ctx context.Context, actor *access.Principal, filter *StockChangeFilter) (StockChangeReport, error) {
			return s.GetStockChanges(ctx, actor, *filter)
		})
	endpoint.Register(router, endpoint.Operation{ID: "getStockReport", Route: "GET /reports/stock", Permission: access.ManageCrop, Tags: cropTags},
		func(ctx context.Context, actor *access.Principal, input *dateQuery) (StockReport, error) {
			return s.GetStock(ctx, actor, input.Date)
		})
	endpoint.Register(router, endpoint.Operation{ID: "exportStockReport", Route: "POST /reports/stock/xlsx", Permission: access.ManageCrop},
		func(ctx context.Context, actor *access.Principal, input *dateQuery) (endpoint.File, error) {
			return s.ExportStock(ctx, actor, input.Date)
		})
	endpoint.Register(router, endpoint.Operation{ID: "getOutputReport", Route: "GET /reports/output", Permission: access.ManagePlans, Tags: labourTags},
		func(ctx context.Context, actor *access.Principal, period *Period) ([]ActivityOutput, error) {
			return s.GetOutput(ctx, actor, *period)
		})
	endpoint.Register(router, endpoint.Operation{ID: "getBatchLabour", Route: "GET /batches/{batchId}/labour", Permission: access.ManageCrop, Tags: labourTags},
		func(ctx context.Context, actor *access.Principal, input *struct {
			BatchID uuid.UUID `path:"batchId"`
		}) (BatchLabour, error) {
			return s.GetBatchLabour(ctx, actor, input.BatchID)
		})
}
