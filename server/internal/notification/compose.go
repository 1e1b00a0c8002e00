package notification

import (
	"embed"
	"errors"
	"fmt"
	htmltemplate "html/template"
	"net/url"
	"strings"
	texttemplate "text/template"

	"github.com/google/uuid"

	"lakmus/server/internal/locale"
	"lakmus/server/internal/model"
)

var (
	//go:embed templates
	templateFiles embed.FS
	textTemplate  = texttemplate.Must(texttemplate.ParseFS(templateFiles, "templates/mail.txt"))
	htmlTemplate  = htmltemplate.Must(htmltemplate.ParseFS(templateFiles, "templates/mail.html"))
)

// reportOutcome is all that a mail may say about a report. It holds no text by the submitter, since
// anyone can report with another person's address.
type reportOutcome struct {
	locale model.Locale
	// verdict is nil for a rejected report.
	verdict      *model.Verdict
	rejectReason string
}

// mailContent is the data of both templates. An empty field hides its section.
type mailContent struct {
	Language      model.Locale
	Heading       string
	Introduction  string
	ClaimLabel    string
	ClaimTitle    string
	Rating        *locale.Rating
	Credit        string
	ReasonLabel   string
	ReasonLines   []string
	LinkLabel     string
	Link          string
	RefCodesLabel string
	RefCodes      string
	PrivacyNote   string
}

func composeMessage(ticket model.Ticket, email string, outcome reportOutcome, publicURL string) (Message, error) {
	location, err := url.Parse(publicURL)
	if err != nil {
		return Message{}, fmt.Errorf("parse PUBLIC_URL: %w", err)
	}
	content := buildContent(outcome, ticket.RefCodes, publicURL)
	var text, html strings.Builder
	if err := errors.Join(textTemplate.Execute(&text, content), htmlTemplate.Execute(&html, content)); err != nil {
		return Message{}, fmt.Errorf("render mail: %w", err)
	}
	return Message{
		// A digest, because the report id itself lets anyone read the report's status.
		ID:      uuid.NewSHA1(ticket.ReportID, []byte("mail")).String() + "@" + location.Hostname(),
		To:      email,
		Date:    *ticket.DueAt,
		Subject: formatSubject(content.Heading, ticket.RefCodes),
		Text:    text.String(),
		HTML:    html.String(),
	}, nil
}

// formatSubject leaves out the claim, which a lock screen would show without its rating.
func formatSubject(heading string, refCodes []string) string {
	const maxRefCodeCount = 3
	if len(refCodes) > maxRefCodeCount {
		return heading
	}
	return heading + " " + strings.Join(refCodes, ", ")
}

func buildContent(outcome reportOutcome, refCodes []string, publicURL string) mailContent {
	language, verdict := outcome.locale, outcome.verdict
	content := mailContent{
		Language:      language,
		ClaimLabel:    claimLabel.Translate(language),
		ReasonLabel:   reasonLabel.Translate(language),
		RefCodesLabel: refCodesLabel.selectForm(len(refCodes)).Translate(language),
		RefCodes:      strings.Join(refCodes, ", "),
		PrivacyNote:   privacyNote.Translate(language),
	}
	if verdict == nil {
		content.Heading = rejectedHeading.selectForm(len(refCodes)).Translate(language)
		content.Introduction = rejectedIntroduction.Translate(language)
		content.ReasonLines = locale.SplitParagraphs(outcome.rejectReason)
		return content
	}
	content.Heading = verifiedHeading.selectForm(len(refCodes)).Translate(language)
	content.Link = locale.BuildVerdictURL(publicURL, verdict.ID)
	if verdict.Retraction != nil {
		content.Introduction = retractedIntroduction.Translate(language)
		content.ReasonLines = locale.SplitParagraphs(verdict.Retraction.Reason)
		content.LinkLabel = retractedLink.Translate(language)
		return content
	}
	content.Introduction = verifiedIntroduction.Translate(language)
	content.ClaimTitle = verdict.ClaimTitle
	content.Rating = new(locale.DescribeRating(language, verdict.Value))
	content.LinkLabel = verdictAction.Translate(language)
	if verdict.Publisher != nil {
		content.Credit = publisherLabel.Translate(language) + ": " + verdict.Publisher.Name
	}
	return content
}
