package search

import (
	"cmp"
	"slices"
)

// candidate is a document with its positive score for one query.
type candidate struct {
	slot  slot
	score float32
}

// ranking keeps the count best of the candidates added to it, without sorting the others.
type ranking struct {
	documents  []document
	count      int
	candidates []candidate
	// minScore is the score below which a candidate cannot be among the best.
	minScore float32
}

func (x *Index) newRanking(count int) *ranking {
	return &ranking{documents: x.documents, count: count}
}

func (r *ranking) add(c candidate) {
	if c.score < r.minScore {
		return
	}
	r.candidates = append(r.candidates, c)
	if len(r.candidates)/2 >= r.count {
		r.candidates = r.list()
		r.minScore = r.candidates[r.count-1].score
	}
}

// list returns the best candidates by score, then by latest revision. Slots differ between replicas,
// so they must not affect the order.
func (r *ranking) list() []candidate {
	slices.SortFunc(r.candidates, func(a, b candidate) int {
		if a.score != b.score {
			return cmp.Compare(b.score, a.score)
		}
		return cmp.Compare(r.documents[b.slot].revision, r.documents[a.slot].revision)
	})
	return r.candidates[:min(len(r.candidates), r.count)]
}
