package balances

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"
	"gorm.io/gorm"

	"tillbook/server/api"
	"tillbook/server/internal/auth"
	"tillbook/server/internal/calendar"
)

const ageingBucketDays = 30

// Account is a dealer with the sums that its balance is derived from.
type Account struct {
	ID                           uuid.UUID
	Name, Region, Phone, RepName string
	SearchName                   string
	CreditLimit                  *decimal.Decimal
	OutstandingAmount            decimal.Decimal
	PendingAmount                decimal.Decimal
	// These are the sums of the debits that are at most 30, 60 and 90 days old.
	Debits30, Debits60, Debits90 decimal.Decimal
}

// GetBalance returns the account as the API describes it.
func (a Account) GetBalance() api.Balance {
	balance := api.Balance{
		DealerID:          a.ID,
		OutstandingAmount: a.OutstandingAmount,
		PendingAmount:     a.PendingAmount,
		AgeingBuckets:     a.calculateAgeing(),
	}
	if a.CreditLimit != nil {
		balance.AvailableCredit = new(a.CreditLimit.Sub(a.OutstandingAmount))
	}
	return balance
}

// calculateAgeing relies on credits settling the oldest debits first: what is still owed is the newest debits.
func (a Account) calculateAgeing() []api.AgeingBucket {
	owed := decimal.Max(a.OutstandingAmount, decimal.Zero)
	var buckets []api.AgeingBucket
	fromDays, assigned := 0, decimal.Zero
	for index, debits := range []decimal.Decimal{a.Debits30, a.Debits60, a.Debits90} {
		toDays := (index + 1) * ageingBucketDays
		unpaid := decimal.Min(owed, debits)
		buckets = append(buckets, api.AgeingBucket{FromDays: fromDays, ToDays: &toDays, Amount: unpaid.Sub(assigned)})
		fromDays, assigned = toDays+1, unpaid
	}
	return append(buckets, api.AgeingBucket{FromDays: fromDays, Amount: owed.Sub(assigned)})
}

// loadAccounts completes the rows of dealerQuery, which starts from queryVisible, and sorts them by sortOrder.
func (s *Service) loadAccounts(db *gorm.DB, principal auth.Principal, dealerQuery *gorm.DB, sortOrder string) ([]Account, error) {
	today := s.getToday(principal)
	getBucketStart := func(bucketCount int) time.Time { return today.AddDate(0, 0, -bucketCount*ageingBucketDays) }

	var accounts []Account
	err := db.Raw(`
		SELECT dealers.*, debits.*,
			coalesce((SELECT name FROM users WHERE id = dealers.rep_id), '') AS rep_name,
			(SELECT coalesce(sum(amount), 0) FROM collections WHERE dealer_id = dealers.id AND status = 'pending') AS pending_amount
		FROM (?) dealers CROSS JOIN LATERAL (
			SELECT coalesce(sum(amount) FILTER (WHERE date >= ?), 0) AS debits30,
				coalesce(sum(amount) FILTER (WHERE date >= ?), 0) AS debits60,
				coalesce(sum(amount) FILTER (WHERE date >= ?), 0) AS debits90
			FROM ledger_entries
			WHERE dealer_id = dealers.id AND type <> 'collection' AND amount > 0 AND entered_at >= ?
		) debits
		ORDER BY `+sortOrder,
		dealerQuery.Select("id, name, search_name, region, phone, rep_id, credit_limit, outstanding_amount"),
		getBucketStart(1).Format(time.DateOnly), getBucketStart(2).Format(time.DateOnly), getBucketStart(3).Format(time.DateOnly),
		calendar.GetStartOfDay(getBucketStart(3), principal.Company.Location),
	).Scan(&accounts).Error
	if err != nil {
		return nil, fmt.Errorf("load balances: %w", err)
	}
	return accounts, nil
}
