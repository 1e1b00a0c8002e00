package store

import (
	"context"
	"time"

	"github.com/google/uuid"

	"lakmus/server/internal/model"
)

// TicketReader reads notification tickets.
type TicketReader interface {
	// ListTickets returns the tickets in report id order.
	ListTickets(ctx context.Context, reportIDs []uuid.UUID) ([]model.Ticket, error)
	// SummarizeOutbox describes the tickets that have a DueAt.
	SummarizeOutbox(ctx context.Context) (model.OutboxSummary, error)
}

// TicketWriter locks and writes notification tickets.
type TicketWriter interface {
	InsertTicket(ctx context.Context, ticket model.Ticket) error
	// LockDueTickets locks up to limit tickets whose NextAttemptAt is not after now, those with the
	// lowest AttemptCount first and then by NextAttemptAt. Rows locked by another transaction are skipped.
	LockDueTickets(ctx context.Context, now time.Time, limit int) ([]model.Ticket, error)
	// UpdateTickets writes RefCodes, DueAt, NextAttemptAt and AttemptCount of each existing ticket.
	UpdateTickets(ctx context.Context, tickets []model.Ticket) error
	DeleteTickets(ctx context.Context, reportIDs []uuid.UUID) error
	// DeleteExpiredTickets deletes the tickets created at or before cutoff, and returns their count.
	// Rows locked by another transaction are skipped.
	DeleteExpiredTickets(ctx context.Context, cutoff time.Time) (int, error)
}
