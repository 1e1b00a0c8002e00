package search

import (
	"slices"
	"strings"
	"testing"
	"unicode/utf8"

	"lakmus/server/internal/model"
)

var tokenizerCases = []struct{ name, text, expected string }{
	{"folds case and diacritics", "ZAŻÓŁĆ gęślą Łódź", "zazolc gesla lodz"},
	{"folds decomposed letters", "z\u0307o\u0301łw", "zolw"},
	{"folds styled letters", "𝐏𝐈𝐋𝐍𝐄 ｎｅｗｓ", "pilne news"},
	{"keeps other scripts", "Вакцина, 疫苗", "вакцина 疫苗"},
	{"ignores invisible characters", "szcze\u00adpion\u200bka", "szczepionka"},
	{"splits at punctuation and emoji", "tak,nie😀może❤️", "tak nie moze"},
	{"drops URLs", "a HTTPS://t.co/x\u00a0b WWW.news.example c#Tagpic.twitter.com/y", "a b c tag"},
	{"splits hashtags", "#StopNATOWar2024", "stop nato war 2024"},
	{"splits handles", "@Jan_KowalskiPL", "jan kowalski pl"},
	{"keeps mixed case outside tags", "mRNA PiS", "mrna pis"},
	{"splits a number from a long name only", "COVID19 CO2 5G", "covid 19 co2 5g"},
	{"splits at invalid bytes", "a\xffb\x00c", "a b c"},
}

func TestTokenize(t *testing.T) {
	for _, testCase := range tokenizerCases {
		t.Run(testCase.name, func(t *testing.T) {
			assertStrings(t, tokenize(testCase.text), strings.Fields(testCase.expected)...)
		})
	}
}

// FuzzTokenize checks what the index relies on: stored words can be split again, so that any text is
// found by itself and leaves no term behind when it is retracted.
func FuzzTokenize(f *testing.F) {
	for _, testCase := range tokenizerCases {
		f.Add(testCase.text)
	}
	f.Fuzz(func(t *testing.T, text string) {
		words := tokenize(text)
		stored := strings.Join(words, " ")
		if !utf8.ValidString(stored) || !slices.Equal(strings.Fields(stored), words) {
			t.Fatalf("tokenize(%q) = %q, expected valid words without spaces", text, words)
		}

		index := newFixture(text)
		if len(words) > 0 && len(index.searchTitles(text)) != 1 {
			t.Fatalf("Search(%q) did not find the same text", text)
		}
		index.Match(text, 3)

		index.applyChange(text, model.VerdictChange{IsRetracted: true})
		if count := len(index.stems.postings) + len(index.grams.postings) + len(index.words.postings); count != 0 {
			t.Fatalf("retracting %q left %d terms, expected 0", text, count)
		}
	})
}
