package main

import (
	"fmt"
	"strings"
	"unicode"

	"github.com/google/uuid"

	"lakmus/server/internal/model"
	"lakmus/server/internal/search"
)

// group identifies claims with the same lowercased letters and digits, which count as one claim.
type group string

func deriveGroup(text string) group {
	return group(strings.Map(func(r rune) rune {
		if unicode.IsLetter(r) || unicode.IsDigit(r) {
			return unicode.ToLower(r)
		}
		return -1
	}, text))
}

// corpus is a search index in which each claim is a verdict.
type corpus struct {
	index            *search.Index
	revision         int64
	verdictsByGroup  map[group][]model.VerdictChange
	groupByClaimID   map[string]group
	groupByVerdictID map[uuid.UUID]group
}

func newCorpus(claims []claim) *corpus {
	c := &corpus{
		index:            search.NewIndex(),
		verdictsByGroup:  map[group][]model.VerdictChange{},
		groupByClaimID:   map[string]group{},
		groupByVerdictID: map[uuid.UUID]group{},
	}
	for _, claim := range claims {
		verdict := model.VerdictChange{ID: uuid.New(), ClaimTitle: claim.Claim, ReviewTitle: claim.Title}
		key := deriveGroup(claim.Claim)
		c.verdictsByGroup[key] = append(c.verdictsByGroup[key], verdict)
		c.groupByClaimID[claim.ID] = key
		c.groupByVerdictID[verdict.ID] = key
		c.applyChange(verdict)
	}
	return c
}

func (c *corpus) applyChange(change model.VerdictChange) {
	c.revision++
	change.Revision = c.revision
	c.index.Apply([]model.VerdictChange{change})
}

func (c *corpus) setRetracted(groups map[group]bool, isRetracted bool) {
	for key := range groups {
		for _, verdict := range c.verdictsByGroup[key] {
			verdict.IsRetracted = isRetracted
			c.applyChange(verdict)
		}
	}
}

func (c *corpus) findGroups(claimIDs []string) (map[group]bool, error) {
	groups := map[group]bool{}
	for _, id := range claimIDs {
		key, exists := c.groupByClaimID[id]
		if !exists {
			return nil, fmt.Errorf("expected claim %q is not in the claims file", id)
		}
		groups[key] = true
	}
	return groups, nil
}
