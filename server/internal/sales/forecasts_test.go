package sales_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"growbench/server/internal/apitest"
	"growbench/server/internal/crop"
	"growbench/server/internal/sales"
)

func TestSettingForecastsKeepsTheOtherWeeks(t *testing.T) {
	f := newFixture(t)
	f.SetForecast(f.productID, week14, 100)
	f.SetForecast(f.productID, week15, 200)

	response := f.seller.Put("/forecasts/"+f.productID.String(), body{"weeks": []body{{"week": week15, "qty": 0}, {"week": week16, "qty": 1}, {"week": week16, "qty": 300}}})

	expected := []sales.Forecast{{ProductID: f.productID, Week: week14, Qty: 100}, {ProductID: f.productID, Week: week16, Qty: 300}}
	assert.Equal(t, expected, apitest.Decode[[]sales.Forecast](response))
}

func TestCreatingABatchReducesTheForecast(t *testing.T) {
	f := newFixture(t)
	f.SetForecast(f.productID, week14, 500)

	f.createStock(300, body{"readyWeek": week14, "isInForecast": true})
	assert.Equal(t, 200, f.getWeek(week14).Forecast)

	f.createStock(300, body{"readyWeek": week14, "isInForecast": true})
	assert.Equal(t, sales.WeekAvailability{Week: week14, Physical: 600, Available: 600}, f.getWeek(week14))
}

func TestABatchThatWasNotInTheForecastLeavesIt(t *testing.T) {
	f := newFixture(t)
	f.SetForecast(f.productID, week14, 500)

	f.createStock(300, body{"readyWeek": week14, "isInForecast": false})

	assert.Equal(t, 800, f.getWeek(week14).Available)
}

func TestAMoveLeavesTheForecast(t *testing.T) {
	f := newFixture(t)
	batch := f.createStock(300, body{"readyWeek": week14})
	f.SetForecast(f.productID, week14, 500)

	f.Admin.SplitBatch(batch.ID, 100)

	assert.Equal(t, 500, f.getWeek(week14).Forecast)
}

func (f fixture) potOn(batchID uuid.UUID, plantCount int, productID uuid.UUID, potCount int) crop.BatchEventResult {
	return f.Admin.RecordBatchEvent(batchID, body{
		"kind": "split", "qty": plantCount, "childBatchId": uuid.New(), "readyWeek": week14,
		"pottingOn": body{"productId": productID, "potCount": potCount, "isInForecast": true},
	})
}

func TestPottingOnTurnsTheForecastIntoStock(t *testing.T) {
	f := newFixture(t)
	plugs := f.CreateBatch(body{"quantity": 7000})
	f.SetForecast(f.productID, week14, 2000)

	result := f.potOn(plugs.ID, 6000, f.productID, 2000)

	assert.Equal(t, 1000, result.Batch.Quantity)
	assert.Equal(t, sales.WeekAvailability{Week: week14, Physical: 2000, Available: 2000}, f.getWeek(week14))
}

func TestReversingPottingOnRestoresTheForecast(t *testing.T) {
	f := newFixture(t)
	f.SetForecast(f.productID, week14, 1500)
	result := f.potOn(f.CreateBatch(body{"quantity": 6000}).ID, 6000, f.productID, 2000)

	f.Admin.Post("/batch-events/"+result.Event.ID.String()+"/reversal", body{"clientId": uuid.New(), "reason": "Wrong batch"}).RequireOK()

	assert.Equal(t, sales.WeekAvailability{Week: week14, Forecast: 1500, Available: 1500}, f.getWeek(week14))
}
