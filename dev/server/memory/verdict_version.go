package memory

import (
	"context"
	"slices"

	"github.com/google/uuid"

	"lakmus/server/internal/model"
)

type versionKey struct {
	verdictID uuid.UUID
	version   int
}

func cloneVersion(version model.VerdictVersion) model.VerdictVersion {
	version.Content.Sources = cloneSlice(version.Content.Sources)
	version.UpdatedAt = normalizeTime(version.UpdatedAt)
	return version
}

func (r reader) ListVerdictVersions(_ context.Context, verdictID uuid.UUID) ([]model.VerdictVersion, error) {
	versions := selectRows(r.getTables().verdictVersions, func(version model.VerdictVersion) bool { return version.VerdictID == verdictID })
	slices.SortFunc(versions, func(a, b model.VerdictVersion) int { return b.Version - a.Version })
	return mapRows(versions, cloneVersion), nil
}

func (t *transaction) InsertVerdictVersion(_ context.Context, version model.VerdictVersion) error {
	t.tables.verdictVersions[versionKey{verdictID: version.VerdictID, version: version.Version}] = cloneVersion(version)
	return nil
}
