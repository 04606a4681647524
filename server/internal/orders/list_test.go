package orders_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tillbook/server/api"
	"tillbook/server/internal/apitest"
)

func TestFiltersNarrowTheList(t *testing.T) {
	t.Parallel()
	s := apitest.StartSupplier(t)
	draft := s.CreateOrder(s.Rep, "draft")
	forOtherDealer := s.CreateOrder(s.Rep, "approved", body{"dealerId": s.OtherDealer.ID})
	byDealer := s.CreateOrder(s.DealerUser, "delivered")

	for _, client := range []*apitest.Client{s.Admin, s.Rep} {
		assert.Equal(t, []api.ID{byDealer.ID, draft.ID}, apitest.ListIDs(client, "/orders?status=draft,delivered"))
		assert.Equal(t, []api.ID{forOtherDealer.ID}, apitest.ListIDs(client, "/orders?dealerId="+s.OtherDealer.ID.String()))
		assert.Equal(t, []api.ID{byDealer.ID}, apitest.ListIDs(client, "/orders?createdBy="+s.DealerUser.ID.String()))
	}
}

func TestFiltersNeverWidenTheScope(t *testing.T) {
	t.Parallel()
	s := apitest.StartSupplier(t)
	s.CreateOrder(s.Rep, "submitted")

	for _, client := range []*apitest.Client{s.OtherRep, s.OtherDealerUser, s.Factory} {
		for _, filter := range []string{"status=submitted", "dealerId=" + s.Dealer.ID.String(), "createdBy=" + s.Rep.ID.String(), "q=green"} {
			assert.Empty(t, apitest.ListIDs(client, "/orders?"+filter), filter)
		}
	}
}

func TestDateFilterUsesTheCompanyTimeZone(t *testing.T) {
	t.Parallel()
	s := apitest.StartSupplier(t)
	s.Clock.Set(time.Date(2026, 3, 31, 18, 29, 0, 0, time.UTC))
	inMarch := s.CreateOrder(s.Rep, "submitted")
	s.Clock.Set(time.Date(2026, 3, 31, 18, 30, 0, 0, time.UTC))
	inApril := s.CreateOrder(s.Rep, "submitted")

	assert.Equal(t, []api.ID{inMarch.ID}, apitest.ListIDs(s.Rep, "/orders?to=2026-03-31"))
	assert.Equal(t, []api.ID{inApril.ID}, apitest.ListIDs(s.Rep, "/orders?from=2026-04-01&to=2026-04-01"))
}

func TestPagesReturnEachOrderOnceWhileOrdersAreAdded(t *testing.T) {
	t.Parallel()
	s := apitest.StartSupplier(t)
	var expected []api.ID
	for range 3 {
		expected = append(expected,
			s.CreateOrder(s.Rep, "submitted").ID,
			s.CreateOrder(s.DealerUser, "submitted").ID,
			s.CreateOrder(s.Rep, "draft", body{"dealerId": s.OtherDealer.ID}).ID)
	}
	require.NoError(t, s.DB.Exec("UPDATE orders SET created_at = ?", s.Clock.Now()).Error)

	var actual []api.ID
	for cursor := new(""); cursor != nil; {
		page := apitest.Decode[api.OrderPage](s.Rep.Get("/orders?limit=2&cursor="+*cursor), 200)
		for _, order := range page.Items {
			actual = append(actual, order.ID)
		}
		cursor = page.NextCursor
		s.CreateOrder(s.Rep, "submitted")
	}

	assert.ElementsMatch(t, expected, actual)
}

func TestBrokenCursorIsRefused(t *testing.T) {
	t.Parallel()
	s := apitest.StartSupplier(t)

	s.Rep.Get("/orders?cursor=broken").RequireFieldError(400, "cursor")
}

func TestOldestFirstPagesForward(t *testing.T) {
	t.Parallel()
	s := apitest.StartSupplier(t)
	s.CreateOrder(s.Rep, "approved")
	second, third := s.CreateOrder(s.DealerUser, "approved"), s.CreateOrder(s.Rep, "approved")

	for _, client := range []*apitest.Client{s.Factory, s.Rep} {
		firstPage := apitest.Decode[api.OrderPage](client.Get("/orders?sort=oldest&limit=1"), 200)

		assert.Equal(t, []api.ID{second.ID, third.ID}, apitest.ListIDs(client, "/orders?sort=oldest&cursor="+*firstPage.NextCursor))
	}
}
