package review

import (
	"context"

	"github.com/google/uuid"

	"lakmus/server/internal/model"
	"lakmus/server/internal/urlkey"
)

// SaveDraft saves the report's draft verdict. A received report is assigned to the caller.
func (s *Service) SaveDraft(ctx context.Context, callerID, reportID uuid.UUID, submission model.VerdictSubmission) (model.Verdict, Result, error) {
	var verdict model.Verdict
	result, err := s.runAction(ctx, callerID, Selection{ReportID: reportID}, func(current *action) (err error) {
		if verdict, err = current.reviseDraft(ctx, submission.Version, submission.CleanDraft); err != nil {
			return err
		}
		if err := current.tx.SaveVerdict(ctx, verdict); err != nil {
			return err
		}
		if current.reports[0].Status == model.StatusInReview {
			return nil
		}
		return current.setState(ctx, model.ReviewState{Status: model.StatusInReview, Assignee: &current.caller})
	})
	return verdict, result, err
}

// Publish publishes the report's verdict and answers the report and its duplicates with it.
func (s *Service) Publish(ctx context.Context, callerID, reportID uuid.UUID, submission model.VerdictSubmission) (model.Verdict, Result, error) {
	var verdict model.Verdict
	selection := Selection{ReportID: reportID, DuplicateIDs: submission.DuplicateReportIDs}
	result, err := s.runAction(ctx, callerID, selection, func(current *action) (err error) {
		if verdict, err = current.reviseDraft(ctx, submission.Version, submission.CleanPublication); err != nil {
			return err
		}
		verdict.State = model.StatePublished
		verdict.PublishedAt = current.now
		verdict.CheckedURL = urlkey.RemoveTracking(verdict.CheckedURL)
		verdict.URLKey = urlkey.Derive(verdict.CheckedURL)
		return s.answerReports(ctx, current, &verdict)
	})
	if err == nil {
		s.OnPublish(ctx)
	}
	return verdict, result, err
}

type contentCleaner func(*model.Validator, model.VerdictContent, []model.Category) model.VerdictContent

// reviseDraft returns the next version of the report's draft, with the content that cleanContent gives.
func (a *action) reviseDraft(ctx context.Context, version int, cleanContent contentCleaner) (model.Verdict, error) {
	verdict, err := a.loadDraft(ctx, version)
	if err != nil {
		return model.Verdict{}, err
	}
	categories, err := a.tx.ListCategories(ctx)
	if err != nil {
		return model.Verdict{}, err
	}
	var validator model.Validator
	verdict.VerdictContent = cleanContent(&validator, verdict.VerdictContent, categories)
	verdict.Version++
	verdict.Author = &a.caller
	verdict.UpdatedAt = a.now
	return verdict, validator.Err()
}

// loadDraft returns the report's draft if it is at version, or a new one if there is none.
func (a *action) loadDraft(ctx context.Context, version int) (model.Verdict, error) {
	report := a.reports[0]
	draft, err := a.tx.GetDraftVerdict(ctx, report.ID)
	if model.HasCode(err, model.CodeNotFound) {
		content := model.VerdictContent{Question: report.Question, CheckedURL: urlkey.RemoveTracking(report.URL)}
		return model.Verdict{ID: uuid.New(), ReportID: &report.ID, State: model.StateDraft, VerdictContent: content}, nil
	}
	if err != nil {
		return model.Verdict{}, err
	}
	return draft, draft.CheckVersion(version)
}
