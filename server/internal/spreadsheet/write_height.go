package spreadsheet

import (
	"math"
	"strings"
	"unicode/utf8"
)

const (
	lineHeightPoints = 15
	// maxLineCount keeps a row below Excel's limit of 409 points.
	maxLineCount = 27
)

// estimateLineCount returns the number of lines to which the longest text among values wraps in its column.
func estimateLineCount(columns []Column, values []any) int {
	rowLineCount := 1
	for index, value := range values {
		text, _ := value.(string)
		cellLineCount := 0
		for line := range strings.Lines(text) {
			cellLineCount += int(math.Ceil(float64(utf8.RuneCountInString(line)) / columns[index].Width))
		}
		rowLineCount = max(rowLineCount, cellLineCount)
	}
	return min(rowLineCount, maxLineCount)
}
