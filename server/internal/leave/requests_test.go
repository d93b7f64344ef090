package leave_test

import (
	"fmt"
	"net/http"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"growbench/server/internal/access"
	"growbench/server/internal/apitest"
	"growbench/server/internal/apperror"
	"growbench/server/internal/calendar"
	"growbench/server/internal/leave"
)

func TestRequestAboveTheBalanceIsRefused(t *testing.T) {
	f := newFixture(t, 960)

	problem := f.postRequest(annual, "2027-02-15", "2027-02-17").Problem()

	assert.EqualValues(t, "leave.insufficient_balance", problem.Code)
	assert.Equal(t, apperror.Parameters{"costMin": 1440.0, "availableMin": 960.0}, problem.Parameters)
	assert.Empty(t, getRequestPage(f.worker, "/leave-requests").Items)
}

func TestPendingRequestsCountAgainstTheBalance(t *testing.T) {
	f := newFixture(t, 960)
	f.worker.RequestLeave(annual, "2027-02-15", "2027-02-15")
	f.worker.RequestLeave(annual, "2027-02-17", "2027-02-17")

	assert.Equal(t, "leave.insufficient_balance", f.postRequest(annual, "2027-02-19", "2027-02-19").ProblemCode())
	balance := f.worker.GetLeaveBalance(annual)
	assert.Equal(t, []int{960, 960}, []int{balance.Minutes, balance.PendingMin})
}

func TestConcurrentRequestsCannotExceedTheBalance(t *testing.T) {
	f := newFixture(t, 960)
	var group sync.WaitGroup
	for day := 15; day <= 19; day++ {
		date := fmt.Sprintf("2027-02-%d", day)
		group.Go(func() { f.postRequest(annual, date, date) })
	}
	group.Wait()

	assert.Len(t, getRequestPage(f.worker, "/leave-requests").Items, 2)
}

func TestUnpaidAndSickLeaveNeedNoBalance(t *testing.T) {
	f := newFixture(t, 0)

	assert.Equal(t, 2400, f.worker.RequestLeave(unpaid, "2027-02-15", "2027-02-21").Minutes)
	assert.Equal(t, 480, f.worker.RequestLeave(apitest.SickLeave, "2027-02-01", "2027-02-01").Minutes)
}

func TestHolidaysCostNothing(t *testing.T) {
	f := newFixture(t, 960)
	f.CreateHoliday("2027-03-26")
	f.CreateHoliday("2027-03-29")

	request := f.worker.RequestLeave(annual, "2027-03-25", "2027-03-30")

	assert.Equal(t, 960, request.Minutes)
	assert.Equal(t, []leave.LeaveRequestDay{{Date: "2027-03-25", Minutes: 480}, {Date: "2027-03-30", Minutes: 480}}, getDetail(f.worker, request).Days)
}

func TestCostFollowsTheWorkingWeek(t *testing.T) {
	f := newFixture(t, 2400, body{"workingMinutes": []int{480, 240, 0, 480, 0, 0, 0}})

	assert.Equal(t, 720, f.worker.RequestLeave(annual, "2027-02-15", "2027-02-16").Minutes)
	assert.Equal(t, "leave.no_working_time", f.postRequest(annual, "2027-02-17", "2027-02-17").ProblemCode())
}

func TestRangeAroundApprovedLeaveIsRefused(t *testing.T) {
	f := newFixture(t, 4800)
	f.worker.RecordLeave(annual, "2027-02-17", "2027-02-17")

	problem := f.postRequest(annual, "2027-02-15", "2027-02-19").Problem()

	assert.EqualValues(t, "leave.overlap", problem.Code)
	assert.Equal(t, "2027-02-17", problem.Parameters["date"])
}

func TestRejectedAndCancelledDatesCanBeRequestedAgain(t *testing.T) {
	f := newFixture(t, 480)
	rejectRequest(f.supervisor, f.worker.RequestLeave(annual, "2027-02-15", "2027-02-15"), "Peak week").RequireOK()
	cancelRequest(f.worker, f.worker.RequestLeave(annual, "2027-02-15", "2027-02-15"), "").RequireOK()

	assert.Equal(t, http.StatusOK, f.postRequest(annual, "2027-02-15", "2027-02-15").Status)
}

func TestPartDaysShareADateUpToItsWorkingMinutes(t *testing.T) {
	f := newFixture(t, 2400)
	const date = "2027-02-15"
	f.worker.RequestLeave(annual, date, date, body{"partDayMin": 300})

	assert.Equal(t, "leave.overlap", f.postRequest(annual, date, date).ProblemCode())
	assert.Equal(t, "leave.overlap", f.postRequest(unpaid, date, date, body{"partDayMin": 181}).ProblemCode())
	assert.Equal(t, 180, f.worker.RequestLeave(unpaid, date, date, body{"partDayMin": 180}).Minutes)
}

func TestInvalidPeriodsNameTheirField(t *testing.T) {
	f := newFixture(t, 0)
	for _, testCase := range []struct {
		overrides   body
		code, field string
	}{
		{body{"to": "2027-02-14"}, "leave.end_before_start", "to"},
		{body{"to": "9999-12-31"}, "leave.range_too_long", "to"},
		{body{"to": "2027-02-30"}, "common.invalid", "to"},
		{body{"to": "2027-02-16", "partDayMin": 60}, "leave.part_day_on_range", "partDayMin"},
		{body{"partDayMin": 481}, "leave.part_day_too_long", "partDayMin"},
		{body{"partDayMin": 0}, "common.too_low", "partDayMin"},
	} {
		problem := f.postRequest(unpaid, "2027-02-15", "2027-02-15", testCase.overrides).Problem()

		assert.Equal(t, []string{testCase.code, testCase.field}, []string{string(problem.Code), problem.Field}, "%v", testCase.overrides)
	}
}

func TestRepeatedRequestIsStoredAndAnnouncedOnce(t *testing.T) {
	f := newFixture(t, 480)
	input := f.BuildLeaveBody(annual, "2027-02-15", "2027-02-15")

	f.worker.Post("/leave-requests", input).RequireOK()
	f.worker.Post("/leave-requests", input).RequireOK()

	assert.Len(t, getRequestPage(f.worker, "/leave-requests").Items, 1)
	assert.Equal(t, []string{"leave.requested"}, listNotificationKinds(f.supervisor))
}

func TestQuoteGivesTheCostAndRefusalWithoutStoring(t *testing.T) {
	f := newFixture(t, 480)
	holiday := f.CreateHoliday("2027-02-16")

	quote := apitest.Decode[leave.LeaveQuote](f.worker.Get("/leave-quote?from=2027-02-15&to=2027-02-17&leaveTypeId=" + f.GetLeaveTypeID(annual).String()))

	assert.Equal(t, []int{960, 480}, []int{quote.Minutes, *quote.AvailableMin})
	assert.Equal(t, []leave.Holiday{holiday}, quote.Holidays)
	assert.EqualValues(t, "leave.insufficient_balance", quote.Refusal.Code)
	assert.Empty(t, getRequestPage(f.worker, "/leave-requests").Items)
}

func TestRequestsArePagedLatestFirst(t *testing.T) {
	f := newFixture(t, 0)
	for _, date := range []string{"2027-02-16", "2027-02-17", "2027-02-15"} {
		f.worker.RequestLeave(unpaid, date, date)
	}

	firstPage := getRequestPage(f.worker, "/leave-requests?limit=2")
	secondPage := getRequestPage(f.worker, "/leave-requests?limit=2&cursor="+firstPage.NextCursor)

	require.Len(t, secondPage.Items, 1)
	assert.Equal(t, []calendar.Date{"2027-02-17", "2027-02-16", "2027-02-15"}, []calendar.Date{firstPage.Items[0].From, firstPage.Items[1].From, secondPage.Items[0].From})
}

func TestColleagueCannotReadOrCancelLeave(t *testing.T) {
	f := newFixture(t, 480)
	request := f.worker.RequestLeave(annual, "2027-02-15", "2027-02-15")
	colleague := f.CreateMember(access.Worker)
	filter, typeID := "?memberId="+f.worker.ID.String(), f.GetLeaveTypeID(annual).String()

	for _, path := range []string{
		getRequestPath(request), "/leave-requests" + filter, "/leave-balances" + filter, "/leave-types/" + typeID + "/ledger" + filter,
		"/leave-quote" + filter + "&from=2027-02-15&to=2027-02-15&leaveTypeId=" + typeID,
	} {
		assert.Equal(t, http.StatusForbidden, colleague.Get(path).Status, path)
	}
	assert.Equal(t, http.StatusForbidden, cancelRequest(colleague, request, "Mistake").Status)
}
