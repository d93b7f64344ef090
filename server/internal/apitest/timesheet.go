package apitest

import (
	"fmt"

	"github.com/google/uuid"

	"growbench/server/internal/calendar"
	"growbench/server/internal/payroll"
	"growbench/server/internal/timesheet"
)

// RecordWeek stores five shifts from 07:00, starting on monday, that add up to totalMin. Friday has the remainder.
func (m *Member) RecordWeek(monday calendar.Date, totalMin int) {
	m.Server.t.Helper()
	const workdayCount, startMin = 5, 7 * 60
	for index := range workdayCount {
		date, endMin := monday.AddDays(index), startMin+totalMin/workdayCount
		if index == workdayCount-1 {
			endMin += totalMin % workdayCount
		}
		m.RecordShift(fmt.Sprintf("%s 07:00", date), fmt.Sprintf("%s %02d:%02d", date, endMin/60, endMin%60))
	}
}

// GetTimesheetPath returns the path of the member's week.
func (m *Member) GetTimesheetPath(weekStart calendar.Date) string {
	return fmt.Sprintf("/members/%s/timesheets/%s", m.ID, weekStart)
}

// GetTimesheetDetail returns the member's week as the admin reads it.
func (m *Member) GetTimesheetDetail(weekStart calendar.Date) timesheet.TimesheetDetail {
	m.Server.t.Helper()
	return Decode[timesheet.TimesheetDetail](m.Organization.Admin.Get(m.GetTimesheetPath(weekStart)))
}

// GetTimesheet returns the summary of GetTimesheetDetail.
func (m *Member) GetTimesheet(weekStart calendar.Date) timesheet.Timesheet {
	m.Server.t.Helper()
	return m.GetTimesheetDetail(weekStart).Timesheet
}

// ApproveTimesheet sends m's approval of another member's week as recorded.
func (m *Member) ApproveTimesheet(member *Member, weekStart calendar.Date, overrides ...Body) Response {
	m.Server.t.Helper()
	recordedMin := member.GetTimesheet(weekStart).RecordedMin
	return m.Post(member.GetTimesheetPath(weekStart)+"/approval", Merge(Body{"recordedMin": recordedMin, "approvedMin": recordedMin}, overrides...))
}

// BuildTimeReportBody returns a report of a wrong time on the date.
func BuildTimeReportBody(date calendar.Date) Body {
	return Body{"clientId": uuid.New(), "date": date, "kind": "wrong_time", "message": "I started earlier"}
}

// ReportTime stores the member's report of a wrong time.
func (m *Member) ReportTime(date calendar.Date) timesheet.TimeReport {
	m.Server.t.Helper()
	return Decode[timesheet.TimeReport](m.Post("/time-reports", BuildTimeReportBody(date)))
}

// GetPayrollStatement returns the statement of a period.
func (o *Organization) GetPayrollStatement(from, to string) payroll.PayrollStatement {
	o.Server.t.Helper()
	return Decode[payroll.PayrollStatement](o.Admin.Get("/payroll/statement?from=" + from + "&to=" + to))
}

// BuildPaymentBody returns the request that marks a period as paid with its current figures.
func (o *Organization) BuildPaymentBody(from, to string) Body {
	return Body{"clientId": uuid.New(), "from": from, "to": to, "checksum": o.GetPayrollStatement(from, to).Checksum}
}

// MarkPayrollPaid marks a period as paid.
func (o *Organization) MarkPayrollPaid(from, to string) payroll.PayrollPeriod {
	o.Server.t.Helper()
	return Decode[payroll.PayrollPeriod](o.Admin.Post("/payroll/periods", o.BuildPaymentBody(from, to)))
}
