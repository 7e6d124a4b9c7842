package httpapi

import (
	"context"
	"encoding/json"
	"errors"
	"math"
	"net/http"
	"strconv"
	"strings"

	"lintel/internal/httpapi/generated"
	"lintel/internal/optional"
	"lintel/internal/postgres"
	"lintel/internal/problem"
	"lintel/internal/webpage"
)

// statusClientClosedRequest follows nginx, and keeps abandoned requests out of the 5xx metrics.
const statusClientClosedRequest = 499

var statusByKind = map[problem.Kind]int{
	problem.Malformed:       http.StatusBadRequest,
	problem.Unauthenticated: http.StatusUnauthorized,
	problem.Forbidden:       http.StatusForbidden,
	problem.NotFound:        http.StatusNotFound,
	problem.Conflict:        http.StatusConflict,
	problem.TooLarge:        http.StatusRequestEntityTooLarge,
	problem.Invalid:         http.StatusUnprocessableEntity,
	problem.RateLimited:     http.StatusTooManyRequests,
	problem.Internal:        http.StatusInternalServerError,
	problem.Unavailable:     http.StatusServiceUnavailable,
}

var (
	errInternal = problem.New(problem.Internal, "internalError", "Something went wrong on the server. Try again.",
		"the server log has the cause")
	errUnavailable = problem.New(problem.Unavailable, "unavailable", "The server is busy. Try again in a moment.",
		"the database did not complete the request").WithRetryAfter(overloadRetryDelay)
)

var problemPage = webpage.MustParse(`
{{define "title"}}Lintel{{end}}
{{define "content"}}<h1>{{.UserMessage}}</h1>{{end}}`)

// writeError is the one mapping from errors to HTTP responses.
func (rt *router) writeError(w http.ResponseWriter, r *http.Request, err error) {
	if response, ok := w.(*statusRecorder); ok && response.status != 0 {
		rt.logger.WarnContext(r.Context(), "response was interrupted", "route", r.Pattern, "error", err)
		return
	}
	if errors.Is(r.Context().Err(), context.Canceled) {
		w.WriteHeader(statusClientClosedRequest)
		return
	}

	failure := classifyError(err)
	if statusByKind[failure.Kind] >= http.StatusInternalServerError {
		rt.logger.ErrorContext(r.Context(), "request failed", "route", r.Pattern, "error", err)
	}
	if err := writeProblem(w, r, failure); err != nil {
		rt.logger.WarnContext(r.Context(), "problem was not written", "route", r.Pattern, "error", err)
	}
}

func classifyError(err error) *problem.Error {
	if failure, ok := problem.From(err); ok {
		return failure
	}
	if postgres.IsTransient(err) {
		return errUnavailable
	}
	return errInternal
}

func writeProblem(w http.ResponseWriter, r *http.Request, failure *problem.Error) error {
	document := toAPIProblem(failure)
	if failure.RetryAfter > 0 {
		w.Header().Set("Retry-After", strconv.Itoa(int(math.Ceil(failure.RetryAfter.Seconds()))))
	}
	if failure.Kind == problem.Unauthenticated {
		w.Header().Set("WWW-Authenticate", "Bearer")
	}
	if strings.Contains(r.Header.Get("Accept"), "text/html") {
		return writeProblemPage(w, document)
	}
	w.Header().Set("Content-Type", "application/problem+json")
	w.WriteHeader(document.Status)
	return json.NewEncoder(w).Encode(document)
}

// writeProblemPage answers a browser that has opened a link.
func writeProblemPage(w http.ResponseWriter, document generated.Problem) error {
	html, err := problemPage.Render(document)
	if err != nil {
		return err
	}
	w.Header().Set("Content-Type", "text/html; charset=utf-8")
	w.WriteHeader(document.Status)
	_, err = html.WriteTo(w)
	return err
}

func toAPIProblem(failure *problem.Error) generated.Problem {
	status := statusByKind[failure.Kind]
	return generated.Problem{
		Title:       http.StatusText(status),
		Status:      status,
		ErrorCode:   failure.Code,
		Detail:      failure.Detail,
		UserMessage: failure.UserMessage,
		Field:       optional.OmitZero(failure.Field),
	}
}
