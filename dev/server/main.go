// Command server runs the Lakmus server for development: the production handler and jobs, with an
// SMTP sink, a media directory, test logins, sample data, and PostgreSQL or in-memory tables.
package main

import (
	"context"
	"fmt"
	"log/slog"
	"net"
	"net/netip"
	"net/url"
	"os"
	"os/signal"
	"path/filepath"
	"strings"
	"syscall"
	"time"

	"golang.org/x/sync/errgroup"

	"lakmus/server/dev/inbox"
	"lakmus/server/dev/seed"
	"lakmus/server/internal/app"
	"lakmus/server/internal/config"
	"lakmus/server/internal/media"
	"lakmus/server/internal/notification"
	"lakmus/server/internal/smtptest"
)

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := run(ctx, parseOptions(), slog.New(slog.NewTextHandler(os.Stderr, nil)))
	stop()
	if err != nil {
		fmt.Fprintln(os.Stderr, "error:", err)
		os.Exit(1)
	}
}

func run(ctx context.Context, options options, logger *slog.Logger) error {
	storage, err := openStorage(ctx, options, logger)
	if err != nil {
		return err
	}
	defer storage.close()
	fmt.Println("Storage:", storage.description)

	apiListener, apiURL, err := listen(ctx, options.listenAddress)
	if err != nil {
		return err
	}
	inboxListener, inboxURL, err := listen(ctx, fmt.Sprintf("127.0.0.1:%d", options.inboxPort))
	if err != nil {
		return err
	}
	sink, err := smtptest.Start(smtptest.Options{})
	if err != nil {
		return err
	}
	defer sink.Close()

	settings, err := buildConfig(storage.directory, apiURL, sink.URL())
	if err != nil {
		return err
	}
	bucket, err := media.OpenBucket(ctx, settings.MediaURL)
	if err != nil {
		return err
	}
	defer bucket.Close()
	sender, err := notification.NewSMTPSender(settings.SMTPURL, settings.MailFrom)
	if err != nil {
		return err
	}

	// Ctrl-C waits for the seeding, since a later start would not complete a partial one.
	err = seedData(context.WithoutCancel(ctx), options, seed.Seeder{
		Files: os.DirFS(options.seedDirectory), Store: storage.store, Bucket: bucket, TicketEncryptionKeys: settings.TicketEncryptionKeys,
	})
	if err != nil {
		return err
	}
	application, err := app.New(ctx, app.Dependencies{
		Config: settings, Store: storage.store, Bucket: bucket, Sender: sender, Now: time.Now, Logger: logger,
	})
	if err != nil {
		return err
	}

	fmt.Printf("API:     %s\nInbox:   %s\n", apiURL, inboxURL)
	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error {
		return application.Serve(ctx, apiListener, allowOrigins(strings.Split(options.previewOrigins, ","), application.Handler))
	})
	group.Go(func() error {
		return app.ServeHTTP(ctx, inboxListener, inbox.NewHandler(sink.Messages, logger))
	})
	return group.Wait()
}

// listen also returns the URL at which this computer's browser reaches the listener.
func listen(ctx context.Context, address string) (net.Listener, string, error) {
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", address)
	if err != nil {
		return nil, "", err
	}
	return listener, fmt.Sprintf("http://localhost:%d", listener.Addr().(*net.TCPAddr).Port), nil
}

func buildConfig(directory, publicURL, smtpURL string) (config.Config, error) {
	ticketKey, err := loadKey(filepath.Join(directory, "ticket.key"))
	if err != nil {
		return config.Config{}, err
	}
	signingKey, err := loadKey(filepath.Join(directory, "signing.key"))
	if err != nil {
		return config.Config{}, err
	}
	mediaDirectory, err := filepath.Abs(filepath.Join(directory, "media"))
	if err != nil {
		return config.Config{}, err
	}
	return config.Config{
		Variables: config.Variables{
			PublicURL: publicURL,
			MediaURL:  (&url.URL{Scheme: "file", Path: mediaDirectory}).String(),
			SMTPURL:   smtpURL,
			MailFrom:  "Lakmus <verdicts@lakmus.example>",
		},
		TicketEncryptionKeys: [][]byte{ticketKey},
		SigningKey:           signingKey,
		RateLimitExemptions:  []netip.Prefix{netip.MustParsePrefix("127.0.0.0/8"), netip.MustParsePrefix("::1/128")},
	}, nil
}

func seedData(ctx context.Context, options options, seeder seed.Seeder) error {
	if options.hasNoLogins {
		return nil
	}
	profiles, err := seeder.CreateLogins(ctx)
	if err != nil || options.isEmpty {
		return err
	}
	return seeder.CreateSamples(ctx, profiles)
}
