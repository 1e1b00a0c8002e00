package web

import (
	"strings"
	"time"
)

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

func formatTimestamp(instant time.Time) string {
	return instant.UTC().Format(time.RFC3339)
}
