package postgres

import (
	"errors"
	"log/slog"
	"net"
	"strings"
	"testing"
	"time"
)

func TestParseConfigUsesDefaultsUnlessURLSetsOptions(t *testing.T) {
	t.Setenv("PGCONNECT_TIMEOUT", "")
	type options struct {
		poolSize       int32
		connectTimeout time.Duration
	}
	expectedByQuery := map[string]options{
		"":                                     {poolSize: 20, connectTimeout: 5 * time.Second},
		"?pool_max_conns=4&connect_timeout=30": {poolSize: 4, connectTimeout: 30 * time.Second},
	}
	for query, expected := range expectedByQuery {
		config, err := parseConfig("postgres://lakmus@db.example/lakmus" + query)
		if err != nil {
			t.Fatal(err)
		}
		if actual := (options{config.MaxConns, config.ConnConfig.ConnectTimeout}); actual != expected {
			t.Errorf("query %q: expected %+v, actual %+v", query, expected, actual)
		}
	}
}

func TestParseConfigDoesNotQuoteMalformedPassword(t *testing.T) {
	for _, password := range []string{"secret%zz", "top/secret", "123/secret", "top@secret", "top@secret/word"} {
		_, err := parseConfig("postgres://lakmus:" + password + "@db.example/lakmus")
		if !errors.Is(err, errInvalidURL) {
			t.Errorf("password %q: expected errInvalidURL, actual %v", password, err)
		}
	}
}

func TestConnectionErrorsDoNotQuotePassword(t *testing.T) {
	// The listener never answers, so each connection fails on connect_timeout.
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	if err != nil {
		t.Fatal(err)
	}
	t.Cleanup(func() { _ = listener.Close() })
	databaseURL := "postgres://lakmus:secret@" + listener.Addr().String() + "/lakmus?connect_timeout=1"

	_, openError := Open(t.Context(), databaseURL, slog.Default())
	_, createError := CreateDatabase(t.Context(), databaseURL, "name")

	for _, actual := range []error{openError, createError, Migrate(databaseURL)} {
		if actual == nil || strings.Contains(actual.Error(), "secret") {
			t.Errorf("expected an error without the password, actual %v", actual)
		}
	}
}
