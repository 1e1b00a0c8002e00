package api_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"

	"lakmus/server/internal/api"
	"lakmus/server/internal/apptest"
	"lakmus/server/internal/model"
	"lakmus/server/internal/testutil"
)

func TestSubmitStoresCleanedFields(t *testing.T) {
	t.Parallel()
	server, expert := startWithMember(t, model.RoleExpert)
	submission := apptest.NewSubmission()
	submission.URL, submission.Question = " Żółw.example/łódź ", " Czy to правда? 🤔\n"

	actual := expert.GetReport(server.Submit(submission).ID)

	expected := []string{"https://żółw.example/łódź", "xn--w-uga1v8h.example", "Czy to правда? 🤔", "received"}
	testutil.AssertEqual(t, expected, []string{actual.URL, actual.URLHost, actual.Question, string(actual.Status)})
}

func TestSubmitNamesInvalidFieldAndStoresNothing(t *testing.T) {
	t.Parallel()
	server := apptest.Start(t)
	submission := apptest.NewSubmission()
	submission.Question = "True?"

	server.Post("/reports", submission).ExpectFieldError("question", model.FieldTooShort)

	testutil.AssertEqual(t, 0, countRows(t, server, "reports")+countRows(t, server, "notification_tickets"))
}

func TestRepeatedSubmissionReturnsFirstReceipt(t *testing.T) {
	t.Parallel()
	server := apptest.Start(t)
	submission := apptest.NewSubmission()
	submission.Images = []model.SubmittedImage{{StorageKey: server.UploadImage()}}
	expected := server.Submit(submission)

	actual := apptest.Decode[api.Receipt](server.Post("/reports", submission), http.StatusOK)

	testutil.AssertEqual(t, expected, actual)
}

func TestParallelRepeatsStoreOneReport(t *testing.T) {
	t.Parallel()
	server := apptest.Start(t)
	submission := apptest.NewSubmission()

	actual := countStatuses(10, func(int) apptest.Response { return server.Post("/reports", submission) })

	testutil.AssertEqual(t, map[int]int{http.StatusCreated: 1, http.StatusOK: 9}, actual)
}

func TestReportIDOfAnotherDeviceConflicts(t *testing.T) {
	t.Parallel()
	server := apptest.Start(t)
	submission := apptest.NewSubmission()
	server.Submit(submission)
	submission.DeviceID = "another-device"

	server.Post("/reports", submission).ExpectProblem(http.StatusConflict, model.CodeReportIDConflict)
}

func newDeviceSubmission() model.Submission {
	submission := apptest.NewSubmission()
	submission.DeviceID = "one-device"
	return submission
}

// startAtDailyLimit returns a server where the device of newDeviceSubmission has sent 10 reports.
func startAtDailyLimit(t *testing.T) (server *apptest.Server, lastSubmission model.Submission) {
	t.Helper()
	server = apptest.Start(t)
	for range 10 {
		lastSubmission = newDeviceSubmission()
		server.Submit(lastSubmission)
	}
	return server, lastSubmission
}

func TestEleventhReportWithin24HoursIsRefused(t *testing.T) {
	t.Parallel()
	server, _ := startAtDailyLimit(t)
	server.AdvanceClock(23 * time.Hour)

	server.Post("/reports", newDeviceSubmission()).ExpectProblem(http.StatusTooManyRequests, model.CodeDailyLimitReached)
}

func TestDailyLimitEndsAfter24Hours(t *testing.T) {
	t.Parallel()
	server, _ := startAtDailyLimit(t)
	server.AdvanceClock(24 * time.Hour)

	server.Post("/reports", newDeviceSubmission()).ExpectStatus(http.StatusCreated)
}

func TestRepeatIsAnsweredAtDailyLimit(t *testing.T) {
	t.Parallel()
	server, lastSubmission := startAtDailyLimit(t)

	server.Post("/reports", lastSubmission).ExpectStatus(http.StatusOK)
}

func TestFiftyParallelReportsFromOneDeviceStoreTen(t *testing.T) {
	t.Parallel()
	server := apptest.Start(t)

	actual := countStatuses(50, func(int) apptest.Response { return server.Post("/reports", newDeviceSubmission()) })

	testutil.AssertEqual(t, map[int]int{http.StatusCreated: 10, http.StatusTooManyRequests: 40}, actual)
	testutil.AssertEqual(t, 10, countRows(t, server, "reports"))
}

func TestStatusListsKnownReportsOnly(t *testing.T) {
	t.Parallel()
	server, expert := startWithMember(t, model.RoleExpert)
	receipt := server.Submit(apptest.NewSubmission())
	expert.Act(receipt.ID, "reject", api.Rejection{Reason: "An opinion."}).ExpectStatus(http.StatusOK)

	response := server.Get("/reports/status?ids=" + uuid.NewString() + ",malformed," + receipt.ID.String())

	expected := []api.ReportProgress{{ID: receipt.ID, RefCode: receipt.RefCode, Status: model.StatusRejected, RejectReason: new("An opinion.")}}
	testutil.AssertEqual(t, expected, apptest.Decode[api.ReportProgressList](response, http.StatusOK).Items)
}

func TestStatusRefusesMoreThanFiftyIDs(t *testing.T) {
	t.Parallel()
	ids := strings.Repeat(uuid.NewString()+",", 50) + uuid.NewString()

	apptest.Start(t).Get("/reports/status?ids="+ids).ExpectFieldError("ids", model.FieldTooMany)
}
