package web

import (
	"encoding/json"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/PuerkitoBio/goquery"
	"github.com/google/uuid"

	"lakmus/server/internal/locale"
	"lakmus/server/internal/model"
	"lakmus/server/internal/store/storetest"
	"lakmus/server/internal/testutil"
)

const structuredDataSelector = `script[type="application/ld+json"]`

func decodeClaimReview(t *testing.T, document *goquery.Document) claimReview {
	t.Helper()
	var review claimReview
	testutil.RequireNoError(t, json.Unmarshal([]byte(document.Find(structuredDataSelector).Text()), &review))
	return review
}

func TestVerdictPageShowsTheWholeVerdict(t *testing.T) {
	verdict := storetest.NewVerdict()
	verdict.Author = &model.StaffProfile{ID: uuid.New(), DisplayName: "Sample Author", Role: model.RoleOpinionLeader}
	document := getVerdictDocument(t, verdict)

	for selector, expected := range map[string][]string{
		"h1":          {"Żółć leczy grypę"},
		".rating h2":  {"Verdict: False"},
		".is-current": {"False"},
		".byline p":   {"Sample Author Opinion leader"},
		".question p": {"Does bile cure the flu?"},
		".prose p":    {"No study shows it.", "Influenza is a viral infection."},
		".link-row":   {"news.example Checked publication", `The "flu" <fact sheet> health.example`},
	} {
		testutil.AssertEqual(t, expected, listTexts(document, selector))
	}
}

func TestVerdictPageLinksToTheApp(t *testing.T) {
	verdict := storetest.NewVerdict()
	actual := getAttribute(getVerdictDocument(t, verdict), `a:contains("Open in app")`, "href")
	testutil.AssertEqual(t, "lakmus://verdict/"+verdict.ID.String(), actual)
}

func TestVerdictPageDoesNotEndorseTheCheckedPublication(t *testing.T) {
	actual := getAttribute(getVerdictDocument(t, storetest.NewVerdict()), `a[href="https://news.example/article"]`, "rel")
	testutil.AssertEqual(t, "nofollow noreferrer ugc", actual)
}

func TestLinkPreviewCarriesEachRating(t *testing.T) {
	verdicts := newVerdicts(len(model.Ratings))
	for index, value := range model.Ratings {
		verdicts[index].Value = value
	}
	handler := newTestHandler(t, verdicts...)
	for _, language := range languages {
		for _, verdict := range verdicts {
			document := getDocument(t, handler, buildVerdictPath(verdict.ID)+"?lang="+string(language), http.StatusOK)
			expectedTitle := locale.DescribeRating(language, verdict.Value).Label + ": " + verdict.ClaimTitle
			testutil.AssertEqual(t, expectedTitle, getAttribute(document, `meta[property="og:title"]`, "content"))
			image := getResponse(t, handler, getAttribute(document, `meta[property="og:image"]`, "content"), http.StatusOK)
			testutil.AssertEqual(t, "image/png", image.Header().Get("Content-Type"))
		}
	}
}

func TestVerdictPageHasClaimReviewMarkup(t *testing.T) {
	verdict := storetest.NewVerdict()
	testutil.AssertEqual(t, claimReview{
		Context:       "https://schema.org",
		Type:          "ClaimReview",
		URL:           testPublicURL + "/verdict/" + verdict.ID.String(),
		ClaimReviewed: "Żółć leczy grypę",
		DatePublished: storetest.BaseTime.Format(time.RFC3339),
		Author:        schemaThing{Type: "Organization", Name: "Lakmus", URL: testPublicURL},
		ReviewRating:  schemaRating{Type: "Rating", AlternateName: "False", RatingValue: 1, WorstRating: 1, BestRating: 4},
		ItemReviewed:  schemaClaim{Type: "Claim", Appearance: []schemaThing{{Type: "CreativeWork", URL: verdict.CheckedURL}}},
	}, decodeClaimReview(t, getVerdictDocument(t, verdict)))
}

func TestUnverifiableIsOnNoScale(t *testing.T) {
	verdict := storetest.NewVerdict()
	verdict.Value = model.RatingUnverifiable
	document := getVerdictDocument(t, verdict)
	testutil.AssertEqual(t, []string{}, listTexts(document, ".is-current"))
	testutil.AssertEqual(t, schemaRating{Type: "Rating", AlternateName: "Unverifiable"}, decodeClaimReview(t, document).ReviewRating)
}

func TestLongClaimHasItsRatingAboveIt(t *testing.T) {
	verdict := storetest.NewVerdict()
	verdict.ClaimTitle = strings.Repeat("ż", model.MaxClaimTitleLength)
	testutil.AssertEqual(t, []string{"False"}, listTexts(getVerdictDocument(t, verdict), "article header .badge"))
}

func TestVerdictPageShowsCorrectionsWithTheirDates(t *testing.T) {
	verdict := storetest.NewVerdict()
	verdict.Corrections = []model.Correction{
		{Note: "Fixed a date.", CreatedAt: time.Date(2026, time.March, 1, 12, 0, 0, 0, time.UTC)},
		{Note: "Added a source.", CreatedAt: time.Date(2026, time.April, 2, 12, 0, 0, 0, time.UTC)},
	}
	document := getVerdictDocument(t, verdict)
	testutil.AssertEqual(t, []string{"1 March 2026 Fixed a date.", "2 April 2026 Added a source."}, listTexts(document, "#corrections li"))
	testutil.AssertEqual(t, []string{"Corrected 2 April 2026"}, listTexts(document, `a[href="#corrections"]`))
}

func TestRetractionReplacesTheRatingEverywhere(t *testing.T) {
	document := getVerdictDocument(t, newRetractedVerdict())
	testutil.AssertEqual(t, []string{"Retracted", "The study was withdrawn."}, listTexts(document, ".rating h2, .rating .multiline"))
	testutil.AssertEqual(t, []string{}, listTexts(document, structuredDataSelector))
	testutil.AssertEqual(t, "noindex", getAttribute(document, `meta[name="robots"]`, "content"))
	markup, err := document.Html()
	testutil.RequireNoError(t, err)
	testutil.AssertEqual(t, false, strings.Contains(strings.ToLower(markup), "false"))
}

func TestImportedVerdictCreditsItsPublisher(t *testing.T) {
	document := getVerdictDocument(t, newImportedVerdict())
	testutil.AssertEqual(t, []string{"Checked by Checker"}, listTexts(document, `.byline a[href="https://checker.example"]`))
	testutil.AssertEqual(t, "Checked by Checker. Reliable sources contradict this claim.",
		getAttribute(document, `meta[property="og:description"]`, "content"))
	review := decodeClaimReview(t, document)
	testutil.AssertEqual(t, schemaThing{Type: "Organization", Name: "Checker", URL: "https://checker.example"}, review.Author)
	testutil.AssertEqual(t, "https://checker.example/bile", review.URL)
}

func TestVerdictPageHidesEmptySections(t *testing.T) {
	actual := listTexts(getVerdictDocument(t, newImportedVerdict()), "article h1, article h2")
	testutil.AssertEqual(t, []string{"Żółć leczy grypę", "Verdict: False", "Sources"}, actual)
}

func TestVerdictPageSuggestsOtherVerdictsOfItsCategory(t *testing.T) {
	verdicts := newVerdicts(6)
	verdicts[2].CategoryID = "climate"
	document := getDocument(t, newTestHandler(t, verdicts...), buildVerdictPath(verdicts[1].ID), http.StatusOK)
	testutil.AssertEqual(t, []string{"Claim 0", "Claim 3", "Claim 4"}, listTexts(document, ".card-title"))
}

func TestVerdictPageIsNotFoundUnlessPublished(t *testing.T) {
	draft := storetest.NewVerdict()
	draft.State, draft.PublishedAt = model.StateDraft, time.Time{}
	handler := newTestHandler(t, draft)
	for _, id := range []string{draft.ID.String(), uuid.NewString(), "malformed", "%00%ff"} {
		testutil.AssertEqual(t, []string{"Verdict not found"}, listTexts(getDocument(t, handler, "/verdict/"+id, http.StatusNotFound), "h1"))
	}
}

func TestMarkupInAnyFieldStaysText(t *testing.T) {
	link := "https://news.example/" + strings.ReplaceAll(markupText, " ", "")
	imported := storetest.NewVerdict()
	imported.ClaimTitle, imported.Body, imported.Question, imported.ReviewTitle = markupText, markupText, markupText, markupText
	imported.CheckedURL, imported.Sources = link, []model.Source{{Title: markupText, URL: link}}
	imported.Corrections = []model.Correction{{Note: markupText, CreatedAt: storetest.BaseTime}}
	imported.Publisher = &model.Publisher{Name: markupText, URL: link}
	retracted := newRetractedVerdict()
	retracted.Retraction.Reason = markupText
	retracted.Author = &model.StaffProfile{ID: uuid.New(), DisplayName: markupText, Role: model.RoleExpert}
	handler := newTestHandler(t, imported, retracted)

	for target, selectors := range map[string][]string{
		"/":                            {".card-title"},
		buildVerdictPath(imported.ID):  {"h1", ".prose p", ".question p", ".link-row bdi", ".correction p"},
		buildVerdictPath(retracted.ID): {".rating .multiline", ".byline strong", ".card-title"},
	} {
		document := getDocument(t, handler, target, http.StatusOK)
		testutil.AssertEqual(t, 0, document.Find("[onerror]").Length())
		for _, selector := range selectors {
			testutil.AssertEqual(t, []string{markupText}, listTexts(document, selector))
		}
	}
}

func TestMarkupStaysTextInStructuredDataAndPreviewTags(t *testing.T) {
	verdict := storetest.NewVerdict()
	verdict.ClaimTitle = markupText
	document := getVerdictDocument(t, verdict)
	testutil.AssertEqual(t, markupText, decodeClaimReview(t, document).ClaimReviewed)
	testutil.AssertEqual(t, "False: "+markupText, getAttribute(document, `meta[property="og:title"]`, "content"))
}
