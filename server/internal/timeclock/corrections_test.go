package timeclock_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"growbench/server/internal/access"
	"growbench/server/internal/apitest"
	"growbench/server/internal/timeclock"
)

func resolveFlags(supervisor *apitest.Member, eventID uuid.UUID) apitest.Response {
	return supervisor.Post("/clock-events/"+eventID.String()+"/resolution", nil)
}

func TestCorrectionKeepsVoidedAndAddedEventsVisible(t *testing.T) {
	worker := createWorker(t)
	supervisor := worker.Organization.CreateMember(access.Supervisor)
	_, out := worker.RecordShift("2027-02-01 07:00", "2027-02-01 16:00")

	supervisor.CorrectClockEvents(worker.ID, []uuid.UUID{out.ID}, buildAddedEvent(kindOut, "2027-02-01 15:30")).RequireOK()

	records := loadShiftsInZone(t, worker, "Europe/Amsterdam", "2027-02-01", "2027-02-01")
	require.Len(t, records.Shifts, 1)
	require.Len(t, records.VoidedEvents, 1)
	assert.Equal(t, 510, records.Shifts[0].Minutes)
	assert.Equal(t, []any{&supervisor.ID, "Forgot to scan"}, []any{records.Shifts[0].Out.EnteredBy, records.Shifts[0].Out.Reason})
	assert.Equal(t, []any{&supervisor.ID, "Forgot to scan"}, []any{records.VoidedEvents[0].VoidedBy, records.VoidedEvents[0].VoidReason})
}

func TestRepeatedCorrectionAppliesAndNotifiesOnce(t *testing.T) {
	worker := createWorker(t)
	_, out := worker.RecordShift("2027-02-01 07:00", "2027-02-01 16:00")
	addedEvent := buildAddedEvent(kindOut, "2027-02-01 15:30")

	for range 2 {
		worker.Organization.Admin.CorrectClockEvents(worker.ID, []uuid.UUID{out.ID}, addedEvent).RequireOK()
	}

	assert.Len(t, listOwnEvents(worker), 2)
	assert.Len(t, worker.ListNotifications(), 1)
}

func TestVoidingOutBetweenShiftsFlagsItsInUntilReplaced(t *testing.T) {
	worker := createWorker(t)
	in, out := worker.RecordShift("2027-02-01 07:00", "2027-02-01 16:00")
	worker.RecordShift("2027-02-02 07:00", "2027-02-02 16:00")

	worker.Organization.Admin.CorrectClockEvents(worker.ID, []uuid.UUID{out.ID}).RequireOK()
	assert.Equal(t, []uuid.UUID{in.ID}, listUnpairedIDs(worker))

	worker.Organization.Admin.CorrectClockEvents(worker.ID, nil, buildAddedEvent(kindOut, "2027-02-01 15:00")).RequireOK()
	assert.Empty(t, listUnpairedIDs(worker))
}

func TestNobodyCorrectsOrResolvesOwnTime(t *testing.T) {
	admin := createWorker(t).Organization.Admin
	event := admin.RecordClockEvent(kindIn, "2027-02-01 07:00", apitest.Body{"isTyped": true})

	assert.Equal(t, "clock.own_time", admin.CorrectClockEvents(admin.ID, []uuid.UUID{event.ID}).ProblemCode())
	assert.Equal(t, "clock.own_time", resolveFlags(admin, event.ID).ProblemCode())
}

func TestSupervisorOfAnotherAreaIsRefused(t *testing.T) {
	worker := createWorker(t)
	nursery := worker.Organization
	supervisor := nursery.CreateMember(access.Supervisor, apitest.Body{"areaIds": []uuid.UUID{nursery.CreateArea()}})
	event := sendEvent(worker, kindIn)

	for name, response := range map[string]apitest.Response{
		"correct":      supervisor.CorrectClockEvents(worker.ID, []uuid.UUID{event.ID}),
		"resolve":      resolveFlags(supervisor, event.ID),
		"clock":        sendCrewEvent(supervisor, worker, kindOut),
		"issue badge":  supervisor.Post("/badges", apitest.Body{"memberIds": []uuid.UUID{worker.ID}}),
		"revoke badge": revokeBadge(supervisor, nursery.IssueBadge(worker.ID).ID),
	} {
		assert.Equal(t, http.StatusForbidden, response.Status, name)
	}
}

func TestCorrectionCannotVoidAnotherMembersEvent(t *testing.T) {
	worker := createWorker(t)
	admin := worker.Organization.Admin
	ownEvent := sendEvent(admin, kindIn)

	assert.Equal(t, http.StatusNotFound, admin.CorrectClockEvents(worker.ID, []uuid.UUID{ownEvent.ID}).Status)
}

func TestInvalidCorrectionIsRefused(t *testing.T) {
	worker := createWorker(t)
	admin := worker.Organization.Admin
	withoutReason := apitest.Merge(apitest.BuildCorrectionBody(nil, buildAddedEvent(kindIn, "2027-02-01 07:00")), apitest.Body{"reason": " "})

	assert.Equal(t, "reason", admin.Post("/members/"+worker.ID.String()+"/clock-corrections", withoutReason).Problem().Field)
	assert.Equal(t, "clock.empty_correction", admin.CorrectClockEvents(worker.ID, nil).ProblemCode())
	assert.Equal(t, "clock.future_time", admin.CorrectClockEvents(worker.ID, nil, buildAddedEvent(kindIn, "2027-02-01 09:00")).ProblemCode())
}

func TestResolvingRecordsTheSupervisorAndKeepsTheFlag(t *testing.T) {
	worker := createWorker(t)
	admin := worker.Organization.Admin
	event := sendEvent(worker, kindIn, apitest.Body{"isTyped": true})

	resolved := apitest.Decode[timeclock.ClockEvent](resolveFlags(admin, event.ID))

	assert.Equal(t, &admin.ID, resolved.ResolvedBy)
	assert.True(t, resolved.HasFlag(timeclock.FlagTypedTime))
}

func TestUnpairedEventCannotBeResolved(t *testing.T) {
	worker := createWorker(t)
	sendEvent(worker, kindIn)
	unpaired := worker.RecordClockEvent(kindIn, "2027-02-01 07:00")

	assert.Equal(t, "clock.unpaired_event", resolveFlags(worker.Organization.Admin, unpaired.ID).ProblemCode())
}
