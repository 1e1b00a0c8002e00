package systemtest

import (
	"bytes"
	"encoding/json"
	"io"
	"net/http"
	"testing"

	"lakmus/server/internal/testutil"
)

var httpClient = &http.Client{Timeout: testutil.Timeout, Transport: &http.Transport{}}

// response has the status 0 and an err if no answer arrived.
type response struct {
	status int
	body   []byte
	err    error
}

// send sends body as JSON. It never ends the test, so any goroutine can call it.
func (r *replica) send(method, path, token string, body any) response {
	var content bytes.Buffer
	if body != nil {
		if err := json.NewEncoder(&content).Encode(body); err != nil {
			return response{err: err}
		}
	}
	header := http.Header{"Content-Type": {"application/json"}}
	if token != "" {
		header.Set("Authorization", "Bearer "+token)
	}
	return sendRequest(method, "http://"+r.address+path, header, &content)
}

func (r *replica) get(path string) response {
	return r.send(http.MethodGet, path, "", nil)
}

func sendRequest(method, url string, header http.Header, body io.Reader) response {
	request, err := http.NewRequest(method, url, body)
	if err != nil {
		return response{err: err}
	}
	request.Header = header
	answer, err := httpClient.Do(request)
	if err != nil {
		return response{err: err}
	}
	defer answer.Body.Close()
	content, err := io.ReadAll(answer.Body)
	return response{status: answer.StatusCode, body: content, err: err}
}

func sendInBackground(send func() response) <-chan response {
	result := make(chan response, 1)
	go func() { result <- send() }()
	return result
}

func requireStatus(tb testing.TB, expected int, actual response) {
	tb.Helper()
	if actual.status != expected {
		tb.Fatalf("expected status %d, actual %d with body %q and error %v", expected, actual.status, actual.body, actual.err)
	}
}

func decodeBody[T any](tb testing.TB, expectedStatus int, actual response) T {
	tb.Helper()
	requireStatus(tb, expectedStatus, actual)
	var body T
	testutil.RequireNoError(tb, json.Unmarshal(actual.body, &body))
	return body
}

// retryWhileUnavailable repeats send while it gets a 503, as the app's user would.
func retryWhileUnavailable(tb testing.TB, send func() response) response {
	tb.Helper()
	var result response
	testutil.WaitUntil(tb, "the answer is not 503", func() bool {
		result = send()
		return result.status != http.StatusServiceUnavailable
	})
	return result
}
