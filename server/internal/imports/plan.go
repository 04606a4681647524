package imports

import (
	"strings"

	"github.com/shopspring/decimal"

	"tillbook/server/api"
	"tillbook/server/internal/search"
)

const maxListedChanges = 1000

// punctuationReplacer undoes the substitutions of a word processor or a phone keyboard.
var punctuationReplacer = strings.NewReplacer("‘", "'", "’", "'", "“", `"`, "”", `"`, "–", "-", "—", "-")

// rowPlan is what one row would do.
type rowPlan struct {
	// key identifies the dealer or product.
	key    string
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

func newResult() api.ImportResult {
	return api.ImportResult{Errors: []api.ImportError{}, Created: []api.ImportChange{}, Updated: []api.ImportChange{}, IgnoredColumns: []string{}}
}

func planRows(table table, target importer) api.ImportResult {
	result := newResult()
	result.IgnoredColumns = append(result.IgnoredColumns, table.ignoredColumns...)
	rowNumberByKey := make(map[string]int, len(table.rows))
	for _, row := range table.rows {
		var plan rowPlan
		if !row.hasErrors() {
			plan = target.planRow(row)
		}
		if firstNumber, ok := rowNumberByKey[plan.key]; ok && !row.hasErrors() {
			row.addError("“%s” (%s) is also in row %d. Keep one of the two rows.", plan.change.Name, plan.change.Detail, firstNumber)
		} else if !ok {
			rowNumberByKey[plan.key] = row.number
		}

		switch {
		case row.hasErrors():
			result.Errors = append(result.Errors, row.describeErrors())
		case plan.isNew:
			result.CreatedCount++
			result.Created = appendChange(result.Created, plan.change)
		case plan.hasChanges():
			result.UpdatedCount++
			result.Updated = appendChange(result.Updated, plan.change)
		default:
			result.UnchangedCount++
		}
	}
	return result
}

func appendChange(changes []api.ImportChange, change api.ImportChange) []api.ImportChange {
	if len(changes) == maxListedChanges {
		return changes
	}
	return append(changes, change)
}

func indexBy[K comparable, T any](items []T, getKey func(T) K) map[K]T {
	index := make(map[K]T, len(items))
	for _, item := range items {
		index[getKey(item)] = item
	}
	return index
}
