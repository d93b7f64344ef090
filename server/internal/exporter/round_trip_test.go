package exporter_test

import (
	"context"
	"flag"
	"os"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"growbench/server/internal/access"
	"growbench/server/internal/apitest"
	"growbench/server/internal/calendar"
	"growbench/server/internal/crop"
	"growbench/server/internal/importer"
	"growbench/server/internal/organization"
	"growbench/server/internal/translation"
)

type body = apitest.Body

// TestMain seeds the property test. Pass -rapid.seed and -rapid.checks to try other organizations.
func TestMain(m *testing.M) {
	for name, value := range map[string]string{"rapid.seed": "20270201", "rapid.checks": "6", "rapid.nofailfile": "true"} {
		if err := flag.Set(name, value); err != nil {
			panic(err)
		}
	}
	os.Exit(m.Run())
}

var (
	// awkwardTexts look like numbers, dates, formulas, lists or markup to a spreadsheet or to the importer.
	awkwardTexts = []string{"0012", "=2+3", "@Garden", "1.250", "03/04/2027", "1E+5", "12345678901234567890", `Beds, "north"; 2`, "-20", "<b>&amp;", "_x0041_", "Їжак × 2", "TRUE"}
	texts        = rapid.SampledFrom(awkwardTexts)
	// The few names make namesakes likely.
	names     = rapid.OneOf(rapid.SampledFrom([]string{"Salvia", "SALVIA", "Sálvia"}), texts)
	languages = rapid.SampledFrom(translation.Languages)
	weeks     = rapid.SampledFrom([]calendar.Week{"2026-W53", "2027-W05", apitest.DeliveryWeek, "2034-W10"})
)

func drawBool(t *rapid.T, label string) bool { return rapid.Bool().Draw(t, label) }

// drawDistinctTexts returns at least minCount texts for a field that is unique in an organization.
func drawDistinctTexts(t *rapid.T, label string, minCount int) []string {
	return rapid.SliceOfNDistinct(texts, minCount, 5, rapid.ID).Draw(t, label)
}

func addMembers(t *rapid.T, source *apitest.Organization, areaIDs []uuid.UUID) {
	for range rapid.IntRange(2, 6).Draw(t, "memberCount") {
		member := apitest.Decode[organization.Member](source.Admin.Post("/members", source.BuildMemberBody(access.Worker, body{
			"clientId": uuid.New(), "displayName": rapid.OneOf(names, rapid.Just("Suma")).Draw(t, "displayName"),
			"roles":         rapid.SliceOfNDistinct(rapid.SampledFrom(access.AllRoles), 1, 3, rapid.ID).Draw(t, "roles"),
			"areaIds":       rapid.SliceOfDistinct(rapid.SampledFrom(areaIDs), rapid.ID).Draw(t, "areaIds"),
			"payrollNumber": rapid.SampledFrom([]string{"", "007", "7"}).Draw(t, "payrollNumber"), "language": languages.Draw(t, "language"),
			"contractMin": rapid.IntRange(1, 10080).Draw(t, "contractMin"), "workingMinutes": rapid.SliceOfN(rapid.IntRange(0, 1440), 7, 7).Draw(t, "workingMinutes"),
		})))
		if rapid.IntRange(0, 3).Draw(t, "deactivation") == 3 {
			source.Admin.Post("/members/"+member.ID.String()+"/deactivation", body{"reason": "Left"}).RequireOK()
		}
	}
}

func addBatches(t *rapid.T, source *apitest.Organization, productID uuid.UUID, locationIDs []uuid.UUID, unusedCodes *[]string) (batches []crop.Batch) {
	for range rapid.IntRange(0, 3).Draw(t, "batchCount") {
		fields := body{
			"productId": productID, "locationId": rapid.SampledFrom(locationIDs).Draw(t, "locationId"),
			"stage": rapid.SampledFrom(source.ListCropTerms().Stages).Draw(t, "stage").ID, "quantity": rapid.SampledFrom([]int{500, 1250}).Draw(t, "quantity"),
		}
		if len(*unusedCodes) > 0 && drawBool(t, "hasCode") {
			fields["code"], *unusedCodes = (*unusedCodes)[0], (*unusedCodes)[1:]
		}
		if drawBool(t, "hasDates") {
			fields["readyWeek"], fields["sownOn"], fields["pottedOn"] = weeks.Draw(t, "readyWeek"), "2026-03-04", "2026-04-03"
		}
		if batch := source.CreateBatch(fields); rapid.IntRange(0, 3).Draw(t, "totalLoss") == 3 {
			source.Admin.RecordLoss(batch.ID, batch.Quantity)
		} else {
			batches = append(batches, batch)
		}
	}
	return batches
}

// addSales adds forecasts, and commitments that are open, assigned, partly dispatched, fulfilled or cancelled.
func addSales(t *rapid.T, source *apitest.Organization, productID uuid.UUID, batches []crop.Batch) {
	for _, week := range rapid.SliceOfN(weeks, 0, 3).Draw(t, "forecastWeeks") {
		source.SetForecast(productID, week, rapid.SampledFrom([]int{0, 900, 3000}).Draw(t, "forecastQty"))
	}
	terms := body{"customerName": rapid.OneOf(names, rapid.Just("Total")).Draw(t, "customerName"), "reference": texts.Draw(t, "reference"), "week": weeks.Draw(t, "week")}
	for range rapid.IntRange(0, 4).Draw(t, "commitmentCount") {
		qty := rapid.SampledFrom([]int{50, 100}).Draw(t, "qty")
		commitment := source.CreateCommitment(productID, qty, terms, body{"type": rapid.SampledFrom([]string{"order", "reservation", "commitment"}).Draw(t, "type")})
		if len(batches) > 0 && drawBool(t, "isAllocated") {
			batchID := rapid.SampledFrom(batches).Draw(t, "batch").ID
			source.SendAllocation(commitment.ID, batchID, qty).RequireOK()
			if drawBool(t, "isDispatched") {
				source.CreateDispatch(commitment.ID, batchID, 50)
			}
		} else if drawBool(t, "isCancelled") {
			source.Admin.Post("/commitments/"+commitment.ID.String()+"/cancellation", body{"reason": "Changed their mind"}).RequireOK()
		}
	}
}

func drawOrganization(t *rapid.T, server *apitest.Server) *apitest.Organization {
	source := server.CreateOrganization()
	source.UpdateSettings(body{"defaultLanguage": languages.Draw(t, "sourceLanguage")})
	var areaIDs, locationIDs []uuid.UUID
	areaNames := drawDistinctTexts(t, "areaNames", 2)
	for _, name := range areaNames {
		areaIDs = append(areaIDs, apitest.Decode[organization.Area](source.Admin.Post("/areas", body{"clientId": uuid.New(), "name": name})).ID)
	}
	addMembers(t, source, areaIDs)
	for _, name := range drawDistinctTexts(t, "stageNames", 1) {
		source.Admin.Post("/crop-terms", body{"clientId": uuid.New(), "kind": "stage", "name": translation.Text{languages.Draw(t, "stageLanguage"): name}}).RequireOK()
	}
	for _, code := range drawDistinctTexts(t, "locationCodes", 1) {
		locationIDs = append(locationIDs, source.CreateLocation(body{"code": code, "name": names.Draw(t, "locationName"), "areaId": rapid.SampledFrom(areaIDs).Draw(t, "areaId")}).ID)
	}
	archived := source.CreateLocation(body{"name": names.Draw(t, "archivedLocationName")})
	source.Admin.Put("/locations/"+archived.ID.String(), body{"areaId": archived.AreaID, "code": archived.Code, "name": archived.Name, "isArchived": true}).RequireOK()

	batchCodes := drawDistinctTexts(t, "batchCodes", 0)
	for _, sku := range slices.Concat(drawDistinctTexts(t, "skus", 0), []string{"", "", ""}) {
		fields := body{"name": names.Draw(t, "productName"), "size": rapid.SampledFrom([]string{"", "2 L", "2L"}).Draw(t, "size"), "sku": sku, "botanicalName": texts.Draw(t, "botanicalName")}
		product := source.CreateProduct(fields)
		if rapid.IntRange(0, 4).Draw(t, "archival") == 4 {
			source.Admin.Put("/products/"+product.ID.String(), apitest.Merge(fields, body{"isArchived": true})).RequireOK()
			continue
		}
		addSales(t, source, product.ID, addBatches(t, source, product.ID, locationIDs, &batchCodes))
	}

	stage := rapid.SampledFrom(source.ListCropTerms().Stages[4:]).Draw(t, "archivedStage")
	source.Admin.Put("/crop-terms/"+stage.ID.String(), body{"name": stage.Name, "isArchived": true}).RequireOK()
	source.Admin.Put("/areas/"+areaIDs[0].String(), body{"name": areaNames[0], "isArchived": true}).RequireOK()
	return source
}

// currentRecordsSQL describes each current record without ids. A product's line holds its stock and sales, so mixing up namesakes shows.
const currentRecordsSQL = `SELECT (display_name, roles, start_date, language, contract_min, working_minutes, payroll_number,
		ARRAY(SELECT name FROM areas WHERE id = ANY(area_ids) AND archived_at IS NULL ORDER BY 1))::text
	FROM members WHERE org_id = @orgID AND active
	UNION ALL SELECT (code, name, (SELECT name FROM areas WHERE id = area_id))::text FROM locations WHERE org_id = @orgID AND archived_at IS NULL
	UNION ALL SELECT (name, size, sku, botanical_name, units_per_tray, icon_name,
		ARRAY(SELECT (code, quantity, sown_on, potted_on, ready_week, (SELECT code FROM locations WHERE id = location_id),
				(SELECT min(value) FROM growth_stages, jsonb_each_text(name) WHERE growth_stages.id = stage))::text
			FROM batches WHERE product_id = products.id AND quantity > 0 ORDER BY 1),
		ARRAY(SELECT (week, qty)::text FROM forecasts WHERE product_id = products.id AND qty > 0 ORDER BY 1),
		ARRAY(SELECT (customer_name, week, qty - dispatched_qty, type, reference,
				ARRAY(SELECT (code, qty)::text FROM allocations JOIN batches ON batches.id = batch_id WHERE commitment_id = commitments.id ORDER BY 1))::text
			FROM commitments WHERE product_id = products.id AND status = 'open' ORDER BY 1))::text
	FROM products WHERE org_id = @orgID AND archived_at IS NULL ORDER BY 1`

func listCurrentRecords(t require.TestingT, owner *apitest.Organization) (lines []string) {
	require.NoError(t, owner.Server.DB.Use(context.Background()).Raw(currentRecordsSQL, map[string]any{"orgID": owner.ID}).Scan(&lines).Error)
	return lines
}

func importWorkbook(t require.TestingT, target *apitest.Organization, content []byte) {
	for _, kind := range importer.Kinds {
		require.Empty(t, target.PreviewImport(string(kind), string(content)).Refusals, kind)
		target.Import(string(kind), string(content))
	}
}

func assertNothingToImport(t require.TestingT, target *apitest.Organization, content []byte) {
	for _, kind := range importer.Kinds {
		summary := target.PreviewImport(string(kind), string(content))

		assert.Empty(t, summary.Refusals, kind)
		assert.Empty(t, slices.Concat(summary.Created.Items, summary.Changed.Items, summary.NewAreas.Items, summary.NewStages.Items), kind)
	}
}

func TestAnyExportImportsIntoEmptyOrganization(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	rapid.Check(t, func(t *rapid.T) {
		source, target := drawOrganization(t, server), server.CreateOrganization()
		target.UpdateSettings(body{"defaultLanguage": languages.Draw(t, "targetLanguage")})
		content := exportWorkbook(source, false)

		importWorkbook(t, target, content)

		require.Equal(t, listCurrentRecords(t, source), listCurrentRecords(t, target))
		assertNothingToImport(t, target, content)
	})
}

func TestAnyExportChangesNothingInItsOwnOrganization(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	rapid.Check(t, func(t *rapid.T) {
		source := drawOrganization(t, server)

		assertNothingToImport(t, source, exportWorkbook(source, false))
	})
}

func TestBatchesOfExportKeepForecastsThatWereImportedFirst(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	source, target := server.CreateOrganization(), server.CreateOrganization()
	fillOrganization(source)
	content := exportWorkbook(source, true)

	for _, kind := range []string{"members", "products", "locations", "forecasts", "batches", "commitments"} {
		target.Import(kind, string(content))
	}

	assert.Equal(t, listCurrentRecords(t, source), listCurrentRecords(t, target))
}

func TestArchivedProductWithOpenOrderArrivesWithItsDetails(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	source, target := server.CreateOrganization(), server.CreateOrganization()
	product := source.CreateProduct(body{"botanicalName": "Lavandula"})
	source.CreateCommitment(product.ID, 50)
	expected := listCurrentRecords(t, source)
	require.NoError(t, server.DB.Use(t.Context()).Model(&product).Update("archived_at", server.Now()).Error)

	importWorkbook(t, target, exportWorkbook(source, false))

	assert.Equal(t, expected, listCurrentRecords(t, target))
}
