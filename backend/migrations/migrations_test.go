package migrations_test

import (
	"io/fs"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"lintel/internal/postgres/postgrestest"
	"lintel/migrations"
)

func TestEachMigrationAppliesAgainAfterItsDownFile(t *testing.T) {
	db := postgrestest.Open(t, time.Now)
	upFileNames, err := fs.Glob(migrations.Files, "*.up.sql")
	require.NoError(t, err)
	require.NotEmpty(t, upFileNames)

	for _, upFileName := range slices.Backward(upFileNames) {
		downFileName := strings.Replace(upFileName, ".up.", ".down.", 1)
		for _, fileName := range []string{downFileName, upFileName, downFileName} {
			statements, err := migrations.Files.ReadFile(fileName)
			require.NoError(t, err)

			_, err = db.Pool.Exec(t.Context(), string(statements))

			require.NoError(t, err, fileName)
		}
	}
}
