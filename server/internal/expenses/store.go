package expenses

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"
	"gorm.io/gorm"

	"tillbook/server/api"
	"tillbook/server/internal/auth"
	"tillbook/server/internal/database"
	"tillbook/server/internal/optional"
	"tillbook/server/internal/workflow"
)

type expense struct {
	workflow.Record
	Category              api.ExpenseCategory
	Subcategories         []api.ExpenseSubcategory `gorm:"serializer:json"`
	VehicleID             *uuid.UUID
	VehicleRegistration   *string `gorm:"->"`
	OdometerKm            *int
	Amount                *decimal.Decimal
	SpentOn               *time.Time
	Description           string
	DescriptionSearchText string
	ReceiptID             *uuid.UUID `gorm:"->"`
}

// store implements workflow.Store for expenses.
type store struct{}

func (store) GetOptions(input api.ExpenseInput) workflow.SaveOptions {
	return workflow.SaveOptions{ID: input.ID, ShouldSubmit: optional.GetValue(input.ShouldSubmit)}
}

func (store) Save(write *workflow.Write, input api.ExpenseInput) error {
	return checkAndSave(write, buildExpense(input))
}

// PrepareSubmission also saves, because a draft without a vehicle takes its creator's.
func (store) PrepareSubmission(write *workflow.Write) error {
	var row expense
	if err := write.Tx.Take(&row, "id = ?", write.Record.ID).Error; err != nil {
		return fmt.Errorf("read expense: %w", err)
	}
	return checkAndSave(write, &row)
}

func (store) Load(db *gorm.DB, principal auth.Principal, ids []uuid.UUID) ([]api.Expense, error) {
	rows, err := workflow.LoadRows[expense](db, Definition, principal, ids)
	expenses := make([]api.Expense, len(rows))
	for index, row := range rows {
		expenses[index] = row.buildResponse()
	}
	return expenses, err
}

func (e *expense) GetContentColumns() database.Columns {
	return database.Columns{
		"category":      &e.Category,
		"subcategories": database.NewJSONTarget(&e.Subcategories),
		"odometer_km":   &e.OdometerKm,
		"amount":        &e.Amount,
		"spent_on":      &e.SpentOn,
		"description":   &e.Description,
		"receipt_id":    &e.ReceiptID,
		"vehicle_id":    &e.VehicleID,
		"(SELECT registration FROM vehicles WHERE vehicles.id = vehicle_id)": &e.VehicleRegistration,
	}
}

func (e *expense) buildResponse() api.Expense {
	response := api.Expense{
		ID:                  e.ID,
		Category:            e.Category,
		Subcategories:       e.Subcategories,
		VehicleID:           e.VehicleID,
		VehicleRegistration: e.VehicleRegistration,
		OdometerKm:          e.OdometerKm,
		Amount:              e.Amount,
		Description:         e.Description,
		Status:              api.ExpenseStatus(e.Status),
		CreatedBy:           e.CreatedBy,
		CreatedByName:       e.CreatedByName,
		RejectionReason:     e.RejectionReason,
		DecidedBy:           e.DecidedBy,
		SubmittedAt:         e.SubmittedAt,
		CreatedAt:           e.CreatedAt,
		UpdatedAt:           e.UpdatedAt,
		Version:             e.Version,
		StatusEvents:        e.StatusEvents,
		AllowedActions:      e.AllowedActions,
		ApprovalHints:       e.ApprovalHints,
	}
	if e.SpentOn != nil {
		response.SpentOn = &api.Date{Time: *e.SpentOn}
	}
	if e.ReceiptID != nil {
		response.ReceiptURL = new(formatReceiptURL(e.ID, *e.ReceiptID))
	}
	return response
}
