package urlkey

import (
	"net/url"
	"regexp"
	"slices"
	"strings"
)

// site holds what is known about the links of one publisher. The zero value is an unknown site.
type site struct {
	hosts *regexp.Regexp
	// forms are tried in order.
	forms []linkForm
	// isPlatform means that a link in none of the forms is a feed, a profile or a similar page.
	isPlatform bool
	// commentParameters select a comment, which is a publication of its own.
	commentParameters []string
	// trackingNames are the lowercase names of parameters that are tracking on this site only.
	trackingNames []string
}

// linkForm is one way in which a site writes the link to a publication.
type linkForm struct {
	// namespace is shared by the forms whose ids are interchangeable.
	namespace string
	// path matches the whole path. Its groups, with the value of parameter, are the id.
	path              *regexp.Regexp
	parameter         string
	isCaseInsensitive bool
}

func newPathForm(namespace, path string) linkForm {
	return linkForm{namespace: namespace, path: compileAlternatives(path)}
}

func newQueryForm(namespace, path, parameter string) linkForm {
	return linkForm{namespace: namespace, path: compileAlternatives(path), parameter: parameter}
}

func (f linkForm) ignoreCase() linkForm {
	f.isCaseInsensitive = true
	return f
}

var sites = slices.Concat(platforms, portals)

func findSite(host string) site {
	for _, site := range sites {
		if site.hosts.MatchString(host) {
			return site
		}
	}
	return site{}
}

// identifyPublication returns "" when target is in none of the site's forms.
func (s site) identifyPublication(target link) string {
	for _, form := range s.forms {
		id := form.extractID(target)
		if id == "" {
			continue
		}
		comment := url.Values{}
		for _, name := range s.commentParameters {
			if value := target.query.Get(name); value != "" {
				comment.Set(name, value)
			}
		}
		return form.namespace + ":" + id + "?" + comment.Encode()
	}
	return ""
}

func (f linkForm) extractID(target link) string {
	match := f.path.FindStringSubmatch(target.path)
	if match == nil {
		return ""
	}
	parts := match[1:]
	if f.parameter != "" {
		parts = append(parts, url.QueryEscape(target.query.Get(f.parameter)))
	}
	id := strings.Join(parts, "/")
	if f.isCaseInsensitive {
		return strings.ToLower(id)
	}
	return id
}

var sectionPath = regexp.MustCompile(`^/[a-z]+$`)

// isSectionPage reports whether target is a one-word page, such as "/polityka", on a site whose
// articles have ids.
func (s site) isSectionPage(target link) bool {
	return len(s.forms) > 0 && sectionPath.MatchString(target.path) &&
		len(selectContentParameters(target.query, s)) == 0
}
