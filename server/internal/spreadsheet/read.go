// Package spreadsheet reads the rows of .xlsx and .csv files, and writes .xlsx files.
package spreadsheet

import (
	"errors"
	"fmt"
	"io"
	"iter"

	"tillbook/server/internal/tempfile"
)

// The errors of reading a file.
var (
	ErrUnreadable     = errors.New("the file is not a readable .xlsx workbook")
	ErrLegacyWorkbook = errors.New("the file is an .xls or encrypted workbook")
	ErrTooLarge       = fmt.Errorf("the workbook must unpack to at most %d bytes, and to at most %d times its size", MaxUnpackedBytes, maxCompressionRatio)
	ErrRowTooLong     = fmt.Errorf("a CSV row must have at most %d bytes", maxCSVRowBytes)
)

const (
	zipSignature          = "PK\x03\x04"
	compoundFileSignature = "\xD0\xCF\x11\xE0"
)

// Row is a row with at least one cell.
type Row struct {
	// Number starts at 1 and counts empty rows, as a spreadsheet does.
	Number int
	// Cells are the stored values, in which a workbook's number has all its digits and no grouping.
	Cells []string
	// FormattedCells are what a workbook shows for Cells. It is nil for CSV.
	FormattedCells []string
	// HasUnmatchedQuote marks a CSV row that can't be split into Cells.
	HasUnmatchedQuote bool
}

// Sheet is one way to read a file: a visible sheet of a workbook, or CSV text split at one separator.
type Sheet struct {
	// Name is empty for CSV.
	Name string
	// Separator is 0 for a workbook.
	Separator rune
	// Rows holds one row in memory at a time, and starts at the first row on each use.
	Rows iter.Seq2[Row, error]
	// ListMerges returns the cells that span several rows. Rows has their value in the first one only.
	ListMerges func() ([]Merge, error)
}

// ReadSheets calls handleSheets with the sheets of file, which is a workbook or CSV text whatever its name.
// The sheets are valid until handleSheets returns.
func ReadSheets(file *tempfile.File, handleSheets func([]Sheet) error) error {
	signature := make([]byte, len(zipSignature))
	if _, err := file.ReadAt(signature, 0); err != nil && !errors.Is(err, io.EOF) {
		return fmt.Errorf("read the file signature: %w", err)
	}
	switch string(signature) {
	case zipSignature:
		return readWorkbook(file, handleSheets)
	case compoundFileSignature:
		return ErrLegacyWorkbook
	default:
		return handleSheets(listCSVSheets(file))
	}
}
