package httpapi

import (
	"strconv"

	"github.com/labstack/echo/v4"
	"golang.org/x/sync/semaphore"
)

const (
	maxSmallPageSize        = 100
	maxConcurrentLargePages = 2
)

// queueLargePages builds few large pages at a time, so that many phones refreshing at once take neither
// much memory nor every database connection. It runs inside addETag, whose buffer keeps slow clients out of the queue.
func queueLargePages() echo.MiddlewareFunc {
	slots := semaphore.NewWeighted(maxConcurrentLargePages)
	return func(next echo.HandlerFunc) echo.HandlerFunc {
		return func(c echo.Context) error {
			// A missing limit parses as 0.
			pageSize, _ := strconv.Atoi(c.QueryParam("limit"))
			if !getOperation(c).isPaged || pageSize <= maxSmallPageSize {
				return next(c)
			}
			if err := slots.Acquire(c.Request().Context(), 1); err != nil {
				return err
			}
			defer slots.Release(1)
			return next(c)
		}
	}
}
