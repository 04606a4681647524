package httpapi

import (
	"net/http"
	"net/http/httptest"
	"strings"
	"sync/atomic"
	"testing"
	"testing/synctest"

	"github.com/labstack/echo/v4"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

// countConcurrentRequests sends requestCount requests at once, and returns how many of their handlers start before any ends.
func countConcurrentRequests(t *testing.T, target string, requestCount int) (concurrentCount int) {
	t.Helper()
	operations, err := loadOperations()
	require.NoError(t, err)
	path, _, _ := strings.Cut(target, "?")

	synctest.Test(t, func(t *testing.T) {
		var startedCount atomic.Int32
		release := make(chan struct{})
		defer close(release)
		router := echo.New()
		router.GET(path, func(echo.Context) error {
			startedCount.Add(1)
			<-release
			return nil
		}, operations.matchOperation, queueLargePages())

		for range requestCount {
			go router.ServeHTTP(httptest.NewRecorder(), httptest.NewRequestWithContext(t.Context(), http.MethodGet, target, nil))
		}
		synctest.Wait()
		concurrentCount = int(startedCount.Load())
	})
	return concurrentCount
}

func TestLargePagesAreBuiltFewAtATime(t *testing.T) {
	t.Parallel()

	assert.Equal(t, maxConcurrentLargePages, countConcurrentRequests(t, "/orders?limit=500", 10))
}

func TestSmallPagesAreNotQueued(t *testing.T) {
	t.Parallel()

	assert.Equal(t, 10, countConcurrentRequests(t, "/orders?limit=30", 10))
}

func TestWebSocketsAreNotQueuedAsPages(t *testing.T) {
	t.Parallel()

	assert.Equal(t, 10, countConcurrentRequests(t, "/ws?limit=500", 10))
}
