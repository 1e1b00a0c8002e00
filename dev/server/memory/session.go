package memory

import (
	"context"
	"maps"
	"time"

	"github.com/google/uuid"

	"lakmus/server/internal/model"
)

type attemptCounter struct {
	count     int
	expiresAt time.Time
}

func (r reader) GetSessionUser(_ context.Context, sessionID uuid.UUID) (model.StaffUser, error) {
	tables := r.getTables()
	session, exists := tables.sessions[sessionID]
	if !exists {
		return model.StaffUser{}, newNotFoundError("session")
	}
	return cloneStaffUser(tables.staffUsers[session.UserID]), nil
}

func (t *transaction) InsertSession(_ context.Context, session model.Session) error {
	t.tables.sessions[session.ID] = session
	return nil
}

func (t *transaction) DeleteSession(_ context.Context, id uuid.UUID) error {
	delete(t.tables.sessions, id)
	return nil
}

func (t *transaction) DeleteUserSessions(_ context.Context, userID, keptSessionID uuid.UUID) error {
	maps.DeleteFunc(t.tables.sessions, func(id uuid.UUID, session model.Session) bool {
		return session.UserID == userID && id != keptSessionID
	})
	return nil
}

func (t *transaction) DeleteExpiredSessions(_ context.Context, now time.Time) error {
	maps.DeleteFunc(t.tables.sessions, func(_ uuid.UUID, session model.Session) bool { return !session.ExpiresAt.After(now) })
	return nil
}

func (t *transaction) IncrementSignInAttempts(_ context.Context, emailDigest []byte, now, expiresAt time.Time) (int, error) {
	counter := t.tables.signInAttempts[string(emailDigest)]
	if !counter.expiresAt.After(now) {
		counter = attemptCounter{expiresAt: expiresAt}
	}
	counter.count++
	t.tables.signInAttempts[string(emailDigest)] = counter
	return counter.count, nil
}

func (t *transaction) DeleteSignInAttempts(_ context.Context, emailDigest []byte) error {
	delete(t.tables.signInAttempts, string(emailDigest))
	return nil
}

func (t *transaction) DeleteExpiredSignInAttempts(_ context.Context, now time.Time) error {
	maps.DeleteFunc(t.tables.signInAttempts, func(_ string, counter attemptCounter) bool { return !counter.expiresAt.After(now) })
	return nil
}
