package sales_test

import (
	"fmt"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"growbench/server/internal/apitest"
	"growbench/server/internal/calendar"
	"growbench/server/internal/sales"
)

func TestARepeatedRequestCreatesItsLinesOnce(t *testing.T) {
	f := newFixture(t)
	lines := []body{{"productId": f.productID, "qty": 10}, {"productId": f.CreateProduct().ID, "qty": 20}}
	request := apitest.BuildCommitmentsBody(f.productID, 0, body{"lines": lines})

	first := apitest.Decode[sales.SavedCommitments](f.seller.Post("/commitments", request))
	second := apitest.Decode[sales.SavedCommitments](f.seller.Post("/commitments", request))

	assert.Equal(t, first, second)
	assert.Len(t, f.listCommitmentIDs(""), 2)
	assert.Len(t, f.GetCommitment(first.Commitments[0].ID).Changes, 1)
}

func TestACommitmentThatMakesWeeksNegativeIsSavedWithAWarning(t *testing.T) {
	f := newFixture(t)
	f.createStock(200)
	f.createStock(500, body{"readyWeek": "2027-W17"})
	f.CreateCommitment(f.productID, 150, body{"week": week15})

	saved := apitest.Decode[sales.SavedCommitments](f.seller.Post("/commitments", apitest.BuildCommitmentsBody(f.productID, 150)))

	assert.Equal(t, []sales.AvailabilityWarning{{ProductID: f.productID, Weeks: []calendar.Week{week15, week16}, ShortQty: 100}}, saved.Warnings)
	assert.Equal(t, 150, f.getWeek(week14).Ordered)
}

func TestAnEditWarnsOnlyWhenItDeepensAShortage(t *testing.T) {
	f := newFixture(t)
	order := f.CreateCommitment(f.productID, 100)

	assert.Empty(t, apitest.Decode[sales.SavedCommitments](f.sendUpdate(order, body{"qty": 80})).Warnings)
	assert.Len(t, apitest.Decode[sales.SavedCommitments](f.sendUpdate(order, body{"qty": 90})).Warnings, 1)
}

func TestACustomerKeepsTheFirstSpelling(t *testing.T) {
	f := newFixture(t)
	f.CreateCommitment(f.productID, 1, body{"customerName": "Ogród Łąka"})
	f.CreateCommitment(f.productID, 1)

	assert.Equal(t, "Ogród Łąka", f.CreateCommitment(f.productID, 1, body{"customerName": " ogrod  laka "}).CustomerName)
	assert.Equal(t, []sales.Customer{{Name: "Ogród Łąka"}}, listAllPages[sales.Customer](f, "/customers?search=LAKA"))
	assert.Len(t, listAllPages[sales.Customer](f, "/customers?"), 2)
}

func TestABlankCustomerIsRefused(t *testing.T) {
	f := newFixture(t)

	response := f.seller.Post("/commitments", apitest.BuildCommitmentsBody(f.productID, 1, body{"customerName": "  "}))

	assert.Equal(t, "customerName", response.Problem().Field)
}

func TestTheHistoryRecordsEachEditedField(t *testing.T) {
	f := newFixture(t)
	reservation := f.CreateCommitment(f.productID, 100, body{"type": "reservation"})

	f.sendUpdate(reservation, body{"type": "order", "qty": 120}).RequireOK()

	var history []string
	for _, change := range f.GetCommitment(reservation.ID).Changes {
		history = append(history, fmt.Sprintf("%s %s>%s by %s", change.Kind, change.PreviousValue, change.Value, change.MemberName))
	}
	assert.Equal(t, []string{"quantity 100>120 by Test sales", "type reservation>order by Test sales", "create >reservation by Admin"}, history)
}

func TestALowerQuantityReleasesWhatNoLongerFits(t *testing.T) {
	f := newFixture(t)
	order := f.createAllocatedOrder(f.createStock(500), 200)

	f.sendUpdate(order, body{"qty": 120}).RequireOK()

	assert.Equal(t, 120, f.getSummary(order).AllocatedQty)
}

func TestTheQuantityCannotFallBelowWhatIsDispatched(t *testing.T) {
	f := newFixture(t)
	batch := f.createStock(500)
	order := f.createAllocatedOrder(batch, 200)
	f.CreateDispatch(order.ID, batch.ID, 150)

	assert.Equal(t, "sales.below_dispatched", f.sendUpdate(order, body{"qty": 149}).ProblemCode())
	f.sendUpdate(order, body{"qty": 150}).RequireOK()
	assert.Equal(t, sales.StatusFulfilled, f.getSummary(order).Status)
}

func TestCancellingReleasesTheAllocations(t *testing.T) {
	f := newFixture(t)
	batch := f.createStock(500)
	order := f.createAllocatedOrder(batch, 200)

	f.cancelCommitment(order)

	assert.Zero(t, f.GetBatch(batch.ID).AllocatedQty)
	assert.Equal(t, 500, f.getWeek(week14).Available)
	assert.Equal(t, "sales.closed", f.sendUpdate(order, body{"qty": 1}).ProblemCode())
}

func TestTheListFilters(t *testing.T) {
	f := newFixture(t)
	later := f.CreateCommitment(f.productID, 1, body{"week": week16, "type": "reservation"})
	otherProduct := f.CreateCommitment(f.CreateProduct().ID, 1, body{"customerName": "Bloom"})
	cancelled := f.CreateCommitment(f.productID, 1, body{"customerName": "Bloom", "week": week15})
	f.cancelCommitment(cancelled)

	for query, expected := range map[string][]uuid.UUID{
		"":                                  {otherProduct.ID, later.ID},
		"status=cancelled":                  {cancelled.ID},
		"type=reservation":                  {later.ID},
		"week=2027-W14":                     {otherProduct.ID},
		"productId=" + f.productID.String(): {later.ID},
		"customerName=Bloom":                {cancelled.ID, otherProduct.ID},
	} {
		assert.Equal(t, expected, f.listCommitmentIDs(query), query)
	}
}

func TestDemandTotalsEachWeekWithOverdueFirst(t *testing.T) {
	f := newFixture(t)
	f.createAllocatedOrder(f.createStock(500), 200)
	f.CreateCommitment(f.productID, 50, body{"type": "commitment"})
	f.CreateCommitment(f.productID, 30, body{"week": "2027-W03"})

	assert.Equal(t, []sales.DemandRow{
		{Week: "2027-W03", ProductID: f.productID, CommitmentCount: 1, OpenQty: 30, OutstandingQty: 30, IsOverdue: true},
		{Week: week14, ProductID: f.productID, CommitmentCount: 2, OpenQty: 250, AllocatedQty: 200, OutstandingQty: 50},
	}, listAllPages[sales.DemandRow](f, "/demand?"))
}
