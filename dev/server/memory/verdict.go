package memory

import (
	"cmp"
	"context"
	"maps"
	"slices"

	"github.com/google/uuid"

	"lakmus/server/internal/model"
)

type verdictRow struct {
	model.Verdict
	// revision is 0 for a draft.
	revision int64
}

func (r verdictRow) isDraftOf(reportIDs ...uuid.UUID) bool {
	return r.State == model.StateDraft && r.ReportID != nil && slices.Contains(reportIDs, *r.ReportID)
}

// cloneVerdict returns a normalized copy with the author's current profile.
func (t *tables) cloneVerdict(verdict model.Verdict) model.Verdict {
	verdict.Author = t.getCurrentProfile(verdict.Author)
	verdict.ReportID, verdict.Publisher = clonePointer(verdict.ReportID), clonePointer(verdict.Publisher)
	verdict.PublishedAt, verdict.UpdatedAt = normalizeTime(verdict.PublishedAt), normalizeTime(verdict.UpdatedAt)
	verdict.Sources = cloneSlice(verdict.Sources)
	verdict.Corrections = mapRows(verdict.Corrections, func(correction model.Correction) model.Correction {
		return model.Correction{Note: correction.Note, CreatedAt: normalizeTime(correction.CreatedAt)}
	})
	if retraction := verdict.Retraction; retraction != nil {
		verdict.Retraction = &model.Retraction{Reason: retraction.Reason, CreatedAt: normalizeTime(retraction.CreatedAt)}
	}
	return verdict
}

func (t *tables) saveVerdict(verdict model.Verdict) {
	row := verdictRow{Verdict: t.cloneVerdict(verdict)}
	if verdict.State == model.StatePublished {
		t.lastRevision++
		row.revision = t.lastRevision
	}
	t.verdicts[verdict.ID] = row
}

func (t *tables) collectImportKeys() map[string]bool {
	isImported := map[string]bool{}
	for _, row := range t.verdicts {
		isImported[row.ImportKey] = row.ImportKey != ""
	}
	return isImported
}

func (r reader) GetPublishedVerdict(_ context.Context, id uuid.UUID) (model.Verdict, error) {
	tables := r.getTables()
	row := tables.verdicts[id]
	if row.State != model.StatePublished {
		return model.Verdict{}, newNotFoundError("verdict")
	}
	return tables.cloneVerdict(row.Verdict), nil
}

func (r reader) GetDraftVerdict(_ context.Context, reportID uuid.UUID) (model.Verdict, error) {
	tables := r.getTables()
	for _, row := range tables.verdicts {
		if row.isDraftOf(reportID) {
			return tables.cloneVerdict(row.Verdict), nil
		}
	}
	return model.Verdict{}, newNotFoundError("draft verdict")
}

func (r reader) ListImportKeys(_ context.Context, importKeys []string) ([]string, error) {
	isImported := r.getTables().collectImportKeys()
	return slices.DeleteFunc(cloneSlice(importKeys), func(key string) bool { return !isImported[key] }), nil
}

func (r reader) GetVerdictRevision(context.Context) (int64, error) {
	return r.getTables().lastRevision, nil
}

func (r reader) ListVerdictChanges(_ context.Context, afterRevision int64, limit int) ([]model.VerdictChange, error) {
	rows := selectRows(r.getTables().verdicts, func(row verdictRow) bool { return row.revision > afterRevision })
	slices.SortFunc(rows, func(a, b verdictRow) int { return cmp.Compare(a.revision, b.revision) })
	return mapRows(limitRows(rows, limit), func(row verdictRow) model.VerdictChange {
		return model.VerdictChange{
			ID: row.ID, Revision: row.revision, IsRetracted: row.Retraction != nil, ClaimTitle: row.ClaimTitle,
			ReviewTitle: row.ReviewTitle, CategoryID: row.CategoryID,
		}
	}), nil
}

func (t *transaction) LockPublishedVerdict(ctx context.Context, id uuid.UUID) (model.Verdict, error) {
	return t.GetPublishedVerdict(ctx, id)
}

func (t *transaction) SaveVerdict(_ context.Context, verdict model.Verdict) error {
	t.tables.saveVerdict(verdict)
	return nil
}

func (t *transaction) InsertImportedVerdicts(_ context.Context, verdicts []model.Verdict) (int, error) {
	isImported := t.tables.collectImportKeys()
	insertedCount := 0
	for _, verdict := range verdicts {
		if !isImported[verdict.ImportKey] {
			isImported[verdict.ImportKey] = true
			t.tables.saveVerdict(verdict)
			insertedCount++
		}
	}
	return insertedCount, nil
}

func (t *transaction) DeleteDraftVerdicts(_ context.Context, reportIDs []uuid.UUID) error {
	maps.DeleteFunc(t.tables.verdicts, func(_ uuid.UUID, row verdictRow) bool { return row.isDraftOf(reportIDs...) })
	return nil
}
