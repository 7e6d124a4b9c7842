// Package postgrestest gives each test its own migrated database on DATABASE_URL's server.
package postgrestest

import (
	"cmp"
	"context"
	"database/sql"
	"net/url"
	"strings"
	"testing"
	"time"

	"github.com/peterldowns/pgtestdb"
	"github.com/peterldowns/pgtestdb/migrators/common"
	"github.com/stretchr/testify/require"

	"lintel/internal/postgres"
	"lintel/internal/postgres/localdb"
	"lintel/migrations"
)

// These limits keep the packages that go test runs side by side under PostgreSQL's default
// max_connections of 100, however many cores the machine has.
const (
	maxPoolConnections     = "4"
	maxDatabasesPerPackage = 4
)

var databaseSemaphore = make(chan struct{}, maxDatabasesPerPackage)

// Open creates a database for t and connects to it.
func Open(t testing.TB, clock func() time.Time) *postgres.DB {
	t.Helper()
	db, err := postgres.Open(t.Context(), CreateDatabase(t), clock)
	require.NoError(t, err)
	t.Cleanup(db.Close)
	return db
}

// CreateDatabase returns the URL of a new database, which is dropped when t passes.
// A test creates at most one.
func CreateDatabase(t testing.TB) string {
	t.Helper()
	databaseSemaphore <- struct{}{}
	t.Cleanup(func() { <-databaseSemaphore })

	databaseURL, err := url.Parse(pgtestdb.Custom(t, getServerConfig(t), migrator{}).URL())
	require.NoError(t, err)
	query := databaseURL.Query()
	query.Set("pool_max_conns", maxPoolConnections)
	databaseURL.RawQuery = query.Encode()
	return databaseURL.String()
}

func getServerConfig(t testing.TB) pgtestdb.Config {
	t.Helper()
	server, err := localdb.FindServer(t.Context())
	if err != nil {
		t.Fatal(err)
	}
	serverURL := server.URL

	// pgtestdb inserts the credentials into a URL, so they stay percent-encoded.
	user, password, _ := strings.Cut(serverURL.User.String(), ":")
	return pgtestdb.Config{
		DriverName:                "pgx",
		Host:                      serverURL.Hostname(),
		Port:                      cmp.Or(serverURL.Port(), "5432"),
		User:                      user,
		Password:                  password,
		Database:                  strings.TrimPrefix(serverURL.Path, "/"),
		Options:                   serverURL.RawQuery,
		ForceTerminateConnections: true,
	}
}

type migrator struct{}

func (migrator) Hash() (string, error) {
	return common.HashDirs(migrations.Files, "*.sql", ".")
}

func (migrator) Migrate(_ context.Context, _ *sql.DB, config pgtestdb.Config) error {
	return postgres.Migrate(config.URL())
}
