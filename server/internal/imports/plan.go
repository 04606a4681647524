package imports

import (
	"strings"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"tillbook/server/api"
	"tillbook/server/internal/search"
)

// punctuationReplacer undoes the substitutions of a word processor or a phone keyboard.
var punctuationReplacer = strings.NewReplacer("‘", "'", "’", "'", "“", `"`, "”", `"`, "–", "-", "—", "-")

// rowPlan is what one row would do.
type rowPlan struct {
	// key identifies the dealer or product.
	key    string
	id     uuid.UUID
	isNew  bool
	change api.ImportChange
}

// newRowPlan starts the plan of a row. name and detail together identify a dealer or a product.
func newRowPlan(row *sourceRow, name, detail string) rowPlan {
	change := api.ImportChange{Row: row.number, Name: name, Detail: detail, Fields: []api.ImportFieldChange{}}
	return rowPlan{key: buildKey(name, detail), change: change}
}

func buildKey(name, detail string) string {
	return punctuationReplacer.Replace(search.BuildText(name, detail))
}

// compareField records a change of field, unless before equals after.
func (p *rowPlan) compareField(field api.ImportFieldChangeField, before, after string) {
	if before != after {
		p.change.Fields = append(p.change.Fields, api.ImportFieldChange{Field: field, Before: before, After: after})
	}
}

func (p *rowPlan) hasChanges() bool {
	return p.isNew || len(p.change.Fields) > 0
}

func formatAmount(amount *decimal.Decimal) string {
	if amount == nil {
		return ""
	}
	return amount.String()
}

func indexBy[K comparable, T any](items []T, getKey func(T) K) map[K]T {
	index := make(map[K]T, len(items))
	for _, item := range items {
		index[getKey(item)] = item
	}
	return index
}
