package imports

import (
	"slices"
	"strings"

	"tillbook/server/internal/spreadsheet"
)

// completeWorkbookRows adds what a workbook shows but doesn't store in each cell.
// It reads the sheet again, so it runs once the rows are known to be within the limit.
func completeWorkbookRows(rows []*sourceRow, sheet spreadsheet.Sheet, header header) error {
	rowsByNumber := indexBy(rows, func(row *sourceRow) int { return row.number })
	for formattedRow, err := range sheet.FormattedRows {
		if err != nil {
			return err
		}
		if row, isDataRow := rowsByNumber[formattedRow.Number]; isDataRow {
			row.addFormattedText(formattedRow, header)
		}
	}

	merges, err := sheet.ListMerges()
	for _, merge := range merges {
		firstRow, isDataRow := rowsByNumber[merge.FirstRowNumber]
		column := header.findColumn(merge.ColumnIndex)
		if !isDataRow || column == nil {
			continue
		}
		for number := merge.FirstRowNumber + 1; number <= merge.LastRowNumber; number++ {
			if row, isDataRow := rowsByNumber[number]; isDataRow {
				row.copyMergedCell(firstRow, column)
			}
		}
	}
	return err
}

func (r *sourceRow) addFormattedText(formattedRow spreadsheet.Row, header header) {
	for index, cell := range r.cells {
		if text := header.getCell(formattedRow, cell.column); text != cell.text {
			r.cells[index].formattedText = strings.TrimSpace(text)
		}
	}
}

// copyMergedCell refuses an amount, which may be that of each row or the sum of all.
func (r *sourceRow) copyMergedCell(firstRow *sourceRow, column *column) {
	merged := firstRow.getCell(column)
	if column.Format == spreadsheet.FormatAmount && hasText(merged.text) {
		r.addError("%s is merged with row %d. Unmerge the cells, and give each row its own amount.", column.Title, firstRow.number)
		return
	}
	r.cells[slices.IndexFunc(r.cells, func(cell columnCell) bool { return cell.column == column })] = merged
}

// findColumn returns the column whose heading is at index, or nil if that heading is ignored.
func (h header) findColumn(index int) *column {
	for column, indexes := range h.indexesByColumn {
		if indexes[0] == index {
			return column
		}
	}
	return nil
}
