package httpapi

import (
	"fmt"
	"net/http"

	"github.com/labstack/echo/v4"

	"tillbook/server/api"
)

// validateCache reports which cached responses are stale. It sends each GET through the router, so that the
// route's own permissions and ETag decide. The contract limits their number and their paths.
func validateCache(c echo.Context) error {
	var body api.CacheValidationRequest
	if err := c.Bind(&body); err != nil {
		return err
	}
	staleURLs := []string{}
	for _, cached := range body.Responses {
		status, err := sendConditionalGet(c, cached)
		if err != nil {
			return fmt.Errorf("validate cached response: %w", err)
		}
		if status != http.StatusNotModified {
			staleURLs = append(staleURLs, cached.URL)
		}
	}
	return c.JSON(http.StatusOK, api.CacheValidation{StaleUrls: staleURLs})
}

// sendConditionalGet returns the status that the caller would get for cached.
func sendConditionalGet(c echo.Context, cached api.CachedResponse) (int, error) {
	outerRequest := c.Request()
	request, err := http.NewRequestWithContext(outerRequest.Context(), http.MethodGet, cached.URL, http.NoBody)
	if err != nil {
		return 0, err
	}
	request.RemoteAddr = outerRequest.RemoteAddr
	request.Header = outerRequest.Header.Clone()
	request.Header.Set(headerIfNoneMatch, cached.Etag)

	recorder := &statusRecorder{header: http.Header{}}
	c.Echo().ServeHTTP(recorder, request)
	return recorder.status, request.Context().Err()
}

// statusRecorder keeps a response's status and discards its body.
type statusRecorder struct {
	header http.Header
	status int
}

func (r *statusRecorder) Header() http.Header { return r.header }

func (r *statusRecorder) WriteHeader(status int) { r.status = status }

func (r *statusRecorder) Write(data []byte) (int, error) { return len(data), nil }
