package expenses

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tillbook/server/internal/apperror"
	"tillbook/server/internal/database"
	"tillbook/server/internal/vehicles"
	"tillbook/server/internal/workflow"
)

const maxDistanceKm = 20_000

type vehicle struct {
	ID             uuid.UUID
	LastOdometerKm int
	Active         bool
}

func checkVehicleExists(tx *gorm.DB, fieldErrors *apperror.FieldErrors, id uuid.UUID) error {
	var vehicleCount int64
	if err := tx.Model(&vehicle{}).Where("id = ?", id).Count(&vehicleCount).Error; err != nil {
		return fmt.Errorf("read vehicle %s: %w", id, err)
	}
	if vehicleCount == 0 {
		fieldErrors.Add("vehicleId", apperror.FieldNotFound, "vehicleId is not a vehicle")
	}
	return nil
}

// linkVehicle gives row its creator's vehicle, and checks the reading against that vehicle.
func linkVehicle(write *workflow.Write, fieldErrors *apperror.FieldErrors, row *expense) error {
	var assigned vehicle
	result := write.Tx.Find(&assigned, "assigned_user_id = ?", write.Principal.UserID)
	switch {
	case result.Error != nil:
		return fmt.Errorf("read the assigned vehicle: %w", result.Error)
	case row.VehicleID != nil && (result.RowsAffected == 0 || *row.VehicleID != assigned.ID):
		return apperror.Unprocessable("vehicle_changed", "vehicleId is not the vehicle assigned to this user")
	case result.RowsAffected == 0:
		fieldErrors.Add("vehicleId", "no_vehicle", "no vehicle is assigned to this user")
	case !assigned.Active:
		fieldErrors.Add("vehicleId", apperror.FieldInactive, "the assigned vehicle is deactivated")
	default:
		row.VehicleID = &assigned.ID
		checkOdometer(fieldErrors, row.OdometerKm, assigned.LastOdometerKm)
	}
	return nil
}

func checkOdometer(fieldErrors *apperror.FieldErrors, odometerKm *int, lastOdometerKm int) {
	switch {
	case odometerKm == nil:
		fieldErrors.Add("odometerKm", apperror.FieldRequired, "odometerKm is required")
	case *odometerKm < lastOdometerKm:
		fieldErrors.Add("odometerKm", "odometer_too_low", fmt.Sprintf("odometerKm must be at least %d", lastOdometerKm))
	case *odometerKm > lastOdometerKm+maxDistanceKm:
		fieldErrors.Add("odometerKm", "odometer_too_high", fmt.Sprintf("odometerKm must be at most %d", lastOdometerKm+maxDistanceKm))
	}
}

// raiseOdometer never lowers the vehicle's reading, because approvals arrive out of order.
func raiseOdometer(write *workflow.Write) error {
	var reading struct {
		VehicleID                  uuid.UUID
		LastOdometerKm, OdometerKm int
	}
	result := database.LockRows(write.Tx.Table("vehicles")).
		Select("vehicle_id, last_odometer_km, odometer_km").
		Joins("JOIN expenses ON vehicle_id = vehicles.id").
		Where("expenses.id = ?", write.Record.ID).
		Find(&reading)
	if result.Error != nil || result.RowsAffected == 0 || reading.OdometerKm <= reading.LastOdometerKm {
		return result.Error
	}

	write.RunAfterCommit(func(ctx context.Context) {
		vehicles.LogOdometerChange(ctx, write.Principal.UserID, reading.VehicleID, reading.LastOdometerKm, reading.OdometerKm)
	})
	return write.Tx.Model(&vehicle{ID: reading.VehicleID}).Update("last_odometer_km", reading.OdometerKm).Error
}
