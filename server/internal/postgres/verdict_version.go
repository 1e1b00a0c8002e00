package postgres

import (
	"context"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"lakmus/server/internal/model"
)

func (r reader) ListVerdictVersions(ctx context.Context, verdictID uuid.UUID) ([]model.VerdictVersion, error) {
	versions, err := queryRows(ctx, r.db, pgx.RowToStructByName[model.VerdictVersion],
		`SELECT verdict_id, version, content, updated_at FROM verdict_versions WHERE verdict_id = $1 ORDER BY version DESC`, verdictID)
	return versions, wrapError("list verdict versions", err)
}

func (t *transaction) InsertVerdictVersion(ctx context.Context, version model.VerdictVersion) error {
	version.Content.Sources = ensureNonNil(version.Content.Sources)
	_, err := execute(ctx, t.db, `INSERT INTO verdict_versions (verdict_id, version, content, updated_at) VALUES ($1, $2, $3, $4)`,
		version.VerdictID, version.Version, version.Content, version.UpdatedAt)
	return wrapError("insert verdict version", err)
}
