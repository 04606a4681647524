package auth_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"tillbook/server/api"
	"tillbook/server/internal/apitest"
)

func buildSetupRequest() apitest.Body {
	return apitest.Body{"name": "Asha Patil", "email": " Asha@Example.com ", "password": apitest.Password}
}

func TestSetupIsRequiredUntilItHasRun(t *testing.T) {
	t.Parallel()
	client := apitest.StartEmptyServer(t).NewAnonymousClient()
	before := apitest.Decode[api.SetupStatus](client.Get("/auth/setup"), http.StatusOK)

	client.Post("/auth/setup", buildSetupRequest()).RequireStatus(http.StatusCreated)

	after := apitest.Decode[api.SetupStatus](client.Get("/auth/setup"), http.StatusOK)
	assert.True(t, before.IsSetupRequired)
	assert.False(t, after.IsSetupRequired)
}

func TestSetupSignsInASuperadmin(t *testing.T) {
	t.Parallel()
	client := apitest.StartEmptyServer(t).NewAnonymousClient()

	session := apitest.Decode[api.Session](client.Post("/auth/setup", buildSetupRequest()), http.StatusCreated)

	profile := apitest.Decode[api.Profile](client.WithToken(session.Token).Get("/me"), http.StatusOK)
	assert.Equal(t, api.RoleSuperadmin, profile.Role)
	assert.Equal(t, "asha@example.com", profile.Email)
}

func TestSetupDefaultsToIndia(t *testing.T) {
	t.Parallel()
	client := apitest.StartEmptyServer(t).NewAnonymousClient()

	session := apitest.Decode[api.Session](client.Post("/auth/setup", buildSetupRequest()), http.StatusCreated)

	assert.Equal(t, "INR", session.User.Company.Currency)
	assert.Equal(t, "Asia/Kolkata", session.User.Company.TimeZone)
}

func TestSetupStoresTheCompany(t *testing.T) {
	t.Parallel()
	request := buildSetupRequest()
	request["companyName"], request["currency"], request["timeZone"] = "Shamba Inputs", "KES", "Africa/Nairobi"

	session := apitest.Decode[api.Session](apitest.StartEmptyServer(t).NewAnonymousClient().Post("/auth/setup", request), http.StatusCreated)

	assert.Equal(t, api.Company{Name: "Shamba Inputs", Currency: "KES", TimeZone: "Africa/Nairobi"}, session.User.Company)
}

func TestSetupRefusesInvalidFields(t *testing.T) {
	t.Parallel()
	client := apitest.StartEmptyServer(t).NewAnonymousClient()
	testCases := []struct{ field, value string }{
		{"name", "   "},
		{"email", "asha"},
		{"email", "Asha <asha@example.com>"},
		{"password", "short"},
		{"companyName", " "},
		{"currency", "ZZZ"},
		{"timeZone", "Mars/Olympus"},
		{"timeZone", "Local"},
		// Go reads this name as a file path and accepts it. PostgreSQL doesn't.
		{"timeZone", "Asia//Kolkata"},
		{"timeZone", ""},
	}
	for _, testCase := range testCases {
		t.Run(testCase.field+" "+testCase.value, func(t *testing.T) {
			request := buildSetupRequest()
			request[testCase.field] = testCase.value

			client.WithTest(t).Post("/auth/setup", request).RequireFieldError(http.StatusUnprocessableEntity, testCase.field)
		})
	}
}

func TestSetupIsRefusedOnceAUserExists(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)

	server.NewAnonymousClient().Post("/auth/setup", buildSetupRequest()).RequireError(http.StatusConflict, "already_exists")
}

func TestConcurrentSetupsCreateOneSuperadmin(t *testing.T) {
	t.Parallel()
	server := apitest.StartEmptyServer(t)

	statusCounts := apitest.CountConcurrentStatuses(20, func(index int) *apitest.Response {
		request := buildSetupRequest()
		request["email"] = fmt.Sprintf("owner%d@example.com", index)
		return server.NewAnonymousClient().Post("/auth/setup", request)
	})

	assert.Equal(t, map[int]int{http.StatusCreated: 1, http.StatusConflict: 19}, statusCounts)
	assert.Equal(t, 1, server.CountRows("users"))
}
