package workflow

import (
	"regexp"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"tillbook/server/internal/auth"
	"tillbook/server/internal/search"
)

// A record's searchText is its dealer's search_name and its own search_text. The two are
// matched where they are stored, so a search follows a dealer's rename.

var (
	// trigramPattern finds three characters that pg_trgm takes as part of one word, Devanagari vowel signs included.
	trigramPattern = regexp.MustCompile(`[\pL\p{Nd}\p{Mc}]{3}`)
	// numberPrefixPattern matches the start of a record number, which is in too many rows to be worth looking up.
	numberPrefixPattern = regexp.MustCompile(`^[a-z]{3}-\d{4}(-\d{3,})$`)
)

// The numbers of rows that a search scans, in turn, before it uses the trigram index.
const (
	smallWindow = 3_000
	largeWindow = 30_000
)

// isWideSearch reports whether filter searches the whole table, rather than the records of one user or dealer.
func (d *Definition) isWideSearch(principal auth.Principal, filter Filter) bool {
	return search.Normalize(filter.SearchQuery) != "" &&
		d.Visibility[principal.Role].Extent == ExtentAll && filter.DealerID == nil && filter.CreatedBy == nil
}

// matchByScan tests each row that the other conditions select.
func (d *Definition) matchByScan(term string) clause.Expr {
	pattern := search.BuildPattern(term)
	// IS TRUE keeps PostgreSQL from reading the trigram index, which covers the whole table.
	return gorm.Expr(`((`+d.qualifyColumn("search_text")+` LIKE ?) IS TRUE
		OR `+d.qualifyColumn("dealer_id")+` IN (SELECT id FROM dealers WHERE search_name LIKE ?))`, pattern, pattern)
}

// matchByIndex selects the same rows as matchByScan, through indexes when term has a trigram.
func (d *Definition) matchByIndex(term string) clause.Expr {
	term = search.Normalize(term)
	if !trigramPattern.MatchString(term) {
		return d.matchByScan(term)
	}
	indexedTerm := numberPrefixPattern.ReplaceAllString(term, "$1")
	column := d.qualifyColumn("search_text")
	return gorm.Expr(`(`+column+` LIKE ? AND strpos(`+column+`, ?) > 0
		OR `+d.qualifyColumn("dealer_id")+` = ANY (ARRAY(SELECT id FROM dealers WHERE search_name LIKE ?)))`,
		search.BuildPattern(indexedTerm), term, search.BuildPattern(term))
}

// searchWholeTable scans the first rows, where a common term soon fills the page, because the index
// returns every match and unordered. It turns to the index once the matches prove too rare for that.
func (q pageQuery) searchWholeTable() ([]position, error) {
	positions, err := q.searchWindow(smallWindow)
	if err == nil && len(positions) < q.rowLimit && len(positions)*largeWindow >= q.rowLimit*smallWindow {
		positions, err = q.searchWindow(largeWindow)
	}
	if err != nil || len(positions) == q.rowLimit {
		return positions, err
	}
	// Sorting by an expression rules out a scan of the whole table in index order, the slowest plan.
	return scanPositions(q.selectRows().Order(q.getOrder("created_at + interval '0'")).Limit(q.rowLimit))
}

func (q pageQuery) searchWindow(rowCount int) ([]position, error) {
	window := q
	window.filter.SearchQuery, window.rowLimit = "", rowCount
	return scanPositions(q.db.
		Table("(?) AS "+q.definition.Table, window.selectFirstRows().Select("created_at, id, dealer_id, search_text")).
		Select("created_at, id").Where(q.definition.matchByScan(q.filter.SearchQuery)).
		Order(q.getOrder("created_at")).Limit(q.rowLimit))
}
