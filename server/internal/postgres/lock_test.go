package postgres_test

import (
	"errors"
	"testing"
	"time"

	"lakmus/server/internal/model"
	"lakmus/server/internal/postgres/postgrestest"
	"lakmus/server/internal/store"
	"lakmus/server/internal/store/storetest"
	"lakmus/server/internal/testutil"
)

// These tests cover transactions that overlap, which the in-memory store runs one at a time.
// A transaction that waits by mistake fails on the statement timeout.

// holdFirstOfTwoTickets stores two due tickets, locks the first and returns the second.
func holdFirstOfTwoTickets(t *testing.T, db store.Store) (unlocked model.Ticket) {
	t.Helper()
	for attemptCount := range 2 {
		report := storetest.NewReport()
		unlocked = storetest.NewTicket(report.ID)
		unlocked.DueAt, unlocked.NextAttemptAt, unlocked.AttemptCount = &storetest.BaseTime, &storetest.BaseTime, attemptCount
		storetest.Write(t, db, func(tx store.Transaction) error {
			return errors.Join(tx.InsertReport(t.Context(), report, nil), tx.InsertTicket(t.Context(), unlocked))
		})
	}
	storetest.HoldTransaction(t, db, func(tx store.Transaction) error {
		return getError(tx.LockDueTickets(t.Context(), storetest.BaseTime, 1))
	})
	return unlocked
}

func TestLockDueTicketsSkipsLockedTicket(t *testing.T) {
	t.Parallel()
	db := postgrestest.NewStore(t)
	expected := holdFirstOfTwoTickets(t, db)

	storetest.Write(t, db, func(tx store.Transaction) error {
		actual, err := tx.LockDueTickets(t.Context(), storetest.BaseTime, 10)
		testutil.AssertEqual(t, []model.Ticket{expected}, actual)
		return err
	})
}

func TestDeleteExpiredTicketsSkipsLockedTicket(t *testing.T) {
	t.Parallel()
	db := postgrestest.NewStore(t)
	holdFirstOfTwoTickets(t, db)

	storetest.Write(t, db, func(tx store.Transaction) error {
		actual, err := tx.DeleteExpiredTickets(t.Context(), storetest.BaseTime)
		testutil.AssertEqual(t, 1, actual)
		return err
	})
}

func TestLockExpiredUploadsSkipsUploadBeingAttached(t *testing.T) {
	t.Parallel()
	db := postgrestest.NewStore(t)
	attached := model.Upload{StorageKey: "attached", CreatedAt: storetest.BaseTime.Add(-time.Hour)}
	expected := model.Upload{StorageKey: "unattached", CreatedAt: storetest.BaseTime}
	storetest.Write(t, db, func(tx store.Transaction) error {
		return errors.Join(tx.InsertUpload(t.Context(), attached), tx.InsertUpload(t.Context(), expected))
	})
	storetest.HoldTransaction(t, db, func(tx store.Transaction) error {
		return getError(tx.DeleteUploads(t.Context(), []string{attached.StorageKey}))
	})

	storetest.Write(t, db, func(tx store.Transaction) error {
		actual, err := tx.LockExpiredUploads(t.Context(), storetest.BaseTime, 10)
		testutil.AssertEqual(t, []model.Upload{expected}, actual)
		return err
	})
}

func TestLockDeviceDoesNotWaitForAnotherDevice(t *testing.T) {
	t.Parallel()
	db := postgrestest.NewStore(t)
	storetest.HoldTransaction(t, db, func(tx store.Transaction) error { return tx.LockDevice(t.Context(), "first") })

	err := db.RunInTransaction(t.Context(), func(tx store.Transaction) error { return tx.LockDevice(t.Context(), "second") })

	testutil.RequireNoError(t, err)
}

func TestLockStaffUserIsShared(t *testing.T) {
	t.Parallel()
	db, user := postgrestest.NewStore(t), storetest.NewStaffUser("Expert")
	storetest.Write(t, db, func(tx store.Transaction) error { return tx.InsertStaffUser(t.Context(), user) })
	lockUser := func(tx store.Transaction) error { return getError(tx.LockStaffUser(t.Context(), user.ID)) }
	storetest.HoldTransaction(t, db, lockUser)

	testutil.RequireNoError(t, db.RunInTransaction(t.Context(), lockUser))
}

func TestSavingDraftDoesNotWaitForPublication(t *testing.T) {
	t.Parallel()
	db, draft := postgrestest.NewStore(t), storetest.NewVerdict()
	draft.State = model.StateDraft
	storetest.HoldTransaction(t, db, func(tx store.Transaction) error { return tx.SaveVerdict(t.Context(), storetest.NewVerdict()) })

	err := db.RunInTransaction(t.Context(), func(tx store.Transaction) error { return tx.SaveVerdict(t.Context(), draft) })

	testutil.RequireNoError(t, err)
}
