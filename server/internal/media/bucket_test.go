package media

import (
	"fmt"
	"testing"

	"lakmus/server/internal/testutil"
)

func TestOpenBucketNamesInvalidURLWithoutQuotingIt(t *testing.T) {
	for _, mediaURL := range []string{"", "/var/media", "file://relative/media", "file://", "s3://", "gs://media", "s3://key:secret@media"} {
		_, err := OpenBucket(t.Context(), mediaURL)
		testutil.AssertContains(t, fmt.Sprint(err), "MEDIA_URL")
		testutil.AssertOmits(t, fmt.Sprint(err), "secret")
	}
}
