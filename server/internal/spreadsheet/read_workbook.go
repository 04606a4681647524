package spreadsheet

import (
	"archive/zip"
	"errors"
	"fmt"
	"iter"
	"os"
	"regexp"
	"strconv"

	"github.com/xuri/excelize/v2"

	"tillbook/server/internal/tempfile"
)

// MaxUnpackedBytes limits the total size of the parts of a workbook.
const MaxUnpackedBytes = 64 << 20

const (
	// largePartBytes is the size above which a sheet is unpacked to disk, and maxCompressionRatio applies to any part.
	largePartBytes      = 256 << 10
	maxCompressionRatio = 200
	// significantDigits is the precision at which a spreadsheet shows a number.
	significantDigits = 15
)

// inexactNumberPattern matches a number stored with an exponent or with binary rounding error, such as 1.1000000000000001.
var inexactNumberPattern = regexp.MustCompile(`^-?(\d\.\d+[eE][+-]?\d{1,3}|\d[eE][+-]\d{1,3}|\d+\.\d{5,})$`)

func readWorkbook(file *tempfile.File, handleSheets func([]Sheet) error) error {
	archive, err := zip.NewReader(file, file.Size())
	if err != nil {
		return errors.Join(ErrUnreadable, err)
	}
	if err := checkUnpackedSize(archive); err != nil {
		return err
	}
	// excelize leaves its temporary files behind when it fails to open a workbook.
	directory, err := os.MkdirTemp("", "tillbook-")
	if err != nil {
		return fmt.Errorf("create a directory to unpack the workbook: %w", err)
	}
	defer os.RemoveAll(directory)
	workbook, err := excelize.OpenFile(file.GetPath(), excelize.Options{UnzipXMLSizeLimit: largePartBytes, TmpDir: directory})
	if err != nil || workbook.SheetCount == 0 {
		return errors.Join(ErrUnreadable, err)
	}
	defer workbook.Close()

	var sheets []Sheet
	for _, name := range workbook.GetSheetList() {
		if isVisible, err := workbook.GetSheetVisible(name); err == nil && isVisible {
			sheets = append(sheets, Sheet{
				Name:       name,
				Rows:       readWorkbookRows(workbook, name),
				ListMerges: func() ([]Merge, error) { return listMerges(archive, name) },
			})
		}
	}
	return handleSheets(sheets)
}

// checkUnpackedSize unpacks nothing. archive/zip fails on a part that outgrows its declared size.
func checkUnpackedSize(archive *zip.Reader) error {
	remainingBytes := uint64(MaxUnpackedBytes)
	for _, part := range archive.File {
		size := part.UncompressedSize64
		if size > remainingBytes || (size > largePartBytes && size/maxCompressionRatio > part.CompressedSize64) {
			return ErrTooLarge
		}
		remainingBytes -= size
	}
	return nil
}

// readWorkbookRows advances two iterators together, since one returns either stored or formatted values.
func readWorkbookRows(workbook *excelize.File, sheetName string) iter.Seq2[Row, error] {
	return func(yield func(Row, error) bool) {
		storedRows, storedErr := workbook.Rows(sheetName)
		formattedRows, formattedErr := workbook.Rows(sheetName)
		if err := errors.Join(storedErr, formattedErr); err != nil {
			yield(Row{}, errors.Join(ErrUnreadable, err))
			return
		}
		defer storedRows.Close()
		defer formattedRows.Close()

		for rowNumber := 1; storedRows.Next() && formattedRows.Next(); rowNumber++ {
			row := Row{Number: rowNumber}
			row.Cells, storedErr = readCells(storedRows, excelize.Options{RawCellValue: true})
			row.FormattedCells, formattedErr = readCells(formattedRows, excelize.Options{})
			if storedErr != nil || formattedErr != nil {
				break
			}
			if len(row.Cells) > 0 && !yield(row, nil) {
				return
			}
		}
		if err := errors.Join(storedErr, formattedErr, storedRows.Error()); err != nil {
			yield(Row{}, errors.Join(ErrUnreadable, err))
		}
	}
}

func readCells(rows *excelize.Rows, options excelize.Options) ([]string, error) {
	cells, err := rows.Columns(options)
	for index, text := range cells {
		cells[index] = roundStoredNumber(text)
	}
	return cells, err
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
