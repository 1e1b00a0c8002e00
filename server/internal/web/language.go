package web

import (
	"net/http"
	"slices"

	"golang.org/x/text/language"

	"lakmus/server/internal/model"
)

const languageParameter = "lang"

var languages = []model.Locale{model.LocaleEnglish, model.LocalePolish}

// selectLanguage returns the language in the lang parameter, else the reader's most preferred one
// in Accept-Language, else English. isExplicit reports whether the parameter decided.
func selectLanguage(request *http.Request) (selected model.Locale, isExplicit bool) {
	if parameter, ok := findLanguage(request.URL.Query().Get(languageParameter)); ok {
		return parameter, true
	}
	preferredTags, _, err := language.ParseAcceptLanguage(request.Header.Get("Accept-Language"))
	if err != nil {
		return model.LocaleEnglish, false
	}
	for _, tag := range preferredTags {
		base, _ := tag.Base()
		if preferred, ok := findLanguage(base.String()); ok {
			return preferred, false
		}
	}
	return model.LocaleEnglish, false
}

func findLanguage(code string) (model.Locale, bool) {
	return model.Locale(code), slices.Contains(languages, model.Locale(code))
}

func setLanguageHeaders(writer http.ResponseWriter, selected model.Locale) {
	writer.Header().Set("Content-Language", string(selected))
	writer.Header().Add("Vary", "Accept-Language")
}
