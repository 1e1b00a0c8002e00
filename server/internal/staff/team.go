package staff

import (
	"context"
	"slices"

	"github.com/google/uuid"

	"lakmus/server/internal/model"
	"lakmus/server/internal/store"
)

// ListUsers returns the team to an editor.
func (s *Service) ListUsers(ctx context.Context, caller Caller) ([]model.StaffUser, error) {
	if err := caller.CheckEditor(); err != nil {
		return nil, err
	}
	return s.Store.ListStaffUsers(ctx)
}

// AddUser lets an editor create an account.
func (s *Service) AddUser(ctx context.Context, caller Caller, input model.NewStaffUser) (model.StaffUser, error) {
	if err := caller.CheckEditor(); err != nil {
		return model.StaffUser{}, err
	}
	return s.CreateUser(ctx, input)
}

// CreateUser creates an account. It is for the operator's command line, so it checks no role.
func (s *Service) CreateUser(ctx context.Context, input model.NewStaffUser) (model.StaffUser, error) {
	input, err := input.Clean()
	if err != nil {
		return model.StaffUser{}, err
	}
	passwordHash, err := s.hashPassword(input.Password)
	if err != nil {
		return model.StaffUser{}, err
	}
	user := model.StaffUser{
		StaffProfile: model.StaffProfile{ID: uuid.New(), DisplayName: input.DisplayName, Role: input.Role},
		EmailDigest:  digestEmail(input.Email),
		PasswordHash: passwordHash,
		IsActive:     true,
		CreatedAt:    s.Now(),
	}
	return user, s.Store.RunInTransaction(ctx, func(tx store.Transaction) error { return tx.InsertStaffUser(ctx, user) })
}

// ChangeUser lets an editor change a role, reset a password, or deactivate or reactivate an account.
func (s *Service) ChangeUser(ctx context.Context, caller Caller, id uuid.UUID, change model.StaffUserChange) (model.StaffUser, error) {
	if err := caller.CheckEditor(); err != nil {
		return model.StaffUser{}, err
	}
	return s.updateUser(ctx, id, change, &caller)
}

// updateUser applies change. caller is nil for the command line. A new password revokes the user's
// sessions, but for the caller's.
func (s *Service) updateUser(ctx context.Context, id uuid.UUID, change model.StaffUserChange, caller *Caller) (model.StaffUser, error) {
	err := change.Validate()
	if err != nil {
		return model.StaffUser{}, err
	}
	var passwordHash []byte
	if change.Password != nil {
		if passwordHash, err = s.hashPassword(*change.Password); err != nil {
			return model.StaffUser{}, err
		}
	}
	var user model.StaffUser
	err = s.Store.RunInTransaction(ctx, func(tx store.Transaction) error {
		// Locking the whole team keeps two editors from removing each other at the same moment.
		team, err := tx.LockStaffUsers(ctx)
		if err != nil {
			return err
		}
		keptSessionID := uuid.Nil
		if caller != nil {
			if err := confirmCaller(ctx, tx, *caller); err != nil {
				return err
			}
			keptSessionID = caller.SessionID
		}
		if user, err = applyChange(team, id, change); err != nil {
			return err
		}
		if passwordHash != nil {
			user.PasswordHash = passwordHash
			if err := tx.DeleteSignInAttempts(ctx, user.EmailDigest); err != nil {
				return err
			}
			if err := revokeSessions(ctx, tx, id, keptSessionID); err != nil {
				return err
			}
		}
		if !user.IsActive {
			if err := s.deactivateUser(ctx, tx, id); err != nil {
				return err
			}
		}
		return tx.UpdateStaffUser(ctx, user)
	})
	return user, err
}

// confirmCaller refuses a request that was authenticated before its caller's deactivation, password
// reset or demotion, since it could undo that change.
func confirmCaller(ctx context.Context, tx store.Transaction, caller Caller) error {
	current, err := readCaller(ctx, tx, caller.SessionID)
	if err == nil && caller.Role == model.RoleEditor {
		return current.CheckEditor()
	}
	return err
}

// applyChange returns the member with the given id after change, unless that leaves no active editor.
func applyChange(team []model.StaffUser, id uuid.UUID, change model.StaffUserChange) (model.StaffUser, error) {
	index := slices.IndexFunc(team, func(user model.StaffUser) bool { return user.ID == id })
	if index < 0 {
		return model.StaffUser{}, model.Errorf(model.CodeNotFound, "staff user %s does not exist", id)
	}
	user := &team[index]
	wasActiveEditor := isActiveEditor(*user)
	if change.Role != nil {
		user.Role = *change.Role
	}
	if change.IsActive != nil {
		user.IsActive = *change.IsActive
	}
	if wasActiveEditor && !slices.ContainsFunc(team, isActiveEditor) {
		return model.StaffUser{}, model.Errorf(model.CodeLastEditor, "staff user %s is the last active editor", id)
	}
	return *user, nil
}

func isActiveEditor(user model.StaffUser) bool {
	return user.IsActive && user.Role == model.RoleEditor
}

// deactivateUser ends the user's sessions and returns their reports to the queue.
func (s *Service) deactivateUser(ctx context.Context, tx store.Transaction, userID uuid.UUID) error {
	if err := revokeSessions(ctx, tx, userID, uuid.Nil); err != nil {
		return err
	}
	reportIDs, err := tx.LockAssignedReports(ctx, userID)
	if err != nil {
		return err
	}
	if err := tx.UpdateReports(ctx, reportIDs, model.ReviewState{Status: model.StatusReceived}, s.Now()); err != nil {
		return err
	}
	return tx.Notify(ctx, store.EventQueueChanged)
}

func revokeSessions(ctx context.Context, tx store.Transaction, userID, keptSessionID uuid.UUID) error {
	if err := tx.DeleteUserSessions(ctx, userID, keptSessionID); err != nil {
		return err
	}
	return tx.Notify(ctx, store.EventSessionsRevoked)
}
