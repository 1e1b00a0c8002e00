package testutil

import (
	"testing"

	"github.com/google/go-cmp/cmp"
)

// AssertEqual fails the test if the values differ.
func AssertEqual[Value any](tb testing.TB, expected, actual Value) {
	tb.Helper()
	if difference := cmp.Diff(expected, actual); difference != "" {
		tb.Errorf("mismatch (-expected +actual):\n%s", difference)
	}
}
