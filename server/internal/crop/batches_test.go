package crop_test

import (
	"net/url"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"growbench/server/internal/apitest"
	"growbench/server/internal/crop"
)

func TestGeneratedCodesSkipThoseInUse(t *testing.T) {
	f := newFixture(t)
	f.CreateBatch(body{"code": "b-1002"})

	assert.Equal(t, []string{"B-1001", "B-1003"}, []string{f.batch.Code, f.CreateBatch().Code})
}

func TestACodeInUseIsRefusedBesideItsField(t *testing.T) {
	f := newFixture(t)

	assert.Equal(t, "code", f.Admin.Post("/batches", f.BuildBatchBody(body{"code": " b-1001 "})).Problem().Field)
}

func TestARepeatedCreateReducesTheForecastOnce(t *testing.T) {
	f := newFixture(t)
	f.SetForecast(f.batch.ProductID, apitest.DeliveryWeek, 1200)
	fields := body{"clientId": uuid.New(), "productId": f.batch.ProductID, "readyWeek": apitest.DeliveryWeek, "isInForecast": true}

	assert.Equal(t, f.CreateBatch(fields), f.CreateBatch(fields))
	assert.Equal(t, 700, f.getForecastQty(f.batch.ProductID))
}

func TestABatchThatWasNotInTheForecastLeavesIt(t *testing.T) {
	f := newFixture(t)
	f.SetForecast(f.batch.ProductID, apitest.DeliveryWeek, 1200)

	f.CreateBatch(body{"productId": f.batch.ProductID, "readyWeek": apitest.DeliveryWeek, "isInForecast": false})

	assert.Equal(t, 1200, f.getForecastQty(f.batch.ProductID))
}

func TestAStaleEditOfCodeAndDatesIsRefused(t *testing.T) {
	f := newFixture(t)
	path := "/batches/" + f.batch.ID.String()
	f.Admin.Put(path, body{"baseUpdatedAt": f.batch.UpdatedAt, "code": "00417"}).RequireOK()

	assert.Equal(t, "crop.stale_batch", f.Admin.Put(path, body{"baseUpdatedAt": f.batch.UpdatedAt, "code": "X"}).ProblemCode())
	assert.Equal(t, []string{"00417"}, f.searchCodes("q=00417"))
}

func TestSearchIgnoresCaseAccentsAndWordOrder(t *testing.T) {
	f := newFixture(t)
	f.CreateBatch(body{
		"code": "S1", "productId": f.CreateProduct(body{"name": "Szałwia ‘Miss Jessopp’s’"}).ID, "locationId": f.CreateLocation(body{"name": "Túnel 4"}).ID,
	})

	for _, query := range []string{"TUNEL szalwia", "szałw s1", "jessopp's", "jessopp’s"} {
		assert.Equal(t, []string{"S1"}, f.searchCodes("q="+url.QueryEscape(query)), query)
	}
}

func TestAShortSearchWordMatchesOnlyTheStartOfAWord(t *testing.T) {
	f := newFixture(t, body{"code": "7-A"})
	f.CreateBatch(body{"code": "B-2471", "locationId": f.CreateLocation(body{"code": "T1"}).ID})

	assert.Equal(t, []string{"7-A"}, f.searchCodes("q=tunnel+7"))
	assert.Equal(t, []string{"B-2471"}, f.searchCodes("q=t1+471"))
}

func TestSearchTreatsWildcardsAsText(t *testing.T) {
	f := newFixture(t)

	for _, query := range []string{"%", "_", `\`} {
		assert.Empty(t, f.searchCodes("q="+url.QueryEscape(query)), query)
	}
}

func TestSearchFollowsRenamesAndMoves(t *testing.T) {
	f := newFixture(t)
	location := f.CreateLocation()
	f.recordEvent(body{"kind": "move", "toLocationId": location.ID})

	f.Admin.Put("/products/"+f.batch.ProductID.String(), body{"name": "Salvia"}).RequireOK()
	f.Admin.Put("/locations/"+location.ID.String(), body{"name": "Glasshouse", "code": "G1", "areaId": f.AreaID}).RequireOK()

	assert.Equal(t, "b-1001 salvia glasshouse g1", f.GetBatch(f.batch.ID).SearchText)
}

func TestSearchFilters(t *testing.T) {
	f := newFixture(t, body{"sownOn": "2027-01-04"})
	other := f.CreateBatch(body{"sownOn": "2027-01-18", "stage": f.ListCropTerms().Stages[1].ID})

	for _, filter := range []string{
		"productId=" + other.ProductID.String(), "locationId=" + other.LocationID.String(), "stage=" + other.Stage.String(),
		"sownFrom=2027-01-18&sownTo=2027-01-18", "code=b-1002",
	} {
		assert.Equal(t, []string{other.Code}, f.searchCodes(filter), filter)
	}
}

func TestAnEmptyBatchIsFoundOnlyOnRequest(t *testing.T) {
	f := newFixture(t)

	f.recordEvent(buildLoss(500))

	assert.Empty(t, f.searchCodes(""))
	assert.Equal(t, []string{f.batch.Code}, f.searchCodes("status=empty"))
}

func TestSearchIsPagedByCode(t *testing.T) {
	f := newFixture(t)
	f.CreateBatch(body{"code": "A-1"})

	first := f.searchBatches("limit=1")

	assert.Equal(t, "A-1", first.Items[0].Code)
	assert.Equal(t, []string{"B-1001"}, f.searchCodes("limit=1&cursor="+first.NextCursor))
}

func TestSearchContinuesAfterACodeWithAnAccent(t *testing.T) {
	f := newFixture(t)
	f.CreateBatch(body{"code": "Ą-1"})

	first := f.searchBatches("limit=1")

	assert.Equal(t, []string{"B-1001"}, f.searchCodes("cursor="+first.NextCursor))
}

func TestSearchResultMatchesTheBatch(t *testing.T) {
	f := newFixture(t, body{"readyWeek": apitest.DeliveryWeek})
	photoKey := f.worker.UploadPhoto("crop")
	f.recordEvent(body{"kind": "note", "photoKeys": []string{photoKey}})

	expected := crop.BatchSummary{
		ID: f.batch.ID, ProductID: f.batch.ProductID, Code: "B-1001", Quantity: 500, LocationID: f.batch.LocationID,
		Stage: f.batch.Stage, ReadyWeek: new(apitest.DeliveryWeek), PhotoKey: photoKey,
	}
	assert.Equal(t, []crop.BatchSummary{expected}, f.searchBatches("").Items)
}

func TestAProductOrLocationWithPlantsCannotBeArchived(t *testing.T) {
	f := newFixture(t)

	product := f.Admin.Put("/products/"+f.batch.ProductID.String(), body{"name": "Lavender", "isArchived": true})
	location := f.Admin.Put("/locations/"+f.batch.LocationID.String(), body{"name": "Bed", "code": "B", "areaId": f.AreaID, "isArchived": true})

	assert.Equal(t, "crop.has_batches", product.ProblemCode())
	assert.Equal(t, "crop.has_batches", location.ProblemCode())
}

func TestAnArchivedLocationTakesNoBatches(t *testing.T) {
	f := newFixture(t)
	locationID := f.CreateLocation().ID
	f.Admin.Put("/locations/"+locationID.String(), body{"name": "Bed", "code": "B", "areaId": f.AreaID, "isArchived": true}).RequireOK()

	assert.Equal(t, "crop.archived", f.sendEvent(body{"kind": "move", "toLocationId": locationID}).ProblemCode())
}
