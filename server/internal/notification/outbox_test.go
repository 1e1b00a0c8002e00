package notification

import (
	"fmt"
	"testing"
	"time"

	"lakmus/server/internal/model"
	"lakmus/server/internal/testutil"
)

func buildEmails(count int) []string {
	emails := make([]string, count)
	for index := range emails {
		emails[index] = fmt.Sprintf("reader%d@mail.example", index)
	}
	return emails
}

func TestOutboxMailsVerdictWithLink(t *testing.T) {
	f := newFixture(t)
	reports := f.submitReports(testEmail)
	verdict := f.verifyReports(reports)

	f.startOutbox()

	message := f.waitForMessages(1)[0]
	testutil.RequireEqual(t, "recipient", testEmail, message.To)
	for _, body := range []string{message.Text, message.HTML} {
		testutil.AssertContains(t, body, testPublicURL+"/verdict/"+verdict.ID.String(), verdict.ClaimTitle, "False", reports[0].RefCode)
	}
}

func TestOutboxMailsRejectReason(t *testing.T) {
	f := newFixture(t)
	f.rejectReports(f.submitReports(testEmail))

	f.startOutbox()

	message := f.waitForMessages(1)[0]
	testutil.AssertContains(t, message.Text, testRejectReason)
	testutil.AssertContains(t, message.HTML, testRejectReason)
}

func TestMailHasNoSubmitterTextOrReportID(t *testing.T) {
	f := newFixture(t)
	reports := f.submitReports(testEmail)
	f.verifyReports(reports)

	f.startOutbox()

	message := f.waitForMessages(1)[0]
	testutil.AssertOmits(t, message.MessageID+message.Subject+message.Text+message.HTML, submitterText, reports[0].ID.String())
}

func TestOutboxDeletesOnlyDeliveredTicket(t *testing.T) {
	f := newFixture(t)
	reports := f.submitReports(testEmail, otherEmail)
	expected := f.listTickets(reports[1:])
	f.rejectReports(reports[:1])

	f.startOutbox()
	f.waitForEmptyOutbox()

	testutil.RequireEqual(t, "tickets", expected, f.listTickets(reports))
}

func TestAddressWithSeveralReportsGetsOneMail(t *testing.T) {
	f := newFixture(t)
	reports := f.submitReports(testEmail, otherEmail, testEmail)
	f.verifyReports(reports)

	f.startOutbox()
	f.waitForEmptyOutbox()

	messages := f.smtpServer.MessagesTo(testEmail)
	testutil.RequireEqual(t, "message count", 1, len(messages))
	testutil.AssertContains(t, messages[0].Text, reports[0].RefCode, reports[2].RefCode)
	testutil.AssertOmits(t, messages[0].Text, reports[1].RefCode)
}

func TestWakeSendsMailThatBecameDue(t *testing.T) {
	f := newFixture(t)
	f.rejectReports(f.submitReports(otherEmail))
	outbox, _ := f.startOutbox()
	f.waitForEmptyOutbox()
	f.rejectReports(f.submitReports(testEmail))

	outbox.Wake()

	testutil.RequireEqual(t, "recipient", testEmail, f.waitForMessages(2)[1].To)
}

func TestConcurrentOutboxesMailEachAddressOnce(t *testing.T) {
	f := newFixture(t)
	emails := buildEmails(200)
	f.verifyReports(f.submitReports(emails...))

	_, stopFirst := f.startOutbox()
	_, stopSecond := f.startOutbox()
	f.waitForEmptyOutbox()
	stopFirst()
	stopSecond()

	for _, email := range emails {
		testutil.RequireEqual(t, "message count of "+email, 1, len(f.smtpServer.MessagesTo(email)))
	}
}

func TestDeleteExpiredTicketsDeletesAtSixtyDays(t *testing.T) {
	f := newFixture(t)
	reports := f.submitReports(testEmail, otherEmail, "newest@mail.example")
	f.rejectReports(reports[:1])
	f.clock.Advance(model.TicketLifetime - time.Second)

	testutil.RequireNoError(t, NewOutbox(f.options).DeleteExpiredTickets(t.Context()))

	tickets := f.listTickets(reports)
	testutil.RequireEqual(t, "ticket count", 1, len(tickets))
	testutil.RequireEqual(t, "report id", reports[2].ID, tickets[0].ReportID)
}

// BenchmarkDelivery measures from the start of the closing transaction to SMTP's last acceptance.
func BenchmarkDelivery(b *testing.B) {
	for _, mailCount := range []int{1, 500} {
		b.Run(fmt.Sprintf("mails=%d", mailCount), func(b *testing.B) {
			f := newFixture(b)
			outbox, _ := f.startOutbox()
			totalCount := 0
			for b.Loop() {
				b.StopTimer()
				reports := f.submitReports(buildEmails(mailCount)...)
				totalCount += mailCount
				b.StartTimer()
				f.verifyReports(reports)
				outbox.Wake()
				f.waitForMessages(totalCount)
			}
		})
	}
}
