package coalesce_test

import (
	"context"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"lakmus/server/internal/coalesce"
	"lakmus/server/internal/testutil"
)

// runReaders calls read from readerCount goroutines, readCount times each.
func runReaders(readerCount, readCount int, read func()) {
	var readers sync.WaitGroup
	for range readerCount {
		readers.Go(func() {
			for range readCount {
				read()
			}
		})
	}
	readers.Wait()
}

func TestReadSeesEveryEarlierWrite(t *testing.T) {
	var group coalesce.Group[int64]
	var stored atomic.Int64
	readSlowly := func(context.Context) (int64, error) {
		defer time.Sleep(time.Millisecond)
		return stored.Load(), nil
	}

	runReaders(8, 50, func() {
		written := stored.Add(1)
		if actual, err := group.Run(t.Context(), "key", readSlowly); err != nil || actual < written {
			t.Errorf("expected at least %d, actual %d with error %v", written, actual, err)
		}
	})
}

func TestConcurrentReadsShareQueries(t *testing.T) {
	var group coalesce.Group[int64]
	var queryCount atomic.Int64
	countSlowly := func(context.Context) (int64, error) {
		time.Sleep(50 * time.Millisecond)
		return queryCount.Add(1), nil
	}

	runReaders(100, 1, func() {
		if _, err := group.Run(t.Context(), "key", countSlowly); err != nil {
			t.Error(err)
		}
	})

	if actual := queryCount.Load(); actual > 50 {
		t.Errorf("expected at most 50 queries for 100 reads, actual %d", actual)
	}
}

func TestQueryOutlivesItsCallersCancellation(t *testing.T) {
	var group coalesce.Group[int]
	ctx, cancel := context.WithCancel(t.Context())
	cancel()

	_, err := group.Run(ctx, "key", func(ctx context.Context) (int, error) { return 0, ctx.Err() })

	testutil.RequireNoError(t, err)
}
