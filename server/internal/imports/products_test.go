package imports_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"tillbook/server/api"
	"tillbook/server/internal/apitest"
)

func TestAChangedPriceListUpdatesPrices(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	urea := server.CreateProduct("Urea", "266.50")
	server.CreateProduct("DAP", "1350")

	result := importFile(server.Superadmin, "products", joinLines(productHeader, "UREA,Bags,280", "DAP,bag,1350.00", "Urea,KG,7"))

	assert.Equal(t, []int{1, 1, 1}, []int{result.CreatedCount, result.UpdatedCount, result.UnchangedCount})
	actual := apitest.Decode[api.Product](server.Superadmin.Get("/products/"+urea.ID.String()), http.StatusOK)
	assert.Equal(t, "280", actual.UnitPrice.String())
}

func TestAnImportedPriceIsAudited(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	urea := server.CreateProduct("Urea", "266.50")

	importFile(server.Superadmin, "products", joinLines(productHeader, "Urea,bag,280"))

	expected := apitest.AuditEntry{ActorID: server.Superadmin.ID, EntityID: urea.ID, Field: "unitPrice", Before: "266.5", After: "280"}
	assert.Contains(t, server.ListAuditEntries(), expected)
}

func TestAnUnknownUnitIsRefused(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)

	result := previewFile(server.Superadmin, "products", joinLines(productHeader, "Urea,quintal,590"))

	requireOneError(t, result, 2, "Unit “quintal” isn’t known")
}

func TestAmountsAsPeopleTypeThem(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	expectedByText := map[string]string{
		"1,25,000.50": "125000.5", "125,000.50": "125000.5", "125 000.50": "125000.5", "₹ 500": "500", "Rs. 500/-": "500", "Rs.500": "500",
		"500 INR": "500", "५०००": "5000", "1,250": "1250", ".5": "0.5", "266.5000": "266.5", "0": "0",
	}
	for text, expected := range expectedByText {
		t.Run(text, func(t *testing.T) {
			result := previewFile(server.Superadmin.WithTest(t), "products", joinLines(productHeader, `Urea,bag,"`+text+`"`))

			assert.Equal(t, []string{"Urea / bag unitPrice=" + expected}, describeRows(result))
		})
	}
}

func TestAmbiguousAmountsNameTheirCause(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	expectedByText := map[string]string{
		"12,50": "comma", "1.250,50": "comma", "0,250": "comma", "1.250": "thousands or for decimals", "1.25.000": "unclear position",
		"50 60": "unclear position", "10.0051": "more than 2 decimal places", "1.25E+05": "scientific notation", "$5": "isn’t an amount in INR",
		"5 lakh": "isn’t an amount", "2 Cr": "isn’t an amount", "5₹0": "isn’t an amount", "-": "isn’t an amount", "1000000.01": "above the limit",
		"": "Unit price is empty",
	}
	for text, expected := range expectedByText {
		t.Run(text, func(t *testing.T) {
			result := previewFile(server.Superadmin.WithTest(t), "products", joinLines(productHeader, `Urea,bag,"`+text+`"`))

			requireOneError(t, result, 2, expected)
		})
	}
}

func TestImportTellsOtherPhonesToResync(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	socket := server.CreateUser(api.RoleRep).OpenSocket()

	importFile(server.Superadmin, "products", readSample(t, "products"))

	assert.Equal(t, api.SocketEventTypeResync, socket.WaitForEvent(api.SocketEventTypeResync).Type)
}
