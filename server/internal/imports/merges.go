package imports

import (
	"slices"

	"tillbook/server/internal/spreadsheet"
)

// mergeFiller copies the value of a merged cell, which a workbook stores in its first row only, to its other rows.
type mergeFiller struct {
	mergesByFirstRow map[int][]mergedCell
	// openMerges started in an earlier data row, and have their value.
	openMerges []mergedCell
}

type mergedCell struct {
	spreadsheet.Merge
	column *column
	value  sourceCell
}

func newMergeFiller(merges []spreadsheet.Merge, header header) *mergeFiller {
	mergesByFirstRow := map[int][]mergedCell{}
	for _, merge := range merges {
		if column := header.findColumn(merge.ColumnIndex); column != nil {
			mergesByFirstRow[merge.FirstRowNumber] = append(mergesByFirstRow[merge.FirstRowNumber], mergedCell{Merge: merge, column: column})
		}
	}
	return &mergeFiller{mergesByFirstRow: mergesByFirstRow}
}

// fillRow takes the data rows in order. It refuses a merged amount, which may be that of each row or the sum of all.
func (f *mergeFiller) fillRow(row *sourceRow) {
	f.openMerges = slices.DeleteFunc(f.openMerges, func(merged mergedCell) bool { return merged.LastRowNumber < row.number })
	for _, merged := range f.openMerges {
		if merged.column.Format == spreadsheet.FormatAmount && hasText(merged.value.text) {
			row.addError("%s is merged with row %d. Unmerge the cells, and give each row its own amount.", merged.column.Title, merged.FirstRowNumber)
		} else {
			row.cellsByColumn[merged.column] = merged.value
		}
	}
	for _, merged := range f.mergesByFirstRow[row.number] {
		merged.value = row.cellsByColumn[merged.column]
		f.openMerges = append(f.openMerges, merged)
	}
}
