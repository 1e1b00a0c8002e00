package storetest

import (
	"crypto/rand"
	"testing"
	"time"

	"github.com/google/uuid"

	"lakmus/server/internal/model"
	"lakmus/server/internal/store"
	"lakmus/server/internal/testutil"
)

// newID returns ids that sort as their numbers do.
func newID(number byte) uuid.UUID {
	return uuid.UUID{0: number, 15: 1}
}

func addMinutes(minutes int) time.Time {
	return BaseTime.Add(time.Duration(minutes) * time.Minute)
}

func newImage() model.ReportImage {
	marks := []model.Mark{{X: 0.1, Y: 1.0 / 3, W: 0.25, H: 1e-7}}
	return model.ReportImage{ID: uuid.New(), StorageKey: rand.Text(), Width: 1080, Height: 1920, Marks: marks}
}

// newKeyedReport returns a received report with the id newID(number), created at addMinutes(minutes).
func newKeyedReport(number byte, urlKey string, minutes int) model.Report {
	report := NewReport()
	report.ID, report.URLKey = newID(number), urlKey
	report.CreatedAt, report.UpdatedAt = addMinutes(minutes), addMinutes(minutes)
	return report
}

// newDatedVerdict returns a verdict with the id newID(number), published at addMinutes(minutes).
func newDatedVerdict(number byte, minutes int) model.Verdict {
	verdict := NewVerdict()
	verdict.ID, verdict.PublishedAt = newID(number), addMinutes(minutes)
	return verdict
}

func newDraft(reportID uuid.UUID) model.Verdict {
	return model.Verdict{
		ID: uuid.New(), ReportID: &reportID, State: model.StateDraft, Version: 1, UpdatedAt: BaseTime,
		VerdictContent: model.VerdictContent{Sources: []model.Source{}}, Corrections: []model.Correction{},
	}
}

func newImport(importKey string) model.Verdict {
	verdict := NewVerdict()
	verdict.ImportKey, verdict.ReviewTitle = importKey, "No, bile does not cure the flu"
	verdict.Publisher = &model.Publisher{Name: "Example Checks", URL: "https://checks.example"}
	return verdict
}

func assignReport(report model.Report, user model.StaffUser) model.Report {
	report.ReviewState = model.ReviewState{Status: model.StatusInReview, Assignee: &user.StaffProfile}
	return report
}

func rejectReport(report model.Report, user model.StaffUser) model.Report {
	report.ReviewState = model.ReviewState{Status: model.StatusRejected, Assignee: &user.StaffProfile, RejectReason: "An opinion."}
	return report
}

func verifyReport(report model.Report, user model.StaffUser, verdict model.Verdict) model.Report {
	report.ReviewState = model.ReviewState{Status: model.StatusVerified, Assignee: &user.StaffProfile, VerdictID: &verdict.ID}
	return report
}

func retractVerdict(verdict model.Verdict) model.Verdict {
	verdict.Retraction = &model.Retraction{Reason: "The source was forged.", CreatedAt: addMinutes(60)}
	return verdict
}

// writeAndReturn is Write for a method that has a result.
func writeAndReturn[T any](t *testing.T, db store.Store, run func(store.Transaction) (T, error)) (result T, err error) {
	err = db.RunInTransaction(t.Context(), func(tx store.Transaction) error {
		result, err = run(tx)
		return err
	})
	return result, err
}

// writeEach calls write with each of rows, in one transaction.
func writeEach[T any](t *testing.T, db store.Store, rows []T, write func(store.Transaction, T) error) {
	t.Helper()
	Write(t, db, func(tx store.Transaction) error {
		for _, row := range rows {
			if err := write(tx, row); err != nil {
				return err
			}
		}
		return nil
	})
}

func insertUsers(t *testing.T, db store.Store, users ...model.StaffUser) {
	t.Helper()
	writeEach(t, db, users, func(tx store.Transaction, user model.StaffUser) error { return tx.InsertStaffUser(t.Context(), user) })
}

func createUser(t *testing.T, db store.Store, displayName string) model.StaffUser {
	t.Helper()
	user := NewStaffUser(displayName)
	insertUsers(t, db, user)
	return user
}

func insertReports(t *testing.T, db store.Store, reports ...model.Report) {
	t.Helper()
	writeEach(t, db, reports, func(tx store.Transaction, report model.Report) error {
		return tx.InsertReport(t.Context(), report, nil)
	})
}

func createReport(t *testing.T, db store.Store, images ...model.ReportImage) model.Report {
	t.Helper()
	report := NewReport()
	Write(t, db, func(tx store.Transaction) error { return tx.InsertReport(t.Context(), report, images) })
	return report
}

func saveVerdicts(t *testing.T, db store.Store, verdicts ...model.Verdict) {
	t.Helper()
	writeEach(t, db, verdicts, func(tx store.Transaction, verdict model.Verdict) error { return tx.SaveVerdict(t.Context(), verdict) })
}

func importVerdicts(t *testing.T, db store.Store, verdicts ...model.Verdict) (insertedCount int) {
	t.Helper()
	insertedCount, err := writeAndReturn(t, db, func(tx store.Transaction) (int, error) {
		return tx.InsertImportedVerdicts(t.Context(), verdicts)
	})
	testutil.RequireNoError(t, err)
	return insertedCount
}
