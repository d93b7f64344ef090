package timeclock_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"growbench/server/internal/apitest"
	"growbench/server/internal/calendar"
	"growbench/server/internal/timeclock"
)

func TestNightShiftBelongsToDateOfItsIn(t *testing.T) {
	worker := createWorker(t)

	worker.RecordShift("2027-02-07 22:00", "2027-02-08 02:30")

	assert.Equal(t, 270, timeclock.SumMinutes(loadShifts(t, worker, "2027-02-01", "2027-02-07")))
	assert.Empty(t, loadShifts(t, worker, "2027-02-08", "2027-02-14"))
}

func TestShiftAcrossDaylightSavingChangeCountsElapsedTime(t *testing.T) {
	for date, expectedMin := range map[calendar.Date]int{"2027-03-27": 420, "2027-10-30": 540} {
		t.Run(string(date), func(t *testing.T) {
			t.Parallel()
			server := apitest.NewServer(t)
			server.SetNow(apitest.ParseLocalTime(string(date) + " 12:00"))
			member := server.CreateOrganization().Admin

			member.RecordShift(string(date)+" 22:00", string(date.AddDays(1))+" 06:00")

			assert.Equal(t, expectedMin, sumMinutesOn(t, member, date))
		})
	}
}

func TestWorkDateFollowsOrganizationTimeZone(t *testing.T) {
	worker := createWorker(t)
	worker.Organization.UpdateSettings(apitest.Body{"timeZone": "Pacific/Auckland"})

	sendEvent(worker, kindIn, apitest.Body{"at": "2027-01-10T18:00:00Z"})
	sendEvent(worker, kindOut, apitest.Body{"at": "2027-01-11T02:30:00Z"})

	shifts := loadShiftsInZone(t, worker, "Pacific/Auckland", "2027-01-10", "2027-01-11").Shifts
	require.Len(t, shifts, 1)
	assert.Equal(t, calendar.Date("2027-01-11"), shifts[0].WorkDate)
	assert.Equal(t, 510, shifts[0].Minutes)
}

func TestSecondsAreDroppedFromBothTimes(t *testing.T) {
	start := apitest.ParseLocalTime("2027-02-01 07:00")
	events := []timeclock.ClockEvent{{Kind: kindIn, At: start.Add(59 * time.Second)}, {Kind: kindOut, At: start.Add(time.Hour + time.Second)}}

	assert.Equal(t, 60, timeclock.SumMinutes(timeclock.PairShifts(events, time.UTC)))
}

func TestEventsAtSameInstantKeepArrivalOrder(t *testing.T) {
	worker := createWorker(t)

	worker.RecordShift("2027-02-01 07:00", "2027-02-01 12:00")
	worker.RecordShift("2027-02-01 12:00", "2027-02-01 13:00")

	assert.Equal(t, 360, sumMinutesOn(t, worker, "2027-02-01"))
}
