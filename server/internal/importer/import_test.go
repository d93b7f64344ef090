package importer_test

import (
	"fmt"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"growbench/server/internal/apitest"
	"growbench/server/internal/crop"
	"growbench/server/internal/endpoint"
	"growbench/server/internal/importer"
	"growbench/server/internal/spreadsheet"
	"growbench/server/internal/translation"
)

func TestPlainStockListTakesTheDefaults(t *testing.T) {
	t.Parallel()
	organization := createOrganization(t)

	summary := organization.Import("batches&defaultLocation=Yard&defaultReadyWeek=2027-W09", "plant,qty\nSalvia,10\nsalvia,20\n")

	assert.Len(t, listProducts(organization), 1)
	assert.Equal(t, "Yard", summary.NewLocations.Items[0].Label)
	batches := listBatches(t, organization)
	require.Len(t, batches, 2)
	assert.EqualValues(t, "2027-W09", *batches[0].ReadyWeek)
	assert.NotEqual(t, batches[0].Code, batches[1].Code)
}

func TestPreviewStoresNothing(t *testing.T) {
	t.Parallel()
	organization := createOrganization(t)

	organization.PreviewImport("batches", cleanStockList)

	assert.Empty(t, listProducts(organization))
}

func TestRefusedRowStopsTheImport(t *testing.T) {
	t.Parallel()
	organization := createOrganization(t)

	response := organization.SendImport("batches", "plant,qty\nSalvia,10\nThyme,many\n")

	assert.Equal(t, "transfer.refused_rows", response.ProblemCode())
	assert.Empty(t, listProducts(organization))
}

func TestSkippedRowLeavesNoProduct(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	for kind, content := range map[string]string{
		"batches":   "lot,plant,qty\nA,Salvia,10\nA,Thyme,20\n",
		"forecasts": "plant,14,W14\nSalvia,10,\nThyme,20,30\n",
	} {
		organization := server.CreateOrganization()

		summary := organization.Import(kind+"&skipsRefusedRows=true", content)

		assert.Equal(t, 1, summary.RefusedCount, kind)
		assert.Len(t, listProducts(organization), 1, kind)
	}
}

func TestFailureInLastStepUndoesTheOthers(t *testing.T) {
	t.Parallel()
	organization := createOrganization(t)
	require.NoError(t, organization.Server.DB.Use(t.Context()).Exec("ALTER TABLE batches ADD CHECK (quantity <> 80)").Error)

	response := organization.SendImport("batches", cleanStockList)

	assert.GreaterOrEqual(t, response.Status, 400)
	assert.Empty(t, listProducts(organization))
	assert.Empty(t, listBatches(t, organization))
}

func TestSameFileAgainChangesNothing(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	for query, content := range map[string]string{
		"members":                           "name;roles;area;hours;language;start\nMarta;Sales, Worker;Yard, Dispatch;38,5;Polish;2026-03-01\nJosé;;;;;\n",
		"products":                          "product;size;sku;per tray\nSalvia;2 L;0012;18\nThyme;;;\n",
		"locations":                         "location;code;area\nTunnel 1;T1;Tunnels\nYard;;\n",
		"batches":                           "lot;plant;qty;location;sown;ready\nA1;Salvia;10;Yard;2026-12-20;14\n;Salvia;10;Yard;;\n",
		"batches&defaultReadyWeek=2027-W05": "plant;qty\nSalvia;10\nSalvia;20\n",
		"forecasts":                         "plant;wk 14;wk 15\nSalvia;100;\nThyme;;200\n",
		"commitments":                       "customer;plant;week;qty\nBloom;Salvia;14;10\nBloom;Salvia;14;10\n",
	} {
		organization := server.CreateOrganization()
		require.Equal(t, 2, organization.Import(query, content).Created.Count, query)

		again := organization.Import(query, content)

		assert.Equal(t, 2, again.UnchangedCount, query)
		assert.Zero(t, again.Created.Count+again.Changed.Count+again.NewProducts.Count+again.NewLocations.Count+again.NewAreas.Count, query)
	}
}

func TestRepeatedRowOfZeroEmptiesOneBatch(t *testing.T) {
	t.Parallel()
	organization := createOrganization(t)
	organization.Import("batches", "plant,qty\nSalvia,100\nSalvia,500\n")
	organization.Import("batches", "plant,qty\nSalvia,0\n")

	assert.Zero(t, organization.Import("batches", "plant,qty\nSalvia,0\n").Changed.Count)
}

func TestChangedQuantityBecomesAdjustment(t *testing.T) {
	t.Parallel()
	organization := createOrganization(t)
	organization.Import("batches", "plant,qty\nSalvia,100\nSalvia,500\n")

	organization.Import("batches", "plant,qty\nSalvia,500\nSalvia,80\n")

	batches := listBatches(t, organization)
	require.Len(t, batches, 2)
	latest := apitest.Decode[struct{ Items []crop.BatchEvent }](organization.Admin.Get("/batches/" + batches[0].ID.String() + "/events")).Items[0]
	assert.Equal(t, crop.AdjustEvent, latest.Kind)
	assert.Equal(t, -20, *latest.Delta)
	assert.Equal(t, "Imported from a spreadsheet", latest.Reason)
}

func TestOneRowCanChangeEverythingAboutBatch(t *testing.T) {
	t.Parallel()
	organization := createOrganization(t)
	const header = "lot,plant,qty,location,ready,sown\n"
	organization.Import("batches", header+"A,Salvia,100,Yard,14,\nB,Salvia,100,Yard,14,\n")
	const changed = header + "A,Salvia,0,Tunnel,15,2026-12-01\nB,Salvia,90,Tunnel,15,2026-12-01\n"

	assert.Equal(t, 2, organization.Import("batches", changed).Changed.Count)
	assert.Equal(t, 2, organization.PreviewImport("batches", changed).UnchangedCount)
}

func TestNewBatchesReduceForecastUnlessItIsKept(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	for choice, remainingQty := range map[string]string{"reduce": "700", "keep": "1000"} {
		organization := server.CreateOrganization()
		organization.Import("forecasts", "plant,week,qty\nSalvia,14,1000\n")

		summary := organization.Import("batches&forecasts="+choice, "plant,qty,ready\nSalvia,300,14\n")

		assert.Equal(t, []string{"Salvia|2027-W14|700"}, formatChanges(summary.ReducedForecasts))
		assert.Equal(t, 1, organization.PreviewImport("forecasts", "plant,week,qty\nSalvia,14,"+remainingQty).UnchangedCount)
	}
}

func TestGeneratedLocationCodeAvoidsLaterRow(t *testing.T) {
	t.Parallel()

	summary := createOrganization(t).Import("locations", "location,code\nYard,\nTunnel,L-1\n")

	assert.Equal(t, []importer.ImportChange{{Row: 2, Label: "Yard", Detail: "L-2"}, {Row: 3, Label: "Tunnel", Detail: "L-1"}}, summary.Created.Items)
}

func TestRowsThatServiceWouldRejectAreRefusedByRow(t *testing.T) {
	t.Parallel()
	organization := createOrganization(t)
	organization.Import("batches", "lot,plant,qty,sown\nA,Salvia,100,2026-12-01\n")
	batch := listBatches(t, organization)[0]
	commitment := organization.CreateCommitment(batch.ProductID, 50)
	organization.Import("batches", "lot,plant,qty,ready\nA,Salvia,100,2027-W05\n")
	organization.SendAllocation(commitment.ID, batch.ID, 50).RequireOK()
	organization.CreateDispatch(commitment.ID, batch.ID, 30)

	for _, test := range []struct{ kind, content, expected string }{
		{"batches", "lot,plant,qty,potted\nA,Salvia,70,2026-11-01", "2|potted|2026-11-01|" + string(crop.ErrPottedTooEarly.Code)},
		{"batches", "lot,plant,qty\nA,Thyme,70", "2|lot|A|transfer.different_product"},
		{"products", "plant,sku\nSalvia,X\n,X", "3|sku|X|transfer.unknown_sku"},
		{"commitments", "customer,plant,week,qty\nGreen & Co,Salvia,14,10", "2|qty|10|sales.below_dispatched"},
		{"members", "name,role\nAdmin,Worker", "2|name|Admin|transfer.own_admin_role"},
	} {
		assert.Equal(t, []string{test.expected}, formatRefusals(organization.PreviewImport(test.kind, test.content)))
	}
}

func TestEveryTemplateColumnIsRecognizedInEveryLanguage(t *testing.T) {
	t.Parallel()
	organization := createOrganization(t)

	for _, kind := range importer.Kinds {
		for _, language := range translation.Languages {
			template := importer.BuildTemplate(kind, language)
			template.Rows = [][]any{{"x"}}
			file, err := spreadsheet.WriteXLSX("template", template)
			require.NoError(t, err)

			summary := organization.PreviewImport(string(kind), string(file.Content))

			for _, column := range summary.Columns {
				assert.Equal(t, column.Header, importer.FormatTitle(language, string(column.Field)), "%s in %s", kind, language)
			}
		}
	}
}

func TestUnfilledTemplateIsAnEmptyFile(t *testing.T) {
	t.Parallel()
	organization := createOrganization(t)

	template := apitest.Decode[endpoint.File](organization.Admin.Post("/imports/template?kind=batches", nil))

	assert.Equal(t, "transfer.empty_file", organization.SendImport("batches", string(template.Content)).ProblemCode())
}

func TestImportReportsProgress(t *testing.T) {
	t.Parallel()
	organization := createOrganization(t)
	socket := organization.Admin.ConnectSocket()

	organization.Import("products", "product\nSalvia\n")

	assert.EqualValues(t, 100, socket.WaitForEvent("import:progress")["percent"])
}

func TestReadyWeekOfRowWithoutOne(t *testing.T) {
	t.Parallel()
	organization := createOrganization(t)

	for _, test := range []struct{ query, content, expectedWeek string }{
		{"batches", "plant,qty\nSalvia,10", currentWeek},
		{"batches&clearsReadyWeek=true", "plant,qty\nSalvia,10", ""},
		{"batches", "plant,qty,ready\nSalvia,10,", ""},
		{"batches&defaultReadyWeek=2027-W09", "plant,qty,ready\nSalvia,10,", "2027-W09"},
	} {
		assert.Equal(t, []string{"Salvia|" + test.expectedWeek + "|10"}, formatChanges(organization.PreviewImport(test.query, test.content).Created), test)
	}
}

func TestMissingStagesAreCreatedBeforeTheLastOne(t *testing.T) {
	t.Parallel()
	organization := createOrganization(t)

	summary := organization.Import("batches", "plant,qty,stage\nSalvia,10,Hardening\nThyme,10,In bud\nSage,10,hardening\n")

	assert.Equal(t, []importer.ImportChange{{Row: 2, Label: "Hardening"}, {Row: 3, Label: "In bud"}}, summary.NewStages.Items)
	var names []string
	for _, stage := range organization.ListCropTerms().Stages {
		names = append(names, stage.Name.Pick())
	}
	assert.Equal(t, []string{"Growing", "Hardening", "In bud", "Ready"}, names[2:])
}

func TestColumnOfTooManyNewStagesIsRefused(t *testing.T) {
	t.Parallel()
	content := "plant,qty,stage\n"
	for number := range 31 {
		content += fmt.Sprintf("Salvia,10,Note %d\n", number)
	}

	summary := createOrganization(t).PreviewImport("batches", content)

	assert.Equal(t, []string{"32|stage|Note 30|transfer.too_many_stages"}, formatRefusals(summary))
}

func TestAssignedBatchesMustFit(t *testing.T) {
	t.Parallel()
	organization := createOrganization(t)
	organization.Import("batches", "lot,plant,qty\nA,Salvia,100\nB,Thyme,100\n")

	for rows, expected := range map[string]string{
		"Bloom;Salvia;14;10;A":                                 "2|assigned batches|A|transfer.not_an_allocation",
		"Bloom;Salvia;14;10;B x 10":                            "2|assigned batches|B x 10|transfer.unknown_batch",
		"Bloom;Sage;14;10;A x 10":                              "2|assigned batches|A x 10|transfer.unknown_batch",
		"Bloom;Salvia;14;10;A x 20":                            "2|assigned batches|A x 20|sales.exceeds_commitment",
		"Bloom;Salvia;14;60;A x 60\nRoots;Salvia;14;60;A x 60": "3|assigned batches|A x 60|sales.exceeds_batch",
	} {
		summary := organization.PreviewImport("commitments", "customer;plant;week;qty;assigned batches\n"+rows)

		assert.Equal(t, []string{expected}, formatRefusals(summary))
		assert.Empty(t, summary.NewProducts.Items)
	}
}
