package workflow

import (
	"gorm.io/gorm"

	"tillbook/server/internal/search"
)

// The numbers of a rep's own records that span the periods which searchRepScope scans, in turn.
const (
	smallRepWindow = 500
	largeRepWindow = 2_000
)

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

// searchRepScope scans the rep's recent records, where a common term fills the page. A term that
// is absent from them is rare enough for the trigram index, and any other is left to a longer scan.
func (q pageQuery) searchRepScope() ([]position, error) {
	positions, err := q.scanWindows(q.searchRepWindow, smallRepWindow, largeRepWindow)
	switch {
	case err != nil || len(positions) == q.rowLimit:
		return positions, err
	case len(positions) > 0:
		return q.sortAllRows(q.selectRows())
	default:
		unsearched := q
		unsearched.filter.SearchQuery = ""
		return q.sortAllRows(unsearched.selectRows().Where(q.definition.matchByIndex(search.Normalize(q.filter.SearchQuery))))
	}
}

func (q pageQuery) searchRepWindow(ownRecordCount int) ([]position, error) {
	ownRecords := q
	ownRecords.filter = Filter{CreatedBy: &q.principal.UserID}
	windowStart := ownRecords.selectFirstRows().Select("created_at").Offset(ownRecordCount).Limit(1)
	return q.sortAllRows(q.selectRows().Where("created_at >= coalesce((?), '-infinity')", windowStart))
}
