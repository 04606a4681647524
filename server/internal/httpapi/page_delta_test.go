package httpapi_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tillbook/server/api"
	"tillbook/server/internal/apitest"
)

func listUnknownOrders(client *apitest.Client, knownHashes ...string) api.OrderPage {
	response := client.WithHeader("X-Known-Items", strings.Join(knownHashes, ",")).Get("/orders")
	return apitest.Decode[api.OrderPage](response, http.StatusOK)
}

func listOrderHashes(client *apitest.Client) []string {
	return listUnknownOrders(client, "none").Delta.ItemHashes
}

func TestAPageOmitsTheKnownItems(t *testing.T) {
	t.Parallel()
	s := apitest.StartSupplier(t)
	s.CreateOrder(s.Rep, api.OrderStatusSubmitted)
	knownHashes := listOrderHashes(s.Rep)
	newOrder := s.CreateOrder(s.Rep, api.OrderStatusSubmitted)

	page := listUnknownOrders(s.Rep, knownHashes...)

	require.Len(t, page.Items, 1)
	assert.Equal(t, newOrder.ID, page.Items[0].ID)
	assert.Empty(t, page.Delta.RemovedHashes)
}

func TestAPageRepeatsAKnownItemWhoseDealerWasRenamed(t *testing.T) {
	t.Parallel()
	s := apitest.StartSupplier(t)
	s.CreateOrder(s.Rep, api.OrderStatusSubmitted)
	knownHashes := listOrderHashes(s.Rep)
	s.Admin.Patch("/dealers/"+s.Dealer.ID.String(), apitest.Body{"name": "Renamed Agro"}).RequireStatus(http.StatusOK)

	page := listUnknownOrders(s.Rep, knownHashes...)

	require.Len(t, page.Items, 1)
	assert.Equal(t, "Renamed Agro", page.Items[0].DealerName)
	assert.Equal(t, knownHashes, page.Delta.RemovedHashes)
}

func TestAPageReportsADeletedDraftAsRemoved(t *testing.T) {
	t.Parallel()
	s := apitest.StartSupplier(t)
	draft := s.CreateOrder(s.Rep, api.OrderStatusDraft)
	knownHashes := listOrderHashes(s.Rep)
	s.Rep.Delete("/orders/" + draft.ID.String()).RequireStatus(http.StatusNoContent)

	assert.Equal(t, knownHashes, listUnknownOrders(s.Rep, knownHashes...).Delta.RemovedHashes)
}

func TestAPageWithoutItsKnownItemsKeepsTheETagOfTheWholePage(t *testing.T) {
	t.Parallel()
	s := apitest.StartSupplier(t)
	s.CreateOrder(s.Rep, api.OrderStatusSubmitted)
	etag := s.Rep.Get("/orders").Header.Get("ETag")
	client := s.Rep.WithHeader("X-Known-Items", listOrderHashes(s.Rep)[0])

	assert.Equal(t, etag, client.Get("/orders").Header.Get("ETag"))
	client.WithHeader("If-None-Match", etag).Get("/orders").RequireStatus(http.StatusNotModified)
}

func TestOtherRoutesIgnoreKnownItems(t *testing.T) {
	t.Parallel()
	s := apitest.StartSupplier(t)

	actual := s.Rep.WithHeader("X-Known-Items", "none").Get("/notifications").Body

	assert.Equal(t, s.Rep.Get("/notifications").Body, actual)
}
