package storetest

import (
	"errors"
	"testing"

	"github.com/google/uuid"

	"lakmus/server/internal/model"
	"lakmus/server/internal/store"
)

// newDueTicket returns a ticket of the report newID(number) that is due at addMinutes(minutes).
func newDueTicket(number byte, minutes, attemptCount int) model.Ticket {
	ticket := NewTicket(newID(number))
	ticket.RefCodes, ticket.AttemptCount = []string{"ABCD2345"}, attemptCount
	ticket.DueAt, ticket.NextAttemptAt = new(addMinutes(minutes)), new(addMinutes(minutes))
	return ticket
}

// insertTickets inserts each ticket with a report.
func insertTickets(t *testing.T, db store.Store, tickets ...model.Ticket) {
	t.Helper()
	writeEach(t, db, tickets, func(tx store.Transaction, ticket model.Ticket) error {
		report := NewReport()
		report.ID = ticket.ReportID
		return errors.Join(tx.InsertReport(t.Context(), report, nil), tx.InsertTicket(t.Context(), ticket))
	})
}

func updateTickets(t *testing.T, db store.Store, tickets ...model.Ticket) {
	t.Helper()
	Write(t, db, func(tx store.Transaction) error { return tx.UpdateTickets(t.Context(), tickets) })
}

func lockDueTickets(t *testing.T, db store.Store, limit int) ([]model.Ticket, error) {
	return writeAndReturn(t, db, func(tx store.Transaction) ([]model.Ticket, error) {
		return tx.LockDueTickets(t.Context(), BaseTime, limit)
	})
}

// assertTickets compares the tickets of the reports newID(1) to newID(3).
func assertTickets(t *testing.T, db store.Store, expected ...model.Ticket) {
	t.Helper()
	actual, err := db.ListTickets(t.Context(), []uuid.UUID{newID(3), newID(1), newID(2)})
	assertResult(t, expected, actual, err)
}

var ticketContract = contract{
	"ListTicketsReturnsKnownTicketsInReportIDOrder": func(t *testing.T, db store.Store) {
		open, due := NewTicket(newID(1)), newDueTicket(3, 0, 2)

		insertTickets(t, db, due, open, NewTicket(newID(4)))

		assertTickets(t, db, open, due)
	},

	"ListTicketsReturnsEmptySliceForNilRefCodes": func(t *testing.T, db store.Store) {
		ticket := NewTicket(newID(1))
		ticket.RefCodes = nil

		insertTickets(t, db, ticket)

		assertTickets(t, db, NewTicket(newID(1)))
	},

	"SummarizeOutboxIsEmptyWithoutDueTickets": func(t *testing.T, db store.Store) {
		insertTickets(t, db, NewTicket(newID(1)))

		actual, err := db.SummarizeOutbox(t.Context())

		assertResult(t, model.OutboxSummary{}, actual, err)
	},

	"SummarizeOutboxIncludesTicketAwaitingRetry": func(t *testing.T, db store.Store) {
		retried := newDueTicket(1, -5, 3)
		retried.NextAttemptAt = new(addMinutes(60))
		insertTickets(t, db, retried, newDueTicket(2, 0, 0), NewTicket(newID(3)))

		actual, err := db.SummarizeOutbox(t.Context())

		assertResult(t, model.OutboxSummary{DueCount: 2, OldestDueAt: retried.DueAt}, actual, err)
	},

	"LockDueTicketsOmitsOpenAndFutureTickets": func(t *testing.T, db store.Store) {
		due := newDueTicket(1, 0, 0)
		insertTickets(t, db, due, newDueTicket(2, 1, 0), NewTicket(newID(3)))

		actual, err := lockDueTickets(t, db, 10)

		assertResult(t, []model.Ticket{due}, actual, err)
	},

	"LockDueTicketsPrefersFewAttemptsThenEarlyTime": func(t *testing.T, db store.Store) {
		retried, later, earlier := newDueTicket(1, -9, 1), newDueTicket(2, -1, 0), newDueTicket(3, -2, 0)
		insertTickets(t, db, retried, later, earlier)

		actual, err := lockDueTickets(t, db, 2)

		assertResult(t, []model.Ticket{earlier, later}, actual, err)
	},

	"UpdateTicketsWritesScheduleOfEachTicket": func(t *testing.T, db store.Store) {
		insertTickets(t, db, NewTicket(newID(1)), NewTicket(newID(2)), newDueTicket(3, 0, 1))
		merged, single, cleared := newDueTicket(1, 1, 0), newDueTicket(2, 2, 4), NewTicket(newID(3))
		merged.RefCodes, merged.NextAttemptAt = []string{"ZZZZ2345", "AAAA2345"}, new(addMinutes(30))

		updateTickets(t, db, single, cleared, merged)

		assertTickets(t, db, merged, single, cleared)
	},

	"UpdateTicketsKeepsAddressAndCreationTime": func(t *testing.T, db store.Store) {
		expected := newDueTicket(1, 0, 0)
		insertTickets(t, db, expected)
		changed := expected
		changed.KeyID, changed.EmailEncrypted, changed.CreatedAt = "other", nil, addMinutes(1)

		updateTickets(t, db, changed)

		assertTickets(t, db, expected)
	},

	"UpdateTicketsIgnoresUnknownTicket": func(t *testing.T, db store.Store) {
		insertTickets(t, db, NewTicket(newID(1)))

		updateTickets(t, db, newDueTicket(2, 0, 0))

		assertTickets(t, db, NewTicket(newID(1)))
	},

	"UpdateTicketsAcceptsNoTickets": func(t *testing.T, db store.Store) {
		insertTickets(t, db, NewTicket(newID(1)))

		updateTickets(t, db)

		assertTickets(t, db, NewTicket(newID(1)))
	},

	"DeleteTicketsDeletesOnlyNamedTickets": func(t *testing.T, db store.Store) {
		insertTickets(t, db, NewTicket(newID(1)), NewTicket(newID(2)))

		Write(t, db, func(tx store.Transaction) error {
			return tx.DeleteTickets(t.Context(), []uuid.UUID{newID(1), newID(3)})
		})

		assertTickets(t, db, NewTicket(newID(2)))
	},

	"DeleteExpiredTicketsDeletesUpToCutoff": func(t *testing.T, db store.Store) {
		recent := NewTicket(newID(3))
		recent.CreatedAt = addMinutes(1)
		insertTickets(t, db, NewTicket(newID(1)), newDueTicket(2, 5, 0), recent)

		actual, err := writeAndReturn(t, db, func(tx store.Transaction) (int, error) {
			return tx.DeleteExpiredTickets(t.Context(), BaseTime)
		})

		assertResult(t, 2, actual, err)
		assertTickets(t, db, recent)
	},
}
