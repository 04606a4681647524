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
	"tillbook/server/internal/optional"
)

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
	logPriceChange(ctx, principal, product.ID, "", product.UnitPrice)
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
		optional.Apply(&after.Name, request.Name)
		optional.Apply(&after.Unit, request.Unit)
		optional.Apply(&after.UnitPrice, request.UnitPrice)
		optional.Apply(&after.Active, request.Active)
		if err := cleanProduct(&after); err != nil {
			return err
		}
		return describeWriteError(tx.Save(&after).Error)
	})
	if err != nil {
		return api.Product{}, err
	}
	logPriceChange(ctx, principal, id, before.UnitPrice, after.UnitPrice)
	s.OnChanged(id)
	return after, nil
}

func logPriceChange(ctx context.Context, principal auth.Principal, productID uuid.UUID, before, after any) {
	logging.Audit{ActorID: principal.UserID, EntityType: "product", EntityID: productID}.LogChange(ctx, "unitPrice", before, after)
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
