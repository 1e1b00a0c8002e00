package main

import (
	"encoding/json"
	"errors"
	"fmt"
	"hash/fnv"
	"io"
	"os"
	"slices"
)

const (
	splitAll     = "all"
	splitTuning  = "tuning"
	splitHoldout = "holdout"
)

type claim struct {
	ID    string `json:"id"`
	Claim string `json:"claim"`
	Title string `json:"title"`
}

type query struct {
	Text             string   `json:"text"`
	ExpectedClaimIDs []string `json:"expectedClaimIds"`
}

func readJSONLines[Record any](path string) ([]Record, error) {
	file, err := os.Open(path)
	if err != nil {
		return nil, err
	}
	defer file.Close()

	var records []Record
	decoder := json.NewDecoder(file)
	for {
		var record Record
		if err := decoder.Decode(&record); errors.Is(err, io.EOF) {
			return records, nil
		} else if err != nil {
			return nil, fmt.Errorf("read record %d of %s: %w", len(records)+1, path, err)
		}
		records = append(records, record)
	}
}

// selectSplit returns the queries of split, and may overwrite queries.
func selectSplit(queries []query, split string) ([]query, error) {
	if i := slices.IndexFunc(queries, func(q query) bool { return len(q.ExpectedClaimIDs) == 0 }); i >= 0 {
		return nil, fmt.Errorf("query %d has no expectedClaimIds", i+1)
	}
	switch split {
	case splitAll:
		return queries, nil
	case splitTuning, splitHoldout:
		return slices.DeleteFunc(queries, func(q query) bool { return assignSplit(q) != split }), nil
	default:
		return nil, fmt.Errorf("split is %q, expected all, tuning or holdout", split)
	}
}

// assignSplit holds out a third of the claims, so that posts about one claim are in one split.
func assignSplit(q query) string {
	hash := fnv.New32a()
	hash.Write([]byte(q.ExpectedClaimIDs[0]))
	if (hash.Sum32()>>8)%3 == 0 {
		return splitHoldout
	}
	return splitTuning
}
