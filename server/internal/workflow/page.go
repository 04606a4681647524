package workflow

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tillbook/server/internal/auth"
	"tillbook/server/internal/database"
)

// Paging selects one page of a list.
type Paging struct {
	Limit  *int
	Cursor *string
	// IsOldestFirst reverses the default order, which is newest first by created_at.
	IsOldestFirst bool
}

// findPage returns the IDs of one page, and the cursor of the next page.
func (d *Definition) findPage(db *gorm.DB, principal auth.Principal, filter Filter, paging Paging) ([]uuid.UUID, *string, error) {
	cursor, err := database.DecodeCursor[time.Time](paging.Cursor)
	if err != nil {
		return nil, nil, err
	}
	pageSize := database.GetPageSize(paging.Limit)
	query := pageQuery{db: db, definition: d, principal: principal, filter: filter, cursor: cursor, rowLimit: pageSize + 1, isOldestFirst: paging.IsOldestFirst}

	positions, err := query.findPositions()
	if err != nil {
		return nil, nil, fmt.Errorf("list %s: %w", d.Table, err)
	}

	positions, nextCursor := database.TrimPage(positions, pageSize, func(row position) position { return row })
	ids := make([]uuid.UUID, len(positions))
	for index, row := range positions {
		ids[index] = row.ID
	}
	return ids, nextCursor, nil
}
