package paging_test

import (
	"math"
	"testing"

	"lakmus/server/internal/model"
	"lakmus/server/internal/paging"
	"lakmus/server/internal/store"
	"lakmus/server/internal/testutil"
)

// A search uses Count as its OFFSET, which PostgreSQL would refuse.
func TestDecodeCursorRefusesCountOutOfRange(t *testing.T) {
	for _, count := range []int{-1, math.MaxInt} {
		text, err := paging.EncodeCursor(store.Cursor{Count: count})
		testutil.RequireNoError(t, err)

		if _, err := paging.DecodeCursor(text); !model.HasCode(err, model.CodeValidationFailed) {
			t.Errorf("count %d: expected validation_failed, actual error %v", count, err)
		}
	}
}
