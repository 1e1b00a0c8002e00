package api_test

import (
	"crypto/rand"
	"net/http"
	"strings"
	"testing"
	"time"

	"lakmus/server/internal/api"
	"lakmus/server/internal/apptest"
	"lakmus/server/internal/model"
	"lakmus/server/internal/staff"
	"lakmus/server/internal/testutil"
)

func signIn(server *apptest.Server, email, password string) apptest.Response {
	return server.Post("/staff/session", api.Credentials{Email: email, Password: password})
}

func failSignIns(server *apptest.Server, member apptest.Member, count int) {
	for range count {
		signIn(server, member.Email, "incorrect").ExpectProblem(http.StatusUnauthorized, model.CodeInvalidCredentials)
	}
}

func changePassword(member apptest.Member, currentPassword, newPassword string) apptest.Response {
	return member.Send(http.MethodPut, "/staff/password", api.PasswordChange{CurrentPassword: currentPassword, NewPassword: newPassword})
}

func TestSignInAcceptsAddressAsTyped(t *testing.T) {
	t.Parallel()
	server, expert := startWithMember(t, model.RoleExpert)

	signIn(server, " "+strings.ToLower(expert.Email)+" ", expert.Password).ExpectStatus(http.StatusOK)
}

func TestSignInDoesNotRevealWhetherAccountExists(t *testing.T) {
	t.Parallel()
	server, expert := startWithMember(t, model.RoleExpert)
	expected := signIn(server, expert.Email, "incorrect").ExpectStatus(http.StatusUnauthorized)

	actual := signIn(server, "unknown@team.example", "incorrect")

	testutil.AssertEqual(t, string(expected.Body), string(actual.Body))
}

func TestSignInRefusesPasswordWithSuffixPast72Bytes(t *testing.T) {
	t.Parallel()
	server, expert := startWithMember(t, model.RoleExpert)
	longestPassword := strings.Repeat("p", model.MaxPasswordBytes)
	changePassword(expert, expert.Password, longestPassword).ExpectStatus(http.StatusNoContent)

	signIn(server, expert.Email, longestPassword+"suffix").ExpectStatus(http.StatusUnauthorized)
}

func TestTenFailedSignInsThrottleAccount(t *testing.T) {
	t.Parallel()
	server, expert := startWithMember(t, model.RoleExpert)
	failSignIns(server, expert, 10)

	signIn(server, expert.Email, expert.Password).ExpectProblem(http.StatusTooManyRequests, model.CodeRateLimited)
}

func TestParallelGuessesShareAccountThrottle(t *testing.T) {
	t.Parallel()
	server, expert := startWithMember(t, model.RoleExpert)

	actual := countStatuses(15, func(int) apptest.Response { return signIn(server, expert.Email, "incorrect") })

	testutil.AssertEqual(t, map[int]int{http.StatusUnauthorized: 10, http.StatusTooManyRequests: 5}, actual)
}

func TestAccountThrottleCoversPasswordChange(t *testing.T) {
	t.Parallel()
	server, expert := startWithMember(t, model.RoleExpert)
	failSignIns(server, expert, 10)

	changePassword(expert, expert.Password, rand.Text()).ExpectProblem(http.StatusTooManyRequests, model.CodeRateLimited)
}

func TestAccountThrottleEndsAfter15Minutes(t *testing.T) {
	t.Parallel()
	server, expert := startWithMember(t, model.RoleExpert)
	failSignIns(server, expert, 10)
	server.AdvanceClock(15 * time.Minute)

	signIn(server, expert.Email, expert.Password).ExpectStatus(http.StatusOK)
}

func TestSuccessfulSignInClearsFailures(t *testing.T) {
	t.Parallel()
	server, expert := startWithMember(t, model.RoleExpert)
	failSignIns(server, expert, 9)
	server.SignIn(expert)

	signIn(server, expert.Email, expert.Password).ExpectStatus(http.StatusOK)
}

func TestChangePasswordRevokesOnlyOtherTokens(t *testing.T) {
	t.Parallel()
	server, expert := startWithMember(t, model.RoleExpert)
	otherPhone := server.SignIn(expert)

	changePassword(expert, expert.Password, rand.Text()).ExpectStatus(http.StatusNoContent)

	otherPhone.Get("/staff/session").ExpectStatus(http.StatusUnauthorized)
	expert.Get("/staff/session").ExpectStatus(http.StatusOK)
}

func TestChangePasswordRequiresCurrentPassword(t *testing.T) {
	t.Parallel()
	_, expert := startWithMember(t, model.RoleExpert)

	changePassword(expert, "incorrect", rand.Text()).ExpectFieldError("currentPassword", model.FieldIncorrectPassword)
}

func TestChangePasswordRefusesShortPassword(t *testing.T) {
	t.Parallel()
	_, expert := startWithMember(t, model.RoleExpert)

	changePassword(expert, expert.Password, "short").ExpectFieldError("newPassword", model.FieldTooShort)
}

func TestExpiryJobDeletesExpiredSessions(t *testing.T) {
	t.Parallel()
	server, _ := startWithMember(t, model.RoleExpert)
	server.AdvanceClock(staff.SessionLifetime)

	testutil.RequireNoError(t, server.App.DeleteExpiredData(t.Context()))

	testutil.AssertEqual(t, 0, countRows(t, server, "staff_sessions"))
}
