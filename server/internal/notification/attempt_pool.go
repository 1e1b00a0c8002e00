package notification

import (
	"context"

	"github.com/google/uuid"
)

type attemptResult struct {
	reportID    uuid.UUID
	isDelivered bool
}

// attemptPool runs delivery attempts concurrently and collects their results. One goroutine uses it.
type attemptPool struct {
	results     chan attemptResult
	activeCount int
	// deliveredIDs lists the reports whose mail was accepted and whose tickets are not yet deleted.
	deliveredIDs []uuid.UUID
}

func newAttemptPool(size int) *attemptPool {
	return &attemptPool{results: make(chan attemptResult, size)}
}

func (p *attemptPool) countFreeSlots() int {
	return cap(p.results) - p.activeCount
}

func (p *attemptPool) start(reportID uuid.UUID, attempt func() (isDelivered bool)) {
	p.activeCount++
	go func() { p.results <- attemptResult{reportID: reportID, isDelivered: attempt()} }()
}

// waitForAny waits for a result, wakeSignal or the end of ctx, and then records every finished attempt.
func (p *attemptPool) waitForAny(ctx context.Context, wakeSignal <-chan struct{}) {
	select {
	case result := <-p.results:
		p.recordResult(result)
	case <-wakeSignal:
	case <-ctx.Done():
	}
	for len(p.results) > 0 {
		p.recordResult(<-p.results)
	}
}

func (p *attemptPool) waitForAll() {
	for p.activeCount > 0 {
		p.recordResult(<-p.results)
	}
}

func (p *attemptPool) recordResult(result attemptResult) {
	p.activeCount--
	if result.isDelivered {
		p.deliveredIDs = append(p.deliveredIDs, result.reportID)
	}
}
