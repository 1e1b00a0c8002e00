package storetest

import (
	"testing"

	"github.com/google/uuid"

	"lakmus/server/internal/model"
	"lakmus/server/internal/store"
)

func assertCardIDs(t *testing.T, expected []uuid.UUID, cards []model.VerdictCard, err error) {
	t.Helper()
	actual := make([]uuid.UUID, len(cards))
	for index, card := range cards {
		actual[index] = card.ID
	}
	assertResult(t, expected, actual, err)
}

// assertFilter checks that both ListVerdictCards and CountVerdicts select only the expected verdict.
func assertFilter(t *testing.T, db store.Store, filter store.VerdictFilter, expected model.Verdict) {
	t.Helper()
	filter.Limit = 10
	cards, err := db.ListVerdictCards(t.Context(), filter)
	assertCardIDs(t, []uuid.UUID{expected.ID}, cards, err)
	count, err := db.CountVerdicts(t.Context(), filter)
	assertResult(t, 1, count, err)
}

func newCategorizedVerdict(categoryID, urlKey string) model.Verdict {
	verdict := NewVerdict()
	verdict.CategoryID, verdict.URLKey = categoryID, urlKey
	return verdict
}

var verdictCardContract = contract{
	"ListVerdictCardsReturnsEveryField": func(t *testing.T, db store.Store) {
		verdict := newImport("key")
		verdict.ReportCount = 7
		saveVerdicts(t, db, verdict)

		actual, err := db.ListVerdictCards(t.Context(), store.VerdictFilter{Limit: 10})

		expected := model.VerdictCard{
			ID: verdict.ID, ClaimTitle: verdict.ClaimTitle, Value: verdict.Value, CategoryID: verdict.CategoryID,
			PublishedAt: BaseTime, ReportCount: 7, PublisherName: verdict.Publisher.Name,
		}
		assertResult(t, []model.VerdictCard{expected}, actual, err)
	},

	"ListVerdictCardsReturnsEmptySlice": func(t *testing.T, db store.Store) {
		actual, err := db.ListVerdictCards(t.Context(), store.VerdictFilter{Offset: 20, Limit: 10})

		assertResult(t, []model.VerdictCard{}, actual, err)
	},

	"ListVerdictCardsPagesByTimeThenID": func(t *testing.T, db store.Store) {
		saveVerdicts(t, db, newDatedVerdict(3, 0), newDatedVerdict(5, -1), newDatedVerdict(1, 1), newDatedVerdict(2, 0), newDatedVerdict(4, 0))

		cards := readAllPages(t, func(after *store.Cursor) ([]model.VerdictCard, error) {
			return db.ListVerdictCards(t.Context(), store.VerdictFilter{After: after, Limit: pageSize})
		}, func(card model.VerdictCard) store.Cursor {
			return store.Cursor{Time: card.PublishedAt, ID: card.ID}
		})

		assertCardIDs(t, []uuid.UUID{newID(1), newID(4), newID(3), newID(2), newID(5)}, cards, nil)
	},

	"ListVerdictCardsSkipsOffset": func(t *testing.T, db store.Store) {
		saveVerdicts(t, db, newDatedVerdict(1, 1), newDatedVerdict(2, 2), newDatedVerdict(3, 3), newDatedVerdict(4, 4))

		cards, err := db.ListVerdictCards(t.Context(), store.VerdictFilter{Offset: 1, Limit: 2})

		assertCardIDs(t, []uuid.UUID{newID(3), newID(2)}, cards, err)
	},

	"CountVerdictsIgnoresPaging": func(t *testing.T, db store.Store) {
		saveVerdicts(t, db, NewVerdict(), NewVerdict())

		actual, err := db.CountVerdicts(t.Context(), store.VerdictFilter{After: &store.Cursor{Time: addMinutes(-1)}, Offset: 1, Limit: 1})

		assertResult(t, 2, actual, err)
	},

	"FilterOmitsDraftAndRetractedVerdict": func(t *testing.T, db store.Store) {
		listed := NewVerdict()
		saveVerdicts(t, db, listed, retractVerdict(NewVerdict()))
		createDraft(t, db)

		assertFilter(t, db, store.VerdictFilter{}, listed)
	},

	"FilterSelectsCategory": func(t *testing.T, db store.Store) {
		expected := newCategorizedVerdict("science", "")
		saveVerdicts(t, db, expected, newCategorizedVerdict("health", ""))

		assertFilter(t, db, store.VerdictFilter{CategoryID: "science"}, expected)
	},

	"FilterSelectsURLKey": func(t *testing.T, db store.Store) {
		expected := newCategorizedVerdict("health", "key")
		saveVerdicts(t, db, expected, newCategorizedVerdict("health", "other"), newCategorizedVerdict("health", ""))

		assertFilter(t, db, store.VerdictFilter{URLKey: "key"}, expected)
	},

	"FilterCombinesConditions": func(t *testing.T, db store.Store) {
		expected := newCategorizedVerdict("science", "key")
		saveVerdicts(t, db, expected, newCategorizedVerdict("health", "key"), newCategorizedVerdict("science", "other"))

		assertFilter(t, db, store.VerdictFilter{CategoryID: "science", URLKey: "key"}, expected)
	},

	"ListVerdictCardsByIDKeepsOrderOfIDs": func(t *testing.T, db store.Store) {
		saveVerdicts(t, db, newDatedVerdict(1, 1), newDatedVerdict(2, 2), newDatedVerdict(3, 3), newDatedVerdict(4, 4))
		expected := []uuid.UUID{newID(2), newID(3), newID(1)}

		cards, err := db.ListVerdictCardsByID(t.Context(), expected)

		assertCardIDs(t, expected, cards, err)
	},

	"ListVerdictCardsByIDOmitsUnlistedVerdicts": func(t *testing.T, db store.Store) {
		retracted := retractVerdict(NewVerdict())
		saveVerdicts(t, db, retracted)

		actual, err := db.ListVerdictCardsByID(t.Context(), []uuid.UUID{retracted.ID, createDraft(t, db).ID, uuid.New()})

		assertResult(t, []model.VerdictCard{}, actual, err)
	},

	"ListVerdictCardsByReportKeyListsEachAnswerOnceNewestFirst": func(t *testing.T, db store.Store) {
		user := createUser(t, db, "Expert")
		oldest, older, newest := newDatedVerdict(3, 0), newDatedVerdict(2, 1), newDatedVerdict(1, 2)
		saveVerdicts(t, db, oldest, older, newest)
		for index, verdict := range []model.Verdict{older, newest, newest, oldest} {
			insertReports(t, db, verifyReport(newKeyedReport(byte(index), "key", 0), user, verdict))
		}

		cards, err := db.ListVerdictCardsByReportKey(t.Context(), "key", 2)

		assertCardIDs(t, []uuid.UUID{newest.ID, older.ID}, cards, err)
	},

	"ListVerdictCardsByReportKeyOmitsRetractedAndUnrelatedVerdicts": func(t *testing.T, db store.Store) {
		user, retracted, unrelated := createUser(t, db, "Expert"), retractVerdict(NewVerdict()), newCategorizedVerdict("health", "key")
		saveVerdicts(t, db, retracted, unrelated)
		insertReports(t, db, verifyReport(newKeyedReport(1, "key", 0), user, retracted), verifyReport(newKeyedReport(2, "other", 0), user, unrelated))

		actual, err := db.ListVerdictCardsByReportKey(t.Context(), "key", 10)

		assertResult(t, []model.VerdictCard{}, actual, err)
	},

	"ListVerdictCardsByReportKeyHasNoneForEmptyKey": func(t *testing.T, db store.Store) {
		verdict := NewVerdict()
		saveVerdicts(t, db, verdict)
		insertReports(t, db, verifyReport(NewReport(), createUser(t, db, "Expert"), verdict))

		actual, err := db.ListVerdictCardsByReportKey(t.Context(), "", 10)

		assertResult(t, []model.VerdictCard{}, actual, err)
	},
}
