package balances_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"tillbook/server/api"
	"tillbook/server/internal/apitest"
)

func describeEntries(entries []api.StatementEntry) []string {
	var descriptions []string
	for _, entry := range entries {
		descriptions = append(descriptions, fmt.Sprintf("%s %s %s = %s", entry.Date, entry.Type, entry.Amount, entry.Balance))
	}
	return descriptions
}

func startSupplierWithEntries(t *testing.T) *apitest.Supplier {
	s := apitest.StartSupplier(t)
	s.CreateOrder(s.Rep, "approved")
	s.CreateCollection(s.Rep, "confirmed", apitest.Body{"amount": 400, "collectedOn": "2026-02-15"})
	createAdjustment(s, s.Dealer, "1000", "2026-01-31")
	return s
}

func TestStatementRunsInDateOrderAndIsListedNewestFirst(t *testing.T) {
	t.Parallel()
	s := startSupplierWithEntries(t)

	actual := getStatement(s.DealerUser, s.Dealer, "")

	expected := []string{"2026-03-10 order 2804.97 = 3404.97", "2026-02-15 collection -400 = 600", "2026-01-31 adjustment 1000 = 1000"}
	assert.Equal(t, expected, describeEntries(actual.Items))
}

func TestStatementEntriesNameTheirSource(t *testing.T) {
	t.Parallel()
	s := startSupplierWithEntries(t)

	entries := getStatement(s.Rep, s.Dealer, "").Items

	assert.Equal(t, "ORD-2026-00001", *entries[0].Number)
	assert.Equal(t, "COL-2026-00001", *entries[1].Number)
	assert.Equal(t, api.PaymentModeCash, *entries[1].Mode)
	assert.Equal(t, "Audit finding", *entries[2].Reason)
}

func TestStatementOfARangeCarriesTheEarlierBalance(t *testing.T) {
	t.Parallel()
	s := startSupplierWithEntries(t)

	actual := getStatement(s.Admin, s.Dealer, "from=2026-02-01&to=2026-02-15")

	assert.Equal(t, "1000", actual.OpeningBalance.String())
	assert.Equal(t, []string{"2026-02-15 collection -400 = 600"}, describeEntries(actual.Items))
	assert.Equal(t, "600", actual.ClosingBalance.String())
}

func TestStatementDatesAnOrderByItsApprovalInTheCompanyTimeZone(t *testing.T) {
	t.Parallel()
	s := apitest.StartSupplier(t)
	order := s.CreateOrder(s.Rep, "submitted")
	s.Clock.Set(time.Date(2026, time.March, 31, 18, 40, 0, 0, time.UTC))
	apitest.MoveRecord(s.Admin, "/orders", order.ID, "approved").RequireStatus(http.StatusOK)

	assert.Equal(t, "2026-04-01", getStatement(s.Admin, s.Dealer, "").Items[0].Date.String())
}

func TestStatementRefusesAReversedRange(t *testing.T) {
	t.Parallel()
	s := apitest.StartSupplier(t)

	s.Admin.Get("/dealers/"+s.Dealer.ID.String()+"/statement?from=2026-03-02&to=2026-03-01").RequireFieldError(http.StatusBadRequest, "to")
}
