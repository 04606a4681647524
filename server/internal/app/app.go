// Package app assembles the server. The production entry, the dev entry and the tests all start it here.
package app

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"time"

	"gorm.io/gorm"

	"tillbook/server/internal/config"
	"tillbook/server/internal/database"
	"tillbook/server/internal/httpapi"
)

const (
	readHeaderTimeout = 10 * time.Second
	// Uploads and downloads extend these two for their own request.
	readTimeout     = 30 * time.Second
	writeTimeout    = 40 * time.Second
	idleTimeout     = 2 * time.Minute
	shutdownTimeout = 20 * time.Second
	maxHeaderBytes  = 16 << 10
)

// App is a server that is connected to a migrated database.
type App struct {
	DB       *gorm.DB
	Services httpapi.Services

	handler http.Handler
	logger  *slog.Logger
}

// New connects to the database, migrates it and builds the services, which read the time from now.
func New(ctx context.Context, cfg config.Config, now func() time.Time, logger *slog.Logger) (*App, error) {
	db, err := database.Open(ctx, cfg.Database.URL, cfg.Database.PoolSize)
	if err != nil {
		return nil, err
	}
	application := &App{DB: db, logger: logger}
	if err := application.assemble(ctx, cfg, now); err != nil {
		return nil, errors.Join(err, application.Close())
	}
	return application, nil
}

func (a *App) assemble(ctx context.Context, cfg config.Config, now func() time.Time) (err error) {
	if err := database.Migrate(ctx, a.DB); err != nil {
		return err
	}
	if a.Services, err = a.buildServices(cfg, now); err != nil {
		return err
	}
	a.handler, err = httpapi.NewHandler(cfg, a.Services, a.logger)
	return err
}

// ListenAndServe is Serve on a new listener at address.
func (a *App) ListenAndServe(ctx context.Context, address string) error {
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", address)
	if err != nil {
		return fmt.Errorf("listen on HTTP_ADDR: %w", err)
	}
	return a.Serve(ctx, listener)
}

// Serve answers requests until ctx is done, then lets those in progress finish.
func (a *App) Serve(ctx context.Context, listener net.Listener) error {
	server := &http.Server{
		Handler:           a.handler,
		ReadHeaderTimeout: readHeaderTimeout,
		ReadTimeout:       readTimeout,
		WriteTimeout:      writeTimeout,
		IdleTimeout:       idleTimeout,
		MaxHeaderBytes:    maxHeaderBytes,
		ErrorLog:          slog.NewLogLogger(a.logger.Handler(), slog.LevelWarn),
	}
	serveErrors := make(chan error, 1)
	go func() { serveErrors <- server.Serve(listener) }()
	a.logger.Info("listening", "address", listener.Addr().String())

	select {
	case err := <-serveErrors:
		return fmt.Errorf("serve HTTP: %w", err)
	case <-ctx.Done():
	}
	shutdownCtx, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
	defer cancel()
	return server.Shutdown(shutdownCtx)
}

// Close releases the connections that New opened.
func (a *App) Close() error {
	return database.Close(a.DB)
}
