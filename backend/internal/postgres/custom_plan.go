package postgres

import (
	"context"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
)

// WithCustomPlans returns queries that PostgreSQL plans for each call's arguments. A prepared
// statement's generic plan cannot use an index for an optional filter or a search pattern.
func (db *DB) WithCustomPlans() *Queries {
	return New(customPlanPool{db.Pool})
}

type customPlanPool struct {
	*pgxpool.Pool
}

func (p customPlanPool) Query(ctx context.Context, sql string, args ...any) (pgx.Rows, error) {
	return p.Pool.Query(ctx, sql, append([]any{pgx.QueryExecModeCacheDescribe}, args...)...)
}

func (p customPlanPool) QueryRow(ctx context.Context, sql string, args ...any) pgx.Row {
	return p.Pool.QueryRow(ctx, sql, append([]any{pgx.QueryExecModeCacheDescribe}, args...)...)
}
