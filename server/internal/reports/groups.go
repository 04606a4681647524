package reports

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tillbook/server/api"
	"tillbook/server/internal/database"
)

// reference is a foreign key that records are grouped by.
type reference struct {
	column, table, detailColumn string
}

var referencesByGroupBy = map[string]reference{
	"dealer":  {column: "dealer_id", table: "dealers", detailColumn: "region"},
	"product": {column: "product_id", table: "products", detailColumn: "line_unit"},
	"rep":     {column: "created_by", table: "users", detailColumn: "role"},
}

// groupByValue groups by an enumerated column, whose few groups always fit one page.
func groupByValue(tx *gorm.DB, selection Selection, column string) ([]api.ReportGroup, error) {
	groups := []api.ReportGroup{}
	err := selection.Query(tx).Select(column+" AS key, count(*), ? AS amount", selection.sumAmounts()).
		Group(column).Order("3 DESC, 1").Scan(&groups).Error
	if err != nil {
		return nil, fmt.Errorf("group %s by %s: %w", selection.definition.Table, column, err)
	}
	return groups, nil
}

func groupByReference(tx *gorm.DB, selection Selection, grouping Grouping) ([]api.ReportGroup, *string, error) {
	cursor, err := database.DecodeCursor[database.AmountKey](grouping.Cursor)
	if err != nil {
		return nil, nil, err
	}
	reference := referencesByGroupBy[grouping.GroupBy]
	sums := selection.Query(tx).Select(reference.column+" AS key, count(*), ? AS amount", selection.sumAmounts())
	if reference.table == "products" {
		// A line keeps the unit that its product had, and quantities in different units have no sum.
		sums = selection.QueryOrderLines(tx).Where("product_id IS NOT NULL").Select(`
			product_id AS key, sum(line_total) AS amount, min(unit) AS line_unit,
			CASE WHEN min(unit) = max(unit) THEN sum(qty) END AS qty`)
	}

	pageSize := database.GetPageSize(grouping.Limit)
	query := tx.Table("(?) sums", sums.Group(reference.column)).
		Joins("JOIN " + reference.table + " ON id = key").
		Select("sums.*, name, " + reference.detailColumn + " AS detail").
		Order("amount DESC, key DESC").Limit(pageSize + 1)
	if cursor != nil {
		query = query.Where("(amount, key) < (?, ?)", cursor.Key.Decimal, cursor.ID)
	}
	var groups []api.ReportGroup
	if err := query.Scan(&groups).Error; err != nil {
		return nil, nil, fmt.Errorf("group %s by %s: %w", selection.definition.Table, grouping.GroupBy, err)
	}

	groups, nextCursor := database.TrimPage(groups, pageSize, func(group api.ReportGroup) database.Cursor[database.AmountKey] {
		return database.Cursor[database.AmountKey]{Key: database.AmountKey{Decimal: group.Amount}, ID: uuid.MustParse(group.Key)}
	})
	return groups, nextCursor, nil
}
