package seed

import (
	"bytes"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"tillbook/server/api"
	"tillbook/server/internal/auth"
	"tillbook/server/internal/workflow"
)

type expenseEntry struct {
	category    api.ExpenseCategory
	description string
	amount      int64
	// work is set for vehicle maintenance.
	work []api.ExpenseSubcategory
}

var (
	diesel    = expenseEntry{"travel", "Diesel for the week's dealer visits", 2_850, nil}
	lunch     = expenseEntry{"food", "Lunch during dealer visits", 320, nil}
	hotel     = expenseEntry{"lodging", "One night in Jalgaon", 1_800, nil}
	tolls     = expenseEntry{"travel", "Tolls on the Pune road", 410, nil}
	printing  = expenseEntry{"other", "Leaflets for the farmers' meeting", 1_250, nil}
	oilChange = expenseEntry{"vehicle_maintenance", "Oil change and one rear tyre", 3_450, []api.ExpenseSubcategory{"engine_oil", "tyre"}}
	brakeJob  = expenseEntry{"vehicle_maintenance", "Service with new front brake pads", 5_200, []api.ExpenseSubcategory{"brake_pad", "service"}}
	battery   = expenseEntry{"vehicle_maintenance", "Battery replaced", 6_100, []api.ExpenseSubcategory{"battery"}}
)

type expensePlan struct {
	expenseEntry
	creator    auth.Principal
	createdAt  time.Time
	status     api.ExpenseStatus
	hasReceipt bool
	odometerKm int
}

// planExpenseHistory takes each rep's vehicle from its first reading to its current one.
func (s *seeder) planExpenseHistory() {
	for index, rep := range s.reps {
		for age := historyDayCount - index; age > 3; age -= 5 + s.random.IntN(5) {
			entry := pickItem(s, []expenseEntry{diesel, diesel, lunch, hotel, tolls, printing})
			entry.amount += 10 * s.random.Int64N(entry.amount/50)
			s.planExpense(expensePlan{entry, rep, s.pickWorkingTime(age), "approved", false, 0})
		}
		currentKm := vehicleCatalog[index].currentKm
		s.planExpense(expensePlan{oilChange, rep, s.pickWorkingTime(150), "approved", true, currentKm - 9_400})
		s.planExpense(expensePlan{battery, rep, s.pickWorkingTime(88), "approved", true, currentKm - 5_150})
		s.planExpense(expensePlan{brakeJob, rep, s.pickWorkingTime(12), "approved", true, currentKm})
	}
}

// planOpenExpenses includes a vehicle reading, a duplicate, and claims with and without a receipt.
func (s *seeder) planOpenExpenses() {
	firstRep, secondRep := s.reps[0], s.reps[1]
	for _, plan := range []expensePlan{
		{oilChange, secondRep, s.pickWorkingTime(1), "submitted", true, vehicleCatalog[1].currentKm + 300},
		{hotel, secondRep, s.pickWorkingTime(2), "approved", true, 0},
		{hotel, secondRep, s.pickWorkingTime(2), "submitted", false, 0},
		{diesel, firstRep, s.now.Add(-2 * time.Hour), "submitted", true, 0},
		{printing, firstRep, s.pickWorkingTime(3), "rejected", false, 0},
		{lunch, firstRep, s.now.Add(-30 * time.Minute), "draft", false, 0},
	} {
		s.planExpense(plan)
	}
}

func (s *seeder) planExpense(plan expensePlan) {
	id := uuid.New()
	input := api.ExpenseInput{
		ID:            &id,
		Category:      plan.category,
		Subcategories: &plan.work,
		OdometerKm:    &plan.odometerKm,
		Amount:        new(decimal.NewFromInt(plan.amount)),
		SpentOn:       new(s.getDate(plan.createdAt)),
		Description:   &plan.description,
		ShouldSubmit:  new(plan.status != api.ExpenseStatusDraft),
	}
	planCreation(s, &s.expenses.Service, plan.createdAt, plan.creator, input)

	if plan.hasReceipt {
		s.schedule(plan.createdAt, func() error {
			image, err := drawReceipt(input)
			if err != nil {
				return fmt.Errorf("draw a receipt: %w", err)
			}
			_, err = s.expenses.AttachReceipt(s.ctx, workflow.Caller{Principal: plan.creator}, id, bytes.NewReader(image))
			return err
		})
	}
	if plan.status == api.ExpenseStatusApproved || plan.status == api.ExpenseStatusRejected {
		planDecision(s, &s.expenses.Service, plan.createdAt, id, string(plan.status), "Please attach the printer's bill")
	}
}
