package api_test

import (
	"bytes"
	"image/jpeg"
	"net/http"
	"strings"
	"testing"
	"time"

	"lakmus/server/internal/api"
	"lakmus/server/internal/apptest"
	"lakmus/server/internal/media"
	"lakmus/server/internal/model"
	"lakmus/server/internal/testutil"
)

func newImageSubmission(storageKeys ...string) model.Submission {
	submission := apptest.NewSubmission()
	for _, storageKey := range storageKeys {
		submission.Images = append(submission.Images, model.SubmittedImage{StorageKey: storageKey})
	}
	return submission
}

// startWithImage returns a server and the signed path of a reported image.
func startWithImage(t *testing.T) (server *apptest.Server, signedPath string) {
	t.Helper()
	server, expert := startWithMember(t, model.RoleExpert)
	receipt := server.Submit(newImageSubmission(server.UploadImage()))
	return server, expert.GetReport(receipt.ID).Images[0].URL
}

func TestStaffSeeImagesInOrderWithMarks(t *testing.T) {
	t.Parallel()
	server, expert := startWithMember(t, model.RoleExpert)
	marks := []model.Mark{{X: 0.1, Y: 0.2, W: 0.3, H: 0.4}, {X: 0.5, Y: 0.5, W: 0.5, H: 0.5}}
	submission := newImageSubmission(server.UploadImage(), server.UploadImage())
	submission.Images[1].Marks = marks

	images := expert.GetReport(server.Submit(submission).ID).Images

	expected := []api.MarkedImage{
		{URL: images[0].URL, Width: 40, Height: 80, Marks: []model.Mark{}},
		{URL: images[1].URL, Width: 40, Height: 80, Marks: marks},
	}
	testutil.AssertEqual(t, expected, images)
}

func TestSignedPathServesImage(t *testing.T) {
	t.Parallel()
	server, signedPath := startWithImage(t)

	actual, err := jpeg.DecodeConfig(bytes.NewReader(server.Get(signedPath).ExpectStatus(http.StatusOK).Body))

	testutil.RequireNoError(t, err)
	testutil.AssertEqual(t, 80, actual.Height)
}

func TestAlteredSignedPathIsRefused(t *testing.T) {
	t.Parallel()
	server, signedPath := startWithImage(t)

	server.Get(strings.Replace(signedPath, "expires=", "expires=9", 1)).ExpectProblem(http.StatusForbidden, model.CodeForbidden)
}

func TestExpiredSignedPathIsRefused(t *testing.T) {
	t.Parallel()
	server, signedPath := startWithImage(t)
	server.AdvanceClock(24 * time.Hour)

	server.Get(signedPath).ExpectProblem(http.StatusForbidden, model.CodeForbidden)
}

func TestStorageKeyAttachesToOneReport(t *testing.T) {
	t.Parallel()
	server := apptest.Start(t)
	storageKey := server.UploadImage()

	actual := countStatuses(5, func(int) apptest.Response { return server.Post("/reports", newImageSubmission(storageKey)) })

	testutil.AssertEqual(t, map[int]int{http.StatusCreated: 1, http.StatusUnprocessableEntity: 4}, actual)
}

func TestUploadExpiresAfter24Hours(t *testing.T) {
	t.Parallel()
	server := apptest.Start(t)
	submission := newImageSubmission(server.UploadImage())
	server.AdvanceClock(model.UploadLifetime)

	server.Post("/reports", submission).ExpectProblem(http.StatusUnprocessableEntity, model.CodeUploadExpired)
}

func TestRefusedReportKeepsItsOtherUploads(t *testing.T) {
	t.Parallel()
	server := apptest.Start(t)
	storageKey := server.UploadImage()
	server.Post("/reports", newImageSubmission(storageKey, "unknown.jpg")).ExpectProblem(http.StatusUnprocessableEntity, model.CodeUploadExpired)

	server.Post("/reports", newImageSubmission(storageKey)).ExpectStatus(http.StatusCreated)
}

func TestUploadRefusesOtherFormat(t *testing.T) {
	t.Parallel()
	apptest.Start(t).PostFile("file", []byte("GIF89a")).ExpectProblem(http.StatusUnsupportedMediaType, model.CodeNotJPEG)
}

func TestUploadRefusesOversizedFile(t *testing.T) {
	t.Parallel()
	content := make([]byte, media.MaxFileBytes+1)

	apptest.Start(t).PostFile("file", content).ExpectProblem(http.StatusRequestEntityTooLarge, model.CodeTooLarge)
}

func TestUploadRequiresFileField(t *testing.T) {
	t.Parallel()
	apptest.Start(t).PostFile("photo", []byte("content")).ExpectFieldError("file", model.FieldRequired)
}
