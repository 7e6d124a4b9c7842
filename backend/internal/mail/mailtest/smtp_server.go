package mailtest

import (
	"cmp"
	"context"
	"crypto/tls"
	"errors"
	"io"
	"mime"
	"mime/quotedprintable"
	"net"
	netmail "net/mail"
	"strings"
	"testing"

	"github.com/emersion/go-sasl"
	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/require"

	"lintel/internal/mail"
)

// SMTPOptions configures StartSMTPServer. Its zero value is plain SMTP on a free loopback port.
type SMTPOptions struct {
	Address string
	// TLSConfig enables STARTTLS, or with UsesImplicitTLS, TLS from the first byte.
	TLSConfig       *tls.Config
	UsesImplicitTLS bool
	// Password makes the server require authentication.
	Password string
}

// SMTPServer is a real SMTP server that records what it receives.
type SMTPServer struct {
	Recorder
	Address string

	server   *smtp.Server
	listener net.Listener
}

// StartSMTPServer returns a server that runs until Stop or the end of t.
func StartSMTPServer(t testing.TB, options SMTPOptions) *SMTPServer {
	t.Helper()
	listener, err := net.Listen("tcp", cmp.Or(options.Address, "127.0.0.1:0"))
	require.NoError(t, err)
	if options.UsesImplicitTLS {
		listener = tls.NewListener(listener, options.TLSConfig)
	}

	result := &SMTPServer{Address: listener.Addr().String(), listener: listener}
	result.server = smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) {
		return &smtpSession{recorder: &result.Recorder, password: options.Password}, nil
	}))
	result.server.TLSConfig = options.TLSConfig
	go func() { _ = result.server.Serve(listener) }() // It returns when Stop closes the listener.
	t.Cleanup(result.Stop)
	return result
}

// Stop closes the listener and every connection. Repeating it has no effect.
func (s *SMTPServer) Stop() {
	_ = s.server.Close()
	_ = s.listener.Close()
}

type smtpSession struct {
	recorder        *Recorder
	password        string
	isAuthenticated bool
	recipient       string
}

func (s *smtpSession) AuthMechanisms() []string { return []string{sasl.Plain} }

func (s *smtpSession) Auth(string) (sasl.Server, error) {
	return sasl.NewPlainServer(func(_, _, password string) error {
		if s.isAuthenticated = password == s.password; !s.isAuthenticated {
			return smtp.ErrAuthFailed
		}
		return nil
	}), nil
}

func (s *smtpSession) Mail(string, *smtp.MailOptions) error {
	if s.password != "" && !s.isAuthenticated {
		return smtp.ErrAuthRequired
	}
	return nil
}

func (s *smtpSession) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	s.recipient = recipient
	return nil
}

func (s *smtpSession) Data(content io.Reader) error {
	parsed, err := netmail.ReadMessage(content)
	if err != nil {
		return err
	}
	subject, subjectErr := new(mime.WordDecoder).DecodeHeader(parsed.Header.Get("Subject"))
	body, bodyErr := io.ReadAll(quotedprintable.NewReader(parsed.Body))
	if err := errors.Join(subjectErr, bodyErr); err != nil {
		return err
	}
	text := strings.ReplaceAll(string(body), "\r\n", "\n")
	return s.recorder.Send(context.Background(), mail.Message{To: s.recipient, Subject: subject, Text: text})
}

func (s *smtpSession) Reset() {}

func (s *smtpSession) Logout() error { return nil }
