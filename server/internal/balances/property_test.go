package balances_test

import (
	"encoding/json"
	"flag"
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"tillbook/server/api"
	"tillbook/server/internal/apitest"
)

// defaultRapidFlags make the test repeatable and quick. A flag on the command line overrides its default.
var defaultRapidFlags = map[string]string{"rapid.seed": "1", "rapid.checks": "15", "rapid.steps": "25", "rapid.nofailfile": "true"}

func TestMain(m *testing.M) {
	for name, value := range defaultRapidFlags {
		if err := flag.Set(name, value); err != nil {
			panic(err)
		}
	}
	m.Run()
}

type modelEntry struct {
	date   time.Time
	amount decimal.Decimal
}

type pendingRecord struct {
	path, approvedStatus string
	id                   uuid.UUID
	// entry has no date for an order, which is dated by its approval.
	entry modelEntry
}

// accountMachine acts on one dealer through the API, and keeps its own list of the entries that should result.
type accountMachine struct {
	supplier *apitest.Supplier
	dealer   api.Dealer
	pending  []pendingRecord
	entries  []modelEntry
}

func TestBalanceEqualsStatementAndAgeingForAnySequence(t *testing.T) {
	t.Parallel()
	s := apitest.StartSupplier(t)

	rapid.Check(t, func(t *rapid.T) {
		s.Clock.Set(apitest.StartTime)
		machine := &accountMachine{supplier: s, dealer: s.CreateDealer(uuid.NewString())}
		t.Repeat(rapid.StateMachineActions(machine))
	})
}

func (m *accountMachine) SubmitOrder(t *rapid.T) {
	qty := decimal.New(rapid.Int64Range(1, 40_000).Draw(t, "qty"), -3)
	lines := []apitest.Body{apitest.BuildLine(m.supplier.Zinc, qty.String())}
	order := m.supplier.CreateOrder(m.supplier.Rep, "submitted", apitest.Body{"dealerId": m.dealer.ID, "lines": lines})
	m.pending = append(m.pending, pendingRecord{"/orders", "approved", order.ID, modelEntry{amount: *order.Subtotal}})
}

func (m *accountMachine) RecordCollection(t *rapid.T) {
	amount, date := drawAmount(t), m.drawPastDate(t)
	collection := m.supplier.CreateCollection(m.supplier.Rep, "pending",
		apitest.Body{"dealerId": m.dealer.ID, "amount": json.Number(amount.String()), "collectedOn": date.Format(time.DateOnly)})
	m.pending = append(m.pending, pendingRecord{"/collections", "confirmed", collection.ID, modelEntry{date, amount.Neg()}})
}

func (m *accountMachine) ApproveRecord(t *rapid.T) {
	record := m.removePendingRecord(t)
	apitest.MoveRecord(m.supplier.Admin, record.path, record.id, record.approvedStatus).RequireStatus(http.StatusOK)
	if record.entry.date.IsZero() {
		record.entry.date = m.getToday()
		if rapid.Bool().Draw(t, "shouldAdvance") {
			apitest.MoveRecord(m.supplier.Factory, record.path, record.id, "in_production").RequireStatus(http.StatusOK)
		}
	}
	m.entries = append(m.entries, record.entry)
}

func (m *accountMachine) RejectRecord(t *rapid.T) {
	record := m.removePendingRecord(t)
	apitest.MoveRecord(m.supplier.Admin, record.path, record.id, "rejected").RequireStatus(http.StatusOK)
	if record.path == "/orders" && rapid.Bool().Draw(t, "shouldResubmit") {
		apitest.MoveRecord(m.supplier.Rep, record.path, record.id, "submitted").RequireStatus(http.StatusOK)
		m.pending = append(m.pending, record)
	}
}

func (m *accountMachine) CreateAdjustment(t *rapid.T) {
	amount, date := drawAmount(t), m.drawPastDate(t)
	if rapid.Bool().Draw(t, "isCredit") {
		amount = amount.Neg()
	}
	createAdjustment(m.supplier, m.dealer, amount.String(), date.Format(time.DateOnly))
	m.entries = append(m.entries, modelEntry{date, amount})
}

func (m *accountMachine) AdvanceClock(t *rapid.T) {
	m.supplier.Clock.Advance(time.Duration(rapid.IntRange(1, 45*24).Draw(t, "hours")) * time.Hour)
}

func (m *accountMachine) Check(t *rapid.T) {
	balance := getBalance(m.supplier.Admin, m.dealer)
	entries := listAllEntries(m.supplier.Admin, m.dealer)

	expectedOutstanding, lastLine, bucketSum := decimal.Zero, decimal.Zero, decimal.Zero
	for _, entry := range m.entries {
		expectedOutstanding = expectedOutstanding.Add(entry.amount)
	}
	for _, entry := range slices.Backward(entries) {
		require.Equal(t, lastLine.Add(entry.Amount).String(), entry.Balance.String(), "running balance")
		lastLine = entry.Balance
	}
	for _, bucket := range balance.AgeingBuckets {
		bucketSum = bucketSum.Add(bucket.Amount)
	}
	require.Len(t, entries, len(m.entries))
	require.Equal(t, expectedOutstanding.String(), balance.OutstandingAmount.String(), "outstanding")
	require.Equal(t, lastLine.String(), balance.OutstandingAmount.String(), "the statement's last line")
	require.Equal(t, decimal.Max(expectedOutstanding, decimal.Zero).String(), bucketSum.String(), "the sum of the buckets")
	require.Equal(t, m.calculateAgeing(), listBucketAmounts(balance), "ageing")
}

// calculateAgeing applies the credits to each debit in turn, oldest first.
func (m *accountMachine) calculateAgeing() []string {
	credit := decimal.Zero
	for _, entry := range m.entries {
		credit = credit.Sub(decimal.Min(entry.amount, decimal.Zero))
	}
	var buckets [4]decimal.Decimal
	for _, entry := range slices.SortedFunc(slices.Values(m.entries), func(a, b modelEntry) int { return a.date.Compare(b.date) }) {
		debit := decimal.Max(entry.amount, decimal.Zero)
		paid := decimal.Min(debit, credit)
		credit = credit.Sub(paid)
		age := int(m.getToday().Sub(entry.date) / day)
		index := min(max(age-1, 0)/30, len(buckets)-1)
		buckets[index] = buckets[index].Add(debit.Sub(paid))
	}
	return []string{buckets[0].String(), buckets[1].String(), buckets[2].String(), buckets[3].String()}
}

func (m *accountMachine) removePendingRecord(t *rapid.T) pendingRecord {
	if len(m.pending) == 0 {
		m.SubmitOrder(t)
	}
	index := rapid.IntRange(0, len(m.pending)-1).Draw(t, "index")
	record := m.pending[index]
	m.pending = slices.Delete(m.pending, index, index+1)
	return record
}

func (m *accountMachine) getToday() time.Time {
	today, _ := time.Parse(time.DateOnly, m.supplier.GetToday())
	return today
}

func (m *accountMachine) drawPastDate(t *rapid.T) time.Time {
	return m.getToday().AddDate(0, 0, -rapid.IntRange(0, 120).Draw(t, "age"))
}

func drawAmount(t *rapid.T) decimal.Decimal {
	return decimal.New(rapid.Int64Range(1, 1_000_000).Draw(t, "paise"), -2)
}
