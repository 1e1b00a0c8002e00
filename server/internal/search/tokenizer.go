package search

import (
	"regexp"
	"slices"
	"strings"
	"unicode"
	"unicode/utf8"

	"golang.org/x/text/unicode/norm"
)

const gramLength = 4

type gram [gramLength]rune

var (
	urlPattern = regexp.MustCompile(`(?i)(?:https?://|\bwww\.|pic\.(?:twitter|x)\.com/)[^\s\pZ]+`)
	tagPattern = regexp.MustCompile(`[#@][\pL\pN_]+`)
	// tagBoundaries capture both sides of a word boundary, as in "#StopNATOWar".
	tagBoundaries = []*regexp.Regexp{
		regexp.MustCompile(`(\p{Ll})(\p{Lu})`),
		regexp.MustCompile(`(\p{Lu})(\p{Lu}\p{Ll})`),
	}
)

// tokenize returns the words of text in lowercase and without diacritics. It drops URLs and splits
// hashtags and handles into their words.
func tokenize(text string) []string {
	// Most claims have no URL and no tag, and these checks are far cheaper than the patterns.
	if strings.Contains(text, "/") || strings.Contains(strings.ToLower(text), "www.") {
		text = urlPattern.ReplaceAllString(text, " ")
	}
	if strings.ContainsAny(text, "#@") {
		text = tagPattern.ReplaceAllStringFunc(text, splitTag)
	}
	text = strings.Map(foldRune, norm.NFKD.String(strings.ToValidUTF8(text, " ")))
	var words []string
	for word := range strings.FieldsFuncSeq(text, isSeparator) {
		// "covid19" is also written "covid-19". "co2" and "g20" stay whole.
		if name := strings.TrimRightFunc(word, unicode.IsDigit); name != word && utf8.RuneCountInString(name) > 2 {
			words = append(words, name, word[len(name):])
		} else {
			words = append(words, word)
		}
	}
	return words
}

func isSeparator(r rune) bool {
	return !unicode.IsLetter(r) && !unicode.IsDigit(r) && !unicode.IsMark(r)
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
func extractGrams(words []string) []gram {
	runes := []rune(" " + strings.Join(words, " ") + " ")
	grams := make([]gram, 0, len(runes))
	for end := gramLength; end <= len(runes); end++ {
		grams = append(grams, gram(runes[end-gramLength:end]))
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
func removeDuplicates[Term comparable](terms []Term) []Term {
	isSeen := make(map[Term]bool, len(terms))
	return slices.DeleteFunc(slices.Clone(terms), func(term Term) bool {
		isDuplicate := isSeen[term]
		isSeen[term] = true
		return isDuplicate
	})
}
