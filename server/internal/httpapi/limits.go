package httpapi

import (
	"context"
	"net/http"
	"time"

	"github.com/labstack/echo/v4"
)

const (
	maxJSONBytes = 64 << 10
	maxFileBytes = 10 << 20
	// maxUploadBytes leaves room for the multipart headers around a file.
	maxUploadBytes = maxFileBytes + 16<<10

	// requestTimeout is below the app's 10 s, so that the app receives the 503.
	requestTimeout  = 9 * time.Second
	transferTimeout = 5 * time.Minute
)

// applyLimits bounds the size and the duration of a request. Uploads and downloads get more of each.
func applyLimits(next echo.HandlerFunc) echo.HandlerFunc {
	return func(c echo.Context) error {
		matched, request := getOperation(c), c.Request()
		maxBytes, timeout := int64(maxJSONBytes), requestTimeout
		if matched.isUpload {
			maxBytes = maxUploadBytes
		}
		if matched.isUpload || matched.isDownload {
			timeout = transferTimeout
			// These fail only on a closed connection, which the next read or write reports.
			controller := http.NewResponseController(c.Response())
			_ = controller.SetReadDeadline(time.Now().Add(timeout))
			_ = controller.SetWriteDeadline(time.Now().Add(timeout))
		}
		if request.ContentLength > maxBytes {
			return &http.MaxBytesError{Limit: maxBytes}
		}

		ctx, cancel := context.WithTimeout(request.Context(), timeout)
		defer cancel()
		request = request.WithContext(ctx)
		request.Body = http.MaxBytesReader(c.Response(), request.Body, maxBytes)
		c.SetRequest(request)
		return next(c)
	}
}
