package inbox_test

import (
	"html"
	"log/slog"
	"net/http"
	"net/http/httptest"
	"regexp"
	"strings"
	"testing"

	"lakmus/server/dev/inbox"
	"lakmus/server/internal/smtptest"
)

func getPage(path string, messages ...smtptest.Message) string {
	handler := inbox.NewHandler(func() []smtptest.Message { return append([]smtptest.Message{}, messages...) }, slog.New(slog.DiscardHandler))
	response := httptest.NewRecorder()
	handler.ServeHTTP(response, httptest.NewRequest(http.MethodGet, path, nil))
	return response.Body.String()
}

func TestFirstLinkOpensTheNewestMail(t *testing.T) {
	older := smtptest.Message{MessageID: "<1@lakmus.example>", HTML: "<p>older</p>"}
	newer := smtptest.Message{MessageID: "<2+a@lakmus.example>", HTML: "<p>newer</p>"}
	link := regexp.MustCompile(`/message\?[^"]+`).FindString(getPage("/", older, newer))

	if actual := getPage(html.UnescapeString(link), older, newer); actual != newer.HTML {
		t.Errorf("expected %q, actual %q", newer.HTML, actual)
	}
}

func TestListShowsMarkupAsText(t *testing.T) {
	actual := getPage("/", smtptest.Message{Subject: "<b>subject</b>"})

	if expected := "&lt;b&gt;subject"; !strings.Contains(actual, expected) {
		t.Errorf("expected the page to contain %q, actual %s", expected, actual)
	}
}
