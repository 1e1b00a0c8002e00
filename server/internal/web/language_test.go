package web

import (
	"net/http"
	"net/http/httptest"
	"testing"

	"lakmus/server/internal/model"
	"lakmus/server/internal/store/storetest"
	"lakmus/server/internal/testutil"
)

func TestPageIsInTheReadersLanguage(t *testing.T) {
	for _, testCase := range []struct{ query, acceptLanguage, expected string }{
		{"", "", "en"},
		{"", "pl-PL,pl;q=0.9,en;q=0.8", "pl"},
		{"", "pl;q=0.5,en-GB", "en"},
		{"", "uk,pl;q=0.7,en;q=0.3", "pl"},
		{"", "de", "en"},
		{"", ";;q=x", "en"},
		{"?lang=en", "pl", "en"},
		{"?lang=xx", "pl", "pl"},
	} {
		t.Run(testCase.query+" "+testCase.acceptLanguage, func(t *testing.T) {
			request := httptest.NewRequest(http.MethodGet, "/privacy"+testCase.query, nil)
			request.Header.Set("Accept-Language", testCase.acceptLanguage)
			header := sendRequest(newHandlerWith(Options{}), request).Header()
			testutil.AssertEqual(t, testCase.expected, header.Get("Content-Language"))
			testutil.AssertEqual(t, "Accept-Language", header.Get("Vary"))
		})
	}
}

func TestLanguageSwitchKeepsThePage(t *testing.T) {
	document := getDocument(t, newTestHandler(t), "/?category=health&utm_source=mail", http.StatusOK)
	testutil.AssertEqual(t, "/?category=health&lang=pl", getAttribute(document, `a[hreflang="pl"]`, "href"))
}

func TestLinksKeepAChosenLanguage(t *testing.T) {
	verdict := storetest.NewVerdict()
	document := getDocument(t, newTestHandler(t, verdict), "/?lang=pl", http.StatusOK)
	testutil.AssertEqual(t, "/verdict/"+verdict.ID.String()+"?lang=pl", getAttribute(document, ".verdict-card", "href"))
	testutil.AssertEqual(t, []string{}, listTexts(document, `a[href^="/"]:not([href*="lang="])`))
}

func TestReportCountHasPolishPlurals(t *testing.T) {
	for reportCount, expected := range map[int]string{2: "Pytały 2 osoby", 5: "Pytało 5 osób", 12: "Pytało 12 osób", 22: "Pytały 22 osoby"} {
		testutil.AssertEqual(t, expected, describeReportCount(model.LocalePolish, reportCount))
	}
}
