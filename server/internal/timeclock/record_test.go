package timeclock_test

import (
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"growbench/server/internal/access"
	"growbench/server/internal/apitest"
	"growbench/server/internal/timeclock"
)

func TestEventWithoutCodeIsManual(t *testing.T) {
	event := sendEvent(createWorker(t), kindIn)

	assert.True(t, event.Manual)
	assert.Empty(t, event.Flags)
	assert.Nil(t, event.EnteredBy)
}

func TestSecondInIsRejected(t *testing.T) {
	worker := createWorker(t)
	sendEvent(worker, kindIn)

	problem := worker.SendClockEvent(kindIn).Problem()

	assert.Equal(t, "Already clocked in", problem.Title)
	assert.Len(t, listOwnEvents(worker), 1)
}

func TestOutWithoutInIsRejected(t *testing.T) {
	assert.Equal(t, "clock.not_clocked_in", createWorker(t).SendClockEvent(kindOut).ProblemCode())
}

func TestConcurrentInsStoreOneEvent(t *testing.T) {
	worker := createWorker(t)
	statuses := make([]int, 4)
	var group sync.WaitGroup
	for index := range statuses {
		group.Go(func() { statuses[index] = worker.SendClockEvent(kindIn).Status })
	}
	group.Wait()

	assert.ElementsMatch(t, []int{http.StatusOK, http.StatusConflict, http.StatusConflict, http.StatusConflict}, statuses)
	assert.Len(t, listOwnEvents(worker), 1)
}

func TestRepeatedClientIDReturnsTheOriginalEvent(t *testing.T) {
	worker := createWorker(t)
	original, _ := worker.RecordShift("2027-02-01 08:00", "2027-02-01 12:00")

	repeated := sendEvent(worker, kindIn, apitest.Body{"clientId": original.ID, "code": "no longer valid"})

	assert.True(t, original.At.Equal(repeated.At))
	assert.Len(t, listOwnEvents(worker), 2)
}

func TestAnotherMembersClientIDIsRefused(t *testing.T) {
	worker := createWorker(t)
	event := sendEvent(worker, kindIn)

	response := worker.Organization.CreateMember(access.Worker).SendClockEvent(kindIn, apitest.Body{"clientId": event.ID})

	assert.Equal(t, "common.duplicate", response.ProblemCode())
}

func TestClockThatIs90SecondsFastIsAccepted(t *testing.T) {
	worker := createWorker(t)
	deviceTime := worker.Server.Now().Add(90 * time.Second)

	event := sendEvent(worker, kindIn, apitest.Body{"at": deviceTime, "sentAt": deviceTime})

	assert.True(t, deviceTime.Equal(event.At))
	assert.Empty(t, event.Flags)
}

func TestLargerSkewIsCorrectedAndRawTimeKept(t *testing.T) {
	for _, skew := range []time.Duration{3 * time.Hour, -26 * time.Hour} {
		t.Run(skew.String(), func(t *testing.T) {
			worker := createWorker(t)
			deviceTime := worker.Server.Now().Add(skew)

			event := sendEvent(worker, kindIn, apitest.Body{"at": deviceTime.Add(-5 * time.Minute), "sentAt": deviceTime})

			assert.True(t, worker.Server.Now().Add(-5*time.Minute).Equal(event.At))
			assert.True(t, deviceTime.Add(-5*time.Minute).Equal(*event.RawAt))
			assert.ElementsMatch(t, []timeclock.Flag{timeclock.FlagSkew}, event.Flags)
		})
	}
}

func TestEventOverTwoMinutesAheadIsRejected(t *testing.T) {
	worker := createWorker(t)

	response := worker.SendClockEvent(kindIn, apitest.Body{"at": worker.Server.Now().Add(121 * time.Second)})

	assert.Equal(t, "clock.future_time", response.ProblemCode())
}

func TestOnlyEventsOverTenMinutesOldAreLate(t *testing.T) {
	worker := createWorker(t)

	assert.True(t, worker.RecordClockEvent(kindIn, "2027-02-01 07:49").HasFlag(timeclock.FlagLate))
	assert.False(t, worker.RecordClockEvent(kindOut, "2027-02-01 07:50").HasFlag(timeclock.FlagLate))
}

func TestLiveOutPairsWithInFromFastClock(t *testing.T) {
	worker := createWorker(t)
	deviceTime := worker.Server.Now().Add(90 * time.Second)
	sendEvent(worker, kindIn, apitest.Body{"at": deviceTime, "sentAt": deviceTime})

	sendEvent(worker, kindOut)

	shifts := loadShifts(t, worker, "2027-02-01", "2027-02-01")
	require.Len(t, shifts, 1)
	assert.True(t, shifts[0].IsComplete())
}

func TestTypedFinishIsFlaggedAndNotCorrectedForSkew(t *testing.T) {
	worker := createWorker(t)
	worker.RecordClockEvent(kindIn, "2027-02-01 07:00")
	setLocalTime(worker, "2027-02-02 07:05")

	event := worker.RecordClockEvent(kindOut, "2027-02-01 15:30", apitest.Body{"isTyped": true, "sentAt": worker.Server.Now().Add(time.Hour)})

	assert.True(t, event.HasFlag(timeclock.FlagTypedTime))
	assert.Equal(t, 510, sumMinutesOn(t, worker, "2027-02-01"))
}

func TestStateIncludesShiftLeftOpenInEarlierWeek(t *testing.T) {
	worker := createWorker(t)
	event := worker.RecordClockEvent(kindIn, "2027-01-20 07:00")

	events := listOwnEvents(worker)

	require.Len(t, events, 1)
	assert.Equal(t, event.ID, events[0].ID)
}

func TestInvalidEventIsRefusedWithItsField(t *testing.T) {
	worker := createWorker(t)

	assert.Equal(t, "clientId", worker.SendClockEvent(kindIn, apitest.Body{"clientId": uuid.Nil}).Problem().Field)
	assert.Equal(t, "at", worker.SendClockEvent(kindIn, apitest.Body{"at": time.Time{}}).Problem().Field)
}
