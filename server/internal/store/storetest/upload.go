package storetest

import (
	"testing"

	"lakmus/server/internal/model"
	"lakmus/server/internal/store"
)

func createUpload(t *testing.T, db store.Store, storageKey string, minutes int) model.Upload {
	t.Helper()
	upload := model.Upload{StorageKey: storageKey, Width: 1080, Height: 1920, CreatedAt: addMinutes(minutes)}
	Write(t, db, func(tx store.Transaction) error { return tx.InsertUpload(t.Context(), upload) })
	return upload
}

func deleteUploads(t *testing.T, db store.Store, storageKeys ...string) ([]model.Upload, error) {
	return writeAndReturn(t, db, func(tx store.Transaction) ([]model.Upload, error) { return tx.DeleteUploads(t.Context(), storageKeys) })
}

func lockExpiredUploads(t *testing.T, db store.Store, limit int) ([]model.Upload, error) {
	return writeAndReturn(t, db, func(tx store.Transaction) ([]model.Upload, error) {
		return tx.LockExpiredUploads(t.Context(), BaseTime, limit)
	})
}

var uploadContract = contract{
	"DeleteUploadsReturnsEachKnownUploadOnce": func(t *testing.T, db store.Store) {
		expected := createUpload(t, db, "named", 0)
		createUpload(t, db, "other", 0)

		actual, err := deleteUploads(t, db, "named", "unknown", "named")

		assertResult(t, []model.Upload{expected}, actual, err)
	},

	"LockExpiredUploadsReturnsUploadsUpToCutoff": func(t *testing.T, db store.Store) {
		atCutoff, older := createUpload(t, db, "a", 0), createUpload(t, db, "b", -1)
		createUpload(t, db, "c", 1)

		actual, err := lockExpiredUploads(t, db, 10)

		assertResult(t, []model.Upload{older, atCutoff}, actual, err)
	},

	"LockExpiredUploadsLimitsToOldest": func(t *testing.T, db store.Store) {
		createUpload(t, db, "a", -1)
		oldest := createUpload(t, db, "b", -2)

		actual, err := lockExpiredUploads(t, db, 1)

		assertResult(t, []model.Upload{oldest}, actual, err)
	},
}
