package workflow

import (
	"regexp"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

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

// matchByScan tests each row that the other conditions select.
func (d *Definition) matchByScan(term string) clause.Expr {
	pattern := search.BuildPattern(term)
	// IS TRUE keeps PostgreSQL from reading the trigram index, which covers the whole table.
	return gorm.Expr(`((`+d.qualifyColumn("search_text")+` LIKE ?) IS TRUE
		OR `+d.qualifyColumn("dealer_id")+` IN (SELECT id FROM dealers WHERE search_name LIKE ?))`, pattern, pattern)
}

// matchByIndex selects the same rows as matchByScan, through indexes when term has a trigram.
func (d *Definition) matchByIndex(term string) clause.Expr {
	if !trigramPattern.MatchString(term) {
		return d.matchByScan(term)
	}
	indexedTerm := numberPrefixPattern.ReplaceAllString(term, "$1")
	column := d.qualifyColumn("search_text")
	return gorm.Expr(`(`+column+` LIKE ? AND strpos(`+column+`, ?) > 0
		OR `+d.qualifyColumn("dealer_id")+` = ANY (ARRAY(SELECT id FROM dealers WHERE search_name LIKE ?)))`,
		search.BuildPattern(indexedTerm), term, search.BuildPattern(term))
}
