package api_test

import (
	"bufio"
	"fmt"
	"io"
	"net"
	"net/http"
	"strings"
	"testing"
	"time"

	"lakmus/server/internal/apptest"
	"lakmus/server/internal/model"
	"lakmus/server/internal/testutil"
)

// startRawRequest opens a connection, and writes text as the start of an HTTP request.
func startRawRequest(t *testing.T, server *apptest.Server, text string) net.Conn {
	t.Helper()
	connection, err := new(net.Dialer).DialContext(t.Context(), "tcp", strings.TrimPrefix(server.URL, "http://"))
	testutil.RequireNoError(t, err)
	t.Cleanup(func() { testutil.RequireNoError(t, connection.Close()) })
	testutil.RequireNoError(t, connection.SetDeadline(time.Now().Add(time.Minute)))
	_, err = io.WriteString(connection, text)
	testutil.RequireNoError(t, err)
	return connection
}

func formatPostHeader(path string, contentLength int) string {
	return fmt.Sprintf("POST %s HTTP/1.1\r\nHost: lakmus.example\r\nContent-Length: %d\r\n\r\n", path, contentLength)
}

func readStatusLine(t *testing.T, connection net.Conn) string {
	t.Helper()
	line, err := bufio.NewReader(connection).ReadString('\r')
	testutil.RequireNoError(t, err)
	return strings.TrimSpace(line)
}

func TestMalformedBodiesAreRefused(t *testing.T) {
	t.Parallel()
	server := apptest.Start(t)
	for _, body := range []string{"", "{", "[]", "not JSON", "{} trailing text", "{\"question\": \"invalid UTF-8 \xff\"}"} {
		server.Post("/reports", []byte(body)).ExpectProblem(http.StatusBadRequest, model.CodeMalformedRequest)
	}
}

func TestWrongTypeNamesField(t *testing.T) {
	t.Parallel()
	_, assignee, reportID := startWithAssignedReport(t)
	for expectedField, body := range map[string]string{
		"version":            `{"version": 1e99}`,
		"claimTitle":         `{"claimTitle": 7}`,
		"duplicateReportIds": `{"duplicateReportIds": ["42"]}`,
	} {
		problem := assignee.Act(reportID, "verdict", []byte(body)).ExpectProblem(http.StatusBadRequest, model.CodeMalformedRequest)

		testutil.AssertEqual(t, &[]model.FieldError{{Field: expectedField, Code: model.FieldInvalidValue}}, problem.Errors)
	}
}

func TestOversizedBodyIsRefusedBeforeItArrives(t *testing.T) {
	t.Parallel()
	server := apptest.Start(t)
	for _, path := range []string{"/reports", "/uploads"} {
		connection := startRawRequest(t, server, formatPostHeader(path, 1<<30))

		testutil.AssertEqual(t, "HTTP/1.1 413 Request Entity Too Large", readStatusLine(t, connection))
	}
}

func TestOversizedChunkedBodyIsRefused(t *testing.T) {
	t.Parallel()
	const chunkSize = 257 << 10
	request := fmt.Sprintf("POST /reports HTTP/1.1\r\nHost: lakmus.example\r\nTransfer-Encoding: chunked\r\n\r\n%x\r\n%s\r\n0\r\n\r\n",
		chunkSize, strings.Repeat(" ", chunkSize))

	testutil.AssertEqual(t, "HTTP/1.1 413 Request Entity Too Large", readStatusLine(t, startRawRequest(t, apptest.Start(t), request)))
}

func TestStaffBodyHasLargerLimit(t *testing.T) {
	t.Parallel()
	_, assignee, reportID := startWithAssignedReport(t)

	assignee.Act(reportID, "assign", []byte("{}"+strings.Repeat(" ", 1<<20-2))).ExpectStatus(http.StatusOK)
}

func TestOversizedHeaderIsRefused(t *testing.T) {
	t.Parallel()
	request := "GET /verdicts HTTP/1.1\r\nHost: lakmus.example\r\nCookie: " + strings.Repeat("a", 80<<10) + "\r\n\r\n"

	testutil.AssertEqual(t, "HTTP/1.1 431 Request Header Fields Too Large", readStatusLine(t, startRawRequest(t, apptest.Start(t), request)))
}

func TestStalledHeaderIsDisconnected(t *testing.T) {
	t.Parallel()
	connection := startRawRequest(t, apptest.Start(t), "GET /verdicts HTTP/1.1\r\n")

	if _, err := io.ReadAll(connection); err != nil {
		t.Errorf("expected the server to close the connection, actual error: %v", err)
	}
}

func TestStalledBodiesAreRefused(t *testing.T) {
	t.Parallel()
	server := apptest.Start(t)
	connections := []net.Conn{
		startRawRequest(t, server, formatPostHeader("/reports", 100)+"{"),
		startRawRequest(t, server, formatPostHeader("/uploads", 100)+"-"),
	}
	for _, connection := range connections {
		testutil.AssertEqual(t, "HTTP/1.1 400 Bad Request", readStatusLine(t, connection))
	}
}

func TestUnknownAPIPathIsProblem(t *testing.T) {
	t.Parallel()
	apptest.Start(t).Get("/reports/unknown").ExpectProblem(http.StatusNotFound, model.CodeNotFound)
}

func TestWrongMethodIsProblem(t *testing.T) {
	t.Parallel()
	apptest.Start(t).Send(http.MethodDelete, "/verdicts", nil).ExpectProblem(http.StatusMethodNotAllowed, model.CodeMethodNotAllowed)
}

func TestWrongMethodNamesAllowedMethods(t *testing.T) {
	t.Parallel()
	testutil.AssertContains(t, apptest.Start(t).Send(http.MethodDelete, "/reports", nil).Header.Get("Allow"), http.MethodPost)
}
