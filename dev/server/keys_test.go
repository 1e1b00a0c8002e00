package main

import (
	"bytes"
	"path/filepath"
	"testing"
)

func TestKeySurvivesARestart(t *testing.T) {
	path := filepath.Join(t.TempDir(), "signing.key")
	expected, err := loadKey(path)
	if err != nil {
		t.Fatal(err)
	}

	actual, err := loadKey(path)

	if err != nil || len(actual) != keyLength || !bytes.Equal(actual, expected) {
		t.Errorf("expected key %x, actual %x with error %v", expected, actual, err)
	}
}
