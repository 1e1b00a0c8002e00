package storetest

import (
	"strconv"
	"testing"
	"time"

	"github.com/google/uuid"

	"lakmus/server/internal/model"
	"lakmus/server/internal/store"
	"lakmus/server/internal/testutil"
)

// changePoller follows ListVerdictChanges as a search index does.
type changePoller struct {
	t            *testing.T
	db           store.Store
	lastRevision int64
}

// pollIDs returns the ids of up to limit changes that no earlier call returned.
func (p *changePoller) pollIDs(limit int) []uuid.UUID {
	p.t.Helper()
	changes, err := p.db.ListVerdictChanges(p.t.Context(), p.lastRevision, limit)
	testutil.RequireNoError(p.t, err)
	ids := []uuid.UUID{}
	for _, change := range changes {
		if change.Revision <= p.lastRevision {
			p.t.Fatalf("expected a revision above %d, actual %d", p.lastRevision, change.Revision)
		}
		p.lastRevision = change.Revision
		ids = append(ids, change.ID)
	}
	return ids
}

var revisionContract = contract{
	"GetVerdictRevisionGrowsWithVerdictAndStaffWrites": func(t *testing.T, db store.Store) {
		user := NewStaffUser("Expert")
		saveVerdicts(t, db, newImport("key"))
		Write(t, db, func(tx store.Transaction) error { return tx.InsertStaffUser(t.Context(), user) })
		Write(t, db, func(tx store.Transaction) error { return tx.UpdateStaffUser(t.Context(), user) })

		actual, err := db.GetVerdictRevision(t.Context())

		assertResult(t, 2, actual, err)
	},
	"ListVerdictChangesReturnsEveryField": func(t *testing.T, db store.Store) {
		verdict := retractVerdict(newImport("key"))
		saveVerdicts(t, db, verdict)

		actual, err := db.ListVerdictChanges(t.Context(), 0, 10)

		expected := model.VerdictChange{
			ID: verdict.ID, Revision: 1, IsRetracted: true, ClaimTitle: verdict.ClaimTitle,
			ReviewTitle: verdict.ReviewTitle, CategoryID: verdict.CategoryID,
		}
		assertResult(t, []model.VerdictChange{expected}, actual, err)
	},

	"ListVerdictChangesOmitsDraft": func(t *testing.T, db store.Store) {
		createDraft(t, db)

		actual, err := db.ListVerdictChanges(t.Context(), 0, 10)

		assertResult(t, []model.VerdictChange{}, actual, err)
	},

	"ListVerdictChangesPagesInOrderOfWrites": func(t *testing.T, db store.Store) {
		first, second, third := newImport("first"), newImport("second"), NewVerdict()
		importVerdicts(t, db, first, second)
		saveVerdicts(t, db, third)
		poller := changePoller{t: t, db: db}

		actual := [][]uuid.UUID{poller.pollIDs(2), poller.pollIDs(2), poller.pollIDs(2)}

		testutil.AssertEqual(t, [][]uuid.UUID{{first.ID, second.ID}, {third.ID}, {}}, actual)
	},

	"ListVerdictChangesListsVerdictAgainAfterSave": func(t *testing.T, db store.Store) {
		verdict := NewVerdict()
		saveVerdicts(t, db, verdict, NewVerdict())
		poller := changePoller{t: t, db: db}
		poller.pollIDs(10)

		saveVerdicts(t, db, retractVerdict(verdict))

		testutil.AssertEqual(t, []uuid.UUID{verdict.ID}, poller.pollIDs(10))
	},

	"LargeImportGivesEachVerdictARevision": func(t *testing.T, db store.Store) {
		var verdicts []model.Verdict
		var expected []uuid.UUID
		for index := range 2500 {
			verdicts = append(verdicts, newImport(strconv.Itoa(index)))
			expected = append(expected, verdicts[index].ID)
		}
		poller := changePoller{t: t, db: db}

		testutil.AssertEqual(t, len(verdicts), importVerdicts(t, db, verdicts...))

		testutil.AssertEqual(t, expected, poller.pollIDs(len(verdicts)))
	},

	"LaterRevisionWaitsForEarlierOne": func(t *testing.T, db store.Store) {
		earlier, later := NewVerdict(), newImport("key")
		poller := changePoller{t: t, db: db}

		_, err := runAfterWaiting(t, db, func(tx store.Transaction) error {
			return tx.SaveVerdict(t.Context(), earlier)
		}, func(tx store.Transaction) (int, error) {
			return tx.InsertImportedVerdicts(t.Context(), []model.Verdict{later})
		})

		assertResult(t, []uuid.UUID{earlier.ID, later.ID}, poller.pollIDs(10), err)
	},

	"PollerMissesNoChangeOfConcurrentWriters": func(t *testing.T, db store.Store) {
		const writerCount = 60
		finished := make(chan error, 1)
		go func() {
			finished <- runConcurrently(t.Context(), db, writerCount, func(index int, tx store.Transaction) error {
				// Unequal delays would reorder the commits if nothing kept them in revision order.
				defer time.Sleep(time.Duration(index%4*3) * time.Millisecond)
				return tx.SaveVerdict(t.Context(), NewVerdict())
			})
		}()
		poller, changeCount := changePoller{t: t, db: db}, 0

		for len(finished) == 0 {
			changeCount += len(poller.pollIDs(writerCount))
		}
		changeCount += len(poller.pollIDs(writerCount))

		assertResult(t, writerCount, changeCount, <-finished)
	},
}
