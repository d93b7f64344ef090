package crop_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"growbench/server/internal/apitest"
	"growbench/server/internal/translation"
)

func TestDefaultStagesAndReasonsShipInEveryLanguage(t *testing.T) {
	terms := newFixture(t).ListCropTerms()

	assert.Len(t, terms.Stages, 4)
	for _, stage := range terms.Stages {
		assert.Len(t, stage.Name, len(translation.Languages))
	}
	assert.Len(t, terms.Reasons, 10)
	for _, reason := range terms.Reasons {
		assert.Len(t, reason.Name, len(translation.Languages))
	}
}

func TestANewStageCanBePlacedBetweenOthers(t *testing.T) {
	f := newFixture(t)
	stageID, name := uuid.New(), body{"en": "Hardening"}
	f.Admin.Post("/crop-terms", body{"clientId": stageID, "kind": "stage", "name": name}).RequireOK()

	f.Admin.Put("/crop-terms/"+stageID.String(), body{"name": name, "index": 3}).RequireOK()

	var names []string
	for _, stage := range f.ListCropTerms().Stages {
		names = append(names, stage.Name.Pick())
	}
	assert.Equal(t, []string{"Sown", "Rooting", "Growing", "Hardening", "Ready"}, names)
}

func TestTheLastReasonOfAKindCannotBeArchived(t *testing.T) {
	f := newFixture(t)
	var responses []apitest.Response

	for _, reason := range f.ListCropTerms().Reasons {
		if reason.Kind == "adjust" {
			responses = append(responses, f.Admin.Put("/crop-terms/"+reason.ID.String(), body{"name": reason.Name, "isArchived": true}))
		}
	}

	responses[2].RequireOK()
	assert.Equal(t, "crop.last_term", responses[3].ProblemCode())
}
