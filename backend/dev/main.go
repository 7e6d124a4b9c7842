// Command dev is the development server: the production API with mail printed to the terminal,
// sample data, and /dev/* routes for the preview's control panel and the end-to-end tests.
package main

import (
	"context"
	"crypto/sha256"
	"errors"
	"flag"
	"fmt"
	"log/slog"
	"net"
	"os"
	"os/signal"
	"syscall"
	"time"

	"golang.org/x/crypto/bcrypt"

	"lintel/internal/application"
	"lintel/internal/encryption"
	"lintel/internal/httpapi"
	"lintel/internal/httpserver"
	"lintel/internal/postgres"
	"lintel/internal/postgres/localdb"
	"lintel/internal/push"
)

// The key is fixed so that sessions and encrypted rows survive a restart. It protects only sample data.
var developmentSecretKey = sha256.Sum256([]byte("lintel development server"))

type options struct {
	seedFile           string
	seedTimezone       string
	databaseName       string
	resetDatabase      bool
	dropDatabaseOnExit bool
	listenAddress      string
	devListenAddress   string
	previewOrigin      string
	publicURL          string
}

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := runServer(ctx, parseOptions())
	stop()
	if err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func parseOptions() options {
	var opts options
	flag.StringVar(&opts.seedFile, "seed-file", "", "JSON file of organizations with which a new database is seeded")
	flag.StringVar(&opts.seedTimezone, "seed-timezone", "", "IANA time zone that replaces those of the seed file")
	flag.StringVar(&opts.databaseName, "database-name", "lintel_dev", "database to use on DATABASE_URL's server")
	flag.BoolVar(&opts.resetDatabase, "reset-database", false, "drop the database before starting")
	flag.BoolVar(&opts.dropDatabaseOnExit, "drop-database-on-exit", false, "drop the database after stopping")
	flag.StringVar(&opts.listenAddress, "listen-address", "0.0.0.0:8080", "address of the API")
	flag.StringVar(&opts.devListenAddress, "dev-listen-address", "127.0.0.1:8090", "loopback address of /dev/*")
	flag.StringVar(&opts.previewOrigin, "preview-origin", "", "origin of the browser preview, which CORS allows")
	flag.StringVar(&opts.publicURL, "public-url", "http://localhost:8080", "base of the links that the API returns")
	flag.Parse()
	return opts
}

func runServer(ctx context.Context, opts options) (err error) {
	if host, _, _ := net.SplitHostPort(opts.devListenAddress); !httpserver.IsLoopbackHost(host) {
		return fmt.Errorf("--dev-listen-address=%q must be a loopback host:port", opts.devListenAddress)
	}
	seed, err := readSeedFile(opts.seedFile)
	if err != nil {
		return err
	}
	server, err := localdb.FindServer(ctx)
	if err != nil {
		return err
	}
	if err := prepareDatabase(ctx, server, opts, seed); err != nil {
		return err
	}
	if opts.dropDatabaseOnExit {
		defer func() { err = errors.Join(err, deleteData(ctx, server, opts)) }()
	}

	inbox := &mailbox{output: os.Stdout}
	deps, err := openDependencies(ctx, server, opts, time.Now, inbox)
	if err != nil {
		return err
	}
	defer deps.DB.Close()
	app := application.New(deps)
	apiHandler, err := httpapi.NewHandler(app, httpapi.Options{})
	if err != nil {
		return err
	}
	devHandler := newDevHandler(app, inbox, seed.listLogins())

	printLogins(seed.listLogins())
	return app.Serve(ctx,
		httpserver.Endpoint{Name: "api", Address: opts.listenAddress, Handler: allowOrigin(opts.previewOrigin, apiHandler)},
		httpserver.Endpoint{Name: "dev", Address: opts.devListenAddress, Handler: requireOrigin(opts.previewOrigin, devHandler)},
	)
}

func openDependencies(
	ctx context.Context, server localdb.Server, opts options, clock func() time.Time, inbox *mailbox,
) (application.Dependencies, error) {
	keyring, err := encryption.NewKeyring(developmentSecretKey[:])
	if err != nil {
		return application.Dependencies{}, err
	}
	if err := os.MkdirAll(getPhotoDirectory(opts), 0o700); err != nil {
		return application.Dependencies{}, err
	}
	db, err := postgres.Open(ctx, server.GetDatabaseURL(opts.databaseName), clock)
	return application.Dependencies{
		DB:             db,
		Keyring:        keyring,
		Logger:         slog.New(slog.NewTextHandler(os.Stdout, &slog.HandlerOptions{Level: slog.LevelWarn})),
		MailSender:     inbox,
		PushSender:     push.DiscardSender{},
		PublicURL:      opts.publicURL,
		InstallURL:     opts.previewOrigin,
		PhotoDirectory: getPhotoDirectory(opts),
		BcryptCost:     bcrypt.MinCost,
	}, err
}

func printLogins(logins []login) {
	if len(logins) > 0 {
		fmt.Println("Test logins (each sign-in code is printed here):")
	}
	for _, entry := range logins {
		fmt.Printf("  %-20s %-14s %s, %s\n", entry.Email, fmt.Sprint(entry.Roles), entry.FullName, entry.OrganizationName)
	}
}
