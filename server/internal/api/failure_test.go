package api_test

import (
	"context"
	"errors"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"

	"lakmus/server/internal/app"
	"lakmus/server/internal/apptest"
	"lakmus/server/internal/model"
	"lakmus/server/internal/store"
	"lakmus/server/internal/testutil"
)

// failingStore fails ListCategories with the result of fail.
type failingStore struct {
	store.Store
	fail func(context.Context) error
}

func (s failingStore) ListCategories(ctx context.Context) ([]model.Category, error) {
	return nil, s.fail(ctx)
}

func startWithFailingStore(t *testing.T, fail func(context.Context) error) *apptest.Server {
	t.Helper()
	return apptest.Start(t, func(dependencies *app.Dependencies) {
		dependencies.Store = failingStore{Store: dependencies.Store, fail: fail}
	})
}

func waitUntilLogged(t *testing.T, server *apptest.Server, expectedText string) {
	t.Helper()
	testutil.WaitUntil(t, "the log has "+expectedText, func() bool { return strings.Contains(server.ReadLogs(), expectedText) })
}

func TestPanicIsAnsweredWithProblemAndLogged(t *testing.T) {
	t.Parallel()
	server := startWithFailingStore(t, func(context.Context) error { panic("index out of range") })

	server.Get("/categories").ExpectProblem(http.StatusInternalServerError, model.CodeInternalError)

	waitUntilLogged(t, server, "panic: index out of range")
}

func TestDependencyErrorIsLoggedAndNotSent(t *testing.T) {
	t.Parallel()
	const cause = "host db.internal refused the connection"
	server := startWithFailingStore(t, func(context.Context) error { return errors.New(cause) })

	response := server.Get("/categories").ExpectStatus(http.StatusServiceUnavailable)

	testutil.AssertOmits(t, string(response.Body), cause)
	waitUntilLogged(t, server, cause)
}

func TestStalledDependencyGives503(t *testing.T) {
	t.Parallel()
	server := startWithFailingStore(t, func(ctx context.Context) error {
		<-ctx.Done()
		return ctx.Err()
	})

	server.Get("/categories").ExpectProblem(http.StatusServiceUnavailable, model.CodeUnavailable)
}

// A write to a client that has left fails with an error that quotes its IP.
func TestFailureAfterClientLeftIsNotLogged(t *testing.T) {
	t.Parallel()
	const clientIP = "192.0.2.1"
	server := startWithFailingStore(t, func(ctx context.Context) error {
		<-ctx.Done()
		return errors.New("write to " + clientIP)
	})
	ctx, cancel := context.WithCancel(t.Context())
	cancel()

	server.App.Handler.ServeHTTP(httptest.NewRecorder(), httptest.NewRequestWithContext(ctx, http.MethodGet, "/categories", nil))

	testutil.AssertOmits(t, server.ReadLogs(), clientIP)
}
