package balances_test

import (
	"encoding/json"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"tillbook/server/api"
	"tillbook/server/internal/apitest"
)

func TestAdjustmentReturnsTheNewBalance(t *testing.T) {
	t.Parallel()
	s := apitest.StartSupplier(t)
	s.CreateOrder(s.Rep, "approved")

	response := postAdjustment(s.Admin, s.Dealer, buildAdjustment("-804.97", s.GetToday(), apitest.Body{"kind": "credit_note"}))

	assert.Equal(t, "2000", apitest.Decode[api.Balance](response, http.StatusCreated).OutstandingAmount.String())
}

func TestRepeatedAdjustmentAddsNothing(t *testing.T) {
	t.Parallel()
	s := apitest.StartSupplier(t)
	body := buildAdjustment("500", s.GetToday())

	statusCounts := apitest.CountConcurrentStatuses(4, func(int) *apitest.Response { return postAdjustment(s.Admin, s.Dealer, body) })

	assert.Equal(t, map[int]int{http.StatusCreated: 4}, statusCounts)
	assert.Equal(t, "500", getBalance(s.Admin, s.Dealer).OutstandingAmount.String())
}

func TestAdjustmentIDWithOtherContentIsAConflict(t *testing.T) {
	t.Parallel()
	s := apitest.StartSupplier(t)
	body := buildAdjustment("500", s.GetToday())
	postAdjustment(s.Admin, s.Dealer, body).RequireStatus(http.StatusCreated)

	body["amount"] = 600

	postAdjustment(s.Admin, s.Dealer, body).RequireError(http.StatusConflict, "already_exists")
}

func TestAdjustmentIDOfAnotherDealerIsAConflict(t *testing.T) {
	t.Parallel()
	s := apitest.StartSupplier(t)
	body := buildAdjustment("500", s.GetToday())
	postAdjustment(s.Admin, s.Dealer, body).RequireStatus(http.StatusCreated)

	postAdjustment(s.Admin, s.OtherDealer, body).RequireError(http.StatusConflict, "already_exists")
}

func TestOnlyAdminsAdjustABalance(t *testing.T) {
	t.Parallel()
	s := apitest.StartSupplier(t)

	for _, client := range []*apitest.Client{s.Rep, s.DealerUser} {
		postAdjustment(client, s.Dealer, buildAdjustment("-500", s.GetToday())).RequireError(http.StatusForbidden, "forbidden")
	}
}

func TestAdjustmentRules(t *testing.T) {
	t.Parallel()
	s := apitest.StartSupplier(t)
	cases := map[string]struct {
		overrides                   apitest.Body
		expectedField, expectedCode string
	}{
		"zero":                     {apitest.Body{"amount": 0}, "amount", "invalid"},
		"negative returned cheque": {apitest.Body{"kind": "returned_cheque", "amount": -1}, "amount", "invalid"},
		"positive credit note":     {apitest.Body{"kind": "credit_note"}, "amount", "invalid"},
		"three decimal places":     {apitest.Body{"amount": json.Number("-1.005")}, "amount", "too_many_decimals"},
		"above the limit":          {apitest.Body{"amount": json.Number("1000000000000")}, "amount", "too_large"},
		"future date":              {apitest.Body{"effectiveOn": "2026-03-11"}, "effectiveOn", "date_in_future"},
		"blank reason":             {apitest.Body{"reason": "  "}, "reason", "required"},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			response := postAdjustment(s.Admin.WithTest(t), s.Dealer, buildAdjustment("1", s.GetToday(), testCase.overrides))

			assert.Equal(t, testCase.expectedCode, response.RequireFieldError(http.StatusUnprocessableEntity, testCase.expectedField).Code)
		})
	}
}

func TestAdjustmentSendsALiveDealerChange(t *testing.T) {
	t.Parallel()
	s := apitest.StartSupplier(t)
	socket := s.DealerUser.OpenSocket()

	createAdjustment(s, s.Dealer, "500", s.GetToday())

	event := socket.WaitForEvent(api.SocketEventTypeChange)
	assert.Equal(t, api.SocketEventEntityTypeDealer, *event.EntityType)
	assert.Equal(t, s.Dealer.ID, *event.ID)
}
