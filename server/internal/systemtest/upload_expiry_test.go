package systemtest

import (
	"testing"

	"lakmus/server/internal/testutil"
)

func TestUploadInterruptedByKillIsTrackedForExpiry(t *testing.T) {
	t.Parallel()
	d := newDeployment(t)
	server := d.startReplica()
	d.bucket.proxy.stall()
	result := sendInBackground(server.sendUpload)

	testutil.WaitUntil(t, "the upload has a row", func() bool { return d.countRows("uploads") == 1 })
	server.kill()
	<-result

	d.bucket.proxy.restore()
	d.ageUploads()
	d.startReplica()
	testutil.WaitUntil(t, "the row is deleted", func() bool { return d.countRows("uploads") == 0 })
}

func TestExpiredUploadIsDeletedFromS3(t *testing.T) {
	t.Parallel()
	d := newDeployment(t)
	server := d.startReplica()
	server.uploadScreenshot()
	server.submitReport(newSubmission(readerEmail, server.uploadScreenshot()))
	d.ageUploads()

	d.startReplica()

	testutil.WaitUntil(t, "the row is deleted", func() bool { return d.countRows("uploads") == 0 })
	testutil.RequireEqual(t, "object count", 1, d.bucket.countObjects(t))
}

// ageUploads makes the unattached uploads expire. A replica deletes them when it starts.
func (d *deployment) ageUploads() {
	d.t.Helper()
	_, err := d.database.Exec(d.t.Context(), "UPDATE uploads SET created_at = created_at - interval '24 hours'")
	testutil.RequireNoError(d.t, err)
}
