package postgres

import (
	"context"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"lakmus/server/internal/model"
)

const (
	staffUserColumns = `id, display_name, role, email_digest, password_hash, is_active, created_at`
	selectStaffUsers = `SELECT ` + staffUserColumns + ` FROM staff_users `
	// profileColumns reads a left join of staff_users into a nullableProfile.
	profileColumns = `staff_users.id, coalesce(staff_users.display_name, ''), coalesce(staff_users.role, '')`
)

type nullableProfile struct {
	id          *uuid.UUID
	displayName string
	role        model.Role
}

func (p nullableProfile) toProfile() *model.StaffProfile {
	if p.id == nil {
		return nil
	}
	return &model.StaffProfile{ID: *p.id, DisplayName: p.displayName, Role: p.role}
}

func getProfileID(profile *model.StaffProfile) *uuid.UUID {
	if profile == nil {
		return nil
	}
	return &profile.ID
}

func (r reader) GetStaffUserByEmail(ctx context.Context, emailDigest []byte) (model.StaffUser, error) {
	user, err := queryRow(ctx, r.db, pgx.RowToStructByName[model.StaffUser], selectStaffUsers+`WHERE email_digest = $1`, emailDigest)
	return user, wrapLookupError("staff user", err)
}

func (r reader) ListStaffUsers(ctx context.Context) ([]model.StaffUser, error) {
	users, err := queryRows(ctx, r.db, pgx.RowToStructByName[model.StaffUser], selectStaffUsers+`ORDER BY display_name, id`)
	return users, wrapError("list staff users", err)
}

func (t *transaction) LockStaffUser(ctx context.Context, id uuid.UUID) (model.StaffUser, error) {
	user, err := queryRow(ctx, t.db, pgx.RowToStructByName[model.StaffUser], selectStaffUsers+`WHERE id = $1 FOR SHARE`, id)
	return user, wrapLookupError("staff user", err)
}

// LockStaffUsers avoids FOR UPDATE, which would also block foreign key checks, outside the lock order.
func (t *transaction) LockStaffUsers(ctx context.Context) ([]model.StaffUser, error) {
	users, err := queryRows(ctx, t.db, pgx.RowToStructByName[model.StaffUser], selectStaffUsers+`ORDER BY id FOR NO KEY UPDATE`)
	return users, wrapError("lock staff users", err)
}

func (t *transaction) InsertStaffUser(ctx context.Context, user model.StaffUser) error {
	rowCount, err := execute(ctx, t.db, `
		INSERT INTO staff_users (`+staffUserColumns+`) VALUES ($1, $2, $3, $4, $5, $6, $7)
		ON CONFLICT (email_digest) DO NOTHING`,
		user.ID, user.DisplayName, user.Role, user.EmailDigest, user.PasswordHash, user.IsActive, user.CreatedAt)
	if err == nil && rowCount == 0 {
		return model.Errorf(model.CodeEmailTaken, "another staff user has this e-mail address")
	}
	return wrapError("insert staff user", err)
}

func (t *transaction) UpdateStaffUser(ctx context.Context, user model.StaffUser) error {
	_, err := execute(ctx, t.db, `UPDATE staff_users SET role = $2, is_active = $3, password_hash = $4 WHERE id = $1`,
		user.ID, user.Role, user.IsActive, user.PasswordHash)
	if err != nil {
		return wrapError("update staff user", err)
	}
	_, err = t.reserveRevisions(ctx, 1)
	return err
}
