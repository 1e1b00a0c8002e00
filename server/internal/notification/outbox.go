package notification

import (
	"context"
	"fmt"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"golang.org/x/sync/semaphore"

	"lakmus/server/internal/model"
	"lakmus/server/internal/store"
)

const (
	maxConcurrentAttempts = 16
	// maxConcurrentReads and the one transaction of Run make at most 4 database connections.
	maxConcurrentReads = 3

	transactionTimeout  = 5 * time.Second
	attemptTimeout      = 20 * time.Second
	shutdownGracePeriod = 5 * time.Second

	// firstRetryDelay exceeds the time to claim, attempt and delete a ticket, so that no replica
	// claims a ticket that another is still sending.
	firstRetryDelay = 35 * time.Second
	maxRetryDelay   = time.Hour
)

// OutboxOptions holds the dependencies of an Outbox.
type OutboxOptions struct {
	Store     store.Store
	Keyring   *Keyring
	Sender    Sender
	PublicURL string
	Now       func() time.Time
	Logger    *slog.Logger
}

// Outbox sends the due mail at least once. It claims a ticket by scheduling its retry before the
// attempt, so no lock is held during SMTP, and a failure or a crash needs no further write.
type Outbox struct {
	options    OutboxOptions
	wakeSignal chan struct{}
	readSlots  *semaphore.Weighted
}

// NewOutbox returns an Outbox that sends nothing until Run is called.
func NewOutbox(options OutboxOptions) *Outbox {
	return &Outbox{
		options:    options,
		wakeSignal: make(chan struct{}, 1),
		readSlots:  semaphore.NewWeighted(maxConcurrentReads),
	}
}

// Wake makes Run look for due tickets. It never blocks.
func (o *Outbox) Wake() {
	select {
	case o.wakeSignal <- struct{}{}:
	default:
	}
}

// Run sends due mail at once and after each Wake. When ctx ends, it gives the attempts in progress
// shutdownGracePeriod to finish, so that a restart does not repeat their mail.
func (o *Outbox) Run(ctx context.Context) {
	detachedCtx := context.WithoutCancel(ctx)
	attemptCtx, cancelAttempts := context.WithCancel(detachedCtx)
	defer cancelAttempts()
	attempts := newAttemptPool(maxConcurrentAttempts)

	for ctx.Err() == nil {
		for _, ticket := range o.exchangeTickets(detachedCtx, attempts, attempts.countFreeSlots()) {
			attempts.start(ticket.ReportID, func() bool { return o.attemptDelivery(attemptCtx, ticket) })
		}
		attempts.waitForAny(ctx, o.wakeSignal)
	}

	graceTimer := time.AfterFunc(shutdownGracePeriod, cancelAttempts)
	defer graceTimer.Stop()
	attempts.waitForAll()
	o.exchangeTickets(detachedCtx, attempts, 0)
}

// exchangeTickets deletes the delivered tickets and claims up to limit due ones, in one transaction.
// If the database is down, the delivered ones stay in attempts, so their mail is not repeated.
func (o *Outbox) exchangeTickets(ctx context.Context, attempts *attemptPool, limit int) []model.Ticket {
	if limit == 0 && len(attempts.deliveredIDs) == 0 {
		return nil
	}
	ctx, cancel := context.WithTimeout(ctx, transactionTimeout)
	defer cancel()
	var tickets []model.Ticket
	err := o.options.Store.RunInTransaction(ctx, func(tx store.Transaction) (err error) {
		if err = deleteTickets(ctx, tx, attempts.deliveredIDs); err != nil {
			return err
		}
		tickets, err = claimTickets(ctx, tx, o.options.Now(), limit)
		return err
	})
	if err != nil {
		o.options.Logger.ErrorContext(ctx, "outbox transaction failed", "error", err)
		return nil
	}
	attempts.deliveredIDs = nil
	return tickets
}

func deleteTickets(ctx context.Context, tx store.Transaction, reportIDs []uuid.UUID) error {
	if len(reportIDs) == 0 {
		return nil
	}
	return tx.DeleteTickets(ctx, reportIDs)
}

func claimTickets(ctx context.Context, tx store.Transaction, now time.Time, limit int) ([]model.Ticket, error) {
	tickets, err := tx.LockDueTickets(ctx, now, limit)
	if err != nil || len(tickets) == 0 {
		return nil, err
	}
	for index := range tickets {
		ticket := &tickets[index]
		ticket.AttemptCount++
		ticket.NextAttemptAt = new(now.Add(computeRetryDelay(ticket.AttemptCount)))
	}
	return tickets, tx.UpdateTickets(ctx, tickets)
}

// computeRetryDelay doubles with each attempt, from firstRetryDelay to maxRetryDelay.
func computeRetryDelay(attemptCount int) time.Duration {
	const maxDoublingCount = 10
	return min(firstRetryDelay<<min(attemptCount-1, maxDoublingCount), maxRetryDelay)
}

// attemptDelivery reports whether the mail server accepted the ticket's mail.
func (o *Outbox) attemptDelivery(ctx context.Context, ticket model.Ticket) bool {
	ctx, cancel := context.WithTimeout(ctx, attemptTimeout)
	defer cancel()
	// The report id is left out, since it lets anyone read the report's status.
	logger := o.options.Logger.With("ref_codes", ticket.RefCodes, "attempt", ticket.AttemptCount)
	if err := o.deliver(ctx, ticket); err != nil {
		logger.WarnContext(ctx, "mail not sent", "error", err, "next_attempt_at", *ticket.NextAttemptAt)
		return false
	}
	logger.InfoContext(ctx, "mail sent")
	return true
}

func (o *Outbox) deliver(ctx context.Context, ticket model.Ticket) error {
	email, err := o.options.Keyring.decryptEmail(ticket)
	if err != nil {
		return err
	}
	outcome, err := o.readOutcome(ctx, ticket.ReportID)
	if err != nil {
		return fmt.Errorf("read the report's outcome: %w", err)
	}
	message, err := composeMessage(ticket, email, outcome, o.options.PublicURL)
	if err != nil {
		return err
	}
	return o.options.Sender.Send(ctx, message)
}

// readOutcome reads at the time of the attempt, so a delayed mail never carries a withdrawn rating.
func (o *Outbox) readOutcome(ctx context.Context, reportID uuid.UUID) (reportOutcome, error) {
	if err := o.readSlots.Acquire(ctx, 1); err != nil {
		return reportOutcome{}, err
	}
	defer o.readSlots.Release(1)
	report, err := o.options.Store.GetReport(ctx, reportID)
	if err != nil {
		return reportOutcome{}, err
	}
	if report.VerdictID == nil {
		return reportOutcome{locale: report.Locale, rejectReason: report.RejectReason}, nil
	}
	verdict, err := o.options.Store.GetPublishedVerdict(ctx, *report.VerdictID)
	return reportOutcome{locale: report.Locale, verdict: &verdict}, err
}

// DeleteExpiredTickets deletes the tickets, due or not, that have reached model.TicketLifetime.
func (o *Outbox) DeleteExpiredTickets(ctx context.Context) error {
	var deletedCount int
	err := o.options.Store.RunInTransaction(ctx, func(tx store.Transaction) (err error) {
		deletedCount, err = tx.DeleteExpiredTickets(ctx, o.options.Now().Add(-model.TicketLifetime))
		return err
	})
	if err != nil {
		return fmt.Errorf("delete expired tickets: %w", err)
	}
	if deletedCount > 0 {
		o.options.Logger.InfoContext(ctx, "deleted expired tickets", "count", deletedCount)
	}
	return nil
}
