// Package dealers manages the shops that the company sells to.
package dealers

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tillbook/server/api"
	"tillbook/server/internal/apperror"
	"tillbook/server/internal/auth"
	"tillbook/server/internal/database"
	"tillbook/server/internal/optional"
)

var dealerList = database.NameList[api.Dealer]{
	Table:      "dealers",
	NameColumn: "name",
	SearchText: `dealers.name || E'\n' || dealers.region`,
	GetCursor: func(dealer api.Dealer) database.Cursor[string] {
		return database.Cursor[string]{Key: dealer.Name, ID: dealer.ID}
	},
}

// Service reads and writes dealers.
type Service struct {
	// OnChanged is called after the commit that created or changed a dealer.
	OnChanged func(id uuid.UUID)

	db *gorm.DB
}

// NewService returns a Service on db.
func NewService(db *gorm.DB) *Service {
	return &Service{db: db, OnChanged: func(uuid.UUID) {}}
}

// List returns one page of the visible dealers, sorted by name.
func (s *Service) List(ctx context.Context, principal auth.Principal, params api.ListDealersParams) (api.DealerPage, error) {
	if principal.Role == api.RoleFactory {
		return api.DealerPage{}, apperror.Forbidden("a factory manager can't read dealers")
	}
	items, nextCursor, err := dealerList.FindPage(selectVisible(s.db.WithContext(ctx), principal), database.NameListParams(params))
	for index := range items {
		hideCredit(principal, &items[index])
	}
	return api.DealerPage{Items: items, NextCursor: nextCursor}, err
}

// Get returns the dealer with id, if it is visible.
func (s *Service) Get(ctx context.Context, principal auth.Principal, id uuid.UUID) (api.Dealer, error) {
	return findDealer(s.db.WithContext(ctx), principal, id)
}

// IsVisible evaluates the scope of selectVisible for one dealer, without a query.
func IsVisible(principal auth.Principal, id uuid.UUID) bool {
	if principal.Role == api.RoleDealer {
		return *principal.DealerID == id
	}
	return principal.Role != api.RoleFactory
}

// CanSeeCredit reports whether principal may see the credit limit and balance of a visible dealer.
func CanSeeCredit(principal auth.Principal, dealer api.Dealer) bool {
	return principal.Role != api.RoleRep || optional.HasValue(dealer.RepID, principal.UserID)
}

func hideCredit(principal auth.Principal, dealer *api.Dealer) {
	if !CanSeeCredit(principal, *dealer) {
		dealer.CreditLimit = nil
	}
}

func findDealer(db *gorm.DB, principal auth.Principal, id uuid.UUID) (api.Dealer, error) {
	dealer, err := database.FindByID[api.Dealer](selectVisible(db, principal), "dealer", id)
	hideCredit(principal, &dealer)
	return dealer, err
}

func selectVisible(db *gorm.DB, principal auth.Principal) *gorm.DB {
	query := db.Table("dealers").
		Select("dealers.*, reps.name AS rep_name").
		Joins("LEFT JOIN users reps ON reps.id = dealers.rep_id")
	switch principal.Role {
	case api.RoleDealer:
		return query.Where("dealers.id = ?", principal.DealerID)
	case api.RoleFactory:
		return query.Where("false")
	default:
		return query
	}
}
