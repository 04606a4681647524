package database

import (
	"errors"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"tillbook/server/internal/apperror"
)

// NameList describes a list of users, dealers, products or vehicles. Its strings are SQL, never input.
type NameList[T any] struct {
	Table      string
	NameColumn string
	// SearchText is the expression that the q parameter is matched against.
	SearchText string
	GetCursor  func(T) Cursor[string]
}

// NameListParams are the query parameters that those lists share.
type NameListParams struct {
	Q      *string
	Active *bool
	Limit  *int
	Cursor *string
}

// FindPage returns the page of query that params select, sorted by name, and the next cursor.
func (l NameList[T]) FindPage(query *gorm.DB, params NameListParams) ([]T, *string, error) {
	cursor, err := DecodeCursor[string](params.Cursor)
	if err != nil {
		return nil, nil, err
	}
	sortKey := fmt.Sprintf("lower(%[1]s.%[2]s), %[1]s.id", l.Table, l.NameColumn)
	if cursor != nil {
		query = query.Where("("+sortKey+") > (lower(?), ?)", strings.ReplaceAll(cursor.Key, "\x00", ""), cursor.ID)
	}
	if params.Active != nil {
		query = query.Where(l.Table+".active = ?", *params.Active)
	}
	if params.Q != nil {
		query = query.Where("strpos(lower(normalize("+l.SearchText+", NFKC)), lower(normalize(?, NFKC))) > 0",
			strings.Join(strings.Fields(*params.Q), " "))
	}

	pageSize := GetPageSize(params.Limit)
	var rows []T
	if err := query.Order(sortKey).Limit(pageSize + 1).Find(&rows).Error; err != nil {
		return nil, nil, fmt.Errorf("list %s: %w", l.Table, err)
	}
	page, nextCursor := TrimPage(rows, pageSize, l.GetCursor)
	return page, nextCursor, nil
}

// FindByID returns the row of query with the given id, or a not_found error that names resource.
func FindByID[T any](query *gorm.DB, resource string, id uuid.UUID) (T, error) {
	var row T
	err := query.Where(clause.Eq{Column: clause.Column{Table: clause.CurrentTable, Name: "id"}, Value: id}).Take(&row).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return row, apperror.NotFound(resource)
	}
	if err != nil {
		return row, fmt.Errorf("find %s: %w", resource, err)
	}
	return row, nil
}

// LockRows makes query lock the rows of its main table until the transaction ends.
// Records can still be inserted that refer to them.
func LockRows(query *gorm.DB) *gorm.DB {
	return query.Clauses(clause.Locking{Strength: "NO KEY UPDATE", Table: clause.Table{Name: clause.CurrentTable}})
}

// ValidateReference adds a field error unless id is nil or identifies an active row of query.
func ValidateReference(query *gorm.DB, fieldErrors *apperror.FieldErrors, field string, id *uuid.UUID) error {
	if id == nil {
		return nil
	}
	var activeFlags []bool
	if err := query.Where("id = ?", *id).Pluck("active", &activeFlags).Error; err != nil {
		return fmt.Errorf("check %s: %w", field, err)
	}
	if len(activeFlags) == 0 {
		fieldErrors.Add(field, apperror.FieldNotFound, field+" is unknown")
	} else if !activeFlags[0] {
		fieldErrors.Add(field, apperror.FieldInactive, field+" is deactivated")
	}
	return nil
}
