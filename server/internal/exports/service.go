// Package exports writes the records of a list, and dealer balances, as workbooks.
package exports

import (
	"context"
	"fmt"
	"strings"
	"time"

	"github.com/shopspring/decimal"
	"golang.org/x/sync/semaphore"
	"gorm.io/gorm"

	"tillbook/server/internal/apperror"
	"tillbook/server/internal/auth"
	"tillbook/server/internal/balances"
	"tillbook/server/internal/spreadsheet"
)

const (
	maxRowCount          = 500_000
	maxConcurrentExports = 2
)

// Service builds exports.
type Service struct {
	db       *gorm.DB
	now      func() time.Time
	balances *balances.Service
	// slots bounds the database connections that exports hold.
	slots *semaphore.Weighted
}

// NewService returns a Service on db.
func NewService(db *gorm.DB, now func() time.Time, balanceService *balances.Service) *Service {
	return &Service{db: db, now: now, balances: balanceService, slots: semaphore.NewWeighted(maxConcurrentExports)}
}

// total is the sum of the rows of an export.
type total struct {
	// count is the number of records or dealers. An order with several lines counts once.
	count  int
	amount decimal.Decimal
}

// export is the content of one workbook.
type export struct {
	title     string
	columns   []spreadsheet.Column
	writeRows func(writer *spreadsheet.Writer) (total, error)
}

var summaryColumns = []spreadsheet.Column{
	buildTextColumn("Company", 32), buildDateTimeColumn("Exported"), buildTextColumn("Exported by", 22), buildTextColumn("Currency", 11),
	buildNumberColumn("Count"), buildAmountColumn("Total"),
}

// buildWorkbook puts the total on a sheet of its own, so that the rows can be sorted, filtered and summed.
func (s *Service) buildWorkbook(ctx context.Context, principal auth.Principal, content export) (spreadsheet.File, error) {
	if err := principal.RequireAdmin(); err != nil {
		return spreadsheet.File{}, err
	}
	if err := s.slots.Acquire(ctx, 1); err != nil {
		return spreadsheet.File{}, err
	}
	defer s.slots.Release(1)

	now := s.now().In(principal.Company.Location)
	fileName := strings.ToLower(content.title) + "-" + now.Format(time.DateOnly) + ".xlsx"
	return spreadsheet.WriteWorkbook(fileName, func(writer *spreadsheet.Writer) error {
		writer.AddSheet(content.title, content.columns)
		total, err := content.writeRows(writer)
		writer.AddSheet("Summary", summaryColumns)
		writer.AddRow(principal.Company.Name, now, principal.Name, principal.Company.Currency, total.count, total.amount)
		return err
	})
}

// checkRowCount stops counting at the limit, so that the refusal is quick.
func checkRowCount(db, query *gorm.DB) error {
	var rowCount int64
	if err := db.Table("(?) selected", query.Select("1").Limit(maxRowCount+1)).Count(&rowCount).Error; err != nil {
		return err
	}
	if rowCount > maxRowCount {
		return apperror.Unprocessable("too_many_rows", fmt.Sprintf("an export must have at most %d rows; narrow the filter", maxRowCount))
	}
	return nil
}
