package importer_test

import (
	"fmt"
	"testing"

	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"

	"growbench/server/internal/apitest"
	"growbench/server/internal/crop"
	"growbench/server/internal/importer"
)

func createOrganization(t testing.TB) *apitest.Organization {
	return apitest.NewServer(t).CreateOrganization()
}

func listBatches(t testing.TB, organization *apitest.Organization) (batches []crop.Batch) {
	require.NoError(t, organization.Server.DB.Use(t.Context()).Where("org_id = ?", organization.ID).Order("quantity").Find(&batches).Error)
	return batches
}

func listProducts(organization *apitest.Organization) []crop.Product {
	return apitest.Decode[[]crop.Product](organization.Admin.Get("/products"))
}

// formatChanges returns "label|week|qty" for each change.
func formatChanges(list importer.ImportChangeList) (lines []string) {
	for _, change := range list.Items {
		week := ""
		if change.Week != nil {
			week = string(*change.Week)
		}
		lines = append(lines, fmt.Sprintf("%s|%s|%d", change.Label, week, *change.Qty))
	}
	return lines
}

// formatRefusals returns "row|column|value|code" for each refusal.
func formatRefusals(summary importer.ImportSummary) (lines []string) {
	for _, refusal := range summary.Refusals {
		lines = append(lines, fmt.Sprintf("%d|%s|%s|%s", refusal.Row, refusal.Column, refusal.Value, refusal.Problem.Code))
	}
	return lines
}

// formattedCell is a value with a spreadsheet's number format.
type formattedCell struct {
	value  any
	format string
}

func buildWorkbook(t testing.TB, rows ...[]any) string {
	workbook := excelize.NewFile()
	for rowIndex, row := range rows {
		for columnIndex, value := range row {
			name, err := excelize.CoordinatesToCellName(columnIndex+1, rowIndex+1)
			require.NoError(t, err)
			if cell, isFormatted := value.(formattedCell); isFormatted {
				style, err := workbook.NewStyle(&excelize.Style{CustomNumFmt: &cell.format})
				require.NoError(t, err)
				require.NoError(t, workbook.SetCellStyle("Sheet1", name, name, style))
				value = cell.value
			}
			require.NoError(t, workbook.SetCellValue("Sheet1", name, value))
		}
	}
	content, err := workbook.WriteToBuffer()
	require.NoError(t, err)
	return content.String()
}
