// Package claimreview imports schema.org ClaimReview documents as published verdicts.
package claimreview

import (
	"bufio"
	"bytes"
	"encoding/json"
	"errors"
	"fmt"
	"io"

	"golang.org/x/text/encoding/unicode"
	"golang.org/x/text/transform"
)

// sampleSize is the number of bytes from which isJSONLines decides.
const sampleSize = 128 << 10

// record is one ClaimReview, or something that stands where one was expected.
type record struct {
	line       int
	properties map[string]json.RawMessage
	// cause says why there are no properties.
	cause error
}

// ReadError is a failure that leaves the rest of a file unreadable.
type ReadError struct {
	// Line is 0 when nothing could be read.
	Line  int
	Cause error
}

func (e *ReadError) Error() string {
	if e.Line == 0 {
		return e.Cause.Error()
	}
	return fmt.Sprintf("cannot read past line %d: %v", e.Line, e.Cause)
}

func (e *ReadError) Unwrap() error {
	return e.Cause
}

// readRecords calls handle with each record of source, holding one record in memory at a time.
// It returns a ReadError or the first error of handle.
func readRecords(source io.Reader, handle func(record) error) error {
	input := bufio.NewReaderSize(decodeByteOrderMark(source), sampleSize)
	sample, err := input.Peek(sampleSize)
	switch {
	case err != nil && !errors.Is(err, io.EOF):
		return &ReadError{Cause: err}
	case err != nil && len(bytes.TrimSpace(sample)) == 0:
		return &ReadError{Cause: errors.New("the file is empty")}
	case isJSONLines(sample):
		return readLines(input, handle)
	default:
		return newWalker(input, 1, handle).walkDocuments()
	}
}

func decodeByteOrderMark(source io.Reader) io.Reader {
	return transform.NewReader(source, unicode.BOMOverride(transform.Nop))
}

// isJSONLines reports whether at least half of the lines are complete objects or arrays. A single
// document that spans lines has fewer, since such a line needs one before and one after it.
func isJSONLines(sample []byte) bool {
	var lineCount, documentCount int
	for line := range bytes.Lines(sample) {
		line = bytes.TrimSpace(line)
		if len(line) == 0 {
			continue
		}
		if lineCount == 0 && bytes.HasSuffix(line, []byte("[")) {
			return false
		}
		lineCount++
		if (line[0] == '{' || line[0] == '[') && json.Valid(line) {
			documentCount++
		}
	}
	return documentCount > 0 && 2*documentCount >= lineCount
}

// readLines decodes each line by itself, so that invalid JSON costs only its line.
func readLines(input *bufio.Reader, handle func(record) error) error {
	for lineNumber := 1; ; lineNumber++ {
		line := &lineReader{input: input}
		err := newWalker(line, lineNumber, handle).walkDocuments()
		if _, err := io.Copy(io.Discard, line); err != nil {
			return &ReadError{Line: lineNumber, Cause: err}
		}
		if readError, ok := errors.AsType[*ReadError](err); ok {
			err = handle(record{line: lineNumber, cause: readError.Cause})
		}
		if err != nil {
			return err
		}
		if line.isLast {
			return nil
		}
	}
}

// lineReader streams the next line of input, however long, without its line feed.
type lineReader struct {
	input   *bufio.Reader
	pending []byte
	// err is what Read returns once pending is empty: io.EOF at the end of the line.
	err    error
	isLast bool
}

func (r *lineReader) Read(buffer []byte) (int, error) {
	if len(r.pending) == 0 && r.err == nil {
		r.fill()
	}
	if len(r.pending) == 0 {
		return 0, r.err
	}
	byteCount := copy(buffer, r.pending)
	r.pending = r.pending[byteCount:]
	return byteCount, nil
}

func (r *lineReader) fill() {
	chunk, err := r.input.ReadSlice('\n')
	r.pending = chunk
	switch {
	case err == nil:
		r.pending, r.err = bytes.TrimRight(chunk, "\r\n"), io.EOF
	case !errors.Is(err, bufio.ErrBufferFull):
		r.err, r.isLast = err, true
	}
}
