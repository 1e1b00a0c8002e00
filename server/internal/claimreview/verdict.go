package claimreview

import (
	"cmp"
	"crypto/sha256"
	"encoding/hex"
	"errors"
	"fmt"
	"slices"
	"strings"
	"time"
	"unicode/utf8"

	"github.com/google/uuid"
	"golang.org/x/text/unicode/norm"

	"lakmus/server/internal/locale"
	"lakmus/server/internal/model"
	"lakmus/server/internal/urlkey"
)

const (
	maxPublisherNameLength = 200
	maxQuotedValueLength   = 100
)

// convertRecord returns the published verdict of found, or the reason to skip it.
func convertRecord(found record, options Options) (model.Verdict, error) {
	if found.cause != nil {
		return model.Verdict{}, found.cause
	}
	review, err := decodeNode(found.properties)
	if err != nil {
		return model.Verdict{}, err
	}
	return buildVerdict(review, options)
}

func buildVerdict(review node, options Options) (model.Verdict, error) {
	rating := getFirstNode(review.listNodes("reviewRating", "alternateName"))
	claim, claimErr := cleanText("claimReviewed", review.getText("claimReviewed"), 1, model.MaxClaimTitleLength)
	reviewURL, urlErr := cleanReviewURL(review.getText("url"))
	publishedAt, dateErr := findPublicationTime(review, options.Now)
	reviewTitle, titleErr := cleanText("headline", review.getText("headline", "name"), 0, model.MaxClaimTitleLength)
	body, bodyErr := cleanText("reviewBody", findBody(review, rating), 0, model.MaxBodyLength)
	value, ratingErr := findRatingValue(rating, options.RatingMap)
	// The rating comes last, so that a record counted under an unknown rating lacks only its mapping.
	if err := cmp.Or(claimErr, urlErr, dateErr, titleErr, bodyErr, ratingErr); err != nil {
		return model.Verdict{}, err
	}

	checkedURL := findCheckedURL(review, reviewURL)
	sourceTitle := cmp.Or(locale.TruncateText(reviewTitle, model.MaxSourceTitleLength), locale.ExtractDisplayHost(reviewURL))
	verdict := model.Verdict{
		ID:      uuid.New(),
		State:   model.StatePublished,
		Version: 1,
		VerdictContent: model.VerdictContent{
			ClaimTitle: claim,
			Value:      value,
			CategoryID: options.CategoryID,
			Body:       body,
			Sources:    []model.Source{{Title: sourceTitle, URL: reviewURL}},
			CheckedURL: checkedURL,
		},
		URLKey:      urlkey.Derive(checkedURL),
		ReviewTitle: reviewTitle,
		ImportKey:   deriveImportKey(reviewURL, claim),
		PublishedAt: publishedAt,
		UpdatedAt:   publishedAt,
	}
	if !options.IsOwn {
		verdict.Publisher = findPublisher(review, reviewURL)
	}
	return verdict, nil
}

// deriveImportKey ignores the URL's scheme and the claim's spacing. Keys are stored, so a change
// here needs a data migration.
func deriveImportKey(reviewURL, claim string) string {
	_, address, _ := strings.Cut(reviewURL, "://")
	digest := sha256.Sum256([]byte(address + "\n" + strings.Join(strings.Fields(norm.NFC.String(claim)), " ")))
	return hex.EncodeToString(digest[:16])
}

func cleanText(property, text string, minLength, maxLength int) (string, error) {
	text, code := model.CleanText(text, minLength, maxLength)
	switch code {
	case "":
		return text, nil
	case model.FieldRequired:
		return "", fmt.Errorf("%s is missing or is not text", property)
	case model.FieldTooLong:
		return "", fmt.Errorf("%s has %d characters, and the limit is %d", property, utf8.RuneCountInString(text), maxLength)
	default:
		return "", fmt.Errorf("%s contains a NUL character", property)
	}
}

func cleanReviewURL(text string) (string, error) {
	text, err := cleanText("url", text, 1, model.MaxURLLength)
	if err != nil {
		return "", err
	}
	link, code := model.CleanURL(text)
	if code != "" {
		return "", fmt.Errorf("url %q is not an http(s) link", abbreviateValue(text))
	}
	return link, nil
}

func findPublicationTime(review node, now time.Time) (time.Time, error) {
	text := cmp.Or(review.getScalar("datePublished"), review.getScalar("dateCreated"))
	if text == "" {
		return time.Time{}, errors.New("datePublished is missing")
	}
	return parsePublicationTime(text, now)
}

func findBody(review, rating node) string {
	return cmp.Or(review.getText("reviewBody"), rating.getText("ratingExplanation"), review.getText("description"))
}

// findRatingValue never reads ratingValue, because publishers' scales differ even in direction.
func findRatingValue(rating node, ratingMap RatingMap) (model.Rating, error) {
	label := cmp.Or(rating.getScalar("alternateName"), rating.getScalar("name"))
	if label == "" {
		return "", errors.New("reviewRating has no alternateName")
	}
	return ratingMap.findRating(label)
}

// findCheckedURL returns the first link of itemReviewed, or "". Some publishers repeat the review's
// own address there, which is not the checked publication.
func findCheckedURL(review node, reviewURL string) string {
	for _, item := range review.listNodes("itemReviewed", "url") {
		works := slices.Concat([]node{item}, item.listNodes("firstAppearance", "url"), item.listNodes("appearance", "url"))
		for _, work := range works {
			if link, code := model.CleanURL(work.getText("url")); code == "" && link != reviewURL {
				return urlkey.RemoveTracking(link)
			}
		}
	}
	return ""
}

// findPublisher returns the publisher, else an author that is no person, else the review's site.
func findPublisher(review node, reviewURL string) *model.Publisher {
	scheme, _, _ := strings.Cut(reviewURL, "://")
	publisher := &model.Publisher{Name: locale.ExtractDisplayHost(reviewURL), URL: scheme + "://" + model.ExtractHost(reviewURL)}
	for _, candidate := range slices.Concat(review.listNodes("publisher", "name"), review.listNodes("author", "name")) {
		name, code := model.CleanText(candidate.getText("name"), 1, maxPublisherNameLength)
		if code != "" || candidate.hasType("Person") {
			continue
		}
		publisher.Name = name
		if link, code := model.CleanURL(candidate.getText("url")); code == "" {
			publisher.URL = link
		}
		break
	}
	return publisher
}

func getFirstNode(nodes []node) node {
	if len(nodes) == 0 {
		return node{}
	}
	return nodes[0]
}

func abbreviateValue(text string) string {
	return locale.TruncateText(text, maxQuotedValueLength)
}
