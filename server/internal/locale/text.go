package locale

import "strings"

// TruncateText puts text on one line and cuts it to maxLength code points, including a closing
// ellipsis. It cuts between words unless that would drop more than half of the text.
func TruncateText(text string, maxLength int) string {
	text = strings.Join(strings.Fields(text), " ")
	characters := []rune(text)
	if len(characters) <= maxLength {
		return text
	}
	prefix := string(characters[:maxLength])
	if index := strings.LastIndexByte(prefix, ' '); index > len(prefix)/2 {
		return strings.TrimRight(prefix[:index], ",.:;") + "…"
	}
	return string(characters[:maxLength-1]) + "…"
}

// SplitParagraphs splits text at every run of line breaks, as the app does.
func SplitParagraphs(text string) []string {
	var paragraphs []string
	for line := range strings.Lines(text) {
		if paragraph := strings.TrimSpace(line); paragraph != "" {
			paragraphs = append(paragraphs, paragraph)
		}
	}
	return paragraphs
}
