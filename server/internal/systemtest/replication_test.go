package systemtest

import (
	"net/http"
	"testing"

	"lakmus/server/internal/testutil"
)

// startTwoReplicas starts both at the same moment, on the empty database.
func (d *deployment) startTwoReplicas() (first, second *replica) {
	d.t.Helper()
	first, second = d.launchReplica(), d.launchReplica()
	first.waitUntilServing()
	second.waitUntilServing()
	return first, second
}

func TestReplicasMigrateOneEmptyDatabaseTogether(t *testing.T) {
	t.Parallel()
	d := newDeployment(t)

	first, second := d.startTwoReplicas()

	requireStatus(t, http.StatusOK, first.get("/readyz"))
	requireStatus(t, http.StatusOK, second.get("/readyz"))
	testutil.RequireEqual(t, "clean migration count", 1, d.countRows("schema_migrations WHERE NOT dirty"))
}

func TestReplicasSendEachMailOnce(t *testing.T) {
	t.Parallel()
	d := newDeployment(t)
	first, second := d.startTwoReplicas()
	emails := buildEmails(150)

	first.publishVerdict(d.signInEditor(first), second.submitReports(emails...))
	d.waitForEmptyOutbox()
	// A clean exit completes any repeated mail that is still in progress.
	for _, server := range []*replica{first, second} {
		server.sendSIGTERM()
		server.requireCleanExit()
	}

	d.requireOneMailEach(emails...)
}

func TestReplicasShareUploadsTokensAndSignedPaths(t *testing.T) {
	t.Parallel()
	d := newDeployment(t)
	first, second := d.startTwoReplicas()

	reportID := second.submitReport(newSubmission(readerEmail, first.uploadScreenshot()))
	screenshotPath := first.getScreenshotPath(d.signInEditor(second), reportID)

	screenshot := second.get(screenshotPath)
	requireStatus(t, http.StatusOK, screenshot)
	testutil.RequireEqual(t, "content type", "image/jpeg", http.DetectContentType(screenshot.body))
}

func TestQueueEventReachesOtherReplica(t *testing.T) {
	t.Parallel()
	d := newDeployment(t)
	first, second := d.startTwoReplicas()
	socket := second.openQueueSocket(d.signInEditor(first))

	// One event could also come from the listener's first connection, so the test needs two.
	for range 2 {
		first.submitReports(readerEmail)
		second.requireQueueEvent(socket)
	}
}

func TestQueueEventMissedDuringOutageArrivesAfterIt(t *testing.T) {
	t.Parallel()
	d := newDeployment(t)
	first, second := d.startTwoReplicas()
	socket := second.openQueueSocket(d.signInEditor(first))

	second.databaseProxy.disconnect()
	second.waitForLog("event listener is disconnected")
	first.submitReports(readerEmail)
	second.databaseProxy.restore()

	second.requireQueueEvent(socket)
}
