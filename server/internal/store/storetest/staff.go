package storetest

import (
	"testing"

	"github.com/google/uuid"

	"lakmus/server/internal/model"
	"lakmus/server/internal/store"
)

func newNumberedUser(number byte, displayName string) model.StaffUser {
	user := NewStaffUser(displayName)
	user.ID = newID(number)
	return user
}

var staffContract = contract{
	"GetStaffUserByEmailReturnsEveryField": func(t *testing.T, db store.Store) {
		createUser(t, db, "Other")
		expected := createUser(t, db, "Expert")

		actual, err := db.GetStaffUserByEmail(t.Context(), expected.EmailDigest)

		assertResult(t, expected, actual, err)
	},

	"GetStaffUserByEmailReturnsNotFound": func(t *testing.T, db store.Store) {
		createUser(t, db, "Expert")

		_, err := db.GetStaffUserByEmail(t.Context(), []byte("unknown"))

		assertErrorCode(t, model.CodeNotFound, err)
	},

	"InsertStaffUserRefusesUsedEmail": func(t *testing.T, db store.Store) {
		user := NewStaffUser("Other")
		user.EmailDigest = createUser(t, db, "Expert").EmailDigest

		err := db.RunInTransaction(t.Context(), func(tx store.Transaction) error { return tx.InsertStaffUser(t.Context(), user) })

		assertErrorCode(t, model.CodeEmailTaken, err)
	},

	"ListStaffUsersListsAllByNameThenID": func(t *testing.T, db store.Store) {
		expected := []model.StaffUser{newNumberedUser(3, "Editor"), newNumberedUser(1, "Expert"), newNumberedUser(2, "Expert")}
		expected[1].IsActive = false
		insertUsers(t, db, expected[2], expected[1], expected[0])

		actual, err := db.ListStaffUsers(t.Context())

		assertResult(t, expected, actual, err)
	},

	"LockStaffUserReturnsNotFound": func(t *testing.T, db store.Store) {
		_, err := writeAndReturn(t, db, func(tx store.Transaction) (model.StaffUser, error) {
			return tx.LockStaffUser(t.Context(), uuid.New())
		})

		assertErrorCode(t, model.CodeNotFound, err)
	},

	"LockStaffUsersListsByID": func(t *testing.T, db store.Store) {
		first, second := newNumberedUser(1, "Expert"), newNumberedUser(2, "Editor")
		insertUsers(t, db, second, first)

		actual, err := writeAndReturn(t, db, func(tx store.Transaction) ([]model.StaffUser, error) { return tx.LockStaffUsers(t.Context()) })

		assertResult(t, []model.StaffUser{first, second}, actual, err)
	},

	"UpdateStaffUserWritesOnlyRoleActivityAndPassword": func(t *testing.T, db store.Store) {
		expected, other := createUser(t, db, "Expert"), createUser(t, db, "Other")
		expected.Role, expected.IsActive, expected.PasswordHash = model.RoleEditor, false, []byte("new hash")
		changed := expected
		changed.DisplayName, changed.EmailDigest = "Changed", []byte("changed")

		Write(t, db, func(tx store.Transaction) error { return tx.UpdateStaffUser(t.Context(), changed) })

		actual, err := db.ListStaffUsers(t.Context())
		assertResult(t, []model.StaffUser{expected, other}, actual, err)
	},
}
