package attendance_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"growbench/server/internal/access"
	"growbench/server/internal/apitest"
	"growbench/server/internal/attendance"
	"growbench/server/internal/timeclock"
)

func getRoster(supervisor *apitest.Member) attendance.Roster {
	return apitest.Decode[attendance.Roster](supervisor.Get("/roster"))
}

func TestRosterHoldsBadgesClockStatesAndCrews(t *testing.T) {
	supervisor, worker := createTeam(t)
	badge, crew := worker.Organization.IssueBadge(worker.ID), worker.Organization.CreateCrew(worker.ID)
	worker.SendClockEvent(timeclock.KindIn).RequireOK()

	roster := getRoster(supervisor)

	require.Len(t, roster.Members, 2)
	assert.Equal(t, &badge.ID, roster.Members[1].BadgeID)
	assert.Equal(t, new(timeclock.KindIn), roster.Members[1].LatestKind)
	require.Len(t, roster.Crews, 1)
	assert.Equal(t, crew.ID, roster.Crews[0].ID)
}

func TestRosterLeavesOutNewStartersAndOtherAreas(t *testing.T) {
	supervisor, worker := createTeam(t)
	nursery := worker.Organization
	nursery.CreateMember(access.Worker, apitest.Body{"startDate": "2027-02-02"})
	nursery.CreateMember(access.Worker, apitest.Body{"areaIds": []uuid.UUID{nursery.CreateArea()}})

	assert.Len(t, getRoster(supervisor).Members, 2)
}
