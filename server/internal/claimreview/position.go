package claimreview

import (
	"fmt"
	"io"
	"slices"
)

const maxValueBytes = 8 << 20

var errValueTooLarge = fmt.Errorf("a value is larger than %d bytes", maxValueBytes)

// positionReader tracks the line that a json.Decoder has reached, and bounds what it can buffer.
type positionReader struct {
	source           io.Reader
	getDecodedOffset func() int64
	readOffset       int64
	// lineFeedOffsets locates the line feeds that were read but are not yet counted in line.
	lineFeedOffsets []int64
	line            int
}

func (r *positionReader) Read(buffer []byte) (int, error) {
	if r.readOffset-r.getDecodedOffset() > maxValueBytes {
		return 0, errValueTooLarge
	}
	r.countDecodedLines()
	byteCount, err := r.source.Read(buffer)
	for index, character := range buffer[:byteCount] {
		if character == '\n' {
			r.lineFeedOffsets = append(r.lineFeedOffsets, r.readOffset+int64(index))
		}
	}
	r.readOffset += int64(byteCount)
	return byteCount, err
}

func (r *positionReader) getLine() int {
	r.countDecodedLines()
	return r.line
}

func (r *positionReader) countDecodedLines() {
	lineCount, _ := slices.BinarySearch(r.lineFeedOffsets, r.getDecodedOffset())
	r.line += lineCount
	r.lineFeedOffsets = r.lineFeedOffsets[lineCount:]
}
