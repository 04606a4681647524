package expenses

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"tillbook/server/api"
	"tillbook/server/internal/database"
)

// loadApprovalHints returns each expense's distance since its vehicle's last reading, and
// another submitted or approved expense with the same creator, category, amount and date.
func loadApprovalHints(db *gorm.DB, ids []uuid.UUID) (map[uuid.UUID]api.ApprovalHints, error) {
	query := db.Raw(`
		SELECT id, odometer_km - (SELECT last_odometer_km FROM vehicles WHERE vehicles.id = vehicle_id), (
			SELECT id FROM expenses
			WHERE (spent_on, created_by, category, amount) = (pending.spent_on, pending.created_by, pending.category, pending.amount)
				AND id <> pending.id AND status IN ('submitted', 'approved')
			ORDER BY submitted_at LIMIT 1
		)
		FROM expenses pending WHERE ?`, database.MatchIDs("id", ids))

	hintsByID := map[uuid.UUID]api.ApprovalHints{}
	var id uuid.UUID
	var distanceKm *int
	var duplicateID *uuid.UUID
	err := database.ScanRows(query, []any{&id, &distanceKm, &duplicateID}, func() {
		hints := api.ApprovalHints{DistanceKm: distanceKm}
		if duplicateID != nil {
			hints.Duplicate = &api.LikelyDuplicate{ID: *duplicateID, Match: api.LikelyDuplicateMatchAmountAndDate}
		}
		hintsByID[id] = hints
	})
	return hintsByID, err
}
