// Package spreadsheet reads and writes CSV and XLSX files.
package spreadsheet

import (
	"bytes"
	"encoding/csv"
	"fmt"
	"strconv"
	"strings"

	"github.com/xuri/excelize/v2"

	"growbench/server/internal/endpoint"
	"growbench/server/internal/translation"
)

const (
	xlsxContentType = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet"
	byteOrderMark   = "\uFEFF"
	// formulaPrefixes are the first characters that make a spreadsheet evaluate a CSV cell.
	formulaPrefixes  = "=+-@\t\r"
	measuredRowCount = 100
	minColumnWidth   = 14
	maxColumnWidth   = 50
)

// Sheet is one table. A cell is a string, an int, an int64, a float64 or nil. A string always stays text.
type Sheet struct {
	// Name has at most 31 characters.
	Name   string
	Header []string
	Rows   [][]any
	// StreamRows, when set, adds the rows of an XLSX sheet that is too large to hold in Rows. addRow may keep its argument.
	StreamRows func(addRow func(row []any) error) error
}

// WriteXLSX returns a workbook named "<baseName>.xlsx".
func WriteXLSX(baseName string, sheets ...Sheet) (endpoint.File, error) {
	workbook := excelize.NewFile()
	defer workbook.Close()
	if err := workbook.SetSheetName(workbook.GetSheetName(0), sheets[0].Name); err != nil {
		return endpoint.File{}, err
	}
	for _, sheet := range sheets {
		if err := addSheet(workbook, sheet); err != nil {
			return endpoint.File{}, fmt.Errorf("write sheet %q: %w", sheet.Name, err)
		}
	}
	content, err := workbook.WriteToBuffer()
	if err != nil {
		return endpoint.File{}, err
	}
	return endpoint.File{FileName: baseName + ".xlsx", ContentType: xlsxContentType, Content: content.Bytes()}, nil
}

func addSheet(workbook *excelize.File, sheet Sheet) error {
	if _, err := workbook.NewSheet(sheet.Name); err != nil {
		return err
	}
	stream, err := workbook.NewStreamWriter(sheet.Name)
	if err != nil {
		return err
	}
	boldStyle, err := workbook.NewStyle(&excelize.Style{Font: &excelize.Font{Bold: true}})
	if err != nil {
		return err
	}
	writer := &sheetWriter{sheet: sheet, stream: stream, boldStyle: boldStyle}
	if sheet.StreamRows != nil {
		if err := sheet.StreamRows(writer.addRow); err != nil {
			return err
		}
	}
	if writer.rowCount == 0 {
		if err := writer.writeFirstRows(); err != nil {
			return err
		}
	}
	return stream.Flush()
}

// sheetWriter holds the first streamed rows back in sheet.Rows, because the column widths that they decide precede them in the file.
type sheetWriter struct {
	sheet     Sheet
	stream    *excelize.StreamWriter
	boldStyle int
	rowCount  int
}

func (w *sheetWriter) addRow(row []any) error {
	if w.rowCount > 0 {
		return w.writeRow(row)
	}
	if w.sheet.Rows = append(w.sheet.Rows, row); len(w.sheet.Rows) < measuredRowCount {
		return nil
	}
	return w.writeFirstRows()
}

func (w *sheetWriter) writeFirstRows() error {
	if err := w.stream.SetPanes(&excelize.Panes{Freeze: true, YSplit: 1, TopLeftCell: "A2", ActivePane: "bottomLeft"}); err != nil {
		return err
	}
	header := make([]any, len(w.sheet.Header))
	for index, title := range w.sheet.Header {
		header[index] = excelize.Cell{StyleID: w.boldStyle, Value: title}
		if err := w.stream.SetColWidth(index+1, index+1, measureColumn(w.sheet, index)); err != nil {
			return err
		}
	}
	for _, row := range append([][]any{header}, w.sheet.Rows...) {
		if err := w.writeRow(row); err != nil {
			return err
		}
	}
	return nil
}

func (w *sheetWriter) writeRow(row []any) error {
	w.rowCount++
	return w.stream.SetRow("A"+strconv.Itoa(w.rowCount), row)
}

func measureColumn(sheet Sheet, index int) float64 {
	width := len([]rune(sheet.Header[index]))
	for _, row := range sheet.Rows[:min(len(sheet.Rows), measuredRowCount)] {
		if index < len(row) {
			width = max(width, len([]rune(fmt.Sprint(row[index]))))
		}
	}
	return float64(min(max(width+2, minColumnWidth), maxColumnWidth))
}

// WriteCSV returns "<baseName>.csv" as Excel expects it in the language: every supported language
// but English separates cells with a semicolon and writes a decimal comma.
func WriteCSV(baseName string, language translation.Language, sheet Sheet) (endpoint.File, error) {
	content := bytes.NewBufferString(byteOrderMark)
	writer := csv.NewWriter(content)
	writer.UseCRLF = true
	decimalSeparator := "."
	if language != translation.English {
		writer.Comma, decimalSeparator = ';', ","
	}
	records := [][]string{make([]string, len(sheet.Header))}
	for index, title := range sheet.Header {
		records[0][index] = formatCell(title, decimalSeparator)
	}
	for _, row := range sheet.Rows {
		record := make([]string, max(len(row), len(sheet.Header)))
		for index, cell := range row {
			record[index] = formatCell(cell, decimalSeparator)
		}
		records = append(records, record)
	}
	err := writer.WriteAll(records)
	return endpoint.File{FileName: baseName + ".csv", ContentType: "text/csv", Content: content.Bytes()}, err
}

func formatCell(cell any, decimalSeparator string) string {
	switch value := cell.(type) {
	case nil:
		return ""
	case int, int64:
		return fmt.Sprint(value)
	case float64:
		return strings.Replace(strconv.FormatFloat(value, 'f', -1, 64), ".", decimalSeparator, 1)
	}
	text := fmt.Sprint(cell)
	if strings.IndexAny(strings.TrimLeft(text, " "), formulaPrefixes) == 0 {
		return "'" + text
	}
	return text
}
