package apitest

import (
	"bytes"
	"encoding/json"
	"io"
	"net/http"
	"net/url"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"growbench/server/internal/apperror"
)

// Body is a JSON request body.
type Body = map[string]any

// RawBody is a request body that is sent as it is.
type RawBody struct {
	ContentType string
	Content     []byte
}

// Client sends requests with one bearer token. It checks every response against the OpenAPI schema.
type Client struct {
	Server *Server
	Token  string
}

// Response is a fully read HTTP response.
type Response struct {
	Status int
	Header http.Header
	Body   []byte
	// Duration runs from sending the request to reading the last byte.
	Duration time.Duration
	t        testing.TB
}

var httpClient = &http.Client{
	Timeout:       3 * WaitTimeout,
	CheckRedirect: func(*http.Request, []*http.Request) error { return http.ErrUseLastResponse },
}

// Anonymous returns a client without a token.
func (s *Server) Anonymous() *Client { return &Client{Server: s} }

// Get sends a GET request.
func (c *Client) Get(path string) Response { return c.Send(http.MethodGet, path, nil) }

// Post sends a POST request.
func (c *Client) Post(path string, body any) Response { return c.Send(http.MethodPost, path, body) }

// Put sends a PUT request.
func (c *Client) Put(path string, body any) Response { return c.Send(http.MethodPut, path, body) }

// Delete sends a DELETE request.
func (c *Client) Delete(path string) Response { return c.Send(http.MethodDelete, path, nil) }

// Send sends a request. The body is nil, a RawBody, url.Values for a form, or a value to encode as JSON.
func (c *Client) Send(method, path string, body any) Response {
	t := c.Server.t
	t.Helper()
	encoded := encodeBody(t, body)
	request, err := http.NewRequest(method, c.Server.URL+path, bytes.NewReader(encoded.Content))
	require.NoError(t, err)
	request.Header.Set("Content-Type", encoded.ContentType)
	if c.Token != "" {
		request.Header.Set("Authorization", "Bearer "+c.Token)
	}
	startTime := time.Now()
	received, err := httpClient.Do(request)
	require.NoError(t, err)
	content, err := io.ReadAll(received.Body)
	require.NoError(t, err)
	require.NoError(t, received.Body.Close())
	response := Response{Status: received.StatusCode, Header: received.Header, Body: content, Duration: time.Since(startTime), t: t}
	assert.Empty(t, c.Server.validateResponse(request, response), "%s %s does not match its schema: %s", method, path, content)
	return response
}

func encodeBody(t testing.TB, body any) RawBody {
	switch typed := body.(type) {
	case nil:
		return RawBody{ContentType: "application/json"}
	case RawBody:
		return typed
	case url.Values:
		return RawBody{ContentType: "application/x-www-form-urlencoded", Content: []byte(typed.Encode())}
	default:
		content, err := json.Marshal(body)
		require.NoError(t, err)
		return RawBody{ContentType: "application/json", Content: content}
	}
}

// RequireOK stops the test unless the status is 200.
func (r Response) RequireOK() Response {
	r.t.Helper()
	require.Equal(r.t, http.StatusOK, r.Status, "%s", r.Body)
	return r
}

// Problem stops the test unless the response is a problem document, and returns it.
func (r Response) Problem() (problem apperror.Problem) {
	r.t.Helper()
	require.True(r.t, strings.HasPrefix(r.Header.Get("Content-Type"), "application/problem+json"), "expected a problem, got %d %s", r.Status, r.Body)
	require.NoError(r.t, json.Unmarshal(r.Body, &problem))
	return problem
}

// ProblemCode returns the code of Problem.
func (r Response) ProblemCode() string {
	r.t.Helper()
	return string(r.Problem().Code)
}

// Decode stops the test unless the status is 200, and returns the decoded body.
func Decode[Result any](response Response) (result Result) {
	response.t.Helper()
	require.NoError(response.t, json.Unmarshal(response.RequireOK().Body, &result))
	return result
}
