package workflow

import (
	"fmt"

	"github.com/google/uuid"

	"tillbook/server/api"
	"tillbook/server/internal/apperror"
)

// LinkDealer makes dealerID the dealer of w.Record, and returns the value for its dealer_search_name
// column. It adds a field error if the dealer is unknown, or inactive on submission.
func (w *Write) LinkDealer(fieldErrors *apperror.FieldErrors, dealerID uuid.UUID) (searchName string, err error) {
	if w.Principal.Role == api.RoleDealer && !isSameID(w.Principal.DealerID, &dealerID) {
		return "", apperror.Forbidden("dealerId must be the dealer that this user is linked to")
	}

	var dealer struct {
		SearchName string
		RepID      *uuid.UUID
		Active     bool
	}
	// The lock holds a rename back until this record can receive it.
	result := w.Tx.Raw("SELECT search_name, rep_id, active FROM dealers WHERE id = ? FOR KEY SHARE", dealerID).Scan(&dealer)
	switch {
	case result.Error != nil:
		return "", fmt.Errorf("read dealer %s: %w", dealerID, result.Error)
	case result.RowsAffected == 0:
		fieldErrors.Add("dealerId", apperror.FieldNotFound, "dealerId is not a dealer")
	case !dealer.Active && w.IsSubmitting():
		fieldErrors.Add("dealerId", apperror.FieldInactive, "dealerId is a deactivated dealer")
	}
	w.Record.DealerID, w.Record.DealerRepID = &dealerID, dealer.RepID
	return dealer.SearchName, nil
}
