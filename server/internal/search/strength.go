package search

import (
	"math"
	"strings"
)

// The thresholds are calibrated with cmd/evaluate-matching.
const (
	minStrongConfidence = 0.405
	// minStrongStemCount keeps one shared name from making a strong match in a small index.
	minStrongStemCount = 2
	// verbatimCosine is the gram similarity from which a post quotes a claim, whatever else matches.
	verbatimCosine = 0.75
	// sameClaimCosine is the stem similarity from which two verdicts are about one claim.
	sameClaimCosine = 0.6
	// sameClaimScoreShare is the part of the best score that another verdict on the same claim needs.
	sameClaimScoreShare = 0.8
	// rivalCount is the number of other claims that the best one is compared with.
	rivalCount = 4
	// minRelatedCosine is the gram similarity that a result without a shared stem needs.
	minRelatedCosine = 0.1
)

// isRelated reports whether c shares more with post than a few accidental grams.
func (x *Index) isRelated(post textTerms, c candidate) bool {
	claim := x.getTerms(c)
	return len(intersectTerms(claim.stems, post.stems)) > 0 ||
		x.grams.computeCosine(claim.grams, post.grams) >= minRelatedCosine
}

// selectStrong returns the slots of the first candidate and of other verdicts on the same claim, or
// nil when the first candidate is not a strong match. candidates are ordered best first.
func (x *Index) selectStrong(post textTerms, candidates []candidate) []slot {
	if len(candidates) == 0 {
		return nil
	}
	best := candidates[0]
	claim := x.getTerms(best)

	// Several publishers check one viral claim, and their verdicts must not count as rivals.
	sameClaimSlots := []slot{best.slot}
	var rivalShares []float32
	for _, c := range candidates[1:] {
		share := c.score / best.score
		if x.stems.computeCosine(claim.stems, x.getTerms(c).stems) < sameClaimCosine {
			rivalShares = append(rivalShares, share)
		} else if share >= sameClaimScoreShare {
			sameClaimSlots = append(sameClaimSlots, c.slot)
		}
	}
	if !x.isStrong(post, best, computeLead(rivalShares)) {
		return nil
	}
	return sameClaimSlots
}

// computeLead returns the best score's margin over the mean of its closest rivals, from 0 to 1.
// rivalShares are their scores divided by the best one, in descending order.
func computeLead(rivalShares []float32) float64 {
	lead := 1.0
	for _, share := range rivalShares[:min(len(rivalShares), rivalCount)] {
		lead -= float64(share) / rivalCount
	}
	return lead
}

// isStrong multiplies three signals: the claim leads other claims, the post covers most of the claim,
// and the shared words are rare.
func (x *Index) isStrong(post textTerms, best candidate, lead float64) bool {
	if x.grams.computeCosine(x.getTerms(best).grams, post.grams) >= verbatimCosine {
		return true
	}
	// Repeats are kept: a word in both the claim title and the review title is central to the claim.
	claimStems := extractStems(strings.Fields(x.documents[best.slot].text))
	sharedStems := intersectTerms(claimStems, post.stems)
	if len(removeDuplicates(sharedStems)) < minStrongStemCount {
		return false
	}
	sharedWeight := x.stems.sumIDF(sharedStems, 1)
	coverage := sharedWeight / x.stems.sumIDF(claimStems, 1)
	rarity := math.Log1p(sharedWeight / x.stems.computeIDF(0))
	return lead*math.Sqrt(coverage*rarity) >= minStrongConfidence
}
