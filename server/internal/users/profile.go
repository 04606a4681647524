package users

import (
	"context"
	"fmt"

	"tillbook/server/api"
	"tillbook/server/internal/apperror"
	"tillbook/server/internal/auth"
	"tillbook/server/internal/database"
	"tillbook/server/internal/input"
	"tillbook/server/internal/vehicles"
)

// GetProfile returns the caller's own user, with the company and their vehicle.
func (s *Service) GetProfile(ctx context.Context, principal auth.Principal) (api.Profile, error) {
	profile, err := database.FindByID[api.Profile](selectUsers(s.db.WithContext(ctx)), "user", principal.UserID)
	if err != nil {
		return api.Profile{}, err
	}
	company := principal.Company
	profile.Company = api.Company{Name: company.Name, Currency: company.Currency, TimeZone: company.Location.String()}
	if profile.VehicleID != nil {
		profile.Vehicle, err = vehicles.FindAssigned(s.db.WithContext(ctx), principal.UserID)
	}
	return profile, err
}

// UpdateProfile changes the caller's own settings.
func (s *Service) UpdateProfile(ctx context.Context, principal auth.Principal, request api.ProfileUpdate) (api.Profile, error) {
	var fieldErrors apperror.FieldErrors
	columns := map[string]any{}
	if request.Name != nil {
		columns["name"] = input.CleanRequiredText(&fieldErrors, "name", *request.Name)
	}
	if request.IsDigestEnabled != nil {
		columns["is_digest_enabled"] = *request.IsDigestEnabled
	}
	if err := fieldErrors.Err(); err != nil {
		return api.Profile{}, err
	}
	if err := s.db.WithContext(ctx).Table("users").Where("id = ?", principal.UserID).Updates(columns).Error; err != nil {
		return api.Profile{}, fmt.Errorf("update profile: %w", err)
	}
	return s.GetProfile(ctx, principal)
}
