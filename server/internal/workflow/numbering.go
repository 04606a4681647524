package workflow

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// assignNumber gives a record the next number of year, such as ORD-2027-00042. The counter's
// row lock serializes submissions until tx ends, so this must be the last statement of tx.
func (d *Definition) assignNumber(tx *gorm.DB, id uuid.UUID, year int) error {
	err := tx.Exec(`
		WITH counter AS (
			INSERT INTO record_counters (prefix, year, last_value) VALUES (?, ?, 1)
			ON CONFLICT (prefix, year) DO UPDATE SET last_value = record_counters.last_value + 1
			RETURNING prefix, year, last_value::text AS digits
		)
		UPDATE `+d.Table+` SET number = concat_ws('-', prefix, year, lpad(digits, greatest(length(digits), 5), '0'))
		FROM counter WHERE id = ?`, d.NumberPrefix, year, id).Error
	if err != nil {
		return fmt.Errorf("assign a number to %s %s: %w", d.EntityType, id, err)
	}
	return nil
}
