package timeclock_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"growbench/server/internal/access"
	"growbench/server/internal/apitest"
	"growbench/server/internal/timeclock"
)

func sendCrewEvent(supervisor, member *apitest.Member, kind timeclock.Kind, overrides ...apitest.Body) apitest.Response {
	return supervisor.Post("/members/"+member.ID.String()+"/clock-events", supervisor.Server.BuildClockBody(kind, overrides...))
}

func revokeBadge(supervisor *apitest.Member, badgeID uuid.UUID) apitest.Response {
	return supervisor.Post("/badges/"+badgeID.String()+"/revocation", apitest.Body{"reason": "Lost"})
}

func TestCrewEventNamesWhoEnteredIt(t *testing.T) {
	worker := createWorker(t)
	supervisor := worker.Organization.CreateMember(access.Supervisor)

	event := apitest.Decode[timeclock.ClockEvent](sendCrewEvent(supervisor, worker, kindIn))

	assert.Equal(t, &supervisor.ID, event.EnteredBy)
	assert.True(t, event.Manual)
}

func TestCrewEventReachesTheMembersPhone(t *testing.T) {
	worker := createWorker(t)
	socket := worker.ConnectSocket()

	sendCrewEvent(worker.Organization.Admin, worker, kindIn).RequireOK()

	assert.Contains(t, socket.WaitForEvent("data:changed")["tags"], "Clock")
}

func TestScannedBadgeIsNotManual(t *testing.T) {
	worker := createWorker(t)
	badge := worker.Organization.IssueBadge(worker.ID)

	event := apitest.Decode[timeclock.ClockEvent](sendCrewEvent(worker.Organization.Admin, worker, kindIn, apitest.Body{"badgeId": badge.ID}))

	assert.False(t, event.Manual)
}

func TestAnotherMembersBadgeIsRejected(t *testing.T) {
	worker := createWorker(t)
	admin := worker.Organization.Admin

	response := sendCrewEvent(admin, worker, kindIn, apitest.Body{"badgeId": worker.Organization.IssueBadge(admin.ID).ID})

	assert.Equal(t, "clock.invalid_badge", response.ProblemCode())
}

func TestRevokedBadgeServesOnlyScansFromBeforeRevocation(t *testing.T) {
	worker := createWorker(t)
	admin, badge := worker.Organization.Admin, worker.Organization.IssueBadge(worker.ID)
	revokeBadge(admin, badge.ID).RequireOK()

	queued := sendCrewEvent(admin, worker, kindIn, apitest.Body{"badgeId": badge.ID, "at": apitest.ParseLocalTime("2027-02-01 07:00")})
	live := sendCrewEvent(admin, worker, kindOut, apitest.Body{"badgeId": badge.ID})

	assert.True(t, apitest.Decode[timeclock.ClockEvent](queued).HasFlag(timeclock.FlagRetiredCode))
	assert.Equal(t, "clock.invalid_badge", live.ProblemCode())
}

func TestMemberKeepsTheirBadgeUntilItIsRevoked(t *testing.T) {
	worker := createWorker(t)
	nursery := worker.Organization
	badge := nursery.IssueBadge(worker.ID)
	assert.Equal(t, badge.ID, nursery.IssueBadge(worker.ID).ID)

	revokeBadge(nursery.Admin, badge.ID).RequireOK()

	assert.NotEqual(t, badge.ID, nursery.IssueBadge(worker.ID).ID)
}
