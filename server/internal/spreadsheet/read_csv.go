package spreadsheet

import (
	"encoding/csv"
	"errors"
	"io"
	"regexp"
	"strings"
	"unicode/utf8"

	"golang.org/x/text/encoding"
	"golang.org/x/text/encoding/charmap"
	"golang.org/x/text/encoding/unicode"
	"golang.org/x/text/transform"

	"growbench/server/internal/apperror"
)

const delimiterSampleRowCount = 100

var (
	encodings = map[string]encoding.Encoding{
		"": unicode.UTF8, "utf-8": unicode.UTF8,
		"windows-1252": charmap.Windows1252, "windows-1250": charmap.Windows1250, "windows-1251": charmap.Windows1251,
	}
	lineEndNormalizer = strings.NewReplacer("\r\n", "\n", "\r", "\n")
	// Some programs protect a code's leading zeros by writing ="00417".
	textFormulaPattern = regexp.MustCompile(`^="(.*)"$`)
)

func readCSV(content []byte, encodingName string) (table Table, err error) {
	decoded, _, err := transform.Bytes(unicode.BOMOverride(encodings[encodingName].NewDecoder()), content)
	text := lineEndNormalizer.Replace(string(decoded))
	if err != nil || strings.ContainsRune(text, utf8.RuneError) || strings.ContainsRune(text, 0) {
		return table, ErrInvalidEncoding.WithField("encoding")
	}
	delimiter := chooseDelimiter(text)
	reader, strictReader := newCSVReader(text, delimiter), newCSVReader(text, delimiter)
	reader.LazyQuotes = true
	for {
		record, err := reader.Read()
		if errors.Is(err, io.EOF) {
			return table, nil
		}
		if err != nil {
			return table, err
		}
		line, _ := reader.FieldPos(0)
		// A quote inside a cell, as in 4" pot, is text. Any other misplaced quote would join cells or rows.
		_, strictErr := strictReader.Read()
		if errors.Is(strictErr, csv.ErrQuote) || reader.InputOffset() != strictReader.InputOffset() {
			return table, ErrBrokenQuotes.WithParameters(apperror.Parameters{"line": line})
		}
		for index, field := range record {
			if strings.HasPrefix(field, "=") {
				record[index] = textFormulaPattern.ReplaceAllString(field, "$1")
			}
		}
		if err := table.appendRow(line, record, record); err != nil {
			return table, err
		}
	}
}

func newCSVReader(text string, delimiter rune) *csv.Reader {
	reader := csv.NewReader(strings.NewReader(text))
	reader.Comma, reader.FieldsPerRecord, reader.ReuseRecord, reader.TrimLeadingSpace = delimiter, -1, true, delimiter != '\t'
	return reader
}

// chooseDelimiter returns the delimiter that splits the most rows. A comma loses a tie, because names and numbers contain commas.
func chooseDelimiter(text string) rune {
	best, bestRowCount := ';', 0
	for _, delimiter := range "\t;," {
		reader, rowCount := newCSVReader(text, delimiter), 0
		for range delimiterSampleRowCount {
			if record, err := reader.Read(); err == nil && len(record) > 1 {
				rowCount++
			}
		}
		if rowCount > bestRowCount {
			best, bestRowCount = delimiter, rowCount
		}
	}
	return best
}
