package httpserver_test

import (
	"net/http"

	"github.com/google/uuid"

	"growbench/server/internal/access"
	"growbench/server/internal/apitest"
)

func createMemberPath(actor *apitest.Member) string {
	return "/members/" + actor.Organization.CreateMember(access.Worker).ID.String()
}

var organizationAccessCases = []accessCase{
	{operationID: "updateOrganization", roles: adminRoles, build: func(*apitest.Member) request {
		return request{http.MethodPut, "/organization", apitest.BuildSettingsBody()}
	}},
	{operationID: "getSetupProgress", roles: adminRoles, build: buildGet("/organization/setup")},
	{operationID: "listAreas", roles: everyRole, build: buildGet("/areas")},
	{operationID: "createArea", roles: adminRoles, build: func(actor *apitest.Member) request {
		return request{http.MethodPost, "/areas", apitest.Body{"clientId": uuid.New(), "name": "Area " + actor.Username}}
	}},
	{operationID: "updateArea", roles: adminRoles, build: func(actor *apitest.Member) request {
		return request{http.MethodPut, "/areas/" + actor.Organization.AreaID.String(), apitest.Body{"name": "Area " + actor.Username, "isArchived": false}}
	}},
	{operationID: "listColleagues", roles: everyRole, build: buildGet("/members")},
	{operationID: "getMember", roles: adminRoles, build: func(actor *apitest.Member) request {
		return request{http.MethodGet, createMemberPath(actor), nil}
	}},
	{operationID: "createMember", roles: adminRoles, build: func(actor *apitest.Member) request {
		return request{http.MethodPost, "/members", actor.Organization.BuildMemberBody(access.Worker, apitest.Body{"clientId": uuid.New()})}
	}},
	{operationID: "updateMember", roles: adminRoles, build: func(actor *apitest.Member) request {
		return request{http.MethodPut, createMemberPath(actor), actor.Organization.BuildMemberBody(access.Sales)}
	}},
	{operationID: "deactivateMember", roles: adminRoles, build: func(actor *apitest.Member) request {
		return request{http.MethodPost, createMemberPath(actor) + "/deactivation", apitest.Body{"reason": "Season ended"}}
	}},
	{operationID: "reactivateMember", roles: adminRoles, build: func(actor *apitest.Member) request {
		return request{http.MethodPost, createMemberPath(actor) + "/reactivation", apitest.Body{"startDate": "2027-03-01"}}
	}},
	{operationID: "inviteMember", roles: adminRoles, build: func(actor *apitest.Member) request {
		return request{http.MethodPost, createMemberPath(actor) + "/invitation", apitest.Body{}}
	}},
	{operationID: "inviteMembers", roles: adminRoles, build: func(actor *apitest.Member) request {
		return request{http.MethodPost, "/invitations", apitest.Body{"memberIds": []uuid.UUID{actor.ID}}}
	}},
}
