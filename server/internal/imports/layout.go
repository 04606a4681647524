package imports

import (
	"regexp"
	"slices"
	"strings"
	"unicode"

	"tillbook/server/internal/search"
	"tillbook/server/internal/spreadsheet"
)

// headingNoisePattern matches the words that don't change what a heading means. A word such as "lakh" does.
var headingNoisePattern = regexp.MustCompile(`['’]s\b|\b(in )?(inr|rs|rupees)\b|\bin ₹|\b(optional|required)\b`)

// column is a column that a file may have.
type column struct {
	spreadsheet.Column
	// aliases are other headings, in the form of normalizeHeading. A heading equal to Title is preferred to them.
	aliases    []string
	isRequired bool
	// help and example are for the template.
	help, example string
}

// layout lists the columns of one kind of file. The first two identify a row.
type layout struct {
	table       string
	entityType  string
	sheetName   string
	uniqueIndex string
	columns     []*column
}

// header is a row read as the headings of a layout.
type header struct {
	row spreadsheet.Row
	// indexesByColumn has several indexes for a column with competing headings.
	indexesByColumn map[*column][]int
}

func (l layout) matchHeader(row spreadsheet.Row) header {
	headings := make([]string, len(row.Cells))
	for index, cell := range row.Cells {
		headings[index] = normalizeHeading(cell)
	}
	matched := header{row: row, indexesByColumn: map[*column][]int{}}
	for _, column := range l.columns {
		indexes := findIndexes(headings, normalizeHeading(column.Title))
		if len(indexes) == 0 {
			indexes = findIndexes(headings, column.aliases...)
		}
		if len(indexes) > 0 {
			matched.indexesByColumn[column] = indexes
		}
	}
	return matched
}

func (l layout) listMissingTitles(candidate header) []string {
	var titles []string
	for _, column := range l.columns {
		if column.isRequired && candidate.indexesByColumn[column] == nil {
			titles = append(titles, column.Title)
		}
	}
	return titles
}

// getCell returns an empty cell if the file has no such column, or cells end before it.
func (h header) getCell(cells []string, column *column) string {
	if indexes := h.indexesByColumn[column]; indexes != nil && indexes[0] < len(cells) {
		return cells[indexes[0]]
	}
	return ""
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

// listIgnoredHeadings returns the headings that match no column.
func (h header) listIgnoredHeadings() []string {
	isUsed := map[int]bool{}
	for _, indexes := range h.indexesByColumn {
		isUsed[indexes[0]] = true
	}
	var headings []string
	for index, cell := range h.row.Cells {
		if heading := cleanCell(cell); heading != "" && !isUsed[index] {
			headings = append(headings, truncateText(heading))
		}
	}
	return headings
}

// normalizeHeading makes "Rep's e-mail", "rep_email" and "REP EMAIL" equal.
func normalizeHeading(heading string) string {
	words := search.Normalize(strings.ReplaceAll(heading, "_", " "))
	return strings.Map(func(character rune) rune {
		if unicode.In(character, unicode.Letter, unicode.Mark, unicode.Digit) || character == '%' {
			return character
		}
		return -1
	}, headingNoisePattern.ReplaceAllString(words, ""))
}

func findIndexes(headings []string, matches ...string) []int {
	var indexes []int
	for index, heading := range headings {
		if slices.Contains(matches, heading) {
			indexes = append(indexes, index)
		}
	}
	return indexes
}
