package vehicles

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tillbook/server/internal/database"
)

// LockAssignments serializes tx with every other transaction that assigns vehicles.
// It must be the first lock that tx takes.
func LockAssignments(tx *gorm.DB) error {
	return database.AcquireLock(tx, "vehicle assignments")
}

// Assign gives userID the vehicle vehicleID, or none if that is nil. It releases the user's previous
// vehicle and takes the new one from its previous user. The caller holds LockAssignments.
func Assign(tx *gorm.DB, userID uuid.UUID, vehicleID *uuid.UUID) ([]Change, error) {
	var releasedIDs []uuid.UUID
	err := tx.Raw("UPDATE vehicles SET assigned_user_id = NULL WHERE assigned_user_id = ? RETURNING id", userID).Scan(&releasedIDs).Error
	if err != nil {
		return nil, fmt.Errorf("release vehicle: %w", err)
	}
	var changes []Change
	for _, id := range releasedIDs {
		changes = append(changes, Change{VehicleID: id, UserIDs: []uuid.UUID{userID}})
	}
	if vehicleID == nil {
		return changes, nil
	}

	var previousUserID *uuid.UUID
	if err := tx.Raw("SELECT assigned_user_id FROM vehicles WHERE id = ?", vehicleID).Row().Scan(&previousUserID); err != nil {
		return nil, fmt.Errorf("find previous user: %w", err)
	}
	if err := tx.Exec("UPDATE vehicles SET assigned_user_id = ? WHERE id = ?", userID, vehicleID).Error; err != nil {
		return nil, fmt.Errorf("assign vehicle: %w", err)
	}
	return append(changes, newChange(*vehicleID, previousUserID, &userID)), nil
}

func newChange(vehicleID uuid.UUID, userIDs ...*uuid.UUID) Change {
	change := Change{VehicleID: vehicleID}
	for _, userID := range userIDs {
		if userID != nil {
			change.UserIDs = append(change.UserIDs, *userID)
		}
	}
	return change
}
