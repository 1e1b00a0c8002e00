package search

import (
	"slices"
	"strings"
	"unicode"
	"unicode/utf8"
)

// The part of a query word's weight that each kind of variant earns.
const (
	exactQuality      = 1.0
	inflectionQuality = 0.85
	completionQuality = 0.7
	correctionQuality = 0.6
)

const (
	// minCorrectedLength is the length of the shortest word that a typo may stand for. One edit turns
	// most shorter words into another real word.
	minCorrectedLength = 5
	// minLooseCorrectionLength is the length from which a typo may coincide with another ending or
	// with an unfinished word.
	minLooseCorrectionLength = 7
	maxCorrectedLength       = 24
)

// variants maps the indexed words that a query word can stand for to their quality.
type variants map[string]float32

func (v variants) add(words []string, quality float32) {
	for _, word := range words {
		v[word] = max(v[word], quality)
	}
}

// vocabulary is the field of whole words. It also finds words by prefix, inflection and spelling.
type vocabulary struct {
	*field[string]
	// wordsByInitial groups the indexed words by their first byte, so a prefix search reads one group.
	wordsByInitial map[byte][]string
}

func newVocabulary() *vocabulary {
	return &vocabulary{field: newField[string](), wordsByInitial: map[byte][]string{}}
}

func (v *vocabulary) add(target slot, words []string) {
	for _, word := range removeDuplicates(words) {
		if !v.contains(word) {
			v.wordsByInitial[word[0]] = append(v.wordsByInitial[word[0]], strings.Clone(word))
		}
	}
	v.field.add(target, words)
}

func (v *vocabulary) remove(target slot, words []string) {
	v.field.remove(target, words)
	for _, word := range words {
		if !v.contains(word) {
			v.wordsByInitial[word[0]] = slices.DeleteFunc(v.wordsByInitial[word[0]], func(other string) bool { return other == word })
		}
	}
}

// findVariants returns the indexed forms of word and, if isUnfinished, its completions. isKnown
// reports whether word is indexed as it is spelled, whole or as the start of a completion.
func (v *vocabulary) findVariants(word string, isUnfinished bool) (found variants, isKnown bool) {
	found = variants{}
	if v.contains(word) {
		found[word] = exactQuality
	}
	if isUnfinished {
		found.add(v.findWords(word[0], func(other string) bool { return strings.HasPrefix(other, word) }), completionQuality)
	}
	isKnown = len(found) > 0
	found.add(v.findInflections(word), inflectionQuality)
	return found, isKnown
}

// findCorrections returns the indexed words that word can stand for if it has one typo.
func (v *vocabulary) findCorrections(word string, isUnfinished bool) []string {
	length := utf8.RuneCountInString(word)
	if length > maxCorrectedLength || strings.ContainsFunc(word, unicode.IsDigit) {
		return nil
	}
	edits := generateEdits(word)
	isLoose := length >= minLooseCorrectionLength
	var corrections []string
	for _, edit := range edits {
		if isLoose || (v.contains(edit) && utf8.RuneCountInString(edit) >= minCorrectedLength) {
			corrections = append(corrections, v.findInflections(edit)...)
		}
	}
	if isLoose && isUnfinished {
		// A substitution or a transposition keeps the size of word, and an insertion adds one byte.
		isEdit, size := newSet(edits), len(word)
		corrections = append(corrections, v.findWords(word[0], func(other string) bool {
			return len(other) > size && (isEdit[other[:size]] || isEdit[other[:size+1]])
		})...)
	}
	return corrections
}

func (v *vocabulary) findInflections(word string) []string {
	return slices.DeleteFunc(generateInflections(word), func(form string) bool { return !v.contains(form) })
}

func (v *vocabulary) findWords(initial byte, isMatch func(string) bool) []string {
	var words []string
	for _, word := range v.wordsByInitial[initial] {
		if isMatch(word) {
			words = append(words, word)
		}
	}
	return words
}

// generateEdits returns the strings that differ from word by one deletion, transposition,
// substitution or insertion.
func generateEdits(word string) []string {
	const alphabet = "abcdefghijklmnopqrstuvwxyz"
	runes := []rune(word)
	var edits []string
	for i := range len(runes) + 1 {
		head, tail := string(runes[:i]), runes[i:]
		for _, letter := range alphabet {
			edits = append(edits, head+string(letter)+string(tail))
			if len(tail) > 0 {
				edits = append(edits, head+string(letter)+string(tail[1:]))
			}
		}
		if len(tail) > 0 {
			edits = append(edits, head+string(tail[1:]))
		}
		if len(tail) > 1 {
			edits = append(edits, head+string(tail[1])+string(tail[0])+string(tail[2:]))
		}
	}
	return edits
}
