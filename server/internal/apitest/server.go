// Package apitest starts the whole server on a database of its own, and calls it over HTTP.
// Every response is checked against api/openapi.yaml.
package apitest

import (
	"context"
	"log/slog"
	"maps"
	"net"
	"os"
	"testing"

	"github.com/caarlos0/env/v11"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"tillbook/server/api"
	"tillbook/server/dev/standins"
	"tillbook/server/internal/app"
	"tillbook/server/internal/config"
)

// Variables are environment variables that override a test server's configuration.
type Variables map[string]string

// Server is a running server. It stops when the test ends.
type Server struct {
	URL    string
	DB     *gorm.DB
	App    *app.App
	Config config.Config
	// Variables is the environment that Config was read from.
	Variables  Variables
	Clock      *Clock
	Superadmin *Client

	t     testing.TB
	log   LogBuffer
	inbox *inbox
}

// StartServer starts a server whose company uses INR and Asia/Kolkata, and has one superadmin.
func StartServer(t testing.TB, overrides ...Variables) *Server {
	t.Helper()
	server := StartEmptyServer(t, overrides...)
	company := api.Company{Name: "Harit Agro Supplies", Currency: "INR", TimeZone: "Asia/Kolkata"}
	require.NoError(t, server.DB.Table("company").Create(&company).Error)
	server.Superadmin = server.CreateUser(api.RoleSuperadmin)
	return server
}

// StartEmptyServer starts a server on which setup has not been run.
func StartEmptyServer(t testing.TB, overrides ...Variables) *Server {
	t.Helper()
	server := &Server{t: t, Clock: &Clock{currentTime: StartTime}, inbox: &inbox{}}
	standIns := startStandIns(t, server.inbox, overrides)
	server.Config, server.Variables = standIns.Config, standIns.Variables

	var err error
	server.App, err = app.New(t.Context(), server.Config, server.Clock.Now, slog.New(slog.NewJSONHandler(&server.log, nil)))
	require.NoError(t, err)
	server.DB = server.App.DB
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	server.URL = "http://" + listener.Addr().String()

	ctx, stop := context.WithCancel(context.Background())
	serveErrors := make(chan error)
	go func() { serveErrors <- server.App.Serve(ctx, listener) }()
	t.Cleanup(func() {
		stop()
		assert.NoError(t, <-serveErrors)
		assert.NoError(t, server.App.Close())
		if t.Failed() {
			t.Logf("server log:\n%s", server.GetLog())
		}
	})
	return server
}

func startStandIns(t testing.TB, mails *inbox, overrides []Variables) *standins.StandIns {
	t.Helper()
	variables := env.ToMap(os.Environ())
	maps.Copy(variables, Variables{"DATABASE_URL": "", "DATABASE_POOL_SIZE": "5", "BCRYPT_COST": "4"})
	for _, override := range overrides {
		maps.Copy(variables, override)
	}
	if variables["DATABASE_URL"] == "" {
		variables["DATABASE_URL"] = CreateDatabase(t)
	}
	standIns, err := standins.Start(t.Context(), variables, mails.add)
	require.NoError(t, err)
	t.Cleanup(standIns.Stop)
	return standIns
}
