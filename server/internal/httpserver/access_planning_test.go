package httpserver_test

import (
	"net/http"

	"github.com/google/uuid"

	"growbench/server/internal/access"
	"growbench/server/internal/apitest"
	"growbench/server/internal/calendar"
)

func getPlanDate(actor *apitest.Member) calendar.Date { return getToday(actor).AddDays(1) }

var planningModules = []access.Module{access.PlanningModule}

// buildPlanRequest returns the build function of a POST to a draft that holds work, as does the day before.
func buildPlanRequest(action string, body apitest.Body) func(*apitest.Member) request {
	return func(actor *apitest.Member) request {
		nursery := actor.Organization
		nursery.CreateAssignment(getPlanDate(actor).AddDays(-1), []uuid.UUID{actor.ID})
		nursery.CreateAssignment(getPlanDate(actor), []uuid.UUID{actor.ID})
		revision := apitest.Body{"baseRevision": nursery.GetDayPlan(getPlanDate(actor)).Revision}
		return request{http.MethodPost, nursery.FormatPlanPath(getPlanDate(actor)) + action, apitest.Merge(revision, body)}
	}
}

func createAssignmentPath(actor *apitest.Member) string {
	return "/assignments/" + actor.Organization.CreateAssignment(getPlanDate(actor), []uuid.UUID{actor.ID}).ID.String()
}

var planningAccessCases = []accessCase{
	{operationID: "listActivityTypes", roles: staffRoles, modules: planningModules, build: buildGet("/activity-types")},
	{operationID: "createActivityType", roles: adminRoles, modules: planningModules, build: func(*apitest.Member) request {
		return request{http.MethodPost, "/activity-types", apitest.BuildActivityTypeBody(apitest.Body{"clientId": uuid.New()})}
	}},
	{operationID: "updateActivityType", roles: adminRoles, modules: planningModules, build: func(actor *apitest.Member) request {
		path := "/activity-types/" + actor.Organization.CreateActivityType().ID.String()
		return request{http.MethodPut, path, apitest.BuildActivityTypeBody(apitest.Body{"isArchived": true})}
	}},
	{operationID: "listCrews", roles: supervisorRoles, modules: planningModules, build: buildGet("/crews")},
	{operationID: "createCrew", roles: supervisorRoles, modules: planningModules, build: func(actor *apitest.Member) request {
		return request{http.MethodPost, "/crews", apitest.Body{"clientId": uuid.New(), "name": actor.Username, "memberIds": []uuid.UUID{actor.ID}}}
	}},
	{operationID: "updateCrew", roles: supervisorRoles, modules: planningModules, build: func(actor *apitest.Member) request {
		path := "/crews/" + actor.Organization.CreateCrew(actor.ID).ID.String()
		return request{http.MethodPut, path, apitest.Body{"name": actor.Username, "memberIds": []uuid.UUID{}, "isArchived": false}}
	}},
	{operationID: "listPlans", roles: supervisorRoles, modules: planningModules, build: func(actor *apitest.Member) request {
		return request{http.MethodGet, "/areas/" + actor.Organization.AreaID.String() + "/plans?from=2027-02-01&to=2027-02-07", nil}
	}},
	{operationID: "getDayPlan", roles: supervisorRoles, modules: planningModules, build: func(actor *apitest.Member) request {
		return request{http.MethodGet, actor.Organization.FormatPlanPath(getPlanDate(actor)), nil}
	}},
	{operationID: "copyPlan", roles: supervisorRoles, modules: planningModules, build: func(actor *apitest.Member) request {
		return buildPlanRequest("/copy", apitest.Body{"clientId": uuid.New(), "fromDate": getPlanDate(actor).AddDays(-1)})(actor)
	}},
	{operationID: "publishPlan", roles: supervisorRoles, modules: planningModules, build: buildPlanRequest("/publication", nil)},
	{operationID: "discardDraftPlan", roles: supervisorRoles, modules: planningModules, build: buildPlanRequest("/discard", nil)},
	{operationID: "createAssignment", roles: supervisorRoles, modules: planningModules, build: func(actor *apitest.Member) request {
		body := actor.Organization.BuildAssignmentBody([]uuid.UUID{actor.ID}, apitest.Body{"clientId": uuid.New()})
		return request{http.MethodPost, actor.Organization.FormatPlanPath(getPlanDate(actor)) + "/assignments", body}
	}},
	{operationID: "updateAssignment", roles: supervisorRoles, modules: planningModules, build: func(actor *apitest.Member) request {
		return request{http.MethodPut, createAssignmentPath(actor), actor.Organization.BuildAssignmentBody([]uuid.UUID{actor.ID}, apitest.Body{"baseRevision": 1})}
	}},
	{operationID: "cancelAssignment", roles: supervisorRoles, modules: planningModules, build: func(actor *apitest.Member) request {
		return request{http.MethodPost, createAssignmentPath(actor) + "/cancellation", apitest.Body{"baseRevision": 1}}
	}},
	{operationID: "listTeamAssignments", roles: supervisorRoles, modules: planningModules, build: buildGet("/assignments")},
	{operationID: "getSchedule", roles: staffRoles, modules: planningModules, build: buildGet("/me/schedule")},
	{operationID: "markPlanChangesSeen", roles: staffRoles, modules: planningModules, build: func(*apitest.Member) request {
		return request{http.MethodPost, "/me/schedule/seen", apitest.Body{"lastChangeId": 1}}
	}},
}
