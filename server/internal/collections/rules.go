package collections

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm/clause"

	"tillbook/server/api"
	"tillbook/server/internal/apperror"
	"tillbook/server/internal/calendar"
	"tillbook/server/internal/input"
	"tillbook/server/internal/money"
	"tillbook/server/internal/optional"
	"tillbook/server/internal/orders"
	"tillbook/server/internal/search"
	"tillbook/server/internal/workflow"
)

// buildCollection validates request, and returns the row that stores it.
func buildCollection(write *workflow.Write, request api.CollectionInput) (*collection, error) {
	var fieldErrors apperror.FieldErrors
	if err := write.LinkDealer(&fieldErrors, request.DealerID); err != nil {
		return nil, err
	}
	if request.OrderID != nil {
		if err := checkLinkedOrder(write, &fieldErrors, *request.OrderID, request.DealerID); err != nil {
			return nil, err
		}
	}
	money.AmountLimit.CheckPositive(&fieldErrors, "amount", request.Amount)
	calendar.CheckNotInFuture(&fieldErrors, "collectedOn", request.CollectedOn.Time, write.GetToday())

	reference := input.CleanText(optional.GetValue(request.Reference))
	if reference == "" && (request.Mode == api.PaymentModeCheque || request.Mode == api.PaymentModeBankTransfer) {
		fieldErrors.Add("reference", apperror.FieldRequired, fmt.Sprintf("reference is required for mode %s", request.Mode))
	}

	return &collection{
		OrderID:             request.OrderID,
		Amount:              request.Amount,
		Mode:                request.Mode,
		Reference:           reference,
		CollectedOn:         request.CollectedOn.Time,
		ReferenceSearchText: search.Normalize(reference),
	}, fieldErrors.Err()
}

func checkLinkedOrder(write *workflow.Write, fieldErrors *apperror.FieldErrors, orderID, dealerID uuid.UUID) error {
	var order struct {
		DealerID uuid.UUID
		Status   workflow.Status
	}
	// The lock keeps the order with its dealer until the link is committed.
	result := orders.Definition.QueryVisible(write.Tx, write.Principal).
		Select("dealer_id, status").Where("orders.id = ?", orderID).
		Clauses(clause.Locking{Strength: clause.LockingStrengthShare}).Find(&order)
	switch {
	case result.Error != nil:
		return fmt.Errorf("read order %s: %w", orderID, result.Error)
	case result.RowsAffected == 0:
		fieldErrors.Add("orderId", apperror.FieldNotFound, "orderId is not an order that this user sees")
	case order.DealerID != dealerID:
		fieldErrors.Add("orderId", apperror.FieldInvalid, "orderId must be an order of dealerId")
	case order.Status == orders.StatusDraft:
		fieldErrors.Add("orderId", apperror.FieldNotAllowed, "orderId must not be a draft")
	}
	return nil
}
