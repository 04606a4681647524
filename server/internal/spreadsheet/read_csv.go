package spreadsheet

import (
	"encoding/csv"
	"errors"
	"fmt"
	"io"
	"iter"
	"strings"

	"golang.org/x/text/encoding/unicode"
	"golang.org/x/text/transform"
)

var (
	separators      = []rune{',', ';', '\t', '|'}
	newlineReplacer = strings.NewReplacer("\r\n", "\n", "\r", "\n")
)

// openCSV decodes UTF-8, or UTF-16 with a BOM. Any other byte becomes U+FFFD.
func openCSV(content []byte) ([]Sheet, error) {
	decoded, _, err := transform.Bytes(unicode.BOMOverride(unicode.UTF8BOM.NewDecoder()), content)
	if err != nil {
		return nil, fmt.Errorf("decode CSV: %w", err)
	}
	text := newlineReplacer.Replace(string(decoded))

	sheets := make([]Sheet, len(separators))
	for index, separator := range separators {
		sheets[index] = Sheet{Separator: separator, Rows: readCSVRows(text, separator)}
	}
	return sheets, nil
}

func readCSVRows(text string, separator rune) iter.Seq2[Row, error] {
	return func(yield func(Row, error) bool) {
		reader := newCSVReader(text, separator)
		for rowNumber := 1; ; rowNumber++ {
			start := reader.InputOffset()
			fields, err := reader.Read()
			if errors.Is(err, io.EOF) {
				return
			}
			source := text[start:reader.InputOffset()]
			// The reader skips empty lines, which a spreadsheet numbers.
			rowNumber += len(source) - len(strings.TrimLeft(source, "\n"))

			if errors.Is(err, csv.ErrBareQuote) {
				// An inch mark is text. On the whole file, LazyQuotes would let an unclosed quote absorb the later rows.
				lenientReader := newCSVReader(source, separator)
				lenientReader.LazyQuotes = true
				fields, err = lenientReader.Read()
			}
			if !yield(Row{Number: rowNumber, Cells: fields, HasUnmatchedQuote: err != nil}, nil) {
				return
			}
		}
	}
}

func newCSVReader(text string, separator rune) *csv.Reader {
	reader := csv.NewReader(strings.NewReader(text))
	reader.Comma = separator
	reader.FieldsPerRecord = -1
	// Trimming would also remove the tab that ends an empty field.
	reader.TrimLeadingSpace = separator != '\t'
	return reader
}
