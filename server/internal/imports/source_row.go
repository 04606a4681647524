package imports

import (
	"fmt"
	"regexp"
	"slices"
	"strings"
	"unicode"
	"unicode/utf8"

	"tillbook/server/api"
	"tillbook/server/internal/input"
	"tillbook/server/internal/spreadsheet"
)

const (
	maxNameLength   = 120
	maxQuotedLength = 40
)

var (
	separatorNames = map[rune]string{',': "comma", ';': "semicolon", '\t': "tab", '|': "vertical bar"}
	// Joiners (U+200C, U+200D) stay, since they shape Devanagari.
	invisibleCharacterRemover = strings.NewReplacer("\u200B", "", "\u200E", "", "\u200F", "", "\u202A", "", "\u202C", "", "\u202D", "", "\u2060", "", "\uFEFF", "", "\u00AD", "")
	formulaErrorPattern       = regexp.MustCompile(`^#(N/A|REF!|VALUE!|NAME\?|DIV/0!|NUM!|NULL!|ERROR!|#+)$`)
	creditMarkPattern         = regexp.MustCompile(`(?i)^\s*cr\.?\s*$`)
	// splitAmountPattern matches two cells that were one amount, such as 1,250.50.
	splitAmountPattern = regexp.MustCompile(`^\D{0,4}\d{1,3},\d{2,3}(\.\d+)?$`)
)

// sourceRow is one data row, and the errors found in it.
type sourceRow struct {
	number        int
	cellsByColumn map[*column]sourceCell
	messages      []string
	// hasCreditMarkCell is set if a cell holds only "Cr", the side of an amount in another cell.
	hasCreditMarkCell bool
}

type sourceCell struct {
	text string
	// formattedText is what a workbook shows, if a number format makes that differ from text.
	formattedText string
}

func newSourceRow(row spreadsheet.Row, header header, separator rune) *sourceRow {
	source := &sourceRow{number: row.Number, cellsByColumn: map[*column]sourceCell{}}
	source.hasCreditMarkCell = slices.ContainsFunc(row.Cells, creditMarkPattern.MatchString)
	for column := range header.indexesByColumn {
		cell := sourceCell{text: header.getCell(row.Cells, column)}
		if formattedText := header.getCell(row.FormattedCells, column); formattedText != cell.text {
			cell.formattedText = strings.TrimSpace(formattedText)
		}
		source.cellsByColumn[column] = cell
	}
	if row.HasUnmatchedQuote {
		source.addError(`A quotation mark (") in this row is not closed, or is followed by more text. Remove it.`)
	} else {
		source.checkCellCount(row, header, separator)
	}
	return source
}

// checkCellCount refuses a row whose values may have moved to the wrong columns.
func (r *sourceRow) checkCellCount(row spreadsheet.Row, header header, separator rune) {
	headingCount := len(header.row.Cells)
	for !hasText(header.row.Cells[headingCount-1]) {
		headingCount--
	}
	if len(row.Cells) <= headingCount {
		return
	}
	// A separator at the end of a line is harmless. It looks the same as a split amount followed by an empty cell.
	isShifted := separator == ',' && len(row.Cells) > len(header.row.Cells) && hasSplitAmount(row.Cells)
	if isBlank(row.Cells[headingCount:]) && !isShifted {
		return
	}
	advice := "Remove the extra cells, or give them a heading."
	if separator != 0 {
		advice = fmt.Sprintf("Put quotation marks around a value that contains a %s, or remove the extra cells.", separatorNames[separator])
	}
	r.addError("This row has %d cells, but there are only %d headings. %s", len(row.Cells), headingCount, advice)
}

func hasSplitAmount(cells []string) bool {
	for index := 1; index < len(cells); index++ {
		if splitAmountPattern.MatchString(cells[index-1] + "," + cells[index]) {
			return true
		}
	}
	return false
}

func (r *sourceRow) addError(format string, arguments ...any) {
	r.messages = append(r.messages, fmt.Sprintf(format, arguments...))
}

// addCellError adds an error that starts with the column's title and the cell's text.
func (r *sourceRow) addCellError(column *column, text, problem string) {
	r.addError("%s “%s” %s", column.Title, truncateText(text), problem)
}

func (r *sourceRow) hasErrors() bool {
	return len(r.messages) > 0
}

func (r *sourceRow) describeErrors() api.ImportError {
	return api.ImportError{Row: r.number, Message: strings.Join(r.messages, "\n")}
}

// readText returns the cleaned text of a cell, or "" if it is empty or has an error.
func (r *sourceRow) readText(column *column) string {
	text := cleanCell(r.cellsByColumn[column].text)
	switch {
	case text == "" && column.isRequired:
		r.addError("%s is empty.", column.Title)
	case strings.ContainsRune(text, utf8.RuneError) || strings.Contains(text, "??"):
		// Excel's plain CSV is in the system's code page, and has "?" for each character outside it.
		r.addCellError(column, text, "has unreadable characters. Save the original as .xlsx or as “CSV UTF-8”.")
	case strings.ContainsFunc(text, unicode.IsControl):
		r.addError("%s has a control character. Type it again.", column.Title)
	case formulaErrorPattern.MatchString(text):
		r.addCellError(column, text, "is a spreadsheet error, not a value.")
	case utf8.RuneCountInString(text) > maxNameLength:
		r.addCellError(column, text, fmt.Sprintf("is longer than %d characters.", maxNameLength))
	default:
		return text
	}
	return ""
}

func cleanCell(text string) string {
	return input.CleanText(invisibleCharacterRemover.Replace(text))
}

func truncateText(text string) string {
	if utf8.RuneCountInString(text) <= maxQuotedLength {
		return text
	}
	return string([]rune(text)[:maxQuotedLength]) + "…"
}
