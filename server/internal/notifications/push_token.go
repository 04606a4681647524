package notifications

import (
	"context"
	"fmt"

	"gorm.io/gorm"

	"tillbook/server/internal/auth"
	"tillbook/server/internal/database"
	"tillbook/server/internal/optional"
)

// SetPushToken makes pushToken the caller's, and removes it from any other user.
func (s *Service) SetPushToken(ctx context.Context, principal auth.Principal, pushToken string) error {
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		// The lock serializes two users who register one token at once.
		if err := database.AcquireLock(tx, "push tokens"); err != nil {
			return err
		}
		if err := tx.Exec("UPDATE users SET push_token = NULL WHERE push_token = ? AND id <> ?", pushToken, principal.UserID).Error; err != nil {
			return err
		}
		return tx.Exec("UPDATE users SET push_token = ? WHERE id = ?", pushToken, principal.UserID).Error
	})
	if err != nil {
		return fmt.Errorf("set push token: %w", err)
	}
	return nil
}

// HasPushToken reports whether pushToken is the one that principal registered last.
func (s *Service) HasPushToken(ctx context.Context, principal auth.Principal, pushToken *string) (bool, error) {
	if pushToken == nil {
		return false, nil
	}
	var storedToken *string
	if err := s.db.WithContext(ctx).Raw("SELECT push_token FROM users WHERE id = ?", principal.UserID).Row().Scan(&storedToken); err != nil {
		return false, fmt.Errorf("read push token: %w", err)
	}
	return optional.HasValue(storedToken, *pushToken), nil
}
