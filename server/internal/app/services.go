package app

import (
	"time"

	"github.com/google/uuid"

	"tillbook/server/internal/auth"
	"tillbook/server/internal/config"
	"tillbook/server/internal/dashboard"
	"tillbook/server/internal/dealers"
	"tillbook/server/internal/httpapi"
	"tillbook/server/internal/jobs"
	"tillbook/server/internal/orders"
	"tillbook/server/internal/products"
	"tillbook/server/internal/users"
	"tillbook/server/internal/workflow"
)

func (a *App) buildServices(cfg config.Config, now func() time.Time) (httpapi.Services, error) {
	db := a.DB
	mailCodes := func() { a.Jobs.Trigger(jobs.MailCodes) }
	authService := auth.NewService(db, now, auth.Options{
		Secret:            cfg.JWTSecret,
		BcryptCost:        cfg.BcryptCost,
		OnSessionsRevoked: func(uuid.UUID) {},
		OnCodeIssued:      mailCodes,
	})
	recordDependencies := workflow.Dependencies{DB: db, Now: now}
	return httpapi.Services{
		DB:   db,
		Auth: authService,
		Users: users.NewService(db, now, users.Options{
			Auth:            authService,
			OnAccessChanged: func(uuid.UUID) {},
			OnCodeIssued:    mailCodes,
		}),
		Dealers:   dealers.NewService(db),
		Products:  products.NewService(db),
		Orders:    orders.NewService(recordDependencies),
		Dashboard: dashboard.NewService(db),
	}, nil
}
