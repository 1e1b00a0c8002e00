package api_test

import (
	"crypto/rand"
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"

	"lakmus/server/internal/api"
	"lakmus/server/internal/apptest"
	"lakmus/server/internal/model"
	"lakmus/server/internal/staff"
	"lakmus/server/internal/testutil"
)

// staffRoute is a call that succeeds for a member who is allowed to make it.
type staffRoute struct {
	method       string
	path         string
	body         any
	isEditorOnly bool
}

// listStaffRoutes returns every staff route, with sign-out last. The verdict is by another author.
func listStaffRoutes(member apptest.Member, verdictID uuid.UUID) []staffRoute {
	return []staffRoute{
		{http.MethodGet, "/staff/session", nil, false},
		{http.MethodPut, "/staff/password", api.PasswordChange{CurrentPassword: member.Password, NewPassword: rand.Text()}, false},
		{http.MethodGet, "/staff/queue", nil, false},
		{http.MethodGet, "/staff/reports/{id}", nil, false},
		{http.MethodGet, "/staff/reports/{id}/duplicates", nil, false},
		{http.MethodGet, "/staff/reports/{id}/suggestions", nil, false},
		{http.MethodPost, "/staff/reports/{id}/assign", nil, false},
		{http.MethodPost, "/staff/reports/{id}/release", nil, false},
		{http.MethodPost, "/staff/reports/{id}/reject", satireRejection, false},
		{http.MethodPost, "/staff/reports/{id}/verdict", apptest.NewPublication(), false},
		{http.MethodPost, "/staff/reports/{id}/link", api.VerdictLink{VerdictID: verdictID.String()}, false},
		{http.MethodGet, "/staff/verdicts/{id}", nil, false},
		{http.MethodPut, "/staff/verdicts/{id}", newCorrection(), true},
		{http.MethodPost, "/staff/verdicts/{id}/retract", api.RetractionRequest{Reason: "Forged."}, true},
		{http.MethodGet, "/staff/users", nil, true},
		{http.MethodPost, "/staff/users", newStaffUser(), true},
		{http.MethodPatch, "/staff/users/{id}", model.StaffUserChange{Role: new(model.RoleOpinionLeader)}, true},
		{http.MethodDelete, "/staff/session", nil, false},
	}
}

func TestRouteTableCoversEveryProtectedOperation(t *testing.T) {
	t.Parallel()
	specification, err := apptest.LoadSpecification()
	testutil.RequireNoError(t, err)
	expected, actual := map[string]bool{}, map[string]bool{}
	for path, item := range specification.Paths.Map() {
		for method, operation := range item.Operations() {
			if operation.Security != nil {
				expected[method+" "+path] = true
			}
		}
	}

	for _, route := range listStaffRoutes(apptest.Member{}, uuid.Nil) {
		actual[route.method+" "+route.path] = true
	}

	testutil.AssertEqual(t, expected, actual)
}

func TestStaffRoutesByRole(t *testing.T) {
	t.Parallel()
	for _, role := range []model.Role{model.RoleExpert, model.RoleOpinionLeader, model.RoleEditor} {
		t.Run(string(role), func(t *testing.T) {
			t.Parallel()
			server, author, verdictID := startWithVerdict(t, model.RoleExpert)
			member := server.CreateMember(role)
			for _, route := range listStaffRoutes(member, verdictID) {
				path := strings.NewReplacer(
					"reports/{id}", "reports/"+server.SubmitURL(articleURL).String(),
					"verdicts/{id}", "verdicts/"+verdictID.String(),
					"users/{id}", "users/"+author.ID.String(),
				).Replace(route.path)

				response := member.Send(route.method, path, route.body)

				if route.isEditorOnly && role != model.RoleEditor {
					response.ExpectProblem(http.StatusForbidden, model.CodeForbidden)
				} else if response.Status >= http.StatusMultipleChoices {
					t.Errorf("%s %s: expected success, actual %d: %s", route.method, route.path, response.Status, response.Body)
				}
			}
		})
	}
}

func TestStaffRoutesRefuseInvalidTokens(t *testing.T) {
	t.Parallel()
	createClientByCase := map[string]func(*apptest.Server, apptest.Member) apptest.Client{
		"missing": func(server *apptest.Server, _ apptest.Member) apptest.Client { return server.Client },
		"altered": func(server *apptest.Server, member apptest.Member) apptest.Client {
			return server.WithToken(member.Token[:strings.LastIndex(member.Token, ".")+1] + "c2lnbmF0dXJl")
		},
		"expired": func(server *apptest.Server, member apptest.Member) apptest.Client {
			server.AdvanceClock(staff.SessionLifetime)
			return member.Client
		},
		"revoked": func(_ *apptest.Server, member apptest.Member) apptest.Client {
			member.Send(http.MethodDelete, "/staff/session", nil).ExpectStatus(http.StatusNoContent)
			return member.Client
		},
	}
	for name, createClient := range createClientByCase {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			server, editor := startWithMember(t, model.RoleEditor)
			client := createClient(server, editor)
			for _, route := range listStaffRoutes(editor, uuid.New()) {
				path := strings.Replace(route.path, "{id}", uuid.NewString(), 1)
				client.Send(route.method, path, route.body).ExpectProblem(http.StatusUnauthorized, model.CodeUnauthorized)
			}
		})
	}
}
