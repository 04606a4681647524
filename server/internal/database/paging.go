package database

import (
	"encoding/base64"
	"encoding/json"

	"github.com/google/uuid"

	"tillbook/server/internal/apperror"
)

const defaultPageSize = 30

// Cursor is the position of a row in a list ordered by (Key, ID).
type Cursor[K any] struct {
	Key K         `json:"key"`
	ID  uuid.UUID `json:"id"`
}

// GetPageSize returns limit, or the default page size when limit is nil.
func GetPageSize(limit *int) int {
	if limit == nil {
		return defaultPageSize
	}
	return *limit
}

// DecodeCursor parses a cursor from TrimPage. It returns nil when encoded is nil or empty.
func DecodeCursor[K any](encoded *string) (*Cursor[K], error) {
	if encoded == nil || *encoded == "" {
		return nil, nil
	}
	var cursor Cursor[K]
	document, err := base64.RawURLEncoding.DecodeString(*encoded)
	if err != nil || json.Unmarshal(document, &cursor) != nil || cursor.ID == uuid.Nil {
		return nil, apperror.BadRequest("cursor", "cursor is not a nextCursor of this list")
	}
	return &cursor, nil
}

// TrimPage takes the rows of a query limited to pageSize+1, and returns the page, never nil,
// with the cursor of the next page, or nil on the last page.
func TrimPage[T, K any](rows []T, pageSize int, getCursor func(T) Cursor[K]) ([]T, *string) {
	if len(rows) == 0 {
		return []T{}, nil
	}
	if len(rows) <= pageSize {
		return rows, nil
	}
	// A key is a string, a number or a stored time, so it always encodes.
	document, _ := json.Marshal(getCursor(rows[pageSize-1]))
	return rows[:pageSize], new(base64.RawURLEncoding.EncodeToString(document))
}
