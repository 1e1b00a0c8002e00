package storetest

import (
	"context"
	"errors"
	"sync"
	"testing"
	"time"

	"lakmus/server/internal/store"
	"lakmus/server/internal/testutil"
)

// eventTimeout only bounds a failing test.
const eventTimeout = 30 * time.Second

// Listener records the events of a store until the test ends.
type Listener struct {
	t      *testing.T
	events chan store.Event
}

// StartListener starts a Listener without waiting for its connection.
func StartListener(t *testing.T, db store.Store) *Listener {
	listener := &Listener{t: t, events: make(chan store.Event, 100)}
	var running sync.WaitGroup
	running.Go(func() { db.ListenForEvents(t.Context(), func(event store.Event) { listener.events <- event }) })
	t.Cleanup(running.Wait)
	return listener
}

// ExpectEvents waits for the next events and fails the test unless they are the expected ones.
func (l *Listener) ExpectEvents(expected ...store.Event) {
	l.t.Helper()
	var actual []store.Event
	for range expected {
		select {
		case event := <-l.events:
			actual = append(actual, event)
		case <-time.After(eventTimeout):
			l.t.Fatalf("expected the events %v, actual %v after %s", expected, actual, eventTimeout)
		}
	}
	testutil.AssertEqual(l.t, expected, actual)
}

// Notify commits a transaction that has only the event.
func Notify(t *testing.T, db store.Store, event store.Event) {
	t.Helper()
	Write(t, db, func(tx store.Transaction) error { return tx.Notify(t.Context(), event) })
}

func connectListener(t *testing.T, db store.Store) *Listener {
	t.Helper()
	listener := StartListener(t, db)
	listener.ExpectEvents(store.Events...)
	return listener
}

var eventContract = contract{
	"ListenerGetsEveryEventOnConnection": func(t *testing.T, db store.Store) {
		StartListener(t, db).ExpectEvents(store.Events...)
	},

	"CommittedEventReachesEveryListener": func(t *testing.T, db store.Store) {
		first, second := connectListener(t, db), connectListener(t, db)

		Notify(t, db, store.EventMailDue)

		first.ExpectEvents(store.EventMailDue)
		second.ExpectEvents(store.EventMailDue)
	},

	"RolledBackEventIsNotDelivered": func(t *testing.T, db store.Store) {
		listener := connectListener(t, db)

		err := db.RunInTransaction(t.Context(), func(tx store.Transaction) error {
			testutil.RequireNoError(t, tx.Notify(t.Context(), store.EventMailDue))
			return errRollback
		})
		Notify(t, db, store.EventQueueChanged)

		assertErrorIs(t, errRollback, err)
		listener.ExpectEvents(store.EventQueueChanged)
	},

	"EventArrivesAfterItsWritesAreVisible": func(t *testing.T, db store.Store) {
		listener, expected := connectListener(t, db), NewReport()
		commit := HoldTransaction(t, db, func(tx store.Transaction) error {
			return errors.Join(tx.Notify(t.Context(), store.EventQueueChanged), tx.InsertReport(t.Context(), expected, nil))
		})
		time.AfterFunc(lockWaitDuration, commit)

		listener.ExpectEvents(store.EventQueueChanged)

		actual, err := db.GetReport(t.Context(), expected.ID)
		assertResult(t, expected, actual, err)
	},

	"ListenForEventsReturnsWhenContextEnds": func(t *testing.T, db store.Store) {
		ctx, cancel := context.WithCancel(t.Context())
		defer cancel()
		stopped := make(chan struct{})

		go func() {
			db.ListenForEvents(ctx, func(store.Event) { cancel() })
			close(stopped)
		}()

		select {
		case <-stopped:
		case <-time.After(eventTimeout):
			t.Fatalf("ListenForEvents is still running after %s", eventTimeout)
		}
	},
}
