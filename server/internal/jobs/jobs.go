// Package jobs runs background work on asynq. A task carries no data: PostgreSQL records what is due,
// and each job also runs on a schedule, so a task that Redis loses or repeats changes nothing.
package jobs

import (
	"context"
	"fmt"
	"log/slog"
	"time"

	"github.com/hibiken/asynq"

	"tillbook/server/internal/logging"
)

// Name identifies a job. It is the asynq task type.
type Name string

// The jobs.
const (
	MailCodes     Name = "mail_codes"
	MailDigests   Name = "mail_digests"
	DeleteExpired Name = "delete_expired"
)

const (
	workerCount       = 3
	taskCheckInterval = 200 * time.Millisecond
	triggerQueueSize  = 16
)

type job struct {
	interval time.Duration
	run      func(context.Context) error
}

// Runner schedules and runs jobs.
type Runner struct {
	redis    asynq.RedisConnOpt
	queue    string
	logger   *slog.Logger
	jobs     map[Name]job
	triggers chan Name
}

// NewRunner returns a Runner that shares queue with the other instances of the same installation.
func NewRunner(redis asynq.RedisConnOpt, queue string, logger *slog.Logger) *Runner {
	return &Runner{
		redis:    redis,
		queue:    queue,
		logger:   logger,
		jobs:     map[Name]job{},
		triggers: make(chan Name, triggerQueueSize),
	}
}

// Register makes run the job name, scheduled every interval. It must be called before Run.
func (r *Runner) Register(name Name, interval time.Duration, run func(context.Context) error) {
	r.jobs[name] = job{interval: interval, run: run}
}

// Trigger asks for the job name to run ahead of its schedule. It never blocks, even with Redis down.
func (r *Runner) Trigger(name Name) {
	select {
	case r.triggers <- name:
	default:
	}
}

// Run processes jobs until ctx is done.
func (r *Runner) Run(ctx context.Context) error {
	logger := asynqLogger{r.logger.With("component", "asynq")}
	scheduler := asynq.NewScheduler(r.redis, &asynq.SchedulerOpts{Logger: logger, LogLevel: asynq.WarnLevel})
	mux := asynq.NewServeMux()
	for name, registered := range r.jobs {
		mux.HandleFunc(string(name), func(ctx context.Context, _ *asynq.Task) error {
			// A failure is not returned to asynq, because the next scheduled run is the retry.
			if err := registered.run(ctx); err != nil && ctx.Err() == nil {
				r.logger.Error("job failed", "job", name, "error", err)
			}
			return nil
		})
		if _, err := scheduler.Register("@every "+registered.interval.String(), r.newTask(name)); err != nil {
			return fmt.Errorf("schedule job %s: %w", name, err)
		}
	}

	server := asynq.NewServer(r.redis, asynq.Config{
		Concurrency:       workerCount,
		Queues:            map[string]int{r.queue: 1},
		TaskCheckInterval: taskCheckInterval,
		BaseContext:       func() context.Context { return logging.WithLogger(ctx, r.logger) },
		Logger:            logger,
		LogLevel:          asynq.WarnLevel,
	})
	if err := server.Start(mux); err != nil {
		return fmt.Errorf("start job workers: %w", err)
	}
	defer server.Shutdown()
	if err := scheduler.Start(); err != nil {
		return fmt.Errorf("start job scheduler: %w", err)
	}
	defer scheduler.Shutdown()

	r.enqueueTriggers(ctx)
	return nil
}

func (r *Runner) enqueueTriggers(ctx context.Context) {
	client := asynq.NewClient(r.redis)
	defer client.Close()
	for {
		select {
		case <-ctx.Done():
			return
		case name := <-r.triggers:
			if _, err := client.EnqueueContext(ctx, r.newTask(name)); err != nil && ctx.Err() == nil {
				r.logger.Warn("job left to its schedule", "job", name, "error", err)
			}
		}
	}
}

func (r *Runner) newTask(name Name) *asynq.Task {
	return asynq.NewTask(string(name), nil, asynq.Queue(r.queue), asynq.MaxRetry(0))
}
