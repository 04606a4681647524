package balances

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"tillbook/server/api"
	"tillbook/server/internal/apperror"
	"tillbook/server/internal/auth"
	"tillbook/server/internal/calendar"
	"tillbook/server/internal/database"
	"tillbook/server/internal/input"
	"tillbook/server/internal/money"
)

// Adjustment is a row of adjustments. It is never changed or deleted.
type Adjustment struct {
	ID, DealerID uuid.UUID
	Kind         api.AdjustmentKind
	// Amount is positive if it raises what the dealer owes.
	Amount      decimal.Decimal
	EffectiveOn time.Time
	Reason      string
	CreatedBy   uuid.UUID
	CreatedAt   time.Time
}

// CreateAdjustment adds an adjustment, unless an identical one has its ID, and returns the dealer's balance.
func (s *Service) CreateAdjustment(ctx context.Context, principal auth.Principal, dealerID uuid.UUID, request api.AdjustmentInput) (api.Balance, error) {
	adjustment := Adjustment{
		ID: request.ID, DealerID: dealerID, Kind: request.Kind, Amount: request.Amount, EffectiveOn: request.EffectiveOn.Time,
		Reason: request.Reason, CreatedBy: principal.UserID, CreatedAt: s.now(),
	}
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		// The lock makes an import wait, which compares a file with the stored opening balances.
		if err := requireVisible(database.LockRows(queryVisible(tx, principal)), dealerID); err != nil {
			return err
		}
		if err := principal.RequireAdmin(); err != nil {
			return err
		}
		if err := adjustment.clean(s.getToday(principal)); err != nil {
			return err
		}
		return adjustment.insertOnce(tx)
	})
	if err != nil {
		return api.Balance{}, err
	}
	s.onAdjusted(dealerID)
	return s.Get(ctx, principal, dealerID)
}

func (a *Adjustment) clean(today time.Time) error {
	var fieldErrors apperror.FieldErrors
	switch {
	case a.Kind == api.AdjustmentKindReturnedCheque && a.Amount.IsNegative():
		fieldErrors.Add("amount", apperror.FieldInvalid, "amount must be positive for a returned cheque")
	case a.Kind == api.AdjustmentKindCreditNote && a.Amount.IsPositive():
		fieldErrors.Add("amount", apperror.FieldInvalid, "amount must be negative for a credit note")
	case a.Amount.IsZero():
		fieldErrors.Add("amount", apperror.FieldInvalid, "amount must not be 0")
	default:
		money.AmountLimit.Check(&fieldErrors, "amount", a.Amount.Abs())
	}
	calendar.CheckNotInFuture(&fieldErrors, "effectiveOn", a.EffectiveOn, today)
	a.Reason = input.CleanRequiredText(&fieldErrors, "reason", a.Reason)
	return fieldErrors.Err()
}

func (a *Adjustment) insertOnce(tx *gorm.DB) error {
	insertion := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(a)
	if insertion.Error != nil {
		return fmt.Errorf("insert adjustment %s: %w", a.ID, insertion.Error)
	}
	if insertion.RowsAffected > 0 {
		return nil
	}

	stored, err := database.FindByID[Adjustment](tx, "adjustment", a.ID)
	if err != nil {
		return err
	}
	isRepeat := stored.DealerID == a.DealerID && stored.Kind == a.Kind && stored.Amount.Equal(a.Amount) &&
		stored.EffectiveOn.Equal(a.EffectiveOn) && stored.Reason == a.Reason
	if !isRepeat {
		return apperror.Conflict("already_exists", fmt.Sprintf("adjustment %s exists with other content", a.ID))
	}
	return nil
}
