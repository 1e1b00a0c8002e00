package postgres

import (
	"context"
	"time"

	"github.com/jackc/pgx/v5"

	"lakmus/server/internal/model"
)

const uploadColumns = `storage_key, width, height, created_at`

func (t *transaction) InsertUpload(ctx context.Context, upload model.Upload) error {
	_, err := execute(ctx, t.db, `INSERT INTO uploads (`+uploadColumns+`) VALUES ($1, $2, $3, $4)`,
		upload.StorageKey, upload.Width, upload.Height, upload.CreatedAt)
	return wrapError("insert upload", err)
}

func (t *transaction) DeleteUploads(ctx context.Context, storageKeys []string) ([]model.Upload, error) {
	uploads, err := queryRows(ctx, t.db, pgx.RowToStructByName[model.Upload],
		`DELETE FROM uploads WHERE storage_key = ANY($1) RETURNING `+uploadColumns, planPerCall, storageKeys)
	return uploads, wrapError("delete uploads", err)
}

func (t *transaction) LockExpiredUploads(ctx context.Context, cutoff time.Time, limit int) ([]model.Upload, error) {
	uploads, err := queryRows(ctx, t.db, pgx.RowToStructByName[model.Upload],
		`SELECT `+uploadColumns+` FROM uploads WHERE created_at <= $1 ORDER BY created_at LIMIT $2 FOR UPDATE SKIP LOCKED`,
		cutoff, limit)
	return uploads, wrapError("lock expired uploads", err)
}
