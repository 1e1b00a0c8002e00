package systemtest

import (
	"net/http"
	"sync"
	"testing"

	"lakmus/server/internal/smtptest"
	"lakmus/server/internal/testutil"
)

// killDuringWrite kills r when the transaction of send has made all its writes but the last.
func (d *deployment) killDuringWrite(r *replica, send func() response) {
	d.t.Helper()
	unblock := d.blockTicketWrites()
	result := sendInBackground(send)
	d.waitForBlockedWrite()
	r.kill()
	unblock()
	requireStatus(d.t, 0, <-result)
}

func TestAcknowledgedReportsSurviveKillUnderLoad(t *testing.T) {
	t.Parallel()
	d := newDeployment(t)
	server := d.startReplica()
	var mutex sync.Mutex
	var acknowledgedIDs []string
	var submitters sync.WaitGroup
	for range 8 {
		submitters.Go(func() {
			for submission := newSubmission(readerEmail); server.sendSubmission(submission).status == http.StatusCreated; submission = newSubmission(readerEmail) {
				mutex.Lock()
				acknowledgedIDs = append(acknowledgedIDs, submission.ID)
				mutex.Unlock()
			}
		})
	}
	testutil.WaitUntil(t, "50 reports are stored", func() bool { return d.countRows("reports") >= 50 })

	server.kill()
	submitters.Wait()

	d.startReplica().requireStoredReports(acknowledgedIDs)
	testutil.RequireEqual(t, "ticket count", d.countRows("reports"), d.countRows("notification_tickets"))
}

func TestSubmissionInterruptedByKillCanBeRepeated(t *testing.T) {
	t.Parallel()
	d := newDeployment(t)
	server := d.startReplica()
	submission := newSubmission(readerEmail, server.uploadScreenshot())

	d.killDuringWrite(server, func() response { return server.sendSubmission(submission) })

	// 201 means that no part was stored, and that the upload was not consumed.
	requireStatus(t, http.StatusCreated, d.startReplica().sendSubmission(submission))
	for _, table := range []string{"reports", "report_images", "notification_tickets"} {
		testutil.RequireEqual(t, "row count of "+table, 1, d.countRows(table))
	}
}

func TestPublishInterruptedByKillChangesNothing(t *testing.T) {
	t.Parallel()
	d := newDeployment(t)
	server := d.startReplica()
	token := d.signInEditor(server)
	reportIDs := server.submitReports(readerEmail, readerEmail, otherEmail)

	d.killDuringWrite(server, func() response { return server.sendPublication(token, reportIDs) })

	testutil.RequireEqual(t, "verdict count", 0, d.countRows("verdicts"))
	testutil.RequireEqual(t, "received report count", 3, d.countRows("reports WHERE status = 'received'"))
	testutil.RequireEqual(t, "waiting ticket count", 3, d.countRows("notification_tickets WHERE due_at IS NULL"))
	d.startReplica().publishVerdict(token, reportIDs)
	d.requireOneMailEach(readerEmail, otherEmail)
}

func TestMailInterruptedByKillIsSentAfterRestart(t *testing.T) {
	t.Parallel()
	d := newDeployment(t)
	server := d.startReplica()
	// More than the outbox attempts at once, so the kill finds both claimed and unclaimed tickets.
	emails := buildEmails(20)
	d.smtpServer.SetFault(smtptest.AllRecipients, smtptest.FaultHang)
	server.publishVerdict(d.signInEditor(server), server.submitReports(emails...))
	testutil.WaitUntil(t, "a ticket is claimed", func() bool { return d.countRows("notification_tickets WHERE attempt_count > 0") > 0 })

	server.kill()
	d.smtpServer.SetFault(smtptest.AllRecipients, smtptest.FaultNone)
	d.skipRetryDelay()
	d.startReplica()

	d.requireOneMailEach(emails...)
}

func TestMailAcceptedJustBeforeKillIsRepeatedWithSameMessageID(t *testing.T) {
	t.Parallel()
	d := newDeployment(t)
	server := d.startReplica()
	d.smtpServer.SetFault(readerEmail, smtptest.FaultHang)
	server.publishVerdict(d.signInEditor(server), server.submitReports(readerEmail))
	d.waitForAttempt(readerEmail)
	server.databaseProxy.disconnect()
	d.smtpServer.SetFault(readerEmail, smtptest.FaultNone)
	server.waitForLog("mail sent")

	server.kill()
	d.skipRetryDelay()
	d.startReplica()
	d.waitForEmptyOutbox()

	messages := d.smtpServer.Messages()
	testutil.RequireEqual(t, "message count", 2, len(messages))
	testutil.RequireEqual(t, "Message-ID", messages[0].MessageID, messages[1].MessageID)
}
