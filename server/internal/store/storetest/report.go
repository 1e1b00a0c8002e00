package storetest

import (
	"testing"
	"time"

	"github.com/google/uuid"

	"lakmus/server/internal/model"
	"lakmus/server/internal/store"
	"lakmus/server/internal/testutil"
)

// zonedTime is BaseTime in another time zone, with nanoseconds that a store drops.
var zonedTime = BaseTime.Add(999 * time.Nanosecond).In(time.FixedZone("CEST", 2*60*60))

// assertBaseTime also checks the time zone, which assertEqual ignores.
func assertBaseTime(t *testing.T, actualTimes ...time.Time) {
	t.Helper()
	for _, actual := range actualTimes {
		testutil.AssertEqual(t, BaseTime.String(), actual.String())
		testutil.AssertEqual(t, "UTC", actual.Location().String())
	}
}

var reportContract = contract{
	"GetReportReturnsEveryField": func(t *testing.T, db store.Store) {
		verdict := NewVerdict()
		saveVerdicts(t, db, verdict)
		expected := verifyReport(newKeyedReport(1, "key", 0), createUser(t, db, "Expert"), verdict)
		expected.UpdatedAt = addMinutes(5)
		insertReports(t, db, expected)

		actual, err := db.GetReport(t.Context(), expected.ID)

		assertResult(t, expected, actual, err)
	},

	"GetReportReturnsNotFound": func(t *testing.T, db store.Store) {
		_, err := db.GetReport(t.Context(), uuid.New())

		assertErrorCode(t, model.CodeNotFound, err)
	},

	"GetReportReturnsTimesInUTCMicroseconds": func(t *testing.T, db store.Store) {
		report := NewReport()
		report.CreatedAt, report.UpdatedAt = zonedTime, zonedTime
		insertReports(t, db, report)

		actual, err := db.GetReport(t.Context(), report.ID)

		testutil.RequireNoError(t, err)
		assertBaseTime(t, actual.CreatedAt, actual.UpdatedAt)
	},

	"GetReportReturnsCurrentProfileOfAssignee": func(t *testing.T, db store.Store) {
		user := createUser(t, db, "Expert")
		report := assignReport(NewReport(), user)
		insertReports(t, db, report)
		user.Role = model.RoleEditor
		Write(t, db, func(tx store.Transaction) error { return tx.UpdateStaffUser(t.Context(), user) })

		actual, err := db.GetReport(t.Context(), report.ID)

		assertResult(t, &user.StaffProfile, actual.Assignee, err)
	},

	"ListReportsReturnsKnownReportsOnceInIDOrder": func(t *testing.T, db store.Store) {
		first, second := newKeyedReport(1, "", 1), newKeyedReport(2, "", 0)
		insertReports(t, db, second, first, NewReport())

		actual, err := db.ListReports(t.Context(), []uuid.UUID{second.ID, uuid.New(), first.ID, second.ID})

		assertResult(t, []model.Report{first, second}, actual, err)
	},

	"ListReportsReturnsEmptySliceForNilIDs": func(t *testing.T, db store.Store) {
		createReport(t, db)

		actual, err := db.ListReports(t.Context(), nil)

		assertResult(t, []model.Report{}, actual, err)
	},

	"ListReportImagesKeepsInsertionOrder": func(t *testing.T, db store.Store) {
		expected := []model.ReportImage{newImage(), newImage(), newImage(), newImage(), newImage()}
		report := createReport(t, db, expected...)
		createReport(t, db, newImage())

		actual, err := db.ListReportImages(t.Context(), report.ID)

		assertResult(t, expected, actual, err)
	},

	"ListReportImagesReturnsEmptySliceForNilMarks": func(t *testing.T, db store.Store) {
		image := newImage()
		image.Marks = nil
		report := createReport(t, db, image)

		actual, err := db.ListReportImages(t.Context(), report.ID)

		image.Marks = []model.Mark{}
		assertResult(t, []model.ReportImage{image}, actual, err)
	},

	"CountDeviceReportsCountsOneDeviceAfterSince": func(t *testing.T, db store.Store) {
		atSince, afterSince, otherDevice := newKeyedReport(1, "", 0), newKeyedReport(2, "", 1), newKeyedReport(3, "", 1)
		afterSince.DeviceID = atSince.DeviceID
		insertReports(t, db, atSince, afterSince, otherDevice)

		actual, err := db.CountDeviceReports(t.Context(), atSince.DeviceID, BaseTime)

		assertResult(t, 1, actual, err)
	},

	"InsertReportRefusesUsedID": func(t *testing.T, db store.Store) {
		report := createReport(t, db)

		err := db.RunInTransaction(t.Context(), func(tx store.Transaction) error { return tx.InsertReport(t.Context(), report, nil) })

		assertErrorCode(t, model.CodeReportIDConflict, err)
	},

	"InsertReportCanBeRetriedAfterUsedRefCode": func(t *testing.T, db store.Store) {
		expected, images := NewReport(), []model.ReportImage{newImage()}
		colliding := expected
		colliding.RefCode = createReport(t, db).RefCode

		Write(t, db, func(tx store.Transaction) error {
			assertErrorIs(t, store.ErrRefCodeTaken, tx.InsertReport(t.Context(), colliding, images))
			return tx.InsertReport(t.Context(), expected, images)
		})

		actual, err := db.GetReport(t.Context(), expected.ID)
		assertResult(t, expected, actual, err)
	},

	"LockReportsReturnsKnownReportsInIDOrder": func(t *testing.T, db store.Store) {
		first, second := newKeyedReport(1, "", 1), newKeyedReport(2, "", 0)
		insertReports(t, db, second, first)

		actual, err := writeAndReturn(t, db, func(tx store.Transaction) ([]model.Report, error) {
			return tx.LockReports(t.Context(), []uuid.UUID{second.ID, uuid.New(), first.ID})
		})

		assertResult(t, []model.Report{first, second}, actual, err)
	},

	"LockAssignedReportsReturnsOpenReportsOfUser": func(t *testing.T, db store.Store) {
		user, other := createUser(t, db, "Expert"), createUser(t, db, "Other")
		insertReports(t, db, assignReport(newKeyedReport(2, "", 0), user), assignReport(newKeyedReport(1, "", 1), user),
			assignReport(NewReport(), other), rejectReport(NewReport(), user), NewReport())

		actual, err := writeAndReturn(t, db, func(tx store.Transaction) ([]uuid.UUID, error) {
			return tx.LockAssignedReports(t.Context(), user.ID)
		})

		assertResult(t, []uuid.UUID{newID(1), newID(2)}, actual, err)
	},

	"UpdateReportsChangesOnlyNamedReports": func(t *testing.T, db store.Store) {
		named, other := newKeyedReport(1, "key", 0), newKeyedReport(2, "key", 0)
		insertReports(t, db, named, other)
		expected := rejectReport(named, createUser(t, db, "Expert"))
		expected.UpdatedAt = addMinutes(5)

		Write(t, db, func(tx store.Transaction) error {
			return tx.UpdateReports(t.Context(), []uuid.UUID{named.ID, uuid.New()}, expected.ReviewState, expected.UpdatedAt)
		})

		actual, err := db.ListReports(t.Context(), []uuid.UUID{named.ID, other.ID})
		assertResult(t, []model.Report{expected, other}, actual, err)
	},

	"UpdateReportsClearsAssignee": func(t *testing.T, db store.Store) {
		expected := NewReport()
		insertReports(t, db, assignReport(expected, createUser(t, db, "Expert")))

		Write(t, db, func(tx store.Transaction) error {
			return tx.UpdateReports(t.Context(), []uuid.UUID{expected.ID}, expected.ReviewState, BaseTime)
		})

		actual, err := db.GetReport(t.Context(), expected.ID)
		assertResult(t, expected, actual, err)
	},
}
