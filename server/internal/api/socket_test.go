package api_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/gorilla/websocket"

	"lakmus/server/internal/api"
	"lakmus/server/internal/apptest"
	"lakmus/server/internal/model"
	"lakmus/server/internal/testutil"
)

func dialSocket(t *testing.T, server *apptest.Server) *websocket.Conn {
	t.Helper()
	socket, response, err := websocket.DefaultDialer.DialContext(t.Context(), strings.Replace(server.URL, "http", "ws", 1)+"/staff/events", nil)
	testutil.RequireNoError(t, err)
	testutil.RequireNoError(t, response.Body.Close())
	t.Cleanup(func() { testutil.RequireNoError(t, socket.Close()) })
	// Shorter than the ping interval, whose own token check would hide a missed revocation.
	testutil.RequireNoError(t, socket.SetReadDeadline(time.Now().Add(20*time.Second)))
	return socket
}

func openSocket(t *testing.T, server *apptest.Server, token string) *websocket.Conn {
	t.Helper()
	socket := dialSocket(t, server)
	testutil.RequireNoError(t, socket.WriteJSON(map[string]string{"token": token}))
	return socket
}

func expectQueueEvent(t *testing.T, socket *websocket.Conn) {
	t.Helper()
	var actual api.QueueEvent
	testutil.RequireNoError(t, socket.ReadJSON(&actual))
	testutil.AssertEqual(t, api.QueueEvent{Type: api.QueueChanged}, actual)
}

// countEventsUntilRefusal reads until the server closes the socket as unauthorized.
func countEventsUntilRefusal(t *testing.T, socket *websocket.Conn) int {
	t.Helper()
	for eventCount := 0; ; eventCount++ {
		if _, _, err := socket.ReadMessage(); err != nil {
			if !websocket.IsCloseError(err, 4401) {
				t.Errorf("expected close code 4401, actual error: %v", err)
			}
			return eventCount
		}
	}
}

func TestSocketAnnouncesNewReport(t *testing.T) {
	t.Parallel()
	server, expert := startWithMember(t, model.RoleExpert)
	socket := openSocket(t, server, expert.Token)
	expectQueueEvent(t, socket)

	server.SubmitURL(articleURL)

	expectQueueEvent(t, socket)
}

func TestSocketCoalescesBurst(t *testing.T) {
	t.Parallel()
	server, expert := startWithMember(t, model.RoleExpert)
	socket := openSocket(t, server, expert.Token)
	expectQueueEvent(t, socket)

	countStatuses(100, func(int) apptest.Response { return server.Post("/reports", apptest.NewSubmission()) })
	expert.Send(http.MethodDelete, "/staff/session", nil).ExpectStatus(http.StatusNoContent)

	if actual := countEventsUntilRefusal(t, socket); actual > 50 {
		t.Errorf("expected at most 50 events for 100 reports, actual %d", actual)
	}
}

func TestSocketRefusesInvalidTokenBeforeAnyEvent(t *testing.T) {
	t.Parallel()
	socket := openSocket(t, apptest.Start(t), "invalid")

	testutil.AssertEqual(t, 0, countEventsUntilRefusal(t, socket))
}

func TestDeactivationClosesSocket(t *testing.T) {
	t.Parallel()
	server, expert := startWithMember(t, model.RoleExpert)
	editor := server.CreateMember(model.RoleEditor)
	socket := openSocket(t, server, expert.Token)
	expectQueueEvent(t, socket)

	changeUser(editor, expert.ID, deactivation).ExpectStatus(http.StatusOK)

	countEventsUntilRefusal(t, socket)
}

func TestSocketWithoutTokenMessageIsClosed(t *testing.T) {
	t.Parallel()
	if _, _, err := dialSocket(t, apptest.Start(t)).ReadMessage(); !websocket.IsCloseError(err, websocket.ClosePolicyViolation) {
		t.Errorf("expected close code %d, actual error: %v", websocket.ClosePolicyViolation, err)
	}
}

func TestSocketRefusesOversizedMessage(t *testing.T) {
	t.Parallel()
	socket := openSocket(t, apptest.Start(t), strings.Repeat("a", 4096))

	if _, _, err := socket.ReadMessage(); !websocket.IsCloseError(err, websocket.CloseMessageTooBig) {
		t.Errorf("expected close code %d, actual error: %v", websocket.CloseMessageTooBig, err)
	}
}
