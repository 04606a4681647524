package orders_test

import (
	"fmt"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"tillbook/server/api"
	"tillbook/server/internal/apitest"
)

func TestProductionTotalsCoverApprovedAndStartedOrders(t *testing.T) {
	t.Parallel()
	s := apitest.StartSupplier(t)
	for _, status := range []api.OrderStatus{"draft", "submitted", "rejected", "approved", "in_production", "ready", "dispatched", "delivered"} {
		s.CreateOrder(s.Rep, status)
	}
	s.CreateOrder(s.Rep, "approved", withLines(apitest.BuildLine(s.Neem, "20"), apitest.BuildLine(s.Neem, "0.5")))

	var actual []string
	for _, total := range apitest.Decode[api.ProductionTotals](s.Factory.Get("/production/totals"), 200).Items {
		actual = append(actual, fmt.Sprintf("%s: %s in %d orders", total.ProductName, total.Qty, total.OrderCount))
	}

	assert.Equal(t, []string{"Neem oil: 26.5 in 3 orders", "Zinc sulphate: 20 in 2 orders"}, actual)
}

func TestRepsAndDealersReadNoProductionTotals(t *testing.T) {
	t.Parallel()
	s := apitest.StartSupplier(t)

	s.Rep.Get("/production/totals").RequireError(403, "forbidden")
	s.DealerUser.Get("/production/totals").RequireError(403, "forbidden")
}

func TestStageNoteAppearsInTheHistory(t *testing.T) {
	t.Parallel()
	s := apitest.StartSupplier(t)
	order := s.CreateOrder(s.Rep, "ready")

	apitest.MoveRecord(s.Factory, "/orders", order.ID, "dispatched", body{"reason": " DN 7 "}).RequireStatus(200)

	assert.Equal(t, "DN 7", apitest.Decode[api.Order](s.Rep.Get(getPath(order)), 200).StatusEvents[4].Note)
}

func TestStageNoteOver300CharactersIsRefused(t *testing.T) {
	t.Parallel()
	s := apitest.StartSupplier(t)
	order := s.CreateOrder(s.Rep, "ready")

	apitest.MoveRecord(s.Factory, "/orders", order.ID, "dispatched", body{"reason": strings.Repeat("x", 301)}).RequireFieldError(422, "reason")
}
