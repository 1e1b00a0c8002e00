package main

import (
	"context"
	"errors"
	"fmt"
	"io"
	"log/slog"
	"os"
	"time"

	"github.com/spf13/pflag"

	"lakmus/server/internal/claimreview"
)

// progressInterval is the number of records between two progress lines.
const progressInterval = 5000

func runImport(ctx context.Context, arguments []string, console console) error {
	paths, options, err := parseImportArguments(arguments, console)
	if err != nil {
		return err
	}
	database, err := openStore(ctx, slog.New(slog.NewTextHandler(console.stderr, nil)))
	if err != nil {
		return err
	}
	defer database.Close()
	importer, err := claimreview.NewImporter(ctx, database, options)
	if err != nil {
		return err
	}

	var fileErrors []error
	for _, path := range paths {
		err := importFile(ctx, importer, path, console)
		if err == nil {
			continue
		}
		fileErrors = append(fileErrors, fmt.Errorf("%s: %w", path, err))
		if _, isReadError := errors.AsType[*claimreview.ReadError](err); !isReadError {
			break
		}
	}
	printImportSummary(console.stdout, importer.GetSummary(), options.IsDryRun)
	return errors.Join(fileErrors...)
}

func parseImportArguments(arguments []string, console console) (paths []string, options claimreview.Options, err error) {
	flags := pflag.NewFlagSet("import", pflag.ContinueOnError)
	flags.SetOutput(console.stderr)
	flags.StringVar(&options.CategoryID, "category", "other", "the `ID` of the verdicts' category")
	flags.BoolVar(&options.IsOwn, "own", false, "the files are this team's archive, so credit no publisher")
	flags.BoolVar(&options.IsDryRun, "dry-run", false, "print the summary without storing any verdict")
	ratingMapPath := flags.String("rating-map", "", "a JSON `FILE` that maps further rating labels to ratings")
	if err := flags.Parse(arguments); err != nil {
		return nil, options, err
	}
	if flags.NArg() == 0 {
		return nil, options, fmt.Errorf("import needs at least one FILE\n\n%s", usage)
	}
	if *ratingMapPath != "" {
		if options.RatingMap, err = loadRatingMap(*ratingMapPath); err != nil {
			return nil, options, fmt.Errorf("--rating-map: %w", err)
		}
	}
	options.Now = time.Now()
	return flags.Args(), options, nil
}

func loadRatingMap(path string) (claimreview.RatingMap, error) {
	file, err := os.Open(path)
	if err != nil {
		return nil, err
	}
	defer file.Close()
	return claimreview.ParseRatingMap(file)
}

func importFile(ctx context.Context, importer *claimreview.Importer, path string, console console) error {
	file, err := os.Open(path)
	if err != nil {
		// The caller adds the path, which err also holds.
		return &claimreview.ReadError{Cause: errors.Unwrap(err)}
	}
	defer file.Close()
	return importer.ImportFile(ctx, file, importPrinter{path, console})
}

// importPrinter prints each skipped record as it is found, so that their number costs no memory.
type importPrinter struct {
	path    string
	console console
}

func (p importPrinter) ReportSkip(skip claimreview.Skip) {
	fmt.Fprintf(p.console.stdout, "%s: line %d, record %d: skipped: %v\n", p.path, skip.Line, skip.RecordNumber, skip.Cause)
}

func (p importPrinter) ReportProgress(recordCount int) {
	if recordCount%progressInterval == 0 {
		fmt.Fprintf(p.console.stderr, "%s: %d records read\n", p.path, recordCount)
	}
}

func printImportSummary(output io.Writer, summary claimreview.Summary, isDryRun bool) {
	if len(summary.UnknownRatings) > 0 {
		fmt.Fprintln(output, "Unknown ratings (map them with --rating-map and import again):")
	}
	for _, rating := range summary.UnknownRatings {
		fmt.Fprintf(output, "  %q: %d\n", rating.Label, rating.RecordCount)
	}
	if isDryRun {
		fmt.Fprintln(output, "Dry run: nothing was stored. An import would give:")
	}
	fmt.Fprintf(output, "%d imported, %d already present, %d skipped\n", summary.ImportedCount, summary.PresentCount, summary.SkippedCount)
}
