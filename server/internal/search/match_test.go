package search

import (
	"fmt"
	"strings"
	"testing"

	"lakmus/server/internal/model"
)

func (f *fixture) matchTitles(text string, limit int) (all, strong []string) {
	for _, result := range f.Match(text, limit) {
		all = append(all, f.titleByID[result.ID])
		if result.IsStrong {
			strong = append(strong, f.titleByID[result.ID])
		}
	}
	return all, strong
}

func TestMatchFindsTheClaimOfAPost(t *testing.T) {
	for post, expected := range map[string]string{
		"PILNE!!! rzad chce podatku od deszczowki https://t.co/abc":  taxClaim,
		"Wiedzieliście, że szczepionka mRNA zmienia DNA?":            vaccineClaim,
		"Unreal. #SharkOnHighway #HoustonFlood pic.twitter.com/x1y2": sharkClaim,
	} {
		t.Run(post, func(t *testing.T) {
			_, strong := newSampleFixture().matchTitles(post, 3)
			assertStrings(t, strong, expected)
		})
	}
}

func TestMatchRanksTheCloserClaimFirst(t *testing.T) {
	all, _ := newSampleFixture().matchTitles("Węgiel w Polsce ma najwyższą cenę", 3)
	assertStrings(t, all, coalClaim, taxClaim)
}

func TestMatchReturnsAtMostLimitResults(t *testing.T) {
	all, _ := newSampleFixture().matchTitles("Węgiel w Polsce ma najwyższą cenę", 1)
	assertStrings(t, all, coalClaim)
}

func TestMatchIsWeakForOneSharedName(t *testing.T) {
	all, strong := newSampleFixture().matchTitles("Houston", 3)
	assertStrings(t, all, sharkClaim)
	assertStrings(t, strong)
}

func TestMatchIsWeakWhenSeveralClaimsFitEqually(t *testing.T) {
	f := newFixture(
		"The mayor of Gdynia banned bicycles downtown", "The mayor of Gdynia owns eleven apartments",
		"The mayor of Gdynia doubled parking fees", "The mayor of Gdynia closed three schools",
	)
	_, strong := f.matchTitles("I saw the mayor of Gdynia", 10)
	assertStrings(t, strong)
}

func TestMatchIsStrongForEachPublishersVerdictOnOneClaim(t *testing.T) {
	const expected = 8
	f := newSampleFixture()
	for i := range expected - 1 {
		title := fmt.Sprint(sharkClaim, " ", i)
		f.applyChange(title, model.VerdictChange{ClaimTitle: title})
	}

	if _, strong := f.matchTitles("OMG there is a shark on the highway, Houston is flooded", 10); len(strong) != expected {
		t.Errorf("strong matches are %q, expected %d", strong, expected)
	}
}

func TestMatchFindsAClaimAnywhereInALongPost(t *testing.T) {
	var filler strings.Builder
	for i := range 300 {
		fmt.Fprintf(&filler, " the %d ", i)
	}
	for name, post := range map[string]string{
		"start":  sharkClaim + filler.String(),
		"middle": filler.String() + sharkClaim + filler.String(),
		"end":    filler.String() + sharkClaim,
	} {
		t.Run(name, func(t *testing.T) {
			_, strong := newSampleFixture().matchTitles(post, 3)
			assertStrings(t, strong, sharkClaim)
		})
	}
}

func TestMatchReturnsNothingForUnrelatedText(t *testing.T) {
	for _, post := range []string{"", "😀 !!!", "https://news.example/shark-houston", "Grandma is baking a cheesecake in the kitchen"} {
		all, _ := newSampleFixture().matchTitles(post, 3)
		assertStrings(t, all)
	}
}

func TestMatchReturnsNothingFromAnEmptyIndex(t *testing.T) {
	all, _ := newFixture().matchTitles(sharkClaim, 3)
	assertStrings(t, all)
}
