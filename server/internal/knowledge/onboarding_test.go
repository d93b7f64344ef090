package knowledge_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"growbench/server/internal/access"
	"growbench/server/internal/apitest"
	"growbench/server/internal/knowledge"
)

func listSteps(member *apitest.Member) []knowledge.OnboardingItem {
	return apitest.Decode[[]knowledge.OnboardingItem](member.Get("/onboarding/items"))
}

func completeStep(member *apitest.Member, step knowledge.OnboardingItem) {
	member.Post("/onboarding/items/"+step.ID.String()+"/completion", nil).RequireOK()
}

func TestReorderingKeepsProgress(t *testing.T) {
	t.Parallel()
	nursery, worker := createNursery(t)
	first, second := nursery.CreateKnowledgeItem(plainItem), nursery.CreateKnowledgeItem(plainItem)
	completeStep(worker, nursery.ReplaceOnboarding(first, second)[0])

	nursery.ReplaceOnboarding(second, first)

	steps := listSteps(worker)
	require.Len(t, steps, 2)
	assert.Equal(t, second.ID, steps[0].KnowledgeItemID)
	assert.Nil(t, steps[0].DoneAt)
	assert.NotNil(t, steps[1].DoneAt)
}

func TestRemovedAndArchivedItemsLeaveTheChecklist(t *testing.T) {
	t.Parallel()
	nursery, worker := createNursery(t)
	removedItem, archivedItem := nursery.CreateKnowledgeItem(), nursery.CreateKnowledgeItem()
	nursery.ReplaceOnboarding(removedItem, archivedItem)

	nursery.ReplaceOnboarding(archivedItem)
	archiveItem(nursery, archivedItem)

	assert.Empty(t, listSteps(worker))
}

func TestSafetyStepIsDoneOnlyByAcknowledgingItsCurrentVersion(t *testing.T) {
	t.Parallel()
	nursery, worker := createNursery(t)
	item := nursery.CreateKnowledgeItem()

	completeStep(worker, nursery.ReplaceOnboarding(item)[0])
	assert.Nil(t, listSteps(worker)[0].DoneAt, "after reading")

	worker.Acknowledge(item)
	assert.NotNil(t, listSteps(worker)[0].DoneAt, "after acknowledging")

	nursery.ReviseKnowledgeItem(item)
	assert.Nil(t, listSteps(worker)[0].DoneAt, "after a new version")
}

func TestReactivationAsksForOnboardingAgain(t *testing.T) {
	t.Parallel()
	nursery, worker := createNursery(t)
	step := nursery.ReplaceOnboarding(nursery.CreateKnowledgeItem(plainItem))[0]
	completeStep(worker, step)

	reactivateMember(worker)
	assert.Nil(t, listSteps(worker)[0].DoneAt, "after reactivation")

	completeStep(worker, step)
	assert.NotNil(t, listSteps(worker)[0].DoneAt, "after reading again")
}

func TestAdminSeesTheProgressOfNewStarters(t *testing.T) {
	t.Parallel()
	nursery, _ := createNursery(t)
	starter := nursery.CreateMember(access.Worker, apitest.Body{"startDate": "2027-02-10"})
	completeStep(starter, nursery.ReplaceOnboarding(nursery.CreateKnowledgeItem(plainItem), nursery.CreateKnowledgeItem())[0])

	starters := apitest.Decode[[]knowledge.StarterProgress](nursery.Admin.Get("/onboarding/starters"))

	assert.Equal(t, []knowledge.StarterProgress{{MemberID: starter.ID, DisplayName: "Test worker", StartDate: "2027-02-10", DoneCount: 1}}, starters)
}
