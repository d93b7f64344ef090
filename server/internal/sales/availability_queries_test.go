package sales_test

import (
	"bytes"
	"fmt"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"

	"growbench/server/internal/apitest"
	"growbench/server/internal/calendar"
	"growbench/server/internal/endpoint"
	"growbench/server/internal/sales"
)

func TestAvailabilityShowsEachFigureInItsOwnColumn(t *testing.T) {
	f := newFixture(t)
	f.createStock(200)
	f.SetForecast(f.productID, week14, 100)
	f.CreateCommitment(f.productID, 250, body{"type": "reservation"})

	assert.Equal(t, sales.WeekAvailability{Week: week14, Forecast: 100, Physical: 200, Reserved: 250, Available: 50}, f.getWeek(week14))
	assert.Equal(t, sales.WeekAvailability{Week: week15, Physical: 200, OtherWeekDemand: 150, Available: 50}, f.getWeek(week15))
}

func TestABatchWithoutAReadyWeekIsNotPhysicalStock(t *testing.T) {
	f := newFixture(t)
	f.CreateBatch(body{"productId": f.productID})

	assert.Zero(t, f.getWeek(week14).Physical)
}

func TestALateAllocationCountsFromItsReadyWeek(t *testing.T) {
	f := newFixture(t)
	order := f.createAllocatedOrder(f.createStock(100, body{"readyWeek": week16}), 100)

	assert.Equal(t, []int{-100, -100, 0}, listAvailable(apitest.Decode[[]sales.WeekAvailability](f.requestAvailability(week14, week16))))
	assert.Equal(t, 100, f.getSummary(order).LateQty)
}

func TestARangeAcrossNewYearIncludesWeek53(t *testing.T) {
	f := newFixture(t)

	var weeks []calendar.Week
	for _, row := range apitest.Decode[[]sales.WeekAvailability](f.requestAvailability("2026-W52", "2027-W02")) {
		weeks = append(weeks, row.Week)
	}

	assert.Equal(t, []calendar.Week{"2026-W52", "2026-W53", "2027-W01", "2027-W02"}, weeks)
}

func TestNewYearsDay2027IsInTheLastWeekOf2026(t *testing.T) {
	f := newFixture(t)
	f.SetForecast(f.productID, "2026-W52", 10)
	f.SetForecast(f.productID, "2026-W53", 20)

	f.Server.SetNow(apitest.ParseLocalTime("2027-01-01 12:00"))

	assert.Equal(t, 20, listAllPages[sales.ProductAvailability](f, "/availability?")[0].Available)
}

func TestAWeekThatDoesNotExistIsRefused(t *testing.T) {
	f := newFixture(t)

	for _, response := range []apitest.Response{
		f.requestAvailability("2027-W50", "2027-W53"),
		f.seller.Get(fmt.Sprintf("/availability/%s/2027-W53", f.productID)),
		f.seller.Put("/forecasts/"+f.productID.String(), body{"weeks": []body{{"week": "2027-W53", "qty": 1}}}),
		f.seller.Post("/commitments", apitest.BuildCommitmentsBody(f.productID, 1, body{"week": "2027-W53"})),
	} {
		assert.Equal(t, "common.invalid_week", response.ProblemCode())
	}
}

func TestARangeHasAtMost104Weeks(t *testing.T) {
	f := newFixture(t)

	f.requestAvailability(week14, week14.AddWeeks(103)).RequireOK()
	assert.EqualValues(t, 104, f.requestAvailability(week14, week14.AddWeeks(104)).Problem().Parameters["limit"])
	assert.Equal(t, "toWeek", f.requestAvailability(week15, week14).Problem().Field)
}

func TestAllProductsShowWhatIsAvailableNowAndNext(t *testing.T) {
	f := newFixture(t)
	f.createStock(200, body{"readyWeek": "2027-W02"})
	f.createStock(300, body{"readyWeek": week16})
	shortProduct := f.CreateProduct(body{"name": "agapanthus"})
	f.CreateCommitment(shortProduct.ID, 40)

	rows := listAllPages[sales.ProductAvailability](f, "/availability?")

	require.Len(t, rows, 2)
	assert.Equal(t, sales.WeekAvailability{Week: week14, Ordered: 40, Available: -40}, *rows[0].FirstShortage)
	assert.Equal(t, 200, rows[1].Available)
	assert.Equal(t, sales.WeekAvailability{Week: week16, Physical: 500, Available: 500}, *rows[1].NextIncrease)
}

func TestProductSearchIgnoresCaseAccentsAndWordOrder(t *testing.T) {
	f := newFixture(t)
	salvia := f.CreateProduct(body{"name": "Salvia Schneehügel"})

	rows := listAllPages[sales.ProductAvailability](f, "/availability?search=HUGEL+salv")

	require.Len(t, rows, 1)
	assert.Equal(t, salvia.ID, rows[0].Product.ID)
}

func TestAWeekNamesTheCommitmentsThatHoldItsStock(t *testing.T) {
	f := newFixture(t)
	batch := f.createStock(500)
	f.createStock(100, body{"readyWeek": week16})
	earlier := f.CreateCommitment(f.productID, 150)
	f.SetForecast(f.productID, week14, 100)
	own := f.CreateCommitment(f.productID, 60, body{"week": week15})
	allocated := f.createAllocatedOrder(batch, 30, body{"week": week16})
	later := f.CreateCommitment(f.productID, 120, body{"week": week16, "type": "reservation"})

	breakdown := apitest.Decode[sales.AvailabilityBreakdown](f.seller.Get(fmt.Sprintf("/availability/%s/%s", f.productID, week15)))

	assert.Equal(t, 100, breakdown.Figures.OtherWeekDemand)
	assert.Equal(t, []sales.CommitmentShare{{Commitment: earlier, Qty: 50}, {Commitment: allocated, Qty: 30}, {Commitment: later, Qty: 20}}, breakdown.Held)
	assert.Equal(t, []sales.CommitmentShare{{Commitment: own, Qty: 60}}, breakdown.Commitments)
	require.Len(t, breakdown.Batches, 1)
	assert.Equal(t, 470, breakdown.Batches[0].FreeQty)
}

func TestTheCustomersListIsDatedAndHasNoNamesOrNegativeFigures(t *testing.T) {
	f := newFixture(t)
	f.CreateProduct(body{"name": "Nothing to offer"})
	f.createStock(300, body{"readyWeek": week15})
	f.CreateCommitment(f.productID, 100)

	file := apitest.Decode[endpoint.File](f.seller.Post("/availability-list/xlsx", body{"fromWeek": week14, "toWeek": week15}))

	workbook, err := excelize.OpenReader(bytes.NewReader(file.Content))
	require.NoError(t, err)
	rows, err := workbook.GetRows("Availability 2027-02-01")
	require.NoError(t, err)
	require.Len(t, rows, 4)
	assert.Equal(t, []string{"Lavender", "2 L", "", "", "0", "200"}, rows[1])
	assert.NotContains(t, fmt.Sprint(rows), "Green")
}
