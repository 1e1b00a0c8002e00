package web

import (
	"net/http"
	"path"
)

type errorKind struct {
	status int
	// messageKey is the prefix of a ".title" and a ".message" key in messages.
	messageKey  string
	icon        string
	isTransient bool
}

var (
	pageNotFound       = errorKind{http.StatusNotFound, "pageNotFound", "search", false}
	verdictNotFound    = errorKind{http.StatusNotFound, "verdictNotFound", "search", false}
	serviceUnavailable = errorKind{http.StatusServiceUnavailable, "unavailable", "cloud-off", true}
)

type errorPage struct {
	page
	Icon      string
	RetryLink string
}

func (s *site) renderError(writer http.ResponseWriter, request *http.Request, kind errorKind) error {
	// Without path.Clean, a request for "//other.example" would make the page link to that host.
	data := errorPage{page: s.newPage(request, path.Clean("/"+request.URL.Path)), Icon: kind.icon}
	data.Title = translate(data.Language, kind.messageKey+".title")
	data.Description = translate(data.Language, kind.messageKey+".message")
	data.IsNoIndex = true
	if kind.isTransient {
		query := request.URL.Query()
		data.query = buildListQuery(query.Get(categoryParameter), query.Get(afterParameter))
		data.RetryLink = data.BuildLanguageLink(data.explicitLanguage)
	}
	return renderPage(writer, kind.status, "error", data.Language, data)
}
