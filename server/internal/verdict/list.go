package verdict

import (
	"context"

	"lakmus/server/internal/model"
	"lakmus/server/internal/paging"
	"lakmus/server/internal/store"
	"lakmus/server/internal/urlkey"
)

const (
	maxPageSize = 50
	// maxOffset bounds the cost of a page number. A cursor has no such bound.
	maxOffset           = 10000
	maxCategoryIDLength = 100
)

// Query selects a page of verdicts. With Text it is a search. Cursor wins over PageNumber.
type Query struct {
	CategoryID string
	Text       string
	Cursor     string
	PageNumber int
	Limit      int
}

// Page is a page of cards. TotalCount is set for a search.
type Page struct {
	paging.Page[model.VerdictCard]
	TotalCount *int
}

// List returns the newest verdicts, or the most relevant ones when the query has a text.
func (s *Service) List(ctx context.Context, query Query) (Page, error) {
	if err := paging.CheckLimit(query.Limit, maxPageSize); err != nil {
		return Page{}, err
	}
	var validator model.Validator
	text := validator.CleanText("q", query.Text, 0, model.MaxURLLength)
	categoryID := validator.CleanText("category", query.CategoryID, 0, maxCategoryIDLength)
	validator.Check(query.PageNumber >= 1 && query.PageNumber <= maxOffset/query.Limit, "page", model.FieldInvalidValue)
	if err := validator.Err(); err != nil {
		return Page{}, err
	}
	after, err := paging.DecodeCursor(query.Cursor)
	if err != nil {
		return Page{}, err
	}

	filter := store.VerdictFilter{CategoryID: categoryID, Offset: (query.PageNumber - 1) * query.Limit, Limit: query.Limit}
	if text != "" {
		if after != nil {
			filter.Offset = after.Count
		}
		return s.search(ctx, text, filter)
	}
	if after != nil {
		filter.After, filter.Offset = after, 0
	}
	return s.listNewest(ctx, filter)
}

func (s *Service) listNewest(ctx context.Context, filter store.VerdictFilter) (Page, error) {
	limit := filter.Limit
	filter.Limit++
	cards, err := s.Store.ListVerdictCards(ctx, filter)
	if err != nil {
		return Page{}, err
	}
	page, err := paging.NewPage(cards, limit, func(card model.VerdictCard) store.Cursor {
		return store.Cursor{Time: card.PublishedAt, ID: card.ID}
	})
	return Page{Page: page}, err
}

// search looks a link up by its URL key, and anything else by its words. Results have no stable
// sort key, so the cursor holds their offset in Count.
func (s *Service) search(ctx context.Context, text string, filter store.VerdictFilter) (Page, error) {
	cards, totalCount, err := s.searchByURL(ctx, text, filter)
	if err == nil && totalCount == 0 {
		cards, totalCount, err = s.searchByText(ctx, text, filter)
	}
	if err != nil {
		return Page{}, err
	}
	page := Page{Page: paging.Page[model.VerdictCard]{Items: cards}, TotalCount: &totalCount}
	if nextOffset := filter.Offset + filter.Limit; nextOffset < totalCount {
		nextCursor, err := paging.EncodeCursor(store.Cursor{Count: nextOffset})
		page.NextCursor = &nextCursor
		return page, err
	}
	return page, nil
}

func (s *Service) searchByURL(ctx context.Context, text string, filter store.VerdictFilter) ([]model.VerdictCard, int, error) {
	if filter.URLKey = deriveURLKey(text); filter.URLKey == "" {
		return nil, 0, nil
	}
	totalCount, err := s.Store.CountVerdicts(ctx, filter)
	if err != nil {
		return nil, 0, err
	}
	cards, err := s.Store.ListVerdictCards(ctx, filter)
	return cards, totalCount, err
}

func (s *Service) searchByText(ctx context.Context, text string, filter store.VerdictFilter) ([]model.VerdictCard, int, error) {
	ids, totalCount := s.Index.Search(text, filter.CategoryID, filter.Offset, filter.Limit)
	cards, err := s.Store.ListVerdictCardsByID(ctx, ids)
	// The index can be a moment behind a retraction.
	return cards, totalCount - (len(ids) - len(cards)), err
}

// deriveURLKey returns the URL key of text, or "" if it is no link or has no key.
func deriveURLKey(text string) string {
	link, code := model.CleanURL(text)
	if code != "" {
		return ""
	}
	return urlkey.Derive(link)
}
