// Package postgrestest gives each test a database of its own on the server named by DATABASE_URL.
package postgrestest

import (
	"cmp"
	"context"
	"crypto/rand"
	"log/slog"
	"os"
	"strings"
	"testing"

	"lakmus/server/internal/postgres"
)

// poolOption keeps parallel tests within PostgreSQL's default limit of 100 connections.
const poolOption = "pool_max_conns=8"

// GetServerURL returns DATABASE_URL, or the address of a local server.
func GetServerURL() string {
	return cmp.Or(os.Getenv("DATABASE_URL"), "postgres://postgres@localhost:5432/postgres")
}

// ReserveDatabaseName returns an unused name, and drops the database of that name when the test ends.
func ReserveDatabaseName(tb testing.TB) string {
	tb.Helper()
	name := "lakmus_test_" + strings.ToLower(rand.Text())
	tb.Cleanup(func() {
		if err := postgres.DropDatabase(context.WithoutCancel(tb.Context()), GetServerURL(), name); err != nil {
			tb.Error(err)
		}
	})
	return name
}

// NewEmptyDatabaseURL creates a database with no tables, which is dropped when the test ends.
func NewEmptyDatabaseURL(tb testing.TB) string {
	tb.Helper()
	databaseURL, err := postgres.CreateDatabase(tb.Context(), GetServerURL(), ReserveDatabaseName(tb))
	if err != nil {
		tb.Fatalf("tests need a running PostgreSQL server: set DATABASE_URL to one, with a user that can create databases: %v", err)
	}
	return databaseURL
}

// NewDatabaseURL creates a migrated database, which is dropped when the test ends.
func NewDatabaseURL(tb testing.TB) string {
	tb.Helper()
	databaseURL := NewEmptyDatabaseURL(tb)
	if err := postgres.Migrate(databaseURL); err != nil {
		tb.Fatal(err)
	}
	return databaseURL
}

// OpenStore opens a store with a small pool, which is closed when the test ends. Two stores on one
// databaseURL behave as two replicas.
func OpenStore(tb testing.TB, databaseURL string) *postgres.Store {
	tb.Helper()
	separator := "?"
	if strings.Contains(databaseURL, "?") {
		separator = "&"
	}
	opened, err := postgres.Open(tb.Context(), databaseURL+separator+poolOption, slog.New(slog.DiscardHandler))
	if err != nil {
		tb.Fatal(err)
	}
	tb.Cleanup(opened.Close)
	return opened
}

// NewStore opens a store on a new migrated database.
func NewStore(tb testing.TB) *postgres.Store {
	tb.Helper()
	return OpenStore(tb, NewDatabaseURL(tb))
}
