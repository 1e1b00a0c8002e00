package api

import (
	"context"
	"maps"
	"net/http"
	"slices"

	"github.com/go-chi/chi/v5"
	lru "github.com/hashicorp/golang-lru/v2"
)

// Together these bound the cache at about 64 MB; typical entries fill a tenth of that.
const (
	maxCachedResponseCount = 4096
	maxCachedResponseBytes = 16 << 10
)

// responseKey holds everything that a cacheable response depends on.
type responseKey struct {
	revision       int64
	requestURI     string
	acceptEncoding string
	acceptLanguage string
}

func (k responseKey) countBytes() int {
	return len(k.requestURI) + len(k.acceptEncoding) + len(k.acceptLanguage)
}

type cachedResponse struct {
	bufferedResponse
	// routePatterns names a page's route in logs and metrics, since a cache hit skips the page router.
	routePatterns []string
}

// isCacheable is true for a public read or a page. It leaves out a search, whose index can be a
// moment behind the revision and whose text must not be kept.
func isCacheable(r *http.Request) bool {
	isPublic := isPublicRead(r) || getRoute(r) == unmatchedRoute
	return r.Method == http.MethodGet && isPublic && !r.URL.Query().Has("q")
}

// newResponseCache keeps public reads encoded and compressed. Each request first asks the store for
// the current revision, so a change on any replica shows in the very next response.
func newResponseCache(getRevision func(context.Context) (int64, error)) func(http.Handler) http.Handler {
	responses, _ := lru.New[responseKey, *cachedResponse](maxCachedResponseCount) // It fails only for a size below 1.
	return func(next http.Handler) http.Handler {
		return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
			if !isCacheable(r) {
				next.ServeHTTP(w, r)
				return
			}
			revision, err := getRevision(r.Context())
			if err != nil {
				// Without the revision, only the store can answer, or show that it is down.
				next.ServeHTTP(w, r)
				return
			}
			key := responseKey{revision, r.RequestURI, r.Header.Get("Accept-Encoding"), r.Header.Get("Accept-Language")}
			response, isCached := responses.Get(key)
			if !isCached {
				response = recordResponse(next, r)
				if response.status == http.StatusOK && key.countBytes()+response.body.Cap() <= maxCachedResponseBytes {
					responses.Add(key, response)
				}
			}
			chi.RouteContext(r.Context()).RoutePatterns = slices.Clone(response.routePatterns)
			maps.Copy(w.Header(), response.header)
			response.send(w, r)
		})
	}
}

// recordResponse asks handler for the whole response, even if the client of r would take a 304.
func recordResponse(handler http.Handler, r *http.Request) *cachedResponse {
	unconditional := r.Clone(r.Context())
	unconditional.Header.Del("If-None-Match")
	response := &cachedResponse{bufferedResponse: bufferedResponse{header: http.Header{}, status: http.StatusOK}}
	handler.ServeHTTP(response, unconditional)
	response.routePatterns = slices.Clone(chi.RouteContext(r.Context()).RoutePatterns)
	return response
}
