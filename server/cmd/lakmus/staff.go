package main

import (
	"bufio"
	"context"
	"fmt"
	"log/slog"
	"os"
	"time"

	"github.com/spf13/pflag"
	"golang.org/x/term"

	"lakmus/server/internal/model"
	"lakmus/server/internal/staff"
)

func runStaff(ctx context.Context, arguments []string, console console) error {
	switch {
	case len(arguments) > 0 && arguments[0] == "create":
		return runStaffCreate(ctx, arguments[1:], console)
	case len(arguments) > 0 && arguments[0] == "reset-password":
		return runStaffResetPassword(ctx, arguments[1:], console)
	default:
		return fmt.Errorf("staff needs the subcommand create or reset-password\n\n%s", usage)
	}
}

func runStaffCreate(ctx context.Context, arguments []string, console console) error {
	flags := pflag.NewFlagSet("staff create", pflag.ContinueOnError)
	email := flags.String("email", "", "the sign-in address")
	name := flags.String("name", "", "the name that readers see")
	role := flags.String("role", "", "expert, opinion_leader or editor")
	if err := parseFlags(flags, arguments, console); err != nil {
		return err
	}
	return runWithPassword(ctx, console, func(service *staff.Service, password string) (string, error) {
		user, err := service.CreateUser(ctx, model.NewStaffUser{Email: *email, DisplayName: *name, Role: model.Role(*role), Password: password})
		return fmt.Sprintf("Created the %s %s with id %s.", user.Role, user.DisplayName, user.ID), err
	})
}

func runStaffResetPassword(ctx context.Context, arguments []string, console console) error {
	flags := pflag.NewFlagSet("staff reset-password", pflag.ContinueOnError)
	email := flags.String("email", "", "the sign-in address")
	if err := parseFlags(flags, arguments, console); err != nil {
		return err
	}
	return runWithPassword(ctx, console, func(service *staff.Service, password string) (string, error) {
		return "Changed the password and revoked the account's tokens.", service.ResetPassword(ctx, *email, password)
	})
}

// runWithPassword opens the store, reads a password, and prints the message of run if it succeeds.
func runWithPassword(ctx context.Context, console console, run func(service *staff.Service, password string) (string, error)) error {
	database, err := openStore(ctx, slog.New(slog.NewTextHandler(console.stderr, nil)))
	if err != nil {
		return err
	}
	defer database.Close()
	password, err := readPassword(console)
	if err != nil {
		return fmt.Errorf("read the password from standard input: %w", err)
	}
	message, err := run(&staff.Service{Store: database, Now: time.Now}, password)
	if model.HasCode(err, model.CodeValidationFailed) {
		return fmt.Errorf("%w (a password has at least %d characters and at most %d bytes)\n\n%s", err, model.MinPasswordLength, model.MaxPasswordBytes, usage)
	}
	if err != nil {
		return err
	}
	_, err = fmt.Fprintln(console.stdout, message)
	return err
}

// readPassword returns the first line of standard input. On a terminal it prompts and hides the typing.
func readPassword(console console) (string, error) {
	if file, ok := console.stdin.(*os.File); ok && term.IsTerminal(int(file.Fd())) {
		fmt.Fprint(console.stderr, "Password: ")
		defer fmt.Fprintln(console.stderr)
		password, err := term.ReadPassword(int(file.Fd()))
		return string(password), err
	}
	scanner := bufio.NewScanner(console.stdin)
	scanner.Scan()
	return scanner.Text(), scanner.Err()
}
