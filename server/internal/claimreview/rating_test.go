package claimreview

import (
	"fmt"
	"strings"
	"testing"

	"lakmus/server/internal/locale"
	"lakmus/server/internal/model"
	"lakmus/server/internal/testutil"
)

func TestFindRatingIgnoresCaseAndSeparators(t *testing.T) {
	for label, expected := range map[string]model.Rating{
		"FAŁSZ":                           model.RatingFalse,
		" False. ":                        model.RatingFalse,
		"Pants on Fire!":                  model.RatingFalse,
		"mostly_true":                     model.RatingMostlyTrue,
		"Mostly-True":                     model.RatingMostlyTrue,
		"W wie\u0328kszos\u0301ci prawda": model.RatingMostlyTrue,
		"Manipulacja":                     model.RatingMisleading,
	} {
		t.Run(label, func(t *testing.T) {
			actual, err := RatingMap{}.findRating(label)
			testutil.RequireNoError(t, err)
			testutil.AssertEqual(t, expected, actual)
		})
	}
}

func TestFindRatingKnowsTheLabelsThatLakmusPublishes(t *testing.T) {
	for _, language := range []model.Locale{model.LocaleEnglish, model.LocalePolish} {
		for _, expected := range model.Ratings {
			actual, err := RatingMap{}.findRating(locale.DescribeRating(language, expected).Label)
			testutil.RequireNoError(t, err)
			testutil.AssertEqual(t, expected, actual)
		}
	}
}

func TestFindRatingNeverGuesses(t *testing.T) {
	for _, label := range []string{"W większości fałsz", "Mostly false", "Not true", "False?", "False: the photo is old", "1"} {
		_, err := RatingMap{}.findRating(label)
		testutil.AssertEqual(t, fmt.Sprintf("unknown rating %q", label), fmt.Sprint(err))
	}
}

func TestRatingMapOverridesTheBuiltInTable(t *testing.T) {
	actual, err := RatingMap{"manipulacja": model.RatingFalse}.findRating("Manipulacja")
	testutil.RequireNoError(t, err)
	testutil.AssertEqual(t, model.RatingFalse, actual)
}

func TestParseRatingMapNormalizesLabelsAndValues(t *testing.T) {
	actual, err := ParseRatingMap(strings.NewReader("\uFEFF" + `{"Half-True": "Mostly true", "FALSO.": false}`))
	testutil.RequireNoError(t, err)
	testutil.AssertEqual(t, RatingMap{"half true": model.RatingMostlyTrue, "falso": model.RatingFalse}, actual)
}

func TestParseRatingMapNamesTheMistake(t *testing.T) {
	for content, expectedPrefix := range map[string]string{
		`{"Falso": "wrong"}`:                  `"Falso" maps to "wrong", expected one of [true mostly_true misleading false unverifiable]`,
		`{"Falso": "false", "falso": "true"}`: `"falso" maps to both false and true`,
		"{\"Fa\xb3sz\": \"false\"}":           "the file is not valid UTF-8",
		"Falso,false":                         `expected a JSON object such as {"Mostly false": "misleading"}`,
	} {
		_, err := ParseRatingMap(strings.NewReader(content))
		if !strings.HasPrefix(fmt.Sprint(err), expectedPrefix) {
			t.Errorf("expected an error that starts with %s, actual %v", expectedPrefix, err)
		}
	}
}
