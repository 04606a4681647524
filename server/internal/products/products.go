// Package products manages the price list.
package products

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tillbook/server/api"
	"tillbook/server/internal/apperror"
	"tillbook/server/internal/auth"
	"tillbook/server/internal/database"
)

var productList = database.NameList[api.Product]{
	Table:      "products",
	NameColumn: "name",
	SearchText: "products.name",
	GetCursor: func(product api.Product) database.Cursor[string] {
		return database.Cursor[string]{Key: product.Name, ID: product.ID}
	},
}

// Service reads and writes products.
type Service struct {
	// OnChanged is called after the commit that created or changed a product.
	OnChanged func(id uuid.UUID)

	db *gorm.DB
}

// NewService returns a Service on db.
func NewService(db *gorm.DB) *Service {
	return &Service{db: db, OnChanged: func(uuid.UUID) {}}
}

// List returns one page of products, sorted by name.
func (s *Service) List(ctx context.Context, principal auth.Principal, params api.ListProductsParams) (api.ProductPage, error) {
	if !IsVisible(principal) {
		return api.ProductPage{}, apperror.Forbidden("a factory manager can't read products")
	}
	items, nextCursor, err := productList.FindPage(s.db.WithContext(ctx), database.NameListParams(params))
	return api.ProductPage{Items: items, NextCursor: nextCursor}, err
}

// Get returns the product with id.
func (s *Service) Get(ctx context.Context, principal auth.Principal, id uuid.UUID) (api.Product, error) {
	return findProduct(s.db.WithContext(ctx), principal, id)
}

// IsVisible reports whether principal may read products.
func IsVisible(principal auth.Principal) bool {
	return principal.Role != api.RoleFactory
}

func findProduct(db *gorm.DB, principal auth.Principal, id uuid.UUID) (api.Product, error) {
	if !IsVisible(principal) {
		return api.Product{}, apperror.NotFound("product")
	}
	return database.FindByID[api.Product](db, "product", id)
}
