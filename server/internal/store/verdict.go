package store

import (
	"context"

	"github.com/google/uuid"

	"lakmus/server/internal/model"
)

// VerdictFilter selects listed verdicts: those that are published and not retracted.
type VerdictFilter struct {
	// CategoryID and URLKey match every verdict when empty.
	CategoryID string
	URLKey     string
	After      *Cursor
	Offset     int
	Limit      int
}

// VerdictReader reads verdicts and categories.
type VerdictReader interface {
	// ListCategories returns the categories by Sort.
	ListCategories(ctx context.Context) ([]model.Category, error)
	// GetPublishedVerdict also returns a retracted verdict, and never a draft.
	GetPublishedVerdict(ctx context.Context, id uuid.UUID) (model.Verdict, error)
	GetDraftVerdict(ctx context.Context, reportID uuid.UUID) (model.Verdict, error)
	// ListVerdictCards lists by (PublishedAt, ID) descending.
	ListVerdictCards(ctx context.Context, filter VerdictFilter) ([]model.VerdictCard, error)
	// CountVerdicts counts what ListVerdictCards would list without After, Offset and Limit.
	CountVerdicts(ctx context.Context, filter VerdictFilter) (int, error)
	// ListVerdictCardsByID returns the listed verdicts among ids, in the order of ids.
	ListVerdictCardsByID(ctx context.Context, ids []uuid.UUID) ([]model.VerdictCard, error)
	// ListVerdictCardsByReportKey returns the listed verdicts that answer a report with the
	// non-empty urlKey, by (PublishedAt, ID) descending.
	ListVerdictCardsByReportKey(ctx context.Context, urlKey string, limit int) ([]model.VerdictCard, error)
	// ListVerdictVersions returns the earlier versions, newest first.
	ListVerdictVersions(ctx context.Context, verdictID uuid.UUID) ([]model.VerdictVersion, error)
	// ListImportKeys returns those of importKeys that a verdict has, in no order.
	ListImportKeys(ctx context.Context, importKeys []string) ([]string, error)
	// GetVerdictRevision grows with each write that can change what readers see: that of a published
	// verdict, or of a staff user, whose role a verdict shows.
	GetVerdictRevision(ctx context.Context) (int64, error)
	// ListVerdictChanges lists the published verdicts with a revision above afterRevision, by
	// revision. Each write of a published verdict gives it a unique revision, from 1, and revisions
	// become visible in ascending order, so a poller misses none.
	ListVerdictChanges(ctx context.Context, afterRevision int64, limit int) ([]model.VerdictChange, error)
}

// VerdictWriter locks and writes verdicts.
type VerdictWriter interface {
	// LockPublishedVerdict is GetPublishedVerdict with a lock.
	LockPublishedVerdict(ctx context.Context, id uuid.UUID) (model.Verdict, error)
	// SaveVerdict inserts the verdict, or replaces the one with its ID.
	SaveVerdict(ctx context.Context, verdict model.Verdict) error
	// InsertImportedVerdicts inserts the published verdicts whose ImportKey is new, in the store and
	// within verdicts, and returns their count.
	InsertImportedVerdicts(ctx context.Context, verdicts []model.Verdict) (int, error)
	InsertVerdictVersion(ctx context.Context, version model.VerdictVersion) error
	DeleteDraftVerdicts(ctx context.Context, reportIDs []uuid.UUID) error
}
