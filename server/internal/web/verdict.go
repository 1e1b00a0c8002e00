package web

import (
	"cmp"
	"context"
	"fmt"
	"net/http"
	"slices"
	"time"

	"github.com/go-chi/chi/v5"
	"github.com/google/uuid"

	"lakmus/server/internal/locale"
	"lakmus/server/internal/model"
	"lakmus/server/internal/store"
)

const (
	relatedVerdictCount = 3
	maxTitleLength      = 160
	maxSummaryLength    = 240
)

// ratingScale orders the ratings from worst to best. Unverifiable is not on it.
var ratingScale = []model.Rating{model.RatingFalse, model.RatingMisleading, model.RatingMostlyTrue, model.RatingTrue}

type verdictPage struct {
	page
	Verdict      model.Verdict
	CategoryName string
	// CorrectedAt is the time of the latest correction, if there is one.
	CorrectedAt  time.Time
	RatingScale  []model.Rating
	RelatedCards []card
	// ClaimReview is nil for a retracted verdict.
	ClaimReview *claimReview
}

func (s *site) serveVerdict(writer http.ResponseWriter, request *http.Request) error {
	ctx := request.Context()
	verdict, err := s.getVerdict(ctx, chi.URLParam(request, "id"))
	if err != nil {
		return err
	}
	categories, err := s.Store.ListCategories(ctx)
	if err != nil {
		return fmt.Errorf("list categories: %w", err)
	}
	relatedVerdicts, err := s.listRelatedVerdicts(ctx, verdict)
	if err != nil {
		return err
	}

	data := verdictPage{page: s.newPage(request, buildVerdictPath(verdict.ID)), Verdict: verdict, RatingScale: ratingScale}
	data.CategoryName = findCategoryName(data.Language, categories, verdict.CategoryID)
	data.RelatedCards = data.buildCards(relatedVerdicts, categories)
	data.Title = buildVerdictTitle(data.Language, verdict)
	data.Description = summarizeVerdict(data.Language, verdict)
	data.IsArticle = true
	for _, correction := range verdict.Corrections {
		if correction.CreatedAt.After(data.CorrectedAt) {
			data.CorrectedAt = correction.CreatedAt
		}
	}
	if verdict.Retraction == nil {
		data.PreviewName = string(verdict.Value)
		data.ClaimReview = buildClaimReview(s.PublicURL, data.Language, verdict)
	} else {
		data.IsNoIndex = true
	}
	return renderPage(writer, http.StatusOK, "verdict", data.Language, data)
}

// getVerdict returns a not_found model.Error for a malformed id, as the store does for an unknown one.
func (s *site) getVerdict(ctx context.Context, rawID string) (model.Verdict, error) {
	id, err := uuid.Parse(rawID)
	if err != nil {
		return model.Verdict{}, model.Errorf(model.CodeNotFound, "verdict id is not a UUID")
	}
	verdict, err := s.Store.GetPublishedVerdict(ctx, id)
	if err != nil {
		return model.Verdict{}, fmt.Errorf("get verdict %s: %w", id, err)
	}
	return verdict.HideRetractedContent(), nil
}

func (s *site) listRelatedVerdicts(ctx context.Context, verdict model.Verdict) ([]model.VerdictCard, error) {
	filter := store.VerdictFilter{CategoryID: verdict.CategoryID, Limit: relatedVerdictCount + 1}
	cards, err := s.Store.ListVerdictCards(ctx, filter)
	if err != nil {
		return nil, fmt.Errorf("list verdicts of category %s: %w", verdict.CategoryID, err)
	}
	cards = slices.DeleteFunc(cards, func(other model.VerdictCard) bool { return other.ID == verdict.ID })
	return cards[:min(len(cards), relatedVerdictCount)], nil
}

// buildVerdictTitle starts with the rating, so that a preview that cuts the title never shows the
// claim alone.
func buildVerdictTitle(language model.Locale, verdict model.Verdict) string {
	label := locale.DescribeRating(language, verdict.Value).Label
	if verdict.Retraction != nil {
		label = translate(language, "verdict.retracted")
	}
	return label + ": " + locale.TruncateText(verdict.ClaimTitle, maxTitleLength)
}

// summarizeVerdict puts a publisher's credit first, so that it survives truncation.
func summarizeVerdict(language model.Locale, verdict model.Verdict) string {
	summary := cmp.Or(verdict.Body, locale.DescribeRating(language, verdict.Value).Description)
	if verdict.Retraction != nil {
		summary = verdict.Retraction.Reason
	}
	if verdict.Publisher != nil {
		summary = translate(language, "verdict.checkedBy", verdict.Publisher.Name) + ". " + summary
	}
	return locale.TruncateText(summary, maxSummaryLength)
}
