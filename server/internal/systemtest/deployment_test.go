package systemtest

import (
	"context"
	"crypto/rand"
	"encoding/base64"
	"net/url"
	"os"
	"strconv"
	"testing"

	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgx/v5/pgxpool"

	"lakmus/server/internal/postgres/postgrestest"
	"lakmus/server/internal/smtptest"
	"lakmus/server/internal/testutil"
)

const (
	readerEmail = "reader@mail.example"
	otherEmail  = "other@mail.example"
)

// deployment is what replicas share: an empty database, a bucket, an SMTP server and settings.
type deployment struct {
	t           testing.TB
	databaseURL string
	// database bypasses the replicas' proxies.
	database   *pgxpool.Pool
	bucket     *bucketServer
	smtpServer *smtptest.Server
	// environment is read by each later start of a replica.
	environment map[string]string
}

func newDeployment(tb testing.TB) *deployment {
	tb.Helper()
	d := &deployment{t: tb, databaseURL: postgrestest.NewEmptyDatabaseURL(tb), bucket: startBucketServer(tb)}
	var err error
	d.database, err = pgxpool.New(tb.Context(), d.databaseURL)
	testutil.RequireNoError(tb, err)
	tb.Cleanup(d.database.Close)
	d.smtpServer, err = smtptest.Start(smtptest.Options{})
	testutil.RequireNoError(tb, err)
	tb.Cleanup(d.smtpServer.Close)
	d.environment = map[string]string{
		"LISTEN_ADDRESS":          "127.0.0.1:0",
		"METRICS_LISTEN_ADDRESS":  "127.0.0.1:0",
		"PUBLIC_URL":              "http://lakmus.example",
		"MEDIA_URL":               d.bucket.mediaURL,
		"SMTP_URL":                d.smtpServer.URL(),
		"MAIL_FROM":               "verdicts@lakmus.example",
		"TICKET_ENCRYPTION_KEYS":  generateKey(),
		"SIGNING_KEY":             generateKey(),
		"RATE_LIMIT_EXEMPT_CIDRS": "127.0.0.0/8",
		// With these, the AWS SDK looks for credentials nowhere else.
		"AWS_ACCESS_KEY_ID":           rand.Text(),
		"AWS_SECRET_ACCESS_KEY":       rand.Text(),
		"AWS_EC2_METADATA_DISABLED":   "true",
		"AWS_CONFIG_FILE":             os.DevNull,
		"AWS_SHARED_CREDENTIALS_FILE": os.DevNull,
	}
	return d
}

func generateKey() string {
	key := make([]byte, 32)
	rand.Read(key)
	return base64.StdEncoding.EncodeToString(key)
}

// startDatabaseProxy returns a proxy to PostgreSQL and the DATABASE_URL that goes through it.
func (d *deployment) startDatabaseProxy() (*proxy, string) {
	d.t.Helper()
	config, err := pgconn.ParseConfig(d.databaseURL)
	testutil.RequireNoError(d.t, err)
	network, address := pgconn.NetworkAddress(config.Host, config.Port)
	databaseProxy := startProxy(d.t, network, address)
	proxyURL := url.URL{
		Scheme: "postgres",
		User:   url.UserPassword(config.User, config.Password),
		Host:   databaseProxy.listener.Addr().String(),
		Path:   config.Database,
		// Parallel tests share PostgreSQL's default limit of 100 connections.
		RawQuery: "pool_max_conns=5",
	}
	return databaseProxy, proxyURL.String()
}

// countRows counts the rows of source, which is a table with an optional WHERE clause.
func (d *deployment) countRows(source string) int {
	d.t.Helper()
	var rowCount int
	testutil.RequireNoError(d.t, d.database.QueryRow(d.t.Context(), "SELECT count(*) FROM "+source).Scan(&rowCount))
	return rowCount
}

// blockTicketWrites stops submissions and publishes at their last write, until unblock is called.
func (d *deployment) blockTicketWrites() (unblock func()) {
	d.t.Helper()
	ctx := context.WithoutCancel(d.t.Context())
	tx, err := d.database.Begin(ctx)
	testutil.RequireNoError(d.t, err)
	// Only a repeated rollback fails.
	unblock = func() { _ = tx.Rollback(ctx) }
	d.t.Cleanup(unblock)
	_, err = tx.Exec(ctx, "LOCK TABLE notification_tickets IN SHARE MODE")
	testutil.RequireNoError(d.t, err)
	return unblock
}

func (d *deployment) waitForBlockedWrite() {
	d.t.Helper()
	testutil.WaitUntil(d.t, "a transaction that has written waits for a lock", func() bool {
		return d.countRows("pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock' AND backend_xid IS NOT NULL") > 0
	})
}

// skipRetryDelay stands for the time until the next attempt, since a process has no injected clock.
func (d *deployment) skipRetryDelay() {
	d.t.Helper()
	_, err := d.database.Exec(d.t.Context(), "UPDATE notification_tickets SET next_attempt_at = due_at")
	testutil.RequireNoError(d.t, err)
}

func (d *deployment) waitForEmptyOutbox() {
	d.t.Helper()
	testutil.WaitUntil(d.t, "no ticket is due", func() bool { return d.countRows("notification_tickets WHERE due_at IS NOT NULL") == 0 })
}

func (d *deployment) waitForAttempt(email string) {
	d.t.Helper()
	testutil.WaitUntil(d.t, "SMTP has seen "+email, func() bool { return d.smtpServer.AttemptCount(email) > 0 })
}

// requireOneMailEach waits until the outbox is empty, and checks that each of emails has one mail.
func (d *deployment) requireOneMailEach(emails ...string) {
	d.t.Helper()
	d.waitForEmptyOutbox()
	for _, email := range emails {
		testutil.RequireEqual(d.t, "message count of "+email, 1, len(d.smtpServer.MessagesTo(email)))
	}
}

func buildEmails(count int) []string {
	emails := make([]string, count)
	for index := range emails {
		emails[index] = "reader" + strconv.Itoa(index) + "@mail.example"
	}
	return emails
}
