// Package urlkey identifies the publication behind a URL, without any network request.
//
// Merging two publications is worse than missing a duplicate, so a part of a URL is ignored only
// when a rule states that it does not select the content.
package urlkey

import (
	"crypto/sha256"
	"encoding/hex"
)

const digestSize = 16

// Derive returns 32 hexadecimal digits that are equal for all link forms of one publication.
// It returns "" when rawURL is not an http(s) URL, or is a home page, feed, profile or login page.
//
// Keys are stored, so a rule change that alters an existing key needs a data migration.
func Derive(rawURL string) string {
	identity := identifyPublication(rawURL)
	if identity == "" {
		return ""
	}
	digest := sha256.Sum256([]byte(identity))
	return hex.EncodeToString(digest[:digestSize])
}

func identifyPublication(rawURL string) string {
	target, ok := parseLink(unwrapURL(rawURL, findWrapperTarget))
	if !ok {
		return ""
	}
	site := findSite(target.host)
	if identity := site.identifyPublication(target); identity != "" {
		return identity
	}
	if site.isPlatform || site.isSectionPage(target) {
		return ""
	}
	return identifyPage(target, site)
}
