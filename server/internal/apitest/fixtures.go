package apitest

import (
	"encoding/json"
	"net/http"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"

	"tillbook/server/api"
	"tillbook/server/internal/auth"
)

// Password is the password of every user that a fixture creates.
const Password = "correct horse battery"

// DealerFlags are the permissions of a dealer user.
type DealerFlags struct {
	CanOrder   bool
	CanCollect bool
}

// NewAnonymousClient returns a client that is signed out.
func (s *Server) NewAnonymousClient() *Client {
	return NewClient(s.t, s.URL)
}

// CreateUser returns the client of a new signed-in user. For the dealer role, see CreateDealerUser.
func (s *Server) CreateUser(role api.Role) *Client {
	s.t.Helper()
	return s.insertUser(role, nil, DealerFlags{})
}

// CreateDealerUser returns the client of a new signed-in user of the dealer dealerID.
func (s *Server) CreateDealerUser(dealerID uuid.UUID, flags DealerFlags) *Client {
	s.t.Helper()
	return s.insertUser(api.RoleDealer, &dealerID, flags)
}

func (s *Server) insertUser(role api.Role, dealerID *uuid.UUID, flags DealerFlags) *Client {
	s.t.Helper()
	client := s.NewAnonymousClient()
	client.ID = uuid.New()
	suffix := client.ID.String()[:8]
	client.Name, client.Email = string(role)+" "+suffix, string(role)+"-"+suffix+"@example.com"
	passwordHash, err := auth.HashPassword(Password, bcrypt.MinCost)
	require.NoError(s.t, err)
	require.NoError(s.t, s.DB.Table("users").Create(map[string]any{
		"id": client.ID, "name": client.Name, "email": client.Email, "role": role, "password_hash": passwordHash,
		"dealer_id": dealerID, "can_order": flags.CanOrder, "can_collect": flags.CanCollect,
	}).Error)

	// The session starts in the far future, so that it stays valid wherever a test moves the clock.
	getSessionStart := func() time.Time { return StartTime.AddDate(100, 0, 0) }
	signIn, err := auth.NewService(s.DB, getSessionStart, auth.Options{Secret: s.Config.JWTSecret}).CreateSession(s.t.Context(), client.ID)
	require.NoError(s.t, err)
	client.Token = signIn.Token
	return client
}

// CreateDealer creates a dealer, with any further fields of the request in overrides.
func (s *Server) CreateDealer(name string, overrides ...Body) api.Dealer {
	s.t.Helper()
	body := mergeBodies(Body{"name": name, "region": "Nashik"}, overrides)
	return Decode[api.Dealer](s.Superadmin.Post("/dealers", body), http.StatusCreated)
}

// CreateProduct creates a product that is sold by the bag.
func (s *Server) CreateProduct(name, unitPrice string) api.Product {
	s.t.Helper()
	body := Body{"name": name, "unit": "bag", "unitPrice": json.Number(unitPrice)}
	return Decode[api.Product](s.Superadmin.Post("/products", body), http.StatusCreated)
}

// CreateVehicle returns the ID of a new vehicle that is assigned to userID.
func (s *Server) CreateVehicle(userID uuid.UUID, lastOdometerKm int) uuid.UUID {
	s.t.Helper()
	id := uuid.New()
	require.NoError(s.t, s.DB.Table("vehicles").Create(map[string]any{
		"id": id, "registration": "MH 15 " + id.String()[:8], "model": "Bolero",
		"assigned_user_id": userID, "last_odometer_km": lastOdometerKm,
	}).Error)
	return id
}

// CountRows returns the number of rows in table that meet every SQL condition.
func (s *Server) CountRows(table string, conditions ...string) int {
	s.t.Helper()
	var rowCount int64
	query := s.DB.Table(table)
	for _, condition := range conditions {
		query = query.Where(condition)
	}
	require.NoError(s.t, query.Count(&rowCount).Error)
	return int(rowCount)
}
