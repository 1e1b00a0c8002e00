package web

import (
	"slices"

	"lakmus/server/internal/locale"
	"lakmus/server/internal/model"
)

// claimReview is a schema.org ClaimReview. html/template encodes it as JSON in a script element.
type claimReview struct {
	Context       string       `json:"@context"`
	Type          string       `json:"@type"`
	URL           string       `json:"url"`
	Headline      string       `json:"headline,omitempty"`
	ClaimReviewed string       `json:"claimReviewed"`
	DatePublished string       `json:"datePublished"`
	DateModified  string       `json:"dateModified,omitempty"`
	Author        schemaThing  `json:"author"`
	ReviewRating  schemaRating `json:"reviewRating"`
	ItemReviewed  schemaClaim  `json:"itemReviewed"`
}

type schemaThing struct {
	Type string `json:"@type"`
	Name string `json:"name,omitempty"`
	URL  string `json:"url,omitempty"`
}

type schemaRating struct {
	Type          string `json:"@type"`
	AlternateName string `json:"alternateName"`
	RatingValue   int    `json:"ratingValue,omitempty"`
	WorstRating   int    `json:"worstRating,omitempty"`
	BestRating    int    `json:"bestRating,omitempty"`
}

type schemaClaim struct {
	Type       string        `json:"@type"`
	Appearance []schemaThing `json:"appearance,omitempty"`
}

// buildClaimReview attributes another publisher's verdict to that publisher and its own address.
func buildClaimReview(publicURL string, language model.Locale, verdict model.Verdict) *claimReview {
	review := &claimReview{
		Context:       "https://schema.org",
		Type:          "ClaimReview",
		URL:           locale.BuildVerdictURL(publicURL, verdict.ID),
		Headline:      verdict.ReviewTitle,
		ClaimReviewed: verdict.ClaimTitle,
		DatePublished: formatTimestamp(verdict.PublishedAt),
		Author:        schemaThing{Type: "Organization", Name: siteName, URL: publicURL},
		ReviewRating:  buildSchemaRating(language, verdict.Value),
		ItemReviewed:  schemaClaim{Type: "Claim"},
	}
	if len(verdict.Corrections) > 0 {
		review.DateModified = formatTimestamp(verdict.UpdatedAt)
	}
	if verdict.CheckedURL != "" {
		review.ItemReviewed.Appearance = []schemaThing{{Type: "CreativeWork", URL: verdict.CheckedURL}}
	}
	if verdict.Publisher != nil {
		review.Author.Name, review.Author.URL = verdict.Publisher.Name, verdict.Publisher.URL
		// An import's first source is the original review.
		if len(verdict.Sources) > 0 {
			review.URL = verdict.Sources[0].URL
		}
	}
	return review
}

func buildSchemaRating(language model.Locale, value model.Rating) schemaRating {
	rating := schemaRating{Type: "Rating", AlternateName: locale.DescribeRating(language, value).Label}
	if index := slices.Index(ratingScale, value); index >= 0 {
		rating.RatingValue, rating.WorstRating, rating.BestRating = index+1, 1, len(ratingScale)
	}
	return rating
}
