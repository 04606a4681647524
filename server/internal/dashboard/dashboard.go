// Package dashboard counts the open records that a user may see.
package dashboard

import (
	"context"

	"gorm.io/gorm"

	"tillbook/server/api"
	"tillbook/server/internal/auth"
	"tillbook/server/internal/collections"
	"tillbook/server/internal/expenses"
	"tillbook/server/internal/orders"
)

// Service builds the dashboard.
type Service struct {
	db *gorm.DB
}

// NewService returns the dashboard service.
func NewService(db *gorm.DB) *Service {
	return &Service{db: db}
}

// Get returns the count and the amount of principal's open records, by status.
func (s *Service) Get(ctx context.Context, principal auth.Principal) (dashboard api.Dashboard, err error) {
	db := s.db.WithContext(ctx)
	if dashboard.Orders, err = orders.Definition.CountOpenRecords(db, principal); err != nil {
		return dashboard, err
	}
	if dashboard.Collections, err = collections.Definition.CountOpenRecords(db, principal); err != nil {
		return dashboard, err
	}
	dashboard.Expenses, err = expenses.Definition.CountOpenRecords(db, principal)
	return dashboard, err
}
