// Package api serves the HTTP API of openapi.yaml. A handler decodes, calls one use case and responds.
package api

import (
	"context"
	"log/slog"
	"net/http"
	"net/netip"
	"slices"
	"strings"

	"github.com/go-chi/chi/v5"
	"github.com/go-chi/chi/v5/middleware"
	"github.com/prometheus/client_golang/prometheus"

	"lakmus/server/internal/media"
	"lakmus/server/internal/model"
	"lakmus/server/internal/report"
	"lakmus/server/internal/review"
	"lakmus/server/internal/staff"
	"lakmus/server/internal/verdict"
)

// Dependencies is what the handlers need.
type Dependencies struct {
	Reports  *report.Service
	Reviews  *review.Service
	Verdicts *verdict.Service
	Staff    *staff.Service
	Media    *media.Service
	Sockets  *SocketHub
	// Pages serves the GET requests outside the API's paths.
	Pages        http.Handler
	PingDatabase func(context.Context) error

	PublicURL           string
	TrustedProxies      []netip.Prefix
	RateLimitExemptions []netip.Prefix
	Logger              *slog.Logger
	Metrics             prometheus.Registerer
}

// server implements StrictServerInterface.
type server struct {
	Dependencies
}

// pathRoots are the first path segments under which an unknown path is a JSON error, not a page.
var pathRoots = []string{"categories", "verdicts", "uploads", "reports", "media", "staff"}

var routeMethods = []string{http.MethodGet, http.MethodPost, http.MethodPut, http.MethodPatch, http.MethodDelete}

// NewHandler returns the handler of the API and of the public pages.
func NewHandler(dependencies Dependencies) http.Handler {
	s := &server{dependencies}
	router := chi.NewRouter()
	router.Use(observeRequests(s.Logger, s.Metrics), recoverPanics, setDefaultHeaders, resolveClientIP(s.TrustedProxies), middleware.GetHead)

	limitRates := newRateLimiter(s.RateLimitExemptions)
	cacheResponses := newResponseCache(s.Verdicts.GetRevision)
	router.With(limitRates).Get("/staff/events", s.streamEvents)
	router.With(limitHandlerTime).Get("/media/{storageKey}", s.getMedia)

	strictHandler := NewStrictHandlerWithOptions(s, nil, StrictHTTPServerOptions{
		RequestErrorHandlerFunc:  writeRequestError,
		ResponseErrorHandlerFunc: writeError,
	})
	HandlerWithOptions(strictHandler, ChiServerOptions{
		BaseRouter: router.With(
			limitRates, normalizeQuery, s.authenticate, newBodyReader(), limitHandlerTime,
			cacheResponses, compressResponse, markPublicReads, addETag,
		),
		ErrorHandlerFunc: writeRequestError,
	})

	pages := chi.Chain(limitHandlerTime, cacheResponses, compressResponse, addETag).Handler(s.Pages)
	router.NotFound(func(w http.ResponseWriter, r *http.Request) {
		root, _, _ := strings.Cut(strings.TrimPrefix(r.URL.Path, "/"), "/")
		if isRead(r) && !slices.Contains(pathRoots, root) {
			pages.ServeHTTP(w, r)
			return
		}
		writeError(w, r, model.Errorf(model.CodeNotFound, "no route has this path"))
	})
	router.MethodNotAllowed(func(w http.ResponseWriter, r *http.Request) {
		for _, method := range routeMethods {
			if router.Match(chi.NewRouteContext(), method, r.URL.Path) {
				w.Header().Add("Allow", method)
			}
		}
		writeError(w, r, model.Errorf(model.CodeMethodNotAllowed, "this path does not accept the request's method"))
	})
	return router
}

func isRead(r *http.Request) bool {
	return r.Method == http.MethodGet || r.Method == http.MethodHead
}

// unmatchedRoute is the route of a request outside the API, until the page handler has routed it.
const unmatchedRoute = "other"

// getRoute returns the method and pattern of the matched route, such as "GET /verdicts/{id}".
// HEAD is routed as GET.
func getRoute(r *http.Request) string {
	pattern := chi.RouteContext(r.Context()).RoutePattern()
	switch {
	case pattern == "":
		return unmatchedRoute
	case isRead(r):
		return http.MethodGet + " " + pattern
	}
	return r.Method + " " + pattern
}

func (s *server) CheckHealth(context.Context, CheckHealthRequestObject) (CheckHealthResponseObject, error) {
	return CheckHealth200JSONResponse{Status: "ok"}, nil
}

func (s *server) CheckReadiness(ctx context.Context, _ CheckReadinessRequestObject) (CheckReadinessResponseObject, error) {
	return CheckReadiness200JSONResponse{Status: "ok"}, s.PingDatabase(ctx)
}
