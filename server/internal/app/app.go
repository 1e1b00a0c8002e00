// Package app builds the server from the dependencies that an entry point gives it.
package app

import (
	"context"
	"crypto/hkdf"
	"crypto/sha256"
	"fmt"
	"log/slog"
	"net/http"
	"time"

	"github.com/prometheus/client_golang/prometheus/promhttp"
	"gocloud.dev/blob"

	"lakmus/server/internal/api"
	"lakmus/server/internal/config"
	"lakmus/server/internal/media"
	"lakmus/server/internal/notification"
	"lakmus/server/internal/report"
	"lakmus/server/internal/review"
	"lakmus/server/internal/search"
	"lakmus/server/internal/staff"
	"lakmus/server/internal/store"
	"lakmus/server/internal/verdict"
	"lakmus/server/internal/web"
)

// Dependencies is everything that the server takes from outside.
type Dependencies struct {
	Config config.Config
	Store  store.Store
	Bucket *blob.Bucket
	Sender notification.Sender
	Now    func() time.Time
	Logger *slog.Logger
	// PasswordCost is optional; see staff.Service.
	PasswordCost int
}

// App is a server that is ready to Serve.
type App struct {
	Handler        http.Handler
	MetricsHandler http.Handler

	Reports  *report.Service
	Reviews  *review.Service
	Verdicts *verdict.Service
	Staff    *staff.Service
	Media    *media.Service
	Outbox   *notification.Outbox

	store    store.Store
	logger   *slog.Logger
	follower *search.Follower
	sockets  *api.SocketHub
}

// New builds the use cases and the handlers, and loads the search index.
func New(ctx context.Context, dependencies Dependencies) (*App, error) {
	index := search.NewIndex()
	app := &App{
		store:    dependencies.Store,
		logger:   dependencies.Logger,
		follower: search.NewFollower(index, dependencies.Store, dependencies.Logger),
		sockets:  api.NewSocketHub(),
	}
	if err := app.buildServices(dependencies, index); err != nil {
		return nil, err
	}
	app.buildHandlers(dependencies)
	if err := app.follower.Synchronize(ctx); err != nil {
		return nil, fmt.Errorf("load search index: %w", err)
	}
	return app, nil
}

func (a *App) buildServices(dependencies Dependencies, index *search.Index) error {
	settings := dependencies.Config
	keyring, err := notification.NewKeyring(settings.TicketEncryptionKeys)
	if err != nil {
		return err
	}
	tokenKey, err := deriveKey(settings.SigningKey, "staff token")
	if err != nil {
		return err
	}
	mediaKey, err := deriveKey(settings.SigningKey, "media url")
	if err != nil {
		return err
	}
	// The store keeps microseconds in UTC, so a time that is written reads back equal.
	now := func() time.Time { return dependencies.Now().UTC().Truncate(time.Microsecond) }

	a.Reports = &report.Service{Store: a.store, Keyring: keyring, Now: now}
	a.Reviews = &review.Service{Store: a.store, Keyring: keyring, Now: now, OnPublish: a.updateSearchIndex}
	a.Verdicts = &verdict.Service{Store: a.store, Index: index, Now: now, OnChange: a.updateSearchIndex}
	a.Staff = &staff.Service{Store: a.store, TokenKey: tokenKey, PasswordCost: dependencies.PasswordCost, Now: now}
	a.Media = media.NewService(media.Options{Store: a.store, Bucket: dependencies.Bucket, SigningKey: mediaKey, Now: now, Logger: a.logger})
	a.Outbox = notification.NewOutbox(notification.OutboxOptions{
		Store: a.store, Keyring: keyring, Sender: dependencies.Sender, PublicURL: settings.PublicURL, Now: now, Logger: a.logger,
	})
	return nil
}

func (a *App) buildHandlers(dependencies Dependencies) {
	settings := dependencies.Config
	pages := web.NewHandler(web.Options{
		Store:        a.store,
		PublicURL:    settings.PublicURL,
		ContactEmail: settings.ContactEmail,
		Logger:       a.logger,
		AppLinks: web.AppLinks{
			AppleAppIDs:                    settings.AppleAppIDs,
			AndroidPackageName:             settings.AndroidPackageName,
			AndroidCertificateFingerprints: settings.AndroidCertificateFingerprints,
			AppStoreURL:                    settings.AppStoreURL,
			PlayStoreURL:                   settings.PlayStoreURL,
		},
	})
	registry := newMetricsRegistry(a.store, dependencies.Now)
	// While the database is down, the other metrics are still served.
	a.MetricsHandler = promhttp.HandlerFor(registry, promhttp.HandlerOpts{ErrorHandling: promhttp.ContinueOnError})
	a.Handler = api.NewHandler(api.Dependencies{
		Reports:             a.Reports,
		Reviews:             a.Reviews,
		Verdicts:            a.Verdicts,
		Staff:               a.Staff,
		Media:               a.Media,
		Sockets:             a.sockets,
		Pages:               pages,
		PingDatabase:        a.store.Ping,
		PublicURL:           settings.PublicURL,
		TrustedProxies:      settings.TrustedProxies,
		RateLimitExemptions: settings.RateLimitExemptions,
		Logger:              a.logger,
		Metrics:             registry,
	})
}

// updateSearchIndex makes this replica's own change searchable before its request is answered.
func (a *App) updateSearchIndex(ctx context.Context) {
	if err := a.follower.Synchronize(ctx); err != nil {
		a.logger.WarnContext(ctx, "search index update failed; the next poll repeats it", "error", err)
	}
}

func deriveKey(signingKey []byte, purpose string) ([]byte, error) {
	key, err := hkdf.Key(sha256.New, signingKey, nil, purpose, sha256.Size)
	if err != nil {
		return nil, fmt.Errorf("derive the %s key: %w", purpose, err)
	}
	return key, nil
}
