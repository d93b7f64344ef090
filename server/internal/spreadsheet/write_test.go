package spreadsheet_test

import (
	"bytes"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"

	"growbench/server/internal/spreadsheet"
)

var formulaLikeSheet = spreadsheet.Sheet{Name: "History", Header: []string{"Note", "Customer", "Difference"}, Rows: [][]any{{"=2+3", "@Garden", -20}}}

func TestCSVKeepsFormulaLikeTextAsText(t *testing.T) {
	file, err := spreadsheet.WriteCSV("history", "en", formulaLikeSheet)

	require.NoError(t, err)
	assert.Equal(t, "\uFEFFNote,Customer,Difference\r\n'=2+3,'@Garden,-20\r\n", string(file.Content))
}

func TestCSVInDutchUsesSemicolonsAndDecimalCommas(t *testing.T) {
	file, err := spreadsheet.WriteCSV("hours", "nl", spreadsheet.Sheet{Header: []string{"Naam", "Uren"}, Rows: [][]any{{"Marta", 38.5}}})

	require.NoError(t, err)
	assert.Equal(t, "\uFEFFNaam;Uren\r\nMarta;38,5\r\n", string(file.Content))
}

func TestXLSXKeepsFormulaLikeTextAsText(t *testing.T) {
	file, err := spreadsheet.WriteXLSX("history", formulaLikeSheet)
	require.NoError(t, err)
	workbook, err := excelize.OpenReader(bytes.NewReader(file.Content))
	require.NoError(t, err)

	var cellTypes []excelize.CellType
	for _, cell := range []string{"A2", "B2", "C2"} {
		cellType, err := workbook.GetCellType("History", cell)
		require.NoError(t, err)
		cellTypes = append(cellTypes, cellType)
	}

	// A number is a cell without a type attribute.
	assert.Equal(t, []excelize.CellType{excelize.CellTypeInlineString, excelize.CellTypeInlineString, excelize.CellTypeUnset}, cellTypes)
}
