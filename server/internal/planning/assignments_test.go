package planning_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"growbench/server/internal/access"
	"growbench/server/internal/apitest"
	"growbench/server/internal/planning"
)

func TestAssigningACrewAssignsItsMembers(t *testing.T) {
	f := createFixture(t)
	crew := f.CreateCrew(f.marta.ID, f.ion.ID)

	assignment := f.CreateAssignment(today, []uuid.UUID{}, apitest.Body{"crewId": crew.ID})

	assert.ElementsMatch(t, listIDs(f.marta, f.ion), assignment.MemberIDs)
	assert.Equal(t, crew.Name, f.GetDayPlan(today).Assignments[0].CrewName)
}

func TestSupervisorCannotAssignAMemberOfAnotherArea(t *testing.T) {
	f := createFixture(t)
	assignment := f.CreateAssignment(today, listIDs(f.marta))

	response := f.updateAssignment(assignment, apitest.Body{"memberIds": listIDs(f.createOtherAreaMember(access.Worker))})

	assert.Equal(t, http.StatusForbidden, response.Status)
}

func TestEditAfterPublishingMakesAVersionAndTellsOnlyItsMembers(t *testing.T) {
	f := createFixture(t)
	f.CreateAssignment(today, listIDs(f.ion))
	assignment := f.publishAssignment(today, f.marta)

	f.updateAssignment(assignment, apitest.Body{"start": "13:00"}).RequireOK()

	assert.Equal(t, 2, f.GetDayPlan(today).Version)
	changes := f.marta.GetSchedule().Changes
	require.Len(t, changes, 1)
	assert.Equal(t, "rescheduled", changes[0].Kind)
	assert.Equal(t, planning.TimeOfDay("13:00"), changes[0].Start)
	assert.Equal(t, []string{"planner.published", "planner.changed"}, listNotificationKinds(f.marta))
	assert.Equal(t, []string{"planner.published"}, listNotificationKinds(f.ion))
}

func TestReplacingAMemberDoesNotTellThoseWhoStay(t *testing.T) {
	f := createFixture(t)
	replacement := f.CreateMember(access.Worker)
	assignment := f.publishAssignment(today, f.marta, f.ion)

	f.updateAssignment(assignment, apitest.Body{"memberIds": listIDs(f.marta, replacement)}).RequireOK()

	assert.Empty(t, f.marta.GetSchedule().Changes)
	assert.Equal(t, "removed", f.ion.GetSchedule().Changes[0].Kind)
	assert.Equal(t, "added", replacement.GetSchedule().Changes[0].Kind)
}

func TestRepeatedEditMakesOneVersion(t *testing.T) {
	f := createFixture(t)
	assignment := f.publishAssignment(today, f.marta)

	f.updateAssignment(assignment, apitest.Body{"targetQty": 2.5}).RequireOK()
	f.updateAssignment(assignment, apitest.Body{"targetQty": 2.5}).RequireOK()

	assert.Equal(t, 2, f.GetDayPlan(today).Version)
}

func TestStaleEditIsRefusedAndNamesTheColleague(t *testing.T) {
	f := createFixture(t)
	assignment := f.CreateAssignment(today, listIDs(f.marta))
	f.updateAssignment(assignment, apitest.Body{"start": "08:00"}).RequireOK()
	f.supervisor = f.CreateMember(access.Supervisor)

	problem := f.updateAssignment(assignment, apitest.Body{"start": "09:00"}).Problem()

	assert.EqualValues(t, "planner.stale_assignment", problem.Code)
	assert.Equal(t, "Sanne", problem.Parameters["name"])
	assert.Equal(t, planning.TimeOfDay("08:00"), f.GetDayPlan(today).Assignments[0].Start)
}

func TestCancellingPublishedWorkNeedsAReason(t *testing.T) {
	f := createFixture(t)

	assert.Equal(t, "reason", f.cancelAssignment(f.publishAssignment(today, f.marta), " ").Problem().Field)
}

func TestCancelledWorkLeavesTheScheduleAndIsAnnounced(t *testing.T) {
	f := createFixture(t)

	f.cancelAssignment(f.publishAssignment(today, f.marta), "Rain").RequireOK()

	schedule := f.marta.GetSchedule()
	assert.Empty(t, schedule.Assignments)
	assert.Equal(t, "removed", schedule.Changes[0].Kind)
}

func TestDismissingKeepsLaterChanges(t *testing.T) {
	f := createFixture(t)
	f.publishAssignment(today, f.ion)
	f.CreateAssignment(today, listIDs(f.marta))
	seenChange := f.marta.GetSchedule().Changes[0]
	later := f.CreateAssignment(today, listIDs(f.marta))

	f.marta.Post("/me/schedule/seen", apitest.Body{"lastChangeId": seenChange.ID}).RequireOK()

	changes := f.marta.GetSchedule().Changes
	require.Len(t, changes, 1)
	assert.Equal(t, later.ID, changes[0].AssignmentID)
}

func TestDeactivatedMemberLeavesFuturePlansOnly(t *testing.T) {
	f := createFixture(t)
	f.publishAssignment(yesterday, f.ion)
	f.CreateAssignment(tomorrow, listIDs(f.ion))
	f.publishAssignment(tomorrow, f.marta, f.ion)

	f.deactivateMember(f.ion)

	assert.ElementsMatch(t, listIDs(f.ion), f.GetDayPlan(yesterday).Assignments[0].MemberIDs)
	assignments := f.GetDayPlan(tomorrow).Assignments
	require.Len(t, assignments, 1)
	assert.ElementsMatch(t, listIDs(f.marta), assignments[0].MemberIDs)
	assert.Empty(t, f.marta.GetSchedule().Changes)
}
