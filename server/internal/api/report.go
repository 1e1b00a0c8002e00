package api

import (
	"context"
	"strings"

	"lakmus/server/internal/model"
)

func (s *server) CreateReport(ctx context.Context, request CreateReportRequestObject) (CreateReportResponseObject, error) {
	receipt, err := s.Reports.Submit(ctx, *request.Body)
	if receipt.IsRepeat {
		return CreateReport200JSONResponse{ID: receipt.ID, RefCode: receipt.RefCode}, err
	}
	return CreateReport201JSONResponse{ID: receipt.ID, RefCode: receipt.RefCode}, err
}

func (s *server) ListReportStatuses(ctx context.Context, request ListReportStatusesRequestObject) (ListReportStatusesResponseObject, error) {
	reports, err := s.Reports.ListByID(ctx, strings.Split(request.Params.Ids, ","))
	return ListReportStatuses200JSONResponse{Items: mapItems(reports, toReportProgress)}, err
}

func toReportProgress(report model.Report) ReportProgress {
	return ReportProgress{
		ID:           report.ID,
		RefCode:      report.RefCode,
		Status:       report.Status,
		VerdictID:    report.VerdictID,
		RejectReason: toNullable(report.RejectReason),
	}
}
