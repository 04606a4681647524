package database

import (
	"fmt"
	"strings"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

// BuildStatement returns the statement that write would run on db, without running it.
func BuildStatement(db *gorm.DB, write func(db *gorm.DB) *gorm.DB) (clause.Expr, error) {
	dryRun := write(db.Session(&gorm.Session{DryRun: true}))
	return gorm.Expr("?", dryRun), dryRun.Error
}

// ExecTogether runs inserts, updates and deletes as one statement, to save the round trips between them.
// None of them sees the changes of another, and no two may change the same row. Foreign keys are checked at the end.
func ExecTogether(db *gorm.DB, statements []clause.Expr) error {
	parts := make([]string, len(statements))
	arguments := make([]any, len(statements))
	for index, statement := range statements {
		parts[index], arguments[index] = fmt.Sprintf("part%d AS (?)", index), statement
	}
	return db.Exec("WITH "+strings.Join(parts, ", ")+" SELECT", arguments...).Error
}
