package api

import (
	"context"
	"net/http"
	"strings"

	"lakmus/server/internal/staff"
)

type callerKey struct{}

// needsToken is true for every staff route but sign-in, so that a new route is protected by default.
func needsToken(r *http.Request) bool {
	return strings.HasPrefix(r.URL.Path, "/staff/") && getRoute(r) != "POST /staff/session"
}

func (s *server) authenticate(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		if !needsToken(r) {
			next.ServeHTTP(w, r)
			return
		}
		caller, err := s.authenticateToken(r.Context(), getBearerToken(r))
		if err != nil {
			writeError(w, r, err)
			return
		}
		next.ServeHTTP(w, r.WithContext(context.WithValue(r.Context(), callerKey{}, caller)))
	})
}

func (s *server) authenticateToken(ctx context.Context, token string) (staff.Caller, error) {
	ctx, cancel := context.WithTimeout(ctx, handlerTimeout)
	defer cancel()
	return s.Staff.Authenticate(ctx, token)
}

func getBearerToken(r *http.Request) string {
	scheme, token, _ := strings.Cut(r.Header.Get("Authorization"), " ")
	if !strings.EqualFold(scheme, "Bearer") {
		return ""
	}
	return token
}

func getCaller(ctx context.Context) staff.Caller {
	return ctx.Value(callerKey{}).(staff.Caller)
}

func (s *server) CreateSession(ctx context.Context, request CreateSessionRequestObject) (CreateSessionResponseObject, error) {
	token, err := s.Staff.SignIn(ctx, request.Body.Email, request.Body.Password)
	return CreateSession200JSONResponse{Token: token.Text, ExpiresAt: token.ExpiresAt, User: token.User}, err
}

func (s *server) GetSessionUser(ctx context.Context, _ GetSessionUserRequestObject) (GetSessionUserResponseObject, error) {
	return GetSessionUser200JSONResponse(getCaller(ctx).StaffProfile), nil
}

func (s *server) DeleteSession(ctx context.Context, _ DeleteSessionRequestObject) (DeleteSessionResponseObject, error) {
	return DeleteSession204Response{}, s.Staff.SignOut(ctx, getCaller(ctx))
}

func (s *server) ChangePassword(ctx context.Context, request ChangePasswordRequestObject) (ChangePasswordResponseObject, error) {
	return ChangePassword204Response{}, s.Staff.ChangePassword(ctx, getCaller(ctx), request.Body.CurrentPassword, request.Body.NewPassword)
}
