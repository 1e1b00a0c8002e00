package notification

import (
	"testing"
	"time"

	"github.com/google/uuid"

	"lakmus/server/internal/model"
	"lakmus/server/internal/testutil"
)

func composeTestMessage(t *testing.T, outcome reportOutcome, refCodes ...string) Message {
	t.Helper()
	ticket := model.Ticket{ReportID: uuid.New(), RefCodes: refCodes, DueAt: new(time.Now())}
	message, err := composeMessage(ticket, testEmail, outcome, testPublicURL)
	testutil.RequireNoError(t, err)
	return message
}

func TestSubjectFollowsLocaleOutcomeAndReportCount(t *testing.T) {
	verdict := new(newTestVerdict())
	testCases := []struct {
		outcome  reportOutcome
		refCodes []string
		expected string
	}{
		{reportOutcome{locale: "en", verdict: verdict}, []string{"A"}, "We have checked your report A"},
		{reportOutcome{locale: "en", verdict: verdict}, []string{"A", "B", "C", "D"}, "We have checked your reports"},
		{reportOutcome{locale: "en"}, []string{"A"}, "We will not check your report A"},
		{reportOutcome{locale: "pl", verdict: verdict}, []string{"A"}, "Sprawdziliśmy Twoje zgłoszenie A"},
		{reportOutcome{locale: "pl"}, []string{"A", "B"}, "Nie sprawdzimy Twoich zgłoszeń A, B"},
	}
	for _, testCase := range testCases {
		t.Run(testCase.expected, func(t *testing.T) {
			actual := composeTestMessage(t, testCase.outcome, testCase.refCodes...).Subject
			testutil.RequireEqual(t, "subject", testCase.expected, actual)
		})
	}
}

func TestPolishMailHasPolishRatingAndLabels(t *testing.T) {
	message := composeTestMessage(t, reportOutcome{locale: model.LocalePolish, verdict: new(newTestVerdict())}, "A")
	testutil.AssertContains(t, message.Text, "Fałsz", "Przeczytaj pełny raport")
	testutil.AssertContains(t, message.HTML, `lang="pl"`, "Fałsz", "Przeczytaj pełny raport")
}

func TestMarkupInVerdictStaysText(t *testing.T) {
	verdict := newTestVerdict()
	verdict.ClaimTitle = `<b>"Claim"</b> & more`
	verdict.Publisher = &model.Publisher{Name: "<i>Publisher</i>"}
	message := composeTestMessage(t, reportOutcome{verdict: &verdict}, "A")
	testutil.AssertContains(t, message.Text, verdict.ClaimTitle)
	testutil.AssertOmits(t, message.HTML, "<b>", "<i>")
}

func TestMarkupInRejectReasonStaysText(t *testing.T) {
	message := composeTestMessage(t, reportOutcome{rejectReason: "<b>Reason</b>"}, "A")
	testutil.AssertContains(t, message.HTML, "&lt;b&gt;Reason&lt;/b&gt;")
}

func TestMailCreditsPublisherOfImportedVerdict(t *testing.T) {
	verdict := newTestVerdict()
	verdict.Publisher = &model.Publisher{Name: "Example Newsroom"}
	message := composeTestMessage(t, reportOutcome{verdict: &verdict}, "A")
	testutil.AssertContains(t, message.Text, "Checked by: Example Newsroom")
	testutil.AssertContains(t, message.HTML, "Checked by: Example Newsroom")
}

func TestMailOfRetractedVerdictHasReasonInPlaceOfRating(t *testing.T) {
	verdict := newTestVerdict()
	verdict.Retraction = &model.Retraction{Reason: "A source was misread."}
	message := composeTestMessage(t, reportOutcome{verdict: &verdict}, "A")
	for _, body := range []string{message.Text, message.HTML} {
		testutil.AssertContains(t, body, verdict.Retraction.Reason)
		testutil.AssertOmits(t, body, "False", verdict.ClaimTitle)
	}
}

func TestMailLoadsNoRemoteContent(t *testing.T) {
	message := composeTestMessage(t, reportOutcome{verdict: new(newTestVerdict())}, "A")
	testutil.AssertOmits(t, message.HTML, "src=", "url(", "<link")
}
