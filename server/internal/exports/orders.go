package exports

import (
	"context"
	"time"

	"github.com/shopspring/decimal"

	"tillbook/server/internal/database"
	"tillbook/server/internal/optional"
	"tillbook/server/internal/reports"
	"tillbook/server/internal/spreadsheet"
)

var orderColumns = []spreadsheet.Column{
	buildTextColumn("Order", 18), buildDateColumn("Created"), buildDateColumn("Approved"), buildTextColumn("Status", 15),
	buildTextColumn("Dealer", 32), buildTextColumn("Region", 16), buildTextColumn("Created by", 22),
	buildTextColumn("Product", 32), buildNumberColumn("Quantity"), buildTextColumn("Unit", 7),
	buildAmountColumn("Unit price"), buildAmountColumn("Line total"), buildTextColumn("Note", 40),
}

// ExportOrders returns one row per order line, oldest order first.
func (s *Service) ExportOrders(ctx context.Context, selection reports.Selection) (spreadsheet.File, error) {
	db, location := s.db.WithContext(ctx), selection.Principal.Company.Location
	writeRows := func(writer *spreadsheet.Writer) (sum total, err error) {
		if err := checkRowCount(db, selection.QueryOrderLines(db)); err != nil {
			return sum, err
		}
		query := selection.QueryOrderLines(db).
			Joins("JOIN dealers ON dealers.id = orders.dealer_id JOIN users ON users.id = orders.created_by").
			Select(`orders.id, coalesce(number, ''), orders.created_at, CASE WHEN status <> 'rejected' THEN decided_at END, status,
				dealers.name, region, users.name, coalesce(product_name, ''), qty, coalesce(unit, ''), unit_price, line_total, note`).
			Order("orders.created_at, orders.id, position")

		var id, previousID, number, status, dealer, region, creator, product, unit, note string
		var createdAt time.Time
		var approvedAt *time.Time
		var qty, unitPrice, lineTotal *decimal.Decimal
		targets := []any{&id, &number, &createdAt, &approvedAt, &status, &dealer, &region, &creator, &product, &qty, &unit, &unitPrice, &lineTotal, &note}
		err = database.ScanRows(query, targets, func() {
			writer.AddRow(number, getDate(&createdAt, location), getDate(approvedAt, location), formatEnumValue(status),
				dealer, region, creator, product, qty, unit, unitPrice, lineTotal, note)
			sum.amount = sum.amount.Add(optional.GetValue(lineTotal))
			if id != previousID {
				sum.count, previousID = sum.count+1, id
			}
		})
		return sum, err
	}
	return s.buildWorkbook(ctx, selection.Principal, export{title: "Orders", columns: orderColumns, writeRows: writeRows})
}
