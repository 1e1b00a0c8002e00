package postgres

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"lakmus/server/internal/model"
)

const ticketColumns = `report_id, key_id, email_encrypted, ref_codes, due_at, next_attempt_at, attempt_count, created_at`

func (r reader) ListTickets(ctx context.Context, reportIDs []uuid.UUID) ([]model.Ticket, error) {
	tickets, err := queryRows(ctx, r.db, pgx.RowToStructByName[model.Ticket],
		`SELECT `+ticketColumns+` FROM notification_tickets WHERE report_id = ANY($1) ORDER BY report_id`, planPerCall, reportIDs)
	return tickets, wrapError("list tickets", err)
}

func (r reader) SummarizeOutbox(ctx context.Context) (model.OutboxSummary, error) {
	summary, err := queryRow(ctx, r.db, pgx.RowToStructByName[model.OutboxSummary], `
		SELECT count(*) AS due_count, min(due_at) AS oldest_due_at
		FROM notification_tickets WHERE next_attempt_at IS NOT NULL`)
	return summary, wrapError("summarize outbox", err)
}

func (t *transaction) InsertTicket(ctx context.Context, ticket model.Ticket) error {
	_, err := execute(ctx, t.db, `INSERT INTO notification_tickets (`+ticketColumns+`) VALUES ($1, $2, $3, $4, $5, $6, $7, $8)`,
		ticket.ReportID, ticket.KeyID, ticket.EmailEncrypted, ensureNonNil(ticket.RefCodes),
		ticket.DueAt, ticket.NextAttemptAt, ticket.AttemptCount, ticket.CreatedAt)
	return wrapError("insert ticket", err)
}

func (t *transaction) LockDueTickets(ctx context.Context, now time.Time, limit int) ([]model.Ticket, error) {
	tickets, err := queryRows(ctx, t.db, pgx.RowToStructByName[model.Ticket], `
		SELECT `+ticketColumns+` FROM notification_tickets WHERE next_attempt_at <= $1
		ORDER BY attempt_count, next_attempt_at LIMIT $2 FOR UPDATE SKIP LOCKED`, now, limit)
	return tickets, wrapError("lock due tickets", err)
}

func (t *transaction) UpdateTickets(ctx context.Context, tickets []model.Ticket) error {
	var (
		reportIDs                  []uuid.UUID
		dueTimes, nextAttemptTimes []*time.Time
		attemptCounts              []int
	)
	// Sent as JSON, because the rows of a PostgreSQL array cannot differ in length.
	refCodeLists := [][]string{}
	for _, ticket := range tickets {
		reportIDs = append(reportIDs, ticket.ReportID)
		dueTimes = append(dueTimes, ticket.DueAt)
		nextAttemptTimes = append(nextAttemptTimes, ticket.NextAttemptAt)
		attemptCounts = append(attemptCounts, ticket.AttemptCount)
		refCodeLists = append(refCodeLists, ensureNonNil(ticket.RefCodes))
	}
	_, err := execute(ctx, t.db, `
		UPDATE notification_tickets AS tickets
		SET due_at = changes.due_at, next_attempt_at = changes.next_attempt_at, attempt_count = changes.attempt_count,
			ref_codes = ARRAY(SELECT jsonb_array_elements_text(changes.ref_codes))
		FROM ROWS FROM (
			unnest($1::uuid[]), unnest($2::timestamptz[]), unnest($3::timestamptz[]), unnest($4::integer[]),
			jsonb_array_elements($5)
		) AS changes (report_id, due_at, next_attempt_at, attempt_count, ref_codes)
		WHERE tickets.report_id = changes.report_id`,
		planPerCall, reportIDs, dueTimes, nextAttemptTimes, attemptCounts, refCodeLists)
	return wrapError("update tickets", err)
}

func (t *transaction) DeleteTickets(ctx context.Context, reportIDs []uuid.UUID) error {
	_, err := execute(ctx, t.db, `DELETE FROM notification_tickets WHERE report_id = ANY($1)`, planPerCall, reportIDs)
	return wrapError("delete tickets", err)
}

func (t *transaction) DeleteExpiredTickets(ctx context.Context, cutoff time.Time) (int, error) {
	rowCount, err := execute(ctx, t.db, `
		DELETE FROM notification_tickets WHERE report_id IN (
			SELECT report_id FROM notification_tickets WHERE created_at <= $1 FOR UPDATE SKIP LOCKED)`, cutoff)
	return rowCount, wrapError("delete expired tickets", err)
}
