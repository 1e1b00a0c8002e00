package media

import (
	"context"
	"errors"
	"fmt"
	"net/url"

	"gocloud.dev/blob"
	"gocloud.dev/blob/fileblob"
	"gocloud.dev/blob/s3blob"
)

var errInvalidMediaURL = errors.New("MEDIA_URL must be file:///directory or s3://bucket")

// OpenBucket opens the storage that mediaURL names, and creates a directory that does not exist.
func OpenBucket(ctx context.Context, mediaURL string) (*blob.Bucket, error) {
	location, err := url.Parse(mediaURL)
	if err != nil || location.User != nil {
		return nil, errInvalidMediaURL
	}
	var bucket *blob.Bucket
	switch {
	case location.Scheme == fileblob.Scheme && location.Host == "" && location.Path != "":
		bucket, err = fileblob.OpenBucket(location.Path, &fileblob.Options{
			CreateDir:   true,
			DirFileMode: 0o700,
			// A file cannot be renamed from the system's temporary directory onto another volume.
			NoTempDir: true,
			Metadata:  fileblob.MetadataDontWrite,
		})
	case location.Scheme == s3blob.Scheme && location.Host != "":
		bucket, err = blob.OpenBucket(ctx, mediaURL)
	default:
		return nil, errInvalidMediaURL
	}
	if err != nil {
		return nil, fmt.Errorf("open MEDIA_URL: %w", err)
	}
	return bucket, nil
}

// getObjectKey spreads the files over 256 directories by the first two digits of storageKey.
func getObjectKey(storageKey string) string {
	return fmt.Sprintf("%.2s/%s", storageKey, storageKey)
}
