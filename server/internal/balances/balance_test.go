package balances_test

import (
	"encoding/base64"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tillbook/server/api"
	"tillbook/server/internal/apitest"
)

func TestOutstandingCountsOrdersFromApprovalOnward(t *testing.T) {
	t.Parallel()
	s := apitest.StartSupplier(t)
	for _, status := range []api.OrderStatus{"draft", "submitted", "rejected", "approved", "delivered"} {
		s.CreateOrder(s.Rep, status)
	}

	assert.Equal(t, "5609.94", getBalance(s.Rep, s.Dealer).OutstandingAmount.String())
}

func TestPendingCollectionsAreShownButNotSubtracted(t *testing.T) {
	t.Parallel()
	s := apitest.StartSupplier(t)
	s.CreateOrder(s.Rep, "approved")
	s.CreateCollection(s.Rep, "confirmed", apitest.Body{"amount": 800})
	s.CreateCollection(s.Rep, "pending", apitest.Body{"amount": 1000})
	s.CreateCollection(s.Rep, "rejected", apitest.Body{"amount": 50})

	actual := getBalance(s.DealerUser, s.Dealer)

	assert.Equal(t, "2004.97", actual.OutstandingAmount.String())
	assert.Equal(t, "1000", actual.PendingAmount.String())
}

func TestAvailableCreditIsNegativePastTheLimit(t *testing.T) {
	t.Parallel()
	s := apitest.StartSupplier(t)
	dealer := s.CreateDealer("Pawar Brothers", apitest.Body{"creditLimit": 2000})
	s.CreateOrder(s.Rep, "approved", apitest.Body{"dealerId": dealer.ID})

	assert.Equal(t, "-804.97", getBalance(s.Admin, dealer).AvailableCredit.String())
}

func TestAvailableCreditIsNullWithoutALimit(t *testing.T) {
	t.Parallel()
	s := apitest.StartSupplier(t)

	assert.Nil(t, getBalance(s.Admin, s.Dealer).AvailableCredit)
}

func TestAgeingBucketsEndAfter30And60And90Days(t *testing.T) {
	t.Parallel()
	s := apitest.StartSupplier(t)
	amountsByAge := map[int]string{30: "1", 31: "10", 60: "20", 61: "100", 90: "200", 91: "1000"}
	for age, amount := range amountsByAge {
		createAdjustment(s, s.Dealer, amount, apitest.StartTime.AddDate(0, 0, -age).Format(time.DateOnly))
	}

	assert.Equal(t, []string{"1", "30", "300", "1000"}, listBucketAmounts(getBalance(s.Admin, s.Dealer)))
}

func TestCreditsSettleTheOldestDebitsFirst(t *testing.T) {
	t.Parallel()
	s := apitest.StartSupplier(t)
	createAdjustment(s, s.Dealer, "3000", "2025-11-01")
	createAdjustment(s, s.Dealer, "4000", "2026-01-20")
	s.CreateOrder(s.Rep, "approved")
	s.CreateCollection(s.Rep, "confirmed", apitest.Body{"amount": 5000})

	assert.Equal(t, []string{"2804.97", "2000", "0", "0"}, listBucketAmounts(getBalance(s.Admin, s.Dealer)))
}

func TestConcurrentApprovalsAllReachTheBalance(t *testing.T) {
	t.Parallel()
	s := apitest.StartSupplier(t)
	const orderCount = 10
	orderIDs := make(chan uuid.UUID, orderCount)
	for range orderCount {
		orderIDs <- s.CreateOrder(s.Rep, "submitted").ID
	}

	apitest.CountConcurrentStatuses(orderCount, func(int) *apitest.Response {
		return apitest.MoveRecord(s.Admin, "/orders", <-orderIDs, "approved")
	})

	assert.Equal(t, "28049.7", getBalance(s.Admin, s.Dealer).OutstandingAmount.String())
}

func TestRebuildRestoresAStoredBalance(t *testing.T) {
	t.Parallel()
	s := apitest.StartSupplier(t)
	s.CreateOrder(s.Rep, "approved")
	require.NoError(t, s.DB.Exec("UPDATE dealer_balances SET outstanding_amount = 1").Error)

	require.NoError(t, s.DB.Exec("SELECT rebuild_dealer_balances()").Error)

	assert.Equal(t, "2804.97", getBalance(s.Admin, s.Dealer).OutstandingAmount.String())
}

func TestAnotherDealersFiguresAreNotFound(t *testing.T) {
	t.Parallel()
	s := apitest.StartSupplier(t)

	for _, client := range []*apitest.Client{s.OtherRep, s.OtherDealerUser, s.Factory} {
		client.Get("/dealers/"+s.Dealer.ID.String()+"/balance").RequireError(http.StatusNotFound, "not_found")
		client.Get("/dealers/"+s.Dealer.ID.String()+"/statement").RequireError(http.StatusNotFound, "not_found")
	}
}

// listDealerIDs reads every page, one dealer at a time.
func listDealerIDs(client *apitest.Client, query string) []uuid.UUID {
	var ids []uuid.UUID
	for cursor := ""; ; {
		page := apitest.Decode[api.BalancePage](client.Get("/balances?limit=1&"+query+cursor), http.StatusOK)
		for _, balance := range page.Items {
			ids = append(ids, balance.DealerID)
		}
		if page.NextCursor == nil {
			return ids
		}
		cursor = "&cursor=" + *page.NextCursor
	}
}

func TestBalanceList(t *testing.T) {
	t.Parallel()
	s := apitest.StartSupplier(t)
	dealerInAdvance := s.CreateDealer("annapurna Agro", apitest.Body{"region": "Latur"})
	createAdjustment(s, dealerInAdvance, "-50", s.GetToday())
	createAdjustment(s, s.OtherDealer, "900.25", s.GetToday())

	cases := map[string]struct {
		client   *apitest.Client
		query    string
		expected []uuid.UUID
	}{
		"is sorted by name":              {s.Admin, "", []uuid.UUID{dealerInAdvance.ID, s.Dealer.ID, s.OtherDealer.ID}},
		"is sorted by outstanding":       {s.Admin, "sort=outstanding", []uuid.UUID{s.OtherDealer.ID, s.Dealer.ID, dealerInAdvance.ID}},
		"is searched by name":            {s.Admin, "q=VALLEY", []uuid.UUID{s.Dealer.ID}},
		"is searched by region":          {s.Admin, "q=latur", []uuid.UUID{dealerInAdvance.ID}},
		"has a rep's own dealers":        {s.Rep, "", []uuid.UUID{s.Dealer.ID}},
		"has a dealer user's own dealer": {s.OtherDealerUser, "", []uuid.UUID{s.OtherDealer.ID}},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, testCase.expected, listDealerIDs(testCase.client.WithTest(t), testCase.query))
		})
	}
}

func TestBalanceListRefusesACursorWithAHugeAmount(t *testing.T) {
	t.Parallel()
	s := apitest.StartServer(t)
	cursor := base64.RawURLEncoding.EncodeToString([]byte(`{"key":{"amount":1e9999},"id":"` + uuid.NewString() + `"}`))

	s.Superadmin.Get("/balances?sort=outstanding&cursor="+cursor).RequireFieldError(http.StatusBadRequest, "cursor")
}
