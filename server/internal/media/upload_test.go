package media

import (
	"bytes"
	"context"
	"crypto/rand"
	"encoding/binary"
	"errors"
	"fmt"
	"image"
	"image/color"
	"image/jpeg"
	"image/png"
	"io"
	"os"
	"slices"
	"testing"
	"testing/iotest"
	"time"

	"github.com/disintegration/imaging"

	"lakmus/server/internal/model"
	"lakmus/server/internal/store"
	"lakmus/server/internal/testutil"
)

const (
	markerAPP1    = 0xE1
	markerComment = 0xFE
)

// insertSegment adds a segment directly after the start-of-image marker.
func insertSegment(content []byte, marker byte, payload string) []byte {
	header := binary.BigEndian.AppendUint16([]byte{0xFF, marker}, uint16(len(payload)+2))
	return slices.Concat(content[:2], header, []byte(payload), content[2:])
}

// buildEXIF returns a big-endian TIFF structure whose only tag is the orientation.
func buildEXIF(orientation rune) string {
	const header, tag = "Exif\x00\x00MM\x00\x2A\x00\x00\x00\x08\x00\x01", "\x01\x12\x00\x03\x00\x00\x00\x01\x00"
	return header + tag + string(orientation) + "\x00\x00\x00\x00\x00\x00"
}

func getLuminance(picture image.Image, x, y int) int {
	return int(color.GrayModel.Convert(picture.At(x, y)).(color.Gray).Y)
}

func assertStoredAsSample(f *fixture, upload model.Upload) {
	f.t.Helper()
	picture := f.decodeStoredFile(upload)
	testutil.RequireEqual(f.t, "reported size", image.Pt(96, 64), image.Pt(upload.Width, upload.Height))
	testutil.RequireEqual(f.t, "stored size", image.Pt(96, 64), picture.Bounds().Size())
	isDark := func(x, y int) bool { return getLuminance(picture, x, y) < 128 }
	actual := []bool{isDark(24, 16), isDark(72, 16), isDark(24, 48), isDark(72, 48)}
	testutil.RequireEqual(f.t, "dark quarters", []bool{true, false, false, false}, actual)
}

func TestUploadStoresEveryOrientationUpright(t *testing.T) {
	f := newFixture(t)
	for orientation, transform := range map[rune]func(image.Image) *image.NRGBA{
		1: imaging.Clone, 2: imaging.FlipH, 3: imaging.Rotate180, 4: imaging.FlipV,
		5: imaging.Transpose, 6: imaging.Rotate90, 7: imaging.Transverse, 8: imaging.Rotate270,
	} {
		t.Logf("orientation %d", orientation)
		content := insertSegment(encodeJPEG(t, transform(drawSample())), markerAPP1, buildEXIF(orientation))
		assertStoredAsSample(f, f.uploadFile(content))
	}
}

func TestUploadAcceptsJPEGVariants(t *testing.T) {
	for _, name := range []string{"progressive", "cmyk", "greyscale"} {
		t.Run(name, func(t *testing.T) {
			f := newFixture(t)
			content, err := os.ReadFile("testdata/" + name + ".jpg")
			testutil.RequireNoError(t, err)
			assertStoredAsSample(f, f.uploadFile(content))
		})
	}
}

func TestUploadRemovesMetadata(t *testing.T) {
	f := newFixture(t)
	content := insertSegment(encodeJPEG(t, drawSample()), markerComment, "private comment")
	content = insertSegment(content, markerAPP1, buildEXIF(1)+"private position")
	content = append(content, "private trailer"...)

	stored := f.readStoredFile(f.uploadFile(content))

	testutil.AssertOmits(t, string(stored), "Exif", "private")
}

func TestUploadKeepsThinStrokesSharp(t *testing.T) {
	f := newFixture(t)
	strokes := imaging.New(96, 64, color.White)
	for index := range 96 * 64 {
		if x, y := index%96, index/96; x%5 == 0 || (x+y)%7 == 0 {
			strokes.Set(x, y, color.Black)
		}
	}
	content := encodeJPEG(t, strokes)
	original, err := jpeg.Decode(bytes.NewReader(content))
	testutil.RequireNoError(t, err)

	stored := f.decodeStoredFile(f.uploadFile(content))

	const maxDifference = 16
	for index := range 96 * 64 {
		difference := getLuminance(stored, index%96, index/96) - getLuminance(original, index%96, index/96)
		if max(difference, -difference) > maxDifference {
			t.Fatalf("pixel %d: expected a luminance difference of at most %d, actual %d", index, maxDifference, difference)
		}
	}
}

func TestUploadAcceptsFileAtBothLimits(t *testing.T) {
	content := encodeJPEG(t, imaging.New(MaxEdgePixels, 8, color.White))
	content = append(content, make([]byte, MaxFileBytes-len(content))...)
	testutil.RequireEqual(t, "width", MaxEdgePixels, newFixture(t).uploadFile(content).Width)
}

func TestUploadRefusesInvalidFileAndStoresNothing(t *testing.T) {
	f := newFixture(t)
	sample := encodeJPEG(t, drawSample())
	var pngFile bytes.Buffer
	testutil.RequireNoError(t, png.Encode(&pngFile, drawSample()))
	declareSize := func(heightAndWidth string) []byte {
		return bytes.Replace(sample, []byte("\x08\x00\x40\x00\x60"), []byte("\x08"+heightAndWidth), 1)
	}
	testCases := map[string]struct {
		content  []byte
		expected model.ErrorCode
	}{
		"empty":               {nil, model.CodeNotJPEG},
		"PNG":                 {pngFile.Bytes(), model.CodeNotJPEG},
		"truncated":           {sample[:len(sample)-20], model.CodeNotJPEG},
		"zero height":         {declareSize("\x00\x00\x00\x60"), model.CodeNotJPEG},
		"one byte too many":   {slices.Concat(sample, make([]byte, MaxFileBytes+1-len(sample))), model.CodeTooLarge},
		"one pixel too wide":  {encodeJPEG(t, imaging.New(MaxEdgePixels+1, 8, color.White)), model.CodeTooLarge},
		"one pixel too tall":  {encodeJPEG(t, imaging.New(8, MaxEdgePixels+1, color.White)), model.CodeTooLarge},
		"declares 20,000 px":  {declareSize("\x4E\x20\x4E\x20"), model.CodeTooLarge},
		"too many JPEG scans": {slices.Concat(sample, bytes.Repeat(startOfScanMarker, maxScanCount)), model.CodeTooLarge},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			_, err := f.service.Upload(t.Context(), bytes.NewReader(testCase.content))
			assertErrorCode(t, testCase.expected, err)
			testutil.RequireEqual(t, "files", nil, f.listFileNames())
		})
	}
}

func TestUploadStopsReadingAtByteLimit(t *testing.T) {
	file := &io.LimitedReader{R: rand.Reader, N: 2 * MaxFileBytes}
	_, err := NewService(Options{}).Upload(t.Context(), file)
	assertErrorCode(t, model.CodeTooLarge, err)
	testutil.RequireEqual(t, "unread bytes", MaxFileBytes-1, file.N)
}

func TestInterruptedUploadIsMalformedRequest(t *testing.T) {
	_, err := NewService(Options{}).Upload(t.Context(), iotest.ErrReader(io.ErrUnexpectedEOF))
	assertErrorCode(t, model.CodeMalformedRequest, err)
}

func TestUploadWaitsForFreeDecoder(t *testing.T) {
	f := newFixture(t)
	testutil.RequireNoError(t, f.service.decodeSlots.Acquire(t.Context(), maxConcurrentDecodes))
	ctx, cancel := context.WithTimeout(t.Context(), 100*time.Millisecond)
	defer cancel()

	_, err := f.service.Upload(ctx, bytes.NewReader(encodeJPEG(t, drawSample())))

	testutil.AssertContains(t, fmt.Sprint(err), "wait for an image decoder")
}

func TestUploadToFailingBucketIsNotClientError(t *testing.T) {
	f := newFixture(t)
	f.breakBucket()

	_, err := f.service.Upload(t.Context(), bytes.NewReader(encodeJPEG(t, drawSample())))

	if _, isClientError := errors.AsType[*model.Error](err); err == nil || isClientError {
		t.Errorf("expected a dependency error, actual %v", err)
	}
}

type unavailableStore struct{ store.Store }

func (unavailableStore) RunInTransaction(context.Context, func(store.Transaction) error) error {
	return errors.New("database is down")
}

func TestUploadWritesNoFileWithoutItsRow(t *testing.T) {
	f := newFixture(t)
	f.service.options.Store = unavailableStore{}

	_, err := f.service.Upload(t.Context(), bytes.NewReader(encodeJPEG(t, drawSample())))

	testutil.AssertContains(t, fmt.Sprint(err), "database is down")
	testutil.RequireEqual(t, "files", nil, f.listFileNames())
}
