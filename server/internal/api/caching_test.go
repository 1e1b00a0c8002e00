package api_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"

	"lakmus/server/internal/model"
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
