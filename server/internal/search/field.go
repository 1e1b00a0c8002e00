package search

import (
	"math"
	"slices"
)

// BM25's usual parameters.
const (
	frequencySaturation = 1.2
	lengthNormalization = 0.75
)

// priorDocumentCount is added to the document count in term weights. Without it, a term in one of
// three documents would weigh far less than a term in none.
const priorDocumentCount = 1000

// slot is the position of a document in the index. A removed document's slot is reused.
type slot = int32

// posting is a slot in the upper 24 bits and a term's frequency in the lower 8. Postings are most
// of the index's memory, and a struct would double their size.
type posting uint32

func newPosting(target slot, frequency int) posting {
	return posting(target)<<8 | posting(min(frequency, math.MaxUint8))
}

func (p posting) slot() slot         { return slot(p >> 8) }
func (p posting) frequency() float32 { return float32(uint8(p)) }

// field is an inverted index over one kind of term.
type field struct {
	// postings lists, in no order, the documents that contain each term.
	postings map[string][]posting
	// lengths holds the number of terms in each slot.
	lengths       []int32
	totalLength   int
	documentCount int
}

func newField() *field {
	return &field{postings: map[string][]posting{}}
}

// add indexes terms under a free slot, or under the slot after the last one.
func (f *field) add(target slot, terms []string) {
	for term, frequency := range countTerms(terms) {
		f.postings[term] = append(f.postings[term], newPosting(target, frequency))
	}
	if int(target) == len(f.lengths) {
		f.lengths = append(f.lengths, 0)
	}
	f.lengths[target] = int32(len(terms))
	f.totalLength += len(terms)
	f.documentCount++
}

// remove reverses the add call with the same arguments.
func (f *field) remove(target slot, terms []string) {
	for term, frequency := range countTerms(terms) {
		postings := f.postings[term]
		last := len(postings) - 1
		if last == 0 {
			delete(f.postings, term)
			continue
		}
		postings[slices.Index(postings, newPosting(target, frequency))] = postings[last]
		f.postings[term] = postings[:last]
	}
	f.totalLength -= len(terms)
	f.documentCount--
}

func countTerms(terms []string) map[string]int {
	frequencies := make(map[string]int, len(terms))
	for _, term := range terms {
		frequencies[term]++
	}
	return frequencies
}

func (f *field) contains(term string) bool {
	return len(f.postings[term]) > 0
}

// computeIDF returns the inverse document frequency of a term that is in matchCount documents.
func (f *field) computeIDF(matchCount int) float64 {
	return math.Log(float64(f.documentCount+priorDocumentCount) / (float64(matchCount) + 0.5))
}

// score returns the BM25 score of each slot for distinct terms, divided by the best score. A term's
// weight is its IDF to the power of idfExponent.
func (f *field) score(terms []string, idfExponent float64) []float32 {
	// BM25 divides a frequency by itself plus baseDamping + dampingPerTerm*length.
	const baseDamping = frequencySaturation * (1 - lengthNormalization)
	dampingPerTerm := frequencySaturation * lengthNormalization * float32(f.documentCount) / float32(f.totalLength)

	scores := make([]float32, len(f.lengths))
	for _, term := range terms {
		postings := f.postings[term]
		weight := float32(math.Pow(f.computeIDF(len(postings)), idfExponent))
		for _, p := range postings {
			damping := baseDamping + dampingPerTerm*float32(f.lengths[p.slot()])
			scores[p.slot()] += weight * p.frequency() / (p.frequency() + damping)
		}
	}

	var bestScore float32
	for _, score := range scores {
		bestScore = max(bestScore, score)
	}
	if bestScore > 0 {
		for target := range scores {
			scores[target] /= bestScore
		}
	}
	return scores
}

// computeCosine returns the cosine similarity of two sets of terms, weighted by IDF.
func (f *field) computeCosine(a, b []string) float64 {
	shared := intersectTerms(a, b)
	if len(shared) == 0 {
		return 0
	}
	return f.sumIDF(shared, 2) / math.Sqrt(f.sumIDF(a, 2)*f.sumIDF(b, 2))
}

func (f *field) sumIDF(terms []string, exponent float64) float64 {
	var sum float64
	for _, term := range terms {
		sum += math.Pow(f.computeIDF(len(f.postings[term])), exponent)
	}
	return sum
}

func intersectTerms(a, b []string) []string {
	isInB := newSet(b)
	return slices.DeleteFunc(slices.Clone(a), func(term string) bool { return !isInB[term] })
}
