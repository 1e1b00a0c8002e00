package search

import (
	"context"
	"fmt"
	"log/slog"
	"time"

	"lakmus/server/internal/model"
)

const (
	batchSize    = 500
	pollInterval = 250 * time.Millisecond
	// pollTimeout abandons a query on a dead connection early enough for the next poll to show a
	// change within two seconds.
	pollTimeout = 1500 * time.Millisecond
)

// ChangeSource lists the changes with a revision above afterRevision, by revision.
type ChangeSource interface {
	ListVerdictChanges(ctx context.Context, afterRevision int64, limit int) ([]model.VerdictChange, error)
}

// Follower keeps an Index in step with a ChangeSource. It is safe for concurrent use.
type Follower struct {
	index  *Index
	source ChangeSource
	logger *slog.Logger
}

// NewFollower returns a Follower that has not read from source yet.
func NewFollower(index *Index, source ChangeSource, logger *slog.Logger) *Follower {
	return &Follower{index: index, source: source, logger: logger}
}

// Synchronize applies every change that was committed before the call.
func (f *Follower) Synchronize(ctx context.Context) error {
	for {
		hasMore, err := f.applyNextBatch(ctx)
		if err != nil || !hasMore {
			return err
		}
	}
}

// Run polls the source until ctx is done. It logs the start and the end of an outage.
func (f *Follower) Run(ctx context.Context) {
	ticker := time.NewTicker(pollInterval)
	defer ticker.Stop()
	isFailing := false
	for {
		select {
		case <-ctx.Done():
			return
		case <-ticker.C:
		}
		err := f.poll(ctx)
		switch {
		case ctx.Err() != nil:
			return
		case err != nil && !isFailing:
			f.logger.WarnContext(ctx, "search index polling failed", "error", err)
		case err == nil && isFailing:
			f.logger.InfoContext(ctx, "search index polling recovered")
		}
		isFailing = err != nil
	}
}

// poll is Synchronize with a timeout for each batch.
func (f *Follower) poll(ctx context.Context) error {
	for {
		batchCtx, cancel := context.WithTimeout(ctx, pollTimeout)
		hasMore, err := f.applyNextBatch(batchCtx)
		cancel()
		if err != nil || !hasMore {
			return err
		}
	}
}

// applyNextBatch holds no lock during the query, so a stalled caller blocks no other.
func (f *Follower) applyNextBatch(ctx context.Context) (hasMore bool, err error) {
	revision := f.index.getRevision()
	changes, err := f.source.ListVerdictChanges(ctx, revision, batchSize)
	if err != nil {
		return false, fmt.Errorf("list verdict changes after revision %d: %w", revision, err)
	}
	f.index.Apply(changes)
	return len(changes) == batchSize, nil
}
