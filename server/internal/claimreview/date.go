package claimreview

import (
	"errors"
	"fmt"
	"slices"
	"strings"
	"time"
)

const (
	minYear = 1900
	// maxTimeAhead covers a publisher's time zone: its "today" can be tomorrow in UTC.
	maxTimeAhead = 36 * time.Hour
)

var (
	unambiguousLayouts = append(
		buildLayouts("2006-1-2", "2006/1/2", "2.1.2006", "2 January 2006", "2 Jan 2006", "January 2, 2006", "Jan 2, 2006"),
		time.RFC1123Z, "Mon, 02 Jan 2006 15:04:05 GMT",
	)
	dayFirstLayouts   = buildLayouts("2/1/2006")
	monthFirstLayouts = buildLayouts("1/2/2006")
)

// buildLayouts returns each of dateLayouts alone, and with each form of time and zone.
func buildLayouts(dateLayouts ...string) []string {
	layouts := slices.Clone(dateLayouts)
	for _, date := range dateLayouts {
		for _, clock := range []string{"T15:04:05", " 15:04:05", "T15:04", " 15:04"} {
			for _, zone := range []string{"Z07:00", "", "Z0700", "Z07", " Z07:00", " Z0700", " UTC"} {
				layouts = append(layouts, date+clock+zone)
			}
		}
	}
	return layouts
}

// parsePublicationTime never returns a time after now, which would stay above newer verdicts.
func parsePublicationTime(text string, now time.Time) (time.Time, error) {
	text = abbreviateValue(text)
	instant, err := parseTime(text)
	switch {
	case err != nil:
		return time.Time{}, fmt.Errorf("datePublished %q %w; write it as YYYY-MM-DD", text, err)
	case instant.After(now.Add(maxTimeAhead)):
		return time.Time{}, fmt.Errorf("datePublished %q is in the future", text)
	case instant.After(now):
		return now.UTC(), nil
	}
	return instant.UTC(), nil
}

// parseTime reads a date such as "31/05/2024", but not "01/02/2024", which has two meanings.
func parseTime(text string) (time.Time, error) {
	if instant, isValid := parseWithLayouts(unambiguousLayouts, text); isValid {
		return instant, nil
	}
	dayFirstTime, isDayFirst := parseWithLayouts(dayFirstLayouts, text)
	monthFirstTime, isMonthFirst := parseWithLayouts(monthFirstLayouts, text)
	switch {
	case isDayFirst && isMonthFirst && !dayFirstTime.Equal(monthFirstTime):
		return time.Time{}, errors.New("is ambiguous")
	case isDayFirst:
		return dayFirstTime, nil
	case isMonthFirst:
		return monthFirstTime, nil
	}
	return time.Time{}, errors.New("is not a date")
}

// parseWithLayouts reads a time without a zone as UTC, and a date without a time as noon UTC, which
// is that date in nearly every reader's zone.
func parseWithLayouts(layouts []string, text string) (time.Time, bool) {
	for _, layout := range layouts {
		instant, err := time.Parse(layout, text)
		if err != nil {
			continue
		}
		if hasClock := strings.Contains(layout, "15:04"); !hasClock {
			instant = instant.Add(12 * time.Hour)
		}
		return instant, instant.Year() >= minYear
	}
	return time.Time{}, false
}
