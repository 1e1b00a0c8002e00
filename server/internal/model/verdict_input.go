package model

import (
	"cmp"
	"fmt"
)

// Limits of a verdict and of what staff write about one.
const (
	MaxClaimTitleLength  = 1000
	MaxBodyLength        = 20000
	MaxSourceCount       = 30
	MaxSourceTitleLength = 300
	// MaxNoteLength limits a rejection reason, a correction note and a retraction reason.
	MaxNoteLength = 1000
)

// VerdictInput is a verdict's content as the editor sends it.
type VerdictInput struct {
	ClaimTitle string   `json:"claimTitle"`
	Value      Rating   `json:"value"`
	CategoryID string   `json:"categoryId"`
	Body       string   `json:"body"`
	Sources    []Source `json:"sources"`
	Question   *string  `json:"question,omitempty"`
	CheckedURL *string  `json:"checkedUrl,omitempty"`
}

// VerdictSubmission is the input that saves or publishes a report's verdict.
type VerdictSubmission struct {
	VerdictInput
	Publish            bool      `json:"publish"`
	Version            int       `json:"version"`
	DuplicateReportIDs ReportIDs `json:"duplicateReportIds"`
}

// VerdictCorrection is the input that changes a published verdict.
type VerdictCorrection struct {
	VerdictInput
	Version        int    `json:"version"`
	CorrectionNote string `json:"correctionNote"`
}

// CleanDraft returns the content of a draft, which may be incomplete and hold half-typed links.
// Question and CheckedURL come from previous where the input leaves them out.
func (i VerdictInput) CleanDraft(validator *Validator, previous VerdictContent, categories []Category) VerdictContent {
	question, checkedURL := cmp.Or(i.Question, &previous.Question), cmp.Or(i.CheckedURL, &previous.CheckedURL)
	content := VerdictContent{
		ClaimTitle: validator.CleanText("claimTitle", i.ClaimTitle, 0, MaxClaimTitleLength),
		Value:      i.Value,
		CategoryID: i.CategoryID,
		Body:       validator.CleanText("body", i.Body, 0, MaxBodyLength),
		Sources:    []Source{},
		Question:   validator.CleanText("question", *question, 0, MaxQuestionLength),
		CheckedURL: validator.CleanText("checkedUrl", *checkedURL, 0, MaxURLLength),
	}
	validator.Check(i.Value == "" || i.Value.IsValid(), "value", FieldInvalidValue)
	validator.Check(i.CategoryID == "" || ContainsCategory(categories, i.CategoryID), "categoryId", FieldInvalidValue)
	if len(i.Sources) > MaxSourceCount {
		validator.Add("sources", FieldTooMany)
		return content
	}
	for index, source := range i.Sources {
		content.Sources = append(content.Sources, Source{
			Title: validator.CleanText(formatSourceField(index, "title"), source.Title, 0, MaxSourceTitleLength),
			URL:   validator.CleanText(formatSourceField(index, "url"), source.URL, 0, MaxURLLength),
		})
	}
	return content
}

// CleanPublication is CleanDraft with the further rules of a verdict that readers will see.
func (i VerdictInput) CleanPublication(validator *Validator, previous VerdictContent, categories []Category) VerdictContent {
	content := i.CleanDraft(validator, previous, categories)
	validator.Check(content.ClaimTitle != "", "claimTitle", FieldRequired)
	validator.Check(content.Value != "", "value", FieldRequired)
	validator.Check(content.CategoryID != "", "categoryId", FieldRequired)
	validator.Check(content.Body != "", "body", FieldRequired)
	validator.Check(len(i.Sources) > 0, "sources", FieldRequired)
	for index, source := range content.Sources {
		link := validator.CleanURL(formatSourceField(index, "url"), source.URL)
		content.Sources[index] = Source{Title: cmp.Or(source.Title, ExtractHost(link)), URL: link}
	}
	if content.CheckedURL != "" {
		content.CheckedURL = validator.CleanURL("checkedUrl", content.CheckedURL)
	}
	return content
}

func formatSourceField(index int, name string) string {
	return fmt.Sprintf("sources[%d].%s", index, name)
}
