package postgres

import (
	"context"

	"github.com/jackc/pgx/v5"

	"lakmus/server/internal/model"
)

func (r reader) ListCategories(ctx context.Context) ([]model.Category, error) {
	categories, err := queryRows(ctx, r.db, pgx.RowToStructByName[model.Category],
		`SELECT id, name_en, name_pl, sort FROM categories ORDER BY sort, id`)
	return categories, wrapError("list categories", err)
}
