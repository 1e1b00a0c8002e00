package memory

import (
	"context"
	"slices"

	"github.com/google/uuid"

	"lakmus/server/internal/model"
	"lakmus/server/internal/store"
)

func buildCard(row verdictRow) model.VerdictCard {
	card := model.VerdictCard{
		ID: row.ID, ClaimTitle: row.ClaimTitle, Value: row.Value, CategoryID: row.CategoryID,
		PublishedAt: row.PublishedAt, ReportCount: row.ReportCount,
	}
	if row.Publisher != nil {
		card.PublisherName = row.Publisher.Name
	}
	return card
}

func getPublicationCursor(row verdictRow) store.Cursor {
	return store.Cursor{Time: row.PublishedAt, ID: row.ID}
}

func (t *tables) selectByFilter(filter store.VerdictFilter) []verdictRow {
	return selectRows(t.verdicts, func(row verdictRow) bool {
		return row.IsListed() &&
			(filter.CategoryID == "" || row.CategoryID == filter.CategoryID) &&
			(filter.URLKey == "" || row.URLKey == filter.URLKey)
	})
}

func (r reader) ListVerdictCards(_ context.Context, filter store.VerdictFilter) ([]model.VerdictCard, error) {
	rows := selectPage(r.getTables().selectByFilter(filter), getPublicationCursor, compareNewestFirst, filter.After, filter.Offset+filter.Limit)
	return mapRows(rows[min(filter.Offset, len(rows)):], buildCard), nil
}

func (r reader) CountVerdicts(_ context.Context, filter store.VerdictFilter) (int, error) {
	return len(r.getTables().selectByFilter(filter)), nil
}

func (r reader) ListVerdictCardsByID(_ context.Context, ids []uuid.UUID) ([]model.VerdictCard, error) {
	rows := slices.DeleteFunc(selectByID(r.getTables().verdicts, ids), func(row verdictRow) bool { return !row.IsListed() })
	slices.SortFunc(rows, func(a, b verdictRow) int { return slices.Index(ids, a.ID) - slices.Index(ids, b.ID) })
	return mapRows(rows, buildCard), nil
}

func (r reader) ListVerdictCardsByReportKey(_ context.Context, urlKey string, limit int) ([]model.VerdictCard, error) {
	tables := r.getTables()
	isAnswer := map[uuid.UUID]bool{}
	for _, report := range tables.reports {
		if urlKey != "" && report.URLKey == urlKey && report.VerdictID != nil {
			isAnswer[*report.VerdictID] = true
		}
	}
	rows := selectRows(tables.verdicts, func(row verdictRow) bool { return row.IsListed() && isAnswer[row.ID] })
	return mapRows(selectPage(rows, getPublicationCursor, compareNewestFirst, nil, limit), buildCard), nil
}
