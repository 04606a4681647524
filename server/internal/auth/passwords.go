package auth

import (
	"context"
	"fmt"
	"unicode/utf8"

	"github.com/google/uuid"
	"golang.org/x/crypto/bcrypt"
	"gorm.io/gorm"

	"tillbook/server/api"
	"tillbook/server/internal/apperror"
	"tillbook/server/internal/database"
	"tillbook/server/internal/input"
)

const (
	minPasswordLength = 8
	maxPasswordBytes  = 72
)

var errIncorrectPassword = apperror.InvalidField("currentPassword", apperror.FieldIncorrect, "currentPassword is incorrect")

// HashPassword returns the bcrypt hash to store for password.
func HashPassword(password string, cost int) (string, error) {
	hash, err := bcrypt.GenerateFromPassword([]byte(password), cost)
	if err != nil {
		return "", fmt.Errorf("hash password: %w", err)
	}
	return string(hash), nil
}

func validatePassword(fieldErrors *apperror.FieldErrors, field, password string) {
	if utf8.RuneCountInString(password) < minPasswordLength {
		fieldErrors.Add(field, apperror.FieldTooShort, fmt.Sprintf("%s must have at least %d characters", field, minPasswordLength))
	}
	if len(password) > maxPasswordBytes {
		fieldErrors.Add(field, apperror.FieldTooLong, fmt.Sprintf("%s must have at most %d bytes", field, maxPasswordBytes))
	}
}

func (s *Service) hashNewPassword(field, password string) (string, error) {
	var fieldErrors apperror.FieldErrors
	validatePassword(&fieldErrors, field, password)
	if err := fieldErrors.Err(); err != nil {
		return "", err
	}
	return HashPassword(password, s.options.BcryptCost)
}

// ChangePassword replaces the caller's password and revokes their other sessions.
func (s *Service) ChangePassword(ctx context.Context, principal Principal, request api.PasswordChangeRequest, ipAddress string) error {
	passwordHash, err := s.hashNewPassword("newPassword", request.NewPassword)
	if err != nil {
		return err
	}
	user, err := findCredentials(s.db.WithContext(ctx), "id = ?", principal.UserID)
	if err != nil {
		return err
	}
	isCorrect, err := s.checkPassword(ctx, user, request.CurrentPassword, ipAddress)
	if err != nil {
		return err
	}
	if !isCorrect {
		return errIncorrectPassword
	}

	err = s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := lockCheckedPassword(tx, user, errIncorrectPassword); err != nil {
			return err
		}
		return replacePassword(tx, user, passwordHash, principal.SessionID)
	})
	if err != nil {
		return err
	}
	s.options.OnSessionsRevoked(user.ID)
	return nil
}

// SetPasswordWithCode redeems an invite or reset code, revokes the user's sessions and creates a new one.
func (s *Service) SetPasswordWithCode(ctx context.Context, request api.PasswordCodeRequest) (SignIn, error) {
	passwordHash, err := s.hashNewPassword("password", request.Password)
	if err != nil {
		return SignIn{}, err
	}

	var signIn SignIn
	var isCorrect bool
	err = s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		user, err := findCredentials(database.LockRows(tx), "email = ?", input.NormalizeEmail(request.Email))
		if err != nil {
			return err
		}
		// A wrong code returns no error here, because the attempt that checkCode counted must commit.
		if isCorrect, err = s.checkCode(tx, user.ID, request.Code); err != nil || !isCorrect {
			return err
		}
		if !user.Active {
			return errAccountDisabled
		}
		if err := replacePassword(tx, user, passwordHash, uuid.Nil); err != nil {
			return err
		}
		signIn, err = s.createSession(ctx, tx, user.ID)
		return err
	})
	if err != nil {
		return SignIn{}, err
	}
	if !isCorrect {
		return SignIn{}, apperror.Unprocessable("invalid_code", "code is incorrect, used or expired")
	}
	s.options.OnSessionsRevoked(signIn.Principal.UserID)
	return signIn, nil
}

// replacePassword also deletes the user's codes, sign-in failures and sessions other than keptSessionID.
func replacePassword(tx *gorm.DB, user credentials, passwordHash string, keptSessionID uuid.UUID) error {
	if err := tx.Exec("UPDATE users SET password_hash = ? WHERE id = ?", passwordHash, user.ID).Error; err != nil {
		return fmt.Errorf("store password: %w", err)
	}
	if err := tx.Delete(&session{}, "user_id = ? AND id <> ?", user.ID, keptSessionID).Error; err != nil {
		return fmt.Errorf("revoke sessions: %w", err)
	}
	if err := tx.Delete(&loginFailure{}, "email = ?", user.Email).Error; err != nil {
		return fmt.Errorf("clear sign-in failures: %w", err)
	}
	return RevokeCodes(tx, user.ID)
}
