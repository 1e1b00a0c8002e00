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

var satireRejection = api.Rejection{Reason: "This is satire."}

// startWithAssignedReport returns a report that an expert has in review.
func startWithAssignedReport(t *testing.T) (server *apptest.Server, assignee apptest.Member, reportID uuid.UUID) {
	t.Helper()
	server, assignee = startWithMember(t, model.RoleExpert)
	reportID = server.SubmitURL(articleURL)
	assignee.Act(reportID, "assign", nil).ExpectStatus(http.StatusOK)
	return server, assignee, reportID
}

func TestAssignConflictNamesAssignee(t *testing.T) {
	t.Parallel()
	server, assignee, reportID := startWithAssignedReport(t)

	problem := server.CreateMember(model.RoleEditor).Act(reportID, "assign", nil).ExpectProblem(http.StatusConflict, model.CodeAlreadyAssigned)

	testutil.AssertEqual(t, &assignee.StaffProfile, problem.Assignee)
}

func TestOneOfTwentySimultaneousAssignsWins(t *testing.T) {
	t.Parallel()
	server := apptest.Start(t)
	reportID := server.SubmitURL(articleURL)
	var members []apptest.Member
	for range 20 {
		members = append(members, server.CreateMember(model.RoleExpert))
	}

	actual := countStatuses(20, func(index int) apptest.Response { return members[index].Act(reportID, "assign", nil) })

	testutil.AssertEqual(t, map[int]int{http.StatusOK: 1, http.StatusConflict: 19}, actual)
}

func TestOverlappingSelectionsDoNotDeadlock(t *testing.T) {
	t.Parallel()
	server, expert := startWithMember(t, model.RoleExpert)
	var reportIDs []uuid.UUID
	for range 20 {
		reportIDs = append(reportIDs, server.SubmitURL(articleURL))
	}

	actual := countStatuses(20, func(index int) apptest.Response {
		return expert.Act(reportIDs[index], "assign", api.Selection{DuplicateReportIds: new(model.ReportIDs(reportIDs))})
	})

	testutil.AssertEqual(t, map[int]int{http.StatusOK: 20}, actual)
}

func TestReleaseReturnsReportToQueue(t *testing.T) {
	t.Parallel()
	_, assignee, reportID := startWithAssignedReport(t)

	assignee.Act(reportID, "release", nil).ExpectStatus(http.StatusOK)

	testutil.AssertEqual(t, api.StatusCounts{Received: 1}, assignee.GetQueue("").CountsByStatus)
}

func TestExpertCannotCloseAnotherPersonsReport(t *testing.T) {
	t.Parallel()
	server, _, reportID := startWithAssignedReport(t)

	server.CreateMember(model.RoleExpert).Act(reportID, "reject", satireRejection).ExpectProblem(http.StatusConflict, model.CodeAlreadyAssigned)
}

func TestEditorCanCloseAnotherPersonsReport(t *testing.T) {
	t.Parallel()
	server, _, reportID := startWithAssignedReport(t)

	server.CreateMember(model.RoleEditor).Act(reportID, "reject", satireRejection).ExpectStatus(http.StatusOK)
}

func TestRejectRequiresReason(t *testing.T) {
	t.Parallel()
	_, assignee, reportID := startWithAssignedReport(t)

	assignee.Act(reportID, "reject", api.Rejection{Reason: " \n"}).ExpectFieldError("reason", model.FieldRequired)
}

func TestRejectMailsReasonAndDeletesTicket(t *testing.T) {
	t.Parallel()
	server, assignee, reportID := startWithAssignedReport(t)

	assignee.Act(reportID, "reject", satireRejection).ExpectStatus(http.StatusOK)

	testutil.AssertContains(t, server.WaitForMail(1)[0].Text, satireRejection.Reason)
	waitUntilNoTickets(t, server)
}

func TestClosedReportIsFinal(t *testing.T) {
	t.Parallel()
	_, assignee, reportID := startWithAssignedReport(t)
	assignee.Act(reportID, "reject", satireRejection).ExpectStatus(http.StatusOK)

	assignee.Act(reportID, "release", nil).ExpectProblem(http.StatusConflict, model.CodeReportClosed)
}

func TestActionSkipsIneligibleDuplicates(t *testing.T) {
	t.Parallel()
	server, assignee, assignedID := startWithAssignedReport(t)
	closedID := server.SubmitURL(articleURL)
	assignee.Act(closedID, "reject", satireRejection).ExpectStatus(http.StatusOK)
	skippedIDs := []uuid.UUID{assignedID, closedID, server.SubmitURL("https://news.example/articles/43"), uuid.New()}
	reportID, duplicateIDs := server.SubmitURL(articleURL), append([]uuid.UUID{server.SubmitURL(articleURL)}, skippedIDs...)

	response := server.CreateMember(model.RoleEditor).Act(reportID, "assign", api.Selection{DuplicateReportIds: new(model.ReportIDs(duplicateIDs))})

	expected := api.ActionResult{ID: reportID, Status: model.StatusInReview, ReportCount: 2, SkippedReportIds: skippedIDs}
	testutil.AssertEqual(t, expected, apptest.Decode[api.ActionResult](response, http.StatusOK))
}

func TestActionRefusesMoreThan5000Duplicates(t *testing.T) {
	t.Parallel()
	_, assignee, reportID := startWithAssignedReport(t)
	selection := api.Selection{DuplicateReportIds: new(make(model.ReportIDs, 5001))}

	assignee.Act(reportID, "assign", selection).ExpectFieldError("duplicateReportIds", model.FieldTooMany)
}

func TestLinkMailsExistingVerdict(t *testing.T) {
	t.Parallel()
	server, assignee, reportID := startWithAssignedReport(t)
	verdictID := assignee.Publish(apptest.NewPublication())

	assignee.Act(reportID, "link", api.VerdictLink{VerdictID: verdictID.String()}).ExpectStatus(http.StatusOK)

	testutil.AssertContains(t, server.WaitForMail(2)[1].Text, "/verdict/"+verdictID.String())
}

func TestLinkRaisesReportCount(t *testing.T) {
	t.Parallel()
	server, assignee, reportID := startWithAssignedReport(t)
	verdictID := assignee.Publish(apptest.NewPublication())

	assignee.Act(reportID, "link", api.VerdictLink{VerdictID: verdictID.String()}).ExpectStatus(http.StatusOK)

	testutil.AssertEqual(t, 2, server.GetVerdict(verdictID).ReportCount)
}

func TestLinkRefusesDraftVerdict(t *testing.T) {
	t.Parallel()
	server, assignee, reportID := startWithAssignedReport(t)
	draft := assignee.SaveVerdict(server.SubmitURL(articleURL), model.VerdictSubmission{})

	assignee.Act(reportID, "link", api.VerdictLink{VerdictID: draft.ID.String()}).ExpectFieldError("verdictId", model.FieldInvalidValue)
}

func TestLinkRefusesRetractedVerdict(t *testing.T) {
	t.Parallel()
	server, editor := startWithMember(t, model.RoleEditor)
	verdictID := editor.Publish(apptest.NewPublication())
	retractVerdict(editor, verdictID).ExpectStatus(http.StatusOK)

	response := editor.Act(server.SubmitURL(articleURL), "link", api.VerdictLink{VerdictID: verdictID.String()})

	response.ExpectProblem(http.StatusConflict, model.CodeVerdictRetracted)
}

func TestLinkNamesMalformedVerdictID(t *testing.T) {
	t.Parallel()
	_, assignee, reportID := startWithAssignedReport(t)

	assignee.Act(reportID, "link", api.VerdictLink{VerdictID: "42"}).ExpectFieldError("verdictId", model.FieldInvalidValue)
}
