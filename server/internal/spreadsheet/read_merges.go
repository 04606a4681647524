package spreadsheet

import (
	"archive/zip"
	"cmp"
	"encoding/xml"
	"errors"
	"io"
	"strings"

	"github.com/xuri/excelize/v2"
)

// Merge is a cell that spans several rows.
type Merge struct {
	// ColumnIndex is an index into Row.Cells.
	ColumnIndex                   int
	FirstRowNumber, LastRowNumber int
}

// listMerges scans the sheet's XML, because excelize's GetMergeCells holds the whole sheet in memory.
// The scan also refuses malformed XML, at which excelize's row iterator ends without an error.
func listMerges(archive *zip.Reader, sheetName string) ([]Merge, error) {
	var merges []Merge
	sheetPath, err := findSheetPath(archive, sheetName)
	if err == nil {
		err = readPart(archive, sheetPath, func(decoder *xml.Decoder) (err error) {
			merges, err = scanMerges(decoder)
			return err
		})
	}
	if err != nil {
		return nil, errors.Join(ErrUnreadable, err)
	}
	return merges, nil
}

func scanMerges(decoder *xml.Decoder) ([]Merge, error) {
	var mergeCells struct {
		Cells []struct {
			Range string `xml:"ref,attr"`
		} `xml:"mergeCell"`
	}
	for {
		token, err := decoder.Token()
		if errors.Is(err, io.EOF) {
			break
		}
		if element, isStart := token.(xml.StartElement); isStart && element.Name.Local == "mergeCells" {
			err = decoder.DecodeElement(&mergeCells, &element)
		}
		if err != nil {
			return nil, err
		}
	}

	var merges []Merge
	for _, cell := range mergeCells.Cells {
		firstCell, lastCell, _ := strings.Cut(cell.Range, ":")
		columnNumber, firstRowNumber, firstErr := excelize.CellNameToCoordinates(firstCell)
		_, lastRowNumber, lastErr := excelize.CellNameToCoordinates(cmp.Or(lastCell, firstCell))
		if err := errors.Join(firstErr, lastErr); err != nil {
			return nil, err
		}
		if lastRowNumber > firstRowNumber {
			merges = append(merges, Merge{ColumnIndex: columnNumber - 1, FirstRowNumber: firstRowNumber, LastRowNumber: lastRowNumber})
		}
	}
	return merges, nil
}
