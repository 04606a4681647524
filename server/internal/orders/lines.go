package orders

import (
	"fmt"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"
	"gorm.io/gorm"

	"tillbook/server/api"
	"tillbook/server/internal/apperror"
	"tillbook/server/internal/database"
	"tillbook/server/internal/money"
	"tillbook/server/internal/workflow"
)

type product struct {
	ID        uuid.UUID
	Name      string
	Unit      api.Unit
	UnitPrice decimal.Decimal
	Active    bool
}

// buildLines prices inputs and adds their violations to fieldErrors. On the submission
// of a user who may not set prices, it also returns the prices that are out of date.
func buildLines(write *workflow.Write, fieldErrors *apperror.FieldErrors, inputs []api.OrderLineInput) ([]orderLine, []api.PriceChange, error) {
	if len(inputs) == 0 {
		if write.IsSubmitting() {
			fieldErrors.Add("lines", apperror.FieldRequired, "lines must have at least 1 item")
		}
		return nil, nil, nil
	}
	productsByID, err := loadProducts(write.Tx, inputs)
	if err != nil {
		return nil, nil, err
	}

	lines := make([]orderLine, len(inputs))
	var priceChanges []api.PriceChange
	for index, input := range inputs {
		product := productsByID[input.ProductID]
		unitPrice := product.UnitPrice
		if input.UnitPrice != nil {
			unitPrice = *input.UnitPrice
		}
		lines[index] = orderLine{
			OrderID:     write.Record.ID,
			Position:    index,
			ProductID:   product.ID,
			ProductName: product.Name,
			Unit:        product.Unit,
			Qty:         input.Qty,
			UnitPrice:   unitPrice,
			LineTotal:   money.CalculateLineTotal(input.Qty, unitPrice),
		}
		checkLine(fieldErrors, lines[index], product, write.IsSubmitting())

		if write.IsSubmitting() && !write.Principal.IsAdmin() && !unitPrice.Equal(product.UnitPrice) {
			priceChanges = append(priceChanges, api.PriceChange{
				ProductID:     product.ID,
				ProductName:   product.Name,
				PreviousPrice: unitPrice,
				CurrentPrice:  product.UnitPrice,
			})
		}
	}
	return lines, priceChanges, nil
}

// checkLine takes the zero product for an unknown productId.
func checkLine(fieldErrors *apperror.FieldErrors, line orderLine, product product, isSubmitting bool) {
	path := fmt.Sprintf("lines.%d.", line.Position)
	if product.ID == uuid.Nil {
		fieldErrors.Add(path+"productId", apperror.FieldNotFound, path+"productId is not a product")
	} else if isSubmitting && !product.Active {
		fieldErrors.Add(path+"productId", apperror.FieldInactive, path+"productId is a deactivated product")
	}

	if isSubmitting {
		money.QuantityLimit.CheckPositive(fieldErrors, path+"qty", line.Qty)
	} else {
		money.QuantityLimit.Check(fieldErrors, path+"qty", line.Qty)
	}
	money.UnitPriceLimit.Check(fieldErrors, path+"unitPrice", line.UnitPrice)
}

func loadProducts(tx *gorm.DB, inputs []api.OrderLineInput) (map[uuid.UUID]product, error) {
	ids := make([]uuid.UUID, len(inputs))
	for index, input := range inputs {
		ids[index] = input.ProductID
	}
	productsByID := make(map[uuid.UUID]product, len(ids))
	var row product
	query := tx.Raw("SELECT id, name, unit, unit_price, active FROM products WHERE ?", database.MatchIDs("id", ids))
	err := database.ScanRows(query, []any{&row.ID, &row.Name, &row.Unit, &row.UnitPrice, &row.Active}, func() {
		productsByID[row.ID] = row
	})
	if err != nil {
		return nil, fmt.Errorf("load products: %w", err)
	}
	return productsByID, nil
}
