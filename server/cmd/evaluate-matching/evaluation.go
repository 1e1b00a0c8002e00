package main

import (
	"errors"
	"slices"
	"time"

	"lakmus/server/internal/search"
)

const (
	rankCutoff = 5
	// matchLimit is the API's largest limit. It leaves rankCutoff results after duplicates are merged.
	matchLimit = 10
)

type evaluation struct {
	meanAveragePrecision float64
	// correctStrongRate is the share of queries for which an expected claim is a strong match.
	correctStrongRate float64
	// falseStrongRate is the share of queries with a strong match after their claims are removed.
	falseStrongRate float64
	latencyP50      time.Duration
	latencyP95      time.Duration
}

func evaluateQueries(c *corpus, queries []query) (evaluation, error) {
	if len(queries) == 0 {
		return evaluation{}, errors.New("no query to evaluate")
	}
	var result evaluation
	var latencies []time.Duration
	queryShare := 1 / float64(len(queries))
	for _, q := range queries {
		isExpected, err := c.findGroups(q.ExpectedClaimIDs)
		if err != nil {
			return evaluation{}, err
		}
		start := time.Now()
		matches := c.index.Match(q.Text, matchLimit)
		latencies = append(latencies, time.Since(start).Round(time.Microsecond))

		var ranking []group
		hasCorrectStrong := false
		for _, match := range matches {
			key := c.groupByVerdictID[match.ID]
			hasCorrectStrong = hasCorrectStrong || (match.IsStrong && isExpected[key])
			if !slices.Contains(ranking, key) {
				ranking = append(ranking, key)
			}
		}
		result.meanAveragePrecision += queryShare * computeAveragePrecision(ranking, isExpected)
		if hasCorrectStrong {
			result.correctStrongRate += queryShare
		}
		if hasStrongMatchWithout(c, q.Text, isExpected) {
			result.falseStrongRate += queryShare
		}
	}
	slices.Sort(latencies)
	result.latencyP50 = latencies[len(latencies)/2]
	result.latencyP95 = latencies[len(latencies)*95/100]
	return result, nil
}

func hasStrongMatchWithout(c *corpus, text string, removed map[group]bool) bool {
	c.setRetracted(removed, true)
	defer c.setRetracted(removed, false)
	return slices.ContainsFunc(c.index.Match(text, matchLimit), func(match search.Result) bool { return match.IsStrong })
}

// computeAveragePrecision scores the first rankCutoff entries of ranking, which has no duplicates.
func computeAveragePrecision(ranking []group, isExpected map[group]bool) float64 {
	var hitCount, precisionSum float64
	for i, key := range ranking[:min(len(ranking), rankCutoff)] {
		if isExpected[key] {
			hitCount++
			precisionSum += hitCount / float64(i+1)
		}
	}
	return precisionSum / float64(len(isExpected))
}
