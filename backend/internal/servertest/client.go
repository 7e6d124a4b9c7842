package servertest

import (
	"bytes"
	"encoding/json"
	"maps"
	"net/http"
	"net/http/httptest"

	"github.com/stretchr/testify/require"
)

// JSON is a request body for cases where a generated type is longer or cannot hold the value.
type JSON = map[string]any

// Client sends requests with one session token. It is safe for concurrent use.
type Client struct {
	Token string

	header http.Header
	server *Server
}

// NewClient returns a client that sends token, or no Authorization header when token is empty.
func (s *Server) NewClient(token string) *Client {
	return &Client{Token: token, server: s}
}

// WithHeader returns a copy of the client that adds header to every request.
func (c *Client) WithHeader(header http.Header) *Client {
	return &Client{Token: c.Token, header: header, server: c.server}
}

// Get sends a GET request.
func (c *Client) Get(path string) *Response {
	c.server.t.Helper()
	return c.SendJSON(http.MethodGet, path, nil)
}

// Post sends body as JSON, or no body when it is nil.
func (c *Client) Post(path string, body any) *Response {
	c.server.t.Helper()
	return c.SendJSON(http.MethodPost, path, body)
}

// Patch sends body as JSON.
func (c *Client) Patch(path string, body any) *Response {
	c.server.t.Helper()
	return c.SendJSON(http.MethodPatch, path, body)
}

// SendJSON sends body as JSON with any method, or no body when it is nil.
func (c *Client) SendJSON(method, path string, body any) *Response {
	c.server.t.Helper()
	if body == nil {
		return c.SendRequest(httptest.NewRequest(method, path, nil))
	}
	bodyJSON, err := json.Marshal(body)
	require.NoError(c.server.t, err)
	return c.SendBytes(method, path, "application/json", bodyJSON)
}

// SendBytes sends body unchanged.
func (c *Client) SendBytes(method, path, contentType string, body []byte) *Response {
	c.server.t.Helper()
	request := httptest.NewRequest(method, path, bytes.NewReader(body))
	request.Header.Set("Content-Type", contentType)
	return c.SendRequest(request)
}

// SendRequest sends a request that httptest.NewRequest has built.
func (c *Client) SendRequest(request *http.Request) *Response {
	c.server.t.Helper()
	if c.Token != "" {
		request.Header.Set("Authorization", "Bearer "+c.Token)
	}
	maps.Copy(request.Header, c.header)
	recorder := httptest.NewRecorder()
	c.server.handler.ServeHTTP(recorder, request)

	response := &Response{
		Status: recorder.Code, Header: recorder.Header(), Body: recorder.Body.Bytes(), t: c.server.t, request: request,
	}
	response.assertMatchesSchema()
	return response
}
