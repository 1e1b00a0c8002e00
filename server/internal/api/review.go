package api

import (
	"context"

	"github.com/google/uuid"

	"lakmus/server/internal/model"
	"lakmus/server/internal/review"
)

func (s *server) AssignReport(ctx context.Context, request AssignReportRequestObject) (AssignReportResponseObject, error) {
	selection := toSelection(request.ID, getOrDefault(request.Body, Selection{}).DuplicateReportIds)
	result, err := s.Reviews.Assign(ctx, getCaller(ctx).ID, selection)
	return AssignReport200JSONResponse(toActionResult(request.ID, result)), err
}

func (s *server) ReleaseReport(ctx context.Context, request ReleaseReportRequestObject) (ReleaseReportResponseObject, error) {
	selection := toSelection(request.ID, getOrDefault(request.Body, Selection{}).DuplicateReportIds)
	result, err := s.Reviews.Release(ctx, getCaller(ctx).ID, selection)
	return ReleaseReport200JSONResponse(toActionResult(request.ID, result)), err
}

func (s *server) RejectReport(ctx context.Context, request RejectReportRequestObject) (RejectReportResponseObject, error) {
	result, err := s.Reviews.Reject(ctx, getCaller(ctx).ID, toSelection(request.ID, request.Body.DuplicateReportIds), request.Body.Reason)
	return RejectReport200JSONResponse(toActionResult(request.ID, result)), err
}

func (s *server) LinkReport(ctx context.Context, request LinkReportRequestObject) (LinkReportResponseObject, error) {
	verdictID, err := uuid.Parse(request.Body.VerdictID)
	if err != nil {
		return nil, model.NewFieldError("verdictId", model.FieldInvalidValue)
	}
	result, err := s.Reviews.Link(ctx, getCaller(ctx).ID, toSelection(request.ID, request.Body.DuplicateReportIds), verdictID)
	return LinkReport200JSONResponse(toActionResult(request.ID, result)), err
}

func (s *server) SaveVerdict(ctx context.Context, request SaveVerdictRequestObject) (SaveVerdictResponseObject, error) {
	save := s.Reviews.SaveDraft
	if request.Body.Publish {
		save = s.Reviews.Publish
	}
	verdict, result, err := save(ctx, getCaller(ctx).ID, request.ID, *request.Body)
	response := toSavedVerdict(verdict)
	response.SkippedReportIds = result.SkippedIDs
	return SaveVerdict200JSONResponse(response), err
}

func toSelection(reportID uuid.UUID, duplicateIDs *DuplicateReportIds) review.Selection {
	return review.Selection{ReportID: reportID, DuplicateIDs: getOrDefault(duplicateIDs, nil)}
}

func toActionResult(reportID uuid.UUID, result review.Result) ActionResult {
	return ActionResult{ID: reportID, Status: result.Status, ReportCount: result.ReportCount, SkippedReportIds: result.SkippedIDs}
}
