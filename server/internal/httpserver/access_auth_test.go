package httpserver_test

import (
	"net/http"

	"growbench/server/internal/apitest"
)

var authAccessCases = []accessCase{
	{operationID: "showSignInPage", build: buildGet(apitest.BuildAuthorizationPath(apitest.RedirectURI))},
	{operationID: "exchangeAuthorizationCode", build: func(actor *apitest.Member) request {
		return request{http.MethodPost, "/oauth/token", actor.Server.BuildTokenForm(actor.Username)}
	}},
	{operationID: "previewInvitation", build: func(actor *apitest.Member) request {
		return request{http.MethodPost, "/invitations/preview", apitest.Body{"code": actor.Organization.Invite(actor.ID).Code}}
	}},
	{operationID: "createAccount", build: func(actor *apitest.Member) request {
		return request{http.MethodPost, "/accounts", apitest.Body{"code": actor.Organization.Invite(actor.ID).Code, "username": actor.Username, "password": apitest.Password}}
	}},
	{operationID: "acceptInvitation", roles: everyRole, allowsNewStarter: true, build: func(actor *apitest.Member) request {
		other := actor.Server.CreateOrganization()
		return request{http.MethodPost, "/me/memberships", apitest.Body{"code": other.Invite(other.Admin.ID).Code}}
	}},
	{operationID: "listMemberships", roles: everyRole, allowsNewStarter: true, build: buildGet("/me/memberships")},
	{operationID: "selectOrganization", roles: everyRole, allowsNewStarter: true, build: func(actor *apitest.Member) request {
		return request{http.MethodPost, "/me/organization", apitest.Body{"orgId": actor.Organization.ID}}
	}},
	{operationID: "getProfile", roles: everyRole, allowsNewStarter: true, build: buildGet("/me")},
	{operationID: "setLanguage", roles: everyRole, allowsNewStarter: true, build: func(*apitest.Member) request {
		return request{http.MethodPut, "/me/language", apitest.Body{"language": "es"}}
	}},
	{operationID: "changePassword", roles: everyRole, allowsNewStarter: true, build: func(*apitest.Member) request {
		return request{http.MethodPut, "/me/password", apitest.Body{"currentPassword": apitest.Password, "newPassword": "another password"}}
	}},
	{operationID: "changeEmail", roles: everyRole, allowsNewStarter: true, build: func(*apitest.Member) request {
		return request{http.MethodPut, "/me/email", apitest.Body{"currentPassword": apitest.Password, "email": "marta@example.com"}}
	}},
	{operationID: "signOut", roles: everyRole, allowsNewStarter: true, build: func(*apitest.Member) request {
		return request{http.MethodDelete, "/me/session", nil}
	}},
}
