package systemtest

import (
	"maps"
	"testing"
	"time"
)

func TestSearchFollowsVerdictChangesOfOtherReplica(t *testing.T) {
	t.Parallel()
	d := newDeployment(t)
	writer, reader := d.startTwoReplicas()
	token := d.signInEditor(writer)

	verdictID := writer.publishVerdict(token, writer.submitReports(readerEmail))
	reader.waitForSearchCount("antibiotics", 1)

	writer.correctClaimTitle(token, verdictID, "Garlic cures influenza")
	reader.waitForSearchCount("garlic", 1)
	reader.waitForSearchCount("antibiotics", 0)

	writer.retractVerdict(token, verdictID)
	reader.waitForSearchCount("garlic", 0)
}

func TestSearchCatchesUpAfterDatabaseOutage(t *testing.T) {
	t.Parallel()
	for name, beginOutage := range outages {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			d := newDeployment(t)
			writer, reader := d.startTwoReplicas()
			token := d.signInEditor(writer)
			correctedID := writer.publishVerdict(token, writer.submitReports(readerEmail))
			retractedID := writer.publishVerdict(token, writer.submitReports(readerEmail))
			writer.correctClaimTitle(token, retractedID, "Magnets cure arthritis")
			reader.waitForSearchCount("magnets", 1)

			beginOutage(reader.databaseProxy)
			reader.waitForLog("search index polling failed")
			writer.correctClaimTitle(token, correctedID, "Garlic cures influenza")
			writer.retractVerdict(token, retractedID)
			writer.publishVerdict(token, writer.submitReports(readerEmail))
			reader.databaseProxy.restore()

			reader.waitForSearchCount("garlic", 1)
			reader.waitForSearchCount("magnets", 0)
			reader.waitForSearchCount("antibiotics", 1)
		})
	}
}

// BenchmarkSearchPropagation reports the longest time from a publish, or from the database's return
// after it, until the other replica's search finds the verdict. The target is 2 s.
func BenchmarkSearchPropagation(b *testing.B) {
	scenarios := maps.Clone(outages)
	scenarios["connected"] = nil
	for name, beginOutage := range scenarios {
		b.Run(name, func(b *testing.B) {
			d := newDeployment(b)
			writer, reader := d.startTwoReplicas()
			token := d.signInEditor(writer)
			var maxDelay time.Duration
			for verdictCount := 1; b.Loop(); verdictCount++ {
				if beginOutage != nil {
					beginOutage(reader.databaseProxy)
					time.Sleep(time.Second) // The length of the outage.
				}
				writer.publishVerdict(token, writer.submitReports(readerEmail))
				if beginOutage != nil {
					reader.databaseProxy.restore()
				}
				start := time.Now()
				reader.waitForSearchCount("antibiotics", verdictCount)
				maxDelay = max(maxDelay, time.Since(start))
			}
			b.ReportMetric(float64(maxDelay.Milliseconds()), "max-delay-ms")
		})
	}
}
