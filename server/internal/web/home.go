package web

import (
	"context"
	"fmt"
	"net/http"
	"net/url"

	"lakmus/server/internal/model"
	"lakmus/server/internal/store"
)

const (
	// homePageSize fills a grid of one, two or three columns.
	homePageSize      = 24
	categoryParameter = "category"
	// afterParameter holds the id of the last verdict of the previous page, so that a new verdict
	// never shifts a page and a deep page costs as little as the first.
	afterParameter = "after"
)

type homePage struct {
	page
	Heading      string
	Categories   []model.Category
	CategoryID   string
	Cards        []card
	IsFirstPage  bool
	NextPageLink string
	Ratings      []model.Rating
}

func (s *site) serveHome(writer http.ResponseWriter, request *http.Request) error {
	ctx, query := request.Context(), request.URL.Query()
	categoryID, afterID := query.Get(categoryParameter), query.Get(afterParameter)
	categories, err := s.Store.ListCategories(ctx)
	if err != nil {
		return fmt.Errorf("list categories: %w", err)
	}
	if categoryID != "" && !model.ContainsCategory(categories, categoryID) {
		return errPageNotFound
	}
	verdicts, err := s.listVerdictsAfter(ctx, categoryID, afterID)
	if err != nil {
		return err
	}

	data := homePage{
		page:        s.newPage(request, "/"),
		Categories:  categories,
		CategoryID:  categoryID,
		IsFirstPage: afterID == "",
		Ratings:     model.Ratings,
	}
	data.query = buildListQuery(categoryID, afterID)
	data.IsNoIndex = !data.IsFirstPage
	data.Heading = translate(data.Language, "home.heading")
	if categoryID != "" {
		data.Heading = findCategoryName(data.Language, categories, categoryID)
	}
	data.Title = data.Heading
	if len(verdicts) > homePageSize {
		verdicts = verdicts[:homePageSize]
		nextQuery := buildListQuery(categoryID, verdicts[homePageSize-1].ID.String())
		data.NextPageLink = buildLink("/", nextQuery, data.explicitLanguage)
	}
	data.Cards = data.buildCards(verdicts, categories)
	return renderPage(writer, http.StatusOK, "home", data.Language, data)
}

// listVerdictsAfter lists one verdict more than a page holds, which shows whether another page follows.
func (s *site) listVerdictsAfter(ctx context.Context, categoryID, afterID string) ([]model.VerdictCard, error) {
	filter := store.VerdictFilter{CategoryID: categoryID, Limit: homePageSize + 1}
	if afterID != "" {
		previous, err := s.getVerdict(ctx, afterID)
		if model.HasCode(err, model.CodeNotFound) {
			return nil, errPageNotFound
		}
		if err != nil {
			return nil, err
		}
		filter.After = &store.Cursor{Time: previous.PublishedAt, ID: previous.ID}
	}
	verdicts, err := s.Store.ListVerdictCards(ctx, filter)
	if err != nil {
		return nil, fmt.Errorf("list verdicts: %w", err)
	}
	return verdicts, nil
}

func buildListQuery(categoryID, afterID string) url.Values {
	query := url.Values{}
	if categoryID != "" {
		query.Set(categoryParameter, categoryID)
	}
	if afterID != "" {
		query.Set(afterParameter, afterID)
	}
	return query
}
