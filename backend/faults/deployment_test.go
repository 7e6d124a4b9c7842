//go:build faults

package faults

import (
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"io"
	"log"
	"net/http"
	"net/url"
	"os"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"lintel/internal/identity"
	"lintel/internal/mail/mailtest"
	"lintel/internal/serverprocess"
	"lintel/internal/servertest"
)

const (
	employeeCount = 200
	// applicationName tells the binary's database connections from those of the test.
	applicationName = "lintel-under-test"
	waitTimeout     = 90 * time.Second
	pollInterval    = 20 * time.Millisecond
)

var (
	binaryPath string
	// httpClient has the app's timeout.
	httpClient = &http.Client{Timeout: 15 * time.Second, Transport: &http.Transport{MaxIdleConnsPerHost: 1000}}
)

func TestMain(m *testing.M) {
	outputDirectory, err := os.MkdirTemp("", "lintel-faults-")
	if err != nil {
		log.Fatal(err)
	}
	if binaryPath, err = serverprocess.BuildBinary(context.Background(), outputDirectory); err == nil {
		m.Run()
	}
	if err := errors.Join(err, os.RemoveAll(outputDirectory)); err != nil {
		log.Fatal(err)
	}
}

// deployment is the production binary with its own database and SMTP server.
type deployment struct {
	t       *testing.T
	process *serverprocess.Process
	smtp    *mailtest.SMTPServer
	// inspector is an in-process server on the same database. It builds fixtures and reads results.
	inspector *servertest.Server
	org       *servertest.Organization
	employees []*servertest.User
}

type reply struct {
	status     int
	retryAfter string
	body       []byte
}

func startDeployment(t *testing.T) *deployment {
	t.Helper()
	d := &deployment{t: t, inspector: servertest.Start(t), smtp: mailtest.StartSMTPServer(t, mailtest.SMTPOptions{})}
	d.inspector.Clock.Set(time.Now())
	d.org = d.inspector.CreateOrganization()
	for range employeeCount {
		d.employees = append(d.employees, d.org.AddUser(identity.RoleEmployee))
	}
	require.NoError(t, d.inspector.App.Outbox.DeliverDue(t.Context()))

	var err error
	d.process, err = serverprocess.New(binaryPath, serverprocess.Options{
		DatabaseURL:     d.getDatabaseURL(),
		SecretKey:       servertest.SecretKey,
		SMTPAddress:     d.smtp.Address,
		OutputDirectory: t.TempDir(),
	})
	require.NoError(t, err)
	require.NoError(t, d.process.Start(t.Context()))
	t.Cleanup(d.process.Kill)
	return d
}

// getDatabaseURL returns the test database's URL with the production pool size.
func (d *deployment) getDatabaseURL() string {
	databaseURL, err := url.Parse(d.inspector.App.DB.Pool.Config().ConnString())
	require.NoError(d.t, err)
	query := databaseURL.Query()
	query.Del("pool_max_conns")
	query.Set("application_name", applicationName)
	databaseURL.RawQuery = query.Encode()
	return databaseURL.String()
}

// dropDatabaseConnections ends the binary's connections to the test's database, and no others.
func (d *deployment) dropDatabaseConnections() {
	d.t.Helper()
	const query = `SELECT count(pg_terminate_backend(pid)) FROM pg_stat_activity
		WHERE datname = current_database() AND application_name = $1`
	require.Positive(d.t, servertest.QueryValue[int](d.inspector, query, applicationName))
}

// setDatabaseConnectionLimit limits new connections to the test's database. -1 removes the limit.
func (d *deployment) setDatabaseConnectionLimit(limit int) {
	d.t.Helper()
	const query = "SELECT format('ALTER DATABASE %I CONNECTION LIMIT %s', current_database(), $1::int)"
	_, err := d.inspector.App.DB.Pool.Exec(d.t.Context(), servertest.QueryValue[string](d.inspector, query, limit))
	require.NoError(d.t, err)
}

func (d *deployment) postJSON(ctx context.Context, token, path string, body any) (reply, error) {
	bodyJSON, err := json.Marshal(body)
	if err != nil {
		return reply{}, err
	}
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, d.process.URL+path, bytes.NewReader(bodyJSON))
	if err != nil {
		return reply{}, err
	}
	request.Header.Set("Content-Type", "application/json")
	request.Header.Set("Authorization", "Bearer "+token)
	response, err := httpClient.Do(request)
	if err != nil {
		return reply{}, err
	}
	responseBody, err := io.ReadAll(response.Body)
	return reply{status: response.StatusCode, retryAfter: response.Header.Get("Retry-After"), body: responseBody},
		errors.Join(err, response.Body.Close())
}

func (r reply) isRetryable() bool {
	return (r.status == http.StatusServiceUnavailable || r.status == http.StatusTooManyRequests) && r.retryAfter != ""
}

func waitUntil(t *testing.T, description string, condition func() bool) {
	t.Helper()
	require.Eventually(t, condition, waitTimeout, pollInterval, "timeout while waiting until %s", description)
}
