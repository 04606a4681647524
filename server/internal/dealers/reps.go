package dealers

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tillbook/server/internal/database"
	"tillbook/server/internal/logging"
)

// LockWrites serializes tx with every other transaction that writes dealers, so that no dealer
// gets a rep whose role is being changed. tx takes it before it locks a dealer's row.
func LockWrites(tx *gorm.DB) error {
	return database.AcquireLock(tx, "dealer writes")
}

// UnassignRep leaves the dealers of repID without a rep, and returns their IDs.
func UnassignRep(tx *gorm.DB, repID uuid.UUID) ([]uuid.UUID, error) {
	if err := LockWrites(tx); err != nil {
		return nil, err
	}
	var dealerIDs []uuid.UUID
	if err := tx.Raw("UPDATE dealers SET rep_id = NULL WHERE rep_id = ? RETURNING id", repID).Scan(&dealerIDs).Error; err != nil {
		return nil, fmt.Errorf("unassign rep %s: %w", repID, err)
	}
	return dealerIDs, nil
}

// LogRepChange records in the audit trail that actorID changed a dealer's rep.
func LogRepChange(ctx context.Context, actorID, dealerID uuid.UUID, beforeRepID, afterRepID *uuid.UUID) {
	logging.Audit{ActorID: actorID, EntityType: "dealer", EntityID: dealerID}.LogChange(ctx, "repId", beforeRepID, afterRepID)
}
