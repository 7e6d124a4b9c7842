// Package localdb creates and drops the databases of development tools on DATABASE_URL's server.
// The production binary does not import it.
package localdb

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"net/url"
	"os"
	"strings"

	"github.com/jackc/pgx/v5"
)

const (
	defaultServerURL = "postgres://postgres@localhost:5432/postgres"
	// ownershipComment marks the databases that DropDatabase may drop.
	ownershipComment = "Created by Lintel development tooling"
)

// Server is a reachable PostgreSQL server.
type Server struct {
	URL url.URL
}

// FindServer returns the server at DATABASE_URL, or by default the one on localhost.
func FindServer(ctx context.Context) (Server, error) {
	serverURL, err := url.Parse(cmp.Or(os.Getenv("DATABASE_URL"), defaultServerURL))
	if err != nil || !strings.HasPrefix(serverURL.Scheme, "postgres") {
		return Server{}, errors.New("DATABASE_URL must have the form postgres://user:password@host:port/database")
	}
	conn, err := pgx.Connect(ctx, serverURL.String())
	if err != nil {
		// pgx reports one line for each address that it has tried.
		lines := strings.Split(err.Error(), "\n")
		return Server{}, fmt.Errorf("cannot connect to PostgreSQL at %s: start it, or set DATABASE_URL to "+
			"postgres://user:password@host:port/postgres (%s)", serverURL.Redacted(), strings.TrimSpace(lines[len(lines)-1]))
	}
	return Server{URL: *serverURL}, conn.Close(ctx)
}

// GetDatabaseURL returns the URL of the database called name.
func (s Server) GetDatabaseURL(name string) string {
	databaseURL := s.URL
	databaseURL.Path = "/" + name
	return databaseURL.String()
}

// CreateDatabase creates an empty database unless name exists, and reports whether it did.
func (s Server) CreateDatabase(ctx context.Context, name string) (isCreated bool, err error) {
	err = s.withConnection(ctx, func(conn *pgx.Conn) error {
		if _, err := getDatabaseComment(ctx, conn, name); !errors.Is(err, pgx.ErrNoRows) {
			return err
		}
		identifier := pgx.Identifier{name}.Sanitize()
		if _, err := conn.Exec(ctx, "CREATE DATABASE "+identifier); err != nil {
			return fmt.Errorf("create database %s: %w", identifier, err)
		}
		isCreated = true
		_, err := conn.Exec(ctx, fmt.Sprintf("COMMENT ON DATABASE %s IS '%s'", identifier, ownershipComment))
		return err
	})
	return isCreated, err
}

// DropDatabase drops name if it exists. It refuses a database that CreateDatabase did not create.
func (s Server) DropDatabase(ctx context.Context, name string) error {
	return s.withConnection(ctx, func(conn *pgx.Conn) error {
		comment, err := getDatabaseComment(ctx, conn, name)
		switch {
		case errors.Is(err, pgx.ErrNoRows):
			return nil
		case err != nil:
			return err
		case comment != ownershipComment:
			return fmt.Errorf("database %q was not created by Lintel's development tooling, so it is not dropped", name)
		}
		_, err = conn.Exec(ctx, fmt.Sprintf("DROP DATABASE %s WITH (FORCE)", pgx.Identifier{name}.Sanitize()))
		return err
	})
}

func (s Server) withConnection(ctx context.Context, run func(conn *pgx.Conn) error) error {
	conn, err := pgx.Connect(ctx, s.URL.String())
	if err != nil {
		return err
	}
	return errors.Join(run(conn), conn.Close(ctx))
}

func getDatabaseComment(ctx context.Context, conn *pgx.Conn, name string) (comment string, err error) {
	const query = "SELECT coalesce(shobj_description(oid, 'pg_database'), '') FROM pg_database WHERE datname = $1"
	err = conn.QueryRow(ctx, query, name).Scan(&comment)
	return comment, err
}
