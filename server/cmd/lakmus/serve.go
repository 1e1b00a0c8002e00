package main

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"os"
	"runtime/debug"
	"time"

	"github.com/spf13/pflag"
	"golang.org/x/sync/errgroup"

	"lakmus/server/internal/app"
	"lakmus/server/internal/config"
	"lakmus/server/internal/media"
	"lakmus/server/internal/notification"
)

// gcPercent is below Go's default of 100, which would reserve as much again as the search index takes.
const gcPercent = 70

func runServe(ctx context.Context, arguments []string, console console) (err error) {
	if err := parseFlags(pflag.NewFlagSet("serve", pflag.ContinueOnError), arguments, console); err != nil {
		return err
	}
	settings, err := config.Load(os.Environ())
	if err != nil {
		return err
	}
	if os.Getenv("GOGC") == "" {
		debug.SetGCPercent(gcPercent)
	}
	logger := slog.New(slog.NewJSONHandler(console.stderr, nil))
	sender, err := notification.NewSMTPSender(settings.SMTPURL, settings.MailFrom)
	if err != nil {
		return err
	}
	bucket, err := media.OpenBucket(ctx, settings.MediaURL)
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, bucket.Close()) }()
	database, err := openStore(ctx, logger)
	if err != nil {
		return err
	}
	defer database.Close()

	server, err := app.New(ctx, app.Dependencies{Config: settings, Store: database, Bucket: bucket, Sender: sender, Now: time.Now, Logger: logger})
	if err != nil {
		return err
	}
	return listenAndServe(ctx, server, settings, logger)
}

func listenAndServe(ctx context.Context, server *app.App, settings config.Config, logger *slog.Logger) error {
	var listenConfig net.ListenConfig
	listener, err := listenConfig.Listen(ctx, "tcp", settings.ListenAddress)
	if err != nil {
		return fmt.Errorf("LISTEN_ADDRESS: %w", err)
	}
	group, ctx := errgroup.WithContext(ctx)
	if settings.MetricsListenAddress != "" {
		metricsListener, err := listenConfig.Listen(ctx, "tcp", settings.MetricsListenAddress)
		if err != nil {
			return fmt.Errorf("METRICS_LISTEN_ADDRESS: %w", err)
		}
		logger.InfoContext(ctx, "serving metrics", "address", metricsListener.Addr().String())
		group.Go(func() error { return app.ServeHTTP(ctx, metricsListener, server.MetricsHandler) })
	}
	logger.InfoContext(ctx, "serving", "address", listener.Addr().String())
	group.Go(func() error { return server.Serve(ctx, listener, server.Handler) })
	return group.Wait()
}
