package postgres_test

import (
	_ "embed"
	"strconv"
	"strings"
	"testing"

	"github.com/google/go-cmp/cmp"
	"github.com/jackc/pgx/v5"

	"lakmus/server/internal/postgres/postgrestest"
)

//go:embed testdata/seed.sql
var seedSQL string

func newSeededDatabaseURL(tb testing.TB, rowCount int) string {
	tb.Helper()
	databaseURL := postgrestest.NewDatabaseURL(tb)
	executeSQL(tb, databaseURL, strings.ReplaceAll(seedSQL, "{{count}}", strconv.Itoa(rowCount)))
	return databaseURL
}

func getError[T any](_ T, err error) error {
	return err
}

func assertEqual[T any](t *testing.T, expected, actual T) {
	t.Helper()
	if difference := cmp.Diff(expected, actual); difference != "" {
		t.Errorf("(-expected +actual):\n%s", difference)
	}
}

func requireNoError(tb testing.TB, err error) {
	tb.Helper()
	if err != nil {
		tb.Fatal(err)
	}
}

func assertErrorContains(t *testing.T, expected string, actual error) {
	t.Helper()
	if actual == nil || !strings.Contains(actual.Error(), expected) {
		t.Errorf("expected an error containing %q, actual %v", expected, actual)
	}
}

func tryExecuteSQL(tb testing.TB, databaseURL, sql string) error {
	tb.Helper()
	conn, err := pgx.Connect(tb.Context(), databaseURL)
	requireNoError(tb, err)
	defer func() { requireNoError(tb, conn.Close(tb.Context())) }()
	_, err = conn.Exec(tb.Context(), sql)
	return err
}

func executeSQL(tb testing.TB, databaseURL, sql string) {
	tb.Helper()
	requireNoError(tb, tryExecuteSQL(tb, databaseURL, sql))
}
