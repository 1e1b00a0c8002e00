package api

import (
	"net/http"
	"net/netip"
	"slices"
	"time"

	"github.com/go-chi/chi/v5"
	"github.com/go-chi/chi/v5/middleware"
	"github.com/go-chi/httprate"

	"lakmus/server/internal/model"
)

// resolveClientIP trusts X-Forwarded-For only from the listed proxies. The peer is the client when
// the header names no other, as in a request from the proxy's own host.
func resolveClientIP(trustedProxies []netip.Prefix) func(http.Handler) http.Handler {
	if len(trustedProxies) == 0 {
		return middleware.ClientIPFromRemoteAddr
	}
	return chi.Chain(middleware.ClientIPFromRemoteAddr, middleware.ClientIPFromXFF(mapItems(trustedProxies, netip.Prefix.String)...)).Handler
}

// newRateLimiter applies the per-IP limits, which each replica counts by itself. They leave room
// for a mobile carrier, where thousands of phones share an address.
func newRateLimiter(exemptions []netip.Prefix) func(http.Handler) http.Handler {
	searchLimiter := httprate.NewRateLimiter(1200, time.Minute)
	limiterByRoute := map[string]*httprate.RateLimiter{
		"POST /reports":          httprate.NewRateLimiter(1000, 24*time.Hour),
		"POST /uploads":          httprate.NewRateLimiter(600, time.Hour),
		"POST /verdicts/matches": httprate.NewRateLimiter(600, time.Minute),
		"POST /staff/session":    httprate.NewRateLimiter(60, time.Minute),
		"GET /staff/events":      httprate.NewRateLimiter(120, time.Minute),
	}
	return func(next http.Handler) http.Handler {
		return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
			route := getRoute(r)
			limiter := limiterByRoute[route]
			if route == "GET /verdicts" && r.URL.Query().Has("q") {
				limiter = searchLimiter
			}
			clientIP := middleware.GetClientIPAddr(r.Context())
			isExempt := slices.ContainsFunc(exemptions, func(prefix netip.Prefix) bool { return prefix.Contains(clientIP) })
			if limiter != nil && !isExempt && limiter.OnLimit(w, r, httprate.CanonicalizeIP(clientIP.String())) {
				writeError(w, r, model.Errorf(model.CodeRateLimited, "too many requests to %s from this network", route))
				return
			}
			next.ServeHTTP(w, r)
		})
	}
}
