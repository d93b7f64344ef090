package organization_test

import (
	"context"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"growbench/server/internal/apitest"
	"growbench/server/internal/organization"
)

func putSettings(nursery *apitest.Organization, overrides apitest.Body) apitest.Response {
	return nursery.Admin.Put("/organization", apitest.BuildSettingsBody(overrides))
}

func TestSalesModuleRequiresCrop(t *testing.T) {
	assert.Equal(t, "admin.sales_needs_crop", putSettings(createTestOrganization(t), apitest.Body{"modules": []string{"sales"}}).ProblemCode())
}

func TestUnknownTimeZoneIsRefused(t *testing.T) {
	assert.Equal(t, "admin.invalid_time_zone", putSettings(createTestOrganization(t), apitest.Body{"timeZone": "Europe/Boskoop"}).ProblemCode())
}

func TestLockedWeekStartCannotChange(t *testing.T) {
	nursery := createTestOrganization(t)
	require.NoError(t, organization.LockWeekStart(nursery.Server.DB.Use(context.Background()), nursery.ID))

	assert.Equal(t, "admin.week_start_locked", putSettings(nursery, apitest.Body{"weekStartsOn": 0}).ProblemCode())
}

func TestAreaNamesAreUniqueIgnoringCase(t *testing.T) {
	nursery := createTestOrganization(t)
	nursery.Admin.Post("/areas", apitest.Body{"clientId": uuid.New(), "name": "Tunnels"}).RequireOK()

	problem := nursery.Admin.Post("/areas", apitest.Body{"clientId": uuid.New(), "name": " tunnels"}).Problem()

	assert.Equal(t, []string{"common.duplicate", "name"}, []string{string(problem.Code), problem.Field})
}
