package web

import "net/http"

type privacyPage struct {
	page
	ContactEmail string
}

func (s *site) servePrivacy(writer http.ResponseWriter, request *http.Request) error {
	data := privacyPage{page: s.newPage(request, "/privacy"), ContactEmail: s.ContactEmail}
	data.Title = translate(data.Language, "site.privacy")
	return renderPage(writer, http.StatusOK, "privacy", data.Language, data)
}
