package expenses

import (
	"fmt"
	"strings"

	"tillbook/server/api"
	"tillbook/server/internal/apperror"
	"tillbook/server/internal/calendar"
	"tillbook/server/internal/money"
	"tillbook/server/internal/optional"
	"tillbook/server/internal/search"
	"tillbook/server/internal/workflow"
)

const maxAgeDays = 90

// buildExpense leaves out the vehicle fields of any category but vehicle maintenance.
func buildExpense(input api.ExpenseInput) *expense {
	description := strings.TrimSpace(optional.GetValue(input.Description))
	row := &expense{
		Category:              input.Category,
		Subcategories:         []api.ExpenseSubcategory{},
		Amount:                input.Amount,
		Description:           description,
		DescriptionSearchText: search.Normalize(description),
	}
	if input.SpentOn != nil {
		row.SpentOn = &input.SpentOn.Time
	}
	if input.Category == api.ExpenseCategoryVehicleMaintenance {
		row.Subcategories = append(row.Subcategories, optional.GetValue(input.Subcategories)...)
		row.VehicleID, row.OdometerKm = input.VehicleID, input.OdometerKm
	}
	return row
}

func checkAndSave(write *workflow.Write, row *expense) error {
	check := checkDraft
	if write.IsSubmitting() {
		check = checkSubmission
	}
	var fieldErrors apperror.FieldErrors
	if err := check(write, &fieldErrors, row); err != nil {
		return err
	}
	if err := fieldErrors.Err(); err != nil {
		return err
	}
	return write.SaveRow(row)
}

func checkDraft(write *workflow.Write, fieldErrors *apperror.FieldErrors, row *expense) error {
	if row.Amount != nil {
		money.ExpenseLimit.Check(fieldErrors, "amount", *row.Amount)
	}
	if row.VehicleID == nil {
		return nil
	}
	return checkVehicleExists(write.Tx, fieldErrors, *row.VehicleID)
}

func checkSubmission(write *workflow.Write, fieldErrors *apperror.FieldErrors, row *expense) error {
	if row.Amount == nil {
		fieldErrors.Add("amount", apperror.FieldRequired, "amount is required")
	} else {
		money.ExpenseLimit.CheckPositive(fieldErrors, "amount", *row.Amount)
	}

	switch oldestDate := write.GetToday().AddDate(0, 0, -maxAgeDays); {
	case row.SpentOn == nil:
		fieldErrors.Add("spentOn", apperror.FieldRequired, "spentOn is required")
	case row.SpentOn.Before(oldestDate):
		fieldErrors.Add("spentOn", "date_too_old", fmt.Sprintf("spentOn must be at most %d days old", maxAgeDays))
	default:
		calendar.CheckNotInFuture(fieldErrors, "spentOn", *row.SpentOn, write.GetToday())
	}

	if row.Category != api.ExpenseCategoryVehicleMaintenance {
		return nil
	}
	if len(row.Subcategories) == 0 {
		fieldErrors.Add("subcategories", apperror.FieldRequired, "subcategories must have at least 1 item")
	}
	return linkVehicle(write, fieldErrors, row)
}
