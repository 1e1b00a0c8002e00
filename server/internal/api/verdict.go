package api

import (
	"context"

	"lakmus/server/internal/locale"
	"lakmus/server/internal/verdict"
)

const (
	defaultVerdictPageSize = 20
	defaultMatchCount      = 3
)

func (s *server) ListCategories(ctx context.Context, _ ListCategoriesRequestObject) (ListCategoriesResponseObject, error) {
	categories, err := s.Verdicts.ListCategories(ctx)
	return ListCategories200JSONResponse{Items: categories}, err
}

func (s *server) ListVerdicts(ctx context.Context, request ListVerdictsRequestObject) (ListVerdictsResponseObject, error) {
	page, err := s.Verdicts.List(ctx, verdict.Query{
		CategoryID: getOrDefault(request.Params.Category, ""),
		Text:       getOrDefault(request.Params.Q, ""),
		Cursor:     getOrDefault(request.Params.Cursor, ""),
		PageNumber: getOrDefault(request.Params.Page, 1),
		Limit:      getOrDefault(request.Params.Limit, defaultVerdictPageSize),
	})
	return ListVerdicts200JSONResponse{Items: page.Items, NextCursor: page.NextCursor, TotalCount: page.TotalCount}, err
}

func (s *server) GetVerdict(ctx context.Context, request GetVerdictRequestObject) (GetVerdictResponseObject, error) {
	published, err := s.Verdicts.Get(ctx, request.ID)
	if err != nil {
		return nil, err
	}
	response := GetVerdict200JSONResponse{
		ID:          published.ID,
		ClaimTitle:  published.ClaimTitle,
		Value:       toNullable(published.Value),
		CategoryID:  published.CategoryID,
		PublishedAt: published.PublishedAt,
		ReportCount: published.ReportCount,
		CheckedURL:  published.CheckedURL,
		Question:    published.Question,
		Body:        published.Body,
		Sources:     published.Sources,
		Publisher:   published.Publisher,
		ReviewTitle: published.ReviewTitle,
		Corrections: published.Corrections,
		Retraction:  published.Retraction,
		ShareURL:    locale.BuildVerdictURL(s.PublicURL, published.ID),
	}
	if published.Author != nil {
		response.Author = &Author{DisplayName: published.Author.DisplayName, Role: published.Author.Role}
	}
	return response, nil
}

func (s *server) MatchVerdicts(ctx context.Context, request MatchVerdictsRequestObject) (MatchVerdictsResponseObject, error) {
	body := request.Body
	matches, err := s.Verdicts.Match(ctx, getOrDefault(body.URL, ""), getOrDefault(body.Text, ""), getOrDefault(body.Limit, defaultMatchCount))
	return MatchVerdicts200JSONResponse{Items: matches}, err
}
