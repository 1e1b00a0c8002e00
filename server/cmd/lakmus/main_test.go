package main

import (
	"crypto/rand"
	"io"
	"strings"
	"testing"
	"time"

	"lakmus/server/internal/model"
	"lakmus/server/internal/postgres/postgrestest"
	"lakmus/server/internal/staff"
	"lakmus/server/internal/testutil"
)

func runWithInput(t *testing.T, input string, arguments ...string) error {
	t.Helper()
	return runCommand(t.Context(), arguments, console{stdin: strings.NewReader(input), stdout: io.Discard, stderr: io.Discard})
}

func expectErrorWith(t *testing.T, err error, expectedText string) {
	t.Helper()
	if err == nil || !strings.Contains(err.Error(), expectedText) {
		t.Errorf("expected an error with %q, actual %v", expectedText, err)
	}
}

// createEditor runs `lakmus staff create` on an empty database, and returns a service on it.
func createEditor(t *testing.T, passwordLine string) *staff.Service {
	t.Helper()
	databaseURL := postgrestest.NewEmptyDatabaseURL(t)
	t.Setenv("DATABASE_URL", databaseURL)
	testutil.RequireNoError(t, runWithInput(t, passwordLine, "staff", "create", "--email", "editor@team.example", "--name", "Desk", "--role", "editor"))
	return &staff.Service{Store: postgrestest.OpenStore(t, databaseURL), TokenKey: []byte(rand.Text()), Now: time.Now}
}

func TestServeRefusesToStartWithoutKeys(t *testing.T) {
	t.Setenv("TICKET_ENCRYPTION_KEYS", "")

	expectErrorWith(t, runWithInput(t, "", "serve"), "TICKET_ENCRYPTION_KEYS")
}

func TestUnknownCommandShowsUsage(t *testing.T) {
	expectErrorWith(t, runWithInput(t, "", "start"), "Usage:")
}

func TestStaffCreateNamesMissingFlags(t *testing.T) {
	err := runWithInput(t, "", "staff", "create", "--email", "editor@team.example")

	expectErrorWith(t, err, "staff create needs --name, --role")
}

func TestStaffCreateReadsPasswordWithoutLineEnd(t *testing.T) {
	password := rand.Text()
	service := createEditor(t, password+"\r\n")

	token, err := service.SignIn(t.Context(), "editor@team.example", password)

	testutil.RequireNoError(t, err)
	testutil.AssertEqual(t, model.RoleEditor, token.User.Role)
}

func TestStaffResetPasswordSetsNewPassword(t *testing.T) {
	service, newPassword := createEditor(t, rand.Text()), rand.Text()

	testutil.RequireNoError(t, runWithInput(t, newPassword, "staff", "reset-password", "--email", "editor@team.example"))

	if _, err := service.SignIn(t.Context(), "editor@team.example", newPassword); err != nil {
		t.Errorf("expected a sign-in with the new password, actual error: %v", err)
	}
}

func TestStaffResetPasswordNamesUnknownAccount(t *testing.T) {
	createEditor(t, rand.Text())

	err := runWithInput(t, rand.Text(), "staff", "reset-password", "--email", "unknown@team.example")

	expectErrorWith(t, err, "no staff account")
}
