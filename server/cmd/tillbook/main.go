// Command tillbook is the production server. It takes its configuration from the environment alone.
package main

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"os"
	"os/signal"
	"syscall"

	"github.com/caarlos0/env/v11"

	"tillbook/server/internal/app"
	"tillbook/server/internal/config"
	"tillbook/server/internal/database"
	"tillbook/server/internal/logging"
)

const usage = `usage: tillbook COMMAND

  serve                 apply pending migrations, then serve the API and run the jobs
  migrate               apply pending migrations
  recovery-code EMAIL   print a 30-minute password code for a locked-out superadmin`

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := run(ctx, os.Args[1:], env.ToMap(os.Environ()))
	stop()
	if err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func run(ctx context.Context, arguments []string, variables map[string]string) error {
	switch {
	case len(arguments) == 1 && arguments[0] == "serve":
		return runWithApp(ctx, variables, func(application *app.App, cfg config.Config) error {
			return application.ListenAndServe(ctx, cfg.HTTPAddr)
		})
	case len(arguments) == 1 && arguments[0] == "migrate":
		return migrate(ctx, variables)
	case len(arguments) == 2 && arguments[0] == "recovery-code":
		return runWithApp(ctx, variables, func(application *app.App, _ config.Config) error {
			code, err := application.Services.Auth.IssueRecoveryCode(ctx, arguments[1])
			if err == nil {
				fmt.Println(code)
			}
			return err
		})
	default:
		return errors.New(usage)
	}
}

func runWithApp(ctx context.Context, variables map[string]string, command func(*app.App, config.Config) error) error {
	cfg, err := config.Load(variables)
	if err != nil {
		return err
	}
	logger := slog.New(slog.NewJSONHandler(os.Stderr, &slog.HandlerOptions{Level: cfg.LogLevel}))
	logging.SetDefault(logger)
	application, err := app.New(ctx, cfg, database.GetCurrentTime, logger)
	if err != nil {
		return err
	}
	return errors.Join(command(application, cfg), application.Close())
}

func migrate(ctx context.Context, variables map[string]string) error {
	cfg, err := config.LoadDatabase(variables)
	if err != nil {
		return err
	}
	db, err := database.Open(ctx, cfg.URL, cfg.PoolSize)
	if err != nil {
		return err
	}
	return errors.Join(database.Migrate(ctx, db), database.Close(db))
}
