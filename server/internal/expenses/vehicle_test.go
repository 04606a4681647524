package expenses_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"tillbook/server/api"
	"tillbook/server/internal/apitest"
)

func withReading(odometerKm int) body {
	return body{"category": "vehicle_maintenance", "subcategories": []string{"engine_oil", "tyre"}, "odometerKm": odometerKm}
}

func getLastReading(s *apitest.Supplier, vehicleID uuid.UUID) int {
	return apitest.Decode[api.Vehicle](s.Admin.Get("/vehicles/"+vehicleID.String()), 200).LastOdometerKm
}

func updateVehicle(s *apitest.Supplier, vehicleID uuid.UUID, changes body) {
	s.Admin.Patch("/vehicles/"+vehicleID.String(), changes).RequireStatus(200)
}

func TestOdometerRangeAgreesWithTheApp(t *testing.T) {
	t.Parallel()
	s := apitest.StartSupplier(t)
	vehicleID := s.CreateVehicle(s.Rep.ID, 0)
	vectors := apitest.ReadVectors[[]struct {
		LastOdometerKm, OdometerKm int
		ErrorCode                  string
	}](t, "odometer.json")

	for _, vector := range vectors {
		updateVehicle(s, vehicleID, body{"lastOdometerKm": vector.LastOdometerKm})

		requireOutcome(t, s.Rep.Post("/expenses", s.BuildExpense(withReading(vector.OdometerKm))), "odometerKm", vector.ErrorCode)
	}
}

func TestMaintenanceNeedsAnAssignedVehicle(t *testing.T) {
	t.Parallel()
	s := apitest.StartSupplier(t)

	requireOutcome(t, s.Rep.Post("/expenses", s.BuildExpense(withReading(100))), "vehicleId", "no_vehicle")
}

func TestSubmittedDraftTakesTheAssignedVehicle(t *testing.T) {
	t.Parallel()
	s := apitest.StartSupplier(t)
	draft := s.CreateExpense(s.Rep, "draft", withReading(42_300))
	vehicleID := s.CreateVehicle(s.Rep.ID, 42_000)

	expense := apitest.Decode[api.Expense](apitest.MoveRecord(s.Rep, "/expenses", draft.ID, "submitted"), 200)

	assert.Equal(t, vehicleID, *expense.VehicleID)
	assert.Equal(t, []api.ExpenseSubcategory{"engine_oil", "tyre"}, expense.Subcategories)
	assert.Equal(t, []api.ID{draft.ID}, apitest.ListIDs(s.Admin, "/expenses?vehicleId="+vehicleID.String()))
}

func TestSubmissionAfterAChangeOfVehicleIsRefused(t *testing.T) {
	t.Parallel()
	s := apitest.StartSupplier(t)
	vehicleID := s.CreateVehicle(s.Rep.ID, 42_000)
	draft := s.CreateExpense(s.Rep, "draft", withReading(42_300), body{"vehicleId": vehicleID})
	updateVehicle(s, vehicleID, body{"assignedUserId": s.OtherRep.ID})
	s.CreateVehicle(s.Rep.ID, 42_000)

	apitest.MoveRecord(s.Rep, "/expenses", draft.ID, "submitted").RequireError(422, "vehicle_changed")
}

func TestDraftWithAnUnknownVehicleIsRefused(t *testing.T) {
	t.Parallel()
	s := apitest.StartSupplier(t)

	s.Rep.Post("/expenses", body{"category": "vehicle_maintenance", "vehicleId": uuid.New()}).RequireFieldError(422, "vehicleId")
}

func TestOtherCategoriesKeepNoVehicleFields(t *testing.T) {
	t.Parallel()
	s := apitest.StartSupplier(t)
	vehicleID := s.CreateVehicle(s.Rep.ID, 42_000)

	expense := s.CreateExpense(s.Rep, "approved", withReading(50_000), body{"category": "food", "vehicleId": vehicleID})

	assert.Nil(t, expense.VehicleID)
	assert.Empty(t, expense.Subcategories)
	assert.Equal(t, 42_000, getLastReading(s, vehicleID))
}

func TestOnlyApprovalRaisesTheReading(t *testing.T) {
	t.Parallel()
	s := apitest.StartSupplier(t)
	vehicleID := s.CreateVehicle(s.Rep.ID, 42_000)

	s.CreateExpense(s.Rep, "submitted", withReading(50_000))
	s.CreateExpense(s.Rep, "rejected", withReading(51_000))
	s.CreateExpense(s.Rep, "approved", withReading(42_300))

	assert.Equal(t, 42_300, getLastReading(s, vehicleID))
	assert.Contains(t, s.GetLog(), `"field":"lastOdometerKm","before":"42000","after":"42300"`)
}

func TestLateApprovalNeverLowersTheReading(t *testing.T) {
	t.Parallel()
	s := apitest.StartSupplier(t)
	vehicleID := s.CreateVehicle(s.Rep.ID, 42_000)
	earlier := s.CreateExpense(s.Rep, "submitted", withReading(42_300))
	s.CreateExpense(s.Rep, "approved", withReading(43_000))

	apitest.MoveRecord(s.Admin, "/expenses", earlier.ID, "approved").RequireStatus(200)

	assert.Equal(t, 43_000, getLastReading(s, vehicleID))
}

func TestApprovalUpdatesTheVehicleOfTheSubmission(t *testing.T) {
	t.Parallel()
	s := apitest.StartSupplier(t)
	formerID := s.CreateVehicle(s.Rep.ID, 42_000)
	expense := s.CreateExpense(s.Rep, "submitted", withReading(42_300))
	updateVehicle(s, formerID, body{"assignedUserId": s.OtherRep.ID})
	currentID := s.CreateVehicle(s.Rep.ID, 10_000)

	apitest.MoveRecord(s.Admin, "/expenses", expense.ID, "approved").RequireStatus(200)

	assert.Equal(t, 42_300, getLastReading(s, formerID))
	assert.Equal(t, 10_000, getLastReading(s, currentID))
}
