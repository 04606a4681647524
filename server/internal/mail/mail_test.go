//go:debug x509usefallbackroots=1

package mail_test

import (
	"crypto/tls"
	"crypto/x509"
	"io"
	"net"
	"net/http/httptest"
	"testing"

	"github.com/emersion/go-sasl"
	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tillbook/server/internal/config"
	"tillbook/server/internal/mail"
)

const (
	username = "tillbook"
	password = "an SMTP password"
)

var (
	message = mail.Message{Recipient: "ravi@example.com", Subject: "Your invite", Text: "Code 123456"}
	// serverTLS has a certificate for 127.0.0.1, which is the only root that this process trusts.
	serverTLS *tls.Config
)

func TestMain(m *testing.M) {
	certificateSource := httptest.NewTLSServer(nil)
	certificateSource.Close()
	serverTLS = &tls.Config{Certificates: certificateSource.TLS.Certificates}
	roots := x509.NewCertPool()
	roots.AddCert(certificateSource.Certificate())
	x509.SetFallbackRoots(roots)
	m.Run()
}

// session implements smtp.AuthSession. It accepts mail only after authentication.
type session struct {
	isAuthenticated bool
	recipientErr    error
	// passwords and messages receive what the client sent.
	passwords, messages chan string
}

func (s *session) Reset()                               {}
func (s *session) Logout() error                        { return nil }
func (s *session) AuthMechanisms() []string             { return []string{sasl.Plain} }
func (s *session) Rcpt(string, *smtp.RcptOptions) error { return s.recipientErr }

func (s *session) Auth(string) (sasl.Server, error) {
	return sasl.NewPlainServer(func(_, actualUsername, actualPassword string) error {
		s.passwords <- actualPassword
		if s.isAuthenticated = actualUsername == username && actualPassword == password; !s.isAuthenticated {
			return smtp.ErrAuthFailed
		}
		return nil
	}), nil
}

func (s *session) Mail(string, *smtp.MailOptions) error {
	if !s.isAuthenticated {
		return smtp.ErrAuthRequired
	}
	return nil
}

func (s *session) Data(reader io.Reader) error {
	content, err := io.ReadAll(reader)
	s.messages <- string(content)
	return err
}

// startServer serves one connection with the given SMTP_SECURITY, and answers its recipient with recipientErr.
func startServer(t *testing.T, security string, recipientErr error) (config.SMTP, *session) {
	received := &session{recipientErr: recipientErr, passwords: make(chan string, 1), messages: make(chan string, 1)}
	server := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) { return received, nil }))
	server.AllowInsecureAuth = true
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	switch security {
	case "starttls":
		server.TLSConfig = serverTLS
	case "tls":
		listener = tls.NewListener(listener, serverTLS)
	}
	go func() { _ = server.Serve(listener) }()
	t.Cleanup(func() { _ = server.Close() })

	return config.SMTP{
		Host: "127.0.0.1", Port: listener.Addr().(*net.TCPAddr).Port, Security: security,
		Username: username, Password: password, From: "tillbook@example.com",
	}, received
}

func sendMessage(t *testing.T, cfg config.SMTP) error {
	sender, err := mail.NewSender(cfg)
	require.NoError(t, err)
	return sender.Send(t.Context(), message)
}

func TestMailIsSentWithEncryptionAndAuthentication(t *testing.T) {
	for _, security := range []string{"starttls", "tls"} {
		cfg, received := startServer(t, security, nil)

		require.NoError(t, sendMessage(t, cfg), security)

		assert.Contains(t, <-received.messages, message.Text, security)
	}
}

func TestWrongPasswordIsAnErrorThatOmitsIt(t *testing.T) {
	cfg, _ := startServer(t, "starttls", nil)
	cfg.Password = "a wrong password"

	err := sendMessage(t, cfg)

	require.ErrorContains(t, err, "535")
	assert.NotContains(t, err.Error(), cfg.Password)
}

func TestCertificateOfAnotherHostIsRefused(t *testing.T) {
	for _, security := range []string{"starttls", "tls"} {
		cfg, received := startServer(t, security, nil)
		cfg.Host = "localhost"

		assert.ErrorAs(t, sendMessage(t, cfg), new(x509.HostnameError), security)
		assert.Empty(t, received.passwords, security)
	}
}

func TestServerWithoutSTARTTLSIsRefused(t *testing.T) {
	cfg, received := startServer(t, "none", nil)
	cfg.Security = "starttls"

	assert.ErrorContains(t, sendMessage(t, cfg), "STARTTLS")
	assert.Empty(t, received.passwords)
}

func TestPasswordIsNotSentWithoutEncryption(t *testing.T) {
	cfg, received := startServer(t, "none", nil)

	assert.Error(t, sendMessage(t, cfg))
	assert.Empty(t, received.passwords)
}

func TestOnlyATemporarilyRefusedRecipientIsRetried(t *testing.T) {
	temporaryCfg, _ := startServer(t, "starttls", &smtp.SMTPError{Code: 450, Message: "Mailbox busy"})
	permanentCfg, _ := startServer(t, "starttls", &smtp.SMTPError{Code: 550, Message: "No such user"})

	assert.Error(t, sendMessage(t, temporaryCfg))
	assert.NoError(t, sendMessage(t, permanentCfg))
}
