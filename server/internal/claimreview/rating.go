package claimreview

import (
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"maps"
	"slices"
	"strings"
	"unicode"
	"unicode/utf8"

	"golang.org/x/text/unicode/norm"

	"lakmus/server/internal/model"
)

// builtInRatings has only labels with one clear meaning. "Half true" and "Mostly false" have no
// counterpart, so they are an editorial decision for a rating map.
var builtInRatings = RatingMap{
	"true":     model.RatingTrue,
	"correct":  model.RatingTrue,
	"accurate": model.RatingTrue,
	"prawda":   model.RatingTrue,

	"mostly true":         model.RatingMostlyTrue,
	"mostly correct":      model.RatingMostlyTrue,
	"w większości prawda": model.RatingMostlyTrue,

	"misleading":       model.RatingMisleading,
	"missing context":  model.RatingMisleading,
	"wprowadza w błąd": model.RatingMisleading,
	"manipulacja":      model.RatingMisleading,
	"brak kontekstu":   model.RatingMisleading,

	"false":         model.RatingFalse,
	"incorrect":     model.RatingFalse,
	"fake":          model.RatingFalse,
	"pants on fire": model.RatingFalse,
	"fałsz":         model.RatingFalse,
	"nieprawda":     model.RatingFalse,

	"unverifiable":     model.RatingUnverifiable,
	"unproven":         model.RatingUnverifiable,
	"nieweryfikowalne": model.RatingUnverifiable,
}

// RatingMap maps a publisher's rating labels, as normalizeLabel returns them, to ratings.
type RatingMap map[string]model.Rating

// ParseRatingMap reads a JSON object whose names are labels and whose values are ratings.
func ParseRatingMap(source io.Reader) (RatingMap, error) {
	content, err := io.ReadAll(decodeByteOrderMark(source))
	if err != nil {
		return nil, err
	}
	if !utf8.Valid(content) {
		return nil, errors.New("the file is not valid UTF-8")
	}
	var entries map[string]any
	if err := json.Unmarshal(content, &entries); err != nil {
		return nil, fmt.Errorf(`expected a JSON object such as {"Mostly false": "misleading"}: %w`, err)
	}

	ratings := RatingMap{}
	for _, label := range slices.Sorted(maps.Keys(entries)) {
		value := node(entries).getScalar(label)
		rating := model.Rating(strings.ReplaceAll(normalizeLabel(value), " ", "_"))
		if !rating.IsValid() {
			return nil, fmt.Errorf("%q maps to %q, expected one of %v", label, value, model.Ratings)
		}
		key := normalizeLabel(label)
		if previous, exists := ratings[key]; exists && previous != rating {
			return nil, fmt.Errorf("%q maps to both %s and %s", label, previous, rating)
		}
		ratings[key] = rating
	}
	return ratings, nil
}

type unknownRatingError struct {
	label string
}

func (e *unknownRatingError) Error() string {
	return fmt.Sprintf("unknown rating %q", e.label)
}

// findRating prefers the map's own entries to the built-in ones.
func (m RatingMap) findRating(label string) (model.Rating, error) {
	for _, ratings := range []RatingMap{m, builtInRatings} {
		if rating, exists := ratings[normalizeLabel(label)]; exists {
			return rating, nil
		}
	}
	return "", &unknownRatingError{label}
}

// normalizeLabel ignores letter case, a closing period or exclamation mark, and how words are joined.
func normalizeLabel(label string) string {
	label = strings.TrimRight(strings.ToLower(norm.NFC.String(model.TrimText(label))), ".!")
	words := strings.FieldsFunc(label, func(character rune) bool {
		return unicode.IsSpace(character) || character == '_' || character == '-'
	})
	return strings.Join(words, " ")
}
