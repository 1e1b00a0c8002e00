package systemtest

import (
	"net/http"
	"testing"

	"github.com/google/uuid"

	"lakmus/server/internal/smtptest"
	"lakmus/server/internal/testutil"
)

var outages = map[string]func(*proxy){"disconnected": (*proxy).disconnect, "stalled": (*proxy).stall}

// assertAllUnavailable sends the requests together, since each may wait for the server's timeout.
func assertAllUnavailable(t *testing.T, requests map[string]func() response) {
	t.Helper()
	results := map[string]<-chan response{}
	for name, send := range requests {
		results[name] = sendInBackground(send)
	}
	for name, result := range results {
		if actual := <-result; actual.status != http.StatusServiceUnavailable {
			t.Errorf("%s: expected status 503, actual %d with error %v", name, actual.status, actual.err)
		}
	}
}

func TestDatabaseOutageGives503UntilDatabaseReturns(t *testing.T) {
	t.Parallel()
	for name, beginOutage := range outages {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			d := newDeployment(t)
			server := d.startReplica()
			token := d.signInEditor(server)
			reportIDs := server.submitReports(readerEmail)

			beginOutage(server.databaseProxy)
			assertAllUnavailable(t, map[string]func() response{
				"readiness":  func() response { return server.get("/readyz") },
				"list":       func() response { return server.get("/verdicts") },
				"page":       func() response { return server.get("/verdict/" + uuid.NewString()) },
				"submission": func() response { return server.sendSubmission(newSubmission(otherEmail)) },
				"upload":     server.sendUpload,
				// A 401 here would sign the fact-checker out.
				"publish": func() response { return server.sendPublication(token, reportIDs) },
			})
			server.databaseProxy.restore()

			requireStatus(t, http.StatusOK, retryWhileUnavailable(t, func() response { return server.sendPublication(token, reportIDs) }))
			testutil.WaitUntil(t, "the mail arrives", func() bool { return len(d.smtpServer.MessagesTo(readerEmail)) == 1 })
		})
	}
}

func TestLivenessAndMetricsAnswerWhileDatabaseIsDown(t *testing.T) {
	t.Parallel()
	server := newDeployment(t).startReplica()

	server.databaseProxy.disconnect()

	requireStatus(t, http.StatusOK, server.get("/healthz"))
	testutil.AssertContains(t, server.scrapeMetrics(), "go_goroutines")
}

func TestDatabaseLossDuringSubmissionStoresNothing(t *testing.T) {
	t.Parallel()
	d := newDeployment(t)
	server := d.startReplica()
	submission := newSubmission(readerEmail, server.uploadScreenshot())
	unblock := d.blockTicketWrites()
	result := sendInBackground(func() response { return server.sendSubmission(submission) })
	d.waitForBlockedWrite()

	server.databaseProxy.disconnect()
	requireStatus(t, http.StatusServiceUnavailable, <-result)
	unblock()
	server.databaseProxy.restore()

	requireStatus(t, http.StatusCreated, retryWhileUnavailable(t, func() response { return server.sendSubmission(submission) }))
}

func TestMailAcceptedDuringDatabaseOutageIsNotRepeated(t *testing.T) {
	t.Parallel()
	d := newDeployment(t)
	server := d.startReplica()
	d.smtpServer.SetFault(readerEmail, smtptest.FaultHang)
	server.publishVerdict(d.signInEditor(server), server.submitReports(readerEmail))
	d.waitForAttempt(readerEmail)

	server.databaseProxy.disconnect()
	d.smtpServer.SetFault(readerEmail, smtptest.FaultNone)
	server.waitForLog("mail sent")
	server.waitForLog("outbox transaction failed")
	d.skipRetryDelay()
	server.databaseProxy.restore()

	d.requireOneMailEach(readerEmail)
}

func TestBucketOutageGives503UntilBucketReturns(t *testing.T) {
	t.Parallel()
	for name, beginOutage := range outages {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			d := newDeployment(t)
			server := d.startReplica()
			reportID := server.submitReport(newSubmission(readerEmail, server.uploadScreenshot()))
			screenshotPath := server.getScreenshotPath(d.signInEditor(server), reportID)
			getScreenshot := func() response { return server.get(screenshotPath) }

			beginOutage(d.bucket.proxy)
			assertAllUnavailable(t, map[string]func() response{"upload": server.sendUpload, "screenshot": getScreenshot})
			d.bucket.proxy.restore()

			requireStatus(t, http.StatusCreated, retryWhileUnavailable(t, server.sendUpload))
			requireStatus(t, http.StatusOK, retryWhileUnavailable(t, getScreenshot))
		})
	}
}

func TestReportWithoutScreenshotNeedsNoBucket(t *testing.T) {
	t.Parallel()
	d := newDeployment(t)
	d.bucket.proxy.disconnect()

	requireStatus(t, http.StatusCreated, d.startReplica().sendSubmission(newSubmission(readerEmail)))
}

func TestFailingMailboxDelaysNoOtherAndIsRetried(t *testing.T) {
	t.Parallel()
	for _, fault := range []smtptest.Fault{smtptest.FaultRefuse, smtptest.FaultHang, smtptest.FaultDrop} {
		t.Run(string(fault), func(t *testing.T) {
			t.Parallel()
			d := newDeployment(t)
			server := d.startReplica()
			token := d.signInEditor(server)
			d.smtpServer.SetFault(readerEmail, fault)
			server.publishVerdict(token, server.submitReports(readerEmail))
			d.waitForAttempt(readerEmail)

			server.publishVerdict(token, server.submitReports(otherEmail))
			server.waitForLog("mail sent")
			testutil.AssertOmits(t, server.log.String(), "deadline exceeded")
			server.waitForLog("mail not sent")
			d.smtpServer.SetFault(readerEmail, smtptest.FaultNone)
			d.skipRetryDelay()

			d.requireOneMailEach(readerEmail, otherEmail)
		})
	}
}

func TestMailPublishedWhileSMTPIsDownIsSentWhenItReturns(t *testing.T) {
	t.Parallel()
	d := newDeployment(t)
	smtpProxy := startProxy(t, "tcp", d.smtpServer.Address())
	d.environment["SMTP_URL"] = "smtp://" + smtpProxy.listener.Addr().String() + "?tls=none"
	smtpProxy.disconnect()
	server := d.startReplica()

	server.publishVerdict(d.signInEditor(server), server.submitReports(readerEmail))
	server.waitForLog("mail not sent")
	testutil.AssertContains(t, server.scrapeMetrics(), "lakmus_mail_due 1\n")
	smtpProxy.restore()
	d.skipRetryDelay()

	d.requireOneMailEach(readerEmail)
}
