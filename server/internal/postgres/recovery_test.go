package postgres_test

import (
	"testing"
	"time"

	"lakmus/server/internal/model"
	"lakmus/server/internal/postgres/postgrestest"
	"lakmus/server/internal/store"
	"lakmus/server/internal/store/storetest"
	"lakmus/server/internal/testutil"
)

// idleDuration exceeds the second after which pgx pings a pooled connection before using it.
const idleDuration = 1100 * time.Millisecond

func terminateBackends(t *testing.T, databaseURL string) {
	t.Helper()
	executeSQL(t, databaseURL, `
		SELECT pg_terminate_backend(pid, 10000) FROM pg_stat_activity
		WHERE datname = current_database() AND pid <> pg_backend_pid() AND backend_type = 'client backend'`)
}

// assertListenerRecovers checks that a listener on listenerURL catches up after breakConnection, and
// then gets an event of a replica on databaseURL.
func assertListenerRecovers(t *testing.T, databaseURL, listenerURL string, breakConnection func()) {
	t.Helper()
	listener := storetest.StartListener(t, postgrestest.OpenStore(t, listenerURL))
	listener.ExpectEvents(store.Events...)

	breakConnection()

	listener.ExpectEvents(store.Events...)
	storetest.Notify(t, postgrestest.OpenStore(t, databaseURL), store.EventMailDue)
	listener.ExpectEvents(store.EventMailDue)
}

func TestListenerReconnectsAfterBackendIsTerminated(t *testing.T) {
	t.Parallel()
	databaseURL := postgrestest.NewDatabaseURL(t)

	assertListenerRecovers(t, databaseURL, databaseURL, func() { terminateBackends(t, databaseURL) })
}

func TestListenerReconnectsAfterOutage(t *testing.T) {
	t.Parallel()
	databaseURL := postgrestest.NewDatabaseURL(t)
	proxy := startProxy(t, databaseURL)

	assertListenerRecovers(t, databaseURL, proxy.databaseURL, func() {
		proxy.beginOutage()
		time.AfterFunc(time.Second, proxy.endOutage)
	})
}

func TestListenerReconnectsAfterConnectionDiesSilently(t *testing.T) {
	t.Parallel()
	databaseURL := postgrestest.NewDatabaseURL(t)
	proxy := startProxy(t, databaseURL)

	assertListenerRecovers(t, databaseURL, proxy.databaseURL, proxy.silenceConnections)
}

func TestIdleListenerKeepsItsConnection(t *testing.T) {
	t.Parallel()
	db := postgrestest.NewStore(t)
	listener := storetest.StartListener(t, db)
	listener.ExpectEvents(store.Events...)

	time.Sleep(4 * time.Second) // Past the listener's first ping.
	storetest.Notify(t, db, store.EventMailDue)

	listener.ExpectEvents(store.EventMailDue)
}

func TestPoolReplacesTerminatedConnection(t *testing.T) {
	t.Parallel()
	databaseURL := postgrestest.NewDatabaseURL(t)
	db := postgrestest.OpenStore(t, databaseURL)

	terminateBackends(t, databaseURL)
	time.Sleep(idleDuration)

	testutil.RequireNoError(t, getError(db.ListCategories(t.Context())))
}

func TestPoolReplacesConnectionThatDiedSilently(t *testing.T) {
	t.Parallel()
	proxy := startProxy(t, postgrestest.NewDatabaseURL(t))
	db := postgrestest.OpenStore(t, proxy.databaseURL)
	// Otherwise closing the pool would wait for the silent connection's goodbye to time out.
	defer proxy.beginOutage()

	proxy.silenceConnections()
	time.Sleep(idleDuration)

	testutil.RequireNoError(t, getError(db.ListCategories(t.Context())))
}

func TestPingFailsOnlyDuringOutage(t *testing.T) {
	t.Parallel()
	proxy := startProxy(t, postgrestest.NewDatabaseURL(t))
	db := postgrestest.OpenStore(t, proxy.databaseURL)

	proxy.beginOutage()
	assertErrorContains(t, "connect to PostgreSQL", db.Ping(t.Context()))
	proxy.endOutage()

	testutil.RequireNoError(t, db.Ping(t.Context()))
}

func TestTransactionThatLosesItsConnectionStoresNothing(t *testing.T) {
	t.Parallel()
	databaseURL := postgrestest.NewDatabaseURL(t)
	db, report := postgrestest.OpenStore(t, databaseURL), storetest.NewReport()

	err := db.RunInTransaction(t.Context(), func(tx store.Transaction) error {
		defer terminateBackends(t, databaseURL)
		return tx.InsertReport(t.Context(), report, nil)
	})

	assertErrorContains(t, "commit transaction", err)
	if _, err := db.GetReport(t.Context(), report.ID); !model.HasCode(err, model.CodeNotFound) {
		t.Errorf("expected not_found, actual %v", err)
	}
}
