package auth

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"golang.org/x/crypto/bcrypt"
	"gorm.io/gorm"

	"tillbook/server/api"
	"tillbook/server/internal/apperror"
	"tillbook/server/internal/database"
	"tillbook/server/internal/input"
	"tillbook/server/internal/optional"
)

const (
	failureWindow           = 15 * time.Minute
	maxFailuresPerIPAddress = 10
	maxFailuresPerEmail     = 100
)

var (
	errInvalidCredentials = apperror.Unauthenticated("invalid_credentials", "email or password is incorrect")
	errTooManyAttempts    = &apperror.Error{
		Kind:    apperror.KindTooManyAttempts,
		Code:    "too_many_attempts",
		Message: "too many wrong passwords for this email in 15 minutes",
	}
)

// credentials is a user's sign-in state. ID is uuid.Nil for an unknown user.
type credentials struct {
	ID           uuid.UUID
	Email        string
	PasswordHash *string
	Active       bool
}

type loginFailure struct {
	Email     string
	IPAddress string
	CreatedAt time.Time
}

func findCredentials(db *gorm.DB, condition string, value any) (credentials, error) {
	var found credentials
	if err := db.Table("users").Where(condition, value).Find(&found).Error; err != nil {
		return credentials{}, fmt.Errorf("find user: %w", err)
	}
	return found, nil
}

// LogIn checks an email and password sent from ipAddress, and creates a session.
func (s *Service) LogIn(ctx context.Context, request api.LoginRequest, ipAddress string) (SignIn, error) {
	email := input.NormalizeEmail(request.Email)
	user, err := findCredentials(s.db.WithContext(ctx), "email = ?", email)
	if err != nil {
		return SignIn{}, err
	}
	user.Email = email
	isCorrect, err := s.checkPassword(ctx, user, request.Password, ipAddress)
	switch {
	case err != nil:
		return SignIn{}, err
	case !isCorrect:
		return SignIn{}, errInvalidCredentials
	case !user.Active:
		return SignIn{}, errAccountDisabled
	}

	var signIn SignIn
	err = s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		if err := lockCheckedPassword(tx, user, errInvalidCredentials); err != nil {
			return err
		}
		signIn, err = s.createSession(ctx, tx, user.ID)
		return err
	})
	return signIn, err
}

// lockCheckedPassword keeps the password of user from changing until tx ends. It returns refusal if
// the password was replaced during checkPassword, so that the old one has no effect after a reset.
func lockCheckedPassword(tx *gorm.DB, user credentials, refusal error) error {
	current, err := findCredentials(database.LockRows(tx), "id = ?", user.ID)
	if err == nil && optional.IsChanged(user.PasswordHash, current.PasswordHash) {
		return refusal
	}
	return err
}

// checkPassword reports whether password is the user's, within the rate limits.
func (s *Service) checkPassword(ctx context.Context, user credentials, password, ipAddress string) (bool, error) {
	hash, err := s.getDummyHash()
	if err != nil {
		return false, err
	}
	optional.Apply(&hash, user.PasswordHash)
	// bcrypt compares only the first maxPasswordBytes.
	isCorrect := bcrypt.CompareHashAndPassword([]byte(hash), []byte(password)) == nil && len(password) <= maxPasswordBytes

	// The limit is applied after the slow comparison and under a lock, so concurrent guesses can't exceed it.
	err = s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := s.enforceFailureLimits(tx, user.Email, ipAddress); err != nil || isCorrect {
			return err
		}
		return tx.Create(&loginFailure{Email: user.Email, IPAddress: ipAddress, CreatedAt: s.now()}).Error
	})
	return isCorrect, err
}

func (s *Service) enforceFailureLimits(tx *gorm.DB, email, ipAddress string) error {
	if err := database.AcquireLock(tx, "sign-in "+email); err != nil {
		return err
	}
	var emailCount, ipAddressCount int
	err := tx.Raw("SELECT count(*), count(*) FILTER (WHERE ip_address = ?) FROM login_failures WHERE email = ? AND created_at > ?",
		ipAddress, email, s.now().Add(-failureWindow)).Row().Scan(&emailCount, &ipAddressCount)
	if err != nil {
		return fmt.Errorf("count sign-in failures: %w", err)
	}
	if emailCount >= maxFailuresPerEmail || ipAddressCount >= maxFailuresPerIPAddress {
		return errTooManyAttempts
	}
	return nil
}
