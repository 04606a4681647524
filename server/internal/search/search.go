// Package search normalizes text for substring matching. The app applies the
// same rules to its cache; api/vectors/search.json holds the shared cases.
package search

import (
	"strings"

	"golang.org/x/text/cases"
	"golang.org/x/text/language"
	"golang.org/x/text/unicode/norm"
)

var likeEscaper = strings.NewReplacer(`\`, `\\`, `%`, `\%`, `_`, `\_`)

// Normalize returns text in NFKC and lower case, with whitespace collapsed and trimmed.
func Normalize(text string) string {
	// strings.ToLower lacks the context-sensitive mappings of JavaScript's toLowerCase.
	lowered := cases.Lower(language.Und).String(norm.NFKC.String(text))
	return strings.Join(strings.Fields(lowered), " ")
}

// BuildPattern returns a LIKE pattern that matches normalized text containing query.
func BuildPattern(query string) string {
	return "%" + likeEscaper.Replace(Normalize(query)) + "%"
}

// BuildText normalizes parts and joins them by line feeds. A normalized query
// has no line feed, so a match never spans two parts.
func BuildText(parts ...string) string {
	normalizedParts := make([]string, len(parts))
	for index, part := range parts {
		normalizedParts[index] = Normalize(part)
	}
	return strings.Join(normalizedParts, "\n")
}
