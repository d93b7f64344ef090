package httpserver_test

import (
	"net/http"

	"growbench/server/internal/access"
	"growbench/server/internal/apitest"
	"growbench/server/internal/crop"
	"growbench/server/internal/sales"
)

// buildSalesCase returns a case whose request is built from an order of 10 that is allocated from a batch.
func buildSalesCase(operationID string, build func(nursery *apitest.Organization, order sales.Commitment, batch crop.Batch) request) accessCase {
	return accessCase{operationID: operationID, roles: salesRoles, modules: []access.Module{access.SalesModule}, build: func(actor *apitest.Member) request {
		nursery := actor.Organization
		batch := nursery.CreateBatch(apitest.Body{"readyWeek": apitest.DeliveryWeek})
		order := nursery.CreateCommitment(batch.ProductID, 10)
		nursery.SendAllocation(order.ID, batch.ID, 10).RequireOK()
		return build(nursery, order, batch)
	}}
}

func buildSalesPathCase(operationID, method, path string, body any) accessCase {
	return buildSalesCase(operationID, func(*apitest.Organization, sales.Commitment, crop.Batch) request { return request{method, path, body} })
}

func buildSalesProductCase(operationID, method, pathPrefix, pathSuffix string, body any) accessCase {
	return buildSalesCase(operationID, func(_ *apitest.Organization, order sales.Commitment, _ crop.Batch) request {
		return request{method, pathPrefix + order.ProductID.String() + pathSuffix, body}
	})
}

func buildCommitmentCase(operationID, method, pathSuffix string, body any) accessCase {
	return buildSalesCase(operationID, func(_ *apitest.Organization, order sales.Commitment, _ crop.Batch) request {
		return request{method, "/commitments/" + order.ID.String() + pathSuffix, body}
	})
}

var salesAccessCases = []accessCase{
	buildSalesPathCase("listProductAvailability", http.MethodGet, "/availability", nil),
	buildSalesProductCase("getAvailability", http.MethodGet, "/availability/", "?fromWeek=2027-W14&toWeek=2027-W16", nil),
	buildSalesProductCase("getAvailabilityBreakdown", http.MethodGet, "/availability/", "/2027-W14", nil),
	buildSalesPathCase("buildAvailabilityList", http.MethodPost, "/availability-list", apitest.Body{"fromWeek": "2027-W14", "toWeek": "2027-W16"}),
	buildSalesPathCase("exportAvailabilityList", http.MethodPost, "/availability-list/xlsx", apitest.Body{"fromWeek": "2027-W14", "toWeek": "2027-W16"}),
	buildSalesProductCase("listForecasts", http.MethodGet, "/forecasts/", "", nil),
	buildSalesProductCase("setForecasts", http.MethodPut, "/forecasts/", "", apitest.Body{"weeks": []apitest.Body{{"week": "2027-W14", "qty": 100}}}),
	buildSalesPathCase("listCustomers", http.MethodGet, "/customers", nil),
	buildSalesPathCase("listDemand", http.MethodGet, "/demand", nil),
	buildSalesPathCase("listCommitments", http.MethodGet, "/commitments", nil),
	buildCommitmentCase("getCommitment", http.MethodGet, "", nil),
	buildCommitmentCase("updateCommitment", http.MethodPut, "", apitest.Body{"customerName": "Green & Co", "week": "2027-W15", "type": "order", "qty": 20}),
	buildCommitmentCase("cancelCommitment", http.MethodPost, "/cancellation", apitest.Body{"reason": "Postponed"}),
	buildCommitmentCase("setAllocations", http.MethodPut, "/allocations", apitest.Body{"allocations": []apitest.Body{}}),
	buildCommitmentCase("dismissShortage", http.MethodPost, "/shortage-dismissal", nil),
	buildCommitmentCase("getDelivery", http.MethodGet, "/delivery", nil),
	buildSalesCase("createCommitments", func(_ *apitest.Organization, order sales.Commitment, _ crop.Batch) request {
		return request{http.MethodPost, "/commitments", apitest.BuildCommitmentsBody(order.ProductID, 10)}
	}),
	buildSalesCase("createDispatch", func(_ *apitest.Organization, order sales.Commitment, batch crop.Batch) request {
		return request{http.MethodPost, "/dispatches", apitest.BuildDispatchBody(order.ID, batch.ID, 10)}
	}),
	buildSalesCase("reverseDispatch", func(nursery *apitest.Organization, order sales.Commitment, batch crop.Batch) request {
		dispatch := nursery.CreateDispatch(order.ID, batch.ID, 10)
		return request{http.MethodPost, "/dispatches/" + dispatch.ID.String() + "/reversal", apitest.Body{"reason": "Wrong lorry"}}
	}),
}
