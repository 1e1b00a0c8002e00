package apptest

import (
	"testing"
	"time"

	"github.com/google/go-cmp/cmp"
)

// waitTimeout is long so that a busy machine fails no test.
const waitTimeout = time.Minute

// Check stops the test if err is not nil.
func Check(t *testing.T, err error) {
	t.Helper()
	if err != nil {
		t.Fatal(err)
	}
}

// ExpectEqual fails the test if the values differ.
func ExpectEqual[Value any](t *testing.T, expected, actual Value) {
	t.Helper()
	if difference := cmp.Diff(expected, actual); difference != "" {
		t.Errorf("mismatch (-expected +actual):\n%s", difference)
	}
}

// WaitUntil polls condition, and stops the test if it stays false.
func WaitUntil(t *testing.T, description string, condition func() bool) {
	t.Helper()
	for deadline := time.Now().Add(waitTimeout); !condition(); time.Sleep(20 * time.Millisecond) {
		if time.Now().After(deadline) {
			t.Fatalf("timed out after %s waiting until %s", waitTimeout, description)
		}
	}
}
