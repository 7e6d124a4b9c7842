package postgres_test

import (
	"errors"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lintel/internal/postgres"
	"lintel/internal/postgres/postgrestest"
)

var errRollback = errors.New("rollback requested")

func createOrganization(t *testing.T, tx *postgres.Tx, id uuid.UUID) {
	t.Helper()
	_, err := tx.CreateOrganization(t.Context(), postgres.CreateOrganizationParams{
		ID: id, Name: "Acme", Timezone: "UTC", CreatedAt: tx.Now,
	})
	require.NoError(t, err)
}

func TestAfterCommitSeesCommittedRows(t *testing.T) {
	db := postgrestest.Open(t, time.Now)
	id := uuid.New()
	var actual postgres.Organization

	err := db.InTransaction(t.Context(), func(tx *postgres.Tx) error {
		tx.AfterCommit(func() { actual, _ = db.GetOrganization(t.Context(), id) })
		createOrganization(t, tx, id)
		return nil
	})

	require.NoError(t, err)
	assert.Equal(t, id, actual.ID)
}

func TestFailedTransactionHasNoEffects(t *testing.T) {
	db := postgrestest.Open(t, time.Now)
	id := uuid.New()

	err := db.InTransaction(t.Context(), func(tx *postgres.Tx) error {
		tx.AfterCommit(func() { t.Error("AfterCommit callback ran after a rollback") })
		createOrganization(t, tx, id)
		return errRollback
	})

	require.ErrorIs(t, err, errRollback)
	_, err = db.GetOrganization(t.Context(), id)
	assert.True(t, postgres.IsNoRows(err))
}
