package model

import (
	"cmp"
	"fmt"

	"github.com/google/uuid"
)

// Limits of a report.
const (
	MinQuestionLength    = 10
	MaxQuestionLength    = 300
	MaxDescriptionLength = 2000
	MaxImageCount        = 5
	MaxMarkCount         = 10

	maxDeviceIDLength   = 100
	maxStorageKeyLength = 100
	// markTolerance absorbs rounding in a mark that ends on the image's edge.
	markTolerance = 1e-4
)

// Submission is a report as the app sends it.
type Submission struct {
	ID          string           `json:"id"`
	DeviceID    string           `json:"deviceId"`
	URL         string           `json:"url"`
	Question    string           `json:"question"`
	Description string           `json:"description"`
	Email       string           `json:"email"`
	Locale      Locale           `json:"locale"`
	Images      []SubmittedImage `json:"images"`
}

// SubmittedImage attaches an upload to a Submission.
type SubmittedImage struct {
	StorageKey string `json:"storageKey"`
	Marks      []Mark `json:"marks"`
}

// Clean returns the submission with its fields normalized, or a validation error.
func (s Submission) Clean() (Submission, error) {
	var validator Validator
	if s.ID == "" {
		validator.Add("id", FieldRequired)
	} else {
		id, err := uuid.Parse(s.ID)
		validator.Check(err == nil && id != uuid.Nil, "id", FieldInvalidValue)
	}
	s.DeviceID = validator.CleanText("deviceId", s.DeviceID, 1, maxDeviceIDLength)
	s.URL = validator.CleanURL("url", s.URL)
	s.Question = validator.CleanText("question", s.Question, MinQuestionLength, MaxQuestionLength)
	s.Description = validator.CleanText("description", s.Description, 0, MaxDescriptionLength)
	s.Email = validator.CleanEmail("email", s.Email)
	s.Locale = cmp.Or(s.Locale, LocaleEnglish)
	validator.Check(s.Locale == LocaleEnglish || s.Locale == LocalePolish, "locale", FieldInvalidValue)
	validateImages(&validator, s.Images)
	return s, validator.Err()
}

func validateImages(validator *Validator, images []SubmittedImage) {
	if len(images) > MaxImageCount {
		validator.Add("images", FieldTooMany)
		return
	}
	isAttached := map[string]bool{}
	for index, image := range images {
		field := fmt.Sprintf("images[%d]", index)
		validator.CleanText(field+".storageKey", image.StorageKey, 1, maxStorageKeyLength)
		validator.Check(!isAttached[image.StorageKey], field+".storageKey", FieldInvalidValue)
		isAttached[image.StorageKey] = true
		validateMarks(validator, field+".marks", image.Marks)
	}
}

func validateMarks(validator *Validator, field string, marks []Mark) {
	if len(marks) > MaxMarkCount {
		validator.Add(field, FieldTooMany)
		return
	}
	for index, mark := range marks {
		isInside := mark.X >= 0 && mark.Y >= 0 && max(mark.X, mark.Y, mark.W, mark.H) <= 1 &&
			mark.X+mark.W <= 1+markTolerance && mark.Y+mark.H <= 1+markTolerance
		validator.Check(isInside && mark.W > 0 && mark.H > 0, fmt.Sprintf("%s[%d]", field, index), FieldInvalidValue)
	}
}
