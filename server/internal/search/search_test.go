package search

import (
	"fmt"
	"math"
	"slices"
	"testing"

	"lakmus/server/internal/model"
)

func TestSearchFindsAVerdict(t *testing.T) {
	for _, testCase := range []struct{ name, query, expected string }{
		{"without diacritics", "RZAD deszczowki", taxClaim},
		{"by another Polish ending", "szczepionka zmienia", vaccineClaim},
		{"by an alternating stem", "szczepionek", vaccineClaim},
		{"by two alternating stems", "węgiel polska", coalClaim},
		{"by another English ending", "city tower", towerClaim},
		{"by an unfinished last word", "shark hou", sharkClaim},
		{"with swapped letters", "shrak", sharkClaim},
		{"with a missing letter", "lemn water", lemonClaim},
		{"with a wrong first letter", "kancer", lemonClaim},
		{"with a typo and another ending", "szczepoinka dna", vaccineClaim},
		{"with a typo in an unfinished word", "szczpion", vaccineClaim},
		{"with a number joined to a name", "covid19", towerClaim},
		{"with stop words that it lacks", "czy jest podatek", taxClaim},
		{"with one keyword of four missing", "shark flooded highway texas", sharkClaim},
		{"by a name that is a stop word", "WHO", lemonClaim},
		{"by a pasted post", "Unbelievable scenes tonight, my cousin filmed a shark swimming down the flooded highway, stay safe everyone", sharkClaim},
	} {
		t.Run(testCase.name, func(t *testing.T) {
			assertStrings(t, newSampleFixture().searchTitles(testCase.query), testCase.expected)
		})
	}
}

func TestSearchFindsNothing(t *testing.T) {
	for name, query := range map[string]string{
		"for an empty query":                "",
		"for punctuation":                   "?!",
		"for unrelated words":               "przepis na sernik",
		"for shared stop words":             "the recipe in a book",
		"for a shared beginning":            "Szczecin",
		"for one keyword of two":            "shark attack",
		"for a prefix before the last word": "hou shark",
		"for a short word one letter away":  "hat",
		"for another number":                "covid 18",
	} {
		t.Run(name, func(t *testing.T) {
			assertStrings(t, newSampleFixture().searchTitles(query))
		})
	}
}

func TestSearchDoesNotCorrectAKnownWord(t *testing.T) {
	assertStrings(t, newFixture("Tramp arrested", "Trump arrested").searchTitles("trump"), "Trump arrested")
}

func TestSearchRanksExactThenInflectedThenCompletedWords(t *testing.T) {
	assertStrings(t, newFixture("mask", "masks", "maskirovka").searchTitles("mask"), "mask", "masks", "maskirovka")
}

func TestSearchCountsOnlyTheCategory(t *testing.T) {
	f := newFixture()
	f.applyChange(taxClaim, model.VerdictChange{ClaimTitle: taxClaim, CategoryID: "politics"})
	f.applyChange(coalClaim, model.VerdictChange{ClaimTitle: coalClaim, CategoryID: "economy"})

	ids, totalCount := f.Search("polska", "economy", 0, 20)

	assertStrings(t, f.getTitles(ids), coalClaim)
	if totalCount != 1 {
		t.Errorf("totalCount is %d, expected 1", totalCount)
	}
}

func TestSearchPagesListEqualMatchesOnceAndNewestFirst(t *testing.T) {
	var expected, actual []string
	for i := range 25 {
		expected = append(expected, fmt.Sprint("shark ", i))
	}
	f := newFixture(expected...)
	slices.Reverse(expected)

	for offset := 0; offset < len(expected); offset += 4 {
		ids, _ := f.Search("shark", "", offset, 4)
		actual = append(actual, f.getTitles(ids)...)
	}
	assertStrings(t, actual, expected...)
}

func TestSearchPastTheLastPageReturnsOnlyTheCount(t *testing.T) {
	if ids, totalCount := newSampleFixture().Search("polska", "", math.MaxInt, 20); len(ids) != 0 || totalCount != 2 {
		t.Errorf("Search returned %v and %d, expected no id and 2", ids, totalCount)
	}
}
