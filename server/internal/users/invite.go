package users

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tillbook/server/api"
	"tillbook/server/internal/apperror"
	"tillbook/server/internal/auth"
	"tillbook/server/internal/database"
	"tillbook/server/internal/logging"
)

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
