package postgres_test

import (
	"testing"

	"golang.org/x/sync/errgroup"

	"lakmus/server/internal/postgres"
	"lakmus/server/internal/postgres/postgrestest"
	"lakmus/server/internal/testutil"
)

func TestCreateDatabaseKeepsExistingDatabase(t *testing.T) {
	t.Parallel()
	serverURL, name := postgrestest.GetServerURL(), postgrestest.ReserveDatabaseName(t)
	firstURL, err := postgres.CreateDatabase(t.Context(), serverURL, name)
	testutil.RequireNoError(t, err)
	executeSQL(t, firstURL, "CREATE TABLE kept ()")

	secondURL, err := postgres.CreateDatabase(t.Context(), serverURL, name)

	testutil.RequireNoError(t, err)
	testutil.RequireNoError(t, tryExecuteSQL(t, secondURL, "SELECT FROM kept"))
}

func TestCreateDatabaseRunsConcurrently(t *testing.T) {
	t.Parallel()
	name := postgrestest.ReserveDatabaseName(t)
	var group errgroup.Group

	for range 3 {
		group.Go(func() error { return getError(postgres.CreateDatabase(t.Context(), postgrestest.GetServerURL(), name)) })
	}

	testutil.RequireNoError(t, group.Wait())
}

func TestDropDatabaseDropsDatabaseInUse(t *testing.T) {
	t.Parallel()
	serverURL, name := postgrestest.GetServerURL(), postgrestest.ReserveDatabaseName(t)
	databaseURL, err := postgres.CreateDatabase(t.Context(), serverURL, name)
	testutil.RequireNoError(t, err)
	postgrestest.OpenStore(t, databaseURL)

	testutil.RequireNoError(t, postgres.DropDatabase(t.Context(), serverURL, name))

	assertErrorContains(t, "does not exist", postgres.Migrate(databaseURL))
}
