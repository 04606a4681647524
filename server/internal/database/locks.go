package database

import (
	"fmt"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

// LockRows makes query lock the rows of its main table until the transaction ends.
// Records can still be inserted that refer to them.
func LockRows(query *gorm.DB) *gorm.DB {
	return query.Clauses(clause.Locking{Strength: "NO KEY UPDATE", Table: clause.Table{Name: clause.CurrentTable}})
}

// AcquireLock waits for the advisory lock name, and holds it until tx ends.
func AcquireLock(tx *gorm.DB, name string) error {
	if err := tx.Exec("SELECT pg_advisory_xact_lock(hashtext(?))", name).Error; err != nil {
		return fmt.Errorf("acquire an advisory lock: %w", err)
	}
	return nil
}
