package api_test

import (
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/google/uuid"

	"lakmus/server/internal/api"
	"lakmus/server/internal/apptest"
	"lakmus/server/internal/model"
	"lakmus/server/internal/testutil"
)

// publishNewestFirst publishes count verdicts, and returns their ids in list order.
func publishNewestFirst(member apptest.Member, count int) []uuid.UUID {
	var ids []uuid.UUID
	for range count {
		ids = append(ids, member.Publish(apptest.NewPublication()))
	}
	slices.Reverse(ids)
	return ids
}

func TestEmptyDatabaseListsNoVerdicts(t *testing.T) {
	t.Parallel()
	testutil.AssertEqual(t, api.VerdictPage{Items: []model.VerdictCard{}}, apptest.Start(t).ListVerdicts(""))
}

func TestCategoriesHaveBothNames(t *testing.T) {
	t.Parallel()
	actual := apptest.Decode[api.CategoryList](apptest.Start(t).Get("/categories"), http.StatusOK).Items[0]

	testutil.AssertEqual(t, model.Category{ID: "health", NameEn: "Health", NamePl: "Zdrowie", Sort: 1}, actual)
}

func TestVerdictIsListedOnlyUnderItsCategory(t *testing.T) {
	t.Parallel()
	server, expert := startWithMember(t, model.RoleExpert)

	verdictID := expert.Publish(apptest.NewPublication())

	testutil.AssertEqual(t, []uuid.UUID{verdictID}, listCardIDs(server.ListVerdicts("category=health")))
	testutil.AssertEqual(t, []uuid.UUID{}, listCardIDs(server.ListVerdicts("category=economy")))
}

func TestPageNumberSelectsPage(t *testing.T) {
	t.Parallel()
	server, expert := startWithMember(t, model.RoleExpert)
	ids := publishNewestFirst(expert, 5)

	testutil.AssertEqual(t, ids[2:4], listCardIDs(server.ListVerdicts("limit=2&page=2")))
}

func TestCursorIgnoresVerdictPublishedBetweenPages(t *testing.T) {
	t.Parallel()
	server, expert := startWithMember(t, model.RoleExpert)
	ids := publishNewestFirst(expert, 4)
	cursor := *server.ListVerdicts("limit=2").NextCursor
	expert.Publish(apptest.NewPublication())

	actual := server.ListVerdicts("limit=2&cursor=" + cursor)

	testutil.AssertEqual(t, ids[2:], listCardIDs(actual))
	testutil.AssertEqual(t, nil, actual.NextCursor)
}

func TestListRefusesInvalidParameters(t *testing.T) {
	t.Parallel()
	server := apptest.Start(t)
	expectedErrors := map[string]model.FieldError{
		"limit=0":                        {Field: "limit", Code: model.FieldInvalidValue},
		"limit=51":                       {Field: "limit", Code: model.FieldInvalidValue},
		"page=0":                         {Field: "page", Code: model.FieldInvalidValue},
		"page=501":                       {Field: "page", Code: model.FieldInvalidValue},
		"page=9223372036854775807":       {Field: "page", Code: model.FieldInvalidValue},
		"cursor=nonsense":                {Field: "cursor", Code: model.FieldInvalidValue},
		"category=%00":                   {Field: "category", Code: model.FieldInvalidCharacters},
		"q=%FF":                          {Field: "q", Code: model.FieldInvalidCharacters},
		"q=" + strings.Repeat("a", 2049): {Field: "q", Code: model.FieldTooLong},
	}
	for query, expected := range expectedErrors {
		server.Get("/verdicts?"+query).ExpectFieldError(expected.Field, expected.Code)
	}
}

func TestVerdictDetailHasEveryPublicField(t *testing.T) {
	t.Parallel()
	server, assignee, reportID := startWithAssignedReport(t)
	publication := apptest.NewPublication()
	verdictID := assignee.SaveVerdict(reportID, publication).ID

	actual := server.GetVerdict(verdictID)

	testutil.AssertEqual(t, api.Verdict{
		ID:          verdictID,
		ClaimTitle:  publication.ClaimTitle,
		Value:       new(model.RatingFalse),
		CategoryID:  "health",
		PublishedAt: assignee.GetReport(reportID).UpdatedAt,
		ReportCount: 1,
		CheckedURL:  articleURL,
		Question:    apptest.NewSubmission().Question,
		Body:        publication.Body,
		Sources:     publication.Sources,
		Author:      &api.Author{DisplayName: assignee.DisplayName, Role: model.RoleExpert},
		Corrections: []model.Correction{},
		ShareURL:    apptest.PublicURL + "/verdict/" + verdictID.String(),
	}, actual)
}

func TestUnknownAndMalformedVerdictIDsAreNotFound(t *testing.T) {
	t.Parallel()
	server := apptest.Start(t)
	for _, id := range []string{uuid.NewString(), "malformed", "%00"} {
		server.Get("/verdicts/"+id).ExpectProblem(http.StatusNotFound, model.CodeNotFound)
	}
}
