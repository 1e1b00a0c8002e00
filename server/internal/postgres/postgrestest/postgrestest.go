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
func ReserveDatabaseName(t testing.TB) string {
	t.Helper()
	name := "lakmus_test_" + strings.ToLower(rand.Text())
	t.Cleanup(func() {
		if err := postgres.DropDatabase(context.WithoutCancel(t.Context()), GetServerURL(), name); err != nil {
			t.Error(err)
		}
	})
	return name
}

// NewEmptyDatabaseURL creates a database with no tables, which is dropped when the test ends.
func NewEmptyDatabaseURL(t testing.TB) string {
	t.Helper()
	databaseURL, err := postgres.CreateDatabase(t.Context(), GetServerURL(), ReserveDatabaseName(t))
	if err != nil {
		t.Fatalf("tests need a running PostgreSQL server: set DATABASE_URL to one, with a user that can create databases: %v", err)
	}
	return databaseURL
}

// NewDatabaseURL creates a migrated database, which is dropped when the test ends.
func NewDatabaseURL(t testing.TB) string {
	t.Helper()
	databaseURL := NewEmptyDatabaseURL(t)
	if err := postgres.Migrate(databaseURL); err != nil {
		t.Fatal(err)
	}
	return databaseURL
}

// OpenStore opens a store with a small pool, which is closed when the test ends. Two stores on one
// databaseURL behave as two replicas.
func OpenStore(t testing.TB, databaseURL string) *postgres.Store {
	t.Helper()
	separator := "?"
	if strings.Contains(databaseURL, "?") {
		separator = "&"
	}
	opened, err := postgres.Open(t.Context(), databaseURL+separator+poolOption, slog.New(slog.DiscardHandler))
	if err != nil {
		t.Fatal(err)
	}
	t.Cleanup(opened.Close)
	return opened
}

// NewStore opens a store on a new migrated database.
func NewStore(t testing.TB) *postgres.Store {
	t.Helper()
	return OpenStore(t, NewDatabaseURL(t))
}
