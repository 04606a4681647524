package auth_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"tillbook/server/internal/apitest"
)

const newPassword = "a new password"

func changePassword(user *apitest.Client, currentPassword, password string) *apitest.Response {
	return user.Put("/me/password", apitest.Body{"currentPassword": currentPassword, "newPassword": password})
}

func TestPasswordChangeReplacesThePassword(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).Superadmin

	changePassword(user, apitest.Password, newPassword).RequireStatus(http.StatusNoContent)

	logIn(user, user.Email, apitest.Password).RequireStatus(http.StatusUnauthorized)
	logIn(user, user.Email, newPassword).RequireStatus(http.StatusOK)
}

func TestPasswordChangeRevokesOnlyTheOtherSessions(t *testing.T) {
	t.Parallel()
	firstPhone := apitest.StartServer(t).Superadmin
	secondPhone := createSession(firstPhone)

	changePassword(firstPhone, apitest.Password, newPassword).RequireStatus(http.StatusNoContent)

	firstPhone.Get("/me").RequireStatus(http.StatusOK)
	secondPhone.Get("/me").RequireStatus(http.StatusUnauthorized)
}

func TestPasswordChangeNeedsTheCurrentPassword(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).Superadmin

	actual := changePassword(user, "wrong password", newPassword).RequireFieldError(http.StatusUnprocessableEntity, "currentPassword")

	assert.Equal(t, "incorrect", actual.Code)
}

func TestPasswordChangeSharesTheLoginLimit(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).Superadmin

	failTenLogins(user, user.Email)

	changePassword(user, apitest.Password, newPassword).RequireStatus(http.StatusTooManyRequests)
}

func TestPasswordIs8CharactersTo72Bytes(t *testing.T) {
	t.Parallel()
	user := apitest.StartServer(t).Superadmin
	testCases := []struct{ name, password, expectedCode string }{
		{"7 characters", "1234567", "too_short"},
		{"7 characters in 21 bytes", strings.Repeat("क", 7), "too_short"},
		{"73 bytes", strings.Repeat("x", 73), "too_long"},
		{"25 characters in 75 bytes", strings.Repeat("क", 25), "too_long"},
	}
	for _, testCase := range testCases {
		t.Run(testCase.name, func(t *testing.T) {
			response := changePassword(user.WithTest(t), apitest.Password, testCase.password)

			assert.Equal(t, testCase.expectedCode, response.RequireFieldError(http.StatusUnprocessableEntity, "newPassword").Code)
		})
	}
	changePassword(user, apitest.Password, "12345678").RequireStatus(http.StatusNoContent)
}
