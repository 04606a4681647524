package orders_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tillbook/server/api"
	"tillbook/server/internal/apitest"
)

func TestChangedPriceIsRefusedWithOldAndNew(t *testing.T) {
	t.Parallel()
	s := apitest.StartSupplier(t)
	draft := s.CreateOrder(s.Rep, "draft")
	s.Admin.Patch("/products/"+s.Neem.ID.String(), body{"unitPrice": 110}).RequireStatus(200)

	for _, response := range []*apitest.Response{
		apitest.MoveRecord(s.Rep, "/orders", draft.ID, "submitted"),
		s.Rep.Put(getPath(draft), s.BuildOrder()),
		s.DealerUser.Post("/orders", s.BuildOrder()),
	} {
		response.RequireError(422, "price_changed")
		changes := *apitest.Decode[api.Error](response, 422).PriceChanges
		require.Len(t, changes, 1)
		assert.Equal(t, s.Neem.ID, changes[0].ProductID)
		assert.Equal(t, "99.99", changes[0].PreviousPrice.String())
		assert.Equal(t, "110", changes[0].CurrentPrice.String())
	}
}

func TestPriceAboveTheCurrentOneIsRefused(t *testing.T) {
	t.Parallel()
	s := apitest.StartSupplier(t)
	s.Admin.Patch("/products/"+s.Neem.ID.String(), body{"unitPrice": 90}).RequireStatus(200)

	s.Rep.Post("/orders", s.BuildOrder()).RequireError(422, "price_changed")
}

func TestAdminSetsAUnitPrice(t *testing.T) {
	t.Parallel()
	s := apitest.StartSupplier(t)

	order := s.CreateOrder(s.Admin, "submitted", withLines(body{"productId": s.Zinc.ID, "qty": 2, "unitPrice": 200}))

	assert.Equal(t, "400", order.Subtotal.String())
}

func TestLineWithoutAPriceTakesTheCurrentOne(t *testing.T) {
	t.Parallel()
	s := apitest.StartSupplier(t)

	order := s.CreateOrder(s.Rep, "submitted", withLines(body{"productId": s.Zinc.ID, "qty": 2}))

	assert.Equal(t, "501", order.Subtotal.String())
}

func TestLineKeepsItsProductAsSaved(t *testing.T) {
	t.Parallel()
	s := apitest.StartSupplier(t)
	order := s.CreateOrder(s.Rep, "submitted")

	s.Admin.Patch("/products/"+s.Zinc.ID.String(), body{"name": "Zinc 33%", "unit": "L", "unitPrice": 1}).RequireStatus(200)

	assert.Equal(t, order.Lines, apitest.Decode[api.Order](s.Rep.Get(getPath(order)), 200).Lines)
}
