package postgres

import (
	"context"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"
)

// Tx is a transaction. Code that holds one must not query through DB: waiting for a second
// connection while holding the first deadlocks a full pool.
type Tx struct {
	*Queries
	// Deferred queues :exec queries, which are then sent with the next statement or with COMMIT.
	// That saves a round trip each, and their errors are returned by that later call.
	Deferred *Queries
	// Now is the clock's time at the start of the transaction.
	Now time.Time

	pipeline    *pipeline
	afterCommit []func()
}

// AfterCommit registers callback to run once the transaction has committed.
func (tx *Tx) AfterCommit(callback func()) {
	tx.afterCommit = append(tx.afterCommit, callback)
}

// InTransaction commits when run returns nil, and otherwise rolls back and returns run's error.
func (db *DB) InTransaction(ctx context.Context, run func(tx *Tx) error) error {
	var tx Tx
	err := db.Pool.AcquireFunc(ctx, func(conn *pgxpool.Conn) error {
		statements := &pipeline{conn: conn.Conn()}
		statements.pending.Queue("BEGIN")
		defer statements.rollback(ctx)

		tx = Tx{Queries: New(statements), Deferred: New(deferredPipeline{statements}), Now: db.Now(), pipeline: statements}
		if err := run(&tx); err != nil {
			return err
		}
		return statements.commit(ctx)
	})
	if err != nil {
		return err
	}
	for _, callback := range tx.afterCommit {
		callback()
	}
	return nil
}

// InTransactionResult is InTransaction for a function that returns a value.
func InTransactionResult[T any](ctx context.Context, db *DB, run func(tx *Tx) (T, error)) (T, error) {
	var result T
	err := db.InTransaction(ctx, func(tx *Tx) (err error) {
		result, err = run(tx)
		return err
	})
	return result, err
}
