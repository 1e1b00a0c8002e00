package web

import (
	"fmt"
	"log/slog"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"
	"time"

	"github.com/PuerkitoBio/goquery"

	"lakmus/server/internal/model"
	"lakmus/server/internal/postgres/postgrestest"
	"lakmus/server/internal/store"
	"lakmus/server/internal/store/storetest"
	"lakmus/server/internal/testutil"
)

const (
	testPublicURL = "https://lakmus.example"
	// markupText would end a script, a title, an attribute and a CDATA section if it were not escaped.
	markupText = `</script></title>"'><img src=x onerror=alert(1)> ]]> &amp; 100%s`
)

// newTestHandler serves verdicts, and their authors, from a new PostgreSQL database.
func newTestHandler(t *testing.T, verdicts ...model.Verdict) http.Handler {
	t.Helper()
	database := postgrestest.NewStore(t)
	storetest.Write(t, database, func(transaction store.Transaction) error {
		for _, verdict := range verdicts {
			if verdict.Author != nil {
				author := storetest.NewStaffUser("")
				author.StaffProfile = *verdict.Author
				testutil.RequireNoError(t, transaction.InsertStaffUser(t.Context(), author))
			}
			testutil.RequireNoError(t, transaction.SaveVerdict(t.Context(), verdict))
		}
		return nil
	})
	return newHandlerWith(Options{Store: database})
}

func newHandlerWith(options Options) http.Handler {
	options.PublicURL, options.Logger = testPublicURL, slog.New(slog.DiscardHandler)
	return NewHandler(options)
}

// newVerdicts returns verdicts titled "Claim 0", "Claim 1" and so on, newest first.
func newVerdicts(verdictCount int) []model.Verdict {
	verdicts := make([]model.Verdict, verdictCount)
	for index := range verdicts {
		verdicts[index] = storetest.NewVerdict()
		verdicts[index].ClaimTitle = fmt.Sprintf("Claim %d", index)
		verdicts[index].PublishedAt = storetest.BaseTime.Add(-time.Duration(index) * time.Minute)
	}
	return verdicts
}

func newImportedVerdict() model.Verdict {
	verdict := storetest.NewVerdict()
	verdict.Body, verdict.Question, verdict.CheckedURL = "", "", ""
	verdict.ReviewTitle = "No, bile does not cure flu"
	verdict.Sources = []model.Source{{Title: verdict.ReviewTitle, URL: "https://checker.example/bile"}}
	verdict.Publisher = &model.Publisher{Name: "Checker", URL: "https://checker.example"}
	return verdict
}

func newRetractedVerdict() model.Verdict {
	verdict := storetest.NewVerdict()
	verdict.Retraction = &model.Retraction{Reason: "The study was withdrawn.", CreatedAt: storetest.BaseTime}
	return verdict
}

func sendRequest(handler http.Handler, request *http.Request) *httptest.ResponseRecorder {
	response := httptest.NewRecorder()
	handler.ServeHTTP(response, request)
	return response
}

func getResponse(t *testing.T, handler http.Handler, target string, expectedStatus int) *httptest.ResponseRecorder {
	t.Helper()
	response := sendRequest(handler, httptest.NewRequest(http.MethodGet, target, nil))
	if response.Code != expectedStatus {
		t.Fatalf("GET %s: expected status %d, actual %d", target, expectedStatus, response.Code)
	}
	return response
}

func getDocument(t *testing.T, handler http.Handler, target string, expectedStatus int) *goquery.Document {
	t.Helper()
	document, err := goquery.NewDocumentFromReader(getResponse(t, handler, target, expectedStatus).Body)
	testutil.RequireNoError(t, err)
	return document
}

func getVerdictDocument(t *testing.T, verdict model.Verdict) *goquery.Document {
	t.Helper()
	return getDocument(t, newTestHandler(t, verdict), buildVerdictPath(verdict.ID), http.StatusOK)
}

// listTexts returns the text of each element that matches selector, with white space collapsed.
func listTexts(document *goquery.Document, selector string) []string {
	return document.Find(selector).Map(func(_ int, element *goquery.Selection) string {
		return strings.Join(strings.Fields(element.Text()), " ")
	})
}

func getAttribute(document *goquery.Document, selector, name string) string {
	return document.Find(selector).AttrOr(name, "")
}
