package orders

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"tillbook/server/api"
	"tillbook/server/internal/auth"
	"tillbook/server/internal/database"
	"tillbook/server/internal/workflow"
)

func (store) Load(db *gorm.DB, principal auth.Principal, ids []uuid.UUID) ([]api.Order, error) {
	rows, err := workflow.LoadRows[order](db, Definition, principal, ids)
	orders := make([]api.Order, len(rows))
	for index, row := range rows {
		orders[index] = row.buildResponse()
		if !workflow.CanSeeAmounts(principal) {
			removeAmounts(&orders[index])
		}
	}
	return orders, err
}

func (o *order) GetContentColumns() database.Columns {
	lines := database.SelectJSONArray(`
		SELECT product_id AS "productId", product_name AS "productName", unit, qty, unit_price AS "unitPrice", line_total AS "lineTotal"
		FROM order_lines WHERE order_id = orders.id ORDER BY position`)
	return database.Columns{"number": &o.Number, "subtotal": &o.Subtotal, "note": &o.Note, lines: database.NewJSONTarget(&o.Lines)}
}

func (o *order) buildResponse() api.Order {
	response := api.Order{
		ID:              o.ID,
		Number:          o.Number,
		DealerID:        *o.DealerID,
		DealerName:      o.DealerName,
		CreatedBy:       o.CreatedBy,
		CreatedByName:   o.CreatedByName,
		Lines:           o.Lines,
		Subtotal:        &o.Subtotal,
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
	if o.Status != StatusRejected {
		response.ApprovedBy, response.ApprovedAt = o.DecidedBy, o.DecidedAt
	}
	return response
}

func removeAmounts(order *api.Order) {
	order.Subtotal = nil
	for index := range order.Lines {
		order.Lines[index].UnitPrice, order.Lines[index].LineTotal = nil, nil
	}
}
