package postgres

import (
	"context"
	"math/bits"
	"slices"

	"github.com/jackc/pgx/v5"

	"lakmus/server/internal/model"
)

const (
	// importChunkSize keeps each batch of an import far below statementTimeout.
	importChunkSize = 1000
	// minAnalyzedRevision avoids statistics of a table so small that they would favor scanning it.
	minAnalyzedRevision = 1000
)

func (r reader) ListImportKeys(ctx context.Context, importKeys []string) ([]string, error) {
	keys, err := queryRows(ctx, r.db, pgx.RowTo[string],
		`SELECT import_key FROM verdicts WHERE import_key = ANY($1)`, planPerCall, importKeys)
	return keys, wrapError("list import keys", err)
}

func (t *transaction) InsertImportedVerdicts(ctx context.Context, verdicts []model.Verdict) (int, error) {
	firstRevision, err := t.reserveRevisions(ctx, len(verdicts))
	if err != nil {
		return 0, err
	}
	insertedCount, lastRevision := 0, firstRevision-1
	for chunk := range slices.Chunk(verdicts, importChunkSize) {
		var batch pgx.Batch
		for _, verdict := range chunk {
			lastRevision++
			batch.Queue(insertVerdict+`ON CONFLICT (import_key) DO NOTHING`, buildVerdictArgs(verdict, lastRevision)...)
		}
		rowCount, err := executeBatch(ctx, t.db, &batch)
		if err != nil {
			return 0, wrapError("insert imported verdicts", err)
		}
		insertedCount += rowCount
	}
	return insertedCount, t.analyzeIfDoubled(ctx, firstRevision-1, lastRevision)
}

// analyzeIfDoubled analyzes the verdicts each time an import takes the revision past a power of two.
// Until autovacuum did so, running servers would keep the plans that they made for a small table.
func (t *transaction) analyzeIfDoubled(ctx context.Context, previousRevision, revision int64) error {
	if revision < minAnalyzedRevision || bits.Len64(uint64(previousRevision)) == bits.Len64(uint64(revision)) {
		return nil
	}
	_, err := execute(ctx, t.db, `ANALYZE (SKIP_LOCKED) verdicts`)
	return wrapError("analyze verdicts", err)
}
