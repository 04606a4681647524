package auth

import (
	"context"
	"crypto/hmac"
	"crypto/sha256"
	"encoding/base32"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tillbook/server/internal/apperror"
	"tillbook/server/internal/input"
)

const (
	purposeInvite = "invite"
	purposeReset  = "reset"

	inviteLifetime = 7 * 24 * time.Hour
	resetLifetime  = 30 * time.Minute
	// Within this interval a repeated reset request keeps the code that was just mailed.
	resetInterval   = time.Minute
	maxCodeAttempts = 5
	codeByteCount   = 5
)

// codeEncoding omits I, O, 0 and 1, which are easily misread.
var codeEncoding = base32.NewEncoding("ABCDEFGHJKLMNPQRSTUVWXYZ23456789")

type accessCode struct {
	ID                 uuid.UUID
	UserID             uuid.UUID
	Purpose            string
	FailedAttemptCount int
	CreatedAt          time.Time
	ExpiresAt          time.Time
}

// deriveCode returns the code of the access_codes row id, such as "K7QM-2XWD". Deriving it keeps the code
// out of PostgreSQL and Redis, yet lets a job mail it after an outage.
func (s *Service) deriveCode(id uuid.UUID) string {
	mac := hmac.New(sha256.New, []byte(s.options.Secret))
	mac.Write([]byte("access code " + id.String()))
	code := codeEncoding.EncodeToString(mac.Sum(nil)[:codeByteCount])
	return code[:4] + "-" + code[4:]
}

func normalizeCode(code string) []byte {
	return []byte(strings.Join(strings.Fields(strings.ReplaceAll(strings.ToUpper(code), "-", " ")), ""))
}

// issueCode replaces the user's code for purpose, and returns the new code.
func (s *Service) issueCode(tx *gorm.DB, userID uuid.UUID, purpose string, lifetime time.Duration) (string, error) {
	id, now := uuid.New(), s.now()
	err := tx.Exec(`INSERT INTO access_codes (id, user_id, purpose, created_at, expires_at, mail_due_at) VALUES (?, ?, ?, ?, ?, ?)
		ON CONFLICT (user_id, purpose) DO UPDATE SET id = excluded.id, created_at = excluded.created_at,
			expires_at = excluded.expires_at, failed_attempt_count = 0, mail_due_at = excluded.mail_due_at`,
		id, userID, purpose, now, now.Add(lifetime), now).Error
	if err != nil {
		return "", fmt.Errorf("issue %s code: %w", purpose, err)
	}
	return s.deriveCode(id), nil
}

// IssueInviteCode replaces the user's invite code within tx, and returns the new code.
func (s *Service) IssueInviteCode(tx *gorm.DB, userID uuid.UUID) (string, error) {
	return s.issueCode(tx, userID, purposeInvite, inviteLifetime)
}

// RequestPasswordReset issues a reset code to be mailed. It also succeeds for an unknown or disabled user.
func (s *Service) RequestPasswordReset(ctx context.Context, email string) error {
	db := s.db.WithContext(ctx)
	var userIDs []uuid.UUID
	err := db.Raw(`SELECT id FROM users u WHERE email = ? AND active AND NOT EXISTS (
			SELECT FROM access_codes WHERE user_id = u.id AND purpose = ? AND created_at > ?)`,
		input.NormalizeEmail(email), purposeReset, s.now().Add(-resetInterval)).Scan(&userIDs).Error
	if err != nil {
		return fmt.Errorf("find user: %w", err)
	}
	if len(userIDs) == 0 {
		return nil
	}
	if _, err := s.issueCode(db, userIDs[0], purposeReset, resetLifetime); err != nil {
		return err
	}
	s.options.OnCodeIssued()
	return nil
}

// IssueRecoveryCode returns a reset code for the active superadmin with email, for an operator to pass on.
func (s *Service) IssueRecoveryCode(ctx context.Context, email string) (string, error) {
	db := s.db.WithContext(ctx)
	user, err := findCredentials(db, "email = ? AND role = 'superadmin' AND active", input.NormalizeEmail(email))
	if err != nil {
		return "", err
	}
	if user.ID == uuid.Nil {
		return "", apperror.NotFound("active superadmin with email " + email)
	}
	return s.issueCode(db, user.ID, purposeReset, resetLifetime)
}

// checkCode counts an attempt against each of the user's usable codes, and reports whether one matches.
// The rows stay locked until tx ends, so a code can't be redeemed twice.
func (s *Service) checkCode(tx *gorm.DB, userID uuid.UUID, code string) (bool, error) {
	var ids []uuid.UUID
	err := tx.Raw(`UPDATE access_codes SET failed_attempt_count = failed_attempt_count + 1
		WHERE user_id = ? AND expires_at > ? AND failed_attempt_count < ? RETURNING id`,
		userID, s.now(), maxCodeAttempts).Scan(&ids).Error
	if err != nil {
		return false, fmt.Errorf("check code: %w", err)
	}
	for _, id := range ids {
		if hmac.Equal(normalizeCode(s.deriveCode(id)), normalizeCode(code)) {
			return true, nil
		}
	}
	return false, nil
}

// RevokeCodes deletes the user's invite and reset codes within tx.
func RevokeCodes(tx *gorm.DB, userID uuid.UUID) error {
	if err := tx.Delete(&accessCode{}, "user_id = ?", userID).Error; err != nil {
		return fmt.Errorf("revoke codes: %w", err)
	}
	return nil
}
