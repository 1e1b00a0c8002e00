package postgres

import (
	"context"
	"math"

	"github.com/jackc/pgx/v5"

	"lakmus/server/internal/model"
	"lakmus/server/internal/store"
)

const (
	thumbnailColumn = `(
		SELECT jsonb_build_object('id', id, 'storageKey', storage_key, 'width', width, 'height', height, 'marks', marks)
		FROM report_images WHERE report_id = reports.id AND position = 0)`
	// isDuplicate selects the open reports with the URL key $1, other than the report $2.
	isDuplicate = `reports.url_key = $1 AND reports.id <> $2 AND reports.status IN ('received', 'in_review')`
)

func scanQueueRow(row pgx.CollectableRow) (model.QueueRow, error) {
	var queueRow model.QueueRow
	report, err := scanReportWith(row, &queueRow.ReportCount, &queueRow.Thumbnail)
	queueRow.Report = report
	return queueRow, err
}

func (r reader) CountReportsByStatus(ctx context.Context) (map[model.ReportStatus]int, error) {
	counts, err := queryRow(ctx, r.db, pgx.RowTo[map[model.ReportStatus]int], `
		SELECT jsonb_object_agg(statuses.status, (SELECT count(*) FROM reports WHERE reports.status = statuses.status))
		FROM unnest(ARRAY['received', 'in_review', 'verified', 'rejected']) AS statuses (status)`)
	return counts, wrapError("count reports by status", err)
}

func (r reader) ListOpenQueue(ctx context.Context, status model.ReportStatus, after *store.Cursor, limit int) ([]model.QueueRow, error) {
	startTime, startID := getPageStart(after, ascending)
	startCount := math.MaxInt
	if after != nil {
		startCount = after.Count
	}
	// planPerCall lets the planner see that an open status has a small share of the reports.
	rows, err := queryRows(ctx, r.db, scanQueueRow, `
		WITH groups AS (
			SELECT (array_agg(id ORDER BY created_at, id))[1] AS id, min(created_at) AS created_at, count(*) AS report_count
			FROM reports WHERE status = $1
			GROUP BY coalesce(url_key, id::text), assignee_id
		), page AS (
			SELECT * FROM groups
			WHERE report_count < $2 OR (report_count = $2 AND (created_at, id) > ($3, $4))
			ORDER BY report_count DESC, created_at, id LIMIT $5
		)
		SELECT `+reportColumns+`, page.report_count, `+thumbnailColumn+`
		FROM page JOIN reports ON reports.id = page.id`+joinAssignee+`
		ORDER BY page.report_count DESC, page.created_at, page.id`,
		planPerCall, status, startCount, startTime, startID, limit)
	return rows, wrapError("list open queue", err)
}

func (r reader) ListClosedQueue(ctx context.Context, status model.ReportStatus, after *store.Cursor, limit int) ([]model.QueueRow, error) {
	startTime, startID := getPageStart(after, descending)
	rows, err := queryRows(ctx, r.db, scanQueueRow, `
		SELECT `+reportColumns+`, 1, `+thumbnailColumn+` FROM reports`+joinAssignee+`
		WHERE reports.status = $1 AND (reports.updated_at, reports.id) < ($2, $3)
		ORDER BY reports.updated_at DESC, reports.id DESC LIMIT $4`,
		status, startTime, startID, limit)
	return rows, wrapError("list closed queue", err)
}

func (r reader) ListDuplicates(ctx context.Context, report model.Report, after *store.Cursor, limit int) ([]model.Report, error) {
	startTime, startID := getPageStart(after, ascending)
	duplicates, err := queryRows(ctx, r.db, scanReport, selectReports+`
		WHERE `+isDuplicate+` AND (reports.created_at, reports.id) > ($3, $4)
		ORDER BY reports.created_at, reports.id LIMIT $5`,
		report.URLKey, report.ID, startTime, startID, limit)
	return duplicates, wrapError("list duplicates", err)
}

func (r reader) SummarizeDuplicates(ctx context.Context, report model.Report) (model.DuplicateSummary, error) {
	summary, err := queryRow(ctx, r.db, pgx.RowToStructByPos[model.DuplicateSummary], `
		WITH duplicates AS (SELECT assignee_id FROM reports WHERE `+isDuplicate+`)
		SELECT (SELECT count(*) FROM duplicates), coalesce(jsonb_agg(
			jsonb_build_object('id', id, 'displayName', display_name, 'role', role) ORDER BY display_name, id), '[]')
		FROM staff_users WHERE id IN (SELECT assignee_id FROM duplicates)`,
		report.URLKey, report.ID)
	return summary, wrapError("summarize duplicates", err)
}
