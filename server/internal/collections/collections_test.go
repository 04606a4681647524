package collections_test

import (
	"encoding/json"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"tillbook/server/api"
	"tillbook/server/internal/apitest"
)

type body = apitest.Body

func getPath(collection api.Collection) string {
	return "/collections/" + collection.ID.String()
}

func TestRoleStatusActionTable(t *testing.T) {
	t.Parallel()
	const hidden = apitest.Hidden

	apitest.AccessTable{
		Path:     "/collections",
		Statuses: []string{"pending", "confirmed", "rejected"},
		Requests: []string{"edit", "pending", "confirmed", "rejected"},
		Rows: map[string][]string{
			"creator":      {"", "", "edit pending"},
			"dealer's rep": {"", "", ""},
			"dealer":       {"", "", ""},
			"other rep":    {hidden, hidden, hidden},
			"other dealer": {hidden, hidden, hidden},
			"admin":        {"confirmed rejected", "", ""},
			"superadmin":   {"confirmed rejected", "", ""},
			"factory":      {hidden, hidden, hidden},
		},
		CreateRecord: func(s *apitest.Supplier, status string) api.ID {
			return s.CreateCollection(s.OtherRep, api.CollectionStatus(status)).ID
		},
		BuildUpdateBody: func(s *apitest.Supplier) body { return s.BuildCollection() },
	}.Run(t)
}

func TestSavedCollectionIsPendingWithItsOwnNumberSeries(t *testing.T) {
	t.Parallel()
	s := apitest.StartSupplier(t)
	s.CreateOrder(s.Rep, "submitted")

	collection := apitest.Decode[api.Collection](s.DealerUser.Post("/collections", s.BuildCollection(body{"shouldSubmit": false})), 201)

	assert.Equal(t, api.CollectionStatusPending, collection.Status)
	assert.Equal(t, "COL-2026-00001", collection.Number)
	assert.Equal(t, "5000", collection.Amount.String())
	assert.Empty(t, collection.StatusEvents[0].From)
}

func TestOnlyRepsAndPermittedDealersCollect(t *testing.T) {
	t.Parallel()
	s := apitest.StartSupplier(t)
	dealerWithoutPermission := s.CreateDealerUser(s.Dealer.ID, apitest.DealerFlags{CanOrder: true})

	for _, client := range []*apitest.Client{s.Admin, s.Superadmin, s.Factory, dealerWithoutPermission, s.OtherDealerUser} {
		client.Post("/collections", s.BuildCollection()).RequireError(403, "forbidden")
	}
}

func TestInvalidCollectionNamesItsFieldAndStoresNothing(t *testing.T) {
	t.Parallel()
	s := apitest.StartSupplier(t)
	forOtherDealer := body{"dealerId": s.OtherDealer.ID}
	cases := []struct {
		overrides   body
		field, code string
	}{
		{body{"amount": 0}, "amount", "too_small"},
		{body{"amount": json.Number("1.005")}, "amount", "too_many_decimals"},
		{body{"amount": json.Number("1000000000000")}, "amount", "too_large"},
		{body{"collectedOn": "2026-03-11"}, "collectedOn", "date_in_future"},
		{body{"mode": "cheque", "reference": "  "}, "reference", "required"},
		{body{"mode": "bank_transfer"}, "reference", "required"},
		{body{"dealerId": uuid.New()}, "dealerId", "not_found"},
		{body{"orderId": s.CreateOrder(s.Rep, "draft").ID}, "orderId", "not_allowed"},
		{body{"orderId": s.CreateOrder(s.Rep, "submitted", forOtherDealer).ID}, "orderId", "invalid"},
		{body{"orderId": s.CreateOrder(s.OtherRep, "submitted", forOtherDealer).ID, "dealerId": s.OtherDealer.ID}, "orderId", "not_found"},
	}

	for _, testCase := range cases {
		fieldError := s.Rep.Post("/collections", s.BuildCollection(testCase.overrides)).RequireFieldError(422, testCase.field)
		assert.Equal(t, testCase.code, fieldError.Code, testCase.overrides)
	}

	assert.Zero(t, s.CountRows("collections"))
}

func TestEditReturnsARejectionToPendingWithItsNumber(t *testing.T) {
	t.Parallel()
	s := apitest.StartSupplier(t)
	rejected := s.CreateCollection(s.Rep, "rejected")

	collection := apitest.Decode[api.Collection](s.Rep.Put(getPath(rejected), s.BuildCollection(body{"amount": 4500})), 200)

	assert.Equal(t, api.CollectionStatusPending, collection.Status)
	assert.Equal(t, rejected.Number, collection.Number)
	assert.Equal(t, "4500", collection.Amount.String())
	assert.Nil(t, collection.DecidedBy)
}

func TestResubmissionForADeactivatedDealerIsRefused(t *testing.T) {
	t.Parallel()
	s := apitest.StartSupplier(t)
	rejected := s.CreateCollection(s.Rep, "rejected")
	s.Admin.Patch("/dealers/"+s.Dealer.ID.String(), body{"active": false}).RequireStatus(200)

	apitest.MoveRecord(s.Rep, "/collections", rejected.ID, "pending").RequireFieldError(422, "dealerId")
}

func TestLinkedOrderIsNamedAndFilters(t *testing.T) {
	t.Parallel()
	s := apitest.StartSupplier(t)
	order := s.CreateOrder(s.Rep, "approved")
	s.CreateCollection(s.Rep, "pending")

	linked := s.CreateCollection(s.Rep, "pending", body{"orderId": order.ID})

	assert.Equal(t, order.Number, linked.OrderNumber)
	assert.Equal(t, []api.ID{linked.ID}, apitest.ListIDs(s.Rep, "/collections?orderId="+order.ID.String()))
}

func TestOrderWithACollectionKeepsItsDealer(t *testing.T) {
	t.Parallel()
	s := apitest.StartSupplier(t)
	order := s.CreateOrder(s.Rep, "rejected")
	s.CreateCollection(s.Rep, "pending", body{"orderId": order.ID})

	s.Rep.Put("/orders/"+order.ID.String(), s.BuildOrder(body{"dealerId": s.OtherDealer.ID})).RequireFieldError(422, "dealerId")
}

func TestCollectedOnIsACalendarDate(t *testing.T) {
	t.Parallel()
	s := apitest.StartSupplier(t)
	s.Clock.Set(time.Date(2026, 3, 31, 18, 40, 0, 0, time.UTC))
	inApril := s.CreateCollection(s.Rep, "pending", body{"collectedOn": "2026-04-01"})
	inMarch := s.CreateCollection(s.Rep, "pending", body{"collectedOn": "2026-03-31"})

	assert.Equal(t, "2026-04-01", inApril.CollectedOn.String())
	assert.Equal(t, []api.ID{inApril.ID}, apitest.ListIDs(s.Rep, "/collections?from=2026-04-01"))
	assert.Equal(t, []api.ID{inMarch.ID}, apitest.ListIDs(s.Rep, "/collections?to=2026-03-31"))
}

func TestSearchAndModeNarrowTheList(t *testing.T) {
	t.Parallel()
	s := apitest.StartSupplier(t)
	s.CreateCollection(s.Rep, "pending", body{"dealerId": s.OtherDealer.ID})
	cheque := s.CreateCollection(s.Rep, "confirmed", body{"mode": "cheque", "reference": "SBI 418207"})
	s.Admin.Patch("/dealers/"+s.Dealer.ID.String(), body{"name": "Godavari Traders"}).RequireStatus(200)

	for _, filter := range []string{"q=col-2026-00002", "q=godavari", "q=sbi+418", "mode=cheque"} {
		assert.Equal(t, []api.ID{cheque.ID}, apitest.ListIDs(s.Admin, "/collections?"+filter), filter)
		assert.Equal(t, []api.ID{cheque.ID}, apitest.ListIDs(s.Rep, "/collections?"+filter), filter)
	}
}
