package timeclock_test

import (
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"growbench/server/internal/apitest"
	"growbench/server/internal/organization"
	"growbench/server/internal/timeclock"
)

func rotateCode(nursery *apitest.Organization, siteID, clientID uuid.UUID) string {
	return apitest.Decode[organization.SitePoster](nursery.Admin.Post("/sites/"+siteID.String()+"/rotations", apitest.Body{"clientId": clientID})).Code
}

func TestScanRecordsTheSite(t *testing.T) {
	worker := createWorker(t)
	poster := worker.Organization.CreateSite()

	event := sendEvent(worker, kindIn, apitest.Body{"code": poster.Code})

	assert.Equal(t, &poster.Site.ID, event.SiteID)
	assert.False(t, event.Manual)
}

func TestAnotherOrganizationsCodeStoresNothing(t *testing.T) {
	worker := createWorker(t)
	poster := worker.Server.CreateOrganization().CreateSite()

	assert.Equal(t, "clock.foreign_code", worker.SendClockEvent(kindIn, apitest.Body{"code": poster.Code}).ProblemCode())
	assert.Empty(t, listOwnEvents(worker))
}

func TestAlteredCodeIsRejected(t *testing.T) {
	worker := createWorker(t)
	poster, otherPoster, foreignPoster := worker.Organization.CreateSite(), worker.Organization.CreateSite(), worker.Server.CreateOrganization().CreateSite()
	codes := map[string]string{
		"not a site code":      "8712345678906",
		"short signature":      poster.Code[:len(poster.Code)-1],
		"another site's id":    strings.Replace(poster.Code, poster.Site.ID.String(), otherPoster.Site.ID.String(), 1),
		"another org's poster": "org:" + worker.Organization.ID.String() + foreignPoster.Code[strings.Index(foreignPoster.Code, ":site:"):],
	}

	for name, code := range codes {
		assert.Equal(t, "clock.invalid_code", worker.SendClockEvent(kindIn, apitest.Body{"code": code}).ProblemCode(), name)
	}
}

func TestOldCodeIsRejectedAfterRotation(t *testing.T) {
	worker := createWorker(t)
	poster := worker.Organization.CreateSite()
	newCode := rotateCode(worker.Organization, poster.Site.ID, uuid.New())

	assert.Equal(t, "clock.invalid_code", worker.SendClockEvent(kindIn, apitest.Body{"code": poster.Code}).ProblemCode())
	assert.Empty(t, sendEvent(worker, kindIn, apitest.Body{"code": newCode}).Flags)
}

func TestScanQueuedBeforeTwoRotationsIsAcceptedAndFlagged(t *testing.T) {
	worker := createWorker(t)
	poster := worker.Organization.CreateSite()
	rotateCode(worker.Organization, poster.Site.ID, uuid.New())
	rotateCode(worker.Organization, poster.Site.ID, uuid.New())

	event := worker.RecordClockEvent(kindIn, "2027-02-01 07:00", apitest.Body{"code": poster.Code})

	assert.True(t, event.HasFlag(timeclock.FlagRetiredCode))
}

func TestRepeatedRotationRequestRotatesOnce(t *testing.T) {
	nursery := createWorker(t).Organization
	siteID, clientID := nursery.CreateSite().Site.ID, uuid.New()
	firstCode := rotateCode(nursery, siteID, clientID)

	assert.Equal(t, firstCode, rotateCode(nursery, siteID, clientID))
}

func TestArchivedSiteAcceptsOnlyEarlierScans(t *testing.T) {
	worker := createWorker(t)
	poster := worker.Organization.CreateSite()
	worker.Organization.Admin.Put("/sites/"+poster.Site.ID.String(), apitest.Body{"areaId": poster.Site.AreaID, "name": "Gate", "isArchived": true}).RequireOK()

	worker.RecordClockEvent(kindIn, "2027-02-01 07:00", apitest.Body{"code": poster.Code})

	assert.Equal(t, "clock.invalid_code", worker.SendClockEvent(kindOut, apitest.Body{"code": poster.Code}).ProblemCode())
}

func TestSiteListHoldsNoSecret(t *testing.T) {
	worker := createWorker(t)
	poster := worker.Organization.CreateSite(apitest.Body{"name": "Gate"})

	sites := apitest.Decode[[]map[string]any](worker.Get("/sites"))

	assert.Equal(t, []map[string]any{{"id": poster.Site.ID.String(), "areaId": poster.Site.AreaID.String(), "name": "Gate"}}, sites)
}

func TestDuplicateSiteNameIsRefusedWithItsField(t *testing.T) {
	nursery := createWorker(t).Organization
	nursery.CreateSite(apitest.Body{"name": "Gate"})

	problem := nursery.Admin.Post("/sites", apitest.Body{"clientId": uuid.New(), "areaId": nursery.AreaID, "name": " gate "}).Problem()

	assert.Equal(t, "name", problem.Field)
}
