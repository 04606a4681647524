// Package dashboard counts the open records that a user may see.
package dashboard

import (
	"context"

	"gorm.io/gorm"

	"tillbook/server/api"
	"tillbook/server/internal/auth"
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
func (s *Service) Get(ctx context.Context, principal auth.Principal) (api.Dashboard, error) {
	orderCounts, err := orders.Definition.CountOpenRecords(s.db.WithContext(ctx), principal)
	return api.Dashboard{Orders: orderCounts}, err
}
