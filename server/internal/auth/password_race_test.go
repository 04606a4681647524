package auth_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"tillbook/server/internal/apitest"
)

// sendDuringPasswordReset replaces user's password after the request of send has read the old one.
func sendDuringPasswordReset(t *testing.T, server *apitest.Server, user *apitest.Client, send func() *apitest.Response) *apitest.Response {
	reset := server.DB.Begin()
	defer reset.Rollback()
	require.NoError(t, reset.Exec("UPDATE users SET password_hash = 'replaced' WHERE id = ?", user.ID).Error)

	responses := make(chan *apitest.Response, 1)
	go func() { responses <- send() }()
	apitest.WaitUntil(t, "the request ends or waits for the reset", func() bool {
		return len(responses) > 0 || server.CountRows("pg_stat_activity", "datname = current_database()", "wait_event_type = 'Lock'") > 0
	})
	require.NoError(t, reset.Commit().Error)
	return <-responses
}

func TestLoginWithAPasswordThatIsBeingReplacedIsRefused(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	user := server.Superadmin

	response := sendDuringPasswordReset(t, server, user, func() *apitest.Response { return logIn(user, user.Email, apitest.Password) })

	response.RequireError(http.StatusUnauthorized, "invalid_credentials")
}

func TestPasswordChangeDoesNotUndoAConcurrentReset(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	user := server.Superadmin

	response := sendDuringPasswordReset(t, server, user, func() *apitest.Response { return changePassword(user, apitest.Password, newPassword) })

	response.RequireFieldError(http.StatusUnprocessableEntity, "currentPassword")
}
