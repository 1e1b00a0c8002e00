package api_test

import (
	"net/http"
	"testing"
	"time"

	"lakmus/server/internal/api"
	"lakmus/server/internal/apptest"
	"lakmus/server/internal/model"
	"lakmus/server/internal/testutil"
)

func TestStaffResponsesHoldNoAddressOrDeviceID(t *testing.T) {
	t.Parallel()
	server, editor := startWithMember(t, model.RoleEditor)
	submission := apptest.NewSubmission()
	submission.URL = articleURL
	server.Submit(submission)
	duplicatesPath := "/staff/reports/" + server.SubmitURL(articleURL).String() + "/duplicates"

	for _, path := range []string{"/staff/queue", "/staff/reports/" + submission.ID, duplicatesPath, "/staff/users"} {
		testutil.AssertOmits(t, string(editor.Get(path).ExpectStatus(http.StatusOK).Body), submission.Email, submission.DeviceID, editor.Email)
	}
}

func TestPublicVerdictHoldsNoReportID(t *testing.T) {
	t.Parallel()
	server, assignee, reportID := startWithAssignedReport(t)
	verdictID := assignee.SaveVerdict(reportID, apptest.NewPublication()).ID

	for _, path := range []string{"/verdicts", "/verdicts/" + verdictID.String(), "/verdict/" + verdictID.String()} {
		testutil.AssertOmits(t, string(server.Get(path).ExpectStatus(http.StatusOK).Body), reportID.String())
	}
}

func TestLogsHoldNoAddressIPOrSearchText(t *testing.T) {
	t.Parallel()
	server, expert := startWithMember(t, model.RoleExpert)
	submission := apptest.NewSubmission()
	server.Submit(submission)
	server.ListVerdicts("q=secretquery")
	server.Post("/verdicts/matches", api.MatchRequest{Text: new("secrettext")}).ExpectStatus(http.StatusOK)

	waitUntilLogged(t, server, "POST /verdicts/matches")

	testutil.AssertOmits(t, server.ReadLogs(), submission.Email, expert.Email, "127.0.0.1", "secretquery", "secrettext")
}

func TestRefusalsQuoteNoAddress(t *testing.T) {
	t.Parallel()
	server := apptest.Start(t)
	submission := apptest.NewSubmission()
	address := submission.Email
	submission.Email += ","

	for _, response := range []apptest.Response{server.Post("/reports", submission), server.Get("/verdicts?limit=" + address)} {
		testutil.AssertOmits(t, string(response.Body), address)
	}
}

func TestMetricsHoldNoRequestPath(t *testing.T) {
	t.Parallel()
	server := apptest.Start(t)
	server.Get("/verdicts/secretpath")
	server.Get("/secretpath")
	server.Get("/healthz")
	waitUntilLogged(t, server, "GET /healthz")

	testutil.AssertOmits(t, scrapeMetrics(t, server), "secretpath")
}

func TestExpiryJobDeletesTicketAfter60Days(t *testing.T) {
	t.Parallel()
	server := apptest.Start(t)
	server.SubmitURL(articleURL)
	server.AdvanceClock(24 * time.Hour)
	server.SubmitURL(articleURL)
	server.AdvanceClock(59 * 24 * time.Hour)

	testutil.RequireNoError(t, server.App.DeleteExpiredData(t.Context()))

	testutil.AssertEqual(t, 1, countRows(t, server, "notification_tickets"))
}
