package database

import (
	"fmt"

	"github.com/shopspring/decimal"
)

const maxAmountKeyExponent = 20

// AmountKey is the Cursor key of a list that is sorted by an amount.
type AmountKey struct {
	decimal.Decimal
}

// UnmarshalJSON refuses an exponent that no stored amount has, since printing such a number takes unbounded memory.
func (k *AmountKey) UnmarshalJSON(document []byte) error {
	if err := k.Decimal.UnmarshalJSON(document); err != nil {
		return err
	}
	if exponent := k.Exponent(); exponent > maxAmountKeyExponent || exponent < -maxAmountKeyExponent {
		return fmt.Errorf("exponent %d is out of range", exponent)
	}
	return nil
}
