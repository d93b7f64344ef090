package timesheet_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"growbench/server/internal/access"
	"growbench/server/internal/apitest"
	"growbench/server/internal/calendar"
	"growbench/server/internal/database"
	"growbench/server/internal/timeclock"
	"growbench/server/internal/timesheet"
)

func listWeeks(member *apitest.Member, query string) database.Page[timesheet.Timesheet] {
	return apitest.Decode[database.Page[timesheet.Timesheet]](member.Get("/members/" + member.ID.String() + "/timesheets" + query))
}

func TestShiftAcrossTheWeekEndBelongsToItsFirstWeekOnEveryScreen(t *testing.T) {
	f := newFixture(t)

	f.worker.RecordShift("2027-02-07 22:00", "2027-02-08 02:30")

	weeks, approvals := listWeeks(f.worker, "").Items, f.listApprovals()
	require.Len(t, weeks, 2)
	require.Len(t, approvals, 1)
	assert.Equal(t, []int{0, 270}, []int{weeks[0].RecordedMin, weeks[1].RecordedMin})
	assert.Equal(t, weeks[1], approvals[0])
	assert.Equal(t, weeks[1], f.worker.GetTimesheet(firstWeek))
	assert.Equal(t, 270, f.worker.GetTimesheetDetail(firstWeek).Days[6].RecordedMin)
	assert.Empty(t, f.worker.GetTimesheetDetail(secondWeek).Days[0].Shifts)
}

func TestNightShiftAcrossAClockChangeCountsElapsedMinutes(t *testing.T) {
	for date, expectedMin := range map[calendar.Date]int{"2027-03-27": 420, "2027-10-30": 540} {
		t.Run(string(date), func(t *testing.T) {
			t.Parallel()
			server := apitest.NewServer(t)
			server.SetNow(apitest.ParseLocalTime(string(date) + " 08:00"))
			worker := server.CreateOrganization().CreateMember(access.Worker)

			worker.RecordShift(string(date)+" 22:00", string(date.AddDays(1))+" 06:00")

			assert.Equal(t, expectedMin, worker.GetTimesheet(date).RecordedMin)
		})
	}
}

func TestWorkDateFollowsTheOrganizationsZone(t *testing.T) {
	f := newFixture(t)
	f.UpdateSettings(apitest.Body{"timeZone": "Pacific/Auckland"})

	f.worker.SendClockEvent(timeclock.KindIn, apitest.Body{"at": time.Date(2027, 1, 10, 18, 0, 0, 0, time.UTC)}).RequireOK()
	f.worker.SendClockEvent(timeclock.KindOut, apitest.Body{"at": time.Date(2027, 1, 11, 2, 30, 0, 0, time.UTC)}).RequireOK()

	monday := f.worker.GetTimesheetDetail("2027-01-11").Days[0]
	assert.Equal(t, calendar.Date("2027-01-11"), monday.Date)
	assert.Equal(t, 510, monday.RecordedMin)
}

func TestShiftThatSyncsBeforeAStoredEventIsCounted(t *testing.T) {
	f := newFixture(t)

	f.worker.RecordClockEvent(timeclock.KindIn, "2027-02-02 12:30")
	f.worker.RecordShift("2027-02-02 07:00", "2027-02-02 12:00")
	f.worker.RecordClockEvent(timeclock.KindOut, "2027-02-02 16:00")

	sheet := f.worker.GetTimesheet(firstWeek)
	assert.Equal(t, 510, sheet.RecordedMin)
	assert.Empty(t, sheet.Issues)
}

func TestPhoneEventsAroundASupervisorsShiftCountNothing(t *testing.T) {
	f := newFixture(t)
	f.setLocalTime("2027-02-02 18:00")
	f.supervisor.CorrectClockEvents(f.worker.ID, nil,
		apitest.BuildAddedEvent(timeclock.KindIn, apitest.ParseLocalTime("2027-02-02 07:00")),
		apitest.BuildAddedEvent(timeclock.KindOut, apitest.ParseLocalTime("2027-02-02 15:30"))).RequireOK()

	f.worker.RecordClockEvent(timeclock.KindIn, "2027-02-02 06:58")
	out := f.worker.SendClockEvent(timeclock.KindOut, apitest.Body{"at": apitest.ParseLocalTime("2027-02-02 15:32")})

	sheet := f.worker.GetTimesheet(firstWeek)
	assert.Equal(t, "clock.not_clocked_in", out.ProblemCode())
	assert.Equal(t, 510, sheet.RecordedMin)
	assert.Equal(t, []timesheet.Issue{timesheet.UnpairedEvent}, sheet.Issues)
}

func TestCorrectionShowsTheVoidedAndTheAddedEvent(t *testing.T) {
	f := newFixture(t)
	_, out := f.worker.RecordShift("2027-02-02 07:00", "2027-02-02 15:00")

	f.supervisor.CorrectClockEvents(f.worker.ID, []uuid.UUID{out.ID}, apitest.BuildAddedEvent(timeclock.KindOut, out.At.Add(-time.Hour))).RequireOK()

	tuesday := f.worker.GetTimesheetDetail(firstWeek).Days[1]
	require.Len(t, tuesday.VoidedEvents, 1)
	assert.Equal(t, out.ID, tuesday.VoidedEvents[0].ID)
	assert.Equal(t, &f.supervisor.ID, tuesday.Shifts[0].Out.EnteredBy)
	assert.Equal(t, 420, tuesday.RecordedMin)
}

func TestPlannedHoursAreTheSumOfPublishedAssignments(t *testing.T) {
	f := newFixture(t)
	f.CreateAssignment("2027-02-02", []uuid.UUID{f.worker.ID, f.supervisor.ID}, apitest.Body{"durationMin": 240})
	f.CreateAssignment("2027-02-02", []uuid.UUID{f.worker.ID}, apitest.Body{"durationMin": 90})
	f.PublishPlan("2027-02-02")
	f.CreateAssignment("2027-02-03", []uuid.UUID{f.worker.ID}, apitest.Body{"durationMin": 60})

	assert.Equal(t, 330, listWeeks(f.worker, "").Items[0].PlannedMin)
	assert.Equal(t, 330, f.worker.GetTimesheetDetail(firstWeek).Days[1].PlannedMin)
}

func TestDaysShowApprovedLeaveAndHolidays(t *testing.T) {
	f := newFixture(t)
	f.CreateHoliday("2027-02-02")
	f.worker.RecordLeave(apitest.SickLeave, "2027-02-03", "2027-02-03")
	f.worker.RequestLeave(apitest.UnpaidLeave, "2027-02-04", "2027-02-04")

	days := f.worker.GetTimesheetDetail(firstWeek).Days

	assert.Equal(t, "Holiday", days[1].Absences[0].Name.Pick())
	assert.Equal(t, new(480), days[2].Absences[0].Minutes)
	assert.Empty(t, days[3].Absences)
}

func TestWeeksArePagedBackToTheFirstSheet(t *testing.T) {
	f := newFixture(t)
	f.worker.RecordShift("2027-02-02 07:00", "2027-02-02 15:00")
	f.setLocalTime("2027-02-17 09:00")

	firstPage := listWeeks(f.worker, "?limit=2")
	secondPage := listWeeks(f.worker, "?limit=2&cursor="+firstPage.NextCursor)

	require.Len(t, secondPage.Items, 1)
	assert.Equal(t, secondWeek, firstPage.Items[1].WeekStart)
	assert.Equal(t, firstWeek, secondPage.Items[0].WeekStart)
	assert.Empty(t, secondPage.NextCursor)
}

func TestOnlyTheMemberAndTheirSupervisorsReadAWeek(t *testing.T) {
	f := newFixture(t)

	assert.Equal(t, http.StatusForbidden, f.worker.Get(f.supervisor.GetTimesheetPath(firstWeek)).Status)
	assert.Equal(t, http.StatusForbidden, f.supervisor.Get(f.createWorkerInOtherArea().GetTimesheetPath(firstWeek)).Status)
}

func TestChangingTheWeekStartRegroupsSheetsAndReports(t *testing.T) {
	f := newFixture(t)
	f.worker.RecordShift("2027-02-06 07:00", "2027-02-06 12:00")
	f.worker.RecordShift("2027-02-07 07:00", "2027-02-07 09:00")
	f.worker.ReportTime("2027-02-07")
	f.setLocalTime("2027-02-15 09:00")

	f.UpdateSettings(apitest.Body{"weekStartsOn": 0})

	sheets := f.listApprovals()
	require.Len(t, sheets, 2)
	assert.Equal(t, []any{calendar.Date("2027-01-31"), 300, 0}, []any{sheets[0].WeekStart, sheets[0].RecordedMin, len(sheets[0].Issues)})
	assert.Equal(t, []any{calendar.Date("2027-02-07"), 120, 1}, []any{sheets[1].WeekStart, sheets[1].RecordedMin, len(sheets[1].Issues)})
}

func TestTimeZoneChangeReturnsOnlyTheWeeksThatAShiftMovesBetween(t *testing.T) {
	f := newFixture(t)
	const thirdWeek calendar.Date = "2027-02-15"
	f.worker.RecordShift("2027-02-07 23:30", "2027-02-08 05:30")
	f.worker.RecordShift("2027-02-09 07:00", "2027-02-09 15:00")
	f.worker.RecordShift("2027-02-16 23:30", "2027-02-17 05:30")
	for _, weekStart := range []calendar.Date{firstWeek, secondWeek, thirdWeek} {
		f.supervisor.ApproveTimesheet(f.worker, weekStart).RequireOK()
	}

	f.UpdateSettings(apitest.Body{"timeZone": "Europe/Bucharest"})

	sheets := f.listApprovals()
	require.Len(t, sheets, 2)
	assert.Equal(t, []any{firstWeek, 0, []timesheet.Issue{timesheet.Changed}}, []any{sheets[0].WeekStart, sheets[0].RecordedMin, sheets[0].Issues})
	assert.Equal(t, []any{secondWeek, 840, []timesheet.Issue{timesheet.Changed}}, []any{sheets[1].WeekStart, sheets[1].RecordedMin, sheets[1].Issues})
}
