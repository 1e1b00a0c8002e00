package api

import (
	"bytes"
	"io"
	"net/http"
	"net/http/httptest"
	"testing"
	"testing/synctest"
	"time"

	"github.com/go-chi/chi/v5"

	"lakmus/server/internal/media"
	"lakmus/server/internal/testutil"
)

// deadlineRecorder accepts the deadlines that a connection would.
type deadlineRecorder struct {
	*httptest.ResponseRecorder
	readDeadline time.Time
}

func (d *deadlineRecorder) SetReadDeadline(deadline time.Time) error {
	d.readDeadline = deadline
	return nil
}

func (*deadlineRecorder) SetWriteDeadline(time.Time) error {
	return nil
}

// uploadRoute is POST /uploads with a handler that accepts any body.
type uploadRoute struct {
	t      *testing.T
	router chi.Router
}

func newUploadRoute(t *testing.T) uploadRoute {
	t.Helper()
	router := chi.NewRouter()
	router.With(newBodyReader()).Post("/uploads", func(w http.ResponseWriter, _ *http.Request) { w.WriteHeader(http.StatusCreated) })
	return uploadRoute{t: t, router: router}
}

func (u uploadRoute) sendBody(body io.Reader) *deadlineRecorder {
	recorder := &deadlineRecorder{ResponseRecorder: httptest.NewRecorder()}
	u.router.ServeHTTP(recorder, httptest.NewRequestWithContext(u.t.Context(), http.MethodPost, "/uploads", body))
	return recorder
}

func (u uploadRoute) sendLargestFile() (status int) {
	return u.sendBody(bytes.NewReader(make([]byte, media.MaxFileBytes))).Code
}

// startStalledUploads starts uploads that send byteCount bytes and then wait until the test ends.
func (u uploadRoute) startStalledUploads(uploadCount, byteCount int) {
	prefix := make([]byte, byteCount)
	for range uploadCount {
		remainder, writer := io.Pipe()
		u.t.Cleanup(func() { testutil.RequireNoError(u.t, writer.Close()) })
		go u.sendBody(io.MultiReader(bytes.NewReader(prefix), remainder))
	}
	synctest.Wait()
}

func TestUploadIsRefusedWhileEverySlotIsTaken(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		route := newUploadRoute(t)
		route.startStalledUploads(maxConcurrentUploads, maxPublicBodyBytes+1)

		testutil.AssertEqual(t, http.StatusServiceUnavailable, route.sendLargestFile())
	})
}

func TestClientsThatSendLittleTakeNoUploadSlot(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		route := newUploadRoute(t)
		route.startStalledUploads(2*maxConcurrentUploads, 1000)

		testutil.AssertEqual(t, http.StatusCreated, route.sendLargestFile())
	})
}

func TestFinishedUploadReleasesItsSlot(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		route := newUploadRoute(t)
		route.startStalledUploads(maxConcurrentUploads-1, maxPublicBodyBytes+1)
		route.sendLargestFile()

		testutil.AssertEqual(t, http.StatusCreated, route.sendLargestFile())
	})
}

// slowBody sends one byte a second until endTime.
type slowBody struct {
	endTime time.Time
}

func (s slowBody) Read([]byte) (int, error) {
	if !time.Now().Before(s.endTime) {
		return 0, io.EOF
	}
	time.Sleep(time.Second)
	return 1, nil
}

func TestProgressExtendsUploadDeadlineUpToMaxDuration(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		start := time.Now()

		response := newUploadRoute(t).sendBody(slowBody{endTime: start.Add(2 * maxUploadDuration)})

		testutil.AssertEqual(t, maxUploadDuration, response.readDeadline.Sub(start))
	})
}
