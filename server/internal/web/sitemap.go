package web

import (
	"encoding/xml"
	"fmt"
	"net/http"
	"strconv"

	"github.com/go-chi/chi/v5"

	"lakmus/server/internal/locale"
	"lakmus/server/internal/store"
)

const (
	// sitemapSize is a tenth of the protocol's limit, which bounds the memory of one request.
	sitemapSize = 5000
	// maxSitemapCount is the protocol's limit for one index.
	maxSitemapCount    = 50000
	sitemapContentType = "application/xml; charset=utf-8"
)

type sitemapIndex struct {
	XMLName  xml.Name          `xml:"http://www.sitemaps.org/schemas/sitemap/0.9 sitemapindex"`
	Sitemaps []sitemapLocation `xml:"sitemap"`
}

type sitemap struct {
	XMLName xml.Name          `xml:"http://www.sitemaps.org/schemas/sitemap/0.9 urlset"`
	Pages   []sitemapLocation `xml:"url"`
}

type sitemapLocation struct {
	URL string `xml:"loc"`
}

func (s *site) serveSitemapIndex(writer http.ResponseWriter, request *http.Request) error {
	verdictCount, err := s.Store.CountVerdicts(request.Context(), store.VerdictFilter{})
	if err != nil {
		return fmt.Errorf("count verdicts: %w", err)
	}
	var index sitemapIndex
	for number := range max(1, (verdictCount+sitemapSize-1)/sitemapSize) {
		index.Sitemaps = append(index.Sitemaps, sitemapLocation{fmt.Sprintf("%s/sitemaps/%d.xml", s.PublicURL, number+1)})
	}
	return writeXML(writer, sitemapContentType, index)
}

// serveSitemap lists verdicts, newest first. The first sitemap also lists the other pages.
func (s *site) serveSitemap(writer http.ResponseWriter, request *http.Request) error {
	number, err := strconv.Atoi(chi.URLParam(request, "number"))
	if err != nil || number < 1 || number > maxSitemapCount {
		return errPageNotFound
	}
	filter := store.VerdictFilter{Offset: (number - 1) * sitemapSize, Limit: sitemapSize}
	verdicts, err := s.Store.ListVerdictCards(request.Context(), filter)
	if err != nil {
		return fmt.Errorf("list verdicts of sitemap %d: %w", number, err)
	}

	var document sitemap
	if number == 1 {
		document.Pages = []sitemapLocation{{s.PublicURL + "/"}, {s.PublicURL + "/privacy"}}
	}
	for _, verdict := range verdicts {
		document.Pages = append(document.Pages, sitemapLocation{locale.BuildVerdictURL(s.PublicURL, verdict.ID)})
	}
	if len(document.Pages) == 0 {
		return errPageNotFound
	}
	return writeXML(writer, sitemapContentType, document)
}

func (s *site) serveRobots(writer http.ResponseWriter, _ *http.Request) error {
	body := "User-agent: *\nDisallow: /staff/\nDisallow: /reports\nDisallow: /media/\nDisallow: /verdicts\n\n" +
		"Sitemap: " + s.PublicURL + "/sitemap.xml\n"
	writeResponse(writer, http.StatusOK, "text/plain; charset=utf-8", []byte(body))
	return nil
}
