package workflow

import (
	"database/sql"
	"errors"
	"fmt"

	"github.com/google/uuid"

	"tillbook/server/api"
	"tillbook/server/internal/apperror"
	"tillbook/server/internal/optional"
)

// LinkDealer makes dealerID the dealer of w.Record. It adds a field error if the dealer is unknown, or inactive on submission.
func (w *Write) LinkDealer(fieldErrors *apperror.FieldErrors, dealerID uuid.UUID) error {
	if w.Principal.Role == api.RoleDealer && !optional.HasValue(w.Principal.DealerID, dealerID) {
		return apperror.Forbidden("dealerId must be the dealer that this user is linked to")
	}

	var repID *uuid.UUID
	var isActive bool
	err := w.Tx.Raw("SELECT rep_id, active FROM dealers WHERE id = ?", dealerID).Row().Scan(&repID, &isActive)
	switch {
	case errors.Is(err, sql.ErrNoRows):
		fieldErrors.Add("dealerId", apperror.FieldNotFound, "dealerId is not a dealer")
	case err != nil:
		return fmt.Errorf("read dealer %s: %w", dealerID, err)
	case !isActive && w.IsSubmitting():
		fieldErrors.Add("dealerId", apperror.FieldInactive, "dealerId is a deactivated dealer")
	}
	w.Record.DealerID, w.Record.DealerRepID = &dealerID, repID
	return nil
}
