package mail

import (
	"cmp"
	"context"
	"crypto/tls"
	"errors"
	"fmt"
	"net"
	netmail "net/mail"
	"net/smtp"
	"net/url"
	"time"

	"github.com/jordan-wright/email"

	"lintel/internal/httpserver"
)

// smtpTimeout bounds one delivery, since net/smtp has no timeouts of its own.
const smtpTimeout = 8 * time.Second

var defaultPortByScheme = map[string]string{"smtp": "587", "smtps": "465"}

// SMTPSender delivers mail to one SMTP server.
type SMTPSender struct {
	address          string
	from             *netmail.Address
	auth             smtp.Auth
	tlsConfig        *tls.Config
	usesImplicitTLS  bool
	requiresStartTLS bool
}

// NewSMTPSender parses smtp://[user:password@]host[:port], which requires STARTTLS off loopback,
// or the same with smtps:// for implicit TLS.
func NewSMTPSender(smtpURL, from string) (*SMTPSender, error) {
	serverURL, err := url.Parse(smtpURL)
	if err != nil || serverURL.Hostname() == "" || defaultPortByScheme[serverURL.Scheme] == "" {
		// The value is omitted because it may hold a password.
		return nil, errors.New("SMTP URL must have the form smtp[s]://[user:password@]host[:port]")
	}
	fromAddress, err := netmail.ParseAddress(from)
	if err != nil {
		return nil, fmt.Errorf("parse sender address %q: %w", from, err)
	}

	host := serverURL.Hostname()
	sender := &SMTPSender{
		address:          net.JoinHostPort(host, cmp.Or(serverURL.Port(), defaultPortByScheme[serverURL.Scheme])),
		from:             fromAddress,
		tlsConfig:        &tls.Config{ServerName: host, MinVersion: tls.VersionTLS12},
		usesImplicitTLS:  serverURL.Scheme == "smtps",
		requiresStartTLS: serverURL.Scheme == "smtp" && !httpserver.IsLoopbackHost(host),
	}
	if password, hasPassword := serverURL.User.Password(); hasPassword {
		sender.auth = smtp.PlainAuth("", serverURL.User.Username(), password, host)
	}
	return sender, nil
}

// Send delivers message over a new connection.
func (s *SMTPSender) Send(ctx context.Context, message Message) error {
	content, err := (&email.Email{
		From:    s.from.String(),
		To:      []string{message.To},
		Subject: message.Subject,
		Text:    []byte(message.Text),
	}).Bytes()
	if err != nil {
		return fmt.Errorf("encode message: %w", err)
	}

	ctx, cancel := context.WithTimeout(ctx, smtpTimeout)
	defer cancel()
	conn, err := new(net.Dialer).DialContext(ctx, "tcp", s.address)
	if err != nil {
		return fmt.Errorf("connect to SMTP server: %w", err)
	}
	// This runs on return, and earlier on a timeout, where it interrupts a blocked read or write.
	context.AfterFunc(ctx, func() { _ = conn.Close() })

	client, err := s.startSession(conn)
	if err != nil {
		return fmt.Errorf("start SMTP session with %s: %w", s.address, err)
	}
	if err := s.transferContent(client, message.To, content); err != nil {
		return fmt.Errorf("transfer message to %s: %w", s.address, err)
	}
	// The server has accepted the message, so a failed QUIT must not cause a second delivery.
	_ = client.Quit()
	return nil
}

func (s *SMTPSender) startSession(conn net.Conn) (*smtp.Client, error) {
	if s.usesImplicitTLS {
		conn = tls.Client(conn, s.tlsConfig)
	}
	client, err := smtp.NewClient(conn, s.tlsConfig.ServerName)
	if err != nil {
		return nil, err
	}
	if s.requiresStartTLS {
		if err := client.StartTLS(s.tlsConfig); err != nil {
			return nil, fmt.Errorf("STARTTLS: %w", err)
		}
	}
	if s.auth != nil {
		if err := client.Auth(s.auth); err != nil {
			return nil, fmt.Errorf("AUTH: %w", err)
		}
	}
	return client, nil
}

func (s *SMTPSender) transferContent(client *smtp.Client, recipient string, content []byte) error {
	if err := client.Mail(s.from.Address); err != nil {
		return fmt.Errorf("MAIL: %w", err)
	}
	if err := client.Rcpt(recipient); err != nil {
		return fmt.Errorf("RCPT: %w", err)
	}
	writer, err := client.Data()
	if err != nil {
		return fmt.Errorf("DATA: %w", err)
	}
	_, err = writer.Write(content)
	return errors.Join(err, writer.Close())
}
