// Package balances reports what each dealer owes, and records the adjustments to it.
// The view ledger_entries defines a balance, and the table dealer_balances holds its sum.
package balances

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"
	"gorm.io/gorm"

	"tillbook/server/api"
	"tillbook/server/internal/apperror"
	"tillbook/server/internal/auth"
	"tillbook/server/internal/calendar"
	"tillbook/server/internal/database"
)

// Service reads balances and statements, and writes adjustments.
type Service struct {
	db         *gorm.DB
	now        func() time.Time
	onAdjusted func(dealerID uuid.UUID)
}

// NewService returns a Service that calls onAdjusted after it commits an adjustment.
func NewService(db *gorm.DB, now func() time.Time, onAdjusted func(dealerID uuid.UUID)) *Service {
	return &Service{db: db, now: now, onAdjusted: onAdjusted}
}

// Get returns the balance of a dealer whose credit figures principal may read.
func (s *Service) Get(ctx context.Context, principal auth.Principal, dealerID uuid.UUID) (api.Balance, error) {
	db := s.db.WithContext(ctx)
	accounts, err := s.loadAccounts(db, principal, queryVisible(db, principal).Where("dealers.id = ?", dealerID), nameOrder)
	if err != nil {
		return api.Balance{}, err
	}
	if len(accounts) == 0 {
		return api.Balance{}, apperror.NotFound("balance")
	}
	return accounts[0].GetBalance(), nil
}

// SumOutstanding returns the total of the balances that principal may read. Advances reduce it.
func SumOutstanding(db *gorm.DB, principal auth.Principal) (decimal.Decimal, error) {
	var total decimal.Decimal
	if err := queryVisible(db, principal).Select("coalesce(sum(outstanding_amount), 0)").Row().Scan(&total); err != nil {
		return total, fmt.Errorf("sum balances: %w", err)
	}
	return total, nil
}

// queryVisible starts a query on the dealers whose credit figures principal may read, joined to dealer_balances.
func queryVisible(db *gorm.DB, principal auth.Principal) *gorm.DB {
	query := db.Table("dealers").Joins("JOIN dealer_balances ON dealer_balances.dealer_id = dealers.id")
	switch principal.Role {
	case api.RoleAdmin, api.RoleSuperadmin:
		return query
	case api.RoleRep:
		return query.Where("dealers.rep_id = ?", principal.UserID)
	case api.RoleDealer:
		return query.Where("dealers.id = ?", principal.DealerID)
	default:
		return query.Where("false")
	}
}

func requireVisible(query *gorm.DB, dealerID uuid.UUID) error {
	_, err := database.FindByID[struct{ ID uuid.UUID }](query.Select("dealers.id"), "balance", dealerID)
	return err
}

func (s *Service) getToday(principal auth.Principal) time.Time {
	return calendar.GetDate(s.now(), principal.Company.Location)
}
