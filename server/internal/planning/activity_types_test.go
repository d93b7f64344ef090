package planning_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"growbench/server/internal/apitest"
	"growbench/server/internal/planning"
	"growbench/server/internal/translation"
)

func TestNewOrganizationHasTranslatedActivityTypes(t *testing.T) {
	f := createFixture(t)

	activityTypes := apitest.Decode[[]planning.ActivityType](f.marta.Get("/activity-types"))

	require.NotEmpty(t, activityTypes)
	for _, activityType := range activityTypes {
		assert.Len(t, activityType.Name, len(translation.Languages))
		assert.Contains(t, []int{0, len(translation.Languages)}, len(activityType.Unit))
	}
}

func TestActivityTypeNeedsNoUnit(t *testing.T) {
	f := createFixture(t)

	assert.Empty(t, f.CreateActivityType(apitest.Body{"unit": apitest.Body{"en": " "}}).Unit)
}

func TestActivityTypeCannotRequireAnotherOrganizationsSafetyItem(t *testing.T) {
	f := createFixture(t)
	item := f.Server.CreateOrganization().CreateKnowledgeItem()

	response := f.Admin.Post("/activity-types", apitest.BuildActivityTypeBody(apitest.Body{"clientId": uuid.New(), "safetyItemIds": []uuid.UUID{item.ID}}))

	assert.Equal(t, http.StatusNotFound, response.Status)
}
