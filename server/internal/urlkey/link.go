package urlkey

import (
	"net"
	"net/url"
	"regexp"
	"strings"

	"golang.org/x/net/publicsuffix"
	"golang.org/x/text/unicode/norm"

	"lakmus/server/internal/model"
)

// link is an http(s) URL without its scheme and user information.
type link struct {
	// host is lowercase ASCII, without a default port or a label such as "www" or "m".
	host string
	// path has one percent-encoding for each segment, no empty segment and no trailing slash.
	path     string
	query    url.Values
	fragment string
}

// variantLabels are leading host labels that select a layout of the same site.
var variantLabels = newSet("www", "m", "mobile", "amp")

func parseLink(rawURL string) (link, bool) {
	parsed, err := url.Parse(escapeStrayPercents(strings.TrimSpace(rawURL)))
	if err != nil || (parsed.Scheme != "http" && parsed.Scheme != "https") {
		return link{}, false
	}
	hostname := model.ConvertHostToASCII(strings.TrimSuffix(parsed.Hostname(), "."))
	if hostname == "" {
		return link{}, false
	}
	host := trimVariantLabels(strings.Replace(hostname, ".m.wikipedia.org", ".wikipedia.org", 1))
	if port := parsed.Port(); port != "" && port != "80" && port != "443" {
		host = net.JoinHostPort(host, port)
	}
	return link{
		host:     host,
		path:     normalizePath(parsed.EscapedPath()),
		query:    parseQuery(parsed.RawQuery),
		fragment: parsed.Fragment,
	}, true
}

func trimVariantLabels(hostname string) string {
	for {
		label, parent, _ := strings.Cut(hostname, ".")
		if !variantLabels[label] {
			return hostname
		}
		// In "mobile.de" and "m.blogspot.com" the label is the name of the site.
		if suffix, _ := publicsuffix.PublicSuffix(parent); suffix == parent {
			return hostname
		}
		hostname = parent
	}
}

// segmentEscaper escapes only the characters that would make a normalized link ambiguous.
var segmentEscaper = strings.NewReplacer("%", "%25", "/", "%2F", "?", "%3F", "#", "%23")

func normalizePath(escapedPath string) string {
	var path strings.Builder
	for segment := range strings.SplitSeq(escapedPath, "/") {
		if segment != "" {
			path.WriteString("/" + segmentEscaper.Replace(norm.NFC.String(unescape(segment, url.PathUnescape))))
		}
	}
	return path.String()
}

// parseQuery keeps the pairs that url.ParseQuery discards (those with a semicolon), because such a
// pair can be the only difference between two publications.
func parseQuery(rawQuery string) url.Values {
	query := url.Values{}
	for pair := range strings.SplitSeq(rawQuery, "&") {
		if pair != "" {
			query.Add(parsePair(pair))
		}
	}
	return query
}

func parsePair(pair string) (name, value string) {
	name, value, _ = strings.Cut(pair, "=")
	return unescape(name, url.QueryUnescape), unescape(value, url.QueryUnescape)
}

var percentSequence = regexp.MustCompile(`%(?:[[:xdigit:]]{2})?`)

// escapeStrayPercents encodes each "%" that starts no escape, as in "/50%-off". Browsers accept it,
// and net/url does not.
func escapeStrayPercents(text string) string {
	return percentSequence.ReplaceAllStringFunc(text, func(sequence string) string {
		if sequence == "%" {
			return "%25"
		}
		return sequence
	})
}

func unescape(text string, decode func(string) (string, error)) string {
	// decode fails only on a stray "%".
	decoded, _ := decode(escapeStrayPercents(text))
	return decoded
}

func newSet(members ...string) map[string]bool {
	set := make(map[string]bool, len(members))
	for _, member := range members {
		set[member] = true
	}
	return set
}
