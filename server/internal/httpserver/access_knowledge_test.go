package httpserver_test

import (
	"net/http"

	"github.com/google/uuid"

	"growbench/server/internal/access"
	"growbench/server/internal/apitest"
)

var knowledgeModules = []access.Module{access.KnowledgeModule}

func buildKnowledgeItemRequest(method, suffix string, body any) func(*apitest.Member) request {
	return func(actor *apitest.Member) request {
		return request{method, "/knowledge-items/" + actor.Organization.CreateKnowledgeItem().ID.String() + suffix, body}
	}
}

var knowledgeAccessCases = []accessCase{
	{operationID: "listKnowledgeItems", roles: everyRole, modules: knowledgeModules, allowsNewStarter: true, build: buildGet("/knowledge-items")},
	{operationID: "listKnowledgeRevisions", roles: adminRoles, modules: knowledgeModules, build: buildKnowledgeItemRequest(http.MethodGet, "/revisions", nil)},
	{operationID: "createKnowledgeItem", roles: adminRoles, modules: knowledgeModules, build: func(*apitest.Member) request {
		return request{http.MethodPost, "/knowledge-items", apitest.BuildKnowledgeContent(apitest.Body{"clientId": uuid.New()})}
	}},
	{operationID: "updateKnowledgeItem", roles: adminRoles, modules: knowledgeModules,
		build: buildKnowledgeItemRequest(http.MethodPut, "", apitest.BuildKnowledgeContent(apitest.Body{"baseRevision": 1, "isNewVersion": true}))},
	{operationID: "archiveKnowledgeItem", roles: adminRoles, modules: knowledgeModules,
		build: buildKnowledgeItemRequest(http.MethodPost, "/archival", apitest.Body{"reason": "Machine sold"})},
	{operationID: "restoreKnowledgeItem", roles: adminRoles, modules: knowledgeModules, build: buildKnowledgeItemRequest(http.MethodPost, "/restoration", nil)},
	{operationID: "listAcknowledgements", roles: everyRole, modules: knowledgeModules, allowsNewStarter: true, build: buildGet("/acknowledgements")},
	{operationID: "listItemAcknowledgements", roles: adminRoles, modules: knowledgeModules, build: buildKnowledgeItemRequest(http.MethodGet, "/acknowledgements", nil)},
	{operationID: "listCrewAcknowledgements", roles: supervisorRoles, modules: knowledgeModules, build: buildGet("/crew-acknowledgements")},
	{operationID: "acknowledgeItem", roles: everyRole, modules: knowledgeModules, allowsNewStarter: true, build: func(actor *apitest.Member) request {
		return request{http.MethodPost, "/acknowledgements", apitest.BuildAcknowledgementBody(actor.Organization.CreateKnowledgeItem())}
	}},
	{operationID: "recordBriefing", roles: supervisorRoles, modules: knowledgeModules, build: func(actor *apitest.Member) request {
		memberIDs := []uuid.UUID{actor.Organization.CreateMember(access.Worker).ID}
		return request{http.MethodPost, "/briefings", apitest.BuildAcknowledgementBody(actor.Organization.CreateKnowledgeItem(), apitest.Body{"memberIds": memberIDs})}
	}},
	{operationID: "listOnboardingItems", roles: everyRole, modules: knowledgeModules, allowsNewStarter: true, build: buildGet("/onboarding/items")},
	{operationID: "listStarterProgress", roles: adminRoles, modules: knowledgeModules, build: buildGet("/onboarding/starters")},
	{operationID: "replaceOnboardingItems", roles: adminRoles, modules: knowledgeModules, build: func(actor *apitest.Member) request {
		return request{http.MethodPut, "/onboarding/items", apitest.Body{"knowledgeItemIds": []uuid.UUID{actor.Organization.CreateKnowledgeItem().ID}}}
	}},
	{operationID: "completeOnboardingItem", roles: everyRole, modules: knowledgeModules, allowsNewStarter: true, build: func(actor *apitest.Member) request {
		steps := actor.Organization.ReplaceOnboarding(actor.Organization.CreateKnowledgeItem(apitest.Body{"isSafety": false}))
		return request{http.MethodPost, "/onboarding/items/" + steps[0].ID.String() + "/completion", nil}
	}},
}
