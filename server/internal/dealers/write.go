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
	return s.write(ctx, principal, func(*gorm.DB) (before, after api.Dealer, err error) {
		after = api.Dealer{
			ID: uuid.New(), Name: request.Name, Region: request.Region, Phone: optional.GetValue(request.Phone),
			RepID: request.RepID, CreditLimit: request.CreditLimit, Active: true,
		}
		return api.Dealer{}, after, nil
	})
}

// Update changes the fields that request has.
func (s *Service) Update(ctx context.Context, principal auth.Principal, id uuid.UUID, request api.DealerUpdate) (api.Dealer, error) {
	if _, err := s.Get(ctx, principal, id); err != nil {
		return api.Dealer{}, err
	}
	if err := principal.RequireAdmin(); err != nil {
		return api.Dealer{}, err
	}
	return s.write(ctx, principal, func(tx *gorm.DB) (before, after api.Dealer, err error) {
		if before, err = findDealer(database.LockRows(tx), principal, id); err != nil {
			return before, after, err
		}
		after = before
		optional.Apply(&after.Name, request.Name)
		optional.Apply(&after.Region, request.Region)
		optional.Apply(&after.Phone, request.Phone)
		optional.Apply(&after.Active, request.Active)
		optional.ApplyClearable(&after.RepID, request.RepID)
		optional.ApplyClearable(&after.CreditLimit, request.CreditLimit)
		return before, after, nil
	})
}

// write stores the state that prepare returns. before is the zero Dealer for a new one.
func (s *Service) write(
	ctx context.Context, principal auth.Principal, prepare func(tx *gorm.DB) (before, after api.Dealer, err error),
) (api.Dealer, error) {
	var before, after api.Dealer
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		if err := LockWrites(tx); err != nil {
			return err
		}
		if before, after, err = prepare(tx); err != nil {
			return err
		}
		if err := cleanDealer(tx, before, &after); err != nil {
			return err
		}
		if err := saveDealer(tx, after); err != nil {
			return err
		}
		after, err = findDealer(tx, principal, after.ID)
		return err
	})
	if err != nil {
		return api.Dealer{}, err
	}
	audit := logging.Audit{ActorID: principal.UserID, EntityType: "dealer", EntityID: after.ID}
	audit.LogChange(ctx, "creditLimit", before.CreditLimit, after.CreditLimit)
	LogRepChange(ctx, principal.UserID, after.ID, before.RepID, after.RepID)
	s.OnChanged(after.ID)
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

func saveDealer(tx *gorm.DB, dealer api.Dealer) error {
	row := struct {
		api.Dealer
		SearchName string
	}{dealer, search.Normalize(dealer.Name)}
	err := tx.Table("dealers").Omit("rep_name").Save(&row).Error
	if database.IsUniqueViolation(err, "dealers_name_region_key") {
		return apperror.InvalidField("name", apperror.FieldDuplicate, "a dealer with this name and region exists")
	}
	if err != nil {
		return fmt.Errorf("save dealer: %w", err)
	}
	return nil
}
