package spreadsheet

import (
	"archive/zip"
	"bytes"
	"errors"
	"iter"
	"regexp"
	"strconv"

	"github.com/xuri/excelize/v2"
)

// MaxUnpackedBytes limits the total size of the parts of a workbook.
const MaxUnpackedBytes = 64 << 20

// significantDigits is the precision at which a spreadsheet shows a number.
const significantDigits = 15

// inexactNumberPattern matches a number stored with an exponent or with binary rounding error, such as 1.1000000000000001.
var inexactNumberPattern = regexp.MustCompile(`^-?(\d\.\d+[eE][+-]?\d{1,3}|\d[eE][+-]\d{1,3}|\d+\.\d{5,})$`)

func openWorkbook(content []byte) ([]Sheet, error) {
	if err := checkUnpackedSize(content); err != nil {
		return nil, err
	}
	// With both limits equal, no part goes to a temporary file, so nothing needs closing.
	options := excelize.Options{UnzipSizeLimit: MaxUnpackedBytes, UnzipXMLSizeLimit: MaxUnpackedBytes}
	workbook, err := excelize.OpenReader(bytes.NewReader(content), options)
	if err != nil || workbook.SheetCount == 0 {
		return nil, errors.Join(ErrUnreadable, err)
	}

	var sheets []Sheet
	for _, name := range workbook.GetSheetList() {
		if isVisible, err := workbook.GetSheetVisible(name); err == nil && isVisible {
			sheets = append(sheets, Sheet{Name: name, Rows: readWorkbookRows(workbook, name)})
		}
	}
	return sheets, nil
}

// checkUnpackedSize unpacks nothing. archive/zip fails on a part that outgrows its declared size.
func checkUnpackedSize(content []byte) error {
	archive, err := zip.NewReader(bytes.NewReader(content), int64(len(content)))
	if err != nil {
		return errors.Join(ErrUnreadable, err)
	}
	remainingBytes := uint64(MaxUnpackedBytes)
	for _, part := range archive.File {
		if part.UncompressedSize64 > remainingBytes {
			return ErrTooLarge
		}
		remainingBytes -= part.UncompressedSize64
	}
	return nil
}

// readWorkbookRows runs two iterators side by side, because one yields either stored or formatted values.
func readWorkbookRows(workbook *excelize.File, sheetName string) iter.Seq2[Row, error] {
	return func(yield func(Row, error) bool) {
		storedRows, storedErr := workbook.Rows(sheetName)
		formattedRows, formattedErr := workbook.Rows(sheetName)
		if err := errors.Join(storedErr, formattedErr); err != nil {
			yield(Row{}, errors.Join(ErrUnreadable, err))
			return
		}
		for rowNumber := 1; storedRows.Next() && formattedRows.Next(); rowNumber++ {
			stored, storedErr := storedRows.Columns(excelize.Options{RawCellValue: true})
			formatted, formattedErr := formattedRows.Columns()
			if err := errors.Join(storedErr, formattedErr); err != nil {
				yield(Row{}, errors.Join(ErrUnreadable, err))
				return
			}
			if len(stored) > 0 && !yield(Row{Number: rowNumber, Cells: buildCells(stored, formatted)}, nil) {
				return
			}
		}
		if err := storedRows.Error(); err != nil {
			yield(Row{}, errors.Join(ErrUnreadable, err))
		}
	}
}

func buildCells(stored, formatted []string) []Cell {
	cells := make([]Cell, len(stored))
	for index, text := range stored {
		cells[index].Text = roundStoredNumber(text)
		if index < len(formatted) && formatted[index] != text {
			cells[index].FormattedText = formatted[index]
		}
	}
	return cells
}

func roundStoredNumber(text string) string {
	if !inexactNumberPattern.MatchString(text) {
		return text
	}
	stored, err := strconv.ParseFloat(text, 64)
	if err != nil {
		return text
	}
	rounded, _ := strconv.ParseFloat(strconv.FormatFloat(stored, 'g', significantDigits, 64), 64)
	return strconv.FormatFloat(rounded, 'f', -1, 64)
}
