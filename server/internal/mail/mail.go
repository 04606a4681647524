// Package mail sends plain-text mail over SMTP.
package mail

import (
	"context"
	"errors"
	"fmt"
	"time"

	gomail "github.com/wneessen/go-mail"

	"tillbook/server/internal/config"
	"tillbook/server/internal/logging"
)

const (
	sendTimeout = 15 * time.Second
	// RetryDelay is how long a job leaves a mail that it claimed before it, or another instance, tries again.
	RetryDelay = time.Minute
)

// Message is one mail to one recipient.
type Message struct {
	Recipient string
	Subject   string
	Text      string
}

// Sender sends messages through one SMTP server.
type Sender struct {
	host    string
	from    string
	options []gomail.Option
}

// NewSender checks cfg and returns a Sender. It doesn't connect.
func NewSender(cfg config.SMTP) (*Sender, error) {
	options := []gomail.Option{gomail.WithPort(cfg.Port), gomail.WithTimeout(sendTimeout)}
	switch cfg.Security {
	case "starttls":
		options = append(options, gomail.WithTLSPolicy(gomail.TLSMandatory))
	case "tls":
		options = append(options, gomail.WithSSL())
	case "none":
		options = append(options, gomail.WithTLSPolicy(gomail.NoTLS))
	default:
		return nil, fmt.Errorf("SMTP_SECURITY %q is not starttls, tls or none", cfg.Security)
	}
	if cfg.Username != "" {
		options = append(options,
			gomail.WithSMTPAuth(gomail.SMTPAuthAutoDiscover), gomail.WithUsername(cfg.Username), gomail.WithPassword(cfg.Password))
	}
	if err := gomail.NewMsg().From(cfg.From); err != nil {
		return nil, fmt.Errorf("parse SMTP_FROM: %w", err)
	}
	return &Sender{host: cfg.Host, from: cfg.From, options: options}, nil
}

// Send returns an error only if a retry may succeed. A recipient that is refused permanently is logged instead.
func (s *Sender) Send(ctx context.Context, message Message) error {
	outgoing := gomail.NewMsg()
	if err := errors.Join(outgoing.From(s.from), outgoing.To(message.Recipient)); err != nil {
		return fmt.Errorf("address mail: %w", err)
	}
	outgoing.Subject(message.Subject)
	outgoing.SetBodyString(gomail.TypeTextPlain, message.Text)

	client, err := gomail.NewClient(s.host, s.options...)
	if err != nil {
		return fmt.Errorf("configure SMTP: %w", err)
	}
	err = client.DialAndSendWithContext(ctx, outgoing)
	if sendError, ok := errors.AsType[*gomail.SendError](err); ok && sendError.Reason == gomail.ErrSMTPRcptTo && sendError.ErrorCode() >= 500 {
		logging.GetLogger(ctx).Error("mail recipient refused", "error", err)
		return nil
	}
	if err != nil {
		return fmt.Errorf("send mail: %w", err)
	}
	return nil
}
