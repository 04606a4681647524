// Package spreadsheet reads the rows of .xlsx and .csv files, and writes .xlsx files.
package spreadsheet

import (
	"bytes"
	"errors"
	"iter"
)

// The errors of Open.
var (
	ErrUnreadable     = errors.New("the file is not a readable .xlsx workbook")
	ErrLegacyWorkbook = errors.New("the file is an .xls or encrypted workbook")
	ErrTooLarge       = errors.New("the workbook's unpacked size exceeds MaxUnpackedBytes")
)

var (
	zipSignature          = []byte("PK\x03\x04")
	compoundFileSignature = []byte("\xD0\xCF\x11\xE0")
)

// Row is a row with at least one cell.
type Row struct {
	// Number starts at 1 and counts empty rows, as a spreadsheet does.
	Number int
	Cells  []string
	// HasUnmatchedQuote marks a CSV row that can't be split into Cells.
	HasUnmatchedQuote bool
}

// Sheet is one way to read a file: a visible sheet of a workbook, or CSV text split at one separator.
type Sheet struct {
	// Name is empty for CSV.
	Name string
	// Separator is 0 for a workbook.
	Separator rune
	// Rows yields stored values, in which a workbook's number has all its digits and no grouping.
	// It starts at the first row each time, and its only error is ErrUnreadable.
	Rows iter.Seq2[Row, error]
	// FormattedRows yields what a workbook shows for the same cells. It is nil for CSV.
	FormattedRows iter.Seq2[Row, error]
	// ListMerges returns the cells that span several rows. Rows has their value in the first one only. It is nil for CSV.
	ListMerges func() ([]Merge, error)
}

// Open returns the sheets of content, which is a workbook or CSV text whatever its file name.
func Open(content []byte) ([]Sheet, error) {
	switch {
	case bytes.HasPrefix(content, zipSignature):
		return openWorkbook(content)
	case bytes.HasPrefix(content, compoundFileSignature):
		return nil, ErrLegacyWorkbook
	default:
		return openCSV(content)
	}
}
