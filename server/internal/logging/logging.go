// Package logging carries a request's logger in its context and writes the audit trail to it.
package logging

import (
	"context"
	"fmt"
	"log/slog"

	"github.com/redis/go-redis/v9"
)

type loggerKey struct{}

// SetDefault routes the process's other logs, the Redis client's included, to logger.
func SetDefault(logger *slog.Logger) {
	slog.SetDefault(logger)
	redis.SetLogger(redisLogger{})
}

// redisLogger logs at debug level: the client reports each failed dial, and its callers report the outage.
type redisLogger struct{}

func (redisLogger) Printf(ctx context.Context, format string, arguments ...any) {
	slog.DebugContext(ctx, fmt.Sprintf(format, arguments...), "component", "redis")
}

// WithLogger returns a context for which GetLogger returns logger.
func WithLogger(ctx context.Context, logger *slog.Logger) context.Context {
	return context.WithValue(ctx, loggerKey{}, logger)
}

// GetLogger returns the logger of ctx, or the default logger. A request's logger adds its request_id.
func GetLogger(ctx context.Context) *slog.Logger {
	if logger, ok := ctx.Value(loggerKey{}).(*slog.Logger); ok {
		return logger
	}
	return slog.Default()
}
