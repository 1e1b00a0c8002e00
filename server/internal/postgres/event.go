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
	for _, event := range events {
		// An event carries no data, so one sent after this commit serves concurrent commits too.
		_, err := s.notifications.Run(ctx, string(event), func(ctx context.Context) (int, error) {
			return execute(ctx, s.pool, `SELECT pg_notify($1, $2)`, eventChannel, event)
		})
		if err != nil {
			s.logger.WarnContext(ctx, "event of a committed transaction was not published", "event", event, "error", err)
		}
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
