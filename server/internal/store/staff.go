package store

import (
	"context"
	"time"

	"github.com/google/uuid"

	"lakmus/server/internal/model"
)

// StaffReader reads accounts and sessions.
type StaffReader interface {
	GetStaffUserByEmail(ctx context.Context, emailDigest []byte) (model.StaffUser, error)
	// GetSessionUser returns the user of a stored session, whatever its expiry.
	GetSessionUser(ctx context.Context, sessionID uuid.UUID) (model.StaffUser, error)
	// ListStaffUsers lists active and inactive users by (DisplayName, ID).
	ListStaffUsers(ctx context.Context) ([]model.StaffUser, error)
}

// StaffWriter locks and writes accounts and sessions.
type StaffWriter interface {
	// LockStaffUser takes a shared lock, which keeps LockStaffUsers and UpdateStaffUser waiting.
	LockStaffUser(ctx context.Context, id uuid.UUID) (model.StaffUser, error)
	// LockStaffUsers takes an exclusive lock on every user, and returns them in id order.
	LockStaffUsers(ctx context.Context) ([]model.StaffUser, error)
	// InsertStaffUser returns a model.Error with the code email_taken when EmailDigest is in use.
	InsertStaffUser(ctx context.Context, user model.StaffUser) error
	// UpdateStaffUser writes Role, IsActive and PasswordHash.
	UpdateStaffUser(ctx context.Context, user model.StaffUser) error

	InsertSession(ctx context.Context, session model.Session) error
	DeleteSession(ctx context.Context, id uuid.UUID) error
	// DeleteUserSessions deletes all of the user's sessions but keptSessionID, which may be uuid.Nil.
	DeleteUserSessions(ctx context.Context, userID, keptSessionID uuid.UUID) error
	// DeleteExpiredSessions deletes the sessions whose ExpiresAt is not after now.
	DeleteExpiredSessions(ctx context.Context, now time.Time) error

	// IncrementSignInAttempts adds one to the counter of emailDigest and returns it. A counter that
	// is absent, or whose expiry is not after now, restarts at 1 and expires at expiresAt.
	IncrementSignInAttempts(ctx context.Context, emailDigest []byte, now, expiresAt time.Time) (int, error)
	DeleteSignInAttempts(ctx context.Context, emailDigest []byte) error
	// DeleteExpiredSignInAttempts deletes the counters whose expiry is not after now.
	DeleteExpiredSignInAttempts(ctx context.Context, now time.Time) error
}
