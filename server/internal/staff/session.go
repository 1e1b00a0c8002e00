// Package staff holds sign-in, sessions and the team's accounts.
package staff

import (
	"bytes"
	"context"
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"

	"lakmus/server/internal/model"
	"lakmus/server/internal/store"
)

// SessionLifetime is how long a token is valid.
const SessionLifetime = 7 * 24 * time.Hour

// Service holds the use cases of staff accounts.
type Service struct {
	Store store.Store
	// TokenKey signs bearer tokens.
	TokenKey []byte
	// PasswordCost is the bcrypt cost of new hashes; 0 means bcrypt.DefaultCost.
	PasswordCost int
	Now          func() time.Time
}

// Token is the result of a sign-in.
type Token struct {
	Text      string
	ExpiresAt time.Time
	User      model.StaffProfile
}

// Caller is the authenticated user of a request.
type Caller struct {
	model.StaffUser
	SessionID uuid.UUID
}

var (
	errInvalidCredentials = model.Errorf(model.CodeInvalidCredentials, "email or password is incorrect")
	errUnauthorized       = model.Errorf(model.CodeUnauthorized, "the bearer token is missing, invalid, expired or revoked")
)

// SignIn checks a password and starts a session.
func (s *Service) SignIn(ctx context.Context, email, password string) (Token, error) {
	emailDigest := digestEmail(email)
	if err := s.countPasswordAttempt(ctx, emailDigest); err != nil {
		return Token{}, err
	}
	user, err := s.Store.GetStaffUserByEmail(ctx, emailDigest)
	if model.HasCode(err, model.CodeNotFound) {
		user = model.StaffUser{PasswordHash: []byte(dummyPasswordHash)}
	} else if err != nil {
		return Token{}, err
	}
	if !isPasswordCorrect(user.PasswordHash, password) || !user.IsActive {
		return Token{}, errInvalidCredentials
	}
	return s.startSession(ctx, user)
}

func (s *Service) startSession(ctx context.Context, user model.StaffUser) (Token, error) {
	session := model.Session{ID: uuid.New(), UserID: user.ID, ExpiresAt: s.Now().Add(SessionLifetime).Truncate(time.Second)}
	claims := jwt.RegisteredClaims{ID: session.ID.String(), ExpiresAt: jwt.NewNumericDate(session.ExpiresAt)}
	text, err := jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString(s.TokenKey)
	if err != nil {
		return Token{}, fmt.Errorf("sign token: %w", err)
	}
	err = s.Store.RunInTransaction(ctx, func(tx store.Transaction) error {
		// A reset or a deactivation may have been committed while the password was being compared.
		locked, err := tx.LockStaffUser(ctx, user.ID)
		if err != nil {
			return err
		}
		if !locked.IsActive || !bytes.Equal(locked.PasswordHash, user.PasswordHash) {
			return errInvalidCredentials
		}
		if err := tx.DeleteSignInAttempts(ctx, user.EmailDigest); err != nil {
			return err
		}
		return tx.InsertSession(ctx, session)
	})
	if err != nil {
		return Token{}, err
	}
	return Token{Text: text, ExpiresAt: session.ExpiresAt, User: user.StaffProfile}, nil
}

// Authenticate returns the user of a token. It reads the store, so a revocation applies at once.
func (s *Service) Authenticate(ctx context.Context, token string) (Caller, error) {
	var claims jwt.RegisteredClaims
	_, err := jwt.ParseWithClaims(token, &claims, func(*jwt.Token) (any, error) { return s.TokenKey, nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Name}), jwt.WithExpirationRequired(), jwt.WithTimeFunc(s.Now))
	if err != nil {
		return Caller{}, errUnauthorized
	}
	sessionID, err := uuid.Parse(claims.ID)
	if err != nil {
		return Caller{}, errUnauthorized
	}
	return readCaller(ctx, s.Store, sessionID)
}

// readCaller returns the present state of a session's user, unless the session is revoked.
func readCaller(ctx context.Context, reader store.Reader, sessionID uuid.UUID) (Caller, error) {
	user, err := reader.GetSessionUser(ctx, sessionID)
	if model.HasCode(err, model.CodeNotFound) {
		return Caller{}, errUnauthorized
	}
	return Caller{StaffUser: user, SessionID: sessionID}, err
}

// SignOut revokes the caller's token.
func (s *Service) SignOut(ctx context.Context, caller Caller) error {
	return s.Store.RunInTransaction(ctx, func(tx store.Transaction) error {
		if err := tx.DeleteSession(ctx, caller.SessionID); err != nil {
			return err
		}
		return tx.Notify(ctx, store.EventSessionsRevoked)
	})
}

// DeleteExpiredSessions deletes the sessions and sign-in counters that have expired.
func (s *Service) DeleteExpiredSessions(ctx context.Context) error {
	return s.Store.RunInTransaction(ctx, func(tx store.Transaction) error {
		if err := tx.DeleteExpiredSignInAttempts(ctx, s.Now()); err != nil {
			return err
		}
		return tx.DeleteExpiredSessions(ctx, s.Now())
	})
}
