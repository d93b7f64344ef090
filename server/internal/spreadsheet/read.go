package spreadsheet

import (
	"net/http"
	"path"
	"slices"
	"strings"

	"growbench/server/internal/apperror"
)

// MaxRowCount is the limit of data rows in an imported table.
const MaxRowCount = 50_000

const (
	// MaxHeaderRowIndex bounds the title rows that may stand above the header.
	MaxHeaderRowIndex = 30
	maxColumnCount    = 200
)

// Problems that refuse a whole file.
var (
	ErrTooManyRows     = apperror.Define(http.StatusUnprocessableEntity, "transfer.too_many_rows", "The table has more rows than limit")
	ErrTooManyColumns  = apperror.Define(http.StatusUnprocessableEntity, "transfer.too_many_columns", "The table has more columns than limit")
	ErrUnsupportedFile = apperror.Define(http.StatusUnprocessableEntity, "transfer.unsupported_file", "The file is not readable CSV or XLSX")
	ErrUnpacksTooLarge = apperror.Define(http.StatusUnprocessableEntity, "transfer.unpacks_too_large", "The workbook unpacks to more than limitMb")
	ErrInvalidEncoding = apperror.Define(http.StatusUnprocessableEntity, "transfer.invalid_encoding", "The text is not valid in the requested encoding")
	ErrBrokenQuotes    = apperror.Define(http.StatusUnprocessableEntity, "transfer.broken_quotes", "A quotation mark on line is misplaced")
)

// Cell is a cell without surrounding or repeated white space.
type Cell struct {
	// Text is what a spreadsheet shows, such as the code "00417".
	Text string
	// Value is what it stores, such as "417" or a date's serial number. In CSV it equals Text.
	Value string
}

// Row is a row that is not empty. Cells ends with its last cell that is not empty.
type Row struct {
	// Number is the row's number as a spreadsheet shows it.
	Number int
	Cells  []Cell
}

// GetCell returns the cell at index, which is empty beyond the row's end.
func (r Row) GetCell(index int) Cell {
	if index < 0 || index >= len(r.Cells) {
		return Cell{}
	}
	return r.Cells[index]
}

// Table is the content of a CSV file or of one sheet.
type Table struct {
	Rows []Row
	// SheetName and SheetNames are empty for CSV.
	SheetName     string
	SheetNames    []string
	UsesEpoch1904 bool

	textByteCount int
}

// ReadOptions say how to read a file.
type ReadOptions struct {
	// Encoding applies to CSV without a byte order mark. It defaults to UTF-8.
	Encoding string
	// IsPreferredSheet picks a workbook's sheet. When it picks none, the first visible sheet is read.
	IsPreferredSheet func(name string) bool
}

// Read parses an XLSX or CSV file.
func Read(fileName string, content []byte, options ReadOptions) (Table, error) {
	extension := strings.ToLower(path.Ext(fileName))
	switch {
	case extension == ".xlsx" || extension == ".xlsm" || strings.HasPrefix(string(content[:min(4, len(content))]), "PK\x03\x04"):
		return readXLSX(content, options.IsPreferredSheet)
	case slices.Contains([]string{".xls", ".ods", ".numbers", ".pdf"}, extension):
		return Table{}, ErrUnsupportedFile
	default:
		return readCSV(content, options.Encoding)
	}
}

var invisibleCharacters = strings.NewReplacer("\u200B", "", "\uFEFF", "", "\u00AD", "")

func cleanText(text string) string {
	return strings.Join(strings.Fields(invisibleCharacters.Replace(text)), " ")
}

// appendRow adds the row unless it is empty. texts and values have the same length.
func (t *Table) appendRow(number int, texts, values []string) error {
	length := len(texts)
	for length > 0 && cleanText(texts[length-1]) == "" {
		length--
	}
	if length > maxColumnCount {
		return ErrTooManyColumns.WithParameters(apperror.Parameters{"limit": maxColumnCount})
	}
	if len(t.Rows) > MaxRowCount+MaxHeaderRowIndex {
		return ErrTooManyRows.WithParameters(apperror.Parameters{"limit": MaxRowCount})
	}
	// A workbook stores a text once, however many cells hold it, so its unpacked size does not bound the table's.
	for _, text := range texts {
		t.textByteCount += len(text)
	}
	if t.textByteCount > maxUnpackedMegabytes<<20 {
		return ErrUnpacksTooLarge.WithParameters(apperror.Parameters{"limitMb": maxUnpackedMegabytes})
	}
	cells := make([]Cell, length)
	for index := range cells {
		cells[index] = Cell{Text: cleanText(texts[index]), Value: cleanText(values[index])}
	}
	if length > 0 {
		t.Rows = append(t.Rows, Row{Number: number, Cells: cells})
	}
	return nil
}
