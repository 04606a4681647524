package orders_test

import (
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"

	"tillbook/server/api"
	"tillbook/server/internal/apitest"
)

var allStatuses = []api.OrderStatus{"draft", "submitted", "rejected", "approved", "in_production", "ready", "dispatched", "delivered"}

// OtherRep creates each order for Dealer, so the creator and the dealer's rep are two users.
func TestRoleStatusActionTable(t *testing.T) {
	t.Parallel()
	const hidden = apitest.Hidden
	advance := []string{"in_production", "ready", "dispatched", "delivered"}
	// Each cell lists the requests that succeed, in the order of allStatuses.
	table := map[string][8]string{
		"creator":      {"edit delete submitted", "", "edit submitted", "", "", "", "", ""},
		"dealer's rep": {hidden, "", "", "", "", "", "", ""},
		"dealer":       {hidden, "", "", "", "", "", "", ""},
		"other rep":    {hidden, hidden, hidden, hidden, hidden, hidden, hidden, hidden},
		"other dealer": {hidden, hidden, hidden, hidden, hidden, hidden, hidden, hidden},
		"admin":        {"", "approved rejected", "", "", "", "", "", ""},
		"superadmin":   {"", "approved rejected", "", "in_production", "ready", "dispatched", "delivered", ""},
		"factory":      {hidden, hidden, hidden, "in_production", "ready", "dispatched", "delivered", ""},
	}

	for user, cells := range table {
		t.Run(user, func(t *testing.T) {
			t.Parallel()
			s := apitest.StartSupplier(t)
			client := s.GetTableUser(user)
			for index, status := range allStatuses {
				apitest.AccessCase{
					Client:       client,
					Path:         "/orders",
					CreateRecord: func() api.ID { return s.CreateOrder(s.OtherRep, status).ID },
					UpdateBody:   s.BuildOrder(body{"shouldSubmit": false}),
					Requests:     slices.Concat([]string{"edit", "delete", "submitted", "approved", "rejected"}, advance),
					Row:          cells[:],
					Expected:     cells[index],
				}.Check(t, string(status))
			}
		})
	}
}

func TestAdminCannotDecideTheirOwnOrder(t *testing.T) {
	t.Parallel()
	s := apitest.StartSupplier(t)

	order := s.CreateOrder(s.Admin, "submitted")

	assert.Empty(t, order.AllowedActions)
	apitest.MoveRecord(s.Admin, "/orders", order.ID, "approved").RequireError(403, "own_record")
	apitest.MoveRecord(s.Admin, "/orders", order.ID, "rejected").RequireError(403, "own_record")
}

func TestDealerSeesTheirOwnDraftAndTheirRepDoesNot(t *testing.T) {
	t.Parallel()
	s := apitest.StartSupplier(t)

	draft := s.CreateOrder(s.DealerUser, "draft")

	assert.Equal(t, []api.ID{draft.ID}, apitest.ListIDs(s.DealerUser, "/orders"))
	assert.Empty(t, apitest.ListIDs(s.Rep, "/orders"))
}

func TestOrdersFollowTheirDealerToANewRep(t *testing.T) {
	t.Parallel()
	s := apitest.StartSupplier(t)
	order := s.CreateOrder(s.DealerUser, "submitted")

	s.Admin.Patch("/dealers/"+s.Dealer.ID.String(), body{"repId": s.OtherRep.ID}).RequireStatus(200)

	assert.Equal(t, []api.ID{order.ID}, apitest.ListIDs(s.OtherRep, "/orders"))
	s.Rep.Get(getPath(order)).RequireError(404, "not_found")
}

func TestFactoryReceivesNoAmount(t *testing.T) {
	t.Parallel()
	s := apitest.StartSupplier(t)
	order := s.CreateOrder(s.Rep, "submitted")
	apitest.MoveRecord(s.Admin, "/orders", order.ID, "rejected", body{"reason": "2804.97 is over the limit"}).RequireStatus(200)
	apitest.MoveRecord(s.Rep, "/orders", order.ID, "submitted").RequireStatus(200)
	apitest.MoveRecord(s.Admin, "/orders", order.ID, "approved").RequireStatus(200)

	for _, response := range []*apitest.Response{
		s.Factory.Get(getPath(order)),
		s.Factory.Get("/orders"),
		s.Factory.Get("/dashboard"),
		apitest.MoveRecord(s.Factory, "/orders", order.ID, "in_production"),
	} {
		response.RequireStatus(200)
		assert.NotRegexp(t, `(?i)price|total|amount|2804\.97|250\.5|99\.99`, string(response.Body))
	}
}
