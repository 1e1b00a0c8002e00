package store

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"

	"lakmus/server/internal/model"
)

// ErrRefCodeTaken is returned by InsertReport. The transaction stays usable.
var ErrRefCodeTaken = errors.New("another report has this reference code")

// ReportReader reads reports.
type ReportReader interface {
	GetReport(ctx context.Context, id uuid.UUID) (model.Report, error)
	// ListReports returns the reports in id order.
	ListReports(ctx context.Context, ids []uuid.UUID) ([]model.Report, error)
	// ListReportImages returns the images in the order in which they were inserted.
	ListReportImages(ctx context.Context, reportID uuid.UUID) ([]model.ReportImage, error)
	// CountDeviceReports counts the device's reports created after since.
	CountDeviceReports(ctx context.Context, deviceID string, since time.Time) (int, error)
	// CountReportsByStatus has an entry for each of the four statuses.
	CountReportsByStatus(ctx context.Context) (map[model.ReportStatus]int, error)
	// ListOpenQueue groups the reports of an open status by URL key and assignee; a report without
	// a key is a group of its own. The order is ReportCount descending, then (CreatedAt, ID).
	ListOpenQueue(ctx context.Context, status model.ReportStatus, after *Cursor, limit int) ([]model.QueueRow, error)
	// ListClosedQueue lists the reports of a final status by (UpdatedAt, ID) descending.
	ListClosedQueue(ctx context.Context, status model.ReportStatus, after *Cursor, limit int) ([]model.QueueRow, error)
	// ListDuplicates lists the other open reports with the URL key of report by (CreatedAt, ID).
	// A report without a key has none.
	ListDuplicates(ctx context.Context, report model.Report, after *Cursor, limit int) ([]model.Report, error)
	// SummarizeDuplicates describes the same reports. Assignees are distinct, by display name.
	SummarizeDuplicates(ctx context.Context, report model.Report) (model.DuplicateSummary, error)
}

// ReportWriter locks and writes reports.
type ReportWriter interface {
	// LockDevice makes the submissions of one device run one after another.
	LockDevice(ctx context.Context, deviceID string) error
	// InsertReport returns a model.Error with the code report_id_conflict when the id is in use,
	// or ErrRefCodeTaken.
	InsertReport(ctx context.Context, report model.Report, images []model.ReportImage) error
	// LockReports locks and returns the reports in id order.
	LockReports(ctx context.Context, ids []uuid.UUID) ([]model.Report, error)
	// LockAssignedReports locks the reports that userID has in review, and returns their ids in order.
	LockAssignedReports(ctx context.Context, userID uuid.UUID) ([]uuid.UUID, error)
	UpdateReports(ctx context.Context, ids []uuid.UUID, state model.ReviewState, updatedAt time.Time) error
}

// UploadWriter tracks the uploads that no report has attached.
type UploadWriter interface {
	InsertUpload(ctx context.Context, upload model.Upload) error
	// DeleteUploads returns the deleted rows in no order, so only one transaction obtains each upload.
	DeleteUploads(ctx context.Context, storageKeys []string) ([]model.Upload, error)
	// LockExpiredUploads locks up to limit uploads created at or before cutoff, oldest first.
	// Rows locked by another transaction are skipped.
	LockExpiredUploads(ctx context.Context, cutoff time.Time, limit int) ([]model.Upload, error)
}
