// Package httpserver runs HTTP servers with timeouts and graceful shutdown.
package httpserver

import (
	"context"
	"crypto/tls"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"time"

	"golang.org/x/sync/errgroup"
)

const (
	readHeaderTimeout = 5 * time.Second
	// The read timeout covers a photo upload over a slow mobile connection.
	readTimeout     = 60 * time.Second
	writeTimeout    = 90 * time.Second
	idleTimeout     = 60 * time.Second
	shutdownTimeout = 15 * time.Second
	maxHeaderBytes  = 32 << 10
)

// Endpoint is a handler and the address at which it is served.
type Endpoint struct {
	Name    string
	Address string
	Handler http.Handler
	// TLSConfig is nil for plain HTTP.
	TLSConfig *tls.Config
}

// Serve serves endpoints until ctx is done or one fails, and then waits for the requests in flight.
func Serve(ctx context.Context, logger *slog.Logger, endpoints ...Endpoint) error {
	group, ctx := errgroup.WithContext(ctx)
	for _, endpoint := range endpoints {
		group.Go(func() error { return serveEndpoint(ctx, logger, endpoint) })
	}
	return group.Wait()
}

func serveEndpoint(ctx context.Context, logger *slog.Logger, endpoint Endpoint) error {
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", endpoint.Address)
	if err != nil {
		return fmt.Errorf("open %s endpoint: %w", endpoint.Name, err)
	}
	if endpoint.TLSConfig != nil {
		listener = tls.NewListener(listener, endpoint.TLSConfig)
	}
	logger.InfoContext(ctx, "listening", "endpoint", endpoint.Name, "address", listener.Addr().String())

	server := &http.Server{
		Handler:           endpoint.Handler,
		ReadHeaderTimeout: readHeaderTimeout,
		ReadTimeout:       readTimeout,
		WriteTimeout:      writeTimeout,
		IdleTimeout:       idleTimeout,
		MaxHeaderBytes:    maxHeaderBytes,
		ErrorLog:          slog.NewLogLogger(logger.Handler(), slog.LevelWarn),
	}
	serveErr := make(chan error, 1)
	go func() { serveErr <- server.Serve(listener) }()

	select {
	case err := <-serveErr:
		return fmt.Errorf("serve %s: %w", listener.Addr(), err)
	case <-ctx.Done():
	}

	shutdownCtx, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
	defer cancel()
	if err := server.Shutdown(shutdownCtx); err != nil {
		return errors.Join(fmt.Errorf("shut down %s: %w", listener.Addr(), err), server.Close())
	}
	return nil
}

// IsLoopbackHost reports whether traffic to host stays on this machine, where it needs no TLS.
func IsLoopbackHost(host string) bool {
	return host == "localhost" || net.ParseIP(host).IsLoopback()
}
