package model_test

import (
	"slices"
	"strings"
	"testing"

	"lakmus/server/internal/model"
	"lakmus/server/internal/testutil"
)

func TestPublicationNamesInvalidFieldOnce(t *testing.T) {
	validSource := model.Source{Title: "Common cold", URL: "https://health.example/cold"}
	cases := []struct {
		change        func(*model.VerdictInput)
		expectedField string
		expectedCode  model.FieldCode
	}{
		{func(i *model.VerdictInput) { i.ClaimTitle = strings.Repeat("ż", 1001) }, "claimTitle", model.FieldTooLong},
		{func(i *model.VerdictInput) { i.Value = "half_true" }, "value", model.FieldInvalidValue},
		{func(i *model.VerdictInput) { i.CategoryID = "sport" }, "categoryId", model.FieldInvalidValue},
		{func(i *model.VerdictInput) { i.Body = "a\x00" }, "body", model.FieldInvalidCharacters},
		{func(i *model.VerdictInput) { i.Question = new("a\x00") }, "question", model.FieldInvalidCharacters},
		{func(i *model.VerdictInput) { i.CheckedURL = new("javascript:alert(1)") }, "checkedUrl", model.FieldInvalidURL},
		{func(i *model.VerdictInput) { i.Sources = slices.Repeat(i.Sources, 31) }, "sources", model.FieldTooMany},
		{func(i *model.VerdictInput) { i.Sources[0].Title = "a\x00" }, "sources[0].title", model.FieldInvalidCharacters},
		{func(i *model.VerdictInput) { i.Sources[0].URL += "\x00" }, "sources[0].url", model.FieldInvalidCharacters},
	}
	for _, testCase := range cases {
		t.Run(testCase.expectedField, func(t *testing.T) {
			input := model.VerdictInput{
				ClaimTitle: "Claim", Value: model.RatingFalse, CategoryID: "health", Body: "Report", Sources: []model.Source{validSource},
			}
			testCase.change(&input)
			var validator model.Validator

			input.CleanPublication(&validator, model.VerdictContent{}, []model.Category{{ID: "health"}})

			expected := []model.FieldError{{Field: testCase.expectedField, Code: testCase.expectedCode}}
			testutil.AssertEqual(t, expected, listFieldErrors(validator.Err()))
		})
	}
}
