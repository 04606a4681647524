package workflow

import (
	"time"

	"gorm.io/gorm"

	"tillbook/server/internal/auth"
	"tillbook/server/internal/database"
)

// The numbers of rows that filterWholeTable scans, in turn, before it relies on the filter's own indexes.
const (
	smallWindow = 3_000
	largeWindow = 30_000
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
	isRep := q.definition.Visibility[q.principal.Role].Extent == ExtentRep
	switch {
	case q.definition.spansWholeTable(q.principal, q.filter) && q.hasUnorderedFilter():
		return q.filterWholeTable()
	case isRep && q.filter.DealerID == nil && q.filter.CreatedBy == nil:
		return scanPositions(q.mergeRepScope())
	default:
		return scanPositions(q.selectFirstRows())
	}
}

// hasUnorderedFilter reports whether the filter has a condition that no index returns in list order.
func (q pageQuery) hasUnorderedFilter() bool {
	hasDateRange := q.filter.From != nil || q.filter.To != nil
	return q.filter.SearchQuery != "" || len(q.filter.Conditions) > 0 || (hasDateRange && q.definition.DateColumn != "")
}

// filterWholeTable scans the first rows, where frequent matches soon fill the page. Only when they prove
// too rare does it fetch and sort all of them. PostgreSQL can't choose well, since it can't estimate a search
// and assumes that matches are spread evenly over time.
func (q pageQuery) filterWholeTable() ([]position, error) {
	positions, err := q.filterWindow(smallWindow)
	if err == nil && len(positions) < q.rowLimit && len(positions)*largeWindow >= q.rowLimit*smallWindow {
		positions, err = q.filterWindow(largeWindow)
	}
	if err != nil || len(positions) == q.rowLimit {
		return positions, err
	}
	// Sorting by an expression rules out a scan of the whole table in index order, the slowest plan.
	return scanPositions(q.selectRows().Order(q.getOrder("created_at + interval '0'")).Limit(q.rowLimit))
}

func (q pageQuery) filterWindow(rowCount int) ([]position, error) {
	window := q
	window.filter, window.rowLimit = Filter{Statuses: q.filter.Statuses}, rowCount
	return scanPositions(q.selectFirstRows().Table("(?) AS "+q.definition.Table, window.selectFirstRows().Select("*")))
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
