package exporter_test

import (
	"bytes"
	"fmt"
	"strconv"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"

	"growbench/server/internal/access"
	"growbench/server/internal/apitest"
	"growbench/server/internal/endpoint"
	"growbench/server/internal/importer"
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

func TestExportImportsIntoEmptyOrganization(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	source, target := server.CreateOrganization(), server.CreateOrganization()
	fillOrganization(source)
	content := exportWorkbook(source, true)

	for _, kind := range importer.Kinds {
		target.Import(string(kind), string(content))
	}

	expected := readSheets(t, exportWorkbook(source, false))
	assert.Len(t, expected["Batches"], 4)
	assert.Equal(t, "1130", expected["Batches"][1][4])
	assert.Equal(t, expected, readSheets(t, exportWorkbook(target, false)))
}

func TestExportChangesNothingInItsOwnOrganization(t *testing.T) {
	t.Parallel()
	organization := apitest.NewServer(t).CreateOrganization()
	fillOrganization(organization)
	content := exportWorkbook(organization, false)

	for _, kind := range importer.Kinds {
		summary := organization.PreviewImport(string(kind), string(content))

		assert.NotZero(t, summary.UnchangedCount, kind)
		assert.Zero(t, summary.Created.Count+summary.Changed.Count+summary.RefusedCount, kind)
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
		{"db.batch_events", "-20", excelize.CellTypeUnset},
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
