// Package web serves the public HTML pages, the Atom feed, the sitemap and the files that verify
// app links. The pages use no JavaScript, no cookie and no third-party resource.
package web

import (
	"errors"
	"log/slog"
	"net/http"
	"strings"

	"github.com/go-chi/chi/v5"
	"github.com/go-chi/chi/v5/middleware"

	"lakmus/server/internal/model"
	"lakmus/server/internal/store"
)

const (
	siteName              = "Lakmus"
	contentSecurityPolicy = "default-src 'none'; style-src 'self'; font-src 'self'; img-src 'self'; " +
		"base-uri 'none'; form-action 'none'; frame-ancestors 'none'"
)

// errPageNotFound makes a route respond with the "Page not found" page.
var errPageNotFound = errors.New("page not found")

// Options holds the handler's dependencies. AppLinks and ContactEmail are optional.
type Options struct {
	Store store.Reader
	// PublicURL is the site's origin, such as "https://lakmus.example".
	PublicURL    string
	AppLinks     AppLinks
	ContactEmail string
	Logger       *slog.Logger
}

type site struct {
	Options
}

// route writes a response, or returns an error without having written anything.
type route func(http.ResponseWriter, *http.Request) error

// NewHandler returns the handler of the GET and HEAD requests that are no API calls.
func NewHandler(options Options) http.Handler {
	options.PublicURL = strings.TrimSuffix(options.PublicURL, "/")
	s := &site{options}

	router := chi.NewRouter()
	router.Use(
		middleware.StripSlashes,
		middleware.SetHeader("Content-Security-Policy", contentSecurityPolicy),
		middleware.SetHeader("X-Content-Type-Options", "nosniff"),
		middleware.SetHeader("Referrer-Policy", "strict-origin-when-cross-origin"),
	)
	for pattern, serve := range map[string]route{
		"/":                      s.serveHome,
		"/verdict/{id}":          s.serveVerdict,
		"/privacy":               s.servePrivacy,
		"/feed.xml":              s.serveFeed,
		"/sitemap.xml":           s.serveSitemapIndex,
		"/sitemaps/{number}.xml": s.serveSitemap,
		"/robots.txt":            s.serveRobots,
		"/favicon.ico":           serveFavicon,
		"/assets/*":              serveAsset,

		"/.well-known/apple-app-site-association": s.serveAppleAssociation,
		"/.well-known/assetlinks.json":            s.serveAndroidAssetLinks,
	} {
		router.Get(pattern, s.handleErrors(serve))
		router.Head(pattern, s.handleErrors(serve))
	}
	router.NotFound(s.handleErrors(func(http.ResponseWriter, *http.Request) error { return errPageNotFound }))
	return router
}

func (s *site) handleErrors(serve route) http.HandlerFunc {
	return func(writer http.ResponseWriter, request *http.Request) {
		err := serve(writer, request)
		switch {
		case err == nil:
			return
		case errors.Is(err, errPageNotFound):
			err = s.renderError(writer, request, pageNotFound)
		case model.HasCode(err, model.CodeNotFound):
			err = s.renderError(writer, request, verdictNotFound)
		default:
			s.logError(request, err)
			writer.Header().Set("Retry-After", "30")
			err = s.renderError(writer, request, serviceUnavailable)
		}
		if err != nil {
			s.logError(request, err)
			http.Error(writer, http.StatusText(http.StatusInternalServerError), http.StatusInternalServerError)
		}
	}
}

// logError ignores the errors of a request that its client has canceled.
func (s *site) logError(request *http.Request, err error) {
	if ctx := request.Context(); ctx.Err() == nil {
		s.Logger.ErrorContext(ctx, "page request failed", "error", err)
	}
}

// writeResponse marks the response no-cache, so that a correction shows at once.
func writeResponse(writer http.ResponseWriter, status int, contentType string, body []byte) {
	writer.Header().Set("Content-Type", contentType)
	writer.Header().Set("Cache-Control", "no-cache")
	writer.WriteHeader(status)
	// A write fails only when the client is gone.
	_, _ = writer.Write(body)
}
