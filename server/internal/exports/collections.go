package exports

import (
	"context"
	"time"

	"github.com/shopspring/decimal"

	"tillbook/server/internal/database"
	"tillbook/server/internal/reports"
	"tillbook/server/internal/spreadsheet"
)

var collectionColumns = []spreadsheet.Column{
	buildTextColumn("Collection", 18), buildDateColumn("Date"), buildTextColumn("Status", 13),
	buildTextColumn("Dealer", 32), buildTextColumn("Region", 16), buildTextColumn("Recorded by", 22),
	buildTextColumn("Mode", 15), buildTextColumn("Reference", 22), buildTextColumn("Order", 18), buildAmountColumn("Amount"),
}

// ExportCollections returns one row per collection, oldest first.
func (s *Service) ExportCollections(ctx context.Context, selection reports.Selection) (spreadsheet.File, error) {
	db := s.db.WithContext(ctx)
	writeRows := func(writer *spreadsheet.Writer) (sum total, err error) {
		if err := checkRowCount(db, selection.Query(db)); err != nil {
			return sum, err
		}
		query := selection.Query(db).
			Joins("JOIN dealers ON dealers.id = collections.dealer_id JOIN users ON users.id = collections.created_by").
			Select(`number, collected_on, status, dealers.name, region, users.name, mode, reference,
				coalesce((SELECT number FROM orders WHERE orders.id = order_id), ''), amount`).
			Order("collected_on, collections.created_at, collections.id")

		var number, status, dealer, region, creator, mode, reference, orderNumber string
		var collectedOn time.Time
		var amount decimal.Decimal
		targets := []any{&number, &collectedOn, &status, &dealer, &region, &creator, &mode, &reference, &orderNumber, &amount}
		err = database.ScanRows(query, targets, func() {
			writer.AddRow(number, collectedOn, formatEnumValue(status), dealer, region, creator, formatEnumValue(mode), reference, orderNumber, amount)
			sum.count, sum.amount = sum.count+1, sum.amount.Add(amount)
		})
		return sum, err
	}
	return s.buildWorkbook(ctx, selection.Principal, export{title: "Collections", columns: collectionColumns, writeRows: writeRows})
}
