package orders

import (
	"fmt"
	"strings"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"tillbook/server/api"
	"tillbook/server/internal/apperror"
	"tillbook/server/internal/money"
	"tillbook/server/internal/optional"
	"tillbook/server/internal/search"
	"tillbook/server/internal/workflow"
)

type order struct {
	workflow.Record
	Number            *string `gorm:"->"`
	Subtotal          decimal.Decimal
	Note              string
	ProductSearchText string
	Lines             []api.OrderLine `gorm:"-"`
}

type orderLine struct {
	OrderID     uuid.UUID
	Position    int
	ProductID   uuid.UUID
	ProductName string
	Unit        api.Unit
	Qty         decimal.Decimal
	UnitPrice   decimal.Decimal
	LineTotal   decimal.Decimal
}

// store implements workflow.Store for orders.
type store struct{}

func (store) GetOptions(input api.OrderInput) workflow.SaveOptions {
	return workflow.SaveOptions{ID: input.ID, ShouldSubmit: optional.GetValue(input.ShouldSubmit)}
}

func (store) Save(write *workflow.Write, input api.OrderInput) error {
	row, lines, err := buildOrder(write, input)
	if err != nil {
		return err
	}
	if write.IsDealerChanged() {
		if err := requireNoCollections(write); err != nil {
			return err
		}
	}
	if err := write.SaveRow(row); err != nil {
		return fmt.Errorf("save order: %w", err)
	}
	if !write.IsNew() {
		if err := write.Tx.Where("order_id = ?", row.ID).Delete(&orderLine{}).Error; err != nil {
			return fmt.Errorf("delete order lines: %w", err)
		}
	}
	if len(lines) == 0 {
		return nil
	}
	return write.InsertRows(lines)
}

func (store) PrepareSubmission(write *workflow.Write) error {
	var lines []api.OrderLineInput
	err := write.Tx.Model(&orderLine{}).Where("order_id = ?", write.Record.ID).Order("position").Find(&lines).Error
	if err != nil {
		return fmt.Errorf("read order lines: %w", err)
	}
	_, _, err = buildOrder(write, api.OrderInput{DealerID: *write.Record.DealerID, Lines: &lines})
	return err
}

// requireNoCollections keeps a collection and its linked order with one dealer.
func requireNoCollections(write *workflow.Write) error {
	var collectionCount int64
	if err := write.Tx.Table("collections").Where("order_id = ?", write.Record.ID).Count(&collectionCount).Error; err != nil {
		return fmt.Errorf("count linked collections: %w", err)
	}
	if collectionCount > 0 {
		return apperror.InvalidField("dealerId", apperror.FieldNotAllowed, "dealerId can't change once a collection is linked to the order")
	}
	return nil
}

// buildOrder validates input, and returns the rows that store it.
func buildOrder(write *workflow.Write, input api.OrderInput) (*order, []orderLine, error) {
	var fieldErrors apperror.FieldErrors
	if err := write.LinkDealer(&fieldErrors, input.DealerID); err != nil {
		return nil, nil, err
	}
	lines, priceChanges, err := buildLines(write, &fieldErrors, optional.GetValue(input.Lines))
	if err != nil {
		return nil, nil, err
	}

	row := &order{Note: strings.TrimSpace(optional.GetValue(input.Note))}
	productNames := make([]string, len(lines))
	for index, line := range lines {
		row.Subtotal = row.Subtotal.Add(line.LineTotal)
		productNames[index] = line.ProductName
	}
	row.ProductSearchText = search.BuildText(productNames...)
	if len(fieldErrors) == 0 {
		money.AmountLimit.Check(&fieldErrors, "subtotal", row.Subtotal)
	}

	if err := fieldErrors.Err(); err != nil {
		return nil, nil, err
	}
	if len(priceChanges) > 0 {
		refusal := apperror.Unprocessable("price_changed", "a unitPrice differs from its product's current price")
		refusal.PriceChanges = priceChanges
		return nil, nil, refusal
	}
	return row, lines, nil
}
