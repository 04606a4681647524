package notifications

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"tillbook/server/internal/auth"
	"tillbook/server/internal/mail"
)

const (
	// digestDelay is both the age at which an unread notification is mailed and the least time between two digests.
	digestDelay        = 30 * time.Minute
	maxDigestLineCount = 30

	isDueForDigest = "NOT n.is_read AND NOT n.is_mailed AND n.created_at <= ?"
)

type digestRecipient struct {
	ID    uuid.UUID
	Email string
}

// MailDigests sends one mail to each user who has notifications that stayed unread for digestDelay.
func (s *Service) MailDigests(ctx context.Context, sender *mail.Sender) error {
	for {
		// Moving next_digest_at claims the user without holding a lock while the mail server answers.
		var recipient digestRecipient
		now := s.now()
		cutoff := now.Add(-digestDelay)
		err := s.db.WithContext(ctx).Raw(`UPDATE users SET next_digest_at = ? WHERE id = (
				SELECT id FROM users u
				WHERE active AND is_digest_enabled AND next_digest_at <= ?
					AND (SELECT true FROM notifications n WHERE n.user_id = u.id AND `+isDueForDigest+` LIMIT 1)
				ORDER BY next_digest_at LIMIT 1 FOR NO KEY UPDATE SKIP LOCKED)
			RETURNING id, email`, now.Add(mail.RetryDelay), now, cutoff).Scan(&recipient).Error
		if err != nil {
			return fmt.Errorf("claim a digest: %w", err)
		}
		if recipient.ID == uuid.Nil {
			return nil
		}
		if err := s.sendDigest(ctx, sender, recipient, cutoff); err != nil {
			return err
		}
		err = s.db.WithContext(ctx).Exec(`
			WITH mailed AS (UPDATE notifications n SET is_mailed = true WHERE n.user_id = ? AND `+isDueForDigest+`)
			UPDATE users SET next_digest_at = ? WHERE id = ?`, recipient.ID, cutoff, now.Add(digestDelay), recipient.ID).Error
		if err != nil {
			return fmt.Errorf("mark digest as mailed: %w", err)
		}
	}
}

func (s *Service) sendDigest(ctx context.Context, sender *mail.Sender, recipient digestRecipient, cutoff time.Time) error {
	principal, err := auth.LoadPrincipal(ctx, s.db, recipient.ID)
	if err != nil {
		return err
	}
	newest, err := s.findNewest(ctx, s.queryVisible(principal).Where(isDueForDigest, cutoff), maxDigestLineCount+1)
	if err != nil || len(newest) == 0 {
		return err
	}
	return sender.Send(ctx, mail.Message{
		Recipient: recipient.Email,
		Subject:   "Unread updates in Tillbook",
		Text:      formatDigest(principal, newest),
	})
}
