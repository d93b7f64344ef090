package payroll_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"growbench/server/internal/access"
	"growbench/server/internal/apitest"
	"growbench/server/internal/calendar"
	"growbench/server/internal/leave"
	"growbench/server/internal/payroll"
)

const firstWeek calendar.Date = "2027-02-01"

type fixture struct {
	*apitest.Organization
	t      *testing.T
	worker *apitest.Member
}

// newFixture starts on 2027-04-05, when February and March have ended.
func newFixture(t *testing.T, workerOverrides ...apitest.Body) fixture {
	t.Parallel()
	nursery := apitest.NewServer(t).CreateOrganization()
	worker := nursery.CreateMember(access.Worker, workerOverrides...)
	nursery.Server.SetNow(apitest.ParseLocalTime("2027-04-05 09:00"))
	return fixture{nursery, t, worker}
}

func (f fixture) approveWeek(weekStart calendar.Date, approvedMin int) {
	f.Admin.ApproveTimesheet(f.worker, weekStart, apitest.Body{"approvedMin": approvedMin, "reason": "Agreed"}).RequireOK()
}

func (f fixture) getFebruary() payroll.PayrollStatement {
	return f.GetPayrollStatement("2027-02-01", "2027-02-28")
}

func (f fixture) getMarch() payroll.PayrollStatement {
	return f.GetPayrollStatement("2027-03-01", "2027-03-31")
}

func (f fixture) payFebruary() payroll.PayrollPeriod {
	return f.MarkPayrollPaid("2027-02-01", "2027-02-28")
}

func (f fixture) payMarch() payroll.PayrollPeriod {
	return f.MarkPayrollPaid("2027-03-01", "2027-03-31")
}

// findWorker returns the worker's part of the statement, which is empty when they have none.
func (f fixture) findWorker(statement payroll.PayrollStatement) payroll.PayrollMember {
	for _, member := range statement.Members {
		if member.ID == f.worker.ID {
			return member
		}
	}
	return payroll.PayrollMember{}
}

// requireAdjustment returns the amounts of the worker's only week in March's statement, an adjustment to firstWeek.
func (f fixture) requireAdjustment() payroll.PayrollAmounts {
	weeks := f.findWorker(f.getMarch()).Weeks
	require.Len(f.t, weeks, 1)
	require.True(f.t, weeks[0].IsAdjustment)
	require.Equal(f.t, firstWeek, weeks[0].WeekStart)
	return weeks[0].Amounts
}

func (f fixture) deactivateWorker() {
	f.Admin.Post("/members/"+f.worker.ID.String()+"/deactivation", apitest.Body{"reason": "Season ended"}).RequireOK()
}

// postPayout pays out annual leave in firstWeek, and returns its ledger entry.
func (f fixture) postPayout(minutes int) leave.LeaveLedgerItem {
	defer f.Server.SetNow(f.Server.Now())
	f.Server.SetNow(apitest.ParseLocalTime("2027-02-03 09:00"))
	f.worker.AdjustLeave(leave.GrantEntry, apitest.AnnualLeave, minutes)
	f.worker.AdjustLeave(leave.PayoutEntry, apitest.AnnualLeave, minutes)
	return f.worker.ListLeaveLedger(apitest.AnnualLeave)[0]
}
