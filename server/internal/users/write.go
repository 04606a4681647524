package users

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tillbook/server/api"
	"tillbook/server/internal/apperror"
	"tillbook/server/internal/auth"
	"tillbook/server/internal/database"
	"tillbook/server/internal/dealers"
	"tillbook/server/internal/logging"
	"tillbook/server/internal/optional"
	"tillbook/server/internal/vehicles"
)

// Create adds a user without a password, and returns them with an invite code.
func (s *Service) Create(ctx context.Context, principal auth.Principal, request api.UserCreate) (api.User, error) {
	user := api.User{
		ID: uuid.New(), Name: request.Name, Email: request.Email, Role: request.Role,
		DealerID: request.DealerID, VehicleID: request.VehicleID, Active: true, CreatedAt: s.now(),
	}
	optional.Apply(&user.CanOrder, request.CanOrder)
	optional.Apply(&user.CanCollect, request.CanCollect)

	var vehicleChanges []vehicles.Change
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		if err := vehicles.LockAssignments(tx); err != nil {
			return err
		}
		if vehicleChanges, err = saveUser(tx, principal, api.User{}, &user); err != nil {
			return err
		}
		return s.addInviteCode(tx, &user)
	})
	if err != nil {
		return api.User{}, err
	}
	logChanges(ctx, principal, api.User{}, user)
	s.options.OnVehiclesChanged(vehicleChanges...)
	s.options.OnCodeIssued()
	return user, nil
}

// Update changes the fields that request has. A rep who gets another role loses their dealers.
func (s *Service) Update(ctx context.Context, principal auth.Principal, id uuid.UUID, request api.UserUpdate) (api.User, error) {
	var before, after api.User
	var vehicleChanges []vehicles.Change
	var unassignedDealerIDs []uuid.UUID
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		if err := vehicles.LockAssignments(tx); err != nil {
			return err
		}
		if before, err = findUser(database.LockRows(tx), principal, id); err != nil {
			return err
		}
		after = applyUpdate(before, request)
		if before.Role == api.RoleRep && after.Role != api.RoleRep {
			if unassignedDealerIDs, err = dealers.UnassignRep(tx, id); err != nil {
				return err
			}
		}
		if vehicleChanges, err = saveUser(tx, principal, before, &after); err != nil {
			return err
		}
		// A code must not follow the account to a new address, or to a role that its issuer can't manage.
		if after.Email != before.Email || (auth.IsAdminRole(after.Role) && after.Role != before.Role) {
			return auth.RevokeCodes(tx, id)
		}
		return nil
	})
	if err != nil {
		return api.User{}, err
	}
	logChanges(ctx, principal, before, after)
	for _, dealerID := range unassignedDealerIDs {
		dealers.LogRepChange(ctx, principal.UserID, dealerID, &id, nil)
		s.options.OnDealerChanged(dealerID)
	}
	s.options.OnVehiclesChanged(vehicleChanges...)
	s.options.OnUpdated(id)
	return after, nil
}

// saveUser checks and stores the change from before to after, and reloads after.
func saveUser(tx *gorm.DB, principal auth.Principal, before api.User, after *api.User) (changes []vehicles.Change, err error) {
	if err := checkChange(tx, principal, before, after); err != nil {
		return nil, err
	}
	// An upsert would lock the row against every transaction that refers to the user.
	query := tx.Select("id", "name", "email", "role", "dealer_id", "can_order", "can_collect", "active", "created_at")
	if before.ID == uuid.Nil {
		err = query.Create(after).Error
	} else {
		err = query.Updates(after).Error
	}
	if database.IsUniqueViolation(err, "users_email_key") {
		return nil, apperror.InvalidField("email", apperror.FieldDuplicate, "a user with this email exists")
	}
	if err != nil {
		return nil, fmt.Errorf("save user: %w", err)
	}
	if optional.IsChanged(before.VehicleID, after.VehicleID) {
		if changes, err = vehicles.Assign(tx, after.ID, after.VehicleID); err != nil {
			return nil, err
		}
	}
	*after, err = findUser(tx, principal, after.ID)
	return changes, err
}

func applyUpdate(user api.User, request api.UserUpdate) api.User {
	optional.Apply(&user.Name, request.Name)
	optional.Apply(&user.Email, request.Email)
	optional.Apply(&user.Role, request.Role)
	optional.Apply(&user.CanOrder, request.CanOrder)
	optional.Apply(&user.CanCollect, request.CanCollect)
	optional.Apply(&user.Active, request.Active)
	if user.Role != api.RoleDealer {
		user.DealerID = nil
	}
	optional.ApplyClearable(&user.DealerID, request.DealerID)
	optional.ApplyClearable(&user.VehicleID, request.VehicleID)
	return user
}

func logChanges(ctx context.Context, principal auth.Principal, before, after api.User) {
	audit := logging.Audit{ActorID: principal.UserID, EntityType: "user", EntityID: after.ID}
	audit.LogChange(ctx, "email", before.Email, after.Email)
	audit.LogChange(ctx, "role", before.Role, after.Role)
	audit.LogChange(ctx, "dealerId", before.DealerID, after.DealerID)
	audit.LogChange(ctx, "canOrder", before.CanOrder, after.CanOrder)
	audit.LogChange(ctx, "canCollect", before.CanCollect, after.CanCollect)
	audit.LogChange(ctx, "active", before.Active, after.Active)
}
