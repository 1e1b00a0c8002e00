package api

import (
	"bytes"
	"crypto/sha256"
	"encoding/hex"
	"net/http"
	"slices"
	"strings"

	"github.com/klauspost/compress/gzhttp"
)

var publicReadRoutes = []string{"GET /categories", "GET /verdicts", "GET /verdicts/{id}"}

func isPublicRead(r *http.Request) bool {
	return slices.Contains(publicReadRoutes, getRoute(r))
}

// setDefaultHeaders makes a response private unless its handler says otherwise.
func setDefaultHeaders(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		w.Header().Set("Cache-Control", "no-store")
		w.Header().Set("X-Content-Type-Options", "nosniff")
		next.ServeHTTP(w, r)
	})
}

// markPublicReads lets clients store a public read, but not reuse it unasked: a correction shows at once.
func markPublicReads(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		if isPublicRead(r) {
			w.Header().Set("Cache-Control", "no-cache")
		}
		next.ServeHTTP(w, r)
	})
}

func compressResponse(next http.Handler) http.Handler {
	return gzhttp.GzipHandler(next)
}

// addETag gives each no-cache response an ETag, and answers 304 to a client that already has it.
func addETag(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		response := &bufferedResponse{header: w.Header(), status: http.StatusOK}
		next.ServeHTTP(response, r)
		if response.status == http.StatusOK && response.header.Get("Cache-Control") == "no-cache" {
			digest := sha256.Sum256(response.body.Bytes())
			// The tag is weak because the compressed response shares it.
			response.header.Set("ETag", `W/"`+hex.EncodeToString(digest[:12])+`"`)
		}
		response.send(w, r)
	})
}

type bufferedResponse struct {
	header http.Header
	status int
	body   bytes.Buffer
}

func (b *bufferedResponse) Header() http.Header {
	return b.header
}

func (b *bufferedResponse) WriteHeader(status int) {
	b.status = status
}

func (b *bufferedResponse) Write(data []byte) (int, error) {
	return b.body.Write(data)
}

// send writes the status and the body, or 304 if the request names the response's ETag.
func (b *bufferedResponse) send(w http.ResponseWriter, r *http.Request) {
	tag := strings.TrimPrefix(b.header.Get("ETag"), "W/")
	if tag != "" && strings.Contains(r.Header.Get("If-None-Match"), tag) {
		w.WriteHeader(http.StatusNotModified)
		return
	}
	w.WriteHeader(b.status)
	if _, err := w.Write(b.body.Bytes()); err != nil {
		recordFailure(r.Context(), err)
	}
}
