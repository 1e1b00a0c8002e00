package verdict

import (
	"context"
	"slices"

	"github.com/google/uuid"

	"lakmus/server/internal/model"
	"lakmus/server/internal/paging"
	"lakmus/server/internal/store"
)

const (
	maxMatchTextLength = 5000
	maxMatchCount      = 10
	suggestionCount    = 5
)

// Match finds the verdicts on a link or a text. It compares link with public checked URLs only,
// since the URLs of reports are private.
func (s *Service) Match(ctx context.Context, link, text string, limit int) ([]model.Match, error) {
	if err := paging.CheckLimit(limit, maxMatchCount); err != nil {
		return nil, err
	}
	var validator model.Validator
	link = validator.CleanText("url", link, 0, model.MaxURLLength)
	text = validator.CleanText("text", text, 0, maxMatchTextLength)
	if err := validator.Err(); err != nil {
		return nil, err
	}
	urlCards, err := s.listByURLKey(ctx, deriveURLKey(link), limit)
	if err != nil {
		return nil, err
	}
	return s.rankMatches(ctx, urlCards, text, limit)
}

// Suggest finds the verdicts that may answer a report. It is for staff, so it also finds verdicts
// through the other reports that they answered.
func (s *Service) Suggest(ctx context.Context, reportID uuid.UUID) ([]model.Match, error) {
	report, err := s.Store.GetReport(ctx, reportID)
	if err != nil {
		return nil, err
	}
	urlCards, err := s.listByURLKey(ctx, report.URLKey, suggestionCount)
	if err != nil {
		return nil, err
	}
	if report.URLKey != "" {
		answeredCards, err := s.Store.ListVerdictCardsByReportKey(ctx, report.URLKey, suggestionCount)
		if err != nil {
			return nil, err
		}
		urlCards = append(urlCards, answeredCards...)
	}
	return s.rankMatches(ctx, urlCards, report.Question+"\n"+report.Description, suggestionCount)
}

func (s *Service) listByURLKey(ctx context.Context, urlKey string, limit int) ([]model.VerdictCard, error) {
	if urlKey == "" {
		return nil, nil
	}
	return s.Store.ListVerdictCards(ctx, store.VerdictFilter{URLKey: urlKey, Limit: limit})
}

// rankMatches returns urlCards and then the matches of text, each verdict once.
func (s *Service) rankMatches(ctx context.Context, urlCards []model.VerdictCard, text string, limit int) ([]model.Match, error) {
	var candidates []model.Match
	for _, card := range urlCards {
		candidates = append(candidates, model.Match{Verdict: card, MatchType: model.MatchByURL, IsStrongMatch: true})
	}
	textMatches, err := s.matchText(ctx, text, limit)
	if err != nil {
		return nil, err
	}
	matches := []model.Match{}
	for _, candidate := range append(candidates, textMatches...) {
		isRepeat := slices.ContainsFunc(matches, func(match model.Match) bool { return match.Verdict.ID == candidate.Verdict.ID })
		if !isRepeat && len(matches) < limit {
			matches = append(matches, candidate)
		}
	}
	return matches, nil
}

func (s *Service) matchText(ctx context.Context, text string, limit int) ([]model.Match, error) {
	if text == "" {
		return nil, nil
	}
	results := s.Index.Match(text, limit)
	ids := make([]uuid.UUID, len(results))
	isStrong := map[uuid.UUID]bool{}
	for index, result := range results {
		ids[index] = result.ID
		isStrong[result.ID] = result.IsStrong
	}
	cards, err := s.Store.ListVerdictCardsByID(ctx, ids)
	if err != nil {
		return nil, err
	}
	matches := make([]model.Match, len(cards))
	for index, card := range cards {
		matches[index] = model.Match{Verdict: card, MatchType: model.MatchByText, IsStrongMatch: isStrong[card.ID]}
	}
	return matches, nil
}
