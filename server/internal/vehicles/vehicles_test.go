package vehicles_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tillbook/server/api"
	"tillbook/server/internal/apitest"
)

func getProfile(user *apitest.Client) api.Profile {
	return apitest.Decode[api.Profile](user.Get("/me"), http.StatusOK)
}

func updateVehicle(server *apitest.Server, id uuid.UUID, fields apitest.Body) *apitest.Response {
	return server.Superadmin.Patch("/vehicles/"+id.String(), fields)
}

func setUserVehicle(server *apitest.Server, user *apitest.Client, vehicleID *uuid.UUID) *apitest.Response {
	return server.Superadmin.Patch("/users/"+user.ID.String(), apitest.Body{"vehicleId": vehicleID})
}

func TestProfileShowsTheAssignedVehicle(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	rep := server.CreateUser(api.RoleRep)
	body := apitest.Body{"registration": "mh 15 ab 1234", "model": "Bolero", "assignedUserId": rep.ID, "lastOdometerKm": 42000}

	vehicle := apitest.Decode[api.Vehicle](server.Superadmin.Post("/vehicles", body), http.StatusCreated)

	profile := getProfile(rep)
	assert.Equal(t, &vehicle, profile.Vehicle)
	assert.Equal(t, &vehicle.ID, profile.VehicleID)
	assert.Equal(t, "MH 15 AB 1234", vehicle.Registration)
}

func TestRegistrationIsUniqueIgnoringCaseSpacesAndHyphens(t *testing.T) {
	t.Parallel()
	admin := apitest.StartServer(t).Superadmin
	admin.Post("/vehicles", apitest.Body{"registration": "MH 15 AB 1234", "model": "Bolero"}).RequireStatus(http.StatusCreated)

	response := admin.Post("/vehicles", apitest.Body{"registration": "mh15-ab-1234", "model": "Splendor"})

	assert.Equal(t, "duplicate", response.RequireFieldError(http.StatusUnprocessableEntity, "registration").Code)
}

func TestSearchFindsARegistrationTypedWithoutSpaces(t *testing.T) {
	t.Parallel()
	admin := apitest.StartServer(t).Superadmin
	for _, registration := range []string{"MH 15 AB 1234", "MH 15 CD 9876"} {
		admin.Post("/vehicles", apitest.Body{"registration": registration, "model": "Bolero"}).RequireStatus(http.StatusCreated)
	}

	page := apitest.Decode[api.VehiclePage](admin.Get("/vehicles?q=ab1234"), http.StatusOK)

	require.Len(t, page.Items, 1)
	assert.Equal(t, "MH 15 AB 1234", page.Items[0].Registration)
}

func TestAssigningFromEitherSideKeepsOneVehiclePerUserAndOneUserPerVehicle(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	assignments := map[string]func(*apitest.Client, uuid.UUID) *apitest.Response{
		"vehicle": func(user *apitest.Client, id uuid.UUID) *apitest.Response {
			return updateVehicle(server, id, apitest.Body{"assignedUserId": user.ID})
		},
		"user": func(user *apitest.Client, id uuid.UUID) *apitest.Response { return setUserVehicle(server, user, &id) },
	}
	for side, assign := range assignments {
		rep, otherRep := server.CreateUser(api.RoleRep), server.CreateUser(api.RoleRep)
		oldVehicleID, newVehicleID := server.CreateVehicle(rep.ID, 0), server.CreateVehicle(otherRep.ID, 0)

		assign(rep, newVehicleID).RequireStatus(http.StatusOK)

		oldVehicle := apitest.Decode[api.Vehicle](server.Superadmin.Get("/vehicles/"+oldVehicleID.String()), http.StatusOK)
		assert.Equal(t, &newVehicleID, getProfile(rep).VehicleID, side)
		assert.Nil(t, getProfile(otherRep).VehicleID, side)
		assert.Nil(t, oldVehicle.AssignedUserID, side)
	}
}

func TestConcurrentAssignmentsLeaveTheUserOneVehicle(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	rep := server.CreateUser(api.RoleRep)
	var vehicleIDs []uuid.UUID
	for range 8 {
		vehicleIDs = append(vehicleIDs, server.CreateVehicle(server.CreateUser(api.RoleRep).ID, 0))
	}

	statusCounts := apitest.CountConcurrentStatuses(len(vehicleIDs), func(index int) *apitest.Response {
		return updateVehicle(server, vehicleIDs[index], apitest.Body{"assignedUserId": rep.ID})
	})

	assert.Equal(t, map[int]int{http.StatusOK: 8}, statusCounts)
	assert.Equal(t, 1, server.CountRows("vehicles", "assigned_user_id IS NOT NULL"))
}

func TestNewUserCanBeGivenAVehicle(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	vehicleID := server.CreateVehicle(server.Superadmin.ID, 0)

	response := server.Superadmin.Post("/users", apitest.Body{"name": "Ravi", "email": apitest.CreateEmail(), "role": "rep", "vehicleId": vehicleID})

	assert.Equal(t, &vehicleID, apitest.Decode[api.User](response, http.StatusCreated).VehicleID)
}

func TestNullUnassignsAVehicle(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	rep := server.CreateUser(api.RoleRep)
	server.CreateVehicle(rep.ID, 0)

	setUserVehicle(server, rep, nil).RequireStatus(http.StatusOK)

	assert.Nil(t, getProfile(rep).Vehicle)
}

func TestEditingAUserKeepsTheirVehicleAndPassword(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	rep := server.CreateUser(api.RoleRep)
	vehicleID := server.CreateVehicle(rep.ID, 0)

	server.Superadmin.Patch("/users/"+rep.ID.String(), apitest.Body{"name": "Ravi"}).RequireStatus(http.StatusOK)

	profile := getProfile(rep)
	assert.Equal(t, &vehicleID, profile.VehicleID)
	assert.True(t, profile.HasPassword)
}

func TestDeactivatingAVehicleUnassignsIt(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	rep := server.CreateUser(api.RoleRep)

	updateVehicle(server, server.CreateVehicle(rep.ID, 0), apitest.Body{"active": false}).RequireStatus(http.StatusOK)

	assert.Nil(t, getProfile(rep).Vehicle)
}

func TestDeactivatedVehicleCannotBeAssigned(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	rep := server.CreateUser(api.RoleRep)
	vehicleID := server.CreateVehicle(rep.ID, 0)
	updateVehicle(server, vehicleID, apitest.Body{"active": false}).RequireStatus(http.StatusOK)

	setUserVehicle(server, rep, &vehicleID).RequireFieldError(http.StatusUnprocessableEntity, "vehicleId")
	updateVehicle(server, vehicleID, apitest.Body{"assignedUserId": rep.ID}).RequireFieldError(http.StatusUnprocessableEntity, "assignedUserId")
}

func TestAdminMayLowerTheOdometerAndIsAudited(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	vehicleID := server.CreateVehicle(server.Superadmin.ID, 420000)

	vehicle := apitest.Decode[api.Vehicle](updateVehicle(server, vehicleID, apitest.Body{"lastOdometerKm": 42000}), http.StatusOK)

	expected := apitest.AuditEntry{ActorID: server.Superadmin.ID, EntityID: vehicleID, Field: "lastOdometerKm", Before: "420000", After: "42000"}
	assert.Equal(t, 42000, vehicle.LastOdometerKm)
	assert.Equal(t, []apitest.AuditEntry{expected}, server.ListAuditEntries())
}
