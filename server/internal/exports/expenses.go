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

var expenseColumns = []spreadsheet.Column{
	buildDateColumn("Date"), buildTextColumn("Status", 12), buildTextColumn("Rep", 22), buildTextColumn("Category", 22),
	buildTextColumn("Work done", 24), buildTextColumn("Vehicle", 17), buildNumberColumn("Odometer (km)"),
	buildTextColumn("Description", 40), buildTextColumn("Receipt", 10), buildAmountColumn("Amount"),
}

// ExportExpenses returns one row per expense, oldest first.
func (s *Service) ExportExpenses(ctx context.Context, selection reports.Selection) (spreadsheet.File, error) {
	db := s.db.WithContext(ctx)
	writeRows := func(writer *spreadsheet.Writer) (sum total, err error) {
		if err := checkRowCount(db, selection.Query(db)); err != nil {
			return sum, err
		}
		query := selection.Query(db).
			Joins("JOIN users ON users.id = expenses.created_by LEFT JOIN vehicles ON vehicles.id = expenses.vehicle_id").
			Select(`spent_on, status, users.name, category, array_to_string(ARRAY(SELECT jsonb_array_elements_text(subcategories)), ', '),
				coalesce(registration, ''), odometer_km, description, CASE WHEN receipt_id IS NULL THEN 'No' ELSE 'Yes' END, amount`).
			Order("spent_on, expenses.created_at, expenses.id")

		var status, creator, category, subcategories, vehicle, description, receipt string
		var spentOn *time.Time
		var odometerKm *int
		var amount *decimal.Decimal
		targets := []any{&spentOn, &status, &creator, &category, &subcategories, &vehicle, &odometerKm, &description, &receipt, &amount}
		err = database.ScanRows(query, targets, func() {
			writer.AddRow(spentOn, formatEnumValue(status), creator, formatEnumValue(category), formatEnumValue(subcategories),
				vehicle, odometerKm, description, receipt, amount)
			sum.count, sum.amount = sum.count+1, sum.amount.Add(optional.GetValue(amount))
		})
		return sum, err
	}
	return s.buildWorkbook(ctx, selection.Principal, export{title: "Expenses", columns: expenseColumns, writeRows: writeRows})
}
