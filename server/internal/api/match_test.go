package api_test

import (
	"net/http"
	"net/url"
	"strings"
	"testing"

	"github.com/google/uuid"

	"lakmus/server/internal/api"
	"lakmus/server/internal/apptest"
	"lakmus/server/internal/model"
	"lakmus/server/internal/testutil"
)

type matchSummary struct {
	ID        uuid.UUID
	MatchType model.MatchType
}

func summarizeMatches(response apptest.Response) []matchSummary {
	matches := []matchSummary{}
	for _, match := range apptest.Decode[api.MatchList](response, http.StatusOK).Items {
		matches = append(matches, matchSummary{match.Verdict.ID, match.MatchType})
	}
	return matches
}

func publishClaim(member apptest.Member, claimTitle, checkedURL string) uuid.UUID {
	publication := apptest.NewPublication()
	publication.ClaimTitle, publication.CheckedURL = claimTitle, &checkedURL
	return member.SaveVerdict(member.SubmitURL(articleURL), publication).ID
}

func TestMatchesListURLBeforeTextAndEachVerdictOnce(t *testing.T) {
	t.Parallel()
	server, expert := startWithMember(t, model.RoleExpert)
	urlMatchID := publishClaim(expert, "Turbines are noisy", articleURL)
	textMatchID := publishClaim(expert, "Wind turbines kill most wild birds", "")

	response := server.Post("/verdicts/matches", api.MatchRequest{URL: new(articleURL + "?utm_source=chat"), Text: new("wind turbines kill birds")})

	testutil.AssertEqual(t, []matchSummary{{urlMatchID, model.MatchByURL}, {textMatchID, model.MatchByText}}, summarizeMatches(response))
}

func TestPrivateReportURLDoesNotMatchPublicly(t *testing.T) {
	t.Parallel()
	server, expert := startWithMember(t, model.RoleExpert)
	publishClaim(expert, "Turbines are noisy", "")

	response := server.Post("/verdicts/matches", api.MatchRequest{URL: new(articleURL)})

	testutil.AssertEqual(t, []matchSummary{}, summarizeMatches(response))
}

func TestPrivateReportURLMatchesInStaffSuggestions(t *testing.T) {
	t.Parallel()
	server, expert := startWithMember(t, model.RoleExpert)
	verdictID := publishClaim(expert, "Turbines are noisy", "")

	response := expert.Get("/staff/reports/" + server.SubmitURL(articleURL).String() + "/suggestions")

	testutil.AssertEqual(t, []matchSummary{{verdictID, model.MatchByURL}}, summarizeMatches(response))
}

func TestRetractedVerdictDoesNotMatch(t *testing.T) {
	t.Parallel()
	server, editor := startWithMember(t, model.RoleEditor)
	retractVerdict(editor, publishClaim(editor, "Turbines are noisy", articleURL)).ExpectStatus(http.StatusOK)

	response := server.Post("/verdicts/matches", api.MatchRequest{URL: new(articleURL), Text: new("Turbines are noisy")})

	testutil.AssertEqual(t, []matchSummary{}, summarizeMatches(response))
}

func TestMatchRefusesTextOver5000Characters(t *testing.T) {
	t.Parallel()
	request := api.MatchRequest{Text: new(strings.Repeat("ż", 5001))}

	apptest.Start(t).Post("/verdicts/matches", request).ExpectFieldError("text", model.FieldTooLong)
}

func TestMatchRefusesLimitOver10(t *testing.T) {
	t.Parallel()
	apptest.Start(t).Post("/verdicts/matches", api.MatchRequest{Limit: new(11)}).ExpectFieldError("limit", model.FieldInvalidValue)
}

func TestSearchFindsVerdictRightAfterPublication(t *testing.T) {
	t.Parallel()
	server, expert := startWithMember(t, model.RoleExpert)
	publishClaim(expert, "Turbines are noisy", "")
	verdictID := publishClaim(expert, "Antybiotyki leczą grypę", "")

	testutil.AssertEqual(t, []uuid.UUID{verdictID}, listCardIDs(server.ListVerdicts("q=antybiotyk+na+grype")))
}

func TestSearchLooksUpPastedLink(t *testing.T) {
	t.Parallel()
	server, expert := startWithMember(t, model.RoleExpert)
	verdictID := publishClaim(expert, "Turbines are noisy", articleURL)

	actual := server.ListVerdicts("q=" + url.QueryEscape("www.news.example/articles/42?fbclid=1"))

	testutil.AssertEqual(t, []uuid.UUID{verdictID}, listCardIDs(actual))
}

func TestSearchCursorContinuesResults(t *testing.T) {
	t.Parallel()
	server, expert := startWithMember(t, model.RoleExpert)
	publishNewestFirst(expert, 3)
	expected := listCardIDs(server.ListVerdicts("q=antibiotics"))

	firstPage := server.ListVerdicts("q=antibiotics&limit=2")
	lastPage := server.ListVerdicts("q=antibiotics&limit=2&cursor=" + *firstPage.NextCursor)

	testutil.AssertEqual(t, expected, append(listCardIDs(firstPage), listCardIDs(lastPage)...))
	testutil.AssertEqual(t, new(3), lastPage.TotalCount)
}
