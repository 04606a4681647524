package apitest

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"
)

const (
	waitTimeout  = 30 * time.Second
	pollInterval = 20 * time.Millisecond
)

// WaitUntil polls isMet, and fails the test with description if it isn't true within waitTimeout.
func WaitUntil(t testing.TB, description string, isMet func() bool) {
	t.Helper()
	deadline := time.Now().Add(waitTimeout)
	for !isMet() {
		require.True(t, time.Now().Before(deadline), "timed out waiting until %s", description)
		time.Sleep(pollInterval)
	}
}
