package seed

import (
	"bytes"
	"context"
	"fmt"
	"io/fs"
	"path"
	"strconv"
	"time"

	"github.com/google/uuid"

	"lakmus/server/internal/media"
	"lakmus/server/internal/model"
	"lakmus/server/internal/notification"
	"lakmus/server/internal/report"
	"lakmus/server/internal/review"
	"lakmus/server/internal/store"
	"lakmus/server/internal/verdict"
)

// stepHours is the time from a sample report to its verdict, and from a verdict to its revision.
const stepHours = 20

type sampleVerdict struct {
	model.VerdictInput
	Locale           model.Locale `json:"locale"`
	AgeHours         float64      `json:"ageHours"`
	ReportCount      int          `json:"reportCount"`
	AuthorRole       model.Role   `json:"authorRole"`
	CorrectionNote   string       `json:"correctionNote"`
	RetractionReason string       `json:"retractionReason"`
}

type sampleReport struct {
	model.Submission
	AgeHours    float64 `json:"ageHours"`
	Screenshots []struct {
		FileName string       `json:"fileName"`
		Marks    []model.Mark `json:"marks"`
	} `json:"screenshots"`
	// ReviewerRole is empty for a report that stays in the status received.
	ReviewerRole model.Role `json:"reviewerRole"`
	RejectReason string     `json:"rejectReason"`
}

// sampleLoader runs the use cases on a clock that it moves into the past.
type sampleLoader struct {
	files    fs.FS
	profiles map[model.Role]model.StaffProfile
	media    *media.Service
	reports  report.Service
	reviews  review.Service
	verdicts verdict.Service

	now             time.Time
	reportCount     int
	closedReportIDs []uuid.UUID
}

// CreateSamples adds the sample verdicts and reports, unless an earlier call has added them.
func (s Seeder) CreateSamples(ctx context.Context, profiles map[model.Role]model.StaffProfile) error {
	existingReports, err := s.Store.ListReports(ctx, []uuid.UUID{deriveReportID(0)})
	if err != nil || len(existingReports) > 0 {
		return err
	}
	verdicts, err := readList[sampleVerdict](s.Files, "verdicts-en.json", "verdicts-pl.json")
	if err != nil {
		return err
	}
	reports, err := readList[sampleReport](s.Files, "reports.json")
	if err != nil {
		return err
	}
	loader, err := s.newSampleLoader(profiles)
	if err != nil {
		return err
	}
	for _, sample := range verdicts {
		if err := loader.addVerdict(ctx, sample); err != nil {
			return fmt.Errorf("add sample verdict %q: %w", sample.ClaimTitle, err)
		}
	}
	for _, sample := range reports {
		if err := loader.addReport(ctx, sample); err != nil {
			return fmt.Errorf("add sample report %q: %w", sample.Question, err)
		}
	}
	// Without their tickets, the closed samples send no mail, and the inbox starts empty.
	return s.Store.RunInTransaction(ctx, func(tx store.Transaction) error {
		return tx.DeleteTickets(ctx, loader.closedReportIDs)
	})
}

func (s Seeder) newSampleLoader(profiles map[model.Role]model.StaffProfile) (*sampleLoader, error) {
	keyring, err := notification.NewKeyring(s.TicketEncryptionKeys)
	if err != nil {
		return nil, err
	}
	loader := &sampleLoader{files: s.Files, profiles: profiles}
	now := func() time.Time { return loader.now }
	ignoreChange := func(context.Context) {}
	loader.media = media.NewService(media.Options{Store: s.Store, Bucket: s.Bucket, Now: now})
	loader.reports = report.Service{Store: s.Store, Keyring: keyring, Now: now}
	loader.reviews = review.Service{Store: s.Store, Keyring: keyring, Now: now, OnPublish: ignoreChange}
	loader.verdicts = verdict.Service{Store: s.Store, Now: now, OnChange: ignoreChange}
	return loader, nil
}

func deriveReportID(index int) uuid.UUID {
	return uuid.NewSHA1(uuid.NameSpaceURL, []byte("https://lakmus.example/samples/"+strconv.Itoa(index)))
}

func (l *sampleLoader) setClock(ageHours float64) {
	l.now = time.Now().UTC().Add(-time.Duration(ageHours * float64(time.Hour)))
}

// submitReport sends submission from a device and an address of its own.
func (l *sampleLoader) submitReport(ctx context.Context, submission model.Submission) (uuid.UUID, error) {
	submission.ID = deriveReportID(l.reportCount).String()
	l.reportCount++
	submission.DeviceID = uuid.NewString()
	submission.Email = fmt.Sprintf("sample-reader-%d@mail.example", l.reportCount)
	receipt, err := l.reports.Submit(ctx, submission)
	return receipt.ID, err
}

func (l *sampleLoader) addVerdict(ctx context.Context, sample sampleVerdict) error {
	l.setClock(sample.AgeHours + stepHours)
	var reportIDs []uuid.UUID
	for range sample.ReportCount {
		id, err := l.submitReport(ctx, model.Submission{URL: *sample.CheckedURL, Question: *sample.Question, Locale: sample.Locale})
		if err != nil {
			return err
		}
		reportIDs = append(reportIDs, id)
	}
	l.closedReportIDs = append(l.closedReportIDs, reportIDs...)

	l.setClock(sample.AgeHours)
	author := l.profiles[sample.AuthorRole]
	published, _, err := l.reviews.Publish(ctx, author.ID, reportIDs[0],
		model.VerdictSubmission{VerdictInput: sample.VerdictInput, Publish: true, DuplicateReportIDs: reportIDs[1:]})
	if err != nil {
		return err
	}

	l.setClock(sample.AgeHours - stepHours)
	switch {
	case sample.CorrectionNote != "":
		_, err = l.verdicts.Correct(ctx, author, published.ID,
			model.VerdictCorrection{VerdictInput: sample.VerdictInput, Version: published.Version, CorrectionNote: sample.CorrectionNote})
	case sample.RetractionReason != "":
		_, err = l.verdicts.Retract(ctx, l.profiles[model.RoleEditor], published.ID, sample.RetractionReason)
	}
	return err
}

func (l *sampleLoader) addReport(ctx context.Context, sample sampleReport) error {
	l.setClock(sample.AgeHours)
	for _, screenshot := range sample.Screenshots {
		content, err := fs.ReadFile(l.files, path.Join("screenshots", screenshot.FileName))
		if err != nil {
			return err
		}
		upload, err := l.media.Upload(ctx, bytes.NewReader(content))
		if err != nil {
			return err
		}
		sample.Images = append(sample.Images, model.SubmittedImage{StorageKey: upload.StorageKey, Marks: screenshot.Marks})
	}
	id, err := l.submitReport(ctx, sample.Submission)
	if err != nil {
		return err
	}

	reviewerID, selection := l.profiles[sample.ReviewerRole].ID, review.Selection{ReportID: id}
	switch {
	case sample.RejectReason != "":
		l.closedReportIDs = append(l.closedReportIDs, id)
		_, err = l.reviews.Reject(ctx, reviewerID, selection, sample.RejectReason)
	case sample.ReviewerRole != "":
		_, err = l.reviews.Assign(ctx, reviewerID, selection)
	}
	return err
}
