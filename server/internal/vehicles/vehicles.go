// Package vehicles manages the fleet and who drives each vehicle.
package vehicles

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tillbook/server/api"
	"tillbook/server/internal/auth"
	"tillbook/server/internal/database"
)

var vehicleList = database.NameList[api.Vehicle]{
	Table:      "vehicles",
	NameColumn: "registration",
	SearchText: `concat_ws(E'\n', vehicles.registration, translate(vehicles.registration, ' -', ''), vehicles.model, users.name)`,
	GetCursor: func(vehicle api.Vehicle) database.Cursor[string] {
		return database.Cursor[string]{Key: vehicle.Registration, ID: vehicle.ID}
	},
}

// Change says that a vehicle changed, and which users held it before or hold it now.
type Change struct {
	VehicleID uuid.UUID
	UserIDs   []uuid.UUID
}

// Service reads and writes vehicles.
type Service struct {
	// OnChanged is called after the commit that created or changed vehicles.
	OnChanged func(...Change)

	db *gorm.DB
}

// NewService returns a Service on db.
func NewService(db *gorm.DB) *Service {
	return &Service{db: db, OnChanged: func(...Change) {}}
}

// List returns one page of vehicles, sorted by registration.
func (s *Service) List(ctx context.Context, principal auth.Principal, params api.ListVehiclesParams) (api.VehiclePage, error) {
	if err := principal.RequireAdmin(); err != nil {
		return api.VehiclePage{}, err
	}
	items, nextCursor, err := vehicleList.FindPage(selectVehicles(s.db.WithContext(ctx)), database.NameListParams(params))
	return api.VehiclePage{Items: items, NextCursor: nextCursor}, err
}

// Get returns the vehicle with id. It is visible to admins and to its user.
func (s *Service) Get(ctx context.Context, principal auth.Principal, id uuid.UUID) (api.Vehicle, error) {
	return findVehicle(s.db.WithContext(ctx), principal, id)
}

// FindAssigned returns the vehicle of userID, or nil if they have none.
func FindAssigned(db *gorm.DB, userID uuid.UUID) (*api.Vehicle, error) {
	var found []api.Vehicle
	if err := selectVehicles(db).Where("vehicles.assigned_user_id = ?", userID).Find(&found).Error; err != nil {
		return nil, fmt.Errorf("find assigned vehicle: %w", err)
	}
	if len(found) == 0 {
		return nil, nil
	}
	return &found[0], nil
}

func findVehicle(db *gorm.DB, principal auth.Principal, id uuid.UUID) (api.Vehicle, error) {
	query := selectVehicles(db)
	if !principal.IsAdmin() {
		query = query.Where("vehicles.assigned_user_id = ?", principal.UserID)
	}
	return database.FindByID[api.Vehicle](query, "vehicle", id)
}

func selectVehicles(db *gorm.DB) *gorm.DB {
	return db.Table("vehicles").
		Select("vehicles.*, users.name AS assigned_user_name").
		Joins("LEFT JOIN users ON users.id = vehicles.assigned_user_id")
}
