package timeclock_test

import (
	"context"
	"math/rand/v2"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"growbench/server/internal/access"
	"growbench/server/internal/apitest"
	"growbench/server/internal/calendar"
	"growbench/server/internal/timeclock"
)

func TestQueuedShiftIsKeptBeforeAnotherPhonesIn(t *testing.T) {
	worker := createWorker(t)
	worker.RecordClockEvent(kindIn, "2027-02-01 12:30")

	worker.RecordShift("2027-02-01 07:00", "2027-02-01 12:00")
	worker.RecordClockEvent(kindOut, "2027-02-01 16:00")

	assert.Equal(t, 510, sumMinutesOn(t, worker, "2027-02-01"))
	assert.Empty(t, listUnpairedIDs(worker))
}

func TestPhoneShiftAroundSupervisorsEntryIsNotCountedTwice(t *testing.T) {
	worker := createWorker(t)
	setLocalTime(worker, "2027-02-01 18:00")
	worker.Organization.Admin.CorrectClockEvents(worker.ID, nil, buildAddedEvent(kindIn, "2027-02-01 07:00"), buildAddedEvent(kindOut, "2027-02-01 15:30")).RequireOK()

	earlyIn := worker.RecordClockEvent(kindIn, "2027-02-01 06:58")
	lateOut := worker.SendClockEvent(kindOut, apitest.Body{"at": apitest.ParseLocalTime("2027-02-01 15:32")})

	assert.True(t, earlyIn.HasFlag(timeclock.FlagUnpaired))
	assert.Equal(t, "clock.not_clocked_in", lateOut.ProblemCode())
	assert.Equal(t, 510, sumMinutesOn(t, worker, "2027-02-01"))
}

func TestLateOutInsideShiftFlagsTheOldOut(t *testing.T) {
	worker := createWorker(t)
	_, oldOut := worker.RecordShift("2027-02-01 07:00", "2027-02-01 15:30")

	worker.RecordClockEvent(kindOut, "2027-02-01 12:00")

	assert.Equal(t, []uuid.UUID{oldOut.ID}, listUnpairedIDs(worker))
}

func TestListenerReceivesEveryChangedWorkDate(t *testing.T) {
	worker := createWorker(t)
	calls := make(chan []calendar.Date, 3)
	worker.Server.Timeclock.SetChangeListener(func(_ context.Context, _ *access.Principal, _ uuid.UUID, workDates []calendar.Date) error {
		calls <- workDates
		return nil
	})

	worker.RecordShift("2027-02-07 22:00", "2027-02-08 02:30")
	worker.RecordClockEvent(kindIn, "2027-02-08 01:00")

	assert.Equal(t, [][]calendar.Date{{"2027-02-07"}, {"2027-02-07"}, {"2027-02-07", "2027-02-08"}}, [][]calendar.Date{<-calls, <-calls, <-calls})
}

func TestCompleteShiftsGiveSameMinutesInAnySyncOrder(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	nursery := server.CreateOrganization()
	server.SetNow(apitest.ParseLocalTime("2027-04-04 23:00"))
	zone, _ := calendar.LoadZone("Europe/Amsterdam")

	for seed := range uint64(25) {
		random := rand.New(rand.NewPCG(seed, seed))
		worker := nursery.CreateMember(access.Worker)
		// The shifts span midnights, a week boundary and the daylight saving change of 2027-03-28.
		shifts := generateShifts(random, apitest.ParseLocalTime("2027-03-26 05:00"))
		expected, actual := map[calendar.Date]int{}, map[calendar.Date]int{}

		for _, index := range random.Perm(len(shifts)) {
			start, end := shifts[index][0], shifts[index][1]
			sendEvent(worker, kindIn, apitest.Body{"at": start})
			sendEvent(worker, kindOut, apitest.Body{"at": end})
			expected[calendar.DateOf(start, zone)] += int(end.Unix()/60 - start.Unix()/60)
		}

		for _, shift := range loadShifts(t, worker, "2027-03-26", "2027-04-04") {
			actual[shift.WorkDate] += shift.Minutes
			for _, event := range shift.ListEvents() {
				assert.False(t, event.HasFlag(timeclock.FlagUnpaired), "seed %d", seed)
			}
		}
		assert.Equal(t, expected, actual, "seed %d", seed)
	}
}

// generateShifts returns 2 to 8 pairs of start and end, with lengths and gaps of 1 second to 13 hours.
func generateShifts(random *rand.Rand, earliest time.Time) (shifts [][2]time.Time) {
	drawDuration := func() time.Duration { return time.Duration(1+random.IntN(13*3600)) * time.Second }
	for range 2 + random.IntN(7) {
		start := earliest.Add(drawDuration())
		earliest = start.Add(drawDuration())
		shifts = append(shifts, [2]time.Time{start, earliest})
	}
	return shifts
}
