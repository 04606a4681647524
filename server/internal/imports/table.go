package imports

import (
	"errors"
	"fmt"
	"regexp"
	"slices"

	"tillbook/server/api"
	"tillbook/server/internal/apperror"
	"tillbook/server/internal/spreadsheet"
	"tillbook/server/internal/tempfile"
)

const (
	maxRowCount    = 50_000
	maxColumnCount = 500
)

var totalLabelPattern = regexp.MustCompile(`(?i)^(grand |sub ?)?totals?:?$`)

// fileError is a reason why no row of a file can be read.
type fileError api.ImportError

func (e *fileError) Error() string { return e.Message }

func newFileError(rowNumber int, format string, arguments ...any) error {
	return &fileError{Row: rowNumber, Message: fmt.Sprintf(format, arguments...)}
}

func newColumnCountError(row spreadsheet.Row) error {
	return newFileError(row.Number, "This row has more than %d cells. Remove the columns that aren’t needed.", maxColumnCount)
}

// table is the sheet of a file that has the headings of layout.
type table struct {
	layout layout
	sheet  spreadsheet.Sheet
	header header
	merges []spreadsheet.Merge
}

// readTable calls handleTable with the table in file. It returns a *fileError for a file whose content the user must correct.
func readTable(file *tempfile.File, layout layout, handleTable func(table) error) error {
	err := spreadsheet.ReadSheets(file, func(sheets []spreadsheet.Sheet) error {
		sheet, header, err := findSheet(sheets, layout)
		if err != nil {
			return err
		}
		merges, err := sheet.ListMerges()
		if err != nil {
			return err
		}
		return handleTable(table{layout: layout, sheet: sheet, header: header, merges: merges})
	})
	switch {
	case errors.Is(err, spreadsheet.ErrTooLarge):
		return apperror.TooLarge(err.Error())
	case errors.Is(err, spreadsheet.ErrRowTooLong):
		return newFileError(0, "A row of this file is too long to read. Remove the columns that aren’t needed, and save it as .xlsx or .csv.")
	case errors.Is(err, spreadsheet.ErrLegacyWorkbook):
		return newFileError(0, "This is an old .xls workbook, or it has a password. Save it as .xlsx without a password.")
	case errors.Is(err, spreadsheet.ErrUnreadable):
		return newFileError(0, "This file is damaged or isn’t an Excel workbook. Save it again as .xlsx or .csv.")
	}
	return err
}

// forEachRow calls handleRow with each data row, and stops at the first error.
func (t table) forEachRow(handleRow func(*sourceRow) error) error {
	merges := newMergeFiller(t.merges, t.header)
	rowCount := 0
	for row, err := range t.sheet.Rows {
		switch {
		case err != nil:
			return err
		case len(row.Cells) > maxColumnCount:
			return newColumnCountError(row)
		case row.Number <= t.header.row.Number || !t.isDataRow(row):
			continue
		case rowCount == maxRowCount:
			return apperror.TooLarge(fmt.Sprintf("the file must have at most %d rows", maxRowCount))
		}
		rowCount++
		source := newSourceRow(row, t.header, t.sheet.Separator)
		merges.fillRow(source)
		if err := handleRow(source); err != nil {
			return err
		}
	}
	if rowCount == 0 {
		return newFileError(t.header.row.Number, "There are no rows below these headings.")
	}
	return nil
}

// isDataRow is false for an empty row, a repeated header and a row of totals.
func (t table) isDataRow(row spreadsheet.Row) bool {
	if row.HasUnmatchedQuote {
		return true
	}
	if isBlank(row.Cells) || slices.Equal(row.Cells, t.header.row.Cells) {
		return false
	}
	label := row.Cells[slices.IndexFunc(row.Cells, hasText)]
	name, detail := t.header.getCell(row.Cells, t.layout.columns[0]), t.header.getCell(row.Cells, t.layout.columns[1])
	return (hasText(name) && hasText(detail)) || !totalLabelPattern.MatchString(cleanCell(label))
}

func isBlank(cells []string) bool {
	return !slices.ContainsFunc(cells, hasText)
}

func hasText(cell string) bool {
	return cell != "" && cleanCell(cell) != ""
}
