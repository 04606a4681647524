package auth

import (
	"context"
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"gorm.io/gorm"

	"tillbook/server/internal/apperror"
)

const (
	sessionIdleTimeout = 30 * 24 * time.Hour
	sessionMaxAge      = 180 * 24 * time.Hour
	// A session's use is stored at most this often, which keeps writes off the path of most requests.
	sessionTouchInterval = time.Hour
)

var (
	errUnauthenticated = apperror.Unauthenticated("unauthenticated", "the bearer token is missing, invalid, expired or revoked")
	errAccountDisabled = apperror.Unauthenticated("account_disabled", "the account is disabled")
)

// SignIn is a new session.
type SignIn struct {
	Token     string
	Principal Principal
}

type session struct {
	ID         uuid.UUID
	UserID     uuid.UUID
	CreatedAt  time.Time
	LastUsedAt time.Time
}

// CreateSession signs userID in without checking credentials.
func (s *Service) CreateSession(ctx context.Context, userID uuid.UUID) (SignIn, error) {
	return s.createSession(ctx, s.db.WithContext(ctx), userID)
}

func (s *Service) createSession(ctx context.Context, tx *gorm.DB, userID uuid.UUID) (SignIn, error) {
	principal, err := LoadPrincipal(ctx, tx, userID)
	if err != nil {
		return SignIn{}, err
	}
	now := s.now()
	principal.SessionID = uuid.New()
	if err := tx.Create(&session{ID: principal.SessionID, UserID: userID, CreatedAt: now, LastUsedAt: now}).Error; err != nil {
		return SignIn{}, fmt.Errorf("create session: %w", err)
	}
	token, err := jwt.NewWithClaims(jwt.SigningMethodHS256, jwt.RegisteredClaims{
		ID:        principal.SessionID.String(),
		Subject:   userID.String(),
		ExpiresAt: jwt.NewNumericDate(now.Add(sessionMaxAge)),
	}).SignedString([]byte(s.options.Secret))
	if err != nil {
		return SignIn{}, fmt.Errorf("sign token: %w", err)
	}
	return SignIn{Token: token, Principal: principal}, nil
}

// Authenticate returns the current state of the user who holds token.
func (s *Service) Authenticate(ctx context.Context, token string) (Principal, error) {
	sessionID, err := s.parseToken(token)
	if err != nil {
		return Principal{}, errUnauthenticated
	}
	account, err := findSessionAccount(s.db.WithContext(ctx), sessionID)
	if err != nil {
		return Principal{}, err
	}

	now := s.now()
	idleTime := now.Sub(account.lastUsedAt)
	if idleTime > sessionIdleTimeout {
		return Principal{}, errUnauthenticated
	}
	if !account.isActive {
		return Principal{}, errAccountDisabled
	}
	if idleTime > sessionTouchInterval {
		if err := s.db.WithContext(ctx).Model(&session{ID: sessionID}).Update("last_used_at", now).Error; err != nil {
			return Principal{}, fmt.Errorf("touch session: %w", err)
		}
	}
	return account.Principal, nil
}

func (s *Service) parseToken(token string) (uuid.UUID, error) {
	var claims jwt.RegisteredClaims
	getKey := func(*jwt.Token) (any, error) { return []byte(s.options.Secret), nil }
	_, err := jwt.ParseWithClaims(token, &claims, getKey,
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Alg()}),
		jwt.WithExpirationRequired(),
		jwt.WithStrictDecoding(),
		jwt.WithTimeFunc(s.now))
	if err != nil {
		return uuid.Nil, err
	}
	return uuid.Parse(claims.ID)
}

// LogOut revokes the caller's session and clears their push token.
func (s *Service) LogOut(ctx context.Context, principal Principal) error {
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := tx.Exec("UPDATE users SET push_token = NULL WHERE id = ?", principal.UserID).Error; err != nil {
			return err
		}
		return tx.Delete(&session{ID: principal.SessionID}).Error
	})
	if err != nil {
		return fmt.Errorf("log out: %w", err)
	}
	s.options.OnSessionsRevoked(principal.UserID)
	return nil
}
