package orders

import (
	"fmt"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"
	"gorm.io/gorm"

	"tillbook/server/api"
	"tillbook/server/internal/auth"
	"tillbook/server/internal/database"
	"tillbook/server/internal/workflow"
)

func (store) Load(db *gorm.DB, principal auth.Principal, ids []uuid.UUID) ([]api.Order, error) {
	rows, err := workflow.LoadRows[order](db, Definition, principal, ids)
	if err != nil {
		return nil, err
	}
	canSeeAmounts := workflow.CanSeeAmounts(principal)
	linesByOrderID, err := loadLines(db, ids, canSeeAmounts)
	if err != nil {
		return nil, fmt.Errorf("load order lines: %w", err)
	}

	orders := make([]api.Order, len(rows))
	for index, row := range rows {
		orders[index] = row.buildResponse(linesByOrderID[row.ID], canSeeAmounts)
	}
	return orders, nil
}

func (o *order) GetContentColumns() database.Columns {
	return database.Columns{"number": &o.Number, "subtotal": &o.Subtotal, "note": &o.Note}
}

func loadLines(db *gorm.DB, orderIDs []uuid.UUID, canSeeAmounts bool) (map[uuid.UUID][]api.OrderLine, error) {
	query := db.Raw(`
		SELECT order_id, product_id, product_name, unit, qty, unit_price, line_total
		FROM order_lines WHERE ? ORDER BY order_id, position`, database.MatchIDs("order_id", orderIDs))

	linesByOrderID := make(map[uuid.UUID][]api.OrderLine, len(orderIDs))
	var orderID uuid.UUID
	var line api.OrderLine
	var unitPrice, lineTotal decimal.Decimal
	targets := []any{&orderID, &line.ProductID, &line.ProductName, &line.Unit, &line.Qty, &unitPrice, &lineTotal}
	err := database.ScanRows(query, targets, func() {
		if canSeeAmounts {
			line.UnitPrice, line.LineTotal = new(unitPrice), new(lineTotal)
		}
		linesByOrderID[orderID] = append(linesByOrderID[orderID], line)
	})
	return linesByOrderID, err
}

func (o *order) buildResponse(lines []api.OrderLine, canSeeAmounts bool) api.Order {
	response := api.Order{
		ID:              o.ID,
		Number:          o.Number,
		DealerID:        *o.DealerID,
		DealerName:      o.DealerName,
		CreatedBy:       o.CreatedBy,
		CreatedByName:   o.CreatedByName,
		Lines:           lines,
		Status:          api.OrderStatus(o.Status),
		RejectionReason: o.RejectionReason,
		Note:            o.Note,
		SubmittedAt:     o.SubmittedAt,
		CreatedAt:       o.CreatedAt,
		UpdatedAt:       o.UpdatedAt,
		Version:         o.Version,
		StatusEvents:    o.StatusEvents,
		AllowedActions:  o.AllowedActions,
		ApprovalHints:   o.ApprovalHints,
	}
	if lines == nil {
		response.Lines = []api.OrderLine{}
	}
	if o.Status != StatusRejected {
		response.ApprovedBy, response.ApprovedAt = o.DecidedBy, o.DecidedAt
	}
	if canSeeAmounts {
		response.Subtotal = &o.Subtotal
	}
	return response
}
