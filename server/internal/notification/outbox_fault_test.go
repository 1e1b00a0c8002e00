package notification

import (
	"context"
	"errors"
	"sync/atomic"
	"testing"
	"time"

	"lakmus/server/internal/model"
	"lakmus/server/internal/smtptest"
	"lakmus/server/internal/store"
	"lakmus/server/internal/testutil"
)

// failingStore fails every transaction while isDown is set.
type failingStore struct {
	store.Store
	isDown atomic.Bool
}

func (s *failingStore) RunInTransaction(ctx context.Context, run func(store.Transaction) error) error {
	if s.isDown.Load() {
		return errors.New("database is down")
	}
	return s.Store.RunInTransaction(ctx, run)
}

// failFirstAttempt returns once the mail to testEmail has failed with fault, and clears the fault.
func (f *fixture) failFirstAttempt(fault smtptest.Fault) (*Outbox, []model.Report) {
	f.t.Helper()
	f.smtpServer.SetFault(testEmail, fault)
	reports := f.submitReports(testEmail)
	f.rejectReports(reports)
	outbox, _ := f.startOutbox()
	f.waitForLog("mail not sent")
	f.smtpServer.SetFault(testEmail, smtptest.FaultNone)
	return outbox, reports
}

// startHangingAttempt returns while the mail to testEmail waits for SMTP's reply.
func (f *fixture) startHangingAttempt() (outbox *Outbox, stop func(), reports []model.Report) {
	f.t.Helper()
	f.smtpServer.SetFault(testEmail, smtptest.FaultHang)
	reports = f.submitReports(testEmail)
	f.rejectReports(reports)
	outbox, stop = f.startOutbox()
	f.waitForAttempt(testEmail)
	return outbox, stop, reports
}

func TestFailedMailIsRetriedWithinOneMinute(t *testing.T) {
	for _, fault := range []smtptest.Fault{smtptest.FaultRefuse, smtptest.FaultDrop} {
		t.Run(string(fault), func(t *testing.T) {
			f := newFixture(t)
			outbox, _ := f.failFirstAttempt(fault)

			f.clock.Advance(time.Minute - time.Second)
			outbox.Wake()

			testutil.RequireEqual(t, "recipient", testEmail, f.waitForMessages(1)[0].To)
		})
	}
}

func TestFailedMailIsNotRetriedBeforeItsDelay(t *testing.T) {
	f := newFixture(t)
	outbox, reports := f.failFirstAttempt(smtptest.FaultRefuse)
	f.clock.Advance(attemptTimeout + transactionTimeout)
	f.rejectReports(f.submitReports(otherEmail))

	outbox.Wake()
	f.waitForAttempt(otherEmail)

	testutil.RequireEqual(t, "attempt count", 1, f.listTickets(reports)[0].AttemptCount)
}

func TestThrottledMailIsSentWithinItsFirstAttempt(t *testing.T) {
	f := newFixture(t)
	f.smtpServer.SetFault(testEmail, smtptest.FaultThrottle)
	f.rejectReports(f.submitReports(testEmail))
	f.startOutbox()
	f.waitForAttempt(testEmail)

	f.smtpServer.SetFault(testEmail, smtptest.FaultNone)

	f.waitForLog("mail sent")
	testutil.AssertOmits(t, f.log.String(), "mail not sent")
}

func TestRetryDelayDoublesUpToOneHour(t *testing.T) {
	for attemptCount, expected := range map[int]time.Duration{
		1: 35 * time.Second, 2: 70 * time.Second, 3: 140 * time.Second, 8: time.Hour, 1500: time.Hour,
	} {
		testutil.RequireEqual(t, "delay", expected, computeRetryDelay(attemptCount))
	}
}

func TestRepeatedMailKeepsItsMessageID(t *testing.T) {
	f := newFixture(t)
	outbox, _ := f.failFirstAttempt(smtptest.FaultDropAfterData)

	f.clock.Advance(time.Minute)
	outbox.Wake()

	messages := f.waitForMessages(2)
	testutil.RequireEqual(t, "Message-ID", messages[0].MessageID, messages[1].MessageID)
}

func TestRefusalIsLoggedWithoutAddress(t *testing.T) {
	f := newFixture(t)
	_, reports := f.failFirstAttempt(smtptest.FaultRefuse)

	testutil.AssertContains(t, f.log.String(), "code 550", reports[0].RefCode)
	testutil.AssertOmits(t, f.log.String(), "mail.example")
}

func TestRefusedMailboxesDelayNoOtherMail(t *testing.T) {
	f := newFixture(t)
	refusedEmails := buildEmails(3 * maxConcurrentAttempts)
	for _, email := range refusedEmails {
		f.smtpServer.SetFault(email, smtptest.FaultRefuse)
	}
	f.rejectReports(f.submitReports(refusedEmails...))
	f.rejectReports(f.submitReports(otherEmail))

	f.startOutbox()

	testutil.RequireEqual(t, "recipient", otherEmail, f.waitForMessages(1)[0].To)
}

func TestHangingMailboxDelaysNoOtherMail(t *testing.T) {
	f := newFixture(t)
	outbox, _, _ := f.startHangingAttempt()
	f.rejectReports(f.submitReports(otherEmail))

	outbox.Wake()
	f.waitForMessages(1)

	// A failure in the log would mean that the other mail had waited for the timeout.
	testutil.AssertOmits(t, f.log.String(), "mail not sent")
}

func TestMailIsNotRepeatedAfterFailedTicketDeletion(t *testing.T) {
	f := newFixture(t)
	database := &failingStore{Store: f.store}
	f.options.Store = database
	outbox, _, _ := f.startHangingAttempt()
	database.isDown.Store(true)
	f.smtpServer.SetFault(testEmail, smtptest.FaultNone)
	f.waitForLog("database is down")

	f.clock.Advance(time.Hour)
	database.isDown.Store(false)
	outbox.Wake()
	f.waitForEmptyOutbox()

	testutil.RequireEqual(t, "message count", 1, len(f.smtpServer.Messages()))
}

func TestTicketWithMissingKeyIsSentOnceKeyReturns(t *testing.T) {
	f := newFixture(t)
	f.rejectReports(f.submitReports(testEmail))
	f.options.Keyring = newTestKeyring(t, newKey)
	_, stop := f.startOutbox()
	f.waitForLog("TICKET_ENCRYPTION_KEYS has no key")
	stop()

	f.options.Keyring = newTestKeyring(t, newKey, oldKey)
	f.clock.Advance(time.Minute)
	f.startOutbox()

	testutil.RequireEqual(t, "recipient", testEmail, f.waitForMessages(1)[0].To)
}

func TestShutdownCompletesMailInProgress(t *testing.T) {
	f := newFixture(t)
	_, stop, reports := f.startHangingAttempt()
	time.AfterFunc(100*time.Millisecond, func() { f.smtpServer.SetFault(testEmail, smtptest.FaultNone) })

	stop()

	testutil.RequireEqual(t, "message count", 1, len(f.smtpServer.Messages()))
	testutil.RequireEqual(t, "ticket count", 0, len(f.listTickets(reports)))
}

func TestShutdownCancelsHangingMailAndKeepsItsTicket(t *testing.T) {
	f := newFixture(t)
	_, stop, reports := f.startHangingAttempt()

	stop()

	testutil.AssertContains(t, f.log.String(), context.Canceled.Error())
	testutil.RequireEqual(t, "ticket count", 1, len(f.listTickets(reports)))
}
