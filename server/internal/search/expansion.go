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
	// One edit turns most shorter words into another real word.
	minCorrectionLength = 5
	// minLooseCorrectionLength is the length from which a typo may coincide with another ending or
	// with an unfinished word.
	minLooseCorrectionLength = 7
	maxCorrectionLength      = 24
)

// variants maps the indexed words that a query word can stand for to their quality.
type variants map[string]float32

func (v variants) add(words []string, quality float32) {
	for _, word := range words {
		v[word] = max(v[word], quality)
	}
}

// findVariants returns word's indexed inflections and, if isUnfinished, its completions.
func (x *Index) findVariants(word string, isUnfinished bool) variants {
	found := variants{}
	found.add(x.selectKnown([]string{word}), exactQuality)
	found.add(x.selectKnown(generateInflections(word)), inflectionQuality)
	if isUnfinished {
		found.add(x.findWords(func(term string) bool { return strings.HasPrefix(term, word) }), completionQuality)
	}
	return found
}

// findCorrections returns the indexed words that word can stand for if it has one typo.
func (x *Index) findCorrections(word string, isUnfinished bool) variants {
	found := variants{}
	length := utf8.RuneCountInString(word)
	if length < minCorrectionLength-1 || length > maxCorrectionLength || strings.ContainsFunc(word, unicode.IsDigit) {
		return found
	}
	edits := generateEdits(word)
	isLoose := length >= minLooseCorrectionLength
	for _, edit := range edits {
		if isLoose || (x.words.contains(edit) && utf8.RuneCountInString(edit) >= minCorrectionLength) {
			found.add(x.selectKnown(generateInflections(edit)), correctionQuality)
		}
	}
	if isLoose && isUnfinished {
		found.add(x.findWords(newPrefixMatcher(edits, len(word))), correctionQuality)
	}
	return found
}

// newPrefixMatcher returns a function that reports whether a term starts with one of prefixes and
// that prefix has wordSize bytes or one more.
func newPrefixMatcher(prefixes []string, wordSize int) func(string) bool {
	isPrefix := newSet(prefixes)
	return func(term string) bool {
		return len(term) > wordSize && (isPrefix[term[:wordSize]] || isPrefix[term[:wordSize+1]])
	}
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

// selectKnown removes from terms, in place, those that no document contains.
func (x *Index) selectKnown(terms []string) []string {
	return slices.DeleteFunc(terms, func(term string) bool { return !x.words.contains(term) })
}

func (x *Index) findWords(isMatch func(string) bool) []string {
	var terms []string
	for term := range x.words.postings {
		if isMatch(term) {
			terms = append(terms, term)
		}
	}
	return terms
}
