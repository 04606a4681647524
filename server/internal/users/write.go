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
	"tillbook/server/internal/input"
	"tillbook/server/internal/logging"
)

var writableColumns = []string{"name", "email", "role", "dealer_id", "can_order", "can_collect", "active"}

// Create adds a user without a password, and returns them with an invite code.
func (s *Service) Create(ctx context.Context, principal auth.Principal, request api.UserCreate) (api.User, error) {
	user := api.User{
		ID: uuid.New(), Name: request.Name, Email: request.Email, Role: request.Role,
		DealerID: request.DealerID, Active: true, CreatedAt: s.now(),
	}
	input.Apply(&user.CanOrder, request.CanOrder)
	input.Apply(&user.CanCollect, request.CanCollect)

	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		if err := checkChange(tx, principal, api.User{}, &user); err != nil {
			return err
		}
		if err := tx.Select(writableColumns, "id", "created_at").Create(&user).Error; err != nil {
			return describeWriteError(err)
		}
		if user, err = findUser(tx, principal, user.ID); err != nil {
			return err
		}
		return s.addInviteCode(tx, &user)
	})
	if err != nil {
		return api.User{}, err
	}
	logChanges(ctx, principal, api.User{}, user)
	s.options.OnCodeIssued()
	return user, nil
}

// Update changes the fields that request has.
func (s *Service) Update(ctx context.Context, principal auth.Principal, id uuid.UUID, request api.UserUpdate) (api.User, error) {
	var before, after api.User
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		if before, err = findUser(database.LockRows(tx), principal, id); err != nil {
			return err
		}
		after = applyUpdate(before, request)
		if err := checkChange(tx, principal, before, &after); err != nil {
			return err
		}
		if err := tx.Select(writableColumns).Updates(&after).Error; err != nil {
			return describeWriteError(err)
		}
		// A code must not follow the account to a new address, or to a role that its issuer can't manage.
		if after.Email != before.Email || (auth.IsAdminRole(after.Role) && after.Role != before.Role) {
			if err := auth.RevokeCodes(tx, id); err != nil {
				return err
			}
		}
		after, err = findUser(tx, principal, id)
		return err
	})
	if err != nil {
		return api.User{}, err
	}
	logChanges(ctx, principal, before, after)
	if isAccessChanged(before, after) {
		s.options.OnAccessChanged(id)
	}
	return after, nil
}

// Invite returns the user with a new invite code, which replaces their earlier one.
func (s *Service) Invite(ctx context.Context, principal auth.Principal, id uuid.UUID) (api.User, error) {
	var user api.User
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		if user, err = findUser(database.LockRows(tx), principal, id); err != nil {
			return err
		}
		if err := authorizeChange(principal, user, user); err != nil {
			return err
		}
		if !user.Active {
			return apperror.InvalidField("active", apperror.FieldInactive, "a disabled user can't be invited")
		}
		return s.addInviteCode(tx, &user)
	})
	if err != nil {
		return api.User{}, err
	}
	logging.Audit{ActorID: principal.UserID, EntityType: "user", EntityID: id}.LogChange(ctx, "invite", "", "issued")
	s.options.OnCodeIssued()
	return user, nil
}

func (s *Service) addInviteCode(tx *gorm.DB, user *api.User) error {
	code, err := s.options.Auth.IssueInviteCode(tx, user.ID)
	user.InviteCode = &code
	return err
}

func applyUpdate(user api.User, request api.UserUpdate) api.User {
	input.Apply(&user.Name, request.Name)
	input.Apply(&user.Email, request.Email)
	input.Apply(&user.Role, request.Role)
	input.Apply(&user.CanOrder, request.CanOrder)
	input.Apply(&user.CanCollect, request.CanCollect)
	input.Apply(&user.Active, request.Active)
	if user.Role != api.RoleDealer {
		user.DealerID = nil
	}
	input.ApplyClearable(&user.DealerID, request.DealerID)
	return user
}

func isAccessChanged(before, after api.User) bool {
	return before.Role != after.Role || before.Active != after.Active || input.IsChanged(before.DealerID, after.DealerID) ||
		before.CanOrder != after.CanOrder || before.CanCollect != after.CanCollect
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

func describeWriteError(err error) error {
	if database.IsUniqueViolation(err, "users_email_key") {
		return apperror.InvalidField("email", apperror.FieldDuplicate, "a user with this email exists")
	}
	return fmt.Errorf("save user: %w", err)
}
