package httpapi

import (
	"context"
	"fmt"
	"log/slog"
	"net/http"
	"runtime/debug"
	"strings"
	"time"

	"lintel/internal/application"
	"lintel/internal/auth"
	"lintel/internal/problem"
)

// requestTimeout is shorter than the app's 15 s, so that a stalled request gets a 503, not silence.
const requestTimeout = 12 * time.Second

// Pages may use inline styles and data: images, and nothing else.
const contentSecurityPolicy = "default-src 'none'; style-src 'unsafe-inline'; img-src data:; frame-ancestors 'none'"

// router is the generated code's ServeMux. It wraps each handler as that is registered, so a request
// is matched once, and is authorized before any of its input is parsed.
type router struct {
	mux        *http.ServeMux
	operations map[string]Operation
	auth       *auth.Service
	logger     *slog.Logger
	admission  *admissionController
	observer   *requestObserver
}

func newRouter(app *application.Application, operations map[string]Operation, options Options) *router {
	return &router{
		mux:        http.NewServeMux(),
		operations: operations,
		auth:       app.Auth,
		logger:     app.Logger,
		admission:  newAdmissionController(options.TrustedProxies, app.DB.Now),
		observer:   newRequestObserver(app.Logger, options.Metrics),
	}
}

func (rt *router) ServeHTTP(w http.ResponseWriter, r *http.Request) {
	header := w.Header()
	header.Set("Cache-Control", "no-store")
	header.Set("Content-Security-Policy", contentSecurityPolicy)
	header.Set("Referrer-Policy", "no-referrer")
	header.Set("X-Content-Type-Options", "nosniff")
	if r.TLS != nil {
		header.Set("Strict-Transport-Security", "max-age=31536000")
	}
	rt.mux.ServeHTTP(w, r)
}

// HandleFunc registers the generated handler of one operation.
func (rt *router) HandleFunc(pattern string, handler func(http.ResponseWriter, *http.Request)) {
	operation := rt.operations[pattern]
	rt.mux.HandleFunc(pattern, func(w http.ResponseWriter, r *http.Request) {
		startedAt := time.Now()
		response := &statusRecorder{ResponseWriter: w}
		if err := rt.serveOperation(operation, handler, response, r); err != nil {
			rt.writeError(response, r, err)
		}
		rt.observer.recordRequest(r, response.status, time.Since(startedAt))
	})
}

func (rt *router) serveOperation(operation Operation, handler http.HandlerFunc, w http.ResponseWriter, r *http.Request) (err error) {
	defer func() {
		if panicValue := recover(); panicValue != nil {
			err = fmt.Errorf("panic: %v\n%s", panicValue, debug.Stack())
		}
	}()

	// A small body is received before admission, so that slow clients hold no capacity.
	if !operation.IsUpload() {
		body, err := readBody(w, r, operation.MaxBodyBytes)
		if err != nil {
			return err
		}
		setBody(r, body)
	}
	release, err := rt.admission.admitRequest(operation, r)
	if err != nil {
		return err
	}
	defer release()

	ctx, err := rt.authorizeRequest(operation, r)
	if err != nil {
		return err
	}
	if err := validateRequest(operation, w, r); err != nil {
		return err
	}

	// The timeout starts once the body has been read, so that a slow upload does not use it up.
	ctx, cancel := context.WithTimeout(ctx, requestTimeout)
	defer cancel()
	handler(w, r.WithContext(ctx))
	return nil
}

// authorizeRequest returns the request's context with its caller or, for a public operation, its
// client's network. An operation that is not public and has no x-roles admits nobody.
func (rt *router) authorizeRequest(operation Operation, r *http.Request) (context.Context, error) {
	if operation.IsPublic() {
		return context.WithValue(r.Context(), clientNetworkKey{}, rt.admission.clients.identifyClient(r)), nil
	}
	ctx, cancel := context.WithTimeout(r.Context(), requestTimeout)
	defer cancel()
	caller, err := rt.auth.Authenticate(ctx, getBearerToken(r))
	if err != nil {
		return nil, err
	}
	if !caller.HasRole(operation.Roles...) {
		return nil, problem.NewForbidden("%s requires one of roles=%v, and the caller has roles=%v",
			r.Pattern, operation.Roles, caller.Roles)
	}
	return context.WithValue(r.Context(), callerKey{}, caller), nil
}

func getBearerToken(r *http.Request) string {
	scheme, token, _ := strings.Cut(r.Header.Get("Authorization"), " ")
	if !strings.EqualFold(scheme, "Bearer") {
		return ""
	}
	return token
}
