package httpapi_test

import (
	"net/http"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"

	"tillbook/server/api"
	"tillbook/server/internal/apitest"
)

func fetchCachedResponse(client *apitest.Client, url string) api.CachedResponse {
	return api.CachedResponse{URL: url, Etag: client.Get(url).Header.Get("ETag")}
}

func postValidation(client *apitest.Client, responses ...api.CachedResponse) *apitest.Response {
	return client.Post("/cache/validate", api.CacheValidationRequest{Responses: responses})
}

func listStaleURLs(client *apitest.Client, responses ...api.CachedResponse) []string {
	return apitest.Decode[api.CacheValidation](postValidation(client, responses...), http.StatusOK).StaleUrls
}

func TestCacheValidationNamesOnlyTheResponsesThatChanged(t *testing.T) {
	t.Parallel()
	s := apitest.StartSupplier(t)
	orders, products := fetchCachedResponse(s.Rep, "/orders?limit=500"), fetchCachedResponse(s.Rep, "/products")
	s.CreateOrder(s.Rep, api.OrderStatusDraft)

	assert.Equal(t, []string{orders.URL}, listStaleURLs(s.Rep, orders, products))
}

func TestCacheValidationConfirmsALaterPage(t *testing.T) {
	t.Parallel()
	s := apitest.StartSupplier(t)
	firstPage := apitest.Decode[api.ProductPage](s.Rep.Get("/products?limit=1"), http.StatusOK)
	secondPage := fetchCachedResponse(s.Rep, "/products?limit=1&cursor="+*firstPage.NextCursor)

	assert.Empty(t, listStaleURLs(s.Rep, secondPage))
}

func TestCacheValidationConfirmsNothingThatTheCallerMayNotRead(t *testing.T) {
	t.Parallel()
	s := apitest.StartSupplier(t)
	products := fetchCachedResponse(s.Rep, "/products")

	assert.Equal(t, []string{products.URL}, listStaleURLs(s.Factory, products))
}

func TestCacheValidationRefusesRoutesThatTheAppDoesNotCache(t *testing.T) {
	t.Parallel()
	s := apitest.StartSupplier(t)
	for _, url := range []string{"/exports/orders", "/ws", "/cache/validate", "/orders/../users", "orders", "/orders\n"} {
		response := postValidation(s.Admin, api.CachedResponse{URL: url, Etag: "outdated"})

		assert.Equal(t, http.StatusBadRequest, response.Status, url)
	}
}

func TestCacheValidationRefusesMoreThan100Responses(t *testing.T) {
	t.Parallel()
	s := apitest.StartSupplier(t)
	responses := slices.Repeat([]api.CachedResponse{{URL: "/orders", Etag: "outdated"}}, 101)

	postValidation(s.Rep, responses...).RequireFieldError(http.StatusBadRequest, "responses")
}
