package attendance_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"growbench/server/internal/access"
	"growbench/server/internal/activity"
	"growbench/server/internal/apitest"
	"growbench/server/internal/attendance"
	"growbench/server/internal/realtime"
	"growbench/server/internal/timeclock"
)

const today = "2027-02-01"

// createTeam marks the test as parallel and returns two members of one area, on a server of their own.
func createTeam(t *testing.T) (supervisor, worker *apitest.Member) {
	t.Parallel()
	nursery := apitest.NewServer(t).CreateOrganization()
	return nursery.CreateMember(access.Supervisor), nursery.CreateMember(access.Worker)
}

func getBoard(supervisor *apitest.Member) attendance.OnSiteBoard {
	return apitest.Decode[attendance.OnSiteBoard](supervisor.Get("/board"))
}

func listMemberIDs(members []attendance.BoardMember) (ids []uuid.UUID) {
	for _, member := range members {
		ids = append(ids, member.MemberID)
	}
	return ids
}

func planWork(worker *apitest.Member, starts ...string) {
	for _, start := range starts {
		activityType := worker.Organization.CreateActivityType(apitest.Body{"name": apitest.Body{"en": "Work from " + start}})
		worker.Organization.CreateAssignment(today, []uuid.UUID{worker.ID}, apitest.Body{"start": start, "durationMin": 30, "activityTypeId": activityType.ID})
	}
	worker.Organization.PublishPlan(today)
}

func TestBoardListsOnlyClockedInMembersOfSharedAreas(t *testing.T) {
	supervisor, worker := createTeam(t)
	nursery := worker.Organization
	worker.SendClockEvent(timeclock.KindIn).RequireOK()
	nursery.CreateMember(access.Worker).RecordShift(today+" 06:00", today+" 07:00")
	nursery.CreateMember(access.Worker, apitest.Body{"areaIds": []uuid.UUID{nursery.CreateArea()}}).SendClockEvent(timeclock.KindIn).RequireOK()

	onSite := getBoard(supervisor).OnSite

	require.Equal(t, []uuid.UUID{worker.ID}, listMemberIDs(onSite))
	assert.Equal(t, &nursery.AreaID, onSite[0].AreaID)
}

func TestOpenShiftIsFlaggedOnlyAfter14Hours(t *testing.T) {
	supervisor, worker := createTeam(t)
	in := worker.RecordClockEvent(timeclock.KindIn, today+" 07:00")

	worker.Server.SetNow(apitest.ParseLocalTime(today + " 20:59"))
	assert.Empty(t, getBoard(supervisor).OverdueShifts)

	worker.Server.SetNow(apitest.ParseLocalTime(today + " 21:01"))
	board := getBoard(supervisor)
	require.Len(t, board.OverdueShifts, 1)
	assert.Equal(t, &in.ID, board.OverdueShifts[0].ClockInID)
	assert.Empty(t, board.OnSite)
}

func TestPlannedMemberIsNotInUntilTheyClock(t *testing.T) {
	supervisor, worker := createTeam(t)
	planWork(worker, "09:00")
	assert.Equal(t, []uuid.UUID{worker.ID}, listMemberIDs(getBoard(supervisor).NotIn))

	worker.RecordShift(today+" 09:00", today+" 10:00")

	assert.Empty(t, getBoard(supervisor).NotIn)
}

func TestMissingMemberIsDueAtTheirFirstAssignment(t *testing.T) {
	supervisor, worker := createTeam(t)
	planWork(worker, "06:00", "07:45")

	assert.WithinDuration(t, apitest.ParseLocalTime(today+" 06:00"), getBoard(supervisor).NotIn[0].Work.StartAt, 0)
}

func TestBoardShowsTheCurrentThenTheNextThenTheLastAssignment(t *testing.T) {
	supervisor, worker := createTeam(t)
	planWork(worker, "06:00", "07:30", "13:00")
	worker.RecordClockEvent(timeclock.KindIn, today+" 06:00")

	for localTime, expectedStart := range map[string]string{"07:59": "07:30", "08:00": "13:00", "15:00": "13:00"} {
		worker.Server.SetNow(apitest.ParseLocalTime(today + " " + localTime))
		assert.Equal(t, "Work from "+expectedStart, getBoard(supervisor).OnSite[0].Work.ActivityName["en"], localTime)
	}
}

func TestLoggedWorkReplacesThePlanFor30Minutes(t *testing.T) {
	supervisor, worker := createTeam(t)
	worker.Organization.CreateAssignment(today, []uuid.UUID{worker.ID}, apitest.Body{"start": "06:00", "durationMin": 480})
	worker.Organization.PublishPlan(today)
	worker.RecordClockEvent(timeclock.KindIn, today+" 06:00")
	period := apitest.Body{"start": apitest.ParseLocalTime(today + " 07:00"), "end": apitest.ParseLocalTime(today + " 08:00")}
	worker.Server.SetNow(apitest.ParseLocalTime(today + " 08:29"))
	worker.Post("/activity-entries", worker.Organization.BuildActivityEntryBody(period)).RequireOK()
	assert.True(t, getBoard(supervisor).OnSite[0].Work.IsLogged)

	worker.Server.SetNow(apitest.ParseLocalTime(today + " 08:30"))

	assert.False(t, getBoard(supervisor).OnSite[0].Work.IsLogged)
}

func TestPartDaysOfLeaveAreSummed(t *testing.T) {
	supervisor, worker := createTeam(t)
	for range 2 {
		worker.RecordLeave("Unpaid leave", today, today, apitest.Body{"partDayMin": 60})
	}

	assert.Equal(t, new(120), getBoard(supervisor).OnLeave[0].Leave.PartDayMin)
}

func TestNightAssignmentStaysOnTheBoardUntilItEnds(t *testing.T) {
	supervisor, worker := createTeam(t)
	worker.Organization.CreateAssignment(today, []uuid.UUID{worker.ID}, apitest.Body{"start": "22:00", "durationMin": 480})
	worker.Organization.PublishPlan(today)
	worker.RecordClockEvent(timeclock.KindIn, today+" 22:00")

	worker.Server.SetNow(apitest.ParseLocalTime("2027-02-02 05:59"))
	assert.NotNil(t, getBoard(supervisor).OnSite[0].Work)

	worker.Server.SetNow(apitest.ParseLocalTime("2027-02-02 06:00"))
	assert.Nil(t, getBoard(supervisor).OnSite[0].Work)
}

func TestMemberOnLeaveIsNotMissing(t *testing.T) {
	supervisor, worker := createTeam(t)
	planWork(worker, "07:00")
	worker.RecordLeave("Unpaid leave", today, "2027-02-03")

	board := getBoard(supervisor)

	require.Len(t, board.OnLeave, 1)
	assert.EqualValues(t, "2027-02-03", board.OnLeave[0].Leave.LastDate)
	assert.Empty(t, board.NotIn)
}

func TestBoardCountsPendingApprovals(t *testing.T) {
	supervisor, worker := createTeam(t)
	worker.RecordShift("2027-01-25 07:00", "2027-01-25 15:00")
	worker.RequestLeave("Unpaid leave", "2027-02-15", "2027-02-15")

	attention := getBoard(supervisor).Attention

	assert.Equal(t, []int{1, 1}, []int{attention.PendingTimesheetCount, attention.PendingLeaveCount})
}

func TestReviewListIsOverdueFromDayAfterItsDueDate(t *testing.T) {
	supervisor, _ := createTeam(t)
	list := supervisor.Organization.CreateReviewList([]uuid.UUID{supervisor.Organization.CreateBatch().ID}, apitest.Body{"dueOn": today})
	assert.Empty(t, getBoard(supervisor).Attention.OverdueReviewLists)

	supervisor.Server.SetNow(apitest.ParseLocalTime("2027-02-02 00:00"))

	assert.Equal(t, []attendance.OverdueReviewList{{ID: list.ID, Name: list.Name, ItemCount: 1}}, getBoard(supervisor).Attention.OverdueReviewLists)
}

func TestBoardLeavesOutModulesThatAreOff(t *testing.T) {
	supervisor, worker := createTeam(t)
	planWork(worker, "07:00")
	supervisor.RecordLeave("Unpaid leave", today, today)
	worker.RequestLeave("Unpaid leave", "2027-02-15", "2027-02-15")
	worker.Organization.UpdateSettings(apitest.Body{"modules": []access.Module{access.TimeModule}})

	board := getBoard(supervisor)

	assert.Empty(t, board.NotIn)
	assert.Empty(t, board.OnLeave)
	assert.Zero(t, board.Attention.PendingLeaveCount)
}

func TestTypedTimeNeedsAttentionUntilResolved(t *testing.T) {
	supervisor, worker := createTeam(t)
	worker.RecordClockEvent(timeclock.KindIn, "2027-01-31 07:00")
	event := worker.RecordClockEvent(timeclock.KindOut, "2027-01-31 15:00", apitest.Body{"isTyped": true})
	supervisor.SendClockEvent(timeclock.KindIn, apitest.Body{"isTyped": true}).RequireOK()
	flaggedEvents := getBoard(supervisor).Attention.FlaggedEvents
	require.Len(t, flaggedEvents, 1)
	assert.Equal(t, event.ID, flaggedEvents[0].ID)

	supervisor.Post("/clock-events/"+event.ID.String()+"/resolution", nil).RequireOK()

	assert.Empty(t, getBoard(supervisor).Attention.FlaggedEvents)
}

func TestFlaggedFinishAfterTheWeekEndNamesTheStartOfItsShift(t *testing.T) {
	supervisor, worker := createTeam(t)
	in := worker.RecordClockEvent(timeclock.KindIn, "2027-01-31 22:00")
	worker.RecordClockEvent(timeclock.KindOut, "2027-02-01 02:30", apitest.Body{"isTyped": true})

	flaggedEvents := getBoard(supervisor).Attention.FlaggedEvents

	require.Len(t, flaggedEvents, 1)
	assert.WithinDuration(t, in.At, flaggedEvents[0].ShiftStartAt, 0)
}

func TestBoardRoomHearsOfClockEvents(t *testing.T) {
	supervisor, worker := createTeam(t)
	socket := supervisor.ConnectSocket()
	require.True(t, socket.Join(realtime.FormatRoom(timeclock.BoardRoom, worker.Organization.ID)))

	worker.SendClockEvent(timeclock.KindIn).RequireOK()

	assert.Contains(t, socket.WaitForEvent("data:changed")["tags"], "Board")
}

func TestBoardRoomHearsOfUnplannedWorkAndItsVoiding(t *testing.T) {
	supervisor, worker := createTeam(t)
	body := worker.Organization.BuildActivityEntryBody()
	socket := supervisor.ConnectSocket()
	require.True(t, socket.Join(realtime.FormatRoom(timeclock.BoardRoom, worker.Organization.ID)))

	entry := apitest.Decode[[]activity.ActivityEntryDetail](worker.Post("/activity-entries", body))[0]
	assert.Contains(t, socket.WaitForEvent("data:changed")["tags"], "Board")

	worker.Post("/activity-entries/"+entry.ID.String()+"/void", apitest.Body{"reason": "Wrong job"}).RequireOK()
	assert.Contains(t, socket.WaitForEvent("data:changed")["tags"], "Board")
}

func TestBoardRoomRefusesWorkersAndOtherOrganizations(t *testing.T) {
	_, worker := createTeam(t)
	room := realtime.FormatRoom(timeclock.BoardRoom, worker.Organization.ID)

	assert.False(t, worker.ConnectSocket().Join(room))
	assert.False(t, worker.Server.CreateOrganization().Admin.ConnectSocket().Join(room))
}
