package postgres_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"lakmus/server/internal/model"
	"lakmus/server/internal/postgres/postgrestest"
	"lakmus/server/internal/store"
	"lakmus/server/internal/store/storetest"
	"lakmus/server/internal/testutil"
)

func importNewVerdicts(tb testing.TB, db store.Store, count int) {
	tb.Helper()
	verdicts := make([]model.Verdict, count)
	for index := range verdicts {
		verdicts[index] = storetest.NewVerdict()
		verdicts[index].ImportKey, verdicts[index].URLKey = uuid.NewString(), uuid.NewString()
	}
	storetest.Write(tb, db, func(tx store.Transaction) error { return getError(tx.InsertImportedVerdicts(tb.Context(), verdicts)) })
}

func TestLargeImportUpdatesPlannerStatistics(t *testing.T) {
	t.Parallel()
	databaseURL := postgrestest.NewDatabaseURL(t)

	importNewVerdicts(t, postgrestest.OpenStore(t, databaseURL), 1200)

	conn, err := pgx.Connect(t.Context(), databaseURL)
	testutil.RequireNoError(t, err)
	defer conn.Close(t.Context())
	var actual int
	testutil.RequireNoError(t, conn.QueryRow(t.Context(), "SELECT reltuples::integer FROM pg_class WHERE relname = 'verdicts'").Scan(&actual))
	testutil.AssertEqual(t, 1200, actual)
}
