package httpserver_test

import (
	"net/http"
	"strings"

	"growbench/server/internal/access"
	"growbench/server/internal/apitest"
)

// buildReportCase fills the path's {from} and {to} with the last four weeks.
func buildReportCase(operationID string, module access.Module, method, path string) accessCase {
	return accessCase{operationID: operationID, roles: supervisorRoles, modules: []access.Module{module}, build: func(actor *apitest.Member) request {
		today := getToday(actor)
		return request{method, strings.NewReplacer("{from}", string(today.AddDays(-27)), "{to}", string(today)).Replace(path), nil}
	}}
}

var reportAccessCases = []accessCase{
	buildReportCase("getStockChangeReport", access.CropModule, http.MethodGet, "/reports/stock-changes?kind=loss&groupBy=product&from={from}&to={to}"),
	buildReportCase("getStockReport", access.CropModule, http.MethodGet, "/reports/stock?date={from}"),
	buildReportCase("exportStockReport", access.CropModule, http.MethodPost, "/reports/stock/xlsx?date={from}"),
	buildReportCase("getOutputReport", access.PlanningModule, http.MethodGet, "/reports/output?from={from}&to={to}"),
	{operationID: "getBatchLabour", roles: supervisorRoles, modules: []access.Module{access.CropModule}, build: func(actor *apitest.Member) request {
		return request{http.MethodGet, "/batches/" + actor.Organization.CreateBatch().ID.String() + "/labour", nil}
	}},
}
