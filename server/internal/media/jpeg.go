package media

import (
	"bytes"
	"fmt"
	"image"
	"image/jpeg"
	"io"

	"github.com/disintegration/imaging"

	"lakmus/server/internal/model"
)

// Limits of an upload.
const (
	MaxFileBytes  = 1_500_000
	MaxEdgePixels = 2000

	// maxScanCount bounds decoding time, since each scan of a progressive JPEG visits every pixel.
	// Encoders write about 10; the rest allows for the marker's bytes occurring inside metadata.
	maxScanCount = 128
	// jpegQuality keeps the small text of a screenshot sharp.
	jpegQuality = 92
)

var startOfScanMarker = []byte{0xFF, 0xDA}

// readJPEG returns the content of file if it is a JPEG within the limits. It decodes no pixels.
func readJPEG(file io.Reader) ([]byte, error) {
	content, err := io.ReadAll(io.LimitReader(file, MaxFileBytes+1))
	if err != nil {
		return nil, model.Errorf(model.CodeMalformedRequest, "file was not received completely")
	}
	if len(content) > MaxFileBytes {
		return nil, model.Errorf(model.CodeTooLarge, "file has more than %d bytes", MaxFileBytes)
	}
	config, err := jpeg.DecodeConfig(bytes.NewReader(content))
	if err != nil || config.Width == 0 || config.Height == 0 {
		return nil, model.Errorf(model.CodeNotJPEG, "file is not a JPEG")
	}
	if max(config.Width, config.Height) > MaxEdgePixels {
		return nil, model.Errorf(model.CodeTooLarge, "file is %d x %d px, and its long edge may be at most %d px",
			config.Width, config.Height, MaxEdgePixels)
	}
	if bytes.Count(content, startOfScanMarker) > maxScanCount {
		return nil, model.Errorf(model.CodeTooLarge, "file has more than %d JPEG scans", maxScanCount)
	}
	return content, nil
}

// reencodeJPEG applies the EXIF orientation and encodes the pixels alone, so no metadata survives.
func reencodeJPEG(content []byte) ([]byte, image.Point, error) {
	picture, err := imaging.Decode(bytes.NewReader(content), imaging.AutoOrientation(true))
	if err != nil {
		return nil, image.Point{}, model.Errorf(model.CodeNotJPEG, "file is a damaged or unsupported JPEG: %v", err)
	}
	var output bytes.Buffer
	if err := imaging.Encode(&output, picture, imaging.JPEG, imaging.JPEGQuality(jpegQuality)); err != nil {
		return nil, image.Point{}, fmt.Errorf("encode JPEG: %w", err)
	}
	return output.Bytes(), picture.Bounds().Size(), nil
}
