package notification

import (
	"testing"

	"lakmus/server/internal/model"
	"lakmus/server/internal/testutil"
)

func TestScheduleMailMergesAddressIntoItsNewestTicket(t *testing.T) {
	f := newFixture(t)
	reports := f.submitReports("reader@mail.example", "Reader@mail.example", "READER@mail.example")

	f.rejectReports(reports)

	tickets := f.listTickets(reports)
	testutil.RequireEqual(t, "ticket count", 1, len(tickets))
	testutil.RequireEqual(t, "report id", reports[2].ID, tickets[0].ReportID)
	testutil.RequireEqual(t, "reference codes", []string{reports[0].RefCode, reports[1].RefCode, reports[2].RefCode}, tickets[0].RefCodes)
}

func TestScheduleMailLeavesOpenReportOfSameAddress(t *testing.T) {
	f := newFixture(t)
	reports := f.submitReports(testEmail, testEmail)
	expected := f.listTickets(reports[1:])

	f.rejectReports(reports[:1])

	testutil.RequireEqual(t, "ticket of the open report", expected, f.listTickets(reports[1:]))
}

func TestScheduleMailAcceptsReportWhoseTicketExpired(t *testing.T) {
	f := newFixture(t)
	reports := f.submitReports(testEmail)
	f.clock.Advance(model.TicketLifetime)
	testutil.RequireNoError(t, NewOutbox(f.options).DeleteExpiredTickets(t.Context()))

	f.rejectReports(reports)

	testutil.RequireEqual(t, "ticket count", 0, len(f.listTickets(reports)))
}

func TestScheduleMailKeepsUndecryptableTicketsApart(t *testing.T) {
	f := newFixture(t)
	reports := f.submitReports(testEmail, otherEmail)
	f.options.Keyring = newTestKeyring(t, newKey)

	f.rejectReports(reports)

	summary, err := f.store.SummarizeOutbox(t.Context())
	testutil.RequireNoError(t, err)
	testutil.RequireEqual(t, "due count", 2, summary.DueCount)
}
