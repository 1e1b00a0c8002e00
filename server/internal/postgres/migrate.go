package postgres

import (
	"context"
	"database/sql"
	"errors"
	"fmt"
	"io/fs"
	"time"

	"github.com/golang-migrate/migrate/v4"
	migratepgx "github.com/golang-migrate/migrate/v4/database/pgx/v5"
	"github.com/golang-migrate/migrate/v4/source/iofs"
	"github.com/jackc/pgx/v5/stdlib"

	"lakmus/server/migrations"
)

// migrationLockTimeout is how long a replica waits for another one to finish migrating.
const migrationLockTimeout = 10 * time.Minute

// Migrate applies the pending migrations. Concurrent calls run one after another.
func Migrate(databaseURL string) (err error) {
	config, err := parseConfig(databaseURL)
	if err != nil {
		return err
	}
	db := stdlib.OpenDB(*config.ConnConfig)
	defer func() { err = errors.Join(err, db.Close()) }()
	if err := checkEncoding(db); err != nil {
		return err
	}
	driver, err := migratepgx.WithInstance(db, &migratepgx.Config{})
	if err != nil {
		return fmt.Errorf("prepare table schema_migrations: %w", err)
	}
	defer func() { err = errors.Join(err, driver.Close()) }()
	source, err := iofs.New(migrations.Files, ".")
	if err != nil {
		return fmt.Errorf("read migrations: %w", err)
	}
	migrator, err := migrate.NewWithInstance("iofs", source, "pgx5", driver)
	if err != nil {
		return fmt.Errorf("create migrator: %w", err)
	}
	migrator.LockTimeout = migrationLockTimeout
	return explainMigrationError(migrator.Up())
}

// checkEncoding refuses an encoding in which PostgreSQL would reject or mangle some users' text.
func checkEncoding(db *sql.DB) error {
	var encoding string
	if err := db.QueryRowContext(context.Background(), "SHOW server_encoding").Scan(&encoding); err != nil {
		return fmt.Errorf("connect to PostgreSQL: %w", err)
	}
	if encoding != "UTF8" {
		return fmt.Errorf("the database's encoding is %s, expected UTF8: "+
			"create it with CREATE DATABASE name ENCODING 'UTF8' TEMPLATE template0", encoding)
	}
	return nil
}

func explainMigrationError(err error) error {
	if errors.Is(err, migrate.ErrNoChange) {
		return nil
	}
	if dirty, isDirty := errors.AsType[migrate.ErrDirty](err); isDirty {
		return fmt.Errorf("schema version %d is dirty because its migration was interrupted or failed: "+
			"check whether its changes are present, then set the table schema_migrations to the last "+
			"applied version with dirty = false, or empty it if there is none", dirty.Version)
	}
	if errors.Is(err, fs.ErrNotExist) {
		return fmt.Errorf("the database's schema is newer than this release: %w", err)
	}
	return wrapError("apply migrations", err)
}
