package crop_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"growbench/server/internal/apitest"
)

func TestReversingALossRestoresTheQuantityAndKeepsBothEvents(t *testing.T) {
	f := newFixture(t)

	f.sendReversal(f.recordEvent(buildLoss(200)).Event.ID).RequireOK()

	events := f.listEvents(f.batch.ID)
	assert.Equal(t, 500, f.getQuantity())
	assert.Equal(t, events[1].ID, *events[0].ReversedEventID)
	assert.True(t, events[1].IsReversed)
}

func TestAnEventIsReversedOnlyOnce(t *testing.T) {
	f := newFixture(t)
	lossID := f.recordEvent(buildLoss(200)).Event.ID
	f.sendReversal(lossID).RequireOK()

	assert.Equal(t, "crop.already_reversed", f.sendReversal(lossID).ProblemCode())
}

func TestARepeatedReversalRequestSucceeds(t *testing.T) {
	f := newFixture(t)
	path := "/batch-events/" + f.recordEvent(buildLoss(200)).Event.ID.String() + "/reversal"
	request := body{"clientId": uuid.New(), "reason": "Mistake"}

	f.Admin.Post(path, request).RequireOK()
	f.Admin.Post(path, request).RequireOK()

	assert.Equal(t, 500, f.getQuantity())
}

func TestALossCannotBeReversedAfterACount(t *testing.T) {
	f := newFixture(t)
	lossID := f.recordEvent(buildLoss(200)).Event.ID
	f.recordEvent(buildCount(500))

	assert.Equal(t, "crop.superseded", f.sendReversal(lossID).ProblemCode())
}

func TestReversingAMoveAndAGrowthUpdateRestoresTheBatch(t *testing.T) {
	f := newFixture(t)
	move := f.recordEvent(body{"kind": "move", "toLocationId": f.CreateLocation().ID})
	growth := f.recordEvent(body{"kind": "growth", "stage": f.ListCropTerms().Stages[3].ID, "readyWeek": apitest.DeliveryWeek})

	f.sendReversal(move.Event.ID).RequireOK()
	f.sendReversal(growth.Event.ID).RequireOK()

	batch := f.GetBatch(f.batch.ID)
	assert.Equal(t, f.batch.LocationID, batch.LocationID)
	assert.Equal(t, f.batch.SearchText, batch.SearchText)
	assert.Equal(t, f.batch.Stage, batch.Stage)
	assert.Nil(t, batch.ReadyWeek)
}

func TestReversingPottingOnRestoresThePlugsAndTheForecast(t *testing.T) {
	f := newFixture(t)
	potID := f.CreateProduct().ID
	f.SetForecast(potID, apitest.DeliveryWeek, 80)
	child := f.recordEvent(buildPottingOn(potID, 300, 100)).RelatedBatch

	f.sendReversal(f.listEvents(child.ID)[0].ID).RequireOK()

	assert.Equal(t, 500, f.getQuantity())
	assert.Zero(t, f.GetBatch(child.ID).Quantity)
	assert.Equal(t, 80, f.getForecastQty(potID))
}

func TestASplitCannotBeReversedAfterItsChildLostPlants(t *testing.T) {
	f := newFixture(t)
	split := f.worker.SplitBatch(f.batch.ID, 200)
	f.worker.RecordLoss(split.RelatedBatch.ID, 1)

	assert.Equal(t, "crop.superseded", f.sendReversal(split.Event.ID).ProblemCode())
	assert.Equal(t, 300, f.getQuantity())
}

func TestADispatchIsReversedOnlyBySales(t *testing.T) {
	f := newFixture(t, body{"readyWeek": apitest.DeliveryWeek})
	orderID := f.CreateCommitment(f.batch.ProductID, 200).ID
	f.SendAllocation(orderID, f.batch.ID, 200).RequireOK()
	f.CreateDispatch(orderID, f.batch.ID, 200)

	assert.Equal(t, "crop.not_reversible", f.sendReversal(f.listEvents(f.batch.ID)[0].ID).ProblemCode())
}

func (f fixture) archiveLocation(locationID uuid.UUID) {
	f.Admin.Put("/locations/"+locationID.String(), body{"areaId": f.AreaID, "code": "OLD", "name": "Tunnel", "isArchived": true}).RequireOK()
}

func TestAnEmptyBatchOfAnArchivedProductGetsNoStock(t *testing.T) {
	f := newFixture(t)
	lossID := f.recordEvent(buildLoss(500)).Event.ID
	f.Admin.Put("/products/"+f.batch.ProductID.String(), body{"name": "Lavender", "isArchived": true}).RequireOK()

	assert.Equal(t, "crop.archived", f.sendReversal(lossID).ProblemCode())
	assert.Equal(t, "crop.archived", f.sendEvent(buildCount(10)).ProblemCode())
	assert.Zero(t, f.getQuantity())
}

func TestAnEmptyBatchInAnArchivedLocationCannotBeCountedAboveZero(t *testing.T) {
	f := newFixture(t)
	f.recordEvent(buildLoss(500))
	f.archiveLocation(f.batch.LocationID)

	assert.Equal(t, "crop.archived", f.sendEvent(buildCount(10)).ProblemCode())
}

func TestAMoveFromAnArchivedLocationCannotBeReversed(t *testing.T) {
	f := newFixture(t)
	move := f.recordEvent(body{"kind": "move", "toLocationId": f.CreateLocation().ID})
	f.archiveLocation(f.batch.LocationID)

	assert.Equal(t, "crop.archived", f.sendReversal(move.Event.ID).ProblemCode())
}
