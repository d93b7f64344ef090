package payroll_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"growbench/server/internal/access"
	"growbench/server/internal/apitest"
	"growbench/server/internal/database"
	"growbench/server/internal/payroll"
)

func (f fixture) voidPeriod(period payroll.PayrollPeriod) apitest.Response {
	return f.Admin.Post("/payroll/periods/"+period.ID.String()+"/void", apitest.Body{"reason": "Wrong month"})
}

func TestWeekApprovedHigherAfterPaymentIsAdjustedInTheNextPeriod(t *testing.T) {
	f := newFixture(t)
	f.approveWeek(firstWeek, 2300)
	f.payFebruary()

	f.approveWeek(firstWeek, 2330)

	assert.Equal(t, 30, f.requireAdjustment().PayableMin)
	assert.Equal(t, 2300, f.getFebruary().Total.PayableMin)
}

func TestAdjustmentAboveTheContractIsBanked(t *testing.T) {
	f := newFixture(t)
	f.approveWeek(firstWeek, 2390)
	f.payFebruary()

	f.approveWeek(firstWeek, 2430)

	amounts := f.requireAdjustment()
	assert.Equal(t, []int{40, 30, 10}, []int{amounts.ApprovedMin, amounts.BankedMin, amounts.PayableMin})
}

func TestLateApprovalIsAnAdjustment(t *testing.T) {
	f := newFixture(t)
	f.worker.RecordWeek(firstWeek, 2300)
	f.payFebruary()
	assert.Len(t, f.getMarch().UnapprovedWeeks, 1)

	f.approveWeek(firstWeek, 2300)

	assert.Equal(t, 2300, f.requireAdjustment().PayableMin)
}

func TestAdjustmentIsPaidOnce(t *testing.T) {
	f := newFixture(t)
	f.approveWeek(firstWeek, 2300)
	f.payFebruary()
	f.approveWeek(firstWeek, 2200)

	assert.Equal(t, -100, f.payMarch().PayableMin)

	assert.Empty(t, f.GetPayrollStatement("2027-04-01", "2027-04-30").Members)
}

func TestLeaveCancelledAfterPaymentIsAdjusted(t *testing.T) {
	f := newFixture(t)
	request := f.worker.RecordLeave(apitest.SickLeave, "2027-02-02", "2027-02-02")
	f.payFebruary()

	f.Admin.Post("/leave-requests/"+request.ID.String()+"/cancellation", apitest.Body{"reason": "Was at work"}).RequireOK()

	assert.Equal(t, -480, f.requireAdjustment().LeaveMin[request.LeaveTypeID])
}

func TestPayoutReversedAfterPaymentIsAdjusted(t *testing.T) {
	f := newFixture(t)
	payout := f.postPayout(300)
	f.payFebruary()

	f.ReverseLeaveEntry(payout).RequireOK()

	assert.Equal(t, -300, f.requireAdjustment().PayoutMin[payout.LeaveTypeID])
}

func TestHolidayAddedAfterPaymentIsAdjusted(t *testing.T) {
	f := newFixture(t)
	f.payFebruary()

	f.CreateHoliday("2027-02-02")

	assert.Equal(t, 480, f.requireAdjustment().HolidayMin)
}

func TestNewWorkingWeekDoesNotAdjustAPaidHoliday(t *testing.T) {
	f := newFixture(t)
	f.CreateHoliday("2027-02-02")
	f.payFebruary()

	f.Admin.Put("/members/"+f.worker.ID.String(), f.BuildMemberBody(access.Worker, apitest.Body{"workingMinutes": []int{60, 60, 60, 60, 60, 0, 0}})).RequireOK()

	assert.Empty(t, f.getMarch().Members)
}

func TestWeekBetweenPeriodsIsNotAnAdjustment(t *testing.T) {
	f := newFixture(t)
	f.approveWeek("2027-02-15", 2300)

	f.MarkPayrollPaid("2027-02-01", "2027-02-07")

	assert.Empty(t, f.getMarch().Members)
}

func TestPaymentOfOutdatedFiguresIsRefused(t *testing.T) {
	f := newFixture(t)
	body := f.BuildPaymentBody("2027-02-01", "2027-02-28")

	f.approveWeek(firstWeek, 2300)

	assert.Equal(t, "hours.figures_changed", f.Admin.Post("/payroll/periods", body).ProblemCode())
}

func TestRepeatedPaymentRequestRecordsOnePeriod(t *testing.T) {
	f := newFixture(t)
	f.approveWeek(firstWeek, 2300)
	body := f.BuildPaymentBody("2027-02-01", "2027-02-28")

	f.Admin.Post("/payroll/periods", body).RequireOK()
	f.Admin.Post("/payroll/periods", body).RequireOK()

	assert.Len(t, apitest.Decode[database.Page[payroll.PayrollPeriod]](f.Admin.Get("/payroll/periods")).Items, 1)
	assert.Equal(t, 2300, f.getFebruary().Total.PayableMin)
}

func TestPeriodCannotBePaidTwice(t *testing.T) {
	f := newFixture(t)
	f.payFebruary()

	assert.Equal(t, "hours.period_overlaps", f.Admin.Post("/payroll/periods", f.BuildPaymentBody("2027-02-01", "2027-02-28")).ProblemCode())
}

func TestPaymentThatLeavesAGapIsRefused(t *testing.T) {
	f := newFixture(t)
	f.MarkPayrollPaid("2027-02-15", "2027-02-21")

	assert.Equal(t, "hours.period_leaves_gap", f.Admin.Post("/payroll/periods", f.BuildPaymentBody("2027-03-01", "2027-03-31")).ProblemCode())
	assert.Equal(t, "hours.period_leaves_gap", f.Admin.Post("/payroll/periods", f.BuildPaymentBody("2027-02-01", "2027-02-07")).ProblemCode())
}

func TestPeriodsWithAdjoiningWeeksCanBePaid(t *testing.T) {
	f := newFixture(t)
	f.payMarch()

	f.Admin.Post("/payroll/periods", f.BuildPaymentBody("2027-04-03", "2027-04-04")).RequireOK()
	f.Admin.Post("/payroll/periods", f.BuildPaymentBody("2027-02-01", "2027-02-28")).RequireOK()
}

func TestFuturePeriodCannotBePaid(t *testing.T) {
	f := newFixture(t)

	assert.Equal(t, "hours.period_in_future", f.Admin.Post("/payroll/periods", f.BuildPaymentBody("2027-05-01", "2027-05-31")).ProblemCode())
}

func TestVoidedPeriodReleasesItsAdjustments(t *testing.T) {
	f := newFixture(t)
	f.payFebruary()
	f.approveWeek(firstWeek, 2300)

	f.voidPeriod(f.payMarch()).RequireOK()

	assert.Nil(t, f.getMarch().Period)
	assert.Equal(t, 2300, f.requireAdjustment().PayableMin)
}

func TestOnlyTheLatestPaymentCanBeVoided(t *testing.T) {
	f := newFixture(t)
	february := f.payFebruary()
	f.payMarch()

	assert.Equal(t, "hours.period_not_latest", f.voidPeriod(february).ProblemCode())
}

func TestLeaveCancelledOnAPaidHolidayBecomesHolidayHoursOnce(t *testing.T) {
	f := newFixture(t)
	request := f.worker.RecordLeave(apitest.SickLeave, "2027-02-02", "2027-02-02")
	f.CreateHoliday("2027-02-02")
	f.payFebruary()

	f.Admin.Post("/leave-requests/"+request.ID.String()+"/cancellation", apitest.Body{"reason": "It was a holiday"}).RequireOK()

	amounts := f.requireAdjustment()
	assert.Equal(t, []int{-480, 480}, []int{amounts.LeaveMin[request.LeaveTypeID], amounts.HolidayMin})
	f.payMarch()
	assert.Empty(t, f.GetPayrollStatement("2027-04-01", "2027-04-30").Members)
}

func TestLeaveApprovedOnAPaidHolidayIsNotPaidOnTopOfIt(t *testing.T) {
	f := newFixture(t)
	request := f.worker.RequestLeave(apitest.SickLeave, "2027-02-02", "2027-02-02")
	f.CreateHoliday("2027-02-02")
	f.payFebruary()

	f.Admin.Post("/leave-requests/"+request.ID.String()+"/approval", nil).RequireOK()

	amounts := f.requireAdjustment()
	assert.Equal(t, []int{480, -480}, []int{amounts.LeaveMin[request.LeaveTypeID], amounts.HolidayMin})
	assert.Len(t, f.getMarch().Members, 1)
}
