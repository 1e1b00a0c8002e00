package review

import (
	"context"

	"github.com/google/uuid"

	"lakmus/server/internal/model"
)

// Assign puts the reports in review by the caller.
func (s *Service) Assign(ctx context.Context, callerID uuid.UUID, selection Selection) (Result, error) {
	return s.runAction(ctx, callerID, selection, func(current *action) error {
		if err := current.reports[0].CheckAssignment(current.caller); err != nil {
			return err
		}
		return current.setState(ctx, model.ReviewState{Status: model.StatusInReview, Assignee: &current.caller})
	})
}

// Release returns the reports to the queue. Their draft verdicts stay for the next fact-checker.
func (s *Service) Release(ctx context.Context, callerID uuid.UUID, selection Selection) (Result, error) {
	return s.runAction(ctx, callerID, selection, func(current *action) error {
		return current.setState(ctx, model.ReviewState{Status: model.StatusReceived})
	})
}

// Reject closes the reports and mails the reason to their submitters.
func (s *Service) Reject(ctx context.Context, callerID uuid.UUID, selection Selection, reason string) (Result, error) {
	reason, code := model.CleanText(reason, 1, model.MaxNoteLength)
	if code != "" {
		return Result{}, model.NewFieldError("reason", code)
	}
	return s.runAction(ctx, callerID, selection, func(current *action) error {
		return s.closeReports(ctx, current, model.ReviewState{Status: model.StatusRejected, RejectReason: reason})
	})
}

// Link answers the reports with a verdict that is already published.
func (s *Service) Link(ctx context.Context, callerID uuid.UUID, selection Selection, verdictID uuid.UUID) (Result, error) {
	return s.runAction(ctx, callerID, selection, func(current *action) error {
		verdict, err := current.tx.LockPublishedVerdict(ctx, verdictID)
		if model.HasCode(err, model.CodeNotFound) {
			return model.NewFieldError("verdictId", model.FieldInvalidValue)
		}
		if err != nil {
			return err
		}
		if verdict.Retraction != nil {
			return model.Errorf(model.CodeVerdictRetracted, "verdict %s is retracted", verdictID)
		}
		return s.answerReports(ctx, current, &verdict)
	})
}

// answerReports saves the published verdict and closes the reports with it.
func (s *Service) answerReports(ctx context.Context, current *action, verdict *model.Verdict) error {
	verdict.ReportCount += len(current.reports)
	if err := current.tx.SaveVerdict(ctx, *verdict); err != nil {
		return err
	}
	return s.closeReports(ctx, current, model.ReviewState{Status: model.StatusVerified, VerdictID: &verdict.ID})
}
