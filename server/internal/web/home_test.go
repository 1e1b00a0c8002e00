package web

import (
	"net/http"
	"testing"

	"github.com/google/uuid"

	"lakmus/server/internal/model"
	"lakmus/server/internal/testutil"
)

func TestHomeListsTheLatestVerdictsWithTheirRatings(t *testing.T) {
	verdicts := newVerdicts(2)
	verdicts[1].Value = model.RatingMostlyTrue
	document := getDocument(t, newTestHandler(t, verdicts[1], verdicts[0], newRetractedVerdict()), "/", http.StatusOK)
	testutil.AssertEqual(t, []string{"False", "Claim 0", "Mostly true", "Claim 1"}, listTexts(document, ".verdict-card .badge, .card-title"))
}

func TestHomeFiltersByCategory(t *testing.T) {
	verdicts := newVerdicts(2)
	verdicts[1].CategoryID = "climate"
	document := getDocument(t, newTestHandler(t, verdicts...), "/?category=climate", http.StatusOK)
	testutil.AssertEqual(t, []string{"Claim 1"}, listTexts(document, ".card-title"))
	testutil.AssertEqual(t, []string{"Climate"}, listTexts(document, ".chips [aria-current]"))
}

func TestHomeExplainsAnEmptyCategory(t *testing.T) {
	document := getDocument(t, newTestHandler(t), "/?category=health", http.StatusOK)
	testutil.AssertEqual(t, []string{"No verdicts in this category yet."}, listTexts(document, ".empty-state h2"))
}

func TestHomePagesShowEachVerdictOfACategoryOnce(t *testing.T) {
	verdicts := newVerdicts(2*homePageSize + 1)
	verdicts[len(verdicts)-1].CategoryID = "climate"
	handler := newTestHandler(t, verdicts...)
	var expected, actual []string
	for _, verdict := range verdicts[:len(verdicts)-1] {
		expected = append(expected, verdict.ClaimTitle)
	}

	pageCount := 0
	for target := "/?category=health"; target != ""; pageCount++ {
		document := getDocument(t, handler, target, http.StatusOK)
		actual = append(actual, listTexts(document, ".card-title")...)
		target = getAttribute(document, `a[rel="next"]`, "href")
	}
	testutil.AssertEqual(t, expected, actual)
	testutil.AssertEqual(t, 2, pageCount)
}

func TestHomeCreditsAnotherPublisher(t *testing.T) {
	document := getDocument(t, newTestHandler(t, newImportedVerdict()), "/", http.StatusOK)
	testutil.AssertEqual(t, []string{"Health Checked by Checker"}, listTexts(document, ".card-row:last-child"))
}

func TestHomeIsNotFoundForAnUnknownCategoryOrPosition(t *testing.T) {
	handler := newTestHandler(t)
	for _, query := range []string{"category=sport", "category=%00%ff", "after=malformed", "after=" + uuid.NewString()} {
		testutil.AssertEqual(t, []string{"Page not found"}, listTexts(getDocument(t, handler, "/?"+query, http.StatusNotFound), "h1"))
	}
}
