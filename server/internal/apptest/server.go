// Package apptest runs the whole server inside a test: real PostgreSQL, a real SMTP connection and
// a clock that the test can advance. Every API response is validated against openapi.yaml.
package apptest

import (
	"context"
	"crypto/rand"
	"log/slog"
	"net"
	"net/netip"
	"sync/atomic"
	"testing"
	"time"

	"gocloud.dev/blob/memblob"
	"golang.org/x/crypto/bcrypt"

	"lakmus/server/internal/app"
	"lakmus/server/internal/config"
	"lakmus/server/internal/notification"
	"lakmus/server/internal/postgres/postgrestest"
	"lakmus/server/internal/smtptest"
	"lakmus/server/internal/testutil"
)

// PublicURL is the base of the links in mail and shares.
const PublicURL = "https://lakmus.example"

// Server is a running server. Its embedded Client has no token.
type Server struct {
	Client
	App          *app.App
	Dependencies app.Dependencies
	DatabaseURL  string
	SMTP         *smtptest.Server

	clockOffset atomic.Int64
	logs        testutil.LogBuffer
}

// Start starts a server on a new database, and stops it when the test ends. Loopback is exempt
// from the per-IP limits, unless one of configure changes that.
func Start(t *testing.T, configure ...func(*app.Dependencies)) *Server {
	t.Helper()
	server := &Server{DatabaseURL: postgrestest.NewDatabaseURL(t)}
	var err error
	server.SMTP, err = smtptest.Start(smtptest.Options{})
	testutil.RequireNoError(t, err)
	t.Cleanup(server.SMTP.Close)
	sender, err := notification.NewSMTPSender(server.SMTP.URL(), "verdicts@lakmus.example")
	testutil.RequireNoError(t, err)

	server.Dependencies = app.Dependencies{
		Config: config.Config{
			Variables:            config.Variables{PublicURL: PublicURL},
			TicketEncryptionKeys: [][]byte{generateKey()},
			SigningKey:           generateKey(),
			RateLimitExemptions:  []netip.Prefix{netip.MustParsePrefix("127.0.0.0/8")},
		},
		Store:  postgrestest.OpenStore(t, server.DatabaseURL),
		Bucket: memblob.OpenBucket(nil),
		Sender: sender,
		Now:    func() time.Time { return time.Now().Add(time.Duration(server.clockOffset.Load())) },
		Logger: slog.New(slog.NewJSONHandler(&server.logs, nil)),
		// At the default cost, each hash takes a second under the race detector.
		PasswordCost: bcrypt.MinCost,
	}
	for _, apply := range configure {
		apply(&server.Dependencies)
	}
	server.App, err = app.New(t.Context(), server.Dependencies)
	testutil.RequireNoError(t, err)
	server.Client = Client{t: t, URL: serveOnLoopback(t, server.App)}
	return server
}

func serveOnLoopback(t *testing.T, server *app.App) (url string) {
	t.Helper()
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	testutil.RequireNoError(t, err)
	serveErrors := make(chan error)
	go func() { serveErrors <- server.Serve(t.Context(), listener, server.Handler) }()
	t.Cleanup(func() { testutil.RequireNoError(t, <-serveErrors) })
	return "http://" + listener.Addr().String()
}

// AdvanceClock moves the server's time forward.
func (s *Server) AdvanceClock(duration time.Duration) {
	s.clockOffset.Add(int64(duration))
}

// ReadLogs returns everything that the server has logged.
func (s *Server) ReadLogs() string {
	return s.logs.String()
}

// WaitForMail returns the sink's messages once there are at least count.
func (s *Server) WaitForMail(count int) []smtptest.Message {
	s.t.Helper()
	ctx, cancel := context.WithTimeout(s.t.Context(), testutil.Timeout)
	defer cancel()
	messages, err := s.SMTP.WaitForMessages(ctx, count)
	testutil.RequireNoError(s.t, err)
	return messages
}

func generateKey() []byte {
	key := make([]byte, 32)
	rand.Read(key)
	return key
}
