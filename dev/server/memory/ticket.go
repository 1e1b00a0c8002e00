package memory

import (
	"cmp"
	"context"
	"maps"
	"slices"
	"time"

	"github.com/google/uuid"

	"lakmus/server/internal/model"
)

func cloneTicket(ticket model.Ticket) model.Ticket {
	ticket.EmailEncrypted, ticket.RefCodes = cloneSlice(ticket.EmailEncrypted), cloneSlice(ticket.RefCodes)
	ticket.DueAt, ticket.NextAttemptAt = normalizeOptionalTime(ticket.DueAt), normalizeOptionalTime(ticket.NextAttemptAt)
	ticket.CreatedAt = normalizeTime(ticket.CreatedAt)
	return ticket
}

func (r reader) ListTickets(_ context.Context, reportIDs []uuid.UUID) ([]model.Ticket, error) {
	return mapRows(selectByID(r.getTables().tickets, reportIDs), cloneTicket), nil
}

func (r reader) SummarizeOutbox(context.Context) (model.OutboxSummary, error) {
	var summary model.OutboxSummary
	for _, ticket := range selectRows(r.getTables().tickets, func(ticket model.Ticket) bool { return ticket.DueAt != nil }) {
		summary.DueCount++
		if summary.OldestDueAt == nil || ticket.DueAt.Before(*summary.OldestDueAt) {
			summary.OldestDueAt = clonePointer(ticket.DueAt)
		}
	}
	return summary, nil
}

func (t *transaction) InsertTicket(_ context.Context, ticket model.Ticket) error {
	t.tables.tickets[ticket.ReportID] = cloneTicket(ticket)
	return nil
}

func (t *transaction) LockDueTickets(_ context.Context, now time.Time, limit int) ([]model.Ticket, error) {
	tickets := selectRows(t.tables.tickets, func(ticket model.Ticket) bool {
		return ticket.NextAttemptAt != nil && !ticket.NextAttemptAt.After(now)
	})
	slices.SortFunc(tickets, func(a, b model.Ticket) int {
		return cmp.Or(cmp.Compare(a.AttemptCount, b.AttemptCount), a.NextAttemptAt.Compare(*b.NextAttemptAt))
	})
	return mapRows(limitRows(tickets, limit), cloneTicket), nil
}

func (t *transaction) UpdateTickets(_ context.Context, tickets []model.Ticket) error {
	for _, ticket := range tickets {
		if stored, exists := t.tables.tickets[ticket.ReportID]; exists {
			stored.RefCodes, stored.AttemptCount = ticket.RefCodes, ticket.AttemptCount
			stored.DueAt, stored.NextAttemptAt = ticket.DueAt, ticket.NextAttemptAt
			t.tables.tickets[ticket.ReportID] = cloneTicket(stored)
		}
	}
	return nil
}

func (t *transaction) DeleteTickets(_ context.Context, reportIDs []uuid.UUID) error {
	for _, reportID := range reportIDs {
		delete(t.tables.tickets, reportID)
	}
	return nil
}

func (t *transaction) DeleteExpiredTickets(_ context.Context, cutoff time.Time) (int, error) {
	previousCount := len(t.tables.tickets)
	maps.DeleteFunc(t.tables.tickets, func(_ uuid.UUID, ticket model.Ticket) bool { return !ticket.CreatedAt.After(cutoff) })
	return previousCount - len(t.tables.tickets), nil
}
