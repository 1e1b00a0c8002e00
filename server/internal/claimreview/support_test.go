package claimreview

import (
	"encoding/json"
	"fmt"
	"maps"
	"time"
)

var testOptions = Options{CategoryID: "other", Now: time.Date(2026, time.June, 1, 9, 0, 0, 0, time.UTC)}

// formatReview returns a valid ClaimReview on one line. A nil override removes its property.
func formatReview(number int, overrides node) string {
	review := node{
		"@context":      "https://schema.org",
		"@type":         "ClaimReview",
		"claimReviewed": fmt.Sprintf("Claim %d", number),
		"url":           fmt.Sprintf("https://www.checker.example/reviews/%d", number),
		"datePublished": "2024-05-31",
		"reviewRating":  node{"@type": "Rating", "alternateName": "False"},
	}
	maps.Copy(review, overrides)
	maps.DeleteFunc(review, func(_ string, value any) bool { return value == nil })
	encoded, err := json.Marshal(review)
	if err != nil {
		panic(err)
	}
	return string(encoded)
}
