package storetest

import (
	"errors"
	"testing"

	"github.com/google/go-cmp/cmp"

	"lakmus/server/internal/model"
)

// assertEqual also tells a nil slice from an empty one.
func assertEqual[T any](t *testing.T, expected, actual T) {
	t.Helper()
	if difference := cmp.Diff(expected, actual); difference != "" {
		t.Errorf("(-expected +actual):\n%s", difference)
	}
}

func assertResult[T any](t *testing.T, expected, actual T, err error) {
	t.Helper()
	requireNoError(t, err)
	assertEqual(t, expected, actual)
}

func assertErrorCode(t *testing.T, expected model.ErrorCode, actual error) {
	t.Helper()
	if !model.HasCode(actual, expected) {
		t.Errorf("expected an error with the code %s, actual %v", expected, actual)
	}
}

func assertErrorIs(t *testing.T, expected, actual error) {
	t.Helper()
	if !errors.Is(actual, expected) {
		t.Errorf("expected the error %v, actual %v", expected, actual)
	}
}

func requireNoError(t *testing.T, err error) {
	t.Helper()
	if err != nil {
		t.Fatal(err)
	}
}
