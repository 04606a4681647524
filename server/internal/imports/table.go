package imports

import (
	"errors"
	"fmt"
	"regexp"
	"slices"

	"tillbook/server/api"
	"tillbook/server/internal/apperror"
	"tillbook/server/internal/spreadsheet"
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

// table is the data rows of a file.
type table struct {
	rows           []*sourceRow
	ignoredColumns []string
}

// readTable returns a *fileError for a file whose content the user must correct.
func readTable(content []byte, layout layout) (table, error) {
	result, err := parseTable(content, layout)
	switch {
	case errors.Is(err, spreadsheet.ErrTooLarge):
		err = apperror.TooLarge(fmt.Sprintf("the workbook must unpack to at most %d bytes", spreadsheet.MaxUnpackedBytes))
	case errors.Is(err, spreadsheet.ErrLegacyWorkbook):
		err = newFileError(0, "This is an old .xls workbook, or it has a password. Save it as .xlsx without a password.")
	case errors.Is(err, spreadsheet.ErrUnreadable):
		err = newFileError(0, "This file is damaged or isn’t an Excel workbook. Save it again as .xlsx or .csv.")
	}
	return result, err
}

func parseTable(content []byte, layout layout) (table, error) {
	sheets, err := spreadsheet.Open(content)
	if err != nil {
		return table{}, err
	}
	sheet, header, err := findSheet(sheets, layout)
	if err != nil {
		return table{}, err
	}

	result := table{ignoredColumns: header.listIgnoredHeadings()}
	for row, err := range sheet.Rows {
		switch {
		case err != nil:
			return table{}, err
		case len(row.Cells) > maxColumnCount:
			return table{}, newColumnCountError(row)
		case row.Number <= header.row.Number || !isDataRow(row, header, layout):
			continue
		case len(result.rows) == maxRowCount:
			return table{}, apperror.TooLarge(fmt.Sprintf("the file must have at most %d rows", maxRowCount))
		}
		result.rows = append(result.rows, newSourceRow(row, header, sheet.Separator))
	}
	if len(result.rows) == 0 {
		return table{}, newFileError(header.row.Number, "There are no rows below these headings.")
	}
	if sheet.Name == "" {
		return result, nil
	}
	return result, completeWorkbookRows(result.rows, sheet, header)
}

// isDataRow is false for an empty row, a repeated header and a row of totals.
func isDataRow(row spreadsheet.Row, header header, layout layout) bool {
	if row.HasUnmatchedQuote {
		return true
	}
	if isBlank(row.Cells) || slices.Equal(row.Cells, header.row.Cells) {
		return false
	}
	label := row.Cells[slices.IndexFunc(row.Cells, hasText)]
	name, detail := header.getCell(row, layout.columns[0]), header.getCell(row, layout.columns[1])
	return (hasText(name) && hasText(detail)) || !totalLabelPattern.MatchString(cleanCell(label))
}

// getCell returns an empty cell if the file has no such column, or row ends before it.
func (h header) getCell(row spreadsheet.Row, column *column) string {
	if indexes := h.indexesByColumn[column]; indexes != nil && indexes[0] < len(row.Cells) {
		return row.Cells[indexes[0]]
	}
	return ""
}

func isBlank(cells []string) bool {
	return !slices.ContainsFunc(cells, hasText)
}

func hasText(cell string) bool {
	return cell != "" && cleanCell(cell) != ""
}
