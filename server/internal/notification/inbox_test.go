package notification_test

import (
	"context"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"growbench/server/internal/access"
	"growbench/server/internal/apitest"
	"growbench/server/internal/database"
	"growbench/server/internal/notification"
)

var testKind = notification.DefineKind("test.numbered")

// createRecipient returns a worker who has notifications numbered from 1.
func createRecipient(t *testing.T, notificationCount int) *apitest.Member {
	t.Parallel()
	worker := apitest.NewServer(t).CreateOrganization().CreateMember(access.Worker)
	for index := range notificationCount {
		notifyMember(t, worker, index+1)
	}
	return worker
}

func notifyMember(t *testing.T, member *apitest.Member, number int) {
	actor := &access.Principal{OrgID: member.Organization.ID, Now: member.Server.Now()}
	require.NoError(t, notification.Notify(member.Server.DB.Use(context.Background()), actor, []uuid.UUID{member.ID}, testKind, notification.Parameters{"number": number}))
}

func getPage(member *apitest.Member, query string) database.Page[notification.Notification] {
	return apitest.Decode[database.Page[notification.Notification]](member.Get("/notifications" + query))
}

func countUnread(member *apitest.Member) int {
	return int(apitest.Decode[notification.UnreadNotifications](member.Get("/notifications/unread")).Count)
}

func TestNotificationsArePagedNewestFirst(t *testing.T) {
	worker := createRecipient(t, 3)

	firstPage := getPage(worker, "?limit=2")
	lastPage := getPage(worker, "?limit=2&cursor="+firstPage.NextCursor)

	assert.EqualValues(t, 3, firstPage.Items[0].Parameters["number"])
	require.Len(t, lastPage.Items, 1)
	assert.EqualValues(t, 1, lastPage.Items[0].Parameters["number"])
	assert.Empty(t, lastPage.NextCursor)
}

func TestReadingOneNotificationLeavesTheOthersUnread(t *testing.T) {
	worker := createRecipient(t, 3)

	worker.Post("/notifications/read", apitest.Body{"id": getPage(worker, "").Items[0].ID}).RequireOK()

	assert.Equal(t, 2, countUnread(worker))
}

func TestReadingAllLeavesALaterNotificationUnread(t *testing.T) {
	worker := createRecipient(t, 3)
	newestID := getPage(worker, "").Items[0].ID
	notifyMember(t, worker, 4)

	worker.Post("/notifications/read", apitest.Body{"id": newestID, "includesEarlier": true}).RequireOK()

	assert.Equal(t, 1, countUnread(worker))
}

func TestAnInboxIsPrivate(t *testing.T) {
	worker := createRecipient(t, 1)
	admin := worker.Organization.Admin

	admin.Post("/notifications/read", apitest.Body{"id": getPage(worker, "").Items[0].ID, "includesEarlier": true}).RequireOK()

	assert.Empty(t, getPage(admin, "").Items)
	assert.Equal(t, 1, countUnread(worker))
}

func TestUnreadCountStopsAt100(t *testing.T) {
	assert.Equal(t, 100, countUnread(createRecipient(t, 101)))
}

func TestNotificationReachesAnOpenApp(t *testing.T) {
	worker := createRecipient(t, 0)
	socket := worker.ConnectSocket()

	notifyMember(t, worker, 1)

	assert.EqualValues(t, testKind, socket.WaitForEvent("notification")["kind"])
}
