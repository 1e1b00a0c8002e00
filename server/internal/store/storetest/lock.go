package storetest

import (
	"context"
	"errors"
	"sync/atomic"
	"testing"
	"time"

	"github.com/google/uuid"
	"golang.org/x/sync/errgroup"

	"lakmus/server/internal/model"
	"lakmus/server/internal/store"
	"lakmus/server/internal/testutil"
)

// lockWaitDuration is how long a test holds a transaction open while another one reaches its lock.
const lockWaitDuration = 200 * time.Millisecond

// runAfterWaiting holds a transaction that ran first, and returns the result of second. It fails the
// test unless second waited for the first transaction to end.
func runAfterWaiting[T any](t *testing.T, db store.Store, first func(store.Transaction) error, second func(store.Transaction) (T, error)) (T, error) {
	t.Helper()
	var isReleased atomic.Bool
	commit := HoldTransaction(t, db, first)
	time.AfterFunc(lockWaitDuration, func() {
		isReleased.Store(true)
		commit()
	})
	result, err := writeAndReturn(t, db, second)
	if !isReleased.Load() {
		t.Error("expected the second transaction to wait for the first")
	}
	return result, err
}

// runConcurrently runs count transactions at once.
func runConcurrently(ctx context.Context, db store.Store, count int, run func(index int, tx store.Transaction) error) error {
	var group errgroup.Group
	for index := range count {
		group.Go(func() error {
			return db.RunInTransaction(ctx, func(tx store.Transaction) error { return run(index, tx) })
		})
	}
	return group.Wait()
}

var lockContract = contract{
	"LockDeviceWaitsAndThenSeesNewReport": func(t *testing.T, db store.Store) {
		report := NewReport()

		actual, err := runAfterWaiting(t, db, func(tx store.Transaction) error {
			return errors.Join(tx.LockDevice(t.Context(), report.DeviceID), tx.InsertReport(t.Context(), report, nil))
		}, func(tx store.Transaction) (int, error) {
			testutil.RequireNoError(t, tx.LockDevice(t.Context(), report.DeviceID))
			return tx.CountDeviceReports(t.Context(), report.DeviceID, addMinutes(-1))
		})

		assertResult(t, 1, actual, err)
	},

	"InsertReportWaitsAndThenReportsIDConflict": func(t *testing.T, db store.Store) {
		_, err := runAfterWaiting(t, db, func(tx store.Transaction) error {
			return tx.InsertReport(t.Context(), newKeyedReport(1, "", 0), nil)
		}, func(tx store.Transaction) (any, error) {
			return nil, tx.InsertReport(t.Context(), newKeyedReport(1, "", 0), nil)
		})

		assertErrorCode(t, model.CodeReportIDConflict, err)
	},

	"LockReportsWaitsAndThenSeesNewAssignee": func(t *testing.T, db store.Store) {
		expected := assignReport(createReport(t, db), createUser(t, db, "Expert"))
		ids := []uuid.UUID{expected.ID}

		actual, err := runAfterWaiting(t, db, func(tx store.Transaction) error {
			return tx.UpdateReports(t.Context(), ids, expected.ReviewState, BaseTime)
		}, func(tx store.Transaction) ([]model.Report, error) {
			return tx.LockReports(t.Context(), ids)
		})

		assertResult(t, []model.Report{expected}, actual, err)
	},

	"LockReportsInOppositeOrdersDoesNotDeadlock": func(t *testing.T, db store.Store) {
		first, second := createReport(t, db), createReport(t, db)
		idLists := [][]uuid.UUID{{first.ID, second.ID}, {second.ID, first.ID}}

		err := runConcurrently(t.Context(), db, 40, func(index int, tx store.Transaction) error {
			_, err := tx.LockReports(t.Context(), idLists[index%2])
			return errors.Join(err, tx.UpdateReports(t.Context(), idLists[index%2], first.ReviewState, BaseTime))
		})

		testutil.RequireNoError(t, err)
	},

	"LockAssignedReportsWaitsAndThenOmitsClosedReport": func(t *testing.T, db store.Store) {
		user := createUser(t, db, "Expert")
		report := assignReport(NewReport(), user)
		insertReports(t, db, report)

		actual, err := runAfterWaiting(t, db, func(tx store.Transaction) error {
			return tx.UpdateReports(t.Context(), []uuid.UUID{report.ID}, rejectReport(report, user).ReviewState, BaseTime)
		}, func(tx store.Transaction) ([]uuid.UUID, error) {
			return tx.LockAssignedReports(t.Context(), user.ID)
		})

		assertResult(t, []uuid.UUID{}, actual, err)
	},

	"LockPublishedVerdictWaitsAndThenSeesRetraction": func(t *testing.T, db store.Store) {
		verdict := NewVerdict()
		saveVerdicts(t, db, verdict)

		actual, err := runAfterWaiting(t, db, func(tx store.Transaction) error {
			return tx.SaveVerdict(t.Context(), retractVerdict(verdict))
		}, func(tx store.Transaction) (model.Verdict, error) {
			return tx.LockPublishedVerdict(t.Context(), verdict.ID)
		})

		assertResult(t, retractVerdict(verdict), actual, err)
	},

	"LockStaffUserWaitsAndThenSeesDeactivation": func(t *testing.T, db store.Store) {
		expected := createUser(t, db, "Expert")
		expected.IsActive = false

		actual, err := runAfterWaiting(t, db, func(tx store.Transaction) error {
			return tx.UpdateStaffUser(t.Context(), expected)
		}, func(tx store.Transaction) (model.StaffUser, error) {
			return tx.LockStaffUser(t.Context(), expected.ID)
		})

		assertResult(t, expected, actual, err)
	},

	"LockStaffUsersWaitsForLockStaffUser": func(t *testing.T, db store.Store) {
		user := createUser(t, db, "Expert")

		actual, err := runAfterWaiting(t, db, func(tx store.Transaction) error {
			_, err := tx.LockStaffUser(t.Context(), user.ID)
			return err
		}, func(tx store.Transaction) ([]model.StaffUser, error) {
			return tx.LockStaffUsers(t.Context())
		})

		assertResult(t, []model.StaffUser{user}, actual, err)
	},

	"DeleteUploadsGivesUploadToOneTransaction": func(t *testing.T, db store.Store) {
		createUpload(t, db, "key", 0)

		actual, err := runAfterWaiting(t, db, func(tx store.Transaction) error {
			_, err := tx.DeleteUploads(t.Context(), []string{"key"})
			return err
		}, func(tx store.Transaction) ([]model.Upload, error) {
			return tx.DeleteUploads(t.Context(), []string{"key"})
		})

		assertResult(t, []model.Upload{}, actual, err)
	},

	"LockDueTicketsGivesTicketToOneTransaction": func(t *testing.T, db store.Store) {
		ticket := newDueTicket(1, 0, 0)
		insertTickets(t, db, ticket)
		var lockedCount atomic.Int64

		err := runConcurrently(t.Context(), db, 8, func(_ int, tx store.Transaction) error {
			tickets, err := tx.LockDueTickets(t.Context(), BaseTime, 1)
			if len(tickets) == 0 {
				return err
			}
			lockedCount.Add(1)
			time.Sleep(lockWaitDuration)
			return tx.DeleteTickets(t.Context(), []uuid.UUID{ticket.ReportID})
		})

		assertResult(t, 1, lockedCount.Load(), err)
	},

	"IncrementSignInAttemptsCountsConcurrentAttempts": func(t *testing.T, db store.Store) {
		err := runConcurrently(t.Context(), db, 20, func(_ int, tx store.Transaction) error {
			_, err := tx.IncrementSignInAttempts(t.Context(), []byte("digest"), BaseTime, addMinutes(signInWindowMinutes))
			return err
		})

		assertResult(t, 21, incrementAttempts(t, db, "digest", 0), err)
	},
}
