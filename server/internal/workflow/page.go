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

func (q pageQuery) findPositions() ([]position, error) {
	isRep := q.definition.Visibility[q.principal.Role].Extent == ExtentRep
	switch {
	case q.definition.isWideSearch(q.principal, q.filter):
		return q.searchWholeTable()
	case isRep && q.filter.DealerID == nil && q.filter.CreatedBy == nil:
		return scanPositions(q.mergeRepScope())
	default:
		return scanPositions(q.selectFirstRows())
	}
}

// mergeRepScope merges the first rows of each part of a rep's scope, because only the parts have an ordered index.
func (q pageQuery) mergeRepScope() *gorm.DB {
	return q.db.Raw(`
		(?) UNION
		(SELECT page.* FROM dealers rep_dealers CROSS JOIN LATERAL (?) page WHERE rep_dealers.rep_id = ?)
		ORDER BY `+q.getOrder("created_at")+` LIMIT ?`,
		q.selectFirstRows().Where("created_by = ?", q.principal.UserID),
		q.selectFirstRows().Where("dealer_id = rep_dealers.id"),
		q.principal.UserID, q.rowLimit)
}

func (q pageQuery) selectFirstRows() *gorm.DB {
	return q.selectRows().Order(q.getOrder("created_at")).Limit(q.rowLimit)
}

func (q pageQuery) selectRows() *gorm.DB {
	query := q.definition.QueryFiltered(q.db, q.principal, q.filter).Select("created_at, id")
	switch {
	case q.cursor == nil:
		return query
	case q.isOldestFirst:
		return query.Where("(created_at, id) > (?, ?)", q.cursor.Key, q.cursor.ID)
	default:
		return query.Where("(created_at, id) < (?, ?)", q.cursor.Key, q.cursor.ID)
	}
}

func (q pageQuery) getOrder(timeExpression string) string {
	if q.isOldestFirst {
		return timeExpression + ", id"
	}
	return timeExpression + " DESC, id DESC"
}

func scanPositions(query *gorm.DB) ([]position, error) {
	var positions []position
	var row position
	err := database.ScanRows(query, []any{&row.Key, &row.ID}, func() { positions = append(positions, row) })
	return positions, err
}
