package workflow

import (
	"time"

	"gorm.io/gorm"

	"tillbook/server/internal/auth"
	"tillbook/server/internal/database"
)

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

func (q pageQuery) findPositions() ([]position, error) {
	spansRepScope := q.definition.Visibility[q.principal.Role].Extent == ExtentRep && q.filter.DealerID == nil && q.filter.CreatedBy == nil
	switch {
	case q.definition.spansWholeTable(q.principal, q.filter) && q.hasUnorderedFilter():
		return q.filterWholeTable()
	case spansRepScope && q.filter.SearchQuery != "" && !q.isOldestFirst:
		return q.searchRepScope()
	case spansRepScope:
		return scanPositions(q.mergeRepScope())
	default:
		return scanPositions(q.selectFirstRows())
	}
}

func (q pageQuery) selectFirstRows() *gorm.DB {
	return q.selectRows().Order(q.getOrder("created_at")).Limit(q.rowLimit)
}

// scanWindows scans the first smallSize rows, then the first largeSize if the rate of matches would fill the page there.
func (q pageQuery) scanWindows(scan func(size int) ([]position, error), smallSize, largeSize int) ([]position, error) {
	positions, err := scan(smallSize)
	if err == nil && len(positions) < q.rowLimit && len(positions)*largeSize >= q.rowLimit*smallSize {
		return scan(largeSize)
	}
	return positions, err
}

// sortAllRows fetches every row of query and sorts them. Sorting by an expression rules out
// a walk along the created_at index, which is the slowest plan when few rows match.
func (q pageQuery) sortAllRows(query *gorm.DB) ([]position, error) {
	return scanPositions(query.Order(q.getOrder("created_at + interval '0'")).Limit(q.rowLimit))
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
