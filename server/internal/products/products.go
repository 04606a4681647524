// Package products manages the price list.
package products

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tillbook/server/api"
	"tillbook/server/internal/apperror"
	"tillbook/server/internal/auth"
	"tillbook/server/internal/database"
	"tillbook/server/internal/input"
	"tillbook/server/internal/logging"
	"tillbook/server/internal/money"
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

// Create adds an active product.
func (s *Service) Create(ctx context.Context, principal auth.Principal, request api.ProductCreate) (api.Product, error) {
	if err := principal.RequireAdmin(); err != nil {
		return api.Product{}, err
	}
	product := api.Product{ID: uuid.New(), Name: request.Name, Unit: request.Unit, UnitPrice: request.UnitPrice, Active: true}
	if err := cleanProduct(&product); err != nil {
		return api.Product{}, err
	}
	if err := s.db.WithContext(ctx).Create(&product).Error; err != nil {
		return api.Product{}, describeWriteError(err)
	}
	LogPriceChange(ctx, principal, product.ID, "", product.UnitPrice)
	s.OnChanged(product.ID)
	return product, nil
}

// Update changes the fields that request has.
func (s *Service) Update(ctx context.Context, principal auth.Principal, id uuid.UUID, request api.ProductUpdate) (api.Product, error) {
	var before, after api.Product
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		if before, err = findProduct(database.LockRows(tx), principal, id); err != nil {
			return err
		}
		if err := principal.RequireAdmin(); err != nil {
			return err
		}
		after = before
		input.Apply(&after.Name, request.Name)
		input.Apply(&after.Unit, request.Unit)
		input.Apply(&after.UnitPrice, request.UnitPrice)
		input.Apply(&after.Active, request.Active)
		if err := cleanProduct(&after); err != nil {
			return err
		}
		return describeWriteError(tx.Save(&after).Error)
	})
	if err != nil {
		return api.Product{}, err
	}
	LogPriceChange(ctx, principal, id, before.UnitPrice, after.UnitPrice)
	s.OnChanged(id)
	return after, nil
}

// IsVisible reports whether principal may read products.
func IsVisible(principal auth.Principal) bool {
	return principal.Role != api.RoleFactory
}

// LogPriceChange records in the audit trail that principal changed a product's price.
func LogPriceChange(ctx context.Context, principal auth.Principal, productID uuid.UUID, before, after any) {
	logging.Audit{ActorID: principal.UserID, EntityType: "product", EntityID: productID}.LogChange(ctx, "unitPrice", before, after)
}

func findProduct(db *gorm.DB, principal auth.Principal, id uuid.UUID) (api.Product, error) {
	if !IsVisible(principal) {
		return api.Product{}, apperror.NotFound("product")
	}
	return database.FindByID[api.Product](db, "product", id)
}

func cleanProduct(product *api.Product) error {
	var fieldErrors apperror.FieldErrors
	product.Name = input.CleanRequiredText(&fieldErrors, "name", product.Name)
	money.UnitPriceLimit.Check(&fieldErrors, "unitPrice", product.UnitPrice)
	return fieldErrors.Err()
}

func describeWriteError(err error) error {
	if database.IsUniqueViolation(err, "products_name_unit_key") {
		return apperror.InvalidField("name", apperror.FieldDuplicate, "a product with this name and unit exists")
	}
	if err != nil {
		return fmt.Errorf("save product: %w", err)
	}
	return nil
}
