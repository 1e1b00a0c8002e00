package memory

import (
	"bytes"
	"cmp"
	"slices"
	"time"

	"github.com/google/uuid"

	"lakmus/server/internal/model"
	"lakmus/server/internal/store"
)

// selectRows returns the rows of table that match, in no order and in a slice that is not nil.
func selectRows[K comparable, V any](table map[K]V, matches func(V) bool) []V {
	rows := []V{}
	for _, row := range table {
		if matches(row) {
			rows = append(rows, row)
		}
	}
	return rows
}

// selectByID returns the rows of table that ids name, in id order.
func selectByID[V any](table map[uuid.UUID]V, ids []uuid.UUID) []V {
	rows := []V{}
	for _, id := range slices.Compact(slices.SortedFunc(slices.Values(ids), compareIDs)) {
		if row, exists := table[id]; exists {
			rows = append(rows, row)
		}
	}
	return rows
}

// selectPage sorts rows by their cursors and returns up to limit of those that follow after.
func selectPage[V any](rows []V, getCursor func(V) store.Cursor, compare func(a, b store.Cursor) int, after *store.Cursor, limit int) []V {
	rows = slices.DeleteFunc(rows, func(row V) bool { return after != nil && compare(getCursor(row), *after) <= 0 })
	slices.SortFunc(rows, func(a, b V) int { return compare(getCursor(a), getCursor(b)) })
	return limitRows(rows, limit)
}

func limitRows[V any](rows []V, limit int) []V {
	return rows[:min(limit, len(rows))]
}

// mapRows returns a slice that is not nil.
func mapRows[V, R any](rows []V, convert func(V) R) []R {
	converted := make([]R, len(rows))
	for index, row := range rows {
		converted[index] = convert(row)
	}
	return converted
}

func compareIDs(a, b uuid.UUID) int {
	return bytes.Compare(a[:], b[:])
}

func compareOldestFirst(a, b store.Cursor) int {
	return cmp.Or(a.Time.Compare(b.Time), compareIDs(a.ID, b.ID))
}

func compareNewestFirst(a, b store.Cursor) int {
	return compareOldestFirst(b, a)
}

// normalizeTime returns a time as PostgreSQL would.
func normalizeTime(value time.Time) time.Time {
	return value.UTC().Truncate(time.Microsecond)
}

func normalizeOptionalTime(value *time.Time) *time.Time {
	if value == nil {
		return nil
	}
	return new(normalizeTime(*value))
}

// cloneSlice is slices.Clone with a result that is never nil.
func cloneSlice[V any](values []V) []V {
	return append([]V{}, values...)
}

func clonePointer[V any](value *V) *V {
	if value == nil {
		return nil
	}
	return new(*value)
}

func newNotFoundError(noun string) error {
	return model.Errorf(model.CodeNotFound, "%s not found", noun)
}
