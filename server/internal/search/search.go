package search

import (
	"math"
	"slices"

	"github.com/google/uuid"
)

const (
	// maxQueryWords and maxCorrectedWords bound the work for one query.
	maxQueryWords     = 16
	maxCorrectedWords = 3

	// minPostWords is the length from which a query may be a pasted post, most of whose words are not
	// in the claim.
	minPostWords = 8

	// A relevant document has this share of the keywords' weight, and minKeywordCount of them (or
	// the only one).
	minCoverage     = 0.6
	minKeywordCount = 2

	// lengthPenalty lowers a score for each word of the document, so that the shorter of two equal
	// matches comes first.
	lengthPenalty = 0.002
)

// Search returns one page of the verdicts that are relevant to a typed query, best first, and the
// number of relevant verdicts. The last word may be unfinished. A categoryID of "" is every category.
func (x *Index) Search(query, categoryID string, offset, limit int) (ids []uuid.UUID, totalCount int) {
	words := tokenize(query)
	x.mutex.RLock()
	defer x.mutex.RUnlock()

	candidates := x.findByKeywords(words)
	if len(words) >= minPostWords {
		candidates = x.addStrongMatches(candidates, x.selectPassage(words))
	}
	if categoryID != "" {
		candidates = slices.DeleteFunc(candidates, func(c candidate) bool {
			return x.documents[c.slot].categoryID != categoryID
		})
	}
	totalCount = len(candidates)
	if offset < 0 || offset >= totalCount || limit <= 0 {
		return nil, totalCount
	}

	best := x.newRanking(offset + min(limit, totalCount))
	for _, c := range candidates {
		best.add(c)
	}
	for _, c := range best.list()[offset:] {
		ids = append(ids, x.documents[c.slot].id)
	}
	return ids, totalCount
}

// addStrongMatches adds the strong matches of post to candidates, with the highest score.
func (x *Index) addStrongMatches(candidates []candidate, post textTerms) []candidate {
	strongSlots := x.selectStrong(post, x.rankByText(post, minCandidateCount))
	candidates = slices.DeleteFunc(candidates, func(c candidate) bool { return slices.Contains(strongSlots, c.slot) })
	for _, target := range strongSlots {
		candidates = append(candidates, candidate{target, math.MaxFloat32})
	}
	return candidates
}

// queryWord is a word of a query with the indexed words that it can stand for.
type queryWord struct {
	variants variants
	// isKeyword is false for a stop word, which affects the order of results but not their relevance.
	isKeyword bool
}

func (x *Index) expandQuery(words []string) []queryWord {
	// "WHO" and "PO" are stop words and also names.
	hasOnlyStopWords := !slices.ContainsFunc(words, func(word string) bool { return !stopWords[word] })
	distinctWords := removeDuplicates(words)
	correctedCount := 0
	var expanded []queryWord
	for _, word := range distinctWords[:min(len(distinctWords), maxQueryWords)] {
		isUnfinished := word == words[len(words)-1]
		found, isKnown := x.words.findVariants(word, isUnfinished)
		if !isKnown && !stopWords[word] && correctedCount < maxCorrectedWords {
			found.add(x.words.findCorrections(word, isUnfinished), correctionQuality)
			correctedCount++
		}
		expanded = append(expanded, queryWord{variants: found, isKeyword: hasOnlyStopWords || !stopWords[word]})
	}
	return expanded
}

// keywordTally sums the query words that one document contains.
type keywordTally struct {
	score         float32
	keywordWeight float32
	keywordCount  int32
}

func (t *keywordTally) add(word queryWord, weight, quality float32) {
	t.score += weight * quality
	if word.isKeyword {
		t.keywordWeight += weight
		t.keywordCount++
	}
}

// findByKeywords returns the relevant documents in no order.
func (x *Index) findByKeywords(words []string) []candidate {
	tallies := make([]keywordTally, len(x.documents))
	qualities := make([]float32, len(x.documents))
	var total keywordTally
	for _, word := range x.expandQuery(words) {
		slots := x.findDocuments(word.variants, qualities)
		weight := float32(x.words.computeIDF(len(slots)))
		total.add(word, weight, exactQuality)
		for _, target := range slots {
			tallies[target].add(word, weight, qualities[target])
		}
	}

	var candidates []candidate
	for i, tally := range tallies {
		if tally.score > 0 && tally.keywordWeight >= minCoverage*total.keywordWeight &&
			tally.keywordCount >= min(total.keywordCount, minKeywordCount) {
			candidates = append(candidates, candidate{slot(i), tally.score / (1 + lengthPenalty*float32(x.words.lengths[i]))})
		}
	}
	return candidates
}

// findDocuments returns the slots that contain any of found, and overwrites qualities with the best
// quality in each slot.
func (x *Index) findDocuments(found variants, qualities []float32) []slot {
	clear(qualities)
	var slots []slot
	for term, quality := range found {
		for _, p := range x.words.postings[term] {
			target := p.slot()
			if qualities[target] == 0 {
				slots = append(slots, target)
			}
			qualities[target] = max(qualities[target], quality)
		}
	}
	return slots
}
