package collections

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"
	"gorm.io/gorm"

	"tillbook/server/api"
	"tillbook/server/internal/auth"
	"tillbook/server/internal/database"
	"tillbook/server/internal/workflow"
)

type collection struct {
	workflow.Record
	Number              string `gorm:"->"`
	OrderID             *uuid.UUID
	OrderNumber         *string `gorm:"->"`
	Amount              decimal.Decimal
	Mode                api.PaymentMode
	Reference           string
	CollectedOn         time.Time
	ReferenceSearchText string
}

// store implements workflow.Store for collections.
type store struct{}

// GetOptions always submits, because a collection has no draft.
func (store) GetOptions(input api.CollectionInput) workflow.SaveOptions {
	return workflow.SaveOptions{ID: input.ID, ShouldSubmit: true}
}

func (store) Save(write *workflow.Write, input api.CollectionInput) error {
	row, err := buildCollection(write, input)
	if err != nil {
		return err
	}
	return write.SaveRow(row)
}

func (store) PrepareSubmission(write *workflow.Write) error {
	var row collection
	if err := write.Tx.Take(&row, "id = ?", write.Record.ID).Error; err != nil {
		return fmt.Errorf("read collection: %w", err)
	}
	_, err := buildCollection(write, api.CollectionInput{
		DealerID:    *row.DealerID,
		OrderID:     row.OrderID,
		Amount:      row.Amount,
		Mode:        row.Mode,
		Reference:   &row.Reference,
		CollectedOn: api.Date{Time: row.CollectedOn},
	})
	return err
}

func (store) Load(db *gorm.DB, principal auth.Principal, ids []uuid.UUID) ([]api.Collection, error) {
	rows, err := workflow.LoadRows[collection](db, Definition, principal, ids)
	collections := make([]api.Collection, len(rows))
	for index, row := range rows {
		collections[index] = row.buildResponse()
	}
	return collections, err
}

func (c *collection) GetContentColumns() database.Columns {
	return database.Columns{
		"number":       &c.Number,
		"amount":       &c.Amount,
		"mode":         &c.Mode,
		"reference":    &c.Reference,
		"collected_on": &c.CollectedOn,
		"order_id":     &c.OrderID,
		"(SELECT orders.number FROM orders WHERE orders.id = order_id)": &c.OrderNumber,
	}
}

func (c *collection) buildResponse() api.Collection {
	return api.Collection{
		ID:              c.ID,
		Number:          c.Number,
		DealerID:        *c.DealerID,
		DealerName:      c.DealerName,
		OrderID:         c.OrderID,
		OrderNumber:     c.OrderNumber,
		CreatedBy:       c.CreatedBy,
		CreatedByName:   c.CreatedByName,
		Amount:          c.Amount,
		Mode:            c.Mode,
		Reference:       c.Reference,
		CollectedOn:     api.Date{Time: c.CollectedOn},
		Status:          api.CollectionStatus(c.Status),
		RejectionReason: c.RejectionReason,
		DecidedBy:       c.DecidedBy,
		SubmittedAt:     c.SubmittedAt,
		CreatedAt:       c.CreatedAt,
		UpdatedAt:       c.UpdatedAt,
		Version:         c.Version,
		StatusEvents:    c.StatusEvents,
		AllowedActions:  c.AllowedActions,
		ApprovalHints:   c.ApprovalHints,
	}
}
