package orders

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"tillbook/server/api"
	"tillbook/server/internal/database"
)

// loadApprovalHints returns by how much each order's approval would take its dealer past the credit limit.
func loadApprovalHints(db *gorm.DB, ids []uuid.UUID) (map[uuid.UUID]api.ApprovalHints, error) {
	query := db.Raw(`
		SELECT id, (
			SELECT greatest(0, outstanding_amount + subtotal - credit_limit)
			FROM dealers JOIN dealer_balances ON dealer_balances.dealer_id = dealers.id
			WHERE dealers.id = orders.dealer_id AND credit_limit IS NOT NULL
		) FROM orders WHERE ?`, database.MatchIDs("id", ids))

	hintsByID := map[uuid.UUID]api.ApprovalHints{}
	var id uuid.UUID
	var hints api.ApprovalHints
	err := database.ScanRows(query, []any{&id, &hints.OverCreditLimitAmount}, func() { hintsByID[id] = hints })
	return hintsByID, err
}
