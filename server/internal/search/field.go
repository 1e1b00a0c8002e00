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

func newPosting(target slot) posting { return posting(target)<<8 | 1 }

func (p posting) slot() slot         { return slot(p >> 8) }
func (p posting) frequency() float32 { return float32(uint8(p)) }

func (p *posting) incrementFrequency() {
	if uint8(*p) < math.MaxUint8 {
		*p++
	}
}

// field is an inverted index over one kind of term.
type field[Term comparable] struct {
	// postings lists, in no order, the documents that contain each term.
	postings map[Term][]posting
	// lengths holds the number of terms in each slot.
	lengths       []int32
	totalLength   int
	documentCount int
}

func newField[Term comparable]() *field[Term] {
	return &field[Term]{postings: map[Term][]posting{}}
}

// add indexes terms under a free slot, or under the slot after the last one.
func (f *field[Term]) add(target slot, terms []Term) {
	for _, term := range terms {
		postings := f.postings[term]
		if last := len(postings) - 1; last >= 0 && postings[last].slot() == target {
			postings[last].incrementFrequency()
		} else {
			f.postings[term] = append(postings, newPosting(target))
		}
	}
	if int(target) == len(f.lengths) {
		f.lengths = append(f.lengths, 0)
	}
	f.lengths[target] = int32(len(terms))
	f.totalLength += len(terms)
	f.documentCount++
}

// remove reverses the add call with the same arguments.
func (f *field[Term]) remove(target slot, terms []Term) {
	for _, term := range removeDuplicates(terms) {
		postings := f.postings[term]
		last := len(postings) - 1
		if last == 0 {
			delete(f.postings, term)
			continue
		}
		postings[slices.IndexFunc(postings, func(p posting) bool { return p.slot() == target })] = postings[last]
		f.postings[term] = postings[:last]
	}
	f.totalLength -= len(terms)
	f.documentCount--
}

func (f *field[Term]) contains(term Term) bool {
	return len(f.postings[term]) > 0
}

// computeIDF returns the inverse document frequency of a term that is in matchCount documents.
func (f *field[Term]) computeIDF(matchCount int) float64 {
	return math.Log(float64(f.documentCount+priorDocumentCount) / (float64(matchCount) + 0.5))
}

// score returns the BM25 score of each slot for distinct terms, and the best of them. A term's
// weight is its IDF to the power of idfExponent.
func (f *field[Term]) score(terms []Term, idfExponent float64) (scores []float32, bestScore float32) {
	// BM25 divides a frequency by itself plus baseDamping + dampingPerTerm*length.
	const baseDamping = frequencySaturation * (1 - lengthNormalization)
	dampingPerTerm := frequencySaturation * lengthNormalization * float32(f.documentCount) / float32(f.totalLength)

	scores = make([]float32, len(f.lengths))
	for _, term := range terms {
		postings := f.postings[term]
		weight := float32(math.Pow(f.computeIDF(len(postings)), idfExponent))
		for _, p := range postings {
			damping := baseDamping + dampingPerTerm*float32(f.lengths[p.slot()])
			scores[p.slot()] += weight * p.frequency() / (p.frequency() + damping)
		}
	}
	for _, score := range scores {
		if score > bestScore {
			bestScore = score
		}
	}
	return scores, bestScore
}

// computeCosine returns the cosine similarity of two sets of terms, weighted by IDF.
func (f *field[Term]) computeCosine(a, b []Term) float64 {
	shared := intersectTerms(a, b)
	if len(shared) == 0 {
		return 0
	}
	return f.sumIDF(shared, 2) / math.Sqrt(f.sumIDF(a, 2)*f.sumIDF(b, 2))
}

func (f *field[Term]) sumIDF(terms []Term, exponent float64) float64 {
	var sum float64
	for _, term := range terms {
		sum += math.Pow(f.computeIDF(len(f.postings[term])), exponent)
	}
	return sum
}

func intersectTerms[Term comparable](a, b []Term) []Term {
	isInB := newSet(b)
	return slices.DeleteFunc(slices.Clone(a), func(term Term) bool { return !isInB[term] })
}
