package media

import (
	"bytes"
	"image"
	"image/color"
	"image/jpeg"
	"io/fs"
	"log/slog"
	"net/url"
	"os"
	"path"
	"path/filepath"
	"testing"

	"github.com/disintegration/imaging"

	"lakmus/server/internal/model"
	"lakmus/server/internal/postgres/postgrestest"
	"lakmus/server/internal/testutil"
)

// fixture is a Service on a database and a directory of its own.
type fixture struct {
	t         *testing.T
	service   *Service
	clock     *testutil.Clock
	directory string
}

func newFixture(t *testing.T) *fixture {
	t.Helper()
	f := &fixture{t: t, clock: testutil.NewClock(), directory: filepath.Join(t.TempDir(), "media")}
	bucket, err := OpenBucket(t.Context(), (&url.URL{Scheme: "file", Path: f.directory}).String())
	testutil.RequireNoError(t, err)
	t.Cleanup(func() { testutil.RequireNoError(t, bucket.Close()) })
	f.service = NewService(Options{
		Store:      postgrestest.NewStore(t),
		Bucket:     bucket,
		SigningKey: bytes.Repeat([]byte{1}, 32),
		Now:        f.clock.Now,
		Logger:     slog.New(slog.DiscardHandler),
	})
	return f
}

func (f *fixture) uploadFile(content []byte) model.Upload {
	f.t.Helper()
	upload, err := f.service.Upload(f.t.Context(), bytes.NewReader(content))
	testutil.RequireNoError(f.t, err)
	return upload
}

func (f *fixture) uploadSample() model.Upload {
	f.t.Helper()
	return f.uploadFile(encodeJPEG(f.t, drawSample()))
}

func (f *fixture) readPath(signedPath string) ([]byte, error) {
	f.t.Helper()
	location, err := url.Parse(signedPath)
	testutil.RequireNoError(f.t, err)
	return f.service.ReadFile(f.t.Context(), path.Base(location.Path), location.Query().Get("expires"), location.Query().Get("signature"))
}

func (f *fixture) readStoredFile(upload model.Upload) []byte {
	f.t.Helper()
	content, err := f.readPath(f.service.SignPath(upload.StorageKey))
	testutil.RequireNoError(f.t, err)
	return content
}

func (f *fixture) decodeStoredFile(upload model.Upload) image.Image {
	f.t.Helper()
	picture, err := jpeg.Decode(bytes.NewReader(f.readStoredFile(upload)))
	testutil.RequireNoError(f.t, err)
	return picture
}

func (f *fixture) listFileNames() []string {
	f.t.Helper()
	var names []string
	testutil.RequireNoError(f.t, filepath.WalkDir(f.directory, func(_ string, entry fs.DirEntry, err error) error {
		if err == nil && !entry.IsDir() {
			names = append(names, entry.Name())
		}
		return err
	}))
	return names
}

// breakBucket puts a file in place of the directory, which fails every write even for root.
func (f *fixture) breakBucket() {
	f.t.Helper()
	testutil.RequireNoError(f.t, os.Rename(f.directory, f.directory+".moved"))
	testutil.RequireNoError(f.t, os.WriteFile(f.directory, nil, 0o600))
}

// drawSample returns a white 96 x 64 image whose top left quarter is black, like the files in testdata.
func drawSample() image.Image {
	return imaging.Paste(imaging.New(96, 64, color.White), imaging.New(48, 32, color.Black), image.Point{})
}

func encodeJPEG(t *testing.T, picture image.Image) []byte {
	t.Helper()
	var content bytes.Buffer
	testutil.RequireNoError(t, jpeg.Encode(&content, picture, &jpeg.Options{Quality: 80}))
	return content.Bytes()
}

func assertErrorCode(t *testing.T, expected model.ErrorCode, err error) {
	t.Helper()
	if !model.HasCode(err, expected) {
		t.Errorf("expected an error with code %s, actual %v", expected, err)
	}
}
