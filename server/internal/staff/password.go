package staff

import (
	"cmp"
	"context"
	"crypto/sha256"
	"fmt"
	"strings"
	"time"

	"golang.org/x/crypto/bcrypt"

	"lakmus/server/internal/model"
	"lakmus/server/internal/store"
)

const (
	maxPasswordAttempts   = 10
	passwordAttemptWindow = 15 * time.Minute
)

// dummyPasswordHash is compared for an unknown address, so that the answer takes as long as for a
// known one. It has bcrypt.DefaultCost.
const dummyPasswordHash = "$2a$10$cTVPuKkLHM832QlDGjnGAOO6zeQAMi5L6B2DzMGoaCjNJhaRTzdm6"

// digestEmail returns the lookup key of a sign-in address.
func digestEmail(email string) []byte {
	// An invalid address keeps its trimmed text, and so matches no account.
	email, _ = model.CleanEmail(email)
	digest := sha256.Sum256([]byte(strings.ToLower(email)))
	return digest[:]
}

func (s *Service) hashPassword(password string) ([]byte, error) {
	hash, err := bcrypt.GenerateFromPassword([]byte(password), cmp.Or(s.PasswordCost, bcrypt.DefaultCost))
	if err != nil {
		return nil, fmt.Errorf("hash password: %w", err)
	}
	return hash, nil
}

func isPasswordCorrect(hash []byte, password string) bool {
	return len(password) <= model.MaxPasswordBytes && bcrypt.CompareHashAndPassword(hash, []byte(password)) == nil
}

// countPasswordAttempt throttles guesses at one account across replicas. It counts before the
// password is compared, so parallel guesses count too. A correct password clears the counter.
func (s *Service) countPasswordAttempt(ctx context.Context, emailDigest []byte) error {
	var attemptCount int
	err := s.Store.RunInTransaction(ctx, func(tx store.Transaction) (err error) {
		now := s.Now()
		attemptCount, err = tx.IncrementSignInAttempts(ctx, emailDigest, now, now.Add(passwordAttemptWindow))
		return err
	})
	if err == nil && attemptCount > maxPasswordAttempts {
		return model.Errorf(model.CodeRateLimited, "an account allows %d failed sign-ins in %s", maxPasswordAttempts, passwordAttemptWindow)
	}
	return err
}

// ChangePassword sets the caller's own password, and revokes the caller's other tokens.
func (s *Service) ChangePassword(ctx context.Context, caller Caller, currentPassword, newPassword string) error {
	if code := model.CheckPassword(newPassword); code != "" {
		return model.NewFieldError("newPassword", code)
	}
	if err := s.countPasswordAttempt(ctx, caller.EmailDigest); err != nil {
		return err
	}
	if !isPasswordCorrect(caller.PasswordHash, currentPassword) {
		return model.NewFieldError("currentPassword", model.FieldIncorrectPassword)
	}
	_, err := s.updateUser(ctx, caller.ID, model.StaffUserChange{Password: &newPassword}, &caller)
	return err
}

// ResetPassword sets the password of the account with the given address, and revokes its tokens.
// It is for the operator's command line, so it checks no role.
func (s *Service) ResetPassword(ctx context.Context, email, password string) error {
	user, err := s.Store.GetStaffUserByEmail(ctx, digestEmail(email))
	if model.HasCode(err, model.CodeNotFound) {
		return model.Errorf(model.CodeNotFound, "no staff account has this email")
	}
	if err != nil {
		return err
	}
	_, err = s.updateUser(ctx, user.ID, model.StaffUserChange{Password: &password}, nil)
	return err
}
