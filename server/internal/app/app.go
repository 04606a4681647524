// Package app assembles the server. The production entry, the dev entry and the tests all start it here.
package app

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net/http"
	"time"

	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"
	"gorm.io/gorm"

	"tillbook/server/internal/config"
	"tillbook/server/internal/database"
	"tillbook/server/internal/httpapi"
	"tillbook/server/internal/jobs"
	"tillbook/server/internal/realtime"
)

// errInvalidRedisURL replaces the parsers' errors, which repeat the URL and so its password.
var errInvalidRedisURL = errors.New("REDIS_URL must be a redis:// or rediss:// URL")

// App is a server that is connected to a migrated database.
type App struct {
	DB       *gorm.DB
	Services httpapi.Services
	Jobs     *jobs.Runner
	// Namespace names the job queue and the event channel. It holds the database's name,
	// which tells apart the installations that share a Redis server.
	Namespace string

	redis   *redis.Client
	hub     *realtime.Hub
	handler http.Handler
	logger  *slog.Logger
}

// New connects to the database, migrates it and builds the services, which read the time from now.
func New(ctx context.Context, cfg config.Config, now func() time.Time, logger *slog.Logger) (*App, error) {
	redisOptions, err := redis.ParseURL(cfg.RedisURL)
	if err != nil {
		return nil, errInvalidRedisURL
	}
	db, err := database.Open(ctx, cfg.Database.URL, cfg.Database.PoolSize)
	if err != nil {
		return nil, err
	}
	application := &App{DB: db, redis: redis.NewClient(redisOptions), logger: logger}
	if err := application.assemble(ctx, cfg, now); err != nil {
		return nil, errors.Join(err, application.Close())
	}
	return application, nil
}

func (a *App) assemble(ctx context.Context, cfg config.Config, now func() time.Time) error {
	if err := database.Migrate(ctx, a.DB); err != nil {
		return err
	}
	if err := a.DB.WithContext(ctx).Raw("SELECT 'tillbook:' || current_database()").Row().Scan(&a.Namespace); err != nil {
		return fmt.Errorf("read the database name: %w", err)
	}
	jobsRedis, err := asynq.ParseRedisURI(cfg.RedisURL)
	if err != nil {
		return errInvalidRedisURL
	}
	a.Jobs = jobs.NewRunner(jobsRedis, a.Namespace, a.logger)
	a.hub = realtime.NewHub(a.redis, a.Namespace, recordDefinitions, a.logger)
	a.Services = a.buildServices(cfg, now)
	if err := a.registerJobs(cfg, now); err != nil {
		return err
	}
	a.handler, err = httpapi.NewHandler(cfg, a.Services, a.logger)
	return err
}

// Close releases the connections that New opened.
func (a *App) Close() error {
	return errors.Join(a.redis.Close(), database.Close(a.DB))
}
