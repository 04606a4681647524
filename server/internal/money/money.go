// Package money holds the limits and the rounding of amounts and quantities.
package money

import (
	"fmt"

	"github.com/shopspring/decimal"

	"tillbook/server/internal/apperror"
)

const (
	amountPlaces   = 2
	quantityPlaces = 3
)

// Limit is the range and the precision of a non-negative decimal field.
type Limit struct {
	Max    decimal.Decimal
	Places int32
}

// The limits of each kind of decimal field.
var (
	AmountLimit    = Limit{Max: decimal.RequireFromString("999999999999.99"), Places: amountPlaces}
	UnitPriceLimit = Limit{Max: decimal.NewFromInt(1_000_000), Places: amountPlaces}
	ExpenseLimit   = Limit{Max: decimal.NewFromInt(1_000_000), Places: amountPlaces}
	QuantityLimit  = Limit{Max: decimal.NewFromInt(1_000_000), Places: quantityPlaces}
)

// Check adds an error for field if value is negative, above Max, or has more than Places decimal places.
func (l Limit) Check(fieldErrors *apperror.FieldErrors, field string, value decimal.Decimal) {
	switch {
	case value.IsNegative():
		fieldErrors.Add(field, apperror.FieldTooSmall, field+" must not be negative")
	case value.GreaterThan(l.Max):
		fieldErrors.Add(field, apperror.FieldTooLarge, fmt.Sprintf("%s must be at most %s", field, l.Max))
	case !value.Equal(value.Truncate(l.Places)):
		fieldErrors.Add(field, apperror.FieldTooManyDecimals, fmt.Sprintf("%s must have at most %d decimal places", field, l.Places))
	}
}

// CheckPositive is Check, and also refuses zero.
func (l Limit) CheckPositive(fieldErrors *apperror.FieldErrors, field string, value decimal.Decimal) {
	if value.IsZero() {
		fieldErrors.Add(field, apperror.FieldTooSmall, field+" must be greater than 0")
		return
	}
	l.Check(fieldErrors, field, value)
}

// CalculateLineTotal returns qty × unitPrice, rounded half up to 2 decimal places.
func CalculateLineTotal(qty, unitPrice decimal.Decimal) decimal.Decimal {
	return qty.Mul(unitPrice).Round(amountPlaces)
}
