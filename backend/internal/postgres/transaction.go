package postgres

import (
	"context"
	"time"

	"github.com/jackc/pgx/v5"
)

// Tx is a transaction. Code that holds one must not query through DB: waiting for a second
// connection while holding the first deadlocks a full pool.
type Tx struct {
	*Queries
	// Now is the clock's time at the start of the transaction.
	Now time.Time

	afterCommit []func()
}

// AfterCommit registers callback to run once the transaction has committed.
func (tx *Tx) AfterCommit(callback func()) {
	tx.afterCommit = append(tx.afterCommit, callback)
}

// InTransaction commits when run returns nil, and otherwise rolls back and returns run's error.
func (db *DB) InTransaction(ctx context.Context, run func(tx *Tx) error) error {
	var tx Tx
	err := pgx.BeginFunc(ctx, db.Pool, func(pgxTx pgx.Tx) error {
		tx = Tx{Queries: db.WithTx(pgxTx), Now: db.Now()}
		return run(&tx)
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
