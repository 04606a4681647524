package imports_test

import (
	"archive/zip"
	"bytes"
	"errors"
	"fmt"
	"net/http"
	"os"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"

	"tillbook/server/internal/apitest"
	"tillbook/server/internal/spreadsheet"
)

var productTitles = []any{"Name", "Unit", "Unit price"}

func TestWorkbookAmountsAreReadAsStoredNotAsShown(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	content := buildWorkbook(t, [][]any{{"Prices"}, {}, productTitles, {"Urea", "bag", 1234.56}}, setNumberFormat("C4", `"₹"#,##0`))

	assert.Equal(t, []string{"Urea / bag unitPrice=1234.56"}, describeRows(previewFile(server.Superadmin, "products", content)))
}

func TestBinaryRoundingErrorIsNotADecimalPlace(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	content := buildWorkbook(t, [][]any{productTitles, {"Urea", "bag", 293.15000000000003}})

	assert.Equal(t, []string{"Urea / bag unitPrice=293.15"}, describeRows(previewFile(server.Superadmin, "products", content)))
}

func TestANumberShownAsADateIsNotAnAmount(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	content := buildWorkbook(t, [][]any{productTitles, {"Urea", "bag", 46154}}, setNumberFormat("C2", "d-mmm"))

	requireOneError(t, previewFile(server.Superadmin, "products", content), 2, "“12-May” isn’t an amount")
}

func TestACreditMarkInTheNumberFormatMakesAnAdvance(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	content := buildWorkbook(t, [][]any{{"Name", "Region", "Opening balance"}, {"A", "Pune", 500}}, setNumberFormat("C2", `0.00" Cr"`))

	assert.Equal(t, []string{"A / Pune openingBalance=-500"}, describeRows(previewFile(server.Superadmin, "dealers", content)))
}

func TestADebitMarkInTheNumberFormatOverridesTheStoredSign(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	rows := [][]any{{"Name", "Region", "Opening balance"}, {"A", "Pune", -500}}
	content := buildWorkbook(t, rows, setNumberFormat("C2", `0.00" Cr";0.00" Dr"`))

	assert.Equal(t, []string{"A / Pune openingBalance=500"}, describeRows(previewFile(server.Superadmin, "dealers", content)))
}

func TestAPhoneNumberKeepsTheZeroThatItsFormatShows(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	content := buildWorkbook(t, [][]any{{"Name", "Region", "Phone"}, {"A", "Pune", 5550120002}}, setNumberFormat("C2", "00000000000"))

	assert.Equal(t, []string{"A / Pune phone=05550120002"}, describeRows(previewFile(server.Superadmin, "dealers", content)))
}

func mergeCells(firstCell, lastCell string) func(*excelize.File) error {
	return func(workbook *excelize.File) error { return workbook.MergeCell("Sheet1", firstCell, lastCell) }
}

func TestMergedTextAppliesToEachOfItsRows(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	rows := [][]any{{"Name", "Region", "Rep email"}, {"A", "Pune", "asha@example.com"}, {"B"}, {"C", "Nashik"}}
	content := buildWorkbook(t, rows, mergeCells("B2", "B3"), mergeCells("C2", "C3"))

	actual := describeRows(previewFile(server.Superadmin, "dealers", content))

	assert.Equal(t, []string{"A / Pune rep=asha@example.com", "B / Pune rep=asha@example.com", "C / Nashik"}, actual)
}

func TestAMergedAmountIsAmbiguous(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	rows := [][]any{{"Name", "Region", "Opening balance"}, {"A", "Pune", 500}, {"B", "Pune"}}
	content := buildWorkbook(t, rows, mergeCells("C2", "C3"))

	requireOneError(t, previewFile(server.Superadmin, "dealers", content), 3, "Opening balance is merged with row 2")
}

func TestMergedHeadingsAreNotCopiedToTheRows(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	rows := [][]any{{"Prices"}, productTitles, {}, {"Urea", "bag", 5}}
	content := buildWorkbook(t, rows, mergeCells("A1", "C1"), mergeCells("A2", "A3"), mergeCells("C2", "C3"))

	assert.Equal(t, []string{"Urea / bag unitPrice=5"}, describeRows(previewFile(server.Superadmin, "products", content)))
}

func addSheet(name string, rows ...[]any) func(*excelize.File) error {
	return func(workbook *excelize.File) error {
		_, err := workbook.NewSheet(name)
		return errors.Join(err, workbook.SetSheetRow(name, "A1", &rows[0]), workbook.SetSheetRow(name, "A2", &rows[1]))
	}
}

func TestTheSheetWithTheHeadingsIsRead(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	content := buildWorkbook(t, [][]any{{"Name", "Region"}, {"A", "Pune"}}, addSheet("Prices", productTitles, []any{"Urea", "bag", 5}))

	assert.Equal(t, []string{"Urea / bag unitPrice=5"}, describeRows(previewFile(server.Superadmin, "products", content)))
}

func TestTwoSheetsWithTheHeadingsAreAmbiguous(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	content := buildWorkbook(t, [][]any{productTitles, {"Urea", "bag", 4}}, addSheet("April", productTitles, []any{"Urea", "bag", 5}))

	requireOneError(t, previewFile(server.Superadmin, "products", content), 0, "“Sheet1” and “April”")
}

func TestAWorkbookThatUnpacksPastTheLimitIsRefused(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	var content bytes.Buffer
	archive := zip.NewWriter(&content)
	_, err := archive.CreateRaw(&zip.FileHeader{Name: "xl/worksheets/sheet1.xml", Method: zip.Deflate, UncompressedSize64: spreadsheet.MaxUnpackedBytes + 1})
	require.NoError(t, errors.Join(err, archive.Close()))

	server.Superadmin.Upload("/imports/products", "prices.xlsx", content.Bytes()).RequireError(http.StatusRequestEntityTooLarge, "too_large")
}

func TestAFilledTemplateImports(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	cases := map[string]struct {
		row      []any
		expected string
	}{
		"dealers":  {[]any{"A", "Pune", "0555", 9, "asha@example.com", 7}, "A / Pune phone=0555 creditLimit=9 rep=asha@example.com openingBalance=7"},
		"products": {[]any{"Urea", "bag", 5}, "Urea / bag unitPrice=5"},
	}
	for resource, testCase := range cases {
		t.Run(resource, func(t *testing.T) {
			client := server.Superadmin.WithTest(t)
			workbook, err := excelize.OpenReader(bytes.NewReader(client.Get("/imports/" + resource + "/template").Body))
			require.NoError(t, err)
			require.NoError(t, workbook.SetSheetRow(workbook.GetSheetName(0), "A2", &testCase.row))
			content, err := workbook.WriteToBuffer()
			require.NoError(t, err)

			assert.Equal(t, []string{testCase.expected}, describeRows(importFile(client, resource, content.Bytes())))
		})
	}
}

func TestASheetThatIsDamagedHalfwayIsRefused(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	content := buildWorkbook(t, [][]any{productTitles, {"Urea", "bag", 5}, {"DAP", "bag", 6}})
	damaged := editPart(t, content, "xl/worksheets/sheet1.xml", strings.NewReplacer(`<row r="3"`, `<<row r="3"`).Replace)

	requireOneError(t, previewFile(server.Superadmin, "products", damaged), 0, "damaged")
}

func TestALongWorkbookKeepsItsMergesAndFormats(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	rows := [][]any{{"Name", "Region", "Opening balance"}}
	for index := range 3000 {
		rows = append(rows, []any{fmt.Sprintf("Dealer %0100d", index), "Pune"})
	}
	rows = append(rows, []any{"Last", nil, 500})
	content := buildWorkbook(t, rows, mergeCells("B3001", "B3002"), setNumberFormat("C3002", `0.00" Cr"`))

	require.Equal(t, 3001, importFile(server.Superadmin, "dealers", content).CreatedCount)

	dealer := findDealer(server, "Last")
	assert.Equal(t, "Pune", dealer.Region)
	assert.Equal(t, "-500", getOutstanding(server, dealer))
}

// The file has a merged title, a merged region, a formula, and amounts shown in whole rupees.
func TestAWorkbookSavedByLibreOfficeImports(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	content, err := os.ReadFile("testdata/libreoffice-dealers.xlsx")
	require.NoError(t, err)

	actual := describeRows(importFile(server.Superadmin, "dealers", content))

	expected := []string{
		"राम एग्रो / Pune creditLimit=125000.5 openingBalance=12500.05",
		"Om Traders / Pune creditLimit=50000 openingBalance=-1500.75",
	}
	assert.Equal(t, expected, actual)
}
