package spreadsheet_test

import (
	"errors"
	"os"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"

	"tillbook/server/internal/optional"
	"tillbook/server/internal/spreadsheet"
)

func writeCell(format spreadsheet.Format, value any) (spreadsheet.File, error) {
	return spreadsheet.WriteWorkbook("test.xlsx", func(writer *spreadsheet.Writer) error {
		writer.AddSheet("Values", []spreadsheet.Column{{Title: "Value", Format: format, Width: 10}})
		writer.AddRow(value)
		return nil
	})
}

func writeAndOpenCell(t *testing.T, format spreadsheet.Format, value any) *excelize.File {
	file, err := writeCell(format, value)
	require.NoError(t, err)
	defer file.Content.Close()
	workbook, err := excelize.OpenReader(file.Content)
	require.NoError(t, err)
	return workbook
}

func getAlignment(t *testing.T, workbook *excelize.File, cell string) excelize.Alignment {
	styleID, err := workbook.GetCellStyle("Values", cell)
	require.NoError(t, err)
	style, err := workbook.GetStyle(styleID)
	require.NoError(t, err)
	return optional.GetValue(style.Alignment)
}

func TestWrittenCellsReadBack(t *testing.T) {
	cases := map[string]struct {
		format   spreadsheet.Format
		value    any
		expected string
	}{
		"a time shows its wall clock":     {spreadsheet.FormatDateTime, time.Date(2026, time.April, 1, 0, 10, 0, 0, time.FixedZone("", 19800)), "01 Apr 2026 00:10"},
		"markup and line breaks are text": {spreadsheet.FormatText, " </t>&\n\"_x000A_", " </t>&\n\"_x000A_"},
		"a control character is replaced": {spreadsheet.FormatText, "a\x07b", "a\uFFFDb"},
		"a nil pointer is empty":          {spreadsheet.FormatNumber, (*int)(nil), ""},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			workbook := writeAndOpenCell(t, testCase.format, testCase.value)

			actual, err := workbook.GetCellValue("Values", "A2")

			require.NoError(t, err)
			assert.Equal(t, testCase.expected, actual)
		})
	}
}

func TestHeadingOfAnAmountIsRightAligned(t *testing.T) {
	assert.Equal(t, "right", getAlignment(t, writeAndOpenCell(t, spreadsheet.FormatAmount, 1), "A1").Horizontal)
}

func TestLongTextWrapsInATallerRow(t *testing.T) {
	workbook := writeAndOpenCell(t, spreadsheet.FormatText, "Dindori Growers\nNashik")

	height, err := workbook.GetRowHeight("Values", 2)

	require.NoError(t, err)
	assert.EqualValues(t, 45, height)
	assert.True(t, getAlignment(t, workbook, "A2").WrapText)
}

func TestSheetPrintsOnePageWide(t *testing.T) {
	workbook := writeAndOpenCell(t, spreadsheet.FormatNumber, 1)

	properties, propertiesErr := workbook.GetSheetProps("Values")
	layout, layoutErr := workbook.GetPageLayout("Values")

	require.NoError(t, errors.Join(propertiesErr, layoutErr))
	assert.Equal(t, new(true), properties.FitToPage)
	assert.Equal(t, new(0), layout.FitToHeight)
}

func TestHeadingsPrintOnEveryPage(t *testing.T) {
	expected := []excelize.DefinedName{{Name: "_xlnm.Print_Titles", RefersTo: "'Values'!$1:$1", Scope: "Values"}}

	assert.Equal(t, expected, writeAndOpenCell(t, spreadsheet.FormatNumber, 1).GetDefinedName())
}

func TestNoTemporaryFileRemains(t *testing.T) {
	directory := t.TempDir()
	t.Setenv("TMPDIR", directory)
	fillError := errors.New("the query failed")

	file, err := writeCell(spreadsheet.FormatNumber, 1)
	require.NoError(t, errors.Join(err, file.Content.Close()))
	_, err = spreadsheet.WriteWorkbook("test.xlsx", func(*spreadsheet.Writer) error { return fillError })
	require.ErrorIs(t, err, fillError)

	entries, err := os.ReadDir(directory)
	require.NoError(t, err)
	assert.Empty(t, entries)
}
