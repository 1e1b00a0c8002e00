package postgres_test

import (
	"io"
	"net"
	"net/url"
	"sync"
	"testing"

	"lakmus/server/internal/testutil"

	"github.com/jackc/pgx/v5/pgconn"
)

// proxy forwards loopback connections to a test's database, and can break them as a network would.
type proxy struct {
	databaseURL string

	mutex       sync.Mutex
	isRefusing  bool
	clientConns []net.Conn
	serverConns []net.Conn
}

func startProxy(t *testing.T, databaseURL string) *proxy {
	t.Helper()
	config, err := pgconn.ParseConfig(databaseURL)
	testutil.RequireNoError(t, err)
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	testutil.RequireNoError(t, err)
	proxyURL := url.URL{Scheme: "postgres", User: url.UserPassword(config.User, config.Password), Host: listener.Addr().String(), Path: config.Database}
	started := &proxy{databaseURL: proxyURL.String()}
	t.Cleanup(func() {
		_ = listener.Close()
		started.beginOutage()
	})
	network, address := pgconn.NetworkAddress(config.Host, config.Port)
	go func() {
		for {
			client, err := listener.Accept()
			if err != nil {
				return
			}
			started.forwardConnection(client, network, address)
		}
	}()
	return started
}

func (p *proxy) forwardConnection(client net.Conn, network, address string) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	if p.isRefusing {
		_ = client.Close()
		return
	}
	server, err := net.Dial(network, address)
	if err != nil {
		_ = client.Close()
		return
	}
	p.clientConns, p.serverConns = append(p.clientConns, client), append(p.serverConns, server)
	go func() { _, _ = io.Copy(server, client) }()
	go func() { _, _ = io.Copy(client, server) }()
}

// silenceConnections leaves the current connections open for their clients, and never answers them again.
func (p *proxy) silenceConnections() {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	for _, conn := range p.serverConns {
		_ = conn.Close()
	}
}

// beginOutage closes the current connections, and each new one until endOutage.
func (p *proxy) beginOutage() {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.isRefusing = true
	for _, conn := range append(p.clientConns, p.serverConns...) {
		_ = conn.Close()
	}
}

func (p *proxy) endOutage() {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.isRefusing = false
}
