package auth

import (
	"context"
	"fmt"

	"gorm.io/gorm"
)

// DeleteExpired deletes the sessions, codes and sign-in failures that no longer have any effect.
func (s *Service) DeleteExpired(ctx context.Context) error {
	now := s.now()
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		err := tx.Delete(&session{}, "last_used_at < ? OR created_at < ?", now.Add(-sessionIdleTimeout), now.Add(-sessionMaxAge)).Error
		if err != nil {
			return fmt.Errorf("delete expired sessions: %w", err)
		}
		if err := tx.Delete(&accessCode{}, "expires_at < ?", now).Error; err != nil {
			return fmt.Errorf("delete expired codes: %w", err)
		}
		if err := tx.Delete(&loginFailure{}, "created_at < ?", now.Add(-failureWindow)).Error; err != nil {
			return fmt.Errorf("delete old sign-in failures: %w", err)
		}
		return nil
	})
}
