package memory

import (
	"bytes"
	"cmp"
	"context"
	"maps"
	"slices"

	"github.com/google/uuid"

	"lakmus/server/internal/model"
)

func cloneStaffUser(user model.StaffUser) model.StaffUser {
	user.EmailDigest, user.PasswordHash = cloneSlice(user.EmailDigest), cloneSlice(user.PasswordHash)
	user.CreatedAt = normalizeTime(user.CreatedAt)
	return user
}

func compareDisplayNames(a, b model.StaffUser) int {
	return cmp.Or(cmp.Compare(a.DisplayName, b.DisplayName), compareIDs(a.ID, b.ID))
}

// getCurrentProfile returns the stored profile with the ID of profile, or nil for nil.
func (t *tables) getCurrentProfile(profile *model.StaffProfile) *model.StaffProfile {
	if profile == nil {
		return nil
	}
	return new(t.staffUsers[profile.ID].StaffProfile)
}

func (r reader) GetStaffUserByEmail(_ context.Context, emailDigest []byte) (model.StaffUser, error) {
	for _, user := range r.getTables().staffUsers {
		if bytes.Equal(user.EmailDigest, emailDigest) {
			return cloneStaffUser(user), nil
		}
	}
	return model.StaffUser{}, newNotFoundError("staff user")
}

func (r reader) ListStaffUsers(context.Context) ([]model.StaffUser, error) {
	return mapRows(slices.SortedFunc(maps.Values(r.getTables().staffUsers), compareDisplayNames), cloneStaffUser), nil
}

func (t *transaction) LockStaffUser(_ context.Context, id uuid.UUID) (model.StaffUser, error) {
	user, exists := t.tables.staffUsers[id]
	if !exists {
		return model.StaffUser{}, newNotFoundError("staff user")
	}
	return cloneStaffUser(user), nil
}

func (t *transaction) LockStaffUsers(context.Context) ([]model.StaffUser, error) {
	ids := slices.Collect(maps.Keys(t.tables.staffUsers))
	return mapRows(selectByID(t.tables.staffUsers, ids), cloneStaffUser), nil
}

func (t *transaction) InsertStaffUser(ctx context.Context, user model.StaffUser) error {
	if _, err := t.GetStaffUserByEmail(ctx, user.EmailDigest); err == nil {
		return model.Errorf(model.CodeEmailTaken, "another staff user has this e-mail address")
	}
	t.tables.staffUsers[user.ID] = cloneStaffUser(user)
	return nil
}

func (t *transaction) UpdateStaffUser(_ context.Context, user model.StaffUser) error {
	if stored, exists := t.tables.staffUsers[user.ID]; exists {
		stored.Role, stored.IsActive, stored.PasswordHash = user.Role, user.IsActive, user.PasswordHash
		t.tables.staffUsers[user.ID] = cloneStaffUser(stored)
	}
	t.tables.lastRevision++
	return nil
}
