package activity_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"growbench/server/internal/access"
	"growbench/server/internal/activity"
	"growbench/server/internal/apitest"
	"growbench/server/internal/knowledge"
)

// createSafetyType returns a safety item, and the override that logs an activity type which requires it.
func (f fixture) createSafetyType() (knowledge.KnowledgeItem, apitest.Body) {
	item := f.CreateKnowledgeItem()
	return item, apitest.Body{"activityTypeId": f.CreateActivityType(apitest.Body{"safetyItemIds": []uuid.UUID{item.ID}}).ID}
}

// createReplacedSafetyType is createSafetyType for an item that Marta acknowledged before it was replaced at 16:00. The clock then shows 18:00.
func (f fixture) createReplacedSafetyType() (knowledge.KnowledgeItem, apitest.Body) {
	item, body := f.createSafetyType()
	f.marta.Acknowledge(item)
	f.ReviseKnowledgeItem(item)
	f.Server.SetNow(apitest.ParseLocalTime("2027-02-01 18:00"))
	return item, body
}

func TestLoggingNeedsTheSafetyAcknowledgement(t *testing.T) {
	f := createFixture(t)
	item, body := f.createSafetyType()
	assert.Equal(t, "activity.safety_required", f.postEntry(f.marta, body).ProblemCode())

	f.marta.Acknowledge(item)

	assert.False(t, f.marta.LogActivity(body).IsSafetyOutdated)
}

func TestNewVersionMustBeAcknowledgedAgain(t *testing.T) {
	f := createFixture(t)
	item, body := f.createReplacedSafetyType()

	response := f.postEntry(f.marta, body, apitest.Body{"safetyVersions": apitest.Body{item.ID.String(): 2}})

	assert.Equal(t, "activity.safety_required", response.ProblemCode())
}

func TestEntryMadeOfflineUnderAReplacedVersionIsFlagged(t *testing.T) {
	f := createFixture(t)
	item, body := f.createReplacedSafetyType()

	assert.True(t, f.marta.LogActivity(body, apitest.Body{"safetyVersions": apitest.Body{item.ID.String(): 1}}).IsSafetyOutdated)
}

func TestWorkBegunBeforeTheReplacementIsFlagged(t *testing.T) {
	f := createFixture(t)
	_, body := f.createReplacedSafetyType()

	assert.True(t, f.marta.LogActivity(body, buildPeriod("15:00", "17:00")).IsSafetyOutdated)
}

func TestEveryCrewMemberNeedsTheAcknowledgement(t *testing.T) {
	f := createFixture(t)
	item, body := f.createSafetyType()
	f.marta.Acknowledge(item)

	assert.Equal(t, "Ion", f.postEntry(f.supervisor, body, f.buildCrewBody()).Problem().Parameters["name"])
}

func TestDeactivatedMembersWorkWithoutTheAcknowledgementIsFlagged(t *testing.T) {
	f := createFixture(t)
	item, body := f.createSafetyType()
	f.marta.Acknowledge(item)
	f.Admin.Post("/members/"+f.ion.ID.String()+"/deactivation", apitest.Body{"reason": "Season ended"}).RequireOK()

	entries := apitest.Decode[[]activity.ActivityEntryDetail](f.postEntry(f.supervisor, body, f.buildCrewBody()))

	isFlagged := map[uuid.UUID]bool{}
	for _, entry := range entries {
		isFlagged[entry.MemberID] = entry.IsSafetyMissing
	}
	assert.Equal(t, map[uuid.UUID]bool{f.marta.ID: false, f.ion.ID: true}, isFlagged)
}

func TestSafetyIsNotCheckedWithOnlyThePlanningModule(t *testing.T) {
	f := createFixture(t)
	_, body := f.createSafetyType()
	f.UpdateSettings(apitest.Body{"modules": []access.Module{access.PlanningModule}})

	assert.Equal(t, http.StatusOK, f.postEntry(f.marta, body).Status)
}
