package media

import (
	"strings"
	"testing"
	"time"

	"lakmus/server/internal/model"
	"lakmus/server/internal/testutil"
)

func TestSignedPathIsStableWithinItsWindow(t *testing.T) {
	clock := testutil.NewClock()
	service := NewService(Options{Now: clock.Now})
	expected := service.SignPath("key.jpg")

	clock.Advance(signingWindow - time.Second)

	testutil.RequireEqual(t, "path", expected, service.SignPath("key.jpg"))
}

func TestSignedPathIsValidForFortyFiveMinutes(t *testing.T) {
	f := newFixture(t)
	f.clock.Advance(signingWindow - time.Second)
	signedPath := f.service.SignPath(f.uploadSample().StorageKey)
	f.clock.Advance(45 * time.Minute)

	_, err := f.readPath(signedPath)

	testutil.RequireNoError(t, err)
}

func TestReadFileRefusesExpiredPath(t *testing.T) {
	f := newFixture(t)
	signedPath := f.service.SignPath(f.uploadSample().StorageKey)
	f.clock.Advance(time.Hour)

	_, err := f.readPath(signedPath)

	assertErrorCode(t, model.CodeForbidden, err)
}

func TestReadFileRefusesAlteredPath(t *testing.T) {
	f := newFixture(t)
	storageKey, otherStorageKey := f.uploadSample().StorageKey, f.uploadSample().StorageKey
	signedPath := f.service.SignPath(storageKey)
	unsignedPath, _, _ := strings.Cut(signedPath, "&signature=")
	for name, alteredPath := range map[string]string{
		"other file":        strings.Replace(signedPath, storageKey, otherStorageKey, 1),
		"later expiry":      strings.Replace(signedPath, "expires=1", "expires=2", 1),
		"cut signature":     signedPath[:len(signedPath)-2],
		"no signature":      unsignedPath,
		"no query":          "/media/" + storageKey,
		"other signing key": NewService(Options{SigningKey: []byte("other"), Now: f.clock.Now}).SignPath(storageKey),
	} {
		t.Run(name, func(t *testing.T) {
			_, err := f.readPath(alteredPath)
			assertErrorCode(t, model.CodeForbidden, err)
		})
	}
}

func TestReadFileReportsMissingFile(t *testing.T) {
	f := newFixture(t)
	_, err := f.readPath(f.service.SignPath("missing.jpg"))
	assertErrorCode(t, model.CodeNotFound, err)
}
