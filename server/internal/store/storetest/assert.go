package storetest

import (
	"errors"
	"testing"

	"lakmus/server/internal/model"
	"lakmus/server/internal/testutil"
)

func assertResult[T any](t *testing.T, expected, actual T, err error) {
	t.Helper()
	testutil.RequireNoError(t, err)
	testutil.AssertEqual(t, expected, actual)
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
