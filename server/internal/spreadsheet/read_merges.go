package spreadsheet

import (
	"errors"
	"regexp"
	"slices"

	"github.com/xuri/excelize/v2"
)

// mergeRowsPattern captures the first and the last row of a merged range in a sheet's XML.
var mergeRowsPattern = regexp.MustCompile(`mergeCell ref=.[A-Z]+(\d+):[A-Z]+(\d+)`)

// Merge is a cell that spans several rows.
type Merge struct {
	// ColumnIndex is an index into Row.Cells.
	ColumnIndex                   int
	FirstRowNumber, LastRowNumber int
}

func listMerges(workbook *excelize.File, sheetName string) ([]Merge, error) {
	// GetMergeCells holds the whole sheet in memory, which most workbooks can be spared.
	if !hasMerges(workbook) {
		return nil, nil
	}
	const withoutValues = true
	cells, err := workbook.GetMergeCells(sheetName, withoutValues)
	if err != nil {
		return nil, errors.Join(ErrUnreadable, err)
	}
	var merges []Merge
	for _, cell := range cells {
		columnNumber, firstRowNumber, startErr := excelize.CellNameToCoordinates(cell.GetStartAxis())
		_, lastRowNumber, endErr := excelize.CellNameToCoordinates(cell.GetEndAxis())
		if err := errors.Join(startErr, endErr); err != nil {
			return nil, errors.Join(ErrUnreadable, err)
		}
		if lastRowNumber > firstRowNumber {
			merges = append(merges, Merge{ColumnIndex: columnNumber - 1, FirstRowNumber: firstRowNumber, LastRowNumber: lastRowNumber})
		}
	}
	return merges, nil
}

// hasMerges reports whether any sheet of workbook has a cell that spans several rows.
func hasMerges(workbook *excelize.File) bool {
	spansRows := func(match [][]byte) bool { return !slices.Equal(match[1], match[2]) }
	for _, part := range workbook.Pkg.Range {
		if content, ok := part.([]byte); ok && slices.ContainsFunc(mergeRowsPattern.FindAllSubmatch(content, -1), spansRows) {
			return true
		}
	}
	return false
}
