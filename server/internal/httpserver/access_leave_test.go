package httpserver_test

import (
	"fmt"
	"net/http"

	"github.com/google/uuid"

	"growbench/server/internal/access"
	"growbench/server/internal/apitest"
	"growbench/server/internal/calendar"
	"growbench/server/internal/leave"
)

const leaveDate = "2027-02-15"

var leaveModules = []access.Module{access.LeaveModule}

func getLeaveTypePath(actor *apitest.Member) string {
	return "/leave-types/" + actor.Organization.GetLeaveTypeID(apitest.AnnualLeave).String()
}

func createLeaveRequestPath(member *apitest.Member) string {
	return "/leave-requests/" + member.RequestLeave(apitest.UnpaidLeave, leaveDate, leaveDate).ID.String()
}

// findFreeHolidayDate returns a date in 2030 that is not a holiday yet.
func findFreeHolidayDate(actor *apitest.Member) string {
	holidays := apitest.Decode[[]leave.Holiday](actor.Get("/holidays?from=2030-01-01&to=2030-12-31"))
	return string(calendar.Date("2030-01-01").AddDays(len(holidays)))
}

var leaveAccessCases = []accessCase{
	{operationID: "listLeaveTypes", roles: staffRoles, modules: leaveModules, build: buildGet("/leave-types")},
	{operationID: "createLeaveType", roles: adminRoles, modules: leaveModules, build: func(*apitest.Member) request {
		return request{http.MethodPost, "/leave-types", apitest.Body{"clientId": uuid.New(), "name": apitest.Body{"en": "Study"}, "iconName": "books", "isUnpaid": false}}
	}},
	{operationID: "updateLeaveType", roles: adminRoles, modules: leaveModules, build: func(actor *apitest.Member) request {
		return request{http.MethodPut, getLeaveTypePath(actor), apitest.Body{"name": apitest.Body{"en": apitest.AnnualLeave}, "iconName": "beach", "isArchived": false}}
	}},
	{operationID: "listHolidays", roles: staffRoles, modules: leaveModules, build: buildGet("/holidays?from=2027-01-01&to=2027-12-31")},
	{operationID: "createHoliday", roles: adminRoles, modules: leaveModules, build: func(actor *apitest.Member) request {
		return request{http.MethodPost, "/holidays", apitest.Body{"clientId": uuid.New(), "date": findFreeHolidayDate(actor), "name": "Carnival"}}
	}},
	{operationID: "updateHoliday", roles: adminRoles, modules: leaveModules, build: func(actor *apitest.Member) request {
		date := findFreeHolidayDate(actor)
		return request{http.MethodPut, "/holidays/" + actor.Organization.CreateHoliday(date).ID.String(), apitest.Body{"date": date, "name": "Carnival", "isArchived": true}}
	}},
	{operationID: "listLeaveBalances", roles: staffRoles, modules: leaveModules, build: func(actor *apitest.Member) request {
		return request{http.MethodGet, "/leave-balances?memberId=" + actor.ID.String(), nil}
	}},
	{operationID: "listLeaveLedger", roles: staffRoles, modules: leaveModules, build: func(actor *apitest.Member) request {
		return request{http.MethodGet, getLeaveTypePath(actor) + "/ledger", nil}
	}},
	{operationID: "listMemberLeaveBalances", roles: adminRoles, modules: leaveModules, build: func(actor *apitest.Member) request {
		return request{http.MethodGet, getLeaveTypePath(actor) + "/balances", nil}
	}},
	{operationID: "adjustLeaveBalances", roles: adminRoles, modules: leaveModules, build: func(actor *apitest.Member) request {
		return request{http.MethodPost, "/leave-adjustments", actor.BuildAdjustmentBody(leave.GrantEntry, apitest.AnnualLeave, 480)}
	}},
	{operationID: "reverseLeaveAdjustment", roles: adminRoles, modules: leaveModules, build: func(actor *apitest.Member) request {
		actor.AdjustLeave(leave.GrantEntry, apitest.AnnualLeave, 480)
		path := fmt.Sprintf("/leave-ledger/%d/reversal", actor.ListLeaveLedger(apitest.AnnualLeave)[0].ID)
		return request{http.MethodPost, path, apitest.Body{"reason": "Wrong person"}}
	}},
	{operationID: "getLeaveQuote", roles: staffRoles, modules: leaveModules, build: func(actor *apitest.Member) request {
		return request{http.MethodGet, "/leave-quote?from=2027-02-15&to=2027-02-16&leaveTypeId=" + actor.Organization.GetLeaveTypeID(apitest.AnnualLeave).String(), nil}
	}},
	{operationID: "listLeaveRequests", roles: staffRoles, modules: leaveModules, build: func(actor *apitest.Member) request {
		return request{http.MethodGet, "/leave-requests?memberId=" + actor.ID.String(), nil}
	}},
	{operationID: "getLeaveRequest", roles: staffRoles, modules: leaveModules, build: func(actor *apitest.Member) request {
		return request{http.MethodGet, createLeaveRequestPath(actor), nil}
	}},
	{operationID: "requestLeave", roles: staffRoles, modules: leaveModules, build: func(actor *apitest.Member) request {
		return request{http.MethodPost, "/leave-requests", actor.Organization.BuildLeaveBody(apitest.UnpaidLeave, leaveDate, leaveDate)}
	}},
	{operationID: "cancelLeaveRequest", roles: staffRoles, modules: leaveModules, build: func(actor *apitest.Member) request {
		return request{http.MethodPost, createLeaveRequestPath(actor) + "/cancellation", apitest.Body{}}
	}},
	{operationID: "listLeaveApprovals", roles: supervisorRoles, modules: leaveModules, build: buildGet("/leave-approvals")},
	{operationID: "getPendingLeaveCount", roles: supervisorRoles, modules: leaveModules, build: buildGet("/leave-approvals/count")},
	{operationID: "approveLeaveRequest", roles: supervisorRoles, modules: leaveModules, build: func(actor *apitest.Member) request {
		return request{http.MethodPost, createLeaveRequestPath(actor.Organization.CreateMember(access.Worker)) + "/approval", nil}
	}},
	{operationID: "rejectLeaveRequest", roles: supervisorRoles, modules: leaveModules, build: func(actor *apitest.Member) request {
		return request{http.MethodPost, createLeaveRequestPath(actor.Organization.CreateMember(access.Worker)) + "/rejection", apitest.Body{"reason": "Peak week"}}
	}},
	{operationID: "recordLeave", roles: supervisorRoles, modules: leaveModules, build: func(actor *apitest.Member) request {
		return request{http.MethodPost, createMemberPath(actor) + "/leave", actor.Organization.BuildLeaveBody(apitest.SickLeave, leaveDate, leaveDate)}
	}},
}
