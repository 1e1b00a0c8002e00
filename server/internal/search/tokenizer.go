package search

import (
	"regexp"
	"slices"
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"
)

const gramLength = 4

var (
	urlPattern = regexp.MustCompile(`(?i)(?:https?://|\bwww\.|pic\.(?:twitter|x)\.com/)[^\s\pZ]+`)
	tagPattern = regexp.MustCompile(`[#@][\pL\pN_]+`)
	// tagBoundaries capture both sides of a word boundary, as in "#StopNATOWar2024".
	tagBoundaries = []*regexp.Regexp{
		regexp.MustCompile(`(\p{Ll})(\p{Lu})`),
		regexp.MustCompile(`(\p{Lu})(\p{Lu}\p{Ll})`),
		regexp.MustCompile(`(\pL\pL)(\pN)`),
	}
)

// tokenize returns the words of text in lowercase and without diacritics. It drops URLs and splits
// hashtags and handles into their words.
func tokenize(text string) []string {
	text = urlPattern.ReplaceAllString(text, " ")
	text = tagPattern.ReplaceAllStringFunc(text, splitTag)
	text = strings.Map(foldRune, norm.NFKD.String(text))
	return strings.FieldsFunc(text, func(r rune) bool {
		return !unicode.IsLetter(r) && !unicode.IsDigit(r) && !unicode.IsMark(r)
	})
}

func splitTag(tag string) string {
	for _, boundary := range tagBoundaries {
		tag = boundary.ReplaceAllString(tag, "$1 $2")
	}
	return tag
}

// foldRune lowercases r, and returns -1 for a combining mark or an invisible character.
func foldRune(r rune) rune {
	if r > unicode.MaxASCII && unicode.In(r, unicode.Mn, unicode.Me, unicode.Cf) {
		return -1
	}
	r = unicode.ToLower(r)
	if r == 'ł' { // Unicode does not decompose a letter with a stroke.
		return 'l'
	}
	return r
}

// extractGrams returns every run of gramLength characters in words, spaces included. Grams that
// span two words reward a shared phrase.
func extractGrams(words []string) []string {
	text := " " + strings.Join(words, " ") + " "
	offsets := make([]int, 0, len(text)+1)
	for offset := range text {
		offsets = append(offsets, offset)
	}
	offsets = append(offsets, len(text))

	grams := make([]string, 0, len(offsets))
	for i := gramLength; i < len(offsets); i++ {
		grams = append(grams, text[offsets[i-gramLength]:offsets[i]])
	}
	return grams
}

// extractStems returns the stem of each word that is not a stop word.
func extractStems(words []string) []string {
	stems := make([]string, 0, len(words))
	for _, word := range words {
		if !stopWords[word] {
			stems = append(stems, stemWord(word))
		}
	}
	return stems
}

// removeDuplicates keeps the first occurrence of each term, in a new slice.
func removeDuplicates(terms []string) []string {
	isSeen := make(map[string]bool, len(terms))
	return slices.DeleteFunc(slices.Clone(terms), func(term string) bool {
		isDuplicate := isSeen[term]
		isSeen[term] = true
		return isDuplicate
	})
}
