package orders_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"tillbook/server/api"
	"tillbook/server/internal/apitest"
)

// OtherRep creates each order for Dealer, so the creator and the dealer's rep are two users.
func TestRoleStatusActionTable(t *testing.T) {
	t.Parallel()
	const hidden = apitest.Hidden

	apitest.AccessTable{
		Path:     "/orders",
		Statuses: []string{"draft", "submitted", "rejected", "approved", "in_production", "ready", "dispatched", "delivered"},
		Requests: []string{"edit", "delete", "submitted", "approved", "rejected", "in_production", "ready", "dispatched", "delivered"},
		Rows: map[string][]string{
			"creator":      {"edit delete submitted", "", "edit submitted", "", "", "", "", ""},
			"dealer's rep": {hidden, "", "", "", "", "", "", ""},
			"dealer":       {hidden, "", "", "", "", "", "", ""},
			"other rep":    {hidden, hidden, hidden, hidden, hidden, hidden, hidden, hidden},
			"other dealer": {hidden, hidden, hidden, hidden, hidden, hidden, hidden, hidden},
			"admin":        {"", "approved rejected", "", "", "", "", "", ""},
			"superadmin":   {"", "approved rejected", "", "in_production", "ready", "dispatched", "delivered", ""},
			"factory":      {hidden, hidden, hidden, "in_production", "ready", "dispatched", "delivered", ""},
		},
		CreateRecord: func(s *apitest.Supplier, status string) api.ID {
			return s.CreateOrder(s.OtherRep, api.OrderStatus(status)).ID
		},
		BuildUpdateBody: func(s *apitest.Supplier) body { return s.BuildOrder(body{"shouldSubmit": false}) },
	}.Run(t)
}

func TestAdminCannotDecideTheirOwnOrder(t *testing.T) {
	t.Parallel()
	s := apitest.StartSupplier(t)

	order := s.CreateOrder(s.Admin, "submitted")

	assert.Empty(t, order.AllowedActions)
	apitest.MoveRecord(s.Admin, "/orders", order.ID, "approved").RequireError(403, "own_record")
	apitest.MoveRecord(s.Admin, "/orders", order.ID, "rejected").RequireError(403, "own_record")
}

func TestSuperadminCannotDecideTheirOwnOrder(t *testing.T) {
	t.Parallel()
	s := apitest.StartSupplier(t)
	order := s.CreateOrder(s.Superadmin, "submitted")

	apitest.MoveRecord(s.Superadmin, "/orders", order.ID, "approved").RequireError(403, "own_record")
}

func TestUserWhoMovesToAnotherDealerLosesTheOrdersThatTheyCreated(t *testing.T) {
	t.Parallel()
	s := apitest.StartSupplier(t)
	order := s.CreateOrder(s.DealerUser, "submitted")

	s.Superadmin.Patch("/users/"+s.DealerUser.ID.String(), body{"dealerId": s.OtherDealer.ID}).RequireStatus(200)

	s.DealerUser.Get(getPath(order)).RequireError(404, "not_found")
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

func TestOnlyPermittedUsersCreateOrders(t *testing.T) {
	t.Parallel()
	s := apitest.StartSupplier(t)
	dealerWithoutPermission := s.CreateDealerUser(s.Dealer.ID, apitest.DealerFlags{CanCollect: true})

	for _, client := range []*apitest.Client{s.Rep, s.OtherRep, s.Admin, s.Superadmin, s.DealerUser} {
		client.Post("/orders", s.BuildOrder()).RequireStatus(201)
	}
	for _, client := range []*apitest.Client{s.Factory, dealerWithoutPermission, s.OtherDealerUser} {
		client.Post("/orders", s.BuildOrder()).RequireError(403, "forbidden")
	}
}

func TestDealerWhoLostThePermissionCanOnlyDeleteADraft(t *testing.T) {
	t.Parallel()
	s := apitest.StartSupplier(t)
	draft := s.CreateOrder(s.DealerUser, "draft")

	s.Superadmin.Patch("/users/"+s.DealerUser.ID.String(), body{"canOrder": false}).RequireStatus(200)

	apitest.MoveRecord(s.DealerUser, "/orders", draft.ID, "submitted").RequireError(403, "forbidden")
	assert.Equal(t, []api.Action{"delete"}, apitest.Decode[api.Order](s.DealerUser.Get(getPath(draft)), 200).AllowedActions)
}
