package approvals_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"tillbook/server/api"
	"tillbook/server/internal/apitest"
)

func getHints(client *apitest.Client, path string, id api.ID) *api.ApprovalHints {
	return apitest.Decode[struct{ ApprovalHints *api.ApprovalHints }](client.Get(path+"/"+id.String()), 200).ApprovalHints
}

func setCreditLimit(s *apitest.Supplier, limit int) {
	s.Admin.Patch("/dealers/"+s.Dealer.ID.String(), body{"creditLimit": limit}).RequireStatus(200)
}

func TestExcessCountsApprovedOrdersAndConfirmedCollections(t *testing.T) {
	t.Parallel()
	s := apitest.StartSupplier(t)
	setCreditLimit(s, 4000)
	s.CreateOrder(s.Rep, "ready")
	s.CreateOrder(s.Rep, "rejected")
	s.CreateCollection(s.Rep, "confirmed", body{"amount": 1000})
	s.CreateCollection(s.Rep, "pending")

	order := s.CreateOrder(s.Rep, "submitted")

	assert.Equal(t, "609.94", getHints(s.Admin, "/orders", order.ID).OverCreditLimitAmount.String())
}

func TestExcessIsZeroWithinTheLimit(t *testing.T) {
	t.Parallel()
	s := apitest.StartSupplier(t)
	setCreditLimit(s, 4000)

	order := s.CreateOrder(s.Rep, "submitted")

	assert.Equal(t, "0", getHints(s.Admin, "/orders", order.ID).OverCreditLimitAmount.String())
}

func TestExcessIsAbsentWithoutALimit(t *testing.T) {
	t.Parallel()
	s := apitest.StartSupplier(t)

	order := s.CreateOrder(s.Rep, "submitted")

	assert.Nil(t, getHints(s.Admin, "/orders", order.ID).OverCreditLimitAmount)
}

func TestHintsAreOnlyForAdminsOnPendingRecords(t *testing.T) {
	t.Parallel()
	s := apitest.StartSupplier(t)
	setCreditLimit(s, 1)

	assert.Nil(t, getHints(s.Rep, "/orders", s.CreateOrder(s.Rep, "submitted").ID))
	assert.Nil(t, getHints(s.Admin, "/orders", s.CreateOrder(s.Rep, "approved").ID))
}

func TestSameReferenceOutranksSameAmountAndDate(t *testing.T) {
	t.Parallel()
	s := apitest.StartSupplier(t)
	s.CreateCollection(s.Rep, "confirmed")
	original := s.CreateCollection(s.Rep, "confirmed", body{"amount": 10, "reference": "sbi 418207"})

	collection := s.CreateCollection(s.DealerUser, "pending", body{"reference": " SBI  418207"})

	expected := &api.LikelyDuplicate{ID: original.ID, Number: &original.Number, Match: "reference"}
	assert.Equal(t, expected, getHints(s.Admin, "/collections", collection.ID).Duplicate)
}

func TestTwoPendingCollectionsOfOneAmountAndDateNameEachOther(t *testing.T) {
	t.Parallel()
	s := apitest.StartSupplier(t)
	first, second := s.CreateCollection(s.Rep, "pending"), s.CreateCollection(s.DealerUser, "pending")

	items := getPage(s, "").Items

	assert.Equal(t, &api.LikelyDuplicate{ID: second.ID, Number: &second.Number, Match: "amount_and_date"}, items[0].Collection.ApprovalHints.Duplicate)
	assert.Equal(t, &api.LikelyDuplicate{ID: first.ID, Number: &first.Number, Match: "amount_and_date"}, items[1].Collection.ApprovalHints.Duplicate)
}

func TestDifferentOrRejectedCollectionsAreNoDuplicates(t *testing.T) {
	t.Parallel()
	s := apitest.StartSupplier(t)
	s.CreateCollection(s.Rep, "rejected")
	s.CreateCollection(s.Rep, "confirmed", body{"dealerId": s.OtherDealer.ID})
	s.CreateCollection(s.Rep, "confirmed", body{"amount": 4999})
	s.CreateCollection(s.Rep, "confirmed", body{"collectedOn": "2026-03-09"})

	collection := s.CreateCollection(s.Rep, "pending")

	assert.Nil(t, getHints(s.Admin, "/collections", collection.ID).Duplicate)
}

func TestRepeatedExpenseNamesTheOriginal(t *testing.T) {
	t.Parallel()
	s := apitest.StartSupplier(t)
	s.CreateExpense(s.OtherRep, "approved")
	s.CreateExpense(s.Rep, "rejected")
	s.CreateExpense(s.Rep, "approved", body{"category": "food"})
	original := s.CreateExpense(s.Rep, "approved")

	expense := s.CreateExpense(s.Rep, "submitted")

	assert.Equal(t, original.ID, getHints(s.Admin, "/expenses", expense.ID).Duplicate.ID)
}

func TestDistanceIsCountedFromTheLastReading(t *testing.T) {
	t.Parallel()
	s := apitest.StartSupplier(t)
	s.CreateVehicle(s.Rep.ID, 42_000)

	expense := s.CreateExpense(s.Rep, "submitted", body{"category": "vehicle_maintenance", "subcategories": []string{"tyre"}, "odometerKm": 42_300})

	assert.Equal(t, &api.ApprovalHints{DistanceKm: new(300)}, getHints(s.Admin, "/expenses", expense.ID))
}
