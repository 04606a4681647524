package app

import (
	"context"
	"errors"
	"time"

	"tillbook/server/internal/config"
	"tillbook/server/internal/jobs"
	"tillbook/server/internal/mail"
	"tillbook/server/internal/workflow"
)

func (a *App) registerJobs(cfg config.Config, now func() time.Time) error {
	sender, err := mail.NewSender(cfg.SMTP)
	if err != nil {
		return err
	}
	a.Jobs.Register(jobs.MailCodes, time.Minute, func(ctx context.Context) error {
		return a.Services.Auth.MailDueCodes(ctx, sender)
	})
	a.Jobs.Register(jobs.MailDigests, time.Minute, func(ctx context.Context) error {
		return a.Services.Notifications.MailDigests(ctx, sender)
	})
	a.Jobs.Register(jobs.DeleteExpired, time.Hour, func(ctx context.Context) error {
		return errors.Join(
			a.Services.Auth.DeleteExpired(ctx),
			a.Services.Notifications.DeleteExpired(ctx),
			workflow.DeleteExpiredKeys(a.DB.WithContext(ctx), now()),
			a.Services.Expenses.DeleteUnreferencedReceipts(ctx),
		)
	})
	return nil
}
