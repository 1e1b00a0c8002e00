package model_test

import (
	"encoding/json"
	"errors"
	"os"
	"slices"
	"strings"
	"testing"

	"github.com/google/uuid"

	"lakmus/server/internal/model"
	"lakmus/server/internal/testutil"
)

// validationCase is a row of the table that the app's tests run too.
type validationCase struct {
	Field         string
	Value         string
	Suffix        string
	SuffixCount   int
	ExpectedCode  model.FieldCode
	ExpectedValue *string
}

func newSubmission() model.Submission {
	return model.Submission{
		ID: uuid.NewString(), DeviceID: "device", URL: "https://news.example/a", Question: "Is this claim true?", Email: "reader@mail.example",
	}
}

func listFieldErrors(err error) []model.FieldError {
	if modelError, ok := errors.AsType[*model.Error](err); ok {
		return modelError.Fields
	}
	return nil
}

func selectField(submission *model.Submission, field string) *string {
	return map[string]*string{
		"url": &submission.URL, "question": &submission.Question, "description": &submission.Description, "email": &submission.Email,
	}[field]
}

func TestSharedValidationCases(t *testing.T) {
	content, err := os.ReadFile("../../testdata/validation-cases.json")
	if err != nil {
		t.Fatal(err)
	}
	var cases []validationCase
	if err := json.Unmarshal(content, &cases); err != nil {
		t.Fatal(err)
	}
	for _, testCase := range cases {
		t.Run(testCase.Field+" "+testCase.Value, func(t *testing.T) {
			submission := newSubmission()
			*selectField(&submission, testCase.Field) = testCase.Value + strings.Repeat(testCase.Suffix, testCase.SuffixCount)

			cleaned, err := submission.Clean()

			var expectedErrors []model.FieldError
			if testCase.ExpectedCode != "" {
				expectedErrors = []model.FieldError{{Field: testCase.Field, Code: testCase.ExpectedCode}}
			}
			if actual := listFieldErrors(err); !slices.Equal(expectedErrors, actual) {
				t.Errorf("expected errors %v, actual %v", expectedErrors, actual)
			}
			if actual := *selectField(&cleaned, testCase.Field); testCase.ExpectedValue != nil && actual != *testCase.ExpectedValue {
				t.Errorf("expected value %q, actual %q", *testCase.ExpectedValue, actual)
			}
		})
	}
}

func TestCleanEmailConvertsDomainToPunycode(t *testing.T) {
	const expected = "Reader@xn--w-uga1v8h.example"
	if actual, _ := model.CleanEmail("Reader@Żółw.example"); actual != expected {
		t.Errorf("expected %q, actual %q", expected, actual)
	}
}

func TestSubmissionNamesInvalidField(t *testing.T) {
	setMarks := func(marks ...model.Mark) func(*model.Submission) {
		return func(s *model.Submission) { s.Images = []model.SubmittedImage{{StorageKey: "a", Marks: marks}} }
	}
	cases := []struct {
		name          string
		change        func(*model.Submission)
		expectedField string
		expectedCode  model.FieldCode
	}{
		{"malformed id", func(s *model.Submission) { s.ID = "42" }, "id", model.FieldInvalidValue},
		{"no device", func(s *model.Submission) { s.DeviceID = "" }, "deviceId", model.FieldRequired},
		{"unknown locale", func(s *model.Submission) { s.Locale = "de" }, "locale", model.FieldInvalidValue},
		{"six images", func(s *model.Submission) { s.Images = make([]model.SubmittedImage, 6) }, "images", model.FieldTooMany},
		{
			"repeated image", func(s *model.Submission) { s.Images = []model.SubmittedImage{{StorageKey: "a"}, {StorageKey: "a"}} },
			"images[1].storageKey", model.FieldInvalidValue,
		},
		{"eleven marks", setMarks(make([]model.Mark, 11)...), "images[0].marks", model.FieldTooMany},
		{"mark past the edge", setMarks(model.Mark{X: 0.6, W: 0.5, H: 0.5}), "images[0].marks[0]", model.FieldInvalidValue},
		{"mark before the edge", setMarks(model.Mark{Y: -0.1, W: 0.5, H: 0.5}), "images[0].marks[0]", model.FieldInvalidValue},
		{"empty mark", setMarks(model.Mark{W: 0.5}), "images[0].marks[0]", model.FieldInvalidValue},
	}
	for _, testCase := range cases {
		t.Run(testCase.name, func(t *testing.T) {
			submission := newSubmission()
			testCase.change(&submission)

			_, err := submission.Clean()

			expected := []model.FieldError{{Field: testCase.expectedField, Code: testCase.expectedCode}}
			if actual := listFieldErrors(err); !slices.Equal(expected, actual) {
				t.Errorf("expected %v, actual %v", expected, actual)
			}
		})
	}
}

func TestCleanEmailRefusesDomainThatMapsToPunctuation(t *testing.T) {
	_, actual := model.CleanEmail("reader@⑴.example")

	testutil.AssertEqual(t, model.FieldInvalidEmail, actual)
}

func TestCleanTextRefusesInvalidUTF8(t *testing.T) {
	_, actual := model.CleanText("a\xff", 0, 10)

	testutil.AssertEqual(t, model.FieldInvalidCharacters, actual)
}

// bcrypt gives a password of NULs the same hash as the empty password.
func TestCheckPasswordRefusesNUL(t *testing.T) {
	actual := model.CheckPassword(strings.Repeat("\x00", model.MinPasswordLength))

	testutil.AssertEqual(t, model.FieldInvalidCharacters, actual)
}
