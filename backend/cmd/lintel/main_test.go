package main

import (
	"context"
	"crypto/x509"
	"encoding/base64"
	"encoding/pem"
	"errors"
	"fmt"
	"io"
	"net/http"
	"net/http/httptest"
	"os"
	"path/filepath"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lintel/internal/mail/mailtest"
	"lintel/internal/postgres/localdb"
	"lintel/internal/postgres/postgrestest"
	"lintel/internal/serverprocess"
	"lintel/internal/servertest"
)

var createOrganizationArguments = []string{
	"create-organization", "--organization-name", "Northfield Works", "--timezone", "Europe/Berlin",
	"--admin-name", "Mira Okafor", "--admin-email", "Mira@Example.com",
}

// installation runs the commands with one environment, as an operator would.
type installation struct {
	t           *testing.T
	environment map[string]string
	smtp        *mailtest.SMTPServer
	client      *http.Client
	apiURL      string
}

func newInstallation(t *testing.T, databaseURL string) *installation {
	t.Helper()
	smtp := mailtest.StartSMTPServer(t, mailtest.SMTPOptions{})
	environment, err := serverprocess.BuildEnvironment(serverprocess.Options{
		DatabaseURL: databaseURL, SecretKey: servertest.SecretKey, SMTPAddress: smtp.Address, OutputDirectory: t.TempDir(),
	})
	require.NoError(t, err)
	return &installation{
		t: t, environment: environment, smtp: smtp, client: http.DefaultClient, apiURL: environment["LINTEL_PUBLIC_URL"],
	}
}

func (i *installation) runCommand(arguments ...string) error {
	return runCommand(i.t.Context(), invocation{arguments: arguments, environment: i.environment, output: io.Discard})
}

func (i *installation) startServer() {
	i.t.Helper()
	serveErr := make(chan error, 1)
	go func() { serveErr <- i.runCommand("serve") }()
	i.t.Cleanup(func() { require.NoError(i.t, <-serveErr) })
	require.Eventually(i.t, func() bool {
		response, err := i.client.Get(i.apiURL + "/readyz")
		return err == nil && response.Body.Close() == nil
	}, 30*time.Second, 10*time.Millisecond)
}

// enableTLS configures httptest's certificate for 127.0.0.1, and a client that trusts it.
func (i *installation) enableTLS() {
	i.t.Helper()
	source := httptest.NewTLSServer(nil)
	source.Close()
	privateKey, err := x509.MarshalPKCS8PrivateKey(source.TLS.Certificates[0].PrivateKey)
	require.NoError(i.t, err)
	for variable, block := range map[string]*pem.Block{
		"LINTEL_TLS_CERT_FILE": {Type: "CERTIFICATE", Bytes: source.Certificate().Raw},
		"LINTEL_TLS_KEY_FILE":  {Type: "PRIVATE KEY", Bytes: privateKey},
	} {
		i.environment[variable] = filepath.Join(i.t.TempDir(), "tls.pem")
		require.NoError(i.t, os.WriteFile(i.environment[variable], pem.EncodeToMemory(block), 0o600))
	}
	i.client, i.apiURL = source.Client(), "https://"+i.environment["LINTEL_LISTEN_ADDRESS"]
}

func (i *installation) sendRequest(method, url, body string) (status int, responseBody string) {
	i.t.Helper()
	request, err := http.NewRequestWithContext(i.t.Context(), method, url, strings.NewReader(body))
	require.NoError(i.t, err)
	request.Header.Set("Content-Type", "application/json")
	response, err := i.client.Do(request)
	require.NoError(i.t, err)
	content, err := io.ReadAll(response.Body)
	require.NoError(i.t, errors.Join(err, response.Body.Close()))
	return response.StatusCode, string(content)
}

func createEmptyDatabase(t *testing.T) (databaseURL string) {
	t.Helper()
	server, err := localdb.FindServer(t.Context())
	require.NoError(t, err)
	name := fmt.Sprintf("lintel_test_empty_%d", os.Getpid())
	_, err = server.CreateDatabase(t.Context(), name)
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, server.DropDatabase(context.WithoutCancel(t.Context()), name)) })
	return server.GetDatabaseURL(name)
}

func TestEmptyDatabaseIsUsableOnlyAfterMigrate(t *testing.T) {
	lintel := newInstallation(t, createEmptyDatabase(t))
	require.ErrorContains(t, lintel.runCommand("serve"), "run `lintel migrate` first")

	require.NoError(t, lintel.runCommand("migrate"))

	require.NoError(t, lintel.runCommand(createOrganizationArguments...))
}

func TestCreatedAdminSignsInWithCodeSentBySMTP(t *testing.T) {
	lintel := newInstallation(t, postgrestest.CreateDatabase(t))
	require.NoError(t, lintel.runCommand(createOrganizationArguments...))
	lintel.startServer()

	lintel.sendRequest(http.MethodPost, lintel.apiURL+"/auth/code", `{"email": "mira@example.com"}`)
	messages := lintel.smtp.ListMessages("mira@example.com")
	require.Len(t, messages, 1)
	status, body := lintel.sendRequest(http.MethodPost, lintel.apiURL+"/auth/verify",
		fmt.Sprintf(`{"email": "mira@example.com", "code": %q}`, messages[0].Subject[:6]))

	assert.Equal(t, http.StatusOK, status, body)
}

func TestAdminEmailCannotStartSecondOrganization(t *testing.T) {
	lintel := newInstallation(t, postgrestest.CreateDatabase(t))
	require.NoError(t, lintel.runCommand(createOrganizationArguments...))

	require.ErrorContains(t, lintel.runCommand(createOrganizationArguments...), "emailTaken")
}

func TestCreateOrganizationNamesMissingFlags(t *testing.T) {
	err := newInstallation(t, "").runCommand(createOrganizationArguments[:5]...)

	require.EqualError(t, err, "missing required flags: --admin-email, --admin-name")
}

func TestServerTerminatesTLS(t *testing.T) {
	lintel := newInstallation(t, postgrestest.CreateDatabase(t))
	lintel.enableTLS()
	lintel.startServer()

	status, _ := lintel.sendRequest(http.MethodGet, lintel.apiURL+"/healthz", "")

	assert.Equal(t, http.StatusOK, status)
}

func TestMetricsAreServedOnlyOnThePrivateAddress(t *testing.T) {
	lintel := newInstallation(t, postgrestest.CreateDatabase(t))
	lintel.startServer()

	publicStatus, _ := lintel.sendRequest(http.MethodGet, lintel.apiURL+"/metrics", "")
	_, metrics := lintel.sendRequest(http.MethodGet, "http://"+lintel.environment["LINTEL_METRICS_ADDRESS"]+"/metrics", "")

	assert.Equal(t, http.StatusNotFound, publicStatus)
	assert.Contains(t, metrics, `lintel_http_request_duration_seconds_count{route="GET /readyz",status="200"}`)
}

func TestServerRefusesKeyThatDidNotEncryptTheDatabase(t *testing.T) {
	server := servertest.Start(t)
	server.CreateOrganization()
	lintel := newInstallation(t, server.App.DB.Pool.Config().ConnString())
	lintel.environment["LINTEL_SECRET_KEY"] = base64.StdEncoding.EncodeToString([]byte(strings.Repeat("k", 32)))

	err := lintel.runCommand("serve")

	require.ErrorContains(t, err, "LINTEL_SECRET_KEY: the database was encrypted with another key")
}
