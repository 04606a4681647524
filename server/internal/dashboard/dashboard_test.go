package dashboard_test

import (
	"fmt"
	"testing"

	"github.com/stretchr/testify/assert"

	"tillbook/server/api"
	"tillbook/server/internal/apitest"
)

func getDashboard(client *apitest.Client) api.Dashboard {
	return apitest.Decode[api.Dashboard](client.Get("/dashboard"), 200)
}

func formatCounts(counts []api.StatusCount) []string {
	var formatted []string
	for _, count := range counts {
		formatted = append(formatted, fmt.Sprint(count.Status, " ", count.Count))
	}
	return formatted
}

func TestEmptyCompanyHasZeroCounts(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)

	assert.Equal(t,
		[]string{"draft 0", "submitted 0", "approved 0", "rejected 0", "in_production 0", "ready 0", "dispatched 0"},
		formatCounts(getDashboard(server.Superadmin).Orders))
}

func TestFactoryCountsOnlyProductionStages(t *testing.T) {
	t.Parallel()
	s := apitest.StartSupplier(t)
	for _, status := range []api.OrderStatus{"submitted", "approved", "ready", "ready", "delivered"} {
		s.CreateOrder(s.Rep, status)
	}

	assert.Equal(t, []string{"approved 1", "in_production 0", "ready 2", "dispatched 0"}, formatCounts(getDashboard(s.Factory).Orders))
}

func TestCollectionsAndExpensesAreCountedForTheRolesThatSeeThem(t *testing.T) {
	t.Parallel()
	s := apitest.StartSupplier(t)
	s.CreateCollection(s.Rep, "pending")
	s.CreateCollection(s.Rep, "confirmed")
	s.CreateExpense(s.Rep, "draft", apitest.Body{"amount": nil})
	s.CreateExpense(s.OtherRep, "submitted")

	assert.Equal(t, []string{"pending 1", "rejected 0"}, formatCounts(getDashboard(s.DealerUser).Collections))
	assert.Equal(t, []string{"draft 1", "submitted 0"}, formatCounts(getDashboard(s.Rep).Expenses))
	assert.Equal(t, []string{"draft 1", "submitted 1"}, formatCounts(getDashboard(s.Admin).Expenses))
	assert.Empty(t, getDashboard(s.DealerUser).Expenses)
	assert.Empty(t, getDashboard(s.Factory).Collections)
}

func TestAmountIsTheSumOfTheCountedOrders(t *testing.T) {
	t.Parallel()
	s := apitest.StartSupplier(t)
	s.CreateOrder(s.Rep, "draft")
	s.CreateOrder(s.Rep, "draft")
	s.CreateOrder(s.OtherRep, "draft")

	assert.Equal(t, "5609.94", getDashboard(s.Rep).Orders[0].Amount.String())
}

func TestEachCountEqualsItsList(t *testing.T) {
	t.Parallel()
	s := apitest.StartSupplier(t)
	s.CreateOrder(s.Rep, "submitted")
	s.CreateOrder(s.Rep, "draft")
	for _, status := range []api.OrderStatus{"submitted", "submitted", "approved"} {
		s.CreateOrder(s.OtherDealerUser, status, apitest.Body{"dealerId": s.OtherDealer.ID})
	}

	assert.Contains(t, formatCounts(getDashboard(s.DealerUser).Orders), "submitted 1")
	for _, client := range []*apitest.Client{s.Admin, s.Rep, s.OtherRep, s.DealerUser, s.OtherDealerUser, s.Factory} {
		for _, count := range getDashboard(client).Orders {
			assert.Len(t, apitest.ListIDs(client, "/orders?status="+count.Status), count.Count, count.Status)
		}
	}
}
