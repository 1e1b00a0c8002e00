package app

import (
	"context"
	"errors"
	"log/slog"
	"time"

	"github.com/robfig/cron/v3"
)

const (
	mailRetryInterval = 5 * time.Second
	expiryInterval    = time.Minute
)

// runJobs runs the periodic jobs until ctx ends. Every replica runs them; row locks keep that safe.
func (a *App) runJobs(ctx context.Context) {
	logger := cron.PrintfLogger(slog.NewLogLogger(a.logger.Handler(), slog.LevelError))
	scheduler := cron.New(cron.WithLogger(logger), cron.WithChain(cron.SkipIfStillRunning(logger), cron.Recover(logger)))
	deleteExpiredData := func() {
		if err := a.DeleteExpiredData(ctx); err != nil && ctx.Err() == nil {
			a.logger.ErrorContext(ctx, "deleting expired data failed", "error", err)
		}
	}
	scheduler.Schedule(cron.Every(mailRetryInterval), cron.FuncJob(a.Outbox.Wake))
	scheduler.Schedule(cron.Every(expiryInterval), cron.FuncJob(deleteExpiredData))
	scheduler.Start()
	deleteExpiredData()
	<-ctx.Done()
	<-scheduler.Stop().Done()
}

// DeleteExpiredData deletes the tickets, sessions and unattached uploads that are past their lifetime.
func (a *App) DeleteExpiredData(ctx context.Context) error {
	ctx, cancel := context.WithTimeout(ctx, expiryInterval)
	defer cancel()
	return errors.Join(a.Outbox.DeleteExpiredTickets(ctx), a.Staff.DeleteExpiredSessions(ctx), a.Media.DeleteExpiredUploads(ctx))
}
