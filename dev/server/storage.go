package main

import (
	"context"
	"fmt"
	"log/slog"
	"os"
	"path/filepath"

	"lakmus/server/dev/memory"
	"lakmus/server/internal/postgres"
	"lakmus/server/internal/store"
)

// storage is the tables, and a directory for the keys and media that lasts as long as they do.
type storage struct {
	store       store.Store
	directory   string
	description string
	close       func()
}

func openStorage(ctx context.Context, options options, logger *slog.Logger) (storage, error) {
	if options.postgresURL == "" {
		return openMemoryStorage(logger)
	}
	return openPostgresStorage(ctx, options, logger)
}

func openMemoryStorage(logger *slog.Logger) (storage, error) {
	directory, err := os.MkdirTemp("", "lakmus-dev-")
	if err != nil {
		return storage{}, err
	}
	return storage{
		store:       memory.NewStore(),
		directory:   directory,
		description: "in-memory tables, lost on exit (set DATABASE_URL to use PostgreSQL)",
		close: func() {
			if err := os.RemoveAll(directory); err != nil {
				logger.Warn("remove temporary directory", "error", err)
			}
		},
	}, nil
}

// openPostgresStorage works in a database of its own, so test logins never reach the one in the URL.
func openPostgresStorage(ctx context.Context, options options, logger *slog.Logger) (storage, error) {
	directory := options.stateDirectory
	if directory == "" {
		cacheDirectory, err := os.UserCacheDir()
		if err != nil {
			return storage{}, err
		}
		directory = filepath.Join(cacheDirectory, "lakmus", options.databaseName)
	}
	if err := os.MkdirAll(directory, 0o700); err != nil {
		return storage{}, err
	}
	databaseURL, err := postgres.CreateDatabase(ctx, options.postgresURL, options.databaseName)
	if err != nil {
		return storage{}, fmt.Errorf("check DATABASE_URL, or unset it to use in-memory tables: %w", err)
	}
	if err := postgres.Migrate(databaseURL); err != nil {
		return storage{}, err
	}
	postgresStore, err := postgres.Open(ctx, databaseURL, logger)
	if err != nil {
		return storage{}, err
	}
	return storage{
		store:       postgresStore,
		directory:   directory,
		description: fmt.Sprintf("PostgreSQL database %s, with keys and media in %s", options.databaseName, directory),
		close:       postgresStore.Close,
	}, nil
}
