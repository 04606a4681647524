package httpapi

import (
	"net/http"
	"net/http/httptest"
	"sync/atomic"
	"testing"
	"testing/synctest"

	"github.com/labstack/echo/v4"
	"github.com/stretchr/testify/assert"
)

// countConcurrentPages sends requestCount requests at once, and returns how many of their handlers start before any ends.
func countConcurrentPages(t *testing.T, target string, requestCount int) (concurrentCount int) {
	t.Helper()
	synctest.Test(t, func(t *testing.T) {
		var startedCount atomic.Int32
		release := make(chan struct{})
		defer close(release)
		router := echo.New()
		router.GET("/orders", func(echo.Context) error {
			startedCount.Add(1)
			<-release
			return nil
		}, queueLargePages())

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

	assert.Equal(t, maxConcurrentLargePages, countConcurrentPages(t, "/orders?limit=500", 10))
}

func TestSmallPagesAreNotQueued(t *testing.T) {
	t.Parallel()

	assert.Equal(t, 10, countConcurrentPages(t, "/orders?limit=30", 10))
}
