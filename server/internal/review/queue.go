package review

import (
	"context"

	"github.com/google/uuid"
	"golang.org/x/sync/errgroup"

	"lakmus/server/internal/model"
	"lakmus/server/internal/paging"
	"lakmus/server/internal/store"
	"lakmus/server/internal/urlkey"
)

const (
	queuePageSize        = 30
	maxDuplicatePageSize = 500
)

// Queue is one page of the queue, with the report count of every status.
type Queue struct {
	paging.Page[model.QueueRow]
	CountsByStatus map[model.ReportStatus]int
}

// Detail is everything that the review screen shows of a report.
type Detail struct {
	model.Report
	// PublicURL is the link that a verdict on the report shows by default.
	PublicURL    string
	Images       []model.ReportImage
	DraftVerdict *model.Verdict
	Duplicates   model.DuplicateSummary
}

// ListQueue returns the page of the queue that follows cursor.
func (s *Service) ListQueue(ctx context.Context, status model.ReportStatus, cursor string) (Queue, error) {
	if !status.IsValid() {
		return Queue{}, model.NewFieldError("status", model.FieldInvalidValue)
	}
	after, err := paging.DecodeCursor(cursor)
	if err != nil {
		return Queue{}, err
	}
	if after != nil {
		return s.readQueue(ctx, status, after)
	}
	// Every fact-checker's phone asks for the first page at the same moment, after each queue event.
	return s.firstPageReads.Run(ctx, string(status), func(ctx context.Context) (Queue, error) { return s.readQueue(ctx, status, nil) })
}

func (s *Service) readQueue(ctx context.Context, status model.ReportStatus, after *store.Cursor) (Queue, error) {
	listRows, getCursor := s.Store.ListClosedQueue, getClosedRowCursor
	if status.IsOpen() {
		listRows, getCursor = s.Store.ListOpenQueue, getOpenRowCursor
	}
	var queue Queue
	queries, ctx := errgroup.WithContext(ctx)
	queries.Go(func() (err error) {
		queue.CountsByStatus, err = s.Store.CountReportsByStatus(ctx)
		return err
	})
	queries.Go(func() error {
		rows, err := listRows(ctx, status, after, queuePageSize+1)
		if err != nil {
			return err
		}
		queue.Page, err = paging.NewPage(rows, queuePageSize, getCursor)
		return err
	})
	err := queries.Wait()
	return queue, err
}

func getOpenRowCursor(row model.QueueRow) store.Cursor {
	return store.Cursor{Count: row.ReportCount, Time: row.Report.CreatedAt, ID: row.Report.ID}
}

func getClosedRowCursor(row model.QueueRow) store.Cursor {
	return store.Cursor{Time: row.Report.UpdatedAt, ID: row.Report.ID}
}

// GetDetail returns a report with its images, its draft verdict and a summary of its duplicates.
func (s *Service) GetDetail(ctx context.Context, reportID uuid.UUID) (Detail, error) {
	report, err := s.Store.GetReport(ctx, reportID)
	if err != nil {
		return Detail{}, err
	}
	detail := Detail{Report: report, PublicURL: urlkey.RemoveTracking(report.URL)}
	if detail.Images, err = s.Store.ListReportImages(ctx, reportID); err != nil {
		return Detail{}, err
	}
	if detail.Duplicates, err = s.Store.SummarizeDuplicates(ctx, report); err != nil {
		return Detail{}, err
	}
	draft, err := s.Store.GetDraftVerdict(ctx, reportID)
	if model.HasCode(err, model.CodeNotFound) {
		return detail, nil
	}
	detail.DraftVerdict = &draft
	return detail, err
}

// ListDuplicates returns a page of the other open reports of the same publication, oldest first.
func (s *Service) ListDuplicates(ctx context.Context, reportID uuid.UUID, cursor string, limit int) (paging.Page[model.Report], error) {
	var empty paging.Page[model.Report]
	if err := paging.CheckLimit(limit, maxDuplicatePageSize); err != nil {
		return empty, err
	}
	after, err := paging.DecodeCursor(cursor)
	if err != nil {
		return empty, err
	}
	report, err := s.Store.GetReport(ctx, reportID)
	if err != nil {
		return empty, err
	}
	duplicates, err := s.Store.ListDuplicates(ctx, report, after, limit+1)
	if err != nil {
		return empty, err
	}
	return paging.NewPage(duplicates, limit, func(duplicate model.Report) store.Cursor {
		return store.Cursor{Time: duplicate.CreatedAt, ID: duplicate.ID}
	})
}
