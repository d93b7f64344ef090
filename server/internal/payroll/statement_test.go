package payroll_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"growbench/server/internal/access"
	"growbench/server/internal/apitest"
	"growbench/server/internal/calendar"
	"growbench/server/internal/leave"
	"growbench/server/internal/payroll"
)

func TestPayableHoursAreApprovedLessBanked(t *testing.T) {
	f := newFixture(t)
	f.worker.RecordWeek(firstWeek, 2530)
	f.approveWeek(firstWeek, 2520)

	total := f.getFebruary().Total

	assert.Equal(t, []int{2530, 2520, 120, 2400}, []int{total.RecordedMin, total.ApprovedMin, total.BankedMin, total.PayableMin})
}

func TestPeriodHoldsTheWholeWeeksThatEndInIt(t *testing.T) {
	f := newFixture(t)
	f.approveWeek("2027-03-22", 100)
	f.approveWeek("2027-03-29", 20)

	march, april := f.getMarch(), f.GetPayrollStatement("2027-04-01", "2027-04-30")

	assert.Equal(t, []any{calendar.Date("2027-03-28"), 100}, []any{march.LastDate, march.Total.PayableMin})
	assert.Equal(t, []any{calendar.Date("2027-03-29"), 20}, []any{april.FirstDate, april.Total.PayableMin})
}

func TestInvalidPeriodIsRefused(t *testing.T) {
	f := newFixture(t)
	f.payFebruary()
	for dates, expectedCode := range map[string]string{
		"from=2027-03-01&to=2027-03-06": "hours.period_has_no_week",
		"from=2027-03-31&to=2027-03-01": "hours.period_has_no_week",
		"from=2027-03-01&to=2029-03-31": "hours.period_too_long",
		"from=2027-02-22&to=2027-03-31": "hours.period_overlaps",
		"from=2027-02-30&to=2027-03-31": "common.invalid",
	} {
		assert.Equal(t, expectedCode, f.Admin.Get("/payroll/statement?"+dates).ProblemCode(), dates)
	}
}

func TestUnapprovedWeekIsNamedAndNotCounted(t *testing.T) {
	f := newFixture(t)
	f.worker.RecordWeek(firstWeek, 2400)

	statement := f.getFebruary()

	assert.Equal(t, []payroll.UnapprovedWeek{{MemberID: f.worker.ID, DisplayName: "Test worker", WeekStart: firstWeek}}, statement.UnapprovedWeeks)
	assert.Equal(t, []int{0, 0}, []int{statement.Total.RecordedMin, statement.Total.PayableMin})
}

func TestWeekChangedAfterApprovalIsNamedAndCountedAsApproved(t *testing.T) {
	f := newFixture(t)
	f.approveWeek(firstWeek, 1000)
	f.worker.RecordShift("2027-02-06 08:00", "2027-02-06 09:00")

	statement := f.getFebruary()

	require.Len(t, statement.UnapprovedWeeks, 1)
	assert.True(t, statement.UnapprovedWeeks[0].HasEarlierApproval)
	assert.Equal(t, 1000, statement.Total.PayableMin)
}

func TestDeactivatedMemberStaysInPayroll(t *testing.T) {
	f := newFixture(t)
	f.worker.RecordWeek(firstWeek, 2300)
	f.deactivateWorker()
	f.approveWeek(firstWeek, 2300)

	assert.Equal(t, 2300, f.findWorker(f.getFebruary()).Total.PayableMin)
}

func TestLeaveIsSplitByTypeAndWeek(t *testing.T) {
	f := newFixture(t)
	f.worker.AdjustLeave(leave.GrantEntry, apitest.AnnualLeave, 4800)
	f.worker.RecordLeave(apitest.AnnualLeave, "2027-02-26", "2027-03-02")
	f.worker.RecordLeave(apitest.SickLeave, "2027-03-04", "2027-03-04", apitest.Body{"partDayMin": 90})
	annualID, sickID := f.GetLeaveTypeID(apitest.AnnualLeave), f.GetLeaveTypeID(apitest.SickLeave)

	assert.Equal(t, map[uuid.UUID]int{annualID: 480}, f.getFebruary().Total.LeaveMin)
	assert.Equal(t, map[uuid.UUID]int{annualID: 960, sickID: 90}, f.getMarch().Total.LeaveMin)
}

func TestLeaveCountsOnlyWhileTheMemberIsEmployed(t *testing.T) {
	f := newFixture(t)
	request := f.worker.RecordLeave(apitest.SickLeave, "2027-02-01", "2027-02-12")
	f.Server.SetNow(apitest.ParseLocalTime("2027-02-02 00:30"))

	f.deactivateWorker()

	assert.Equal(t, 2*480, f.getFebruary().Total.LeaveMin[request.LeaveTypeID])
}

func TestReversedPayoutIsNotCounted(t *testing.T) {
	f := newFixture(t)

	f.ReverseLeaveEntry(f.postPayout(300)).RequireOK()

	assert.Empty(t, f.getFebruary().Total.PayoutMin)
}

func TestPayoutFallsInTheWeekOfItsDate(t *testing.T) {
	f := newFixture(t)
	f.approveWeek(firstWeek, 2700)
	f.worker.AdjustLeave(leave.PayoutEntry, apitest.ToilLeave, 200)

	total := f.GetPayrollStatement("2027-04-05", "2027-04-11").Total

	assert.Equal(t, map[uuid.UUID]int{f.GetLeaveTypeID(apitest.ToilLeave): 200}, total.PayoutMin)
}

func TestHolidayCountsTheMembersWorkingMinutes(t *testing.T) {
	f := newFixture(t, apitest.Body{"workingMinutes": []int{480, 240, 0, 480, 0, 0, 0}})
	f.CreateHoliday("2027-02-02")
	f.CreateHoliday("2027-02-03")

	assert.Equal(t, 240, f.findWorker(f.getFebruary()).Total.HolidayMin)
}

func TestHolidayIsNotCountedOnTopOfEarlierApprovedLeave(t *testing.T) {
	f := newFixture(t)
	f.worker.RecordLeave(apitest.SickLeave, "2027-02-02", "2027-02-02")
	f.CreateHoliday("2027-02-02")

	assert.Zero(t, f.findWorker(f.getFebruary()).Total.HolidayMin)
}

func TestHolidayCountsOnlyWhileTheMemberIsEmployed(t *testing.T) {
	f := newFixture(t, apitest.Body{"startDate": "2027-02-03"})
	for _, date := range []string{"2027-02-02", "2027-02-09", "2027-02-16", "2027-02-23", "2027-02-26"} {
		f.CreateHoliday(date)
	}
	f.worker.RecordShift("2027-02-08 07:00", "2027-02-08 15:00")
	f.Server.SetNow(apitest.ParseLocalTime("2027-02-12 16:00"))
	f.deactivateWorker()
	f.Server.SetNow(apitest.ParseLocalTime("2027-02-20 16:00"))
	f.Admin.Post("/members/"+f.worker.ID.String()+"/reactivation", apitest.Body{"startDate": "2027-02-25"}).RequireOK()

	weeks := f.findWorker(f.getFebruary()).Weeks

	require.Len(t, weeks, 2)
	assert.Equal(t, []any{calendar.Date("2027-02-08"), 480}, []any{weeks[0].WeekStart, weeks[0].Amounts.HolidayMin})
	assert.Equal(t, []any{calendar.Date("2027-02-22"), 480}, []any{weeks[1].WeekStart, weeks[1].Amounts.HolidayMin})
}

func TestExtraHoursArePayableWhileTheLeaveModuleIsOff(t *testing.T) {
	f := newFixture(t)
	f.UpdateSettings(apitest.Body{"modules": []access.Module{access.TimeModule}})
	f.approveWeek(firstWeek, 2520)

	assert.Equal(t, 2520, f.getFebruary().Total.PayableMin)
}
