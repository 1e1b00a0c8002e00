package locale

import (
	"testing"
	"time"

	"github.com/google/uuid"

	"lakmus/server/internal/model"
)

func assertText(t *testing.T, expected, actual string) {
	t.Helper()
	if expected != actual {
		t.Errorf("expected %q, actual %q", expected, actual)
	}
}

func TestFormatDateNamesTheMonthOfTheUTCDate(t *testing.T) {
	instant := time.Date(2026, time.October, 1, 1, 0, 0, 0, time.FixedZone("", 2*60*60))
	assertText(t, "30 September 2026", FormatDate(model.LocaleEnglish, instant))
	assertText(t, "30 września 2026", FormatDate(model.LocalePolish, instant))
}

func TestBuildVerdictURLIgnoresATrailingSlash(t *testing.T) {
	assertText(t, "https://lakmus.example/verdict/"+uuid.Nil.String(), BuildVerdictURL("https://lakmus.example/", uuid.Nil))
}

func TestTruncateTextKeepsWithinMaxLength(t *testing.T) {
	for text, expected := range map[string]string{
		"one\n two":        "one two",
		"żżżżżżżżżż":       "żżżżżżżżżż",
		"żżżżżżżżżżż":      "żżżżżżżżż…",
		"one two, three":   "one two…",
		"a verylongsecond": "a verylon…",
	} {
		assertText(t, expected, TruncateText(text, 10))
	}
}
