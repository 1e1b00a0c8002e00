package model

import (
	"time"
	"unicode/utf8"

	"github.com/google/uuid"
)

// Role decides what a staff member may do. Only editors have extra rights.
type Role string

// The roles.
const (
	RoleExpert        Role = "expert"
	RoleOpinionLeader Role = "opinion_leader"
	RoleEditor        Role = "editor"
)

// IsValid reports whether r is one of the three roles.
func (r Role) IsValid() bool {
	return r == RoleExpert || r == RoleOpinionLeader || r == RoleEditor
}

const (
	// MaxPasswordBytes is the longest input that bcrypt reads.
	MaxPasswordBytes = 72
	// MinPasswordLength is in Unicode code points.
	MinPasswordLength    = 10
	maxDisplayNameLength = 100
)

// StaffProfile is what other people see of a staff member.
type StaffProfile struct {
	ID          uuid.UUID `json:"id"`
	DisplayName string    `json:"displayName"`
	Role        Role      `json:"role"`
}

// CheckEditor returns a forbidden Error unless the member is an editor.
func (p StaffProfile) CheckEditor() error {
	if p.Role != RoleEditor {
		return Errorf(CodeForbidden, "this call needs the role %s, and the caller has %s", RoleEditor, p.Role)
	}
	return nil
}

// StaffUser is a staff member's account.
type StaffUser struct {
	StaffProfile
	// EmailDigest is the SHA-256 of the lowercased sign-in address, which itself is not stored.
	EmailDigest  []byte
	PasswordHash []byte
	IsActive     bool
	CreatedAt    time.Time
}

// Session backs one bearer token. Deleting it revokes the token.
type Session struct {
	ID        uuid.UUID
	UserID    uuid.UUID
	ExpiresAt time.Time
}

// NewStaffUser is the input that creates an account.
type NewStaffUser struct {
	Email       string `json:"email"`
	DisplayName string `json:"displayName"`
	Role        Role   `json:"role"`
	Password    string `json:"password"`
}

// Clean returns the input with its fields normalized, or a validation error.
func (u NewStaffUser) Clean() (NewStaffUser, error) {
	var validator Validator
	u.Email = validator.CleanEmail("email", u.Email)
	u.DisplayName = validator.CleanText("displayName", u.DisplayName, 1, maxDisplayNameLength)
	validator.Check(u.Role.IsValid(), "role", FieldInvalidValue)
	validator.Add("password", CheckPassword(u.Password))
	return u, validator.Err()
}

// StaffUserChange is the input that changes an account. A nil field stays as it is.
type StaffUserChange struct {
	Role     *Role   `json:"role,omitempty"`
	IsActive *bool   `json:"isActive,omitempty"`
	Password *string `json:"password,omitempty"`
}

// Validate returns a validation error, or nil.
func (c StaffUserChange) Validate() error {
	var validator Validator
	validator.Check(c.Role == nil || c.Role.IsValid(), "role", FieldInvalidValue)
	if c.Password != nil {
		validator.Add("password", CheckPassword(*c.Password))
	}
	return validator.Err()
}

// CheckPassword returns what is wrong with a new password, or "".
func CheckPassword(password string) FieldCode {
	switch {
	case password == "":
		return FieldRequired
	case hasInvalidCharacters(password):
		return FieldInvalidCharacters
	case utf8.RuneCountInString(password) < MinPasswordLength:
		return FieldTooShort
	case len(password) > MaxPasswordBytes:
		return FieldTooLong
	}
	return ""
}
