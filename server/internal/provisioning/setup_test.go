package provisioning_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"growbench/server/internal/access"
	"growbench/server/internal/apitest"
	"growbench/server/internal/provisioning"
)

func getSetupProgress(nursery *apitest.Organization) provisioning.SetupProgress {
	return apitest.Decode[provisioning.SetupProgress](nursery.Admin.Get("/organization/setup"))
}

func TestSetupProgressReportsFirstLeaveGrant(t *testing.T) {
	t.Parallel()
	nursery := apitest.NewServer(t).CreateOrganization()
	worker := nursery.CreateMember(access.Worker)
	assert.False(t, getSetupProgress(nursery).HasLeaveGrant)

	worker.AdjustLeave("grant", "Annual leave", 480)

	assert.True(t, getSetupProgress(nursery).HasLeaveGrant)
}

func TestSetupProgressReportsFirstKnowledgeItem(t *testing.T) {
	t.Parallel()
	nursery := apitest.NewServer(t).CreateOrganization()
	assert.False(t, getSetupProgress(nursery).HasKnowledgeItem)

	nursery.CreateKnowledgeItem()

	assert.True(t, getSetupProgress(nursery).HasKnowledgeItem)
}
