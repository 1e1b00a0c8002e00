package postgres

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"

	"lakmus/server/internal/model"
)

// statementTimeout ends the wait on a connection that died silently, also for a caller with no deadline.
const statementTimeout = 15 * time.Second

// planPerCall, passed before a statement's arguments, keeps PostgreSQL from reusing its plan. Every
// statement that takes a list needs it: a plan made while the table was small scans the whole table,
// and would stay in use as the table grows, until it is next analyzed.
const planPerCall = pgx.QueryExecModeCacheDescribe

// querier is a pool or a transaction.
type querier interface {
	Exec(ctx context.Context, sql string, args ...any) (pgconn.CommandTag, error)
	Query(ctx context.Context, sql string, args ...any) (pgx.Rows, error)
	SendBatch(ctx context.Context, batch *pgx.Batch) pgx.BatchResults
}

func runWithTimeout(ctx context.Context, run func(context.Context) error) error {
	ctx, cancel := context.WithTimeout(ctx, statementTimeout)
	defer cancel()
	return run(ctx)
}

// execute runs a statement and returns the number of rows that it affected.
func execute(ctx context.Context, db querier, sql string, args ...any) (int, error) {
	ctx, cancel := context.WithTimeout(ctx, statementTimeout)
	defer cancel()
	tag, err := db.Exec(ctx, sql, args...)
	return int(tag.RowsAffected()), err
}

// executeBatch runs the statements in one round trip and returns the number of rows that they affected.
func executeBatch(ctx context.Context, db querier, batch *pgx.Batch) (int, error) {
	ctx, cancel := context.WithTimeout(ctx, statementTimeout)
	defer cancel()
	rowCount := 0
	for _, query := range batch.QueuedQueries {
		query.Exec(func(tag pgconn.CommandTag) error {
			rowCount += int(tag.RowsAffected())
			return nil
		})
	}
	err := db.SendBatch(ctx, batch).Close()
	return rowCount, err
}

// queryRows returns every row, in a slice that is not nil.
func queryRows[T any](ctx context.Context, db querier, scan pgx.RowToFunc[T], sql string, args ...any) ([]T, error) {
	ctx, cancel := context.WithTimeout(ctx, statementTimeout)
	defer cancel()
	rows, err := db.Query(ctx, sql, args...)
	if err != nil {
		return nil, err
	}
	return pgx.CollectRows(rows, scan)
}

// queryRow returns the first row, or pgx.ErrNoRows.
func queryRow[T any](ctx context.Context, db querier, scan pgx.RowToFunc[T], sql string, args ...any) (T, error) {
	ctx, cancel := context.WithTimeout(ctx, statementTimeout)
	defer cancel()
	rows, err := db.Query(ctx, sql, args...)
	if err != nil {
		var zero T
		return zero, err
	}
	return pgx.CollectOneRow(rows, scan)
}

// wrapError names the failed operation. It returns nil for nil.
func wrapError(operation string, err error) error {
	if err == nil {
		return nil
	}
	return fmt.Errorf("%s: %w", operation, err)
}

// wrapLookupError is wrapError for the lookup of one row, where no row is a not_found error.
func wrapLookupError(noun string, err error) error {
	if errors.Is(err, pgx.ErrNoRows) {
		return model.Errorf(model.CodeNotFound, "%s not found", noun)
	}
	return wrapError("get "+noun, err)
}

// ensureNonNil keeps pgx from writing a nil slice as NULL.
func ensureNonNil[T any](values []T) []T {
	if values == nil {
		return []T{}
	}
	return values
}
