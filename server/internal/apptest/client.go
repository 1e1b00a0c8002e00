package apptest

import (
	"bytes"
	"encoding/json"
	"io"
	"maps"
	"net/http"
	"testing"

	"lakmus/server/internal/api"
	"lakmus/server/internal/model"
	"lakmus/server/internal/testutil"
)

// httpClient closes each connection, so that none delays a server's shutdown.
var httpClient = &http.Client{Transport: &http.Transport{DisableKeepAlives: true}, Timeout: testutil.Timeout}

// Client calls the API with a fixed set of headers.
type Client struct {
	URL    string
	t      *testing.T
	header http.Header
}

// Response is a response that has been read whole.
type Response struct {
	Status int
	Header http.Header
	Body   []byte
	t      *testing.T
}

// WithHeader returns a client that also sends the given header.
func (c Client) WithHeader(name, value string) Client {
	header := http.Header{}
	maps.Copy(header, c.header)
	header.Set(name, value)
	c.header = header
	return c
}

// WithToken returns a client that sends the bearer token.
func (c Client) WithToken(token string) Client {
	return c.WithHeader("Authorization", "Bearer "+token)
}

// WithTest returns a client that reports failures to a subtest.
func (c Client) WithTest(t *testing.T) Client {
	c.t = t
	return c
}

// Get sends a GET request.
func (c Client) Get(path string) Response {
	c.t.Helper()
	return c.Send(http.MethodGet, path, nil)
}

// Post sends a POST request; see Send for body.
func (c Client) Post(path string, body any) Response {
	c.t.Helper()
	return c.Send(http.MethodPost, path, body)
}

// Send sends body as JSON, or unchanged if it is a []byte. A nil body sends none.
func (c Client) Send(method, path string, body any) Response {
	c.t.Helper()
	payload, isEncoded := body.([]byte)
	if !isEncoded && body != nil {
		var err error
		payload, err = json.Marshal(body)
		testutil.RequireNoError(c.t, err)
	}
	request, err := http.NewRequestWithContext(c.t.Context(), method, c.URL+path, bytes.NewReader(payload))
	testutil.RequireNoError(c.t, err)
	request.Header.Set("Content-Type", "application/json")
	maps.Copy(request.Header, c.header)

	httpResponse, err := httpClient.Do(request)
	testutil.RequireNoError(c.t, err)
	defer func() { testutil.RequireNoError(c.t, httpResponse.Body.Close()) }()
	response := Response{Status: httpResponse.StatusCode, Header: httpResponse.Header, t: c.t}
	response.Body, err = io.ReadAll(httpResponse.Body)
	testutil.RequireNoError(c.t, err)
	if err := validateResponse(request, response); err != nil {
		c.t.Errorf("%s %s breaks openapi.yaml: %v", method, path, err)
	}
	return response
}

// ExpectStatus stops the test unless the response has the expected status.
func (r Response) ExpectStatus(expected int) Response {
	r.t.Helper()
	if r.Status != expected {
		r.t.Fatalf("expected status %d, actual %d: %s", expected, r.Status, r.Body)
	}
	return r
}

// ExpectProblem checks the status and the error code.
func (r Response) ExpectProblem(expectedStatus int, expectedCode model.ErrorCode) api.Problem {
	r.t.Helper()
	problem := Decode[api.Problem](r, expectedStatus)
	testutil.AssertEqual(r.t, expectedCode, problem.Code)
	return problem
}

// ExpectFieldError checks that validation failed on exactly one field.
func (r Response) ExpectFieldError(expectedField string, expectedCode model.FieldCode) {
	r.t.Helper()
	problem := r.ExpectProblem(http.StatusUnprocessableEntity, model.CodeValidationFailed)
	testutil.AssertEqual(r.t, &[]model.FieldError{{Field: expectedField, Code: expectedCode}}, problem.Errors)
}

// Decode checks the response's status and returns its JSON body.
func Decode[Body any](response Response, expectedStatus int) Body {
	response.t.Helper()
	var body Body
	testutil.RequireNoError(response.t, json.Unmarshal(response.ExpectStatus(expectedStatus).Body, &body))
	return body
}
