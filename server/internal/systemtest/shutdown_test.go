package systemtest

import (
	"net/http"
	"testing"

	"github.com/gorilla/websocket"

	"lakmus/server/internal/smtptest"
	"lakmus/server/internal/testutil"
)

func (r *replica) beginShutdown() {
	r.t.Helper()
	r.sendSIGTERM()
	testutil.WaitUntil(r.t, "new requests are refused", func() bool { return r.get("/healthz").err != nil })
}

func TestSIGTERMCompletesRequestInProgress(t *testing.T) {
	t.Parallel()
	d := newDeployment(t)
	server := d.startReplica()
	unblock := d.blockTicketWrites()
	result := sendInBackground(func() response { return server.sendSubmission(newSubmission(readerEmail)) })
	d.waitForBlockedWrite()

	server.beginShutdown()
	unblock()

	requireStatus(t, http.StatusCreated, <-result)
	server.requireCleanExit()
}

func TestSIGTERMCompletesMailInProgress(t *testing.T) {
	t.Parallel()
	d := newDeployment(t)
	server := d.startReplica()
	d.smtpServer.SetFault(readerEmail, smtptest.FaultHang)
	server.publishVerdict(d.signInEditor(server), server.submitReports(readerEmail))
	d.waitForAttempt(readerEmail)

	server.beginShutdown()
	d.smtpServer.SetFault(readerEmail, smtptest.FaultNone)
	server.requireCleanExit()

	testutil.RequireEqual(t, "message count", 1, len(d.smtpServer.Messages()))
	testutil.RequireEqual(t, "ticket count", 0, d.countRows("notification_tickets"))
}

func TestSIGTERMTellsSocketsToReconnect(t *testing.T) {
	t.Parallel()
	d := newDeployment(t)
	server := d.startReplica()
	socket := server.openQueueSocket(d.signInEditor(server))

	server.sendSIGTERM()

	var err error
	for err == nil {
		_, _, err = socket.ReadMessage()
	}
	if !websocket.IsCloseError(err, websocket.CloseGoingAway) {
		t.Errorf("expected close code %d, actual %v", websocket.CloseGoingAway, err)
	}
}

func TestSIGTERMEndsProcessWhileDatabaseIsDown(t *testing.T) {
	t.Parallel()
	server := newDeployment(t).startReplica()
	server.databaseProxy.disconnect()

	server.sendSIGTERM()

	server.requireCleanExit()
}
