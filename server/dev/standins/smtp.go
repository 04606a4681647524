package standins

import (
	"context"
	"fmt"
	"io"
	"mime"
	"mime/quotedprintable"
	"net"
	"net/mail"

	"github.com/emersion/go-smtp"
)

// Mail is a received plain-text mail.
type Mail struct {
	Recipient string
	Subject   string
	Text      string
}

func (s *StandIns) startSMTP(ctx context.Context, onMail func(Mail)) error {
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", "127.0.0.1:0")
	if err != nil {
		return fmt.Errorf("start the SMTP stand-in: %w", err)
	}
	server := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) {
		return &smtpSession{onMail: onMail}, nil
	}))
	go func() { _ = server.Serve(listener) }()
	s.stopFunctions = append(s.stopFunctions, func() { _ = server.Close() })
	s.Variables["SMTP_HOST"], s.Variables["SMTP_PORT"], err = net.SplitHostPort(listener.Addr().String())
	return err
}

// smtpSession implements smtp.Session.
type smtpSession struct {
	onMail    func(Mail)
	recipient string
}

func (s *smtpSession) Reset()                               {}
func (s *smtpSession) Logout() error                        { return nil }
func (s *smtpSession) Mail(string, *smtp.MailOptions) error { return nil }

func (s *smtpSession) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	s.recipient = recipient
	return nil
}

func (s *smtpSession) Data(reader io.Reader) error {
	message, err := mail.ReadMessage(reader)
	if err != nil {
		return err
	}
	subject, err := new(mime.WordDecoder).DecodeHeader(message.Header.Get("Subject"))
	if err != nil {
		return err
	}
	text, err := io.ReadAll(quotedprintable.NewReader(message.Body))
	if err != nil {
		return err
	}
	s.onMail(Mail{Recipient: s.recipient, Subject: subject, Text: string(text)})
	return nil
}
