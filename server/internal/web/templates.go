package web

import (
	"bytes"
	"embed"
	"fmt"
	"html/template"
	"net/http"
	"time"
	"unicode/utf8"

	"lakmus/server/internal/locale"
	"lakmus/server/internal/model"
)

//go:embed templates
var templateFiles embed.FS

type templateKey struct {
	name     string
	language model.Locale
}

var pageTemplates = parseTemplates()

// parseTemplates parses each page once for each language, with functions bound to that language.
func parseTemplates() map[templateKey]*template.Template {
	templates := map[templateKey]*template.Template{}
	for _, language := range languages {
		for name, fileName := range map[string]string{
			"home":    "home.html",
			"verdict": "verdict.html",
			"error":   "error.html",
			"privacy": "privacy-" + string(language) + ".html",
		} {
			layout := template.New("layout.html").Funcs(buildTemplateFunctions(language))
			templates[templateKey{name, language}] = template.Must(layout.ParseFS(templateFiles,
				"templates/layout.html", "templates/partials.html", "templates/icons.html", "templates/"+fileName))
		}
	}
	return templates
}

func buildTemplateFunctions(language model.Locale) template.FuncMap {
	return template.FuncMap{
		"t":                   func(key string, arguments ...any) string { return translate(language, key, arguments...) },
		"describeRating":      func(value model.Rating) locale.Rating { return locale.DescribeRating(language, value) },
		"getRoleName":         func(role model.Role) string { return locale.GetRoleName(language, role) },
		"getCategoryName":     func(category model.Category) string { return locale.GetCategoryName(language, category) },
		"formatDate":          func(instant time.Time) string { return locale.FormatDate(language, instant) },
		"describeReportCount": func(count int) string { return describeReportCount(language, count) },
		"formatTimestamp":     formatTimestamp,
		"buildAssetPath":      buildAssetPath,
		"countCharacters":     utf8.RuneCountInString,
		"extractHost":         locale.ExtractDisplayHost,
		"splitParagraphs":     locale.SplitParagraphs,
		"truncateText":        locale.TruncateText,
	}
}

// renderPage renders into a buffer first, so that a template error never sends half a page.
func renderPage(writer http.ResponseWriter, status int, name string, language model.Locale, data any) error {
	var buffer bytes.Buffer
	if err := pageTemplates[templateKey{name, language}].Execute(&buffer, data); err != nil {
		return fmt.Errorf("render page %s: %w", name, err)
	}
	setLanguageHeaders(writer, language)
	writeResponse(writer, status, "text/html; charset=utf-8", buffer.Bytes())
	return nil
}

func formatTimestamp(instant time.Time) string {
	return instant.UTC().Format(time.RFC3339)
}
