package claimreview

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"io"
	"maps"
	"slices"
	"time"

	"golang.org/x/sync/errgroup"

	"lakmus/server/internal/model"
	"lakmus/server/internal/store"
)

// batchSize bounds memory, and how long one transaction delays the staff's own publishing.
const batchSize = 1000

// Options configures an Importer.
type Options struct {
	CategoryID string
	// RatingMap extends and overrides the built-in rating labels. It may be nil.
	RatingMap RatingMap
	// IsOwn marks the records as the team's own archive, so they credit no publisher.
	IsOwn    bool
	IsDryRun bool
	Now      time.Time
}

// Observer follows the import of one file.
type Observer interface {
	ReportSkip(Skip)
	// ReportProgress is called after each record with the number of records read from the file.
	ReportProgress(recordCount int)
}

// Skip is a record that was not imported. Line and RecordNumber count from 1 within its file.
type Skip struct {
	Line         int
	RecordNumber int
	Cause        error
}

// UnknownRating is a rating label, as first written, with the number of records skipped for it.
type UnknownRating struct {
	Label       string
	RecordCount int
}

// Summary counts the records of all files so far.
type Summary struct {
	ImportedCount int
	PresentCount  int
	SkippedCount  int
	// UnknownRatings is ordered by RecordCount, descending.
	UnknownRatings []UnknownRating
}

// Importer imports files one after another. It commits in batches, so an interrupted import keeps
// what it stored and a second run adds the rest.
type Importer struct {
	store   store.Store
	options Options
	summary Summary
	// unknownRatings is keyed by normalized label.
	unknownRatings map[string]UnknownRating
	// dryRunKeys holds the import keys that a dry run would have stored.
	dryRunKeys map[string]bool
}

// NewImporter returns an error if options.CategoryID is not a category of database.
func NewImporter(ctx context.Context, database store.Store, options Options) (*Importer, error) {
	categories, err := database.ListCategories(ctx)
	if err != nil {
		return nil, fmt.Errorf("list categories: %w", err)
	}
	if !model.ContainsCategory(categories, options.CategoryID) {
		ids := make([]string, len(categories))
		for index, category := range categories {
			ids[index] = category.ID
		}
		return nil, fmt.Errorf("unknown category %q, expected one of %v", options.CategoryID, ids)
	}
	return &Importer{
		store:          database,
		options:        options,
		unknownRatings: map[string]UnknownRating{},
		dryRunKeys:     map[string]bool{},
	}, nil
}

// ImportFile imports the records of source. After a ReadError the records before it are stored and
// the Importer remains usable; any other error comes from the store or from ctx.
func (i *Importer) ImportFile(ctx context.Context, source io.Reader, observer Observer) error {
	// One batch is saved while the next is read.
	saver, ctx := errgroup.WithContext(ctx)
	saver.SetLimit(1)
	var batch []model.Verdict
	flushBatch := func() {
		verdicts := batch
		batch = nil
		saver.Go(func() error { return i.saveBatch(ctx, verdicts) })
	}

	recordCount := 0
	err := readRecords(source, func(found record) error {
		recordCount++
		if verdict, err := convertRecord(found, i.options); err == nil {
			batch = append(batch, verdict)
		} else {
			i.countSkip(err)
			observer.ReportSkip(Skip{Line: found.line, RecordNumber: recordCount, Cause: err})
		}
		if len(batch) == batchSize {
			flushBatch()
		}
		observer.ReportProgress(recordCount)
		return ctx.Err()
	})
	flushBatch()
	return cmp.Or(saver.Wait(), err)
}

// GetSummary returns the counts so far.
func (i *Importer) GetSummary() Summary {
	summary := i.summary
	summary.UnknownRatings = slices.SortedFunc(maps.Values(i.unknownRatings), func(left, right UnknownRating) int {
		return cmp.Or(right.RecordCount-left.RecordCount, cmp.Compare(left.Label, right.Label))
	})
	return summary
}

func (i *Importer) countSkip(cause error) {
	i.summary.SkippedCount++
	if ratingError, ok := errors.AsType[*unknownRatingError](cause); ok {
		key := normalizeLabel(ratingError.label)
		previous := i.unknownRatings[key]
		i.unknownRatings[key] = UnknownRating{cmp.Or(previous.Label, ratingError.label), previous.RecordCount + 1}
	}
}

func (i *Importer) saveBatch(ctx context.Context, verdicts []model.Verdict) error {
	if len(verdicts) == 0 {
		return nil
	}
	save := i.insertVerdicts
	if i.options.IsDryRun {
		save = i.countNewVerdicts
	}
	newCount, err := save(ctx, verdicts)
	if err != nil {
		return fmt.Errorf("save %d verdicts: %w", len(verdicts), err)
	}
	i.summary.ImportedCount += newCount
	i.summary.PresentCount += len(verdicts) - newCount
	return nil
}

func (i *Importer) insertVerdicts(ctx context.Context, verdicts []model.Verdict) (insertedCount int, err error) {
	err = i.store.RunInTransaction(ctx, func(transaction store.Transaction) error {
		insertedCount, err = transaction.InsertImportedVerdicts(ctx, verdicts)
		return err
	})
	return insertedCount, err
}

func (i *Importer) countNewVerdicts(ctx context.Context, verdicts []model.Verdict) (int, error) {
	var unseenKeys []string
	for _, verdict := range verdicts {
		if !i.dryRunKeys[verdict.ImportKey] {
			i.dryRunKeys[verdict.ImportKey] = true
			unseenKeys = append(unseenKeys, verdict.ImportKey)
		}
	}
	storedKeys, err := i.store.ListImportKeys(ctx, unseenKeys)
	return len(unseenKeys) - len(storedKeys), err
}
