package sales_test

import (
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"growbench/server/internal/access"
	"growbench/server/internal/apitest"
	"growbench/server/internal/crop"
	"growbench/server/internal/sales"
)

func TestALossReleasesOnlyWhatNoLongerFitsAndAlertsSales(t *testing.T) {
	f := newFixture(t)
	worker, batch := f.CreateMember(access.Worker), f.createStock(500)
	order := f.createAllocatedOrder(batch, 450)

	worker.RecordLoss(batch.ID, 30)
	assert.Equal(t, 450, f.getSummary(order).AllocatedQty)
	assert.Empty(t, f.seller.ListNotifications())

	worker.RecordLoss(batch.ID, 70)
	summary := f.getSummary(order)
	assert.Equal(t, []int{400, 50, 50}, []int{summary.AllocatedQty, summary.OutstandingQty, summary.ShortQty})
	assert.Equal(t, []apitest.StoredNotification{{Kind: "sales.shortage", Parameters: map[string]any{
		"commitmentId": order.ID.String(), "customerName": "Green & Co", "productName": "Lavender 2 L", "week": "2027-W14", "qty": 50.0,
	}}}, f.seller.ListNotifications())
}

func TestACountReleasesCommitmentsThenReservationsThenOrdersLatestWeekFirst(t *testing.T) {
	f := newFixture(t)
	batch := f.createStock(400)
	commitments := []sales.Commitment{
		f.createAllocatedOrder(batch, 100, body{"type": "commitment"}),
		f.createAllocatedOrder(batch, 100, body{"type": "reservation", "week": week15}),
		f.createAllocatedOrder(batch, 100, body{"type": "reservation"}),
		f.createAllocatedOrder(batch, 100, body{"week": week16}),
	}

	f.Admin.RecordBatchEvent(batch.ID, body{"kind": "adjust", "qty": 240, "reasonId": f.FindReasonID(crop.AdjustEvent)})

	for index, expected := range []int{0, 40, 100, 100} {
		assert.Equal(t, expected, f.getSummary(commitments[index]).AllocatedQty, "commitment %d", index)
	}
	assert.Len(t, f.seller.ListNotifications(), 2)
}

func TestALossAlertsAboutAnOrderThatHasNoBatchYet(t *testing.T) {
	f := newFixture(t)
	batch := f.createStock(500)
	order := f.CreateCommitment(f.productID, 300)
	reservation := f.CreateCommitment(f.productID, 150, body{"type": "reservation"})

	f.Admin.RecordLoss(batch.ID, 80)
	f.Admin.RecordLoss(batch.ID, 10)

	assert.Zero(t, f.getSummary(order).ShortQty)
	assert.Equal(t, 40, f.getSummary(reservation).ShortQty)
	assert.Equal(t, []uuid.UUID{reservation.ID}, f.listCommitmentIDs("isShort=true"))
}

func TestSimultaneousLossesOnSeveralBatchesAlertAboutTheirSum(t *testing.T) {
	f := newFixture(t)
	batches := []crop.Batch{f.createStock(100), f.createStock(100), f.createStock(100), f.createStock(100)}
	order := f.CreateCommitment(f.productID, 365)

	var group sync.WaitGroup
	for _, batch := range batches {
		loss := body{"clientId": uuid.New(), "kind": "loss", "qty": 10, "reason": "Frost", "baseUpdatedAt": batch.UpdatedAt}
		group.Go(func() { f.Admin.Post("/batches/"+batch.ID.String()+"/events", loss) })
	}
	group.Wait()

	assert.Equal(t, 5, f.getSummary(order).ShortQty)
}

func TestAllocationsFollowASplitWithoutAnAlert(t *testing.T) {
	f := newFixture(t)
	batch := f.createStock(500)
	order := f.createAllocatedOrder(batch, 450)
	f.CreateCommitment(f.productID, 200, body{"week": week15})

	child := f.Admin.SplitBatch(batch.ID, 200).RelatedBatch

	assert.Equal(t, map[uuid.UUID]int{batch.ID: 300, child.ID: 150}, f.getAllocations(order))
	assert.Empty(t, f.seller.ListNotifications())
}

func TestAllocationsReturnToTheParentWhenASplitIsReversed(t *testing.T) {
	f := newFixture(t)
	batch := f.createStock(500)
	order := f.createAllocatedOrder(batch, 450)
	split := f.Admin.SplitBatch(batch.ID, 200)

	f.Admin.Post("/batch-events/"+split.Event.ID.String()+"/reversal", body{"clientId": uuid.New(), "reason": "Wrong batch"}).RequireOK()

	assert.Equal(t, map[uuid.UUID]int{batch.ID: 450}, f.getAllocations(order))
	assert.Empty(t, f.seller.ListNotifications())
}

func TestPottingOnReleasesAllocations(t *testing.T) {
	f := newFixture(t)
	batch := f.createStock(500)
	order := f.createAllocatedOrder(batch, 450)

	f.potOn(batch.ID, 200, f.CreateProduct().ID, 200)

	detail := f.GetCommitment(order.ID)
	assert.Equal(t, 150, detail.Commitment.ShortQty)
	assert.Equal(t, sales.CausePottingOn, detail.Changes[0].Cause)
}

func TestALaterReadyWeekAlertsOnceItPassesTheDeliveryWeek(t *testing.T) {
	f := newFixture(t)
	batch := f.createStock(500)
	order := f.createAllocatedOrder(batch, 200)

	f.Admin.RecordBatchEvent(batch.ID, body{"kind": "growth", "readyWeek": week14})
	assert.Empty(t, f.seller.ListNotifications())

	f.Admin.RecordBatchEvent(batch.ID, body{"kind": "growth", "readyWeek": week15})
	f.Admin.RecordBatchEvent(batch.ID, body{"kind": "growth", "readyWeek": week16})
	summary := f.getSummary(order)
	assert.Equal(t, []int{200, 200, 200}, []int{summary.AllocatedQty, summary.LateQty, summary.ShortQty})
	assert.Len(t, f.seller.ListNotifications(), 1)
}

func TestReleasingALateAllocationAlertsSales(t *testing.T) {
	f := newFixture(t)
	for _, readyWeek := range []any{week16, nil} {
		batch := f.createStock(200, body{"readyWeek": readyWeek})
		order := f.createAllocatedOrder(batch, 200)

		f.Admin.RecordLoss(batch.ID, 50)

		summary := f.getSummary(order)
		assert.Equal(t, []int{150, 50}, []int{summary.AllocatedQty, summary.ShortQty}, "readyWeek %v", readyWeek)
	}
	assert.Len(t, f.seller.ListNotifications(), 2)
}

func TestAssigningTheReplacementEndsTheAlert(t *testing.T) {
	f := newFixture(t)
	batch, replacement := f.createStock(200), f.createStock(300, body{"readyWeek": week14})
	order := f.createAllocatedOrder(batch, 200)
	f.Admin.RecordLoss(batch.ID, 50)
	require.Equal(t, []int{150, 50}, listProposed(f.GetCommitment(order.ID).Batches))

	f.seller.Put(getPath(order)+"/allocations", body{"allocations": []body{{"batchId": batch.ID, "qty": 150}, {"batchId": replacement.ID, "qty": 50}}}).RequireOK()
	f.SendAllocation(order.ID, batch.ID, 10).RequireOK()

	assert.Empty(t, f.listCommitmentIDs("isShort=true"))
}

func TestAssigningWhatAnOrderLeavesDoesNotEndAReservationsAlert(t *testing.T) {
	f := newFixture(t)
	batch := f.createStock(500)
	reservation := f.CreateCommitment(f.productID, 150, body{"type": "reservation"})
	f.CreateCommitment(f.productID, 300)
	f.Admin.RecordLoss(batch.ID, 90)
	require.Equal(t, []int{110}, listProposed(f.GetCommitment(reservation.ID).Batches))

	f.SendAllocation(reservation.ID, batch.ID, 110).RequireOK()

	assert.Equal(t, 40, f.getSummary(reservation).ShortQty)
}

func TestDismissingEndsTheAlert(t *testing.T) {
	f := newFixture(t)
	batch := f.createStock(200)
	order := f.createAllocatedOrder(batch, 200)
	f.Admin.RecordLoss(batch.ID, 50)

	f.seller.Post(getPath(order)+"/shortage-dismissal", nil).RequireOK()

	assert.Empty(t, f.listCommitmentIDs("isShort=true"))
	assert.Equal(t, 50, f.getSummary(order).OutstandingQty)
}

func TestAdminsAreAlertedWhenNobodyIsInSales(t *testing.T) {
	f := newFixture(t)
	f.Admin.Post("/members/"+f.seller.ID.String()+"/deactivation", body{"reason": "Left"}).RequireOK()
	batch := f.createStock(200)
	f.createAllocatedOrder(batch, 200)

	f.Admin.RecordLoss(batch.ID, 50)

	assert.Len(t, f.Admin.ListNotifications(), 1)
}
