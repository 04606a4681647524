// Command dev runs the server with development defaults, and with stand-ins for Redis, S3 and SMTP.
package main

import (
	"cmp"
	"context"
	"errors"
	"flag"
	"fmt"
	"log/slog"
	"os"
	"os/signal"
	"syscall"

	"github.com/caarlos0/env/v11"

	"tillbook/server/dev/devdb"
	"tillbook/server/dev/seed"
	"tillbook/server/dev/standins"
	"tillbook/server/internal/app"
	"tillbook/server/internal/database"
	"tillbook/server/internal/logging"
)

// demoUsersPath is relative to the server directory, where go run starts this command.
const demoUsersPath = "../dev/demoUsers.json"

type options struct {
	shouldReset bool
	shouldSeed  bool
}

func main() {
	var opts options
	flag.BoolVar(&opts.shouldReset, "reset", false, "drop the database first")
	flag.BoolVar(&opts.shouldSeed, "seed", false, "add the demo data if the database has no user")
	flag.Parse()

	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := run(ctx, opts)
	stop()
	if err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func run(ctx context.Context, opts options) error {
	databaseURL := devdb.GetURL()
	if opts.shouldReset {
		if err := devdb.Drop(ctx, databaseURL); err != nil {
			return err
		}
	}
	if err := devdb.CreateIfMissing(ctx, databaseURL, "template0"); err != nil {
		return err
	}

	variables := env.ToMap(os.Environ())
	variables["DATABASE_URL"] = databaseURL
	variables["ALLOWED_ORIGINS"] = cmp.Or(variables["ALLOWED_ORIGINS"], "*")
	variables["LOG_LEVEL"] = cmp.Or(variables["LOG_LEVEL"], "warn")
	if variables["S3_ENDPOINT"] == "" {
		receiptStore, err := startReceiptStore()
		if err != nil {
			return err
		}
		defer receiptStore.Close()
		variables["S3_ENDPOINT"] = receiptStore.URL
	}
	standIns, err := standins.Start(ctx, variables, printMail)
	if err != nil {
		return err
	}
	defer standIns.Stop()

	logger := slog.New(slog.NewTextHandler(os.Stderr, &slog.HandlerOptions{Level: standIns.Config.LogLevel}))
	logging.SetDefault(logger)
	application, err := app.New(ctx, standIns.Config, database.GetCurrentTime, logger)
	if err != nil {
		return err
	}
	if opts.shouldSeed {
		seedOptions := seed.Options{UsersPath: demoUsersPath, Config: standIns.Config, Now: database.GetCurrentTime()}
		if err := seed.Run(ctx, application.DB, seedOptions); err != nil {
			return errors.Join(err, application.Close())
		}
	}
	return errors.Join(application.ListenAndServe(ctx, standIns.Config.HTTPAddr), application.Close())
}

func printMail(mail standins.Mail) {
	fmt.Printf("Mail to %s: %s\n%s\n", mail.Recipient, mail.Subject, mail.Text)
}
