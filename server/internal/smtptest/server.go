// Package smtptest is an SMTP server that keeps the mail it receives and can be told to fail.
// It serves tests and local development.
package smtptest

import (
	"cmp"
	"context"
	"crypto/tls"
	"fmt"
	"io"
	"log"
	"net"
	"slices"
	"strings"
	"sync"

	"github.com/emersion/go-smtp"
)

// Fault is a way in which the server fails for a recipient.
type Fault string

// The faults.
const (
	FaultNone Fault = ""
	// FaultRefuse answers RCPT with a 550 that quotes the address, as real servers do.
	FaultRefuse Fault = "refuse"
	// FaultThrottle answers RCPT with a 421, as a provider does past its rate limit.
	FaultThrottle Fault = "throttle"
	// FaultHang leaves RCPT unanswered until the fault is changed or the server is closed.
	FaultHang Fault = "hang"
	// FaultDrop closes the connection at RCPT.
	FaultDrop Fault = "drop"
	// FaultDropAfterData keeps the message, but closes the connection without acknowledging it.
	FaultDropAfterData Fault = "drop_after_data"
)

// AllRecipients is the address that makes SetFault apply to every recipient.
const AllRecipients = "*"

// Options configures a Server. The zero value is a plain server on a free loopback port.
type Options struct {
	Address string
	// TLSConfig enables STARTTLS or, with IsImplicitTLS, TLS from the first byte.
	TLSConfig     *tls.Config
	IsImplicitTLS bool
	// Username and Password, if set, are required through AUTH PLAIN.
	Username string
	Password string
}

// Server is a running SMTP server. Its methods are safe for concurrent use.
type Server struct {
	options    Options
	listener   net.Listener
	smtpServer *smtp.Server

	mutex         sync.Mutex
	stateChanged  *sync.Cond
	messages      []Message
	faults        map[string]Fault
	attemptCounts map[string]int
	isClosed      bool
}

// Start listens on options.Address and serves until Close.
func Start(options Options) (*Server, error) {
	address := cmp.Or(options.Address, "127.0.0.1:0")
	listener, err := new(net.ListenConfig).Listen(context.Background(), "tcp", address)
	if err != nil {
		return nil, fmt.Errorf("listen for SMTP on %s: %w", address, err)
	}
	if options.IsImplicitTLS {
		listener = tls.NewListener(listener, options.TLSConfig)
	}
	server := &Server{
		options:       options,
		listener:      listener,
		faults:        map[string]Fault{},
		attemptCounts: map[string]int{},
	}
	server.stateChanged = sync.NewCond(&server.mutex)
	server.smtpServer = smtp.NewServer(smtp.BackendFunc(func(connection *smtp.Conn) (smtp.Session, error) {
		return &session{server: server, connection: connection}, nil
	}))
	server.smtpServer.Domain = "localhost"
	server.smtpServer.TLSConfig = options.TLSConfig
	// The faults break connections on purpose, which the library would log.
	server.smtpServer.ErrorLog = log.New(io.Discard, "", 0)
	go server.smtpServer.Serve(listener) //nolint:errcheck // Serve returns only when the listener is closed.
	return server, nil
}

// Address returns the server's host and port.
func (s *Server) Address() string {
	return s.listener.Addr().String()
}

// URL returns the SMTP_URL of a server that was started without TLS.
func (s *Server) URL() string {
	return "smtp://" + s.Address() + "?tls=none"
}

// Close stops the server and closes its connections. It can be called more than once.
func (s *Server) Close() {
	s.updateState(func() { s.isClosed = true })
	// Each fails only if the other, or an earlier call, has already closed the listener.
	_ = s.smtpServer.Close()
	_ = s.listener.Close()
}

// SetFault decides how the server treats mail to address, or to AllRecipients.
func (s *Server) SetFault(address string, fault Fault) {
	s.updateState(func() { s.faults[strings.ToLower(address)] = fault })
}

// AttemptCount returns how many RCPT commands have named address, whatever their outcome.
func (s *Server) AttemptCount(address string) int {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return s.attemptCounts[strings.ToLower(address)]
}

// Messages returns the received messages, oldest first.
func (s *Server) Messages() []Message {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return append([]Message{}, s.messages...)
}

// MessagesTo returns the messages for address in any letter case, oldest first.
func (s *Server) MessagesTo(address string) []Message {
	return slices.DeleteFunc(s.Messages(), func(message Message) bool {
		return !strings.EqualFold(message.To, address)
	})
}

// WaitForMessages returns the messages once there are at least count, or an error when ctx ends.
func (s *Server) WaitForMessages(ctx context.Context, count int) ([]Message, error) {
	stop := context.AfterFunc(ctx, func() { s.updateState(func() {}) })
	defer stop()
	s.mutex.Lock()
	defer s.mutex.Unlock()
	for len(s.messages) < count {
		if err := ctx.Err(); err != nil {
			return nil, fmt.Errorf("received %d of %d messages: %w", len(s.messages), count, err)
		}
		s.stateChanged.Wait()
	}
	return slices.Clone(s.messages), nil
}

// updateState runs update under the mutex and wakes every waiter.
func (s *Server) updateState(update func()) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	update()
	s.stateChanged.Broadcast()
}

// beginAttempt counts an RCPT command, waits while its recipient hangs, and returns the fault to apply.
func (s *Server) beginAttempt(address string) Fault {
	address = strings.ToLower(address)
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.attemptCounts[address]++
	for !s.isClosed {
		if fault := cmp.Or(s.faults[address], s.faults[AllRecipients]); fault != FaultHang {
			return fault
		}
		s.stateChanged.Wait()
	}
	return FaultDrop
}
