package reviewlist_test

import (
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"growbench/server/internal/access"
	"growbench/server/internal/apitest"
	"growbench/server/internal/reviewlist"
)

type markFixture struct {
	*apitest.Organization
	worker   *apitest.Member
	listID   uuid.UUID
	batchIDs []uuid.UUID
}

func createMarkFixture(t *testing.T, batchCount int) markFixture {
	fixture := markFixture{Organization: createNursery(t)}
	for range batchCount {
		fixture.batchIDs = append(fixture.batchIDs, fixture.CreateBatch().ID)
	}
	fixture.worker, fixture.listID = fixture.CreateMember(access.Worker), fixture.CreateReviewList(fixture.batchIDs).ID
	fixture.Server.SetNow(apitest.StartTime.Add(time.Hour))
	return fixture
}

func (f markFixture) sendMark(member *apitest.Member, batchIndex int, status string, overrides ...apitest.Body) apitest.Response {
	return member.Post("/review-lists/"+f.listID.String()+"/marks", apitest.BuildReviewMarkBody(f.batchIDs[batchIndex], status, overrides...))
}

func (f markFixture) getProgress() []any {
	list := getList(f.Organization, f.listID)
	return []any{list.Status, list.DoneCount, list.SkippedCount}
}

var markedTenMinutesAgo = apitest.Body{"at": "2020-01-01T10:00:00Z", "sentAt": "2020-01-01T10:10:00Z"}

func TestMarkReachesAColleagueOnAnotherInstance(t *testing.T) {
	fixture := createMarkFixture(t, 2)
	socket := (&apitest.Client{Server: fixture.Server.StartSecondInstance(), Token: fixture.Admin.Token}).ConnectSocket()
	require.True(t, socket.Join("reviewlist:"+fixture.listID.String()))

	fixture.sendMark(fixture.worker, 0, "done").RequireOK()

	assert.Subset(t, socket.WaitForEvent("reviewlist:item"), map[string]any{
		"batchId": fixture.batchIDs[0].String(), "status": "done", "memberId": fixture.worker.ID.String(), "at": "2027-02-01T08:00:00Z",
	})
}

func TestRoomRefusesAnotherOrganizationAndANewStarter(t *testing.T) {
	fixture := createMarkFixture(t, 1)
	room := "reviewlist:" + fixture.listID.String()

	assert.False(t, fixture.Server.CreateOrganization().Admin.ConnectSocket().Join(room))
	assert.False(t, fixture.CreateMember(access.Worker, apitest.Body{"startDate": "2030-01-01"}).ConnectSocket().Join(room))
}

func TestLastMarkCompletesTheListAndNotifiesItsCreator(t *testing.T) {
	fixture := createMarkFixture(t, 2)

	fixture.sendMark(fixture.worker, 0, "done").RequireOK()
	fixture.sendMark(fixture.worker, 1, "skipped").RequireOK()

	assert.Equal(t, []any{"completed", 1, 1}, fixture.getProgress())
	require.Len(t, fixture.Admin.ListNotifications(), 1)
	assert.Equal(t, "reviewLists.completed", fixture.Admin.ListNotifications()[0].Kind)
}

func TestUndoingAMarkReopensTheList(t *testing.T) {
	fixture := createMarkFixture(t, 1)
	fixture.sendMark(fixture.worker, 0, "done").RequireOK()

	fixture.sendMark(fixture.worker, 0, "open").RequireOK()

	assert.Equal(t, []any{"open", 0, 0}, fixture.getProgress())
}

func TestRepeatedMarkDoesNotUndoALaterOne(t *testing.T) {
	fixture, sameClientID := createMarkFixture(t, 2), apitest.Body{"clientId": uuid.New()}
	fixture.sendMark(fixture.worker, 0, "skipped", sameClientID).RequireOK()
	fixture.sendMark(fixture.worker, 0, "done").RequireOK()

	fixture.sendMark(fixture.worker, 0, "skipped", sameClientID).RequireOK()

	assert.Equal(t, []any{"open", 1, 0}, fixture.getProgress())
}

func TestOfflineMarkKeepsItsTimeDespiteAWrongClock(t *testing.T) {
	fixture := createMarkFixture(t, 1)

	item := apitest.Decode[reviewlist.ReviewItem](fixture.sendMark(fixture.worker, 0, "done", markedTenMinutesAgo))

	assert.WithinDuration(t, fixture.Server.Now().Add(-10*time.Minute), *item.At, 0)
}

func TestOfflineMarkYieldsToAColleaguesLaterMark(t *testing.T) {
	fixture := createMarkFixture(t, 2)
	fixture.sendMark(fixture.Admin, 0, "done").RequireOK()

	item := apitest.Decode[reviewlist.ReviewItem](fixture.sendMark(fixture.worker, 0, "skipped", markedTenMinutesAgo))

	assert.Equal(t, []any{"done", fixture.Admin.ID}, []any{item.Status, *item.MemberID})
}

func TestConcurrentMarksKeepTheCountsExact(t *testing.T) {
	fixture := createMarkFixture(t, 5)

	var group sync.WaitGroup
	for index := range 20 {
		group.Go(func() { assert.Equal(t, http.StatusOK, fixture.sendMark(fixture.worker, index%5, "done").Status) })
	}
	group.Wait()

	assert.Equal(t, []any{"completed", 5, 0}, fixture.getProgress())
	assert.Len(t, fixture.Admin.ListNotifications(), 1)
}

func TestCancelledListRefusesMarks(t *testing.T) {
	fixture := createMarkFixture(t, 1)
	cancelList(fixture.Organization, fixture.listID, "Wrong tunnel").RequireOK()

	assert.Equal(t, "reviewLists.cancelled", fixture.sendMark(fixture.worker, 0, "done").ProblemCode())
}

func TestCompletedListCannotBeCancelled(t *testing.T) {
	fixture := createMarkFixture(t, 1)
	fixture.sendMark(fixture.worker, 0, "done").RequireOK()

	assert.Equal(t, "reviewLists.completed", cancelList(fixture.Organization, fixture.listID, "Too late").ProblemCode())
}

func TestMarkNeedsABatchOnTheList(t *testing.T) {
	fixture := createMarkFixture(t, 1)

	response := fixture.sendMark(fixture.worker, 0, "done", apitest.Body{"batchId": fixture.CreateBatch().ID})

	assert.Equal(t, http.StatusNotFound, response.Status)
}
