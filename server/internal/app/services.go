package app

import (
	"time"

	"gorm.io/gorm/clause"

	"tillbook/server/internal/approvals"
	"tillbook/server/internal/auth"
	"tillbook/server/internal/balances"
	"tillbook/server/internal/collections"
	"tillbook/server/internal/config"
	"tillbook/server/internal/dashboard"
	"tillbook/server/internal/dealers"
	"tillbook/server/internal/expenses"
	"tillbook/server/internal/exports"
	"tillbook/server/internal/httpapi"
	"tillbook/server/internal/imports"
	"tillbook/server/internal/jobs"
	"tillbook/server/internal/notifications"
	"tillbook/server/internal/orders"
	"tillbook/server/internal/products"
	"tillbook/server/internal/realtime"
	"tillbook/server/internal/reports"
	"tillbook/server/internal/storage"
	"tillbook/server/internal/users"
	"tillbook/server/internal/vehicles"
	"tillbook/server/internal/workflow"
)

// recordDefinitions are the record types that cause notifications and live events.
var recordDefinitions = []*workflow.Definition{orders.Definition, collections.Definition, expenses.Definition}

// recordObserver writes notifications within a record's transaction, and live events after it.
type recordObserver struct {
	*realtime.Hub
}

func (recordObserver) BuildTransitionStatements(change workflow.Change) []clause.Expr {
	return notifications.BuildTransitionStatements(change)
}

func (a *App) buildServices(cfg config.Config, now func() time.Time) httpapi.Services {
	db := a.DB
	mailCodes := func() { a.Jobs.Trigger(jobs.MailCodes) }
	authService := auth.NewService(db, now, auth.Options{
		Secret:            cfg.JWTSecret,
		BcryptCost:        cfg.BcryptCost,
		OnSessionsRevoked: a.hub.PublishAccessChange,
		OnCodeIssued:      mailCodes,
	})
	dealerService, productService, vehicleService := dealers.NewService(db), products.NewService(db), vehicles.NewService(db)
	dealerService.OnChanged = a.hub.PublishDealerChange
	productService.OnChanged = a.hub.PublishProductChange
	vehicleService.OnChanged = a.hub.PublishVehicleChanges
	notificationService := notifications.NewService(db, now, recordDefinitions)
	recordDependencies := workflow.Dependencies{DB: db, Now: now, Observers: []workflow.Observer{recordObserver{a.hub}}}

	orderService := orders.NewService(recordDependencies)
	collectionService := collections.NewService(recordDependencies)
	expenseService := expenses.NewService(recordDependencies, storage.NewBucket(cfg.S3))
	balanceService := balances.NewService(db, now, a.hub.PublishDealerChange)
	return httpapi.Services{
		DB:   db,
		Auth: authService,
		Users: users.NewService(db, now, users.Options{
			Auth:              authService,
			OnUpdated:         a.hub.PublishAccessChange,
			OnVehiclesChanged: a.hub.PublishVehicleChanges,
			OnDealerChanged:   a.hub.PublishDealerChange,
			OnCodeIssued:      mailCodes,
		}),
		Dealers:       dealerService,
		Products:      productService,
		Vehicles:      vehicleService,
		Notifications: notificationService,
		Sockets:       realtime.NewServer(a.hub, authService, notificationService),
		Orders:        orderService,
		Collections:   collectionService,
		Expenses:      expenseService,
		Approvals:     &approvals.Service{DB: db, Orders: orderService, Collections: collectionService, Expenses: expenseService},
		Dashboard:     dashboard.NewService(db),
		Balances:      balanceService,
		Reports:       reports.NewService(db, now),
		Exports:       exports.NewService(db, now, balanceService),
		Imports:       imports.NewService(db, now, a.hub.PublishResync),
	}
}
