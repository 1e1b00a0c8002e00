// Package verdict lists, searches, matches, corrects and retracts published verdicts.
package verdict

import (
	"context"
	"time"

	"github.com/google/uuid"

	"lakmus/server/internal/coalesce"
	"lakmus/server/internal/model"
	"lakmus/server/internal/search"
	"lakmus/server/internal/store"
)

// Service holds the use cases of published verdicts.
type Service struct {
	Store store.Store
	Index *search.Index
	Now   func() time.Time
	// OnChange is called after a correction or a retraction is committed.
	OnChange func(context.Context)

	revisionReads coalesce.Group[int64]
}

// GetRevision returns a number that grows whenever anything that readers see changes.
func (s *Service) GetRevision(ctx context.Context) (int64, error) {
	return s.revisionReads.Run(ctx, "revision", s.Store.GetVerdictRevision)
}

// ListCategories returns the categories in display order.
func (s *Service) ListCategories(ctx context.Context) ([]model.Category, error) {
	return s.Store.ListCategories(ctx)
}

// Get returns a published verdict as readers see it.
func (s *Service) Get(ctx context.Context, id uuid.UUID) (model.Verdict, error) {
	verdict, err := s.Store.GetPublishedVerdict(ctx, id)
	return verdict.HideRetractedContent(), err
}
