package storetest

import (
	"testing"

	"github.com/google/uuid"

	"lakmus/server/internal/model"
	"lakmus/server/internal/store"
	"lakmus/server/internal/testutil"
)

const signInWindowMinutes = 15

// createSession returns the id of a session that expires at addMinutes(minutes).
func createSession(t *testing.T, db store.Store, user model.StaffUser, minutes int) uuid.UUID {
	t.Helper()
	session := model.Session{ID: uuid.New(), UserID: user.ID, ExpiresAt: addMinutes(minutes)}
	Write(t, db, func(tx store.Transaction) error { return tx.InsertSession(t.Context(), session) })
	return session.ID
}

func selectStoredSessions(t *testing.T, db store.Store, sessionIDs ...uuid.UUID) (storedIDs []uuid.UUID) {
	t.Helper()
	for _, sessionID := range sessionIDs {
		if _, err := db.GetSessionUser(t.Context(), sessionID); !model.HasCode(err, model.CodeNotFound) {
			testutil.RequireNoError(t, err)
			storedIDs = append(storedIDs, sessionID)
		}
	}
	return storedIDs
}

// incrementAttempts records an attempt at addMinutes(minutes) and returns the counter.
func incrementAttempts(t *testing.T, db store.Store, emailDigest string, minutes int) int {
	t.Helper()
	count, err := writeAndReturn(t, db, func(tx store.Transaction) (int, error) {
		return tx.IncrementSignInAttempts(t.Context(), []byte(emailDigest), addMinutes(minutes), addMinutes(minutes+signInWindowMinutes))
	})
	testutil.RequireNoError(t, err)
	return count
}

var sessionContract = contract{
	"GetSessionUserReturnsUserOfExpiredSession": func(t *testing.T, db store.Store) {
		createUser(t, db, "Other")
		expected := createUser(t, db, "Expert")

		actual, err := db.GetSessionUser(t.Context(), createSession(t, db, expected, -1))

		assertResult(t, expected, actual, err)
	},

	"DeleteSessionDeletesOneSession": func(t *testing.T, db store.Store) {
		user := createUser(t, db, "Expert")
		deleted, kept := createSession(t, db, user, 1), createSession(t, db, user, 1)

		Write(t, db, func(tx store.Transaction) error { return tx.DeleteSession(t.Context(), deleted) })

		testutil.AssertEqual(t, []uuid.UUID{kept}, selectStoredSessions(t, db, deleted, kept))
	},

	"DeleteUserSessionsKeepsNamedSession": func(t *testing.T, db store.Store) {
		user := createUser(t, db, "Expert")
		deleted, kept := createSession(t, db, user, 1), createSession(t, db, user, 1)

		Write(t, db, func(tx store.Transaction) error { return tx.DeleteUserSessions(t.Context(), user.ID, kept) })

		testutil.AssertEqual(t, []uuid.UUID{kept}, selectStoredSessions(t, db, deleted, kept))
	},

	"DeleteUserSessionsKeepsSessionsOfOtherUsers": func(t *testing.T, db store.Store) {
		user := createUser(t, db, "Expert")
		deleted, kept := createSession(t, db, user, 1), createSession(t, db, createUser(t, db, "Other"), 1)

		Write(t, db, func(tx store.Transaction) error { return tx.DeleteUserSessions(t.Context(), user.ID, uuid.Nil) })

		testutil.AssertEqual(t, []uuid.UUID{kept}, selectStoredSessions(t, db, deleted, kept))
	},

	"DeleteExpiredSessionsDeletesUpToNow": func(t *testing.T, db store.Store) {
		user := createUser(t, db, "Expert")
		deleted, kept := createSession(t, db, user, 0), createSession(t, db, user, 1)

		Write(t, db, func(tx store.Transaction) error { return tx.DeleteExpiredSessions(t.Context(), BaseTime) })

		testutil.AssertEqual(t, []uuid.UUID{kept}, selectStoredSessions(t, db, deleted, kept))
	},

	"IncrementSignInAttemptsCountsEachDigestSeparately": func(t *testing.T, db store.Store) {
		actual := []int{incrementAttempts(t, db, "a", 0), incrementAttempts(t, db, "a", 1), incrementAttempts(t, db, "b", 2)}

		testutil.AssertEqual(t, []int{1, 2, 1}, actual)
	},

	"IncrementSignInAttemptsRestartsAtExpiryOfFirstAttempt": func(t *testing.T, db store.Store) {
		var actual []int
		for _, minutes := range []int{0, signInWindowMinutes - 1, signInWindowMinutes, signInWindowMinutes + 1} {
			actual = append(actual, incrementAttempts(t, db, "a", minutes))
		}

		testutil.AssertEqual(t, []int{1, 2, 1, 2}, actual)
	},

	"DeleteSignInAttemptsRestartsOneCounter": func(t *testing.T, db store.Store) {
		incrementAttempts(t, db, "deleted", 0)
		incrementAttempts(t, db, "kept", 0)

		Write(t, db, func(tx store.Transaction) error { return tx.DeleteSignInAttempts(t.Context(), []byte("deleted")) })

		testutil.AssertEqual(t, []int{1, 2}, []int{incrementAttempts(t, db, "deleted", 1), incrementAttempts(t, db, "kept", 1)})
	},

	"DeleteExpiredSignInAttemptsDeletesUpToNow": func(t *testing.T, db store.Store) {
		incrementAttempts(t, db, "deleted", 0)
		incrementAttempts(t, db, "kept", 1)

		Write(t, db, func(tx store.Transaction) error {
			return tx.DeleteExpiredSignInAttempts(t.Context(), addMinutes(signInWindowMinutes))
		})

		// An attempt before both expiries restarts only a counter that was deleted.
		testutil.AssertEqual(t, []int{1, 2}, []int{incrementAttempts(t, db, "deleted", 2), incrementAttempts(t, db, "kept", 2)})
	},
}
