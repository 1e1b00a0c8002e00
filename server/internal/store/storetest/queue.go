package storetest

import (
	"testing"

	"lakmus/server/internal/model"
	"lakmus/server/internal/store"
	"lakmus/server/internal/testutil"
)

func newQueueRow(report model.Report, reportCount int) model.QueueRow {
	return model.QueueRow{Report: report, ReportCount: reportCount}
}

var queueContract = contract{
	"CountReportsByStatusHasEveryStatus": func(t *testing.T, db store.Store) {
		user := createUser(t, db, "Expert")
		insertReports(t, db, newKeyedReport(1, "key", 0), newKeyedReport(2, "key", 0),
			assignReport(NewReport(), user), rejectReport(NewReport(), user))

		actual, err := db.CountReportsByStatus(t.Context())

		expected := map[model.ReportStatus]int{
			model.StatusReceived: 2, model.StatusInReview: 1, model.StatusVerified: 0, model.StatusRejected: 1,
		}
		assertResult(t, expected, actual, err)
	},

	"ListOpenQueueShowsGroupAsItsOldestReport": func(t *testing.T, db store.Store) {
		oldest := newKeyedReport(2, "key", 0)
		insertReports(t, db, newKeyedReport(1, "key", 1), newKeyedReport(3, "key", 0), oldest,
			assignReport(newKeyedReport(4, "key", -1), createUser(t, db, "Expert")))

		actual, err := db.ListOpenQueue(t.Context(), model.StatusReceived, nil, 10)

		assertResult(t, []model.QueueRow{newQueueRow(oldest, 3)}, actual, err)
	},

	"ListOpenQueueDoesNotGroupReportsWithoutKey": func(t *testing.T, db store.Store) {
		first, second := newKeyedReport(1, "", 0), newKeyedReport(2, "", 1)
		insertReports(t, db, first, second)

		actual, err := db.ListOpenQueue(t.Context(), model.StatusReceived, nil, 10)

		assertResult(t, []model.QueueRow{newQueueRow(first, 1), newQueueRow(second, 1)}, actual, err)
	},

	"ListOpenQueueGroupsByAssignee": func(t *testing.T, db store.Store) {
		user, other := createUser(t, db, "Expert"), createUser(t, db, "Other")
		ofUser, ofOther := assignReport(newKeyedReport(1, "key", 1), user), assignReport(newKeyedReport(2, "key", 0), other)
		insertReports(t, db, ofUser, ofOther, assignReport(newKeyedReport(3, "key", 2), user))

		actual, err := db.ListOpenQueue(t.Context(), model.StatusInReview, nil, 10)

		assertResult(t, []model.QueueRow{newQueueRow(ofUser, 2), newQueueRow(ofOther, 1)}, actual, err)
	},

	"ListOpenQueuePagesByCountThenTimeThenID": func(t *testing.T, db store.Store) {
		expected := []model.QueueRow{
			newQueueRow(newKeyedReport(9, "pair", 5), 2),
			newQueueRow(newKeyedReport(8, "", 0), 1),
			newQueueRow(newKeyedReport(1, "c", 1), 1),
			newQueueRow(newKeyedReport(2, "", 1), 1),
			newQueueRow(newKeyedReport(3, "a", 1), 1),
		}
		insertReports(t, db, expected[4].Report, expected[2].Report, expected[0].Report, expected[3].Report,
			expected[1].Report, newKeyedReport(7, "pair", 6))

		actual := readAllPages(t, func(after *store.Cursor) ([]model.QueueRow, error) {
			return db.ListOpenQueue(t.Context(), model.StatusReceived, after, pageSize)
		}, func(row model.QueueRow) store.Cursor {
			return store.Cursor{Count: row.ReportCount, Time: row.Report.CreatedAt, ID: row.Report.ID}
		})

		testutil.AssertEqual(t, expected, actual)
	},

	"ListOpenQueueHasFirstImageAsThumbnail": func(t *testing.T, db store.Store) {
		thumbnail := newImage()
		report := createReport(t, db, thumbnail, newImage())

		actual, err := db.ListOpenQueue(t.Context(), model.StatusReceived, nil, 10)

		assertResult(t, []model.QueueRow{{Report: report, ReportCount: 1, Thumbnail: &thumbnail}}, actual, err)
	},

	"ListClosedQueuePagesByUpdateTimeThenIDWithoutGrouping": func(t *testing.T, db store.Store) {
		user := createUser(t, db, "Expert")
		expected := []model.QueueRow{
			newQueueRow(rejectReport(newKeyedReport(1, "key", -1), user), 1),
			newQueueRow(rejectReport(newKeyedReport(4, "key", 0), user), 1),
			newQueueRow(rejectReport(newKeyedReport(3, "key", 0), user), 1),
			newQueueRow(rejectReport(newKeyedReport(2, "key", 0), user), 1),
		}
		expected[0].Report.UpdatedAt = addMinutes(1)
		insertReports(t, db, expected[2].Report, expected[0].Report, expected[3].Report, expected[1].Report, NewReport())

		actual := readAllPages(t, func(after *store.Cursor) ([]model.QueueRow, error) {
			return db.ListClosedQueue(t.Context(), model.StatusRejected, after, pageSize)
		}, func(row model.QueueRow) store.Cursor {
			return store.Cursor{Time: row.Report.UpdatedAt, ID: row.Report.ID}
		})

		testutil.AssertEqual(t, expected, actual)
	},

	"ListClosedQueueHasFirstImageAsThumbnail": func(t *testing.T, db store.Store) {
		report, images := rejectReport(NewReport(), createUser(t, db, "Expert")), []model.ReportImage{newImage(), newImage()}
		Write(t, db, func(tx store.Transaction) error { return tx.InsertReport(t.Context(), report, images) })

		actual, err := db.ListClosedQueue(t.Context(), model.StatusRejected, nil, 10)

		assertResult(t, []model.QueueRow{{Report: report, ReportCount: 1, Thumbnail: &images[0]}}, actual, err)
	},

	"ListDuplicatesReturnsOtherOpenReportsWithKey": func(t *testing.T, db store.Store) {
		user, report := createUser(t, db, "Expert"), newKeyedReport(1, "key", 0)
		received, inReview := newKeyedReport(2, "key", 1), assignReport(newKeyedReport(3, "key", 2), user)
		insertReports(t, db, report, received, inReview, rejectReport(newKeyedReport(4, "key", 0), user), newKeyedReport(5, "other", 0))

		actual, err := db.ListDuplicates(t.Context(), report, nil, 10)

		assertResult(t, []model.Report{received, inReview}, actual, err)
	},

	"ListDuplicatesPagesByTimeThenID": func(t *testing.T, db store.Store) {
		report := newKeyedReport(9, "key", 0)
		expected := []model.Report{
			newKeyedReport(4, "key", -1), newKeyedReport(1, "key", 0), newKeyedReport(2, "key", 0), newKeyedReport(3, "key", 0),
		}
		insertReports(t, db, report, expected[3], expected[1], expected[0], expected[2])

		actual := readAllPages(t, func(after *store.Cursor) ([]model.Report, error) {
			return db.ListDuplicates(t.Context(), report, after, pageSize)
		}, func(duplicate model.Report) store.Cursor {
			return store.Cursor{Time: duplicate.CreatedAt, ID: duplicate.ID}
		})

		testutil.AssertEqual(t, expected, actual)
	},

	"ListDuplicatesHasNoneForReportWithoutKey": func(t *testing.T, db store.Store) {
		createReport(t, db)

		actual, err := db.ListDuplicates(t.Context(), createReport(t, db), nil, 10)

		assertResult(t, []model.Report{}, actual, err)
	},

	"SummarizeDuplicatesCountsAndListsDistinctAssignees": func(t *testing.T, db store.Store) {
		first, second, uninvolved := createUser(t, db, "Expert A"), createUser(t, db, "Expert B"), createUser(t, db, "Expert C")
		report := assignReport(newKeyedReport(1, "key", 0), uninvolved)
		insertReports(t, db, report, newKeyedReport(2, "key", 0), assignReport(newKeyedReport(3, "key", 0), second),
			assignReport(newKeyedReport(4, "key", 0), first), assignReport(newKeyedReport(5, "key", 0), second),
			rejectReport(newKeyedReport(6, "key", 0), uninvolved))

		actual, err := db.SummarizeDuplicates(t.Context(), report)

		expected := model.DuplicateSummary{Count: 4, Assignees: []model.StaffProfile{first.StaffProfile, second.StaffProfile}}
		assertResult(t, expected, actual, err)
	},

	"SummarizeDuplicatesIsEmptyForReportWithoutKey": func(t *testing.T, db store.Store) {
		insertReports(t, db, assignReport(NewReport(), createUser(t, db, "Expert")))

		actual, err := db.SummarizeDuplicates(t.Context(), createReport(t, db))

		assertResult(t, model.DuplicateSummary{Assignees: []model.StaffProfile{}}, actual, err)
	},
}
