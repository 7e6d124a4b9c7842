package httpapi

import (
	"cmp"
	"errors"
	"fmt"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"

	"lintel/internal/problem"
)

const malformedUserMessage = "Some of this isn't valid. Check it and try again."

func newMalformedError(detailFormat string, args ...any) *problem.Error {
	return problem.New(problem.Malformed, "malformedRequest", malformedUserMessage, detailFormat, args...)
}

func newBodyTooLargeError(maxBytes int64) *problem.Error {
	userMessage := "That's too large to send."
	if maxMegabytes := maxBytes >> 20; maxMegabytes > 0 {
		userMessage += fmt.Sprintf(" The limit is %d MB.", maxMegabytes)
	}
	return problem.New(problem.TooLarge, "bodyTooLarge", userMessage, "body exceeds the limit of %d bytes", maxBytes)
}

// newSchemaError describes a kin-openapi error of the value at path, which is empty for the body.
func newSchemaError(err error, path ...string) *problem.Error {
	violation, ok := errors.AsType[*openapi3.SchemaError](err)
	if !ok {
		return newMalformedError("%v", err).WithField(strings.Join(path, "."))
	}
	// An allOf failure wraps the violation of one of its parts.
	if part, ok := errors.AsType[*openapi3.SchemaError](violation.Origin); ok {
		return newSchemaError(part, path...)
	}

	field := strings.Join(append(path, violation.JSONPointer()...), ".")
	failure := newMalformedError("%s: %s", cmp.Or(field, "body"), violation.Reason).WithField(field)
	failure.UserMessage = describeViolation(violation)
	return failure
}

func describeViolation(violation *openapi3.SchemaError) string {
	switch schema := violation.Schema; violation.SchemaField {
	case "maxLength":
		return fmt.Sprintf("Use at most %d characters.", *schema.MaxLength)
	case "maxItems":
		return fmt.Sprintf("That's too many. The limit is %d at a time.", *schema.MaxItems)
	case "minItems":
		return fmt.Sprintf("Choose at least %d.", schema.MinItems)
	case "maximum":
		return fmt.Sprintf("Enter %v or less.", *schema.Max)
	case "minimum":
		return fmt.Sprintf("Enter %v or more.", *schema.Min)
	default:
		return malformedUserMessage
	}
}
