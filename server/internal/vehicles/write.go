package vehicles

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tillbook/server/api"
	"tillbook/server/internal/apperror"
	"tillbook/server/internal/auth"
	"tillbook/server/internal/database"
	"tillbook/server/internal/input"
	"tillbook/server/internal/logging"
	"tillbook/server/internal/optional"
)

// Create adds an active vehicle.
func (s *Service) Create(ctx context.Context, principal auth.Principal, request api.VehicleCreate) (api.Vehicle, error) {
	if err := principal.RequireAdmin(); err != nil {
		return api.Vehicle{}, err
	}
	return s.write(ctx, principal, func(*gorm.DB) (before, after api.Vehicle, err error) {
		after = api.Vehicle{
			ID: uuid.New(), Registration: request.Registration, Model: request.Model,
			AssignedUserID: request.AssignedUserID, Active: true,
		}
		optional.Apply(&after.LastOdometerKm, request.LastOdometerKm)
		return api.Vehicle{}, after, nil
	})
}

// Update changes the fields that request has. Deactivating a vehicle unassigns it.
func (s *Service) Update(ctx context.Context, principal auth.Principal, id uuid.UUID, request api.VehicleUpdate) (api.Vehicle, error) {
	return s.write(ctx, principal, func(tx *gorm.DB) (before, after api.Vehicle, err error) {
		if before, err = findVehicle(database.LockRows(tx), principal, id); err != nil {
			return before, after, err
		}
		after = before
		optional.Apply(&after.Registration, request.Registration)
		optional.Apply(&after.Model, request.Model)
		optional.Apply(&after.LastOdometerKm, request.LastOdometerKm)
		optional.Apply(&after.Active, request.Active)
		optional.ApplyClearable(&after.AssignedUserID, request.AssignedUserID)
		if before.Active && !after.Active {
			after.AssignedUserID = nil
		}
		return before, after, principal.RequireAdmin()
	})
}

// LogOdometerChange records in the audit trail that actorID changed a vehicle's last reading.
func LogOdometerChange(ctx context.Context, actorID, vehicleID uuid.UUID, beforeKm, afterKm int) {
	logging.Audit{ActorID: actorID, EntityType: "vehicle", EntityID: vehicleID}.LogChange(ctx, "lastOdometerKm", beforeKm, afterKm)
}

// write stores the state that prepare returns. before is the zero Vehicle for a new one.
func (s *Service) write(
	ctx context.Context, principal auth.Principal, prepare func(tx *gorm.DB) (before, after api.Vehicle, err error),
) (api.Vehicle, error) {
	var before, after api.Vehicle
	var changes []Change
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		if err := LockAssignments(tx); err != nil {
			return err
		}
		if before, after, err = prepare(tx); err != nil {
			return err
		}
		if err := cleanVehicle(tx, before, &after); err != nil {
			return err
		}
		if changes, err = saveVehicle(tx, before, after); err != nil {
			return err
		}
		after, err = findVehicle(tx, principal, after.ID)
		return err
	})
	if err != nil {
		return api.Vehicle{}, err
	}
	LogOdometerChange(ctx, principal.UserID, after.ID, before.LastOdometerKm, after.LastOdometerKm)
	s.OnChanged(changes...)
	return after, nil
}

func cleanVehicle(tx *gorm.DB, before api.Vehicle, after *api.Vehicle) error {
	var fieldErrors apperror.FieldErrors
	after.Registration = strings.ToUpper(input.CleanRequiredText(&fieldErrors, "registration", after.Registration))
	after.Model = input.CleanRequiredText(&fieldErrors, "model", after.Model)
	if !after.Active && after.AssignedUserID != nil {
		fieldErrors.Add("assignedUserId", apperror.FieldNotAllowed, "a deactivated vehicle can't be assigned")
	} else if optional.IsChanged(before.AssignedUserID, after.AssignedUserID) {
		if err := database.ValidateReference(tx.Table("users"), &fieldErrors, "assignedUserId", after.AssignedUserID); err != nil {
			return err
		}
	}
	return fieldErrors.Err()
}

func saveVehicle(tx *gorm.DB, before, after api.Vehicle) (changes []Change, err error) {
	if after.AssignedUserID != nil && optional.IsChanged(before.AssignedUserID, after.AssignedUserID) {
		if changes, err = Assign(tx, *after.AssignedUserID, nil); err != nil {
			return nil, err
		}
	}
	err = tx.Omit("assigned_user_name").Save(&after).Error
	if database.IsUniqueViolation(err, "vehicles_registration_key") {
		return nil, apperror.InvalidField("registration", apperror.FieldDuplicate, "a vehicle with this registration exists")
	}
	if err != nil {
		return nil, fmt.Errorf("save vehicle: %w", err)
	}
	return append(changes, newChange(after.ID, before.AssignedUserID, after.AssignedUserID)), nil
}
