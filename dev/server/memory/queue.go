package memory

import (
	"cmp"
	"context"
	"maps"
	"slices"

	"github.com/google/uuid"

	"lakmus/server/internal/model"
	"lakmus/server/internal/store"
)

type groupKey struct {
	publication string
	assigneeID  uuid.UUID
}

func getGroupKey(report model.Report) groupKey {
	key := groupKey{publication: cmp.Or(report.URLKey, report.ID.String())}
	if report.Assignee != nil {
		key.assigneeID = report.Assignee.ID
	}
	return key
}

func getCreationCursor(report model.Report) store.Cursor {
	return store.Cursor{Time: report.CreatedAt, ID: report.ID}
}

func (t *tables) selectByStatus(status model.ReportStatus) []model.Report {
	return selectRows(t.reports, func(report model.Report) bool { return report.Status == status })
}

func (t *tables) selectDuplicates(report model.Report) []model.Report {
	return selectRows(t.reports, func(other model.Report) bool {
		return report.URLKey != "" && other.URLKey == report.URLKey && other.ID != report.ID && other.Status.IsOpen()
	})
}

func (t *tables) buildQueueRow(report model.Report, reportCount int) model.QueueRow {
	row := model.QueueRow{Report: t.cloneReport(report), ReportCount: reportCount}
	if images := t.reportImages[report.ID]; len(images) > 0 {
		row.Thumbnail = new(cloneImage(images[0]))
	}
	return row
}

func (r reader) CountReportsByStatus(context.Context) (map[model.ReportStatus]int, error) {
	counts := map[model.ReportStatus]int{
		model.StatusReceived: 0, model.StatusInReview: 0, model.StatusVerified: 0, model.StatusRejected: 0,
	}
	for _, report := range r.getTables().reports {
		counts[report.Status]++
	}
	return counts, nil
}

func (r reader) ListOpenQueue(_ context.Context, status model.ReportStatus, after *store.Cursor, limit int) ([]model.QueueRow, error) {
	tables := r.getTables()
	groups := map[groupKey][]model.Report{}
	for _, report := range tables.selectByStatus(status) {
		key := getGroupKey(report)
		groups[key] = append(groups[key], report)
	}
	rows := mapRows(slices.Collect(maps.Values(groups)), func(group []model.Report) model.QueueRow {
		oldest := selectPage(group, getCreationCursor, compareOldestFirst, nil, 1)[0]
		return tables.buildQueueRow(oldest, len(group))
	})
	getCursor := func(row model.QueueRow) store.Cursor {
		return store.Cursor{Count: row.ReportCount, Time: row.Report.CreatedAt, ID: row.Report.ID}
	}
	compare := func(a, b store.Cursor) int { return cmp.Or(cmp.Compare(b.Count, a.Count), compareOldestFirst(a, b)) }
	return selectPage(rows, getCursor, compare, after, limit), nil
}

func (r reader) ListClosedQueue(_ context.Context, status model.ReportStatus, after *store.Cursor, limit int) ([]model.QueueRow, error) {
	tables := r.getTables()
	getCursor := func(report model.Report) store.Cursor { return store.Cursor{Time: report.UpdatedAt, ID: report.ID} }
	reports := selectPage(tables.selectByStatus(status), getCursor, compareNewestFirst, after, limit)
	return mapRows(reports, func(report model.Report) model.QueueRow { return tables.buildQueueRow(report, 1) }), nil
}

func (r reader) ListDuplicates(_ context.Context, report model.Report, after *store.Cursor, limit int) ([]model.Report, error) {
	tables := r.getTables()
	duplicates := selectPage(tables.selectDuplicates(report), getCreationCursor, compareOldestFirst, after, limit)
	return mapRows(duplicates, tables.cloneReport), nil
}

func (r reader) SummarizeDuplicates(_ context.Context, report model.Report) (model.DuplicateSummary, error) {
	tables := r.getTables()
	duplicates := tables.selectDuplicates(report)
	assignees := selectRows(tables.staffUsers, func(user model.StaffUser) bool {
		return slices.ContainsFunc(duplicates, func(duplicate model.Report) bool { return duplicate.IsAssignedTo(user.ID) })
	})
	slices.SortFunc(assignees, compareDisplayNames)
	profiles := mapRows(assignees, func(user model.StaffUser) model.StaffProfile { return user.StaffProfile })
	return model.DuplicateSummary{Count: len(duplicates), Assignees: profiles}, nil
}
