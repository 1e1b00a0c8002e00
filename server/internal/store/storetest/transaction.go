package storetest

import (
	"context"
	"errors"
	"testing"

	"lakmus/server/internal/model"
	"lakmus/server/internal/store"
	"lakmus/server/internal/testutil"
)

var errRollback = errors.New("rollback requested by the test")

var transactionContract = contract{
	"PingSucceeds": func(t *testing.T, db store.Store) {
		testutil.RequireNoError(t, db.Ping(t.Context()))
	},

	"TransactionReadsItsOwnWrites": func(t *testing.T, db store.Store) {
		expected := NewReport()

		actual, err := writeAndReturn(t, db, func(tx store.Transaction) (model.Report, error) {
			testutil.RequireNoError(t, tx.InsertReport(t.Context(), expected, nil))
			return tx.GetReport(t.Context(), expected.ID)
		})

		assertResult(t, expected, actual, err)
	},

	"ReadNeitherWaitsForNorSeesOpenTransaction": func(t *testing.T, db store.Store) {
		report := NewReport()
		HoldTransaction(t, db, func(tx store.Transaction) error { return tx.InsertReport(t.Context(), report, nil) })

		_, err := db.GetReport(t.Context(), report.ID)

		assertErrorCode(t, model.CodeNotFound, err)
	},

	"TransactionRollsBackOnError": func(t *testing.T, db store.Store) {
		expected := NewVerdict()
		saveVerdicts(t, db, expected)

		err := db.RunInTransaction(t.Context(), func(tx store.Transaction) error {
			testutil.RequireNoError(t, tx.SaveVerdict(t.Context(), retractVerdict(expected)))
			return errRollback
		})

		assertErrorIs(t, errRollback, err)
		actual, err := db.GetPublishedVerdict(t.Context(), expected.ID)
		assertResult(t, expected, actual, err)
	},

	"TransactionRollsBackWhenContextEnds": func(t *testing.T, db store.Store) {
		report := NewReport()
		ctx, cancel := context.WithCancel(t.Context())

		err := db.RunInTransaction(ctx, func(tx store.Transaction) error {
			defer cancel()
			return tx.InsertReport(ctx, report, nil)
		})

		assertErrorIs(t, context.Canceled, err)
		_, err = db.GetReport(t.Context(), report.ID)
		assertErrorCode(t, model.CodeNotFound, err)
	},

	"TransactionRollsBackOnPanic": func(t *testing.T, db store.Store) {
		report := NewReport()

		func() {
			defer func() { testutil.AssertEqual[any](t, "test panic", recover()) }()
			Write(t, db, func(tx store.Transaction) error {
				testutil.RequireNoError(t, tx.InsertReport(t.Context(), report, nil))
				panic("test panic")
			})
		}()

		err := db.RunInTransaction(t.Context(), func(tx store.Transaction) error { return tx.InsertReport(t.Context(), report, nil) })
		testutil.RequireNoError(t, err)
	},

	"StoredRowSharesNoMemoryWithCaller": func(t *testing.T, db store.Store) {
		written := NewVerdict()
		saveVerdicts(t, db, written)
		read, err := db.GetPublishedVerdict(t.Context(), written.ID)
		testutil.RequireNoError(t, err)

		written.Sources[0].Title, read.Sources[0].URL = "changed", "changed"

		actual, err := db.GetPublishedVerdict(t.Context(), written.ID)
		assertResult(t, NewVerdict().Sources, actual.Sources, err)
	},
}
