package testutil

import (
	"testing"
	"time"
)

// WaitTimeout bounds every wait. It is long, because only a failing test reaches it.
const WaitTimeout = time.Minute

// WaitUntil polls condition on the test's goroutine, so that condition may use require.
func WaitUntil(t testing.TB, description string, condition func() bool) {
	t.Helper()
	timeout := time.After(WaitTimeout)
	ticks := time.Tick(20 * time.Millisecond)
	for !condition() {
		select {
		case <-timeout:
			t.Fatalf("timed out after %s waiting until %s", WaitTimeout, description)
		case <-ticks:
		}
	}
}
