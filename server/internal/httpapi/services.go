package httpapi

import (
	"gorm.io/gorm"

	"tillbook/server/internal/approvals"
	"tillbook/server/internal/auth"
	"tillbook/server/internal/balances"
	"tillbook/server/internal/collections"
	"tillbook/server/internal/dashboard"
	"tillbook/server/internal/dealers"
	"tillbook/server/internal/expenses"
	"tillbook/server/internal/exports"
	"tillbook/server/internal/imports"
	"tillbook/server/internal/notifications"
	"tillbook/server/internal/orders"
	"tillbook/server/internal/products"
	"tillbook/server/internal/realtime"
	"tillbook/server/internal/reports"
	"tillbook/server/internal/users"
	"tillbook/server/internal/vehicles"
)

// Services are what the handlers call.
type Services struct {
	DB            *gorm.DB
	Auth          *auth.Service
	Users         *users.Service
	Dealers       *dealers.Service
	Products      *products.Service
	Vehicles      *vehicles.Service
	Notifications *notifications.Service
	Sockets       *realtime.Server
	Orders        *orders.Service
	Collections   *collections.Service
	Expenses      *expenses.Service
	Approvals     *approvals.Service
	Dashboard     *dashboard.Service
	Balances      *balances.Service
	Reports       *reports.Service
	Exports       *exports.Service
	Imports       *imports.Service
}

// handlers implements StrictServerInterface, with one file per resource.
type handlers struct {
	Services
}

var _ StrictServerInterface = (*handlers)(nil)
