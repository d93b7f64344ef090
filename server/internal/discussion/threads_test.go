package discussion_test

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
	"growbench/server/internal/database"
	"growbench/server/internal/discussion"
)

// threadFixture is the thread of one batch, which nobody has started yet.
type threadFixture struct {
	*apitest.Organization
	worker *apitest.Member
	path   string
}

func createThreadFixture(t *testing.T) threadFixture {
	t.Parallel()
	nursery := apitest.NewServer(t).CreateOrganization()
	return threadFixture{nursery, nursery.CreateMember(access.Worker), "/threads/batch/" + nursery.CreateBatch().ID.String()}
}

func (f threadFixture) postMessage(text string, overrides ...apitest.Body) apitest.Response {
	return f.Admin.Post(f.path+"/messages", apitest.Merge(apitest.Body{"clientId": uuid.New(), "text": text}, overrides...))
}

func (f threadFixture) addParticipant(member *apitest.Member) apitest.Response {
	return f.Admin.Post(f.path+"/participants", apitest.Body{"memberIds": []uuid.UUID{member.ID}})
}

func (f threadFixture) getThread(member *apitest.Member) discussion.ThreadDetail {
	return apitest.Decode[discussion.ThreadDetail](member.Get(f.path))
}

func (f threadFixture) getMessages(query string) database.Page[discussion.ThreadMessage] {
	return apitest.Decode[database.Page[discussion.ThreadMessage]](f.worker.Get(f.path + "/messages" + query))
}

func getThreads(member *apitest.Member, query string) database.Page[discussion.ThreadPreview] {
	return apitest.Decode[database.Page[discussion.ThreadPreview]](member.Get("/threads" + query))
}

func countUnread(member *apitest.Member) int {
	return int(apitest.Decode[discussion.UnreadThreads](member.Get("/threads/unread")).Count)
}

func TestUnstartedThreadIsEmptyAndNamesItsBatch(t *testing.T) {
	fixture := createThreadFixture(t)

	thread := fixture.getThread(fixture.worker)

	assert.Equal(t, []any{"Lavender 2 L", 0, ""}, []any{thread.Title, thread.MessageCount, thread.ExternalID})
	assert.Empty(t, fixture.getMessages("").Items)
}

func TestMessagesArePagedNewestFirst(t *testing.T) {
	fixture := createThreadFixture(t)
	for _, text := range []string{"First", "Second", "Third"} {
		fixture.postMessage(text).RequireOK()
	}

	firstPage := fixture.getMessages("?limit=2")
	lastPage := fixture.getMessages("?limit=2&cursor=" + firstPage.NextCursor)

	assert.Equal(t, []string{"Third", "Second", "Admin"}, []string{firstPage.Items[0].Text, firstPage.Items[1].Text, firstPage.Items[0].MemberName})
	require.Len(t, lastPage.Items, 1)
	assert.Equal(t, "First", lastPage.Items[0].Text)
}

func TestRepeatedMessageIsStoredOnce(t *testing.T) {
	fixture, sameClientID := createThreadFixture(t), apitest.Body{"clientId": uuid.New()}
	fixture.addParticipant(fixture.worker).RequireOK()

	fixture.postMessage("Aphids?", sameClientID).RequireOK()
	fixture.postMessage("Aphids?", sameClientID).RequireOK()

	thread := fixture.getThread(fixture.worker)
	assert.Equal(t, []int{1, 1}, []int{thread.MessageCount, thread.UnreadCount})
}

func TestConcurrentFirstMessagesShareOneThread(t *testing.T) {
	fixture := createThreadFixture(t)

	var group sync.WaitGroup
	for range 10 {
		group.Go(func() { assert.Equal(t, http.StatusOK, fixture.postMessage("Aphids?").Status) })
	}
	group.Wait()

	assert.Equal(t, 10, fixture.getThread(fixture.worker).MessageCount)
	assert.Len(t, fixture.getMessages("").Items, 10)
}

func TestMessageNeedsTextOrAPhoto(t *testing.T) {
	fixture := createThreadFixture(t)
	photoKeys := []string{fixture.Admin.UploadPhoto("crop")}

	assert.Equal(t, "common.required", fixture.postMessage(" \n").ProblemCode())
	fixture.postMessage("", apitest.Body{"photoKeys": photoKeys}).RequireOK()
	assert.EqualValues(t, photoKeys, fixture.getMessages("").Items[0].PhotoKeys)
}

func TestAnotherOrganizationsPhotoOrMemberWritesNothing(t *testing.T) {
	fixture := createThreadFixture(t)
	outsider := fixture.Server.CreateOrganization().Admin

	assert.Equal(t, http.StatusNotFound, fixture.postMessage("Look", apitest.Body{"photoKeys": []string{outsider.UploadPhoto("crop")}}).Status)
	assert.Equal(t, http.StatusNotFound, fixture.addParticipant(outsider).Status)
	assert.Empty(t, fixture.getThread(fixture.worker).ExternalID)
}

func TestMessageReachesTheThreadsRoom(t *testing.T) {
	fixture := createThreadFixture(t)
	fixture.postMessage("First").RequireOK()
	socket := fixture.worker.ConnectSocket()
	require.True(t, socket.Join(fixture.getThread(fixture.worker).ExternalID))

	fixture.postMessage("Second").RequireOK()

	assert.EqualValues(t, 2, socket.WaitForEvent("thread:message")["sequence"])
}

func TestRoomRefusesAnotherOrganizationAndANewStarter(t *testing.T) {
	fixture := createThreadFixture(t)
	fixture.postMessage("First").RequireOK()
	room := fixture.getThread(fixture.worker).ExternalID

	assert.False(t, fixture.Server.CreateOrganization().Admin.ConnectSocket().Join(room))
	assert.False(t, fixture.CreateMember(access.Worker, apitest.Body{"startDate": "2030-01-01"}).ConnectSocket().Join(room))
}

func TestAddedColleagueIsNotifiedOnce(t *testing.T) {
	fixture := createThreadFixture(t)

	fixture.addParticipant(fixture.worker).RequireOK()
	fixture.addParticipant(fixture.worker).RequireOK()

	notifications := fixture.worker.ListNotifications()
	require.Len(t, notifications, 1)
	assert.Subset(t, notifications[0].Parameters, map[string]any{"contextType": "batch", "title": "Lavender 2 L", "memberName": "Admin"})
	assert.Empty(t, fixture.Admin.ListNotifications())
	assert.ElementsMatch(t, []uuid.UUID{fixture.Admin.ID, fixture.worker.ID}, fixture.getThread(fixture.worker).ParticipantIDs)
}

func TestEarlierMessagesAreUnreadForAnAddedColleague(t *testing.T) {
	fixture := createThreadFixture(t)
	fixture.postMessage("First").RequireOK()
	fixture.postMessage("Second").RequireOK()

	fixture.addParticipant(fixture.worker).RequireOK()

	preview := getThreads(fixture.worker, "").Items[0]
	assert.Equal(t, []any{2, "Second", "Admin"}, []any{preview.UnreadCount, preview.LastText, preview.LastMemberName})
	assert.Equal(t, []int{1, 0}, []int{countUnread(fixture.worker), countUnread(fixture.Admin)})
}

func TestReadingLeavesLaterMessagesUnread(t *testing.T) {
	fixture := createThreadFixture(t)
	fixture.addParticipant(fixture.worker).RequireOK()
	for range 3 {
		fixture.postMessage("Aphids?").RequireOK()
	}

	fixture.worker.Post(fixture.path+"/read", apitest.Body{"sequence": 2}).RequireOK()
	fixture.worker.Post(fixture.path+"/read", apitest.Body{"sequence": 1}).RequireOK()

	assert.Equal(t, 1, fixture.getThread(fixture.worker).UnreadCount)
}

func TestLeftThreadStaysOutOfTheInbox(t *testing.T) {
	fixture := createThreadFixture(t)
	fixture.addParticipant(fixture.worker).RequireOK()

	fixture.worker.Delete(fixture.path + "/participants/me").RequireOK()
	fixture.postMessage("Aphids?").RequireOK()

	assert.Empty(t, getThreads(fixture.worker, "").Items)
}

func TestInboxIsPagedByLatestActivity(t *testing.T) {
	batchThread := createThreadFixture(t)
	locationThread := batchThread
	locationThread.path = "/threads/location/" + batchThread.CreateLocation().ID.String()
	for _, fixture := range []threadFixture{batchThread, locationThread, batchThread} {
		fixture.Server.SetNow(fixture.Server.Now().Add(time.Minute))
		fixture.postMessage("Aphids?").RequireOK()
	}

	firstPage := getThreads(batchThread.Admin, "?limit=1")
	lastPage := getThreads(batchThread.Admin, "?limit=1&cursor="+firstPage.NextCursor)

	assert.Equal(t, []string{"Lavender 2 L", "Tunnel", ""}, []string{firstPage.Items[0].Title, lastPage.Items[0].Title, lastPage.NextCursor})
}
