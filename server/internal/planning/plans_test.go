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

func TestDraftIsHiddenFromItsMembers(t *testing.T) {
	f := createFixture(t)
	f.CreateAssignment(today, listIDs(f.marta))

	assert.Empty(t, f.marta.GetSchedule().Assignments)
	assert.Empty(t, f.marta.ListNotifications())
}

func TestPublishingShowsWorkAndNotifiesEachAssignedMemberOnce(t *testing.T) {
	f := createFixture(t)
	f.CreateAssignment(today, listIDs(f.marta), apitest.Body{"start": "13:00"})
	f.CreateAssignment(today, listIDs(f.marta))

	f.PublishPlan(today)
	plan := f.PublishPlan(today)

	assert.Equal(t, 1, plan.Version)
	assignments := f.marta.GetSchedule().Assignments
	require.Len(t, assignments, 2)
	assert.Equal(t, planning.TimeOfDay("07:00"), assignments[0].Start)
	assert.Equal(t, []string{"planner.published"}, listNotificationKinds(f.marta))
	assert.Empty(t, f.ion.ListNotifications())
}

func TestScheduleHoldsWorkPublishedWeeksAhead(t *testing.T) {
	f := createFixture(t)

	f.publishAssignment(today.AddDays(30), f.marta)

	assert.Len(t, f.marta.GetSchedule().Assignments, 1)
}

func TestEmptyPlanCannotBePublished(t *testing.T) {
	f := createFixture(t)

	assert.Equal(t, "planner.empty_plan", f.supervisor.Post(f.FormatPlanPath(today)+"/publication", apitest.Body{"baseRevision": 0}).ProblemCode())
}

func TestUnseenEditStopsPublishingAndDiscarding(t *testing.T) {
	f := createFixture(t)
	f.CreateAssignment(today, listIDs(f.marta))
	seen := apitest.Body{"baseRevision": f.GetDayPlan(today).Revision}
	f.CreateAssignment(today, listIDs(f.ion))

	for _, action := range []string{"/publication", "/discard"} {
		assert.Equal(t, "planner.stale_plan", f.supervisor.Post(f.FormatPlanPath(today)+action, seen).ProblemCode())
	}
}

func TestDiscardingEmptiesADraft(t *testing.T) {
	f := createFixture(t)
	f.CreateAssignment(today, listIDs(f.marta))

	f.supervisor.Post(f.FormatPlanPath(today)+"/discard", apitest.Body{"baseRevision": 1}).RequireOK()

	assert.Empty(t, f.GetDayPlan(today).Assignments)
	assert.Nil(t, f.GetDayPlan(tomorrow).PreviousDate)
}

func TestPublishedPlanCannotBeDiscarded(t *testing.T) {
	f := createFixture(t)
	f.publishAssignment(today, f.marta)

	assert.Equal(t, "planner.already_published", f.supervisor.Post(f.FormatPlanPath(today)+"/discard", apitest.Body{"baseRevision": 1}).ProblemCode())
}

func TestSupervisorCannotReadOrEditAnotherAreasPlan(t *testing.T) {
	f := createFixture(t)
	assignment := f.CreateAssignment(today, listIDs(f.marta))
	f.PublishPlan(today)
	f.supervisor = f.createOtherAreaMember(access.Supervisor)

	assert.Equal(t, http.StatusForbidden, f.supervisor.Get(f.FormatPlanPath(today)).Status)
	assert.Equal(t, http.StatusForbidden, f.updateAssignment(assignment, apitest.Body{"start": "09:00"}).Status)
	assert.Empty(t, apitest.Decode[[]planning.AssignmentDetail](f.supervisor.Get("/assignments")))
}

func buildCopyBody() apitest.Body {
	return apitest.Body{"clientId": uuid.New(), "fromDate": yesterday, "baseRevision": 0}
}

func TestPreviousDateIsTheLastWithAPlan(t *testing.T) {
	f := createFixture(t)
	f.publishAssignment(yesterday.AddDays(-5), f.marta)
	f.publishAssignment(yesterday, f.marta)

	assert.Equal(t, new(yesterday), f.GetDayPlan(tomorrow).PreviousDate)
}

func TestRepeatedCopyAddsTheAssignmentsOnce(t *testing.T) {
	f := createFixture(t)
	f.CreateAssignment(yesterday, listIDs(f.marta), apitest.Body{"targetQty": 2000})
	body := buildCopyBody()

	f.supervisor.Post(f.FormatPlanPath(today)+"/copy", body).RequireOK()
	f.supervisor.Post(f.FormatPlanPath(today)+"/copy", body).RequireOK()

	plan := f.GetDayPlan(today)
	require.Len(t, plan.Assignments, 1)
	assert.Equal(t, new(2000.0), plan.Assignments[0].TargetQty)
	assert.Equal(t, planning.StatusDraft, plan.Status)
}

func TestTwoSupervisorsCopyingDoNotDoubleThePlan(t *testing.T) {
	f := createFixture(t)
	f.publishAssignment(yesterday, f.marta)
	f.Admin.Post(f.FormatPlanPath(today)+"/copy", buildCopyBody()).RequireOK()

	assert.Equal(t, "planner.stale_plan", f.supervisor.Post(f.FormatPlanPath(today)+"/copy", buildCopyBody()).ProblemCode())
	assert.Len(t, f.GetDayPlan(today).Assignments, 1)
}

func TestCopyLeavesOutDeactivatedMembers(t *testing.T) {
	f := createFixture(t)
	f.CreateAssignment(yesterday, listIDs(f.marta, f.ion))
	f.CreateAssignment(yesterday, listIDs(f.ion))
	f.deactivateMember(f.ion)

	f.supervisor.Post(f.FormatPlanPath(today)+"/copy", buildCopyBody()).RequireOK()

	assignments := f.GetDayPlan(today).Assignments
	require.Len(t, assignments, 1)
	assert.ElementsMatch(t, listIDs(f.marta), assignments[0].MemberIDs)
}

func TestCopyLeavesOutArchivedActivityTypes(t *testing.T) {
	f := createFixture(t)
	source := f.publishAssignment(yesterday, f.marta)
	f.Admin.Put("/activity-types/"+source.ActivityTypeID.String(), apitest.BuildActivityTypeBody(apitest.Body{"isArchived": true})).RequireOK()

	assert.Equal(t, "planner.nothing_to_copy", f.supervisor.Post(f.FormatPlanPath(today)+"/copy", buildCopyBody()).ProblemCode())
}
