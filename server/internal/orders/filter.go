package orders

import (
	"time"

	"gorm.io/gorm"

	"tillbook/server/api"
	"tillbook/server/internal/calendar"
	"tillbook/server/internal/optional"
	"tillbook/server/internal/workflow"
)

// BuildFilter converts the parameters of the order list. Its dates are in location.
func BuildFilter(params api.ListOrdersParams, location *time.Location) workflow.Filter {
	filter := workflow.Filter{
		SearchQuery: optional.GetValue(params.Q),
		Statuses:    workflow.ConvertStatuses(params.Status),
		From:        params.From,
		To:          params.To,
		DealerID:    params.DealerID,
		CreatedBy:   params.CreatedBy,
	}
	addCondition := func(sql string, values ...any) {
		filter.Conditions = append(filter.Conditions, gorm.Expr(sql, values...))
	}
	if params.ApprovedFrom != nil || params.ApprovedTo != nil {
		addCondition("orders.status <> 'rejected'")
	}
	if params.ApprovedFrom != nil {
		addCondition("orders.decided_at >= ?", calendar.GetStartOfDay(params.ApprovedFrom.Time, location))
	}
	if params.ApprovedTo != nil {
		addCondition("orders.decided_at < ?", calendar.GetStartOfDay(params.ApprovedTo.AddDate(0, 0, 1), location))
	}
	if params.ProductID != nil {
		addCondition("EXISTS (SELECT FROM order_lines lines WHERE lines.order_id = orders.id AND lines.product_id = ?)", params.ProductID)
	}
	return filter
}
