package exporter_test

import (
	"bytes"
	"fmt"
	"slices"
	"strconv"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"

	"growbench/server/internal/access"
	"growbench/server/internal/apitest"
	"growbench/server/internal/endpoint"
	"growbench/server/internal/exporter"
	"growbench/server/internal/translation"
)

func exportWorkbook(organization *apitest.Organization, includesHistory bool) []byte {
	return apitest.Decode[endpoint.File](organization.Admin.Post("/exports?includesHistory="+strconv.FormatBool(includesHistory), nil)).Content
}

func openWorkbook(t *testing.T, content []byte) *excelize.File {
	workbook, err := excelize.OpenReader(bytes.NewReader(content))
	require.NoError(t, err)
	return workbook
}

func readSheets(t *testing.T, content []byte) map[string][][]string {
	workbook, rowsBySheet := openWorkbook(t, content), map[string][][]string{}
	for _, name := range workbook.GetSheetList() {
		rows, err := workbook.GetRows(name)
		require.NoError(t, err)
		rowsBySheet[name] = rows
	}
	return rowsBySheet
}

// fillOrganization adds records of all six kinds, with a loss and a partly dispatched order.
func fillOrganization(organization *apitest.Organization) {
	organization.CreateMember(access.Supervisor, apitest.Body{"displayName": "Łucja Żak", "payrollNumber": "007", "contractMin": 2300, "language": "pl"})
	product := organization.CreateProduct(apitest.Body{"sku": "0012", "unitsPerTray": 18, "botanicalName": "Lavandula"})
	batch := organization.CreateBatch(apitest.Body{"productId": product.ID, "code": "00417", "quantity": 1250, "readyWeek": "2027-W05", "sownOn": "2026-03-04"})
	organization.CreateBatch(apitest.Body{"productId": organization.CreateProduct(apitest.Body{"name": "=2+3"}).ID})
	organization.CreateBatch(apitest.Body{"productId": product.ID, "readyWeek": "2034-W10"})
	organization.Admin.RecordLoss(batch.ID, 20)
	organization.SetForecast(product.ID, "2027-W05", 900)
	commitment := organization.CreateCommitment(product.ID, 300, apitest.Body{"customerName": "@Garden", "reference": "PO-1"})
	organization.SendAllocation(commitment.ID, batch.ID, 300).RequireOK()
	organization.CreateDispatch(commitment.ID, batch.ID, 100)
	organization.CreateCommitment(product.ID, 50, apitest.Body{"type": "reservation"})
}

func TestHistoryShowsNamesAndLocalTimesInReadersLanguage(t *testing.T) {
	t.Parallel()
	organization := apitest.NewServer(t).CreateOrganization()
	organization.UpdateSettings(apitest.Body{"defaultLanguage": "nl"})
	organization.Admin.RecordLoss(organization.CreateBatch(apitest.Body{"code": "00417"}).ID, 20)

	rows := readSheets(t, exportWorkbook(organization, true))["Partijgeschiedenis"]

	require.Len(t, rows, 3)
	assert.Equal(t, []string{"Datum en tijd", "Partijcode", "Product", "Wat gebeurde er", "Verschil", "Aantal daarna", "Reden"}, rows[0][:7])
	assert.Equal(t, []string{"2027-02-01 08:00", "00417", "Lavender 2 L", "Uitval", "-20", "480", "Wortelrot"}, rows[2][:7])
}

func TestEveryTableHasSheetOrIsLeftOutOnPurpose(t *testing.T) {
	t.Parallel()
	credentials := []string{"invitations", "badges", "site_rotations"}
	partsOfOtherSheets := []string{"allocations", "customers", "dispatches", "knowledge_items", "onboarding_items", "plans", "threads"}
	bookkeeping := []string{"batch_code_counters", "leave_request_days", "notifications", "photos", "plan_changes", "review_marks", "thread_participants"}
	var tables []string
	require.NoError(t, apitest.NewServer(t).DB.Use(t.Context()).Raw(`SELECT table_name::text
		FROM information_schema.columns JOIN information_schema.tables USING (table_schema, table_name)
		WHERE table_schema = current_schema() AND table_type = 'BASE TABLE' AND column_name = 'org_id'`).Scan(&tables).Error)

	assert.Subset(t, slices.Concat(exporter.ListExportedTables(), credentials, partsOfOtherSheets, bookkeeping), tables)
}

func TestEverySheetAndColumnHasTitleInEveryLanguage(t *testing.T) {
	t.Parallel()

	for _, language := range translation.Languages {
		workbook := excelize.NewFile()
		for _, sheet := range exporter.ListSheets(language) {
			sheetCount := workbook.SheetCount
			_, err := workbook.NewSheet(sheet.Name)

			assert.NoError(t, err, sheet.Name)
			assert.Equal(t, sheetCount+1, workbook.SheetCount, "%s is repeated", sheet.Name)
			assert.NotContains(t, sheet.Header, "", sheet.Name)
		}
	}
}

func TestExportKeepsTextAsTextAndNumbersAsNumbers(t *testing.T) {
	t.Parallel()
	organization := apitest.NewServer(t).CreateOrganization()
	fillOrganization(organization)

	workbook := openWorkbook(t, exportWorkbook(organization, true))

	for _, test := range []struct {
		sheet, value string
		expectedType excelize.CellType
	}{
		{"Products", "=2+3", excelize.CellTypeInlineString},
		{"Commitments", "@Garden", excelize.CellTypeInlineString},
		{"Batch history", "-20", excelize.CellTypeUnset},
	} {
		cells, err := workbook.SearchSheet(test.sheet, test.value)
		require.NoError(t, err)
		require.Len(t, cells, 1, test.value)
		cellType, err := workbook.GetCellType(test.sheet, cells[0])
		require.NoError(t, err)
		assert.Equal(t, test.expectedType, cellType, test.value)
	}
}

func TestExportHoldsNoSecret(t *testing.T) {
	t.Parallel()
	organization := apitest.NewServer(t).CreateOrganization()
	invitation := organization.Invite(organization.CreateMember(access.Worker).ID)
	organization.Admin.Post("/sites", apitest.Body{"clientId": organization.AreaID, "areaId": organization.AreaID, "name": "Tunnel gate"}).RequireOK()
	badge := organization.IssueBadge(organization.CreateMember(access.Worker).ID)
	var secrets []string
	require.NoError(t, organization.Server.DB.Use(t.Context()).Raw(`SELECT qr_secret FROM sites UNION SELECT password_hash FROM accounts
		UNION SELECT id::text FROM sessions UNION SELECT encode(code_hash, 'hex') FROM invitations`).Scan(&secrets).Error)

	text := fmt.Sprint(readSheets(t, exportWorkbook(organization, true)))

	assert.Contains(t, text, "Tunnel gate")
	for _, secret := range append(secrets, invitation.Code, badge.ID.String()) {
		assert.NotContains(t, text, secret)
	}
}

func TestExportIsUnaffectedByAnotherOrganization(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	organization := server.CreateOrganization()
	fillOrganization(organization)
	expected := readSheets(t, exportWorkbook(organization, true))

	fillOrganization(server.CreateOrganization())

	actual := readSheets(t, exportWorkbook(organization, true))
	require.Len(t, actual, len(expected))
	for name, rows := range expected {
		assert.ElementsMatch(t, rows, actual[name], name)
	}
}
