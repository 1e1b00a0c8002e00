package api

import (
	"context"
	"errors"
	"net/http"
	"time"

	"golang.org/x/sync/semaphore"

	"lakmus/server/internal/model"
)

const (
	maxUploadDuration = 3 * time.Minute
	// maxConcurrentUploads bounds the memory that upload bodies take.
	maxConcurrentUploads = 64
)

// uploadReader reads the body of an upload, and extends the connection's timeouts while the body
// makes progress. It takes a slot only once it has read more than any public request may send, so
// clients that send little keep no other upload waiting. Close releases the slot.
type uploadReader struct {
	request    *http.Request
	controller *http.ResponseController
	deadline   time.Time
	slots      *semaphore.Weighted
	hasSlot    bool
	byteCount  int
}

func newUploadReader(w http.ResponseWriter, r *http.Request, slots *semaphore.Weighted) *uploadReader {
	return &uploadReader{request: r, controller: http.NewResponseController(w), deadline: time.Now().Add(maxUploadDuration), slots: slots}
}

func (u *uploadReader) Read(buffer []byte) (int, error) {
	if u.byteCount > maxPublicBodyBytes && !u.hasSlot {
		if err := u.acquireSlot(); err != nil {
			return 0, err
		}
	}
	if err := u.extendTimeouts(); err != nil {
		return 0, err
	}
	byteCount, err := u.request.Body.Read(buffer)
	u.byteCount += byteCount
	return byteCount, err
}

func (u *uploadReader) Close() error {
	if u.hasSlot {
		u.slots.Release(1)
		u.hasSlot = false
	}
	return nil
}

func (u *uploadReader) acquireSlot() error {
	ctx, cancel := context.WithTimeout(u.request.Context(), handlerTimeout)
	defer cancel()
	if u.slots.Acquire(ctx, 1) != nil {
		return model.Errorf(model.CodeUnavailable, "%d uploads are in progress; try again", maxConcurrentUploads)
	}
	u.hasSlot = true
	return nil
}

func (u *uploadReader) extendTimeouts() error {
	now := time.Now()
	readDeadline := now.Add(min(ReadTimeout, u.deadline.Sub(now)))
	return errors.Join(u.controller.SetReadDeadline(readDeadline), u.controller.SetWriteDeadline(now.Add(WriteTimeout)))
}
