package verdict

import (
	"context"

	"github.com/google/uuid"

	"lakmus/server/internal/model"
	"lakmus/server/internal/store"
	"lakmus/server/internal/urlkey"
)

// GetHistory returns a published verdict in full, even if retracted, and its earlier versions.
func (s *Service) GetHistory(ctx context.Context, id uuid.UUID) (model.Verdict, []model.VerdictVersion, error) {
	verdict, err := s.Store.GetPublishedVerdict(ctx, id)
	if err != nil {
		return model.Verdict{}, nil, err
	}
	versions, err := s.Store.ListVerdictVersions(ctx, id)
	return verdict, versions, err
}

// Correct changes a published verdict, adds the public note and keeps the earlier version.
func (s *Service) Correct(ctx context.Context, caller model.StaffProfile, id uuid.UUID, correction model.VerdictCorrection) (model.Verdict, error) {
	return s.revise(ctx, caller, id, func(tx store.Transaction, verdict *model.Verdict) error {
		categories, err := tx.ListCategories(ctx)
		if err != nil {
			return err
		}
		var validator model.Validator
		content := correction.CleanPublication(&validator, verdict.VerdictContent, categories)
		note := validator.CleanText("correctionNote", correction.CorrectionNote, 1, model.MaxNoteLength)
		if err := validator.Err(); err != nil {
			return err
		}
		if err := verdict.CheckVersion(correction.Version); err != nil {
			return err
		}
		earlier := verdict.GetCurrentVersion()
		verdict.VerdictContent = content
		verdict.CheckedURL = urlkey.RemoveTracking(content.CheckedURL)
		verdict.URLKey = urlkey.Derive(verdict.CheckedURL)
		verdict.Corrections = append(verdict.Corrections, model.Correction{Note: note, CreatedAt: s.Now()})
		return tx.InsertVerdictVersion(ctx, earlier)
	})
}

// Retract takes a verdict off the lists. Its link then shows the reason in place of the rating.
func (s *Service) Retract(ctx context.Context, caller model.StaffProfile, id uuid.UUID, reason string) (model.Verdict, error) {
	if err := caller.CheckEditor(); err != nil {
		return model.Verdict{}, err
	}
	reason, code := model.CleanText(reason, 1, model.MaxNoteLength)
	if code != "" {
		return model.Verdict{}, model.NewFieldError("reason", code)
	}
	return s.revise(ctx, caller, id, func(_ store.Transaction, verdict *model.Verdict) error {
		verdict.Retraction = &model.Retraction{Reason: reason, CreatedAt: s.Now()}
		return nil
	})
}

// revise locks a published verdict that caller may change, applies change and saves the next version.
func (s *Service) revise(ctx context.Context, caller model.StaffProfile, id uuid.UUID, change func(store.Transaction, *model.Verdict) error) (model.Verdict, error) {
	var verdict model.Verdict
	err := s.Store.RunInTransaction(ctx, func(tx store.Transaction) (err error) {
		if verdict, err = tx.LockPublishedVerdict(ctx, id); err != nil {
			return err
		}
		if err := verdict.CheckCorrection(caller); err != nil {
			return err
		}
		if err := change(tx, &verdict); err != nil {
			return err
		}
		verdict.Version++
		verdict.UpdatedAt = s.Now()
		return tx.SaveVerdict(ctx, verdict)
	})
	if err == nil {
		s.OnChange(ctx)
	}
	return verdict, err
}
