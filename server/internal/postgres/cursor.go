package postgres

import (
	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgtype"

	"lakmus/server/internal/store"
)

// The first page of a list of reports starts at an infinite time, so that every page runs the same statement.
// A condition such as "$1 IS NULL OR ..." would keep a prepared statement from seeking in its index.
const (
	ascending  = pgtype.NegativeInfinity
	descending = pgtype.Infinity
)

// getPageStart returns the exclusive (time, id) bound of a page. direction is ascending or descending.
func getPageStart(after *store.Cursor, direction pgtype.InfinityModifier) (pgtype.Timestamptz, uuid.UUID) {
	if after == nil {
		return pgtype.Timestamptz{InfinityModifier: direction, Valid: true}, uuid.Nil
	}
	return pgtype.Timestamptz{Time: after.Time, Valid: true}, after.ID
}
