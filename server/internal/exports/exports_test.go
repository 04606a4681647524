package exports_test

import (
	"bytes"
	"net/http"
	"slices"
	"strconv"
	"testing"
	"time"

	"github.com/shopspring/decimal"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"

	"tillbook/server/api"
	"tillbook/server/internal/apitest"
	"tillbook/server/internal/exports"
)

func downloadWorkbook(t *testing.T, client *apitest.Client, path string) *excelize.File {
	response := client.WithTest(t).Get("/exports/" + path)
	response.RequireStatus(http.StatusOK)
	workbook, err := excelize.OpenReader(bytes.NewReader(response.Body))
	require.NoError(t, err)
	return workbook
}

// readRows returns the text that a spreadsheet shows for the rows below the header.
func readRows(t *testing.T, workbook *excelize.File) [][]string {
	rows, err := workbook.GetRows(workbook.GetSheetName(0))
	require.NoError(t, err)
	return rows[1:]
}

func sumColumn(t *testing.T, workbook *excelize.File, sheetIndex int, title string) string {
	rows, err := workbook.GetRows(workbook.GetSheetName(sheetIndex), excelize.Options{RawCellValue: true})
	require.NoError(t, err)
	index, sum := slices.Index(rows[0], title), decimal.Zero
	for _, row := range rows[1:] {
		if index < len(row) && row[index] != "" {
			sum = sum.Add(decimal.RequireFromString(row[index]))
		}
	}
	return sum.String()
}

func TestOrderExportHasARowPerLine(t *testing.T) {
	t.Parallel()
	s := apitest.StartSupplier(t)
	s.Clock.Set(time.Date(2026, time.March, 31, 18, 40, 0, 0, time.UTC))
	s.CreateOrder(s.Rep, "in_production")

	actual := readRows(t, downloadWorkbook(t, s.Admin, "orders"))

	order := []string{"ORD-2026-00001", "01 Apr 2026", "01 Apr 2026", "In production", "Green Valley Agro", "Nashik", s.Rep.Name}
	expected := [][]string{
		slices.Concat(order, []string{"Zinc sulphate", "10", "bag", "250.50", "2,505.00"}),
		slices.Concat(order, []string{"Neem oil", "3", "bag", "99.99", "299.97"}),
	}
	assert.Equal(t, expected, actual)
}

func TestExpenseExportNamesTheWorkAndTheVehicle(t *testing.T) {
	t.Parallel()
	s := apitest.StartSupplier(t)
	vehicleID := s.CreateVehicle(s.Rep.ID, 42_000)
	s.CreateExpense(s.Rep, "approved", apitest.Body{
		"category": "vehicle_maintenance", "subcategories": []string{"engine_oil", "tyre"},
		"vehicleId": vehicleID, "odometerKm": 42_300, "description": "Service",
	})

	actual := readRows(t, downloadWorkbook(t, s.Admin, "expenses"))

	registration := "MH 15 " + vehicleID.String()[:8]
	expected := []string{"10 Mar 2026", "Approved", s.Rep.Name, "Vehicle maintenance", "Engine oil, tyre", registration, "42300", "Service", "No", "450.00"}
	assert.Equal(t, [][]string{expected}, actual)
}

func TestBalanceExportHasCreditAndAgeing(t *testing.T) {
	t.Parallel()
	s := apitest.StartSupplier(t)
	s.Admin.Patch("/dealers/"+s.Dealer.ID.String(), apitest.Body{"creditLimit": 10_000}).RequireStatus(http.StatusOK)
	s.CreateOrder(s.Rep, "approved")
	s.CreateCollection(s.Rep, "pending")

	actual := readRows(t, downloadWorkbook(t, s.Admin, "balances?q=green"))

	expected := []string{"Green Valley Agro", "Nashik", "", s.Rep.Name, "10,000.00", "2,804.97", "7,195.03", "5,000.00", "2,804.97", "0.00", "0.00", "0.00"}
	assert.Equal(t, [][]string{expected}, actual)
}

func TestDatesAndAmountsAreNumberCells(t *testing.T) {
	t.Parallel()
	s := apitest.StartSupplier(t)
	s.CreateCollection(s.Rep, "pending", apitest.Body{"amount": decimal.RequireFromString("999999999999.99")})
	workbook := downloadWorkbook(t, s.Admin, "collections")

	const serialOf10March2026 = "46091"
	for cell, expected := range map[string]string{"B2": serialOf10March2026, "J2": "999999999999.99"} {
		cellType, err := workbook.GetCellType("Collections", cell)
		require.NoError(t, err)
		actual, err := workbook.GetCellValue("Collections", cell, excelize.Options{RawCellValue: true})
		require.NoError(t, err)
		assert.Equal(t, excelize.CellTypeUnset, cellType, "a cell without a type is a number")
		assert.Equal(t, expected, actual)
	}
}

func TestUsersTextStaysText(t *testing.T) {
	t.Parallel()
	s := apitest.StartSupplier(t)
	references := []string{"=SUM(J2:J9)", "+1+1", "@A1", "004512", "<b>&राम", "_x0041_"}
	for _, reference := range references {
		s.CreateCollection(s.Rep, "pending", apitest.Body{"reference": reference})
	}
	workbook := downloadWorkbook(t, s.Admin, "collections")

	for index, row := range readRows(t, workbook) {
		cellType, err := workbook.GetCellType("Collections", "H"+strconv.Itoa(index+2))
		require.NoError(t, err)
		assert.Equal(t, excelize.CellTypeInlineString, cellType)
		assert.Equal(t, references[index], row[7])
	}
}

func TestTotalsEqualTheReportAndTheListForEveryFilter(t *testing.T) {
	t.Parallel()
	s := apitest.StartSupplier(t)
	order := s.CreateOrder(s.Rep, "approved")
	s.CreateOrder(s.OtherRep, "submitted", apitest.Body{"dealerId": s.OtherDealer.ID, "lines": []apitest.Body{apitest.BuildLine(s.Zinc, "0.5")}})
	s.CreateOrder(s.Rep, "draft", apitest.Body{"lines": nil})
	s.CreateCollection(s.Rep, "confirmed", apitest.Body{"orderId": order.ID})
	s.CreateCollection(s.OtherRep, "pending", apitest.Body{"dealerId": s.OtherDealer.ID, "amount": 70.07, "mode": "upi_other"})
	s.CreateExpense(s.Rep, "approved")
	s.CreateExpense(s.OtherRep, "draft", apitest.Body{"category": "food", "amount": nil, "spentOn": nil})

	dealer := "dealerId=" + s.Dealer.ID.String()
	sharedFilters := []string{"", "q=sunrise", "createdBy=" + s.Rep.ID.String(), "from=2026-03-11", "to=2026-03-09"}
	cases := map[string]struct {
		amountTitle string
		filters     []string
	}{
		"orders":      {"Line total", []string{"status=approved", dealer, "productId=" + s.Neem.ID.String(), "approvedFrom=2026-03-01", "approvedTo=2026-03-31"}},
		"collections": {"Amount", []string{"status=pending", dealer, "mode=cash", "orderId=" + order.ID.String()}},
		"expenses":    {"Amount", []string{"status=approved", "category=food", "vehicleId=" + s.CreateVehicle(s.Rep.ID, 0).String()}},
	}
	for resource, testCase := range cases {
		for _, filter := range slices.Concat(sharedFilters, testCase.filters) {
			path := resource + "?" + filter
			workbook := downloadWorkbook(t, s.Admin, path)
			report := apitest.Decode[api.Report](s.Admin.Get("/reports/"+path), http.StatusOK)

			assert.Equal(t, report.Amount.String(), sumColumn(t, workbook, 0, testCase.amountTitle), path)
			assert.Equal(t, report.Amount.String(), sumColumn(t, workbook, 1, "Total"), path)
			assert.Equal(t, strconv.Itoa(report.Count), sumColumn(t, workbook, 1, "Count"), path)
			assert.Len(t, apitest.ListIDs(s.Admin, "/"+path), report.Count, path)
		}
	}
}

func TestAnExportIsNamedAfterItsContentAndDate(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)

	response := server.Superadmin.Get("/exports/expenses")

	assert.Equal(t, "attachment; filename=expenses-2026-03-10.xlsx", response.Header.Get("Content-Disposition"))
}

func TestAnExportHasAtMost500000Rows(t *testing.T) {
	t.Parallel()
	db := apitest.StartServer(t).DB

	assert.NoError(t, exports.CheckRowCount(db, db.Table("generate_series(1, ?) AS numbers", 500_000)))
	assert.ErrorContains(t, exports.CheckRowCount(db, db.Table("generate_series(1, ?) AS numbers", 500_001)), "too_many_rows")
}
