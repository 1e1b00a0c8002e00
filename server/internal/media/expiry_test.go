package media

import (
	"os"
	"path/filepath"
	"testing"
	"time"

	"lakmus/server/internal/model"
	"lakmus/server/internal/store"
	"lakmus/server/internal/testutil"
)

// attachUpload takes the upload's row as a submission does, and reports whether there was one.
func (f *fixture) attachUpload(upload model.Upload) (isAttached bool) {
	f.t.Helper()
	testutil.RequireNoError(f.t, f.service.options.Store.RunInTransaction(f.t.Context(), func(tx store.Transaction) error {
		uploads, err := tx.DeleteUploads(f.t.Context(), []string{upload.StorageKey})
		isAttached = len(uploads) == 1
		return err
	}))
	return isAttached
}

func (f *fixture) deleteUploadsAfter(duration time.Duration) {
	f.t.Helper()
	f.clock.Advance(duration)
	testutil.RequireNoError(f.t, f.service.DeleteExpiredUploads(f.t.Context()))
}

func TestUnattachedUploadsAreDeletedAfterTwentyFourHours(t *testing.T) {
	f := newFixture(t)
	for range expiryBatchSize + 1 {
		f.uploadSample()
	}
	f.clock.Advance(time.Second)
	newerUpload := f.uploadSample()

	f.deleteUploadsAfter(24*time.Hour - time.Second)

	testutil.RequireEqual(t, "files", []string{newerUpload.StorageKey}, f.listFileNames())
}

func TestDeletedUploadCannotBeAttached(t *testing.T) {
	f := newFixture(t)
	upload := f.uploadSample()

	f.deleteUploadsAfter(model.UploadLifetime)

	testutil.RequireEqual(t, "is attached", false, f.attachUpload(upload))
}

func TestAttachedUploadIsKept(t *testing.T) {
	f := newFixture(t)
	upload := f.uploadSample()
	f.attachUpload(upload)

	f.deleteUploadsAfter(model.UploadLifetime)

	testutil.RequireEqual(t, "files", []string{upload.StorageKey}, f.listFileNames())
}

func TestTemporaryFileOfInterruptedWriteIsDeleted(t *testing.T) {
	f := newFixture(t)
	filePath := filepath.Join(f.directory, getObjectKey(f.uploadSample().StorageKey))
	testutil.RequireNoError(t, os.Rename(filePath, filePath+".18f3.tmp"))

	f.deleteUploadsAfter(model.UploadLifetime)

	testutil.RequireEqual(t, "files", nil, f.listFileNames())
}

func TestRowOfUnwrittenFileIsDeleted(t *testing.T) {
	f := newFixture(t)
	upload := f.uploadSample()
	testutil.RequireNoError(t, os.RemoveAll(filepath.Dir(filepath.Join(f.directory, getObjectKey(upload.StorageKey)))))

	f.deleteUploadsAfter(model.UploadLifetime)

	testutil.RequireEqual(t, "is attached", false, f.attachUpload(upload))
}
