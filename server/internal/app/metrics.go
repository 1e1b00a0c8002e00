package app

import (
	"context"
	"errors"
	"time"

	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/collectors"

	"lakmus/server/internal/model"
	"lakmus/server/internal/store"
)

const collectTimeout = 3 * time.Second

var (
	queueDepthMetric = prometheus.NewDesc("lakmus_queue_reports", "Open reports by status.", []string{"status"}, nil)
	dueMailMetric    = prometheus.NewDesc("lakmus_mail_due", "Mails that are due and not yet accepted by SMTP.", nil, nil)
	oldestMailMetric = prometheus.NewDesc("lakmus_mail_oldest_due_age_seconds", "Age of the oldest due mail, or 0.", nil, nil)
)

func newMetricsRegistry(reader store.Reader, now func() time.Time) *prometheus.Registry {
	registry := prometheus.NewRegistry()
	registry.MustRegister(
		collectors.NewGoCollector(),
		collectors.NewProcessCollector(collectors.ProcessCollectorOpts{}),
		backlogCollector{reader: reader, now: now},
	)
	return registry
}

// backlogCollector reads the store at each scrape, so every replica reports the same values.
type backlogCollector struct {
	reader store.Reader
	now    func() time.Time
}

func (backlogCollector) Describe(descriptions chan<- *prometheus.Desc) {
	descriptions <- queueDepthMetric
	descriptions <- dueMailMetric
	descriptions <- oldestMailMetric
}

func (c backlogCollector) Collect(metrics chan<- prometheus.Metric) {
	ctx, cancel := context.WithTimeout(context.Background(), collectTimeout)
	defer cancel()
	reportCounts, countError := c.reader.CountReportsByStatus(ctx)
	outbox, outboxError := c.reader.SummarizeOutbox(ctx)
	if err := errors.Join(countError, outboxError); err != nil {
		metrics <- prometheus.NewInvalidMetric(queueDepthMetric, err)
		return
	}
	for _, status := range []model.ReportStatus{model.StatusReceived, model.StatusInReview} {
		metrics <- prometheus.MustNewConstMetric(queueDepthMetric, prometheus.GaugeValue, float64(reportCounts[status]), string(status))
	}
	var oldestAge time.Duration
	if outbox.OldestDueAt != nil {
		oldestAge = c.now().Sub(*outbox.OldestDueAt)
	}
	metrics <- prometheus.MustNewConstMetric(dueMailMetric, prometheus.GaugeValue, float64(outbox.DueCount))
	metrics <- prometheus.MustNewConstMetric(oldestMailMetric, prometheus.GaugeValue, oldestAge.Seconds())
}
