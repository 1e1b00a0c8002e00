package web

import (
	"maps"
	"net/http"
	"net/url"

	"github.com/google/uuid"

	"lakmus/server/internal/locale"
	"lakmus/server/internal/model"
)

// page is the data that the layout needs. The data of each template embeds it.
type page struct {
	Language    model.Locale
	Title       string
	Description string
	// PreviewName selects the link preview image, assets/images/preview-<name>-<language>.png.
	PreviewName string
	IsArticle   bool
	IsNoIndex   bool
	PublicURL   string
	AppLinks    AppLinks

	// path and query identify the page in any language.
	path  string
	query url.Values
	// explicitLanguage is the request's lang parameter, or "". Links pass it on, in place of a cookie.
	explicitLanguage model.Locale
}

func (s *site) newPage(request *http.Request, path string) page {
	language, isExplicit := selectLanguage(request)
	result := page{
		Language:    language,
		Description: translate(language, "site.description"),
		PreviewName: "site",
		PublicURL:   s.PublicURL,
		AppLinks:    s.AppLinks,
		path:        path,
		query:       url.Values{},
	}
	if isExplicit {
		result.explicitLanguage = language
	}
	return result
}

func buildLink(path string, query url.Values, language model.Locale) string {
	parameters := url.Values{}
	maps.Copy(parameters, query)
	if language != "" {
		parameters.Set(languageParameter, string(language))
	}
	link := url.URL{Path: path, RawQuery: parameters.Encode()}
	return link.String()
}

func buildVerdictPath(verdictID uuid.UUID) string {
	return locale.BuildVerdictURL("", verdictID)
}

// BuildLink returns a link to path that keeps the language that the reader chose.
func (p page) BuildLink(path string) string {
	return buildLink(path, nil, p.explicitLanguage)
}

// BuildListLink returns a link to the verdicts of categoryID, or to all verdicts if it is empty.
func (p page) BuildListLink(categoryID string) string {
	return buildLink("/", buildListQuery(categoryID, ""), p.explicitLanguage)
}

// BuildLanguageLink returns a link to this page in language, or in the browser's if it is empty.
func (p page) BuildLanguageLink(language model.Locale) string {
	return buildLink(p.path, p.query, language)
}

// CanonicalURL returns the absolute address of this page.
func (p page) CanonicalURL() string {
	return p.PublicURL + p.BuildLanguageLink(p.explicitLanguage)
}

// PreviewImageURL returns the absolute address of the link preview image.
func (p page) PreviewImageURL() string {
	return p.PublicURL + buildAssetPath("images/preview-"+p.PreviewName+"-"+string(p.Language)+".png")
}

// card is a verdict in a list.
type card struct {
	model.VerdictCard
	Link         string
	CategoryName string
}

func (p page) buildCards(verdicts []model.VerdictCard, categories []model.Category) []card {
	cards := make([]card, len(verdicts))
	for index, verdict := range verdicts {
		cards[index] = card{
			VerdictCard:  verdict,
			Link:         p.BuildLink(buildVerdictPath(verdict.ID)),
			CategoryName: findCategoryName(p.Language, categories, verdict.CategoryID),
		}
	}
	return cards
}

func findCategoryName(language model.Locale, categories []model.Category, categoryID string) string {
	for _, category := range categories {
		if category.ID == categoryID {
			return locale.GetCategoryName(language, category)
		}
	}
	return ""
}
