package knowledge_test

import (
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"growbench/server/internal/access"
	"growbench/server/internal/apitest"
	"growbench/server/internal/knowledge"
	"growbench/server/internal/translation"
)

func TestRepeatedCreationStoresOneItem(t *testing.T) {
	t.Parallel()
	nursery, worker := createNursery(t)
	body := apitest.BuildKnowledgeContent(apitest.Body{"clientId": uuid.New()})

	nursery.Admin.Post("/knowledge-items", body).RequireOK()
	nursery.Admin.Post("/knowledge-items", body).RequireOK()

	assert.Len(t, listItems(worker), 1)
}

func TestItemKeepsOnlyTheLanguagesThatHaveText(t *testing.T) {
	t.Parallel()
	nursery, _ := createNursery(t)

	item := nursery.CreateKnowledgeItem(apitest.Body{"title": apitest.Body{"en": " Heat ", "pl": "Upał", "nl": " "}})

	assert.Equal(t, translation.Text{"en": "Heat", "pl": "Upał"}, item.Title)
}

func TestInvalidContentIsRefusedAtItsField(t *testing.T) {
	t.Parallel()
	nursery, _ := createNursery(t)
	for field, text := range map[string]string{"title": " ", "body": strings.Repeat("a", 20_001)} {
		body := apitest.BuildKnowledgeContent(apitest.Body{"clientId": uuid.New(), field: apitest.Body{"en": text}})

		assert.Equal(t, field, nursery.Admin.Post("/knowledge-items", body).Problem().Field)
	}
}

func TestEditOfAnOlderRevisionIsRefused(t *testing.T) {
	t.Parallel()
	nursery, _ := createNursery(t)
	item := nursery.CreateKnowledgeItem()
	nursery.ReviseKnowledgeItem(item, apitest.Body{"isNewVersion": false})

	response := nursery.Admin.Put(formatItemPath(item), apitest.BuildKnowledgeEdit(item))

	assert.Equal(t, "knowledge.stale_edit", response.ProblemCode())
}

func TestEarlierTextsStayReadable(t *testing.T) {
	t.Parallel()
	nursery, _ := createNursery(t)
	item := nursery.CreateKnowledgeItem()
	nursery.ReviseKnowledgeItem(item, apitest.Body{"body": apitest.Body{"en": "Wear a visor."}})

	revisions := apitest.Decode[[]knowledge.KnowledgeRevision](nursery.Admin.Get(formatItemPath(item) + "/revisions"))

	require.Len(t, revisions, 2)
	assert.Equal(t, "Wear a visor.", revisions[0].Body["en"])
	assert.Equal(t, "Wear gloves.", revisions[1].Body["en"])
}

func TestNewVersionNotifiesOnlyThoseWhoAcknowledgedThePreviousOne(t *testing.T) {
	t.Parallel()
	nursery, worker := createNursery(t)
	colleague := nursery.CreateMember(access.Worker)
	item := nursery.CreateKnowledgeItem()
	worker.Acknowledge(item)

	nursery.ReviseKnowledgeItem(item)

	require.Len(t, worker.ListNotifications(), 1)
	assert.Equal(t, "knowledge.new_version", worker.ListNotifications()[0].Kind)
	assert.Empty(t, colleague.ListNotifications())
}

func TestArchivedItemIsListedForAdminsOnly(t *testing.T) {
	t.Parallel()
	nursery, worker := createNursery(t)

	archiveItem(nursery, nursery.CreateKnowledgeItem())

	assert.Empty(t, listItems(worker))
	assert.Equal(t, "Machine sold", listItems(nursery.Admin)[0].ArchiveReason)
}

func TestRestoredItemIsListedAgain(t *testing.T) {
	t.Parallel()
	nursery, worker := createNursery(t)
	item := nursery.CreateKnowledgeItem()
	archiveItem(nursery, item)

	nursery.Admin.Post(formatItemPath(item)+"/restoration", nil).RequireOK()

	assert.Len(t, listItems(worker), 1)
}

func TestItemAcceptsOnlyTheOrganizationsPhotos(t *testing.T) {
	t.Parallel()
	nursery, _ := createNursery(t)
	item := nursery.CreateKnowledgeItem(apitest.Body{"photoKeys": []string{nursery.Admin.UploadPhoto("knowledge")}})
	foreignKey := nursery.Server.CreateOrganization().Admin.UploadPhoto("knowledge")

	response := nursery.Admin.Put(formatItemPath(item), apitest.BuildKnowledgeEdit(item, apitest.Body{"photoKeys": []string{foreignKey}}))

	assert.Equal(t, "common.not_found", response.ProblemCode())
}
