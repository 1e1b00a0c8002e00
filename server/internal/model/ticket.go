package model

import (
	"time"

	"github.com/google/uuid"
)

// TicketLifetime is the longest time that a submitter's address is kept.
const TicketLifetime = 60 * 24 * time.Hour

// Ticket holds a submitter's encrypted address until the mail about the report is sent.
type Ticket struct {
	ReportID uuid.UUID
	// KeyID identifies the key that encrypted EmailEncrypted.
	KeyID          string
	EmailEncrypted []byte
	// RefCodes lists the reports that the mail answers. It is empty while the report is open.
	RefCodes []string
	// DueAt is when the report was closed. It and NextAttemptAt are nil while the report is open.
	DueAt         *time.Time
	NextAttemptAt *time.Time
	AttemptCount  int
	CreatedAt     time.Time
}

// OutboxSummary describes the mail that is due and not yet sent.
type OutboxSummary struct {
	DueCount    int
	OldestDueAt *time.Time
}
