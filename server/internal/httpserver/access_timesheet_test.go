package httpserver_test

import (
	"net/http"
	"time"

	"growbench/server/internal/access"
	"growbench/server/internal/apitest"
	"growbench/server/internal/calendar"
	"growbench/server/internal/database"
	"growbench/server/internal/payroll"
)

func getWeekStart(actor *apitest.Member) calendar.Date {
	return getToday(actor).StartOfWeek(time.Monday)
}

// findUnpaidPeriod returns the last four whole weeks, after voiding any earlier payment of them.
func findUnpaidPeriod(actor *apitest.Member) (from, to string) {
	for _, period := range apitest.Decode[database.Page[payroll.PayrollPeriod]](actor.Get("/payroll/periods")).Items {
		if period.VoidedAt == nil {
			actor.Post("/payroll/periods/"+period.ID.String()+"/void", apitest.Body{"reason": "Paid again"}).RequireOK()
		}
	}
	return string(getWeekStart(actor).AddDays(-28)), string(getWeekStart(actor).AddDays(-1))
}

var timesheetModules = []access.Module{access.TimeModule}

func createSubmittedMember(actor *apitest.Member) *apitest.Member {
	member := actor.Organization.CreateMember(access.Worker)
	member.Post("/timesheets/"+string(getWeekStart(actor))+"/submission", nil).RequireOK()
	return member
}

var timesheetAccessCases = []accessCase{
	{operationID: "listTimesheets", roles: staffRoles, modules: timesheetModules, build: func(actor *apitest.Member) request {
		return request{http.MethodGet, "/members/" + actor.ID.String() + "/timesheets", nil}
	}},
	{operationID: "getTimesheet", roles: staffRoles, modules: timesheetModules, build: func(actor *apitest.Member) request {
		return request{http.MethodGet, actor.GetTimesheetPath(getWeekStart(actor)), nil}
	}},
	{operationID: "submitTimesheet", roles: staffRoles, modules: timesheetModules, build: func(actor *apitest.Member) request {
		return request{http.MethodPost, "/timesheets/" + string(getWeekStart(actor)) + "/submission", nil}
	}},
	{operationID: "createTimeReport", roles: staffRoles, modules: timesheetModules, build: func(actor *apitest.Member) request {
		return request{http.MethodPost, "/time-reports", apitest.BuildTimeReportBody(getWeekStart(actor))}
	}},
	{operationID: "resolveTimeReport", roles: supervisorRoles, modules: timesheetModules, build: func(actor *apitest.Member) request {
		report := actor.Organization.CreateMember(access.Worker).ReportTime(getWeekStart(actor))
		return request{http.MethodPost, "/time-reports/" + report.ID.String() + "/resolution", apitest.Body{}}
	}},
	{operationID: "listTimesheetApprovals", roles: supervisorRoles, modules: timesheetModules, build: buildGet("/timesheet-approvals")},
	{operationID: "getPendingTimesheetCount", roles: supervisorRoles, modules: timesheetModules, build: buildGet("/timesheet-approvals/count")},
	{operationID: "approveCleanTimesheets", roles: supervisorRoles, modules: timesheetModules, build: func(actor *apitest.Member) request {
		reference := apitest.Body{"memberId": createSubmittedMember(actor).ID, "weekStart": getWeekStart(actor), "recordedMin": 0}
		return request{http.MethodPost, "/timesheet-approvals", apitest.Body{"timesheets": []apitest.Body{reference}}}
	}},
	{operationID: "approveTimesheet", roles: supervisorRoles, modules: timesheetModules, build: func(actor *apitest.Member) request {
		return request{http.MethodPost, createSubmittedMember(actor).GetTimesheetPath(getWeekStart(actor)) + "/approval", apitest.Body{"recordedMin": 0, "approvedMin": 0}}
	}},
	{operationID: "rejectTimesheet", roles: supervisorRoles, modules: timesheetModules, build: func(actor *apitest.Member) request {
		return request{http.MethodPost, createSubmittedMember(actor).GetTimesheetPath(getWeekStart(actor)) + "/rejection", apitest.Body{"reason": "Friday is missing"}}
	}},
	{operationID: "listPayrollPeriods", roles: adminRoles, modules: timesheetModules, build: buildGet("/payroll/periods")},
	{operationID: "getPayrollStatement", roles: adminRoles, modules: timesheetModules, build: func(actor *apitest.Member) request {
		from, to := findUnpaidPeriod(actor)
		return request{http.MethodGet, "/payroll/statement?from=" + from + "&to=" + to, nil}
	}},
	{operationID: "exportPayroll", roles: adminRoles, modules: timesheetModules, build: func(actor *apitest.Member) request {
		from, to := findUnpaidPeriod(actor)
		return request{http.MethodPost, "/payroll/exports", apitest.Body{"from": from, "to": to, "format": "xlsx"}}
	}},
	{operationID: "markPayrollPaid", roles: adminRoles, modules: timesheetModules, build: func(actor *apitest.Member) request {
		return request{http.MethodPost, "/payroll/periods", actor.Organization.BuildPaymentBody(findUnpaidPeriod(actor))}
	}},
	{operationID: "voidPayrollPeriod", roles: adminRoles, modules: timesheetModules, build: func(actor *apitest.Member) request {
		period := actor.Organization.MarkPayrollPaid(findUnpaidPeriod(actor))
		return request{http.MethodPost, "/payroll/periods/" + period.ID.String() + "/void", apitest.Body{"reason": "Wrong month"}}
	}},
}
