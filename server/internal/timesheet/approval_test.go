package timesheet_test

import (
	"context"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"growbench/server/internal/access"
	"growbench/server/internal/apitest"
	"growbench/server/internal/attendance"
	"growbench/server/internal/database"
	"growbench/server/internal/timeclock"
	"growbench/server/internal/timesheet"
)

func TestPendingCountStopsAt100ButTheBoardsDoesNot(t *testing.T) {
	f := newFixture(t)
	err := f.Server.DB.Use(t.Context()).Exec(`INSERT INTO timesheets (org_id, member_id, week_start)
		SELECT ?, ?, CAST(? AS date) - 7 * generate_series(1, 101)`, f.ID, f.worker.ID, firstWeek).Error
	require.NoError(t, err)

	assert.Equal(t, 100, apitest.Decode[timesheet.PendingTimesheetCount](f.supervisor.Get("/timesheet-approvals/count")).Count)
	assert.Equal(t, 101, apitest.Decode[attendance.OnSiteBoard](f.supervisor.Get("/board")).Attention.PendingTimesheetCount)
}

func TestApprovalRecordsTheFigureAndNotifiesTheMember(t *testing.T) {
	f := newFixture(t)
	f.worker.RecordWeek(firstWeek, 2300)

	f.supervisor.ApproveTimesheet(f.worker, firstWeek).RequireOK()

	sheet := f.worker.GetTimesheet(firstWeek)
	assert.Equal(t, []any{timesheet.Approved, new(2300), &f.supervisor.ID}, []any{sheet.Status, sheet.ApprovedMin, sheet.ApproverID})
	assert.Equal(t, "hours.approved", f.worker.ListNotifications()[0].Kind)
}

func TestChangingApprovedMinNeedsAReason(t *testing.T) {
	f := newFixture(t)
	f.worker.RecordWeek(firstWeek, 2300)

	assert.Equal(t, "reason", f.supervisor.ApproveTimesheet(f.worker, firstWeek, apitest.Body{"approvedMin": 2270}).Problem().Field)
}

func TestChangedApprovedMinTellsTheMemberBothFigures(t *testing.T) {
	f := newFixture(t)
	f.worker.RecordWeek(firstWeek, 2300)

	f.approveFirstWeekAt(2270)

	parameters := f.worker.ListNotifications()[0].Parameters
	assert.Equal(t, []any{2270.0, 2300.0, "Agreed"}, []any{parameters["approvedMin"], parameters["recordedMin"], parameters["reason"]})
}

func TestApprovalOfAnOutdatedTotalIsRefused(t *testing.T) {
	f := newFixture(t)
	f.worker.RecordWeek(firstWeek, 2300)

	response := f.supervisor.ApproveTimesheet(f.worker, firstWeek, apitest.Body{"recordedMin": 1840, "approvedMin": 1840})

	assert.Equal(t, "hours.timesheet_changed", response.ProblemCode())
}

func TestOpenShiftBlocksApproval(t *testing.T) {
	f := newFixture(t)
	f.worker.RecordClockEvent(timeclock.KindIn, "2027-02-02 07:00")

	assert.Equal(t, "hours.incomplete_shift", f.supervisor.ApproveTimesheet(f.worker, firstWeek).ProblemCode())
}

func TestUnpairedEventBlocksApproval(t *testing.T) {
	f := newFixture(t)
	f.worker.RecordShift("2027-02-03 07:00", "2027-02-03 15:00")
	f.worker.RecordClockEvent(timeclock.KindIn, "2027-02-02 07:00")

	assert.Equal(t, "hours.incomplete_shift", f.supervisor.ApproveTimesheet(f.worker, firstWeek).ProblemCode())
}

func TestSupervisorWhoIsAdminCannotDecideTheirOwnSheet(t *testing.T) {
	f := newFixture(t)
	f.worker = f.CreateMember(access.Admin, apitest.Body{"roles": []access.Role{access.Supervisor, access.Admin}})
	f.supervisor = f.worker
	f.worker.RecordWeek(firstWeek, 2520)
	f.endFirstWeek()
	reference := apitest.Body{"memberId": f.worker.ID, "weekStart": firstWeek, "recordedMin": 2520}

	assert.Equal(t, http.StatusForbidden, f.worker.ApproveTimesheet(f.worker, firstWeek).Status)
	assert.Equal(t, http.StatusForbidden, f.worker.Post("/timesheet-approvals", apitest.Body{"timesheets": []apitest.Body{reference}}).Status)
	assert.Equal(t, http.StatusForbidden, f.rejectFirstWeek("No").Status)

	assert.Equal(t, timesheet.Submitted, f.worker.GetTimesheet(firstWeek).Status)
	assert.Zero(t, f.getToilMin())
	assert.Empty(t, f.listApprovals())
}

func TestSheetFromAnotherAreaIsNeitherListedNorApprovable(t *testing.T) {
	f := newFixture(t)
	outsider := f.createWorkerInOtherArea()
	outsider.RecordWeek(firstWeek, 2400)
	f.endFirstWeek()

	assert.Empty(t, f.listApprovals())
	assert.Zero(t, apitest.Decode[timesheet.PendingTimesheetCount](f.supervisor.Get("/timesheet-approvals/count")).Count)
	assert.Equal(t, http.StatusForbidden, f.supervisor.ApproveTimesheet(outsider, firstWeek).Status)
}

func TestDeactivatedMemberStaysInApprovals(t *testing.T) {
	f := newFixture(t)
	f.worker.RecordWeek(firstWeek, 2400)
	f.Admin.Post("/members/"+f.worker.ID.String()+"/deactivation", apitest.Body{"reason": "Season ended"}).RequireOK()
	f.endFirstWeek()

	assert.Equal(t, 1, f.approveAll(f.listApprovals()))
}

func TestApprovalsArePagedByWeekAndName(t *testing.T) {
	f := newFixture(t)
	colleague := f.CreateMember(access.Worker, apitest.Body{"displayName": "Ana"})
	f.worker.RecordShift("2027-02-02 07:00", "2027-02-02 08:00")
	colleague.RecordShift("2027-02-02 07:00", "2027-02-02 09:00")
	colleague.RecordShift("2027-02-16 07:00", "2027-02-16 10:00")
	f.setLocalTime("2027-02-22 09:00")

	firstPage := apitest.Decode[database.Page[timesheet.Timesheet]](f.supervisor.Get("/timesheet-approvals?limit=1"))
	secondPage := apitest.Decode[database.Page[timesheet.Timesheet]](f.supervisor.Get("/timesheet-approvals?cursor=" + firstPage.NextCursor))

	require.Len(t, secondPage.Items, 2)
	assert.Equal(t, []int{120, 60, 180}, []int{firstPage.Items[0].RecordedMin, secondPage.Items[0].RecordedMin, secondPage.Items[1].RecordedMin})
}

func TestFirstApprovalLocksTheWeekStart(t *testing.T) {
	f := newFixture(t)

	f.approveFirstWeekAt(60)

	assert.Equal(t, "admin.week_start_locked", f.Admin.Put("/organization", apitest.BuildSettingsBody(apitest.Body{"weekStartsOn": 0})).ProblemCode())
}

func TestEventInAnApprovedWeekReturnsItToSubmitted(t *testing.T) {
	f := newFixture(t)
	f.worker.RecordWeek(firstWeek, 2520)
	f.supervisor.ApproveTimesheet(f.worker, firstWeek).RequireOK()
	f.endFirstWeek()

	f.worker.RecordShift("2027-02-06 08:00", "2027-02-06 09:00")

	detail := f.worker.GetTimesheetDetail(firstWeek)
	assert.Equal(t, []any{timesheet.Submitted, 2580, new(2520)}, []any{detail.Timesheet.Status, detail.Timesheet.RecordedMin, detail.Timesheet.ApprovedMin})
	assert.Equal(t, []timesheet.Issue{timesheet.Changed}, detail.Timesheet.Issues)
	assert.Equal(t, []string{"changed", "approved"}, []string{detail.History[0].Kind, detail.History[1].Kind})
	assert.Equal(t, 120, f.getToilMin())
}

func TestEventInAnApprovedWeekReturnsItWhileALaterSheetIsOpen(t *testing.T) {
	f := newFixture(t)
	f.worker.RecordWeek(firstWeek, 2400)
	f.supervisor.ApproveTimesheet(f.worker, firstWeek).RequireOK()
	f.endFirstWeek()
	f.worker.ReportTime(secondWeek)

	f.worker.RecordShift("2027-02-06 08:00", "2027-02-06 09:00")

	assert.Equal(t, timesheet.Submitted, f.worker.GetTimesheet(firstWeek).Status)
}

func TestEventThatWaitsForAnApprovalReturnsTheWeekToSubmitted(t *testing.T) {
	f := newFixture(t)
	f.worker.RecordWeek(firstWeek, 2400)
	f.setLocalTime("2027-02-06 08:00")
	responses := make(chan apitest.Response, 1)

	err := f.Server.DB.Transact(t.Context(), func(ctx context.Context) error {
		transaction := f.Server.DB.Use(ctx)
		require.NoError(t, transaction.Exec("SELECT FROM members WHERE id = ? FOR NO KEY UPDATE", f.worker.ID).Error)
		go func() { responses <- f.worker.SendClockEvent(timeclock.KindIn) }()
		f.Server.WaitForBlockedQuery()
		return transaction.Exec("UPDATE timesheets SET status = 'approved', approved_min = 2400 WHERE member_id = ?", f.worker.ID).Error
	})

	require.NoError(t, err)
	(<-responses).RequireOK()
	assert.Equal(t, timesheet.Submitted, f.worker.GetTimesheet(firstWeek).Status)
}

func TestFirstEventOfAWeekCreatesItsSheetWhileTheLastIsOpen(t *testing.T) {
	f := newFixture(t)
	f.worker.RecordWeek(firstWeek, 2400)

	f.worker.RecordShift("2027-02-08 07:00", "2027-02-08 15:00")

	f.setLocalTime("2027-02-15 09:00")
	assert.Len(t, f.listApprovals(), 2)
}

func TestEventInTheNextWeekLeavesAnApprovedWeekAlone(t *testing.T) {
	f := newFixture(t)
	f.worker.RecordWeek(firstWeek, 2400)
	f.supervisor.ApproveTimesheet(f.worker, firstWeek).RequireOK()

	f.worker.RecordShift("2027-02-08 07:00", "2027-02-08 15:00")

	assert.Equal(t, timesheet.Approved, f.worker.GetTimesheet(firstWeek).Status)
}
