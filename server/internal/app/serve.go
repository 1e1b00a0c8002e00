package app

import (
	"context"
	"errors"
	"fmt"
	"net"
	"net/http"
	"sync"
	"time"

	"lakmus/server/internal/api"
	"lakmus/server/internal/store"
)

const (
	readHeaderTimeout = 5 * time.Second
	idleTimeout       = 2 * time.Minute
	drainTimeout      = 20 * time.Second
	// maxHeaderBytes leaves room for a percent-encoded search query of the longest allowed length.
	maxHeaderBytes = 64 << 10
)

// Serve runs handler, which is a.Handler or wraps it, and the background work until ctx ends. It
// then finishes the requests in flight, and only after them stops the background work.
func (a *App) Serve(ctx context.Context, listener net.Listener, handler http.Handler) error {
	backgroundContext, stopBackground := context.WithCancel(context.WithoutCancel(ctx))
	var background sync.WaitGroup
	background.Go(func() { a.store.ListenForEvents(backgroundContext, a.handleEvent) })
	background.Go(func() { a.follower.Run(backgroundContext) })
	background.Go(func() { a.Outbox.Run(backgroundContext) })
	background.Go(func() { a.runJobs(backgroundContext) })

	err := ServeHTTP(ctx, listener, handler)
	a.sockets.Close()
	stopBackground()
	background.Wait()
	return err
}

func (a *App) handleEvent(event store.Event) {
	if event == store.EventMailDue {
		a.Outbox.Wake()
	}
	a.sockets.HandleEvent(event)
}

// ServeHTTP serves handler until ctx ends, and then waits for the requests in flight.
func ServeHTTP(ctx context.Context, listener net.Listener, handler http.Handler) error {
	server := &http.Server{
		Handler:           handler,
		ReadHeaderTimeout: readHeaderTimeout,
		ReadTimeout:       api.ReadTimeout,
		WriteTimeout:      api.WriteTimeout,
		IdleTimeout:       idleTimeout,
		MaxHeaderBytes:    maxHeaderBytes,
	}
	serveErrors := make(chan error, 1)
	go func() { serveErrors <- server.Serve(listener) }()
	select {
	case err := <-serveErrors:
		return fmt.Errorf("serve HTTP: %w", err)
	case <-ctx.Done():
	}

	drainContext, cancel := context.WithTimeout(context.WithoutCancel(ctx), drainTimeout)
	defer cancel()
	if err := server.Shutdown(drainContext); err != nil {
		return errors.Join(fmt.Errorf("drain requests within %s: %w", drainTimeout, err), server.Close())
	}
	return nil
}
