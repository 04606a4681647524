package database

import (
	"fmt"
	"strings"

	"gorm.io/gorm"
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
