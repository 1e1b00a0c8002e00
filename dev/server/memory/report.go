package memory

import (
	"context"
	"slices"
	"time"

	"github.com/google/uuid"

	"lakmus/server/internal/model"
	"lakmus/server/internal/store"
)

// cloneReport returns a normalized copy with the assignee's current profile.
func (t *tables) cloneReport(report model.Report) model.Report {
	report.Assignee = t.getCurrentProfile(report.Assignee)
	report.VerdictID = clonePointer(report.VerdictID)
	report.CreatedAt, report.UpdatedAt = normalizeTime(report.CreatedAt), normalizeTime(report.UpdatedAt)
	return report
}

func cloneImage(image model.ReportImage) model.ReportImage {
	image.Marks = cloneSlice(image.Marks)
	return image
}

func (r reader) GetReport(_ context.Context, id uuid.UUID) (model.Report, error) {
	tables := r.getTables()
	report, exists := tables.reports[id]
	if !exists {
		return model.Report{}, newNotFoundError("report")
	}
	return tables.cloneReport(report), nil
}

func (r reader) ListReports(_ context.Context, ids []uuid.UUID) ([]model.Report, error) {
	tables := r.getTables()
	return mapRows(selectByID(tables.reports, ids), tables.cloneReport), nil
}

func (r reader) ListReportImages(_ context.Context, reportID uuid.UUID) ([]model.ReportImage, error) {
	return mapRows(r.getTables().reportImages[reportID], cloneImage), nil
}

func (r reader) CountDeviceReports(_ context.Context, deviceID string, since time.Time) (int, error) {
	return len(selectRows(r.getTables().reports, func(report model.Report) bool {
		return report.DeviceID == deviceID && report.CreatedAt.After(since)
	})), nil
}

func (t *transaction) LockDevice(context.Context, string) error {
	return nil
}

func (t *transaction) InsertReport(_ context.Context, report model.Report, images []model.ReportImage) error {
	if _, exists := t.tables.reports[report.ID]; exists {
		return model.Errorf(model.CodeReportIDConflict, "report id %s is in use", report.ID)
	}
	for _, other := range t.tables.reports {
		if other.RefCode == report.RefCode {
			return store.ErrRefCodeTaken
		}
	}
	t.tables.reports[report.ID] = t.tables.cloneReport(report)
	t.tables.reportImages[report.ID] = mapRows(images, cloneImage)
	return nil
}

func (t *transaction) LockReports(ctx context.Context, ids []uuid.UUID) ([]model.Report, error) {
	return t.ListReports(ctx, ids)
}

func (t *transaction) LockAssignedReports(_ context.Context, userID uuid.UUID) ([]uuid.UUID, error) {
	reports := selectRows(t.tables.reports, func(report model.Report) bool {
		return report.Status == model.StatusInReview && report.IsAssignedTo(userID)
	})
	ids := mapRows(reports, func(report model.Report) uuid.UUID { return report.ID })
	slices.SortFunc(ids, compareIDs)
	return ids, nil
}

func (t *transaction) UpdateReports(_ context.Context, ids []uuid.UUID, state model.ReviewState, updatedAt time.Time) error {
	for _, report := range selectByID(t.tables.reports, ids) {
		report.ReviewState, report.UpdatedAt = state, updatedAt
		t.tables.reports[report.ID] = t.tables.cloneReport(report)
	}
	return nil
}
