package reports

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"
	"github.com/shopspring/decimal"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"tillbook/server/api"
	"tillbook/server/internal/auth"
	"tillbook/server/internal/calendar"
	"tillbook/server/internal/collections"
	"tillbook/server/internal/expenses"
	"tillbook/server/internal/orders"
	"tillbook/server/internal/workflow"
)

// Selection is the records that a list shows to one user. A report and an export
// of the same Selection have the same total.
type Selection struct {
	Principal  auth.Principal
	definition *workflow.Definition
	filter     workflow.Filter
	// productID, if set, limits amounts to that product's order lines.
	productID *uuid.UUID
	// from and to bound the date by which a record belongs to a month.
	from, to *types.Date
}

// SelectOrders returns the orders that GET /orders lists for params.
func SelectOrders(principal auth.Principal, params api.ListOrdersParams) Selection {
	return Selection{
		Principal: principal, definition: orders.Definition, filter: orders.BuildFilter(params, principal.Company.Location),
		productID: params.ProductID, from: params.ApprovedFrom, to: params.ApprovedTo,
	}
}

// SelectCollections returns the collections that GET /collections lists for params.
func SelectCollections(principal auth.Principal, params api.ListCollectionsParams) Selection {
	return Selection{Principal: principal, definition: collections.Definition, filter: collections.BuildFilter(params), from: params.From, to: params.To}
}

// SelectExpenses returns the expenses that GET /expenses lists for params.
func SelectExpenses(principal auth.Principal, params api.ListExpensesParams) Selection {
	return Selection{Principal: principal, definition: expenses.Definition, filter: expenses.BuildFilter(params), from: params.From, to: params.To}
}

// Query starts a query on the selected records.
func (s Selection) Query(db *gorm.DB) *gorm.DB {
	return s.definition.QueryFiltered(db, s.Principal, s.filter)
}

// QueryOrderLines joins the selected orders to the lines that count towards their total. An order without lines keeps one row.
func (s Selection) QueryOrderLines(db *gorm.DB) *gorm.DB {
	query := s.Query(db).Joins("LEFT JOIN order_lines ON order_lines.order_id = orders.id")
	if s.productID != nil {
		query = query.Where("order_lines.product_id = ?", s.productID)
	}
	return query
}

func (s Selection) calculateTotal(db *gorm.DB) (count int, amount decimal.Decimal, err error) {
	if err := s.Query(db).Select("count(*), ?", s.sumAmounts()).Row().Scan(&count, &amount); err != nil {
		return 0, amount, fmt.Errorf("sum %s: %w", s.definition.Table, err)
	}
	return count, amount, nil
}

func (s Selection) sumAmounts() clause.Expr {
	if s.productID != nil {
		return gorm.Expr("coalesce(sum((SELECT sum(line_total) FROM order_lines WHERE order_id = orders.id AND product_id = ?)), 0)", s.productID)
	}
	return gorm.Expr("coalesce(sum(" + s.definition.AmountColumn + "), 0)")
}

// getMonthColumn returns the column that dates a record, and a function that converts a calendar date to its type.
func (s Selection) getMonthColumn() (column string, convertDate func(time.Time) clause.Expr) {
	if s.definition.DateColumn != "" {
		return s.definition.DateColumn, func(date time.Time) clause.Expr { return gorm.Expr("?::date", date.Format(time.DateOnly)) }
	}
	return "decided_at", func(date time.Time) clause.Expr {
		return gorm.Expr("?::timestamptz", calendar.GetStartOfDay(date, s.Principal.Company.Location))
	}
}
