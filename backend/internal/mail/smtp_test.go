package mail_test

import (
	"context"
	"crypto/tls"
	"crypto/x509"
	"errors"
	"net"
	"net/http/httptest"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lintel/internal/mail"
	"lintel/internal/mail/mailtest"
)

var message = mail.Message{To: "chloe@example.com", Subject: "Grüße von Lintel", Text: "Hi Chloé,\n.\na=b\n"}

func newSender(t *testing.T, smtpURL string) *mail.SMTPSender {
	t.Helper()
	sender, err := mail.NewSMTPSender(smtpURL, "Lintel <lintel@example.com>")
	require.NoError(t, err)
	return sender
}

// getLoopbackCertificate returns httptest's certificate for 127.0.0.1, and a pool that trusts it.
func getLoopbackCertificate() (*tls.Config, *x509.CertPool) {
	server := httptest.NewTLSServer(nil)
	defer server.Close()
	roots := x509.NewCertPool()
	roots.AddCert(server.Certificate())
	return &tls.Config{Certificates: server.TLS.Certificates}, roots
}

func TestMessageArrivesUnchanged(t *testing.T) {
	server := mailtest.StartSMTPServer(t, mailtest.SMTPOptions{})

	require.NoError(t, newSender(t, "smtp://"+server.Address).Send(t.Context(), message))

	assert.Equal(t, []mail.Message{message}, server.ListMessages(message.To))
}

func TestLineBreakInSubjectAddsNoHeader(t *testing.T) {
	server := mailtest.StartSMTPServer(t, mailtest.SMTPOptions{})
	expected := message
	expected.Subject = "Hello\r\nBcc: eve@example.com"

	require.NoError(t, newSender(t, "smtp://"+server.Address).Send(t.Context(), expected))

	assert.Equal(t, []mail.Message{expected}, server.ListMessages(message.To))
}

func TestSenderAuthenticatesOverTLS(t *testing.T) {
	tlsConfig, roots := getLoopbackCertificate()
	for _, scheme := range []string{"smtp", "smtps"} {
		t.Run(scheme, func(t *testing.T) {
			server := mailtest.StartSMTPServer(t, mailtest.SMTPOptions{
				TLSConfig: tlsConfig, UsesImplicitTLS: scheme == "smtps", Password: "p@ss",
			})
			sender := newSender(t, scheme+"://lintel:p%40ss@"+server.Address)
			sender.TreatAsRemote(roots)

			require.NoError(t, sender.Send(t.Context(), message))

			assert.Len(t, server.ListMessages(message.To), 1)
		})
	}
}

func TestRemoteServerWithoutTrustedTLSIsRefused(t *testing.T) {
	untrustedConfig, _ := getLoopbackCertificate()
	for _, tlsConfig := range []*tls.Config{nil, untrustedConfig} {
		server := mailtest.StartSMTPServer(t, mailtest.SMTPOptions{TLSConfig: tlsConfig})
		sender := newSender(t, "smtp://"+server.Address)
		sender.TreatAsRemote(x509.NewCertPool())

		require.ErrorContains(t, sender.Send(t.Context(), message), "STARTTLS")
	}
}

func TestUnresponsiveServerIsAbandonedWithTheContext(t *testing.T) {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	ctx, cancel := context.WithCancel(t.Context())
	sender := newSender(t, "smtp://"+listener.Addr().String())
	sendErr := make(chan error)
	go func() { sendErr <- sender.Send(ctx, message) }()
	conn, err := listener.Accept()
	require.NoError(t, err)

	cancel()

	require.ErrorContains(t, <-sendErr, "SMTP")
	require.NoError(t, errors.Join(conn.Close(), listener.Close()))
}

func TestInvalidSMTPURLIsReportedWithoutItsPassword(t *testing.T) {
	_, err := mail.NewSMTPSender("https://lintel:hunter2@mail.example.com", "lintel@example.com")

	require.Error(t, err)
	assert.NotContains(t, err.Error(), "hunter2")
}
