package api_test

import (
	"net/http"
	"testing"

	"lakmus/server/internal/apptest"
	"lakmus/server/internal/model"
)

func TestEmptyQueryParametersHaveTheirDefaults(t *testing.T) {
	t.Parallel()
	_, expert := startWithMember(t, model.RoleExpert)
	for _, path := range []string{"/verdicts?category=&page=&limit=&cursor=&q=", "/staff/queue?status=&cursor="} {
		expert.Get(path).ExpectStatus(http.StatusOK)
	}
}

func TestUnparsableQueryIsRefused(t *testing.T) {
	t.Parallel()
	server := apptest.Start(t)
	for _, path := range []string{"/verdicts?q=100%", "/verdicts?q=a;b"} {
		server.Get(path).ExpectProblem(http.StatusBadRequest, model.CodeMalformedRequest)
	}
}
