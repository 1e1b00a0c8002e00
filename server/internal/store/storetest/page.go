package storetest

import (
	"testing"

	"lakmus/server/internal/store"
	"lakmus/server/internal/testutil"
)

const (
	pageSize = 2
	// maxPageCount ends a test whose cursor does not advance.
	maxPageCount = 10
)

// readAllPages follows the cursors of a list and returns its rows.
func readAllPages[T any](t *testing.T, listPage func(after *store.Cursor) ([]T, error), getCursor func(T) store.Cursor) []T {
	t.Helper()
	var rows []T
	var after *store.Cursor
	for range maxPageCount {
		page, err := listPage(after)
		testutil.RequireNoError(t, err)
		if len(page) > pageSize {
			t.Fatalf("expected at most %d rows in a page, actual %d", pageSize, len(page))
		}
		if len(page) == 0 {
			break
		}
		rows = append(rows, page...)
		after = new(getCursor(page[len(page)-1]))
	}
	return rows
}
