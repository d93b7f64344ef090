package httpserver_test

import (
	"net/http"

	"growbench/server/internal/apitest"
)

var activityAccessCases = []accessCase{
	{operationID: "listActivityEntries", roles: staffRoles, modules: planningModules, build: buildGet("/activity-entries")},
	{operationID: "listRecentActivityEntries", roles: staffRoles, modules: planningModules, build: buildGet("/me/activity-entries")},
	{operationID: "createActivityEntry", roles: staffRoles, modules: planningModules, build: func(actor *apitest.Member) request {
		return request{http.MethodPost, "/activity-entries", actor.Organization.BuildActivityEntryBody()}
	}},
	{operationID: "voidActivityEntry", roles: staffRoles, modules: planningModules, build: func(actor *apitest.Member) request {
		return request{http.MethodPost, "/activity-entries/" + actor.LogActivity().ID.String() + "/void", apitest.Body{"reason": "Wrong batch"}}
	}},
}
