package postgres_test

import (
	_ "embed"
	"strconv"
	"strings"
	"testing"

	"github.com/jackc/pgx/v5"

	"lakmus/server/internal/postgres/postgrestest"
	"lakmus/server/internal/testutil"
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

func assertErrorContains(t *testing.T, expected string, actual error) {
	t.Helper()
	if actual == nil || !strings.Contains(actual.Error(), expected) {
		t.Errorf("expected an error containing %q, actual %v", expected, actual)
	}
}

func tryExecuteSQL(tb testing.TB, databaseURL, sql string) error {
	tb.Helper()
	conn, err := pgx.Connect(tb.Context(), databaseURL)
	testutil.RequireNoError(tb, err)
	defer func() { testutil.RequireNoError(tb, conn.Close(tb.Context())) }()
	_, err = conn.Exec(tb.Context(), sql)
	return err
}

func executeSQL(tb testing.TB, databaseURL, sql string) {
	tb.Helper()
	testutil.RequireNoError(tb, tryExecuteSQL(tb, databaseURL, sql))
}
