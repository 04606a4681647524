package reports

import (
	"fmt"
	"strings"
	"time"

	"github.com/shopspring/decimal"
	"gorm.io/gorm"

	"tillbook/server/api"
	"tillbook/server/internal/apperror"
	"tillbook/server/internal/database"
)

const (
	monthLayout   = "2006-01"
	maxMonthCount = 120
)

// groupByMonth returns one group for each month of the selection's period, zeros included.
func groupByMonth(tx *gorm.DB, selection Selection) ([]api.ReportGroup, error) {
	if selection.from == nil || selection.to == nil || selection.to.Before(selection.from.Time) {
		return nil, apperror.BadRequest("groupBy", "groupBy=month needs the first and the last date of a period")
	}
	column, convertDate := selection.getMonthColumn()
	var groups []api.ReportGroup
	var monthStarts []any
	for start := getMonthStart(selection.from.Time); !start.After(selection.to.Time); start = start.AddDate(0, 1, 0) {
		if len(groups) == maxMonthCount {
			return nil, apperror.BadRequest("groupBy", fmt.Sprintf("groupBy=month needs a period of at most %d months", maxMonthCount))
		}
		groups = append(groups, api.ReportGroup{Key: start.Format(monthLayout), Count: new(0)})
		monthStarts = append(monthStarts, convertDate(start))
	}

	// Comparing with the month boundaries is several times faster than converting each row to the time zone.
	monthNumber := gorm.Expr("width_bucket("+column+", ARRAY[?"+strings.Repeat(", ?", len(monthStarts)-1)+"])", monthStarts...)
	query := selection.Query(tx).Select("? AS month_number, count(*), ?", monthNumber, selection.sumAmounts()).Group("month_number")
	var number, count int
	var amount decimal.Decimal
	err := database.ScanRows(query, []any{&number, &count, &amount}, func() {
		groups[number-1].Count, groups[number-1].Amount = new(count), amount
	})
	if err != nil {
		return nil, fmt.Errorf("group %s by month: %w", selection.definition.Table, err)
	}
	return groups, nil
}

func getMonthStart(date time.Time) time.Time {
	return date.AddDate(0, 0, 1-date.Day())
}
