// Package media stores screenshots and serves them through signed, expiring paths.
package media

import (
	"context"
	"fmt"
	"image"
	"io"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"gocloud.dev/blob"
	"golang.org/x/sync/semaphore"

	"lakmus/server/internal/model"
	"lakmus/server/internal/store"
)

const (
	// maxConcurrentDecodes bounds memory: the largest image needs up to 100 MB while it is decoded.
	maxConcurrentDecodes = 2
	// bucketTimeout is below the app's request timeout, so a hanging bucket is reported as a 503.
	bucketTimeout = 10 * time.Second
)

// Options holds the dependencies of a Service.
type Options struct {
	Store      store.Store
	Bucket     *blob.Bucket
	SigningKey []byte
	Now        func() time.Time
	Logger     *slog.Logger
}

// Service stores, signs, reads and expires screenshots.
type Service struct {
	options     Options
	decodeSlots *semaphore.Weighted
}

// NewService returns a Service. The caller closes options.Bucket.
func NewService(options Options) *Service {
	return &Service{options: options, decodeSlots: semaphore.NewWeighted(maxConcurrentDecodes)}
}

// Upload stores the JPEG in file, upright and without metadata.
func (s *Service) Upload(ctx context.Context, file io.Reader) (model.Upload, error) {
	original, err := readJPEG(file)
	if err != nil {
		return model.Upload{}, err
	}
	content, size, err := s.reencodeInSlot(ctx, original)
	if err != nil {
		return model.Upload{}, err
	}
	upload := model.Upload{StorageKey: uuid.NewString() + ".jpg", Width: size.X, Height: size.Y, CreatedAt: s.options.Now()}
	// The row is committed before the file exists, so DeleteExpiredUploads finds whatever a crash leaves.
	err = s.options.Store.RunInTransaction(ctx, func(tx store.Transaction) error {
		return tx.InsertUpload(ctx, upload)
	})
	if err != nil {
		return model.Upload{}, fmt.Errorf("record upload: %w", err)
	}
	ctx, cancel := context.WithTimeout(ctx, bucketTimeout)
	defer cancel()
	err = s.options.Bucket.WriteAll(ctx, getObjectKey(upload.StorageKey), content, &blob.WriterOptions{ContentType: "image/jpeg"})
	if err != nil {
		return model.Upload{}, fmt.Errorf("write upload to the media bucket: %w", err)
	}
	return upload, nil
}

func (s *Service) reencodeInSlot(ctx context.Context, original []byte) ([]byte, image.Point, error) {
	if err := s.decodeSlots.Acquire(ctx, 1); err != nil {
		return nil, image.Point{}, fmt.Errorf("wait for an image decoder: %w", err)
	}
	defer s.decodeSlots.Release(1)
	return reencodeJPEG(original)
}
