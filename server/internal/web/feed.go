package web

import (
	"context"
	"encoding/xml"
	"fmt"
	"net/http"
	"time"

	"lakmus/server/internal/locale"
	"lakmus/server/internal/model"
	"lakmus/server/internal/store"
)

const feedEntryCount = 20

type atomFeed struct {
	XMLName  xml.Name     `xml:"http://www.w3.org/2005/Atom feed"`
	Language model.Locale `xml:"xml:lang,attr"`
	ID       string       `xml:"id"`
	Title    string       `xml:"title"`
	Subtitle string       `xml:"subtitle"`
	Icon     string       `xml:"icon"`
	Updated  string       `xml:"updated"`
	Links    []atomLink   `xml:"link"`
	Entries  []atomEntry  `xml:"entry"`
}

type atomEntry struct {
	ID        string       `xml:"id"`
	Title     string       `xml:"title"`
	Link      atomLink     `xml:"link"`
	Published string       `xml:"published"`
	Updated   string       `xml:"updated"`
	Author    atomPerson   `xml:"author"`
	Category  atomCategory `xml:"category"`
	Summary   string       `xml:"summary"`
}

type atomLink struct {
	Relation string `xml:"rel,attr"`
	URL      string `xml:"href,attr"`
}

type atomPerson struct {
	Name string `xml:"name"`
	URL  string `xml:"uri,omitempty"`
}

type atomCategory struct {
	Term  string `xml:"term,attr"`
	Label string `xml:"label,attr"`
}

func (s *site) serveFeed(writer http.ResponseWriter, request *http.Request) error {
	categories, err := s.Store.ListCategories(request.Context())
	if err != nil {
		return fmt.Errorf("list categories: %w", err)
	}
	verdicts, err := s.listLatestVerdicts(request.Context())
	if err != nil {
		return err
	}

	feedPage := s.newPage(request, "/feed.xml")
	feed := atomFeed{
		Language: feedPage.Language,
		ID:       s.PublicURL + "/feed.xml",
		Title:    siteName,
		Subtitle: feedPage.Description,
		Icon:     s.PublicURL + buildAssetPath("images/icon.png"),
		Links:    []atomLink{{"self", feedPage.CanonicalURL()}, {"alternate", s.PublicURL + feedPage.BuildLink("/")}},
	}
	// Atom requires a date even in an empty feed, and a constant one keeps its ETag stable.
	updatedAt := time.Unix(0, 0)
	for _, verdict := range verdicts {
		feed.Entries = append(feed.Entries, buildFeedEntry(feedPage, verdict, categories))
		if verdict.UpdatedAt.After(updatedAt) {
			updatedAt = verdict.UpdatedAt
		}
	}
	feed.Updated = formatTimestamp(updatedAt)
	setLanguageHeaders(writer, feed.Language)
	return writeXML(writer, "application/atom+xml; charset=utf-8", feed)
}

// listLatestVerdicts reads whole verdicts, because a card has no report and no date of correction.
func (s *site) listLatestVerdicts(ctx context.Context) ([]model.Verdict, error) {
	cards, err := s.Store.ListVerdictCards(ctx, store.VerdictFilter{Limit: feedEntryCount})
	if err != nil {
		return nil, fmt.Errorf("list verdicts: %w", err)
	}
	verdicts := make([]model.Verdict, len(cards))
	for index, listed := range cards {
		if verdicts[index], err = s.Store.GetPublishedVerdict(ctx, listed.ID); err != nil {
			return nil, fmt.Errorf("get verdict %s: %w", listed.ID, err)
		}
	}
	return verdicts, nil
}

func buildFeedEntry(feedPage page, verdict model.Verdict, categories []model.Category) atomEntry {
	author := atomPerson{Name: siteName, URL: feedPage.PublicURL}
	if verdict.Publisher != nil {
		author = atomPerson(*verdict.Publisher)
	} else if verdict.Author != nil {
		author.Name = verdict.Author.DisplayName
	}
	return atomEntry{
		ID:        verdict.ID.URN(),
		Title:     buildVerdictTitle(feedPage.Language, verdict),
		Link:      atomLink{"alternate", locale.BuildVerdictURL(feedPage.PublicURL, verdict.ID)},
		Published: formatTimestamp(verdict.PublishedAt),
		Updated:   formatTimestamp(verdict.UpdatedAt),
		Author:    author,
		Category:  atomCategory{verdict.CategoryID, findCategoryName(feedPage.Language, categories, verdict.CategoryID)},
		Summary:   summarizeVerdict(feedPage.Language, verdict),
	}
}

func writeXML(writer http.ResponseWriter, contentType string, document any) error {
	body, err := xml.Marshal(document)
	if err != nil {
		return fmt.Errorf("encode %T: %w", document, err)
	}
	writeResponse(writer, http.StatusOK, contentType, append([]byte(xml.Header), body...))
	return nil
}
