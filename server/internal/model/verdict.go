package model

import (
	"slices"
	"time"

	"github.com/google/uuid"
)

// Rating is a verdict's value.
type Rating string

// The ratings.
const (
	RatingTrue         Rating = "true"
	RatingMostlyTrue   Rating = "mostly_true"
	RatingMisleading   Rating = "misleading"
	RatingFalse        Rating = "false"
	RatingUnverifiable Rating = "unverifiable"
)

// Ratings lists every rating.
var Ratings = []Rating{RatingTrue, RatingMostlyTrue, RatingMisleading, RatingFalse, RatingUnverifiable}

// IsValid reports whether r is one of Ratings.
func (r Rating) IsValid() bool {
	return slices.Contains(Ratings, r)
}

// VerdictState says whether readers can see a verdict.
type VerdictState string

// The verdict states. A retracted verdict stays published, with a Retraction.
const (
	StateDraft     VerdictState = "draft"
	StatePublished VerdictState = "published"
)

// Category is a topic by which verdicts are browsed.
type Category struct {
	ID     string `json:"id"`
	NameEn string `json:"nameEn"`
	NamePl string `json:"namePl"`
	Sort   int    `json:"sort"`
}

// ContainsCategory reports whether one of categories has the given id.
func ContainsCategory(categories []Category, id string) bool {
	return slices.ContainsFunc(categories, func(category Category) bool { return category.ID == id })
}

// Source is a document that supports a verdict.
type Source struct {
	Title string `json:"title"`
	URL   string `json:"url"`
}

// Publisher is the organization that wrote an imported verdict.
type Publisher struct {
	Name string `json:"name"`
	URL  string `json:"url"`
}

// Correction is the public note on a change to a published verdict.
type Correction struct {
	Note      string    `json:"note"`
	CreatedAt time.Time `json:"createdAt"`
}

// Retraction is the public reason why a verdict was withdrawn.
type Retraction struct {
	Reason    string    `json:"reason"`
	CreatedAt time.Time `json:"createdAt"`
}

// VerdictContent is the part of a verdict that its author writes. In a draft any field may be empty.
type VerdictContent struct {
	ClaimTitle string   `json:"claimTitle"`
	Value      Rating   `json:"value"`
	CategoryID string   `json:"categoryId"`
	Body       string   `json:"body"`
	Sources    []Source `json:"sources"`
	Question   string   `json:"question"`
	CheckedURL string   `json:"checkedUrl"`
}

// Verdict is a rating of one claim, with the report that explains it.
type Verdict struct {
	ID uuid.UUID
	// ReportID is the report that the verdict was written for. It is nil for an import.
	ReportID *uuid.UUID
	State    VerdictState
	// Version starts at 1 and grows with each save, correction and retraction.
	Version int
	VerdictContent
	// URLKey is the key of CheckedURL, or "".
	URLKey string
	// Author is nil for an import. A store writes its ID and reads the rest.
	Author *StaffProfile
	// Publisher is set on an import that is not the team's own work.
	Publisher   *Publisher
	ReviewTitle string
	// ImportKey is a digest that identifies an imported record, or "".
	ImportKey   string
	ReportCount int
	Corrections []Correction
	Retraction  *Retraction
	// PublishedAt is the zero time in a draft.
	PublishedAt time.Time
	UpdatedAt   time.Time
}

// IsListed reports whether the verdict appears in lists, searches and matches.
func (v Verdict) IsListed() bool {
	return v.State == StatePublished && v.Retraction == nil
}

// HideRetractedContent returns the verdict as readers see it. A retracted one keeps only its claim:
// the rest argued for a withdrawn rating, or came from a submitter and can no longer be edited.
func (v Verdict) HideRetractedContent() Verdict {
	if v.Retraction != nil {
		v.VerdictContent = VerdictContent{ClaimTitle: v.ClaimTitle, CategoryID: v.CategoryID, Sources: []Source{}}
		v.ReviewTitle = ""
	}
	return v
}

// CheckCorrection returns why caller cannot change the published verdict, or nil.
func (v Verdict) CheckCorrection(caller StaffProfile) error {
	isAuthor := v.Author != nil && v.Author.ID == caller.ID
	if !isAuthor && caller.Role != RoleEditor {
		return Errorf(CodeForbidden, "only its author or an editor can change verdict %s", v.ID)
	}
	if v.Retraction != nil {
		return Errorf(CodeVerdictRetracted, "verdict %s is retracted", v.ID)
	}
	return nil
}

// CheckVersion returns a stale_version Error unless version is the verdict's.
func (v Verdict) CheckVersion(version int) error {
	if version != v.Version {
		return Errorf(CodeStaleVersion, "version is %d, but the verdict is at version %d", version, v.Version)
	}
	return nil
}

// GetCurrentVersion returns the verdict's present content.
func (v Verdict) GetCurrentVersion() VerdictVersion {
	return VerdictVersion{VerdictID: v.ID, Version: v.Version, Content: v.VerdictContent, UpdatedAt: v.UpdatedAt}
}

// VerdictVersion is a verdict's content at one version.
type VerdictVersion struct {
	VerdictID uuid.UUID
	Version   int
	Content   VerdictContent
	UpdatedAt time.Time
}

// VerdictCard is a listed verdict as a list shows it.
type VerdictCard struct {
	ID            uuid.UUID `json:"id"`
	ClaimTitle    string    `json:"claimTitle"`
	Value         Rating    `json:"value"`
	CategoryID    string    `json:"categoryId"`
	PublishedAt   time.Time `json:"publishedAt"`
	ReportCount   int       `json:"reportCount"`
	PublisherName string    `json:"publisherName,omitempty"`
}

// VerdictChange is the searchable state of a published verdict at its latest revision.
type VerdictChange struct {
	ID          uuid.UUID
	Revision    int64
	IsRetracted bool
	ClaimTitle  string
	ReviewTitle string
	CategoryID  string
}

// MatchType says how a Match was found.
type MatchType string

// The match types.
const (
	MatchByURL  MatchType = "url"
	MatchByText MatchType = "text"
)

// Match is a verdict that may already answer a link or a text.
type Match struct {
	Verdict       VerdictCard `json:"verdict"`
	MatchType     MatchType   `json:"matchType"`
	IsStrongMatch bool        `json:"isStrongMatch"`
}
