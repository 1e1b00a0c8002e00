package search

import (
	"fmt"
	"slices"
	"strings"
	"sync"
	"testing"

	"github.com/google/uuid"

	"lakmus/server/internal/model"
)

const (
	vaccineClaim = "Szczepionki mRNA zmieniają ludzkie DNA"
	taxClaim     = "Rząd wprowadza podatek od deszczówki w całej Polsce"
	coalClaim    = "Ceny węgla w Polsce są najwyższe w Europie"
	towerClaim   = "5G towers spread COVID-19 in crowded cities"
	sharkClaim   = "A photo shows a shark swimming on a flooded highway in Houston"
	lemonClaim   = "WHO says that hot lemon water cures cancer"
)

// fixture is an index whose verdicts are identified by their first claim title.
type fixture struct {
	*Index
	lastRevision int64
	titleByID    map[uuid.UUID]string
}

func newFixture(titles ...string) *fixture {
	f := &fixture{Index: NewIndex(), titleByID: map[uuid.UUID]string{}}
	for _, title := range titles {
		f.applyChange(title, model.VerdictChange{ClaimTitle: title})
	}
	return f
}

func newSampleFixture() *fixture {
	return newFixture(vaccineClaim, taxClaim, coalClaim, towerClaim, sharkClaim, lemonClaim)
}

func (f *fixture) applyChange(title string, change model.VerdictChange) {
	f.lastRevision++
	change.ID, change.Revision = uuid.NewSHA1(uuid.Nil, []byte(title)), f.lastRevision
	f.titleByID[change.ID] = title
	f.Apply([]model.VerdictChange{change})
}

func (f *fixture) getTitles(ids []uuid.UUID) []string {
	var titles []string
	for _, id := range ids {
		titles = append(titles, f.titleByID[id])
	}
	return titles
}

func (f *fixture) searchTitles(query string) []string {
	ids, _ := f.Search(query, "", 0, 20)
	return f.getTitles(ids)
}

func assertStrings(t *testing.T, actual []string, expected ...string) {
	t.Helper()
	if !slices.Equal(actual, expected) {
		t.Errorf("actual %q, expected %q", actual, expected)
	}
}

func TestCorrectionReplacesIndexedText(t *testing.T) {
	f := newSampleFixture()
	f.applyChange(sharkClaim, model.VerdictChange{ClaimTitle: "A photo shows an alligator in Houston"})

	assertStrings(t, f.searchTitles("shark"))
	assertStrings(t, f.searchTitles("alligator"), sharkClaim)
}

func TestRetractionRemovesOnlyThatVerdict(t *testing.T) {
	f := newSampleFixture()
	f.applyChange(taxClaim, model.VerdictChange{ClaimTitle: taxClaim, IsRetracted: true})

	assertStrings(t, f.searchTitles("Polska"), coalClaim)
}

func TestReviewTitleIsIndexed(t *testing.T) {
	f := newFixture()
	f.applyChange(sharkClaim, model.VerdictChange{ClaimTitle: sharkClaim, ReviewTitle: "Hurricane hoax returns"})

	assertStrings(t, f.searchTitles("hurricane"), sharkClaim)
}

func TestApplyIgnoresAnOutdatedRevision(t *testing.T) {
	index, id := NewIndex(), uuid.New()
	index.Apply([]model.VerdictChange{{ID: id, Revision: 2, IsRetracted: true}})
	index.Apply([]model.VerdictChange{{ID: id, Revision: 1, ClaimTitle: sharkClaim}})

	if actual := index.Match(sharkClaim, 3); len(actual) != 0 {
		t.Errorf("Match returned %v, expected the retraction to stand", actual)
	}
}

func TestRepeatedCorrectionsDoNotGrowTheIndex(t *testing.T) {
	describeSize := func(f *fixture) string {
		return fmt.Sprint(len(f.documents), len(f.stems.postings), len(f.grams.postings), len(f.words.postings), len(f.words.wordsByInitial['v']), f.grams.totalLength)
	}
	f := newSampleFixture()
	expected := describeSize(f)
	for i := range 300 {
		f.applyChange(sharkClaim, model.VerdictChange{ClaimTitle: strings.Repeat(fmt.Sprintf("v%d ", i), i)})
	}
	f.applyChange(sharkClaim, model.VerdictChange{ClaimTitle: sharkClaim})

	if actual := describeSize(f); actual != expected {
		t.Errorf("index size is %s, expected %s", actual, expected)
	}
}

func TestQueriesSeeAVerdictThroughoutItsCorrections(t *testing.T) {
	f := newSampleFixture()
	var readers sync.WaitGroup
	for range 4 {
		readers.Go(func() {
			for range 50 {
				if _, count := f.Search("shark", "", 0, 20); count != 1 || len(f.Match("shark", 3)) != 1 {
					t.Error("expected exactly one result during corrections")
				}
			}
		})
	}
	for i := range 200 {
		f.applyChange(sharkClaim, model.VerdictChange{ClaimTitle: fmt.Sprint(sharkClaim, " ", i)})
	}
	readers.Wait()
}
