package testutil

import (
	"sync/atomic"
	"time"
)

// Clock starts at the real time, and moves only when a test moves it.
type Clock struct {
	unixMicroseconds atomic.Int64
}

// NewClock returns a Clock that is set to the current second.
func NewClock() *Clock {
	clock := &Clock{}
	clock.Set(time.Now().Truncate(time.Second))
	return clock
}

// Now returns the clock's time in UTC, at PostgreSQL's precision.
func (c *Clock) Now() time.Time {
	return time.UnixMicro(c.unixMicroseconds.Load()).UTC()
}

// Set moves the clock to instant.
func (c *Clock) Set(instant time.Time) {
	c.unixMicroseconds.Store(instant.UnixMicro())
}

// Advance moves the clock forward by duration.
func (c *Clock) Advance(duration time.Duration) {
	c.unixMicroseconds.Add(duration.Microseconds())
}
