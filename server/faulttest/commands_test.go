package faulttest

import (
	"net/http"
	"os"
	"strings"
	"syscall"
	"testing"

	"github.com/caarlos0/env/v11"
	"github.com/gorilla/websocket"
	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tillbook/server/api"
	"tillbook/server/internal/apitest"
)

func TestServeNamesTheMissingVariables(t *testing.T) {
	t.Parallel()

	output, err := newCommand(t, nil, "serve").CombinedOutput()

	require.Error(t, err)
	assert.Regexp(t, "DATABASE_URL.*JWT_SECRET.*REDIS_URL", string(output))
}

func TestMigrateNeedsOnlyTheDatabase(t *testing.T) {
	t.Parallel()
	variables := apitest.Variables{"DATABASE_URL": apitest.CreateEmptyDatabase(t)}
	for name, value := range env.ToMap(os.Environ()) {
		if strings.HasPrefix(name, "PG") {
			variables[name] = value
		}
	}

	output, err := newCommand(t, []apitest.Variables{variables}, "migrate").CombinedOutput()

	require.NoError(t, err, "%s", output)
	connection, err := pgx.Connect(t.Context(), variables["DATABASE_URL"])
	require.NoError(t, err)
	defer connection.Close(t.Context())
	_, err = connection.Exec(t.Context(), "SELECT FROM users, orders, notifications")
	assert.NoError(t, err)
}

func TestRecoveryCodeLetsASuperadminSetAPassword(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	client := server.NewAnonymousClient().WithURL(startInstance(t, server.Variables).URL)

	output, err := newCommand(t, []apitest.Variables{server.Variables}, "recovery-code", server.Superadmin.Email).Output()

	require.NoError(t, err)
	body := apitest.Body{"email": server.Superadmin.Email, "code": string(output), "password": "a new password"}
	client.Post("/auth/password", body).RequireStatus(http.StatusOK)
}

func TestRecoveryCodeIsOnlyForASuperadmin(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)

	output, err := newCommand(t, []apitest.Variables{server.Variables}, "recovery-code", server.CreateUser(api.RoleAdmin).Email).CombinedOutput()

	require.Error(t, err)
	assert.Contains(t, string(output), "active superadmin")
}

func TestSIGTERMClosesSocketsAndFinishesTheRequestInProgress(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	stopping := startInstance(t, server.Variables)
	admin := server.Superadmin.WithURL(stopping.URL)
	socket := admin.OpenSocket()
	tx := server.DB.Begin()
	defer tx.Rollback()
	require.NoError(t, tx.Exec("LOCK TABLE products").Error)
	statuses := make(chan int, 1)
	go func() {
		defer close(statuses)
		statuses <- admin.Get("/products").Status
	}()
	apitest.WaitUntil(t, "the request waits for the lock", func() bool {
		return server.CountRows("pg_stat_activity", "datname = current_database()", "wait_event_type = 'Lock'") == 1
	})

	require.NoError(t, stopping.Process.Signal(syscall.SIGTERM))
	closeCode, _ := socket.WaitForClose()
	require.NoError(t, tx.Commit().Error)

	assert.Equal(t, websocket.CloseGoingAway, closeCode)
	assert.Equal(t, http.StatusOK, <-statuses)
	assert.NoError(t, stopping.Wait())
}
