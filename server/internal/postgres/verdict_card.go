package postgres

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"lakmus/server/internal/model"
	"lakmus/server/internal/store"
)

const selectCards = `
	SELECT id, claim_title, value, category_id, published_at, report_count, coalesce(publisher_name, '') FROM verdicts `

func scanCard(row pgx.CollectableRow) (model.VerdictCard, error) {
	var card model.VerdictCard
	err := row.Scan(&card.ID, &card.ClaimTitle, &card.Value, &card.CategoryID, &card.PublishedAt, &card.ReportCount, &card.PublisherName)
	return card, err
}

// buildVerdictCondition returns a WHERE clause and its arguments. Each combination of filters is a
// statement of its own, so that each is planned with its own index.
func buildVerdictCondition(filter store.VerdictFilter) (condition string, args []any) {
	condition = `WHERE is_listed`
	if filter.CategoryID != "" {
		args = append(args, filter.CategoryID)
		condition += fmt.Sprintf(` AND category_id = $%d`, len(args))
	}
	if filter.URLKey != "" {
		args = append(args, filter.URLKey)
		condition += fmt.Sprintf(` AND url_key = $%d`, len(args))
	}
	if filter.After != nil {
		args = append(args, filter.After.Time, filter.After.ID)
		condition += fmt.Sprintf(` AND (published_at, id) < ($%d, $%d)`, len(args)-1, len(args))
	}
	return condition, args
}

func (r reader) ListVerdictCards(ctx context.Context, filter store.VerdictFilter) ([]model.VerdictCard, error) {
	condition, args := buildVerdictCondition(filter)
	// The best plan for a common category would read the whole table for a rare one, and offsets are
	// too many to keep a plan for each.
	if filter.CategoryID != "" || filter.Offset > 0 {
		args = append([]any{planPerCall}, args...)
	}
	// Planning takes longer than running, and PostgreSQL would not reuse a plan whose limit is a parameter.
	page := fmt.Sprintf(` ORDER BY published_at DESC, id DESC LIMIT %d OFFSET %d`, filter.Limit, filter.Offset)
	cards, err := queryRows(ctx, r.db, scanCard, selectCards+condition+page, args...)
	return cards, wrapError("list verdict cards", err)
}

func (r reader) CountVerdicts(ctx context.Context, filter store.VerdictFilter) (int, error) {
	filter.After = nil
	condition, args := buildVerdictCondition(filter)
	count, err := queryRow(ctx, r.db, pgx.RowTo[int], `SELECT count(*) FROM verdicts `+condition, args...)
	return count, wrapError("count verdicts", err)
}

func (r reader) ListVerdictCardsByID(ctx context.Context, ids []uuid.UUID) ([]model.VerdictCard, error) {
	cards, err := queryRows(ctx, r.db, scanCard,
		selectCards+`WHERE id = ANY($1) AND is_listed ORDER BY array_position($1, id)`, planPerCall, ids)
	return cards, wrapError("list verdict cards by id", err)
}

func (r reader) ListVerdictCardsByReportKey(ctx context.Context, urlKey string, limit int) ([]model.VerdictCard, error) {
	cards, err := queryRows(ctx, r.db, scanCard, selectCards+`
		WHERE is_listed AND id = ANY(ARRAY(
			SELECT DISTINCT verdict_id FROM reports WHERE url_key = $1 AND verdict_id IS NOT NULL))
		ORDER BY published_at DESC, id DESC LIMIT $2`, planPerCall, urlKey, limit)
	return cards, wrapError("list verdict cards by report key", err)
}
