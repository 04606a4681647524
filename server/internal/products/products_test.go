package products_test

import (
	"encoding/json"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"tillbook/server/api"
	"tillbook/server/internal/apitest"
)

func createProduct(client *apitest.Client, name, unit, unitPrice string) *apitest.Response {
	return client.Post("/products", apitest.Body{"name": name, "unit": unit, "unitPrice": json.Number(unitPrice)})
}

func TestUpdateStoresZeroAndFalse(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	path := "/products/" + server.CreateProduct("Urea", "250.50").ID.String()

	server.Superadmin.Patch(path, apitest.Body{"unitPrice": 0, "active": false}).RequireStatus(http.StatusOK)

	product := apitest.Decode[api.Product](server.Superadmin.Get(path), http.StatusOK)
	assert.Equal(t, "0", product.UnitPrice.String())
	assert.False(t, product.Active)
}

func TestInvalidUnitPriceIsRefusedAtTheField(t *testing.T) {
	t.Parallel()
	admin := apitest.StartServer(t).Superadmin
	expectedCodesByPrice := map[string]string{"-0.01": "too_small", "1000000.01": "too_large", "1.005": "too_many_decimals"}
	for unitPrice, expectedCode := range expectedCodesByPrice {
		actual := createProduct(admin, "Urea", "bag", unitPrice).RequireFieldError(http.StatusUnprocessableEntity, "unitPrice")

		assert.Equal(t, expectedCode, actual.Code)
	}
}

func TestProductIsUniqueByNameAndUnit(t *testing.T) {
	t.Parallel()
	admin := apitest.StartServer(t).Superadmin
	createProduct(admin, "Urea", "bag", "250").RequireStatus(http.StatusCreated)

	createProduct(admin, "Urea", "kg", "6").RequireStatus(http.StatusCreated)
	createProduct(admin, "UREA ", "bag", "260").RequireFieldError(http.StatusUnprocessableEntity, "name")
}

func TestProductListIsSearchable(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	urea := server.CreateProduct("Neem Urea", "250.5")
	server.CreateProduct("Potash", "900")

	page := apitest.Decode[api.ProductPage](server.CreateUser(api.RoleRep).Get("/products?q=urea"), http.StatusOK)

	assert.Equal(t, []api.Product{urea}, page.Items)
}

func TestPriceChangeIsAudited(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	admin, product := server.CreateUser(api.RoleAdmin), server.CreateProduct("Urea", "250.50")

	admin.Patch("/products/"+product.ID.String(), apitest.Body{"unitPrice": 260}).RequireStatus(http.StatusOK)

	expected := apitest.AuditEntry{ActorID: admin.ID, EntityID: product.ID, Field: "unitPrice", Before: "250.5", After: "260"}
	assert.Contains(t, server.ListAuditEntries(), expected)
}
