// Package postgres implements store.Store on PostgreSQL 15 or later.
package postgres

import (
	"context"
	"fmt"
	"log/slog"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"lakmus/server/internal/coalesce"
	"lakmus/server/internal/store"
)

// Store is a pool of connections to a migrated database. It replaces broken connections by itself.
type Store struct {
	reader
	pool   *pgxpool.Pool
	logger *slog.Logger

	notifications coalesce.Group[int]
}

// reader implements store.Reader on the pool or on a transaction.
type reader struct {
	db querier
}

type transaction struct {
	reader
	events []store.Event
}

var _ store.Store = (*Store)(nil)

// Open connects to the database. The URL takes pgx's options, such as pool_max_conns (default 20)
// and connect_timeout (default 5 seconds). Connections are opened as they are needed.
func Open(ctx context.Context, databaseURL string, logger *slog.Logger) (*Store, error) {
	config, err := parseConfig(databaseURL)
	if err != nil {
		return nil, err
	}
	pool, err := pgxpool.NewWithConfig(ctx, config)
	if err != nil {
		return nil, fmt.Errorf("create connection pool: %w", err)
	}
	opened := &Store{reader: reader{db: pool}, pool: pool, logger: logger}
	if err := opened.Ping(ctx); err != nil {
		pool.Close()
		return nil, err
	}
	return opened, nil
}

// Close waits for running transactions and closes the pool. A listener ends with its own context.
func (s *Store) Close() {
	s.pool.Close()
}

// Ping implements store.Store.
func (s *Store) Ping(ctx context.Context) error {
	return wrapError("connect to PostgreSQL", runWithTimeout(ctx, s.pool.Ping))
}

// RunInTransaction implements store.Store.
func (s *Store) RunInTransaction(ctx context.Context, run func(store.Transaction) error) error {
	events, err := s.runAndCommit(ctx, run)
	if err != nil {
		return err
	}
	s.publishEvents(ctx, events)
	return nil
}

func (s *Store) runAndCommit(ctx context.Context, run func(store.Transaction) error) ([]store.Event, error) {
	beginCtx, cancel := context.WithTimeout(ctx, statementTimeout)
	defer cancel()
	// Locking a row and then reading its current state needs this level, whatever the server's default.
	pgxTransaction, err := s.pool.BeginTx(beginCtx, pgx.TxOptions{IsoLevel: pgx.ReadCommitted})
	if err != nil {
		return nil, fmt.Errorf("begin transaction: %w", err)
	}
	// A rollback does nothing after a commit. When it fails, pgx closes the connection, which rolls back too.
	defer func() { _ = runWithTimeout(context.WithoutCancel(ctx), pgxTransaction.Rollback) }()

	current := &transaction{reader: reader{db: pgxTransaction}}
	if err := run(current); err != nil {
		return nil, err
	}
	return current.events, wrapError("commit transaction", runWithTimeout(ctx, pgxTransaction.Commit))
}
