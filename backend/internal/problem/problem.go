// Package problem defines the coded errors that the API returns as RFC 9457 problem documents.
// Any other error is answered as an internal error.
package problem

import (
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
)

// Kind classifies an Error. Package httpapi maps each kind to one HTTP status.
type Kind int

// The kinds, with their HTTP statuses.
const (
	Malformed       Kind = iota + 1 // 400: the request violates the OpenAPI document
	Unauthenticated                 // 401: signs the app out
	Forbidden                       // 403
	NotFound                        // 404
	Conflict                        // 409
	TooLarge                        // 413
	Invalid                         // 422: the request violates a business rule
	RateLimited                     // 429
	Internal                        // 500
	Unavailable                     // 503
)

// Error is a failure that the client can act on.
type Error struct {
	Kind Kind
	// Code is the stable camelCase errorCode that clients switch on.
	Code string
	// UserMessage is the text that the app shows.
	UserMessage string
	// Detail is technical and names the parameters and values.
	Detail string
	// Field is the JSON name of the input that a form shows UserMessage beside.
	Field string
	// RetryAfter becomes the Retry-After header.
	RetryAfter time.Duration
}

// New returns an Error whose Detail is formatted from detailFormat and args.
func New(kind Kind, code, userMessage, detailFormat string, args ...any) *Error {
	return &Error{Kind: kind, Code: code, UserMessage: userMessage, Detail: fmt.Sprintf(detailFormat, args...)}
}

// NewNotFound reports a record that is missing or belongs to another organization; the two are
// indistinguishable. resource is a camelCase noun: "gate" gives the code "gateNotFound".
func NewNotFound(resource string, id uuid.UUID) *Error {
	return New(NotFound, resource+"NotFound", "We couldn't find that. It may have been removed.",
		"%s with id=%s does not exist", resource, id)
}

// NewForbidden reports an action that the caller's roles, team or sites do not allow.
func NewForbidden(detailFormat string, args ...any) *Error {
	return New(Forbidden, "forbidden", "You don't have access to this.", detailFormat, args...)
}

// NewIDConflict reports a client-generated ID that another caller has already used.
func NewIDConflict(id uuid.UUID) *Error {
	return New(Conflict, "idConflict", "That couldn't be saved. Close the form and try again.",
		"id=%s belongs to a record that another caller created", id)
}

// WithField returns a copy of e that names the input at fault.
func (e *Error) WithField(field string) *Error {
	result := *e
	result.Field = field
	return &result
}

// WithRetryAfter returns a copy of e that tells the client when to retry.
func (e *Error) WithRetryAfter(delay time.Duration) *Error {
	result := *e
	result.RetryAfter = delay
	return &result
}

func (e *Error) Error() string {
	return e.Code + ": " + e.Detail
}

// From returns the Error in err's chain, if there is one.
func From(err error) (*Error, bool) {
	return errors.AsType[*Error](err)
}

// HasKind reports whether err's chain holds an Error of kind.
func HasKind(err error, kind Kind) bool {
	found, ok := From(err)
	return ok && found.Kind == kind
}
