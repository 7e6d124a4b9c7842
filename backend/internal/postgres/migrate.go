package postgres

import (
	"context"
	"errors"
	"fmt"

	"github.com/golang-migrate/migrate/v4"
	migratepgx "github.com/golang-migrate/migrate/v4/database/pgx/v5"
	"github.com/golang-migrate/migrate/v4/source/iofs"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/jackc/pgx/v5/stdlib"

	"lintel/migrations"
)

// Migrate applies every pending migration to databaseURL.
func Migrate(databaseURL string) (err error) {
	// pgxpool's parser removes the pool_* parameters, which the server would reject.
	config, err := pgxpool.ParseConfig(databaseURL)
	if err != nil {
		return fmt.Errorf("parse database URL: %w", err)
	}
	source, err := iofs.New(migrations.Files, ".")
	if err != nil {
		return fmt.Errorf("read migrations: %w", err)
	}
	sqlDB := stdlib.OpenDB(*config.ConnConfig)
	driver, err := migratepgx.WithInstance(sqlDB, &migratepgx.Config{})
	if err != nil {
		return errors.Join(fmt.Errorf("connect to PostgreSQL: %w", err), sqlDB.Close())
	}
	defer func() { err = errors.Join(err, driver.Close()) }()

	migrator, err := migrate.NewWithInstance("iofs", source, "pgx5", driver)
	if err != nil {
		return fmt.Errorf("create migrator: %w", err)
	}
	if err := migrator.Up(); err != nil && !errors.Is(err, migrate.ErrNoChange) {
		return fmt.Errorf("apply migrations: %w", err)
	}
	return nil
}

// CheckSchema fails when the database lacks a migration. A newer schema passes, so that an old
// replica can restart during an upgrade.
func (db *DB) CheckSchema(ctx context.Context) error {
	var version uint
	if err := db.Pool.QueryRow(ctx, "SELECT version FROM schema_migrations WHERE NOT dirty").Scan(&version); err != nil {
		return fmt.Errorf("read schema version: %w", err)
	}
	source, err := iofs.New(migrations.Files, ".")
	if err != nil {
		return fmt.Errorf("read migrations: %w", err)
	}
	if nextVersion, err := source.Next(version); err == nil {
		return fmt.Errorf("schema is at version %d, and migration %d is pending", version, nextVersion)
	}
	return nil
}
