package planning_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"growbench/server/internal/access"
	"growbench/server/internal/apitest"
	"growbench/server/internal/planning"
)

// listWarnings returns the warnings of tomorrow's earliest assignment.
func (f fixture) listWarnings() []planning.PlanWarning {
	return f.GetDayPlan(tomorrow).Assignments[0].Warnings
}

func buildWarning(kind string, members ...*apitest.Member) planning.PlanWarning {
	return planning.PlanWarning{Kind: kind, MemberIDs: listIDs(members...)}
}

func TestDoubleBookingIsFoundAcrossAreas(t *testing.T) {
	f := createFixture(t)
	otherArea := *f.Organization
	otherArea.AreaID = f.CreateArea()
	otherArea.CreateAssignment(tomorrow, listIDs(f.marta), apitest.Body{"start": "10:59"})
	f.CreateAssignment(tomorrow, listIDs(f.ion), apitest.Body{"start": "11:00"})

	f.CreateAssignment(tomorrow, listIDs(f.marta, f.ion))

	assert.Equal(t, []planning.PlanWarning{buildWarning("double_booking", f.marta)}, f.listWarnings())
}

func TestDoubleBookingIsFoundAcrossMidnight(t *testing.T) {
	f := createFixture(t)
	f.CreateAssignment(today, listIDs(f.marta), apitest.Body{"start": "23:30", "durationMin": 480})

	f.CreateAssignment(tomorrow, listIDs(f.marta))

	assert.Equal(t, []planning.PlanWarning{buildWarning("double_booking", f.marta)}, f.listWarnings())
}

func TestLeaveIsWarnedAboutWithoutBlocking(t *testing.T) {
	f := createFixture(t)
	partDayWorker := f.CreateMember(access.Worker)
	f.marta.RecordLeave(apitest.UnpaidLeave, "2027-02-01", "2027-02-03")
	partDayWorker.RecordLeave(apitest.UnpaidLeave, "2027-02-02", "2027-02-02", apitest.Body{"partDayMin": 120})
	f.ion.RequestLeave(apitest.UnpaidLeave, "2027-02-02", "2027-02-02")

	f.publishAssignment(tomorrow, f.marta, f.ion, partDayWorker)

	expected := []planning.PlanWarning{buildWarning("leave", f.marta), buildWarning("part_day_leave", partDayWorker), buildWarning("pending_leave", f.ion)}
	assert.Equal(t, expected, f.listWarnings())
}

func TestMemberWhoHasNotStartedIsWarnedAbout(t *testing.T) {
	f := createFixture(t)
	starter := f.CreateMember(access.Worker, apitest.Body{"startDate": "2027-03-01"})

	f.CreateAssignment(tomorrow, listIDs(f.marta, starter))

	assert.Equal(t, []planning.PlanWarning{buildWarning("inactive", starter)}, f.listWarnings())
}

func TestUnacknowledgedSafetyItemIsWarnedAbout(t *testing.T) {
	f := createFixture(t)
	item := f.CreateKnowledgeItem()
	f.marta.Acknowledge(item)

	f.CreateAssignment(tomorrow, listIDs(f.marta, f.ion), apitest.Body{"activityTypeId": f.CreateActivityType(apitest.Body{"safetyItemIds": []uuid.UUID{item.ID}}).ID})

	assert.Equal(t, []planning.PlanWarning{buildWarning("safety", f.ion)}, f.listWarnings())
}

// createRestrictedBatchID returns a batch whose location may not be entered until 09:00 tomorrow.
func (f fixture) createRestrictedBatchID() uuid.UUID {
	batch := f.CreateBatch()
	f.supervisor.Post("/locations/"+batch.LocationID.String()+"/entry-restrictions", apitest.Body{
		"clientId": uuid.New(), "restrictedEntryUntil": apitest.ParseLocalTime("2027-02-02 09:00"),
	}).RequireOK()
	return batch.ID
}

func TestRestrictedEntryAtTheBatchsLocationWarnsOnlyBeforeItEnds(t *testing.T) {
	f := createFixture(t)
	batchID := f.createRestrictedBatchID()

	f.CreateAssignment(tomorrow, listIDs(f.marta), apitest.Body{"batchId": batchID})
	f.CreateAssignment(tomorrow, listIDs(f.ion), apitest.Body{"batchId": batchID, "start": "09:00"})

	assignments := f.GetDayPlan(tomorrow).Assignments
	assert.Equal(t, "restricted_entry", assignments[0].Warnings[0].Kind)
	assert.Equal(t, "Lavender 2 L", assignments[0].ProductName)
	assert.Empty(t, assignments[1].Warnings)
}

func TestModulesThatAreOffGiveNoWarningsOrNames(t *testing.T) {
	f := createFixture(t)
	activityType := f.CreateActivityType(apitest.Body{"safetyItemIds": []uuid.UUID{f.CreateKnowledgeItem().ID}})
	f.marta.RecordLeave(apitest.UnpaidLeave, "2027-02-02", "2027-02-02")
	f.CreateAssignment(tomorrow, listIDs(f.marta), apitest.Body{"batchId": f.createRestrictedBatchID(), "activityTypeId": activityType.ID})

	f.UpdateSettings(apitest.Body{"modules": []access.Module{access.PlanningModule}})

	assignment := f.GetDayPlan(tomorrow).Assignments[0]
	assert.Empty(t, assignment.Warnings)
	assert.Zero(t, assignment.CropNames)
}

func TestPlanShowsWhoHasNoWorkYet(t *testing.T) {
	f := createFixture(t)
	absent := f.CreateMember(access.Worker)
	absent.RecordLeave(apitest.UnpaidLeave, "2027-02-02", "2027-02-02")
	partTimer := f.CreateMember(access.Worker, apitest.Body{"workingMinutes": []int{480, 0, 480, 0, 0, 0, 0}})
	f.createOtherAreaMember(access.Worker)
	f.CreateAssignment(today, listIDs(f.ion))
	f.CreateAssignment(tomorrow, listIDs(f.marta))

	assert.ElementsMatch(t, []planning.PlanMember{
		{MemberID: f.marta.ID, Availability: "assigned"}, {MemberID: f.ion.ID, Availability: "unassigned"},
		{MemberID: absent.ID, Availability: "leave"}, {MemberID: partTimer.ID, Availability: "day_off"},
	}, f.GetDayPlan(tomorrow).Members)
}
