package urlkey

import (
	"net/url"
	"regexp"
	"slices"
	"strings"
)

// pathVariants remove the parts of a path that select a session or a rendering of the same page.
var pathVariants = []struct {
	pattern     *regexp.Regexp
	replacement string
}{
	{regexp.MustCompile(`(?i);jsessionid=[^/]*$`), ""},
	{regexp.MustCompile(`/index\.(?:html?|php|aspx?)$`), ""},
	{regexp.MustCompile(`^/amp(/.+)$`), "$1"},
	{regexp.MustCompile(`(.)[/.]amp$`), "$1"},
	{regexp.MustCompile(`\.amp\.html$`), ".html"},
}

// renderingPair matches "name=value" pairs that select a rendering of the same page.
var renderingPair = compileAlternatives(
	`_?amp=(?:1|true)?`, `(?:output|outputType|format)=amp`, `amp_(?:js_v|gsa)=.*`, `usqp=.*`,
)

const languagePrefix = `(?:/(?:pl|en|de|fr|es|it|ru|uk|ua|cs|sk)(?:[-_][a-z]{2})?)?`

// listingPath matches the lowercase paths of home pages, feeds and profiles. They are publications
// only when a query or a fragment selects content, as in "/?p=12".
var listingPath = compileAlternatives(
	languagePrefix+`(?:/(?:home|homepage|amp|feed|feeds|rss|atom)(?:\.(?:xml|php|html))?)?`,
	languagePrefix+`/(?:profile?|users?|u|authors?|autor|tags?|tagi|category|kategoria)/[^/]+`,
	`/@[^/]+`,
	`.*/(?:feed|rss)(?:\.xml)?`,
)

// listingParameters do not select a publication on a listing page.
var listingParameters = newSet("lang", "hl", "locale", "ref", "source", "from", "paged", "feed")

// loginPath matches the lowercase paths of pages that are never a publication.
var loginPath = compileAlternatives(
	languagePrefix + `(?:/(?:accounts?|auth|users?|konto))?` +
		`/(?:(?:wp-)?log[-_]?in|sign[-_]?(?:in|up)|logowanie|zaloguj(?:-sie)?)(?:\.(?:php|html?|aspx?))?`,
)

// contentFragment matches fragments that select content: a client-side route, parameters, or one
// post of a thread. Any other fragment is a scroll position.
var contentFragment = regexp.MustCompile(`^!.|[^!]/|/.|=|^(?:comment|post|msg|entry|p)[-_]?\d+$`)

// identifyPage returns the normalized form of a link that no site rule identifies, or "" when the
// link is not a publication.
func identifyPage(page link, site site) string {
	path := page.path
	for _, variant := range pathVariants {
		path = variant.pattern.ReplaceAllString(path, variant.replacement)
	}
	query := selectContentParameters(page.query, site)
	fragment := selectContentFragment(page.fragment, site)

	lowercasePath := strings.ToLower(path)
	isListing := listingPath.MatchString(lowercasePath) && fragment == "" && hasOnlyListingParameters(query)
	if isListing || loginPath.MatchString(lowercasePath) {
		return ""
	}
	return "//" + page.host + path + "?" + query.Encode() + fragment
}

func selectContentParameters(query url.Values, site site) url.Values {
	selected := url.Values{}
	for name, values := range query {
		values = slices.DeleteFunc(slices.Clone(values), func(value string) bool {
			return site.isTracking(name, value) || renderingPair.MatchString(name+"="+value)
		})
		if len(values) > 0 {
			selected[name] = values
		}
	}
	return selected
}

func selectContentFragment(fragment string, site site) string {
	fragment, _, _ = strings.Cut(fragment, ":~:") // A text directive only highlights a passage.
	fragment = strings.TrimPrefix(site.filterComponent("#", fragment), "#")
	route := strings.ToLower(strings.TrimSuffix(strings.TrimPrefix(fragment, "!"), "/"))
	if !contentFragment.MatchString(fragment) || listingPath.MatchString(route) || loginPath.MatchString(route) {
		return ""
	}
	return "#" + strings.TrimSuffix(fragment, "/")
}

func hasOnlyListingParameters(query url.Values) bool {
	for name := range query {
		if !listingParameters[name] {
			return false
		}
	}
	return true
}
