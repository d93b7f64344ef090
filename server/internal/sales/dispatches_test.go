package sales_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"growbench/server/internal/apitest"
	"growbench/server/internal/sales"
)

func (f fixture) reverseDispatch(dispatch sales.Dispatch) {
	f.seller.Post("/dispatches/"+dispatch.ID.String()+"/reversal", body{"reason": "Wrong lorry"}).RequireOK()
}

func TestAvailabilityStaysTheSameFromReservationToDispatch(t *testing.T) {
	f := newFixture(t)
	batch := f.createStock(500)

	reservation := f.CreateCommitment(f.productID, 200, body{"type": "reservation"})
	assert.Equal(t, 300, f.getWeek(week14).Available, "reserved")
	f.SendAllocation(reservation.ID, batch.ID, 200).RequireOK()
	assert.Equal(t, 300, f.getWeek(week14).Available, "allocated")
	f.sendUpdate(reservation, body{"type": "order"}).RequireOK()
	assert.Equal(t, 300, f.getWeek(week14).Available, "ordered")
	f.CreateDispatch(reservation.ID, batch.ID, 200)
	assert.Equal(t, sales.WeekAvailability{Week: week14, Physical: 300, Available: 300}, f.getWeek(week14), "dispatched")
	assert.Equal(t, sales.StatusFulfilled, f.getSummary(reservation).Status)
}

func TestAPartialDispatchLowersBatchAllocationAndOpenQuantity(t *testing.T) {
	f := newFixture(t)
	batch := f.createStock(500)
	order := f.createAllocatedOrder(batch, 200)

	f.CreateDispatch(order.ID, batch.ID, 80)

	assert.Equal(t, 420, f.GetBatch(batch.ID).Quantity)
	assert.Equal(t, 120, f.getSummary(order).AllocatedQty)
	assert.Equal(t, 120, f.getWeek(week14).Ordered)
}

func TestARepeatedDispatchShipsOnce(t *testing.T) {
	f := newFixture(t)
	batch := f.createStock(500)
	request := apitest.BuildDispatchBody(f.createAllocatedOrder(batch, 200).ID, batch.ID, 200)

	first := apitest.Decode[sales.Dispatch](f.seller.Post("/dispatches", request))
	second := apitest.Decode[sales.Dispatch](f.seller.Post("/dispatches", request))

	assert.Equal(t, first.Number, second.Number)
	assert.Equal(t, 300, f.GetBatch(batch.ID).Quantity)
}

func TestOneBadLineRefusesTheWholeDispatch(t *testing.T) {
	f := newFixture(t)
	batch := f.createStock(500)
	goodLine := body{"commitmentId": f.createAllocatedOrder(batch, 100).ID, "batchId": batch.ID, "qty": 100}

	for expectedCode, badLine := range map[string]body{
		"sales.exceeds_allocation": {"commitmentId": f.createAllocatedOrder(batch, 100).ID, "batchId": batch.ID, "qty": 101},
		"sales.mixed_deliveries":   {"commitmentId": f.createAllocatedOrder(batch, 100, body{"reference": "PO-2"}).ID, "batchId": batch.ID, "qty": 100},
	} {
		assert.Equal(t, expectedCode, f.seller.Post("/dispatches", body{"clientId": uuid.New(), "lines": []body{goodLine, badLine}}).ProblemCode())
	}
	assert.Equal(t, 500, f.GetBatch(batch.ID).Quantity)
}

func TestReversingRestoresBatchAllocationAndOpenQuantityOnce(t *testing.T) {
	f := newFixture(t)
	batch := f.createStock(200)
	order := f.createAllocatedOrder(batch, 200)
	before := f.getSummary(order)
	dispatch := f.CreateDispatch(order.ID, batch.ID, 200)

	f.reverseDispatch(dispatch)
	f.reverseDispatch(dispatch)

	assert.Equal(t, before, f.getSummary(order))
	assert.Equal(t, 200, f.GetBatch(batch.ID).Quantity)
}

func (f fixture) recordCount(batchID uuid.UUID, qty int) (eventID uuid.UUID) {
	return f.Admin.RecordBatchEvent(batchID, body{"kind": "adjust", "qty": qty, "reason": "Stock count"}).Event.ID
}

func (f fixture) sendEventReversal(eventID uuid.UUID) apitest.Response {
	return f.Admin.Post("/batch-events/"+eventID.String()+"/reversal", body{"clientId": uuid.New(), "reason": "Mistake"})
}

func TestReversingAfterACountKeepsTheCountedQuantity(t *testing.T) {
	f := newFixture(t)
	batch := f.createStock(500)
	order := f.createAllocatedOrder(batch, 200)
	before := f.getSummary(order)
	dispatch := f.CreateDispatch(order.ID, batch.ID, 200)
	countID := f.recordCount(batch.ID, 500)

	f.reverseDispatch(dispatch)

	assert.Equal(t, before, f.getSummary(order))
	assert.Equal(t, "crop.superseded", f.sendEventReversal(countID).ProblemCode())
	assert.Equal(t, 500, f.GetBatch(batch.ID).Quantity)
}

func TestReversingAfterAReversedCountReturnsThePlants(t *testing.T) {
	f := newFixture(t)
	batch := f.createStock(500)
	dispatch := f.CreateDispatch(f.createAllocatedOrder(batch, 200).ID, batch.ID, 200)
	f.sendEventReversal(f.recordCount(batch.ID, 450)).RequireOK()

	f.reverseDispatch(dispatch)

	assert.Equal(t, 500, f.GetBatch(batch.ID).Quantity)
}

func TestReversingAfterACountRestoresOnlyTheAllocationsThatFit(t *testing.T) {
	f := newFixture(t)
	batch := f.createStock(500)
	otherOrder := f.createAllocatedOrder(batch, 100)
	var lines []body
	for range 2 {
		lines = append(lines, body{"commitmentId": f.createAllocatedOrder(batch, 200).ID, "batchId": batch.ID, "qty": 200})
	}
	dispatch := apitest.Decode[sales.Dispatch](f.seller.Post("/dispatches", body{"clientId": uuid.New(), "lines": lines}))
	f.recordCount(batch.ID, 350)

	f.reverseDispatch(dispatch)

	assert.Equal(t, 350, f.GetBatch(batch.ID).AllocatedQty)
	assert.Equal(t, 100, f.getSummary(otherOrder).AllocatedQty)
	assert.Equal(t, 500, f.getWeek(week14).Ordered)
}

func TestReversingAfterCancellationFreesThePlants(t *testing.T) {
	f := newFixture(t)
	batch := f.createStock(500)
	order := f.createAllocatedOrder(batch, 200)
	dispatch := f.CreateDispatch(order.ID, batch.ID, 80)
	f.cancelCommitment(order)

	f.reverseDispatch(dispatch)

	assert.Zero(t, f.GetBatch(batch.ID).AllocatedQty)
	assert.Equal(t, 500, f.getWeek(week14).Available)
}

func TestADeliveryIsPickedInLocationOrder(t *testing.T) {
	f := newFixture(t)
	var order sales.Commitment
	for _, code := range []string{"T10", "B1", "T2"} {
		order = f.createAllocatedOrder(f.CreateBatch(body{"locationId": f.CreateLocation(body{"code": code}).ID}), 10)
	}
	f.createAllocatedOrder(f.createStock(10), 10, body{"reference": "PO-2"})

	var locationCodes []string
	for _, line := range apitest.Decode[sales.Delivery](f.seller.Get(getPath(order) + "/delivery")).PickingLines {
		locationCodes = append(locationCodes, line.LocationCode)
	}

	assert.Equal(t, []string{"B1", "T2", "T10"}, locationCodes)
}

func TestEachDispatchHasANumberedDeliveryNote(t *testing.T) {
	f := newFixture(t)
	batch := f.createStock(500)
	order := f.createAllocatedOrder(batch, 200)
	f.CreateDispatch(order.ID, batch.ID, 80)
	f.CreateDispatch(order.ID, batch.ID, 120)

	notes := apitest.Decode[sales.Delivery](f.seller.Get(getPath(order) + "/delivery")).Dispatches

	require.Len(t, notes, 2)
	assert.Equal(t, 2, notes[0].Number)
	assert.Equal(t, []sales.DeliveryNoteLine{{ProductID: f.productID, BatchCode: batch.Code, Qty: 120}}, notes[0].Lines)
}

func TestADeliveryNoteMarksTheBatchesCountedSince(t *testing.T) {
	f := newFixture(t)
	batch := f.createStock(500)
	order := f.createAllocatedOrder(batch, 200)
	f.CreateDispatch(order.ID, batch.ID, 80)
	f.recordCount(batch.ID, 400)
	f.CreateDispatch(order.ID, batch.ID, 120)

	notes := apitest.Decode[sales.Delivery](f.seller.Get(getPath(order) + "/delivery")).Dispatches

	assert.False(t, notes[0].Lines[0].IsCountedSince, "the dispatch after the count")
	assert.True(t, notes[1].Lines[0].IsCountedSince, "the dispatch before the count")
}
