package api_test

import (
	"context"
	"net/http"
	"sync/atomic"
	"testing"

	"github.com/google/uuid"

	"lakmus/server/internal/app"
	"lakmus/server/internal/apptest"
	"lakmus/server/internal/model"
	"lakmus/server/internal/store"
	"lakmus/server/internal/testutil"
)

func TestPublicReadsAnswer304ToMatchingETag(t *testing.T) {
	t.Parallel()
	server, _, verdictID := startWithVerdict(t, model.RoleExpert)
	for _, path := range []string{"/categories", "/verdicts", "/verdicts/" + verdictID.String(), "/verdict/" + verdictID.String()} {
		first := server.Get(path).ExpectStatus(http.StatusOK)
		testutil.AssertEqual(t, "no-cache", first.Header.Get("Cache-Control"))

		server.WithHeader("If-None-Match", first.Header.Get("ETag")).Get(path).ExpectStatus(http.StatusNotModified)
	}
}

func TestCorrectionChangesETag(t *testing.T) {
	t.Parallel()
	server, author, verdictID := startWithVerdict(t, model.RoleExpert)
	client := server.WithHeader("If-None-Match", server.Get("/verdicts").Header.Get("ETag"))

	correctVerdict(author, verdictID, newCorrection()).ExpectStatus(http.StatusOK)

	client.Get("/verdicts").ExpectStatus(http.StatusOK)
}

func TestPublicListIsCompressed(t *testing.T) {
	t.Parallel()
	server, expert := startWithMember(t, model.RoleExpert)
	publishNewestFirst(expert, 10)

	response := server.WithHeader("Accept-Encoding", "gzip").Get("/verdicts")

	testutil.AssertEqual(t, "gzip", response.Header.Get("Content-Encoding"))
}

func TestPrivateResponsesAreNoStore(t *testing.T) {
	t.Parallel()
	server, signedPath := startWithImage(t)
	expert := server.CreateMember(model.RoleExpert)
	for _, path := range []string{signedPath, "/staff/queue", "/reports/status?ids=" + uuid.NewString()} {
		testutil.AssertEqual(t, "no-store", expert.Get(path).ExpectStatus(http.StatusOK).Header.Get("Cache-Control"))
	}
}

func TestCachedReadsShowCorrectionAtOnce(t *testing.T) {
	t.Parallel()
	server, author, verdictID := startWithVerdict(t, model.RoleExpert)
	paths := []string{"/verdicts", "/verdicts/" + verdictID.String(), "/", "/verdict/" + verdictID.String(), "/feed.xml"}
	for _, path := range paths {
		server.Get(path).ExpectStatus(http.StatusOK)
	}
	correction := newCorrection()
	correction.ClaimTitle = "A corrected claim"

	correctVerdict(author, verdictID, correction).ExpectStatus(http.StatusOK)

	for _, path := range paths {
		testutil.AssertContains(t, string(server.Get(path).Body), correction.ClaimTitle)
	}
}

func TestCachedVerdictShowsAuthorsNewRole(t *testing.T) {
	t.Parallel()
	server, author, verdictID := startWithVerdict(t, model.RoleExpert)
	server.GetVerdict(verdictID)

	changeUser(server.CreateMember(model.RoleEditor), author.ID, model.StaffUserChange{Role: new(model.RoleEditor)}).ExpectStatus(http.StatusOK)

	testutil.AssertEqual(t, model.RoleEditor, server.GetVerdict(verdictID).Author.Role)
}

func TestCachedPageFollowsReadersLanguage(t *testing.T) {
	t.Parallel()
	server := apptest.Start(t)
	server.WithHeader("Accept-Language", "en").Get("/").ExpectStatus(http.StatusOK)

	testutil.AssertContains(t, string(server.WithHeader("Accept-Language", "pl").Get("/").Body), `<html lang="pl"`)
}

func TestCachedCompressedListIsNotSentToOtherClients(t *testing.T) {
	t.Parallel()
	server, expert := startWithMember(t, model.RoleExpert)
	publishNewestFirst(expert, 10)
	server.WithHeader("Accept-Encoding", "gzip").Get("/verdicts").ExpectStatus(http.StatusOK)

	testutil.AssertEqual(t, "", server.WithHeader("Accept-Encoding", "identity").Get("/verdicts").Header.Get("Content-Encoding"))
}

// countingStore counts the list queries that reach the database.
type countingStore struct {
	store.Store
	queryCount atomic.Int64
}

func (s *countingStore) ListVerdictCards(ctx context.Context, filter store.VerdictFilter) ([]model.VerdictCard, error) {
	s.queryCount.Add(1)
	return s.Store.ListVerdictCards(ctx, filter)
}

func TestRepeatedListIsServedFromCache(t *testing.T) {
	t.Parallel()
	var counter countingStore
	server := apptest.Start(t, func(dependencies *app.Dependencies) { counter.Store, dependencies.Store = dependencies.Store, &counter })

	server.ListVerdicts("")
	server.ListVerdicts("")

	testutil.AssertEqual(t, 1, counter.queryCount.Load())
}
