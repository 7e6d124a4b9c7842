package main

import (
	"context"
	"errors"
	"fmt"
	"os"
	"path/filepath"

	"lintel/internal/postgres"
	"lintel/internal/postgres/localdb"
)

// prepareDatabase creates and migrates the database. It seeds only a database that it has created.
func prepareDatabase(ctx context.Context, server localdb.Server, opts options, seed seedFile) error {
	if opts.resetDatabase {
		if err := deleteData(ctx, server, opts); err != nil {
			return err
		}
	}
	isCreated, err := server.CreateDatabase(ctx, opts.databaseName)
	if err != nil {
		return err
	}
	err = postgres.Migrate(server.GetDatabaseURL(opts.databaseName))
	if !isCreated {
		return err
	}
	if err == nil {
		err = seedDatabase(ctx, server, opts, seed)
	}
	if err != nil {
		// The next start would take a partly seeded database for a complete one.
		return errors.Join(fmt.Errorf("prepare database %q: %w", opts.databaseName, err), deleteData(ctx, server, opts))
	}
	return nil
}

// deleteData drops the database and its photos, even after ctx has been cancelled.
func deleteData(ctx context.Context, server localdb.Server, opts options) error {
	if err := server.DropDatabase(context.WithoutCancel(ctx), opts.databaseName); err != nil {
		return err
	}
	return os.RemoveAll(getPhotoDirectory(opts))
}

func getPhotoDirectory(opts options) string {
	return filepath.Join(os.TempDir(), filepath.Base(opts.databaseName)+"-photos")
}
