package api

import (
	"context"

	"github.com/google/uuid"

	"lakmus/server/internal/model"
)

func (s *server) GetStaffVerdict(ctx context.Context, request GetStaffVerdictRequestObject) (GetStaffVerdictResponseObject, error) {
	verdict, earlierVersions, err := s.Verdicts.GetHistory(ctx, request.ID)
	return GetStaffVerdict200JSONResponse{
		Current:         toVerdictVersion(verdict.GetCurrentVersion()),
		EarlierVersions: mapItems(earlierVersions, toVerdictVersion),
		Author:          verdict.Author,
		Publisher:       verdict.Publisher,
		Corrections:     verdict.Corrections,
		Retraction:      verdict.Retraction,
		CanCorrect:      verdict.CheckCorrection(getCaller(ctx).StaffProfile) == nil,
	}, err
}

func (s *server) CorrectVerdict(ctx context.Context, request CorrectVerdictRequestObject) (CorrectVerdictResponseObject, error) {
	verdict, err := s.Verdicts.Correct(ctx, getCaller(ctx).StaffProfile, request.ID, *request.Body)
	return CorrectVerdict200JSONResponse(toSavedVerdict(verdict)), err
}

func (s *server) RetractVerdict(ctx context.Context, request RetractVerdictRequestObject) (RetractVerdictResponseObject, error) {
	verdict, err := s.Verdicts.Retract(ctx, getCaller(ctx).StaffProfile, request.ID, request.Body.Reason)
	return RetractVerdict200JSONResponse(toSavedVerdict(verdict)), err
}

func toSavedVerdict(verdict model.Verdict) SavedVerdict {
	return SavedVerdict{
		ID:               verdict.ID,
		State:            SavedVerdictState(verdict.State),
		Version:          verdict.Version,
		ReportCount:      verdict.ReportCount,
		SkippedReportIds: []uuid.UUID{},
	}
}

func toVerdictVersion(version model.VerdictVersion) VerdictVersion {
	return VerdictVersion{
		ID:         version.VerdictID,
		Version:    version.Version,
		ClaimTitle: version.Content.ClaimTitle,
		Value:      toNullable(version.Content.Value),
		CategoryID: toNullable(version.Content.CategoryID),
		Body:       version.Content.Body,
		Sources:    version.Content.Sources,
		Question:   version.Content.Question,
		CheckedURL: version.Content.CheckedURL,
		UpdatedAt:  version.UpdatedAt,
	}
}
