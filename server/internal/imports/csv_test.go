package imports_test

import (
	"bytes"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/text/encoding/unicode"

	"tillbook/server/internal/apitest"
)

func TestCSVAsPeopleSaveItGivesTheCleanResult(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	const rows = "Urea,bag,1250.50\nजैविक खाद,kg,18\n"
	utf16Text, err := unicode.UTF16(unicode.LittleEndian, unicode.UseBOM).NewEncoder().String("Name\tUnit\tUnit price\r\nUrea\tbag\t1250.50\r\nजैविक खाद\tkg\t18")
	require.NoError(t, err)
	filesByVariation := map[string]string{
		"BOM, CRLF and semicolons":  "\uFEFF\"Name\";Unit;Unit price\r\nUrea;bag;1,250.50\r\nजैविक खाद;kg;18\r\n",
		"UTF-16 with tabs":          utf16Text,
		"CR line ends":              "Name,Unit,Unit price\rUrea,bag,1250.50\rजैविक खाद,kg,18",
		"other case and order":      "UNIT_PRICE,name,Unit\n1250.50,Urea,bag\n18,जैविक खाद,kg",
		"other headings":            "Item name,UOM,Rate (Rs.)\n" + rows,
		"extra columns":             "No.,Name,Unit,Rate,Unit price\n1,Urea,bag,5%,1250.50\n2,जैविक खाद,kg,5%,18",
		"title above the header":    "\"Kharif\" price list\nFrom 1 April,,\n\n" + productHeader + "\n" + rows,
		"empty rows":                productHeader + "\n\n,,\n" + rows + " , ,\n",
		"spaces around cells":       "Name , Unit , Unit price\n Urea\u00A0, bag , \"1,250.50\"\nजैविक खाद\u200B,kg, 18",
		"separator at line ends":    productHeader + "\nUrea,bag,1250.50,\nजैविक खाद,kg,18,",
		"repeated header and total": productHeader + "\nUrea,bag,1250.50\n" + productHeader + "\nजैविक खाद,kg,18\nTotal,,1268.50",
	}
	for variation, content := range filesByVariation {
		t.Run(variation, func(t *testing.T) {
			result := previewFile(server.Superadmin.WithTest(t), "products", []byte(content))

			assert.Equal(t, []string{"Urea / bag unitPrice=1250.5", "जैविक खाद / kg unitPrice=18"}, describeRows(result))
		})
	}
}

func TestAnInchMarkIsText(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)

	result := previewFile(server.Superadmin, "products", joinLines(productHeader, `Peat plugs 2" round,bag,90`))

	assert.Equal(t, []string{`Peat plugs 2" round / bag unitPrice=90`}, describeRows(result))
}

func TestRowNumbersAreThoseOfASpreadsheet(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)

	result := previewFile(server.Superadmin, "products", joinLines("Prices", "", productHeader, "\"Urea\nprilled\",bag,1", "", "DAP,bag,"))

	requireOneError(t, result, 6, "Unit price is empty")
}

func TestIgnoredColumnsAreReported(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)

	result := previewFile(server.Superadmin, "dealers", joinLines("Name,Region,Credit limit (lakh)", "Om Traders,Pune,5"))

	assert.Equal(t, []string{"Om Traders / Pune"}, describeRows(result))
	assert.Equal(t, []string{"Credit limit (lakh)"}, result.IgnoredColumns)
}

func TestUnusableFilesNameTheirCause(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	cases := map[string]struct {
		content      string
		expectedRow  int
		expectedText string
	}{
		"empty":              {"", 0, "No row has the heading"},
		"a picture":          {"\x89PNG\r\n\x1a\n\x00\x00", 0, "No row has the heading"},
		"an .xls workbook":   {"\xD0\xCF\x11\xE0\xA1\xB1\x1A\xE1", 0, "Save it as .xlsx"},
		"a damaged workbook": {"PK\x03\x04\x14\x00", 0, "damaged"},
		"a missing column":   {"Prices\nName;Unit\nUrea;bag", 2, "no “Unit price” column"},
		"competing columns":  {"Name,Unit,Price,Rate\nUrea,bag,1,2", 1, "could both be “Unit price”"},
		"only headings":      {productHeader, 1, "no rows"},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			result := previewFile(server.Superadmin.WithTest(t), "products", []byte(testCase.content))

			requireOneError(t, result, testCase.expectedRow, testCase.expectedText)
		})
	}
}

func TestMoreThan50000RowsAreRefused(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	content := append(joinLines(productHeader), bytes.Repeat([]byte("A,kg,1\n"), 50_001)...)

	server.Superadmin.Upload("/imports/products", "prices.csv", content).RequireError(http.StatusRequestEntityTooLarge, "too_large")
}

func TestAFileOver10MBIsRefused(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)

	server.Superadmin.Upload("/imports/products", "prices.csv", make([]byte, 10<<20+1)).RequireError(http.StatusRequestEntityTooLarge, "too_large")
}

func TestRowNumbersHoldInALongFileWithCRLF(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	content := strings.Join(append(buildProductLines(20_000), "Urea,box,5"), "\r\n")

	requireOneError(t, previewFile(server.Superadmin, "products", []byte(content)), 20_002, "“box” isn’t known")
}

func TestAnUnclosedQuoteInALongFileNamesItsRow(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	lines := buildProductLines(20_000)
	lines[2] = `"Urea,bag,5`

	requireOneError(t, previewFile(server.Superadmin, "products", joinLines(lines...)), 3, "is not closed")
}

func TestABadLastRowUndoesALongImport(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)

	result := importFile(server.Superadmin, "products", joinLines(append(buildProductLines(2500), "Urea,box,5")...))

	requireOneError(t, result, 2502, "“box” isn’t known")
	assert.Zero(t, server.CountRows("products"))
	assert.Empty(t, server.ListAuditEntries())
}
