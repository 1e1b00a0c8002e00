// Package paging turns sort keys into the opaque cursors of the API.
package paging

import (
	"encoding/base64"
	"encoding/json"
	"math"

	"lakmus/server/internal/model"
	"lakmus/server/internal/store"
)

// Page is one page of a list. NextCursor is nil on the last page.
type Page[Item any] struct {
	Items      []Item
	NextCursor *string
}

// NewPage builds a page from up to limit+1 items. The extra item shows that another page exists.
func NewPage[Item any](items []Item, limit int, getCursor func(Item) store.Cursor) (Page[Item], error) {
	if len(items) <= limit {
		return Page[Item]{Items: items}, nil
	}
	nextCursor, err := EncodeCursor(getCursor(items[limit-1]))
	return Page[Item]{Items: items[:limit], NextCursor: &nextCursor}, err
}

// EncodeCursor returns the text form of cursor.
func EncodeCursor(cursor store.Cursor) (string, error) {
	encoded, err := json.Marshal(cursor)
	return base64.RawURLEncoding.EncodeToString(encoded), err
}

// DecodeCursor reverses EncodeCursor. It returns nil for empty text, which means the first page.
func DecodeCursor(text string) (*store.Cursor, error) {
	if text == "" {
		return nil, nil
	}
	var cursor store.Cursor
	encoded, err := base64.RawURLEncoding.DecodeString(text)
	if err != nil || json.Unmarshal(encoded, &cursor) != nil || cursor.Count < 0 || cursor.Count > math.MaxInt32 {
		return nil, model.NewFieldError("cursor", model.FieldInvalidValue)
	}
	return &cursor, nil
}

// CheckLimit returns a validation error unless limit is between 1 and maxLimit.
func CheckLimit(limit, maxLimit int) error {
	if limit < 1 || limit > maxLimit {
		return model.NewFieldError("limit", model.FieldInvalidValue)
	}
	return nil
}
