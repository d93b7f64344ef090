package timesheet_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"growbench/server/internal/apitest"
	"growbench/server/internal/timesheet"
)

func resolveReport(resolver *apitest.Member, report timesheet.TimeReport) apitest.Response {
	return resolver.Post("/time-reports/"+report.ID.String()+"/resolution", apitest.Body{"reply": "Fixed"})
}

func TestOpenSheetReadsAsSubmittedOnceItsWeekHasEnded(t *testing.T) {
	f := newFixture(t)
	f.worker.RecordWeek(firstWeek, 2400)

	f.setLocalTime("2027-02-07 23:59")
	assert.Equal(t, timesheet.Open, f.worker.GetTimesheet(firstWeek).Status)
	assert.Empty(t, f.listApprovals())

	f.setLocalTime("2027-02-08 00:00")
	assert.Equal(t, timesheet.Submitted, f.worker.GetTimesheet(firstWeek).Status)
	assert.Len(t, f.listApprovals(), 1)
}

func TestSubmittingTwiceRecordsOneSubmission(t *testing.T) {
	f := newFixture(t)
	f.worker.RecordWeek(firstWeek, 2400)

	f.submitFirstWeek().RequireOK()
	f.submitFirstWeek().RequireOK()

	assert.Len(t, f.listApprovals(), 1)
	assert.Len(t, f.worker.GetTimesheetDetail(firstWeek).History, 1)
}

func TestFutureWeekCannotBeSubmitted(t *testing.T) {
	f := newFixture(t)

	assert.Equal(t, "hours.future_date", f.worker.Post("/timesheets/2027-02-08/submission", nil).ProblemCode())
}

func TestApprovedWeekCannotBeSubmitted(t *testing.T) {
	f := newFixture(t)
	f.approveFirstWeekAt(60)

	assert.Equal(t, "hours.already_approved", f.submitFirstWeek().ProblemCode())
}

func TestRejectionNeedsAReason(t *testing.T) {
	f := newFixture(t)
	f.submitFirstWeek().RequireOK()

	assert.Equal(t, "reason", f.rejectFirstWeek(" ").Problem().Field)
}

func TestRejectionGivesTheMemberItsReason(t *testing.T) {
	f := newFixture(t)
	f.submitFirstWeek().RequireOK()

	f.rejectFirstWeek("Friday is missing").RequireOK()

	assert.Equal(t, "Friday is missing", f.worker.GetTimesheet(firstWeek).Reason)
	assert.Equal(t, "Friday is missing", f.worker.ListNotifications()[0].Parameters["reason"])
	assert.Empty(t, f.listApprovals())
}

func TestRejectedSheetCanBeResubmitted(t *testing.T) {
	f := newFixture(t)
	f.submitFirstWeek().RequireOK()
	f.rejectFirstWeek("Friday is missing").RequireOK()

	f.submitFirstWeek().RequireOK()

	require.Len(t, f.listApprovals(), 1)
	assert.Equal(t, "Friday is missing", f.worker.GetTimesheetDetail(firstWeek).History[1].Reason)
}

func TestApprovedSheetCannotBeRejected(t *testing.T) {
	f := newFixture(t)
	f.approveFirstWeekAt(60)

	assert.Equal(t, "hours.not_submitted", f.rejectFirstWeek("Too late").ProblemCode())
}

func TestRepeatedReportNotifiesTheSupervisorOnce(t *testing.T) {
	f := newFixture(t)
	body := apitest.BuildTimeReportBody(firstWeek)

	f.worker.Post("/time-reports", body).RequireOK()
	f.worker.Post("/time-reports", body).RequireOK()

	assert.Len(t, f.worker.GetTimesheetDetail(firstWeek).Reports, 1)
	require.Len(t, f.supervisor.ListNotifications(), 1)
	assert.Equal(t, "hours.reported", f.supervisor.ListNotifications()[0].Kind)
}

func TestReportOnAnApprovedWeekWaitsInApprovalsUntilItIsResolved(t *testing.T) {
	f := newFixture(t)
	f.approveFirstWeekAt(60)

	report := f.worker.ReportTime(firstWeek)
	require.Len(t, f.listApprovals(), 1)
	resolveReport(f.supervisor, report).RequireOK()

	assert.Empty(t, f.listApprovals())
	assert.Equal(t, "Fixed", f.worker.GetTimesheetDetail(firstWeek).Reports[0].Reply)
}

func TestResolvingOneReportTwiceLeavesAnotherOpen(t *testing.T) {
	f := newFixture(t)
	report := f.worker.ReportTime(firstWeek)
	f.worker.ReportTime(firstWeek)

	resolveReport(f.supervisor, report).RequireOK()
	resolveReport(f.supervisor, report).RequireOK()

	assert.Equal(t, []timesheet.Issue{timesheet.OpenReport}, f.worker.GetTimesheet(firstWeek).Issues)
}

func TestSupervisorCannotResolveTheirOwnReport(t *testing.T) {
	f := newFixture(t)

	assert.Equal(t, http.StatusForbidden, resolveReport(f.supervisor, f.supervisor.ReportTime(firstWeek)).Status)
}
