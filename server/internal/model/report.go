package model

import (
	"time"

	"github.com/google/uuid"
)

// ReportStatus is a report's position in the review workflow.
type ReportStatus string

// The report statuses. Verified and rejected are final.
const (
	StatusReceived ReportStatus = "received"
	StatusInReview ReportStatus = "in_review"
	StatusVerified ReportStatus = "verified"
	StatusRejected ReportStatus = "rejected"
)

// IsOpen reports whether the status can still change.
func (s ReportStatus) IsOpen() bool {
	return s == StatusReceived || s == StatusInReview
}

// IsValid reports whether s is one of the four statuses.
func (s ReportStatus) IsValid() bool {
	return s.IsOpen() || s == StatusVerified || s == StatusRejected
}

// Locale is a language of the interface and of mail.
type Locale string

// The locales.
const (
	LocaleEnglish Locale = "en"
	LocalePolish  Locale = "pl"
)

// Report is a request to check a publication. It has no e-mail address: see Ticket.
type Report struct {
	ID       uuid.UUID
	RefCode  string
	DeviceID string
	Locale   Locale
	URL      string
	URLHost  string
	// URLKey identifies the publication. It is empty for a page such as a feed, which never groups.
	URLKey      string
	Question    string
	Description string
	ReviewState
	CreatedAt time.Time
	UpdatedAt time.Time
}

// ReviewState is the part of a report that staff actions change.
type ReviewState struct {
	Status ReportStatus
	// Assignee is nil exactly when Status is received. A store writes its ID and reads the rest.
	Assignee     *StaffProfile
	RejectReason string
	VerdictID    *uuid.UUID
}

// IsAssignedTo reports whether userID is the assignee.
func (s ReviewState) IsAssignedTo(userID uuid.UUID) bool {
	return s.Assignee != nil && s.Assignee.ID == userID
}

// CheckAssignment returns why caller cannot take the report, or nil.
func (r Report) CheckAssignment(caller StaffProfile) error {
	if !r.Status.IsOpen() {
		return Errorf(CodeReportClosed, "report %s is already %s", r.RefCode, r.Status)
	}
	if r.Assignee != nil && !r.IsAssignedTo(caller.ID) {
		err := Errorf(CodeAlreadyAssigned, "report %s is assigned to %s", r.RefCode, r.Assignee.DisplayName)
		err.Assignee = r.Assignee
		return err
	}
	return nil
}

// CheckAction returns why caller cannot release, reject or answer the report, or nil.
// An editor can act on another person's report.
func (r Report) CheckAction(caller StaffProfile) error {
	if r.Status.IsOpen() && caller.Role == RoleEditor {
		return nil
	}
	return r.CheckAssignment(caller)
}

// CanInclude reports whether an action that caller takes on r also applies to duplicate: it must be
// an open report of the same publication, held by no one, by caller or by the assignee of r.
func (r Report) CanInclude(duplicate Report, caller StaffProfile) bool {
	if r.URLKey == "" || duplicate.URLKey != r.URLKey || !duplicate.Status.IsOpen() {
		return false
	}
	return duplicate.Assignee == nil || duplicate.IsAssignedTo(caller.ID) || r.IsAssignedTo(duplicate.Assignee.ID)
}

// Mark is a rectangle in fractions of an image's width and height.
type Mark struct {
	X float64 `json:"x"`
	Y float64 `json:"y"`
	W float64 `json:"w"`
	H float64 `json:"h"`
}

// UploadLifetime is how long an upload can be attached to a report.
const UploadLifetime = 24 * time.Hour

// Upload is a stored JPEG that no report has attached yet.
type Upload struct {
	StorageKey string
	Width      int
	Height     int
	CreatedAt  time.Time
}

// ReportImage is a screenshot of a report.
type ReportImage struct {
	ID         uuid.UUID
	StorageKey string
	Width      int
	Height     int
	Marks      []Mark
}

// QueueRow is one closed report, or a group of open reports shown as its oldest.
type QueueRow struct {
	Report      Report
	ReportCount int
	// Thumbnail is the first image of Report, if it has one.
	Thumbnail *ReportImage
}

// DuplicateSummary describes the other open reports of one report's publication.
type DuplicateSummary struct {
	Count     int
	Assignees []StaffProfile
}
