package media

import (
	"context"
	"fmt"

	"gocloud.dev/blob"

	"lakmus/server/internal/model"
	"lakmus/server/internal/store"
)

// expiryBatchSize keeps each transaction short, since it stays open during the bucket's calls.
const expiryBatchSize = 20

// DeleteExpiredUploads deletes the uploads that no report attached within model.UploadLifetime.
func (s *Service) DeleteExpiredUploads(ctx context.Context) error {
	totalCount := 0
	for {
		deletedCount, err := s.deleteExpiredBatch(ctx)
		if err != nil {
			return fmt.Errorf("delete expired uploads: %w", err)
		}
		totalCount += deletedCount
		if deletedCount < expiryBatchSize {
			break
		}
	}
	if totalCount > 0 {
		s.options.Logger.InfoContext(ctx, "deleted expired uploads", "count", totalCount)
	}
	return nil
}

// deleteExpiredBatch deletes the files before their rows, so a failure leaves no file without a row.
func (s *Service) deleteExpiredBatch(ctx context.Context) (int, error) {
	var storageKeys []string
	err := s.options.Store.RunInTransaction(ctx, func(tx store.Transaction) error {
		uploads, err := tx.LockExpiredUploads(ctx, s.options.Now().Add(-model.UploadLifetime), expiryBatchSize)
		if err != nil {
			return err
		}
		for _, upload := range uploads {
			if err := s.deleteFiles(ctx, upload.StorageKey); err != nil {
				return fmt.Errorf("delete %s from the media bucket: %w", upload.StorageKey, err)
			}
			storageKeys = append(storageKeys, upload.StorageKey)
		}
		_, err = tx.DeleteUploads(ctx, storageKeys)
		return err
	})
	return len(storageKeys), err
}

// deleteFiles deletes by prefix: a crash during a write to a directory leaves "<key>.<time>.tmp".
func (s *Service) deleteFiles(ctx context.Context, storageKey string) error {
	ctx, cancel := context.WithTimeout(ctx, bucketTimeout)
	defer cancel()
	const pageSize = 10
	objects, _, err := s.options.Bucket.ListPage(ctx, blob.FirstPageToken, pageSize, &blob.ListOptions{Prefix: getObjectKey(storageKey)})
	if err != nil {
		return err
	}
	for _, object := range objects {
		if err := s.options.Bucket.Delete(ctx, object.Key); err != nil {
			return err
		}
	}
	return nil
}
