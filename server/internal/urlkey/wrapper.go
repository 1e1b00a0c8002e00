package urlkey

import (
	"regexp"
	"strings"
)

const maxWrapperDepth = 5

// redirect is an endpoint that carries its target URL in a query parameter.
type redirect struct {
	// location matches the host and the path.
	location   *regexp.Regexp
	parameters []string
}

func newRedirect(location string, parameters ...string) redirect {
	return redirect{regexp.MustCompile("^(?:" + location + ")$"), parameters}
}

const googleHost = `google\.(?:com|(?:com?\.)?[a-z]{2})`

var redirects = []redirect{
	newRedirect(`(?:lm?\.)?(?:facebook|messenger)\.com/l\.php`, "u"),
	newRedirect(`facebook\.com/flx/warn`, "u"),
	newRedirect(`facebook\.com/plugins/(?:post|video)\.php`, "href"),
	newRedirect(`l\.(?:instagram\.com|threads\.(?:net|com))`, "u"),
	newRedirect(googleHost+`/url`, "url", "q"),
	newRedirect(`youtube\.com/redirect`, "q"),
	newRedirect(`consent\.(?:youtube\.com|`+googleHost+`)/ml?`, "continue"),
	newRedirect(`(?:away\.)?vk\.(?:com|ru)/away(?:\.php)?`, "to"),
	newRedirect(`out\.reddit\.com(?:/.*)?`, "url"),
	newRedirect(`linkedin\.com/(?:redir/redirect|safety/go)`, "url"),
	newRedirect(`tiktok\.com/link(?:/v2)?`, "target"),
	newRedirect(`t\.me/iv`, "url"),
	newRedirect(`go\.bsky\.app/redirect`, "u"),
	newRedirect(`duckduckgo\.com/l`, "uddg"),
	newRedirect(`slack-redir\.net/link`, "url"),
	newRedirect(`[a-z0-9]+\.safelinks\.protection\.outlook\.com`, "url"),
}

// ampCacheLocation captures the publisher's host and path in an AMP viewer or cache URL.
var ampCacheLocation = regexp.MustCompile(
	`^(?:` + googleHost + `/amp|(?:[^/]+\.)?cdn\.ampproject\.org/[cv]|[^/]+\.bing-amp\.com/c)(?:/s)?/([^/]+\.[^/]+.*)$`)

// unwrapURL applies findTarget to rawURL until it returns "", and returns the last URL.
func unwrapURL(rawURL string, findTarget func(link) string) string {
	for range maxWrapperDepth {
		wrapper, ok := parseLink(rawURL)
		if !ok {
			break
		}
		target := findTarget(wrapper)
		if target == "" {
			break
		}
		rawURL = target
	}
	return rawURL
}

func findWrapperTarget(wrapper link) string {
	if match := ampCacheLocation.FindStringSubmatch(wrapper.host + wrapper.path); match != nil {
		return "https://" + match[1] + "?" + wrapper.query.Encode()
	}
	return findRedirectTarget(wrapper)
}

func findRedirectTarget(wrapper link) string {
	for _, redirect := range redirects {
		if !redirect.location.MatchString(wrapper.host + wrapper.path) {
			continue
		}
		for _, name := range redirect.parameters {
			target := strings.TrimSpace(wrapper.query.Get(name))
			if _, ok := parseLink(target); ok {
				return target
			}
		}
	}
	return ""
}
