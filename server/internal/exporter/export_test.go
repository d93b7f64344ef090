package exporter

import (
	"slices"

	"growbench/server/internal/access"
	"growbench/server/internal/spreadsheet"
	"growbench/server/internal/translation"
)

// ListExportedTables returns the tables that have a sheet, for the tests outside the package.
func ListExportedTables() (tables []string) {
	for _, source := range slices.Concat(importableQueries, historyQueries) {
		tables = append(tables, source.table)
	}
	return tables
}

// ListSheets returns every sheet that a workbook can have. Their rows must not be read.
func ListSheets(language translation.Language) (sheets []spreadsheet.Sheet) {
	builder := &sheetBuilder{actor: &access.Principal{Language: language}}
	for _, source := range slices.Concat(importableQueries, historyQueries) {
		sheets = append(sheets, builder.buildSheet(source))
	}
	return sheets
}
