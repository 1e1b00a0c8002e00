package postgres

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgtype"

	"lakmus/server/internal/model"
)

const selectVerdicts = `
	SELECT verdicts.id, report_id, state, version, claim_title, coalesce(value, ''), coalesce(category_id, ''),
		body, sources, question, checked_url, coalesce(url_key, ''), publisher_name, publisher_url, review_title,
		coalesce(import_key, ''), report_count, corrections, retraction_reason, retracted_at, published_at, updated_at,
		` + profileColumns + `
	FROM verdicts LEFT JOIN staff_users ON staff_users.id = verdicts.author_id `

func scanVerdict(row pgx.CollectableRow) (model.Verdict, error) {
	var (
		verdict                                       model.Verdict
		author                                        nullableProfile
		publisherName, publisherURL, retractionReason pgtype.Text
		retractedAt, publishedAt                      pgtype.Timestamptz
	)
	err := row.Scan(&verdict.ID, &verdict.ReportID, &verdict.State, &verdict.Version, &verdict.ClaimTitle,
		&verdict.Value, &verdict.CategoryID, &verdict.Body, &verdict.Sources, &verdict.Question, &verdict.CheckedURL,
		&verdict.URLKey, &publisherName, &publisherURL, &verdict.ReviewTitle, &verdict.ImportKey, &verdict.ReportCount,
		&verdict.Corrections, &retractionReason, &retractedAt, &publishedAt, &verdict.UpdatedAt,
		&author.id, &author.displayName, &author.role)
	verdict.Author = author.toProfile()
	verdict.PublishedAt = publishedAt.Time
	if publisherName.Valid {
		verdict.Publisher = &model.Publisher{Name: publisherName.String, URL: publisherURL.String}
	}
	if retractedAt.Valid {
		verdict.Retraction = &model.Retraction{Reason: retractionReason.String, CreatedAt: retractedAt.Time}
	}
	return verdict, err
}

func (r reader) GetPublishedVerdict(ctx context.Context, id uuid.UUID) (model.Verdict, error) {
	verdict, err := queryRow(ctx, r.db, scanVerdict, selectVerdicts+`WHERE verdicts.id = $1 AND state = 'published'`, id)
	return verdict, wrapLookupError("verdict", err)
}

func (r reader) GetDraftVerdict(ctx context.Context, reportID uuid.UUID) (model.Verdict, error) {
	verdict, err := queryRow(ctx, r.db, scanVerdict, selectVerdicts+`WHERE report_id = $1 AND state = 'draft'`, reportID)
	return verdict, wrapLookupError("draft verdict", err)
}

func (r reader) GetVerdictRevision(ctx context.Context) (int64, error) {
	revision, err := queryRow(ctx, r.db, pgx.RowTo[int64], `SELECT last_revision FROM verdict_revision_counter`)
	return revision, wrapError("get verdict revision", err)
}

func (r reader) ListVerdictChanges(ctx context.Context, afterRevision int64, limit int) ([]model.VerdictChange, error) {
	changes, err := queryRows(ctx, r.db, pgx.RowToStructByName[model.VerdictChange], `
		SELECT id, revision, retracted_at IS NOT NULL AS is_retracted, claim_title, review_title, category_id
		FROM verdicts WHERE revision > $1 ORDER BY revision LIMIT $2`, afterRevision, limit)
	return changes, wrapError("list verdict changes", err)
}

// LockPublishedVerdict reads in a second statement, for the reason given at LockReports.
func (t *transaction) LockPublishedVerdict(ctx context.Context, id uuid.UUID) (model.Verdict, error) {
	_, err := queryRow(ctx, t.db, pgx.RowTo[uuid.UUID],
		`SELECT id FROM verdicts WHERE id = $1 AND state = 'published' FOR NO KEY UPDATE`, id)
	if err != nil {
		return model.Verdict{}, wrapLookupError("verdict", err)
	}
	return t.GetPublishedVerdict(ctx, id)
}

const (
	verdictColumns = `id, report_id, state, version, claim_title, value, category_id, body, sources, question,
		checked_url, url_key, author_id, publisher_name, publisher_url, review_title, import_key, report_count,
		corrections, retraction_reason, retracted_at, published_at, updated_at, revision`
	// verdictValues takes the result of buildVerdictArgs.
	verdictValues = `$1, $2, $3, $4, $5, nullif($6, ''), nullif($7, ''), $8, $9, $10,
		$11, nullif($12, ''), $13, $14, $15, $16, nullif($17, ''), $18,
		$19, $20, $21, $22, $23, nullif($24::bigint, 0)`
	insertVerdict = `INSERT INTO verdicts (` + verdictColumns + `) VALUES (` + verdictValues + `) `
)

// buildVerdictArgs returns the values of verdictColumns. revision is 0 for a draft.
func buildVerdictArgs(verdict model.Verdict, revision int64) []any {
	var publisherName, publisherURL, retractionReason *string
	var retractedAt, publishedAt *time.Time
	if verdict.Publisher != nil {
		publisherName, publisherURL = &verdict.Publisher.Name, &verdict.Publisher.URL
	}
	if verdict.Retraction != nil {
		retractionReason, retractedAt = &verdict.Retraction.Reason, &verdict.Retraction.CreatedAt
	}
	if !verdict.PublishedAt.IsZero() {
		publishedAt = &verdict.PublishedAt
	}
	corrections := make([]model.Correction, len(verdict.Corrections))
	for index, correction := range verdict.Corrections {
		corrections[index] = model.Correction{Note: correction.Note, CreatedAt: correction.CreatedAt.UTC().Truncate(time.Microsecond)}
	}
	return []any{
		verdict.ID, verdict.ReportID, verdict.State, verdict.Version, verdict.ClaimTitle, verdict.Value,
		verdict.CategoryID, verdict.Body, ensureNonNil(verdict.Sources), verdict.Question,
		verdict.CheckedURL, verdict.URLKey, getProfileID(verdict.Author), publisherName, publisherURL,
		verdict.ReviewTitle, verdict.ImportKey, verdict.ReportCount,
		corrections, retractionReason, retractedAt, publishedAt, verdict.UpdatedAt, revision,
	}
}

// reserveRevisions returns the first of count consecutive revisions. Other writers of published
// verdicts wait here until the transaction ends.
func (t *transaction) reserveRevisions(ctx context.Context, count int) (int64, error) {
	firstRevision, err := queryRow(ctx, t.db, pgx.RowTo[int64],
		`UPDATE verdict_revision_counter SET last_revision = last_revision + $1 RETURNING last_revision - $1 + 1`, count)
	return firstRevision, wrapError("reserve verdict revisions", err)
}

func (t *transaction) SaveVerdict(ctx context.Context, verdict model.Verdict) (err error) {
	var revision int64
	if verdict.State == model.StatePublished {
		if revision, err = t.reserveRevisions(ctx, 1); err != nil {
			return err
		}
	}
	_, err = execute(ctx, t.db, insertVerdict+`ON CONFLICT (id) DO UPDATE SET (`+verdictColumns+`) = (`+verdictValues+`)`,
		buildVerdictArgs(verdict, revision)...)
	return wrapError("save verdict", err)
}

func (t *transaction) DeleteDraftVerdicts(ctx context.Context, reportIDs []uuid.UUID) error {
	_, err := execute(ctx, t.db, `DELETE FROM verdicts WHERE report_id = ANY($1) AND state = 'draft'`, planPerCall, reportIDs)
	return wrapError("delete draft verdicts", err)
}
