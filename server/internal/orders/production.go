package orders

import (
	"context"
	"fmt"

	"tillbook/server/api"
	"tillbook/server/internal/auth"
	"tillbook/server/internal/workflow"
)

// GetProductionTotals returns the quantity of each product that is still to be produced, largest first.
func (s *Service) GetProductionTotals(ctx context.Context, principal auth.Principal) (api.ProductionTotals, error) {
	if err := principal.RequireRole(api.RoleFactory, api.RoleAdmin, api.RoleSuperadmin); err != nil {
		return api.ProductionTotals{}, err
	}
	filter := workflow.Filter{Statuses: []workflow.Status{StatusApproved, StatusInProduction}}
	totals := api.ProductionTotals{Items: []api.ProductionTotal{}}
	err := Definition.QueryFiltered(s.DB.WithContext(ctx), principal, filter).
		Select(`product_id, (SELECT name FROM products WHERE id = product_id) AS product_name, unit,
			sum(qty) AS qty, count(DISTINCT order_id) AS order_count`).
		// OFFSET 0 keeps the lookup by order. As a plain join, PostgreSQL prefers to scan every line ever ordered.
		Joins("CROSS JOIN LATERAL (SELECT * FROM order_lines WHERE order_id = orders.id OFFSET 0) lines").
		Group("product_id, unit").
		Order("qty DESC, product_name, unit").
		Find(&totals.Items).Error
	if err != nil {
		return api.ProductionTotals{}, fmt.Errorf("sum the quantities to produce: %w", err)
	}
	return totals, nil
}
