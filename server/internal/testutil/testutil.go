// Package testutil holds the small tools that tests of several packages share.
package testutil

import (
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/google/go-cmp/cmp"
)

// Timeout bounds every wait in a test. It is generous, since it passes in full only on a failure.
const Timeout = time.Minute

const pollInterval = 20 * time.Millisecond

// WaitUntil polls isSatisfied, and ends the test if it is still false after Timeout.
func WaitUntil(tb testing.TB, description string, isSatisfied func() bool) {
	tb.Helper()
	deadline := time.Now().Add(Timeout)
	for !isSatisfied() {
		if time.Now().After(deadline) {
			tb.Fatalf("timed out after %s waiting until %s", Timeout, description)
		}
		time.Sleep(pollInterval)
	}
}

// RequireNoError ends the test if err is not nil.
func RequireNoError(tb testing.TB, err error) {
	tb.Helper()
	if err != nil {
		tb.Fatalf("expected no error, actual %v", err)
	}
}

// RequireEqual ends the test if the values differ.
func RequireEqual[T any](tb testing.TB, description string, expected, actual T) {
	tb.Helper()
	if difference := cmp.Diff(expected, actual); difference != "" {
		tb.Fatalf("%s (-expected +actual):\n%s", description, difference)
	}
}

// AssertContains fails the test for each of expectedParts that actual lacks.
func AssertContains(tb testing.TB, actual string, expectedParts ...string) {
	tb.Helper()
	for _, part := range expectedParts {
		if !strings.Contains(actual, part) {
			tb.Errorf("expected %q in:\n%s", part, actual)
		}
	}
}

// AssertOmits fails the test for each of forbiddenParts that actual contains, in any letter case.
func AssertOmits(tb testing.TB, actual string, forbiddenParts ...string) {
	tb.Helper()
	for _, part := range forbiddenParts {
		if strings.Contains(strings.ToLower(actual), strings.ToLower(part)) {
			tb.Errorf("expected no %q in:\n%s", part, actual)
		}
	}
}

// Clock is a time source that moves only through Advance. It is safe for concurrent use.
type Clock struct {
	mutex sync.Mutex
	now   time.Time
}

// NewClock returns a Clock at a fixed full hour.
func NewClock() *Clock {
	return &Clock{now: time.Date(2027, time.January, 11, 12, 0, 0, 0, time.UTC)}
}

// Now returns the clock's time.
func (c *Clock) Now() time.Time {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	return c.now
}

// Advance moves the clock forward by duration.
func (c *Clock) Advance(duration time.Duration) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	c.now = c.now.Add(duration)
}

// LogBuffer collects output that a test reads while it is being written.
type LogBuffer struct {
	mutex   sync.Mutex
	content strings.Builder
}

func (b *LogBuffer) Write(data []byte) (int, error) {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	return b.content.Write(data)
}

func (b *LogBuffer) String() string {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	return b.content.String()
}
