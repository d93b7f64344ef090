package spreadsheet

import (
	"archive/zip"
	"bytes"
	"slices"
	"strings"

	"github.com/xuri/excelize/v2"

	"growbench/server/internal/apperror"
)

const maxUnpackedMegabytes = 100

func readXLSX(content []byte, isPreferredSheet func(string) bool) (table Table, err error) {
	if err := checkUnpackedSize(content); err != nil {
		return table, err
	}
	workbook, err := excelize.OpenReader(bytes.NewReader(content), excelize.Options{UnzipSizeLimit: maxUnpackedMegabytes << 20, UnzipXMLSizeLimit: 8 << 20})
	if err != nil {
		return table, ErrUnsupportedFile
	}
	defer workbook.Close()
	table.SheetNames = slices.DeleteFunc(workbook.GetSheetList(), func(name string) bool {
		isVisible, _ := workbook.GetSheetVisible(name)
		return !isVisible
	})
	properties, err := workbook.GetWorkbookProps()
	if err != nil || len(table.SheetNames) == 0 {
		return table, ErrUnsupportedFile
	}
	table.UsesEpoch1904 = properties.Date1904 != nil && *properties.Date1904
	table.SheetName = table.SheetNames[max(0, slices.IndexFunc(table.SheetNames, isPreferredSheet))]
	err = readSheet(workbook, &table)
	return table, err
}

// checkUnpackedSize trusts the declared sizes, because archive/zip refuses to read past them.
func checkUnpackedSize(content []byte) error {
	archive, err := zip.NewReader(bytes.NewReader(content), int64(len(content)))
	if err != nil {
		return ErrUnsupportedFile
	}
	remainingBytes := uint64(maxUnpackedMegabytes << 20)
	for _, file := range archive.File {
		if file.UncompressedSize64 > remainingBytes {
			return ErrUnpacksTooLarge.WithParameters(apperror.Parameters{"limitMb": maxUnpackedMegabytes})
		}
		remainingBytes -= file.UncompressedSize64
	}
	return nil
}

// readSheet walks the sheet twice in step, because an iterator gives either the shown or the stored values.
func readSheet(workbook *excelize.File, table *Table) error {
	shownRows, err := workbook.Rows(table.SheetName)
	if err != nil {
		return ErrUnsupportedFile
	}
	defer shownRows.Close()
	storedRows, err := workbook.Rows(table.SheetName)
	if err != nil {
		return ErrUnsupportedFile
	}
	defer storedRows.Close()
	for number := 1; shownRows.Next() && storedRows.Next(); number++ {
		texts, shownErr := shownRows.Columns()
		values, storedErr := storedRows.Columns(excelize.Options{RawCellValue: true})
		if shownErr != nil || storedErr != nil || number > excelize.TotalRows {
			return ErrUnsupportedFile
		}
		values = append(values, make([]string, max(0, len(texts)-len(values)))...)
		for index, text := range texts {
			if strings.Contains(text, "E+") { // A long barcode is shown in scientific notation.
				texts[index] = values[index]
			}
		}
		if err := table.appendRow(number, texts, values); err != nil {
			return err
		}
	}
	return nil
}
