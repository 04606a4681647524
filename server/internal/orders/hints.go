package orders

import (
	"github.com/google/uuid"
	"github.com/shopspring/decimal"
	"gorm.io/gorm"

	"tillbook/server/api"
	"tillbook/server/internal/database"
)

// loadApprovalHints returns by how much each order's approval would take its dealer past the credit limit.
func loadApprovalHints(db *gorm.DB, ids []uuid.UUID) (map[uuid.UUID]api.ApprovalHints, error) {
	query := db.Raw(`
		SELECT orders.id, greatest(0, outstanding_amount + subtotal - credit_limit)
		FROM orders JOIN dealers ON dealers.id = orders.dealer_id JOIN dealer_balances ON dealer_balances.dealer_id = dealers.id
		WHERE ? AND credit_limit IS NOT NULL`, database.MatchIDs("orders.id", ids))

	hintsByID := map[uuid.UUID]api.ApprovalHints{}
	var id uuid.UUID
	var excessAmount decimal.Decimal
	err := database.ScanRows(query, []any{&id, &excessAmount}, func() {
		hintsByID[id] = api.ApprovalHints{OverCreditLimitAmount: new(excessAmount)}
	})
	return hintsByID, err
}
