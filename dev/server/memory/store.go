// Package memory implements store.Store on in-memory tables, for development without PostgreSQL.
//
// Transactions run one at a time on a copy of the tables, which replaces them on commit. So the
// Lock methods only read, and a read outside a transaction never waits.
package memory

import (
	"context"
	"maps"
	"sync"
	"sync/atomic"

	"github.com/google/uuid"

	"lakmus/server/internal/model"
	"lakmus/server/internal/store"
)

// tables holds rows that are replaced and never changed in place, so copies of it can share them.
type tables struct {
	reports         map[uuid.UUID]model.Report
	reportImages    map[uuid.UUID][]model.ReportImage
	uploads         map[string]model.Upload
	tickets         map[uuid.UUID]model.Ticket
	verdicts        map[uuid.UUID]verdictRow
	verdictVersions map[versionKey]model.VerdictVersion
	lastRevision    int64
	staffUsers      map[uuid.UUID]model.StaffUser
	sessions        map[uuid.UUID]model.Session
	signInAttempts  map[string]attemptCounter
}

func (t *tables) clone() *tables {
	return &tables{
		reports:         cloneTable(t.reports),
		reportImages:    cloneTable(t.reportImages),
		uploads:         cloneTable(t.uploads),
		tickets:         cloneTable(t.tickets),
		verdicts:        cloneTable(t.verdicts),
		verdictVersions: cloneTable(t.verdictVersions),
		lastRevision:    t.lastRevision,
		staffUsers:      cloneTable(t.staffUsers),
		sessions:        cloneTable(t.sessions),
		signInAttempts:  cloneTable(t.signInAttempts),
	}
}

// cloneTable is maps.Clone with a result that is never nil.
func cloneTable[K comparable, V any](table map[K]V) map[K]V {
	cloned := make(map[K]V, len(table))
	maps.Copy(cloned, table)
	return cloned
}

// reader implements store.Reader on the committed tables or on those of a transaction.
type reader struct {
	getTables func() *tables
}

type transaction struct {
	reader
	tables *tables
	events map[store.Event]bool
}

// Store is a set of in-memory tables.
type Store struct {
	reader
	committed atomic.Pointer[tables]
	// writeLock is a channel so that the wait for it can be canceled.
	writeLock chan struct{}

	listenerMutex sync.Mutex
	listeners     map[uuid.UUID]func(store.Event)
}

var _ store.Store = (*Store)(nil)

// NewStore returns a store that holds only the categories.
func NewStore() *Store {
	created := &Store{writeLock: make(chan struct{}, 1), listeners: map[uuid.UUID]func(store.Event){}}
	created.committed.Store(&tables{})
	created.getTables = created.committed.Load
	return created
}

// Ping implements store.Store.
func (s *Store) Ping(ctx context.Context) error {
	return ctx.Err()
}

// RunInTransaction implements store.Store.
func (s *Store) RunInTransaction(ctx context.Context, run func(store.Transaction) error) error {
	select {
	case s.writeLock <- struct{}{}:
		defer func() { <-s.writeLock }()
	case <-ctx.Done():
		return ctx.Err()
	}
	changed := s.committed.Load().clone()
	current := &transaction{
		reader: reader{getTables: func() *tables { return changed }},
		tables: changed,
		events: map[store.Event]bool{},
	}
	if err := run(current); err != nil {
		return err
	}
	if err := ctx.Err(); err != nil {
		return err
	}
	s.committed.Store(changed)
	s.publishEvents(current.events)
	return nil
}

func (t *transaction) Notify(_ context.Context, event store.Event) error {
	t.events[event] = true
	return nil
}

func (s *Store) publishEvents(events map[store.Event]bool) {
	s.listenerMutex.Lock()
	defer s.listenerMutex.Unlock()
	for _, handle := range s.listeners {
		for event := range events {
			handle(event)
		}
	}
}

// ListenForEvents implements store.Store.
func (s *Store) ListenForEvents(ctx context.Context, handle func(store.Event)) {
	id := uuid.New()
	s.listenerMutex.Lock()
	s.listeners[id] = handle
	for _, event := range store.Events {
		handle(event)
	}
	s.listenerMutex.Unlock()

	<-ctx.Done()
	s.listenerMutex.Lock()
	delete(s.listeners, id)
	s.listenerMutex.Unlock()
}
