package systemtest

import (
	"bytes"
	"crypto/rand"
	"crypto/sha256"
	"errors"
	"image"
	"image/jpeg"
	"mime/multipart"
	"net/http"
	"net/url"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"golang.org/x/crypto/bcrypt"

	"lakmus/server/internal/model"
	"lakmus/server/internal/testutil"
)

const editorEmail = "editor@team.example"

var verdictInput = model.VerdictInput{
	ClaimTitle: "Antibiotics cure influenza", Value: model.RatingFalse, CategoryID: "health", Body: "Influenza is viral.",
	Sources: []model.Source{{Title: "Study", URL: "https://journal.example/study"}},
}

// signInEditor creates an editor and returns a token. A cheap hash saves seconds under -race.
func (d *deployment) signInEditor(r *replica) string {
	d.t.Helper()
	password, emailDigest := rand.Text(), sha256.Sum256([]byte(editorEmail))
	passwordHash, err := bcrypt.GenerateFromPassword([]byte(password), bcrypt.MinCost)
	testutil.RequireNoError(d.t, err)
	_, err = d.database.Exec(d.t.Context(), `
		INSERT INTO staff_users (id, email_digest, password_hash, display_name, role, is_active, created_at)
		VALUES ($1, $2, $3, 'Editor', 'editor', true, now())`, uuid.New(), emailDigest[:], passwordHash)
	testutil.RequireNoError(d.t, err)
	result := r.send(http.MethodPost, "/staff/session", "", map[string]string{"email": editorEmail, "password": password})
	return decodeBody[struct{ Token string }](d.t, http.StatusOK, result).Token
}

// newSubmission returns a report from a new device. All of them concern one publication.
func newSubmission(email string, storageKeys ...string) model.Submission {
	submission := model.Submission{
		ID: uuid.NewString(), DeviceID: uuid.NewString(), Email: email, Locale: model.LocaleEnglish,
		URL: "https://news.example/health/2027/miracle-cure-12345", Question: "Is this statement correct?",
	}
	for _, storageKey := range storageKeys {
		submission.Images = append(submission.Images, model.SubmittedImage{StorageKey: storageKey})
	}
	return submission
}

func (r *replica) sendSubmission(submission model.Submission) response {
	return r.send(http.MethodPost, "/reports", "", submission)
}

func (r *replica) submitReport(submission model.Submission) uuid.UUID {
	r.t.Helper()
	return decodeBody[struct{ ID uuid.UUID }](r.t, http.StatusCreated, r.sendSubmission(submission)).ID
}

func (r *replica) submitReports(emails ...string) []uuid.UUID {
	r.t.Helper()
	var reportIDs []uuid.UUID
	for _, email := range emails {
		reportIDs = append(reportIDs, r.submitReport(newSubmission(email)))
	}
	return reportIDs
}

func (r *replica) sendPublication(token string, reportIDs []uuid.UUID) response {
	submission := model.VerdictSubmission{VerdictInput: verdictInput, Publish: true, DuplicateReportIDs: reportIDs[1:]}
	return r.send(http.MethodPost, "/staff/reports/"+reportIDs[0].String()+"/verdict", token, submission)
}

// publishVerdict answers the reports with verdictInput, and returns the verdict's id.
func (r *replica) publishVerdict(token string, reportIDs []uuid.UUID) string {
	r.t.Helper()
	return decodeBody[struct{ ID string }](r.t, http.StatusOK, r.sendPublication(token, reportIDs)).ID
}

func (r *replica) correctClaimTitle(token, verdictID, claimTitle string) {
	r.t.Helper()
	correction := model.VerdictCorrection{VerdictInput: verdictInput, Version: 1, CorrectionNote: "The claim was misquoted."}
	correction.ClaimTitle = claimTitle
	requireStatus(r.t, http.StatusOK, r.send(http.MethodPut, "/staff/verdicts/"+verdictID, token, correction))
}

func (r *replica) retractVerdict(token, verdictID string) {
	r.t.Helper()
	body := map[string]string{"reason": "A source was misread."}
	requireStatus(r.t, http.StatusOK, r.send(http.MethodPost, "/staff/verdicts/"+verdictID+"/retract", token, body))
}

// waitForSearchCount reads totalCount, which comes from the replica's own index.
func (r *replica) waitForSearchCount(query string, expected int) {
	r.t.Helper()
	testutil.WaitUntil(r.t, "the search for "+query+" has the expected count", func() bool {
		result := retryWhileUnavailable(r.t, func() response { return r.get("/verdicts?q=" + url.QueryEscape(query)) })
		return decodeBody[struct{ TotalCount int }](r.t, http.StatusOK, result).TotalCount == expected
	})
}

func (r *replica) sendUpload() response {
	var body bytes.Buffer
	form := multipart.NewWriter(&body)
	file, err := form.CreateFormFile("file", "screenshot.jpg")
	if err == nil {
		err = errors.Join(jpeg.Encode(file, image.NewGray(image.Rect(0, 0, 32, 16)), nil), form.Close())
	}
	if err != nil {
		return response{err: err}
	}
	return sendRequest(http.MethodPost, "http://"+r.address+"/uploads", http.Header{"Content-Type": {form.FormDataContentType()}}, &body)
}

func (r *replica) uploadScreenshot() (storageKey string) {
	r.t.Helper()
	return decodeBody[struct{ StorageKey string }](r.t, http.StatusCreated, r.sendUpload()).StorageKey
}

func (r *replica) getScreenshotPath(token string, reportID uuid.UUID) string {
	r.t.Helper()
	result := r.send(http.MethodGet, "/staff/reports/"+reportID.String(), token, nil)
	return decodeBody[struct{ Images []struct{ URL string } }](r.t, http.StatusOK, result).Images[0].URL
}

func (r *replica) requireStoredReports(reportIDs []string) {
	r.t.Helper()
	for chunk := range slices.Chunk(reportIDs, 50) {
		result := r.get("/reports/status?ids=" + strings.Join(chunk, ","))
		testutil.RequireEqual(r.t, "stored report count", len(chunk), len(decodeBody[struct{ Items []any }](r.t, http.StatusOK, result).Items))
	}
}

func (r *replica) scrapeMetrics() string {
	r.t.Helper()
	result := sendRequest(http.MethodGet, "http://"+r.metricsAddress+"/metrics", http.Header{}, nil)
	requireStatus(r.t, http.StatusOK, result)
	return string(result.body)
}

// openQueueSocket returns once the event that confirms the token has been read.
func (r *replica) openQueueSocket(token string) *websocket.Conn {
	r.t.Helper()
	socket, _, err := new(websocket.Dialer).Dial("ws://"+r.address+"/staff/events", nil)
	testutil.RequireNoError(r.t, err)
	r.t.Cleanup(func() { socket.Close() })
	testutil.RequireNoError(r.t, socket.SetReadDeadline(time.Now().Add(testutil.Timeout)))
	testutil.RequireNoError(r.t, socket.WriteJSON(map[string]string{"token": token}))
	r.requireQueueEvent(socket)
	return socket
}

func (r *replica) requireQueueEvent(socket *websocket.Conn) {
	r.t.Helper()
	var event struct{ Type string }
	testutil.RequireNoError(r.t, socket.ReadJSON(&event))
	testutil.RequireEqual(r.t, "event type", "queue_changed", event.Type)
}
