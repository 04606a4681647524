package dealers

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
	"tillbook/server/internal/search"
)

// Create adds an active dealer.
func (s *Service) Create(ctx context.Context, principal auth.Principal, request api.DealerCreate) (api.Dealer, error) {
	if err := principal.RequireAdmin(); err != nil {
		return api.Dealer{}, err
	}
	dealer := api.Dealer{
		ID: uuid.New(), Name: request.Name, Region: request.Region,
		RepID: request.RepID, CreditLimit: request.CreditLimit, Active: true,
	}
	optional.Apply(&dealer.Phone, request.Phone)

	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		if err := cleanDealer(tx, api.Dealer{}, &dealer); err != nil {
			return err
		}
		if err := tx.Table("dealers").Create(toColumns(dealer)).Error; err != nil {
			return describeWriteError(err)
		}
		dealer, err = findDealer(tx, principal, dealer.ID)
		return err
	})
	if err != nil {
		return api.Dealer{}, err
	}
	s.OnChanged(dealer.ID)
	return dealer, nil
}

// Update changes the fields that request has.
func (s *Service) Update(ctx context.Context, principal auth.Principal, id uuid.UUID, request api.DealerUpdate) (api.Dealer, error) {
	var before, after api.Dealer
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		if before, err = findDealer(database.LockRows(tx), principal, id); err != nil {
			return err
		}
		if err := principal.RequireAdmin(); err != nil {
			return err
		}
		after = before
		optional.Apply(&after.Name, request.Name)
		optional.Apply(&after.Region, request.Region)
		optional.Apply(&after.Phone, request.Phone)
		optional.Apply(&after.Active, request.Active)
		optional.ApplyClearable(&after.RepID, request.RepID)
		optional.ApplyClearable(&after.CreditLimit, request.CreditLimit)
		if err := cleanDealer(tx, before, &after); err != nil {
			return err
		}
		if err := tx.Table("dealers").Where("id = ?", id).Updates(toColumns(after)).Error; err != nil {
			return describeWriteError(err)
		}
		after, err = findDealer(tx, principal, id)
		return err
	})
	if err != nil {
		return api.Dealer{}, err
	}
	audit := logging.Audit{ActorID: principal.UserID, EntityType: "dealer", EntityID: id}
	audit.LogChange(ctx, "creditLimit", before.CreditLimit, after.CreditLimit)
	audit.LogChange(ctx, "repId", before.RepID, after.RepID)
	s.OnChanged(id)
	return after, nil
}

// cleanDealer validates after. A rep who was disabled since before was stored may stay assigned.
func cleanDealer(tx *gorm.DB, before api.Dealer, after *api.Dealer) error {
	var fieldErrors apperror.FieldErrors
	after.Name = input.CleanRequiredText(&fieldErrors, "name", after.Name)
	after.Region = input.CleanRequiredText(&fieldErrors, "region", after.Region)
	after.Phone = input.CleanText(after.Phone)
	if after.CreditLimit != nil {
		money.AmountLimit.Check(&fieldErrors, "creditLimit", *after.CreditLimit)
	}
	if optional.IsChanged(before.RepID, after.RepID) {
		reps := tx.Table("users").Where("role = ?", api.RoleRep)
		if err := database.ValidateReference(reps, &fieldErrors, "repId", after.RepID); err != nil {
			return err
		}
	}
	return fieldErrors.Err()
}

func toColumns(dealer api.Dealer) map[string]any {
	return map[string]any{
		"id":           dealer.ID,
		"name":         dealer.Name,
		"search_name":  search.Normalize(dealer.Name),
		"region":       dealer.Region,
		"phone":        dealer.Phone,
		"rep_id":       dealer.RepID,
		"credit_limit": dealer.CreditLimit,
		"active":       dealer.Active,
	}
}

func describeWriteError(err error) error {
	if database.IsUniqueViolation(err, "dealers_name_region_key") {
		return apperror.InvalidField("name", apperror.FieldDuplicate, "a dealer with this name and region exists")
	}
	return fmt.Errorf("save dealer: %w", err)
}
