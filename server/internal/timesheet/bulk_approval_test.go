package timesheet_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"growbench/server/internal/apitest"
	"growbench/server/internal/timeclock"
	"growbench/server/internal/timesheet"
)

func TestApproveAllSkipsASheetThatIsNotClean(t *testing.T) {
	recorders := map[timesheet.Issue]func(f fixture){
		timesheet.LongShift: func(f fixture) { f.worker.RecordShift("2027-02-01 07:00", "2027-02-02 07:05") },
		timesheet.UnpairedEvent: func(f fixture) {
			f.worker.RecordShift("2027-02-03 07:00", "2027-02-03 15:00")
			f.worker.RecordClockEvent(timeclock.KindOut, "2027-02-02 15:00")
		},
		timesheet.OpenShift: func(f fixture) { f.worker.RecordClockEvent(timeclock.KindIn, "2027-02-07 23:00") },
		timesheet.TypedTime: func(f fixture) {
			f.worker.RecordClockEvent(timeclock.KindIn, "2027-02-02 07:00")
			f.worker.RecordClockEvent(timeclock.KindOut, "2027-02-02 15:00", apitest.Body{"isTyped": true})
		},
		timesheet.OpenReport: func(f fixture) { f.worker.ReportTime(firstWeek) },
		timesheet.Changed: func(f fixture) {
			f.approveFirstWeekAt(60)
			f.worker.RecordShift("2027-02-02 07:00", "2027-02-02 15:00")
		},
	}
	for issue, recordIssue := range recorders {
		t.Run(string(issue), func(t *testing.T) {
			f := newFixture(t)
			recordIssue(f)
			f.endFirstWeek()
			sheets := f.listApprovals()
			require.Len(t, sheets, 1)

			assert.Equal(t, []timesheet.Issue{issue}, sheets[0].Issues)
			assert.Zero(t, f.approveAll(sheets))
			assert.Equal(t, timesheet.Submitted, f.worker.GetTimesheet(firstWeek).Status)
		})
	}
}

func TestManualAndLateEventsAndAShiftOfExactly14HoursAreClean(t *testing.T) {
	f := newFixture(t)
	f.endFirstWeek()
	f.worker.RecordShift("2027-02-02 06:00", "2027-02-02 20:00")

	sheets := f.listApprovals()

	assert.Equal(t, []int{2, 2}, []int{sheets[0].ManualCount, sheets[0].LateCount})
	assert.Equal(t, 1, f.approveAll(sheets))
}

func TestApproveAllSkipsASheetThatChangedSinceItWasListed(t *testing.T) {
	f := newFixture(t)
	f.worker.RecordWeek(firstWeek, 2400)
	f.endFirstWeek()
	sheets := f.listApprovals()

	f.worker.RecordShift("2027-02-06 08:00", "2027-02-06 09:00")

	assert.Zero(t, f.approveAll(sheets))
}

func TestApproveAllBanksEachWeekOnceWhenRepeated(t *testing.T) {
	f := newFixture(t)
	f.worker.RecordWeek(firstWeek, 2520)
	f.worker.RecordWeek(secondWeek, 2490)
	f.setLocalTime("2027-02-15 09:00")
	sheets := f.listApprovals()

	assert.Equal(t, 2, f.approveAll(append(sheets, sheets...)))
	assert.Zero(t, f.approveAll(sheets))

	assert.Equal(t, 210, f.getToilMin())
}

func TestApproveAllThatApprovesNothingLeavesTheWeekStartUnlocked(t *testing.T) {
	f := newFixture(t)
	f.worker.ReportTime(firstWeek)

	require.Zero(t, f.approveAll(f.listApprovals()))

	f.UpdateSettings(apitest.Body{"weekStartsOn": 0})
}
