package locale

import "lakmus/server/internal/model"

// Rating is how a rating reads and looks in one language.
type Rating struct {
	Value       model.Rating
	Label       string
	Description string
	Tone        Tone
	// Icon is the name of a Feather icon.
	Icon string
	// Symbol is a text character that replaces Icon in mail, where clients block images.
	Symbol string
}

// Tone is a color token of the app's theme.
type Tone struct {
	Name  string
	Light Colors
	Dark  Colors
}

// Colors is a pair of "#RRGGBB" colors with a contrast of at least 4.5.
type Colors struct {
	Text       string
	Background string
}

var ratingDefinitions = map[model.Rating]struct {
	label, description Text
	tone               Tone
	icon, symbol       string
}{
	model.RatingTrue: {
		label:       Text{"True", "Prawda"},
		description: Text{"Reliable sources confirm this claim.", "Wiarygodne źródła potwierdzają to twierdzenie."},
		tone:        Tone{"success", Colors{"#0B6236", "#DDF3E6"}, Colors{"#74DDA5", "#12362A"}},
		icon:        "check-circle",
		symbol:      "✓",
	},
	model.RatingMostlyTrue: {
		label: Text{"Mostly true", "W większości prawda"},
		description: Text{
			"The claim is accurate, apart from minor details.",
			"Twierdzenie jest prawdziwe z wyjątkiem drobnych szczegółów.",
		},
		tone:   Tone{"info", Colors{"#0B5C6B", "#DBF0F4"}, Colors{"#7AD5E6", "#12343F"}},
		icon:   "check",
		symbol: "✓",
	},
	model.RatingMisleading: {
		label: Text{"Misleading", "Wprowadza w błąd"},
		description: Text{
			"The claim distorts the facts or leaves out important context.",
			"Twierdzenie zniekształca fakty lub pomija ważny kontekst.",
		},
		tone:   Tone{"warning", Colors{"#874900", "#FDF0D5"}, Colors{"#FBCF6B", "#3E2C10"}},
		icon:   "alert-triangle",
		symbol: "!",
	},
	model.RatingFalse: {
		label:       Text{"False", "Fałsz"},
		description: Text{"Reliable sources contradict this claim.", "Wiarygodne źródła przeczą temu twierdzeniu."},
		tone:        Tone{"danger", Colors{"#B01818", "#FDE6E6"}, Colors{"#FFA8A8", "#451A22"}},
		icon:        "x-circle",
		symbol:      "✕",
	},
	model.RatingUnverifiable: {
		label: Text{"Unverifiable", "Nieweryfikowalne"},
		description: Text{
			"There is not enough evidence to confirm or refute this claim.",
			"Brakuje dowodów, by potwierdzić lub obalić to twierdzenie.",
		},
		tone:   Tone{"neutral", Colors{"#4E4B5E", "#E9E8EF"}, Colors{"#C5C1D6", "#2E2B41"}},
		icon:   "help-circle",
		symbol: "?",
	},
}

// DescribeRating returns the wording and look of value, which must be valid.
func DescribeRating(language model.Locale, value model.Rating) Rating {
	definition := ratingDefinitions[value]
	return Rating{
		Value:       value,
		Label:       definition.label.Translate(language),
		Description: definition.description.Translate(language),
		Tone:        definition.tone,
		Icon:        definition.icon,
		Symbol:      definition.symbol,
	}
}
