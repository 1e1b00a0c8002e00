package postgres

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"lakmus/server/internal/model"
	"lakmus/server/internal/store"
)

const (
	reportColumns = `reports.id, reports.ref_code, reports.device_id, reports.locale, reports.url, reports.url_host,
		coalesce(reports.url_key, ''), reports.question, reports.description, reports.status, reports.reject_reason,
		reports.verdict_id, reports.created_at, reports.updated_at, ` + profileColumns
	joinAssignee  = ` LEFT JOIN staff_users ON staff_users.id = reports.assignee_id `
	selectReports = `SELECT ` + reportColumns + ` FROM reports` + joinAssignee
)

// scanReportWith reads reportColumns, and any further columns into extraTargets.
func scanReportWith(row pgx.CollectableRow, extraTargets ...any) (model.Report, error) {
	var report model.Report
	var assignee nullableProfile
	targets := []any{
		&report.ID, &report.RefCode, &report.DeviceID, &report.Locale, &report.URL, &report.URLHost,
		&report.URLKey, &report.Question, &report.Description, &report.Status, &report.RejectReason,
		&report.VerdictID, &report.CreatedAt, &report.UpdatedAt, &assignee.id, &assignee.displayName, &assignee.role,
	}
	err := row.Scan(append(targets, extraTargets...)...)
	report.Assignee = assignee.toProfile()
	return report, err
}

func scanReport(row pgx.CollectableRow) (model.Report, error) {
	return scanReportWith(row)
}

func (r reader) GetReport(ctx context.Context, id uuid.UUID) (model.Report, error) {
	report, err := queryRow(ctx, r.db, scanReport, selectReports+`WHERE reports.id = $1`, id)
	return report, wrapLookupError("report", err)
}

func (r reader) ListReports(ctx context.Context, ids []uuid.UUID) ([]model.Report, error) {
	reports, err := queryRows(ctx, r.db, scanReport, selectReports+`WHERE reports.id = ANY($1) ORDER BY reports.id`, planPerCall, ids)
	return reports, wrapError("list reports", err)
}

func (r reader) ListReportImages(ctx context.Context, reportID uuid.UUID) ([]model.ReportImage, error) {
	images, err := queryRows(ctx, r.db, pgx.RowToStructByName[model.ReportImage],
		`SELECT id, storage_key, width, height, marks FROM report_images WHERE report_id = $1 ORDER BY position`, reportID)
	return images, wrapError("list report images", err)
}

func (r reader) CountDeviceReports(ctx context.Context, deviceID string, since time.Time) (int, error) {
	count, err := queryRow(ctx, r.db, pgx.RowTo[int],
		`SELECT count(*) FROM reports WHERE device_id = $1 AND created_at > $2`, deviceID, since)
	return count, wrapError("count device reports", err)
}

func (t *transaction) LockDevice(ctx context.Context, deviceID string) error {
	_, err := execute(ctx, t.db, `SELECT pg_advisory_xact_lock(hashtextextended($1, 0))`, deviceID)
	return wrapError("lock device", err)
}

func (t *transaction) InsertReport(ctx context.Context, report model.Report, images []model.ReportImage) error {
	rowCount, err := execute(ctx, t.db, `
		INSERT INTO reports (id, ref_code, device_id, locale, url, url_host, url_key, question, description,
			status, assignee_id, reject_reason, verdict_id, created_at, updated_at)
		VALUES ($1, $2, $3, $4, $5, $6, nullif($7, ''), $8, $9, $10, $11, $12, $13, $14, $15)
		ON CONFLICT DO NOTHING`,
		report.ID, report.RefCode, report.DeviceID, report.Locale, report.URL, report.URLHost, report.URLKey,
		report.Question, report.Description, report.Status, getProfileID(report.Assignee), report.RejectReason,
		report.VerdictID, report.CreatedAt, report.UpdatedAt)
	if err != nil {
		return wrapError("insert report", err)
	}
	if rowCount == 0 {
		return t.explainReportConflict(ctx, report.ID)
	}
	for position, image := range images {
		_, err := execute(ctx, t.db, `
			INSERT INTO report_images (id, report_id, position, storage_key, width, height, marks)
			VALUES ($1, $2, $3, $4, $5, $6, $7)`,
			image.ID, report.ID, position, image.StorageKey, image.Width, image.Height, ensureNonNil(image.Marks))
		if err != nil {
			return wrapError("insert report image", err)
		}
	}
	return nil
}

// explainReportConflict returns the error for whichever unique column kept a report from being inserted.
func (t *transaction) explainReportConflict(ctx context.Context, id uuid.UUID) error {
	isIDTaken, err := queryRow(ctx, t.db, pgx.RowTo[bool], `SELECT EXISTS (SELECT FROM reports WHERE id = $1)`, id)
	if err != nil {
		return wrapError("check report id", err)
	}
	if isIDTaken {
		return model.Errorf(model.CodeReportIDConflict, "report id %s is in use", id)
	}
	return store.ErrRefCodeTaken
}

// LockReports reads in a second statement: one that waited for a lock would join the new report
// row to the previous assignee.
func (t *transaction) LockReports(ctx context.Context, ids []uuid.UUID) ([]model.Report, error) {
	lockedIDs, err := queryRows(ctx, t.db, pgx.RowTo[uuid.UUID],
		`SELECT id FROM reports WHERE id = ANY($1) ORDER BY id FOR NO KEY UPDATE`, planPerCall, ids)
	if err != nil {
		return nil, wrapError("lock reports", err)
	}
	return t.ListReports(ctx, lockedIDs)
}

func (t *transaction) LockAssignedReports(ctx context.Context, userID uuid.UUID) ([]uuid.UUID, error) {
	ids, err := queryRows(ctx, t.db, pgx.RowTo[uuid.UUID],
		`SELECT id FROM reports WHERE status = 'in_review' AND assignee_id = $1 ORDER BY id FOR NO KEY UPDATE`, userID)
	return ids, wrapError("lock assigned reports", err)
}

func (t *transaction) UpdateReports(ctx context.Context, ids []uuid.UUID, state model.ReviewState, updatedAt time.Time) error {
	_, err := execute(ctx, t.db, `
		UPDATE reports SET status = $2, assignee_id = $3, reject_reason = $4, verdict_id = $5, updated_at = $6
		WHERE id = ANY($1)`,
		planPerCall, ids, state.Status, getProfileID(state.Assignee), state.RejectReason, state.VerdictID, updatedAt)
	return wrapError("update reports", err)
}
