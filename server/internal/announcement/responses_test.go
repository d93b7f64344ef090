package announcement_test

import (
	"net/http"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"growbench/server/internal/access"
	"growbench/server/internal/announcement"
	"growbench/server/internal/apitest"
	"growbench/server/internal/database"
)

func formatSentPath(update announcement.Update) string { return "/sent-updates/" + update.ID.String() }

func acknowledgeUpdate(member *apitest.Member, update announcement.Update) apitest.Response {
	return member.Post("/updates/"+update.ID.String()+"/acknowledgement", nil)
}

func replyToUpdate(member *apitest.Member, update announcement.Update, reply string) apitest.Response {
	return member.Put("/updates/"+update.ID.String()+"/reply", apitest.Body{"reply": reply})
}

func getSent(sender *apitest.Member, update announcement.Update) announcement.Update {
	return apitest.Decode[announcement.Update](sender.Get(formatSentPath(update)))
}

func listReceipts(sender *apitest.Member, update announcement.Update, status string) []announcement.UpdateReceipt {
	return apitest.Decode[database.Page[announcement.UpdateReceipt]](sender.Get(formatSentPath(update) + "/receipts?status=" + status)).Items
}

func countOpen(member *apitest.Member) int {
	return int(apitest.Decode[announcement.OpenUpdateCount](member.Get("/open-update-count")).Count)
}

func TestConcurrentAcknowledgementsCountOncePerMember(t *testing.T) {
	t.Parallel()
	nursery, worker := createNursery(t)
	colleague := nursery.CreateMember(access.Worker)
	update := nursery.Admin.SendUpdate()

	var group sync.WaitGroup
	for _, member := range []*apitest.Member{worker, colleague, worker, colleague} {
		group.Go(func() { assert.Equal(t, http.StatusOK, acknowledgeUpdate(member, update).Status) })
	}
	group.Wait()

	assert.Equal(t, 2, getSent(nursery.Admin, update).AckCount)
}

func TestAcknowledgementReachesTheSendersSocket(t *testing.T) {
	t.Parallel()
	nursery, worker := createNursery(t)
	update := nursery.Admin.SendUpdate()
	socket := nursery.Admin.ConnectSocket()

	acknowledgeUpdate(worker, update).RequireOK()

	assert.Contains(t, socket.WaitForEvent("data:changed")["tags"], "SentUpdates")
}

func TestReadingClosesOnlyAnUpdateThatNeedsNoAcknowledgement(t *testing.T) {
	t.Parallel()
	nursery, worker := createNursery(t)
	for _, requiresAck := range []bool{true, false} {
		update := nursery.Admin.SendUpdate(apitest.Body{"requiresAck": requiresAck})

		received := apitest.Decode[announcement.ReceivedUpdate](worker.Post("/updates/"+update.ID.String()+"/reading", nil))

		assert.Equal(t, requiresAck, received.IsOpen)
	}
	assert.Equal(t, 1, countOpen(worker))
}

func TestResponsesThatTheUpdateDoesNotAskForAreRefused(t *testing.T) {
	t.Parallel()
	nursery, worker := createNursery(t)
	update := nursery.Admin.SendUpdate(apitest.Body{"requiresAck": false, "allowsReply": false})

	assert.Equal(t, "updates.ack_not_requested", acknowledgeUpdate(worker, update).ProblemCode())
	assert.Equal(t, "updates.reply_not_allowed", replyToUpdate(worker, update, "Yes").ProblemCode())
}

func TestSenderSeesTheLatestReplyOfEachMember(t *testing.T) {
	t.Parallel()
	nursery, worker := createNursery(t)
	update := nursery.Admin.SendUpdate()

	replyToUpdate(worker, update, "Until five").RequireOK()
	replyToUpdate(worker, update, "Until six").RequireOK()

	assert.Equal(t, 1, getSent(nursery.Admin, update).ReplyCount)
	assert.Equal(t, "Until six", listReceipts(nursery.Admin, update, "replied")[0].Reply)
}

func TestRepeatedReplyNotifiesTheSenderOnce(t *testing.T) {
	t.Parallel()
	nursery, worker := createNursery(t)
	update := nursery.Admin.SendUpdate()

	replyToUpdate(worker, update, "Yes").RequireOK()
	replyToUpdate(worker, update, "Yes").RequireOK()

	assert.Len(t, nursery.Admin.ListNotifications(), 1)
}

func TestReminderNotifiesTheMissingMembersOnce(t *testing.T) {
	t.Parallel()
	nursery, worker := createNursery(t)
	missingWorker := nursery.CreateMember(access.Worker)
	update := nursery.Admin.SendUpdate()
	acknowledgeUpdate(worker, update).RequireOK()

	nursery.Admin.Post(formatSentPath(update)+"/reminder", nil).RequireOK()
	nursery.Admin.Post(formatSentPath(update)+"/reminder", nil).RequireOK()

	missingReceipts := listReceipts(nursery.Admin, update, "missing")
	require.Len(t, missingReceipts, 1)
	assert.Equal(t, missingWorker.ID, missingReceipts[0].MemberID)
	assert.Len(t, missingWorker.ListNotifications(), 1)
	assert.Empty(t, worker.ListNotifications())
}

func TestResponsesAreHiddenFromOtherSupervisors(t *testing.T) {
	t.Parallel()
	nursery, _ := createNursery(t)
	otherSupervisor := nursery.CreateMember(access.Supervisor)
	update := nursery.CreateMember(access.Supervisor).SendUpdate()

	assert.Equal(t, http.StatusForbidden, otherSupervisor.Get(formatSentPath(update)+"/receipts?status=replied").Status)
	assert.False(t, otherSupervisor.ConnectSocket().Join("update:"+update.ID.String()))
	assert.True(t, nursery.Admin.ConnectSocket().Join("update:"+update.ID.String()))
}

func TestWithdrawnUpdateLeavesTheInbox(t *testing.T) {
	t.Parallel()
	nursery, worker := createNursery(t)
	update := nursery.Admin.SendUpdate()

	nursery.Admin.Post(formatSentPath(update)+"/withdrawal", apitest.Body{"reason": "Wrong date"}).RequireOK()

	assert.Empty(t, listReceived(worker, "").Items)
	assert.Zero(t, countOpen(worker))
	assert.Equal(t, "updates.withdrawn", acknowledgeUpdate(worker, update).ProblemCode())
}

func TestReceiptsArePagedByName(t *testing.T) {
	t.Parallel()
	nursery := apitest.NewServer(t).CreateOrganization()
	for _, name := range []string{"Marta", "Bram", "Ion"} {
		nursery.CreateMember(access.Worker, apitest.Body{"displayName": name})
	}
	path := formatSentPath(nursery.Admin.SendUpdate()) + "/receipts?status=missing&limit=2"

	firstPage := apitest.Decode[database.Page[announcement.UpdateReceipt]](nursery.Admin.Get(path))
	secondPage := apitest.Decode[database.Page[announcement.UpdateReceipt]](nursery.Admin.Get(path + "&cursor=" + firstPage.NextCursor))

	var names []string
	for _, receipt := range append(firstPage.Items, secondPage.Items...) {
		names = append(names, receipt.DisplayName)
	}
	assert.Equal(t, []string{"Bram", "Ion", "Marta"}, names)
}
