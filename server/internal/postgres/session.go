package postgres

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"lakmus/server/internal/model"
)

func (r reader) GetSessionUser(ctx context.Context, sessionID uuid.UUID) (model.StaffUser, error) {
	user, err := queryRow(ctx, r.db, pgx.RowToStructByName[model.StaffUser],
		selectStaffUsers+`WHERE id = (SELECT user_id FROM staff_sessions WHERE staff_sessions.id = $1)`, sessionID)
	return user, wrapLookupError("session", err)
}

func (t *transaction) InsertSession(ctx context.Context, session model.Session) error {
	_, err := execute(ctx, t.db, `INSERT INTO staff_sessions (id, user_id, expires_at) VALUES ($1, $2, $3)`,
		session.ID, session.UserID, session.ExpiresAt)
	return wrapError("insert session", err)
}

func (t *transaction) DeleteSession(ctx context.Context, id uuid.UUID) error {
	_, err := execute(ctx, t.db, `DELETE FROM staff_sessions WHERE id = $1`, id)
	return wrapError("delete session", err)
}

func (t *transaction) DeleteUserSessions(ctx context.Context, userID, keptSessionID uuid.UUID) error {
	_, err := execute(ctx, t.db, `DELETE FROM staff_sessions WHERE user_id = $1 AND id <> $2`, userID, keptSessionID)
	return wrapError("delete user sessions", err)
}

func (t *transaction) DeleteExpiredSessions(ctx context.Context, now time.Time) error {
	_, err := execute(ctx, t.db, `DELETE FROM staff_sessions WHERE expires_at <= $1`, now)
	return wrapError("delete expired sessions", err)
}

func (t *transaction) IncrementSignInAttempts(ctx context.Context, emailDigest []byte, now, expiresAt time.Time) (int, error) {
	attemptCount, err := queryRow(ctx, t.db, pgx.RowTo[int], `
		INSERT INTO sign_in_attempts AS attempts (email_digest, attempt_count, expires_at) VALUES ($1, 1, $3)
		ON CONFLICT (email_digest) DO UPDATE SET
			attempt_count = CASE WHEN attempts.expires_at > $2 THEN attempts.attempt_count + 1 ELSE 1 END,
			expires_at = CASE WHEN attempts.expires_at > $2 THEN attempts.expires_at ELSE $3 END
		RETURNING attempt_count`, emailDigest, now, expiresAt)
	return attemptCount, wrapError("increment sign-in attempts", err)
}

func (t *transaction) DeleteSignInAttempts(ctx context.Context, emailDigest []byte) error {
	_, err := execute(ctx, t.db, `DELETE FROM sign_in_attempts WHERE email_digest = $1`, emailDigest)
	return wrapError("delete sign-in attempts", err)
}

func (t *transaction) DeleteExpiredSignInAttempts(ctx context.Context, now time.Time) error {
	_, err := execute(ctx, t.db, `DELETE FROM sign_in_attempts WHERE expires_at <= $1`, now)
	return wrapError("delete expired sign-in attempts", err)
}
