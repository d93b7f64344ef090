package knowledge_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"growbench/server/internal/access"
	"growbench/server/internal/apitest"
	"growbench/server/internal/knowledge"
)

func recordBriefing(supervisor *apitest.Member, item knowledge.KnowledgeItem, memberIDs ...uuid.UUID) apitest.Response {
	return supervisor.Post("/briefings", apitest.BuildAcknowledgementBody(item, apitest.Body{"memberIds": memberIDs}))
}

func TestRepeatedAcknowledgementReturnsTheFirstResult(t *testing.T) {
	t.Parallel()
	nursery, worker := createNursery(t)
	item, clientID := nursery.CreateKnowledgeItem(), apitest.Body{"clientId": uuid.New()}
	worker.Acknowledge(item, clientID)
	nursery.Server.SetNow(apitest.StartTime.Add(time.Hour))

	repeated := worker.Acknowledge(item, clientID)

	assert.WithinDuration(t, apitest.StartTime, repeated.At, 0)
}

func TestQueuedAcknowledgementKeepsItsTimeDespiteASlowClock(t *testing.T) {
	t.Parallel()
	nursery, worker := createNursery(t)
	nursery.Server.SetNow(apitest.ParseLocalTime("2027-02-01 12:00"))

	acknowledgement := worker.Acknowledge(nursery.CreateKnowledgeItem(), apitest.Body{
		"at": apitest.ParseLocalTime("2027-01-20 09:00"), "deviceNow": apitest.ParseLocalTime("2027-01-20 11:00"),
	})

	assert.WithinDuration(t, apitest.ParseLocalTime("2027-02-01 10:00"), acknowledgement.At, 0)
}

func TestAcknowledgementIsNeverDatedInTheFuture(t *testing.T) {
	t.Parallel()
	nursery, worker := createNursery(t)

	acknowledgement := worker.Acknowledge(nursery.CreateKnowledgeItem(), apitest.Body{"at": apitest.StartTime.AddDate(1, 0, 0)})

	assert.WithinDuration(t, apitest.StartTime, acknowledgement.At, 0)
}

func TestVersionThatDoesNotExistIsRefused(t *testing.T) {
	t.Parallel()
	nursery, worker := createNursery(t)

	response := worker.Post("/acknowledgements", apitest.BuildAcknowledgementBody(nursery.CreateKnowledgeItem(), apitest.Body{"version": 2}))

	assert.Equal(t, "version", response.Problem().Field)
}

func TestBriefingCountsForEachMemberAndNamesTheSupervisor(t *testing.T) {
	t.Parallel()
	nursery, worker := createNursery(t)
	colleague := nursery.CreateMember(access.Worker)
	supervisor := nursery.CreateMember(access.Supervisor, apitest.Body{"displayName": "Sanne de Wit"})
	item := nursery.CreateKnowledgeItem()

	recordBriefing(supervisor, item, worker.ID, colleague.ID).RequireOK()

	assert.Empty(t, listGaps(t, colleague, item))
	assert.Equal(t, "Sanne de Wit", listAcknowledgements(worker)[0].EnteredByName)
}

func TestBriefingThatIncludesAnotherAreaStoresNothing(t *testing.T) {
	t.Parallel()
	nursery, worker := createNursery(t)
	outsider := nursery.CreateMember(access.Worker, apitest.Body{"areaIds": []uuid.UUID{nursery.CreateArea()}})

	response := recordBriefing(nursery.CreateMember(access.Supervisor), nursery.CreateKnowledgeItem(), worker.ID, outsider.ID)

	assert.Equal(t, http.StatusForbidden, response.Status)
	assert.Empty(t, listAcknowledgements(worker))
}

func TestSupervisorReadsOnlyTheirOwnMembersAcknowledgements(t *testing.T) {
	t.Parallel()
	nursery, worker := createNursery(t)
	item := nursery.CreateKnowledgeItem()
	worker.Acknowledge(item)
	nursery.CreateMember(access.Worker, apitest.Body{"areaIds": []uuid.UUID{nursery.CreateArea()}}).Acknowledge(item)

	groups := apitest.Decode[[]knowledge.CrewAcknowledgement](nursery.CreateMember(access.Supervisor).Get("/crew-acknowledgements"))

	assert.Equal(t, []knowledge.CrewAcknowledgement{{ItemID: item.ID, Version: 1, MemberIDs: []uuid.UUID{worker.ID}}}, groups)
}

func TestAdminSeesEachMembersLatestVersion(t *testing.T) {
	t.Parallel()
	nursery, worker := createNursery(t)
	item := nursery.CreateKnowledgeItem()
	worker.Acknowledge(item)
	worker.Acknowledge(nursery.ReviseKnowledgeItem(item))

	acknowledgements := apitest.Decode[[]knowledge.Acknowledgement](nursery.Admin.Get(formatItemPath(item) + "/acknowledgements"))

	require.Len(t, acknowledgements, 1)
	assert.Equal(t, 2, acknowledgements[0].Version)
}
