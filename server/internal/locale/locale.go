// Package locale holds what the public pages and mail must show alike: the wording and colors of
// ratings, role names, dates and a verdict's address. The wording equals the app's, in src/lib/i18n.
package locale

import (
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"

	"lakmus/server/internal/model"
)

// Text is one message in each language.
type Text struct {
	English string
	Polish  string
}

// Translate returns the message in language, or in English for an unknown language.
func (t Text) Translate(language model.Locale) string {
	if language == model.LocalePolish {
		return t.Polish
	}
	return t.English
}

var roleNames = map[model.Role]Text{
	model.RoleExpert:        {"Expert", "Ekspert"},
	model.RoleOpinionLeader: {"Opinion leader", "Lider opinii"},
	model.RoleEditor:        {"Editor", "Redaktor"},
}

// GetRoleName returns the public name of role.
func GetRoleName(language model.Locale, role model.Role) string {
	return roleNames[role].Translate(language)
}

// GetCategoryName returns the name of category.
func GetCategoryName(language model.Locale, category model.Category) string {
	return Text{category.NameEn, category.NamePl}.Translate(language)
}

// A Polish date takes the month in the genitive case.
var polishMonthNames = [...]string{
	"stycznia", "lutego", "marca", "kwietnia", "maja", "czerwca",
	"lipca", "sierpnia", "września", "października", "listopada", "grudnia",
}

// FormatDate returns the UTC date of instant, as "11 January 2027" or "11 stycznia 2027".
func FormatDate(language model.Locale, instant time.Time) string {
	year, month, day := instant.UTC().Date()
	monthName := Text{month.String(), polishMonthNames[month-1]}.Translate(language)
	return fmt.Sprintf("%d %s %d", day, monthName, year)
}

// BuildVerdictURL returns the address of a verdict's page under publicURL.
func BuildVerdictURL(publicURL string, verdictID uuid.UUID) string {
	return strings.TrimSuffix(publicURL, "/") + "/verdict/" + verdictID.String()
}

// ExtractDisplayHost returns the host of link without "www.".
func ExtractDisplayHost(link string) string {
	return strings.TrimPrefix(model.ExtractHost(link), "www.")
}
