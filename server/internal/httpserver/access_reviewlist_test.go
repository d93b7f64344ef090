package httpserver_test

import (
	"net/http"

	"github.com/google/uuid"

	"growbench/server/internal/access"
	"growbench/server/internal/apitest"
)

var reviewListModules = []access.Module{access.CropModule}

func createReviewListPath(actor *apitest.Member) (path string, batchID uuid.UUID) {
	batchID = actor.Organization.CreateBatch().ID
	return "/review-lists/" + actor.Organization.CreateReviewList([]uuid.UUID{batchID}).ID.String(), batchID
}

var reviewlistAccessCases = []accessCase{
	{operationID: "listReviewLists", roles: everyRole, modules: reviewListModules, build: buildGet("/review-lists")},
	{operationID: "getReviewList", roles: everyRole, modules: reviewListModules, build: func(actor *apitest.Member) request {
		path, _ := createReviewListPath(actor)
		return request{http.MethodGet, path, nil}
	}},
	{operationID: "createReviewList", roles: supervisorRoles, modules: reviewListModules, build: func(actor *apitest.Member) request {
		return request{http.MethodPost, "/review-lists", apitest.Body{"clientId": uuid.New(), "name": "Count", "batchIds": []uuid.UUID{actor.Organization.CreateBatch().ID}}}
	}},
	{operationID: "cancelReviewList", roles: supervisorRoles, modules: reviewListModules, build: func(actor *apitest.Member) request {
		path, _ := createReviewListPath(actor)
		return request{http.MethodPost, path + "/cancellation", apitest.Body{"reason": "Wrong tunnel"}}
	}},
	{operationID: "markReviewItem", roles: staffRoles, modules: reviewListModules, build: func(actor *apitest.Member) request {
		path, batchID := createReviewListPath(actor)
		return request{http.MethodPost, path + "/marks", apitest.BuildReviewMarkBody(batchID, "done")}
	}},
}
