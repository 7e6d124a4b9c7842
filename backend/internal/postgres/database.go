// Package postgres holds the connection pool, transactions, migrations and the queries that sqlc
// generates from queries/*.sql.
package postgres

import (
	"context"
	"fmt"
	"strings"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgtype"
	"github.com/jackc/pgx/v5/pgxpool"
)

// pgxpool's own default, one connection per core, leaves the CPU idle while commits wait for disk.
const defaultMaxConnections = 24

// DB is the connection pool. Its embedded queries run outside any transaction.
type DB struct {
	*Queries
	Pool *pgxpool.Pool

	clock func() time.Time
}

// Open connects to databaseURL. clock is the server's only source of the current time.
func Open(ctx context.Context, databaseURL string, clock func() time.Time) (*DB, error) {
	config, err := pgxpool.ParseConfig(databaseURL)
	if err != nil {
		return nil, fmt.Errorf("parse database URL: %w", err)
	}
	if !strings.Contains(databaseURL, "pool_max_conns") {
		config.MaxConns = defaultMaxConnections
	}
	// Compiling a query takes longer than running any of ours.
	config.ConnConfig.RuntimeParams["jit"] = "off"
	config.AfterConnect = registerCodecs

	pool, err := pgxpool.NewWithConfig(ctx, config)
	if err != nil {
		return nil, fmt.Errorf("create connection pool: %w", err)
	}
	if err := pool.Ping(ctx); err != nil {
		pool.Close()
		return nil, fmt.Errorf("connect to PostgreSQL: %w", err)
	}
	return &DB{Queries: New(pool), Pool: pool, clock: clock}, nil
}

// Close waits for acquired connections and closes the pool.
func (db *DB) Close() {
	db.Pool.Close()
}

// Now reads the clock in UTC at PostgreSQL's precision, so a stored time equals the one read back.
func (db *DB) Now() time.Time {
	return db.clock().UTC().Truncate(time.Microsecond)
}

func registerCodecs(_ context.Context, conn *pgx.Conn) error {
	conn.TypeMap().RegisterType(&pgtype.Type{Name: "uuid", OID: pgtype.UUIDOID, Codec: uuidCodec{}})
	conn.TypeMap().RegisterType(&pgtype.Type{
		Name:  "timestamptz",
		OID:   pgtype.TimestamptzOID,
		Codec: &pgtype.TimestamptzCodec{ScanLocation: time.UTC},
	})
	return nil
}
