package api_test

import (
	"crypto/rand"
	"net/http"
	"strings"
	"testing"

	"lakmus/server/internal/api"
	"lakmus/server/internal/apptest"
	"lakmus/server/internal/model"
	"lakmus/server/internal/review"
	"lakmus/server/internal/testutil"
)

var deactivation = model.StaffUserChange{IsActive: new(false)}

func newStaffUser() model.NewStaffUser {
	return model.NewStaffUser{Email: rand.Text() + "@team.example", DisplayName: "Health desk", Role: model.RoleExpert, Password: rand.Text()}
}

func TestAddedMemberCanSignIn(t *testing.T) {
	t.Parallel()
	server, editor := startWithMember(t, model.RoleEditor)
	input := newStaffUser()

	editor.Post("/staff/users", input).ExpectStatus(http.StatusCreated)

	signIn(server, input.Email, input.Password).ExpectStatus(http.StatusOK)
}

func TestAddressInUseConflictsInAnyCase(t *testing.T) {
	t.Parallel()
	_, editor := startWithMember(t, model.RoleEditor)
	input := newStaffUser()
	input.Email = strings.ToLower(editor.Email)

	editor.Post("/staff/users", input).ExpectProblem(http.StatusConflict, model.CodeEmailTaken)
}

func TestRoleChangeAppliesToExistingToken(t *testing.T) {
	t.Parallel()
	server, editor := startWithMember(t, model.RoleEditor)
	demoted := server.CreateMember(model.RoleEditor)

	changeUser(editor, demoted.ID, model.StaffUserChange{Role: new(model.RoleExpert)}).ExpectStatus(http.StatusOK)

	demoted.Get("/staff/users").ExpectProblem(http.StatusForbidden, model.CodeForbidden)
}

func TestPasswordResetRevokesTokens(t *testing.T) {
	t.Parallel()
	server, editor := startWithMember(t, model.RoleEditor)
	expert := server.CreateMember(model.RoleExpert)

	changeUser(editor, expert.ID, model.StaffUserChange{Password: new(rand.Text())}).ExpectStatus(http.StatusOK)

	expert.Get("/staff/session").ExpectStatus(http.StatusUnauthorized)
}

func TestDeactivatedMemberLosesAccess(t *testing.T) {
	t.Parallel()
	server, expert := startWithMember(t, model.RoleExpert)

	changeUser(server.CreateMember(model.RoleEditor), expert.ID, deactivation).ExpectStatus(http.StatusOK)

	expert.Get("/staff/session").ExpectStatus(http.StatusUnauthorized)
	signIn(server, expert.Email, expert.Password).ExpectStatus(http.StatusUnauthorized)
}

func TestDeactivationReturnsOpenReportsToQueue(t *testing.T) {
	t.Parallel()
	server, assignee, _ := startWithAssignedReport(t)
	assignee.Publish(apptest.NewPublication())
	editor := server.CreateMember(model.RoleEditor)

	changeUser(editor, assignee.ID, deactivation).ExpectStatus(http.StatusOK)

	testutil.AssertEqual(t, api.StatusCounts{Received: 1, Verified: 1}, editor.GetQueue("").CountsByStatus)
}

func TestActionAuthenticatedBeforeDeactivationIsRefused(t *testing.T) {
	t.Parallel()
	server, expert := startWithMember(t, model.RoleExpert)
	changeUser(server.CreateMember(model.RoleEditor), expert.ID, deactivation).ExpectStatus(http.StatusOK)

	_, err := server.App.Reviews.Assign(t.Context(), expert.ID, review.Selection{ReportID: server.SubmitURL(articleURL)})

	testutil.AssertEqual(t, true, model.HasCode(err, model.CodeUnauthorized))
}

func TestRequestInProgressCannotUndoChangeToItsCaller(t *testing.T) {
	t.Parallel()
	server, editor := startWithMember(t, model.RoleEditor)
	restoration := model.StaffUserChange{IsActive: new(true), Role: new(model.RoleEditor), Password: new(rand.Text())}
	cases := []struct {
		name         string
		change       model.StaffUserChange
		expectedCode model.ErrorCode
	}{
		{"deactivation", deactivation, model.CodeUnauthorized},
		{"password reset", model.StaffUserChange{Password: new(rand.Text())}, model.CodeUnauthorized},
		{"demotion", model.StaffUserChange{Role: new(model.RoleExpert)}, model.CodeForbidden},
	}
	for _, testCase := range cases {
		caller, err := server.App.Staff.Authenticate(t.Context(), server.CreateMember(model.RoleEditor).Token)
		testutil.RequireNoError(t, err)
		changeUser(editor, caller.ID, testCase.change).ExpectStatus(http.StatusOK)

		_, err = server.App.Staff.ChangeUser(t.Context(), caller, caller.ID, restoration)

		if !model.HasCode(err, testCase.expectedCode) {
			t.Errorf("%s: expected the code %s, actual error %v", testCase.name, testCase.expectedCode, err)
		}
	}
}

func TestLastEditorCannotBeRemoved(t *testing.T) {
	t.Parallel()
	_, editor := startWithMember(t, model.RoleEditor)
	for _, change := range []model.StaffUserChange{deactivation, {Role: new(model.RoleExpert)}} {
		changeUser(editor, editor.ID, change).ExpectProblem(http.StatusConflict, model.CodeLastEditor)
	}
}

func TestOneOfTwoEditorsLeavingSimultaneouslyStays(t *testing.T) {
	t.Parallel()
	server, firstEditor := startWithMember(t, model.RoleEditor)
	editors := []apptest.Member{firstEditor, server.CreateMember(model.RoleEditor)}

	actual := countStatuses(2, func(index int) apptest.Response { return changeUser(editors[index], editors[index].ID, deactivation) })

	testutil.AssertEqual(t, map[int]int{http.StatusOK: 1, http.StatusConflict: 1}, actual)
}
