package httpserver_test

import (
	"net/http"

	"github.com/google/uuid"

	"growbench/server/internal/access"
	"growbench/server/internal/apitest"
	"growbench/server/internal/timeclock"
)

var (
	clockModules = []access.Module{access.TimeModule}
	badgeModules = []access.Module{access.TimeModule, access.LeaveModule, access.PlanningModule}
)

func createSitePath(actor *apitest.Member) string {
	return "/sites/" + actor.Organization.CreateSite().Site.ID.String()
}

var timeclockAccessCases = []accessCase{
	{operationID: "listSites", roles: staffRoles, modules: clockModules, build: buildGet("/sites")},
	{operationID: "createSite", roles: adminRoles, modules: clockModules, build: func(actor *apitest.Member) request {
		return request{http.MethodPost, "/sites", apitest.Body{"clientId": uuid.New(), "areaId": actor.Organization.AreaID, "name": actor.Username}}
	}},
	{operationID: "updateSite", roles: adminRoles, modules: clockModules, build: func(actor *apitest.Member) request {
		return request{http.MethodPut, createSitePath(actor), apitest.Body{"areaId": actor.Organization.AreaID, "name": actor.Username, "isArchived": false}}
	}},
	{operationID: "getSitePoster", roles: adminRoles, modules: clockModules, build: func(actor *apitest.Member) request {
		return request{http.MethodGet, createSitePath(actor) + "/poster", nil}
	}},
	{operationID: "rotateSiteCode", roles: adminRoles, modules: clockModules, build: func(actor *apitest.Member) request {
		return request{http.MethodPost, createSitePath(actor) + "/rotations", apitest.Body{"clientId": uuid.New()}}
	}},
	{operationID: "getClockState", roles: staffRoles, modules: clockModules, build: buildGet("/clock")},
	{operationID: "recordClockEvent", roles: staffRoles, modules: clockModules, build: func(actor *apitest.Member) request {
		return request{http.MethodPost, "/clock-events", actor.Server.BuildClockBody(timeclock.KindIn)}
	}},
	{operationID: "recordCrewClockEvent", roles: supervisorRoles, modules: clockModules, build: func(actor *apitest.Member) request {
		return request{http.MethodPost, createMemberPath(actor) + "/clock-events", actor.Server.BuildClockBody(timeclock.KindIn)}
	}},
	{operationID: "correctClockEvents", roles: supervisorRoles, modules: clockModules, build: func(actor *apitest.Member) request {
		body := apitest.BuildCorrectionBody(nil, apitest.BuildAddedEvent(timeclock.KindIn, actor.Server.Now()))
		return request{http.MethodPost, createMemberPath(actor) + "/clock-corrections", body}
	}},
	{operationID: "resolveClockFlags", roles: supervisorRoles, modules: clockModules, build: func(actor *apitest.Member) request {
		event := apitest.Decode[timeclock.ClockEvent](actor.Organization.CreateMember(access.Worker).SendClockEvent(timeclock.KindIn, apitest.Body{"isTyped": true}))
		return request{http.MethodPost, "/clock-events/" + event.ID.String() + "/resolution", nil}
	}},
	{operationID: "issueBadges", roles: supervisorRoles, modules: badgeModules, build: func(actor *apitest.Member) request {
		return request{http.MethodPost, "/badges", apitest.Body{"memberIds": []uuid.UUID{actor.Organization.CreateMember(access.Worker).ID}}}
	}},
	{operationID: "revokeBadge", roles: supervisorRoles, modules: badgeModules, build: func(actor *apitest.Member) request {
		badge := actor.Organization.IssueBadge(actor.Organization.CreateMember(access.Worker).ID)
		return request{http.MethodPost, "/badges/" + badge.ID.String() + "/revocation", apitest.Body{"reason": "Lost"}}
	}},
}
