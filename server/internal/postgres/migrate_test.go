package postgres_test

import (
	"testing"

	"golang.org/x/sync/errgroup"

	"lakmus/server/internal/postgres"
	"lakmus/server/internal/postgres/postgrestest"
	"lakmus/server/internal/store"
	"lakmus/server/internal/store/storetest"
	"lakmus/server/internal/testutil"
)

func TestMigrateAgainKeepsData(t *testing.T) {
	t.Parallel()
	databaseURL := postgrestest.NewDatabaseURL(t)
	db, expected := postgrestest.OpenStore(t, databaseURL), storetest.NewReport()
	storetest.Write(t, db, func(tx store.Transaction) error { return tx.InsertReport(t.Context(), expected, nil) })

	testutil.RequireNoError(t, postgres.Migrate(databaseURL))

	actual, err := db.GetReport(t.Context(), expected.ID)
	testutil.RequireNoError(t, err)
	testutil.AssertEqual(t, expected, actual)
}

func TestMigrateRunsConcurrently(t *testing.T) {
	t.Parallel()
	databaseURL := postgrestest.NewEmptyDatabaseURL(t)
	var replicas errgroup.Group

	for range 4 {
		replicas.Go(func() error { return postgres.Migrate(databaseURL) })
	}

	testutil.RequireNoError(t, replicas.Wait())
	categories, err := postgrestest.OpenStore(t, databaseURL).ListCategories(t.Context())
	testutil.RequireNoError(t, err)
	testutil.AssertEqual(t, 8, len(categories))
}

func TestMigrateAcceptsPoolOptions(t *testing.T) {
	t.Parallel()
	proxy := startProxy(t, postgrestest.NewEmptyDatabaseURL(t))

	testutil.RequireNoError(t, postgres.Migrate(proxy.databaseURL+"?pool_max_conns=5"))
}

func TestMigrateRefusesDirtyVersion(t *testing.T) {
	t.Parallel()
	databaseURL := postgrestest.NewDatabaseURL(t)
	executeSQL(t, databaseURL, "UPDATE schema_migrations SET version = 1, dirty = true")

	assertErrorContains(t, "schema version 1 is dirty", postgres.Migrate(databaseURL))
}

func TestMigrateRefusesNewerSchema(t *testing.T) {
	t.Parallel()
	databaseURL := postgrestest.NewDatabaseURL(t)
	executeSQL(t, databaseURL, "UPDATE schema_migrations SET version = 9999")

	assertErrorContains(t, "newer than this release", postgres.Migrate(databaseURL))
}

func TestMigrateRefusesEncodingOtherThanUTF8(t *testing.T) {
	t.Parallel()
	serverURL, name := postgrestest.GetServerURL(), postgrestest.ReserveDatabaseName(t)
	executeSQL(t, serverURL, "CREATE DATABASE "+name+" ENCODING 'SQL_ASCII' LOCALE 'C' TEMPLATE template0")
	databaseURL, err := postgres.CreateDatabase(t.Context(), serverURL, name)
	testutil.RequireNoError(t, err)

	assertErrorContains(t, "encoding is SQL_ASCII, expected UTF8", postgres.Migrate(databaseURL))
}

func TestSchemaRefusesBrokenInvariant(t *testing.T) {
	t.Parallel()
	databaseURL := newSeededDatabaseURL(t, 30)
	statementsByConstraint := map[string]string{
		"reports_assigned_unless_received":        "UPDATE reports SET status = 'in_review' WHERE status = 'received'",
		"reports_reason_when_rejected":            "UPDATE reports SET reject_reason = '' WHERE status = 'rejected'",
		"reports_verdict_when_verified":           "UPDATE reports SET verdict_id = NULL WHERE status = 'verified'",
		"reports_verdict_id_fkey":                 "DELETE FROM verdicts",
		"report_images_storage_key_key":           "UPDATE report_images SET storage_key = 'shared'",
		"notification_tickets_scheduled_when_due": "UPDATE notification_tickets SET next_attempt_at = NULL",
		"verdicts_report_id_key":                  "UPDATE verdicts SET report_id = md5('report1')::uuid",
		"verdicts_complete_when_published":        "UPDATE verdicts SET value = NULL",
		"verdicts_revision_when_published":        "UPDATE verdicts SET revision = NULL",
	}
	for constraint, statement := range statementsByConstraint {
		t.Run(constraint, func(t *testing.T) {
			assertErrorContains(t, constraint, tryExecuteSQL(t, databaseURL, statement))
		})
	}
}
