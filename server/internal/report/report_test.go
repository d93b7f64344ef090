package report_test

import (
	"bytes"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"

	"growbench/server/internal/access"
	"growbench/server/internal/apitest"
	"growbench/server/internal/endpoint"
	"growbench/server/internal/report"
)

// createBatch returns an organization with a batch of 500, created on 2027-02-01.
func createBatch(t *testing.T) (*apitest.Organization, uuid.UUID) {
	t.Parallel()
	nursery := apitest.NewServer(t).CreateOrganization()
	return nursery, nursery.CreateBatch(apitest.Body{"code": "B-1"}).ID
}

func advanceClock(nursery *apitest.Organization, duration time.Duration) {
	nursery.Server.SetNow(nursery.Server.Now().Add(duration))
}

func getChanges(nursery *apitest.Organization, kind, groupBy string) report.StockChangeReport {
	return apitest.Decode[report.StockChangeReport](nursery.Admin.Get("/reports/stock-changes?from=2027-02-01&to=2027-02-14&kind=" + kind + "&groupBy=" + groupBy))
}

func reverseEvent(nursery *apitest.Organization, eventID uuid.UUID) {
	nursery.Admin.Post("/batch-events/"+eventID.String()+"/reversal", apitest.Body{"clientId": uuid.New(), "reason": "Wrong batch"}).RequireOK()
}

func TestLossesAreSummedByReason(t *testing.T) {
	nursery, batchID := createBatch(t)
	nursery.Admin.RecordLoss(batchID, 20)
	nursery.Admin.RecordLoss(batchID, 30)
	nursery.Admin.RecordBatchEvent(batchID, apitest.Body{"kind": "loss", "qty": 5, "reason": "Rabbits"})

	expected := []report.StockChangeGroup{{Label: "Root rot", Delta: -50, EventCount: 2}, {Label: "Rabbits", Delta: -5, EventCount: 1}}
	assert.Equal(t, expected, getChanges(nursery, "loss", "reason").Groups)
}

func TestLossBelongsToTheLocationOfItsTime(t *testing.T) {
	nursery, batchID := createBatch(t)
	nursery.Admin.RecordLoss(batchID, 20)
	nursery.Admin.RecordBatchEvent(batchID, apitest.Body{"kind": "move", "toLocationId": nursery.CreateLocation(apitest.Body{"name": "Bed 7"}).ID})
	nursery.Admin.SplitBatch(batchID, 100)
	nursery.Admin.RecordLoss(batchID, 5)

	expected := []report.StockChangeGroup{{Label: "Tunnel", Delta: -20, EventCount: 1}, {Label: "Bed 7", Delta: -5, EventCount: 1}}
	assert.Equal(t, expected, getChanges(nursery, "loss", "location").Groups)
}

func TestCountDifferencesAreSummedByProduct(t *testing.T) {
	nursery, batchID := createBatch(t)
	nursery.Admin.RecordLoss(batchID, 20)
	nursery.Admin.RecordBatchEvent(batchID, apitest.Body{"kind": "adjust", "qty": 490, "reason": "Stocktake"})

	assert.Equal(t, []report.StockChangeGroup{{Label: "Lavender 2 L", Delta: 10, EventCount: 1}}, getChanges(nursery, "adjust", "product").Groups)
}

func TestLossFallsInTheWeekOfItsLocalDate(t *testing.T) {
	nursery, batchID := createBatch(t)
	nursery.Server.SetNow(apitest.ParseLocalTime("2027-02-08 00:30"))
	nursery.Admin.RecordLoss(batchID, 20)

	assert.Equal(t, []report.WeeklyStockChange{{Week: "2027-W05"}, {Week: "2027-W06", Delta: -20}}, getChanges(nursery, "loss", "reason").Weeks)
}

func TestReversedLossIsLeftOut(t *testing.T) {
	nursery, batchID := createBatch(t)

	reverseEvent(nursery, nursery.Admin.RecordLoss(batchID, 20).Event.ID)

	assert.Empty(t, getChanges(nursery, "loss", "reason").Groups)
}

func TestPeriodOverTheLimitIsRefused(t *testing.T) {
	nursery, _ := createBatch(t)

	assert.Equal(t, "reports.invalid_period", nursery.Admin.Get("/reports/output?from=2025-01-01&to=2027-02-01").ProblemCode())
}

func getStock(nursery *apitest.Organization, date string) int {
	return apitest.Decode[report.StockReport](nursery.Admin.Get("/reports/stock?date=" + date)).Quantity
}

func TestStockIsTheQuantityAtTheEndOfTheDate(t *testing.T) {
	nursery, batchID := createBatch(t)
	advanceClock(nursery, 24*time.Hour)
	nursery.Admin.RecordLoss(batchID, 20)

	assert.Equal(t, []int{0, 500, 480}, []int{getStock(nursery, "2027-01-31"), getStock(nursery, "2027-02-01"), getStock(nursery, "2027-02-02")})
}

func TestLaterReversalCorrectsEarlierStock(t *testing.T) {
	nursery, batchID := createBatch(t)
	loss := nursery.Admin.RecordLoss(batchID, 20)
	advanceClock(nursery, 24*time.Hour)

	reverseEvent(nursery, loss.Event.ID)

	assert.Equal(t, 500, getStock(nursery, "2027-02-01"))
}

func TestDispatchReversedAfterACountNeverLowersStock(t *testing.T) {
	nursery, batchID := createBatch(t)
	orderID := nursery.CreateCommitment(nursery.GetBatch(batchID).ProductID, 200).ID
	nursery.Admin.RecordBatchEvent(batchID, apitest.Body{"kind": "growth", "readyWeek": apitest.DeliveryWeek})
	nursery.SendAllocation(orderID, batchID, 200).RequireOK()
	advanceClock(nursery, 24*time.Hour)
	dispatch := nursery.CreateDispatch(orderID, batchID, 200)
	advanceClock(nursery, 24*time.Hour)
	nursery.Admin.RecordBatchEvent(batchID, apitest.Body{"kind": "adjust", "qty": 490, "reason": "Stocktake"})
	advanceClock(nursery, 24*time.Hour)

	nursery.Admin.Post("/dispatches/"+dispatch.ID.String()+"/reversal", apitest.Body{"reason": "Wrong batch"}).RequireOK()

	for date, expectedQuantity := range map[string]int{"2027-02-01": 500, "2027-02-02": 500, "2027-02-03": 490, "2027-02-04": 490} {
		assert.Equal(t, expectedQuantity, getStock(nursery, date), date)
	}
}

func TestStockWorkbookListsEachBatch(t *testing.T) {
	nursery, _ := createBatch(t)

	workbook, err := excelize.OpenReader(bytes.NewReader(apitest.Decode[endpoint.File](nursery.Admin.Post("/reports/stock/xlsx?date=2027-02-01", nil)).Content))

	require.NoError(t, err)
	rows, err := workbook.GetRows("2027-02-01")
	require.NoError(t, err)
	assert.Equal(t, [][]string{{"Product", "Size", "SKU", "Batch", "Quantity"}, {"Lavender", "2 L", "", "B-1", "500"}}, rows)
}

// logHour logs the hour that ends after the clock is advanced by one.
func logHour(nursery *apitest.Organization, fields apitest.Body) {
	advanceClock(nursery, time.Hour+time.Minute)
	nursery.CreateMember(access.Worker).LogActivity(fields)
}

func TestOutputPerHourIgnoresEntriesWithoutAQuantity(t *testing.T) {
	nursery, _ := createBatch(t)
	typeID := nursery.CreateActivityType().ID
	logHour(nursery, apitest.Body{"activityTypeId": typeID, "qty": 300})
	logHour(nursery, apitest.Body{"activityTypeId": typeID, "qty": 200})
	logHour(nursery, apitest.Body{"activityTypeId": typeID})

	output := apitest.Decode[[]report.ActivityOutput](nursery.Admin.Get("/reports/output?from=2027-02-01&to=2027-02-01"))[0]

	assert.Equal(t, []float64{180, 250}, []float64{float64(output.Minutes), *output.QtyPerHour})
}

func getLabour(nursery *apitest.Organization, batchID uuid.UUID) report.BatchLabour {
	return apitest.Decode[report.BatchLabour](nursery.Admin.Get("/batches/" + batchID.String() + "/labour"))
}

func TestSplitCarriesItsShareOfEarlierLabourOnly(t *testing.T) {
	nursery, parentID := createBatch(t)
	logHour(nursery, apitest.Body{"batchId": parentID})
	childID := nursery.Admin.SplitBatch(parentID, 100).RelatedBatch.ID
	logHour(nursery, apitest.Body{"batchId": parentID})

	assert.InDeltaSlice(t, []float64{48 + 60, 12}, []float64{getLabour(nursery, parentID).Minutes, getLabour(nursery, childID).Minutes}, 1e-9)
}

func TestSurvivorsCarryTheLabourOfLostPlants(t *testing.T) {
	nursery, batchID := createBatch(t)
	logHour(nursery, apitest.Body{"batchId": batchID})

	nursery.Admin.RecordLoss(batchID, 200)

	assert.InDelta(t, 0.2, *getLabour(nursery, batchID).MinutesPerPlant, 1e-9)
}
