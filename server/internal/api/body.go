package api

import (
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"io"
	"net/http"
	"time"
	"unicode/utf8"

	"golang.org/x/sync/semaphore"

	"lakmus/server/internal/media"
	"lakmus/server/internal/model"
)

const (
	// ReadTimeout limits the arrival of a request. For an upload it limits the time without progress.
	ReadTimeout = 15 * time.Second
	// WriteTimeout limits a response, counted from the request's header or an upload's last progress.
	WriteTimeout = time.Minute

	// handlerTimeout lets a stalled dependency become a 503 before the app's own timeout of 15 s.
	handlerTimeout = 10 * time.Second

	maxPublicBodyBytes = 256 << 10
	maxStaffBodyBytes  = 1 << 20
	maxUploadBodyBytes = media.MaxFileBytes + 16<<10
)

// newBodyReader reads each request body into memory within its size and time limits, so that no
// handler waits on a client.
func newBodyReader() func(http.Handler) http.Handler {
	uploadSlots := semaphore.NewWeighted(maxConcurrentUploads)
	return func(next http.Handler) http.Handler {
		return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
			if isRead(r) {
				next.ServeHTTP(w, r)
				return
			}
			var body []byte
			var err error
			if getRoute(r) == "POST /uploads" {
				reader := newUploadReader(w, r, uploadSlots)
				defer reader.Close()
				body, err = readLimitedBody(w, r, reader, maxUploadBodyBytes)
			} else {
				body, err = readJSONBody(w, r)
			}
			if err != nil {
				writeError(w, r, err)
				return
			}
			// net/http inspects the Body of the original request, so the copy gets the buffer.
			buffered := r.WithContext(r.Context())
			buffered.Body = io.NopCloser(bytes.NewReader(body))
			next.ServeHTTP(w, buffered)
		})
	}
}

func readJSONBody(w http.ResponseWriter, r *http.Request) ([]byte, error) {
	var maxBytes int64 = maxPublicBodyBytes
	if needsToken(r) {
		maxBytes = maxStaffBodyBytes
	}
	body, err := readLimitedBody(w, r, r.Body, maxBytes)
	switch {
	case err != nil:
		return nil, err
	case !utf8.Valid(body): // encoding/json would replace invalid bytes silently.
		return nil, model.Errorf(model.CodeMalformedRequest, "the body is not valid UTF-8")
	case len(body) > 0 && !json.Valid(body): // The generated decoder would ignore text after the first value.
		return nil, errMalformedBody
	}
	return body, nil
}

func readLimitedBody(w http.ResponseWriter, r *http.Request, reader io.ReadCloser, maxBytes int64) ([]byte, error) {
	tooLargeError := model.Errorf(model.CodeTooLarge, "the body is larger than %d bytes", maxBytes)
	if r.ContentLength > maxBytes {
		return nil, tooLargeError
	}
	body, err := io.ReadAll(http.MaxBytesReader(w, reader, maxBytes))
	if _, ok := errors.AsType[*http.MaxBytesError](err); ok {
		return nil, tooLargeError
	}
	if err != nil && !model.HasCode(err, model.CodeUnavailable) {
		return nil, model.Errorf(model.CodeMalformedRequest, "the body did not arrive whole and in time")
	}
	return body, err
}

func limitHandlerTime(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		ctx, cancel := context.WithTimeout(r.Context(), handlerTimeout)
		defer cancel()
		next.ServeHTTP(w, r.WithContext(ctx))
	})
}
