package api_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/google/uuid"

	"lakmus/server/internal/api"
	"lakmus/server/internal/apptest"
	"lakmus/server/internal/model"
	"lakmus/server/internal/testutil"
)

func newDraft(claimTitle string, version int) model.VerdictSubmission {
	return model.VerdictSubmission{VerdictInput: model.VerdictInput{ClaimTitle: claimTitle}, Version: version}
}

func TestPublishMailsLinkAndDeletesTicket(t *testing.T) {
	t.Parallel()
	server, expert := startWithMember(t, model.RoleExpert)

	verdictID := expert.Publish(apptest.NewPublication())

	testutil.AssertContains(t, server.WaitForMail(1)[0].Text, apptest.PublicURL+"/verdict/"+verdictID.String())
	waitUntilNoTickets(t, server)
}

func TestPublishVerifiesReport(t *testing.T) {
	t.Parallel()
	_, assignee, reportID := startWithAssignedReport(t)

	saved := assignee.SaveVerdict(reportID, apptest.NewPublication())

	actual := assignee.GetReport(reportID)
	testutil.AssertEqual(t, model.StatusVerified, actual.Status)
	testutil.AssertEqual(t, &saved.ID, actual.VerdictID)
}

func TestPublishNamesEveryMissingField(t *testing.T) {
	t.Parallel()
	_, assignee, reportID := startWithAssignedReport(t)

	response := assignee.Act(reportID, "verdict", model.VerdictSubmission{Publish: true})

	actual := response.ExpectProblem(http.StatusUnprocessableEntity, model.CodeValidationFailed).Detail
	testutil.AssertEqual(t, "claimTitle: required, value: required, categoryId: required, body: required, sources: required", actual)
}

func TestPublishRefusesScriptAsSource(t *testing.T) {
	t.Parallel()
	_, assignee, reportID := startWithAssignedReport(t)
	publication := apptest.NewPublication()
	publication.Sources[0].URL = "javascript:alert(1)"

	assignee.Act(reportID, "verdict", publication).ExpectFieldError("sources[0].url", model.FieldInvalidURL)
}

func TestPublishedVerdictShowsLinkWithoutTracking(t *testing.T) {
	t.Parallel()
	server, expert := startWithMember(t, model.RoleExpert)
	reportID := server.SubmitURL(articleURL + "?page=2&utm_source=chat&fbclid=private")

	saved := expert.SaveVerdict(reportID, apptest.NewPublication())

	testutil.AssertEqual(t, articleURL+"?page=2", server.GetVerdict(saved.ID).CheckedURL)
}

func TestPublishAcceptsRedirectWhoseTargetIsNotUTF8(t *testing.T) {
	t.Parallel()
	server, expert := startWithMember(t, model.RoleExpert)
	publication := apptest.NewPublication()
	publication.CheckedURL = new("https://l.facebook.com/l.php?u=https://news.example/%B3%F3d%BC")

	testutil.AssertEqual(t, "https://news.example/%B3%F3d%BC", server.GetVerdict(expert.Publish(publication)).CheckedURL)
}

func TestQuestionAndLinkClearedInDraftStayPrivate(t *testing.T) {
	t.Parallel()
	server, assignee, reportID := startWithAssignedReport(t)
	draft := newDraft("", 0)
	draft.Question, draft.CheckedURL = new(""), new("")
	publication := apptest.NewPublication()
	publication.Version = assignee.SaveVerdict(reportID, draft).Version

	actual := server.GetVerdict(assignee.SaveVerdict(reportID, publication).ID)

	testutil.AssertEqual(t, "", actual.Question+actual.CheckedURL)
}

func TestTwoSimultaneousPublishesMakeOneVerdict(t *testing.T) {
	t.Parallel()
	server, assignee, reportID := startWithAssignedReport(t)

	actual := countStatuses(2, func(int) apptest.Response { return assignee.Act(reportID, "verdict", apptest.NewPublication()) })

	testutil.AssertEqual(t, map[int]int{http.StatusOK: 1, http.StatusConflict: 1}, actual)
	testutil.AssertEqual(t, 1, countRows(t, server, "verdicts"))
}

func TestOnePublishAnswers500ReportsWithOneMailPerAddress(t *testing.T) {
	t.Parallel()
	server, expert := startWithMember(t, model.RoleExpert)
	linkForms := []string{"https://www.youtube.com/watch?v=AbCdEfGhIjK&si=%d", "https://youtu.be/AbCdEfGhIjK?si=%d", "m.youtube.com/watch?v=AbCdEfGhIjK&t=%d"}
	publication := apptest.NewPublication()
	for index := range 500 {
		submission := apptest.NewSubmission()
		submission.URL = fmt.Sprintf(linkForms[index%len(linkForms)], index)
		submission.Email = fmt.Sprintf("reader%d@mail.example", index%100)
		publication.DuplicateReportIDs = append(publication.DuplicateReportIDs, server.Submit(submission).ID)
	}
	reportID := publication.DuplicateReportIDs[0]
	testutil.AssertEqual(t, []rowSummary{{reportID, 500}}, summarizeRows(expert.GetQueue("")))

	expert.SaveVerdict(reportID, publication)

	waitUntilNoTickets(t, server)
	testutil.AssertEqual(t, api.StatusCounts{Verified: 500}, expert.GetQueue("").CountsByStatus)
	for index := range 100 {
		testutil.AssertEqual(t, 1, len(server.SMTP.MessagesTo(fmt.Sprintf("reader%d@mail.example", index))))
	}
}

func TestSavingDraftAssignsOnlyItsReport(t *testing.T) {
	t.Parallel()
	server, expert := startWithMember(t, model.RoleExpert)
	draft := newDraft("Incomplete", 0)
	draft.DuplicateReportIDs = []uuid.UUID{server.SubmitURL(articleURL)}

	expert.SaveVerdict(server.SubmitURL(articleURL), draft)

	testutil.AssertEqual(t, api.StatusCounts{Received: 1, InReview: 1}, expert.GetQueue("").CountsByStatus)
}

func TestDraftIsHiddenFromReaders(t *testing.T) {
	t.Parallel()
	server, assignee, reportID := startWithAssignedReport(t)

	draft := assignee.SaveVerdict(reportID, newDraft("Incomplete", 0))

	server.Get("/verdicts/"+draft.ID.String()).ExpectProblem(http.StatusNotFound, model.CodeNotFound)
}

func TestStaleDraftVersionConflicts(t *testing.T) {
	t.Parallel()
	_, assignee, reportID := startWithAssignedReport(t)
	assignee.SaveVerdict(reportID, newDraft("First", 0))
	assignee.SaveVerdict(reportID, newDraft("Second", 1))

	assignee.Act(reportID, "verdict", newDraft("Stale", 1)).ExpectProblem(http.StatusConflict, model.CodeStaleVersion)
}

func TestDraftSurvivesRelease(t *testing.T) {
	t.Parallel()
	_, assignee, reportID := startWithAssignedReport(t)
	assignee.SaveVerdict(reportID, newDraft("Incomplete", 0))

	assignee.Act(reportID, "release", nil).ExpectStatus(http.StatusOK)

	testutil.AssertEqual(t, "Incomplete", assignee.GetReport(reportID).DraftVerdict.ClaimTitle)
}

func TestRejectDeletesDraft(t *testing.T) {
	t.Parallel()
	server, assignee, reportID := startWithAssignedReport(t)
	assignee.SaveVerdict(reportID, newDraft("Incomplete", 0))

	assignee.Act(reportID, "reject", satireRejection).ExpectStatus(http.StatusOK)

	testutil.AssertEqual(t, 0, countRows(t, server, "verdicts"))
}
