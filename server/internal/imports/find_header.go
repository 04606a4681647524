package imports

import (
	"fmt"
	"strings"

	"tillbook/server/internal/spreadsheet"
)

// maxTitleRows is the number of non-empty rows that may precede the header.
const maxTitleRows = 30

// findSheet returns the only sheet that has the required headings, and its header.
func findSheet(sheets []spreadsheet.Sheet, layout layout) (spreadsheet.Sheet, header, error) {
	var found *spreadsheet.Sheet
	var best header
	for _, sheet := range sheets {
		candidate, err := findHeader(sheet, layout)
		if err != nil {
			return sheet, best, err
		}
		isComplete := len(layout.listMissingTitles(candidate)) == 0
		switch {
		case isComplete && found == nil:
			found, best = &sheet, candidate
		case isComplete && sheet.Name != "":
			return sheet, best, newFileError(0, "The sheets “%s” and “%s” both hold %s. Import one sheet per file, or hide the other.",
				found.Name, sheet.Name, strings.ToLower(layout.sheetName))
		case found == nil && len(candidate.indexesByColumn) > len(best.indexesByColumn):
			best = candidate
		}
	}
	if found == nil {
		return spreadsheet.Sheet{}, best, describeMissingHeadings(layout, best)
	}
	return *found, best, checkCompetingHeadings(layout, best)
}

// findHeader returns the first row with the required headings, or else the row with the most headings.
func findHeader(sheet spreadsheet.Sheet, layout layout) (header, error) {
	var best header
	rowCount := 0
	for row, err := range sheet.Rows {
		if err != nil {
			return best, err
		}
		if len(row.Cells) > maxColumnCount {
			return best, newColumnCountError(row)
		}
		if isBlank(row.Cells) {
			continue
		}
		candidate := layout.matchHeader(row)
		if len(layout.listMissingTitles(candidate)) == 0 {
			return candidate, nil
		}
		if len(candidate.indexesByColumn) > len(best.indexesByColumn) {
			best = candidate
		}
		if rowCount++; rowCount > maxTitleRows {
			break
		}
	}
	return best, nil
}

func describeMissingHeadings(layout layout, best header) error {
	titles := "“" + strings.Join(layout.listMissingTitles(best), "” or “") + "”"
	if len(best.indexesByColumn) == 0 {
		return newFileError(0, "No row has the heading %s. Choose an .xlsx or .csv file with the template’s headings above its rows.", titles)
	}
	return newFileError(best.row.Number, "There is no %s column. Add it, or rename a heading as in the template.", titles)
}

func checkCompetingHeadings(layout layout, matched header) error {
	for _, column := range layout.columns {
		if indexes := matched.indexesByColumn[column]; len(indexes) > 1 {
			describe := func(index int) string {
				return fmt.Sprintf("“%s” (column %d)", truncateText(cleanCell(matched.row.Cells[index])), index+1)
			}
			return newFileError(matched.row.Number, "%s and %s could both be “%s”. Remove or rename one of them.",
				describe(indexes[0]), describe(indexes[1]), column.Title)
		}
	}
	return nil
}
