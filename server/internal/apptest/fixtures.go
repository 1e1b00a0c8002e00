package apptest

import (
	"bytes"
	"crypto/rand"
	"image"
	"image/jpeg"
	"mime/multipart"
	"net/http"

	"github.com/google/uuid"

	"lakmus/server/internal/api"
	"lakmus/server/internal/model"
	"lakmus/server/internal/testutil"
)

// Member is a signed-in staff member. Its embedded Client sends the token.
type Member struct {
	Client
	model.StaffProfile
	Email    string
	Password string
	Token    string
}

// CreateMember creates an account with random credentials, and signs it in.
func (s *Server) CreateMember(role model.Role) Member {
	s.t.Helper()
	member := Member{Email: rand.Text() + "@team.example", Password: rand.Text()}
	input := model.NewStaffUser{Email: member.Email, DisplayName: "Test " + string(role), Role: role, Password: member.Password}
	_, err := s.App.Staff.CreateUser(s.t.Context(), input)
	testutil.RequireNoError(s.t, err)
	return s.SignIn(member)
}

// SignIn returns member with a new session.
func (s *Server) SignIn(member Member) Member {
	s.t.Helper()
	session := Decode[api.Session](s.Post("/staff/session", api.Credentials{Email: member.Email, Password: member.Password}), http.StatusOK)
	member.Client, member.StaffProfile, member.Token = s.WithToken(session.Token), session.User, session.Token
	return member
}

// NewSubmission returns a valid report of a new publication from a new device.
func NewSubmission() model.Submission {
	return model.Submission{
		ID:       uuid.NewString(),
		DeviceID: uuid.NewString(),
		URL:      "https://news.example/articles/" + uuid.NewString(),
		Question: "Do antibiotics cure a cold?",
		Email:    "reader@mail.example",
		Locale:   model.LocaleEnglish,
		Images:   []model.SubmittedImage{},
	}
}

// NewPublication returns the input that publishes a complete verdict.
func NewPublication() model.VerdictSubmission {
	return model.VerdictSubmission{Publish: true, VerdictInput: model.VerdictInput{
		ClaimTitle: "Antibiotics cure a cold",
		Value:      model.RatingFalse,
		CategoryID: "health",
		Body:       "Colds are caused by viruses, and antibiotics act on bacteria.",
		Sources:    []model.Source{{Title: "Common cold", URL: "https://health.example/cold"}},
	}}
}

// Submit sends a report that must be accepted.
func (c Client) Submit(submission model.Submission) api.Receipt {
	c.t.Helper()
	return Decode[api.Receipt](c.Post("/reports", submission), http.StatusCreated)
}

// SubmitURL sends a report of link from a new device, and returns its id.
func (c Client) SubmitURL(link string) uuid.UUID {
	c.t.Helper()
	submission := NewSubmission()
	submission.URL = link
	return c.Submit(submission).ID
}

// Act posts a staff action, such as "assign", on a report.
func (c Client) Act(reportID uuid.UUID, action string, body any) Response {
	c.t.Helper()
	return c.Post("/staff/reports/"+reportID.String()+"/"+action, body)
}

// SaveVerdict saves or publishes a report's verdict, which must be accepted.
func (c Client) SaveVerdict(reportID uuid.UUID, submission model.VerdictSubmission) api.SavedVerdict {
	c.t.Helper()
	return Decode[api.SavedVerdict](c.Act(reportID, "verdict", submission), http.StatusOK)
}

// Publish answers a new report with publication, and returns the verdict's id.
func (c Client) Publish(publication model.VerdictSubmission) uuid.UUID {
	c.t.Helper()
	return c.SaveVerdict(c.Submit(NewSubmission()).ID, publication).ID
}

// GetReport returns a report as staff see it.
func (c Client) GetReport(id uuid.UUID) api.StaffReport {
	c.t.Helper()
	return Decode[api.StaffReport](c.Get("/staff/reports/"+id.String()), http.StatusOK)
}

// GetQueue returns a page of the queue. query is the text after the question mark.
func (c Client) GetQueue(query string) api.QueuePage {
	c.t.Helper()
	return Decode[api.QueuePage](c.Get("/staff/queue?"+query), http.StatusOK)
}

// GetVerdict returns a verdict as readers see it.
func (c Client) GetVerdict(id uuid.UUID) api.Verdict {
	c.t.Helper()
	return Decode[api.Verdict](c.Get("/verdicts/"+id.String()), http.StatusOK)
}

// ListVerdicts returns a page of verdicts. query is the text after the question mark.
func (c Client) ListVerdicts(query string) api.VerdictPage {
	c.t.Helper()
	return Decode[api.VerdictPage](c.Get("/verdicts?"+query), http.StatusOK)
}

// PostFile sends content to /uploads as the named multipart field.
func (c Client) PostFile(field string, content []byte) Response {
	c.t.Helper()
	var body bytes.Buffer
	form := multipart.NewWriter(&body)
	part, err := form.CreateFormFile(field, "screenshot.jpg")
	testutil.RequireNoError(c.t, err)
	_, err = part.Write(content)
	testutil.RequireNoError(c.t, err)
	testutil.RequireNoError(c.t, form.Close())
	return c.WithHeader("Content-Type", form.FormDataContentType()).Post("/uploads", body.Bytes())
}

// UploadImage uploads a JPEG of 40 by 80 pixels, and returns its storage key.
func (c Client) UploadImage() string {
	c.t.Helper()
	var content bytes.Buffer
	testutil.RequireNoError(c.t, jpeg.Encode(&content, image.NewGray(image.Rect(0, 0, 40, 80)), nil))
	return Decode[api.Upload](c.PostFile("file", content.Bytes()), http.StatusCreated).StorageKey
}
