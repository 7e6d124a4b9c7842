package servertest

import (
	"encoding/json"
	"fmt"
	"net/http"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lintel/internal/httpapi"
	"lintel/internal/httpapi/generated"
)

// Response is a complete HTTP response.
type Response struct {
	Status int
	Header http.Header
	Body   []byte

	t       testing.TB
	request *http.Request
}

// Decode requires a 2xx status and returns the JSON body.
func Decode[T any](response *Response) T {
	response.t.Helper()
	response.RequireSuccess()
	var body T
	require.NoError(response.t, json.Unmarshal(response.Body, &body), "%s", response)
	return body
}

// RequireSuccess stops the test unless the status is 2xx.
func (r *Response) RequireSuccess() {
	r.t.Helper()
	require.Less(r.t, r.Status, http.StatusMultipleChoices, "%s", r)
}

// RequireProblem stops the test unless the response is the expected problem, which it returns.
func (r *Response) RequireProblem(expectedStatus int, expectedErrorCode string) generated.Problem {
	r.t.Helper()
	require.Equal(r.t, expectedStatus, r.Status, "%s", r)
	var actual generated.Problem
	require.NoError(r.t, json.Unmarshal(r.Body, &actual), "%s", r)
	require.Equal(r.t, expectedErrorCode, actual.ErrorCode, "%s", r)
	return actual
}

func (r *Response) String() string {
	return fmt.Sprintf("%s %.200s returned %d: %.2000s", r.request.Method, r.request.URL, r.Status, r.Body)
}

func (r *Response) assertMatchesSchema() {
	r.t.Helper()
	operations, err := httpapi.LoadOperations()
	require.NoError(r.t, err)
	operation, isDocumented := operations[r.request.Pattern]
	if !isDocumented || !strings.HasSuffix(r.Header.Get("Content-Type"), "json") {
		return
	}
	input := &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: r.request, Route: operation.Route},
		Status:                 r.Status,
		Header:                 r.Header,
	}
	err = openapi3filter.ValidateResponse(r.t.Context(), input.SetBodyBytes(r.Body))
	assert.NoError(r.t, err, "the response violates openapi.yaml: %s", r)
}
