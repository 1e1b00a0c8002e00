package api_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"

	"lakmus/server/internal/api"
	"lakmus/server/internal/apptest"
	"lakmus/server/internal/model"
	"lakmus/server/internal/testutil"
)

func newCorrection() model.VerdictCorrection {
	correction := model.VerdictCorrection{VerdictInput: apptest.NewPublication().VerdictInput, Version: 1, CorrectionNote: "The rating was too strict."}
	correction.Value = model.RatingMisleading
	return correction
}

func correctVerdict(member apptest.Member, id uuid.UUID, correction model.VerdictCorrection) apptest.Response {
	return member.Send(http.MethodPut, "/staff/verdicts/"+id.String(), correction)
}

func startWithVerdict(t *testing.T, authorRole model.Role) (server *apptest.Server, author apptest.Member, verdictID uuid.UUID) {
	t.Helper()
	server, author = startWithMember(t, authorRole)
	return server, author, author.Publish(apptest.NewPublication())
}

func TestCorrectionShowsNewContentWithNote(t *testing.T) {
	t.Parallel()
	server, author, verdictID := startWithVerdict(t, model.RoleExpert)

	correctVerdict(author, verdictID, newCorrection()).ExpectStatus(http.StatusOK)

	actual := server.GetVerdict(verdictID)
	testutil.AssertEqual(t, new(model.RatingMisleading), actual.Value)
	testutil.AssertEqual(t, "The rating was too strict.", actual.Corrections[0].Note)
}

func TestCorrectionKeepsEarlierVersion(t *testing.T) {
	t.Parallel()
	_, author, verdictID := startWithVerdict(t, model.RoleExpert)
	getHistory := func() api.StaffVerdict {
		return apptest.Decode[api.StaffVerdict](author.Get("/staff/verdicts/"+verdictID.String()), http.StatusOK)
	}
	expected := []api.VerdictVersion{getHistory().Current}

	correctVerdict(author, verdictID, newCorrection()).ExpectStatus(http.StatusOK)

	testutil.AssertEqual(t, expected, getHistory().EarlierVersions)
}

func TestCorrectionRequiresNote(t *testing.T) {
	t.Parallel()
	_, author, verdictID := startWithVerdict(t, model.RoleExpert)
	correction := newCorrection()
	correction.CorrectionNote = " "

	correctVerdict(author, verdictID, correction).ExpectFieldError("correctionNote", model.FieldRequired)
}

func TestStaleCorrectionConflicts(t *testing.T) {
	t.Parallel()
	_, author, verdictID := startWithVerdict(t, model.RoleExpert)
	correctVerdict(author, verdictID, newCorrection()).ExpectStatus(http.StatusOK)

	correctVerdict(author, verdictID, newCorrection()).ExpectProblem(http.StatusConflict, model.CodeStaleVersion)
}

func TestRetractedVerdictLeavesListAndSearch(t *testing.T) {
	t.Parallel()
	server, editor, verdictID := startWithVerdict(t, model.RoleEditor)

	retractVerdict(editor, verdictID).ExpectStatus(http.StatusOK)

	testutil.AssertEqual(t, []uuid.UUID{}, listCardIDs(server.ListVerdicts("")))
	testutil.AssertEqual(t, []uuid.UUID{}, listCardIDs(server.ListVerdicts("q=antibiotics")))
}

func TestRetractedVerdictShowsReasonInPlaceOfRating(t *testing.T) {
	t.Parallel()
	server, editor, verdictID := startWithVerdict(t, model.RoleEditor)

	retractVerdict(editor, verdictID).ExpectStatus(http.StatusOK)

	actual := server.GetVerdict(verdictID)
	testutil.AssertEqual(t, nil, actual.Value)
	testutil.AssertEqual(t, "", actual.Body)
	testutil.AssertEqual(t, "The source was forged.", actual.Retraction.Reason)
}

func TestRetractedVerdictCannotBeCorrected(t *testing.T) {
	t.Parallel()
	_, editor, verdictID := startWithVerdict(t, model.RoleEditor)
	retractVerdict(editor, verdictID).ExpectStatus(http.StatusOK)

	correctVerdict(editor, verdictID, newCorrection()).ExpectProblem(http.StatusConflict, model.CodeVerdictRetracted)
}

func TestRetractedVerdictHidesReportAndSubmittersText(t *testing.T) {
	t.Parallel()
	server, editor := startWithMember(t, model.RoleEditor)
	verdictID := editor.SaveVerdict(server.SubmitURL(articleURL), apptest.NewPublication()).ID

	retractVerdict(editor, verdictID).ExpectStatus(http.StatusOK)

	for _, path := range []string{"/verdicts/", "/verdict/"} {
		body := server.Get(path + verdictID.String()).ExpectStatus(http.StatusOK).Body
		testutil.AssertOmits(t, string(body), apptest.NewPublication().Body, apptest.NewSubmission().Question, articleURL)
	}
}
