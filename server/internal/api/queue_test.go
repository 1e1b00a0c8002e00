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

type rowSummary struct {
	ID          uuid.UUID
	ReportCount int
}

func summarizeRows(page api.QueuePage) []rowSummary {
	rows := []rowSummary{}
	for _, row := range page.Items {
		rows = append(rows, rowSummary{row.ID, row.ReportCount})
	}
	return rows
}

func TestQueueListsMostReportedFirstThenOldest(t *testing.T) {
	t.Parallel()
	server, expert := startWithMember(t, model.RoleExpert)
	older := server.SubmitURL("https://news.example/articles/1")
	newer := server.SubmitURL("https://news.example/articles/2")
	group := server.SubmitURL(articleURL)
	server.SubmitURL("http://www.news.example/articles/42/?utm_source=chat")

	testutil.AssertEqual(t, []rowSummary{{group, 2}, {older, 1}, {newer, 1}}, summarizeRows(expert.GetQueue("status=received")))
}

func TestQueueNeverGroupsHomePages(t *testing.T) {
	t.Parallel()
	server, expert := startWithMember(t, model.RoleExpert)
	first, second := server.SubmitURL("https://news.example/"), server.SubmitURL("https://news.example/")

	testutil.AssertEqual(t, []rowSummary{{first, 1}, {second, 1}}, summarizeRows(expert.GetQueue("")))
}

func TestQueueListsLastClosedFirst(t *testing.T) {
	t.Parallel()
	server, expert := startWithMember(t, model.RoleExpert)
	older, newer := server.SubmitURL(articleURL), server.SubmitURL(articleURL)
	expert.Act(newer, "reject", api.Rejection{Reason: "Satire."}).ExpectStatus(http.StatusOK)
	expert.Act(older, "reject", api.Rejection{Reason: "Satire."}).ExpectStatus(http.StatusOK)

	testutil.AssertEqual(t, []rowSummary{{older, 1}, {newer, 1}}, summarizeRows(expert.GetQueue("status=rejected")))
}

func TestQueueCountsReportsByStatus(t *testing.T) {
	t.Parallel()
	server, expert := startWithMember(t, model.RoleExpert)
	server.SubmitURL(articleURL)
	server.SubmitURL(articleURL)
	expert.Act(server.SubmitURL(articleURL), "assign", nil).ExpectStatus(http.StatusOK)
	expert.Publish(apptest.NewPublication())

	testutil.AssertEqual(t, api.StatusCounts{Received: 2, InReview: 1, Verified: 1}, expert.GetQueue("").CountsByStatus)
}

func TestQueueCursorReachesEveryRowOnce(t *testing.T) {
	t.Parallel()
	server, expert := startWithMember(t, model.RoleExpert)
	var expected []rowSummary
	for range 35 {
		expected = append(expected, rowSummary{server.Submit(apptest.NewSubmission()).ID, 1})
	}

	firstPage := expert.GetQueue("")
	lastPage := expert.GetQueue("cursor=" + *firstPage.NextCursor)

	testutil.AssertEqual(t, expected, append(summarizeRows(firstPage), summarizeRows(lastPage)...))
	testutil.AssertEqual(t, nil, lastPage.NextCursor)
}

func TestQueueRefusesUnknownStatus(t *testing.T) {
	t.Parallel()
	_, expert := startWithMember(t, model.RoleExpert)

	expert.Get("/staff/queue?status=done").ExpectFieldError("status", model.FieldInvalidValue)
}

func TestDuplicatesArePagedOldestFirst(t *testing.T) {
	t.Parallel()
	server, expert := startWithMember(t, model.RoleExpert)
	path := "/staff/reports/" + server.SubmitURL(articleURL).String() + "/duplicates?limit=1"
	expected := []uuid.UUID{server.SubmitURL(articleURL), server.SubmitURL(articleURL)}

	firstPage := apptest.Decode[api.DuplicatePage](expert.Get(path), http.StatusOK)
	lastPage := apptest.Decode[api.DuplicatePage](expert.Get(path+"&cursor="+*firstPage.NextCursor), http.StatusOK)

	testutil.AssertEqual(t, expected, []uuid.UUID{firstPage.Items[0].ID, lastPage.Items[0].ID})
}

func TestReportNamesWhoReviewsItsPublication(t *testing.T) {
	t.Parallel()
	server, expert := startWithMember(t, model.RoleExpert)
	expert.Act(server.SubmitURL(articleURL), "assign", nil).ExpectStatus(http.StatusOK)

	actual := expert.GetReport(server.SubmitURL(articleURL))

	testutil.AssertEqual(t, []model.StaffProfile{expert.StaffProfile}, actual.DuplicateAssignees)
}

func TestDuplicatesRefuseLimitOver500(t *testing.T) {
	t.Parallel()
	_, assignee, reportID := startWithAssignedReport(t)

	assignee.Get("/staff/reports/"+reportID.String()+"/duplicates?limit=501").ExpectFieldError("limit", model.FieldInvalidValue)
}
