package timeclock_test

import (
	"context"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"growbench/server/internal/access"
	"growbench/server/internal/apitest"
	"growbench/server/internal/calendar"
	"growbench/server/internal/database"
	"growbench/server/internal/timeclock"
)

const (
	kindIn  = timeclock.KindIn
	kindOut = timeclock.KindOut
)

// createWorker marks the test as parallel and returns a worker on a server of its own.
func createWorker(t *testing.T) *apitest.Member {
	t.Parallel()
	return apitest.NewServer(t).CreateOrganization().CreateMember(access.Worker)
}

func loadShiftsInZone(t require.TestingT, member *apitest.Member, zoneName string, from, to calendar.Date) timeclock.MemberShifts {
	zone, err := time.LoadLocation(zoneName)
	require.NoError(t, err)
	filter := timeclock.ShiftFilter{MemberIDs: database.UUIDArray{member.ID}, From: from, To: to, IncludeVoided: true}
	shifts, err := timeclock.LoadShifts(member.Server.DB.Use(context.Background()), &access.Principal{OrgID: member.Organization.ID, Zone: zone}, filter)
	require.NoError(t, err)
	return shifts[member.ID]
}

func loadShifts(t require.TestingT, member *apitest.Member, from, to calendar.Date) []timeclock.ClockShift {
	return loadShiftsInZone(t, member, "Europe/Amsterdam", from, to).Shifts
}

func sumMinutesOn(t *testing.T, member *apitest.Member, date calendar.Date) int {
	return timeclock.SumMinutes(loadShifts(t, member, date, date))
}

func listOwnEvents(member *apitest.Member) []timeclock.ClockEvent {
	return apitest.Decode[timeclock.ClockState](member.Get("/clock")).Events
}

func listUnpairedIDs(member *apitest.Member) (ids []uuid.UUID) {
	for _, event := range listOwnEvents(member) {
		if event.HasFlag(timeclock.FlagUnpaired) {
			ids = append(ids, event.ID)
		}
	}
	return ids
}

func sendEvent(member *apitest.Member, kind timeclock.Kind, overrides ...apitest.Body) timeclock.ClockEvent {
	return apitest.Decode[timeclock.ClockEvent](member.SendClockEvent(kind, overrides...))
}

func setLocalTime(member *apitest.Member, localTime string) {
	member.Server.SetNow(apitest.ParseLocalTime(localTime))
}

func buildAddedEvent(kind timeclock.Kind, localTime string) apitest.Body {
	return apitest.BuildAddedEvent(kind, apitest.ParseLocalTime(localTime))
}
