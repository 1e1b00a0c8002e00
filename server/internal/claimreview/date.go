package claimreview

import (
	"fmt"
	"strings"
	"time"
)

const (
	minYear = 1900
	// maxTimeAhead covers a publisher's time zone: its "today" can be tomorrow in UTC.
	maxTimeAhead = 36 * time.Hour
)

// No layout has day and month in an order that differs between countries, as in "01/02/2024".
var (
	dateLayouts = []string{
		"2006-1-2", "2006/1/2", "2.1.2006",
		"2 January 2006", "2 Jan 2006", "January 2, 2006", "Jan 2, 2006",
	}
	timestampLayouts = buildTimestampLayouts()
)

func buildTimestampLayouts() []string {
	var layouts []string
	for _, dateAndTime := range []string{"2006-1-2T15:04:05", "2006-1-2 15:04:05", "2006-1-2T15:04", "2006-1-2 15:04"} {
		for _, zone := range []string{"Z07:00", "", "Z0700", "Z07", " Z07:00", " Z0700", " UTC"} {
			layouts = append(layouts, dateAndTime+zone)
		}
	}
	return append(layouts, time.RFC1123Z, "Mon, 02 Jan 2006 15:04:05 GMT")
}

// parsePublicationTime never returns a time after now, which would stay above newer verdicts.
func parsePublicationTime(text string, now time.Time) (time.Time, error) {
	instant, isValid := parseTime(strings.Join(strings.Fields(text), " "))
	switch {
	case !isValid || instant.Year() < minYear:
		return time.Time{}, fmt.Errorf("datePublished %q is not a date; write it as YYYY-MM-DD", abbreviateValue(text))
	case instant.After(now.Add(maxTimeAhead)):
		return time.Time{}, fmt.Errorf("datePublished %q is in the future", abbreviateValue(text))
	case instant.After(now):
		return now.UTC(), nil
	}
	return instant.UTC(), nil
}

// parseTime reads a time without a zone as UTC, and a date as noon UTC, which is that date in
// nearly every reader's zone.
func parseTime(text string) (time.Time, bool) {
	for _, layout := range dateLayouts {
		if date, err := time.Parse(layout, text); err == nil {
			return date.Add(12 * time.Hour), true
		}
	}
	for _, layout := range timestampLayouts {
		if instant, err := time.Parse(layout, text); err == nil {
			return instant, true
		}
	}
	return time.Time{}, false
}
