package storetest

import (
	"testing"

	"github.com/google/uuid"

	"lakmus/server/internal/model"
	"lakmus/server/internal/store"
	"lakmus/server/internal/testutil"
)

func createDraft(t *testing.T, db store.Store) model.Verdict {
	t.Helper()
	draft := newDraft(createReport(t, db).ID)
	saveVerdicts(t, db, draft)
	return draft
}

func assertPublishedVerdict(t *testing.T, db store.Store, expected model.Verdict) {
	t.Helper()
	actual, err := db.GetPublishedVerdict(t.Context(), expected.ID)
	assertResult(t, expected, actual, err)
}

var verdictContract = contract{
	"ListCategoriesReturnsBuiltInCategoriesBySort": func(t *testing.T, db store.Store) {
		actual, err := db.ListCategories(t.Context())

		expected := []model.Category{
			{ID: "health", NameEn: "Health", NamePl: "Zdrowie", Sort: 1},
			{ID: "politics", NameEn: "Politics", NamePl: "Polityka", Sort: 2},
			{ID: "economy", NameEn: "Economy", NamePl: "Gospodarka", Sort: 3},
			{ID: "science", NameEn: "Science", NamePl: "Nauka", Sort: 4},
			{ID: "climate", NameEn: "Climate", NamePl: "Klimat", Sort: 5},
			{ID: "security", NameEn: "Security", NamePl: "Bezpieczeństwo", Sort: 6},
			{ID: "society", NameEn: "Society", NamePl: "Społeczeństwo", Sort: 7},
			{ID: "other", NameEn: "Other", NamePl: "Inne", Sort: 8},
		}
		assertResult(t, expected, actual, err)
	},

	"GetPublishedVerdictReturnsEveryField": func(t *testing.T, db store.Store) {
		expected := retractVerdict(newImport("import key"))
		expected.ReportID, expected.Author = new(createReport(t, db).ID), new(createUser(t, db, "Expert").StaffProfile)
		expected.Version, expected.ReportCount, expected.URLKey, expected.UpdatedAt = 4, 500, "key", addMinutes(61)
		expected.Corrections = []model.Correction{{Note: "A date.", CreatedAt: addMinutes(1)}, {Note: "A link.", CreatedAt: addMinutes(2)}}

		saveVerdicts(t, db, expected)

		assertPublishedVerdict(t, db, expected)
	},

	"GetPublishedVerdictReturnsEmptySlicesForNil": func(t *testing.T, db store.Store) {
		verdict := NewVerdict()
		verdict.Sources, verdict.Corrections = nil, nil

		saveVerdicts(t, db, verdict)

		verdict.Sources, verdict.Corrections = []model.Source{}, []model.Correction{}
		assertPublishedVerdict(t, db, verdict)
	},

	"GetPublishedVerdictReturnsTimesInUTCMicroseconds": func(t *testing.T, db store.Store) {
		verdict := NewVerdict()
		verdict.PublishedAt, verdict.UpdatedAt = zonedTime, zonedTime
		verdict.Corrections = []model.Correction{{Note: "A date.", CreatedAt: zonedTime}}
		verdict.Retraction = &model.Retraction{Reason: "A forgery.", CreatedAt: zonedTime}
		saveVerdicts(t, db, verdict)

		actual, err := db.GetPublishedVerdict(t.Context(), verdict.ID)

		testutil.RequireNoError(t, err)
		assertBaseTime(t, actual.PublishedAt, actual.UpdatedAt, actual.Corrections[0].CreatedAt, actual.Retraction.CreatedAt)
	},

	"GetPublishedVerdictDoesNotFindDraft": func(t *testing.T, db store.Store) {
		_, err := db.GetPublishedVerdict(t.Context(), createDraft(t, db).ID)

		assertErrorCode(t, model.CodeNotFound, err)
	},

	"LockPublishedVerdictDoesNotFindDraft": func(t *testing.T, db store.Store) {
		draft := createDraft(t, db)

		_, err := writeAndReturn(t, db, func(tx store.Transaction) (model.Verdict, error) {
			return tx.LockPublishedVerdict(t.Context(), draft.ID)
		})

		assertErrorCode(t, model.CodeNotFound, err)
	},

	"GetDraftVerdictReturnsIncompleteDraft": func(t *testing.T, db store.Store) {
		createDraft(t, db)
		expected := createDraft(t, db)

		actual, err := db.GetDraftVerdict(t.Context(), *expected.ReportID)

		assertResult(t, expected, actual, err)
	},

	"GetDraftVerdictDoesNotFindPublishedVerdict": func(t *testing.T, db store.Store) {
		verdict := NewVerdict()
		verdict.ReportID = new(createReport(t, db).ID)
		saveVerdicts(t, db, verdict)

		_, err := db.GetDraftVerdict(t.Context(), *verdict.ReportID)

		assertErrorCode(t, model.CodeNotFound, err)
	},

	"SaveVerdictReplacesDraftWithPublication": func(t *testing.T, db store.Store) {
		draft, expected := createDraft(t, db), NewVerdict()
		expected.ID, expected.ReportID, expected.Version = draft.ID, draft.ReportID, 2
		expected.Author = new(createUser(t, db, "Expert").StaffProfile)

		saveVerdicts(t, db, expected)

		assertPublishedVerdict(t, db, expected)
	},

	"SaveVerdictReplacesImportedVerdict": func(t *testing.T, db store.Store) {
		imported := newImport("key")
		importVerdicts(t, db, imported)

		saveVerdicts(t, db, retractVerdict(imported))

		assertPublishedVerdict(t, db, retractVerdict(imported))
	},

	"DeleteDraftVerdictsDeletesOnlyNamedDrafts": func(t *testing.T, db store.Store) {
		named, other := createDraft(t, db), createDraft(t, db)

		Write(t, db, func(tx store.Transaction) error {
			return tx.DeleteDraftVerdicts(t.Context(), []uuid.UUID{*named.ReportID})
		})

		_, err := db.GetDraftVerdict(t.Context(), *named.ReportID)
		assertErrorCode(t, model.CodeNotFound, err)
		actual, err := db.GetDraftVerdict(t.Context(), *other.ReportID)
		assertResult(t, other, actual, err)
	},

	"DeleteDraftVerdictsKeepsPublishedVerdict": func(t *testing.T, db store.Store) {
		verdict := NewVerdict()
		verdict.ReportID = new(createReport(t, db).ID)
		saveVerdicts(t, db, verdict)

		Write(t, db, func(tx store.Transaction) error {
			return tx.DeleteDraftVerdicts(t.Context(), []uuid.UUID{*verdict.ReportID})
		})

		assertPublishedVerdict(t, db, verdict)
	},

	"ListVerdictVersionsListsOneVerdictNewestFirst": func(t *testing.T, db store.Store) {
		verdict, other := NewVerdict(), NewVerdict()
		saveVerdicts(t, db, verdict, other)
		versions := []model.VerdictVersion{
			{VerdictID: verdict.ID, Version: 1, Content: verdict.VerdictContent, UpdatedAt: BaseTime},
			{VerdictID: verdict.ID, Version: 2, Content: verdict.VerdictContent, UpdatedAt: addMinutes(1)},
			{VerdictID: other.ID, Version: 1, Content: other.VerdictContent, UpdatedAt: BaseTime},
		}
		writeEach(t, db, versions, func(tx store.Transaction, version model.VerdictVersion) error {
			return tx.InsertVerdictVersion(t.Context(), version)
		})

		actual, err := db.ListVerdictVersions(t.Context(), verdict.ID)

		assertResult(t, []model.VerdictVersion{versions[1], versions[0]}, actual, err)
	},

	"InsertImportedVerdictsSkipsStoredKey": func(t *testing.T, db store.Store) {
		importVerdicts(t, db, newImport("stored"))

		testutil.AssertEqual(t, 1, importVerdicts(t, db, newImport("stored"), newImport("new")))
	},

	"InsertImportedVerdictsKeepsFirstOfRepeatedKey": func(t *testing.T, db store.Store) {
		first := newImport("repeated")

		testutil.AssertEqual(t, 1, importVerdicts(t, db, first, newImport("repeated")))

		assertPublishedVerdict(t, db, first)
	},

	"InsertImportedVerdictsAcceptsNoVerdicts": func(t *testing.T, db store.Store) {
		testutil.AssertEqual(t, 0, importVerdicts(t, db))
	},

	"ListImportKeysReturnsStoredKeys": func(t *testing.T, db store.Store) {
		importVerdicts(t, db, newImport("named"), newImport("other"))
		saveVerdicts(t, db, NewVerdict())

		actual, err := db.ListImportKeys(t.Context(), []string{"unknown", "named", ""})

		assertResult(t, []string{"named"}, actual, err)
	},
}
