package storetest

import (
	"context"
	"crypto/rand"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"

	"lakmus/server/internal/model"
	"lakmus/server/internal/store"
)

// BaseTime is the time of every fixture.
var BaseTime = time.Date(2026, time.March, 14, 9, 26, 53, 589793000, time.UTC)

// NewStaffUser returns an active expert who cannot sign in.
func NewStaffUser(displayName string) model.StaffUser {
	return model.StaffUser{
		StaffProfile: model.StaffProfile{ID: uuid.New(), DisplayName: displayName, Role: model.RoleExpert},
		EmailDigest:  []byte(rand.Text()),
		PasswordHash: []byte(rand.Text()),
		IsActive:     true,
		CreatedAt:    BaseTime,
	}
}

// NewReport returns a received report with no URL key, from a device of its own.
func NewReport() model.Report {
	return model.Report{
		ID:          uuid.New(),
		RefCode:     rand.Text()[:8],
		DeviceID:    uuid.NewString(),
		Locale:      model.LocalePolish,
		URL:         "https://news.example/article?id=1",
		URLHost:     "news.example",
		Question:    "Czy żółć leczy grypę? Це правда? 🤔",
		Description: `It says "100% sure"; <b>it's</b> a \ quote.`,
		ReviewState: model.ReviewState{Status: model.StatusReceived},
		CreatedAt:   BaseTime,
		UpdatedAt:   BaseTime,
	}
}

// NewTicket returns a ticket that is not due, with bytes that no key decrypts.
func NewTicket(reportID uuid.UUID) model.Ticket {
	return model.Ticket{ReportID: reportID, KeyID: "key", EmailEncrypted: []byte{0, 255, 7}, RefCodes: []string{}, CreatedAt: BaseTime}
}

// NewVerdict returns a published verdict with no report, author or publisher.
func NewVerdict() model.Verdict {
	return model.Verdict{
		ID:      uuid.New(),
		State:   model.StatePublished,
		Version: 1,
		VerdictContent: model.VerdictContent{
			ClaimTitle: "Żółć leczy grypę",
			Value:      model.RatingFalse,
			CategoryID: "health",
			Body:       "No study shows it.\n\nInfluenza is a viral infection.",
			Sources:    []model.Source{{Title: `The "flu" <fact sheet>`, URL: "https://health.example/flu?a=1&b=2"}},
			Question:   "Does bile cure the flu?",
			CheckedURL: "https://news.example/article",
		},
		Corrections: []model.Correction{},
		PublishedAt: BaseTime,
		UpdatedAt:   BaseTime,
	}
}

// Write runs a transaction and stops the test if it fails.
func Write(tb testing.TB, target store.Store, run func(store.Transaction) error) {
	tb.Helper()
	if err := target.RunInTransaction(tb.Context(), run); err != nil {
		tb.Fatal(err)
	}
}

// HoldTransaction calls run in a transaction, and keeps that open until commit is called or the test ends.
func HoldTransaction(tb testing.TB, target store.Store, run func(store.Transaction) error) (commit func()) {
	tb.Helper()
	held, released, finished := make(chan struct{}), make(chan struct{}), make(chan error, 1)
	go func() {
		finished <- target.RunInTransaction(context.WithoutCancel(tb.Context()), func(tx store.Transaction) error {
			if err := run(tx); err != nil {
				return err
			}
			close(held)
			<-released
			return nil
		})
	}()
	select {
	case <-held:
	case err := <-finished:
		tb.Fatal(err)
	}
	commit = sync.OnceFunc(func() {
		close(released)
		if err := <-finished; err != nil {
			tb.Error(err)
		}
	})
	tb.Cleanup(commit)
	return commit
}
