package apitest

import (
	"sync"
	"time"
)

// StartTime is where each test's clock starts: noon on 10 March 2026 in Asia/Kolkata.
var StartTime = time.Date(2026, time.March, 10, 6, 30, 0, 0, time.UTC)

// Clock is the server's clock in a test. It moves 1 µs on each read, so that no two events tie.
type Clock struct {
	mutex       sync.Mutex
	currentTime time.Time
}

// Now returns the clock's time.
func (c *Clock) Now() time.Time {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	c.currentTime = c.currentTime.Add(time.Microsecond)
	return c.currentTime
}

// Set moves the clock to newTime.
func (c *Clock) Set(newTime time.Time) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	c.currentTime = newTime.UTC()
}

// Advance moves the clock forward by duration.
func (c *Clock) Advance(duration time.Duration) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	c.currentTime = c.currentTime.Add(duration)
}
