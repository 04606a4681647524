package spreadsheet

import (
	"bytes"
	"encoding/csv"
	"errors"
	"fmt"
	"io"
	"iter"

	"tillbook/server/internal/tempfile"
)

// maxCSVRowBytes bounds the memory of one row, which is 40 bytes for each separator in it.
const maxCSVRowBytes = 128 << 10

var separators = []rune{',', ';', '\t', '|'}

func listCSVSheets(file *tempfile.File) []Sheet {
	sheets := make([]Sheet, len(separators))
	for index, separator := range separators {
		sheets[index] = Sheet{Separator: separator, Rows: readCSVRows(file, separator), ListMerges: func() ([]Merge, error) { return nil, nil }}
	}
	return sheets
}

func readCSVRows(file *tempfile.File, separator rune) iter.Seq2[Row, error] {
	return func(yield func(Row, error) bool) {
		rows := &csvRowReader{text: &io.LimitedReader{R: decodeText(file)}}
		rows.parser = newCSVParser(io.TeeReader(rows.text, &rows.pendingText), separator)
		for {
			row, err := rows.readRow()
			// Nothing can be parsed after a row that was cut at the limit.
			if errors.Is(err, io.EOF) || !yield(row, err) || err != nil || rows.isAtRowLimit() {
				return
			}
		}
	}
}

type csvRowReader struct {
	text   *io.LimitedReader
	parser *csv.Reader
	// pendingText is what parser has read and not yet returned as a row.
	pendingText bytes.Buffer
	rowNumber   int
}

func (r *csvRowReader) readRow() (Row, error) {
	r.text.N = maxCSVRowBytes
	start := r.parser.InputOffset()
	cells, err := r.parser.Read()
	source := r.pendingText.Next(int(r.parser.InputOffset() - start))
	// The parser skips empty lines, which a spreadsheet numbers.
	r.rowNumber += 1 + len(source) - len(bytes.TrimLeft(source, "\n"))

	switch {
	case errors.Is(err, csv.ErrQuote):
		// An unclosed quote is also what makes a row reach the limit in an ordinary file.
	case r.isAtRowLimit():
		return Row{}, ErrRowTooLong
	case errors.Is(err, csv.ErrBareQuote):
		// An inch mark is text. On the whole file, LazyQuotes would let an unclosed quote absorb the later rows.
		lenientParser := newCSVParser(bytes.NewReader(source), r.parser.Comma)
		lenientParser.LazyQuotes = true
		cells, err = lenientParser.Read()
	case err != nil:
		return Row{}, fmt.Errorf("read CSV row %d: %w", r.rowNumber, err)
	}
	return Row{Number: r.rowNumber, Cells: cells, HasUnmatchedQuote: err != nil}, nil
}

func (r *csvRowReader) isAtRowLimit() bool {
	return r.text.N == 0
}

func newCSVParser(text io.Reader, separator rune) *csv.Reader {
	parser := csv.NewReader(text)
	parser.Comma = separator
	parser.FieldsPerRecord = -1
	// Trimming would also remove the tab that ends an empty field.
	parser.TrimLeadingSpace = separator != '\t'
	return parser
}
