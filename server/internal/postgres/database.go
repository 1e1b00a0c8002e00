package postgres

import (
	"context"
	"errors"
	"fmt"
	"net/url"

	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
)

// CreateDatabase creates an empty UTF8 database on the server of serverURL unless it exists, and
// returns its URL.
func CreateDatabase(ctx context.Context, serverURL, name string) (databaseURL string, err error) {
	parsedURL, err := url.Parse(serverURL)
	if err != nil || (parsedURL.Scheme != "postgres" && parsedURL.Scheme != "postgresql") {
		return "", errInvalidURL
	}
	err = executeOnServer(ctx, serverURL, "CREATE DATABASE "+pgx.Identifier{name}.Sanitize()+" ENCODING 'UTF8' TEMPLATE template0")
	if err != nil && !isDuplicateDatabase(err) {
		return "", fmt.Errorf("create database %s: %w", name, err)
	}
	parsedURL.Path = "/" + name
	// A dbname option would override the path.
	if options := parsedURL.Query(); options.Has("dbname") {
		options.Del("dbname")
		parsedURL.RawQuery = options.Encode()
	}
	return parsedURL.String(), nil
}

// DropDatabase drops a database on the server of serverURL if it exists, and ends its connections.
func DropDatabase(ctx context.Context, serverURL, name string) error {
	err := executeOnServer(ctx, serverURL, "DROP DATABASE IF EXISTS "+pgx.Identifier{name}.Sanitize()+" WITH (FORCE)")
	return wrapError("drop database "+name, err)
}

func executeOnServer(ctx context.Context, serverURL, sql string) error {
	config, err := parseConfig(serverURL)
	if err != nil {
		return err
	}
	conn, err := pgx.ConnectConfig(ctx, config.ConnConfig)
	if err != nil {
		return err
	}
	defer closeConnection(ctx, conn)
	_, err = conn.Exec(ctx, sql)
	return err
}

// isDuplicateDatabase also accepts the unique violation that the loser of a concurrent creation gets.
func isDuplicateDatabase(err error) bool {
	pgError, ok := errors.AsType[*pgconn.PgError](err)
	return ok && (pgError.Code == pgerrcode.DuplicateDatabase || pgError.Code == pgerrcode.UniqueViolation)
}
