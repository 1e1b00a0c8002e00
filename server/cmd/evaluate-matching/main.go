// Command evaluate-matching measures how well the search index matches posts to checked claims.
// docs/search.md describes the file formats and the figures.
package main

import (
	"flag"
	"fmt"
	"io"
	"os"
)

func main() {
	claimsPath := flag.String("claims", "", "JSON Lines `file` of {id, claim, title}")
	queriesPath := flag.String("queries", "", "JSON Lines `file` of {text, expectedClaimIds}")
	split := flag.String("split", splitAll, "queries to use: all, tuning or holdout")
	flag.Parse()
	if *claimsPath == "" || *queriesPath == "" {
		flag.Usage()
		os.Exit(2)
	}
	if err := runEvaluation(os.Stdout, *claimsPath, *queriesPath, *split); err != nil {
		fmt.Fprintln(os.Stderr, "evaluate-matching:", err)
		os.Exit(1)
	}
}

func runEvaluation(output io.Writer, claimsPath, queriesPath, split string) error {
	claims, err := readJSONLines[claim](claimsPath)
	if err != nil {
		return err
	}
	queries, err := readJSONLines[query](queriesPath)
	if err != nil {
		return err
	}
	queries, err = selectSplit(queries, split)
	if err != nil {
		return err
	}
	result, err := evaluateQueries(newCorpus(claims), queries)
	if err != nil {
		return err
	}
	_, err = fmt.Fprintf(output, `claims                      %d
queries                     %d
MAP@5                       %.3f
strong match, claim present %.1f%%
strong match, claim removed %.1f%%
latency p50, p95            %v, %v
`, len(claims), len(queries), result.meanAveragePrecision, 100*result.correctStrongRate, 100*result.falseStrongRate,
		result.latencyP50, result.latencyP95)
	return err
}
