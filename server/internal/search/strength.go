package search

import "math"

// The thresholds are calibrated with cmd/evaluate-matching.
const (
	minStrongConfidence = 0.3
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
	if !x.isStrong(post, claim, computeLead(rivalShares)) {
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

// isStrong multiplies three signals: the claim stands out from other claims, it resembles the post
// as a whole, and the two share rare words.
func (x *Index) isStrong(post, claim textTerms, lead float64) bool {
	cosine := x.grams.computeCosine(claim.grams, post.grams)
	if cosine >= verbatimCosine {
		return true
	}
	sharedStems := intersectTerms(claim.stems, post.stems)
	rareWordEquivalent := x.stems.sumIDF(sharedStems, 1) / x.stems.computeIDF(0)
	confidence := lead * math.Sqrt(cosine) * math.Log1p(rareWordEquivalent)
	return len(sharedStems) >= minStrongStemCount && confidence >= minStrongConfidence
}
