package imports_test

import (
	"archive/zip"
	"bytes"
	"errors"
	"fmt"
	"io/fs"
	"net/http"
	"os"
	"strings"
	"testing"
	"testing/fstest"

	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"

	"tillbook/server/api"
	"tillbook/server/internal/apitest"
)

const (
	dealerHeader  = "Name,Region,Phone,Credit limit,Rep email,Opening balance"
	productHeader = "Name,Unit,Unit price"
)

// startServer has the reps that testdata/dealers.csv names.
func startServer(t *testing.T) *apitest.Server {
	server := apitest.StartServer(t)
	for _, email := range []string{"asha@example.com", "ravi@example.com"} {
		require.NoError(t, server.DB.Table("users").Where("id = ?", server.CreateUser(api.RoleRep).ID).Update("email", email).Error)
	}
	return server
}

func readSample(t *testing.T, resource string) []byte {
	content, err := os.ReadFile("testdata/" + resource + ".csv")
	require.NoError(t, err)
	return content
}

func joinLines(lines ...string) []byte {
	return []byte(strings.Join(lines, "\n") + "\n")
}

func importFile(client *apitest.Client, resource string, content []byte) api.ImportResult {
	return apitest.Decode[api.ImportResult](client.Upload("/imports/"+resource, "upload", content), http.StatusOK)
}

func previewFile(client *apitest.Client, resource string, content []byte) api.ImportResult {
	return importFile(client, resource+"?dryRun=true", content)
}

// describeRows lists what a result would write and refuse, without row numbers.
func describeRows(result api.ImportResult) []string {
	var descriptions []string
	for _, change := range append(result.Created, result.Updated...) {
		description := change.Name + " / " + change.Detail
		for _, field := range change.Fields {
			description += fmt.Sprintf(" %s=%s", field.Field, field.After)
		}
		descriptions = append(descriptions, description)
	}
	for _, rowError := range result.Errors {
		descriptions = append(descriptions, "error: "+rowError.Message)
	}
	return descriptions
}

func requireOneError(t *testing.T, result api.ImportResult, expectedRow int, expectedText string) {
	t.Helper()
	require.Len(t, result.Errors, 1)
	require.Contains(t, result.Errors[0].Message, expectedText)
	require.Equal(t, expectedRow, result.Errors[0].Row)
}

// buildWorkbook writes rows to the sheet "Sheet1", and then applies edits.
func buildWorkbook(t *testing.T, rows [][]any, edits ...func(*excelize.File) error) []byte {
	workbook := excelize.NewFile()
	for index, row := range rows {
		require.NoError(t, workbook.SetSheetRow("Sheet1", fmt.Sprintf("A%d", index+1), &row))
	}
	for _, edit := range edits {
		require.NoError(t, edit(workbook))
	}
	content, err := workbook.WriteToBuffer()
	require.NoError(t, err)
	return content.Bytes()
}

func setNumberFormat(cell, format string) func(*excelize.File) error {
	return func(workbook *excelize.File) error {
		styleID, err := workbook.NewStyle(&excelize.Style{CustomNumFmt: &format})
		if err != nil {
			return err
		}
		return workbook.SetCellStyle("Sheet1", cell, cell, styleID)
	}
}

func findDealer(server *apitest.Server, name string) api.Dealer {
	return apitest.Decode[api.DealerPage](server.Superadmin.Get("/dealers?q="+name), http.StatusOK).Items[0]
}

func getOutstanding(server *apitest.Server, dealer api.Dealer) string {
	return apitest.Decode[api.Balance](server.Superadmin.Get("/dealers/"+dealer.ID.String()+"/balance"), http.StatusOK).OutstandingAmount.String()
}

// buildProductLines returns the header and rowCount valid rows of a price list.
func buildProductLines(rowCount int) []string {
	lines := []string{productHeader}
	for index := range rowCount {
		lines = append(lines, fmt.Sprintf("Product %d,bag,5", index))
	}
	return lines
}

// editPart returns a copy of the workbook content with edit applied to the XML of partPath.
func editPart(t *testing.T, content []byte, partPath string, edit func(string) string) []byte {
	original, err := zip.NewReader(bytes.NewReader(content), int64(len(content)))
	require.NoError(t, err)
	parts := fstest.MapFS{}
	for _, part := range original.File {
		data, err := fs.ReadFile(original, part.Name)
		require.NoError(t, err)
		parts[part.Name] = &fstest.MapFile{Data: data}
	}
	parts[partPath].Data = []byte(edit(string(parts[partPath].Data)))

	var edited bytes.Buffer
	archive := zip.NewWriter(&edited)
	require.NoError(t, errors.Join(archive.AddFS(parts), archive.Close()))
	return edited.Bytes()
}
