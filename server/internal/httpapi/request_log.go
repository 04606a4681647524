package httpapi

import (
	"fmt"
	"log/slog"
	"net/http"
	"time"

	"github.com/google/uuid"
	"github.com/labstack/echo/v4"
	"github.com/labstack/echo/v4/middleware"

	"tillbook/server/internal/logging"
)

const headerRequestID = "X-Tillbook-Request-Id"

// logRequests gives each request an ID and a logger, and logs its outcome. It logs the path but no query,
// header or body, which is how passwords, codes and tokens stay out of the log.
func logRequests(logger *slog.Logger) echo.MiddlewareFunc {
	return func(next echo.HandlerFunc) echo.HandlerFunc {
		return func(c echo.Context) error {
			startTime := time.Now()
			requestID := uuid.NewString()
			requestLogger := logger.With("request_id", requestID)
			ctx := logging.WithLogger(c.Request().Context(), requestLogger)
			c.SetRequest(c.Request().WithContext(ctx))

			header := c.Response().Header()
			header.Set(headerRequestID, requestID)
			header.Set(echo.HeaderCacheControl, "no-store")
			header.Set(echo.HeaderXContentTypeOptions, "nosniff")

			err := next(c)
			if err != nil {
				c.Error(err)
			}

			level := slog.LevelInfo
			attributes := []slog.Attr{
				slog.String("method", c.Request().Method),
				slog.String("path", fmt.Sprintf("%.200s", c.Request().URL.Path)),
				slog.Int("status", c.Response().Status),
				slog.Float64("duration_ms", float64(time.Since(startTime).Microseconds())/1000),
				slog.String("ip_address", c.RealIP()),
			}
			if userID := getPrincipal(c.Request().Context()).UserID; userID != uuid.Nil {
				attributes = append(attributes, slog.String("user_id", userID.String()))
			}
			// A response that failed after its first byte has a success status.
			hasFailed := c.Response().Status >= http.StatusInternalServerError || c.Response().Status < http.StatusBadRequest
			if err != nil && hasFailed && ctx.Err() == nil {
				level = slog.LevelError
				attributes = append(attributes, slog.String("error", err.Error()))
			}
			requestLogger.LogAttrs(ctx, level, "request", attributes...)
			return nil
		}
	}
}

// recoverPanics turns a panic into an error that carries the stack.
func recoverPanics() echo.MiddlewareFunc {
	return middleware.RecoverWithConfig(middleware.RecoverConfig{
		DisableStackAll:     true,
		DisableErrorHandler: true,
		LogErrorFunc: func(_ echo.Context, err error, stack []byte) error {
			return fmt.Errorf("panic: %w\n%s", err, stack)
		},
	})
}
