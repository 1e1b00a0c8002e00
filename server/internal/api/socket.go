package api

import (
	"context"
	"errors"
	"net/http"
	"time"

	"github.com/gorilla/websocket"

	"lakmus/server/internal/model"
)

const (
	closeUnauthorized     = 4401
	maxSocketMessageBytes = 4096
	socketTimeout         = 5 * time.Second
	pingInterval          = 25 * time.Second
	// minEventInterval makes a burst of changes cost each client few refetches.
	minEventInterval = 250 * time.Millisecond
)

var upgrader = websocket.Upgrader{
	// The token travels in a message, not in a cookie, so another origin gains nothing.
	CheckOrigin: func(*http.Request) bool { return true },
	Error: func(w http.ResponseWriter, r *http.Request, _ int, _ error) {
		writeError(w, r, model.Errorf(model.CodeMalformedRequest, "this path needs a WebSocket handshake"))
	},
}

func (s *server) streamEvents(w http.ResponseWriter, r *http.Request) {
	s.Sockets.handlers.Add(1)
	defer s.Sockets.handlers.Done()
	socket, err := upgrader.Upgrade(w, r, nil)
	if err != nil {
		return // The upgrader has answered.
	}
	closeCode := s.serveSocket(r.Context(), socket)
	// Either call fails only when the client has already left.
	_ = socket.WriteControl(websocket.CloseMessage, websocket.FormatCloseMessage(closeCode, ""), time.Now().Add(socketTimeout))
	_ = socket.Close()
}

// serveSocket sends queue events while the socket's token is valid, and returns the close code.
func (s *server) serveSocket(ctx context.Context, socket *websocket.Conn) int {
	token, err := readToken(socket)
	if err != nil {
		return websocket.ClosePolicyViolation
	}
	// Subscribing first means that no revocation falls between the check and the subscription.
	subscriber := s.Sockets.subscribe()
	defer s.Sockets.unsubscribe(subscriber)
	_, err = s.authenticateToken(ctx, token)
	// The first event confirms the token, and covers what the client missed while disconnected.
	sendSignal(subscriber.queueChanged)

	disconnected := watchDisconnection(socket)
	pings := time.NewTicker(pingInterval)
	defer pings.Stop()
	for err == nil {
		select {
		case <-subscriber.queueChanged:
			err = writeQueueEvent(socket)
			time.Sleep(minEventInterval)
		case <-subscriber.sessionsRevoked:
			_, err = s.authenticateToken(ctx, token)
		case <-pings.C:
			// Checking again also notices the token's expiry.
			_, err = s.authenticateToken(ctx, token)
			err = errors.Join(err, socket.WriteControl(websocket.PingMessage, nil, time.Now().Add(socketTimeout)))
		case <-disconnected:
			return websocket.CloseNormalClosure
		case <-s.Sockets.closed:
			return websocket.CloseGoingAway
		}
	}
	if model.HasCode(err, model.CodeUnauthorized) {
		return closeUnauthorized
	}
	return websocket.CloseTryAgainLater
}

func readToken(socket *websocket.Conn) (string, error) {
	socket.SetReadLimit(maxSocketMessageBytes)
	if err := socket.SetReadDeadline(time.Now().Add(socketTimeout)); err != nil {
		return "", err
	}
	var message struct {
		Token string `json:"token"`
	}
	err := socket.ReadJSON(&message)
	return message.Token, err
}

func writeQueueEvent(socket *websocket.Conn) error {
	if err := socket.SetWriteDeadline(time.Now().Add(socketTimeout)); err != nil {
		return err
	}
	return socket.WriteJSON(QueueEvent{Type: QueueChanged})
}

// watchDisconnection returns a channel that closes when the client leaves or stops answering pings.
func watchDisconnection(socket *websocket.Conn) <-chan struct{} {
	extendDeadline := func(string) error { return socket.SetReadDeadline(time.Now().Add(2 * pingInterval)) }
	socket.SetPongHandler(extendDeadline)
	disconnected := make(chan struct{})
	go func() {
		defer close(disconnected)
		err := extendDeadline("")
		for err == nil {
			_, _, err = socket.NextReader()
		}
	}()
	return disconnected
}
