package web

import (
	"fmt"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"

	"github.com/google/uuid"

	"lakmus/server/internal/locale"
	"lakmus/server/internal/model"
	"lakmus/server/internal/postgres/postgrestest"
	"lakmus/server/internal/testutil"
)

func TestPagesAllowNoScriptAndNoOtherOrigin(t *testing.T) {
	handler := newTestHandler(t)
	for target, status := range map[string]int{"/": http.StatusOK, "/missing": http.StatusNotFound} {
		actual := getResponse(t, handler, target, status).Header().Get("Content-Security-Policy")
		testutil.AssertEqual(t, "default-src 'none'; style-src 'self'; font-src 'self'; img-src 'self'; "+
			"base-uri 'none'; form-action 'none'; frame-ancestors 'none'", actual)
	}
}

func TestPagesAreRevalidated(t *testing.T) {
	testutil.AssertEqual(t, "no-cache", getResponse(t, newTestHandler(t), "/", http.StatusOK).Header().Get("Cache-Control"))
}

func TestPagesAnswerHeadRequests(t *testing.T) {
	testutil.AssertEqual(t, http.StatusOK, sendRequest(newHandlerWith(Options{}), httptest.NewRequest(http.MethodHead, "/privacy/", nil)).Code)
}

func TestPagesAreUnavailableWhileTheDatabaseIsDown(t *testing.T) {
	database := postgrestest.NewStore(t)
	database.Close()
	handler := newHandlerWith(Options{Store: database})
	for _, target := range []string{"/?category=health", buildVerdictPath(uuid.New()), "/feed.xml", "/sitemap.xml", "/sitemaps/1.xml"} {
		document := getDocument(t, handler, target, http.StatusServiceUnavailable)
		testutil.AssertEqual(t, target, getAttribute(document, `a:contains("Try again")`, "href"))
	}
}

func TestNotFoundPageNeverLinksToAnotherHost(t *testing.T) {
	for path, expected := range map[string]string{
		"//other.example/a":  "/other.example/a?lang=pl",
		"/%5Cother.example/": "/%5Cother.example?lang=pl",
	} {
		document := getDocument(t, newHandlerWith(Options{}), testPublicURL+path, http.StatusNotFound)
		testutil.AssertEqual(t, expected, getAttribute(document, `a[hreflang="pl"]`, "href"))
	}
}

func TestPrivacyPageNamesTheConfiguredContact(t *testing.T) {
	handler := newHandlerWith(Options{ContactEmail: "privacy@lakmus.example"})
	for _, language := range languages {
		document := getDocument(t, handler, "/privacy?lang="+string(language), http.StatusOK)
		testutil.AssertEqual(t, "mailto:privacy@lakmus.example", getAttribute(document, "article a", "href"))
	}
}

func TestAssetIsImmutableOnlyUnderItsDigest(t *testing.T) {
	handler := newHandlerWith(Options{})
	for target, expected := range map[string]bool{buildAssetPath("site.css"): true, "/assets/site.css?v=other": false} {
		testutil.AssertEqual(t, expected, strings.Contains(getResponse(t, handler, target, http.StatusOK).Header().Get("Cache-Control"), "immutable"))
	}
}

func TestAssetsExposeOnlyTheirOwnFiles(t *testing.T) {
	for _, target := range []string{"/assets/", "/assets/fonts", "/assets/../templates/layout.html"} {
		getResponse(t, newHandlerWith(Options{}), target, http.StatusNotFound)
	}
}

func TestThemeHasTheRatingColorsOfMail(t *testing.T) {
	theme := getResponse(t, newHandlerWith(Options{}), "/assets/theme.css", http.StatusOK).Body.String()
	lightTheme, darkTheme, _ := strings.Cut(theme, "prefers-color-scheme: dark")
	for _, value := range model.Ratings {
		tone := locale.DescribeRating(model.LocaleEnglish, value).Tone
		for colors, styles := range map[locale.Colors]string{tone.Light: lightTheme, tone.Dark: darkTheme} {
			expected := strings.ToLower(fmt.Sprintf("--%[1]s: %[2]s; --%[1]s-background: %[3]s;", tone.Name, colors.Text, colors.Background))
			if !strings.Contains(strings.Join(strings.Fields(styles), " "), expected) {
				t.Errorf("expected theme.css to contain %s", expected)
			}
		}
	}
}

func TestWellKnownFilesNameTheConfiguredApps(t *testing.T) {
	handler := newHandlerWith(Options{AppLinks: AppLinks{
		AppleAppIDs:                    []string{"TEAM123456.example.lakmus"},
		AndroidPackageName:             "example.lakmus",
		AndroidCertificateFingerprints: []string{"AB:CD"},
	}})
	testutil.AssertEqual(t, `{"applinks":{"details":[{"appIDs":["TEAM123456.example.lakmus"],"components":[{"/":"/verdict/*"}]}]}}`,
		getResponse(t, handler, "/.well-known/apple-app-site-association", http.StatusOK).Body.String())
	testutil.AssertEqual(t, `[{"relation":["delegate_permission/common.handle_all_urls"],`+
		`"target":{"namespace":"android_app","package_name":"example.lakmus","sha256_cert_fingerprints":["AB:CD"]}}]`,
		getResponse(t, handler, "/.well-known/assetlinks.json", http.StatusOK).Body.String())
}

func TestWellKnownFilesNameNoAppWithoutConfiguration(t *testing.T) {
	handler := newHandlerWith(Options{})
	testutil.AssertEqual(t, `{"applinks":{"details":[]}}`, getResponse(t, handler, "/.well-known/apple-app-site-association", http.StatusOK).Body.String())
	testutil.AssertEqual(t, `[]`, getResponse(t, handler, "/.well-known/assetlinks.json", http.StatusOK).Body.String())
}
