package memory

import (
	"context"
	"slices"
	"time"

	"lakmus/server/internal/model"
)

func (t *transaction) InsertUpload(_ context.Context, upload model.Upload) error {
	upload.CreatedAt = normalizeTime(upload.CreatedAt)
	t.tables.uploads[upload.StorageKey] = upload
	return nil
}

func (t *transaction) DeleteUploads(_ context.Context, storageKeys []string) ([]model.Upload, error) {
	uploads := selectRows(t.tables.uploads, func(upload model.Upload) bool { return slices.Contains(storageKeys, upload.StorageKey) })
	for _, upload := range uploads {
		delete(t.tables.uploads, upload.StorageKey)
	}
	return uploads, nil
}

func (t *transaction) LockExpiredUploads(_ context.Context, cutoff time.Time, limit int) ([]model.Upload, error) {
	uploads := selectRows(t.tables.uploads, func(upload model.Upload) bool { return !upload.CreatedAt.After(cutoff) })
	slices.SortFunc(uploads, func(a, b model.Upload) int { return a.CreatedAt.Compare(b.CreatedAt) })
	return limitRows(uploads, limit), nil
}
