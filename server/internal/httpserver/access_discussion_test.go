package httpserver_test

import (
	"net/http"

	"github.com/google/uuid"

	"growbench/server/internal/access"
	"growbench/server/internal/apitest"
)

var discussionModules = []access.Module{access.CropModule}

func createThreadPath(actor *apitest.Member) string {
	return "/threads/batch/" + actor.Organization.CreateBatch().ID.String()
}

var discussionAccessCases = []accessCase{
	{operationID: "listThreads", roles: everyRole, modules: discussionModules, build: buildGet("/threads")},
	{operationID: "countUnreadThreads", roles: everyRole, modules: discussionModules, build: buildGet("/threads/unread")},
	{operationID: "getThread", roles: everyRole, modules: discussionModules, build: func(actor *apitest.Member) request {
		return request{http.MethodGet, "/threads/location/" + actor.Organization.CreateLocation().ID.String(), nil}
	}},
	{operationID: "listThreadMessages", roles: everyRole, modules: discussionModules, build: func(actor *apitest.Member) request {
		return request{http.MethodGet, createThreadPath(actor) + "/messages", nil}
	}},
	{operationID: "postThreadMessage", roles: everyRole, modules: discussionModules, build: func(actor *apitest.Member) request {
		return request{http.MethodPost, createThreadPath(actor) + "/messages", apitest.Body{"clientId": uuid.New(), "text": "Aphids?"}}
	}},
	{operationID: "addThreadParticipants", roles: everyRole, modules: discussionModules, build: func(actor *apitest.Member) request {
		return request{http.MethodPost, createThreadPath(actor) + "/participants", apitest.Body{"memberIds": []uuid.UUID{actor.Organization.Admin.ID}}}
	}},
	{operationID: "leaveThread", roles: everyRole, modules: discussionModules, build: func(actor *apitest.Member) request {
		return request{http.MethodDelete, createThreadPath(actor) + "/participants/me", nil}
	}},
	{operationID: "markThreadRead", roles: everyRole, modules: discussionModules, build: func(actor *apitest.Member) request {
		return request{http.MethodPost, createThreadPath(actor) + "/read", apitest.Body{"sequence": 1}}
	}},
}
