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

	// A post of more than maxWholePostWords is matched by one of its overlapping passages.
	maxWholePostWords = 100
	passageWords      = 60
	passageStep       = passageWords / 2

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

	post := x.selectPassage(words)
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
	grams []gram
}

func extractTerms(words []string) textTerms {
	return textTerms{stems: removeDuplicates(extractStems(words)), grams: removeDuplicates(extractGrams(words))}
}

func (x *Index) getTerms(c candidate) textTerms {
	return extractTerms(strings.Fields(x.documents[c.slot].text))
}

// selectPassage returns the part of a long post that best matches any one claim, or all of a short
// post. A whole article shares words with many claims by chance, which buries the claim it makes.
func (x *Index) selectPassage(words []string) textTerms {
	if len(words) <= maxWholePostWords {
		return extractTerms(words)
	}
	var bestPassage []string
	var bestScore float32
	for start := 0; start+passageStep < len(words); start += passageStep {
		passage := words[start:min(start+passageWords, len(words))]
		if _, score := x.stems.score(removeDuplicates(extractStems(passage)), stemIDFExponent); score > bestScore {
			bestPassage, bestScore = passage, score
		}
	}
	return extractTerms(bestPassage)
}

// rankByText returns the count best documents for post, best first.
func (x *Index) rankByText(post textTerms, count int) []candidate {
	stemScores, bestStemScore := x.stems.score(post.stems, stemIDFExponent)
	gramScores, bestGramScore := x.grams.score(post.grams, gramIDFExponent)
	best := x.newRanking(count)
	for i := range x.documents {
		score := stemShare*divideOrZero(stemScores[i], bestStemScore) + (1-stemShare)*divideOrZero(gramScores[i], bestGramScore)
		if score > 0 {
			best.add(candidate{slot(i), score})
		}
	}
	return best.list()
}

func divideOrZero(dividend, divisor float32) float32 {
	if divisor == 0 {
		return 0
	}
	return dividend / divisor
}
