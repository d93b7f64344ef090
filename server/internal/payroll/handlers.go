package payroll

import (
	"context"

	"github.com/google/uuid"

	"growbench/server/internal/access"
	"growbench/server/internal/database"
	"growbench/server/internal/endpoint"
)

// RegisterRoutes adds the payroll operations.
func (s *Service) RegisterRoutes(router *endpoint.Router) {
	const permission = access.AdministerTime
	writeTags := []string{"Payroll", "Profile"}
	endpoint.Register(router, endpoint.Operation{ID: "listPayrollPeriods", Route: "GET /payroll/periods", Permission: permission, Tags: []string{"Payroll"}},
		func(ctx context.Context, actor *access.Principal, page *database.PageRequest) (database.Page[PayrollPeriod], error) {
			return s.ListPeriods(ctx, actor, *page)
		})
	endpoint.Register(router, endpoint.Operation{ID: "getPayrollStatement", Route: "GET /payroll/statement", Permission: permission, Tags: []string{"Payroll", "Timesheets"}},
		func(ctx context.Context, actor *access.Principal, dates *PayrollDates) (PayrollStatement, error) {
			return s.GetStatement(ctx, actor, *dates)
		})
	endpoint.Register(router, endpoint.Operation{ID: "exportPayroll", Route: "POST /payroll/exports", Permission: permission},
		func(ctx context.Context, actor *access.Principal, input *struct{ Body PayrollExportInput }) (endpoint.File, error) {
			return s.Export(ctx, actor, input.Body)
		})
	endpoint.Register(router, endpoint.Operation{ID: "markPayrollPaid", Route: "POST /payroll/periods", Permission: permission, Tags: writeTags},
		func(ctx context.Context, actor *access.Principal, input *struct{ Body PayrollPaymentInput }) (PayrollPeriod, error) {
			return s.MarkPaid(ctx, actor, input.Body)
		})
	endpoint.Register(router, endpoint.Operation{ID: "voidPayrollPeriod", Route: "POST /payroll/periods/{periodId}/void", Permission: permission, Tags: writeTags},
		func(ctx context.Context, actor *access.Principal, input *struct {
			PeriodID uuid.UUID `path:"periodId"`
			Body     PayrollVoidInput
		}) (PayrollPeriod, error) {
			return s.VoidPeriod(ctx, actor, input.PeriodID, input.Body)
		})
}
