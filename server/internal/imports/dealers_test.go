package imports_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tillbook/server/api"
	"tillbook/server/internal/apitest"
)

func TestImportCreatesDealersWithTheirOpeningBalances(t *testing.T) {
	t.Parallel()
	server := startServer(t)

	result := importFile(server.Superadmin, "dealers", readSample(t, "dealers"))

	assert.Equal(t, 5, result.CreatedCount)
	dealer := findDealer(server, "vasundhara")
	assert.Equal(t, "+91 55501 20001", dealer.Phone)
	assert.Equal(t, "500000", dealer.CreditLimit.String())
	assert.NotNil(t, dealer.RepID)
	assert.True(t, dealer.Active)
	assert.Equal(t, "125000.5", getOutstanding(server, dealer))
}

func TestPreviewWritesNothing(t *testing.T) {
	t.Parallel()
	server := startServer(t)

	result := previewFile(server.Superadmin, "dealers", readSample(t, "dealers"))

	assert.Equal(t, 5, result.CreatedCount)
	assert.Zero(t, server.CountRows("dealers"))
}

func TestOneBadRowStopsTheWholeFile(t *testing.T) {
	t.Parallel()
	server := startServer(t)

	result := importFile(server.Superadmin, "dealers", append(readSample(t, "dealers"), "Om Traders,,,,,\n"...))

	requireOneError(t, result, 7, "Region is empty")
	assert.Zero(t, result.CreatedCount)
	assert.Zero(t, server.CountRows("dealers"))
}

func TestImportingAgainChangesNothing(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	importFile(server.Superadmin, "dealers", readSample(t, "dealers"))

	result := importFile(server.Superadmin, "dealers", readSample(t, "dealers"))

	assert.Equal(t, []int{0, 0, 5}, []int{result.CreatedCount, result.UpdatedCount, result.UnchangedCount})
	assert.Equal(t, "125000.5", getOutstanding(server, findDealer(server, "vasundhara")))
}

func TestConcurrentImportsOnTwoServersApplyAFileOnce(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	otherServer := apitest.NewClient(t, apitest.StartEmptyServer(t, apitest.Variables{"DATABASE_URL": server.Config.Database.URL}).URL)
	clients := []*apitest.Client{server.Superadmin, otherServer.WithToken(server.Superadmin.Token)}
	content := readSample(t, "dealers")

	statusCounts := apitest.CountConcurrentStatuses(4, func(index int) *apitest.Response {
		return clients[index%2].Upload("/imports/dealers", "dealers.csv", content)
	})

	assert.Equal(t, map[int]int{http.StatusOK: 4}, statusCounts)
	assert.Equal(t, 5, server.CountRows("dealers"))
	assert.Equal(t, 3, server.CountRows("adjustments"))
}

func TestDealersMatchByNameAndRegionIgnoringCaseAndSpacing(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	server.CreateDealer("Green Valley Agro")

	result := importFile(server.Superadmin, "dealers", joinLines("Name,Region,Credit limit", "GREEN  valley agro ,nashik,100", "Green Valley Agro,Pune,200"))

	assert.Equal(t, []int{1, 1}, []int{result.CreatedCount, result.UpdatedCount})
	assert.Equal(t, 2, server.CountRows("dealers", "name = 'Green Valley Agro'"))
}

func TestACurlyApostropheMatchesAStraightOne(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	server.CreateDealer("D'Souza Agro")

	result := previewFile(server.Superadmin, "dealers", joinLines("Name,Region", "D’Souza Agro,Nashik"))

	assert.Equal(t, 1, result.UnchangedCount)
}

func TestADashKeepsTheStoredOpeningBalance(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	importFile(server.Superadmin, "dealers", joinLines("Name,Region,Opening balance", "A,Pune,500"))

	result := previewFile(server.Superadmin, "dealers", joinLines("Name,Region,Opening balance", "A,Pune,₹ -"))

	assert.Equal(t, 1, result.UnchangedCount)
}

func TestAbsentColumnsAndEmptyCellsKeepStoredValues(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	importFile(server.Superadmin, "dealers", readSample(t, "dealers"))
	expected := findDealer(server, "vasundhara")
	expected.Phone = "5550199999"

	importFile(server.Superadmin, "dealers", joinLines("Name,Region,Phone,Credit limit,Opening balance", "Vasundhara Agro Centre,Nashik,5550199999,,"))

	assert.Equal(t, expected, findDealer(server, "vasundhara"))
	assert.Equal(t, "125000.5", getOutstanding(server, expected))
}

func TestAChangedOpeningBalanceAddsOnlyTheDifference(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	dealer := server.CreateDealer("Green Valley Agro")
	typedIn := apitest.Body{"id": uuid.New(), "kind": "opening_balance", "amount": 5000, "effectiveOn": "2026-01-01", "reason": "Old ledger"}
	server.Superadmin.Post("/dealers/"+dealer.ID.String()+"/adjustments", typedIn).RequireStatus(http.StatusCreated)

	result := importFile(server.Superadmin, "dealers", joinLines("Name,Region,Opening balance", "Green Valley Agro,Nashik,4500"))

	assert.Equal(t, []api.ImportFieldChange{{Field: "openingBalance", Before: "5000", After: "4500"}}, result.Updated[0].Fields)
	assert.Equal(t, "4500", getOutstanding(server, dealer))
}

func TestADeactivatedDealerStaysDeactivated(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	dealer := server.CreateDealer("Green Valley Agro")
	server.Superadmin.Patch("/dealers/"+dealer.ID.String(), apitest.Body{"active": false}).RequireStatus(http.StatusOK)

	importFile(server.Superadmin, "dealers", joinLines("Name,Region,Credit limit", "Green Valley Agro,Nashik,100"))

	assert.False(t, findDealer(server, "green").Active)
}

func TestBadDealerRowsNameTheirCause(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	require.NoError(t, server.DB.Exec("UPDATE users SET active = false WHERE email = 'ravi@example.com'").Error)
	expectedTextByLine := map[string]string{
		",Pune,,,,":                                 "Name is empty",
		"om TRADERS,pune,,,,":                       "is also in row 2",
		"A,Pune,,,nobody@example.com,":              "isn’t the email of any user",
		"A,Pune,,,ravi@example.com,":                "account is disabled",
		"A,Pune,9.87654E+09,,,":                     "has lost digits",
		"A,Pune,call the shop,,,":                   "isn’t a phone number",
		"A,Pune,,-100,,":                            "can’t be negative",
		"A,Pune,,,,-500 Cr":                         "both a minus sign and Dr or Cr",
		"A,Pune,,,,1,500":                           "has 7 cells, but there are only 6 headings",
		"A,Pune,,1,500,,":                           "has 7 cells, but there are only 6 headings",
		"??? ?????,Pune,,,,":                        "unreadable characters",
		"Caf\xe9 Agro,Pune,,,,":                     "unreadable characters",
		"A\x00B,Pune,,,,":                           "control character",
		"A,#N/A,,,,":                                "spreadsheet error",
		"\"A,Pune,,,,\nB,Pune,,,,":                  "quotation mark",
		"A,Pune,,," + server.Superadmin.Email + ",": "isn’t a sales representative",
	}
	for line, expectedText := range expectedTextByLine {
		t.Run(expectedText, func(t *testing.T) {
			result := previewFile(server.Superadmin.WithTest(t), "dealers", joinLines(dealerHeader, "Om Traders,Pune,,,,", line))

			requireOneError(t, result, 3, expectedText)
		})
	}
}

func TestOpeningBalanceSigns(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	expectedByText := map[string]string{
		"-500": "-500", "−₹500": "-500", "₹ -500": "-500", "(500.00)": "-500", "500-": "-500", "500 Cr": "-500", "500.00 Dr": "500",
	}
	for text, expected := range expectedByText {
		t.Run(text, func(t *testing.T) {
			result := previewFile(server.Superadmin.WithTest(t), "dealers", joinLines("Name,Region,Opening balance", "A,Pune,"+text))

			assert.Equal(t, []string{"A / Pune openingBalance=" + expected}, describeRows(result))
		})
	}
}

func TestACreditMarkInAColumnOfItsOwnIsNotIgnored(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	content := joinLines("Name,Region,Opening balance,Dr/Cr", "A,Pune,500,Dr", "B,Pune,0,Cr", "C,Pune,500,Cr")

	requireOneError(t, previewFile(server.Superadmin, "dealers", content), 4, "“Cr” in another column")
}
