package web

import (
	"fmt"

	"golang.org/x/text/feature/plural"
	textlanguage "golang.org/x/text/language"

	"lakmus/server/internal/locale"
	"lakmus/server/internal/model"
)

// messages holds the pages' text as format strings. Text that the app also shows has its wording.
var messages = map[string]locale.Text{
	"site.description": {
		English: "You report a doubtful claim. Experts check it against reliable sources and publish the verdict.",
		Polish:  "Zgłaszasz wątpliwą treść. Eksperci sprawdzają ją w wiarygodnych źródłach i publikują werdykt.",
	},
	"site.skipLink":  {English: "Skip to content", Polish: "Przejdź do treści"},
	"site.language":  {English: "Language", Polish: "Język"},
	"site.verdicts":  {English: "Verdicts", Polish: "Werdykty"},
	"site.privacy":   {English: "Privacy", Polish: "Prywatność"},
	"site.feed":      {English: "Atom feed", Polish: "Kanał Atom"},
	"site.links":     {English: "About this site", Polish: "O serwisie"},
	"site.territory": {English: "en_GB", Polish: "pl_PL"},

	"invitation.question": {English: "Seen something doubtful?", Polish: "Coś budzi wątpliwości?"},
	"invitation.action":   {English: "Share it to Lakmus and we will check it.", Polish: "Wyślij to do Lakmusa, a my sprawdzimy."},
	"invitation.detail": {
		English: "Send a link and a question from the app, with no account. The verdict comes by e\u2011mail.",
		Polish:  "Podaj w aplikacji link i pytanie, bez zakładania konta. Werdykt dostaniesz e\u2011mailem.",
	},

	"home.heading":       {English: "Latest verdicts", Polish: "Najnowsze werdykty"},
	"home.categories":    {English: "Categories", Polish: "Kategorie"},
	"home.allCategories": {English: "All", Polish: "Wszystkie"},
	"home.pages":         {English: "Pages", Polish: "Strony"},
	"home.older":         {English: "Older verdicts", Polish: "Starsze werdykty"},
	"home.newest":        {English: "Newest", Polish: "Najnowsze"},
	"home.ratings":       {English: "What the ratings mean", Polish: "Co oznaczają oceny"},
	"home.noOlder":       {English: "There are no older verdicts.", Polish: "Nie ma starszych werdyktów."},
	"home.empty":         {English: "No verdicts in this category yet.", Polish: "W tej kategorii nie ma jeszcze werdyktów."},
	"home.emptyHint": {
		English: "Seen a doubtful claim on this topic? Ask us in the app to check it.",
		Polish:  "Widzisz wątpliwe twierdzenie na ten temat? Zgłoś je w aplikacji.",
	},

	"verdict.rating":             {English: "Verdict", Polish: "Werdykt"},
	"verdict.askedByFew":         {English: "Asked by %d", Polish: "Pytały %d osoby"},
	"verdict.askedByMany":        {English: "Asked by %d", Polish: "Pytało %d osób"},
	"verdict.retractedOn":        {English: "This verdict was withdrawn on %s.", Polish: "Ten werdykt wycofano %s."},
	"verdict.checkedBy":          {English: "Checked by %s", Polish: "Weryfikacja: %s"},
	"verdict.publisherNote":      {English: "Their verdict, not the Lakmus team's", Polish: "Werdykt tej redakcji, nie zespołu Lakmusa"},
	"verdict.openInApp":          {English: "Open in app", Polish: "Otwórz w aplikacji"},
	"verdict.question":           {English: "The question", Polish: "Pytanie"},
	"verdict.checkedPublication": {English: "Checked publication", Polish: "Sprawdzana publikacja"},
	"verdict.findings":           {English: "What we found", Polish: "Co ustaliliśmy"},
	"verdict.publisherFindings":  {English: "What %s found", Polish: "Ustalenia: %s"},
	"verdict.sources":            {English: "Sources", Polish: "Źródła"},
	"verdict.fullReview":         {English: "Read the full review", Polish: "Przeczytaj całą analizę"},
	"verdict.corrections":        {English: "Corrections", Polish: "Korekty"},
	"verdict.corrected":          {English: "Corrected %s", Polish: "Korekta: %s"},
	"verdict.retracted":          {English: "Retracted", Polish: "Wycofany"},
	"verdict.related":            {English: "More in this category", Polish: "Więcej w tej kategorii"},

	"error.backToList":      {English: "Back to verdicts", Polish: "Wróć do werdyktów"},
	"error.retry":           {English: "Try again", Polish: "Spróbuj ponownie"},
	"verdictNotFound.title": {English: "Verdict not found", Polish: "Nie znaleziono werdyktu"},
	"verdictNotFound.message": {
		English: "The link may be incomplete, or the verdict isn't published yet.",
		Polish:  "Link może być niepełny albo werdykt nie został jeszcze opublikowany.",
	},
	"pageNotFound.title": {English: "Page not found", Polish: "Nie znaleziono strony"},
	"pageNotFound.message": {
		English: "There is nothing at this address. Check the link, or browse the verdicts.",
		Polish:  "Pod tym adresem nic nie ma. Sprawdź link lub przejrzyj werdykty.",
	},
	"unavailable.title": {English: "Lakmus is unavailable", Polish: "Lakmus jest niedostępny"},
	"unavailable.message": {
		English: "We couldn't load this page. Try again in a moment.",
		Polish:  "Nie udało się wczytać tej strony. Spróbuj ponownie za chwilę.",
	},
}

// translate panics on an unknown key, which only a programming error can cause.
func translate(language model.Locale, key string, arguments ...any) string {
	text, exists := messages[key]
	if !exists {
		panic(fmt.Sprintf("messages has no key %q", key))
	}
	return fmt.Sprintf(text.Translate(language), arguments...)
}

// describeReportCount says how many people asked, for a reportCount above 1.
func describeReportCount(language model.Locale, reportCount int) string {
	if plural.Cardinal.MatchPlural(textlanguage.Make(string(language)), reportCount, 0, 0, 0, 0) == plural.Few {
		return translate(language, "verdict.askedByFew", reportCount)
	}
	return translate(language, "verdict.askedByMany", reportCount)
}
