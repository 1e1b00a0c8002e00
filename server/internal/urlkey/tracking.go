package urlkey

import (
	"net/url"
	"regexp"
	"slices"
	"strings"
	"unicode"

	"lakmus/server/internal/model"
)

// trackingName matches the lowercase parameter names that select no content on any site.
var trackingName = compileAlternatives(
	`(?:utm|mtm|piwik|matomo|hsa|oly|vero|_branch|fb_action)_.*`,
	`(?:pk|itm|ns|gad)_(?:campaign|campaignid|source|medium|content|term|kwd|keyword|mchannel|linkname|fee)`,
	`(?:fb|g|d|y|ys|tw|tt|ms|wb|gb|sc)(?:clid|clkid|raid)|gclsrc|srsltid|li_fat_id|rdt_cid|epik|irclickid`,
	`igsh|igshid|ig_rid|mibextid|sfnsn|fb_ref|fb_source|__cft__.*|__tn__|__twitter_impression|ref_src|ref_url`,
	`_ga|_gl|_hsenc|_hsmi|__hs(?:tc|sc|fp)|hsctatracking|mc_cid|mc_eid|mkt_tok|_openstat|s_cid|wt[._]mc(?:_id)?`,
	`at_(?:medium|campaign|campaign_type|custom\d|format|link_.*|ptr_name|bbc_team)|xtor|echobox`,
	`guccounter|guce_referrer(?:_sig)?|dicbo|ob_orig_url|tblci|jsessionid|phpsessid`,
)

// referrerName matches names that some sites use for an id. Such a parameter is tracking only
// when its value matches referrerValue.
var (
	referrerName  = compileAlternatives(`ref|referrer|source|src|from|via|share|cmp|cmpid|ocid|ncid|smid|ito`)
	referrerValue = compileAlternatives(
		`(?:fb|facebook|tw|twitter|instagram|whatsapp|telegram|messenger|linkedin|reddit|google)(?:[-_.].*)?`,
		`(?:share|social|socialflow|rss|newsletter|email|push|homepage)(?:[-_.].*)?`,
	)
)

// RemoveTracking returns rawURL without its tracking parameters and surrounding space, and otherwise
// as it was written. A click-tracking redirect is replaced by its target, because its own parameters
// identify the person who clicked. Text that is not an http(s) URL is only trimmed.
func RemoveTracking(rawURL string) string {
	rawURL = unwrapURL(strings.TrimSpace(rawURL), findPublishableTarget)
	target, ok := parseLink(rawURL)
	if !ok {
		return rawURL
	}
	site := findSite(target.host)
	resource, fragment, hasFragment := strings.Cut(rawURL, "#")
	result, query, hasQuery := strings.Cut(resource, "?")
	if hasQuery {
		result += site.filterComponent("?", query)
	}
	if hasFragment {
		result += site.filterComponent("#", fragment)
	}
	// A space that stood before a removed parameter would now be trimmed as surrounding space.
	trimmed := strings.TrimRightFunc(result, unicode.IsSpace)
	return trimmed + url.PathEscape(result[len(trimmed):])
}

var (
	// unsafeCharacter also matches each byte of invalid UTF-8.
	unsafeCharacter = regexp.MustCompile(`[\p{Z}\p{Cc}\x{FFFD}]`)
	userInformation = regexp.MustCompile(`^(\w+://)[^/?#]*@`)
)

// findPublishableTarget returns a redirect's target if it is a valid link. The target is decoded
// from a parameter, so the validation of the wrapper has not covered it.
func findPublishableTarget(wrapper link) string {
	target := userInformation.ReplaceAllString(findRedirectTarget(wrapper), "$1")
	target = unsafeCharacter.ReplaceAllStringFunc(target, url.PathEscape)
	if _, code := model.CleanURL(target); code != "" {
		return ""
	}
	return target
}

// filterComponent returns delimiter and the pairs of component that are not tracking, or "" when
// every pair is tracking.
func (s site) filterComponent(delimiter, component string) string {
	if route, query, hasQuery := strings.Cut(component, "?"); hasQuery && delimiter == "#" {
		return delimiter + route + s.filterComponent("?", query)
	}
	pairs := slices.DeleteFunc(strings.Split(component, "&"), func(pair string) bool {
		return strings.Contains(pair, "=") && s.isTracking(parsePair(pair))
	})
	if len(pairs) == 0 {
		return ""
	}
	return delimiter + strings.Join(pairs, "&")
}

func (s site) isTracking(name, value string) bool {
	// A link copied from HTML source has "&amp;" between its pairs.
	name = strings.TrimPrefix(strings.ToLower(name), "amp;")
	return trackingName.MatchString(name) ||
		slices.Contains(s.trackingNames, name) ||
		(referrerName.MatchString(name) && referrerValue.MatchString(strings.ToLower(value)))
}

// compileAlternatives compiles a pattern that matches a whole string against any of patterns.
func compileAlternatives(patterns ...string) *regexp.Regexp {
	return regexp.MustCompile("^(?:" + strings.Join(patterns, "|") + ")$")
}
