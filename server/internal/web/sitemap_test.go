package web

import (
	"net/http"
	"strings"
	"testing"

	"lakmus/server/internal/postgres/postgrestest"
	"lakmus/server/internal/store"
	"lakmus/server/internal/store/storetest"
	"lakmus/server/internal/testutil"
)

func TestSitemapsListEveryPageOnce(t *testing.T) {
	verdicts := newVerdicts(sitemapSize + 1)
	expected := []sitemapLocation{{testPublicURL + "/"}, {testPublicURL + "/privacy"}}
	for index, verdict := range verdicts {
		verdicts[index].ImportKey = verdict.ClaimTitle
		expected = append(expected, sitemapLocation{testPublicURL + "/verdict/" + verdict.ID.String()})
	}
	database := postgrestest.NewStore(t)
	storetest.Write(t, database, func(transaction store.Transaction) error {
		_, err := transaction.InsertImportedVerdicts(t.Context(), verdicts)
		return err
	})
	handler := newHandlerWith(Options{Store: database})

	var actual []sitemapLocation
	for _, location := range getXML[sitemapIndex](t, handler, "/sitemap.xml").Sitemaps {
		actual = append(actual, getXML[sitemap](t, handler, location.URL).Pages...)
	}
	testutil.AssertEqual(t, expected, actual)
}

func TestSitemapOutsideTheIndexIsNotFound(t *testing.T) {
	handler := newTestHandler(t)
	for _, number := range []string{"0", "-1", "2", "9223372036854775807", "first"} {
		getResponse(t, handler, "/sitemaps/"+number+".xml", http.StatusNotFound)
	}
}

func TestRobotsFileNamesTheSitemap(t *testing.T) {
	body := getResponse(t, newHandlerWith(Options{}), "/robots.txt", http.StatusOK).Body.String()
	testutil.AssertEqual(t, true, strings.HasSuffix(body, "\nSitemap: https://lakmus.example/sitemap.xml\n"))
}
