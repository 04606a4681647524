package collections

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"tillbook/server/api"
	"tillbook/server/internal/database"
)

// loadApprovalHints finds, for each collection, another one of its dealer that is not rejected
// and has the same reference or, failing that, the same amount and date.
func loadApprovalHints(db *gorm.DB, ids []uuid.UUID) (map[uuid.UUID]api.ApprovalHints, error) {
	query := db.Raw(`
		SELECT pending.id, duplicate.id, duplicate.number, duplicate.match
		FROM collections pending CROSS JOIN LATERAL (
			SELECT id, number, match FROM (
				SELECT *, 'reference' AS match FROM collections
				WHERE reference_search_text = pending.reference_search_text AND reference_search_text <> ''
				UNION ALL
				SELECT *, 'amount_and_date' FROM collections
				WHERE amount = pending.amount AND collected_on = pending.collected_on
			) candidates
			WHERE dealer_id = pending.dealer_id AND id <> pending.id AND status <> 'rejected'
			ORDER BY match <> 'reference', created_at LIMIT 1
		) duplicate
		WHERE ?`, database.MatchIDs("pending.id", ids))

	hintsByID := map[uuid.UUID]api.ApprovalHints{}
	var id uuid.UUID
	var duplicate api.LikelyDuplicate
	err := database.ScanRows(query, []any{&id, &duplicate.ID, &duplicate.Number, &duplicate.Match}, func() {
		hintsByID[id] = api.ApprovalHints{Duplicate: new(duplicate)}
	})
	return hintsByID, err
}
