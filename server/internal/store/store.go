// Package store defines the persistence interface. An implementation reads, writes, locks and
// notifies; every rule lives in model and the use cases. storetest is the contract.
//
// A Get or Lock method of one row returns a model.Error with the code not_found when the row does
// not exist. Methods that take a list leave out the unknown entries. Times are returned in UTC, at
// microsecond precision, and slices are never nil.
//
// Strings must be valid UTF-8 without NUL.
//
// To avoid deadlocks, a transaction locks in this order: staff users, device, reports, verdict. It
// takes all of these before it saves a published verdict or imports one, since other such writers
// then wait for it to end.
package store

import (
	"context"
	"time"

	"github.com/google/uuid"
)

// Store is the shared database.
type Store interface {
	Reader
	// RunInTransaction commits if run returns nil, and otherwise changes nothing and returns its
	// error. run must use only the Transaction, not the Store.
	RunInTransaction(ctx context.Context, run func(Transaction) error) error
	// ListenForEvents calls handle with the events of every replica until ctx ends. It reconnects by
	// itself, and after each connection it delivers all of Events, since any may have been missed.
	// handle must not block.
	ListenForEvents(ctx context.Context, handle func(Event))
	Ping(ctx context.Context) error
}

// Reader holds the queries that take no lock.
type Reader interface {
	ReportReader
	VerdictReader
	StaffReader
	TicketReader
}

// Transaction reads its own writes and holds its locks until it ends.
type Transaction interface {
	Reader
	ReportWriter
	UploadWriter
	VerdictWriter
	StaffWriter
	TicketWriter
	// Notify delivers event to all listeners once the transaction has committed. A crash just after
	// the commit loses the event, so no correctness may depend on it alone.
	Notify(ctx context.Context, event Event) error
}

// Event tells replicas that something changed. It carries no data.
type Event string

// The events.
const (
	EventQueueChanged    Event = "queue_changed"
	EventMailDue         Event = "mail_due"
	EventSessionsRevoked Event = "sessions_revoked"
)

// Events lists every event.
var Events = []Event{EventQueueChanged, EventMailDue, EventSessionsRevoked}

// Cursor is the sort key of the last row of the previous page.
type Cursor struct {
	// Count is the row's ReportCount in the queue of open reports, and unused elsewhere.
	Count int
	Time  time.Time
	ID    uuid.UUID
}
