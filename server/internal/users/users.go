// Package users manages user accounts and each user's own profile.
package users

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tillbook/server/api"
	"tillbook/server/internal/apperror"
	"tillbook/server/internal/auth"
	"tillbook/server/internal/database"
	"tillbook/server/internal/vehicles"
)

var userList = database.NameList[api.User]{
	Table:      "users",
	NameColumn: "name",
	SearchText: `users.name || E'\n' || users.email`,
	GetCursor: func(user api.User) database.Cursor[string] {
		return database.Cursor[string]{Key: user.Name, ID: user.ID}
	},
}

// Options are the collaborators of a Service.
type Options struct {
	Auth *auth.Service
	// OnUpdated is called after the commit that changed userID.
	OnUpdated func(userID uuid.UUID)
	// OnVehiclesChanged is called after the commit that assigned or released vehicles.
	OnVehiclesChanged func(...vehicles.Change)
	// OnDealerChanged is called after the commit that removed the rep of dealerID.
	OnDealerChanged func(dealerID uuid.UUID)
	// OnCodeIssued is called after the commit that stored a code to be mailed.
	OnCodeIssued func()
}

// Service reads and writes users.
type Service struct {
	db      *gorm.DB
	now     func() time.Time
	options Options
}

// NewService returns a Service that reads the time from now.
func NewService(db *gorm.DB, now func() time.Time, options Options) *Service {
	return &Service{db: db, now: now, options: options}
}

// List returns one page of users, sorted by name.
func (s *Service) List(ctx context.Context, principal auth.Principal, params api.ListUsersParams) (api.UserPage, error) {
	if err := principal.RequireAdmin(); err != nil {
		return api.UserPage{}, err
	}
	query := selectUsers(s.db.WithContext(ctx))
	if params.Role != nil {
		query = query.Where("users.role = ?", *params.Role)
	}
	items, nextCursor, err := userList.FindPage(query, database.NameListParams{
		Q: params.Q, Active: params.Active, Limit: params.Limit, Cursor: params.Cursor,
	})
	return api.UserPage{Items: items, NextCursor: nextCursor}, err
}

// Get returns the user with id. Users are visible to admins only.
func (s *Service) Get(ctx context.Context, principal auth.Principal, id uuid.UUID) (api.User, error) {
	return findUser(s.db.WithContext(ctx), principal, id)
}

func findUser(db *gorm.DB, principal auth.Principal, id uuid.UUID) (api.User, error) {
	if !principal.IsAdmin() {
		return api.User{}, apperror.NotFound("user")
	}
	return database.FindByID[api.User](selectUsers(db), "user", id)
}

func selectUsers(db *gorm.DB) *gorm.DB {
	return db.Table("users").
		Select("users.*, users.password_hash IS NOT NULL AS has_password, dealers.name AS dealer_name, vehicles.id AS vehicle_id").
		Joins("LEFT JOIN dealers ON dealers.id = users.dealer_id").
		Joins("LEFT JOIN vehicles ON vehicles.assigned_user_id = users.id")
}
