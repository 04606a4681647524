package spreadsheet

import (
	"encoding/xml"
	"fmt"
	"strconv"
	"strings"
	"time"

	"github.com/shopspring/decimal"
)

const (
	secondsPerDay = 24 * 60 * 60
	// unixEpochSerial is the number by which a workbook represents 1970-01-01.
	unixEpochSerial = 25569
)

func (w *Writer) writeCell(columnIndex int, value any) {
	switch value := value.(type) {
	case string:
		w.writeText(columnIndex, value)
	case int:
		w.writeNumber(columnIndex, strconv.Itoa(value))
	case decimal.Decimal:
		w.writeNumber(columnIndex, value.String())
	case time.Time:
		_, zoneOffset := value.Zone()
		serial := float64(value.Unix()+int64(zoneOffset))/secondsPerDay + unixEpochSerial
		w.writeNumber(columnIndex, strconv.FormatFloat(serial, 'f', -1, 64))
	case *int:
		writeOptionalCell(w, columnIndex, value)
	case *decimal.Decimal:
		writeOptionalCell(w, columnIndex, value)
	case *time.Time:
		writeOptionalCell(w, columnIndex, value)
	default:
		w.keepFirstError(fmt.Errorf("column %d has a value of the unsupported type %T", columnIndex, value))
	}
}

func writeOptionalCell[T any](w *Writer, columnIndex int, value *T) {
	if value != nil {
		w.writeCell(columnIndex, *value)
	}
}

func (w *Writer) writeNumber(columnIndex int, digits string) {
	fmt.Fprintf(w.output, `<c r="%c%d" s="%d"><v>%s</v></c>`, 'A'+columnIndex, w.rowCount, w.columns[columnIndex].Format, digits)
}

func (w *Writer) writeText(columnIndex int, text string) {
	if text == "" {
		return
	}
	fmt.Fprintf(w.output, `<c r="%c%d" s="%d" t="inlineStr"><is><t xml:space="preserve">`, 'A'+columnIndex, w.rowCount, w.columns[columnIndex].Format)
	// A spreadsheet reads _x0041_ as "A", unless the underscore is itself written that way.
	w.keepFirstError(xml.EscapeText(w.output, []byte(strings.ReplaceAll(text, "_x", "_x005F_x"))))
	fmt.Fprint(w.output, `</t></is></c>`)
}
