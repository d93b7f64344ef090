package importer

import (
	"slices"

	"growbench/server/internal/spreadsheet"
)

// ImportColumn is a column of the file and what it is read as.
type ImportColumn struct {
	Header  string `json:"header"`
	Example string `json:"example"`
	Field   Field  `json:"field"`
}

// proposeFields maps each header cell to a field, which at most one column gets.
func (p *valueParser) proposeFields(kind Kind, header spreadsheet.Row) []Field {
	fields := slices.Repeat([]Field{ignoredField}, len(header.Cells))
	// A field's own title claims it before any other column's alias does.
	for _, isTitlePass := range []bool{true, false} {
		for index, cell := range header.Cells {
			text := unitPattern.ReplaceAllString(cell.Text, "")
			field, isFound := matchKey(text, fieldsByKind[kind]...)
			if isFound && !slices.Contains(fields, field) && isTitlePass == slices.Contains(titlesByKey[string(field)], normalizeWord(text)) {
				fields[index] = field
			}
		}
	}
	if kind == "forecasts" && !slices.Contains(fields, "week") {
		for index, cell := range header.Cells {
			// A copy of the parser keeps a candidate header's ambiguities out of the preview.
			if _, err := new(*p).parseWeek(cell.Value); err == nil {
				fields[index] = weekColumnField
			}
		}
	}
	return fields
}

// findHeader returns the index of the first row with the most known headers, or else of the first of the widest rows.
func (p *valueParser) findHeader(kind Kind, rows []spreadsheet.Row) int {
	bestIndex, bestCount, widestIndex := 0, 0, 0
	for index, row := range rows[:min(len(rows), spreadsheet.MaxHeaderRowIndex+1)] {
		// Week columns do not count: a row of small quantities looks the same.
		count := len(slices.DeleteFunc(p.proposeFields(kind, row), func(field Field) bool { return field == ignoredField || field == weekColumnField }))
		// A title such as "Stock" is also a known header, so a row of one cell loses a tie.
		if count > bestCount || (count == bestCount && len(rows[bestIndex].Cells) == 1) {
			bestIndex, bestCount = index, count
		}
		if len(row.Cells) > len(rows[widestIndex].Cells) {
			widestIndex = index
		}
	}
	if best := rows[bestIndex]; bestCount == 0 || (len(best.Cells) == 1 && len(listMissingFields(kind, p.proposeFields(kind, best))) > 0) {
		return widestIndex
	}
	return bestIndex
}

func listMissingFields(kind Kind, fields []Field) []Field {
	return slices.DeleteFunc(slices.Clone(requiredFieldsByKind[kind]), func(field Field) bool {
		isCovered := (field == "product" && kind != "products" && slices.Contains(fields, "sku")) ||
			(field == "location" && slices.Contains(fields, "locationCode")) ||
			(field != "product" && slices.Contains(fields, weekColumnField))
		return isCovered || slices.Contains(fields, field)
	})
}

func describeColumns(header spreadsheet.Row, rows []spreadsheet.Row, fields []Field) []ImportColumn {
	columns := make([]ImportColumn, len(fields))
	for index, field := range fields {
		columns[index] = ImportColumn{Header: shortenText(header.GetCell(index).Text), Field: field}
		if rowIndex := slices.IndexFunc(rows, func(row spreadsheet.Row) bool { return row.GetCell(index).Text != "" }); rowIndex >= 0 {
			columns[index].Example = shortenText(rows[rowIndex].GetCell(index).Text)
		}
	}
	return columns
}

func shortenText(text string) string {
	const maxLength = 80
	if characters := []rune(text); len(characters) > maxLength {
		return string(characters[:maxLength]) + "…"
	}
	return text
}
