package seed

import (
	"encoding/json"
	"fmt"
	"os"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"tillbook/server/api"
	"tillbook/server/internal/auth"
	"tillbook/server/internal/dealers"
	"tillbook/server/internal/products"
	"tillbook/server/internal/vehicles"
)

type demoUser struct {
	Name, Email, Password, DealerName string
	Role                              api.Role
	CanOrder, CanCollect              bool
}

// createCompany creates the staff before the dealers, which name their rep, and the dealers before their users.
func (s *seeder) createCompany(options Options) error {
	document, err := os.ReadFile(options.UsersPath)
	if err != nil {
		return err
	}
	var users []demoUser
	if err := json.Unmarshal(document, &users); err != nil {
		return fmt.Errorf("parse %s: %w", options.UsersPath, err)
	}
	company := api.Company{Name: "Samruddhi Agro Inputs", Currency: "INR", TimeZone: "Asia/Kolkata"}
	if err := s.tx.Table("company").Create(&company).Error; err != nil {
		return err
	}

	s.principals = map[uuid.UUID]auth.Principal{}
	for _, user := range users {
		if user.Role != api.RoleDealer {
			if err := s.createUser(user, nil, options.Config.BcryptCost); err != nil {
				return err
			}
		}
	}
	if err := s.createDealers(); err != nil {
		return err
	}
	for _, user := range users {
		if user.Role == api.RoleDealer {
			if err := s.createUser(user, new(s.dealers[user.DealerName].ID), options.Config.BcryptCost); err != nil {
				return err
			}
		}
	}
	if err := s.createVehicles(); err != nil {
		return err
	}
	return s.createProducts()
}

// createUser inserts the row itself, because the user service would mail an invite and set no password.
func (s *seeder) createUser(user demoUser, dealerID *uuid.UUID, bcryptCost int) error {
	passwordHash, err := auth.HashPassword(user.Password, bcryptCost)
	if err != nil {
		return err
	}
	id := uuid.New()
	err = s.tx.Table("users").Create(map[string]any{
		"id": id, "name": user.Name, "email": user.Email, "role": user.Role, "password_hash": passwordHash,
		"dealer_id": dealerID, "can_order": user.CanOrder, "can_collect": user.CanCollect,
	}).Error
	if err != nil {
		return fmt.Errorf("create user %s: %w", user.Email, err)
	}
	principal, err := auth.LoadPrincipal(s.ctx, s.tx, id)
	if err != nil {
		return err
	}

	s.principals[id] = principal
	switch {
	case user.Role == api.RoleRep:
		s.reps = append(s.reps, principal)
	case user.Role == api.RoleAdmin:
		s.admin = principal
	case user.Role == api.RoleFactory:
		s.factory = principal
	case user.CanOrder:
		s.dealerUser = principal
	}
	return nil
}

func (s *seeder) createDealers() (err error) {
	service := dealers.NewService(s.tx)
	s.dealers = map[string]api.Dealer{}
	for index, entry := range dealerCatalog {
		request := api.DealerCreate{
			Name:   entry.name,
			Region: entry.region,
			// No Indian mobile number starts with 5, so a tap on "Call" reaches nobody.
			Phone: new(fmt.Sprintf("+91 55501 %05d", 10_000+index*137)),
			RepID: &s.reps[index%len(s.reps)].UserID,
		}
		if entry.creditLimit > 0 {
			request.CreditLimit = new(decimal.NewFromInt(entry.creditLimit))
		}
		if s.dealers[entry.name], err = service.Create(s.ctx, s.admin, request); err != nil {
			return fmt.Errorf("create dealer %s: %w", entry.name, err)
		}
	}
	return nil
}

func (s *seeder) createProducts() (err error) {
	service := products.NewService(s.tx)
	s.products = map[string]api.Product{}
	for _, entry := range productCatalog {
		request := api.ProductCreate{Name: entry.name, Unit: entry.unit, UnitPrice: decimal.RequireFromString(entry.unitPrice)}
		if s.products[entry.name], err = service.Create(s.ctx, s.admin, request); err != nil {
			return fmt.Errorf("create product %s: %w", entry.name, err)
		}
	}
	return nil
}

func (s *seeder) createVehicles() error {
	const distanceInHistoryKm = 11_000
	service := vehicles.NewService(s.tx)
	for index, entry := range vehicleCatalog {
		request := api.VehicleCreate{Registration: entry.registration, Model: entry.model, LastOdometerKm: &entry.currentKm}
		if index < len(s.reps) {
			request.AssignedUserID, request.LastOdometerKm = &s.reps[index].UserID, new(entry.currentKm-distanceInHistoryKm)
		}
		if _, err := service.Create(s.ctx, s.admin, request); err != nil {
			return fmt.Errorf("create vehicle %s: %w", entry.registration, err)
		}
	}
	return nil
}
