package users

import (
	"fmt"

	"gorm.io/gorm"

	"tillbook/server/api"
	"tillbook/server/internal/apperror"
	"tillbook/server/internal/auth"
	"tillbook/server/internal/database"
	"tillbook/server/internal/input"
	"tillbook/server/internal/optional"
)

// checkChange applies every rule to the change from before to after, and cleans after.
// before is the zero User when the user is being created.
func checkChange(tx *gorm.DB, principal auth.Principal, before api.User, after *api.User) error {
	if after.Role != api.RoleDealer {
		after.CanOrder, after.CanCollect = false, false
	}
	if err := authorizeChange(principal, before, *after); err != nil {
		return err
	}
	if err := cleanUser(tx, before, after); err != nil {
		return err
	}
	return requireRemainingSuperadmin(tx, before, *after)
}

func authorizeChange(principal auth.Principal, before, after api.User) error {
	if err := principal.RequireAdmin(); err != nil || principal.Role == api.RoleSuperadmin {
		return err
	}
	if auth.IsAdminRole(before.Role) || auth.IsAdminRole(after.Role) {
		return apperror.Forbidden("only a superadmin manages admins and superadmins")
	}
	if after.Role == api.RoleDealer && (after.CanOrder != before.CanOrder || after.CanCollect != before.CanCollect) {
		return apperror.Forbidden("only a superadmin changes canOrder and canCollect")
	}
	return nil
}

func cleanUser(tx *gorm.DB, before api.User, after *api.User) error {
	var fieldErrors apperror.FieldErrors
	after.Name = input.CleanRequiredText(&fieldErrors, "name", after.Name)
	after.Email = input.CleanEmail(&fieldErrors, "email", after.Email)
	switch {
	case after.Role == api.RoleDealer && after.DealerID == nil:
		fieldErrors.Add("dealerId", apperror.FieldRequired, "dealerId is required for the dealer role")
	case after.Role != api.RoleDealer && after.DealerID != nil:
		fieldErrors.Add("dealerId", apperror.FieldNotAllowed, "dealerId applies to the dealer role only")
	case optional.IsChanged(before.DealerID, after.DealerID):
		if err := database.ValidateReference(tx.Table("dealers"), &fieldErrors, "dealerId", after.DealerID); err != nil {
			return err
		}
	}
	if optional.IsChanged(before.VehicleID, after.VehicleID) {
		if err := database.ValidateReference(tx.Table("vehicles"), &fieldErrors, "vehicleId", after.VehicleID); err != nil {
			return err
		}
	}
	return fieldErrors.Err()
}

func isActiveSuperadmin(user api.User) bool {
	return user.Active && user.Role == api.RoleSuperadmin
}

func requireRemainingSuperadmin(tx *gorm.DB, before, after api.User) error {
	if !isActiveSuperadmin(before) || isActiveSuperadmin(after) {
		return nil
	}
	// The company row serializes two superadmins who demote each other at once.
	if err := tx.Exec("SELECT FROM company FOR UPDATE").Error; err != nil {
		return fmt.Errorf("lock company: %w", err)
	}
	var otherCount int64
	err := tx.Table("users").Where("role = ? AND active AND id <> ?", api.RoleSuperadmin, before.ID).Count(&otherCount).Error
	if err != nil {
		return fmt.Errorf("count superadmins: %w", err)
	}
	if otherCount == 0 {
		return apperror.Unprocessable("last_superadmin", "the last active superadmin can't be disabled or demoted")
	}
	return nil
}
