package sales_test

import (
	"net/http"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"growbench/server/internal/calendar"
	"growbench/server/internal/sales"
)

func TestOnlyOneOfTwoConcurrentAllocationsFitsTheBatch(t *testing.T) {
	f := newFixture(t)
	batch := f.createStock(300)
	statuses := make([]int, 2)

	var group sync.WaitGroup
	for index, order := range []sales.Commitment{f.CreateCommitment(f.productID, 200), f.CreateCommitment(f.productID, 200)} {
		group.Go(func() { statuses[index] = f.SendAllocation(order.ID, batch.ID, 200).Status })
	}
	group.Wait()

	assert.ElementsMatch(t, []int{http.StatusOK, http.StatusConflict}, statuses)
	assert.Equal(t, 200, f.GetBatch(batch.ID).AllocatedQty)
}

func TestAnAllocationMustFitTheCommitment(t *testing.T) {
	f := newFixture(t)

	response := f.SendAllocation(f.CreateCommitment(f.productID, 100).ID, f.createStock(300).ID, 101)

	assert.Equal(t, "sales.exceeds_commitment", response.ProblemCode())
}

func TestAnAllocationNeedsTheSameProduct(t *testing.T) {
	f := newFixture(t)

	response := f.SendAllocation(f.CreateCommitment(f.productID, 100).ID, f.CreateBatch().ID, 100)

	assert.Equal(t, "sales.wrong_product", response.ProblemCode())
}

func TestAnotherOrganizationsBatchCannotBeAllocated(t *testing.T) {
	f := newFixture(t)

	response := f.SendAllocation(f.CreateCommitment(f.productID, 100).ID, f.Server.CreateOrganization().CreateBatch().ID, 100)

	assert.Equal(t, http.StatusNotFound, response.Status)
}

func TestSettingAllocationsReplacesTheEarlierOnes(t *testing.T) {
	f := newFixture(t)
	order, otherBatch := f.createAllocatedOrder(f.createStock(300), 100), f.createStock(300)

	f.SendAllocation(order.ID, otherBatch.ID, 80).RequireOK()

	assert.Equal(t, map[uuid.UUID]int{otherBatch.ID: 80}, f.getAllocations(order))
	assert.Equal(t, 20, f.getSummary(order).OutstandingQty)
}

func TestAnAllocationIsSyncedWithoutMakingQueuedEditsStale(t *testing.T) {
	f := newFixture(t)
	batch := f.createStock(300)

	f.createAllocatedOrder(batch, 100)

	current := f.GetBatch(batch.ID)
	assert.Greater(t, current.Revision, batch.Revision)
	assert.Equal(t, batch.UpdatedAt, current.UpdatedAt)
}

func TestTheProposalLeavesTheOldestPlantsToAnEarlierOrder(t *testing.T) {
	f := newFixture(t)
	f.createStock(100)
	f.createStock(100, body{"readyWeek": week15})
	f.CreateCommitment(f.productID, 80)

	batches := f.GetCommitment(f.CreateCommitment(f.productID, 100, body{"week": week16}).ID).Batches

	assert.Equal(t, []int{20, 80}, listProposed(batches))
}

func listProposed(batches []sales.AssignableBatch) (quantities []int) {
	for _, batch := range batches {
		quantities = append(quantities, batch.ProposedQty)
	}
	return quantities
}

func TestProposeAllocations(t *testing.T) {
	t.Parallel()
	tunnel, bed := uuid.New(), uuid.New()
	buildBatch := func(readyWeek calendar.Week, locationID uuid.UUID, freeQty, allocatedQty int) sales.AssignableBatch {
		stock := sales.StockBatch{ReadyWeek: &readyWeek, LocationID: locationID, FreeQty: freeQty}
		return sales.AssignableBatch{StockBatch: stock, AllocatedQty: allocatedQty, IsLate: readyWeek > week15}
	}
	testCases := []struct {
		name     string
		batches  []sales.AssignableBatch
		expected []int
	}{
		{"oldest first", []sales.AssignableBatch{buildBatch(week10, tunnel, 60, 0), buildBatch(week14, bed, 500, 0)}, []int{60, 40}},
		{"one location among equally old batches", []sales.AssignableBatch{buildBatch(week10, tunnel, 90, 0), buildBatch(week10, bed, 60, 0), buildBatch(week10, bed, 60, 0)}, []int{0, 60, 40}},
		{"a location that is already used", []sales.AssignableBatch{buildBatch(week10, tunnel, 0, 70), buildBatch(week14, bed, 500, 0), buildBatch(week14, tunnel, 30, 0)}, []int{70, 0, 30}},
		{"never a late batch", []sales.AssignableBatch{buildBatch(week10, tunnel, 60, 0), buildBatch(week16, bed, 500, 0)}, []int{60, 0}},
		{"a late allocation is replaced as far as possible", []sales.AssignableBatch{buildBatch(week10, tunnel, 60, 0), buildBatch(week16, bed, 0, 100)}, []int{60, 40}},
	}
	for _, testCase := range testCases {
		t.Run(testCase.name, func(t *testing.T) {
			sales.ProposeAllocations(testCase.batches, 100, 0)

			assert.Equal(t, testCase.expected, listProposed(testCase.batches))
		})
	}
}
