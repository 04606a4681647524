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

type position = database.Cursor[time.Time]

// pageQuery finds the first rowLimit records after cursor.
type pageQuery struct {
	db            *gorm.DB
	definition    *Definition
	principal     auth.Principal
	filter        Filter
	cursor        *position
	rowLimit      int
	isOldestFirst bool
}

// findPage returns the IDs of one page, and the cursor of the next page.
func (d *Definition) findPage(db *gorm.DB, principal auth.Principal, filter Filter, paging Paging) ([]uuid.UUID, *string, error) {
	cursor, err := database.DecodeCursor[time.Time](paging.Cursor)
	if err != nil {
		return nil, nil, err
	}
	pageSize := database.GetPageSize(paging.Limit)
	query := pageQuery{db: db, definition: d, principal: principal, filter: filter, cursor: cursor, rowLimit: pageSize + 1, isOldestFirst: paging.IsOldestFirst}

	var positions []position
	var row position
	err = database.ScanRows(query.build(), []any{&row.Key, &row.ID}, func() { positions = append(positions, row) })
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

func (q pageQuery) build() *gorm.DB {
	isRep := q.definition.Visibility[q.principal.Role].Extent == ExtentRep
	if !isRep || q.filter.DealerID != nil || q.filter.CreatedBy != nil {
		return q.selectFirstRows()
	}
	// No index is ordered by a rep's scope as a whole. Each of its parts has one, so merge their first pages.
	return q.db.Raw(`
		(?) UNION
		(SELECT page.* FROM dealers CROSS JOIN LATERAL (?) page WHERE dealers.rep_id = ?)
		ORDER BY `+q.getOrder()+` LIMIT ?`,
		q.selectFirstRows().Where("created_by = ?", q.principal.UserID),
		q.selectFirstRows().Where("dealer_id = dealers.id"),
		q.principal.UserID, q.rowLimit)
}

func (q pageQuery) selectFirstRows() *gorm.DB {
	query := q.definition.QueryFiltered(q.db, q.principal, q.filter)
	if q.cursor != nil && q.isOldestFirst {
		query = query.Where("(created_at, id) > (?, ?)", q.cursor.Key, q.cursor.ID)
	} else if q.cursor != nil {
		query = query.Where("(created_at, id) < (?, ?)", q.cursor.Key, q.cursor.ID)
	}
	return query.Select("created_at, id").Order(q.getOrder()).Limit(q.rowLimit)
}

func (q pageQuery) getOrder() string {
	if q.isOldestFirst {
		return "created_at, id"
	}
	return "created_at DESC, id DESC"
}
