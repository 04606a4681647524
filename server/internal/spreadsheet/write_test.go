package spreadsheet_test

import (
	"errors"
	"os"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"

	"tillbook/server/internal/spreadsheet"
)

func writeCell(format spreadsheet.Format, value any) (spreadsheet.File, error) {
	return spreadsheet.WriteWorkbook("test.xlsx", func(writer *spreadsheet.Writer) error {
		writer.AddSheet("Values", []spreadsheet.Column{{Title: "Value", Format: format, Width: 10}})
		writer.AddRow(value)
		return nil
	})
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
			file, err := writeCell(testCase.format, testCase.value)
			require.NoError(t, err)
			defer file.Content.Close()
			workbook, err := excelize.OpenReader(file.Content)
			require.NoError(t, err)

			actual, err := workbook.GetCellValue("Values", "A2")

			require.NoError(t, err)
			assert.Equal(t, testCase.expected, actual)
		})
	}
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
