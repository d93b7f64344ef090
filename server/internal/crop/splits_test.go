package crop_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"growbench/server/internal/apitest"
	"growbench/server/internal/calendar"
	"growbench/server/internal/crop"
	"growbench/server/internal/database"
	"growbench/server/internal/sales"
)

func TestMovingPartSplitsOffALinkedChild(t *testing.T) {
	f := newFixture(t)

	result := f.worker.SplitBatch(f.batch.ID, 200)

	child := *result.RelatedBatch
	assert.Equal(t, []int{300, 200}, []int{result.Batch.Quantity, child.Quantity})
	assert.Equal(t, f.batch.LocationID, result.Batch.LocationID)
	assert.Equal(t, *result.Event.ToLocationID, child.LocationID)
	assert.Equal(t, database.UUIDArray{f.batch.ID}, child.AncestorIDs)
}

func TestRelativesAreNumberedAfterTheRootAndListedTogether(t *testing.T) {
	f := newFixture(t, body{"code": "L7"})
	f.CreateBatch(body{"code": "l7-3"})
	child := f.worker.SplitBatch(f.batch.ID, 200).RelatedBatch
	f.worker.SplitBatch(child.ID, 50)

	detail := apitest.Decode[crop.BatchDetail](f.worker.Get("/batches/" + child.ID.String()))

	assert.Equal(t, "L7-2", detail.Batch.Code)
	assert.Equal(t, []string{"L7", "L7-4"}, listCodes(detail.RelatedBatches))
}

func TestARepeatedSplitMakesOneChild(t *testing.T) {
	f := newFixture(t)
	split := body{"kind": "split", "qty": 200, "clientId": uuid.New(), "childBatchId": uuid.New(), "toLocationId": f.CreateLocation().ID}

	assert.Equal(t, f.recordEvent(split), f.recordEvent(split))
	assert.Len(t, f.searchCodes(""), 2)
}

func TestPottingOnReplacesTheForecastInsteadOfAddingToIt(t *testing.T) {
	f := newFixture(t, body{"quantity": 6000})
	potID := f.CreateProduct().ID
	f.SetForecast(potID, apitest.DeliveryWeek, 2000)

	child := f.recordEvent(buildPottingOn(potID, 6000, 2000)).RelatedBatch

	availability := apitest.Decode[[]sales.WeekAvailability](f.Admin.Get("/availability/" + potID.String() + "?fromWeek=2027-W14&toWeek=2027-W14"))
	assert.Equal(t, 2000, availability[0].Available)
	assert.Zero(t, f.getQuantity())
	assert.Equal(t, calendar.Date("2027-02-01"), *child.PottedOn)
}

func TestAMoveNeverReducesTheForecast(t *testing.T) {
	f := newFixture(t, body{"readyWeek": apitest.DeliveryWeek})
	f.SetForecast(f.batch.ProductID, apitest.DeliveryWeek, 300)

	f.worker.SplitBatch(f.batch.ID, 200)

	assert.Equal(t, 300, f.getForecastQty(f.batch.ProductID))
}
