package main

import (
	"context"
	"crypto/tls"
	"fmt"
	"log/slog"
	"os"
	"time"

	"golang.org/x/crypto/bcrypt"

	"lintel/internal/application"
	"lintel/internal/config"
	"lintel/internal/encryption"
	"lintel/internal/httpapi"
	"lintel/internal/httpserver"
	"lintel/internal/mail"
	"lintel/internal/postgres"
	"lintel/internal/push"
)

func runServe(ctx context.Context, call invocation) error {
	if err := call.parseFlags(call.newFlagSet()); err != nil {
		return err
	}
	settings, err := config.LoadServer(call.environment)
	if err != nil {
		return err
	}
	db, err := openDatabase(ctx, settings.Database)
	if err != nil {
		return err
	}
	defer db.Close()

	logger := slog.New(slog.NewJSONHandler(call.output, &slog.HandlerOptions{Level: settings.LogLevel}))
	app, err := buildApplication(ctx, settings, db, logger)
	if err != nil {
		return err
	}
	endpoints, err := buildEndpoints(settings, app)
	if err != nil {
		return err
	}
	return app.Serve(ctx, endpoints...)
}

func openDatabase(ctx context.Context, database config.Database) (*postgres.DB, error) {
	db, err := postgres.Open(ctx, database.URL, time.Now)
	if err != nil {
		return nil, fmt.Errorf("DATABASE_URL: %w", err)
	}
	if err := db.CheckSchema(ctx); err != nil {
		db.Close()
		return nil, fmt.Errorf("run `lintel migrate` first: %w", err)
	}
	return db, nil
}

// loadKeyring refuses a key that did not encrypt the stored data. Serving with it would leave rows
// under two keys, and no single key could read them all.
func loadKeyring(ctx context.Context, secretKey []byte, db *postgres.DB) (*encryption.Keyring, error) {
	keyring, err := encryption.NewKeyring(secretKey)
	if err != nil {
		return nil, err
	}
	ciphertext, err := db.GetAnyGateSecret(ctx)
	if postgres.IsNoRows(err) {
		return keyring, nil
	}
	if err != nil {
		return nil, fmt.Errorf("read a stored secret: %w", err)
	}
	if _, err := keyring.Decrypt(ciphertext); err != nil {
		return nil, fmt.Errorf("the database was encrypted with another key: %w", err)
	}
	return keyring, nil
}

func buildApplication(
	ctx context.Context, settings config.Server, db *postgres.DB, logger *slog.Logger,
) (*application.Application, error) {
	keyring, err := loadKeyring(ctx, settings.SecretKey, db)
	if err != nil {
		return nil, fmt.Errorf("LINTEL_SECRET_KEY: %w", err)
	}
	mailSender, err := mail.NewSMTPSender(settings.SMTPURL, settings.MailFrom)
	if err != nil {
		return nil, fmt.Errorf("LINTEL_SMTP_URL or LINTEL_MAIL_FROM: %w", err)
	}
	if err := os.MkdirAll(settings.PhotoDirectory, 0o700); err != nil {
		return nil, fmt.Errorf("LINTEL_PHOTO_DIRECTORY: %w", err)
	}
	return application.New(application.Dependencies{
		DB:             db,
		Keyring:        keyring,
		Logger:         logger,
		MailSender:     mailSender,
		PushSender:     push.DiscardSender{},
		PublicURL:      settings.PublicURL,
		InstallURL:     settings.InstallURL,
		PhotoDirectory: settings.PhotoDirectory,
		BcryptCost:     bcrypt.DefaultCost,
	}), nil
}

func buildEndpoints(settings config.Server, app *application.Application) ([]httpserver.Endpoint, error) {
	registry := newMetricsRegistry(app.DB)
	handler, err := httpapi.NewHandler(app, httpapi.Options{TrustedProxies: settings.TrustedProxies, Metrics: registry})
	if err != nil {
		return nil, err
	}

	api := httpserver.Endpoint{Name: "api", Address: settings.ListenAddress, Handler: handler}
	if settings.UsesTLS() {
		certificate, err := tls.LoadX509KeyPair(settings.TLSCertFile, settings.TLSKeyFile)
		if err != nil {
			return nil, fmt.Errorf("LINTEL_TLS_CERT_FILE or LINTEL_TLS_KEY_FILE: %w", err)
		}
		api.TLSConfig = &tls.Config{
			Certificates: []tls.Certificate{certificate},
			MinVersion:   tls.VersionTLS12,
			NextProtos:   []string{"h2", "http/1.1"},
		}
	}
	if settings.MetricsAddress == "" {
		return []httpserver.Endpoint{api}, nil
	}
	metrics := httpserver.Endpoint{Name: "metrics", Address: settings.MetricsAddress, Handler: newMetricsHandler(registry)}
	return []httpserver.Endpoint{api, metrics}, nil
}
