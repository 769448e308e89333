package testserver

import (
	"bytes"
	"encoding/json"
	"io"
	"net/http"
	"strings"
	"sync"
	"testing"

	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/gorillamux"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"throughline/server/api"
)

// Without keep-alive, no test can close a connection that another is about to reuse.
var httpClient = &http.Client{Timeout: waitTimeout, Transport: &http.Transport{DisableKeepAlives: true}}

var loadSpecRouter = sync.OnceValues(func() (routers.Router, error) {
	spec, err := api.LoadSpec()
	if err != nil {
		return nil, err
	}
	return gorillamux.NewRouter(spec)
})

// Object is a JSON object in a request body.
type Object = map[string]any

// Headers holds request headers by name.
type Headers = map[string]string

// Client sends one user's requests, and checks every response against openapi.yaml.
type Client struct {
	api.SignIn
	server *Server
}

// Response is a response whose body has been read.
type Response struct {
	Status int
	Header http.Header
	Body   []byte
	tb     testing.TB
}

// NewVisitor returns a client without a token.
func (s *Server) NewVisitor() *Client {
	return &Client{server: s}
}

// UseServer returns the same user's client for another instance.
func (c *Client) UseServer(server *Server) *Client {
	return &Client{SignIn: c.SignIn, server: server}
}

// Get sends a GET request. The target is a path or an absolute URL.
func (c *Client) Get(target string) Response {
	c.server.TB.Helper()
	return c.SendBytes(http.MethodGet, target, nil, nil)
}

// Delete sends a DELETE request.
func (c *Client) Delete(path string) Response {
	c.server.TB.Helper()
	return c.SendBytes(http.MethodDelete, path, nil, nil)
}

// SendJSON sends body as JSON, or no body if it is nil.
func (c *Client) SendJSON(method, path string, body any) Response {
	c.server.TB.Helper()
	if body == nil {
		return c.SendBytes(method, path, nil, nil)
	}
	encoded, err := json.Marshal(body)
	assert.NoError(c.server.TB, err)
	return c.SendBytes(method, path, Headers{"Content-Type": "application/json"}, encoded)
}

// SendBytes sends a request. It is safe to call from any goroutine.
func (c *Client) SendBytes(method, target string, headers Headers, body []byte) Response {
	tb := c.server.TB
	tb.Helper()
	response, err := c.Stream(method, target, headers, bytes.NewReader(body))
	assert.NoError(tb, err)
	return response
}

// Stream is SendBytes for a request that may fail in transit.
func (c *Client) Stream(method, target string, headers Headers, body io.Reader) (Response, error) {
	result := Response{tb: c.server.TB}
	result.tb.Helper()
	if strings.HasPrefix(target, "/") {
		target = c.server.URL + target
	}
	request, err := http.NewRequest(method, target, body)
	if err != nil {
		return result, err
	}
	if c.AccessToken != "" {
		request.Header.Set("Authorization", "Bearer "+c.AccessToken)
	}
	for name, value := range headers {
		request.Header.Set(name, value)
	}
	response, err := httpClient.Do(request)
	if err != nil {
		return result, err
	}
	defer response.Body.Close()
	result.Status, result.Header = response.StatusCode, response.Header
	if result.Body, err = io.ReadAll(response.Body); err != nil {
		return result, err
	}
	assert.NoError(result.tb, validateResponse(request, result), "%s %s", method, target)
	return result, nil
}

func validateResponse(request *http.Request, response Response) error {
	router, err := loadSpecRouter()
	if err != nil {
		return err
	}
	route, pathParams, _ := router.FindRoute(request)
	if route == nil {
		return nil
	}
	return openapi3filter.ValidateResponse(request.Context(), &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, PathParams: pathParams, Route: route},
		Status:                 response.Status,
		Header:                 response.Header,
		Body:                   io.NopCloser(bytes.NewReader(response.Body)),
		Options:                &openapi3filter.Options{IncludeResponseStatus: true},
	})
}

// Decode requires the status 200 and returns the JSON body.
func Decode[Body any](response Response) (body Body) {
	response.tb.Helper()
	response.RequireStatus(http.StatusOK)
	require.NoError(response.tb, json.Unmarshal(response.Body, &body))
	return body
}

// RequireStatus fails the test unless the response has status.
func (r Response) RequireStatus(status int) {
	r.tb.Helper()
	require.Equal(r.tb, status, r.Status, "%.1000s", r.Body)
}

// RequireProblem fails the test unless the response is a problem with status and code.
func (r Response) RequireProblem(status int, code api.ProblemCode) {
	r.tb.Helper()
	r.RequireStatus(status)
	require.Equal(r.tb, "application/problem+json", r.Header.Get("Content-Type"))
	var body api.Problem
	require.NoError(r.tb, json.Unmarshal(r.Body, &body))
	require.Equal(r.tb, code, body.Code, body.Detail)
}
