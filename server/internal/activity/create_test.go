package activity_test

import (
	"net/http"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"growbench/server/internal/access"
	"growbench/server/internal/activity"
	"growbench/server/internal/apitest"
	"growbench/server/internal/apperror"
)

func TestRepeatedRequestReturnsTheFirstEntry(t *testing.T) {
	f := createFixture(t)
	body := f.BuildActivityEntryBody(apitest.Body{"qty": 2.5})

	first, second := f.marta.LogActivity(body), f.marta.LogActivity(body)

	assert.Equal(t, first, second)
	assert.Equal(t, new(2.5), second.Qty)
	assert.Len(t, listRecentEntries(f.marta), 1)
}

func TestInvalidPeriodsAreRefused(t *testing.T) {
	f := createFixture(t)

	assert.Equal(t, "activity.end_before_start", f.postEntry(f.marta, buildPeriod("10:00", "09:00")).ProblemCode())
	assert.Equal(t, "activity.end_before_start", f.postEntry(f.marta, buildPeriod("10:00", "10:00")).ProblemCode())
	assert.Equal(t, "activity.future_end", f.postEntry(f.marta, buildPeriod("15:00", "17:00")).ProblemCode())
	assert.Equal(t, "activity.too_long", f.postEntry(f.marta, apitest.Body{"start": f.Server.Now().AddDate(0, 0, -2)}).ProblemCode())
}

func TestOverlapNamesTheConflictingEntry(t *testing.T) {
	f := createFixture(t)
	f.marta.LogActivity(buildPeriod("07:00", "10:00"))

	problem := f.postEntry(f.marta, buildPeriod("09:30", "11:00")).Problem()

	assert.EqualValues(t, "activity.overlap", problem.Code)
	assert.Equal(t, apperror.Parameters{"name": "Marta", "activity": "Potting", "from": "07:00", "to": "10:00"}, problem.Parameters)
}

func TestEntryMayStartWhenAnotherEnds(t *testing.T) {
	f := createFixture(t)
	f.marta.LogActivity(buildPeriod("07:00", "10:00"))

	assert.Equal(t, http.StatusOK, f.postEntry(f.marta, buildPeriod("10:00", "11:00")).Status)
}

func TestConcurrentOverlappingEntriesStoreOne(t *testing.T) {
	f := createFixture(t)
	var requests sync.WaitGroup
	for range 5 {
		body := f.BuildActivityEntryBody()
		requests.Go(func() { f.marta.Post("/activity-entries", body) })
	}
	requests.Wait()

	assert.Len(t, listRecentEntries(f.marta), 1)
}

func TestNoteWithANulCharacterIsRefusedAndNotRetried(t *testing.T) {
	f := createFixture(t)

	assert.Equal(t, http.StatusUnprocessableEntity, f.postEntry(f.marta, apitest.Body{"note": "a\x00b"}).Status)
}

func TestProgressAddsUpEveryMembersQuantity(t *testing.T) {
	f := createFixture(t)
	assignment := f.CreateAssignment("2027-02-01", []uuid.UUID{f.marta.ID, f.ion.ID})
	f.PublishPlan("2027-02-01")
	planned := apitest.Body{"assignmentId": assignment.ID, "activityTypeId": assignment.ActivityTypeID}

	f.marta.LogActivity(planned, apitest.Body{"qty": 700})
	f.ion.LogActivity(planned, apitest.Body{"qty": 540})

	assert.Equal(t, 1240.0, f.marta.GetSchedule().Assignments[0].DoneQty)
}

func TestWorkOnAnAssignmentCancelledMeanwhileIsStored(t *testing.T) {
	f := createFixture(t)
	assignment := f.CreateAssignment("2027-02-01", []uuid.UUID{f.marta.ID})
	f.PublishPlan("2027-02-01")
	f.supervisor.Post("/assignments/"+assignment.ID.String()+"/cancellation", apitest.Body{"baseRevision": 1, "reason": "Rain"}).RequireOK()

	assert.Equal(t, &assignment.ID, f.marta.LogActivity(apitest.Body{"assignmentId": assignment.ID}).AssignmentID)
}

func TestCrewQuantityIsSharedNotMultiplied(t *testing.T) {
	for qty, expectedShares := range map[float64][]float64{101: {51, 50}, 2.5: {1.25, 1.25}, 1: {0.5, 0.5}} {
		t.Run("", func(t *testing.T) {
			f := createFixture(t)

			entries := apitest.Decode[[]activity.ActivityEntryDetail](f.postEntry(f.supervisor, f.buildCrewBody(), apitest.Body{"qty": qty}))

			require.Len(t, entries, 2)
			assert.ElementsMatch(t, expectedShares, []float64{*entries[0].Qty, *entries[1].Qty})
		})
	}
}

func TestCrewEntryNamesWhoEnteredIt(t *testing.T) {
	f := createFixture(t)

	f.supervisor.LogActivity(f.buildCrewBody())

	assert.Equal(t, f.supervisor.ID, listRecentEntries(f.marta)[0].EnteredBy)
}

func TestOneOverlapRefusesTheWholeCrew(t *testing.T) {
	f := createFixture(t)
	f.ion.LogActivity()

	assert.Equal(t, "Ion", f.postEntry(f.supervisor, f.buildCrewBody()).Problem().Parameters["name"])
	assert.Empty(t, listRecentEntries(f.marta))
}

func TestOnlyTheirSupervisorLogsWorkForOthers(t *testing.T) {
	f := createFixture(t)
	otherSupervisor := f.CreateMember(access.Supervisor, apitest.Body{"areaIds": []uuid.UUID{f.CreateArea()}})

	assert.Equal(t, http.StatusForbidden, f.postEntry(f.marta, f.buildCrewBody()).Status)
	assert.Equal(t, http.StatusForbidden, f.postEntry(otherSupervisor, f.buildCrewBody()).Status)
}

func TestSupervisorLogsWorkForADeactivatedMember(t *testing.T) {
	f := createFixture(t)
	f.Admin.Post("/members/"+f.ion.ID.String()+"/deactivation", apitest.Body{"reason": "Season ended"}).RequireOK()

	entry := f.supervisor.LogActivity(apitest.Body{"memberIds": []uuid.UUID{f.ion.ID}})

	assert.Equal(t, f.ion.ID, entry.MemberID)
}
