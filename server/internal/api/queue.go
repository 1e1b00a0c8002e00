package api

import (
	"context"

	"lakmus/server/internal/model"
)

const defaultDuplicatePageSize = 100

func (s *server) ListQueue(ctx context.Context, request ListQueueRequestObject) (ListQueueResponseObject, error) {
	queue, err := s.Reviews.ListQueue(ctx, getOrDefault(request.Params.Status, model.StatusReceived), getOrDefault(request.Params.Cursor, ""))
	return ListQueue200JSONResponse{
		Items:      mapItems(queue.Items, s.toQueueRow),
		NextCursor: queue.NextCursor,
		CountsByStatus: StatusCounts{
			Received: queue.CountsByStatus[model.StatusReceived],
			InReview: queue.CountsByStatus[model.StatusInReview],
			Verified: queue.CountsByStatus[model.StatusVerified],
			Rejected: queue.CountsByStatus[model.StatusRejected],
		},
	}, err
}

func (s *server) GetStaffReport(ctx context.Context, request GetStaffReportRequestObject) (GetStaffReportResponseObject, error) {
	detail, err := s.Reviews.GetDetail(ctx, request.ID)
	if err != nil {
		return nil, err
	}
	response := GetStaffReport200JSONResponse{
		ID:                 detail.ID,
		RefCode:            detail.RefCode,
		URL:                detail.URL,
		URLHost:            detail.URLHost,
		PublicURL:          detail.PublicURL,
		Question:           detail.Question,
		Description:        detail.Description,
		Status:             detail.Status,
		Assignee:           detail.Assignee,
		RejectReason:       toNullable(detail.RejectReason),
		VerdictID:          detail.VerdictID,
		CreatedAt:          detail.CreatedAt,
		UpdatedAt:          detail.UpdatedAt,
		Images:             mapItems(detail.Images, s.toMarkedImage),
		DuplicateCount:     detail.Duplicates.Count,
		DuplicateAssignees: detail.Duplicates.Assignees,
	}
	if detail.DraftVerdict != nil {
		response.DraftVerdict = new(toVerdictVersion(detail.DraftVerdict.GetCurrentVersion()))
	}
	return response, nil
}

func (s *server) ListDuplicates(ctx context.Context, request ListDuplicatesRequestObject) (ListDuplicatesResponseObject, error) {
	cursor, limit := getOrDefault(request.Params.Cursor, ""), getOrDefault(request.Params.Limit, defaultDuplicatePageSize)
	page, err := s.Reviews.ListDuplicates(ctx, request.ID, cursor, limit)
	return ListDuplicates200JSONResponse{Items: mapItems(page.Items, toDuplicate), NextCursor: page.NextCursor}, err
}

func (s *server) ListSuggestions(ctx context.Context, request ListSuggestionsRequestObject) (ListSuggestionsResponseObject, error) {
	matches, err := s.Verdicts.Suggest(ctx, request.ID)
	return ListSuggestions200JSONResponse{Items: matches}, err
}

func (s *server) toQueueRow(row model.QueueRow) QueueRow {
	converted := QueueRow{
		ID:          row.Report.ID,
		RefCode:     row.Report.RefCode,
		Question:    row.Report.Question,
		URLHost:     row.Report.URLHost,
		Status:      row.Report.Status,
		Assignee:    row.Report.Assignee,
		CreatedAt:   row.Report.CreatedAt,
		UpdatedAt:   row.Report.UpdatedAt,
		ReportCount: row.ReportCount,
	}
	if row.Thumbnail != nil {
		converted.Thumbnail = new(s.toMarkedImage(*row.Thumbnail))
	}
	return converted
}

func toDuplicate(report model.Report) Duplicate {
	return Duplicate{
		ID:          report.ID,
		RefCode:     report.RefCode,
		URL:         report.URL,
		Question:    report.Question,
		Description: report.Description,
		Status:      report.Status,
		Assignee:    report.Assignee,
		CreatedAt:   report.CreatedAt,
	}
}
