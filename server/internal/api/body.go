package api

import (
	"bytes"
	"context"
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
	handlerTimeout    = 10 * time.Second
	maxUploadDuration = 3 * time.Minute
	// maxConcurrentUploads bounds the memory that upload bodies take.
	maxConcurrentUploads = 64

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
			readBody := readJSONBody
			if getRoute(r) == "POST /uploads" {
				if err := acquireSlot(r.Context(), uploadSlots); err != nil {
					writeError(w, r, err)
					return
				}
				defer uploadSlots.Release(1)
				readBody = readUploadBody
			}
			body, err := readBody(w, r)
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

func acquireSlot(ctx context.Context, slots *semaphore.Weighted) error {
	ctx, cancel := context.WithTimeout(ctx, handlerTimeout)
	defer cancel()
	if slots.Acquire(ctx, 1) != nil {
		return model.Errorf(model.CodeUnavailable, "%d uploads are in progress; try again", maxConcurrentUploads)
	}
	return nil
}

func readJSONBody(w http.ResponseWriter, r *http.Request) ([]byte, error) {
	var maxBytes int64 = maxPublicBodyBytes
	if needsToken(r) {
		maxBytes = maxStaffBodyBytes
	}
	body, err := readLimitedBody(w, r, r.Body, maxBytes)
	// encoding/json would replace invalid bytes silently.
	if err == nil && !utf8.Valid(body) {
		return nil, model.Errorf(model.CodeMalformedRequest, "the body is not valid UTF-8")
	}
	return body, err
}

func readUploadBody(w http.ResponseWriter, r *http.Request) ([]byte, error) {
	body := progressReader{ReadCloser: r.Body, controller: http.NewResponseController(w), deadline: time.Now().Add(maxUploadDuration)}
	return readLimitedBody(w, r, body, maxUploadBodyBytes)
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
	if err != nil {
		return nil, model.Errorf(model.CodeMalformedRequest, "the body did not arrive whole and in time")
	}
	return body, nil
}

// progressReader extends the connection's timeouts before each read, until deadline.
type progressReader struct {
	io.ReadCloser
	controller *http.ResponseController
	deadline   time.Time
}

func (p progressReader) Read(buffer []byte) (int, error) {
	now := time.Now()
	readDeadline := now.Add(min(ReadTimeout, p.deadline.Sub(now)))
	if err := errors.Join(p.controller.SetReadDeadline(readDeadline), p.controller.SetWriteDeadline(now.Add(WriteTimeout))); err != nil {
		return 0, err
	}
	return p.ReadCloser.Read(buffer)
}

func limitHandlerTime(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		ctx, cancel := context.WithTimeout(r.Context(), handlerTimeout)
		defer cancel()
		next.ServeHTTP(w, r.WithContext(ctx))
	})
}
