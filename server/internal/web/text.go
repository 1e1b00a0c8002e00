package web

import (
	"net/url"
	"strings"
	"time"

	"lakmus/server/internal/locale"
	"lakmus/server/internal/model"
)

const maxSourceCaptionLength = 90

// splitParagraphs splits text at every run of line breaks, as the app does.
func splitParagraphs(text string) []string {
	var paragraphs []string
	for line := range strings.Lines(text) {
		if paragraph := strings.TrimSpace(line); paragraph != "" {
			paragraphs = append(paragraphs, paragraph)
		}
	}
	return paragraphs
}

func extractDisplayHost(link string) string {
	return strings.TrimPrefix(model.ExtractHost(link), "www.")
}

func formatTimestamp(instant time.Time) string {
	return instant.UTC().Format(time.RFC3339)
}

// describeSource returns the caption under a source's title: its host or, when the title is only
// that host, the start of its address.
func describeSource(source model.Source) string {
	host := extractDisplayHost(source.URL)
	link, err := url.Parse(source.URL)
	if err != nil || strings.TrimPrefix(source.Title, "www.") != host {
		return host
	}
	return locale.TruncateText(host+link.Path, maxSourceCaptionLength)
}
