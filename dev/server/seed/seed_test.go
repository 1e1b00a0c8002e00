package seed_test

import (
	"os"
	"regexp"
	"strings"
	"testing"

	"gocloud.dev/blob/memblob"

	"lakmus/server/dev/memory"
	"lakmus/server/dev/seed"
	"lakmus/server/internal/model"
	"lakmus/server/internal/store"
)

func newSeeder() seed.Seeder {
	return seed.Seeder{
		Files:                os.DirFS("../../seed"),
		Store:                memory.NewStore(),
		Bucket:               memblob.OpenBucket(nil),
		TicketEncryptionKeys: [][]byte{make([]byte, 32)},
	}
}

func checkNoError(t *testing.T, err error) {
	t.Helper()
	if err != nil {
		t.Fatal(err)
	}
}

func runSeeder(t *testing.T, seeder seed.Seeder) {
	t.Helper()
	profiles, err := seeder.CreateLogins(t.Context())
	checkNoError(t, err)
	checkNoError(t, seeder.CreateSamples(t.Context(), profiles))
}

func listCards(t *testing.T, seeder seed.Seeder) []model.VerdictCard {
	t.Helper()
	cards, err := seeder.Store.ListVerdictCards(t.Context(), store.VerdictFilter{Limit: 1000})
	checkNoError(t, err)
	if len(cards) == 0 {
		t.Fatal("expected sample verdicts, actual none")
	}
	return cards
}

func TestSecondRunAddsNoVerdicts(t *testing.T) {
	seeder := newSeeder()
	runSeeder(t, seeder)
	expected := len(listCards(t, seeder))

	runSeeder(t, seeder)

	if actual := len(listCards(t, seeder)); actual != expected {
		t.Errorf("expected %d verdicts, actual %d", expected, actual)
	}
}

func TestSamplesLeaveNoMailDue(t *testing.T) {
	seeder := newSeeder()
	runSeeder(t, seeder)

	outbox, err := seeder.Store.SummarizeOutbox(t.Context())
	checkNoError(t, err)

	if outbox.DueCount != 0 {
		t.Errorf("expected no due mail, actual %d", outbox.DueCount)
	}
}

func TestVerdictsAreMarkedAsSamples(t *testing.T) {
	seeder := newSeeder()
	runSeeder(t, seeder)
	sampleNote := regexp.MustCompile(`This is a sample verdict|To werdykt przykładowy`)

	for _, card := range listCards(t, seeder) {
		verdict, err := seeder.Store.GetPublishedVerdict(t.Context(), card.ID)
		checkNoError(t, err)
		if !sampleNote.MatchString(verdict.Body) {
			t.Errorf("%q: expected a sample note in the body", verdict.ClaimTitle)
		}
		for _, source := range append(verdict.Sources, model.Source{URL: verdict.CheckedURL}) {
			if host := model.ExtractHost(source.URL); !strings.HasSuffix(host, ".example") {
				t.Errorf("%q: expected an .example host, actual %s", verdict.ClaimTitle, host)
			}
		}
	}
}

func TestQueueStartsWithAGroupThatHasMarks(t *testing.T) {
	seeder := newSeeder()
	runSeeder(t, seeder)

	rows, err := seeder.Store.ListOpenQueue(t.Context(), model.StatusReceived, nil, 1)
	checkNoError(t, err)

	if len(rows) != 1 || rows[0].ReportCount != 5 || rows[0].Thumbnail == nil || len(rows[0].Thumbnail.Marks) == 0 {
		t.Errorf("expected a group of 5 reports with a marked screenshot, actual %+v", rows)
	}
}
