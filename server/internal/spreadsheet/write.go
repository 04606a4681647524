package spreadsheet

import (
	"errors"
	"fmt"
	"io"
	"strconv"
	"time"

	"github.com/shopspring/decimal"
	"github.com/xuri/excelize/v2"
)

// Format is the number format of a column.
type Format string

// The formats. Grouping and the decimal sign follow the reader's locale.
const (
	FormatText     Format = "@"
	FormatAmount   Format = "#,##0.00"
	FormatNumber   Format = "General"
	FormatDate     Format = "dd mmm yyyy"
	FormatDateTime Format = "dd mmm yyyy hh:mm"
)

// Column is a heading and the look of the cells below it.
type Column struct {
	Title  string
	Format Format
	// Width is in characters.
	Width float64
}

// File is a finished workbook.
type File struct {
	Name    string
	Content io.Reader
	Size    int64
}

// Writer builds a workbook one sheet after another, and one row at a time. After
// an error its methods do nothing, and Finish returns the error.
type Writer struct {
	workbook *excelize.File
	stream   *excelize.StreamWriter
	styleIDs []int
	cells    []any
	rowCount int
	err      error
}

// NewWriter returns a Writer, which the caller must close.
func NewWriter() *Writer {
	return &Writer{workbook: excelize.NewFile()}
}

// AddSheet ends the current sheet, and starts one whose frozen first row holds the titles of columns.
func (w *Writer) AddSheet(name string, columns []Column) {
	if w.err == nil {
		w.err = w.openStream(name)
	}
	if w.err == nil {
		w.err = w.writeHeader(columns)
	}
}

// AddRow appends one value per column. A string is always a text cell, never a formula.
// A time.Time is written as its wall clock, and nil or a nil pointer as an empty cell.
func (w *Writer) AddRow(values ...any) {
	if w.err != nil {
		return
	}
	w.cells = w.cells[:0]
	for index, value := range values {
		w.cells = append(w.cells, buildCell(value, w.styleIDs[index]))
	}
	w.rowCount++
	w.err = w.stream.SetRow("A"+strconv.Itoa(w.rowCount), w.cells)
}

// Finish returns the workbook as a file with fileName.
func (w *Writer) Finish(fileName string) (File, error) {
	if w.err == nil {
		w.err = w.stream.Flush()
	}
	if w.err != nil {
		return File{}, fmt.Errorf("write %s: %w", fileName, w.err)
	}
	content, err := w.workbook.WriteToBuffer()
	if err != nil {
		return File{}, fmt.Errorf("compress %s: %w", fileName, err)
	}
	return File{Name: fileName, Content: content, Size: int64(content.Len())}, nil
}

// Close deletes the temporary files of large sheets.
func (w *Writer) Close() error {
	return w.workbook.Close()
}

func (w *Writer) openStream(sheetName string) (err error) {
	if w.stream == nil {
		err = w.workbook.SetSheetName(w.workbook.GetSheetName(0), sheetName)
	} else if err = w.stream.Flush(); err == nil {
		_, err = w.workbook.NewSheet(sheetName)
	}
	if err == nil {
		w.stream, err = w.workbook.NewStreamWriter(sheetName)
	}
	return err
}

func (w *Writer) writeHeader(columns []Column) error {
	titleStyleID, err := w.workbook.NewStyle(&excelize.Style{
		Font: &excelize.Font{Bold: true, Color: "FFFFFF"},
		Fill: excelize.Fill{Type: "pattern", Pattern: 1, Color: []string{"0B1B32"}},
	})
	if err != nil {
		return err
	}
	w.styleIDs, w.rowCount = make([]int, len(columns)), 1
	titles := make([]any, len(columns))
	for index, column := range columns {
		titles[index] = excelize.Cell{StyleID: titleStyleID, Value: column.Title}
		if w.styleIDs[index], err = w.workbook.NewStyle(&excelize.Style{CustomNumFmt: new(string(column.Format))}); err != nil {
			return err
		}
		number := index + 1
		if err := errors.Join(w.stream.SetColWidth(number, number, column.Width), w.stream.SetColStyle(number, number, w.styleIDs[index])); err != nil {
			return err
		}
	}
	if err := w.stream.SetPanes(&excelize.Panes{Freeze: true, YSplit: 1, TopLeftCell: "A2", ActivePane: "bottomLeft"}); err != nil {
		return err
	}
	return w.stream.SetRow("A1", titles)
}

func buildCell(value any, styleID int) any {
	switch value := value.(type) {
	case decimal.Decimal:
		return excelize.Cell{StyleID: styleID, Value: value.InexactFloat64()}
	case *decimal.Decimal:
		return buildOptionalCell(value, styleID)
	case *time.Time:
		return buildOptionalCell(value, styleID)
	case *int:
		return buildOptionalCell(value, styleID)
	}
	if value == nil || value == "" {
		return nil
	}
	return excelize.Cell{StyleID: styleID, Value: value}
}

func buildOptionalCell[T any](value *T, styleID int) any {
	if value == nil {
		return nil
	}
	return buildCell(*value, styleID)
}
