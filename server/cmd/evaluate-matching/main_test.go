package main

import (
	"os"
	"path/filepath"
	"strings"
	"testing"
)

// Claims 1 and 2 are duplicates. Claim 4 restates claim 3 without being its duplicate.
const sampleClaims = `{"id": "1", "claim": "A shark swam on a highway"}
{"id": "2", "claim": "A shark swam on a highway!"}
{"id": "3", "claim": "Hot lemon water cures cancer"}
{"id": "4", "claim": "Hot lemon water cures cancer quickly"}
`

func evaluateSample(t *testing.T, queries string) (string, error) {
	t.Helper()
	claimsPath, queriesPath := filepath.Join(t.TempDir(), "claims.jsonl"), filepath.Join(t.TempDir(), "queries.jsonl")
	for path, content := range map[string]string{claimsPath: sampleClaims, queriesPath: queries} {
		if err := os.WriteFile(path, []byte(content), 0o600); err != nil {
			t.Fatal(err)
		}
	}
	var output strings.Builder
	err := runEvaluation(&output, claimsPath, queriesPath, splitAll)
	return output.String(), err
}

func TestRunEvaluationPrintsTheFigures(t *testing.T) {
	// The expected claims rank first, second and not at all.
	actual, err := evaluateSample(t, `{"text": "A shark swam on a highway", "expectedClaimIds": ["1"]}
{"text": "Hot lemon water cures cancer", "expectedClaimIds": ["4"]}
{"text": "Unrelated", "expectedClaimIds": ["3"]}`)
	if err != nil {
		t.Fatal(err)
	}
	expected := `MAP@5                       0.500
strong match, claim present 66.7%
strong match, claim removed 33.3%
`
	if !strings.Contains(actual, expected) {
		t.Errorf("output is\n%s\nexpected it to contain\n%s", actual, expected)
	}
}

func TestRunEvaluationNamesTheCauseOfInvalidQueries(t *testing.T) {
	for queries, expected := range map[string]string{
		``:              "no query",
		`{"text": `:     "read record 1",
		`{"text": "a"}`: "query 1 has no expectedClaimIds",
		`{"text": "a", "expectedClaimIds": ["9"]}`: `claim "9" is not in the claims file`,
	} {
		if _, actual := evaluateSample(t, queries); actual == nil || !strings.Contains(actual.Error(), expected) {
			t.Errorf("error for %q is %v, expected %q", queries, actual, expected)
		}
	}
}

func TestComputeAveragePrecisionIgnoresRanksAfterTheCutoff(t *testing.T) {
	const expected = 0.25
	actual := computeAveragePrecision([]group{"a", "b", "c", "d", "e", "f"}, map[group]bool{"b": true, "f": true})
	if actual != expected {
		t.Errorf("average precision is %v, expected %v", actual, expected)
	}
}
