package web

import (
	"encoding/xml"
	"net/http"
	"testing"
	"time"

	"lakmus/server/internal/model"
	"lakmus/server/internal/store/storetest"
	"lakmus/server/internal/testutil"
)

func getXML[T any](t *testing.T, handler http.Handler, target string) T {
	t.Helper()
	var document T
	testutil.RequireNoError(t, xml.Unmarshal(getResponse(t, handler, target, http.StatusOK).Body.Bytes(), &document))
	return document
}

func getFeed(t *testing.T, verdicts ...model.Verdict) atomFeed {
	t.Helper()
	return getXML[atomFeed](t, newTestHandler(t, verdicts...), "/feed.xml")
}

func TestFeedDescribesEachListedVerdict(t *testing.T) {
	verdict := storetest.NewVerdict()
	testutil.AssertEqual(t, []atomEntry{{
		ID:        "urn:uuid:" + verdict.ID.String(),
		Title:     "False: Żółć leczy grypę",
		Link:      atomLink{"alternate", testPublicURL + "/verdict/" + verdict.ID.String()},
		Published: storetest.BaseTime.Format(time.RFC3339),
		Updated:   storetest.BaseTime.Format(time.RFC3339),
		Author:    atomPerson{"Lakmus", testPublicURL},
		Category:  atomCategory{"health", "Health"},
		Summary:   "No study shows it. Influenza is a viral infection.",
	}}, getFeed(t, verdict, newRetractedVerdict()).Entries)
}

func TestFeedIsUpdatedByACorrectionOfAnOlderVerdict(t *testing.T) {
	verdicts := newVerdicts(2)
	verdicts[1].UpdatedAt = storetest.BaseTime.Add(time.Hour)
	testutil.AssertEqual(t, verdicts[1].UpdatedAt.Format(time.RFC3339), getFeed(t, verdicts...).Updated)
}

func TestFeedCreditsAnotherPublisher(t *testing.T) {
	testutil.AssertEqual(t, atomPerson{"Checker", "https://checker.example"}, getFeed(t, newImportedVerdict()).Entries[0].Author)
}

func TestMarkupStaysTextInTheFeed(t *testing.T) {
	verdict := storetest.NewVerdict()
	verdict.ClaimTitle, verdict.Body = markupText, markupText
	entry := getFeed(t, verdict).Entries[0]
	testutil.AssertEqual(t, []string{"False: " + markupText, markupText}, []string{entry.Title, entry.Summary})
}

func TestControlCharacterLeavesTheFeedWellFormed(t *testing.T) {
	verdict := storetest.NewVerdict()
	verdict.ClaimTitle = "a\x01b"
	testutil.AssertEqual(t, "False: a\uFFFDb", getFeed(t, verdict).Entries[0].Title)
}
