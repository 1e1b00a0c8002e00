package main

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"os"

	"github.com/spf13/pflag"

	"lakmus/server/internal/postgres"
)

func runMigrate(arguments []string, console console) error {
	if err := parseFlags(pflag.NewFlagSet("migrate", pflag.ContinueOnError), arguments, console); err != nil {
		return err
	}
	if _, err := migrateDatabase(); err != nil {
		return err
	}
	_, err := fmt.Fprintln(console.stdout, "The database is up to date.")
	return err
}

// openStore applies pending migrations to the database at DATABASE_URL, and connects to it.
func openStore(ctx context.Context, logger *slog.Logger) (*postgres.Store, error) {
	databaseURL, err := migrateDatabase()
	if err != nil {
		return nil, err
	}
	return postgres.Open(ctx, databaseURL, logger)
}

func migrateDatabase() (databaseURL string, err error) {
	databaseURL = os.Getenv("DATABASE_URL")
	if databaseURL == "" {
		return "", errors.New("DATABASE_URL is not set")
	}
	if err := postgres.Migrate(databaseURL); err != nil {
		return "", fmt.Errorf("DATABASE_URL: %w", err)
	}
	return databaseURL, nil
}
