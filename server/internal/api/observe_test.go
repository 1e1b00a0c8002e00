package api_test

import (
	"fmt"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"
	"time"

	"lakmus/server/internal/apptest"
	"lakmus/server/internal/model"
	"lakmus/server/internal/smtptest"
	"lakmus/server/internal/testutil"
)

func TestLogLineCarriesResponseRequestID(t *testing.T) {
	t.Parallel()
	server := apptest.Start(t)

	requestID := server.Get("/readyz").ExpectStatus(http.StatusOK).Header.Get("X-Request-Id")

	waitUntilLogged(t, server, fmt.Sprintf(`"request_id":%q,"route":"GET /readyz","status":200`, requestID))
}

func scrapeMetrics(t *testing.T, server *apptest.Server) string {
	t.Helper()
	recorder := httptest.NewRecorder()
	server.App.MetricsHandler.ServeHTTP(recorder, httptest.NewRequestWithContext(t.Context(), http.MethodGet, "/metrics", nil))
	return recorder.Body.String()
}

func TestMetricsShowQueueDepth(t *testing.T) {
	t.Parallel()
	server := apptest.Start(t)
	server.SubmitURL(articleURL)

	testutil.AssertContains(t, scrapeMetrics(t, server), `lakmus_queue_reports{status="received"} 1`)
}

func TestMetricsShowAgeOfOldestDueMail(t *testing.T) {
	t.Parallel()
	server, expert := startWithMember(t, model.RoleExpert)
	server.SMTP.SetFault(smtptest.AllRecipients, smtptest.FaultRefuse)
	expert.Publish(apptest.NewPublication())

	server.AdvanceClock(7000 * time.Second)

	testutil.AssertContains(t, scrapeMetrics(t, server), "lakmus_mail_oldest_due_age_seconds 70")
}

func TestPublicListenerServesNoMetrics(t *testing.T) {
	t.Parallel()
	apptest.Start(t).Get("/metrics").ExpectStatus(http.StatusNotFound)
}

func TestCachedPageIsLoggedWithItsRoute(t *testing.T) {
	t.Parallel()
	server := apptest.Start(t)
	server.Get("/privacy").ExpectStatus(http.StatusOK)

	requestID := server.Get("/privacy").Header.Get("X-Request-Id")

	expectedLine := fmt.Sprintf(`"request_id":%q,"route":"GET /privacy"`, requestID)
	testutil.WaitUntil(t, "the log has "+expectedLine, func() bool { return strings.Contains(server.ReadLogs(), expectedLine) })
}
