package expenses_test

import (
	"encoding/json"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tillbook/server/api"
	"tillbook/server/internal/apitest"
)

type body = apitest.Body

func getPath(expense api.Expense) string {
	return "/expenses/" + expense.ID.String()
}

// requireOutcome expects a created expense if errorCode is empty, and that code on field otherwise.
func requireOutcome(t *testing.T, response *apitest.Response, field, errorCode string) {
	t.Helper()
	if errorCode == "" {
		response.RequireStatus(201)
		return
	}
	require.Equal(t, errorCode, response.RequireFieldError(422, field).Code)
}

func TestRoleStatusActionTable(t *testing.T) {
	t.Parallel()
	const hidden = apitest.Hidden

	apitest.AccessTable{
		Path:     "/expenses",
		Statuses: []string{"draft", "submitted", "approved", "rejected"},
		Requests: []string{"edit", "delete", "submitted", "approved", "rejected"},
		Rows: map[string][]string{
			"creator":    {"edit delete submitted", "", "", ""},
			"other rep":  {hidden, hidden, hidden, hidden},
			"dealer":     {hidden, hidden, hidden, hidden},
			"factory":    {hidden, hidden, hidden, hidden},
			"admin":      {"", "approved rejected", "", ""},
			"superadmin": {"", "approved rejected", "", ""},
		},
		CreateRecord: func(s *apitest.Supplier, status string) api.ID {
			return s.CreateExpense(s.OtherRep, api.ExpenseStatus(status)).ID
		},
		BuildUpdateBody: func(s *apitest.Supplier) body { return s.BuildExpense() },
	}.Run(t)
}

func TestOnlyRepsCreateExpenses(t *testing.T) {
	t.Parallel()
	s := apitest.StartSupplier(t)

	for _, client := range []*apitest.Client{s.Admin, s.Superadmin, s.Factory, s.DealerUser} {
		client.Post("/expenses", s.BuildExpense()).RequireError(403, "forbidden")
	}
}

func TestDraftNeedsOnlyACategory(t *testing.T) {
	t.Parallel()
	s := apitest.StartSupplier(t)

	draft := apitest.Decode[api.Expense](s.Rep.Post("/expenses", body{"category": "vehicle_maintenance"}), 201)

	assert.Equal(t, api.ExpenseStatusDraft, draft.Status)
	assert.Nil(t, draft.Amount)
}

func TestIncompleteDraftNamesEveryMissingFieldOnSubmission(t *testing.T) {
	t.Parallel()
	s := apitest.StartSupplier(t)
	s.CreateVehicle(s.Rep.ID, 42_000)
	draft := apitest.Decode[api.Expense](s.Rep.Post("/expenses", body{"category": "vehicle_maintenance"}), 201)

	response := apitest.MoveRecord(s.Rep, "/expenses", draft.ID, "submitted")

	for _, field := range []string{"amount", "spentOn", "subcategories", "odometerKm"} {
		assert.Equal(t, "required", response.RequireFieldError(422, field).Code)
	}
}

func TestAmountIsFromOnePaisaToOneMillion(t *testing.T) {
	t.Parallel()
	s := apitest.StartSupplier(t)

	for amount, errorCode := range map[json.Number]string{
		"0": "too_small", "0.01": "", "0.011": "too_many_decimals", "1000000": "", "1000000.01": "too_large",
	} {
		requireOutcome(t, s.Rep.Post("/expenses", s.BuildExpense(body{"amount": amount})), "amount", errorCode)
	}
}

func TestDraftIsCheckedForTheUpperLimit(t *testing.T) {
	t.Parallel()
	s := apitest.StartSupplier(t)

	s.Rep.Post("/expenses", body{"category": "food", "amount": 1_000_001}).RequireFieldError(422, "amount")
}

func TestDateWindowAgreesWithTheApp(t *testing.T) {
	t.Parallel()
	s := apitest.StartSupplier(t)
	vectors := apitest.ReadVectors[[]struct {
		Now                          time.Time
		TimeZone, SpentOn, ErrorCode string
	}](t, "expense-dates.json")

	for _, vector := range vectors {
		require.NoError(t, s.DB.Exec("UPDATE company SET time_zone = ?", vector.TimeZone).Error)
		s.Clock.Set(vector.Now)

		requireOutcome(t, s.Rep.Post("/expenses", s.BuildExpense(body{"spentOn": vector.SpentOn})), "spentOn", vector.ErrorCode)
	}
}

func TestDateWindowAppliesAtSubmission(t *testing.T) {
	t.Parallel()
	s := apitest.StartSupplier(t)
	draft := s.CreateExpense(s.Rep, "draft")
	s.Clock.Set(s.Clock.Now().AddDate(0, 0, 91))

	apitest.MoveRecord(s.Rep, "/expenses", draft.ID, "submitted").RequireFieldError(422, "spentOn")
}

func TestFiltersNarrowTheList(t *testing.T) {
	t.Parallel()
	s := apitest.StartSupplier(t)
	s.CreateExpense(s.OtherRep, "submitted")
	lunch := s.CreateExpense(s.Rep, "approved", body{"category": "food", "description": "Lunch in Nashik", "spentOn": "2026-03-01"})
	s.Rep.Patch("/me", body{"name": "Asha Rao"}).RequireStatus(200)

	for _, filter := range []string{"q=IN+nashik", "q=asha", "category=food", "to=2026-03-01", "status=approved"} {
		assert.Equal(t, []api.ID{lunch.ID}, apitest.ListIDs(s.Admin, "/expenses?"+filter), filter)
		assert.Empty(t, apitest.ListIDs(s.OtherRep, "/expenses?"+filter), filter)
	}
}
