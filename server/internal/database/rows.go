package database

import (
	"maps"
	"slices"
	"strings"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgtype"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

// MatchIDs returns the condition that column is one of ids. GORM's IN would
// produce another statement, to be parsed and planned, for each length of ids.
func MatchIDs(column string, ids []uuid.UUID) clause.Expr {
	if len(ids) == 1 {
		return gorm.Expr(column+" = ?", ids[0])
	}
	// GORM would expand a slice into one parameter per element.
	array := pgtype.Array[pgtype.UUID]{Dims: []pgtype.ArrayDimension{{Length: int32(len(ids)), LowerBound: 1}}, Valid: true}
	for _, id := range ids {
		array.Elements = append(array.Elements, pgtype.UUID{Bytes: id, Valid: true})
	}
	// The subquery hides the length from the planner, which would otherwise plan each short list anew.
	return gorm.Expr(column+" = ANY ((SELECT ?::uuid[])::uuid[])", array)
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

// Columns maps each expression of a select list to the target that it is scanned into.
type Columns map[string]any

// Split returns the select list, which is the same on every call, and the targets in its order.
func (c Columns) Split() (selectList string, targets []any) {
	expressions := slices.Sorted(maps.Keys(c))
	for _, expression := range expressions {
		targets = append(targets, c[expression])
	}
	return strings.Join(expressions, ", "), targets
}
