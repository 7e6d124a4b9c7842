package audit_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"lintel/internal/postgres/postgrestest"
)

func TestDatabaseRejectsChangesToEntries(t *testing.T) {
	db := postgrestest.Open(t, time.Now)

	for _, statement := range []string{
		"UPDATE audit_entries SET summary = ''",
		"DELETE FROM audit_entries",
		"TRUNCATE audit_entries",
	} {
		_, err := db.Pool.Exec(t.Context(), statement)

		assert.ErrorContains(t, err, "append-only", statement)
	}
}
