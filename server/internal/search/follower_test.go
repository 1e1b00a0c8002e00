package search

import (
	"context"
	"errors"
	"log/slog"
	"sync"
	"testing"
	"testing/synctest"
	"time"

	"github.com/google/uuid"

	"lakmus/server/internal/model"
)

const maxReplicationDelay = 2 * time.Second

var errConnectionLost = errors.New("connection lost")

// fakeSource is an append-only list of changes whose next queries can be made to fail.
type fakeSource struct {
	mutex   sync.Mutex
	changes []model.VerdictChange
	// faults replace the next queries, one each.
	faults []func(context.Context) error
}

func (s *fakeSource) publishVerdicts(count int) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	for range count {
		s.changes = append(s.changes, model.VerdictChange{ID: uuid.New(), Revision: int64(len(s.changes) + 1), ClaimTitle: sharkClaim})
	}
}

func (s *fakeSource) ListVerdictChanges(ctx context.Context, afterRevision int64, limit int) ([]model.VerdictChange, error) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	if len(s.faults) > 0 {
		fault := s.faults[0]
		s.faults = s.faults[1:]
		return nil, fault(ctx)
	}
	changes := s.changes[afterRevision:]
	return changes[:min(len(changes), limit)], nil
}

func refuseQuery(context.Context) error { return errConnectionLost }

func stallQuery(ctx context.Context) error {
	<-ctx.Done()
	return ctx.Err()
}

func newTestFollower(source *fakeSource) *Follower {
	return NewFollower(NewIndex(), source, slog.New(slog.DiscardHandler))
}

func assertIndexedCount(t *testing.T, follower *Follower, expected int) {
	t.Helper()
	if _, actual := follower.index.Search("shark", "", 0, 1); actual != expected {
		t.Errorf("index has %d verdicts, expected %d", actual, expected)
	}
}

func TestConcurrentSynchronizeCallsEachApplyEveryBatch(t *testing.T) {
	const expected = 2*batchSize + 1
	source := &fakeSource{}
	source.publishVerdicts(expected)
	follower := newTestFollower(source)

	var callers sync.WaitGroup
	for range 4 {
		callers.Go(func() {
			if err := follower.Synchronize(t.Context()); err != nil {
				t.Error(err)
			}
			assertIndexedCount(t, follower, expected)
		})
	}
	callers.Wait()
}

func TestSynchronizeReturnsTheSourceError(t *testing.T) {
	follower := newTestFollower(&fakeSource{faults: []func(context.Context) error{refuseQuery}})

	if actual := follower.Synchronize(t.Context()); !errors.Is(actual, errConnectionLost) {
		t.Errorf("Synchronize returned %v, expected %v", actual, errConnectionLost)
	}
}

func TestRunAppliesChangesWithinTwoSeconds(t *testing.T) {
	for name, faults := range map[string][]func(context.Context) error{
		"without faults":        nil,
		"after refused queries": {refuseQuery, refuseQuery, refuseQuery},
		"after a stalled query": {stallQuery},
	} {
		t.Run(name, func(t *testing.T) {
			synctest.Test(t, func(t *testing.T) {
				const expected = batchSize + 1
				source := &fakeSource{faults: faults}
				follower := newTestFollower(source)
				go follower.Run(t.Context())
				synctest.Wait()

				source.publishVerdicts(expected)
				time.Sleep(maxReplicationDelay)

				assertIndexedCount(t, follower, expected)
			})
		})
	}
}
