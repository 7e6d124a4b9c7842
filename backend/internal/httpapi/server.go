// Package httpapi serves the API that openapi.yaml describes.
//
// Every operation passes through the pipeline in router.go, which admits, authorizes and validates
// the request. A handler therefore only calls a service and maps its result to an API type. It
// returns failures as errors, which problems.go turns into problem documents.
package httpapi

import (
	"context"
	"net/http"
	"net/netip"

	"github.com/prometheus/client_golang/prometheus"

	"lintel/internal/application"
	"lintel/internal/httpapi/generated"
	"lintel/internal/identity"
	"lintel/internal/problem"
)

// Server implements the generated interface, with one file of handlers per resource.
type Server struct {
	*application.Application
}

// Options configures NewHandler. Its zero value trusts no proxy and exports no metrics.
type Options struct {
	// TrustedProxies holds the networks whose X-Forwarded-For header is believed.
	TrustedProxies []netip.Prefix
	Metrics        prometheus.Registerer
}

// NewHandler returns the handler of the whole API.
func NewHandler(app *application.Application, options Options) (http.Handler, error) {
	operations, err := LoadOperations()
	if err != nil {
		return nil, err
	}
	routes := newRouter(app, operations, options)

	writeDecodingError := func(w http.ResponseWriter, r *http.Request, err error) {
		routes.writeError(w, r, newMalformedError("%v", err))
	}
	strictHandler := generated.NewStrictHandlerWithOptions(&Server{app}, nil, generated.StrictHTTPServerOptions{
		RequestErrorHandlerFunc:  writeDecodingError,
		ResponseErrorHandlerFunc: routes.writeError,
	})
	generated.HandlerWithOptions(strictHandler, generated.StdHTTPServerOptions{
		BaseRouter:       routes,
		ErrorHandlerFunc: writeDecodingError,
	})

	// A WebSocket authenticates with its first message and outlives the request timeout.
	routes.mux.Handle("GET /live-events", app.Hub.NewHandler(app.Auth.Authenticate))
	routes.mux.HandleFunc("/", func(w http.ResponseWriter, r *http.Request) {
		routes.writeError(w, r, problem.New(problem.NotFound, "routeNotFound", "There's nothing at this address.",
			"no operation matches method=%s and this path", r.Method))
	})
	return routes, nil
}

type callerKey struct{}

// getCaller returns the caller of an operation that has x-roles.
func getCaller(ctx context.Context) identity.Caller {
	return ctx.Value(callerKey{}).(identity.Caller)
}

type clientNetworkKey struct{}

// getClientNetwork returns the network that called a public operation.
func getClientNetwork(ctx context.Context) netip.Prefix {
	return ctx.Value(clientNetworkKey{}).(netip.Prefix)
}
