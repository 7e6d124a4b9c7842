package main

import (
	"fmt"
	"net/http"
	"net/http/httptest"
	"os"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lintel/internal/postgres/localdb"
)

func newTestOptions(t *testing.T) (localdb.Server, options) {
	t.Helper()
	server, err := localdb.FindServer(t.Context())
	require.NoError(t, err)
	opts := options{databaseName: fmt.Sprintf("lintel_test_dev_%d", os.Getpid())}
	t.Cleanup(func() { require.NoError(t, deleteData(t.Context(), server, opts)) })
	return server, opts
}

func readProjectSeed(t *testing.T) seedFile {
	t.Helper()
	seed, err := readSeedFile("../../dev/seed.json")
	require.NoError(t, err)
	return seed
}

func listEmails(t *testing.T, databaseURL string) (emails []string) {
	t.Helper()
	conn, err := pgx.Connect(t.Context(), databaseURL)
	require.NoError(t, err)
	require.NoError(t, conn.QueryRow(t.Context(), "SELECT array_agg(email) FROM users").Scan(&emails))
	require.NoError(t, conn.Close(t.Context()))
	return emails
}

func TestNewDatabaseIsSeeded(t *testing.T) {
	server, opts := newTestOptions(t)

	require.NoError(t, prepareDatabase(t.Context(), server, opts, readProjectSeed(t)))

	assert.Subset(t, listEmails(t, server.GetDatabaseURL(opts.databaseName)), []string{"asha@example.com", "theo@example.com"})
}

func TestExistingDatabaseIsNotSeeded(t *testing.T) {
	server, opts := newTestOptions(t)
	require.NoError(t, prepareDatabase(t.Context(), server, opts, seedFile{}))

	require.NoError(t, prepareDatabase(t.Context(), server, opts, readProjectSeed(t)))

	assert.Empty(t, listEmails(t, server.GetDatabaseURL(opts.databaseName)))
}

func TestDevRoutesAcceptOnlyLocalToolsAndThePreview(t *testing.T) {
	const previewOrigin = "http://localhost:8082"
	handler := requireOrigin(previewOrigin, newDevHandler(nil, nil, nil))
	cases := []struct {
		host, origin   string
		expectedStatus int
	}{
		{"127.0.0.1:8090", "", http.StatusOK},
		{"localhost:8090", previewOrigin, http.StatusOK},
		{"localhost:8090", "http://127.0.0.1:8082", http.StatusOK},
		{"localhost:8090", "https://example.com", http.StatusForbidden},
		{"example.com:8090", "", http.StatusForbidden},
	}
	for _, testCase := range cases {
		request := httptest.NewRequest(http.MethodGet, "http://"+testCase.host+"/dev/logins", nil)
		request.Header.Set("Origin", testCase.origin)
		recorder := httptest.NewRecorder()

		handler.ServeHTTP(recorder, request)

		assert.Equal(t, testCase.expectedStatus, recorder.Code, "%+v", testCase)
	}
}
