package auth

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"tillbook/server/internal/mail"
)

const inviteText = `Hello %s,

You have been invited to Tillbook by %s. Your invite code is:

    %s

Open the Tillbook app, tap "I have an invite code" and choose a password. The code works once, for 7 days.
`

const resetText = `Hello %s,

Someone asked to reset your Tillbook password at %s. Your code is:

    %s

Enter it in the Tillbook app and choose a new password. The code works once, for 30 minutes.
If you didn't ask for it, ignore this mail. Your password stays the same.
`

type dueCode struct {
	ID          uuid.UUID
	Purpose     string
	Name        string
	Email       string
	CompanyName string
}

// MailDueCodes mails each unexpired code that has not been mailed yet.
func (s *Service) MailDueCodes(ctx context.Context, sender *mail.Sender) error {
	db := s.db.WithContext(ctx)
	for {
		// Moving mail_due_at claims the code without holding a lock while the mail server answers.
		var code dueCode
		now := s.now()
		err := db.Raw(`UPDATE access_codes a SET mail_due_at = ? FROM users u, company c
			WHERE u.id = a.user_id AND a.id = (
				SELECT id FROM access_codes WHERE mail_due_at <= ? AND expires_at > ?
				ORDER BY mail_due_at LIMIT 1 FOR UPDATE SKIP LOCKED)
			RETURNING a.id, a.purpose, u.name, u.email, c.name AS company_name`,
			now.Add(mail.RetryDelay), now, now).Scan(&code).Error
		if err != nil {
			return fmt.Errorf("claim a code to mail: %w", err)
		}
		if code.ID == uuid.Nil {
			return nil
		}
		if err := sender.Send(ctx, s.buildCodeMessage(code)); err != nil {
			return err
		}
		if err := db.Exec("UPDATE access_codes SET mail_due_at = NULL WHERE id = ?", code.ID).Error; err != nil {
			return fmt.Errorf("mark code as mailed: %w", err)
		}
	}
}

func (s *Service) buildCodeMessage(code dueCode) mail.Message {
	subject, textFormat := "Your invitation to Tillbook", inviteText
	if code.Purpose == purposeReset {
		subject, textFormat = "Reset your Tillbook password", resetText
	}
	return mail.Message{
		Recipient: code.Email,
		Subject:   subject,
		Text:      fmt.Sprintf(textFormat, code.Name, code.CompanyName, s.deriveCode(code.ID)),
	}
}
