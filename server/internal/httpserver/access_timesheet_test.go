package httpserver_test

import (
	"net/http"

	"growbench/server/internal/access"
	"growbench/server/internal/apitest"
)

const timesheetWeekStart = "2027-02-01"

var timesheetModules = []access.Module{access.TimeModule}

func createSubmittedMember(actor *apitest.Member) *apitest.Member {
	member := actor.Organization.CreateMember(access.Worker)
	member.Post("/timesheets/"+timesheetWeekStart+"/submission", nil).RequireOK()
	return member
}

var timesheetAccessCases = []accessCase{
	{operationID: "listTimesheets", roles: staffRoles, modules: timesheetModules, build: func(actor *apitest.Member) request {
		return request{http.MethodGet, "/members/" + actor.ID.String() + "/timesheets", nil}
	}},
	{operationID: "getTimesheet", roles: staffRoles, modules: timesheetModules, build: func(actor *apitest.Member) request {
		return request{http.MethodGet, actor.GetTimesheetPath(timesheetWeekStart), nil}
	}},
	{operationID: "submitTimesheet", roles: staffRoles, modules: timesheetModules, build: func(*apitest.Member) request {
		return request{http.MethodPost, "/timesheets/" + timesheetWeekStart + "/submission", nil}
	}},
	{operationID: "createTimeReport", roles: staffRoles, modules: timesheetModules, build: func(*apitest.Member) request {
		return request{http.MethodPost, "/time-reports", apitest.BuildTimeReportBody(timesheetWeekStart)}
	}},
	{operationID: "resolveTimeReport", roles: supervisorRoles, modules: timesheetModules, build: func(actor *apitest.Member) request {
		report := actor.Organization.CreateMember(access.Worker).ReportTime(timesheetWeekStart)
		return request{http.MethodPost, "/time-reports/" + report.ID.String() + "/resolution", apitest.Body{}}
	}},
	{operationID: "listTimesheetApprovals", roles: supervisorRoles, modules: timesheetModules, build: buildGet("/timesheet-approvals")},
	{operationID: "getPendingTimesheetCount", roles: supervisorRoles, modules: timesheetModules, build: buildGet("/timesheet-approvals/count")},
	{operationID: "approveCleanTimesheets", roles: supervisorRoles, modules: timesheetModules, build: func(actor *apitest.Member) request {
		reference := apitest.Body{"memberId": createSubmittedMember(actor).ID, "weekStart": timesheetWeekStart, "recordedMin": 0}
		return request{http.MethodPost, "/timesheet-approvals", apitest.Body{"timesheets": []apitest.Body{reference}}}
	}},
	{operationID: "approveTimesheet", roles: supervisorRoles, modules: timesheetModules, build: func(actor *apitest.Member) request {
		return request{http.MethodPost, createSubmittedMember(actor).GetTimesheetPath(timesheetWeekStart) + "/approval", apitest.Body{"recordedMin": 0, "approvedMin": 0}}
	}},
	{operationID: "rejectTimesheet", roles: supervisorRoles, modules: timesheetModules, build: func(actor *apitest.Member) request {
		return request{http.MethodPost, createSubmittedMember(actor).GetTimesheetPath(timesheetWeekStart) + "/rejection", apitest.Body{"reason": "Friday is missing"}}
	}},
	{operationID: "listPayrollPeriods", roles: adminRoles, modules: timesheetModules, build: buildGet("/payroll/periods")},
	{operationID: "getPayrollStatement", roles: adminRoles, modules: timesheetModules, build: buildGet("/payroll/statement?from=2027-01-01&to=2027-01-31")},
	{operationID: "exportPayroll", roles: adminRoles, modules: timesheetModules, build: func(*apitest.Member) request {
		return request{http.MethodPost, "/payroll/exports", apitest.Body{"from": "2027-01-01", "to": "2027-01-31", "format": "xlsx"}}
	}},
	{operationID: "markPayrollPaid", roles: adminRoles, modules: timesheetModules, build: func(actor *apitest.Member) request {
		return request{http.MethodPost, "/payroll/periods", actor.Organization.BuildPaymentBody("2027-01-01", "2027-01-31")}
	}},
	{operationID: "voidPayrollPeriod", roles: adminRoles, modules: timesheetModules, build: func(actor *apitest.Member) request {
		period := actor.Organization.MarkPayrollPaid("2027-01-01", "2027-01-31")
		return request{http.MethodPost, "/payroll/periods/" + period.ID.String() + "/void", apitest.Body{"reason": "Wrong month"}}
	}},
}
