package activity_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"growbench/server/internal/activity"
	"growbench/server/internal/apitest"
)

func voidEntry(member *apitest.Member, entry activity.ActivityEntryDetail, overrides ...apitest.Body) apitest.Response {
	return member.Post("/activity-entries/"+entry.ID.String()+"/void", apitest.Merge(apitest.Body{"reason": "Wrong batch"}, overrides...))
}

func TestVoidedEntryStaysWithActorAndFirstReason(t *testing.T) {
	f := createFixture(t)
	entry := f.marta.LogActivity()

	voidEntry(f.supervisor, entry).RequireOK()
	voidEntry(f.marta, entry, apitest.Body{"reason": "Again"}).RequireOK()

	voided := listRecentEntries(f.marta)[0]
	assert.Equal(t, "Wrong batch", voided.VoidReason)
	assert.Equal(t, &f.supervisor.ID, voided.VoidedBy)
}

func TestVoidingFreesThePeriodAndTheProgress(t *testing.T) {
	f := createFixture(t)
	assignment := f.CreateAssignment("2027-02-01", []uuid.UUID{f.marta.ID})
	f.PublishPlan("2027-02-01")
	planned := apitest.Body{"assignmentId": assignment.ID, "activityTypeId": assignment.ActivityTypeID}

	voidEntry(f.marta, f.marta.LogActivity(planned, apitest.Body{"qty": 900})).RequireOK()
	f.marta.LogActivity(planned, apitest.Body{"qty": 90})

	assert.Equal(t, 90.0, f.marta.GetSchedule().Assignments[0].DoneQty)
}

func TestVoidingNeedsAReason(t *testing.T) {
	f := createFixture(t)

	assert.Equal(t, "reason", voidEntry(f.marta, f.marta.LogActivity(), apitest.Body{"reason": " "}).Problem().Field)
}

func TestWorkerCannotVoidAColleaguesEntry(t *testing.T) {
	f := createFixture(t)
	f.supervisor.LogActivity(f.buildCrewBody())
	entry := listRecentEntries(f.marta)[0]

	assert.Equal(t, http.StatusForbidden, voidEntry(f.ion, entry).Status)
	assert.Equal(t, http.StatusForbidden, voidEntry(f.marta, entry, apitest.Body{"includesCrew": true}).Status)
}

func TestSupervisorVoidsAWholeCrewAtOnce(t *testing.T) {
	f := createFixture(t)

	voidEntry(f.supervisor, f.supervisor.LogActivity(f.buildCrewBody()), apitest.Body{"includesCrew": true}).RequireOK()

	assert.NotNil(t, listRecentEntries(f.marta)[0].VoidedAt)
	assert.NotNil(t, listRecentEntries(f.ion)[0].VoidedAt)
}
