// Package reviewtest holds the property test of report status transitions, which runs on both stores.
package reviewtest

import (
	"context"
	"math/rand/v2"
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"

	"lakmus/server/internal/apptest"
	"lakmus/server/internal/model"
	"lakmus/server/internal/notification"
	"lakmus/server/internal/report"
	"lakmus/server/internal/review"
	"lakmus/server/internal/store"
	"lakmus/server/internal/testutil"
)

const (
	randomSeed      = 20270111
	sequenceCount   = 15
	actionsPerRun   = 25
	reportsPerGroup = 4
)

// expectedReport is the test's own record of a report. It is kept apart from the rules in model.
type expectedReport struct {
	Status     model.ReportStatus
	AssigneeID uuid.UUID
}

// workflow applies random staff actions to reports of one publication.
type workflow struct {
	t         *testing.T
	store     store.Store
	reports   *report.Service
	reviews   *review.Service
	team      []model.StaffProfile
	random    *rand.Rand
	reportIDs []uuid.UUID
	expected  map[uuid.UUID]expectedReport
}

// CheckStatusTransitions runs seeded random sequences of staff actions against an empty store, and
// compares every report with the documented workflow after each action.
func CheckStatusTransitions(t *testing.T, emptyStore store.Store) {
	t.Helper()
	keyring, err := notification.NewKeyring([][]byte{make([]byte, 32)})
	testutil.RequireNoError(t, err)
	w := &workflow{
		t:       t,
		store:   emptyStore,
		reports: &report.Service{Store: emptyStore, Keyring: keyring, Now: time.Now},
		reviews: &review.Service{Store: emptyStore, Keyring: keyring, Now: time.Now, OnPublish: func(context.Context) {}},
		random:  rand.New(rand.NewPCG(randomSeed, 0)),
	}
	for _, role := range []model.Role{model.RoleExpert, model.RoleOpinionLeader, model.RoleEditor} {
		w.addMember(role)
	}
	for range sequenceCount {
		w.submitReports()
		for range actionsPerRun {
			w.applyRandomAction()
			w.compareReports()
		}
	}
}

func (w *workflow) addMember(role model.Role) {
	profile := model.StaffProfile{ID: uuid.New(), DisplayName: string(role), Role: role}
	user := model.StaffUser{StaffProfile: profile, EmailDigest: profile.ID[:], PasswordHash: []byte{}, IsActive: true}
	testutil.RequireNoError(w.t, w.store.RunInTransaction(w.t.Context(), func(tx store.Transaction) error { return tx.InsertStaffUser(w.t.Context(), user) }))
	w.team = append(w.team, profile)
}

func (w *workflow) submitReports() {
	w.reportIDs, w.expected = nil, map[uuid.UUID]expectedReport{}
	link := apptest.NewSubmission().URL
	for range reportsPerGroup {
		submission := apptest.NewSubmission()
		submission.URL = link
		receipt, err := w.reports.Submit(w.t.Context(), submission)
		testutil.RequireNoError(w.t, err)
		w.reportIDs = append(w.reportIDs, receipt.ID)
		w.expected[receipt.ID] = expectedReport{Status: model.StatusReceived}
	}
}

func pickItem[Item any](random *rand.Rand, items []Item) Item {
	return items[random.IntN(len(items))]
}

func (w *workflow) applyRandomAction() {
	caller := pickItem(w.random, w.team)
	selection := review.Selection{ReportID: pickItem(w.random, w.reportIDs), DuplicateIDs: []uuid.UUID{pickItem(w.random, w.reportIDs)}}
	// Open statuses are more likely, so that a sequence does not close every report at once.
	status := pickItem(w.random, []model.ReportStatus{model.StatusReceived, model.StatusInReview})
	if w.random.IntN(6) == 0 {
		status = pickItem(w.random, []model.ReportStatus{model.StatusVerified, model.StatusRejected})
	}
	expectedCode := w.predictAction(caller, selection, status)

	err := w.moveToStatus(caller, selection, status)

	if (expectedCode == "" && err != nil) || (expectedCode != "" && !model.HasCode(err, expectedCode)) {
		w.t.Fatalf("%s moving a report to %s: expected the code %q, actual error %v", caller.Role, status, expectedCode, err)
	}
}

// predictAction updates the expected reports, or returns the code of the expected refusal.
func (w *workflow) predictAction(caller model.StaffProfile, selection review.Selection, status model.ReportStatus) model.ErrorCode {
	primary, duplicate := w.expected[selection.ReportID], w.expected[selection.DuplicateIDs[0]]
	if !primary.Status.IsOpen() {
		return model.CodeReportClosed
	}
	canOverride := caller.Role == model.RoleEditor && status != model.StatusInReview
	if primary.Status == model.StatusInReview && primary.AssigneeID != caller.ID && !canOverride {
		return model.CodeAlreadyAssigned
	}
	next := expectedReport{Status: status, AssigneeID: caller.ID}
	if status == model.StatusReceived {
		next.AssigneeID = uuid.Nil
	}
	w.expected[selection.ReportID] = next
	if duplicate.Status.IsOpen() && slices.Contains([]uuid.UUID{uuid.Nil, caller.ID, primary.AssigneeID}, duplicate.AssigneeID) {
		w.expected[selection.DuplicateIDs[0]] = next
	}
	return ""
}

func (w *workflow) moveToStatus(caller model.StaffProfile, selection review.Selection, status model.ReportStatus) (err error) {
	ctx := w.t.Context()
	switch status {
	case model.StatusReceived:
		_, err = w.reviews.Release(ctx, caller.ID, selection)
	case model.StatusInReview:
		_, err = w.reviews.Assign(ctx, caller.ID, selection)
	case model.StatusRejected:
		_, err = w.reviews.Reject(ctx, caller.ID, selection, "Satire.")
	case model.StatusVerified:
		publication := apptest.NewPublication()
		publication.DuplicateReportIDs = selection.DuplicateIDs
		_, _, err = w.reviews.Publish(ctx, caller.ID, selection.ReportID, publication)
	}
	return err
}

func (w *workflow) compareReports() {
	reports, err := w.store.ListReports(w.t.Context(), w.reportIDs)
	testutil.RequireNoError(w.t, err)
	actual := map[uuid.UUID]expectedReport{}
	for _, stored := range reports {
		summary := expectedReport{Status: stored.Status}
		if stored.Assignee != nil {
			summary.AssigneeID = stored.Assignee.ID
		}
		actual[stored.ID] = summary
		testutil.AssertEqual(w.t, stored.Status == model.StatusVerified, stored.VerdictID != nil)
	}
	testutil.AssertEqual(w.t, w.expected, actual)
	w.compareTickets()
}

// compareTickets checks that every open report has a ticket, and that only closed reports have mail due.
func (w *workflow) compareTickets() {
	tickets, err := w.store.ListTickets(w.t.Context(), w.reportIDs)
	testutil.RequireNoError(w.t, err)
	for id, expected := range w.expected {
		isWaiting := slices.ContainsFunc(tickets, func(ticket model.Ticket) bool { return ticket.ReportID == id && ticket.DueAt == nil })
		testutil.AssertEqual(w.t, expected.Status.IsOpen(), isWaiting)
	}
}
