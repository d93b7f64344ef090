package announcement_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"growbench/server/internal/access"
	"growbench/server/internal/announcement"
	"growbench/server/internal/apitest"
	"growbench/server/internal/database"
)

func createNursery(t *testing.T) (nursery *apitest.Organization, worker *apitest.Member) {
	nursery = apitest.NewServer(t).CreateOrganization()
	return nursery, nursery.CreateMember(access.Worker)
}

func createOutsider(nursery *apitest.Organization) *apitest.Member {
	return nursery.CreateMember(access.Worker, apitest.Body{"areaIds": []uuid.UUID{nursery.CreateArea()}})
}

func listReceived(member *apitest.Member, parameters string) database.Page[announcement.ReceivedUpdate] {
	return apitest.Decode[database.Page[announcement.ReceivedUpdate]](member.Get("/updates" + parameters))
}

func TestRoleAndAreaFiltersIntersect(t *testing.T) {
	t.Parallel()
	nursery, worker := createNursery(t)
	createOutsider(nursery)
	nursery.CreateMember(access.Sales)

	update := nursery.Admin.SendUpdate(apitest.Body{"targetRoles": []string{"worker"}, "targetAreaIds": []uuid.UUID{nursery.AreaID}})

	assert.Equal(t, 1, update.RecipientCount)
	assert.Len(t, listReceived(worker, "").Items, 1)
}

func TestEmptyFiltersReachEveryoneButTheSenderAndNewStarters(t *testing.T) {
	t.Parallel()
	nursery, _ := createNursery(t)
	createOutsider(nursery)
	nursery.CreateMember(access.Worker, apitest.Body{"startDate": "2027-03-01"})

	assert.Equal(t, 2, nursery.Admin.SendUpdate().RecipientCount)
}

func TestRecipientsAreFixedAtSending(t *testing.T) {
	t.Parallel()
	nursery, _ := createNursery(t)
	update := nursery.Admin.SendUpdate()

	laterWorker := nursery.CreateMember(access.Worker)

	assert.Empty(t, listReceived(laterWorker, "").Items)
	assert.Equal(t, http.StatusNotFound, acknowledgeUpdate(laterWorker, update).Status)
}

func TestSupervisorsEmptyAreaFilterMeansTheirOwnAreas(t *testing.T) {
	t.Parallel()
	nursery, worker := createNursery(t)
	outsider := createOutsider(nursery)

	nursery.CreateMember(access.Supervisor).SendUpdate()

	assert.Len(t, listReceived(worker, "").Items, 1)
	assert.Empty(t, listReceived(outsider, "").Items)
}

func TestSupervisorCannotTargetAnotherArea(t *testing.T) {
	t.Parallel()
	nursery, _ := createNursery(t)
	body := apitest.BuildUpdateBody(apitest.Body{"targetAreaIds": []uuid.UUID{nursery.AreaID, nursery.CreateArea()}})

	assert.Equal(t, http.StatusForbidden, nursery.CreateMember(access.Supervisor).Post("/sent-updates", body).Status)
}

func TestSupervisorWithoutAreasReachesNobody(t *testing.T) {
	t.Parallel()
	nursery, _ := createNursery(t)
	supervisor := nursery.CreateMember(access.Supervisor, apitest.Body{"areaIds": []uuid.UUID{}})

	assert.Equal(t, "updates.no_recipients", supervisor.Post("/sent-updates", apitest.BuildUpdateBody()).ProblemCode())
}

func TestUpdateWithoutRecipientsIsNotStored(t *testing.T) {
	t.Parallel()
	nursery, _ := createNursery(t)

	response := nursery.Admin.Post("/sent-updates", apitest.BuildUpdateBody(apitest.Body{"targetRoles": []string{"sales"}}))

	assert.Equal(t, "updates.no_recipients", response.ProblemCode())
	assert.Empty(t, apitest.Decode[database.Page[announcement.Update]](nursery.Admin.Get("/sent-updates")).Items)
}

func TestRepeatedSendingDeliversOnce(t *testing.T) {
	t.Parallel()
	nursery, worker := createNursery(t)
	clientID := apitest.Body{"clientId": uuid.New()}
	nursery.Admin.SendUpdate(clientID)

	assert.Equal(t, 1, nursery.Admin.SendUpdate(clientID).RecipientCount)
	assert.Len(t, listReceived(worker, "").Items, 1)
}

func TestPagesListOpenUpdatesBeforeNewerClosedOnes(t *testing.T) {
	t.Parallel()
	nursery, worker := createNursery(t)
	openUpdate := nursery.Admin.SendUpdate()
	nursery.Server.SetNow(apitest.StartTime.Add(time.Hour))
	closedUpdate := nursery.Admin.SendUpdate()
	acknowledgeUpdate(worker, closedUpdate).RequireOK()

	firstPage := listReceived(worker, "?limit=1")
	secondPage := listReceived(worker, "?limit=1&cursor="+firstPage.NextCursor)

	assert.Equal(t, openUpdate.ID, firstPage.Items[0].ID)
	require.Len(t, secondPage.Items, 1)
	assert.Equal(t, closedUpdate.ID, secondPage.Items[0].ID)
}

func TestUpdateReachesTheRecipientsSocket(t *testing.T) {
	t.Parallel()
	nursery, worker := createNursery(t)
	socket := worker.ConnectSocket()

	nursery.Admin.SendUpdate()

	assert.Contains(t, socket.WaitForEvent("data:changed")["tags"], "Updates")
}
