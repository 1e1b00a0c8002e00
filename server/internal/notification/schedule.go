package notification

import (
	"context"
	"fmt"
	"maps"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"

	"lakmus/server/internal/model"
	"lakmus/server/internal/store"
)

// ScheduleMail makes one mail due for each address among reports, which tx closes with one outcome.
// A report whose ticket has expired gets no mail.
func (k *Keyring) ScheduleMail(ctx context.Context, tx store.Transaction, reports []model.Report, now time.Time) error {
	refCodesByReportID := map[uuid.UUID]string{}
	for _, report := range reports {
		refCodesByReportID[report.ID] = report.RefCode
	}
	tickets, err := tx.ListTickets(ctx, slices.Collect(maps.Keys(refCodesByReportID)))
	if err != nil {
		return fmt.Errorf("list tickets: %w", err)
	}
	if len(tickets) == 0 {
		return nil
	}
	slices.SortStableFunc(tickets, func(first, second model.Ticket) int { return first.CreatedAt.Compare(second.CreatedAt) })

	var dueTickets []model.Ticket
	var mergedReportIDs []uuid.UUID
	for _, group := range k.groupByAddress(tickets) {
		// The newest ticket carries the mail, since it has the most time left for retries.
		dueTicket := group[len(group)-1]
		dueTicket.DueAt, dueTicket.NextAttemptAt = &now, &now
		for _, ticket := range group {
			dueTicket.RefCodes = append(dueTicket.RefCodes, refCodesByReportID[ticket.ReportID])
			if ticket.ReportID != dueTicket.ReportID {
				mergedReportIDs = append(mergedReportIDs, ticket.ReportID)
			}
		}
		dueTickets = append(dueTickets, dueTicket)
	}
	if err := tx.DeleteTickets(ctx, mergedReportIDs); err != nil {
		return fmt.Errorf("delete merged tickets: %w", err)
	}
	if err := tx.UpdateTickets(ctx, dueTickets); err != nil {
		return fmt.Errorf("mark tickets due: %w", err)
	}
	return tx.Notify(ctx, store.EventMailDue)
}

// groupByAddress groups tickets by lowercased address, keeping their order within each group.
func (k *Keyring) groupByAddress(tickets []model.Ticket) map[string][]model.Ticket {
	groups := map[string][]model.Ticket{}
	for _, ticket := range tickets {
		email, err := k.decryptEmail(ticket)
		groupKey := strings.ToLower(email)
		if err != nil {
			// A missing key must not block the verdict. The outbox logs it, and sends once the key is back.
			groupKey = ticket.ReportID.String()
		}
		groups[groupKey] = append(groups[groupKey], ticket)
	}
	return groups
}
