// Package report takes reports from submitters and tells them the status.
package report

import (
	"context"
	"errors"
	"fmt"
	"math/rand/v2"
	"slices"
	"time"

	"github.com/google/uuid"

	"lakmus/server/internal/model"
	"lakmus/server/internal/notification"
	"lakmus/server/internal/store"
	"lakmus/server/internal/urlkey"
)

const (
	dailyReportLimit = 10
	maxStatusIDCount = 50
	refCodeLength    = 8
	// refCodeAlphabet leaves out the look-alikes 0, O, 1, I and L.
	refCodeAlphabet = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"
)

// Service holds the submitter's use cases.
type Service struct {
	Store   store.Store
	Keyring *notification.Keyring
	Now     func() time.Time
}

// Receipt confirms a report. IsRepeat means that an earlier request had already stored it.
type Receipt struct {
	ID       uuid.UUID
	RefCode  string
	IsRepeat bool
}

// Submit stores a report with its images and its notification ticket, or nothing.
func (s *Service) Submit(ctx context.Context, submission model.Submission) (Receipt, error) {
	submission, err := submission.Clean()
	if err != nil {
		return Receipt{}, err
	}
	report := newReport(submission, s.Now())
	var receipt Receipt
	err = s.Store.RunInTransaction(ctx, func(tx store.Transaction) (err error) {
		receipt, err = s.insertSubmission(ctx, tx, report, submission)
		return err
	})
	if _, isRefused := errors.AsType[*model.Error](err); isRefused {
		return s.findEarlierReceipt(ctx, report, err)
	}
	return receipt, err
}

// findEarlierReceipt answers a repeated submission, which is refused for its id, its used uploads or
// the daily limit. It returns refusal if the report's id is new.
func (s *Service) findEarlierReceipt(ctx context.Context, report model.Report, refusal error) (Receipt, error) {
	earlier, err := s.Store.GetReport(ctx, report.ID)
	switch {
	case model.HasCode(err, model.CodeNotFound):
		return Receipt{}, refusal
	case err != nil:
		return Receipt{}, err
	case earlier.DeviceID != report.DeviceID:
		return Receipt{}, model.Errorf(model.CodeReportIDConflict, "id %s belongs to another device's report", report.ID)
	}
	return Receipt{ID: earlier.ID, RefCode: earlier.RefCode, IsRepeat: true}, nil
}

// ListByID returns the reports among ids. Knowing a report's random id is the right to see its status.
func (s *Service) ListByID(ctx context.Context, ids []string) ([]model.Report, error) {
	if len(ids) > maxStatusIDCount {
		return nil, model.NewFieldError("ids", model.FieldTooMany)
	}
	var reportIDs []uuid.UUID
	for _, text := range ids {
		// A malformed id is an unknown id.
		if id, err := uuid.Parse(model.TrimText(text)); err == nil {
			reportIDs = append(reportIDs, id)
		}
	}
	return s.Store.ListReports(ctx, reportIDs)
}

func newReport(submission model.Submission, now time.Time) model.Report {
	return model.Report{
		ID:          uuid.MustParse(submission.ID),
		DeviceID:    submission.DeviceID,
		Locale:      submission.Locale,
		URL:         submission.URL,
		URLHost:     model.ExtractHost(submission.URL),
		URLKey:      urlkey.Derive(submission.URL),
		Question:    submission.Question,
		Description: submission.Description,
		ReviewState: model.ReviewState{Status: model.StatusReceived},
		CreatedAt:   now,
		UpdatedAt:   now,
	}
}

func (s *Service) insertSubmission(ctx context.Context, tx store.Transaction, report model.Report, submission model.Submission) (Receipt, error) {
	if err := tx.LockDevice(ctx, report.DeviceID); err != nil {
		return Receipt{}, err
	}
	reportCount, err := tx.CountDeviceReports(ctx, report.DeviceID, report.CreatedAt.Add(-24*time.Hour))
	if err != nil {
		return Receipt{}, err
	}
	if reportCount >= dailyReportLimit {
		return Receipt{}, model.Errorf(model.CodeDailyLimitReached, "a device can send %d reports in 24 hours", dailyReportLimit)
	}
	images, err := attachUploads(ctx, tx, submission.Images, report.CreatedAt)
	if err != nil {
		return Receipt{}, err
	}
	refCode, err := insertWithRefCode(ctx, tx, report, images)
	if err != nil {
		return Receipt{}, err
	}
	ticket, err := s.Keyring.NewTicket(report.ID, submission.Email, report.CreatedAt)
	if err != nil {
		return Receipt{}, err
	}
	if err := tx.InsertTicket(ctx, ticket); err != nil {
		return Receipt{}, err
	}
	return Receipt{ID: report.ID, RefCode: refCode}, tx.Notify(ctx, store.EventQueueChanged)
}

// attachUploads consumes the uploads, so that each belongs to one report only.
func attachUploads(ctx context.Context, tx store.Transaction, submitted []model.SubmittedImage, now time.Time) ([]model.ReportImage, error) {
	if len(submitted) == 0 {
		return nil, nil
	}
	storageKeys := make([]string, len(submitted))
	for index, image := range submitted {
		storageKeys[index] = image.StorageKey
	}
	uploads, err := tx.DeleteUploads(ctx, storageKeys)
	if err != nil {
		return nil, err
	}
	images := make([]model.ReportImage, len(submitted))
	for index, image := range submitted {
		uploadIndex := slices.IndexFunc(uploads, func(upload model.Upload) bool { return upload.StorageKey == image.StorageKey })
		// The clean-up job may already have deleted the file of an upload past its lifetime.
		if uploadIndex < 0 || now.Sub(uploads[uploadIndex].CreatedAt) >= model.UploadLifetime {
			return nil, newUploadExpiredError(index)
		}
		upload := uploads[uploadIndex]
		images[index] = model.ReportImage{
			ID: uuid.New(), StorageKey: upload.StorageKey, Width: upload.Width, Height: upload.Height, Marks: image.Marks,
		}
	}
	return images, nil
}

func newUploadExpiredError(imageIndex int) error {
	field := fmt.Sprintf("images[%d].storageKey", imageIndex)
	err := model.Errorf(model.CodeUploadExpired, "%s is unknown, expired or already attached; upload the image again", field)
	err.Fields = []model.FieldError{{Field: field, Code: model.FieldInvalidValue}}
	return err
}

func insertWithRefCode(ctx context.Context, tx store.Transaction, report model.Report, images []model.ReportImage) (string, error) {
	for {
		report.RefCode = generateRefCode()
		if err := tx.InsertReport(ctx, report, images); !errors.Is(err, store.ErrRefCodeTaken) {
			return report.RefCode, err
		}
	}
}

func generateRefCode() string {
	code := make([]byte, refCodeLength)
	for index := range code {
		code[index] = refCodeAlphabet[rand.IntN(len(refCodeAlphabet))]
	}
	return string(code)
}
