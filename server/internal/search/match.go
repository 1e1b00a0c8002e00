package search

import (
	"slices"
	"strings"

	"github.com/google/uuid"
)

const (
	// stemShare is the part of a score that comes from stems. The rest comes from grams.
	stemShare       = 0.55
	stemIDFExponent = 1
	// gramIDFExponent discounts common grams, of which every post has many.
	gramIDFExponent = 1.5

	// minCandidateCount makes a result's strength independent of the caller's limit.
	minCandidateCount = 20
)

// Result is a verdict whose claim resembles a post.
type Result struct {
	ID uuid.UUID
	// IsStrong means that the verdict is very likely about the post's claim or its opposite.
	IsStrong bool
}

// Match returns up to limit verdicts for the text of a shared post, best first.
func (x *Index) Match(text string, limit int) []Result {
	words := tokenize(text)
	x.mutex.RLock()
	defer x.mutex.RUnlock()

	post := extractTerms(words)
	candidates := x.rankByText(post, max(limit, minCandidateCount))
	strongSlots := x.selectStrong(post, candidates)
	var results []Result
	for _, c := range candidates {
		if len(results) < limit && x.isRelated(post, c) {
			results = append(results, Result{ID: x.documents[c.slot].id, IsStrong: slices.Contains(strongSlots, c.slot)})
		}
	}
	return results
}

// textTerms is a text in the terms of the two fields that rank it.
type textTerms struct {
	stems []string
	grams []string
}

func extractTerms(words []string) textTerms {
	return textTerms{stems: removeDuplicates(extractStems(words)), grams: removeDuplicates(extractGrams(words))}
}

func (x *Index) getTerms(c candidate) textTerms {
	return extractTerms(strings.Fields(x.documents[c.slot].text))
}

// rankByText returns the count best documents for post, best first.
func (x *Index) rankByText(post textTerms, count int) []candidate {
	stemScores := x.stems.score(post.stems, stemIDFExponent)
	gramScores := x.grams.score(post.grams, gramIDFExponent)

	best := make([]candidate, 0, count+1)
	for i := range x.documents {
		next := candidate{slot(i), stemShare*stemScores[i] + (1-stemShare)*gramScores[i]}
		if next.score == 0 || (len(best) == count && next.score < best[count-1].score) {
			continue
		}
		rank, _ := slices.BinarySearchFunc(best, next, x.compareCandidates)
		best = slices.Insert(best, rank, next)
		best = best[:min(len(best), count)]
	}
	return best
}
