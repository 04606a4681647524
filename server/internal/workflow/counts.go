package workflow

import (
	"fmt"

	"github.com/shopspring/decimal"
	"gorm.io/gorm"

	"tillbook/server/api"
	"tillbook/server/internal/auth"
	"tillbook/server/internal/database"
)

// CanSeeAmounts reports whether principal may receive prices and totals.
func CanSeeAmounts(principal auth.Principal) bool {
	return principal.Role != api.RoleFactory
}

// CountOpenRecords returns one entry, zeros included, for each open status that principal may see.
func (d *Definition) CountOpenRecords(db *gorm.DB, principal auth.Principal) ([]api.StatusCount, error) {
	counts := []api.StatusCount{}
	scope := d.Visibility[principal.Role]
	if scope.Extent == ExtentNone {
		return counts, nil
	}

	type total struct {
		count  int
		amount decimal.Decimal
	}
	totals := map[Status]total{}
	var status Status
	var row total
	query := d.QueryFiltered(db, principal, Filter{Statuses: d.OpenStatuses}).
		Select("status, count(*), coalesce(sum(" + d.AmountColumn + "), 0)").
		Group("status")
	if err := database.ScanRows(query, []any{&status, &row.count, &row.amount}, func() { totals[status] = row }); err != nil {
		return nil, fmt.Errorf("count %s: %w", d.Table, err)
	}

	for _, status := range d.OpenStatuses {
		if !scope.includesStatus(status) {
			continue
		}
		count := api.StatusCount{Status: string(status), Count: totals[status].count}
		if CanSeeAmounts(principal) {
			count.Amount = new(totals[status].amount)
		}
		counts = append(counts, count)
	}
	return counts, nil
}
