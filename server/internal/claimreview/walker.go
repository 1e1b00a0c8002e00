package claimreview

import (
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"slices"
)

const maxNestingDepth = 64

var (
	errNotAnObject   = errors.New("the record is not a JSON object")
	errNoClaimReview = errors.New("the object is not a ClaimReview and contains none")
	errTooDeep       = fmt.Errorf("the JSON is nested deeper than %d levels", maxNestingDepth)
)

// recordListProperties hold only records. Any other property, such as @graph, may mix records with
// other nodes, which are ignored.
var recordListProperties = []string{"dataFeedElement", "item"}

// walker finds the records of JSON documents, token by token, at any depth.
type walker struct {
	decoder     *json.Decoder
	input       *positionReader
	handle      func(record) error
	recordCount int
}

func newWalker(source io.Reader, firstLine int, handle func(record) error) *walker {
	input := &positionReader{source: source, line: firstLine}
	decoder := json.NewDecoder(input)
	decoder.UseNumber()
	input.getDecodedOffset = decoder.InputOffset
	return &walker{decoder: decoder, input: input, handle: handle}
}

func (w *walker) walkDocuments() error {
	for {
		token, err := w.decoder.Token()
		if errors.Is(err, io.EOF) {
			return nil
		}
		if err != nil {
			return w.newReadError(err)
		}
		if err := w.walkValue(token, 0, true); err != nil {
			return err
		}
	}
}

// walkValue reads the value that starts with token. If isRecordExpected, a value with no record in
// it is reported as a bad record.
func (w *walker) walkValue(token json.Token, depth int, isRecordExpected bool) error {
	switch {
	case depth > maxNestingDepth:
		return w.newReadError(errTooDeep)
	case token == json.Delim('['):
		return w.walkArray(depth, isRecordExpected)
	case token == json.Delim('{'):
		return w.walkObject(depth, isRecordExpected)
	case isRecordExpected:
		return w.emitRecord(record{line: w.input.getLine(), cause: errNotAnObject})
	}
	return nil
}

func (w *walker) walkArray(depth int, isRecordExpected bool) error {
	for {
		token, err := w.readToken()
		if err != nil || token == json.Delim(']') {
			return err
		}
		if err := w.walkValue(token, depth+1, isRecordExpected); err != nil {
			return err
		}
	}
}

func (w *walker) walkObject(depth int, isRecordExpected bool) error {
	object := record{line: w.input.getLine(), properties: map[string]json.RawMessage{}}
	initialRecordCount := w.recordCount
	for {
		token, err := w.readToken()
		if err != nil {
			return err
		}
		if token == json.Delim('}') {
			break
		}
		name, _ := token.(string)
		if slices.Contains(reviewProperties, name) {
			object.properties[name], err = w.readRawValue()
		} else {
			err = w.walkNextValue(depth+1, isRecordExpected && slices.Contains(recordListProperties, name))
		}
		if err != nil {
			return err
		}
	}
	if isClaimReview(object.properties) {
		return w.emitRecord(object)
	}
	if isRecordExpected && w.recordCount == initialRecordCount {
		return w.emitRecord(record{line: object.line, cause: errNoClaimReview})
	}
	return nil
}

func (w *walker) walkNextValue(depth int, isRecordExpected bool) error {
	token, err := w.readToken()
	if err != nil {
		return err
	}
	return w.walkValue(token, depth, isRecordExpected)
}

func (w *walker) readRawValue() (json.RawMessage, error) {
	var value json.RawMessage
	if err := w.decoder.Decode(&value); err != nil {
		return nil, w.newReadError(err)
	}
	return value, nil
}

func (w *walker) emitRecord(found record) error {
	w.recordCount++
	return w.handle(found)
}

func (w *walker) readToken() (json.Token, error) {
	token, err := w.decoder.Token()
	if err != nil {
		return nil, w.newReadError(err)
	}
	return token, nil
}

func (w *walker) newReadError(cause error) error {
	if errors.Is(cause, io.EOF) || errors.Is(cause, io.ErrUnexpectedEOF) {
		cause = errors.New("invalid JSON: it ends inside a value")
	} else if _, isSyntaxError := errors.AsType[*json.SyntaxError](cause); isSyntaxError {
		cause = fmt.Errorf("invalid JSON: %w", cause)
	}
	return &ReadError{Line: w.input.getLine(), Cause: cause}
}
