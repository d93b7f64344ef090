package knowledge_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"growbench/server/internal/access"
	"growbench/server/internal/apitest"
)

func TestUnacknowledgedItemLeavesAGap(t *testing.T) {
	t.Parallel()
	nursery, worker := createNursery(t)

	gaps := listGaps(t, worker, nursery.CreateKnowledgeItem())

	require.Len(t, gaps, 1)
	assert.Equal(t, "Hedge trimmers", gaps[0].Title["en"])
	assert.False(t, gaps[0].IsOutdated())
}

func TestCorrectionKeepsAcknowledgements(t *testing.T) {
	t.Parallel()
	nursery, worker := createNursery(t)
	item := nursery.CreateKnowledgeItem()
	worker.Acknowledge(item)

	nursery.ReviseKnowledgeItem(item, apitest.Body{"isNewVersion": false})

	assert.Empty(t, listGaps(t, worker, item))
}

func TestAcknowledgementOfAReplacedVersionIsStoredAsOutdated(t *testing.T) {
	t.Parallel()
	nursery, worker := createNursery(t)
	shownItem := nursery.CreateKnowledgeItem()
	replacedAt := apitest.StartTime.Add(time.Hour)
	nursery.Server.SetNow(replacedAt)
	nursery.ReviseKnowledgeItem(shownItem)

	worker.Acknowledge(shownItem)

	gaps := listGaps(t, worker, shownItem)
	require.Len(t, gaps, 1)
	require.True(t, gaps[0].IsOutdated())
	assert.WithinDuration(t, replacedAt, *gaps[0].ReplacedAt, 0)
}

func TestLateAcknowledgementOfAnOlderVersionKeepsTheCurrentOne(t *testing.T) {
	t.Parallel()
	nursery, worker := createNursery(t)
	item := nursery.CreateKnowledgeItem()
	worker.Acknowledge(nursery.ReviseKnowledgeItem(item))
	nursery.Server.SetNow(apitest.StartTime.Add(time.Hour))

	worker.Acknowledge(item)

	assert.Empty(t, listGaps(t, worker, item))
	assert.Equal(t, 2, listAcknowledgements(worker)[0].Version)
}

func TestReactivationAsksForAcknowledgementsAgain(t *testing.T) {
	t.Parallel()
	nursery, worker := createNursery(t)
	item := nursery.CreateKnowledgeItem()
	worker.Acknowledge(item)

	reactivateMember(worker)

	gaps := listGaps(t, worker, item)
	require.Len(t, gaps, 1)
	assert.False(t, gaps[0].IsOutdated())
	assert.Empty(t, listAcknowledgements(worker))
}

func TestArchivedAndPlainItemsLeaveNoGap(t *testing.T) {
	t.Parallel()
	nursery, worker := createNursery(t)
	archivedItem := nursery.CreateKnowledgeItem()
	archiveItem(nursery, archivedItem)

	assert.Empty(t, listGaps(t, worker, archivedItem))
	assert.Empty(t, listGaps(t, worker, nursery.CreateKnowledgeItem(plainItem)))
}

func TestNoItemLeavesAGapWhileTheModuleIsOff(t *testing.T) {
	t.Parallel()
	nursery, worker := createNursery(t)
	item := nursery.CreateKnowledgeItem()

	nursery.UpdateSettings(apitest.Body{"modules": []access.Module{access.PlanningModule}})

	assert.Empty(t, listGaps(t, worker, item))
}
