package systemtest

import (
	"context"
	"io"
	"net"
	"sync"
	"sync/atomic"
	"testing"

	"lakmus/server/internal/testutil"
)

// proxy forwards loopback connections to a target, and can imitate its loss.
type proxy struct {
	listener                     net.Listener
	targetNetwork, targetAddress string
	// isStalled makes the proxy discard all bytes, as a network partition does.
	isStalled atomic.Bool

	mutex sync.Mutex
	// connectionCtx ends to close every connection. While it has ended, new ones are closed at once.
	connectionCtx    context.Context
	closeConnections context.CancelFunc
}

func startProxy(tb testing.TB, targetNetwork, targetAddress string) *proxy {
	tb.Helper()
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	testutil.RequireNoError(tb, err)
	p := &proxy{listener: listener, targetNetwork: targetNetwork, targetAddress: targetAddress}
	p.connectionCtx, p.closeConnections = context.WithCancel(context.Background())
	tb.Cleanup(func() {
		listener.Close()
		p.disconnect()
	})
	go func() {
		for {
			client, err := listener.Accept()
			if err != nil {
				return
			}
			go p.forward(client)
		}
	}()
	return p
}

// disconnect closes the open connections and all new ones, as a stopped server does.
func (p *proxy) disconnect() {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.closeConnections()
}

// stall leaves the open connections and all new ones without an answer.
func (p *proxy) stall() {
	p.isStalled.Store(true)
}

// restore ends an outage. No connection from before it survives.
func (p *proxy) restore() {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.closeConnections()
	p.connectionCtx, p.closeConnections = context.WithCancel(context.Background())
	p.isStalled.Store(false)
}

func (p *proxy) forward(client net.Conn) {
	defer client.Close()
	p.mutex.Lock()
	ctx, cancel := context.WithCancel(p.connectionCtx)
	p.mutex.Unlock()
	defer cancel()
	target, err := new(net.Dialer).DialContext(ctx, p.targetNetwork, p.targetAddress)
	if err != nil {
		return
	}
	defer target.Close()
	copyBytes := func(destination, source net.Conn) {
		// Whatever ends one direction ends the connection.
		_, _ = io.Copy(stallingWriter{destination: destination, isStalled: &p.isStalled}, source)
		cancel()
	}
	go copyBytes(client, target)
	go copyBytes(target, client)
	<-ctx.Done()
}

type stallingWriter struct {
	destination io.Writer
	isStalled   *atomic.Bool
}

func (w stallingWriter) Write(data []byte) (int, error) {
	if w.isStalled.Load() {
		return len(data), nil
	}
	return w.destination.Write(data)
}
