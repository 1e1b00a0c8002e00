package claimreview

import (
	"context"
	"errors"
	"fmt"
	"strings"
	"testing"

	"lakmus/server/internal/postgres/postgrestest"
	"lakmus/server/internal/store"
	"lakmus/server/internal/testutil"
)

type recordingObserver struct {
	skips []string
}

func (o *recordingObserver) ReportSkip(skip Skip) {
	o.skips = append(o.skips, fmt.Sprintf("line %d, record %d: %v", skip.Line, skip.RecordNumber, skip.Cause))
}

func (*recordingObserver) ReportProgress(int) {}

func newImporter(t *testing.T, database store.Store, options Options) *Importer {
	t.Helper()
	importer, err := NewImporter(t.Context(), database, options)
	testutil.RequireNoError(t, err)
	return importer
}

func importLines(t *testing.T, database store.Store, options Options, lines ...string) (Summary, []string) {
	t.Helper()
	importer, observer := newImporter(t, database, options), &recordingObserver{}
	testutil.RequireNoError(t, importer.ImportFile(t.Context(), strings.NewReader(strings.Join(lines, "\n")), observer))
	return importer.GetSummary(), observer.skips
}

func countVerdicts(t *testing.T, database store.Store) int {
	t.Helper()
	verdictCount, err := database.CountVerdicts(t.Context(), store.VerdictFilter{})
	testutil.RequireNoError(t, err)
	return verdictCount
}

func formatReviews(reviewCount int) []string {
	reviews := make([]string, reviewCount)
	for index := range reviews {
		reviews[index] = formatReview(index, nil)
	}
	return reviews
}

func TestImportStoresEveryBatch(t *testing.T) {
	database := postgrestest.NewStore(t)
	actual, _ := importLines(t, database, testOptions, formatReviews(2*batchSize+1)...)
	testutil.AssertEqual(t, Summary{ImportedCount: 2*batchSize + 1}, actual)
	testutil.AssertEqual(t, 2*batchSize+1, countVerdicts(t, database))
}

func TestImportAnnouncesVerdictsToRunningServers(t *testing.T) {
	database := postgrestest.NewStore(t)
	importLines(t, database, testOptions, formatReview(1, node{"headline": "Title"}))
	changes, err := database.ListVerdictChanges(t.Context(), 0, 10)
	testutil.RequireNoError(t, err)
	testutil.AssertEqual(t, 1, len(changes))
	testutil.AssertEqual(t, "Title", changes[0].ReviewTitle)
}

func TestSecondImportAddsNothing(t *testing.T) {
	database := postgrestest.NewStore(t)
	importLines(t, database, testOptions, firstReview, secondReview)
	actual, _ := importLines(t, database, testOptions, firstReview, secondReview)
	testutil.AssertEqual(t, Summary{PresentCount: 2}, actual)
	testutil.AssertEqual(t, 2, countVerdicts(t, database))
}

func TestImportKeepsEachClaimOfOneReview(t *testing.T) {
	otherClaim := formatReview(1, node{"claimReviewed": "Another claim"})
	actual, _ := importLines(t, postgrestest.NewStore(t), testOptions, firstReview, otherClaim, firstReview)
	testutil.AssertEqual(t, Summary{ImportedCount: 2, PresentCount: 1}, actual)
}

func TestImportReportsABadRecordAndKeepsTheOthers(t *testing.T) {
	summary, skips := importLines(t, postgrestest.NewStore(t), testOptions,
		firstReview, "", formatReview(3, node{"datePublished": nil}), secondReview)
	testutil.AssertEqual(t, Summary{ImportedCount: 2, SkippedCount: 1}, summary)
	testutil.AssertEqual(t, []string{"line 3, record 2: datePublished is missing"}, skips)
}

func TestImportCountsEachUnknownRating(t *testing.T) {
	var lines []string
	for index, label := range []string{"Faux", "Half true", "HALF TRUE"} {
		lines = append(lines, formatReview(index, node{"reviewRating": label}))
	}
	actual, _ := importLines(t, postgrestest.NewStore(t), testOptions, lines...)
	testutil.AssertEqual(t, []UnknownRating{{"Half true", 2}, {"Faux", 1}}, actual.UnknownRatings)
}

func TestDryRunCountsLikeAnImportAndStoresNothing(t *testing.T) {
	database := postgrestest.NewStore(t)
	importLines(t, database, testOptions, firstReview)
	options := testOptions
	options.IsDryRun = true
	actual, _ := importLines(t, database, options, firstReview, secondReview, secondReview)
	testutil.AssertEqual(t, Summary{ImportedCount: 1, PresentCount: 2}, actual)
	testutil.AssertEqual(t, 1, countVerdicts(t, database))
}

func TestImportKeepsTheRecordsBeforeAReadError(t *testing.T) {
	database := postgrestest.NewStore(t)
	err := newImporter(t, database, testOptions).ImportFile(t.Context(), strings.NewReader("["+firstReview+",{"), &recordingObserver{})
	_, isReadError := errors.AsType[*ReadError](err)
	testutil.AssertEqual(t, true, isReadError)
	testutil.AssertEqual(t, 1, countVerdicts(t, database))
}

func TestImportStopsWhenItsContextEnds(t *testing.T) {
	importer := newImporter(t, postgrestest.NewStore(t), testOptions)
	ctx, cancel := context.WithCancel(t.Context())
	cancel()
	err := importer.ImportFile(ctx, strings.NewReader("[1,2,3]"), &recordingObserver{})
	testutil.AssertEqual(t, true, errors.Is(err, context.Canceled))
	testutil.AssertEqual(t, 1, importer.GetSummary().SkippedCount)
}

func TestImportReturnsTheErrorOfTheStore(t *testing.T) {
	database := postgrestest.NewStore(t)
	importer := newImporter(t, database, testOptions)
	database.Close()
	err := importer.ImportFile(t.Context(), strings.NewReader(strings.Join(formatReviews(3*batchSize), "\n")), &recordingObserver{})
	testutil.AssertEqual(t, true, strings.HasPrefix(fmt.Sprint(err), "save 1000 verdicts: "))
	testutil.AssertEqual(t, Summary{}, importer.GetSummary())
}

func TestNewImporterRefusesAnUnknownCategory(t *testing.T) {
	_, err := NewImporter(t.Context(), postgrestest.NewStore(t), Options{CategoryID: "sport"})
	testutil.AssertEqual(t, `unknown category "sport", expected one of [health politics economy science climate security society other]`, fmt.Sprint(err))
}
