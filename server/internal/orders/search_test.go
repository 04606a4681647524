package orders_test

import (
	"net/url"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tillbook/server/api"
	"tillbook/server/internal/apitest"
)

func searchOrders(client *apitest.Client, query string) []api.ID {
	return apitest.ListIDs(client, "/orders?q="+url.QueryEscape(query))
}

func listFirstPages(client *apitest.Client, path string, pageCount int) []api.ID {
	ids := []api.ID{}
	for cursor := new(""); cursor != nil && pageCount > 0; pageCount-- {
		page := apitest.Decode[api.OrderPage](client.Get(path+"&cursor="+*cursor), 200)
		for _, order := range page.Items {
			ids = append(ids, order.ID)
		}
		cursor = page.NextCursor
	}
	return ids
}

func TestSearchAgreesWithTheApp(t *testing.T) {
	t.Parallel()
	s := apitest.StartSupplier(t)
	order := s.CreateOrder(s.Rep, "submitted")
	vectors := apitest.ReadVectors[struct {
		Matching []struct {
			Name, Text, Query string
			IsMatch           bool
		}
	}](t, "search.json")

	for _, vector := range vectors.Matching {
		s.Admin.Patch("/dealers/"+s.Dealer.ID.String(), body{"name": vector.Text}).RequireStatus(200)

		assert.Equal(t, vector.IsMatch, slices.Contains(searchOrders(s.Admin, vector.Query), order.ID), vector.Name)
	}
}

func TestSearchMatchesNumberDealerAndProduct(t *testing.T) {
	t.Parallel()
	s := apitest.StartSupplier(t)
	s.CreateOrder(s.Rep, "approved", body{"dealerId": s.OtherDealer.ID}, withLines(apitest.BuildLine(s.Zinc, "1")))
	order := s.CreateOrder(s.Rep, "approved")

	for _, client := range []*apitest.Client{s.Admin, s.Rep, s.Factory, s.DealerUser} {
		for _, query := range []string{"ORD-2026-00002", "green VALLEY", "neem", "ey"} {
			assert.Equal(t, []api.ID{order.ID}, searchOrders(client, query), query)
		}
	}
}

// The list scans recent orders before it uses the index, so these terms lie at each depth and density.
func TestSearchFindsTheSameOrdersAsASubstringMatch(t *testing.T) {
	t.Parallel()
	s := apitest.StartSupplier(t)
	require.NoError(t, s.DB.Exec(`
		INSERT INTO orders (id, number, dealer_id, created_by, status, version, subtotal, note, created_at, updated_at, product_search_text)
		SELECT gen_random_uuid(), concat('ORD-', 2025 + age % 2, '-', 10000 + age / 2), CASE WHEN age % 1500 = 7 THEN ?::uuid ELSE ? END, ?,
			'submitted', 1, 0, '', now() - age * interval '1 minute', now(),
			CASE WHEN age % 200 = 0 THEN 'gypsum' WHEN age % 100 = 50 THEN 'potash' WHEN age > 3900 THEN 'boron' ELSE 'urea' END
		FROM generate_series(1, 4000) age`, s.OtherDealer.ID, s.Dealer.ID, s.Rep.ID).Error)

	for _, query := range []string{"urea", "potash", "gypsum", "boron", "bo", "sunrise", "ord-2026-11900", "11900", "quinoa"} {
		expected := []api.ID{}
		require.NoError(t, s.DB.Raw(`
			SELECT orders.id FROM orders JOIN dealers ON dealers.id = dealer_id
			WHERE strpos(concat_ws(E'\n', lower(number), lower(name), product_search_text), ?) > 0
			ORDER BY orders.created_at DESC LIMIT 16`, query).Scan(&expected).Error)

		for _, client := range []*apitest.Client{s.Admin, s.Rep} {
			assert.Equal(t, expected, listFirstPages(client, "/orders?limit=8&q="+query, 2), query)
		}
	}
}

func TestSearchDoesNotSpanTwoNames(t *testing.T) {
	t.Parallel()
	s := apitest.StartSupplier(t)
	s.CreateOrder(s.Rep, "submitted")

	assert.Empty(t, searchOrders(s.Admin, "agro zinc"))
}

func TestSearchFollowsADealerRename(t *testing.T) {
	t.Parallel()
	s := apitest.StartSupplier(t)
	order := s.CreateOrder(s.Rep, "delivered")

	s.Admin.Patch("/dealers/"+s.Dealer.ID.String(), body{"name": "Godavari Traders"}).RequireStatus(200)

	assert.Equal(t, []api.ID{order.ID}, searchOrders(s.Admin, "godavari"))
	assert.Empty(t, searchOrders(s.Admin, "green valley"))
}
