package main

import (
	"bytes"
	"fmt"
	"os"
	"strings"
	"testing"

	"github.com/google/go-cmp/cmp"

	"lakmus/server/internal/postgres/postgrestest"
	"lakmus/server/internal/store"
)

func formatClaimReview(number int, rating string) string {
	return fmt.Sprintf(`{"@type":"ClaimReview","claimReviewed":"Claim %[1]d","url":"https://checker.example/%[1]d",`+
		`"datePublished":"2024-05-31","reviewRating":{"alternateName":%[2]q}}`+"\n", number, rating)
}

// prepareImport makes a new database and a working directory that holds files.
func prepareImport(t *testing.T, files map[string]string) {
	t.Helper()
	t.Setenv("DATABASE_URL", postgrestest.NewEmptyDatabaseURL(t))
	t.Chdir(t.TempDir())
	for name, content := range files {
		if err := os.WriteFile(name, []byte(content), 0o600); err != nil {
			t.Fatal(err)
		}
	}
}

type importResult struct {
	Stdout, Stderr, Error string
}

func assertImportResult(t *testing.T, arguments string, expected importResult) {
	t.Helper()
	var stdout, stderr bytes.Buffer
	err := runImport(t.Context(), strings.Fields(arguments), console{stdout: &stdout, stderr: &stderr})
	actual := importResult{Stdout: stdout.String(), Stderr: stderr.String()}
	if err != nil {
		actual.Error = err.Error()
	}
	if difference := cmp.Diff(expected, actual); difference != "" {
		t.Errorf("mismatch (-expected +actual):\n%s", difference)
	}
}

func TestImportSucceedsAndSummarizesSkippedRecords(t *testing.T) {
	prepareImport(t, map[string]string{"a.jsonl": formatClaimReview(1, "False") + formatClaimReview(2, "Half true")})
	assertImportResult(t, "a.jsonl", importResult{Stdout: `a.jsonl: line 2, record 2: skipped: unknown rating "Half true"
Unknown ratings (map them with --rating-map and import again):
  "Half true": 1
1 imported, 0 already present, 1 skipped
`})
}

func TestImportAppliesFlagsThatFollowTheFiles(t *testing.T) {
	prepareImport(t, map[string]string{"a.json": formatClaimReview(1, "Half true"), "map.json": `{"Half true": "misleading"}`})
	assertImportResult(t, "a.json --category health --own --rating-map map.json",
		importResult{Stdout: "1 imported, 0 already present, 0 skipped\n"})

	database := postgrestest.OpenStore(t, os.Getenv("DATABASE_URL"))
	cards, err := database.ListVerdictCards(t.Context(), store.VerdictFilter{CategoryID: "health", Limit: 10})
	if err != nil || len(cards) != 1 || cards[0].PublisherName != "" {
		t.Errorf("expected one health verdict with no publisher, actual %+v, error %v", cards, err)
	}
}

func TestImportFailsButContinuesAfterAnUnreadableFile(t *testing.T) {
	prepareImport(t, map[string]string{"cut.json": "[\n{", "a.json": formatClaimReview(1, "False")})
	assertImportResult(t, "missing.json cut.json a.json", importResult{
		Stdout: "1 imported, 0 already present, 0 skipped\n",
		Error:  "missing.json: no such file or directory\ncut.json: cannot read past line 2: invalid JSON: it ends inside a value",
	})
}

func TestImportRefusesAMissingRatingMap(t *testing.T) {
	prepareImport(t, map[string]string{"a.json": formatClaimReview(1, "False")})
	assertImportResult(t, "a.json --rating-map map.json", importResult{Error: "--rating-map: open map.json: no such file or directory"})
}

func TestImportShowsProgressOnALongFile(t *testing.T) {
	prepareImport(t, map[string]string{"a.jsonl": strings.Repeat(formatClaimReview(1, "False"), progressInterval+1)})
	assertImportResult(t, "a.jsonl --dry-run", importResult{
		Stdout: "Dry run: nothing was stored. An import would give:\n1 imported, 5000 already present, 0 skipped\n",
		Stderr: "a.jsonl: 5000 records read\n",
	})
}
