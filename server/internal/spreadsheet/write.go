package spreadsheet

import (
	"archive/zip"
	"bufio"
	"errors"
	"fmt"
	"io"
	"slices"

	"github.com/klauspost/compress/flate"

	"tillbook/server/internal/tempfile"
)

// Format is the look of a column's cells. Its value is an index into cellXfs in parts/styles.xml.
type Format int

// The formats. Grouping and the decimal sign follow the reader's locale.
const (
	FormatNumber Format = iota
	FormatText
	FormatAmount
	FormatDate
	FormatDateTime
	formatTitle
	formatRightAlignedTitle
)

// getTitleFormat returns the format of a heading that is aligned like the cells below it.
func (f Format) getTitleFormat() Format {
	if f == FormatNumber || f == FormatAmount {
		return formatRightAlignedTitle
	}
	return formatTitle
}

// Column is a heading and the look of the cells below it.
type Column struct {
	Title  string
	Format Format
	// Width is in characters.
	Width float64
}

// File is a finished workbook. Closing Content deletes it.
type File struct {
	Name    string
	Size    int64
	Content io.ReadCloser
}

// Writer adds sheets and rows to a workbook, compressing each row as it arrives.
// excelize's StreamWriter is not used, because it buffers tens of megabytes per sheet.
type Writer struct {
	archive    *zip.Writer
	sheetNames []string
	// output receives the current sheet. It keeps its first error, and returns it from Flush.
	output   *bufio.Writer
	columns  []Column
	rowCount int
	err      error
}

// WriteWorkbook returns the workbook that fill writes. It is complete before any of it
// is sent, so that a failure is an error and not a truncated download.
func WriteWorkbook(fileName string, fill func(*Writer) error) (File, error) {
	file, err := tempfile.Write(func(output io.Writer) error { return writeArchive(output, fill) })
	if err != nil {
		return File{}, fmt.Errorf("write %s: %w", fileName, err)
	}
	return File{Name: fileName, Size: file.Size(), Content: file}, nil
}

// AddSheet ends the current sheet, and starts one of at most 26 columns whose frozen first row holds their titles.
func (w *Writer) AddSheet(name string, columns []Column) {
	w.endSheet()
	w.sheetNames = append(w.sheetNames, name)
	w.startPart(fmt.Sprintf("xl/worksheets/sheet%d.xml", len(w.sheetNames)))
	w.writeTemplate("sheet-start.xml", columns)

	w.columns, w.rowCount = slices.Clone(columns), 0
	titles := make([]any, len(columns))
	for index, column := range columns {
		w.columns[index].Format, titles[index] = column.Format.getTitleFormat(), column.Title
	}
	w.AddRow(titles...)
	w.columns = columns
}

// AddRow appends one value per column. A string is always a text cell, never a formula.
// A time.Time is written as its wall clock, and a nil pointer as an empty cell.
func (w *Writer) AddRow(values ...any) {
	w.rowCount++
	// LibreOffice doesn't fit a row to its wrapped text when it opens a file.
	if lineCount := estimateLineCount(w.columns, values); lineCount > 1 {
		fmt.Fprintf(w.output, `<row r="%d" ht="%d">`, w.rowCount, lineCount*lineHeightPoints)
	} else {
		fmt.Fprintf(w.output, `<row r="%d">`, w.rowCount)
	}
	for index, value := range values {
		w.writeCell(index, value)
	}
	fmt.Fprint(w.output, `</row>`)
}

func writeArchive(output io.Writer, fill func(*Writer) error) error {
	writer := &Writer{archive: zip.NewWriter(output), output: bufio.NewWriter(io.Discard)}
	writer.archive.RegisterCompressor(zip.Deflate, func(target io.Writer) (io.WriteCloser, error) {
		return flate.NewWriter(target, flate.DefaultCompression)
	})
	if err := fill(writer); err != nil {
		return err
	}
	writer.endSheet()
	writer.writePackageParts()
	return errors.Join(writer.err, writer.output.Flush(), writer.archive.Close())
}

func (w *Writer) endSheet() {
	if len(w.sheetNames) > 0 {
		w.writeTemplate("sheet-end.xml", nil)
	}
}
