package database

import (
	"database/sql/driver"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

// MatchIDs returns the condition that column is one of ids. GORM's IN would
// produce another statement, to be parsed and planned, for each length of ids.
func MatchIDs(column string, ids []uuid.UUID) clause.Expr {
	if len(ids) == 1 {
		return gorm.Expr(column+" = ?", ids[0])
	}
	return gorm.Expr(column+" = ANY (?)", idArray(ids))
}

// idArray is bound as one array parameter, where GORM would expand a slice.
type idArray []uuid.UUID

func (a idArray) Value() (driver.Value, error) {
	return "{" + strings.Join(uuid.UUIDs(a).Strings(), ",") + "}", nil
}

// ScanRows runs query, and for each row scans it into targets and calls handleRow.
// It avoids GORM's reflection, which dominates a query with many small rows.
func ScanRows(query *gorm.DB, targets []any, handleRow func()) error {
	rows, err := query.Rows()
	if err != nil {
		return err
	}
	defer func() { _ = rows.Close() }()
	for rows.Next() {
		if err := rows.Scan(targets...); err != nil {
			return err
		}
		handleRow()
	}
	return rows.Err()
}
