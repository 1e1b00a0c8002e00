package api

import (
	"sync"

	"lakmus/server/internal/store"
)

// SocketHub passes store events to the open staff sockets of this replica.
type SocketHub struct {
	mutex         sync.Mutex
	subscriptions map[subscription]struct{}
	closed        chan struct{}
	// handlers counts the running socket handlers, which http.Server.Shutdown does not wait for.
	handlers sync.WaitGroup
}

// subscription holds at most one pending signal of each kind, which coalesces a burst.
type subscription struct {
	queueChanged    chan struct{}
	sessionsRevoked chan struct{}
}

// NewSocketHub returns a hub without sockets.
func NewSocketHub() *SocketHub {
	return &SocketHub{subscriptions: map[subscription]struct{}{}, closed: make(chan struct{})}
}

// HandleEvent signals every socket. It never blocks.
func (h *SocketHub) HandleEvent(event store.Event) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for subscriber := range h.subscriptions {
		if event == store.EventQueueChanged {
			sendSignal(subscriber.queueChanged)
		}
		if event == store.EventSessionsRevoked {
			sendSignal(subscriber.sessionsRevoked)
		}
	}
}

// Close ends every socket, so that its client reconnects to another replica. Call it once.
func (h *SocketHub) Close() {
	close(h.closed)
	h.handlers.Wait()
}

func (h *SocketHub) subscribe() subscription {
	subscriber := subscription{queueChanged: make(chan struct{}, 1), sessionsRevoked: make(chan struct{}, 1)}
	h.mutex.Lock()
	defer h.mutex.Unlock()
	h.subscriptions[subscriber] = struct{}{}
	return subscriber
}

func (h *SocketHub) unsubscribe(subscriber subscription) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	delete(h.subscriptions, subscriber)
}

func sendSignal(signals chan struct{}) {
	select {
	case signals <- struct{}{}:
	default:
	}
}
