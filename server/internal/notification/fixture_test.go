package notification

import (
	"bytes"
	"context"
	"crypto/rand"
	"log/slog"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"

	"lakmus/server/internal/model"
	"lakmus/server/internal/postgres/postgrestest"
	"lakmus/server/internal/smtptest"
	"lakmus/server/internal/store"
	"lakmus/server/internal/testutil"
)

const (
	testPublicURL    = "https://lakmus.example"
	testMailFrom     = "Lakmus <verdicts@lakmus.example>"
	testEmail        = "reader@mail.example"
	otherEmail       = "other@mail.example"
	testRejectReason = "The post states an opinion."
	// submitterText is in every field that a submitter writes.
	submitterText = "submitter-text"
)

var (
	oldKey = bytes.Repeat([]byte{1}, keyBytes)
	newKey = bytes.Repeat([]byte{2}, keyBytes)
)

// fixture is a database and an SMTP server. A test may replace options before startOutbox.
type fixture struct {
	t          testing.TB
	store      store.Store
	options    OutboxOptions
	clock      *testutil.Clock
	log        *testutil.LogBuffer
	smtpServer *smtptest.Server
	author     model.StaffProfile
}

func newFixture(tb testing.TB) *fixture {
	tb.Helper()
	f := &fixture{
		t:          tb,
		store:      postgrestest.NewStore(tb),
		clock:      testutil.NewClock(),
		log:        &testutil.LogBuffer{},
		smtpServer: startSMTPServer(tb, smtptest.Options{}),
		author:     model.StaffProfile{ID: uuid.New(), DisplayName: "Expert", Role: model.RoleExpert},
	}
	f.options = OutboxOptions{
		Store:     f.store,
		Keyring:   newTestKeyring(tb, oldKey),
		Sender:    newTestSender(tb, f.smtpServer.URL()),
		PublicURL: testPublicURL,
		Now:       f.clock.Now,
		Logger:    slog.New(slog.NewJSONHandler(f.log, nil)),
	}
	f.runInTransaction(func(tx store.Transaction) error {
		user := model.StaffUser{StaffProfile: f.author, EmailDigest: []byte{1}, PasswordHash: []byte{1}, IsActive: true}
		return tx.InsertStaffUser(tb.Context(), user)
	})
	return f
}

func startSMTPServer(tb testing.TB, options smtptest.Options) *smtptest.Server {
	tb.Helper()
	server, err := smtptest.Start(options)
	testutil.RequireNoError(tb, err)
	tb.Cleanup(server.Close)
	return server
}

func newTestSender(tb testing.TB, smtpURL string) *SMTPSender {
	tb.Helper()
	sender, err := NewSMTPSender(smtpURL, testMailFrom)
	testutil.RequireNoError(tb, err)
	return sender
}

func newTestKeyring(tb testing.TB, keys ...[]byte) *Keyring {
	tb.Helper()
	keyring, err := NewKeyring(keys)
	testutil.RequireNoError(tb, err)
	return keyring
}

func (f *fixture) runInTransaction(run func(store.Transaction) error) {
	f.t.Helper()
	testutil.RequireNoError(f.t, f.store.RunInTransaction(f.t.Context(), run))
}

// startOutbox runs an outbox until stop is called or the test ends. stop waits for Run to return.
func (f *fixture) startOutbox() (outbox *Outbox, stop func()) {
	outbox = NewOutbox(f.options)
	ctx, cancel := context.WithCancel(f.t.Context())
	var runner sync.WaitGroup
	runner.Go(func() { outbox.Run(ctx) })
	stop = func() {
		cancel()
		runner.Wait()
	}
	f.t.Cleanup(func() {
		f.smtpServer.Close()
		stop()
	})
	return outbox, stop
}

// submitReports stores a report and its ticket for each of emails, one second apart.
func (f *fixture) submitReports(emails ...string) []model.Report {
	f.t.Helper()
	var reports []model.Report
	f.runInTransaction(func(tx store.Transaction) error {
		for _, email := range emails {
			f.clock.Advance(time.Second)
			report := model.Report{
				ID: uuid.New(), RefCode: rand.Text()[:8], DeviceID: "device", Locale: model.LocaleEnglish,
				URL: "https://news.example/" + submitterText, Question: submitterText, Description: submitterText,
				ReviewState: model.ReviewState{Status: model.StatusReceived}, CreatedAt: f.clock.Now(),
			}
			ticket, err := f.options.Keyring.NewTicket(report.ID, email, f.clock.Now())
			testutil.RequireNoError(f.t, err)
			testutil.RequireNoError(f.t, tx.InsertReport(f.t.Context(), report, nil))
			testutil.RequireNoError(f.t, tx.InsertTicket(f.t.Context(), ticket))
			reports = append(reports, report)
		}
		return nil
	})
	return reports
}

func (f *fixture) rejectReports(reports []model.Report) {
	f.t.Helper()
	f.closeReports(reports, model.ReviewState{Status: model.StatusRejected, Assignee: &f.author, RejectReason: testRejectReason})
}

func (f *fixture) verifyReports(reports []model.Report) model.Verdict {
	f.t.Helper()
	verdict := newTestVerdict()
	f.runInTransaction(func(tx store.Transaction) error { return tx.SaveVerdict(f.t.Context(), verdict) })
	f.closeReports(reports, model.ReviewState{Status: model.StatusVerified, Assignee: &f.author, VerdictID: &verdict.ID})
	return verdict
}

func (f *fixture) closeReports(reports []model.Report, state model.ReviewState) {
	f.t.Helper()
	f.runInTransaction(func(tx store.Transaction) error {
		testutil.RequireNoError(f.t, tx.UpdateReports(f.t.Context(), collectIDs(reports), state, f.clock.Now()))
		return f.options.Keyring.ScheduleMail(f.t.Context(), tx, reports, f.clock.Now())
	})
}

func (f *fixture) listTickets(reports []model.Report) []model.Ticket {
	f.t.Helper()
	tickets, err := f.store.ListTickets(f.t.Context(), collectIDs(reports))
	testutil.RequireNoError(f.t, err)
	return tickets
}

func (f *fixture) waitForEmptyOutbox() {
	f.t.Helper()
	testutil.WaitUntil(f.t, "the outbox is empty", func() bool {
		summary, err := f.store.SummarizeOutbox(f.t.Context())
		testutil.RequireNoError(f.t, err)
		return summary.DueCount == 0
	})
}

func (f *fixture) waitForMessages(count int) []smtptest.Message {
	f.t.Helper()
	ctx, cancel := context.WithTimeout(f.t.Context(), testutil.Timeout)
	defer cancel()
	messages, err := f.smtpServer.WaitForMessages(ctx, count)
	testutil.RequireNoError(f.t, err)
	return messages
}

func (f *fixture) waitForAttempt(email string) {
	f.t.Helper()
	testutil.WaitUntil(f.t, "SMTP has seen the recipient", func() bool { return f.smtpServer.AttemptCount(email) > 0 })
}

func (f *fixture) waitForLog(text string) {
	f.t.Helper()
	testutil.WaitUntil(f.t, "the log says "+text, func() bool { return strings.Contains(f.log.String(), text) })
}

func collectIDs(reports []model.Report) []uuid.UUID {
	var ids []uuid.UUID
	for _, report := range reports {
		ids = append(ids, report.ID)
	}
	return ids
}

func newTestVerdict() model.Verdict {
	return model.Verdict{
		ID: uuid.New(), State: model.StatePublished, Version: 1, PublishedAt: testutil.NewClock().Now(),
		VerdictContent: model.VerdictContent{
			ClaimTitle: "Antibiotics cure the flu", Value: model.RatingFalse, CategoryID: "health", Body: "The flu is viral.",
			Question: submitterText, CheckedURL: "https://news.example/" + submitterText,
		},
	}
}
