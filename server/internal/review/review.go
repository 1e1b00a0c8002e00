// Package review holds what fact-checkers do with reports: the queue, and the actions that assign
// and close them.
package review

import (
	"context"
	"slices"
	"time"

	"github.com/google/uuid"

	"lakmus/server/internal/coalesce"
	"lakmus/server/internal/model"
	"lakmus/server/internal/notification"
	"lakmus/server/internal/store"
)

const maxDuplicateCount = 5000

// Service holds the fact-checker's use cases.
type Service struct {
	Store   store.Store
	Keyring *notification.Keyring
	Now     func() time.Time
	// OnPublish is called after a verdict's publication is committed.
	OnPublish func(context.Context)

	firstPageReads coalesce.Group[Queue]
}

// Selection names the reports that an action applies to.
type Selection struct {
	ReportID     uuid.UUID
	DuplicateIDs []uuid.UUID
}

// Result is the outcome of an action.
type Result struct {
	Status      model.ReportStatus
	ReportCount int
	SkippedIDs  []uuid.UUID
}

// action is one staff action in progress, with its reports locked.
type action struct {
	tx     store.Transaction
	caller model.StaffProfile
	// reports holds the named report, then the duplicates that the action includes.
	reports []model.Report
	now     time.Time
	result  Result
}

// runAction locks the selected reports, checks that the caller may act on them, and calls apply.
func (s *Service) runAction(ctx context.Context, callerID uuid.UUID, selection Selection, apply func(*action) error) (Result, error) {
	if len(selection.DuplicateIDs) > maxDuplicateCount {
		return Result{}, model.NewFieldError("duplicateReportIds", model.FieldTooMany)
	}
	var current action
	err := s.Store.RunInTransaction(ctx, func(tx store.Transaction) error {
		// The lock keeps a deactivation from missing a report that is being assigned.
		caller, err := tx.LockStaffUser(ctx, callerID)
		if err != nil {
			return err
		}
		if !caller.IsActive {
			return model.Errorf(model.CodeUnauthorized, "user %s is deactivated", callerID)
		}
		current = action{tx: tx, caller: caller.StaffProfile}
		if err := current.lockReports(ctx, selection); err != nil {
			return err
		}
		current.now = s.Now()
		return apply(&current)
	})
	return current.result, err
}

func (a *action) lockReports(ctx context.Context, selection Selection) error {
	locked, err := a.tx.LockReports(ctx, append([]uuid.UUID{selection.ReportID}, selection.DuplicateIDs...))
	if err != nil {
		return err
	}
	index := slices.IndexFunc(locked, func(report model.Report) bool { return report.ID == selection.ReportID })
	if index < 0 {
		return model.Errorf(model.CodeNotFound, "report %s does not exist", selection.ReportID)
	}
	primary := locked[index]
	if err := primary.CheckAction(a.caller); err != nil {
		return err
	}

	a.reports = []model.Report{primary}
	isHandled := map[uuid.UUID]bool{primary.ID: true}
	for _, report := range locked {
		if !isHandled[report.ID] && primary.CanInclude(report, a.caller) {
			a.reports = append(a.reports, report)
			isHandled[report.ID] = true
		}
	}
	a.result = Result{Status: primary.Status, ReportCount: len(a.reports), SkippedIDs: []uuid.UUID{}}
	for _, id := range selection.DuplicateIDs {
		if !isHandled[id] {
			a.result.SkippedIDs = append(a.result.SkippedIDs, id)
			isHandled[id] = true
		}
	}
	return nil
}

func (a *action) listReportIDs() []uuid.UUID {
	ids := make([]uuid.UUID, len(a.reports))
	for index, report := range a.reports {
		ids[index] = report.ID
	}
	return ids
}

func (a *action) setState(ctx context.Context, state model.ReviewState) error {
	if err := a.tx.UpdateReports(ctx, a.listReportIDs(), state, a.now); err != nil {
		return err
	}
	for index := range a.reports {
		a.reports[index].ReviewState = state
	}
	a.result.Status = state.Status
	return a.tx.Notify(ctx, store.EventQueueChanged)
}

// closeReports gives the reports a final state, and makes their mail due in the same transaction.
func (s *Service) closeReports(ctx context.Context, current *action, state model.ReviewState) error {
	state.Assignee = &current.caller
	if err := current.setState(ctx, state); err != nil {
		return err
	}
	if err := current.tx.DeleteDraftVerdicts(ctx, current.listReportIDs()); err != nil {
		return err
	}
	return s.Keyring.ScheduleMail(ctx, current.tx, current.reports, current.now)
}
