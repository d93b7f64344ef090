package httpserver_test

import (
	"net/http"

	"github.com/google/uuid"

	"growbench/server/internal/access"
	"growbench/server/internal/apitest"
)

func buildReceivedUpdateRequest(method, suffix string, body any) func(*apitest.Member) request {
	return func(actor *apitest.Member) request {
		return request{method, "/updates/" + actor.Organization.Admin.SendUpdate().ID.String() + suffix, body}
	}
}

func buildSentUpdateRequest(method, suffix string, body any) func(*apitest.Member) request {
	return func(actor *apitest.Member) request {
		return request{method, "/sent-updates/" + actor.SendUpdate().ID.String() + suffix, body}
	}
}

var announcementAccessCases = []accessCase{
	{operationID: "listReceivedUpdates", roles: everyRole, build: buildGet("/updates")},
	{operationID: "countOpenUpdates", roles: everyRole, build: buildGet("/open-update-count")},
	{operationID: "getReceivedUpdate", roles: everyRole, build: buildReceivedUpdateRequest(http.MethodGet, "", nil)},
	{operationID: "markUpdateRead", roles: everyRole, build: buildReceivedUpdateRequest(http.MethodPost, "/reading", nil)},
	{operationID: "acknowledgeUpdate", roles: everyRole, build: buildReceivedUpdateRequest(http.MethodPost, "/acknowledgement", nil)},
	{operationID: "replyToUpdate", roles: everyRole, build: buildReceivedUpdateRequest(http.MethodPut, "/reply", apitest.Body{"reply": "I can stay"})},
	{operationID: "sendUpdate", roles: supervisorRoles, build: func(actor *apitest.Member) request {
		actor.Organization.CreateMember(access.Worker)
		return request{http.MethodPost, "/sent-updates", apitest.BuildUpdateBody(apitest.Body{"targetAreaIds": []uuid.UUID{actor.Organization.AreaID}})}
	}},
	{operationID: "listSentUpdates", roles: supervisorRoles, build: buildGet("/sent-updates")},
	{operationID: "getSentUpdate", roles: supervisorRoles, build: buildSentUpdateRequest(http.MethodGet, "", nil)},
	{operationID: "listUpdateReceipts", roles: supervisorRoles, build: buildSentUpdateRequest(http.MethodGet, "/receipts?status=missing", nil)},
	{operationID: "sendUpdateReminder", roles: supervisorRoles, build: buildSentUpdateRequest(http.MethodPost, "/reminder", nil)},
	{operationID: "withdrawUpdate", roles: supervisorRoles, build: buildSentUpdateRequest(http.MethodPost, "/withdrawal", apitest.Body{"reason": "Sent by mistake"})},
}
