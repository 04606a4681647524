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
			sheets = append(sheets, Sheet{
				Name:          name,
				Rows:          readWorkbookRows(workbook, name, excelize.Options{RawCellValue: true}),
				FormattedRows: readWorkbookRows(workbook, name, excelize.Options{}),
				ListMerges:    func() ([]Merge, error) { return listMerges(workbook, name) },
			})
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

func readWorkbookRows(workbook *excelize.File, sheetName string, options excelize.Options) iter.Seq2[Row, error] {
	return func(yield func(Row, error) bool) {
		rows, err := workbook.Rows(sheetName)
		for rowNumber := 1; err == nil && rows.Next(); rowNumber++ {
			var cells []string
			if cells, err = rows.Columns(options); err != nil || len(cells) == 0 {
				continue
			}
			for index, text := range cells {
				cells[index] = roundStoredNumber(text)
			}
			if !yield(Row{Number: rowNumber, Cells: cells}, nil) {
				return
			}
		}
		if err == nil {
			err = rows.Error()
		}
		if err != nil {
			yield(Row{}, errors.Join(ErrUnreadable, err))
		}
	}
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
