package activity_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"growbench/server/internal/access"
	"growbench/server/internal/activity"
	"growbench/server/internal/apitest"
	"growbench/server/internal/database"
)

type entryPage = database.Page[activity.ActivityEntryDetail]

func TestOwnEntriesArePagedNewestFirst(t *testing.T) {
	f := createFixture(t)
	earlier := f.marta.LogActivity(buildPeriod("07:00", "08:00"))
	later := f.marta.LogActivity(buildPeriod("09:00", "10:00"))
	f.ion.LogActivity()

	firstPage := apitest.Decode[entryPage](f.marta.Get("/activity-entries?limit=1"))
	lastPage := apitest.Decode[entryPage](f.marta.Get("/activity-entries?limit=1&cursor=" + firstPage.NextCursor))

	assert.Equal(t, []activity.ActivityEntryDetail{later, earlier}, append(firstPage.Items, lastPage.Items...))
	assert.Empty(t, lastPage.NextCursor)
}

func TestTeamLogHoldsOnlySupervisedMembers(t *testing.T) {
	f := createFixture(t)
	f.marta.LogActivity()
	f.CreateMember(access.Worker, apitest.Body{"areaIds": []uuid.UUID{f.CreateArea()}}).LogActivity()

	page := apitest.Decode[entryPage](f.supervisor.Get("/activity-entries?scope=team"))

	require.Len(t, page.Items, 1)
	assert.Equal(t, f.marta.ID, page.Items[0].MemberID)
}

func TestTeamLogIsPagedAcrossMembers(t *testing.T) {
	f := createFixture(t)
	first := f.marta.LogActivity(buildPeriod("07:00", "08:00"))
	second := f.ion.LogActivity(buildPeriod("08:00", "09:00"))
	third := f.marta.LogActivity(buildPeriod("09:00", "10:00"))

	for _, reader := range []*apitest.Member{f.supervisor, f.Admin} {
		firstPage := apitest.Decode[entryPage](reader.Get("/activity-entries?scope=team&limit=2"))
		lastPage := apitest.Decode[entryPage](reader.Get("/activity-entries?scope=team&limit=2&cursor=" + firstPage.NextCursor))

		assert.Equal(t, []activity.ActivityEntryDetail{third, second, first}, append(firstPage.Items, lastPage.Items...))
	}
}

func TestWorkerCannotReadTheTeamLog(t *testing.T) {
	f := createFixture(t)

	assert.Equal(t, http.StatusForbidden, f.marta.Get("/activity-entries?scope=team").Status)
}
