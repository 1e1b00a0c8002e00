package postgres

import (
	"context"
	"errors"
	"slices"
	"time"

	"github.com/jackc/pgx/v5"

	"lakmus/server/internal/store"
)

const (
	eventChannel = "lakmus_events"
	// listenerIdleTimeout is the silence after which the listener checks its connection.
	listenerIdleTimeout = 3 * time.Second
	reconnectDelay      = 250 * time.Millisecond
)

func (t *transaction) Notify(_ context.Context, event store.Event) error {
	if !slices.Contains(t.events, event) {
		t.events = append(t.events, event)
	}
	return nil
}

// publishEvents runs after the commit, because a transaction that notifies holds a server-wide lock
// while its commit is flushed to disk, which would make all submissions commit one at a time.
// A failure is only logged: the write has succeeded.
func (s *Store) publishEvents(ctx context.Context, events []store.Event) {
	if len(events) == 0 {
		return
	}
	_, err := execute(context.WithoutCancel(ctx), s.pool,
		`SELECT pg_notify($1, event) FROM unnest($2::text[]) AS event`, eventChannel, events)
	if err != nil {
		s.logger.WarnContext(ctx, "events of a committed transaction were not published", "events", events, "error", err)
	}
}

// ListenForEvents implements store.Store. Each call uses one connection outside the pool.
func (s *Store) ListenForEvents(ctx context.Context, handle func(store.Event)) {
	isOutageLogged := false
	for {
		wasConnected, err := s.listenUntilFailure(ctx, handle)
		if ctx.Err() != nil {
			return
		}
		if wasConnected || !isOutageLogged {
			s.logger.WarnContext(ctx, "event listener is disconnected and will reconnect", "error", err)
			isOutageLogged = true
		}
		select {
		case <-ctx.Done():
			return
		case <-time.After(reconnectDelay):
		}
	}
}

func (s *Store) listenUntilFailure(ctx context.Context, handle func(store.Event)) (wasConnected bool, err error) {
	conn, err := pgx.ConnectConfig(ctx, s.pool.Config().ConnConfig)
	if err != nil {
		return false, err
	}
	defer closeConnection(ctx, conn)
	if _, err := execute(ctx, conn, "LISTEN "+eventChannel); err != nil {
		return false, err
	}
	for _, event := range store.Events {
		handle(event)
	}
	for {
		if err := receiveEvent(ctx, conn, handle); err != nil {
			return true, err
		}
	}
}

// receiveEvent handles the next event, or pings the server if none arrives within listenerIdleTimeout.
func receiveEvent(ctx context.Context, conn *pgx.Conn, handle func(store.Event)) error {
	waitCtx, cancelWait := context.WithTimeout(ctx, listenerIdleTimeout)
	defer cancelWait()
	notification, err := conn.WaitForNotification(waitCtx)
	if errors.Is(err, context.DeadlineExceeded) {
		pingCtx, cancelPing := context.WithTimeout(ctx, pingTimeout)
		defer cancelPing()
		return conn.Ping(pingCtx)
	}
	if err != nil {
		return err
	}
	handle(store.Event(notification.Payload))
	return nil
}

// closeConnection ignores the error of the goodbye message: the socket is closed either way.
func closeConnection(ctx context.Context, conn *pgx.Conn) {
	_ = runWithTimeout(context.WithoutCancel(ctx), conn.Close)
}
